// The shell of the office. It is quiet, so that whoever walks through reads first.
import { between, pickOne, seededRandom } from '@core/random';
import type { Ramp } from '../../../pixels/colour';
import type { Tile } from '../../Tile';
import { STONE } from './paints';

const BRICK = { light: 0xd89878, base: 0xcc886c, shade: 0xbc7864 };
const PANEL: Ramp = { light: 0x68a49c, base: 0x407c84, shade: 0x38707c, deep: 0x2c5068 };
const TIMBER: Ramp = { light: 0xb88058, base: 0x8c5c48, shade: 0x70484a, deep: 0x503848 };
const BOARDS: Ramp = { light: 0xc89468, base: 0xc08c64, shade: 0xb88460, deep: 0xa87458 };

/** Only a few of its bricks are picked out. */
export function brickWall(tile: Tile, bottom: number): void {
  const random = seededRandom(bottom);
  tile.rect(0, 0, tile.width, tile.height, BRICK.base);
  for (let y = 1; y < bottom - 8; y += 8)
    for (let x = between(random, 0, 3) * 8; x < tile.width - 8; x += 8 * between(random, 3, 5)) {
      const tone = random() < 0.5 ? BRICK.light : BRICK.shade;
      tile.rect(x, y, 7, 3, tone).rect(x + 4, y + 4, 7, 3, tone);
      tile.rect(x + (random() < 0.5 ? 8 : -4), y + between(random, 0, 1) * 8, 7, 3, tone);
    }
}

export function panelling(tile: Tile, top: number, floor: number): void {
  const height = floor - top;
  tile.rect(0, top, tile.width, height, PANEL.base).rect(0, top, tile.width, 1, PANEL.light);
  for (let x = 2; x < tile.width; x += 8) tile.rect(x, top + 1, 1, height - 1, PANEL.shade);
  tile.rect(0, top + 1, tile.width, 1, PANEL.shade).rect(0, floor - 2, tile.width, 2, PANEL.deep);
}

/** The boards widen as they come nearer. */
export function floorboards(tile: Tile, top: number): void {
  const random = seededRandom(top);
  for (let y = top, depth = 3; y < tile.height; y += Math.floor(depth), depth += 0.34) {
    const start = between(random, 1, 40);
    for (let board = 0; board < 5; board++) {
      const x = start + board * 52;
      const tone = pickOne(random, [BOARDS.light, BOARDS.base, BOARDS.base, BOARDS.shade]);
      tile
        .rect(x, y, 52, depth, tone)
        .line(x + 2, y, x + 3 - Math.floor(depth), y + Math.floor(depth) - 1, BOARDS.deep);
      if (depth > 4)
        tile.rect(x + between(random, 8, 32), y + 2, between(random, 6, 14), 1, BOARDS.shade);
    }
    tile.rect(0, y, tile.width, 1, BOARDS.deep);
  }
}

export function beam(tile: Tile, top: number, depth: number): void {
  tile.rect(0, top, tile.width, depth, TIMBER.base).rect(0, top, tile.width, 1, TIMBER.light);
  tile.rect(0, top + depth - 1, tile.width, 1, TIMBER.deep);
}

/** Boards and rafters, down to the row of the `eaves`. */
export function roof(tile: Tile, eaves: number): void {
  tile.rect(0, 0, tile.width, eaves, TIMBER.shade);
  for (let y = eaves - 4, gap = 4; y > 0; y -= gap++) tile.rect(0, y, tile.width, 1, TIMBER.deep);
  for (let x = 12; x < tile.width; x += 32)
    tile.rect(x - 1, 0, 7, eaves, TIMBER.deep).rect(x + 1, 0, 5, eaves, TIMBER.base);
  beam(tile, eaves, 6);
}

/** A stone band along part of the wall. */
export function cornice(tile: Tile, x: number, y: number, width: number): void {
  tile
    .rect(x, y, width, 3, STONE.base)
    .rect(x, y, width, 1, STONE.light)
    .rect(x, y + 3, width, 1, STONE.deep);
}
