// The shell of the office: an old brick hall, whose arched windows rise as high as any screen.
import { between, type Random } from '@core/random';
import { CLEAR, type Ramp } from '../../../pixels/colour';
import { isWinter, SNOW } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { OFFICE } from './furniture';

/** The hall rises this far above the stage, and its rows count from there. */
export const HEADROOM = 140;
export const WINDOW_MIDDLES = [85, 213] as const;
export const WINDOW_REACH = 36;
export const TRANSOM = HEADROOM + 14;
const SPRING = HEADROOM - 12;
const SILL = HEADROOM + 70;
const GIRDER = HEADROOM - 64;

const BRICK: Ramp = { light: 0xcc8468, base: 0xb86c58, shade: 0xa45c50, deep: 0x744048 };
const STONE: Ramp = { light: 0xfcecd0, base: 0xecd6ae, shade: 0xc8a888, deep: 0x94706c };
const PANELS = 0x3f8c88;
const FRAME = 0x566288;

function bricks(tile: Tile, random: Random): void {
  tile.rect(0, GIRDER, tile.width, SILL - GIRDER, BRICK.base);
  for (const middle of WINDOW_MIDDLES) {
    for (let y = GIRDER + 9; y < SILL - 3; y += 9) {
      const x = middle - 79 + between(random, 0, 3) * 6;
      const tone = y % 2 ? BRICK.light : BRICK.shade;
      tile
        .rect(x, y, 5, 2, tone)
        .rect(x + 6, y, 5, 2, tone)
        .rect(x + 3, y + 3, 5, 2, tone);
    }
  }
}

function ceiling(tile: Tile): void {
  tile.rect(0, 0, tile.width, GIRDER, BRICK.deep);
  for (let x = 13; x < tile.width; x += 32) tile.rect(x, 0, 4, GIRDER, OFFICE.k);
  tile
    .rect(0, GIRDER, tile.width, 4, FRAME)
    .rect(0, GIRDER + 3, tile.width, 1, OFFICE.i)
    .rect(0, GIRDER + 4, tile.width, 2, BRICK.shade);
}

function archedWindow(tile: Tile, x: number): void {
  const halfAt = (radius: number, y: number): number =>
    Math.floor(Math.sqrt((radius + 0.5) ** 2 - (SPRING - y) ** 2));
  for (const [radius, colour] of [
    [WINDOW_REACH + 5, STONE.base],
    [WINDOW_REACH + 2, STONE.shade],
    [WINDOW_REACH + 1, FRAME],
    [WINDOW_REACH, CLEAR],
  ] as const) {
    tile.rect(x - radius, SPRING, radius * 2 + 1, SILL - SPRING, colour);
    for (let y = SPRING - radius; y < SPRING; y++)
      tile.rect(x - halfAt(radius, y), y, halfAt(radius, y) * 2 + 1, 1, colour);
  }
  const crown = SPRING - WINDOW_REACH;
  tile.rect(x - 3, crown - 7, 7, 7, STONE.light).rect(x + 3, crown - 7, 1, 7, STONE.shade);
  for (const side of [-1, 1]) {
    tile.rect(x + side * 22, crown + 8, 1, SILL - crown - 8, FRAME);
    tile.rect(x + side * (WINDOW_REACH + 4) - 2, TRANSOM - 1, 5, 3, STONE.light);
  }
  const [left, width] = [x - WINDOW_REACH, WINDOW_REACH * 2 + 1];
  tile.rect(left, TRANSOM, width, 2, FRAME).rect(left, SILL - 24, width, 1, FRAME);
  tile.rect(left + 7, crown + 14, width - 14, 1, FRAME);
  if (!isWinter(tile)) return;
  tile.rect(left, SILL - 2, width, 2, SNOW.light).rect(left, TRANSOM - 1, width, 1, SNOW.light);
}

export function paintHall(tile: Tile, random: Random): void {
  bricks(tile, random);
  ceiling(tile);
  for (const x of WINDOW_MIDDLES) archedWindow(tile, x);
  tile
    .rect(0, SILL, tile.width, 2, STONE.light)
    .rect(0, SILL + 2, tile.width, 20, PANELS)
    .rect(0, SILL + 2, tile.width, 1, OFFICE.h)
    .rect(0, SILL + 20, tile.width, 4, OFFICE.k);
  for (let x = 5; x < tile.width; x += 16) tile.rect(x, SILL + 3, 1, 17, 0x387c80);
}
