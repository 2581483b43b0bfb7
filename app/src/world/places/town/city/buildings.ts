// The high street: flats over shops, and a cinema.
import type { Random } from '@core/random';
import { glow, ramp, type Colour } from '../../../pixels/colour';
import { LAMP, LAMP_CORE } from '../../terrain/lights';
import { isWinter, SNOW, turfColour } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { AMBER, paneColour, streetlit } from '../lighting';
import { awning, IRON } from '../street';

export const STONE = 0xfff4e0;
const GLASS = 0x4a6ea0;
const GLINT = 0x9fd0ee;
const LEAF = 0x4f9e52;
export const RED = 0xd9484a;
export const TEAL = 0x2f9490;
export const NEON_PINK = glow(0xff6fb0);
export const NEON_BLUE = glow(0x6ff0f0);
export const WALLS = { brick: 0xc2614c, ochre: 0xedb866, mint: 0x76b5a6, plum: 0x9c76ac } as const;

export interface Block {
  x: number;
  top: number;
  bays: number;
  wall: Colour;
  cloth: Colour;
  roof?: 'mansard' | 'gable';
}

const SHOP_TOP = 73;
export const STREET_LEVEL = 90;

function shopfront(tile: Tile, night: boolean, x: number, width: number, cloth: Colour): void {
  const glass = night ? AMBER : GLINT;
  tile.rect(x, SHOP_TOP, width, 1, STONE).rect(x + 2, SHOP_TOP + 4, width - 4, 13, IRON);
  tile
    .rect(x + 3, SHOP_TOP + 7, width - 14, 7, glass)
    .rect(x + width - 9, SHOP_TOP + 7, 5, 6, glass);
  tile
    .rect(x + 3, SHOP_TOP + 15, width - 14, 2, cloth)
    .rect(x + width - 9, SHOP_TOP + 14, 5, 3, cloth);
  awning(tile, night, x, SHOP_TOP + 2, width, 5, cloth);
}

export function block(tile: Tile, night: boolean, random: Random, spec: Block): void {
  const { x, top, bays, roof } = spec;
  const wall = ramp(spec.wall);
  const width = bays * 9 + 6;
  tile.rect(x, top, width, STREET_LEVEL - top, wall.base);
  if (roof === 'mansard') {
    for (let row = 0; row < 8; row++) {
      tile.rect(
        x + (row >> 1),
        top - 1 - row,
        width - (row >> 1) * 2,
        1,
        isWinter(tile) && row > 1 ? SNOW.base : row % 3 === 1 ? IRON : GLASS,
      );
    }
    for (let bay = 0; bay < bays; bay++) {
      const palette = { s: STONE, g: paneColour(GLINT, night, random) };
      tile.stamp(x + 5 + bay * 9, top - 6, ['.sss.', 'sgggs', 'sgggs', 'sgggs', 'sgggs'], palette);
    }
  }
  tile
    .rect(x, top, 1, STREET_LEVEL - top, wall.light)
    .rect(x + width - 2, top, 2, STREET_LEVEL - top, wall.shade);
  if (roof === 'gable') {
    for (let step = 0; step * 8 < width - 4; step++) {
      tile.rect(x + step * 4, top - step * 3, width - step * 8, 3, wall.base);
      tile.rect(x + step * 4, top - step * 3 - 1, width - step * 8, 1, STONE);
      if (step) tile.rect(x + step * 4, top - step * 3 + 2, width - step * 8, 1, wall.base);
    }
    tile
      .oval(x + (width >> 1), top - 3, 2, 2, STONE)
      .oval(x + (width >> 1), top - 3, 1, 1, night ? LAMP : GLASS);
  } else {
    tile.rect(x - 1, top - 1, width + 2, 2, STONE).rect(x, top + 1, width, 1, wall.shade);
    for (let column = 1; column < width; column += 4) tile.dot(x + column, top + 1, STONE);
  }
  for (let y = top + 4; y + 8 <= SHOP_TOP; y += 10) {
    for (let bay = 0; bay < bays; bay++) {
      const left = x + 5 + bay * 9;
      const pane = paneColour(GLASS, night, random, 0.7);
      tile
        .rect(left, y, 5, 1, wall.shade)
        .rect(left, y + 1, 5, 5, pane)
        .rect(left - 1, y + 6, 7, 1, STONE);
      if (!night) tile.rect(left, y + 1, 3, 1, GLINT).rect(left, y + 2, 2, 1, GLINT);
      tile.rect(left, y + 3, 5, 1, wall.light).rect(left, y + 7, 6, 1, wall.shade);
      const boxed = random() < 0.4;
      if (isWinter(tile)) tile.rect(left - 1, y + 5, 7, 2, SNOW.light);
      else if (boxed)
        tile.stamp(left, y + 4, ['.r..r', 'ggrgg'], { r: RED, g: turfColour(tile, LEAF) });
    }
  }
  shopfront(tile, night, x, width, spec.cloth);
}

const WATER_TANK = [
  '......k......',
  '....kkkkk....',
  '..kggggkkkk..',
  'kkkkkkkkkkkkk',
  '.llwlwwwswss.',
  '.llwlwwwswss.',
  '.kkkkkkkkkkk.',
  '.llwlwwwswss.',
  '.llwlwwwswss.',
  '.kkkkkkkkkkk.',
  '..kk.....kk..',
  '..k.kk.kk.k..',
  '..k...k...k..',
  '..k.kk.kk.k..',
];

export function waterTank(tile: Tile, x: number, roof: number): void {
  const wood = ramp(WALLS.brick);
  const palette = { k: IRON, g: GLASS, l: WALLS.ochre, w: wood.light, s: wood.shade };
  tile.stamp(x, roof - WATER_TANK.length, WATER_TANK, palette);
}

const STAR = [
  '....p....',
  '...ppp...',
  'ppppwpppp',
  '.ppwwwpp.',
  '..ppwpp..',
  '.ppp.ppp.',
  '.p.....p.',
];

/** 48 wide. Its marquee's bulbs are a mover. */
export function cinema(tile: Tile, night: boolean, x: number): void {
  const wall = ramp(WALLS.plum);
  const tube = night ? NEON_BLUE : STONE;
  [52, 48, 44].forEach((top, step) => {
    tile.rect(
      x + step * 7,
      top,
      48 - step * 14,
      STREET_LEVEL - top,
      step === 1 ? wall.light : wall.base,
    );
    tile.rect(x + step * 7, top, 48 - step * 14, 1, tube);
  });
  for (const rib of [3, 10, 37, 44]) tile.rect(x + rib, 55, 1, 9, night ? NEON_PINK : wall.shade);
  tile.rect(x + 18, 38, 13, 27, IRON).rect(x + 20, 36, 9, 2, IRON);
  const star = night ? { p: NEON_PINK, w: LAMP_CORE } : { p: WALLS.ochre, w: STONE };
  for (const y of [39, 47, 55]) tile.stamp(x + 20, y, STAR, star);
  tile
    .rect(x - 1, 64, 50, 11, night ? streetlit(RED) : RED)
    .rect(x + 2, 67, 44, 5, night ? LAMP_CORE : STONE);
  tile.stamp(x + 7, 68, ['kkk.kkkkk.kk.kkkkkk.kkk.kkkkk.kkkk', '', '.....rrrr.rrrrrr.rr.rrrrrrr'], {
    k: IRON,
    r: RED,
  });
  tile.rect(x, 75, 48, 2, wall.shade).rect(x + 12, 77, 24, 13, IRON);
  for (const door of [13, 19, 25, 31]) tile.rect(x + door, 78, 4, 10, night ? LAMP : GLINT);
  for (const poster of [3, 38]) {
    tile.rect(x + poster, 78, 7, 9, STONE).rect(x + poster + 1, 79, 5, 7, poster < 9 ? TEAL : RED);
    tile.oval(x + poster + 3, 82, 1, 1, night ? LAMP : WALLS.ochre);
  }
}

const CUP = [
  '...w..w......',
  '..w..w.......',
  '...w..w......',
  '.............',
  'ccccccccc....',
  'c.......cccc.',
  'c.......c..c.',
  'c.......cccc.',
  '.c.....c.....',
  'ccccccccccc..',
];

export function cafeSign(tile: Tile, night: boolean, x: number, roof: number): void {
  tile.rect(x + 3, roof - 3, 1, 3, IRON).rect(x + 15, roof - 3, 1, 3, IRON);
  tile
    .rect(x, roof - 17, 19, 14, night ? NEON_PINK : STONE)
    .rect(x + 1, roof - 16, 17, 12, night ? IRON : TEAL);
  tile.stamp(
    x + 4,
    roof - 15,
    CUP,
    night ? { c: NEON_BLUE, w: LAMP_CORE } : { c: STONE, w: GLINT },
  );
}
