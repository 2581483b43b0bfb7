import { between, seededRandom, type Random } from '@core/random';
import type { Season } from '@core/seasons';
import type { Colour, Ramp } from '../../../pixels/colour';
import { border, CHERRY_LEAVES, greatTree, WOOD } from '../../gardens/plants';
import { shadeOval } from '../../terrain/shapes';
import type { Place } from '../../place';
import { leafyTree, treeLine } from '../../terrain/broadleaves';
import { shade } from '../../terrain/daylight';
import { stand } from '../../terrain/drawing';
import { flowers, GRASS, lawn } from '../../terrain/ground';
import { castLight } from '../../terrain/lampLight';
import { along, rolling } from '../../terrain/land';
import { overhead } from '../../terrain/passersBy';
import { GINKGO, isWinter, litter, MAPLE, tinted, turf } from '../../terrain/seasonal';
import { foliage } from '../../terrain/trees';
import type { Tile } from '../../Tile';
import { hazyTowers } from '../skyline';
import { bench, lampPost } from '../street';
import { carousel, gallopers, smallCarousel } from './carousel';
import { CART, READER, REEDS } from './drawings';
import { fountain, fountainSpray } from './fountain';
import { bigWheel, steppedTower, wheelLegs, type SteppedTower } from './horizon';
import { archBridge, lampTrail, onTheLake, openWater, ripples } from './lake';
import { parkPaints, SANDSTONE } from './paints';

const SETTS: Ramp = { light: 0xf4dcb8, base: 0xe8c8a4, shade: 0xd8b094, deep: 0xbc9488 };
const FROSTED_SETTS: Ramp = { light: 0xd8e0f4, base: 0xc4d0ec, shade: 0xb4c0e4, deep: 0x9ca8d4 };
const BEDDING: Record<Season, Colour[]> = {
  spring: [0xff7890, 0xffe060, 0xffffff],
  summer: [0xf85860, 0xffa8c8],
  autumn: [0xffc040, 0xe86840],
  winter: [0xd83848],
};

const ICE_CREAM = { T: 0xffb8cc, t: 0xf888b0, b: 0xb85888 };
const COCOA = { T: WOOD.light, t: WOOD.base, b: WOOD.shade, p: WOOD.shade };

const SKYLINE: SteppedTower[] = [
  {
    x: 12,
    wall: 0xa4b8e0,
    blocks: [
      [7, 36],
      [5, 30],
    ],
  },
  {
    x: 31,
    wall: 0xdcc4bc,
    blocks: [
      [9, 38],
      [7, 23],
      [5, 16],
      [3, 12],
    ],
    spire: 6,
  },
  {
    x: 49,
    wall: 0xd0a4b0,
    blocks: [
      [8, 41],
      [6, 31],
      [4, 27],
    ],
    spire: 4,
  },
  { x: 68, wall: 0xa4b8e0, blocks: [[6, 42]] },
  {
    x: 122,
    wall: 0xa4b8e0,
    blocks: [
      [7, 40],
      [4, 35],
    ],
  },
  {
    x: 194,
    wall: 0xdcc4bc,
    blocks: [
      [7, 46],
      [5, 40],
    ],
  },
];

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
  if (!leaves) return;
  tile.rect(x, 62, 2, 9, WOOD.deep);
  foliage(tile, seededRandom(x), x, 56, 13, 10, leaves);
}

function paintLake(tile: Tile, night: boolean, random: Random): void {
  const grass = turf(tile, GRASS);
  openWater(tile, [70, 98]);
  tile
    .rect(50, 69, 218, 5, grass.base)
    .rect(50, 69, 218, 1, grass.light)
    .rect(50, 74, 218, 1, grass.deep);

  shade(tile, 60, 75, 200, 2);
  archBridge(tile, night, 32, 75, 29);
  for (const x of [1, 63]) tile.oval(x, 73, 8, 1, grass.base).rect(x - 6, 72, 12, 1, grass.light);

  ripples(tile, random, [75, 96]);
  if (night) for (const x of [13, 51]) lampTrail(tile, x, 79);
}

/** The near bank, which is low where the lake is widest. */
function nearBank(tile: Tile, random: Random): void {
  const grass = turf(tile, GRASS);
  const ripple = rolling(random, 0, 0.8, 7);
  lawn(tile, random, [96, 100]);
  for (let x = 0; x < tile.width; x++) {
    const top =
      93 - Math.round(7 * Math.min(1, Math.max(0, Math.min(x - 56, 256 - x) / 16))) + ripple(x);
    tile.rect(x, top, 1, 98 - top, grass.base).rect(x, top, 1, 2, grass.light);
  }
  along(random, [6, 14], (x) =>
    tile.rect(x, between(random, 95, 97), between(random, 2, 5), 1, grass.shade),
  );
  flowers(tile, 4, [94, 96]);
  stand(tile, 3, 94, REEDS, { d: WOOD.shade, v: isWinter(tile) ? WOOD.light : grass.deep });
}

function paintPromenade(tile: Tile, night: boolean, random: Random): void {
  const paints = parkPaints(night);
  nearBank(tile, random);
  promenade(tile, random, 98, [2, 3, 3, 4, 4, 4]);
  carousel(tile, night, 94, 97);
  greatTree(tile, {
    x: 154,
    foot: 93,
    fork: 62,
    radius: 25,
    autumn: tinted(GINKGO, MAPLE.base, 0.3),
  });
  if (!isWinter(tile) && !night)
    for (const patch of [
      [140, 101, 20, 2],
      [126, 105, 6, 1],
      [148, 105, 7, 1],
    ] as const)
      shadeOval(tile, patch, 3);
  bench(tile, 127, 98);
  if (!night) stand(tile, 131, 97, READER, paints);
  lampPost(tile, night, 171, 99, 28, 'gas');
  fountain(tile, night, 201, 98, 5);
  shadeOval(tile, [238, 99, 11, 1]);
  stand(tile, 230, 98, CART, { ...paints, ...(isWinter(tile) ? COCOA : ICE_CREAM) });

  border(tile, BEDDING);
  if (!night) return;
  castLight(tile, { x: 240, y: 90, radiusX: 22, strength: 0.65 });
  castLight(tile, { x: 160, y: 66, radiusX: 40, strength: 0.7 });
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
        wheelLegs(tile, 228, 28, 38);
      },
      movers: [bigWheel(228, 28, 20)],
      passersBy: overhead(29, ['balloon', 'geese', 'biplane']),
    },
    {
      speed: 0.25,
      paint: (tile, _night, random) => {
        treeLine(tile, random, 60, 7);
        for (const x of [13, 53, 96]) bankTree(tile, x);
      },
    },
    { speed: 0.5, paint: paintLake, movers: [onTheLake(18, 80)] },
    {
      speed: 1,
      paint: paintPromenade,
      movers: [gallopers(94, 97), fountainSpray(201, 98, 5)],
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
        wheelLegs(tile, 150, 15, 15);
      },
      movers: [bigWheel(150, 15, 9)],
    },
    { speed: 0.25, paint: (tile, _night, random) => treeLine(tile, random, 28, 3) },
    {
      speed: 0.5,
      paint: (tile, night, random) => {
        openWater(tile, [32, 40]);
        for (const x of [36, 196]) {
          archBridge(tile, night, x, 34, 14);
          for (const side of [-17, 17]) leafyTree(tile, x + side, 33, 13);
        }
        ripples(tile, random, [34, 39]);
      },
    },
    {
      speed: 1,
      paint: (tile, night, random) => {
        tile.rect(0, 38, tile.width, 1, turf(tile, GRASS).base);
        promenade(tile, random, 39, [3]);
        smallCarousel(tile, night, 88, 39);
        for (const x of [122, 236]) leafyTree(tile, x, 38, 22);
        for (const x of [4, 138]) lampPost(tile, night, x, 40, 14, 'gas');
        fountain(tile, night, 166, 40, 2);
      },
      movers: [fountainSpray(166, 40, 2)],
    },
  ],
};
