import type { Pixels } from '../../../pixels/Pixels';
import type { Mover } from '../../place';
import { outlined } from '../../terrain/carving';
import { flipbook, paintFrames, sprite } from '../../terrain/drawing';

const GIRAFFE_COAT = {
  y: 0xf0b058,
  o: 0x944420,
  s: 0xa86438,
  m: 0x7a4028,
  k: 0x3f2a2c,
  c: 0xfff4dc,
};

const GIRAFFE = `
  ...m.m........|..............
  ..syys........|...m.m........
  .sykyys.......|..syys........
  scyyyo........|.sykyys.......
  .sssyym.......|scyyyo........
  ...soym.......|.sssoym.......
  ...syom.......|...syom.......
  ...syym.......|...syym.......
  ...soyym......|...soyym......
  ...syoom......|...syoom......
  ...syyyym.....|...syyyym.....
  ...sooyoyy....|...sooyoyy....
  ...syyyoyyoy..|...syyyoyyoy..
  ...syoyyyoyyy.|...syoyyyoyyy.
  ...soyyoyyyoym|...soyyoyyyoym
  ...ssyyoyoyyym|...ssyyoyoyyy.
  ....sysssssy.m|....sysssssy..
  ....sy.o.o.sy.|....sy.o.o.sy.
  ....sy.o.o.sy.|....sy.o.o.sy.
  ....sy.o.o.sy.|....sy.o.o.sy.
  ....s..o.o..s.|....s..o.o..s.
  ....s..o.o..s.|....s..o.o..s.
  ....s..o.o..s.|....s..o.o..s.
  ....k..k.k..k.|....k..k.k..k.`;

export const giraffe = (x: number, foot: number): Mover => ({
  x,
  y: foot - 23,
  frameMs: 900,
  alive: true,
  frames: () => flipbook(GIRAFFE, GIRAFFE_COAT).map((frame) => frame.mirrored()),
});

const FAR_GIRAFFE = `
  .k......|.k......
  kkk.....|kkk.....
  ..k.....|..k.....
  ..k.....|..k.....
  ..kk....|..kk....
  ..kkk...|..kkk...
  ...kkkk.|...kkkk.
  ...kkkkk|...kkkkk
  ...k..k.|...k...k
  ...k..k.|..k....k
  ...k..k.|..k....k`;

/** Two giraffes in the haze, on their way to the rains. */
export const farGiraffes = (x: number, foot: number): Mover => ({
  x,
  y: foot - 11,
  frameMs: 520,
  drift: -1,
  seasons: ['summer', 'autumn', 'winter'],
  frames: (night) => {
    const strides = flipbook(FAR_GIRAFFE, { k: 0x6c7098 });
    return paintFrames(night ? 0 : 2, 19, 12, (frame, step) =>
      frame.draw(0, 0, strides[step]!).draw(10, 1, strides[1 - step]!),
    );
  },
});

const COATS = {
  w: 0xfffaf0,
  m: 0xc4c0d4,
  k: 0x302c44,
  y: 0xffd070,
  s: 0xdc9c48,
  p: 0xf85c94,
  P: 0xc03868,
};

export const EGRET = `
  ...ww....
  yywkw....
  ...ww....
  ...w.....
  ..wwwww..
  ..wwmwwww
  ...wmmmm.
  ....s.s..`;

export const FLAMINGO = `
  pp....
  kp....
  .p....
  .pppp.
  ..pPPP
  ...P..
  ...P..`;

export const wildlife = (drawing: string): Pixels => outlined(sprite(drawing, COATS), 0x38202c);
export const farWildlife = (drawing: string): Pixels => sprite(drawing, COATS);
