// What both halves of the renderer are asked to show.
import type { Pixels } from '../pixels/Pixels';
import type { Film } from './film';

export interface ProjectorProps {
  /** Keep the same function between renders: a new one starts a new take. */
  film: Film;
  /** Whole seconds. A longer take wakes JavaScript less often, and holds more pictures. */
  takeMs?: number;
  /** For a stopped scene that waits out of sight. A phone then draws it as one picture. */
  waiting?: boolean;
}

export interface PictureProps {
  /** Keep the same object between renders: a new one is drawn again. */
  pixels: Pixels;
  scale: number;
}
