import { CLEAR } from '../../../pixels/colour';
import type { Mover } from '../../place';
import { outlined } from '../../terrain/carving';
import { flipbook, paintFrames, sprite } from '../../terrain/drawing';
import { beachPalette } from './props';

const GULL = `
  KK..............KK.|...................
  .KKN...........NK..|...................
  ..Nnn........Nnn...|...................
  ...Nnnm.....Nnn....|...................
  ....Nnmm...Nnn.....|...................
  .....Nnmm.Nnwww....|............www....
  ..ww..Nnmwwwwkwyy..|..ww..nnnwwwwkwyy..
  ..Nwwwwwwwwwwwn....|..NwwNnnmmwwwwn....
  ...NNmmwwwwmnN.....|...NNnnmmwwmnN.....
  .....NNNNNNN.......|...KNnnmNNNNnn.....
  ...................|..KKNn......NnK....
  ...................|.KK..........KK....`;

export const gull = (x: number, y: number): Mover => ({
  x,
  y,
  frameMs: 420,
  drift: 4,
  frames: (night) => (night ? [] : flipbook(GULL, beachPalette(night))),
});

const CRAB = `
  .qq.q.......q.qq.
  qrq.rq.....qr.qRq
  qrrqRq.....qrqRRq
  qrrrq.......qrrRq
  .qrq.qqqqqqq.qrq.
  ..qqqrrRRRRRqqq..
  ...qrwkrrrwkRq...
  ...qrkkrrrkkRq...
  .qqqrrrrrrrrrqqq.
  q..qqrrqqqrrqq..q
  .qq.qqqqqqqqq.qq.
  .q..q.......q..q.`;

const SHUT_CLAWS = '..qqq.......qqq.. .qrrRq.....qrRRq.';

/** Snaps its claws all summer. */
export const crab = (x: number, foot: number): Mover => ({
  x,
  y: foot - 11,
  frameMs: 520,
  alive: true,
  seasons: ['summer'],
  frames: (night) => {
    const palette = beachPalette(night);
    const snapping = sprite(CRAB, palette).rect(0, 0, 17, 2, CLEAR);
    return [sprite(CRAB, palette), snapping.draw(0, 0, sprite(SHUT_CLAWS, palette))];
  },
});

export const MACAW = `
  ..rRR....
  .rwkrR...
  aawwrr...
  akrrrrr..
  k.rrryyr.
  ..qryybb.
  ..qrrbbb.
  ...qrrbbb
  ...k.k.rb
  .......rb
  ........r`;

export const PELICAN = `
  .........aww...
  ........wwwww..
  ..yyyyyywkwww..
  yyyyyyyyywwwm..
  s.RRRRRRRwwm...
  ...RRRRRmww....
  .....RRmwwwnnn.
  .......mwwNnnnnn
  .......mwwNNNnnn
  .......mmwwKNNNNK
  ........mmmmKKKK.
  .........ss.ss...`;

export const SEAL = `
  ....NNNnn.....................
  ...NNNNNnn....................
  ..NNNNNNNnn...................
  ..NwkNNNwkn...................
  ..NkkNNNkkN...................
  ..NNmmkmmNN...............NN.n
  ..NmwwkwwmN...............NNnn
  ...mwkmkwmNN..............KNNN
  ...KNmmmNNNNnnnnn........KNNn.
  ..KNNNNNNNNNNNNnnnnnn...KNNN..
  ..KnmmnNNNNKNNNNNNNnnnnnNNN...
  ..KnmmnNNNNNNNKKNNNKNNNNNNK...
  ..KNnmmnNNNNNNNNNNNNNNNNNK....
  ..KKnnnNNKNNNKNNNNNNNNKKK.....
  .NNKKnnnNKNNnKKKKKKKKKK.......
  NNnKKKKKKKKNNnnKKKKK..........`;

export const SEAL_PUP = `
  ..wwwww........
  .mwwwwww.......
  mkwwwkwww......
  mkwwwkwwwww..ww
  mwwkwwwwwwwwww.
  .mmwmmwwwwwwmm.
  .nmmmmwnwwmmn..
  nn.nnnnnmmn....`;

export const TURTLE = `
  .........OOssss...............
  ......oOOOjssaasj.............
  .....oOOOOjssssajss......vvV..
  ....ojjOOjjjssjjjssa...vvvVVV.
  ...ooOOjjOOOjjsssjjsa.evvwkvVV
  ..oooOOOjOOOOjssssjss.vvvkkvvv
  ..joooOjjoOOOjOOOsjOOvvvvvvvvv
  .jjjjjjjjjjjjjjjjjjjjvvvaaeee.
  .OsOsOsOsOsOsOssOssOevvaaaa...
  evveaaaaaaaaevvVVeaaee........
  vvv.......eevvvVv.............
  ee......eevvvvve..............`;

export const HATCHLING = `
  ...Oss..vV.
  ..oOjssvvkV
  .ojOOjsvvvv
  .aaaaaaevv.
  vv..evV....`;

const DOLPHIN = `
  ..........NN..............
  ..........NNn.............
  ...........NNnnnmmm.......
  ........NNNnnnnnnnnmm.....
  ......NNnnnnnnnnnnnnnm....
  .....NNnnnnnnnnnnnnnnnm...
  ....NNnnnmmwwnnnnnnnknn...
  ...NNnnmww..wNNnwwnnnnnnm.
  ...Nnnw......NN.wwwwwNNnnn
  ..NNnw......NN.....wwwww..
  ..Nnm.....................
  .NNn......................
  NNnnn.....................
  NN.Nnn....................`;
const SPLASH = `
  .w.....w.....
  ...w.....w..w
  w..ww.w.ww...
  .w.wwwwwww.w.
  wwwwwmwmwwwww`;
/** How far down the dolphin is at each beat, how steeply it dives, and where it breaks the water. */
const LEAP = [
  [0, 0, 1],
  [3, 0.4, 0],
  [10, 0.8, 17],
  [22, 0.8, 15],
  [30, 0, 12],
  [5, -0.4, 1],
] as const;

/** Leaps clear of the water on row `foot`, and dives. */
export const dolphin = (x: number, foot: number): Mover => ({
  x,
  y: foot - 17,
  frameMs: 260,
  drift: 7,
  alive: true,
  frames: (night) => {
    const palette = beachPalette(night);
    const body = outlined(sprite(DOLPHIN, { ...palette, N: 0x6c8cc0, n: 0xa4c4e8 }), 0x182858, 0.8);
    return paintFrames(LEAP.length, 31, 18, (frame, step) => {
      const [down, slope, splash] = LEAP[step]!;
      for (let column = 0; column < body.width; column++)
        frame.draw(
          3 + column,
          down + Math.round((column - 13) * slope),
          body.crop(column, 0, 1, body.height),
        );
      frame.draw(splash, 13, sprite(SPLASH, palette));
    });
  },
});
