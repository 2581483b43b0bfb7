// What lies between the farm and the peaks: the pasture, and the village on its knoll.
import type { Random } from '@core/random';
import { mix, type Colour, type Ramp } from '../../pixels/colour';
import { contactShade, withShadow } from '../terrain/daylight';
import { stand } from '../terrain/drawing';
import { castLight } from '../terrain/lampLight';
import { rolling, streaks, type Contour } from '../terrain/land';
import { GINKGO, isWinter, SNOW, turfColour } from '../terrain/seasonal';
import type { Tile } from '../Tile';
import { BARN, CHAPEL, FAR_CHALET, igloo, villagePalette } from './alpineBuildings';
import { through } from '../terrain/contours';
import { fir } from './firs';
import { SPRUCE } from './undergrowth';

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

/** It hides the railway's piers before they reach the height of a walker's head. */
const KNOLL = through([
  0, 76, 24, 80, 40, 78, 56, 75, 80, 73, 120, 70, 150, 63, 180, 57, 210, 56, 232, 62, 256, 76,
]);

export function village(tile: Tile, random: Random): void {
  const palette = villagePalette(tile);
  const lane = isWinter(tile) ? 0x94a8dc : 0xdcd0a0;
  alp(tile, KNOLL, 96, [0xa8d478, 0x7cb86c]);
  // prettier-ignore
  conifers(tile, [[203, 60, 2], [234, 66, 2]]);
  // A lane winds down from the chapel's door.
  for (let y = 68; y < 88; y++)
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
  if (isWinter(tile)) igloo(tile, 17, 93, 11);
  else streaks(tile, random, 20, [88, 92], [5, 14], [turfColour(tile, 0x74b458)]);
}
