import { between } from '@core/random';
import { glow } from '../../pixels/colour';
import type { Pixels } from '../../pixels/Pixels';
import type { Layer, Mover, Place } from '../place';
import { flipbook, stand } from '../terrain/drawing';
import { trail } from '../terrain/ground';
import { along, boulder, hills, rolling, streaks } from '../terrain/land';
import { lanternPost, lightPool, moonRim, stringLights } from '../terrain/lights';
import { MOONLIT_SNOW, mountainRange, type MountainTones } from '../terrain/mountains';
import { smoke } from '../terrain/movers';
import { pine, pineLine } from '../terrain/trees';
import {
  chalet,
  CHAPEL,
  GONDOLA,
  HAMLET,
  igloo,
  SKIER,
  SKIS,
  SLED,
  SMALL_CHALET,
  SMALL_GONDOLA,
  SMALL_SNOWMAN,
  SNOW,
  SNOWMAN,
  snowPalette,
} from './snowyLandmarks';

const FAR_RANGE: MountainTones = {
  rock: [0xc4d6f2, 0xc4d6f2, 0xaec3ea, 0xaec3ea],
  snow: [0xe8f1fc, 0xe8f1fc, 0xc4d6f2, 0xc4d6f2],
};
const SUNLIT: MountainTones = {
  rock: [0xdbe6f8, 0x9aa8ce, 0x6c7cb0, 0x8fa5d8],
  snow: [0xffffff, 0xc9d6ee, 0x8799cc, 0xa9bfe8],
};
const MOONLIT: MountainTones = {
  rock: [MOONLIT_SNOW[1], 0xdbe6f8, 0x6c7cb0, 0x8fa5d8],
  snow: MOONLIT_SNOW,
};
const SPRUCE = { light: 0x3f8a7c, base: 0x2c6b6c, shade: 0x22505e, deep: 0x1b3a4a };
const PACKED_SNOW = { light: SNOW.base, base: 0xd6e4f8, shade: SNOW.shade, deep: SNOW.deep };
const SNOWY_ROCK = { light: SNOW.light, base: 0xa5a8b5, shade: 0x7c8099, deep: SNOW.deep };
const STEEL = 0x4a5478;
const RIM = 0x8fa5e0;

const travelling = (drawing: string, x: number, y: number, drift: number): Mover => ({
  x,
  y,
  drift,
  frameMs: 600,
  frames: (night) => flipbook(drawing, snowPalette(night)),
});

function cableway(tile: Pixels, cable: number, foot: number, pylons: number[]): void {
  tile.rect(0, cable, tile.width, 1, STEEL);
  const spread = Math.round((foot - cable) / 9);
  for (const x of pylons) {
    tile.rect(x - spread, cable - 1, spread * 2 + 1, 1, STEEL);
    for (const side of [-1, 1]) tile.line(x, cable - 2, x + side * spread, foot, STEEL);
    for (let y = cable + 9; y < foot; y += 5) {
      const reach = Math.round((spread * (y - cable)) / (foot - cable));
      tile.rect(x - reach, y, reach * 2 + 1, 1, STEEL);
    }
    tile.dot(x, cable - 3, glow(0xff6b5a));
  }
}

function spruce(tile: Pixels, night: boolean, x: number, foot: number, height: number): void {
  pine(tile, x, foot, height, SPRUCE, [night ? MOONLIT_SNOW[1] : SNOW.light, SNOW.shade]);
}

const stage: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, night, random) => {
      mountainRange(
        tile,
        random,
        [
          [4, 38, 1.1, 16],
          [100, 36, 1, 18],
          [146, 40, 1.2, 14],
          [232, 35, 1, 16],
        ],
        78,
        FAR_RANGE,
      );
      mountainRange(
        tile,
        random,
        [
          [28, 38, 0.9, 18],
          [84, 40, 1, 16],
          [56, 22, 0.72, 30],
          [126, 44, 1.1, 14],
          [206, 38, 0.9, 18],
          [178, 27, 0.8, 26],
        ],
        80,
        night ? MOONLIT : SUNLIT,
      );
    },
  },
  {
    speed: 0.25,
    paint: (tile, night, random) => {
      pineLine(tile, random, rolling(random, 74, 3, 4), 82, [3, 7], 0x56789e, 0x7d9cbc);
      cableway(tile, 50, 76, [22, 150]);
      hills(tile, rolling(random, 75, 3, 3), 90, SNOW.base, SNOW.shade);
      if (night) moonRim(tile, 48, RIM);
      for (const [x, foot] of [
        [22, 77],
        [42, 75],
        [150, 77],
        [196, 76],
      ] as const)
        stand(tile, x, foot, HAMLET, snowPalette(night));
    },
    movers: [travelling(GONDOLA, 34, 50, 4), travelling(GONDOLA, 162, 50, 4)],
  },
  {
    speed: 0.5,
    paint: (tile, night, random) => {
      const slope = rolling(random, 81, 2, 3);
      hills(tile, slope, 96, SNOW.light, SNOW.base);
      streaks(tile, random, 26, [85, 92], [5, 14], [SNOW.shade]);
      stand(tile, 176, 80, CHAPEL, snowPalette(night));
      if (night) moonRim(tile, 86, RIM);
      along(random, [16, 44], (x) => spruce(tile, night, x, slope(x) + 2, between(random, 10, 15)));
    },
    movers: [travelling(SKIER, 30, 82, 14)],
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      const palette = snowPalette(night);
      hills(tile, rolling(random, 93, 1.5, 5), 120, SNOW.shade, SNOW.light);
      trail(tile, random, [101, 114], PACKED_SNOW);
      hills(tile, rolling(random, 118, 1.5, 6), 120, SNOW.base, SNOW.shade);
      for (const [x, height] of [
        [6, 44],
        [132, 50],
        [146, 34],
        [232, 40],
        [244, 26],
      ] as const) {
        tile.oval(x + 3, 97, height >> 2, 1, SNOW.shade);
        spruce(tile, night, x, 96, height);
      }
      chalet(tile, night, 92, 96);
      igloo(tile, night, 198, 96, 17);
      stand(tile, 28, 98, SNOWMAN, palette);
      stand(tile, 56, 97, SKIS, palette);
      stand(tile, 152, 98, SLED, palette);
      for (const [x, foot, size] of [
        [18, 97, 3],
        [218, 97, 4],
        [70, 119, 3],
        [200, 119, 2],
      ] as const)
        boulder(tile, x, foot, size, SNOWY_ROCK);
      if (night) moonRim(tile, 96, RIM);
      lanternPost(tile, night, 170, 97, 28);
      if (night) {
        lightPool(tile, 92, 100, 32, 7);
        lightPool(tile, 92, 71, 22, 11);
        lightPool(tile, 196, 99, 16, 4);
      }
      for (const x of [67, 92]) stringLights(tile, night, x, 77, x + 25, 77);
    },
    movers: [smoke(108, 50, 18)],
  },
];

const strip: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, night, random) => {
      mountainRange(
        tile,
        random,
        [
          [8, 18, 1.2, 8],
          [92, 17, 1.2, 8],
          [150, 18, 1.3, 8],
          [214, 16, 1.2, 8],
        ],
        34,
        FAR_RANGE,
      );
      mountainRange(
        tile,
        random,
        [
          [64, 17, 1, 8],
          [42, 10, 0.85, 13],
          [120, 13, 1, 10],
          [182, 11, 0.9, 12],
          [238, 15, 1.1, 9],
        ],
        34,
        night ? MOONLIT : SUNLIT,
      );
    },
  },
  {
    speed: 0.25,
    paint: (tile, _night, random) => {
      pineLine(tile, random, rolling(random, 32, 1.5, 5), 36, [2, 4], 0x56789e, 0x7d9cbc);
      cableway(tile, 19, 33, [14, 142]);
      hills(tile, rolling(random, 33, 1.5, 4), 39, SNOW.base, SNOW.shade);
    },
    movers: [travelling(SMALL_GONDOLA, 78, 19, 4), travelling(SMALL_GONDOLA, 206, 19, 4)],
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      const palette = snowPalette(night);
      hills(tile, rolling(random, 37, 1, 5), 44, SNOW.light, SNOW.light);
      trail(tile, random, [39, 43], PACKED_SNOW);
      for (const [x, height] of [
        [24, 18],
        [32, 12],
        [114, 20],
        [190, 16],
        [232, 19],
      ] as const)
        spruce(tile, night, x, 37, height);
      stand(tile, 90, 37, SMALL_CHALET, palette);
      igloo(tile, night, 210, 37, 8);
      stand(tile, 58, 38, SMALL_SNOWMAN, palette);
      if (!night) return;
      moonRim(tile, 39, RIM);
      for (const x of [100, 210]) lightPool(tile, x, 40, 14, 3);
    },
    movers: [smoke(105, 26, 10)],
  },
];

export const snowyPeaks: Place = { stage, strip, previewX: 8 };
