// Who is out on the lake, and what grows along its shore.
import { between, seededRandom } from '@core/random';
import { glow } from '../../pixels/colour';
import type { Palette } from '../../pixels/Pixels';
import type { Mover } from '../place';
import { rowsOf, sprite } from '../terrain/drawing';
import { DIRT } from '../terrain/ground';
import { UNFROZEN } from '../terrain/movers';
import { isWinter, turf } from '../terrain/seasonal';
import { BARK } from '../terrain/trees';
import type { Tile } from '../Tile';
import { MOSS, resident } from './undergrowth';

export const WATERSIDE: Palette = {
  k: 0x2c3048,
  w: 0xfffaf0,
  m: 0xb8c4dc,
  n: 0x7c8cb4,
  y: 0xffcc38,
  o: 0xf08434,
  r: 0xe4483c,
  f: 0xf0b890,
  s: 0x8a5a3a,
  b: 0x3868b8,
  V: 0x90d458,
  v: 0x3c9850,
  p: 0xffa4c4,
  g: 0xc8f4f4,
};

const ANGLER = `
  ..yy...
  .yyyy..
  yyyyyy.
  ..ff...
  .rrrr..
  .rrrrf.
  .rrr...
  .bbbbb.
  ....bb.
  ....kkk`;

/** Sits on the end of a jetty whose planks are on row `deck`. */
export function angler(tile: Tile, x: number, deck: number): void {
  const { s, w, r, g } = WATERSIDE;
  tile.line(x + 5, deck - 3, x + 14, deck - 11, s!).rect(x + 15, deck - 11, 1, 15, w!);
  tile.rect(x + 13, deck + 5, 5, 1, g!).dot(x + 15, deck + 4, r!);
  resident(tile, x, deck + 1, ANGLER, WATERSIDE);
}

export const HERON = `
  .....kkw....
  ....k.wkwyyy
  ......ww....
  ......mw....
  .......w....
  .......ww...
  ...mmmmww...
  ..nmmmmmw...
  .nnnmmmw....
  knnnnnm.....
  ....o.o.....
  ....o.o.....
  ....o..o....
  ....o.o.....
  ....o.......
  ..ggogg.....`;

export const SWAN_AND_CYGNETS = `
  ..................ww..
  .................wwkoo
  .................w....
  ..........w.ww...ww...
  ..m....m..wwwww...w...
  .mmo..mmo.mwwwwwwww...
  mmm..mmm...mmmmwwww...
  ggg..ggg..gggggggggg..`;

export const LILIES = `
  ....p.p...........
  ...ppwpp.....VVV..
  .VVVpppVV...vVVvv.
  vVVVVv.vVv........
  ..vvv.....VVVV....
  .........vvVvvv...`;

const SAILBOAT = `
  ......krr....
  ......k......
  .....wkw.....
  .....wkww....
  ....wwkww....
  ....wwkwww...
  ...wwwkrrr...
  ..mwwwkrrrr..
  ..mwwwkwwww..
  .mmwwwkwwwww.
  ......kg.....
  rrrrrrrrrrrrr
  .rrrrrrrrrrr.
  m..mmmmmmm..m
  .............
  ....mmmmm....`;

const DINGHY = `
  ...kr..
  ..wkw..
  ..wkww.
  .wwkww.
  ...kg..
  rrrrrrr
  m.mmm.m`;

function boat(drawing: string, x: number, foot: number): Mover {
  const { k, w, m, r } = WATERSIDE;
  return {
    x,
    y: foot - rowsOf(drawing).length,
    frameMs: 1000,
    drift: 2,
    alive: true,
    seasons: UNFROZEN,
    frames: (night) => [
      sprite(drawing, { k: k!, w: w!, m: m!, r: r!, ...(night && { g: glow(0xffd36b) }) }),
    ],
  };
}

export const sailboat = (x: number, foot: number): Mover => boat(SAILBOAT, x, foot);
export const dinghy = (x: number, foot: number): Mover => boat(DINGHY, x, foot);

export function bulrushes(tile: Tile, x: number, foot: number): void {
  const random = seededRandom(x);
  const tones = isWinter(tile) ? DIRT : turf(tile, MOSS);
  for (let stem = -3; stem <= 3; stem++) {
    const [root, height] = [x + stem, between(random, 9, 13) - Math.abs(stem)];
    const tip = root + (stem % 2 ? stem : stem / 2);
    tile.line(root, foot, tip, foot - height, stem % 2 ? tones.base : tones.deep);
    if (stem % 2 === 0)
      tile
        .rect(tip, foot - height - 3, 2, 4, BARK.shade)
        .rect(tip + 1, foot - height - 3, 1, 3, BARK.light);
  }
}
