// How lamps and windows change a town after dark.
import type { Random } from '@core/random';
import { channels, glow, isGlowing, rgb, type Colour } from '../../pixels/colour';
import { LAMP } from '../terrain/lights';

export const AMBER = glow(0xf0a04b);
export const BEACON = glow(0xff5a5a);

/** A surface near street lamps: dusky, but still its own colour. */
export function streetlit(colour: Colour): Colour {
  if (isGlowing(colour)) return colour;
  const [red, green, blue] = channels(colour);
  return glow(rgb(10 + red * 0.68, 10 + green * 0.6, 32 + blue * 0.52));
}

/** At night, `share` of the windows have someone at home. */
export function paneColour(day: Colour, night: boolean, random: Random, share = 0.6): Colour {
  const roll = random();
  if (!night || roll > share) return day;
  return roll < share * 0.35 ? AMBER : LAMP;
}
