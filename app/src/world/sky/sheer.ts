// Pictures as wide as the sky that take their colours from the wash behind them, and so look sheer.
import { mix, type Colour } from '../pixels/colour';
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
}

/** Gives a paint that lays `share` of `colour` over the sky, whichever row it is used on. */
export type Sheer = (colour: Colour, share: number) => Colour;

const FIRST_VEIL = 0x2000000;

/** A picture `height` rows tall from row `y`. */
export function sheerBand(
  { width, wash }: Backdrop,
  y: number,
  height: number,
  paint: (pixels: Pixels, sheer: Sheer) => void,
): Fixture {
  const pixels = new Pixels(width, height);
  const veils: [colour: Colour, share: number][] = [];
  paint(pixels, (colour, share) => FIRST_VEIL + veils.push([colour, share]) - 1);
  const { cells } = pixels;
  for (let row = 0; row < height; row++) {
    const behind = wash[Math.max(0, y + row)]!;
    const colours: Colour[] = [];
    for (let offset = row * width, end = offset + width; offset < end; offset++) {
      const veil = cells[offset]! - FIRST_VEIL;
      if (veil >= 0) cells[offset] = colours[veil] ??= mix(behind, ...veils[veil]!);
    }
  }
  return { pixels, x: 0, y };
}
