import { glow } from '../../../pixels/colour';
import type { Palette } from '../../../pixels/Pixels';

export const OFFICE = {
  k: 0x30344e,
  i: 0x596488,
  m: 0x98a4bc,
  s: 0xcdd5e0,
  W: 0xfffcf2,
  l: 0xf0c488,
  w: 0xcf965a,
  d: 0x96603e,
  r: 0xe25c4c,
  R: 0xa83c48,
  y: 0xffd25a,
  p: 0xff9db4,
  b: 0x4f9ee0,
  c: 0xa8e0f8,
  t: 0x3f9690,
  G: 0x8cd05e,
  g: 0x48a052,
  h: 0x2a7050,
  e: glow(0x24406e),
  E: glow(0x8fe0ff),
} as const satisfies Palette;

export const DESK = `
  ...........kkkkkkkkkkkkkkkkkk.............
  ...........keeeeeeeeeeeeeeeeky............
  ...........keEEEeEEEEEeeeeeeky............
  ...yyy.....keeeeeeeeeeeeeeeek.............
  ..yyyyk....keeeEEEEeEEEEEeeekp............
  .yyyyy.k...keeeeeeeeeeeeeeeekp............
  ..WW....k..keeeEEeEEEEeeeeeek.............
  ........k..keeeeeeeeeeeeeeeek........G.G..
  .......k...keEEEEeeeeeeeeeeek........gGg..
  ......k....kkkkkkkkkkkkkkkkkk.........g...
  .....k.............ii..........rrr...WWs..
  ....kkk..........iiiiii........rrRr..WWs..
  llllllllllllllllllllllllllllllllllllllllll
  wwwwwwwwwwwwwwwwwwwwwwwwwwwwwwwwwwwwwwwwww
  .kk...........................mmmmmmmmmmi.
  .ik...........................WWWWWWWWWsm.
  .ik...........................WWWiiiWWWsm.
  .ik...........................WWWWWWWWWsm.
  .ik...........................mmmmmmmmmmi.
  .ik...........................WWWWWWWWWsm.
  .ik.mWWm......................WWWiiiWWWsm.
  .ik.immi......................WWWWWWWWWsm.
  .ik.immi......................WWWWWWWWWsm.
  .ik.immi......................sssssssssmm.
  .ik..ii........................k.......k..`;

export const CHAIR = `
  ..rrrrrrR..
  .rrrrrrrRR.
  .rrrrrrrRR.
  .rrrrrrrRR.
  .rrrrrrrRR.
  ..RRRRRRR..
  k....k....k
  k....k....k
  krrrrrrrRRk
  .RRRRRRRRR.
  .....k.....
  .....m.....
  .....m.....
  ..kkkkkkk..
  .k...k...k.`;

export const PALM = `
  ........GG.........
  ..GGG..GGg...GGg...
  .GGggG.Ggg..GGggg..
  GGg.hgGGgh.GGgh.gg.
  Gg...hgGg.Ggh....g.
  g..GG.hgg.gh.......
  ..GGgGG.ghh.GGGg...
  .GGghhgGgh.GGghggg.
  .Gg...hggGGgh...hgg
  .g..GG.hggh......hg
  ...GGggG.h..Ggg...g
  ..GGh.hggh.Gghgg...
  ..Gg....hhgh...hg..
  ..g......hh.....g..
  .........d.........
  .........d.........
  .........d.........
  .........d.........
  .....WWWWWWWss.....
  .....WWWWWWWss.....
  .....tttttttth.....
  .....WWWWWWWss.....
  ......WWWWWss......
  ......WWWWWss......
  ......d.....d......`;

export const COAT_STAND = `
  .....W.......
  ....yyy......
  ...yyyyw.....
  ...WWWWs.d...
  ..d...d.d....
  ...d..dd.....
  ..rrd.d.bb...
  .rrrrddbbbb..
  .rrWrRdbWbbi.
  rrrWrRdbWbbi.
  rrrrRRdbybbi.
  rRrrRRdbybbi.
  rRrrRRdbybii.
  .RrrRRd.y.ii.
  .rrrRRd.W....
  .rrrRRd......
  ..RRR.d......
  ......d......
  ......d......
  ......d......
  ..k...d......
  ..k..ddd..k..
  .kk.d.d.d.kk.`;

export const WATER_COOLER = `
  ..ccccb..
  .cWcccbb.
  .cWcccbb.
  .bbbbbbb.
  .bcbbbbb.
  .bcbbbbb.
  .bcbbbbb.
  .bbbbbbb.
  ..bbbbb..
  ...bbb...
  WWWWWWWsm
  WWWWWWWsm
  WiriibWsm
  WiiiiiWsm
  WiiWiiWsm
  WmmmmmWsm
  WWWWWWWsm
  WWWWWWWsm
  WWWWWWWsm
  WssssWWsm
  WWWWWWWsm
  WssssWWsm
  WWWWWWWsm
  iiiiiiikk`;

export const COPIER = `
  ......WWWWWW........
  ....iiiiiiiiiiiii...
  ...mmmmmmmmmmmmmmi..
  ...sssssssseEEesmm..
  ...sssssssssrsGsmm..
  WW.skkkkkkkkkkksmm..
  iiiskWWWWWWkkkksmm..
  ...sssssssssssssmm..
  ...mmmmmmmmmmmmmmi..
  ...sssssiiisssssmm..
  ...sssssssssssssmm..
  ...mmmmmmmmmmmmmmi..
  ...sssssiiisssssmm..
  ...sssssssssssssmm..
  ...iiiiiiiiiiiiiik..
  ....k...........k...`;

export const PENDANT = `
  .....k.....
  ....yyw....
  ..yyyyyww..
  .yWyyyyyww.
  yyyyyyyywww
  ...LLLLL...
  ....LLL....`;

export const SMALL_DESK = `
  .....kkkkkkkk.......
  .yy..kEEeEEek.......
  y..k.keEEEeek.......
  ...k.kkkkkkkk....G..
  ..k.....ii....r..W..
  llllllllllllllllllll
  wwwwwwrrrRwwwwwwwwww
  .k....rrrR....WWWWm.
  .k....RRRR....WiiWm.
  .k.....k......WWWWm.
  .k....k.kk....ssssm.`;

export const SMALL_PALM = `
  .GG.Gg.
  G.gGh.g
  .GGgGg.
  G..h..g
  ...d...
  ...d...
  ..WWs..
  ..tth..
  ..WWs..`;

export const SMALL_COOLER = `
  .ccb.
  .cbb.
  .bbb.
  .bbb.
  ..b..
  WWWsm
  Wrbsm
  Wiism
  WWWsm
  WWWsm
  WWWsm
  iiiik`;

export const FAN = `
  .............k.............|.............k.............|.............k.............
  .............k.............|.............k.............|.............k.............
  .............k.............|.............k.............|.............k.............
  .............k.............|.............k.............|.............k.............
  ............mik............|....ddddddd.mik............|............mik.ddddddd....
  wwwwwwwwwwwkkkkkwwwwwwwwwww|.......ddddkkkkkwwwwww.....|.....wwwwwwkkkkkdddd.......
  .ddddddd....mik....ddddddd.|............mik..wwwwwww...|...wwwwwww..mik............
  .............y.............|.............y.............|.............y.............`;

export const SMALL_FAN = `
  ......k......|......k......|......k......
  ......k......|......k......|......k......
  dddddkkkddddd|..dddkkkwww..|....wkkkd....
  ......y......|......y......|......y......`;
