// What stands on the sand.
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
  f: 0xd8946c,
  L: night ? LAMP_CORE : 0xffd24d,
  h: night ? LAMP : 0xd9f3ff,
  // The inside of the bar.
  i: night ? LAMP : BARK.base,
  I: night ? LAMP_CORE : BARK.shade,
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
  k@ 28,24 3,2
  f# 26,24 5,4
  k# 27,25 1,1 29,25 1,1
  r# 24,28 9,4
  w# 26,29 1,1 30,30 1,1 28,28 1,2
  j# 5,18 3,26 46,18 3,26
  O# 7,22 1,22 48,22 1,22
  T# 6,33 42,10
  t# 6,33 42,2 6,35 2,8 11,35 1,8 16,35 1,8 21,35 1,8 26,35 1,8 31,35 1,8 36,35 1,8 41,35 1,8
  k# 6,43 42,1
  o# 3,32 48,1
  a# 3,31 48,1
  y# 14,29 2,2 39,29 3,2
  v# 40,27 1,2 39,27 3,1
  r# 12,37 6,2 24,37 6,2 36,37 6,2
  k# 13,39 1,5 16,39 1,5 25,39 1,5 28,39 1,5 37,39 1,5 40,39 1,5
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

export const PARASOL = `
  34,29
  j/ 17,8 14,27
  O/ 18,8 15,27
  r 2,9 6,4 12,1 19,0 26,2 31,7 33,13 28,11 25,13 21,10 16,12 12,9 7,10 5,8
  w+ 19,0 11,3 6,11 12,11 14,5
  w+ 19,0 21,5 21,13 28,13 26,6
  q+ 0,8 7,3 12,1 7,6 6,11 0,11
  n+ 6,8 12,8 12,12 6,12
  q+ 12,8 21,9 21,13 12,13
  m+ 21,10 28,10 28,14 21,14
  R/ 23,2 27,4 30,8
  k# 19,0 1,1
  T 3,25 24,25 21,29 0,29
  w+ 6,25 9,25 6,29 3,29
  w+ 18,25 21,25 18,29 15,29
  q@ 29,25 3,3
  w@ 30,24 2,2
  r# 27,24 2,3
  y# 29,22 2,3
  T# 30,26 2,2`;

export const SANDCASTLE = `
  .......krr.......
  .......krrr......
  .......k.........
  .....S.s.a.......
  .....Sssaa.......
  .....Ssjsa.......
  S.s.aSsjsa.S.s.a.
  SssaaSsssa.Sssaa.
  .Ssa.Ssssa..Ssa..
  .SsaSSsSsSsaSsa..
  .SsaSssjjssaSsa..
  SSsaSsjjjjsaSsaa.
  SSSsSSjjjjSsSSssa`;

export const FISHING_BOAT = `
  40,22
  j# 22,0 1,13
  r 23,0 29,2 23,4
  N/ 22,2 36,8
  j 4,12 10,10 30,10 37,9 36,14 4,14
  O# 12,10 2,3 27,10 2,3
  T 0,8 3,11 10,13 28,13 35,11 40,6 39,14 35,21 6,21 2,16
  t+ 0,8 4,12 7,18 36,18 40,14 40,22 0,22
  q+ 0,18 10,19 30,19 40,17 40,22 0,22
  w/ 0,8 3,11 10,13 28,13 35,11 39,6
  t/ 7,15 12,16 29,16 36,14
  w# 33,14 2,1
  s 13,11 21,11 22,17 19,20 15,18
  S/ 14,12 20,18
  S/ 20,12 15,17
  S/ 17,11 21,15
  r@ 15,18 1,1 21,18 1,1
  j# 4,21 5,1 31,21 6,1`;

export const PELICAN = `
  .....ww....
  ....wkww...
  yyyyyyww...
  .RRRRmw....
  ..RRRmw....
  ....mwwNN..
  ....wwKNNN.
  ....mwKKNNK
  .....mmKKK.
  ......s.s..`;

/** A mother seal and her pup. */
export const SEALS = `
  ...KKKKK..........................
  ..KNNNnnK.........................
  .KNNNNNnnK........................
  .KkwNkwNnK........................
  KNkkNkkNnK........................
  KmmkmmNNnK..........KK.KK.........
  .KmmmNNNNnKKKKK.....KnKnK.........
  .KNnnNNNNNnnnnnKKK..KNNK..NNNNN...
  .KnmmnNNKNNNNNnnnnKKNNK..NmwwwwN..
  .KnmmnNNNNNKNNNNKNNNNNK.NmkwwkwwN.
  .KnnmmnNNNNNNNNNNNNNNK..NmwwkwwwNN
  ..KnnnnKNNKNNNNNNNNKK..NmwwwwwwwwN
  .KKKnnnKNNNKKKKKKKK....NmmwwwwwmmN
  KNNKKKKKKNNNK..........NNnmmnmmnN.`;

export const TURTLE = `
  .......jjjjjj...........
  .....jjOOjssajj.........
  ....joOOOjssssaj...eeee.
  ...jojjjjjjjjjjsj.evvvve
  ..joojOOOjOssjsssjevvwke
  .jooojoOOjOOsjOssjvvvvve
  .jjjjjjjjjjjjjjjjevvaae.
  eevaaaaaaaevvveaaeeeee..
  evveeeeeeevvvveee.......
  .ee.....evvvee..........
  .......eeeee............`;

export const HATCHLING = `
  .joO.ee
  jooOjvv
  ev.ev..`;

export const DRIFTWOOD = `
  ..o...............o....
  ...o.....O.......oO....
  ...oO....o......oO.....
  .oOOaaaaOOOaaaaOOO.OO..
  ojoOOooOOOOOooOOOoooo..
  ooooojjoooooooojoo.....
  .jjjjjjjjjjjjjjjj......`;

/** A snowman, as a beach can manage one. */
export const SANDMAN = `
  ........ww.....
  ......qrrw.....
  .....qqrrR.....
  ....mmwwwww....
  ....Sssssaa....
  ....Sskskaa....
  ....SSsrrRa..j.
  .j...SSssa...jj
  jj..ttTTTTT.j..
  ..jSSsstTaaj...
  ..SSsskstTaa...
  .SSsssssstaaa..
  .SSssskssssaa..
  .SSSssssssssa..
  SSSSSSSsssssaa.`;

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
  .....kr...
  ....mkw...
  ....mkww..
  ...mmkww..
  ..mmmkrrr.
  ..mmmkwww.
  .nnnnkwwww
  .....k....
  qqrrrrrrr.
  .qqqqqqq..`;

export const SMALL_BAR = `
  .......Ssa.......
  .....SSssaaa.....
  ...SSSssssaaaa...
  .SSSSssSssasaaaa.
  S.SSoSSoSSSsSss.a
  ..jIIIIkkIIIIIO..
  ..jiviiffiiriiO..
  ..jiiirrrriiiiO..
  .aaaaaaaaaaaaaaa.
  ..ttTtTTtTTtTTT..
  ..ttTtTTtTTtTTT..
  ..kkkkkkkkkkkkk..`;
