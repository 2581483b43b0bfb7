// The herd, the wild things and the people of the high pasture.
import { glow } from '../../pixels/colour';
import type { Palette } from '../../pixels/Pixels';
import type { Mover } from '../place';
import { flipbook, rowsOf, sprite } from '../terrain/drawing';

export const HERD: Palette = {
  k: 0x3c2830,
  O: 0xe09c54,
  o: 0xb86c3c,
  s: 0x80482f,
  w: 0xfffaf0,
  m: 0xd0c4c8,
  p: 0xf4a4a0,
  y: 0xffcc38,
  Y: 0xc8882c,
  r: 0xe43c40,
  b: 0x4080dc,
  v: 0x38884c,
  f: 0xf0b890,
};

export const COW = `
  ..................w.....w..
  ..................wOOOOOw..
  ................OOOOwwwOOOO
  ..OOwwwOOOOOwwOO.pOOwwwOOp.
  .OOOwwwwOOOOwwwOrrOkwwwkO..
  sOOOOwwOOOOOOwwOrrOkwwwkO..
  s.oOOOOOOOwwOOOOormwwwww...
  s.oooooowwwwwoooorppppppp..
  k.soooommwwwmoooorpkpppkp..
  k.ssooossmmmssooo.yppppp...
  ...soo.ppp...soo.yyy.......
  ...oo.sp.p...oo.syyY.......
  ...ww.m......ww.m.k........
  ...ww.m......ww.m..........
  ...kk.k......kk.k..........`;

/** Worn by the lead cow when the herd comes down in autumn. */
export const HEADDRESS = `
  ...v...
  ..vyv..
  .vrwrv.
  vywbwyv
  rvrvrvr`;

export const CALF = `
  ..........s..s.
  ..........OwwO.
  .sOOwwOOOowkwk.
  s.OOwOOwOowwww.
  s.ooooowoo.ppp.
  ..so...so......
  ..mw...mw......
  ..kk...kk......`;

export const GOAT = `
  ..........OOO.....
  .........O..OO....
  ...........mwww...
  ..........m.wkww..
  ............wwwwp.
  .w.........mwwm...
  .wwwwwwwwwwrr.m...
  ..wwwwwwwwwwy.....
  ..mwwwwwwwww......
  ..mmmmmmmmww......
  ..mw.m...mw.......
  ..w..m...m.w......
  ..k..k...k.k......`;

export const KID = `
  ......mww.
  .w.....wkw
  .wwwwwwww.
  ..wwwwww..
  ..mmmmmw..
  ..w.m..w..
  ..k.k..k..`;

export const MARMOT = `
  .s..s..
  .oOOO..
  .okOkO.
  .oOOwk.
  soOff..
  soosfs.
  soOfff.
  ssoOOo.`;

export const ALPHORN_PLAYER = `
  ..r................
  .vvv...............
  vvvvv..............
  .sff...............
  .fffO..............
  wrrw.OO............
  wrrwwffO...........
  .rrr....OO.........
  .sss......OO.....OO
  .f.f........OOO.OOk
  .w.w..........oOOOk
  .k.kk..........ooo.`;

export const HAYSTACK = `
  ......s......
  ......s......
  .....Yyy.....
  ....YOyyy....
  ...YYyyOyy...
  ...YOyyyyy...
  ..oYYOyyOyy..
  ..oYOYyyyyy..
  .ooYYOyOyyOy.
  .oYoYOOyyOyy.
  .ooYoYOYOYOy.
  soooYoYoYYoYy
  .s.ss.s.s.s..`;

const TRAIN = `
  ............................................k.k....
  .mmmmmmmmmmmmmm..mmmmmmmmmmmmmm..mmmmmmmmmmmmkmmm..
  rrrrrrrrrrrrrrrr.rrrrrrrrrrrrrrr.rrrrrrrrrrrrrrrrr.
  rggrggrggrggrggr.rggrggrggrggrgr.rggrrggrggrrrrggr.
  rggrggrggrggrggrkrggrggrggrggrgrkrggrrggrggrrrrggrr
  rrrrrrrrrrrrrrrr.rrrrrrrrrrrrrrr.rrrrrrrrrrrrrrrrrg
  .kkk........kkk...kkk.......kkk...kkk........kkkk..`;

const SMALL_TRAIN = `
  mmmmmmm.mmmmmmm.mmmmmm.
  rgrgrgr.rgrgrgr.rgrrggr
  rrrrrrrkrrrrrrrkrrrrrrr`;

function train(drawing: string, x: number, deck: number): Mover {
  return {
    x,
    y: deck - rowsOf(drawing).length,
    drift: 6,
    frameMs: 1000,
    alive: true,
    frames: (night) => [
      sprite(drawing, {
        k: 0x40446c,
        m: 0xf4f0f0,
        r: 0xe83038,
        g: night ? glow(0xffe08a) : 0x384870,
      }),
    ],
  };
}

export const express = (x: number, deck: number): Mover => train(TRAIN, x, deck);
export const farExpress = (x: number, deck: number): Mover => train(SMALL_TRAIN, x, deck);

const SKIER = `
  ......yy..|..........
  ......fk..|.......yy.
  ....bbb...|....bbbfk.
  ..k.bbbb..|kkk.bbbb..
  .k..kk....|....kk....
  .....k...r|.....kk..r
  ..rrrrrrr.|..rrrrrrr.`;

export const skier = (x: number, foot: number): Mover => ({
  x,
  y: foot - 6,
  drift: 14,
  frameMs: 600,
  alive: true,
  seasons: ['winter'],
  frames: () => flipbook(SKIER, HERD),
});
