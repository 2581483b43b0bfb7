import { between, type Random } from '@core/random';
import type { Season } from '@core/seasons';
import { glow, type Colour } from '../../pixels/colour';
import type { Layer, Mover, Place } from '../place';
import { bush, canopy, FAR_LEAVES, leafyTree } from '../terrain/broadleaves';
import { flipbook, stand } from '../terrain/drawing';
import { DIRT, flowers, GRASS, meadow, STONE, verge } from '../terrain/ground';
import { spillOfLight } from '../terrain/lampLight';
import { boulder, rolling } from '../terrain/land';
import { LAMP, lanternPost, moonRim, stringLights, wallGlow } from '../terrain/lights';
import { MOONLIT_SNOW, mountainRange, type MountainTones, type Peak } from '../terrain/mountains';
import { fireflies, shimmer, smoke, UNFROZEN } from '../terrain/movers';
import { overhead, passerBy, passing } from '../terrain/passersBy';
import { isWinter, roofing, turf, turfColour } from '../terrain/seasonal';
import { seasonProps } from '../terrain/seasonProps';
import { BARK, pine, pineLine } from '../terrain/trees';
import { glints, ICE, reflect, water } from '../terrain/water';
import type { Tile } from '../Tile';
import {
  aFrame,
  housePalette,
  logCabin,
  RED_ROOF,
  SMALL_A_FRAME,
  SMALL_CABIN,
  TIMBER,
} from './cabins';

const FAR_RANGE: MountainTones = {
  rock: [0xb5c9ec, 0xb5c9ec, 0xa3b8e3, 0xa3b8e3],
  snow: [0xf0f7ff, 0xf0f7ff, 0xd0dff7, 0xd0dff7],
};
const NEAR_RANGE: MountainTones = {
  rock: [0xa3aed8, 0x8b98cb, 0x7a88c0, 0x6876b0],
  snow: [0xffffff, 0xe2eafa, 0xcbd8f5, 0xb3c3ec],
};
const MOONLIT_RANGE: MountainTones = { ...NEAR_RANGE, snow: MOONLIT_SNOW };
const WILDFLOWERS = [0xfff3dc, 0xff8fab];
const LAKE: Record<Season, Colour[]> = {
  spring: [0x9ce0ee, 0x74cce8, 0x58b8e0, 0x48a4d4],
  summer: [0x86d2ee, 0x5cbbe8, 0x45a5de, 0x3890d0],
  autumn: [0x94bcd8, 0x6ca0cc, 0x5088bc, 0x4074ac],
  winter: ICE,
};
const ISLAND_PINES = { light: 0x62a877, base: 0x3f8a6c, shade: 0x2e6d64, deep: 0x255a5c };

const CANOE = `
  RR..................Rr
  QRRLLLLkLLLLLLkLLLRRrQ
  .QrrrrrrrrrrrrrrrrrrQ.
  ..QqqqqqqqqqqqqqqqqQ..`;

const WOODPILE = `
  ...kLLkLLk...
  ...kLbkLbk...
  .kLLkLLkLLk..
  .kLbkLbkLbk..
  kLLkLLkLLkLLk
  kLbkLbkLbkLbk`;

const SAILBOAT = `
  .....kr....|.....krr...
  .....k.....|.....k.....
  ....wkw....|....wkw....
  ....wkww...|....wkww...
  ...wwkww...|...wwkww...
  ...wwkrrr..|...wwkrrr..
  ..wwwkwww..|..wwwkwww..
  .wwwwkwwww.|.wwwwkwwww.
  .....kg....|.....kG....
  rrrrrrrrrrr|rrrrrrrrrrr
  wwqqqqqqqw.|.wqqqqqqqww`;

const sailboat = (x: number, y: number): Mover => ({
  x,
  y,
  frameMs: 500,
  drift: 2,
  seasons: UNFROZEN,
  frames: (night) => flipbook(SAILBOAT, housePalette(night)),
});

function reeds(tile: Tile, random: Random, x: number, foot: number): void {
  const tones = isWinter(tile) ? DIRT : turf(tile, GRASS);
  for (let stem = 0; stem < 5; stem++) {
    const height = between(random, 5, 10);
    tile.rect(x + stem * 2, foot - height, 1, height + 1, stem % 2 ? tones.shade : tones.deep);
    if (height > 6) tile.rect(x + stem * 2, foot - height, 1, 3, BARK.base);
  }
}

function jetty(tile: Tile, x: number, deck: number, width: number, legs: number): void {
  for (let post = 1; post < width; post += 9) {
    tile
      .rect(x + post, deck - 2, 2, legs + 3, TIMBER.deep)
      .rect(x + post, deck - 2, 2, 1, TIMBER.light);
  }
  tile.rect(x, deck, width, 1, TIMBER.light).rect(x, deck + 1, width, 1, TIMBER.shade);
}

const FAR_PEAKS: Peak[] = [
  [8, 38, 1.4, 6],
  [96, 36, 1.3, 8],
  [150, 39, 1.5, 5],
  [226, 36, 1.3, 7],
];
const NEAR_PEAKS: Peak[] = [
  [122, 40, 1.3, 5],
  [80, 30, 1.2, 8],
  [48, 14, 1.05, 17],
  [208, 38, 1.4, 6],
  [180, 19, 1.1, 15],
];

/** Windows on the far shore, and their lights in the water. */
function shoreLights(tile: Tile, shore: number, spots: number[]): void {
  for (const x of spots) {
    tile.rect(x, shore - 2, 2, 1, LAMP);
    tile.rect(x - 1, shore + 1, 3, 1, glow(0xa08a68)).rect(x, shore + 3, 2, 1, glow(0xa08a68));
  }
}

const stage: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, night, random) => {
      mountainRange(tile, random, FAR_PEAKS, 61, FAR_RANGE);
      mountainRange(tile, random, NEAR_PEAKS, 61, night ? MOONLIT_RANGE : NEAR_RANGE);
      pineLine(tile, random, rolling(random, 56, 2.5, 3), 61, [3, 6], 0x6a9fb4);
      canopy(tile, random, 58, 3);
      pineLine(tile, random, rolling(random, 60, 1, 5), 61, [1, 3], 0x4a878c, 0x62a494);
      water(tile, random, [61, 94], LAKE[tile.season]);
      reflect(tile, 61, 3, LAKE[tile.season][1]!);
      glints(tile, random, night, 44, [65, 90]);
      if (night) shoreLights(tile, 61, [26, 62, 104, 110, 156, 196, 238]);
    },
    water: [62, 90],
    movers: [shimmer(14, 65, 16)],
    passersBy: overhead(16, ['eagle', 'geese', 'biplane']),
  },
  {
    speed: 0.25,
    paint: (tile, _night, random) => {
      for (const [x, reach] of [
        [0, 24],
        [128, 17],
      ] as const) {
        for (let offset = 4 - reach; offset < reach - 2; offset += between(random, 4, 6)) {
          pine(
            tile,
            x + offset,
            66,
            between(random, 15, 21) - Math.round((Math.abs(offset) * 9) / reach),
            ISLAND_PINES,
          );
        }
        for (const side of [-0.6, 0.5])
          leafyTree(tile, x + Math.round(reach * side), 66, 13, FAR_LEAVES);
        tile
          .oval(x, 66, reach, 1, turfColour(tile, 0x6fb06c))
          .rect(x - reach, 67, reach * 2, 1, 0xc9c6a8);
      }
      reflect(tile, 68, 9, LAKE[tile.season][2]!, 2);
    },
    passersBy: [
      sailboat(30, 68),
      { ...passerBy('canoe', 150, 79), seasons: UNFROZEN },
      ...passing(80, 'skater', 'fox', 'dogWalker').map((mover): Mover => ({
        ...mover,
        seasons: ['winter'],
      })),
    ],
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      const palette = housePalette(night);
      jetty(tile, 160, 85, 76, 7);
      aFrame(tile, night, 212, 85);
      stand(tile, 150, 90, CANOE, palette);
      meadow(tile, random);
      pine(tile, 126, 94, 58);
      leafyTree(tile, 108, 93, 56);
      logCabin(tile, night, 56, 96);
      stand(tile, 117, 96, WOODPILE, palette);

      leafyTree(tile, 246, 95, 48);
      seasonProps(tile, 98, [132]);
      for (const x of [18, 44, 180]) reeds(tile, random, x, 92);
      for (const [x, size] of [
        [190, 2],
        [196, 3],
      ] as const)
        boulder(tile, x, 94, size, STONE);
      for (const x of [234]) bush(tile, x, 96, 7, GRASS);
      verge(tile, random, 4);
      flowers(tile, 7, [96, 98], WILDFLOWERS);
      flowers(tile, 8, [116, 118], WILDFLOWERS);
      if (night) moonRim(tile, 80);
      for (const x of [16, 164]) lanternPost(tile, night, x, 97, 32);
      if (night) {
        for (const [x, slant] of [
          [64, -0.7],
          [97, 0.7],
        ] as const)
          spillOfLight(tile, { x, width: 9, sill: 88, rows: [98, 111], slant, barred: true });
        wallGlow(tile, 80, 85, 25, 12);
        wallGlow(tile, 101, 85, 15, 11);
        wallGlow(tile, 74, 70, 11, 8);
        wallGlow(tile, 212, 75, 16, 17);
      }
      stringLights(tile, night, 171, 66, 202, 64);
    },
    movers: [smoke(102, 52, 20), fireflies(6, 74, 24)],
  },
];

const strip: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, night, random) =>
      mountainRange(
        tile,
        random,
        [
          [20, 17, 1.5, 3],
          [66, 16, 1.4, 3],
          [44, 12, 1.3, 6],
          [128, 15, 1.4, 4],
          [196, 17, 1.5, 3],
          [172, 13, 1.3, 5],
          [232, 16, 1.6, 3],
        ],
        28,
        night ? MOONLIT_RANGE : NEAR_RANGE,
      ),
  },
  {
    speed: 0.25,
    paint: (tile, night, random) => {
      pineLine(tile, random, rolling(random, 26, 1.5, 4), 28, [2, 5], 0x3f8580, 0x58a088);
      water(tile, random, [28, 38], LAKE[tile.season].slice(1));
      reflect(tile, 28, 2, LAKE[tile.season][2]!);
      glints(tile, random, night, 22, [30, 35]);
      if (night) shoreLights(tile, 28, [18, 92, 98, 140, 210]);
    },
    water: [29, 36],
    movers: [
      sailboat(120, 22),
      shimmer(10, 30, 5),
      { ...passerBy('skater', 120, 33), seasons: ['winter'] },
    ],
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      const palette = housePalette(night, roofing(tile, RED_ROOF));
      jetty(tile, 152, 33, 38, 3);
      stand(tile, 174, 33, SMALL_A_FRAME, palette);
      meadow(tile, random);
      for (const [x, height] of [
        [34, 17],
        [64, 22],
        [72, 15],
        [222, 20],
        [230, 14],
      ] as const)
        pine(tile, x, 37, height);
      stand(tile, 39, 37, SMALL_CABIN, palette);
      for (const x of [84, 198, 248]) leafyTree(tile, x, 37, 17);
      seasonProps(tile, 38, [24, 140]);
      for (const x of [6, 106]) boulder(tile, x, 37, 2, STONE);
      if (!night) return;
      moonRim(tile, 32);
      spillOfLight(tile, { x: 51, width: 6, sill: 36, rows: [38, 43], slant: 0.5, barred: true });
      wallGlow(tile, 50, 34, 12, 4);
      wallGlow(tile, 180, 30, 9, 6);
    },
    movers: [smoke(55, 25, 10), fireflies(78, 27, 11)],
  },
];

export const lakeCabin: Place = { stage, strip, previewX: -10 };
