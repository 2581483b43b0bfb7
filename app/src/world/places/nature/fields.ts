// Fields and their crops through the year.
import type { Season } from '@core/seasons';
import type { Colour } from '../../pixels/colour';
import type { Contour } from '../terrain/land';
import { isWinter, SNOW, turfColour, type Leaves } from '../terrain/seasonal';
import type { Tile } from '../Tile';

/** A crop's colour, then that of its rows. */
type Crop = readonly [Colour, Colour];
const plain = (...colours: Colour[]): Crop[] => colours.map((colour) => [colour, colour]);
export const FAR_CROPS: Record<Season, Crop[]> = {
  spring: plain(0xb8e4a0, 0xf0ec9c, 0x9cd49c, 0xd4eca8),
  summer: plain(0xaed69a, 0xe6e2a0, 0x8fc496, 0xc9e0a0),
  autumn: plain(0xdcc898, 0xe8d8a0, 0xc4ac94, 0xccc498),
  winter: plain(SNOW.base, 0xd8e4f8, SNOW.base, 0xf4f8ff),
};
const PLOUGHED: Crop = [0xb88860, 0x946848];
const WHEAT: Crop = [0xf7dc6c, 0xe6c258];
export const CROPS: Record<Season, Crop[]> = {
  spring: [...plain(0xb0e474, 0xfff060), [0x9cd868, 0xb88860], [0xff8fab, 0x74b860]],
  summer: [...plain(0x74b860), WHEAT, [0x9cd068, 0x5fa55c], [0xb79be0, 0x9480c8]],
  autumn: [PLOUGHED, WHEAT, ...plain(0xc0b058), [0xe8a850, 0xcc8844]],
  winter: [
    ...plain(SNOW.light),
    [SNOW.light, SNOW.shade],
    ...plain(SNOW.base),
    [SNOW.base, 0xc4bcc8],
  ],
};
export const HEDGE: Leaves = {
  light: 0x74b860,
  base: 0x4f9660,
  shade: 0x3c7c5c,
  deep: 0x3c7c5c,
  haze: 0.1,
};
export const FAR_HEDGE = 0x74a894;
const FIELD_WIDTH = 32;

/** A band of slanting fields below a hedged contour. */
export function patchwork(
  tile: Tile,
  contour: Contour,
  bottom: number,
  year: Record<Season, Crop[]>,
  green: Colour,
  slant: number,
): void {
  const crops = year[tile.season];
  const hedge = isWinter(tile) ? SNOW.deep : turfColour(tile, green);
  for (let x = 0; x < tile.width; x++) {
    const top = contour(x);
    for (let y = top; y < bottom; y++) {
      const across = x + (y - top) * slant + tile.width;
      const crop = crops[Math.floor(across / FIELD_WIDTH) % crops.length]!;
      tile.dot(x, y, across % FIELD_WIDTH < 3 ? hedge : crop[(y - top) % 2]!);
    }
    tile.dot(x, top, hedge);
    if (x % 16 < 3 || x % 32 > 24) tile.dot(x, top - 1, hedge);
  }
}
