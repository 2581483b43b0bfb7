import { ramp, type Colour } from '../../../pixels/colour';
import type { Palette } from '../../../pixels/Pixels';
import { rowsOf } from '../../terrain/drawing';
import { glass, LAMP, LAMP_CORE } from '../../terrain/lights';
import { isWinter, SNOW } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { AMBER, floodlit } from '../lighting';
import { gable, roof, wall } from '../masonry';

export const TRIM = 0xfffcf2;
export const TRIM_SHADE = 0xc4c8dc;
export const HOUSE_FOOT = 85;
export const BLUE = ramp(0x4c88b8);
export const BUTTER = ramp(0xf4cc64);
export const ROSE = ramp(0xee9c98);
export const TILES = ramp(0xcc5840);
export const SHINGLES = ramp(0x5c6490);
export const GREEN_DOOR = 0x2f8a78;

const WINDOW = rowsOf(`
  ..WWWWWWWWW..
  ssWGGgWGggWss
  ssWGggWgggWss
  ssWWWWWWWWWss
  ssWcggWggcWss
  ssWcggWggcWss
  ssWcggWggcWss
  .WWWWWWWWWWW.`);

const DOOR = rowsOf(`
  WWWWWWWWW..
  WsssssssW.k
  WsGggggsW.L
  WsgggggsW.L
  WsssssssW..
  WsssssssW..
  WsssssLsW..
  WsssssssW..
  WsssssssW..
  WsssssssW..
  WsssssssW..
  WsssssssW..
  WWWWWWWWW..`);

const PORTHOLE = ['.WWW.', 'WGggW', 'WgggW', 'WgggW', '.WWW.'];
const HOOP = [
  'WWWWWWWWW',
  'WWrrrrrWW',
  'WWrWWWrWW',
  'WWrWWWrWW',
  'WrrrrrrrW',
  '..W.W.W..',
  '...W.W...',
];

const fittings = (night: boolean, paint: Colour): Palette => ({
  ...glass(night),
  W: TRIM,
  s: paint,
  c: night ? AMBER : 0xd9f3ff,
  k: SHINGLES.deep,
  L: night ? LAMP_CORE : BUTTER.base,
  r: TILES.base,
});

function chimney(tile: Tile, x: number, top: number): void {
  wall(tile, { x, top, width: 5, height: 12 }, TILES, 'plain');
  tile.rect(x - 1, top - 1, 7, 1, TRIM_SHADE);
}

function frontDoor(tile: Tile, night: boolean, x: number, paint: Colour): void {
  for (let row = 0; row < 10; row++)
    tile.rect(
      x - (row >> 2),
      HOUSE_FOOT + row,
      9 + (row >> 2) * 2,
      1,
      row % 3 === 2 ? TRIM_SHADE : night && row < 5 ? floodlit(TRIM) : TRIM,
    );

  const porchLight = night && { W: floodlit(TRIM), s: floodlit(paint) };
  tile.stamp(x, HOUSE_FOOT - DOOR.length, DOOR, { ...fittings(night, paint), ...porchLight });
}

/** Two storeys, gable to the street, with a garage: 70 wide. */
export function gabledHouse(tile: Tile, night: boolean, x: number): void {
  const parts = fittings(night, SHINGLES.shade);
  chimney(tile, x + 31, 39);
  wall(tile, { x: x + 42, top: 68, width: 26, height: HOUSE_FOOT - 68 }, BLUE, 'boards');
  roof(tile, { x: x + 36, top: 60, width: 35, height: 8 }, 4, SHINGLES);
  tile.rect(x + 45, 72, 20, 13, TRIM);
  for (let y = 75; y < HOUSE_FOOT; y += 3) tile.rect(x + 46, y, 18, 1, TRIM_SHADE);
  for (let pane = 0; pane < 4; pane++) tile.rect(x + 47 + pane * 4, 73, 3, 2, SHINGLES.base);
  tile.stamp(x + 51, 63, HOOP, parts).rect(x + 44, HOUSE_FOOT, 22, 10, TRIM_SHADE);
  wall(tile, { x, top: 52, width: 42, height: HOUSE_FOOT - 52 }, BLUE, 'boards');
  gable(tile, { x: x - 4, top: 35, width: 50, height: 20 }, BLUE.base, [
    ...(isWinter(tile)
      ? [SNOW.light, SNOW.base, SHINGLES.deep]
      : [SHINGLES.deep, SHINGLES.base, SHINGLES.base]),
    TRIM,
    BLUE.shade,
  ]);
  tile.rect(x, 55, 1, 30, TRIM).rect(x, 54, 42, 1, TRIM).rect(x, 68, 42, 1, TRIM);
  tile.stamp(x + 18, 45, PORTHOLE, parts);
  for (const [left, y] of [
    [5, 58],
    [23, 58],
    [23, 72],
  ] as const)
    tile.stamp(x + left, y, WINDOW, parts);
  frontDoor(tile, night, x + 7, TILES.base);
}

/** A bungalow with a dormer and a porch: 56 wide. */
export function porchHouse(tile: Tile, night: boolean, x: number): void {
  const parts = fittings(night, GREEN_DOOR);
  chimney(tile, x + 9, 42);
  wall(tile, { x: x + 2, top: 67, width: 52, height: HOUSE_FOOT - 67 }, BUTTER, 'boards');
  roof(tile, { x: x - 3, top: 47, width: 62, height: 20 }, 11, TILES);
  tile.rect(x + 20, 53, 17, 11, BUTTER.base).rect(x + 37, 55, 2, 9, TILES.deep);
  gable(tile, { x: x + 17, top: 45, width: 23, height: 10 }, BUTTER.base, [
    TILES.deep,
    TILES.light,
    TRIM,
  ]);
  tile.stamp(x + 22, 55, WINDOW, parts);
  frontDoor(tile, night, x + 24, GREEN_DOOR);
  for (const left of [6, 38]) tile.stamp(x + left, 71, WINDOW, parts);
  tile.rect(x - 2, 67, 60, 1, TRIM);
  for (const left of [0, 36]) {
    tile.rect(x + left, 80, 20, 1, TRIM).rect(x + left, 84, 20, 1, TRIM_SHADE);
    for (let post = 0; post <= 20; post += 2)
      tile.rect(x + left + post, post % 20 ? 80 : 68, 1, post % 20 ? 4 : 17, TRIM);
  }
  if (night)
    for (let bulb = 1; bulb < 56; bulb += 3)
      tile.dot(x + bulb, 68 + Number(bulb % 9 !== 1), bulb % 2 ? LAMP : LAMP_CORE);
}

/** A tall house with a turret: 46 wide. */
export function turretHouse(tile: Tile, night: boolean, x: number): void {
  const parts = fittings(night, TRIM_SHADE);
  wall(tile, { x, top: 56, width: 34, height: HOUSE_FOOT - 56 }, ROSE, 'boards');
  roof(tile, { x: x - 3, top: 43, width: 44, height: 13 }, 8, SHINGLES);
  wall(tile, { x: x + 29, top: 49, width: 17, height: HOUSE_FOOT - 49 }, ROSE, 'plain');
  roof(tile, { x: x + 27, top: 33, width: 21, height: 16 }, 10, SHINGLES);
  tile
    .rect(x + 37, 30, 1, 3, SHINGLES.deep)
    .rect(x + 28, 56, 1, 29, ROSE.shade)
    .rect(x - 1, 56, 30, 1, TRIM);
  for (const y of [49, 66]) tile.rect(x + 28, y, 19, 1, TRIM);
  for (const y of [54, 71]) tile.stamp(x + 31, y, WINDOW, parts);
  tile.stamp(x + 8, 59, WINDOW, parts).stamp(x + 13, 47, PORTHOLE, parts);
  frontDoor(tile, night, x + 10, SHINGLES.base);
  gable(tile, { x: x + 6, top: 67, width: 17, height: 5 }, TRIM, [SHINGLES.deep, SHINGLES.base]);
}

const TREE_HOUSE = rowsOf(`
  .......rrr.......
  .....rrrrrRR.....
  ...rrrrrrrrRRR...
  .rrrrrrrrrrrRRRR.
  RRRRRRRRRRRRRRRRR
  ..ddddddddddddd..
  ..lllllllllllld..
  ..wkkkwwwGggwwd..
  ..lkkklllggglld..
  ..wkkkwwwgggwwd..
  ..lkkklllllllld..
  lllllllllllllllll
  ddddddddddddddddd
  ..l...l.......l..
  ..lllll.......l..
  ..l...l.......l..
  ..l...l.......l..
  ..lllll.......l..
  ..l...l.......l..
  ..l...l.......l..
  ..lllll......kkk.
  ..l...l.....k...k
  ..l...l.....k...k
  ..lllll.....k...k
  ..l...l......kkk.`);

export function treeHouse(tile: Tile, night: boolean, x: number, top: number): void {
  tile.stamp(x, top, TREE_HOUSE, {
    ...fittings(night, TRIM),
    R: TILES.shade,
    l: BUTTER.base,
    w: BUTTER.shade,
    d: TILES.deep,
  });
}
