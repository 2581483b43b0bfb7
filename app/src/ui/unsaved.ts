/** Something that was begun and not saved, as Home names it. */
export interface Unsaved {
  icon: string;
  title: string;
  /** Its first words, or whatever else tells it from the others. */
  detail: string;
  open: () => void;
}
