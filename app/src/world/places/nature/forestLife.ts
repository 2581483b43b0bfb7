// The animals of the forest, and what grows on its floor.
import { glow } from '../../pixels/colour';
import type { Palette } from '../../pixels/Pixels';
import { isWinter, SNOW } from '../terrain/seasonal';
import { BARK } from '../terrain/trees';
import type { Tile } from '../Tile';
import { MOSS } from './undergrowth';

/** Toadstools are red by day and shine blue at night. */
export const forestPalette = (tile: Tile): Palette => ({
  L: 0xeca860,
  O: 0xc87c44,
  o: BARK.base,
  s: BARK.shade,
  k: 0x30202e,
  w: 0xfff3dc,
  m: 0xd2c4b4,
  F: 0xff9438,
  f: 0xd85c2c,
  V: isWinter(tile) ? SNOW.light : MOSS.light,
  v: isWinter(tile) ? SNOW.shade : MOSS.base,
  e: glow(0xffd850),
  r: tile.night ? glow(0x58f0f0) : 0xf0503c,
  q: tile.night ? glow(0x2c98d0) : 0xa8323c,
  d: tile.night ? glow(0xdcfffa) : 0xfff3dc,
});

export const TOADSTOOLS = `
  .....rrrrr.........
  ...qrrrrddrr.......
  ..qrdrrrddrrr......
  .qqrrrrrrrrrdr.....
  qqqrrddrrrrrrrr....
  qqqqqqqqqqqqqqq....
  ..ssmmmmmmmss..rr..
  ......mww....qrrdr.
  ......mww...qqdrrrr
  .....mmwww...qqqqq.
  .....mwwww....mw...
  ....vmwwwwV..vmwV..`;

export const SMALL_TOADSTOOL = `
  ..rrrr..
  .qrrddr.
  qrdrrrrr
  qqqqqqqq
  ...mw...
  ...mw...
  ..mmww..`;

export const FALLEN_LOG = `
  ....vVVV..........vVVVV.......
  ..svvvvVVVOOOOOOvvvvvvVVOLLL..
  .sooovvoooooOOOooovvooooLLssL.
  sooooooosssoooooooooooooLskksL
  soosssooooooooossssoooooLskksL
  ssoooooosssssoooooooosssLskksL
  .ssssssssssssssssssssssssLssL.
  ..kkkkkkkkkkkkkkkkkkkkkkkkLL..`;

export const SLEEPING_FOX = `
  ............k......k.
  ............kk....kk.
  ....FFFFFF..fwF..FwF.
  ..FFFFFFFFFffFFFFFFF.
  .fFFFFFFFFFfFFFFFFFFF
  fFFFFFFFFFFfFkkFFFkkF
  fFFffffffFFfwwwFFFwww
  ffFFFFFFFwwwwwwwFwww.
  .ffFFFFFFFwwwwmwkww..
  ..fffffffwwwmm.......`;

export const OWL = `
  .o.......o.
  .ooOOOOOoo.
  .OwwwOwwwO.
  .wekwOwkew.
  .OeewFweeO.
  ..OwwfwwO..
  .oOLLLLLOo.
  ooOLwLwLOoo
  soOwLwLwOos
  .soLwLwLos.
  ..soLLLos..
  ...F.s.F...`;

export const STUMP = `
  ..VVVVVVV..
  .VVVVVVVVV.
  .vvVvvVVvv.
  .kssoosOOs.
  .ksksosOos.
  .kskooooOs.
  kksksosooOs`;

export const STAG = `
  ..m..m.......w..w...........
  m.m..m.......w..w.w.........
  m.m.m.........w.w.w.........
  .mmmm.m.....w.wwww..........
  ...mmmm.....wwww............
  .....mm.....ww..............
  ......mm...ww...............
  ..oOO..m...w..LLO...........
  ..ommO.LLLLL.LwwO...........
  ...ooOLLLLLLLOOO............
  .....OLLLLLLLL..............
  .....OkLLLLkLL..............
  .....OkLLLLkLL..............
  .....OOLLLLLLO..............
  ......OwkkwLOO..............
  ......owwwwOOO............w.
  ......ooowOOOLLLLLLLLLLL.ww.
  ......owwwwOLLLLLLLLLLLLLww.
  ......mwwwwOLLLLLLLLLLLLLLw.
  ......mwwwOOOLLLLLLLLOLLLLO.
  .......mwwOOOOOOOOOOoOOOOOO.
  .......mwoOOOoOOOOOOoOOOOOo.
  ........ooOOOoooooooooOOOOo.
  ........ssoOOommmmmmsooOOo..
  ........ss.OO.......ss.oOO..
  ........ss.Oo.......ss..oOO.
  ........s..Oo........s...Oo.
  ........s..O.........s...O..
  ........s..O.........s...O..
  ........kk.kk........kk..kk.`;

export const FAWN = `
  .......OO.......LL
  .......OmO.....LwL
  ........OOLLLLLLL.
  .........OLLLLLL..
  .........OkLLLkL..
  .........OkLLLkL..
  ..........OwkwL...
  .w........owwwO...
  wwLLLLLLLLLOww....
  .wLwLLwLLwLLww....
  ..OLLwLLwLLOww....
  ..OOOOOOOOOOm.....
  ..OOo.mmm.oOs.....
  ..Oo.s.....O.s....
  ..O..s.....O.s....
  ..O..s.....O.s....
  ..k..k.....k.k....`;

export const SMALL_STAG = `
  w.w...w.w......
  .ww...ww.......
  ..ww.ww........
  .O.LLL.O.......
  ..OLLLL........
  ..OkLkL........
  ...wkwO.......w
  ...wwOLLLLLLLLw
  ...wwOLLLLLLLL.
  ....wOOOOOOOOO.
  .....OOooooOOo.
  .....O.s...s.O.
  .....O.s...s.O.
  .....k.k...k.k.`;
