// What the neighbours have out, in the letters of `streetPaints`.
import type { Season } from '@core/seasons';
import type { Palette, Pixels } from '../../../pixels/Pixels';
import { inked } from '../../gardens/props';
import type { Mover } from '../../place';
import { carve } from '../../terrain/carving';
import { paintFrames, rowsOf, sprite } from '../../terrain/drawing';
import { streetPaints } from './paints';

const WASHING = `
  31,26
  n/ 1,2 8,4 22,4 29,2
  o# 0,0 1,26 30,0 1,26
  w 3,3 15,4 15,12 17,18 5,18 3,12
  n 3,3 5,4 5,12 7,18 5,18 3,12
  n/ 10,6 10,11 11,14
  B/ 5,15 15,15
  p 17,4 28,4 28,8 26,8 26,14 19,14 19,8 17,8
  w# 19,8 7,1 19,11 7,1 21,4 3,1
  y# 4,2 1,3 13,3 1,3 18,3 1,2 26,3 1,2
  w@ 22,20 3,1
  B@ 25,20 1,1
  O 17,21 28,21 26,26 19,26
  o/ 18,23 26,23
  o/ 19,25 25,25`;

const STALL = `
  29,31
  d# 2,6 1,15 26,6 1,15
  y 3,0 26,0 29,5 0,5
  w+ 6,0 9,0 8,5 4,5
  w+ 13,0 16,0 17,5 12,5
  w+ 20,0 23,0 25,5 21,5
  a@ 2,5 2,1 10,5 2,1 18,5 2,1 26,5 2,1
  m@ 6,5 1,1 14,5 2,1 22,5 1,1
  f# 18,14 5,6 17,14 1,1 23,15 1,1 23,18 1,1 24,15 1,4
  y# 18,16 5,4
  w# 21,15 1,3
  o# 1,21 27,10
  d# 1,22 27,1 1,26 27,1 1,30 27,1
  O# 0,20 29,2
  w# 8,23 13,7
  y@ 14,26 3,2
  y# 10,26 9,1
  a/ 12,28 16,28
  v# 16,23 2,1`;

const SELLER = `
  ..rrrRR...
  .qrrwrRR..
  .qqqrrrRRR
  .Osssssss.
  Osksssks..
  .sksssks..
  .spsssps..
  ..ssqss...
  .BBBwBBB..
  sBBBBBBBss`;

const LEAF_HEAP = `
  30,22
  q@ 5,20 5,2 9,17 5,4 15,17 8,5 22,18 5,4 26,20 3,2
  r# 3,14 2,2 26,14 2,2
  a# 5,12 2,2 23,12 3,2
  r+ 5,18 9,12 20,12 26,16 28,20 20,21 16,19 10,20
  a+ 12,15 14,12 20,12 26,16 22,18 18,16
  y# 21,14 2,1 23,16 2,1 17,17 2,1
  a# 8,17 2,1 13,19 2,1 24,19 2,1 5,19 2,1
  y# 7,15 2,2 11,17 3,1 25,17 2,1
  Q# 3,20 3,1 9,21 3,1 17,21 2,1`;

const DOG = `
  ....ya.....
  ..OOaarOO..
  ddOOOwOOOdd
  ddOkOwOkOdd
  ddOOwwwOOdd
  ddOwwkwwOdd
  .d.wwwww.d.
  ...OwpwO...
  ..OBBpBBO..
  .wwO...Oww.`;

const SNOWMAN = `
  29,29
  O/ 8,17 3,12
  O/ 21,17 26,12
  r# 1,10 3,3 26,10 3,3
  n@ 14,22 8,6 14,10 5,4
  w@ 15,21 7,5 15,10 4,4
  k# 10,0 9,5 8,5 13,2 13,8 1,2 17,8 1,2 16,19 1,2 16,23 1,2
  N# 17,0 1,4
  r# 10,4 9,1 9,14 11,2 10,16 3,6
  q# 9,15 4,1 10,20 3,1
  a# 15,11 4,1 15,12 2,1`;

/** On the lawn between the houses: washing, lemonade, a dog in a heap of leaves, a snowman. */
export function onTheLawn(season: Season, night: boolean): Pixels {
  const paints = streetPaints(night);
  const drawing = { spring: WASHING, summer: STALL, autumn: LEAF_HEAP, winter: SNOWMAN }[season];
  const picture = carve(drawing, paints);
  if (season === 'summer') picture.stamp(5, 10, rowsOf(SELLER), paints);
  if (season === 'autumn')
    picture.draw(10, 4, sprite(DOG, { ...paints, d: paints.o!, O: 0xf0b868 }));
  return picture;
}

/** Beside the front steps. */
export const BY_THE_STEPS: Partial<Record<Season, string>> = {
  autumn: `
    .....uv....
    ..AAauaaa..
    .AAaaaaaaa.
    AAajaaajaaa
    AAjjjajjjaa
    AAaaaaaaaaa
    AAjajjjajaa
    .AAjjajjAa.
    ..AAAAAAA..`,
  winter: '.yy.yy. ...y... qrryrRR qrryrRR yyyyyyy qrryrrR qqqyqqq',
};

const CHILD_ON_A_SWING = `
  ...AAAaa...
  .rAAAAAaar.
  AAAAAsAAAAA
  AAAsssssAAA
  A.sksssks.A
  ..sksssks..
  ..pssqssp..
  s..sssss..s
  ssIIIwIIIss
  ..iIIIIII..
  ..iiIIIII..
  .iiiIIIIII.
  ...ss.ss...
  ...ss.ss...
  ...rrr.rrr.`;

const DRESSES: Partial<Record<Season, Palette>> = {
  spring: { I: 0x68b0f0, i: 0x4880c8 },
  summer: { I: 0xffd448, i: 0xf88c30 },
  autumn: { I: 0xa870d0, i: 0x7848a0 },
};

/** It hangs `length` rows from `x`, `y`. By night and in winter it is empty. */
export function swing(x: number, y: number, length: number): Mover {
  return {
    x: x - 10,
    y,
    frameMs: 330,
    alive: true,
    frames: (night, season) => {
      const paints = streetPaints(night);
      const isChild = !night && season !== 'winter';
      const child = inked(sprite(CHILD_ON_A_SWING, { ...paints, ...DRESSES[season] }));
      return paintFrames(4, 21, length + 5, (frame, step) => {
        const out = [0, 1, 0, -1][step]! * (isChild ? 2 : 1);
        for (const rope of [4, 16])
          frame.line(rope, 0, rope + out, length, night ? paints.O! : paints.d!);
        frame
          .rect(3 + out, length - 1, 15, 3, paints.d!)
          .rect(4 + out, length - 1, 13, 2, paints.O!);
        if (isChild) frame.draw(4 + out, length - 12, child);
      });
    },
  };
}
