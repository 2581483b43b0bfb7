// The streets beyond the gardens: roofs among trees, under a hill.
import { between, type Random } from '@core/random';
import type { Season } from '@core/seasons';
import { glow, mix, type Colour } from '../../../pixels/colour';
import { carve } from '../../terrain/carving';
import { along, hills, rolling } from '../../terrain/land';
import { isWinter, SNOW, turfColour } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';

export function hillside(tile: Tile, random: Random, y: number, size: number): void {
  const ridge = rolling(random, y, size * 1.5, 2);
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
const FAR_WOOD: Record<Season, readonly [Colour, Colour]> = {
  spring: [0xb0d8a8, 0x8cc0a4],
  summer: [0x98cca4, 0x78b0a0],
  autumn: [0xe0b098, 0xb89098],
  winter: [0xd8e0f4, 0x9ca8d0],
};
const MIST = 0xb4cfe6;

export function rooftops(tile: Tile, night: boolean, random: Random): void {
  const [sunny, shaded] = FAR_WOOD[tile.season];
  along(random, [7, 13], (x) => {
    const [y, radius] = [between(random, 56, 60), between(random, 4, 7)];
    tile.oval(x + 1, y - 1, radius, radius - 1, sunny).oval(x, y + 1, radius, radius - 1, shaded);
  });
  tile.rect(0, 60, tile.width, 16, shaded);
  [90, 161, 200, 236].forEach((x, number) => {
    const roof = [0xd06050, 0x486890, 0xc05858][number % 3]!;
    const paints = {
      w: mix([0xffe8c0, 0xffd0b8][number % 2]!, MIST, 0.35),
      s: mix(0xa098b0, MIST, 0.45),
      r: isWinter(tile) ? SNOW.base : mix(roof, MIST, 0.4),
      q: mix(roof, 0x8098c0, 0.5),
      g: night ? glow(0xe0a860) : 0x8ca8cc,
      p: 0x8ca8cc,
    };
    tile.draw(x, 54 - (number % 3), carve(ROOFS[number % 2]!, paints, 0.75));
  });
}
