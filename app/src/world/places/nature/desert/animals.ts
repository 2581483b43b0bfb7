import { glow } from '../../../pixels/colour';
import { Pixels } from '../../../pixels/Pixels';
import type { Mover } from '../../place';
import { outlined } from '../../terrain/carving';
import { flipbook, paintFrames, sprite } from '../../terrain/drawing';
import { desertPalette } from './homes';

const INK = 0x38243c;

const ROADRUNNER = `
  ..............o.o.......
  oo.............oooo.....
  Oooo...........oOOOO....
  .wOooo.........rTwkOyyy.
  ...wOoo.......oOwwww....
  .....oooooOoooOOww......
  ......oOowoOwoOwww......
  .......ooooooOwww.......
  .........wwwwww.........`;
const ROADRUNNER_LEGS = `
  ........k....k...|...........kk....
  ......kk......k..|...........k.k...
  .....k........kkk|..........kk.kk..`;

export const roadrunner = (x: number, foot: number): Mover => ({
  x,
  y: foot - 12,
  frameMs: 140,
  drift: 22,
  frames: (night) => {
    if (night) return [];
    const palette = { ...desertPalette(night), k: INK };
    const body = outlined(sprite(ROADRUNNER, palette), INK, 1);
    return flipbook(ROADRUNNER_LEGS, palette).map((legs) =>
      new Pixels(body.width, 13).draw(0, 0, body).draw(1, 10, legs),
    );
  },
});

const TORTOISE = `
  ...OOUU.......
  .oOOoUyU...cC.
  ooOoOOoUU.cckC
  oOOoOOoOUccccc
  kkkkkkkkkcc...
  .ec.e.e.ec....`;

export const tortoise = (): Pixels =>
  outlined(sprite(TORTOISE, { ...desertPalette(false), C: 0xa0d070, e: 0x387850 }));

const COYOTE = `
  ..........oO.|......o.O....
  .........ooO.|......oooO...
  .....oo.ooO.O|......ooooooO
  ......oooooO.|......ooooo..
  .......oooO..|......oooO...
  .......oooO..|......oooO...
  ......ooooO..|.....ooooO...
  .....oooooO..|....oooooO...
  o...oooooO...|....oooooO...
  oo..oooo.o...|....oooo.o...
  .ooooooo.oo..|oooooooo.oo..`;

/** Comes out at night to howl, far off and edged by the moon. */
export const coyote = (x: number, foot: number): Mover => ({
  x,
  y: foot - 10,
  frameMs: 2200,
  frames: (night) => (night ? flipbook(COYOTE, { o: glow(0xb48878), O: glow(0xf0dcd4) }) : []),
});

/** A ball of twigs that rolls and hops along row `foot`. */
export const tumbleweed = (x: number, foot: number, radius: number): Mover => ({
  x,
  y: foot - radius * 3,
  frameMs: 120,
  drift: -14,
  frames: () =>
    paintFrames(8, radius * 2 + 1, radius * 3 + 1, (frame, step) => {
      const middle = radius * 2 - Math.round(Math.sin((step / 8) * Math.PI) * radius);
      const spot = (turn: number): [number, number] => [
        Math.round(radius + Math.cos(turn - step * 0.785) * radius),
        Math.round(middle + Math.sin(turn - step * 0.785) * radius),
      ];
      for (let twig = 0; twig < 9; twig++) {
        frame.line(
          ...spot(twig * 0.7),
          ...spot(twig * 0.7 + (twig % 3 ? 1.1 : 2.6)),
          twig % 2 ? 0x8a5a3a : 0xb9834f,
        );
      }
    }),
});
