import type { Mover } from '../../place';
import { flipbook, paintFrames, sprite } from '../../terrain/drawing';
import { desertPalette } from './homes';

const BURRO_HEAD = `
  ...N..N...|.N....N...
  ...Nn.Nn..|.NNn..Nn..
  ...Nn.Nn..|..NNn.Nn..
  ...NnkNn..|...NnkNn..
  ...nnkkk..|...nnkkk..
  ..nnnnnkk.|..nnnnnkk.
  ..nknnnnkk|..nNnnnnkk
  .nnnnnnnnk|.nnnnnnnnk
  wwrnnnNnnn|wwrnnnNnnn
  kwrnnNNnnn|kwrnnNNnnn
  mwwrN.Nnnn|mwwrN.Nnnn`;

const BURRO = `
  ....rrrrrrr.......
  NnnnyyyyyyynnnM...
  NnnnTTwTwTTnnnnM..
  NnnnrrrrrrrnnnnnN.
  NNnnyyyyyyynnnnnN.
  .NnnqqqqqqqnnnnN.N
  .NNnwmwmwmwNnnnN.N
  .Nn.N......NNnn..k
  .Nn.N......N.Nn..k
  .Nn.N......N.Nn...
  .Nm.N......N.Nm...
  .kk.k......k.kk...`;

/** Waits by the house, and flicks an ear. */
export const burro = (x: number, foot: number): Mover => ({
  x,
  y: foot - 19,
  frameMs: 600,
  alive: true,
  frames: (night) => {
    const coat = { ...desertPalette(night), n: 0x94849c, N: 0x645470, M: 0xb8acbc };
    const heads = flipbook(BURRO_HEAD, coat);
    return paintFrames(4, 24, 20, (frame, step) => {
      frame.draw(6, 8, sprite(BURRO, coat)).draw(0, 0, heads[step === 3 ? 1 : 0]!);
    });
  },
});

const ROADRUNNER = `
  ..........kk....|..........kk....
  kk.........kkk..|...........kkk..
  .kkk.......oTkyy|kkkk.......oTkyy
  ...kko....owo...|..kkko....owo...
  .....okokoow....|.....okokoow....
  ......ooowww....|......ooowww....
  .....k....k.....|.......kk.......
  ...kk......kk...|.......k.k......`;

export const roadrunner = (x: number, foot: number): Mover => ({
  x,
  y: foot - 7,
  frameMs: 140,
  drift: 22,
  alive: true,
  frames: (night) => (night ? [] : flipbook(ROADRUNNER, desertPalette(night))),
});

const TORTOISE = `
  ....kooOO.......|....kooOO.......
  ..koOOoOyOO.....|..koOOoOyOO.....
  .kooooooooOO.cc.|.kooooooooOO....
  .koOOoOOoOOoccck|.koOOoOOoOOo.cc.
  kkkkkkkkkkkkcc..|kkkkkkkkkkkkccck
  ..cc.....cc.....|...cc...cc......`;

/** Crosses the track in the heat of summer. */
export const tortoise = (x: number, foot: number): Mover => ({
  x,
  y: foot - 5,
  frameMs: 700,
  drift: 1,
  alive: true,
  seasons: ['summer'],
  frames: (night) => (night ? [] : flipbook(TORTOISE, desertPalette(night))),
});

const COYOTE = `
  ...........k.|.............
  ..........Ow.|......o.o....
  .........OOw.|......OoO....
  ......o.OkOw.|......OOkOO..
  .....ooOOOw..|......OOOwwwk
  .......oOww..|......oOww...
  ......ooOww..|......oOww...
  .....ooOOOw..|.....ooOOww..
  w...ooOOOOw..|....ooOOOOw..
  Oo..oOOoOO...|....oOOoOO...
  OOo.oOOo.O...|wOo.oOOo.O...
  .OOoooOOwOw..|.OOoooOOwOw..`;

/** Comes out at night to howl. */
export const coyote = (x: number, foot: number): Mover => ({
  x,
  y: foot - 11,
  frameMs: 2200,
  alive: true,
  frames: (night) =>
    night ? flipbook(COYOTE, { k: 0x30243c, o: 0xa07c70, O: 0xe8b888, w: 0xfffaf0 }) : [],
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
