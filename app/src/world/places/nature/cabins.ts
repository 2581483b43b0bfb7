// The houses by the lake, and the things that are left out around them.
import type { Ramp } from '../../pixels/colour';
import { stand } from '../terrain/drawing';
import type { Tile } from '../Tile';
import {
  ATTIC_WINDOW,
  chimney,
  DOOR,
  gabledRoof,
  gableLights,
  housePalette,
  logWall,
  RED_ROOF,
  SHADED_TIMBER,
  SHUTTERED_WINDOW,
  TIMBER,
} from './carpentry';
import { castLight, spillOfLight } from '../terrain/lampLight';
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

/** Planks that run from a door at `x`, `sill` toward the viewer, and end on two piles. */
export function jetty(tile: Tile, x: number, sill: number): void {
  const [plank, seam] = isWinter(tile) ? [SNOW.light, SNOW.shade] : [TIMBER.light, TIMBER.base];
  for (let row = 0; row < 9; row++)
    tile
      .rect(x - 1 - (row >> 1), sill + row, 9 + row, 1, TIMBER.deep)
      .rect(x - (row >> 1), sill + row, 7 + row, 1, row % 3 === 1 ? seam : plank);
  tile.rect(x - 5, sill + 9, 17, 1, TIMBER.shade).rect(x - 5, sill + 10, 17, 2, 0x1c4868);
  for (const pile of [x - 5, x + 10])
    tile.rect(pile, sill + 6, 2, 7, TIMBER.deep).rect(pile, sill + 5, 2, 1, plank);
  if (tile.night) spillOfLight(tile, { x, width: 7, sill, rows: [sill, sill + 9], slant: 0 });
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
  const roof = { x, top: foot - 31, reach: 16, drop: 16, length: 22, tones: RED_ROOF };
  gabledRoof(tile, roof);
  if (tile.night) gableLights(tile, roof);
  chimney(tile, x + 21, foot - 37, 11);
  stand(tile, x - 3, foot - 16, ATTIC_WINDOW, palette);
  stand(tile, x - 10, foot - 1, DOOR, palette);
  stand(tile, x - 1, foot - 3, SHUTTERED_WINDOW, palette);
  for (const left of [16, 25]) stand(tile, x + left, foot - 6, PORCH_WINDOW, palette);
  if (tile.night) castLight(tile, { x: x + 6, y: foot - 5, radiusX: 36, radiusY: 17, strength: 1 });
}

const FAR_DOOR = ['kkkkk', 'krGrk', 'krgrk', 'krrrk', 'kqrLk', 'kqrrk', 'kqrrk'];
const FAR_WINDOW = ['kkkkkkk', 'kGGiggk', 'kGgiggk', 'kggiggk', 'wwwwwww'];

/** The cabin for a strip. Its chimney opens 14 right and 22 up. */
export function smallCabin(tile: Tile, x: number, foot: number): void {
  const palette = housePalette(tile);
  logWall(tile, [x + 8, foot - 9, 14, 9], SHADED_TIMBER);
  logWall(tile, [x - 8, foot - 9, 17, 9], TIMBER);
  gabledRoof(tile, { x, top: foot - 18, reach: 11, drop: 9, length: 13, tones: RED_ROOF });
  tile.stamp(x + 12, foot - 22, ['SSSSS', '.kTS.', '.kST.', '.kTS.', '.kST.', '.kTS.'], palette);
  tile.stamp(x - 1, foot - 12, ['kGk', 'kgk'], palette).stamp(x - 6, foot - 7, FAR_DOOR, palette);
  for (const left of [0, 12]) tile.stamp(x + left, foot - 7, FAR_WINDOW, palette);
  if (tile.night) castLight(tile, { x: x + 5, y: foot - 3, radiusX: 24, radiusY: 11, strength: 1 });
}

/** A red hut on runners, for fishing through the ice. */
export function fishingHut(tile: Tile, x: number, foot: number): void {
  const palette = housePalette(tile);
  const { light, base, shade, deep } = RED_ROOF;
  tile.oval(x + 4, foot, 18, 2, SNOW.shade).oval(x + 5, foot - 1, 16, 2, SNOW.light);
  tile.rect(x - 8, foot - 13, 25, 13, deep).rect(x + 9, foot - 11, 7, 10, shade);
  tile.rect(x - 7, foot - 12, 15, 11, base).rect(x + 7, foot - 12, 1, 11, light);
  gabledRoof(tile, { x, top: foot - 20, reach: 10, drop: 8, length: 9, tones: RED_ROOF });
  tile.stamp(x + 7, foot - 25, ['kkkk', '.kT.', '.kT.', '.kT.', '.kT.', '.kT.'], palette);
  stand(tile, x - 5, foot - 2, HUT_DOOR, palette);
  tile.stamp(x + 10, foot - 8, ['wwwww', 'wGggw', 'wgggw', 'wwwww'], palette);
  tile.rect(x - 10, foot - 1, 29, 1, TIMBER.deep).dot(x - 11, foot - 2, TIMBER.deep);
  if (tile.night)
    castLight(tile, { x: x + 3, y: foot - 4, radiusX: 20, radiusY: 10, strength: 0.7 });
}

const HUT_DOOR = `
  wwwwww
  wkkkkw
  wkGgkw
  wkggkw
  wkkkkw
  wtttLw
  wttttw
  wttttw
  wttttw`;

/** What is seen of the lodge's room against its lamp. */
const LODGE_ROOM = `
  .................
  .............k...
  ...........k.k.k.
  k...........kkk..
  kk...........k...
  kk..k.......kkk..
  kkkkk.......kkk..
  k...k.......kkk..`;

/** A glass-fronted lodge, centred on `x`. */
export function aFrame(tile: Tile, x: number, foot: number): void {
  // Its lamp burns all day, or so much glass would pass for the lake.
  const palette = housePalette(tile);
  const { g, G } = tile.night ? palette : { g: 0xf8c068, G: 0xfff0c0 };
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
  stand(tile, x - 7, foot - 4, LODGE_ROOM, palette);
  deck(tile, x - 24, foot - 2, 60, 3);
  tile.rect(x - 6, foot, 13, 1, TIMBER.light).rect(x - 6, foot + 1, 13, 1, TIMBER.shade);
  if (tile.night) castLight(tile, { x, y: foot - 8, radiusX: 24, radiusY: 22, strength: 0.85 });
}

const SMALL_GLASS_FRONT = `
  .....k.....
  ....kGk....
  ....kGk....
  ...kGggk...
  ...kgggk...
  ..kkkkkkk..
  ..LLLLLLL..
  .kkkkkkkkk.
  .kGGgkGggk.
  .kGggkgggk.
  kkgggkgggkk
  kkgggkgggkk
  kkgggkgggkk`;

export function smallAFrame(tile: Tile, x: number, foot: number): void {
  gabledRoof(tile, { x, top: foot - 25, reach: 12, drop: 24, length: 8, tones: TEAL_ROOF });
  stand(tile, x - 5, foot - 2, SMALL_GLASS_FRONT, housePalette(tile));
  deck(tile, x - 14, foot - 1, 37, 2);
  if (tile.night) castLight(tile, { x, y: foot - 5, radiusX: 16, radiusY: 15, strength: 0.95 });
}

export const CANOE = `
  kw..................wk
  kRwwkkkLkkkkkkLkkkwwRk
  kqrRwwwwwwwwwwwwwwRRrk
  .kqrrrRRRRRRRRRRrrrrk.
  ..kqqqqqqqqqqqqqqqqk..`;

export const SLEDGE = `
  ..................qqq.
  .................qRRRq
  .kkkkkkkkkkkkkkk.q..rq
  kLLLLLLLLLLLLLLLk...rq
  .kbbbkkkkkkkbbbk...qrq
  ..sk.........sk...qrq.
  ..sk.........sk..qrq..
  qrrrrrrrrrrrrrrrrrq...
  .qqqqqqqqqqqqqqqqq....`;

export const SMALL_HUT = `
  ..........kk....
  ....WWWWWWkTW...
  ..WWnkWWWWWWWW..
  .Wnkqqqknnnnnnn.
  mkqrrrrrqkmmmmmm
  .qrwwwwrrRkkkkk.
  .qrwGgwrrRqGgqk.
  .qrwttwrrRqggqk.
  .qrwttwrrRqqqqk.
  .qrwttwrrRqqqqk.
  kkkkkkkkkkkkkkkk`;
