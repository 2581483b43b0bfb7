import type { Random } from '@core/random';
import { glow, ramp } from '../../../pixels/colour';
import { Pixels } from '../../../pixels/Pixels';
import type { Place } from '../../place';
import { leafyTree } from '../../terrain/broadleaves';
import { paintFrames } from '../../terrain/drawing';
import { LAMP, LAMP_CORE } from '../../terrain/lights';
import { overhead, passing } from '../../terrain/passersBy';
import { seasonProps } from '../../terrain/seasonProps';
import type { Tile } from '../../Tile';
import { AMBER, BEACON, paneColour } from '../lighting';
import { hazyTowers, skyscrapers, type Tower } from '../skyline';
import { awning, IRON, IRON_LIGHT, lampPost, paving } from '../street';
import {
  block,
  cafeSign,
  cinema,
  NEON_BLUE,
  NEON_PINK,
  RED,
  STONE,
  STREET_LEVEL,
  TEAL,
  WALLS,
  waterTank,
  type Block,
} from './buildings';
import { smallTaxi, smallTram, taxi, tram } from './traffic';

const ASPHALT = 0x5c607c;
const SLABS = 0xc4bcc0;
const KERB = 0xe6dfdc;

const TOWERS: Tower[] = [
  { x: 2, top: 42, width: 16, wall: 0x8f9cd0, crown: 'flat' },
  { x: 22, top: 35, width: 15, wall: 0x2a7aa8, crown: 'slant' },
  { x: 44, top: 44, width: 13, wall: 0xd8a8a0, crown: 'flat' },
  { x: 64, top: 32, width: 17, wall: 0xe8d0b0, crown: 'spire' },
  { x: 86, top: 43, width: 14, wall: 0x7090c8, crown: 'mast' },
  { x: 108, top: 40, width: 15, wall: 0xd8a8a0, crown: 'dome' },
  { x: 130, top: 34, width: 16, wall: 0x7090c8, crown: 'mast' },
  { x: 150, top: 46, width: 18, wall: 0xe8d0b0, crown: 'flat' },
  { x: 174, top: 38, width: 17, wall: 0x2a7aa8, crown: 'slant' },
  { x: 202, top: 35, width: 13, wall: 0xd8a8a0, crown: 'spire' },
  { x: 226, top: 40, width: 19, wall: 0x8f9cd0, crown: 'mast' },
];

const TALL_TOWERS: Tower[] = TOWERS.map((tower) => ({ ...tower, top: tower.top * 2 - 48 }));
const SMALL_TOWERS: Tower[] = TOWERS.map((tower) => ({
  ...tower,
  top: Math.round(tower.top * 0.5) - (tower.crown === 'spire' ? 3 : 6),
  width: tower.width > 16 ? 9 : 7,
}));

const BLOCKS: Block[] = [
  { x: 2, top: 50, bays: 3, wall: WALLS.brick, cloth: TEAL },
  { x: 35, top: 60, bays: 3, wall: WALLS.ochre, cloth: RED, roof: 'mansard' },
  { x: 118, top: 60, bays: 3, wall: WALLS.mint, cloth: WALLS.ochre },
  { x: 151, top: 50, bays: 2, wall: WALLS.brick, cloth: TEAL, roof: 'gable' },
  { x: 184, top: 60, bays: 4, wall: WALLS.ochre, cloth: TEAL },
  { x: 226, top: 60, bays: 2, wall: WALLS.mint, cloth: RED, roof: 'gable' },
];

/** The shops stand this far back, which leaves the tram a clear road behind it. */
const SETBACK = 12;

function paintStreet(tile: Tile, night: boolean, random: Random): void {
  tile.rect(0, 78, tile.width, 12, IRON_LIGHT);
  for (const x of [179, 253]) leafyTree(tile, x, 89, 24);
  for (const spec of BLOCKS) block(tile, night, random, spec);
  cinema(tile, night, 68);
  waterTank(tile, 15, 49);
  waterTank(tile, 206, 59);
  cafeSign(tile, night, 125, 59);
  tile
    .rect(0, STREET_LEVEL, tile.width, 2, SLABS)
    .rect(0, STREET_LEVEL + 2, tile.width, 18, ASPHALT)
    .rect(0, STREET_LEVEL + 2, tile.width, 1, IRON);
  for (const y of [13, 15]) tile.rect(0, STREET_LEVEL + y, tile.width, 1, 0x9498b0);
  for (let x = 0; x < tile.width; x += 16) tile.rect(x, STREET_LEVEL + 7, 7, 1, 0x8084a0);
}

function marqueeBulbs(night: boolean): Pixels[] {
  return paintFrames(3, 48, 9, (frame, turn) => {
    for (let x = turn; x < 48; x += 3)
      frame.dot(x, 0, night ? LAMP_CORE : LAMP).dot(47 - x, 8, night ? LAMP_CORE : LAMP);
  });
}

function trafficLight(): Pixels[] {
  const lamps = [glow(0x5cf08c), glow(0x5cf08c), AMBER, BEACON, BEACON];
  return [7, 7, 4, 1, 1].map((row, turn) => {
    const frame = new Pixels(4, 10).rect(0, 0, 4, 10, IRON);
    for (const y of [1, 4, 7]) frame.rect(1, y, 2, 2, y === row ? lamps[turn]! : IRON_LIGHT);
    return frame;
  });
}

const HYDRANT = ['..l..', '.lrd.', 'lrrrd', '.lrd.', 'slrds', '.lrd.', '.lrd.', 'lrrdd'];

function paintPavement(tile: Tile, night: boolean, random: Random): void {
  tile.rect(0, 95, tile.width, 1, KERB);
  paving(tile, random, { top: 96, courses: [4, 5, 5, 6], slab: 16, colour: SLABS });
  tile
    .rect(0, 116, tile.width, 1, KERB)
    .rect(0, 117, tile.width, 1, 0x8f8aa0)
    .rect(0, 118, tile.width, 2, ASPHALT);
  for (let x = 140; x < 176; x += 8) tile.rect(x, 118, 5, 2, KERB);
  for (const x of [222]) {
    leafyTree(tile, x, 96, 44);
    tile.rect(x - 5, 94, 11, 4, IRON_LIGHT).rect(x - 6, 93, 13, 1, KERB);
  }
  seasonProps(tile, 98, [0]);
  for (const x of [38, 156, 250]) lampPost(tile, night, x, 97, 32, 'tube');
  tile.rect(178, 66, 2, 31, IRON).rect(178, 72, 1, 25, IRON_LIGHT);
  for (const x of [196]) tile.stamp(x, 89, HYDRANT, { l: 0xf2766a, r: RED, d: 0x9c2c48, s: KERB });
  tile.oval(92, 111, 6, 2, 0x8f8aa0).oval(92, 111, 4, 1, 0xa8a2b2);
}

function paintSmallStreet(tile: Tile, night: boolean, random: Random): void {
  const walls = Object.values(WALLS);
  const roofs = [25, 22, 27, 24, 26, 21, 27, 25, 23, 27, 24, 26, 22, 27, 25, 23];
  roofs.forEach((top, number) => {
    const x = number * 16;
    const wall = ramp(walls[(number * 3 + (number >> 2)) % walls.length]!);
    tile.rect(x, top, 15, 37 - top, wall.base).rect(x + 15, top, 1, 37 - top, wall.shade);
    tile.rect(x, top - 1, 16, 1, STONE).rect(x, top, 16, 1, wall.shade);
    for (let y = top + 2; y < 30; y += 4) {
      for (let bay = 2; bay < 14; bay += 4)
        tile.rect(x + bay, y, 2, 2, paneColour(0x4a6ea0, night, random));
    }
    tile.rect(x + 2, 34, 7, 2, night ? LAMP : 0x9fd0ee).rect(x + 11, 34, 2, 3, IRON);
    awning(tile, night, x + 1, 32, 13, 2, number % 2 ? RED : TEAL);
    if (number % 5 === 1) {
      tile.stamp(x + 4, top - 7, ['..k..', 'kkkkk', 'wwwss', 'wwwss', 'k.k.k', 'k...k'], {
        k: IRON,
        w: WALLS.brick,
        s: ramp(WALLS.brick).shade,
      });
    }
    if (number % 4 === 3) {
      const tube = number % 8 === 3 ? NEON_PINK : NEON_BLUE;
      tile
        .rect(x + 3, top - 6, 9, 5, IRON)
        .stamp(
          x + 4,
          top - 5,
          number % 8 === 3 ? ['..n.n..', 'n.nnn.n', '...n...'] : ['.n...n.', 'n.n.n.n', '...n...'],
          { n: night ? tube : STONE },
        );
    }
  });
  tile.rect(0, 37, tile.width, 3, ASPHALT);
}

export const city: Place = {
  previewX: 24,
  stage: [
    {
      speed: 0.125,
      paint: (tile, night, random) =>
        hazyTowers(tile, night, random, {
          base: 80,
          heights: [30, 54],
          widths: [8, 14],
          colour: 0xa4c4ea,
        }),
      passersBy: overhead(14, ['helicopter', 'airliner', 'geese']),
    },
    {
      speed: 0.25,
      paint: (tile, night, random) =>
        skyscrapers(tile, night, random, { towers: TALL_TOWERS, base: 80, haze: 0.25 }),
    },
    {
      speed: 0.5,
      headroom: SETBACK,
      paint: paintStreet,
      movers: [
        { x: 68, y: 65 - SETBACK, frames: marqueeBulbs, frameMs: 220 },
        { x: 80, y: 72, frames: tram, frameMs: 1000, drift: -14 },
      ],
      passersBy: [
        { x: 30, y: 85, frames: taxi, frameMs: 1000, drift: 26 },
        ...passing(95, 'cyclist', 'runner'),
      ],
    },
    {
      speed: 1,
      paint: paintPavement,
      movers: [{ x: 177, y: 62, frames: trafficLight, frameMs: 1600 }],
    },
  ],
  strip: [
    {
      speed: 0.125,
      paint: (tile, night, random) =>
        hazyTowers(tile, night, random, {
          base: 30,
          heights: [7, 14],
          widths: [6, 9],
          colour: 0xa4c4ea,
        }),
    },
    {
      speed: 0.25,
      paint: (tile, night, random) =>
        skyscrapers(tile, night, random, { towers: SMALL_TOWERS, base: 30, haze: 0.25 }),
    },
    {
      speed: 0.5,
      paint: paintSmallStreet,
      movers: [
        { x: 110, y: 29, frames: smallTram, frameMs: 1000, drift: -10 },
        { x: 20, y: 33, frames: smallTaxi, frameMs: 1000, drift: 20 },
      ],
    },
    {
      speed: 1,
      paint: (tile, night, random) => {
        tile.rect(0, 39, tile.width, 1, KERB);
        paving(tile, random, { top: 40, courses: [4], slab: 16, colour: SLABS });
        for (let x = 24; x < tile.width; x += 64) {
          leafyTree(tile, x + 30 + (x >> 6), 39, 16);
          lampPost(tile, night, x, 40, 16, 'tube');
        }
      },
    },
  ],
};
