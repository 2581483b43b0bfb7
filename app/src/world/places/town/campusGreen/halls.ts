import type { Random } from '@core/random';
import { ramp, type Colour, type Ramp } from '../../../pixels/colour';
import type { Palette } from '../../../pixels/Pixels';
import { rowsOf } from '../../terrain/drawing';
import { GRASS } from '../../terrain/ground';
import { LAMP, LAMP_CORE } from '../../terrain/lights';
import { MAPLE, roofing, turf } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { AMBER, floodlit, paneColour, tonesUnder } from '../lighting';
import { dome, gable, roof, wall } from '../masonry';
import { IRON } from '../street';

export const BRICK = ramp(0xb85844);
export const SLATE = ramp(0x626e9c);
export const LIMESTONE: Ramp = { light: 0xfffaea, base: 0xeadcc0, shade: 0xbcaea8, deep: 0x7c7490 };
export const COPPER: Ramp = { light: 0xa0e0c0, base: 0x5cb8a0, shade: 0x3a8c8c, deep: 0x2c6874 };
export const GILT = 0xffcd3c;
export const MAROON = 0x96284a;
export const GLASS = 0x40608f;
export const HALL_FOOT = 84;

const ARCHED_WINDOW = [
  '..sss..',
  '.sgggs.',
  'sggsggs',
  'sggsggs',
  'sssssss',
  'sggsggs',
  'sggsggs',
  'sggsggs',
  'sssssss',
];
const BELFRY = rowsOf(`
  ...sss...
  ..skkks..
  .skkkkks.
  skkkkkkks
  skkkkkkks
  skkkkkkks
  skkkkkkks
  skkkkkkks`);
const DOORWAY = rowsOf(`
  ...sssss...
  ..ssgggss..
  .ssgggggss.
  ssgggsgggss
  sssssssssss
  ssmmmkmmmss
  ssmgmkmgmss
  ssmgmkmgmss
  ssmmmkmmmss
  ssmmykymmss
  ssmmmkmmmss
  ssmmmkmmmss
  ssmmmkmmmss`);

export const joinery = (stone: Colour, pane: Colour): Palette => ({
  s: stone,
  g: pane,
  k: IRON,
  m: MAROON,
  y: GILT,
});

function ivy(tile: Tile, random: Random, x: number, height: number): void {
  const leaves = tile.season === 'autumn' ? MAPLE : turf(tile, GRASS);
  for (let row = 0; row < height; row += 2) {
    for (let clump = 0; clump < 3 - (row / height) * 2; clump++) {
      const left = x + Math.round((random() - 0.5) * (11 - (row / height) * 8));
      tile
        .rect(left, HALL_FOOT - row - 2, 3, 3, leaves.deep)
        .rect(left, HALL_FOOT - row - 2, 2, 2, random() < 0.5 ? leaves.base : leaves.shade);
    }
  }
}

export function brickWing(
  tile: Tile,
  night: boolean,
  random: Random,
  x: number,
  bays: number,
): void {
  const width = bays * 11 + 4;
  tile
    .rect(x + width - 12, 44, 4, 8, BRICK.base)
    .rect(x + width - 9, 44, 1, 8, BRICK.shade)
    .rect(x + width - 13, 43, 6, 1, LIMESTONE.base);
  roof(tile, { x: x - 2, top: 48, width: width + 4, height: 10 }, 5, SLATE);
  wall(tile, { x, top: 58, width, height: HALL_FOOT - 58 }, BRICK, 'brick');
  tile
    .rect(x - 1, 57, width + 2, 1, LIMESTONE.base)
    .rect(x, HALL_FOOT - 2, width, 2, LIMESTONE.shade);
  for (let bay = 0; bay < bays; bay++) {
    const left = x + 4 + bay * 11;
    for (const y of [60, 71])
      tile.stamp(
        left,
        y,
        ARCHED_WINDOW,
        joinery(LIMESTONE.base, paneColour(GLASS, night, random, 0.75)),
      );
    if (bay % 2 === 0)
      tile.stamp(
        left + 1,
        51,
        ['..s..', '.sss.', 'ssgss', '.sgs.', '.sgs.'],
        joinery(LIMESTONE.base, paneColour(GLASS, night, random)),
      );
  }
  ivy(tile, random, x + 1, 22);
  ivy(tile, random, x + width - 4, 12);
}

/** Centred on `x`. Its bell is a mover. */
export function clockTower(tile: Tile, night: boolean, x: number): void {
  const [brick, stone, copper] = [
    tonesUnder(floodlit, night, BRICK),
    tonesUnder(floodlit, night, LIMESTONE),
    COPPER,
  ];
  wall(tile, { x: x - 10, top: 37, width: 21, height: HALL_FOOT - 37 }, brick, 'brick');
  for (let y = 39; y < HALL_FOOT; y += 4) {
    const length = y % 8 === 7 ? 3 : 2;
    tile.rect(x - 10, y, length, 2, stone.base).rect(x + 11 - length, y, length, 2, stone.shade);
  }
  tile.rect(x - 7, 26, 15, 10, stone.base).rect(x + 6, 26, 2, 10, stone.shade);
  tile.stamp(x - 4, 27, BELFRY, { s: stone.light, k: night ? stone.deep : IRON });
  for (let row = 0; row < 13; row++) {
    const reach = Math.round(8 * (row / 12) ** 1.7);
    tile
      .rect(x - reach, 13 + row, reach * 2 + 1, 1, copper.shade)
      .rect(x - reach, 13 + row, reach + 1, 1, copper.base)
      .rect(x - reach, 13 + row, reach >> 1, 1, copper.light);
  }
  tile.rect(x, 10, 1, 4, night ? LAMP : GILT);
  for (const y of [35, 55])
    tile.rect(x - 11, y, 23, 1, stone.light).rect(x - 11, y + 1, 23, 1, stone.shade);
  for (const side of [-10, 9]) tile.rect(x + side, 31, 2, 4, stone.base);
  tile
    .oval(x, 46, 7, 7, stone.shade)
    .oval(x, 46, 6, 6, IRON)
    .oval(x, 46, 5, 5, night ? LAMP_CORE : stone.light);
  for (const [across, down] of [
    [0, -5],
    [5, 0],
    [0, 5],
    [-5, 0],
  ] as const)
    tile.dot(x + across, 46 + down, night ? AMBER : GILT);
  tile.line(x, 46, x, 42, IRON).line(x, 46, x + 2, 48, IRON);
  const fittings = joinery(stone.base, night ? LAMP : GLASS);
  tile
    .stamp(x - 3, 59, ARCHED_WINDOW, fittings)
    .stamp(x - 5, HALL_FOOT - DOORWAY.length, DOORWAY, fittings);
}

/** Centred on `x`, and 81 wide. */
export function library(tile: Tile, night: boolean, x: number): void {
  const stone = tonesUnder(floodlit, night, LIMESTONE);
  const pane = night ? LAMP : GLASS;
  dome(tile, x, 42, 15, 13, roofing(tile, COPPER));
  tile
    .rect(x - 2, 26, 5, 4, stone.base)
    .rect(x - 1, 27, 1, 2, pane)
    .rect(x + 1, 27, 1, 2, pane)
    .rect(x - 1, 25, 3, 1, COPPER.base)
    .rect(x, 17, 1, 8, stone.deep);
  wall(tile, { x: x - 16, top: 42, width: 33, height: 14 }, stone, 'plain');
  tile.rect(x - 17, 42, 35, 1, stone.light);
  for (let column = -13; column < 14; column += 5) tile.rect(x + column, 45, 2, 3, pane);
  wall(tile, { x: x - 40, top: 58, width: 81, height: HALL_FOOT - 58 }, LIMESTONE, 'boards');
  tile.rect(x - 41, 57, 83, 1, LIMESTONE.light).rect(x - 40, 54, 81, 1, LIMESTONE.light);
  for (let column = -40; column <= 40; column += 2)
    tile.rect(x + column, 55, 1, 2, LIMESTONE.shade);
  for (const column of [-36, 29])
    for (const y of [61, 72])
      tile.stamp(x + column, y, ARCHED_WINDOW, joinery(LIMESTONE.shade, pane));
  gable(tile, { x: x - 27, top: 47, width: 55, height: 11 }, stone.base, [
    stone.deep,
    stone.light,
    stone.shade,
  ]);
  tile.stamp(x - 4, 53, ['.mmm.mmm.', '.mmmymmm.', '.mmmymmm.', 'yyyyyyyyy'], {
    m: stone.light,
    y: stone.deep,
  });
  tile
    .rect(x - 26, 58, 53, 1, stone.light)
    .rect(x - 25, 59, 51, 2, stone.base)
    .rect(x - 24, 61, 49, 19, stone.deep);
  tile.rect(x - 3, 68, 7, 12, night ? LAMP : MAROON);
  for (const column of [-19, 17])
    tile.rect(x + column, 63, 3, 10, MAROON).rect(x + column, 66, 3, 2, GILT);
  for (const column of [-10, 8]) tile.rect(x + column, 66, 3, 8, pane);
  for (let column = -24; column < 24; column += 9) {
    tile
      .rect(x + column, 61, 4, 19, stone.base)
      .rect(x + column, 61, 2, 19, stone.light)
      .rect(x + column + 3, 62, 1, 18, stone.shade);
    for (const y of [61, 79]) tile.rect(x + column - 1, y, 6, 1, stone.light);
  }
  for (let step = 0; step < 3; step++) {
    const [left, width] = [x - 26 - step * 2, 53 + step * 4];
    tile
      .rect(left, 80 + step * 2, width, 1, stone.light)
      .rect(left, 81 + step * 2, width, 1, stone.shade);
  }
}
