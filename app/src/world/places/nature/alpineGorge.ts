// The gorge under the horn, where the railway leaves one tunnel and crosses to the next.
import type { Random } from '@core/random';
import { CLEAR, glow, type Colour, type Ramp } from '../../pixels/colour';
import { carve, lettered } from '../terrain/carving';
import { through } from '../terrain/contours';
import { stand } from '../terrain/drawing';
import { bands, rolling } from '../terrain/land';
import { isWinter, SNOW } from '../terrain/seasonal';
import { pineLine } from '../terrain/trees';
import type { Tile } from '../Tile';

/** The row of the railway. */
export const DECK = 60;
/** The columns of the two tunnels' mouths. */
const [WEST, EAST] = [7, 57];
const FLOOR = 86;

const SANDSTONE: Ramp = { light: 0xf8e8cc, base: 0xd4bca4, shade: 0xa4909c, deep: 0x687498 };
const MOONLIT_STONE: Ramp = {
  light: glow(0xb0c0ec),
  base: glow(0x7c8cc4),
  shade: glow(0x58649c),
  deep: glow(0x303868),
};
const CLIFF: Ramp = { light: 0xb8b4b8, base: 0x848ca0, shade: 0x56648c, deep: 0x38466c };

const stoneOf = (tile: Tile): Ramp => (tile.night ? MOONLIT_STONE : SANDSTONE);

const woodsOf = (tile: Tile): Record<'far' | 'mist' | 'near' | 'lit', Colour> =>
  isWinter(tile)
    ? { far: 0x4468a8, mist: 0x6c90cc, near: 0x30507c, lit: 0x6c8cc4 }
    : { far: 0x40789c, mist: 0x68a8c4, near: 0x2c6c74, lit: 0x4c9480 };

/** A stone railway from column `from` to `to`, with arches down to row `foot`. */
export function viaduct(
  tile: Tile,
  [from, to]: readonly [number, number],
  deck: number,
  foot: number,
  bay: number,
): void {
  const { light, base, shade, deep } = stoneOf(tile);
  const radius = bay / 2 - 1;
  for (let x = from; x <= to; x += bay) {
    for (let row = 0; row < foot - deck - 3; row++) {
      const rise = Math.max(0, radius - row - 0.5);
      const haunch = Math.round(radius - Math.sqrt(radius ** 2 - rise ** 2));
      const [left, width, y] = [x - haunch, haunch * 2 + 2, deck + 3 + row];
      // The inside of each arch shows on the left of its pier.
      tile.dot(left - 1, y, deep).rect(left, y, width, 1, base);
      tile.dot(left + width - 1, y, light);
    }
  }
  [light, shade, base].forEach((tone, row) => tile.rect(from, deck + row, to - from, 1, tone));
}

/** All that lies behind the train: the woods at the horn's foot, and the viaduct. */
export function gorge(tile: Tile, random: Random): void {
  const { far, mist } = woodsOf(tile);
  pineLine(tile, random, rolling(random, 54, 2, 4), 66, [3, 6], far);
  bands(tile, random, [DECK + 4, FLOOR], [far, mist, mist]);
  pineLine(tile, random, rolling(random, 75, 2, 9), FLOOR, [2, 5], far);
  viaduct(tile, [WEST - 1, EAST + 1], DECK, FLOOR, 10);
  for (const x of [WEST, EAST - 3]) tile.rect(x, DECK - 7, 4, 7, 0x20243c);
}

const EAST_PORTAL = `
  ..LLLLLL
  .LbLbLbs
  LbLLLLbs
  L..bLsss
  ....Lbbs
  ....Lsbs
  ....Lbbs
  ....Lbss
  ....Lbbs
  ....Lsbs
  LLLLLLLs`;

const WEST_PORTAL = `
  LLLLLL..
  sbLbLbL.
  sbLLLLbL
  sssLb..L
  sbbL....
  sbsL....
  sbbL....
  ssbL....
  sbbL....
  sbsL....
  sLLLLLLL`;

const CLIFFS = `
  84,44
  s 3,12 7,5 13,4 15,9 14,19 20,20 22,27 26,31 29,43 5,43 6,24
  b 10,7 13,5 14,19 19,21 21,28 16,30 15,24 11,22
  l 17,21 19,21 21,27 19,26
  b 19,32 25,32 28,43 22,43
  l 23,32 25,32 27,39
  d/ 9,22 12,26 12,33
  u 1,14 6,4 13,2 15,7 10,8 8,14 6,11 4,20
  v 4,7 7,3 13,2 15,6 10,6 7,8
  d 65,9 67,4 74,3 78,10 77,43 50,43 54,31 58,28 60,20 66,19
  s 70,7 75,6 77,12 75,26 70,30 68,22 71,19
  s 61,21 66,21 65,28 60,31
  b 64,21 66,21 65,26
  b 74,9 76,11 75,20 73,16
  s 56,33 62,32 64,43 54,43
  u 65,7 67,2 75,1 80,9 79,20 76,11 73,7 70,9
  v 65,6 67,2 75,1 79,7 74,5 70,6`;

const CREST = through([0, 49, 60, 49, 84, 46, 130, 53, 170, 52, 220, 50, 256, 49]);

/** The wooded hills that the tunnels run through. They lie in front of the train, and hide it. */
export function spurs(tile: Tile, random: Random): void {
  const { near, lit } = woodsOf(tile);
  pineLine(tile, random, (x) => CREST(x % tile.width), FLOOR, [3, 6], near, lit);
  pineLine(tile, random, rolling(random, 63, 3, 5), FLOOR, [4, 7], near, lit);
  tile.rect(WEST - 2, 0, EAST - WEST + 4, FLOOR, CLEAR);
  const cap = isWinter(tile) ? SNOW.base : lit;
  tile.draw(-8, 42, carve(CLIFFS, { ...lettered(CLIFF), v: cap, u: near }));
  // Treetops rise out of the gorge, so that its floor stays unseen.
  pineLine(tile, random, (x) => 82 - Math.min(9, Math.abs(x - 32) / 3), FLOOR, [3, 6], near, lit);
  const stone = stoneOf(tile);
  const palette = { L: stone.light, b: stone.base, s: stone.shade };
  stand(tile, WEST - 4, DECK, WEST_PORTAL, palette);
  stand(tile, EAST - 3, DECK, EAST_PORTAL, palette);
}
