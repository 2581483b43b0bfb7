// What lies between the farm and the peaks: the railway's gorge, and the village on its knoll.
import type { Random } from '@core/random';
import { mix, type Colour, type Ramp } from '../../pixels/colour';
import { contactShade, withShadow } from '../terrain/daylight';
import { stand } from '../terrain/drawing';
import { castLight } from '../terrain/lampLight';
import { bands, rolling, streaks, type Contour } from '../terrain/land';
import { GINKGO, isWinter, SNOW, turfColour } from '../terrain/seasonal';
import { pineLine } from '../terrain/trees';
import type { Tile } from '../Tile';
import { BARN, CHAPEL, FAR_CHALET, igloo, viaduct, villagePalette } from './alpineBuildings';
import { through } from '../terrain/contours';
import { fir } from './firs';
import { SPRUCE } from './undergrowth';

/** The row of the railway. */
export const DECK = 59;

/** Larches stand among the spruces, and turn gold in autumn. */
export const needlesOf = ({ season }: Tile, x: number): Ramp =>
  season === 'autumn' && x % 3 !== 1 ? GINKGO : SPRUCE;

export function conifers(tile: Tile, trees: readonly (readonly [number, number, number])[]): void {
  for (const tree of trees) fir(tile, ...tree, needlesOf(tile, tree[0]));
}

/** A slope of pasture with a sunlit brow. */
export function alp(
  tile: Tile,
  contour: Contour,
  bottom: number,
  [light, base]: readonly [Colour, Colour],
): void {
  const [brow, slope] = isWinter(tile)
    ? [SNOW.base, 0xacc0ec]
    : [light, base].map((green) => mix(turfColour(tile, green), green, tile.night ? 0.6 : 0.2));
  for (let x = 0; x < tile.width; x++) {
    const top = contour(x);
    const facing = contour((x + 8) % tile.width) - contour((x + 248) % tile.width);
    tile.rect(x, top, 1, bottom - top, slope!).rect(x, top, 1, Math.max(1, 4 + facing), brow!);
  }
}

const woodsOf = (tile: Tile): readonly [far: Colour, mist: Colour, near: Colour] =>
  isWinter(tile) ? [0x4468a8, 0x88a8dc, 0x38548c] : [0x3c84a0, 0x80bcc8, 0x387c88];

/** The wooded feet of the peaks. */
export function foothills(tile: Tile, random: Random): void {
  const slopes = through([
    0, 55, 24, 58, 56, 58, 74, 51, 96, 44, 120, 48, 146, 55, 180, 55, 220, 53, 256, 55,
  ]);
  pineLine(tile, random, (x) => slopes(x % tile.width), 66, [3, 6], woodsOf(tile)[0]);
}

export function gorge(tile: Tile, random: Random): void {
  const [far, mist, near] = woodsOf(tile);
  bands(tile, random, [DECK + 2, 80], [far, mist, mist]);
  pineLine(tile, random, rolling(random, 75, 2, 5), 80, [3, 7], near);
  viaduct(tile, DECK, 80, 16);
}

/** It hides the railway's piers before they reach the height of a walker's head. */
const KNOLL = through([
  0, 74, 24, 77, 50, 76, 80, 75, 120, 68, 150, 60, 175, 57, 210, 57, 232, 62, 256, 74,
]);

export function village(tile: Tile, random: Random): void {
  const palette = villagePalette(tile);
  const lane = isWinter(tile) ? 0x94a8dc : 0xdcd0a0;
  alp(tile, KNOLL, 96, [0xa8d478, 0x7cb86c]);
  // prettier-ignore
  conifers(tile, [[155, 63, 2], [234, 66, 2]]);
  // A lane winds down from the chapel's door.
  for (let y = 68; y < 86; y++)
    tile.rect(212 - (y - 68) * 1.4 + Math.sin((y - 68) / 2.6) * 5, y, 3 + (y - 68) / 3, 1, lane);
  withShadow(tile, 67, () => stand(tile, 208, 67, CHAPEL, palette));
  for (const [x, foot, house] of [
    [169, 64, BARN],
    [181, 72, FAR_CHALET],
    [152, 75, FAR_CHALET],
  ] as const) {
    contactShade(tile, x + 10, foot, 12);
    stand(tile, x, foot, house, x < 160 ? { ...palette, t: palette.r! } : palette);
    if (tile.night)
      castLight(tile, { x: x + 9, y: foot - 3, radiusX: 12, radiusY: 8, strength: 0.6 });
  }
  alp(tile, rolling(random, 83, 2.5, 3), 96, [0xb4e068, 0x8cc858]);
  if (isWinter(tile)) igloo(tile, 22, 90, 13);
  else streaks(tile, random, 20, [88, 92], [5, 14], [turfColour(tile, 0x74b458)]);
}
