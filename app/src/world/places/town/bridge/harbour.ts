// What sails on the bay or stands on its shore.
import type { Palette } from '../../../pixels/Pixels';
import { LAMP, LAMP_CORE } from '../../terrain/lights';
import { BEACON } from '../lighting';
import { IRON, IRON_LIGHT } from '../street';

export const harbourColours = (night: boolean): Palette => ({
  k: IRON,
  i: IRON_LIGHT,
  W: 0xfffcf2,
  s: 0xb8c4e0,
  S: 0x8490b8,
  r: 0xe4503c,
  R: 0xa83440,
  y: 0xffc83c,
  n: 0x24487c,
  t: 0x389870,
  f: 0xeafaff,
  g: night ? LAMP : 0x3a6ea8,
  h: LAMP_CORE,
  b: BEACON,
  l: 0xc89868,
  o: 0x8c6048,
  O: 0x583c40,
});

export const FERRY = `
  ..........kk..........
  ..........rr..WWW.....
  ......WWWWWWWWWgW.....
  ......sgWgWgWgWWW.....
  ....WWWWWWWWWWWWWWW..W
  ....sgWgWgWgWgWgWWWWW.
  ff..nnnnnnnnnnnnnnnnf.
  .fffff..ffff...fffffff`;

export const TUG = `
  .......k..rrrr....
  .......y..sggW....
  ......WWWWWWWW..rr
  ...rrrrrrrrrrrrrr.
  ff.RkRRRkRRRkRRRf.
  .fffff..fff..fffff`;

export const SMALL_FERRY = `
  .......y..........
  ....WWWWWWWW......
  ...WgWgWgWgWWW..W.
  ..nnnnnnnnnnnnnn..
  fff.nnnnnnnnnnff..`;

/** `x` is the colour of its jib. */
export const YACHT = `
  .......i.....
  ......Wix....
  ......Wix....
  .....WWixx...
  .....WWixx...
  ....sWWixxx..
  ....sWWixxx..
  ...ssWWixxxx.
  .......i.....
  ...nnnnnnnnnn
  ff.fnnnnnnnf.
  ..ff.ssss.ff.`;

export const SMALL_YACHT = '..W.. ..Wx. .WWx. .WWxx WWWxx nnnnn';

export const LIGHTHOUSE = `
  .....k.....
  ....Rrr....
  ...RRrrr...
  ..RRRrrrr..
  ...khhhk...
  ...khhhk...
  ...khhhk...
  .i.kkkkk.i.
  .kkkkkiiii.
  ...Sssss...
  ...ssWWW...
  ...ssgWW...
  ...ssgWW...
  ..RRRrrrr..
  ..RRrrrrr..
  ..RRrrrrr..
  ..RRrrrrr..
  ..SssWWWW..
  ..SssWWWW..
  ..SssWWWW..
  .SsssWWWWW.
  .RRRrrrrrr.
  .RRRrggrrr.
  .RRRrggrrr.
  .RRRrggrrr.
  SSSsssssWWW`;
