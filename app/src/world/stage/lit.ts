import { RecentlyUsed } from '@core/RecentlyUsed';
import { lamplit } from '../pixels/light';
import type { Pixels } from '../pixels/Pixels';
import type { Cutout } from '../render/film';

const painted = new RecentlyUsed<Pixels[]>(120);

/** The frames of the prop called `name`, painted once, in the light of the hour. */
export const lit = (
  name: string,
  night: boolean,
  paint: () => Pixels[],
  light = lamplit,
): Pixels[] =>
  painted.obtain(`${name} ${night}`, () =>
    paint().map((frame) => (night ? frame.recoloured(light) : frame)),
  );

/** A picture with the middle of its bottom row at `x`, `y`. */
export function standing(id: string, pixels: Pixels, x: number, y: number, depth: number): Cutout {
  return { id, pixels, x: x - (pixels.width >> 1), y: y - pixels.height + 1, depth };
}
