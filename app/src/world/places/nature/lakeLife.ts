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
import { MOSS } from './undergrowth';

export const WATERSIDE: Palette = {
  k: 0x2c3048,
  w: 0xfffaf0,
  m: 0xb8c4dc,
  n: 0x7c8cb4,
  y: 0xffcc38,
  o: 0xf08434,
  r: 0xe4483c,
  s: 0x8a5a3a,
  b: 0x3868b8,
  V: 0x90d458,
  v: 0x3c9850,
};

export const MOOSE_COAT: Palette = {
  a: 0xf0d498,
  A: 0xb08858,
  L: 0xd09c68,
  O: 0xa06c48,
  o: 0x74483c,
  s: 0x4c3034,
  k: 0x201824,
};

export const MOOSE = `
  a.a.a...a.a.a.........
  aaaaa...aaaaa.........
  .AAaaa.aaaAA..........
  ....ALLLAo.LLLL.......
  ....LLLOOsLLLLLLLLLL..
  ..LLLkOOOsOOOOOOOOLLL.
  LLLLOOOOsoOOOOOOOOOOOo
  kOOOOoossooOOOOOOOOOOo
  .oss..sssooOOoooooOOO.
  .......s.soOosssssoOo.
  ..........oO.s...s.oO.`;

export const HERON = `
  ...wwkk.....
  yyykww.k....
  ....ww......
  .....ww.....
  ....mww.....
  ...mww......
  ...wwwmmm...
  ...wwkmmmmm.
  ...mwnnmmmmm
  ....m.nnnnkk
  .......o.o..
  .......o.o..
  .......o.o..`;

export const SWAN_AND_CYGNET = `
  ..ww..................
  okwww.................
  o..ww.................
  ...ww...ww.w..........
  ..ww..wwwwww.....mm...
  ..ww.wwwwmww....okm...
  .wwwwwwmmwww.....mmmmm
  .mwwwmmwwww......nmmmn`;

export const DUCK_AND_DUCKLING = `
  ..vVV..................
  ..kvV..................
  yyvvv....k...yy....yy..
  ..wwmmmmkw..oky.y.oky.y
  .sssmnnbmk...yyyy..yyyy
  ..sswwwww....yyy...yyy.`;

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
  .kkkkkkkkkkk.
  m..mmmmmmm..m`;

export function sailboat(x: number, foot: number): Mover {
  const { k, w, m, r } = WATERSIDE;
  return {
    x,
    y: foot - rowsOf(SAILBOAT).length,
    frameMs: 1000,
    drift: 2,
    alive: true,
    seasons: UNFROZEN,
    frames: (night) => [
      sprite(SAILBOAT, { k: k!, w: w!, m: m!, r: r!, ...(night && { g: glow(0xffd36b) }) }),
    ],
  };
}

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
