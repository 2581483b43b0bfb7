import { between, seededRandom, type Random } from '@core/random';
import type { Season } from '@core/seasons';
import { glow, type Colour, type Ramp } from '../../../pixels/colour';
import { starlit } from '../../../pixels/light';
import { bloom, BLOOMS, border } from '../../gardens/border';
import { greatTree } from '../../gardens/greatTree';
import { CHERRY_LEAVES, lawnTones, shrub, WOOD } from '../../gardens/plants';
import { fill, shadeOval } from '../../terrain/shapes';
import type { Place } from '../../place';
import { leafyTree, treeLine } from '../../terrain/broadleaves';
import { outlined } from '../../terrain/carving';
import { shade } from '../../terrain/daylight';
import { sprite, stand } from '../../terrain/drawing';
import { lawn } from '../../terrain/ground';
import { castLight } from '../../terrain/lampLight';
import { along, rolling } from '../../terrain/land';
import { glass, under } from '../../terrain/lights';
import { overhead } from '../../terrain/passersBy';
import { isWinter, litter, SNOW, tinted } from '../../terrain/seasonal';
import { foliage, pine } from '../../terrain/trees';
import { lightOnWater } from '../../terrain/water';
import type { Tile } from '../../Tile';
import { hazyTowers } from '../skyline';
import { bench, lampPost } from '../street';
import { onTheLake } from './afloat';
import { carousel, gallopers, smallCarousel } from './carousel';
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

const CAT = '...w...w ...wwwww ...wkwkw ...nwpww w..nwww. w.nwwww. wnnwwww. .nnwnwn.';
const PAPER_LANTERN = '..k.. ..k.. ..k.. ..k.. .kkk. .gGg. gGGGg gGGGg .ggg. ..k..';

const [BRIDGE_X, WHEEL_X, WHEEL_HUB] = [31, 227, 32];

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

/** The far bank, where a stream comes out under the bridge between two points of land. */
function paintLake(tile: Tile, night: boolean, random: Random): void {
  const grass = lawnTones(tile);
  const path = isWinter(tile) ? FROSTED_SETTS : SETTS;
  openWater(tile, [64, 98]);
  for (let x = 0; x < tile.width; x++) {
    const away = Math.abs(((x - BRIDGE_X + 384) % tile.width) - 128);
    const shore = Math.round(
      Math.min(
        65 + (away / 14) ** 3 * 5,
        73 + 5 * Math.exp(-(((away - 29) / 16) ** 2)) + Math.sin(away / 9),
      ),
    );
    tile.rect(x, 62, 1, shore - 62, grass.base).dot(x, 62, grass.shade);
    tile.dot(x, shore - 1, grass.shade).dot(x, shore, grass.deep);
    shade(tile, x, shore + 1, 1);
    const bend = 66 + Math.round(3 * Math.exp(-(((away - 22) / 16) ** 2)));
    if (away > 20) tile.rect(x, bend, 1, 2, path.base).dot(x, bend + 2, path.shade);
  }
  archBridge(tile, night, BRIDGE_X, 74, 23);
  wheelStand(tile, WHEEL_X, WHEEL_HUB, 66);
  for (const [across, radius] of [
    [-17, 7],
    [16, 7],
    [-5, 6],
    [5, 5],
  ] as const)
    shrub(tile, WHEEL_X + across, 69, radius);
  ripples(tile, random, [80, 96]);
  for (const [across, y, length] of [
    [-3, 69, 4],
    [1, 72, 7],
    [-8, 75, 6],
  ] as const)
    tile.rect(BRIDGE_X + across, y, length, 1, SNOW.base);
  // The banks and the wheel darken the water below them, in broken lines.
  for (let row = 0; row < 5; row++) {
    for (const side of [-1, 1])
      shade(tile, BRIDGE_X + side * (16 - row) - 3 + (row & 1), 76 + row * 2, 8 - row);
    shade(tile, WHEEL_X - 22 + row * 4 + (row & 1) * 3, 76 + row * 2, 44 - row * 9);
  }
  if (!night) return;
  for (const side of [-23, 23]) lightOnWater(tile, BRIDGE_X + side, [79, 89], 4);
  for (const side of [-13, 0, 13])
    lightOnWater(tile, WHEEL_X + side, [76, side ? 85 : 91], 8, side ? 0xe080c0 : undefined);
}

/** The near bank, which swells under the carousel and the tree. */
function nearBank(tile: Tile, random: Random): void {
  const grass = lawnTones(tile);
  const ripple = rolling(random, 0, 0.8, 7);
  lawn(tile, random, [96, 100], grass);
  for (let x = 0; x < tile.width; x++) {
    const swell = Math.min(1, Math.max(0, Math.min(x - 58, 224 - x) / 18));
    const top = 95 - Math.round(12 * swell) + ripple(x);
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

function paintPromenade(tile: Tile, night: boolean, random: Random): void {
  nearBank(tile, random);
  promenade(tile, random, 98, [2, 3, 3, 4, 4, 4]);
  fill(tile, [87, 93, 103, 93, 107, 99, 83, 99], (isWinter(tile) ? FROSTED_SETTS : SETTS).base);
  carousel(tile, night, 95, 92);
  greatTree(tile, { x: 162, foot: 89, fork: 58, radius: 26 });
  for (const [x, y] of [
    [148, 62],
    [175, 61],
  ] as const)
    stand(tile, x - 2, y, PAPER_LANTERN, {
      k: WOOD.deep,
      ...(night ? glass(true) : { g: 0xf87858, G: 0xffb078 }),
    });
  shadeOval(tile, [180, 97, 11, 1]);
  bench(tile, 172, 97);
  if (!isWinter(tile))
    tile.draw(179, 78, under(starlit, night, outlined(sprite(CAT, parkPaints(night)))));
  lampPost(tile, night, 198, 99, 30, 'gas');
  if (isWinter(tile)) litFir(tile, 138, 95);
  else flowerBed(tile, 132, 97);
  border(tile, BEDDING, BLOOMS.tulip);
  if (!night) return;
  castLight(tile, { x: 161, y: 66, radiusX: 24, radiusY: 22, strength: 0.75 });
  castLight(tile, { x: 184, y: 92, radiusX: 18, radiusY: 8, strength: 0.7 });
  castLight(tile, { x: 138, y: 91, radiusX: 22, radiusY: 8, strength: 0.6 });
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
    { speed: 0.5, paint: paintLake, movers: [bigWheel(WHEEL_X, WHEEL_HUB, 21), onTheLake(12, 90)] },
    {
      speed: 1,
      paint: paintPromenade,
      movers: [gallopers(95, 92)],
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
      },
    },
  ],
};
