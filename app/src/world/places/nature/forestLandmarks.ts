// The old oaks, the house in one of them, and the birches between.
import { between, seededRandom } from '@core/random';
import type { Ramp } from '../../pixels/colour';
import { boughs, crown } from '../terrain/broadleaves';
import { shade } from '../terrain/daylight';
import { stand } from '../terrain/drawing';
import { castLight } from '../terrain/lampLight';
import { stringLights } from '../terrain/lights';
import { isWinter, SNOW, turf } from '../terrain/seasonal';
import type { Tile } from '../Tile';
import {
  ATTIC_WINDOW,
  DOOR,
  gabledRoof,
  housePalette,
  lantern,
  logWall,
  RED_ROOF,
  SHADED_TIMBER,
  TIMBER,
} from './carpentry';
import { MOSS } from './undergrowth';

export const OAK_LEAVES: Ramp = {
  light: 0xb4e05c,
  base: 0x62b048,
  shade: 0x2f7c48,
  deep: 0x1a4c44,
};
const BIRCH_LEAVES: Ramp = { light: 0xeaf08a, base: 0xbcd95a, shade: 0x74ac48, deep: 0x3c8448 };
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
    const reach = girth * (1 + flare * 0.9) * Math.min(1, 0.5 + (y - top) / 22);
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

/** A low bough that leaves a trunk at `x`, `y`, with a lantern hung near its tip. */
export function lanternBough(
  tile: Tile,
  x: number,
  y: number,
  across: number,
  ground?: number,
): void {
  const hook = x + Math.round(across * 0.9);
  tile.rect(hook, y - 6, 1, 5, OLD_BARK.deep);
  limb(tile, x, y, across, 8, 5);
  lantern(tile, hook, y + 7, ground);
  if (tile.night) castLight(tile, { x: hook, y, radiusX: 24, radiusY: 20, strength: 0.45 });
}

/** Each mass of a crown, from the back: across, up, wide and tall, as shares of the tree's height. */
const MASSES = [
  [-0.16, 0.65, 0.11, 0.085],
  [0.29, 0.71, 0.125, 0.085],
  [0.19, 0.85, 0.14, 0.09],
  [0.01, 0.87, 0.16, 0.1],
  [-0.14, 0.8, 0.13, 0.09],
  [0.04, 0.76, 0.11, 0.07],
] as const;

export function oak(tile: Tile, x: number, foot: number, height: number, spread = 1): void {
  const scaled = (share: number): number => Math.round(height * share);
  const girth = Math.max(2, scaled(0.092));
  const masses = isWinter(tile) ? [] : MASSES;
  if (isWinter(tile)) boughs(tile, x + 1, foot - scaled(0.74), scaled(0.31 * spread), scaled(0.24));
  for (const [across, up] of masses) {
    const fork = up * 0.64;
    limb(tile, x, foot - scaled(fork), scaled(across * spread), scaled(up - fork), girth * 0.7);
  }
  trunk(tile, x, foot - scaled(0.56), foot, girth);
  for (const [across, up, wide, tall] of masses) {
    const [left, top] = [x + scaled(across * spread), foot - scaled(up)];
    crown(tile, left, top, scaled(wide * spread), scaled(tall * spread), OAK_LEAVES, 0);
  }
}

/** A birch's thin boughs, which sweep up from its stem by turns. */
function birchTwigs(tile: Tile, x: number, top: number, radius: number): void {
  tile.rect(x, top - radius, 1, radius, OLD_BARK.shade);
  for (let down = 0, side = 1; down < radius * 2; down += 4, side = -side) {
    const reach = Math.min(radius - 2, 3 + (down >> 1));
    const [elbow, y] = [x + side * reach, top + down - reach];
    tile.line(x + side * 2, top + down - 1, elbow, y, SNOW.light);
    tile.line(x + side, top + down + 1, elbow, y + 1, OLD_BARK.shade);
    tile.line(elbow, y + 1, elbow + side, y - 3, OLD_BARK.shade);
  }
}

export function birch(tile: Tile, x: number, foot: number, height: number): void {
  const random = seededRandom(x);
  const girth = height > 30 ? 3 : 2;
  const radius = Math.round(height * 0.17);
  const top = foot - height + radius;
  tile.rect(x, top, girth, foot - top + 1, 0xfff3dc).rect(x, top, 1, foot - top + 1, 0xa8a4b4);
  for (let y = foot - 1; y > top; y -= between(random, 3, 6))
    tile.rect(x + between(random, 0, 1), y, girth - 1, 1, OLD_BARK.deep);
  if (isWinter(tile)) return birchTwigs(tile, x + 1, top, radius);
  if (girth > 2) {
    const [side, fork] = [x % 2 ? 1 : -1, top + radius * 2];
    tile.line(x + 1, fork + 3, x + 1 + side * 7, fork - 6, 0xfff3dc);
    crown(tile, x + 1 + side * 8, fork - 8, 6, 5, BIRCH_LEAVES, 2);
  }
  crown(tile, x + 1, top + 1, radius, radius + 1, BIRCH_LEAVES, 2);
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
  if (!tile.night) return;
  stringLights(tile, true, x - 13, floor + 2, x + 22, floor + 2);
  castLight(tile, { x: x - 3, y: floor - 4, radiusX: 21, radiusY: 14, strength: 0.95 });
}

/** Somebody small lives between the roots. */
export const ROOT_DOOR = `
  ...kkkkk...
  ..kLbLbLk..
  .kLkkkkkLk.
  kbktGGgtkbk
  kLktGggtkLk
  kbktttttkbk
  kLktttLtkLk
  kbktttttkbk
  kLktttttkLk
  .SSSSSSSSS.`;

export const SMALL_TREEHOUSE = `
  ........WWWWWWW......
  ......WWqLWnnnnnW....
  ....WWqLLkLLWnnnnnW..
  ..WWqLLkssskLLWnnnnn.
  .mqLLksbbbbbskLLmmmmm
  ...kLLLLLLLLLLLkkkk..
  ...kbkkkbkkkkkbkssk..
  ...kLkrrLkGigkLkgsk..
  ...kbkrrbkgigkbkgsk..
  ...kLkrrLLLLLLLkssk..
  LLLLLLLLLLLLLLLLLLLLL
  kkkkkkkkkkkkkkkkkkkkk
  .s.s.............s...
  .LLL............s....
  .s.s.................
  .LLL.................
  .s.s.................
  .LLL.................
  .s.s.................
  .LLL.................
  .s.s.................`;
