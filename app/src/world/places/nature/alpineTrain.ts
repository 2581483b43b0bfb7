// The steam train that crosses the viaduct.
import { glow } from '../../pixels/colour';
import type { Mover } from '../place';
import { paintFrames, stand } from '../terrain/drawing';

const ENGINE = `
  kkkkk....kk.
  vggv..y..kk.
  vggvvvvvvvkk
  vvvvvyvvyvky
  rrrrrrrrrrrr
  .kk.kk.kk.kk`;

const CARRIAGE = `
  wwwwwwwww.
  rggrggrgr.
  rrrrrrrrr.
  rrrrrrrrrk
  .kk...kk..`;

/** Two frames of the steam that trails from the funnel. */
const STEAM = [
  `...ww...www.......
   ..wwww.wwwww.ww...
   w..ww..wwww.wwww..
   .............www..
   ...............ww.`,
  `.ww...www.........
   www..wwwww.www....
   ......www.wwwww...
   ............wwww..
   ...............ww.`,
];

const [WIDTH, HEIGHT] = [32, 11];

export function train(x: number, deck: number): Mover {
  return {
    x,
    y: deck - HEIGHT,
    drift: 4,
    frameMs: 400,
    alive: true,
    frames: (night) =>
      paintFrames(STEAM.length, WIDTH, HEIGHT, (frame, step) => {
        const g = night ? glow(0xffe08a) : 0xc8ecff;
        const palette = { k: 0x282844, w: 0xfff8ec, r: 0xe83c3c, v: 0x40b870, y: 0xffcc38, g };
        for (const left of [0, 10]) stand(frame, left, HEIGHT - 1, CARRIAGE, palette);
        stand(frame, 20, HEIGHT - 1, ENGINE, palette);
        stand(frame, 14, 4, STEAM[step]!, palette);
      }),
  };
}
