import { between, seededRandom, type Random } from '@core/random';
import type { Season } from '@core/seasons';
import { glow, type Colour, type Ramp } from '../../../pixels/colour';
import { bloom, BLOOMS, border } from '../../gardens/border';
import { greatTree } from '../../gardens/greatTree';
import { CHERRY_LEAVES, lawnTones, WOOD } from '../../gardens/plants';
import { shadeOval } from '../../terrain/shapes';
import type { Place } from '../../place';
import { leafyTree, treeLine } from '../../terrain/broadleaves';
import { outlined } from '../../terrain/carving';
import { shade } from '../../terrain/daylight';
import { sprite, stand } from '../../terrain/drawing';
import { lawn } from '../../terrain/ground';
import { castLight } from '../../terrain/lampLight';
import { along, rolling } from '../../terrain/land';
import { glass } from '../../terrain/lights';
import { overhead } from '../../terrain/passersBy';
import { isWinter, litter, tinted } from '../../terrain/seasonal';
import { foliage, pine } from '../../terrain/trees';
import { lightOnWater } from '../../terrain/water';
import type { Tile } from '../../Tile';
import { hazyTowers } from '../skyline';
import { bench, lampPost } from '../street';
import { onTheLake } from './afloat';
import { carousel, gallopers, smallCarousel } from './carousel';
import { BALLOONS, CAT, PAPER_LANTERN } from './drawings';
import { fountain, fountainSpray } from './fountain';
import { bigWheel, SKYLINE, steppedTower, wheelStand } from './horizon';
import { archBridge, openWater, ripples } from './lake';
import { GOLD, parkPaints, SANDSTONE, SCARLET } from './paints';

const SETTS: Ramp = { light: 0xf4dcb8, base: 0xe8c8a4, shade: 0xd8b094, deep: 0xbc9488 };
const FROSTED_SETTS: Ramp = { light: 0xd8e0f4, base: 0xc4d0ec, shade: 0xb4c0e4, deep: 0x9ca8d4 };
const BEDDING: Record<Season, Colour[]> = {
  spring: [0xff7890, 0xffe060, 0xffffff],
  summer: [0xf85860, 0xffa8c8],
  autumn: [0xffc040, 0xe86840],
  winter: [0xd83848],
};

const [BRIDGE_X, WHEEL_X] = [33, 226];

/** Setts in courses that deepen as they come nearer. */
function promenade(tile: Tile, random: Random, top: number, courses: readonly number[]): void {
  const { light, base, shade: joint, deep } = isWinter(tile) ? FROSTED_SETTS : SETTS;
  tile.rect(0, top, tile.width, 1, SANDSTONE.light).rect(0, top + 1, tile.width, tile.height, deep);
  let y = top + 2;
  for (const depth of courses) {
    tile.rect(0, y, tile.width, depth, joint);
    const length = depth > 3 ? 16 : 8;
    for (let x = (y * 5) % length, end = x + tile.width; x < end; x += length) {
      const colour = random() < 0.25 ? light : base;
      for (let row = 0; row < depth - 1; row++) tile.rect(x - row, y + row, length - 1, 1, colour);
    }
    y += depth;
  }
  litter(tile, (y - top) * 3, [top + 1, y - 2]);
}

/** Bare, it would only tangle with the bridge's lamps, so winter leaves it to the tree line. */
function bankTree(tile: Tile, x: number): void {
  const leaves = CHERRY_LEAVES[tile.season];
  if (leaves) foliage(tile, seededRandom(x), x, 54, 12, 9, tinted(leaves, 0xb4cfe6, 0.18));
}

/** The far bank and its path, which crosses an inlet by the bridge. */
function paintLake(tile: Tile, night: boolean, random: Random): void {
  const grass = lawnTones(tile);
  const path = isWinter(tile) ? FROSTED_SETTS : SETTS;
  openWater(tile, [64, 98]);
  const [from, length] = [BRIDGE_X + 13, tile.width - 25];
  tile
    .rect(from, 63, length, 8, grass.base)
    .rect(from, 63, length, 1, grass.shade)
    .rect(from, 65, length, 3, path.base)
    .rect(from, 65, length, 1, path.shade)
    .rect(from, 70, length, 1, grass.shade)
    .rect(from, 71, length, 1, grass.deep);
  archBridge(tile, night, BRIDGE_X, 72, 23);
  wheelStand(tile, WHEEL_X, 33, 68);
  shade(tile, from + 10, 72, length - 20, 2);
  ripples(tile, random, [80, 96]);
  for (let row = 0; row < 12; row += 2)
    for (const side of [-1, 1])
      shade(tile, WHEEL_X - 2 + side * (12 - (row >> 1)) + (row & 2) / 2, 75 + row, 4);
  if (!night) return;
  for (const side of [-23, 23]) lightOnWater(tile, BRIDGE_X + side, [73, 80], 4);
  for (const side of [-13, 0, 13])
    lightOnWater(tile, WHEEL_X + side, [73, side ? 84 : 91], 8, side ? 0xe080c0 : undefined);
  lightOnWater(tile, 65, [78, 94], 9);
}

/** The near bank, which swells under the carousel, the tree and the fountain. */
function nearBank(tile: Tile, random: Random): void {
  const grass = lawnTones(tile);
  const ripple = rolling(random, 0, 0.8, 7);
  lawn(tile, random, [96, 100], grass);
  for (let x = 0; x < tile.width; x++) {
    const swell = Math.min(1, Math.max(0, Math.min(x - 64, 232 - x) / 16));
    const top = 94 - Math.round(7 * swell) + ripple(x);
    tile.rect(x, top, 1, 98 - top, grass.base).rect(x, top, 1, 2, grass.light);
  }
  along(random, [6, 14], (x) =>
    tile.rect(x, between(random, 95, 97), between(random, 2, 5), 1, grass.shade),
  );
}

function flowerBed(tile: Tile, x: number, foot: number): void {
  const colours = BEDDING[tile.season];
  const rows = tile.season === 'spring' ? BLOOMS.tulip : BLOOMS.daisy;
  tile.oval(x + 12, foot - 2, 14, 2, lawnTones(tile).deep);
  for (const index of [1, 3, 0, 2, 4])
    bloom(tile, x + index * 5, foot - 6 - (index % 2) * 3, rows, colours[index % 2]!);
}

function litFir(tile: Tile, x: number, foot: number): void {
  pine(tile, x, foot, 24);
  for (let bulb = 1; bulb < 9; bulb++) {
    const colour = bulb % 2 ? SCARLET.light : GOLD.base;
    tile.rect(
      x + Math.sin(bulb * 2.4) * bulb * 0.7,
      foot - 21 + bulb * 2,
      2,
      2,
      tile.night ? glow(colour) : colour,
    );
  }
}

/** Someone has tied their balloons to it, and a cat has taken their seat. */
function parkBench(tile: Tile, x: number, foot: number): void {
  const paints = parkPaints(tile.night);
  bench(tile, x, foot);
  for (const across of [2, 6, 10])
    tile.line(x + across + 1, foot - 20, x + 3, foot - 10, paints.w!);
  tile.draw(x - 1, foot - 31, outlined(sprite(BALLOONS, paints)));
  if (!isWinter(tile)) tile.draw(x + 6, foot - 9, outlined(sprite(CAT, paints)));
}

function paintPromenade(tile: Tile, night: boolean, random: Random): void {
  nearBank(tile, random);
  promenade(tile, random, 98, [2, 3, 3, 4, 4, 4]);
  carousel(tile, night, 95, 97);
  greatTree(tile, { x: 159, foot: 93, fork: 60, radius: 27 });
  if (!isWinter(tile) && !night)
    for (const patch of [
      [146, 101, 20, 2],
      [132, 105, 6, 1],
      [154, 105, 7, 1],
    ] as const)
      shadeOval(tile, patch, 3);
  for (const [x, y] of [
    [147, 61],
    [168, 62],
  ] as const)
    stand(tile, x, y, PAPER_LANTERN, {
      k: WOOD.deep,
      ...(night ? glass(true) : { g: 0xf87858, G: 0xffb078 }),
    });
  parkBench(tile, 130, 98);
  fountain(tile, night, 192, 98, 5);
  if (isWinter(tile)) litFir(tile, 226, 97);
  else flowerBed(tile, 214, 98);
  lampPost(tile, night, 243, 99, 26, 'gas');
  border(tile, BEDDING, BLOOMS.tulip);
  if (!night) return;
  castLight(tile, { x: 158, y: 68, radiusX: 22, strength: 0.7 });
  castLight(tile, { x: 138, y: 84, radiusX: 20, strength: 0.7 });
}

export const cityPark: Place = {
  previewX: 0,
  stage: [
    {
      speed: 0.125,
      paint: (tile, night, random) => {
        hazyTowers(tile, night, random, {
          base: 66,
          heights: [13, 24],
          widths: [8, 12],
          colour: 0xb4d0ec,
        });
        for (const tower of SKYLINE) steppedTower(tile, random, 64, tower);
      },
      passersBy: overhead(29, ['balloon', 'geese', 'biplane']),
    },
    {
      speed: 0.25,
      paint: (tile, _night, random) => {
        treeLine(tile, random, 57, 6);
        for (const x of [10, 56, 104]) bankTree(tile, x);
      },
    },
    { speed: 0.5, paint: paintLake, movers: [bigWheel(WHEEL_X, 33, 22), onTheLake(4, 91)] },
    {
      speed: 1,
      paint: paintPromenade,
      movers: [gallopers(95, 97), fountainSpray(192, 98, 5)],
    },
  ],
  strip: [
    {
      speed: 0.125,
      paint: (tile, night, random) => {
        hazyTowers(tile, night, random, {
          base: 30,
          heights: [8, 15],
          widths: [6, 9],
          colour: 0xa8c4ec,
        });
        for (const x of [30, 112, 226])
          steppedTower(tile, random, 30, {
            x,
            wall: 0xdcc4bc,
            blocks: [
              [4, 15],
              [2, 11],
            ],
            spire: 3,
          });
      },
    },
    { speed: 0.25, paint: (tile, _night, random) => treeLine(tile, random, 28, 3) },
    {
      speed: 0.5,
      paint: (tile, night, random) => {
        const grass = lawnTones(tile);
        openWater(tile, [31, 40]);
        for (const [from, length] of [
          [43, 159],
          [215, 71],
        ] as const)
          tile.rect(from, 31, length, 2, grass.base).rect(from, 33, length, 1, grass.deep);
        for (const x of [36, 208]) {
          archBridge(tile, night, x, 34, 14);
          for (const side of [-17, 17]) leafyTree(tile, x + side, 33, 13);
        }
        wheelStand(tile, 154, 16, 31);
        ripples(tile, random, [34, 39]);
      },
      movers: [bigWheel(154, 16, 10)],
    },
    {
      speed: 1,
      paint: (tile, night, random) => {
        tile.rect(0, 38, tile.width, 1, lawnTones(tile).base);
        promenade(tile, random, 39, [3]);
        smallCarousel(tile, night, 88, 39);
        for (const x of [118, 244]) leafyTree(tile, x, 38, 22);
        for (const x of [4, 138]) lampPost(tile, night, x, 40, 14, 'gas');
        fountain(tile, night, 176, 40, 2);
      },
      movers: [fountainSpray(176, 40, 2)],
    },
  ],
};
