// How lamps, windows and floodlights change a town after dark.
import type { Random } from '@core/random';
import { channels, glow, isGlowing, rgb, type Colour, type Ramp } from '../../pixels/colour';
import type { Pixels } from '../../pixels/Pixels';
import { LAMP } from '../terrain/lights';

export const AMBER = glow(0xf0a04b);
export const BEACON = glow(0xff5a5a);

/** A surface near street lamps: dusky, but still its own colour. */
export function streetlit(colour: Colour): Colour {
  if (isGlowing(colour)) return colour;
  const [red, green, blue] = channels(colour);
  return glow(rgb(10 + red * 0.68, 10 + green * 0.6, 32 + blue * 0.52));
}

/** A surface under warm floodlights. */
export function floodlit(colour: Colour): Colour {
  if (isGlowing(colour)) return colour;
  const [red, green, blue] = channels(colour);
  return glow(rgb(10 + red * 0.9, 6 + green * 0.74, 30 + blue * 0.46));
}

/** At night, `share` of the windows have someone at home. */
export function paneColour(day: Colour, night: boolean, random: Random, share = 0.6): Colour {
  const roll = random();
  if (!night || roll > share) return day;
  return roll < share * 0.35 ? AMBER : LAMP;
}

/** A surface in a room at night, away from its lamps. */
export function roomlit(colour: Colour): Colour {
  if (isGlowing(colour)) return colour;
  const [red, green, blue] = channels(colour);
  return glow(rgb(14 + red * 0.58, 12 + green * 0.5, 32 + blue * 0.46));
}

export type Light = (colour: Colour) => Colour;

/** By night, `picture` is seen under `light` and not under the moon. */
export const under = (light: Light, night: boolean, picture: Pixels): Pixels =>
  night ? picture.recoloured(light) : picture;

export const tonesUnder = (light: Light, night: boolean, tones: Ramp): Ramp =>
  night
    ? {
        light: light(tones.light),
        base: light(tones.base),
        shade: light(tones.shade),
        deep: light(tones.deep),
      }
    : tones;

/** Floodlights what is already painted in a cone that widens downward from `x`, `top`. */
export function downlight(
  tile: Pixels,
  x: number,
  top: number,
  height: number,
  reach: number,
): void {
  for (let row = 0; row < height; row++) {
    const half = Math.round(reach * Math.sqrt(Math.min(1, (row + 1) / (height * 0.6))));
    for (let column = -half; column <= half; column++) {
      const fading = row > height - 6 && (height - row) % 2 === 0;
      if (!fading) tile.dot(x + column, top + row, floodlit(tile.at(x + column, top + row)));
    }
  }
}

/** Puts all that is painted so far under `light`. */
export function relight(tile: Pixels, light: Light): void {
  tile.cells.set(tile.recoloured(light).cells);
}
