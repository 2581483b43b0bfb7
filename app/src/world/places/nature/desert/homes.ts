// The clay house and the camper.
import { glow } from '../../../pixels/colour';
import type { Palette } from '../../../pixels/Pixels';
import { withShadow } from '../../terrain/daylight';
import { stand } from '../../terrain/drawing';
import { castLight, halo, patchOfLight } from '../../terrain/lampLight';
import { glass, LAMP, LAMP_CORE } from '../../terrain/lights';
import { isWinter } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { carve, outlined } from '../../terrain/carving';

export const desertPalette = (night: boolean): Palette => ({
  l: 0xfffcec,
  b: 0xfde8c4,
  B: 0xe8b48c,
  s: 0xc8949c,
  d: 0x885870,
  k: 0x50303c,
  o: 0x844c38,
  O: 0xbc7c48,
  c: 0x58a458,
  T: 0x2cb4c8,
  t: 0x1c7090,
  // The door, whose panels are of glass.
  J: night ? glow(0x184478) : 0x2cb4c8,
  K: night ? LAMP : 0x1c88a4,
  E: night ? glow(0x184478) : 0x1c7090,
  r: 0xe0402c,
  q: 0x982838,
  y: 0xffc83c,
  u: 0xe07c40,
  U: 0xffb068,
  w: 0xfffaf0,
  m: 0xd4dcec,
  n: 0x9ca4c4,
  N: 0x686c90,
  ...glass(night),
  ...(night ? {} : { g: 0x34486c, G: 0x7fc4e8 }),
});

const PUEBLO = `
  58,36
  s# 14,6 5,5
  b# 17,6 2,5
  u# 14,5 5,1
  s 5,36 6,15 7,12 11,10 10,36
  d 5,36 5,33 10,32 10,36
  b 9,36 9,12 11,10 22,10 23,7 27,7 28,4 37,4 38,7 42,7 43,10 55,10 57,12 58,36
  l/ 11,10 22,10 23,7 27,7 28,4 36,4 38,7 41,7 43,10 54,10 56,12 57,30
  B 9,36 9,30 14,31 19,30 46,32 52,30 58,31 58,36
  T 32,7 33,7 36,10 33,13 32,13 29,10
  w# 32,9 1,2
  s# 12,15 2,1 11,16 2,1 52,15 2,1 51,16 2,1
  o# 13,13 2,2 53,13 2,2
  s 20,19 46,19 46,25 44,35 20,35
  d# 20,19 26,2
  k# 27,21 11,14
  J# 28,22 9,13
  K# 29,23 3,5 33,23 3,5 29,30 3,4 33,30 3,4
  k# 41,21 1,2 40,23 3,1 40,27 3,1
  g# 40,24 3,3
  o# 19,19 2,16 45,19 2,16 18,19 4,1 44,19 4,1
  O# 20,20 1,15 46,20 1,15
  u 19,14 47,14 49,19 17,19
  U# 19,14 28,1 20,15 1,3 24,15 1,3 28,15 1,3 32,15 1,3 36,15 1,3 40,15 1,3 44,15 1,3
  q# 17,18 3,1 21,18 3,1 25,18 3,1 29,18 3,1 33,18 3,1 37,18 3,1 41,18 3,1 45,18 4,1
  o# 48,20 8,1 10,20 8,1
  E# 49,21 7,8 11,21 7,8
  g# 50,22 2,6 53,22 2,6 12,22 2,6 15,22 2,6
  G# 53,22 2,2 15,22 2,2
  l# 48,29 9,1 10,29 8,1
  l# 26,35 13,1`;

const RISTRA = '.k. .r. qrr qrr qqr qrr qqr .qr .q.';
const POT = '..c.c.. .ycccr. ..ccc.. .ooOuu. ..ouu.. .owuwu. .oouuu. ..oou..';
const LUMINARIA = '.eeee .eaae .aAAa .aAAa .eaae';

/** Candles in paper bags, set out for the long nights. */
export function luminarias(tile: Tile, columns: readonly number[], foot: number): void {
  if (!isWinter(tile)) return;
  const bag = tile.night
    ? { e: glow(0xd87830), a: LAMP, A: LAMP_CORE }
    : { e: 0x844c38, a: 0xd88c48, A: 0xffd36b };
  for (const x of columns) {
    stand(tile, x - 2, foot, LUMINARIA, bag);
    if (tile.night) halo(tile, x, foot - 2, 4);
  }
}

/** A low house of clay, from 5 to 58 across. */
export function pueblo(tile: Tile, x: number, foot: number): void {
  const { night, season } = tile;
  const palette = desertPalette(night);
  const house = outlined(carve(PUEBLO, palette), 0x603040, 0.75);
  withShadow(tile, foot + 1, () => void tile.draw(x - 1, foot - 36, house), 0.14);
  for (const left of season === 'autumn' ? [22, 38] : [22])
    stand(tile, x + left, foot - 7, RISTRA, palette);
  stand(tile, x + 48, foot + 1, POT, palette);
  luminarias(tile, [x + 13, x + 23, x + 42], foot + 2);
  if (!night) return;
  castLight(tile, { x: x + 34, y: foot - 17, radiusX: 44, radiusY: 30, strength: 0.85 });
  halo(tile, x + 41, foot - 10, 7);
  patchOfLight(tile, { x: x + 32, ground: foot + 3, reach: 21, housing: 'globe' });
}

export const CAMPER = `
  48,29
  N# 18,0 9,2
  n 0,23 0,12 2,6 7,2 14,1 33,1 39,3 43,8 44,14 44,23 41,25 3,25
  m+ 4,23 3,12 5,7 9,3 44,0 44,23
  w+ 12,2 44,0 44,14 41,12 38,6 32,4 12,4
  T+ 0,17 44,17 44,25 0,25
  t+ 0,17 4,17 5,23 44,23 44,25 0,25
  w# 4,16 40,1
  N# 7,9 17,7 29,7 9,17
  g# 8,10 7,5 16,10 7,5
  G# 12,11 3,2 20,11 3,2
  m# 30,8 7,9
  T# 30,17 7,6
  g@ 33,12 2,2
  y# 35,18 1,1
  r 7,5 24,5 26,10 5,10
  w# 9,5 2,5 14,5 3,5 20,5 2,5
  q# 5,10 3,1 11,10 3,1 17,10 3,1 23,10 3,1
  w@ 16,23 6,4
  k@ 16,24 4,4
  .# 9,25 3,4 21,25 3,4
  m@ 16,24 2,2
  r# 16,24 1,1
  n# 29,25 9,1 44,22 4,1 46,23 1,5`;

export const SMALL_PUEBLO = `
  .....uu......llll..........
  .....sb....llbTTbll........
  ..ssllllllllbbTTbblllllll..
  .sssbbbbbbbbbbbbbbbbbbbbbl.
  ssssbobbUuUuUuUuUuUubbobbl.
  ssssbbbquuuuuuuuuuuuqbbbbl.
  ssssbbbbodddddddddobbbbbbl.
  sdssEEEborsJJJJJssobEEEbbl.
  sdssEgEborsJKJKJgsobEgEbbl.
  ssssEgEboqsJKJKJssobEgEbbl.
  sssslllbossJJJJJssoblllbbl.
  ssssbbbbossJKJKJssobbbbbbl.
  ddddBBBBossJJJJJssoBBBBBBB.`;

export const SMALL_CAMPER = `
  ....mmwwwwwwwwwww.....
  ..nmmmmmmmmmmmmmwww...
  .nmrwrwrwrwmmNNNNmww..
  nmmrwrwrwrwmmNggNmmww.
  nmmmgGgmgGmmmNggNmmmw.
  nmmmgggmggmmmNmmNmmmw.
  tTTTTTTTTTTTTNTTNTTTT.
  tTTTTkkkkTTTTNTTNTTTT.
  .tttkkmmkktttttttttttN
  ....kkmmkk...........N
  .....kkkk............N`;
