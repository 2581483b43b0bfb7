// Fields and their crops through the year.
import { between, seededRandom } from '@core/random';
import type { Season } from '@core/seasons';
import { mix, type Colour } from '../../../pixels/colour';
import { along, type Contour } from '../../terrain/land';
import { SNOW } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';

/** A crop's colour, then that of its rows. */
type Crop = readonly [Colour, Colour];
const CROPS: Record<Season, Crop[]> = {
  spring: [
    [0xa8dc6c, 0x9cd468],
    [0xf8ec68, 0xe8dc60],
    [0x78c068, 0x78c068],
    [0xc8a074, 0x9cc064],
  ],
  summer: [
    [0x80c05c, 0x74b458],
    [0xf0d468, 0xe0bc58],
    [0x58a460, 0x58a460],
    [0xac90d8, 0x8878c0],
  ],
  autumn: [
    [0xb07c58, 0x906050],
    [0xf0cc68, 0xe0b458],
    [0xa8a850, 0xa8a850],
    [0xe09848, 0xc87c44],
  ],
  winter: [
    [SNOW.base, SNOW.shade],
    [SNOW.light, SNOW.light],
    [SNOW.shade, SNOW.shade],
    [SNOW.base, SNOW.base],
  ],
};
/** Hedgerow trees: the sunny side, then the shade. */
const HEDGES: Record<Season, Crop> = {
  spring: [0x6cb860, 0x3c8860],
  summer: [0x4c9c54, 0x2c6c58],
  autumn: [0xd87838, 0x8c4844],
  winter: [0xa8b4dc, 0x606c9c],
};
const HAZE = 0xb0d0e4;
const FIELD_WIDTH = 32;

interface Hillside {
  ridge: Contour;
  depth: number;
  /** Columns that the hedges lean for each row. */
  slant: number;
  /** From 0, close by, to 1, lost in the sky. */
  haze: number;
}

/** A hill of hedged fields, with trees along its ridge. */
export function patchwork(tile: Tile, { ridge, depth, slant, haze }: Hillside): void {
  const hazed = (crop: Crop): Colour[] => crop.map((colour) => mix(colour, HAZE, haze));
  const crops = CROPS[tile.season].map(hazed);
  const [sunny, shaded] = hazed(HEDGES[tile.season]) as [Colour, Colour];
  const { cells, width } = tile;
  for (let x = 0; x < width; x++) {
    const top = ridge(x);
    for (let row = 0; row < depth; row++) {
      const across = x + row * slant + width + depth * 7;
      const crop = crops[((across / FIELD_WIDTH) | 0) % crops.length]!;
      cells[(top + row) * width + x] =
        across % FIELD_WIDTH < 3 ? shaded : crop[row % 3 === 2 ? 1 : 0]!;
    }
  }
  const random = seededRandom(depth);
  const size = haze > 0.3 ? 1 : 2;
  along(random, [18, 40], (x) => {
    for (let tree = between(random, 1, 4); tree > 0; tree--) {
      const [left, radius] = [x + tree * (size + 2), size + between(random, 0, 1)];
      const top = ridge(left) - radius + 1;
      tile
        .oval(left, top, radius, radius, shaded)
        .oval(left + 1, top - 1, radius - 1, radius - 1, sunny);
    }
  });
}

/** The nearest field, from far to near: each row's tips, then its body. */
const DRILLS: Record<Season, Crop[]> = {
  spring: [
    [0xffe878, 0xf8cc48],
    [0xff9880, 0xf06868],
    [0xffc0d8, 0xf890b4],
    [0x98d068, 0x80c060],
    [0x80c060, 0x6cb458],
  ],
  summer: [
    [0xfff0a8, 0xfce488],
    [0xfff0a8, 0xf8d868],
    [0xfce488, 0xf0c858],
    [0xf8d868, 0xe4b04c],
    [0xf0c858, 0xcc9444],
  ],
  autumn: [
    [0xf8e0a0, 0xf4d488],
    [0xe0b070, 0xe4b874],
    [0xfce098, 0xf0cc7c],
    [0xd4a064, 0xdcac68],
    [0xf4d080, 0xe8bc6c],
  ],
  winter: [
    [SNOW.shade, SNOW.shade],
    [SNOW.light, SNOW.base],
    [SNOW.shade, SNOW.shade],
    [SNOW.base, SNOW.base],
    [SNOW.shade, SNOW.shade],
  ],
};
/** How far the stalks of a growing crop stand above their row. */
const STALKS = [0, 1, 1, 1, 0, 0, 0, 0, 0, 0, 1, 1, 1, 1, 0, 0];

/** Straw is mixed with this at night, or it would turn grey. */
const MOONLIT_STRAW = 0x88b898;

/** Tulips, wheat, stubble or snow, in rows that widen as they come nearer. */
export function nearField(tile: Tile, edge: Contour, depths: readonly number[]): void {
  const isGrowing = tile.season === 'spring' || tile.season === 'summer';
  const edges = Array.from({ length: tile.width }, (_, x) => edge(x));
  const cooling = tile.night && (tile.season === 'summer' || tile.season === 'autumn') ? 0.7 : 0;
  let down = 0;
  depths.forEach((depth, index) => {
    const [tip, body] = DRILLS[tile.season][index]!.map((colour) =>
      mix(colour, MOONLIT_STRAW, cooling),
    ) as [Colour, Colour];
    for (let x = 0; x < tile.width; x++) {
      const y = edges[(x + index * 4) % tile.width]! + down;
      const stalk = isGrowing && depth > 2 ? STALKS[(x + index * 5) % STALKS.length]! : 0;
      tile.rect(x, y, 1, depth + 1, body).rect(x, y - stalk, 1, stalk + 1, tip);
    }
    down += depth;
  });
}
