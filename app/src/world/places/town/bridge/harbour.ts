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
  r: 0xe4503c,
  R: 0xa83440,
  y: 0xffc83c,
  n: 0x24487c,
  t: 0x38b0a0,
  f: 0xeafaff,
  g: night ? LAMP : 0x3a6ea8,
  h: LAMP_CORE,
  b: BEACON,
  l: 0xc89868,
  o: 0x8c6048,
  O: 0x583c40,
});

export const FERRY = `
  ...............kkkk.......h...........
  ...............yyyy.......i...........
  ...............rrrr....WWWWWWW........
  ...............yyyy....sggWggW........
  .......WWWWWWWWWWWWWWWWWWWWWWWW.......
  ........sggWggWggWggWggWggWggW........
  ..r.....sssssssssssssssssssssss.......
  ..iWWWWWWWWWWWWWWWWWWWWWWWWWWWWWW.....
  ..i.sggWggWggWrrWggWggWggWrrWggW......
  ..i.sggWggWggWrrWggWggWggWrrWggW...WWW
  ..WWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWWW.
  ..nnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnn..
  ff.nnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnnf..
  .fffff..ffff....fff.....ffff...ffffff.
  ......nnnnnnnnn..nnnnnnnn..nnnnn......`;

export const TUG = `
  ..................h.........
  .........kkk......i.........
  .........yyy...rrrrrrr......
  .........yyy...sggWggW......
  .........yyy...sggWggW......
  .......WWWWWWWWWWWWWWW......
  .......sWgWWgWWgWWWWWW...rrr
  ..rrrrrrrrrrrrrrrrrrrrrrrrr.
  ..RRkkRRRRkkRRRRkkRRRRRRRR..
  ff.RkkRRRRkkRRRRkkRRRRRRRf..
  .fffff..ffff...ffff..ffffff.
  .....nnnnnnn..nnnnnn.nnn....`;

export const SMALL_FERRY = `
  .......y..........
  ....WWWWWWWW......
  ...WgWgWgWgWWW..W.
  ..nnnnnnnnnnnnnn..
  fff.nnnnnnnnnnff..`;

/** `x` is the colour of its jib. */
export const YACHT = `
  ......h.......
  ......Wx......
  .....WWxx.....
  .....WWxxx....
  ....sWW.xxx...
  ....sWW.xxx...
  ...sWWW.WWWW..
  ...sWWW.xxxx..
  ..ssWWW.xxxx..
  ..ssWWW.xxxxx.
  .sssWWW.xxxx..
  ......i.......
  WWWWWWWWWWWWWW
  .nnnnnnnnnnnn.
  ffffnnnnnnfff.
  ...ssss.sss...
  ..............
  ....sss.ss....`;

export const SMALL_YACHT = '..W.. ..Wx. .WWx. .WWxx WWWxx nnnnn';

export const LIGHTHOUSE = `
  ...k....
  ..Rrr...
  .RRrrr..
  .khhhk..
  .khhhk..
  kkkkkkk.
  .ssWWW..
  .ssgWW..
  .RRrrr..
  .RRrrr..
  .RRrrr..
  .ssWWW..
  .ssWWW..
  sssgWWW.
  RRRrrrr.
  RRRrrrr.
  RRRrrrr.
  sssWWWW.
  sssggWW.
  sssggWW.
  iiiiiiii`;

export const SEA_LIONS = `
  ....rry..................|.........................
  ....rrr..................|....rry..................
  ....Rrr..................|....rrr..................
  .....k...................|....Rrr..................
  ....ol...................|.....k...................
  ...okl...................|...ool...................
  ...ool...................|...okl...................
  ...ooll..................|...ooll................O.
  ..Ooool.........ollll....|..Ooool.........ollll..O.
  ..Ooooll....ol.ooooool.O.|..Ooooll....ol.oooooolOO.
  OOOoooOol..kokoooooooooOO|OOOoooOol..kokooooooooo..
  OOOOOO.OO...OOOOOOOOOOO..|OOOOOO.OO...OOOOOOOOOOO..
  WWWWWWWWWWWWWWWWWWWWWWWWW|WWWWWWWWWWWWWWWWWWWWWWWWW
  iiisiiiisiiiisiiiisiiiiss|iiisiiiisiiiisiiiisiiiiss
  ffnnnnfffnnnnnnffnnnnnfff|nfffnnnnfffnnnnnnfffnnnff`;

export const WHALE = `
  nn.........nn.
  nnnn.....nnni.
  .nnnnn.nnnni..
  .fnnnnnnnnif..
  ...nnnnnni....
  .f...nni...f..
  .....nni......
  ..f.nnnni.f...
  .ffffnnnffff..
  f...ffff....f.`;
