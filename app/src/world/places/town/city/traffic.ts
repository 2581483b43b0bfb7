import { glow } from '../../../pixels/colour';
import { lamplit } from '../../../pixels/light';
import type { Palette } from '../../../pixels/Pixels';
import type { Mover } from '../../place';
import { rowsOf, sprite } from '../../terrain/drawing';
import { LAMP, LAMP_CORE, under } from '../../terrain/lights';
import { BEACON } from '../lighting';
import { IRON } from '../street';

export const TRAM = `
  ..............................kkk.....
  ...........................kkk........
  ........................kkk...........
  ...........ssssssssssskkkss...........
  .......cccccccccccccccccccccccc.......
  ...cccccccccccccccccccccccccccccccc...
  .ssssssssssssssssssssssssssssssssssss.
  ..dddddddddddddddddddddddddddddddddd..
  ..cwwgcdwwgdcwwggcwwggcwwggcdwwgdcwgc.
  ..cwggcdwggdcwgggcwgggcwgggcdwggdcggc.
  ..cgkkcdgggdcgkkgcggggcgddgcdgggdcggc.
  ..cgffcdgggdcgfkgcggggcgfdgcdgggdcggc.
  ..cgffcdgggdcgffgcgkkgcgffgcdgggdcggc.
  ..ckkkcdgggdcrrrrcgfkgckkkkcdgggdcggc.
  .ccccccdgggdccccccccccccccccdgggdccccc
  .lllllldddddlllllllllllllllldddddlllll
  .yyyyyydooodyyyyyyyyyyyyyyyydooodyyyyy
  hhyyyyydoyodyyddddyddyddddyydoyodyyyyt
  hhyyyyydoyodyyyyyyyddyyyyyyydoyodyyyyt
  .yyyyyydooodyyyyyyyyyyyyyyyydooodyyyyy
  .oooooodddddoooooooooooooooodddddooooo
  kkkkkkkkkkkkkkkkkkkkkkkkkkkkkkkkkkkkkk
  .k.....kkkssskkkkkkkkkkkkssskkk.....k.
  ........kksksk..........ksksk.........
  .........kkkk............kkk..........`;

export const SMALL_TRAM = `
  ......ssssssssss......
  ..cccccccccccccccccc..
  .dddddddddddddddddddd.
  .cwgcwgcwgcwgcwgcwgcc.
  .cggcggcggcggcggcggcc.
  .llllllllllllllllllll.
  hyyyyyyyyyyyyyyyyyyyyt
  .oooooooooooooooooooo.
  ...kkk..........kkk...`;

export const SALOON = `
  ........cccccccccc........
  .......cwwggcwwgggc.......
  ......cwggggcwgkkggc......
  .....cgggggccggffgggc.....
  ..rrrrrrrrrrrrrrrrrrrrrr..
  .rrrrrrrrrsrrrrrrrrrrrrrrh
  trrrrrrrrrrrrrrrrrrrrrrrrh
  .dddkkkkddddddddddkkkkddd.
  ssskksskkddddddddkksskksss
  ...kksskk........kksskk...
  ....kkkk..........kkkk....`;

export const VAN = `
  .cccccccccccccccccccc.....
  cccccccccccccccccccccc....
  ccrrrrrrrrrrcccwwggcwgc...
  ccrcrccccrcrcccwgkkcggc...
  ccrccrrrrccrcccggffcgggc..
  ccrrrrrrrrrrcccgkkkcgggc..
  bbbbbbbbbbbbbbbbbbbbbbbbb.
  bbbbbbbbbbbbbbbbsbbbbbbbbh
  tbbbbbbbbbbbbbbbbbbbbbbbbh
  bbbbkkkkbbbbbbbbbkkkkbbbb.
  ssskksskkbbbbbbbkksskkssss
  ...kksskk.......kksskk....
  ....kkkk.........kkkk.....`;

export const SCOOTER = `
  .......rrr.......
  .......rff.......
  .yyyy...ff.......
  .yooy..ccc...k...
  .yyyy..ccccffbh..
  .kkkk..ccc...b...
  ..bbkkkkkkk..bb..
  .bbbbbbb..k..bb..
  tbbbbbbbbbkkbbbb.
  ..kskk......kksk.
  ..kkk........kkk.`;

export const SMALL_CAR = `
  ...ccccc....
  ..cwgcwgc...
  trrrrrrrrrrh
  ddkkddddkkdd
  ..kk....kk..`;

const paintwork = (night: boolean): Palette => ({
  k: IRON,
  s: 0xb0a8c0,
  c: night ? 0xb89ca0 : 0xfff4e0,
  l: 0xffe478,
  y: night ? 0xf8a828 : 0xffc030,
  o: 0xe08c28,
  d: 0x8c3838,
  r: 0xe4503c,
  b: 0x48b8b0,
  f: 0xe0a078,
  g: night ? LAMP : 0x5c94cc,
  w: night ? LAMP_CORE : 0xc8ecfa,
  h: LAMP_CORE,
  t: BEACON,
});

export const vehicle = (drawing: string, x: number, foot: number, drift: number): Mover => ({
  x,
  y: foot - rowsOf(drawing).length + 1,
  drift,
  frameMs: 1000,
  frames: (night) => [
    under((colour) => glow(lamplit(colour)), night, sprite(drawing, paintwork(night))),
  ],
});
