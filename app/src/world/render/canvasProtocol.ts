// What a browser's page sends to the worker that paints its scenes.
import type { Stroll } from '../strip/stripFilm';

export const REPEATS = [undefined, 'across', 'both'] as const;
/** A frame is a flat list with these numbers for each cutout: picture, x, y, opacity, repeat. */
export const CUTOUT_LENGTH = 5;

export type PaintingOrder =
  | { type: 'open'; scene: number; canvas: OffscreenCanvas }
  | { type: 'close'; scene: number }
  | { type: 'picture'; picture: number; width: number; height: number; cells: Int32Array }
  | { type: 'photo'; picture: number; photo: ImageBitmap }
  | { type: 'forget'; picture: number }
  /** Drops the frames that wait. Time in the frames that follow counts from `time`, which is now. */
  | { type: 'start'; scene: number; width: number; height: number; time: number }
  | { type: 'frames'; scene: number; frames: { time: number; cutouts: Float32Array }[] };

export type Order =
  | PaintingOrder
  /** Plays the strip from `time`, which is now, until the scene's next stroll or its close. */
  | { type: 'stroll'; scene: number; stroll: Stroll; time: number; running: boolean };
