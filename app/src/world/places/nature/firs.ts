// Small conifers, built from drawn tiers so that they stay crisp where a painted pine would blur.
import type { Ramp } from '../../pixels/colour';
import { stand } from '../terrain/drawing';
import { isWinter, SNOW } from '../terrain/seasonal';
import { BARK } from '../terrain/trees';
import type { Tile } from '../Tile';
import { SPRUCE } from './undergrowth';

/** From the top down, each four wider than the last. `L` and `l` hold the winter's snow. */
const TIERS = [
  `...b...
   ...L...
   ..lLL..
   ..sLL..
   .lsbLL.
   sssbbbb
   .d.s.s.`,
  `....dds....
   ...dddss...
   ...ldsLL...
   ..llsLLLL..
   .llssbLbLL.
   sssdsbbsbbb
   .d.dds.ss.s`,
  `......dds......
   .....dddss.....
   ....lddssLL....
   ...lllsLLLLL...
   .lllssbLLbbLLL.
   ssssdssbbsbbbbb
   d.dddds.sdss.ss`,
  `.......dddss.......
   ......ddddsss......
   ....llldddsLLLL....
   ...lllllsLLLLLLL...
   .lllssllbLLbbLLLLL.
   sssssdssbbbsbbbbLbb
   d.dd.ddsdssdsss.s.s`,
  `........ddddsss........
   .......dddddssss.......
   .....lllddddssLLLL.....
   ...llllllssLLLLLLLLL...
   .llllssllsbLLbbLLbLLLL.
   ssssssdsssbbbsbbbsbbbbb
   d.dd.dddsddssdssdss.s.s`,
];
const TIER_ROWS = 5;

/** One to five tiers, which stand four rows and five more for each. */
export function fir(
  tile: Tile,
  x: number,
  foot: number,
  tiers: number,
  tones: Ramp = SPRUCE,
): void {
  const [L, l] = isWinter(tile) ? [SNOW.light, SNOW.deep] : [tones.light, tones.base];
  const palette = { L, l, b: tones.base, s: tones.shade, d: tones.deep };
  tile.rect(x - 1, foot - 3, 2, 4, BARK.deep);
  for (let tier = tiers - 1; tier >= 0; tier--)
    stand(tile, x - 3 - tier * 2, foot - 2 - (tiers - 1 - tier) * TIER_ROWS, TIERS[tier]!, palette);
}

/** Each is a column, the row of its foot and its tiers. List them from far to near. */
export function firs(tile: Tile, trees: readonly (readonly [number, number, number])[]): void {
  for (const tree of trees) fir(tile, ...tree);
}
