// What stands on the sand.
import { glow } from '../../../pixels/colour';
import type { Palette } from '../../../pixels/Pixels';
import { glass, LAMP, LAMP_CORE } from '../../terrain/lights';
import { BARK } from '../../terrain/trees';

export const beachPalette = (night: boolean): Palette => ({
  w: 0xfffaf0,
  m: 0xdcdcec,
  n: 0xa8b0d4,
  N: 0x747c9c,
  K: 0x444868,
  R: 0xff8c68,
  r: 0xf05a4c,
  q: 0xb0344c,
  k: BARK.deep,
  j: BARK.shade,
  o: BARK.base,
  O: BARK.light,
  y: 0xffd24d,
  T: 0x3cc0bc,
  t: 0x20808c,
  a: 0xf8d888,
  s: 0xe0ac5c,
  S: 0xb47c48,
  v: 0x68b04c,
  e: 0x2c6c50,
  V: 0xa8dc68,
  b: 0x3c88e0,
  B: 0x2854a8,
  L: night ? LAMP_CORE : 0xffd24d,
  h: night ? LAMP : 0xd9f3ff,
  // The inside of the bar.
  i: night ? glow(0xe89444) : BARK.base,
  I: night ? LAMP : BARK.shade,
  ...glass(night),
});

export const BAR = `
  54,44
  i# 7,18 40,14
  I# 7,18 40,5
  k# 9,27 13,1 34,27 11,1
  v# 10,24 1,3 18,24 1,3 41,24 1,3
  r# 13,24 2,3 38,25 2,2
  T# 16,25 1,2 35,24 2,3
  j# 5,18 3,26 46,18 3,26
  O# 7,22 1,22 48,22 1,22
  s# 6,33 42,10
  S# 6,33 42,2 6,35 2,8 11,35 1,8 16,35 1,8 21,35 1,8 26,35 1,8 31,35 1,8 36,35 1,8 41,35 1,8
  T# 6,36 42,3
  t# 6,39 42,1 6,36 2,3
  w# 11,37 2,1 19,37 2,1 27,37 2,1 35,37 2,1 43,37 2,1
  k# 6,43 42,1
  o# 3,32 48,1
  a# 3,31 48,1
  y# 14,29 2,2 39,29 3,2
  v# 40,27 1,2 39,27 3,1
  S 0,20 8,12 19,3 26,0 28,0 35,3 46,12 54,20 51,19 49,22 46,19 43,21 40,19 37,22 34,19 30,21 27,19 24,22 21,19 17,21 14,19 11,22 8,19 5,21 3,19
  s+ 27,0 54,0 54,19 48,17 45,19 41,17 37,19 33,17 29,19 25,17 21,19 17,17 12,18 19,8
  a+ 28,0 54,0 54,18 49,15 46,17 43,14 39,16 36,14 33,15
  o/ 9,12 13,13 16,11 19,13 22,12
  S/ 23,12 25,13 28,11 31,13 34,12
  s/ 35,11 38,13 41,11 44,13
  o/ 17,6 20,7 22,5
  S/ 23,6 26,7 29,5
  s/ 30,6 33,7 36,6
  o/ 7,15 5,18
  S/ 20,14 19,17
  S/ 29,14 29,16
  j# 25,0 4,2`;

/** A changing hut whose `c` and `d` are its own colour, lit and shaded. */
export const HUT = `
  21,29
  c 1,9 10,1 11,1 20,9 20,26 1,26
  w# 4,9 2,17 15,9 2,17
  d# 1,9 2,17
  d+ 0,9 10,0 11,0 21,9 21,12 11,4 10,4 0,12
  n/ 0,9 10,1 20,9
  w/ 0,8 10,0 20,8
  w/ 11,0 20,7
  w@ 10,8 2,2
  g@ 10,8 1,1
  w# 7,13 7,13
  d# 8,14 5,12
  g# 9,15 3,4
  G# 11,15 1,2
  y# 12,21 1,1
  O# 0,26 21,1
  j# 1,27 19,1 1,28 2,1 18,28 2,1
  O# 7,28 7,1`;

/** A candle burns inside it by night. */
export const SANDCASTLE = `
  .........krr.......
  .........krrRR.....
  .........kqr.......
  .........k.........
  ......S.ska.a......
  ......SSssaaa......
  .......SSSSS.......
  .......SsIsa.......
  S.s.a..SsIsa..S.s.a
  SSsaa..Ssssa..SSsaa
  .SSSS.sSsssas.SSSS.
  .SssaSaaaaaaaSSssa.
  .SsIaSsssssssSSIsa.
  .SssaSssIIIssSSssa.
  .SssaSRsIIIsRSSssa.
  SSssaSssIIIssSSssaa`;

/** Cut off at its waterline. */
export const FISHING_BOAT = `
  .........Orr........
  .........Or.........
  ..qrrrrRRO..........
  ...nmwww.O..........
  ...nhwhw.O..........
  ...nhwhw.O.yy....www
  wwwwwwwwwwwwwwwwwrR.
  qrrrrrrrrrrrrrrrrr..
  .qqqqqqqqqqqqqqqq...`;

export const STARFISH = `
  .....R.....
  ....rRR....
  qrrrrRRRRR.
  .qqrryrRr..
  ...qrrrr...
  ..qrq.qrr..
  ..qq...qq..`;

export const SCALLOP = `
  ..wRwww..
  .wRwwRwwR
  RwRwwRwRw
  qmRmwRwRw
  .qmRmRRm.
  ...qRRq..`;

export const SURFBOARDS = `
  14,24
  y 3,0 4,0 6,4 7,10 6,24 1,24 0,10 1,4
  s+ 0,0 2,0 2,24 0,24
  r# 3,2 1,22
  w 11,4 12,4 14,10 14,16 12,24 7,24 7,14 8,8
  T+ 7,13 14,9 14,13 7,17
  t+ 7,19 14,15 14,17 7,21
  n/ 8,8 7,14 7,23`;

export const SAILBOAT = `
  .......krr.....
  .......k.......
  ......mkw......
  ......mkww.....
  .....mmkwww....
  .....mwkwwww...
  ....mmwkrrrr...
  ...mmwwkrrrRR..
  ...mmwwkwwwww..
  ..mmwwwkwwwwww.
  .nnmmmmkmmmmmm.
  .......k.......
  qqrrrrrrrrrrRRR
  .qqqqqqqqqqqq..`;

export const SMALL_CASTLE = `
  ......krr....
  ......kr.....
  ....S.k.a....
  ....Sssaa....
  ....SsIsa....
  S.a.Ssssa.S.a
  SsaSSsSsaSSsa
  SsaSssIssSSsa
  SsaSsIIIsSSsa
  SSSSSIIISSSSS`;

export const SMALL_BOAT = `
  w...............w
  BwjjOjjjjjOjjjwwb
  BbwwwwwwwwwwwwbbB
  .BbbbbbbbbbbbbbB.
  .BByyyyyyyyyyybB.
  ..qqqqqqqqqqqqq..`;

export const SMALL_BAR = `
  ..........jj..........
  ........SSsaaa........
  ......SSSssaaaaa......
  ....SSSosssSaasaaa....
  ..SSSSSSsssssaaaaaaa..
  .SSoSSSsSssSssasaasaa.
  S.SSoSSoSSoSSSsSSsSs.a
  ..jIIIIIIIIIIIIIIIIO..
  ..jiviTiiirRiiiriyiO..
  ..jkkkkkiirbiikkkkkO..
  ..jiiiiiiiqbiiiiiiiO..
  .aaaaaaaaaaaaaaaaaaaa.
  ..SSsSssSssSssSssSss..
  ..ttTTTTTTTTTTTTTTTT..
  ..SSsSssSssSssSssSss..
  ..kkkkkkkkkkkkkkkkkk..`;
