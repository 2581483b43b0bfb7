export interface StampedText {
  text: string;
  /** Differs after every write, so a cached copy can be checked without reading the file. */
  stamp: string;
}

/** Named text files. A write either replaces the whole file or leaves it as it was. */
export interface Folder {
  /** Each file's name with its stamp. */
  list(): Promise<ReadonlyMap<string, string>>;
  read(name: string): Promise<StampedText | null>;
  /** Resolves with the new stamp once the text is stored. */
  write(name: string, text: string): Promise<string>;
  remove(name: string): Promise<void>;
  /** Runs one piece of work at a time, across browser tabs too. */
  exclusively<T>(work: () => Promise<T>): Promise<T>;
  /** Reports writes by another browser tab. Returns a function that stops it. */
  watch(listener: () => void): () => void;
}
