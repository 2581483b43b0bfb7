// What is seen through the office's windows.
import type { Random } from '@core/random';
import { crown } from '../../terrain/broadleaves';
import type { Tile } from '../../Tile';
import { hazyTowers, skyscrapers, type Tower } from '../skyline';

const TOWERS: Tower[] = [
  { x: 4, top: 36, width: 13, wall: 0x8f9cd0, crown: 'mast' },
  { x: 37, top: 30, width: 13, wall: 0x7090c8, crown: 'spire' },
  { x: 62, top: 40, width: 12, wall: 0xd8a8a0, crown: 'flat' },
  { x: 96, top: 41, width: 12, wall: 0x2a7aa8, crown: 'slant' },
  { x: 116, top: 30, width: 13, wall: 0x7090c8, crown: 'spire' },
  { x: 150, top: 47, width: 12, wall: 0xd8a8a0, crown: 'flat' },
  { x: 186, top: 43, width: 11, wall: 0xe8d0b0, crown: 'dome' },
  { x: 202, top: 40, width: 12, wall: 0x2a7aa8, crown: 'slant' },
  { x: 232, top: 42, width: 12, wall: 0x8f9cd0, crown: 'mast' },
];

export function paintSkyline(tile: Tile, night: boolean, random: Random): void {
  hazyTowers(tile, night, random, {
    base: 62,
    heights: [12, 21],
    widths: [6, 10],
    colour: 0xa4c4ea,
  });
  skyscrapers(tile, night, random, { towers: TOWERS, base: 62, haze: 0.25 });
}

export function paintLowSkyline(tile: Tile, night: boolean, random: Random): void {
  hazyTowers(tile, night, random, { base: 30, heights: [8, 15], widths: [6, 9], colour: 0x8fb0e0 });
}

/** The square's trees reach the sill, so that every window shows the season. */
export function paintTreetops(tile: Tile, sill: number, size: number): void {
  for (let x = 7; x < tile.width; x += 16 + size) crown(tile, x, sill + (x % 3), size + 3, size);
}
