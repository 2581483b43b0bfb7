// What lies between the farm and the peaks: the railway's gorge, and the village on its knoll.
import type { Random } from '@core/random';
import type { Colour } from '../../pixels/colour';
import { stand } from '../terrain/drawing';
import { rolling, streaks, type Contour } from '../terrain/land';
import { GINKGO, isWinter, SNOW, turfColour } from '../terrain/seasonal';
import { pine, pineLine } from '../terrain/trees';
import { mirror } from '../terrain/water';
import type { Tile } from '../Tile';
import { CHAPEL, HUT, viaduct, villagePalette } from './alpineBuildings';
import { lampStreak } from './lakeWater';
import { through } from '../terrain/contours';
import { SPRUCE } from './undergrowth';

/** The row of the railway. */
export const DECK = 65;

/** Larches stand among the spruces, and turn gold in autumn. */
export function conifer(tile: Tile, x: number, foot: number, height: number): void {
  pine(tile, x, foot, height, tile.season === 'autumn' && x % 3 !== 1 ? GINKGO : SPRUCE);
}

/** A slope of pasture with a sunlit brow.  */
export function alp(
  tile: Tile,
  contour: Contour,
  bottom: number,
  [light, base]: readonly [Colour, Colour],
): void {
  const [brow, slope] = isWinter(tile)
    ? [SNOW.light, SNOW.shade]
    : [turfColour(tile, light), turfColour(tile, base)];
  for (let x = 0; x < tile.width; x++) {
    const top = contour(x);
    const facing = contour((x + 8) % tile.width) - contour((x + 248) % tile.width);
    tile.rect(x, top, 1, bottom - top, slope).rect(x, top, 1, Math.max(1, 4 + facing), brow);
  }
}

export function gorge(tile: Tile, random: Random): void {
  const [far, near, nearest] = isWinter(tile)
    ? [0x6480b8, 0x405c94, 0x30487c]
    : [0x5490ac, 0x346c88, 0x28586c];
  const slopes = through([
    0, 55, 24, 60, 50, 61, 70, 54, 96, 46, 120, 52, 146, 62, 180, 62, 220, 58, 256, 55,
  ]);
  pineLine(tile, random, (x) => slopes(x % tile.width), 70, [2, 5], far);
  tile.rect(0, DECK + 2, tile.width, 20, near);
  pineLine(tile, random, rolling(random, 79, 2, 5), 86, [3, 6], nearest);
  viaduct(tile, DECK, 86, 16);
  const spur = through([0, 90, 56, 90, 84, 69, 140, 66, 200, 66, 240, 72, 256, 90]);
  pineLine(tile, random, (x) => spur(x % tile.width), 86, [3, 6], near);
}

const KNOLL = through([
  0, 81, 24, 84, 50, 81, 70, 80, 110, 76, 140, 72, 165, 68, 185, 67, 205, 70, 230, 76, 256, 81,
]);

/** A pool below the village, which mirrors it until it freezes. */
function tarn(tile: Tile, x: number, y: number): void {
  const [rim, deeps, shallows] = isWinter(tile)
    ? [0x7c9cd8, 0x98ccf0, 0xd8f0fc]
    : [0x3c8068, 0x3c9cd8, 0xa0e4f4];
  for (const [rise, colour] of [
    [1, rim],
    [0, deeps],
  ] as const)
    tile.oval(x, y - rise, 24 + rise, 4, colour).oval(x + 18, y - 2 - rise, 18 + rise, 2, colour);
  mirror(tile, {
    shore: y - 4,
    depth: 9,
    squash: 2,
    strength: 0.4,
    columns: [x - 26, x + 38],
    only: [deeps],
  });
  for (const [across, down, length] of [
    [-18, 1, 9],
    [-4, 3, 12],
    [14, -1, 8],
  ] as const)
    tile.rect(x + across, y + down, length, 1, shallows);
  if (tile.night) for (const lamp of [-13, 5]) lampStreak(tile, x + lamp, [y - 2, y + 4]);
}

export function village(tile: Tile, random: Random): void {
  const palette = villagePalette(tile);
  alp(tile, KNOLL, 96, [0xb8dc78, 0x84bc6c]);
  // The last snow lies in patches until summer.
  for (const x of tile.season === 'spring' ? [146, 176, 236] : [])
    tile.oval(x - 1, KNOLL(x) + 4, 7, 1, SNOW.shade).oval(x, KNOLL(x) + 3, 7, 1, SNOW.light);
  for (const [x, foot, height] of [
    [192, 71, 10],
    [224, 75, 12],
    [122, 77, 12],
  ] as const)
    conifer(tile, x, foot, height);
  stand(tile, 198, 76, CHAPEL, palette);
  for (const [x, foot] of [
    [162, 77],
    [180, 76],
    [222, 80],
  ] as const)
    stand(tile, x, foot, HUT, palette);
  alp(tile, rolling(random, 85, 2.5, 3), 96, [0xb4e068, 0x8cc858]);
  streaks(tile, random, 20, [88, 92], [5, 14], [turfColour(tile, 0x74b458)]);
  tarn(tile, 182, 86);
}
