/** Rows of palette letters, and how far below its anchor the first row lies. A dot is clear. */
export interface Sprite {
  top: number;
  rows: readonly string[];
}

export type Point = readonly [x: number, y: number];

export function sprite(top: number, letters: string): Sprite {
  return { top, rows: letters.trim().split(/\s+/) };
}
