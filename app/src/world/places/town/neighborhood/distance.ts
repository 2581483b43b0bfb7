// The streets beyond the gardens: roofs among trees, and a hill with a water tower.
import type { Random } from '@core/random';
import { glow, mix } from '../../../pixels/colour';
import { treeLine } from '../../terrain/broadleaves';
import { carve } from '../../terrain/carving';
import { haze } from '../../terrain/daylight';
import { stand } from '../../terrain/drawing';
import { hills, rolling } from '../../terrain/land';
import { isWinter, SNOW, turfColour } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';

const WATER_TOWER = `
  ......s......
  ...sslllll...
  .sssslllllll.
  sssssllllllll
  rrrrrrrrrrrrr
  sssssllllllll
  .sssslllllll.
  ..sssslllss..
  ..s...s...s..
  ..s...s...s..
  ..sssssssss..
  ..ss..s..ss..
  .s..s.s.s..s.
  .s...sss...s.
  .sssssssssss.
  .s....s....s.
  s.....s.....s
  s.....s.....s
  s.....s.....s`;

export function hillside(tile: Tile, random: Random, y: number, size: number): void {
  const ridge = rolling(random, y, size * 1.5, 2);
  if (size > 2)
    stand(tile, 234, ridge(240) + 3, WATER_TOWER, { l: 0xd8e4f4, s: 0x8098c8, r: 0xd890a4 });
  const [sunny, shaded] = isWinter(tile)
    ? [0xd0dcf4, 0xa8b8e0]
    : [0xb8dccc, 0x9cc8c4].map((green) => mix(turfColour(tile, green), 0xb0c8e8, 0.3));
  hills(tile, ridge, y + size * 7, sunny!, shaded!);
}

/** Upper storeys only, since trees hide the rest. */
const ROOFS = [
  `26,26
  s# 2,9 9,17
  w 11,26 11,10 18,3 25,10 25,26
  q# 6,0 2,4
  r 0,11 6,3 18,3 11,11
  q/ 0,11 10,11 18,3 25,10
  g# 14,13 3,4 20,13 3,4 17,8 2,2
  p# 5,14 2,3`,
  `28,24
  w# 2,10 24,14
  s# 2,10 24,2 2,10 5,14
  q# 19,0 2,4
  r 0,10 6,3 22,3 28,10
  q 0,10 6,3 8,3 6,10
  w 12,9 12,6 15,4 18,6 18,9
  g# 14,6 2,2 10,13 3,4
  p# 19,13 3,4`,
];
const MIST = 0xb4cfe6;

export function rooftops(tile: Tile, night: boolean, random: Random): void {
  treeLine(tile, random, 58, 5);
  [84, 130, 168, 204].forEach((x, number) => {
    const roof = [0xd06050, 0x486890, 0xc05858][number % 3]!;
    const paints = {
      w: mix([0xffe8c0, 0xffd0b8][number % 2]!, MIST, 0.35),
      s: mix(0xa098b0, MIST, 0.45),
      r: isWinter(tile) ? SNOW.base : mix(roof, MIST, 0.4),
      q: mix(roof, 0x8098c0, 0.5),
      g: night ? glow(0xe0a860) : 0x8ca8cc,
      p: 0x8ca8cc,
    };
    tile.draw(x, 51 - (number % 3), carve(ROOFS[number % 2]!, paints, 0.75));
  });
  if (!night) haze(tile, [20, 74], MIST, 0.3);
}
