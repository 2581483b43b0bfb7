import type { Palette } from '../../../pixels/Pixels';
import { glass } from '../../terrain/lights';
import { BARK } from '../../terrain/trees';

export const campPalette = (night: boolean): Palette => ({
  l: 0xfff4d8,
  b: 0xecd4a4,
  s: 0xb89c84,
  d: 0x887070,
  k: BARK.deep,
  r: 0xd04838,
  o: BARK.base,
  O: BARK.light,
  ...glass(night),
  ...(night ? {} : { g: BARK.shade, G: BARK.deep }),
});

export const TENT = `
  46,31
  k# 29,0 1,6
  r 30,0 36,2 30,4
  s# 3,16 14,12
  d# 3,18 14,2 9,20 1,8
  g# 5,21 3,4 11,21 3,4
  b 16,28 16,16 29,6 43,16 43,28
  s 16,19 16,16 29,6 43,16 43,19 29,10
  g 29,11 31,11 33,19 37,23 37,28 22,28 22,23 26,19
  G 29,15 31,15 33,28 27,28
  l/ 31,12 34,19 38,23 38,27
  l/ 28,12 25,19 21,23 21,27
  r# 20,22 3,1 37,22 3,1 23,25 5,2
  l# 23,24 2,1
  b 0,18 11,5 29,5 15,18
  s/ 6,16 16,6
  s/ 11,16 22,6
  l/ 11,5 29,5 45,17
  l/ 15,17 29,5
  r/ 0,18 15,18 29,6 45,18
  k# 1,19 1,9 44,19 1,9
  O# 0,28 46,1
  o# 0,29 46,1 24,30 12,1
  k# 2,30 2,1 14,30 2,1 42,30 2,1`;

export const SMALL_TENT = `
  ..............krr.....
  ..............kr......
  .....llllllllll.......
  ....bbsbbsbbblbl......
  ...bbsbbsbbblbgbl.....
  ..bbsbbsbbblbbgbbl....
  .bbsbbsbbblbbgGgbbl...
  rrrrrrrrrrbblgGglbbrr.
  .kdddddddbblggGgglbbk.
  .ksggsggsbbrgGGGgrbbk.
  .ksggsggsbblgGGGglbbk.
  .ksssssssbblgGGGglbbk.
  OOOOOOOOOOOOOOOOOOOOOO`;
