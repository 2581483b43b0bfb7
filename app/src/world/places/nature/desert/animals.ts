import { Pixels } from '../../../pixels/Pixels';
import type { Mover } from '../../place';
import { outlined } from '../../terrain/carving';
import { flipbook, paintFrames, sprite } from '../../terrain/drawing';
import { nightCoat } from '../nightCoats';
import { desertPalette } from './homes';

const INK = 0x38243c;

const BURRO_EARS = `
  ....k...k....|.........k...
  ....Nn..nM...|kNn.....nM...
  ....Nm..nm...|.NNmn...nm...
  ....Nm..nm...|..NNmn..nm...
  ....NNkknn...|....NNkknn...`;

const BURRO = `
  ....nnkkkkk...................
  ...nnnnnnMkk..................
  ...nwknnnnMkk.................
  ..nnkknnnnnMkk................
  .nrnnnnnnnnnMk.rrrrrrr........
  wwwrnnnnNnnnnnnyyyyyyyMMMM....
  kwwrnnnNNnnnnnnTTwTwTTnnnnM...
  wwwrNNNNNnnnnnnTwTwTwTnnnnnM..
  .mmm...NNnnnnnnyyyyyyynnnnnnN.
  ........NnnnnnnrrrrrrrnnnnnnN.
  ........NNnnnnnqqqqqqqnnnnnn.N
  .........NnnnNNwmwmwmwNnnnnn.N
  .........NnnNNmmmmmmmNNNnnnn.k
  .........Nnn.NN......NN.Nnn..k
  .........Nnn.NN......NN.Nnn...
  .........Nnn.NN......NN.Nnn...
  .........mww.mm......mm.mww...
  .........kkk.kk......kk.kkk...`;

/** Waits by the house, and flicks an ear. */
export const burro = (x: number, foot: number): Mover => ({
  x,
  y: foot - 24,
  frameMs: 600,
  alive: true,
  frames: (night) => {
    const coat = { ...desertPalette(night), n: 0xac98a4, N: 0x7c687c, M: 0xd8c8c8, k: INK };
    const [alert, flicked] = flipbook(BURRO_EARS, coat).map((ears) => {
      const body = new Pixels(30, 23).draw(0, 5, sprite(BURRO, coat)).draw(0, 0, ears);
      return nightCoat(outlined(body, INK, 1), night);
    });
    return [alert!, alert!, alert!, flicked!];
  },
});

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
  ......OUUUU............
  ....oOOoUyyUU..........
  ...oOOOoOUUoUU.....cCC.
  ..oooooooooooUU...ccCCC
  .ooOOoOOUUoOUoUU..cwkcC
  .oOOOoOOOUoOOoOU.cckkcc
  .ooOooooOoooOooOccccccc
  kkkkkkkkkkkkkkkkcccbb..
  .oOoOOoOOoOUoOUecc.....
  ..ecc.ee..ee.ecC.......
  ..ecc.ee..ee.ecc.......`;

export const tortoise = (night: boolean): Pixels =>
  nightCoat(
    outlined(sprite(TORTOISE, { ...desertPalette(night), C: 0xa0d070, e: 0x387850 })),
    night,
  );

const COYOTE = `
  ..............k.|................
  .............Ow.|.......O..O.....
  ............OOw.|.......OOOO.....
  ........O..OOw.w|.......oOOOO....
  ........oOOkOww.|.......oOOkOOO..
  .......ooOOOOw..|.......oOOOwwwk.
  .........oOOww..|.......ooOww....
  ........ooOOww..|.......ooOww....
  .......ooOOOww..|......ooOOww....
  w.....ooOOOOw...|.....ooOOOOw....
  wO...ooOOoOOw...|....ooOOoOOw....
  OOo..oOOOOoOw...|wOO.oOOOOoOw....
  .OOoooOOOwoOww..|wwOOooOOOwoww...`;

/** Comes out at night to howl. */
export const coyote = (x: number, foot: number): Mover => ({
  x,
  y: foot - 13,
  frameMs: 2200,
  frames: (night) =>
    night
      ? flipbook(COYOTE, { k: INK, o: 0x9c7c80, O: 0xdcb498, w: 0xfffaf0 }).map((frame) =>
          nightCoat(outlined(frame, INK, 1), night),
        )
      : [],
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
