import type { Random } from '@core/random';
import type { Colour } from '../pixels/colour';
import type { Pixels } from '../pixels/Pixels';
import type { CloudTones } from './cloudForms';
import type { Disc } from './discs';
import type { Sheer } from './sheer';

/** Sights are painted on this many rows, of which the last lies on the horizon. */
export const SIGHT_ROWS = 132;

export interface SightCanvas {
  pixels: Pixels;
  sheer: Sheer;
  /** The first row that a short stage shows. */
  ceiling: number;
  /** The sun or moon, in the picture's own rows. */
  disc: Disc;
  /** A sheer cloud's tones, and a `share` of the hour's own light. */
  tones: CloudTones;
  glimmer: (share: number) => Colour;
  random: Random;
}

export type SightPainter = (canvas: SightCanvas) => void;

/** Whether something that reaches `wide` and `tall` from `x`, `y` leaves the sun or moon clear. */
export const clears = (disc: Disc, x: number, y: number, wide: number, tall = wide): boolean =>
  Math.abs(x - disc.x) > disc.radius + wide + 3 || Math.abs(y - disc.y) > disc.radius + tall + 3;
