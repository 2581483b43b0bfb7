// What the neighbours have out, in the letters of `streetPaints`.
import { seededRandom } from '@core/random';
import type { Season } from '@core/seasons';
import { starlit } from '../../../pixels/light';
import type { Palette } from '../../../pixels/Pixels';
import { inked, setDown } from '../../gardens/props';
import type { Mover } from '../../place';
import { carve, outlined } from '../../terrain/carving';
import { paintFrames, rowsOf, sprite } from '../../terrain/drawing';
import { under } from '../../terrain/lights';
import { MAPLE } from '../../terrain/seasonal';
import { shadeOval } from '../../terrain/shapes';
import { foliage } from '../../terrain/trees';
import type { Tile } from '../../Tile';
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

function dogInLeaves(tile: Tile, x: number, foot: number): void {
  const paints = streetPaints(tile.night);
  const heap = (across: number, up: number, radius: number): void =>
    void foliage(tile, seededRandom(across), x + across, foot - up, radius, up, MAPLE);
  shadeOval(tile, [x + 13, foot, 15, 2]);
  heap(15, 7, 11);
  tile.draw(x + 9, foot - 19, outlined(sprite(DOG, { ...paints, d: paints.o!, O: 0xf0b868 })));
  heap(7, 3, 7);
  heap(22, 3, 7);
  heap(14, 4, 8);
}

/** On the lawn between the houses: washing, lemonade, a dog in a heap of leaves, a snowman. */
export function onTheLawn(tile: Tile, x: number, foot: number): void {
  const { season, night } = tile;
  // Only the snowman stays out after dark.
  if (night && season !== 'winter') return;
  if (season === 'autumn') return dogInLeaves(tile, x, foot);
  const paints = streetPaints(night);
  const picture = carve({ spring: WASHING, summer: STALL, winter: SNOWMAN }[season], paints);
  if (season === 'summer') picture.stamp(5, 10, rowsOf(SELLER), paints);
  setDown(tile, x, foot, under(starlit, night, picture));
}

/** Beside the front steps in autumn. */
export const PUMPKIN = `
  .....uv....
  ..AAauaaa..
  .AAaaaaaaa.
  AAajaaajaaa
  AAjjjajjjaa
  AAaaaaaaaaa
  AAjajjjajaa
  .AAjjajjAa.
  ..AAAAAAA..`;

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
