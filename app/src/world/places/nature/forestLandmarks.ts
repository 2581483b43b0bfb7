// The old oaks, the house in one of them, and the birches between.
import { between, seededRandom } from '@core/random';
import type { Ramp } from '../../pixels/colour';
import { boughs } from '../terrain/broadleaves';
import { inShade, shade } from '../terrain/daylight';
import { stand } from '../terrain/drawing';
import { castLight } from '../terrain/lampLight';
import { stringLights } from '../terrain/lights';
import { isWinter, leavesOf, SNOW, turf } from '../terrain/seasonal';
import type { Tile } from '../Tile';
import {
  ATTIC_WINDOW,
  DOOR,
  gabledRoof,
  housePalette,
  logWall,
  RED_ROOF,
  SHADED_TIMBER,
  TIMBER,
} from './carpentry';
import { leafCloud } from './leafClouds';
import { MOSS } from './undergrowth';

export const OAK_LEAVES: Ramp = {
  light: 0xb4e05c,
  base: 0x62b048,
  shade: 0x2f7c48,
  deep: 0x1a4c44,
};
const BIRCH_LEAVES: Ramp = { light: 0xeaf08a, base: 0xbcd95a, shade: 0x7fb34c, deep: 0x55a548 };
const OLD_BARK: Ramp = { light: 0xb07c50, base: 0x7c5040, shade: 0x543438, deep: 0x30202e };
/** The bark's ridges from its shaded side to its sunlit one: where each ends, and its tone. */
const FLUTES = [
  [-0.8, 'deep'],
  [-0.55, 'shade'],
  [-0.42, 'deep'],
  [-0.15, 'shade'],
  [0.05, 'base'],
  [0.17, 'shade'],
  [0.42, 'base'],
  [0.55, 'light'],
  [0.68, 'base'],
  [0.92, 'light'],
  [1, 'shade'],
] as const;

/** A fluted trunk that twists a little, and flares into mossy roots. */
function trunk(tile: Tile, x: number, top: number, foot: number, girth: number): void {
  const moss = turf(tile, MOSS);
  for (let y = top; y <= foot + 2; y++) {
    const flare = Math.exp((y - foot) / (girth * 0.7));
    const reach = girth * (1 + flare * 0.9);
    const middle = x + Math.sin((foot - y) / 11) * girth * 0.14;
    let left = Math.round(middle - reach);
    FLUTES.forEach(([end, tone], flute) => {
      const twist = end < 1 ? Math.sin(y / 4 + flute * 2) * 0.06 : 0;
      const right = Math.round(middle + reach * (end + twist));
      // Only the ridges run on into the ground, as roots.
      if (y <= foot - (flute % 3 === 2 ? 2 : -(flute % 3) - 1))
        tile.rect(left, y, right - left, 1, OLD_BARK[tone]);
      left = right;
    });
    if (flare > 0.25 && y < foot)
      tile
        .rect(middle - reach - 1, y, 2 + (y % 3), 1, moss.shade)
        .rect(middle + reach - 1 - (y % 2), y, 3, 1, moss.base);
  }
}

/** A limb that leaves the trunk level and curves up, thinning as it goes. */
function limb(tile: Tile, x: number, y: number, across: number, rise: number, girth: number): void {
  const steps = Math.abs(across) + rise;
  const top = isWinter(tile) ? SNOW.light : OLD_BARK.base;
  for (const [lift, colour] of [
    [1, top],
    [-1, OLD_BARK.deep],
    [0, OLD_BARK.shade],
  ] as const) {
    for (let step = 0; step <= steps; step += 1.5) {
      const share = step / steps;
      const size = Math.max(1, Math.round(girth * (1 - share * 0.95)));
      const row = y - rise * (share * 0.5 + share ** 3 * 0.5) + Math.sin(share * 9);
      tile.rect(x + across * share - size / 2, row - lift - size / 2, size + 1, size, colour);
    }
  }
}

/** Each mass of a crown, from the back: across, up, wide and tall, as shares of the tree's height. */
const MASSES = [
  [-0.28, 0.64, 0.12, 0.07],
  [0.29, 0.66, 0.11, 0.06],
  [0.02, 0.89, 0.17, 0.08],
  [-0.17, 0.84, 0.13, 0.07],
  [0.19, 0.84, 0.13, 0.07],
  [-0.26, 0.76, 0.12, 0.06],
  [0.03, 0.79, 0.13, 0.065],
  [0.27, 0.76, 0.13, 0.065],
  [-0.12, 0.7, 0.11, 0.06],
  [0.1, 0.69, 0.11, 0.06],
] as const;
/** The first masses hang low, in the shade of the rest. So many more are carried by limbs of their own. */
const [SHADED_MASSES, LIMBS] = [2, 5];

export function oak(tile: Tile, x: number, foot: number, height: number): void {
  const scaled = (share: number): number => Math.round(height * share);
  const girth = Math.max(2, scaled(0.092));
  const leaves = leavesOf(tile, OAK_LEAVES, 0);
  const shaded = {
    light: leaves.base,
    base: leaves.shade,
    shade: leaves.deep,
    deep: inShade(leaves.deep),
  };
  if (!isWinter(tile)) tile.oval(x, foot - scaled(0.72), scaled(0.27), scaled(0.12), shaded.deep);
  for (const [across, up] of MASSES.slice(0, LIMBS)) {
    const fork = up * 0.64;
    limb(tile, x, foot - scaled(fork), scaled(across), scaled(up - fork - 0.03), girth * 0.7);
    if (isWinter(tile))
      boughs(tile, x + scaled(across), foot - scaled(up), scaled(0.15), scaled(0.115));
  }
  trunk(tile, x, foot - scaled(0.56), foot, girth);
  if (isWinter(tile)) return;
  MASSES.forEach(([across, up, wide, tall], mass) =>
    leafCloud(
      tile,
      x + scaled(across),
      foot - scaled(up),
      scaled(wide),
      scaled(tall),
      mass < SHADED_MASSES ? shaded : leaves,
    ),
  );
}

export function birch(tile: Tile, x: number, foot: number, height: number): void {
  const random = seededRandom(x);
  const girth = height > 30 ? 3 : 2;
  const radius = Math.round(height * 0.17);
  const top = foot - height + radius;
  tile.rect(x, top, girth, foot - top + 1, 0xfff3dc).rect(x, top, 1, foot - top + 1, 0xa8a4b4);
  for (let y = foot - 1; y > top; y -= between(random, 3, 6))
    tile.rect(x + between(random, 0, 1), y, girth - 1, 1, OLD_BARK.deep);
  if (isWinter(tile)) return boughs(tile, x + 1, top, radius, radius + 1);
  const leaves = leavesOf(tile, BIRCH_LEAVES, 2);
  for (const [across, down] of [
    [-0.4, 0.9],
    [0.5, 0.4],
    [0, -0.3],
  ] as const)
    leafCloud(
      tile,
      x + 1 + Math.round(radius * across),
      top + Math.round(radius * down),
      Math.ceil(radius * 0.8),
      Math.ceil(radius * 0.55),
      leaves,
    );
}

const ROUND_WINDOW = `
  ..kkk..
  .kGigk.
  kGGiggk
  kiiiiik
  kggiggk
  .kgigk.
  ..kkk..`;

/** Built round the trunk at `x`, with its floor on row `floor` and a ladder down to `foot`. */
export function treehouse(tile: Tile, x: number, floor: number, foot: number): void {
  const palette = housePalette(tile);
  shade(tile, x - 9, floor + 2, 19, 4);
  for (const side of [-1, 1]) {
    tile.line(x + side * 7, floor + 11, x + side * 17, floor + 1, TIMBER.shade);
    tile.line(x + side * 7, floor + 12, x + side * 18, floor + 1, TIMBER.deep);
  }
  logWall(tile, [x + 6, floor - 14, 9, 14], SHADED_TIMBER);
  logWall(tile, [x - 14, floor - 14, 21, 14], TIMBER);
  gabledRoof(tile, { x: x - 4, top: floor - 27, reach: 14, drop: 14, length: 9, tones: RED_ROOF });
  stand(tile, x - 7, floor - 14, ATTIC_WINDOW, palette);
  stand(tile, x - 12, floor - 1, DOOR, palette);
  stand(tile, x - 3, floor - 4, ROUND_WINDOW, palette);
  tile.stamp(x + 9, floor - 10, ['kkkk', 'kGgk', 'kggk', 'kkkk'], palette);
  tile
    .rect(x - 21, floor, 44, 3, TIMBER.deep)
    .rect(x - 21, floor, 44, 2, TIMBER.base)
    .rect(x - 21, floor, 44, 1, isWinter(tile) ? SNOW.light : TIMBER.light)
    .rect(x + 8, floor - 5, 15, 1, TIMBER.light);
  for (let post = 10; post < 23; post += 4) tile.rect(x + post, floor - 4, 1, 4, TIMBER.base);
  for (const rope of [-20, -15]) tile.rect(x + rope, floor + 3, 1, foot - floor - 3, TIMBER.shade);
  for (let y = floor + 5; y < foot - 1; y += 4)
    tile.rect(x - 20, y, 6, 1, TIMBER.light).rect(x - 20, y + 1, 6, 1, TIMBER.deep);
  if (tile.night) stringLights(tile, true, x - 13, floor + 2, x + 22, floor + 2);
  if (tile.night)
    castLight(tile, { x: x - 1, y: floor - 7, radiusX: 34, radiusY: 36, strength: 0.85 });
}

/** Somebody small lives between the roots. */
export const ROOT_DOOR = `
  ...kkkkk...
  ..kSTSTSk..
  .kSkkkkkSk.
  kTktGGgtkTk
  kSktGggtkSk
  kTktttttkTk
  kSktttLtkSk
  kTktttttkTk
  kSktttttkSk
  .SSSSSSSSS.`;

export const SMALL_TREEHOUSE = `
  .....WWWW....
  ...WWkkWnnn..
  .WWkkLLkkWnnm
  ..kLLLLLLksk.
  ..krrbGgbksk.
  ..krrLggLksk.
  LLLLLLLLLLLLL
  L.L.......s..
  LLL..........
  L.L..........
  LLL..........
  L.L..........`;
