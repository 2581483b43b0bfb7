// The clay house and the camper.
import { glow } from '../../../pixels/colour';
import type { Palette } from '../../../pixels/Pixels';
import { stand } from '../../terrain/drawing';
import { castLight, halo, spillOfLight } from '../../terrain/lampLight';
import { glass, LAMP, LAMP_CORE } from '../../terrain/lights';
import { isWinter } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { carve, edged, standUp } from '../../terrain/carving';

export const desertPalette = (night: boolean): Palette => ({
  l: 0xfff0d0,
  b: 0xf8d0a4,
  B: 0xe8ac84,
  s: 0xb87c80,
  d: 0x885870,
  k: 0x50303c,
  o: 0x844c38,
  O: 0xbc7c48,
  c: 0x58a458,
  T: 0x2cb4c8,
  t: 0x1c7090,
  // Door and frames keep their blue under the lantern.
  D: night ? glow(0x2c8c98) : 0x2cb4c8,
  E: night ? glow(0x1c5c74) : 0x1c7090,
  r: 0xe0402c,
  q: 0x982838,
  y: 0xffc83c,
  u: 0xd87040,
  w: 0xfffaf0,
  m: 0xd4dcec,
  n: 0x9ca4c4,
  N: 0x686c90,
  ...glass(night),
  ...(night ? {} : { g: 0x34486c, G: 0x7fc4e8 }),
});

const PUEBLO = `
  56,50
  s 13,28 13,10 15,8 22,6 22,28
  b 21,28 21,7 23,5 29,5 30,3 39,3 40,5 46,5 48,7 49,28
  l/ 23,5 29,5 30,3 38,3 40,5 45,5 47,7 48,24
  s# 16,2 4,6
  b# 18,2 2,5
  d# 15,1 6,1
  B 21,24 49,24 49,28 21,28
  s 0,50 1,30 3,28 10,25 10,50
  d 0,50 0,47 10,46 10,50
  b 9,50 9,27 11,25 20,25 21,27 42,27 43,25 53,25 55,27 56,50
  l/ 11,25 19,25 21,27 41,27 43,25 52,25 54,27 55,44
  B 9,50 9,44 14,45 19,44 46,46 51,44 56,45 56,50
  d# 9,49 47,1
  s# 24,11 2,1 23,12 2,1 30,11 2,1 29,12 2,1 36,11 2,1 35,12 2,1 42,11 2,1 41,12 2,1 12,31 2,1 11,32 2,1 48,31 2,1 47,32 2,1
  o# 25,9 2,2 31,9 2,2 37,9 2,2 43,9 2,2 13,29 2,2 49,29 2,2
  o# 29,14 12,1
  D# 30,15 10,8
  E# 30,15 10,1
  g# 31,16 3,6 36,16 3,6
  G# 33,16 1,2 38,16 1,2
  s# 29,23 11,1
  s 19,33 44,33 44,40 40,49 19,49
  d# 19,33 25,2
  k# 26,35 10,14
  D# 27,36 8,13
  E# 27,36 8,1 29,42 1,7 32,42 1,7
  g# 29,38 4,3
  y# 33,43 1,1
  o# 17,31 29,2 19,33 2,16 42,33 2,16 18,33 4,1 41,33 4,1
  O# 17,31 29,1 20,34 1,15 43,34 1,15
  k# 18,32 1,1 23,32 1,1 28,32 1,1 33,32 1,1 38,32 1,1 43,32 1,1
  k# 38,35 1,2 37,37 3,1 37,41 3,1
  g# 37,38 3,3
  o# 46,35 8,1 11,35 7,1
  D# 47,36 6,7 12,36 5,7
  g# 48,37 4,5 13,37 3,5
  G# 50,37 2,2 15,37 1,2
  s# 46,43 7,1 11,43 6,1
  d# 16,15 2,5
  d# 4,35 2,6
  B# 24,18 3,1 23,20 3,1 43,20 3,1 44,18 3,1`;

const CAT = `
  .k.k....
  .kkk....
  .yky....
  .kkkk..k
  .kkkkk.k
  .kkkkkk.`;

const LADDER = '....o k...o kOOOo k...o k...o kOOOo k...o k...o kOOOo k...o';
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
    if (tile.night) halo(tile, x, foot - 2, 6);
  }
}

/** Two stepped storeys of clay, 56 wide. Its chimney is 18 across and 48 up. */
export function pueblo(tile: Tile, x: number, foot: number): void {
  const palette = desertPalette(tile.night);
  standUp(tile, x, foot, edged(carve(PUEBLO, palette), 0x80403c));
  stand(tile, x + 33, foot - 47, LADDER, palette);
  stand(tile, x + 22, foot - 7, RISTRA, palette);
  stand(tile, x + 47, foot + 2, POT, palette);
  if (tile.season === 'autumn') {
    for (const left of [24, 43]) stand(tile, x + left, foot - 30, RISTRA, palette);
    stand(tile, x + 40, foot - 7, RISTRA, palette);
  }
  if (!isWinter(tile)) stand(tile, x + 49, foot - 25, CAT, palette);
  luminarias(tile, [x + 25, x + 44], foot - 45);
  luminarias(tile, [x + 15, x + 51], foot - 25);
  luminarias(tile, [x + 16, x + 42], foot + 3);
  if (!tile.night) return;
  castLight(tile, { x: x + 33, y: foot - 9, radiusX: 44, radiusY: 26, strength: 0.85 });
  castLight(tile, { x: x + 35, y: foot - 30, radiusX: 19, radiusY: 14, strength: 0.55 });
  halo(tile, x + 38, foot - 10, 8);
  spillOfLight(tile, {
    x: x + 22,
    width: 18,
    sill: foot,
    rows: [foot + 1, foot + 16],
    slant: -0.3,
  });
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
  N# 29,26 9,1 44,22 4,1 46,23 1,6 3,25 1,4`;

export const SMALL_PUEBLO = `
  .....s.llll.......
  ....ssbbbbbbl.....
  ....ssobobobl.....
  .o.ossbTTTTbl.....
  .ooossbTggTbl.....
  .o.ossbTggTbl.....
  sssllllbbbbbblllll
  sssbobooooooobobbl
  sssbbbodddddobbbbl
  sdsTgTorTTTsobTgTl
  sdsTgToqTgTsobTgTl
  sssbbbosTTTsobbbbl
  dddBBBosTTTsoBBBBB`;

export const SMALL_CAMPER = `
  ...mmwwwwwwww...
  .nmrwrwrmmmmmww.
  nmmgGmgGmNNNmmww
  nmmggmggmNgNmmmw
  tTTTTTTTTtTtTTTT
  tTTTkkkTTtTtTTTT
  .tttkmkttttttttN
  ....kkk........N`;
