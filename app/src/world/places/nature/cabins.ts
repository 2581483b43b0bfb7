// The houses by the lake, and the things that are left out around them.
import type { Ramp } from '../../pixels/colour';
import { stand } from '../terrain/drawing';
import type { Tile } from '../Tile';
import {
  ATTIC_WINDOW,
  chimney,
  DOOR,
  gabledRoof,
  housePalette,
  logWall,
  RED_ROOF,
  SHADED_TIMBER,
  SHUTTERED_WINDOW,
  TIMBER,
} from './carpentry';
import { castLight } from '../terrain/lampLight';
import { isWinter, SNOW } from '../terrain/seasonal';

const TEAL_ROOF: Ramp = { light: 0x68c0a8, base: 0x30887c, shade: 0x24606a, deep: 0x1b3a4a };

/** Planks on posts, which go down `legs` rows. */
export function deck(tile: Tile, x: number, floor: number, width: number, legs: number): void {
  for (let post = 1; post < width; post += 8)
    tile
      .rect(x + post, floor, 2, legs + 1, TIMBER.deep)
      .rect(x + post + 1, floor + 3, 1, legs - 2, TIMBER.shade);
  tile
    .rect(x, floor, width, 1, isWinter(tile) ? SNOW.light : TIMBER.light)
    .rect(x, floor + 1, width, 1, TIMBER.shade);
}

const PORCH_WINDOW = `
  kkkkkkk
  kGGiggk
  kGgiggk
  kiiiiik
  kggiggk
  kkkkkkk`;

/** Its gable is centred on `x`, and its chimney opens 24 right and 37 up. */
export function logCabin(tile: Tile, x: number, foot: number): void {
  const palette = housePalette(tile);
  logWall(tile, [x + 12, foot - 15, 23, 15], SHADED_TIMBER);
  tile.rect(x + 12, foot - 15, 24, 2, SHADED_TIMBER.deep);
  logWall(tile, [x - 12, foot - 15, 25, 15], TIMBER);
  gabledRoof(tile, { x, top: foot - 31, reach: 16, drop: 16, length: 22, tones: RED_ROOF });
  chimney(tile, x + 21, foot - 37, 11);
  stand(tile, x - 3, foot - 16, ATTIC_WINDOW, palette);
  stand(tile, x - 10, foot - 1, DOOR, palette);
  stand(tile, x - 1, foot - 3, SHUTTERED_WINDOW, palette);
  for (const left of [16, 25]) stand(tile, x + left, foot - 6, PORCH_WINDOW, palette);
  if (tile.night)
    castLight(tile, { x: x + 6, y: foot - 8, radiusX: 38, radiusY: 24, strength: 0.9 });
}

/** A glass-fronted lodge, centred on `x`. */
export function aFrame(tile: Tile, x: number, foot: number): void {
  const palette = housePalette(tile);
  const { g, G } = palette;
  gabledRoof(tile, { x, top: foot - 44, reach: 21, drop: 42, length: 12, tones: TEAL_ROOF });
  for (let row = 0; row < 11; row++) {
    const [reach, y] = [1 + (row >> 1), foot - 31 + row];
    tile
      .rect(x - reach - 1, y, reach * 2 + 3, 2, TIMBER.deep)
      .rect(x - reach, y, reach * 2 + 1, 1, g!);
    tile.rect(x - reach, y, 2, 1, G!);
  }
  tile.rect(x, foot - 31, 1, 11, TIMBER.deep).rect(x - 9, foot - 16, 19, 14, TIMBER.deep);
  for (const left of [-8, -2, 4])
    tile
      .rect(x + left, foot - 15, 5, 12, g!)
      .line(x + left, foot - 11, x + left + 3, foot - 14, G!);
  tile.stamp(x + 4, foot - 9, ['k...k', 'kkkkk', 'kkkkk', '.kkk.', 'kkkkk', 'kkkkk'], palette);
  deck(tile, x - 24, foot - 2, 60, 3);
  tile.rect(x - 6, foot, 13, 1, TIMBER.light).rect(x - 6, foot + 1, 13, 1, TIMBER.shade);
  if (tile.night) castLight(tile, { x, y: foot - 14, radiusX: 24, radiusY: 26, strength: 0.8 });
}

export const SMALL_CABIN = `
  ...............ST.....
  ......WWWWWWWWWSTW....
  .....mLWnnnnnnnSTnW...
  ....mLkLWnnnnnnnnnnn..
  ...mLkskLWnmnnmnnmnnn.
  ..mLksGskLWnnnnnnnnnnm
  .mLksbgbskLmmmmmmmmmmm
  ..kLLLLLLLLkkkkkkkkkk.
  ..kbrrbGgbbksGgssGgsk.
  ..kLrrLggLLksggssggsk.
  ..kbrrbbbbbkssssssssk.
  LLLLLLLLLLLLLLLLLLLLLL
  .k....k....k....k...k.`;

export const SMALL_A_FRAME = `
  ......ttttt......
  .....kLtttt......
  .....LkLtttt.....
  ....kLsLtttt.....
  ....LkgkLtttt....
  ...kLGggLtttt....
  ...LkGggkLtttt...
  ..kLbbbbbLtttt...
  ..LkkkkkkkLtttt..
  .kLGgkggkgLtttt..
  .LkggkggkgkLtttt.
  kLkggkggkgkLtttt.
  LLLLLLLLLLLLLLLLL`;

export const CANOE = `
  RR......................RR
  qRR...kkLkkkkkkkkLkk...RRr
  qrRRkkssLssssssssLsskkRRrr
  .qrrRRRRRRRRRRRRRRRRRRrrr.
  .qqrrrrrrrrrrrrrrrrrrwrrr.
  ..qqqrrrrrrrrrrrrrrrrrrq..
  ....qqqqqqqqqqqqqqqqqq....`;

export const DECK_CHAIR = `
  kk............
  ktw...........
  kttw..........
  .kttw.........
  .ktttw........
  ..kttLLLLLLL..
  ..kttssssssk..
  ...kttwwwwwsw.
  ...kttttttttt.
  ..kskkkkkkksk.
  .ksk.......sk.
  ksk........sk.`;

export const MOORING_LAMP = `
  ..k..
  .rrr.
  qrrrR
  wGGGw
  wGGgw
  wGggw
  qrrrr
  .kkk.
  .ksb.
  .ksb.
  .www.
  .wLw.
  .ksb.
  .ksb.
  .ksb.
  .ksb.
  kkssb`;

export const FISHING_HUT = `
  .........k....
  ..WWWWWWWkW...
  .nWWWWWWWWWWW.
  nnnnnnnnnnnnnn
  .qqqqqqqqqqqq.
  .qrwwwrrwwwwr.
  .qrwkwrrwGgwr.
  .qrwkwrrwggwr.
  .qrwkwrrwwwwr.
  .qrwkwrrrrrrr.
  kkkkkkkkkkkkkk`;
