// What is seen through the office's windows.
import type { Random } from '@core/random';
import { crown } from '../../terrain/broadleaves';
import type { Tile } from '../../Tile';
import { hazyTowers, skyscrapers, type Tower } from '../skyline';

const TOWERS: Tower[] = [
  { x: 14, top: 30, width: 16, wall: 0x8f9cd0, crown: 'mast' },
  { x: 68, top: 24, width: 15, wall: 0x7090c8, crown: 'spire' },
  { x: 92, top: 40, width: 14, wall: 0x2a7aa8, crown: 'slant' },
  { x: 140, top: 33, width: 16, wall: 0xd8a8a0, crown: 'flat' },
  { x: 186, top: 28, width: 16, wall: 0x7090c8, crown: 'mast' },
  { x: 224, top: 38, width: 15, wall: 0xe8d0b0, crown: 'dome' },
];

export function paintSkyline(tile: Tile, night: boolean, random: Random): void {
  hazyTowers(tile, night, random, {
    base: 72,
    heights: [10, 22],
    widths: [7, 12],
    colour: 0xa4c4ea,
  });
  skyscrapers(tile, night, random, { towers: TOWERS, base: 72, haze: 0.35 });
}

/** The street's trees reach the sill, so that every window shows the season. */
export function paintTreetops(tile: Tile, sill: number, size: number): void {
  for (let x = 6; x < tile.width - size; x += size * 3 + 22)
    crown(tile, x, sill - (size >> 2) - (x % 3), size + 3, size);
}
