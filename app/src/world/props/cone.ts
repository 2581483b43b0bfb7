import type { Point } from '../figures/sprite';
import type { Colour } from '../pixels/colour';
import type { Pixels } from '../pixels/Pixels';

/** A beam that widens from a lamp down to the oval in which it meets the floor. */
export function cone(
  picture: Pixels,
  [lampX, lampY]: Point,
  [footX, footY]: Point,
  radius: number,
  colour: Colour,
): Pixels {
  for (let y = lampY; y < footY; y++) {
    const share = (y - lampY) / (footY - lampY);
    const reach = Math.round(1 + (radius - 1) * share);
    picture.rect(Math.round(lampX + (footX - lampX) * share) - reach, y, 2 * reach + 1, 1, colour);
  }
  return picture.oval(footX, footY, radius, radius >> 2, colour);
}
