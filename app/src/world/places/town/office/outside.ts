// What is seen over the office's roof and through its windows.
import type { Random } from '@core/random';
import { bush, leafyTree } from '../../terrain/broadleaves';
import { stand } from '../../terrain/drawing';
import { stringLights } from '../../terrain/lights';
import { snowbank } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { hazyTowers, skyscrapers, type Tower } from '../skyline';
import { OFFICE } from './furniture';

/** The tallest towers stand this far above the stage. */
export const HEADROOM = 32;

const TOWERS: Tower[] = [
  { x: 8, top: 30, width: 16, wall: 0x8f9cd0, crown: 'mast' },
  { x: 34, top: 20, width: 15, wall: 0xe8d0b0, crown: 'spire' },
  { x: 66, top: 30, width: 17, wall: 0x2a7aa8, crown: 'slant' },
  { x: 100, top: 78, width: 13, wall: 0xe8d0b0, crown: 'dome' },
  { x: 124, top: 33, width: 16, wall: 0xd8a8a0, crown: 'flat' },
  { x: 156, top: 22, width: 16, wall: 0x7090c8, crown: 'mast' },
  { x: 196, top: 34, width: 15, wall: 0xe8d0b0, crown: 'dome' },
  { x: 228, top: 26, width: 15, wall: 0x2a7aa8, crown: 'slant' },
];

export function paintSkyline(tile: Tile, night: boolean, random: Random): void {
  hazyTowers(tile, night, random, {
    base: 72 + HEADROOM,
    heights: [12, 26],
    widths: [7, 12],
    colour: 0xa4c4ea,
  });
  skyscrapers(tile, night, random, { towers: TOWERS, base: 72 + HEADROOM, haze: 0.35 });
}

/** The street's trees reach the sill, so that every window shows the season. */
export function paintTreetops(tile: Tile, sill: number, size: number): void {
  for (let x = 6; x < tile.width - size; x += size * 2 + 14)
    leafyTree(tile, x, sill + size + 2, size * 3 - (x % 3) * 2);
}

const VENT = `
  mmmmmmmmmmmmmmi
  msssssssssssmmi
  mskkkkksiiismmi
  mskikiksssssmmi
  mskkkkksiiismmi
  msssssssssssmmi
  .ii.........ii.`;

/** A garden on the roof, whose slab has its top at row `y`. */
export function paintRoof(tile: Tile, night: boolean, y: number): void {
  tile.rect(0, y - 5, tile.width, 1, OFFICE.i);
  for (let x = 0; x < tile.width; x += 8) tile.rect(x, y - 5, 1, 5, OFFICE.i);
  for (const x of [24, 122, 200]) {
    leafyTree(tile, x, y - 3, 17);
    bush(tile, x + 11, y - 2, 4);
    tile.rect(x - 5, y - 3, 22, 3, OFFICE.d);
  }
  for (const x of [66, 232]) stand(tile, x, y - 1, VENT, OFFICE);
  stringLights(tile, night, 130, y - 13, 192, y - 13);
  tile.rect(0, y, tile.width, 2, OFFICE.s).rect(0, y + 2, tile.width, 3, OFFICE.i);
  tile.rect(0, y + 5, tile.width, 1, OFFICE.k);
  snowbank(tile, y - 2, 3);
}
