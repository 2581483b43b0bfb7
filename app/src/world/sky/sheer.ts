// Pictures as wide as the sky that take their colours from the wash behind them, and so look sheer.
import { CLEAR, mix, type Colour } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';

export interface Fixture {
  pixels: Pixels;
  x: number;
  y: number;
}

export interface Backdrop {
  width: number;
  horizon: number;
  wash: readonly Colour[];
  /** The glow round the sun or moon, where it lies over the wash. */
  aura?: Fixture;
}

/** Gives a paint that lays `share` of `colour` over the sky, whichever row it is used on. */
export type Sheer = (colour: Colour, share: number) => Colour;

const FIRST_VEIL = 0x2000000;

/** A picture `height` rows tall from row `y`, cut down to the painted rows that are in the scene. */
export function sheerBand(
  { width, wash, aura }: Backdrop,
  y: number,
  height: number,
  paint: (pixels: Pixels, sheer: Sheer) => void,
): Fixture {
  const whole = new Pixels(width, height);
  const veils: [colour: Colour, share: number][] = [];
  paint(whole, (colour, share) => FIRST_VEIL + veils.push([colour, share]) - 1);
  const { cells } = whole;
  let [first, last] = [height - 1, 0];
  for (let row = Math.max(0, -y); row < height; row++) {
    const colours: Colour[] = [];
    for (let x = 0, offset = row * width; x < width; x++, offset++) {
      if (cells[offset] === CLEAR) continue;
      if (row < first) first = row;
      last = row;
      const veil = cells[offset]! - FIRST_VEIL;
      if (veil < 0) continue;
      const glow = aura ? aura.pixels.at(x, y + row - aura.y) : CLEAR;
      cells[offset] =
        glow === CLEAR
          ? (colours[veil] ??= mix(wash[y + row]!, ...veils[veil]!))
          : mix(glow, ...veils[veil]!);
    }
  }
  return { pixels: whole.crop(0, first, width, Math.max(1, last - first + 1)), x: 0, y: y + first };
}
