// What is seen through the office's windows.
import type { Random } from '@core/random';
import { glow, mix, type Colour } from '../../../pixels/colour';
import { crown } from '../../terrain/broadleaves';
import { carve } from '../../terrain/carving';
import { haze } from '../../terrain/daylight';
import type { Tile } from '../../Tile';
import { hazyTowers, skyscrapers, type Tower } from '../skyline';

const STREET = 60;

const FAR_TOWERS: Tower[] = [
  { x: 4, top: 26, width: 11, wall: 0x8f9cd0, crown: 'mast' },
  { x: 36, top: 27, width: 10, wall: 0x8f9cd0, crown: 'mast' },
  { x: 57, top: 25, width: 9, wall: 0x8f9cd0, crown: 'flat' },
  { x: 81, top: 28, width: 9, wall: 0x7090c8, crown: 'spire' },
  { x: 112, top: 29, width: 10, wall: 0x8f9cd0, crown: 'mast' },
  { x: 158, top: 26, width: 9, wall: 0x7090c8, crown: 'spire' },
  { x: 222, top: 28, width: 11, wall: 0x8f9cd0, crown: 'flat' },
];

export function paintSkyline(tile: Tile, night: boolean, random: Random): void {
  skyscrapers(tile, night, random, { towers: FAR_TOWERS, base: STREET, haze: 0.5 });
  hazyTowers(tile, night, random, {
    base: STREET,
    heights: [16, 25],
    widths: [6, 10],
    colour: 0xa4c4ea,
  });
}

/** One step of a tower: half its width, and its top row. */
type Setback = readonly [half: number, top: number];

/** Seen from a corner, with the sun on its right face. */
function stoneTower(
  tile: Tile,
  random: Random,
  middle: number,
  stone: Colour,
  setbacks: readonly Setback[],
): void {
  const sunny = tile.night ? glow(mix(stone, 0x38388c, 0.72)) : stone;
  const shaded = tile.night ? glow(0x282c68) : mix(stone, 0x5858a8, 0.5);
  const ledge = tile.night ? glow(mix(stone, 0xd09060, 0.6)) : mix(stone, 0xffffff, 0.6);
  const glass = tile.night ? glow(0x20245c) : mix(stone, 0x405898, 0.6);
  for (const [half, top] of setbacks) {
    const [left, corner] = [middle - half, middle - Math.round(half * 0.3)];
    tile
      .rect(left, top, half * 2 + 1, STREET - top, sunny)
      .rect(left, top, corner - left, STREET - top, shaded)
      .rect(corner, top, middle + half + 1 - corner, 1, ledge);
    for (let x = left + 1; x < middle + half; x += 2)
      for (let y = top + 2; y < STREET && x !== corner; y += 3) {
        const isLit = random() < 0.58 && tile.night;
        tile.rect(x, y, 1, 2, isLit ? glow(x < corner ? 0xb88458 : 0xecc470) : glass);
      }
  }
}

const SUNBURST_CROWN = `
  13,24
  s@ 6,23 6,8
  s@ 6,17 4,6
  s@ 6,12 2,5
  l+ 6,0 13,0 13,24 6,24
  l/ 6,0 6,8
  w# 6,10 1,2 5,14 1,2 7,14 1,2 3,19 1,2 6,18 1,2 9,19 1,2 1,22 1,2 4,22 1,2 8,22 1,2 11,22 1,2
  d/ 4,13 6,12 8,13
  d/ 2,18 4,17 6,16 8,17 10,18`;

const GLASS_SHARD = `
  19,50
  s 0,50 2,12 8,7 8,50
  b 7,50 7,8 16,0 19,50
  l+ 7,26 19,12 19,20 7,34
  l+ 7,37 19,23 19,25 7,39
  e/ 7,49 7,8 15,1`;

function glassTower(tile: Tile, random: Random, x: number): void {
  const tones = tile.night
    ? { s: glow(0x1c3070), b: glow(0x28508c), l: glow(0x34649c), e: glow(0x68d0e0) }
    : { s: 0x3868ac, b: 0x48a0d0, l: 0x90d8ec, e: 0xe0f8ff };
  const tower = carve(GLASS_SHARD, tones);
  for (let y = 14; y < tower.height; y += 3)
    for (let pane = 8; pane < 15; pane += 3)
      tower.rect(pane, y, 3, 1, random() < 0.45 && tile.night ? tones.e : 0x3880bc);
  tile.draw(x, STREET - tower.height, tower);
}

/** The square's trees reach the sill, so that every window shows the season. */
export function paintTreetops(tile: Tile, sill: number, size: number): void {
  for (let x = 7; x < tile.width; x += 5 + size + (x % 4))
    crown(tile, x, sill + (x % 3), size + 2, size);
}

export function paintDowntown(tile: Tile, night: boolean, random: Random): void {
  const steel = night
    ? { s: glow(0xc88848), l: glow(0xf0c468), w: glow(0xfff8d8), d: glow(0xa06040) }
    : { s: 0x7888b8, l: 0xf4f4f0, w: 0x485890, d: 0x98a8cc };
  for (const x of [84, 147]) {
    tile.draw(x - 6, 0, carve(SUNBURST_CROWN, steel));
    stoneTower(tile, random, x, 0xf8dcb0, [
      [6, 24],
      [8, 31],
      [11, 44],
    ]);
  }
  for (const x of [108, 212]) glassTower(tile, random, x);
  for (const [x, stone, top] of [
    [12, 0xf0d0b8, 30],
    [42, 0xf4c890, 36],
    [57, 0xec9c80, 24],
    [104, 0xe8b0a0, 42],
    [130, 0xf4c890, 40],
    [175, 0xec9c80, 31],
    [193, 0xf0d0b8, 38],
    [242, 0xec9c80, 36],
  ] as const)
    stoneTower(tile, random, x, stone, [
      [2, top - 3],
      [5, top],
      [7, top + 7],
    ]);
  haze(tile, [38, STREET], 0xb0c8ec, 0.35);
  paintTreetops(tile, 53, 5);
}

export function paintLowSkyline(tile: Tile, night: boolean, random: Random): void {
  hazyTowers(tile, night, random, {
    base: 30,
    heights: [10, 18],
    widths: [6, 9],
    colour: 0x8fb0e0,
  });
}
