import type { Ramp } from '../../pixels/colour';
import type { Layer, Place } from '../place';
import { stand } from '../terrain/drawing';
import { trail, tuft } from '../terrain/ground';
import { bands, boulder, fillBelow, hills, rolling, scatter, streaks } from '../terrain/land';
import { lightPool, moonRim, stringLights } from '../terrain/lights';
import { birds, campfire } from '../terrain/movers';
import {
  adobe,
  AGAVE,
  arch,
  butte,
  CAMPER,
  desertPalette,
  PRICKLY_PEAR,
  saguaro,
  SKULL,
  SMALL_ADOBE,
  SMALL_CAMPER,
  tumbleweed,
  type Butte,
} from './desertLandmarks';

const HAZY_ROCK: Ramp = { light: 0xe6c3cf, base: 0xd2b0cc, shade: 0xb9a2cc, deep: 0xb9a2cc };
const RED_ROCK: Ramp = { light: 0xf7a873, base: 0xde7b55, shade: 0xb05a58, deep: 0x84475c };
const SAND: Ramp = { light: 0xfbdcae, base: 0xf3c583, shade: 0xe0a468, deep: 0xc4845c };
const TRACK: Ramp = { light: 0xfff0cc, base: 0xfbdcae, shade: 0xf3c583, deep: 0xc4845c };

const FAR_MESAS: Butte[] = [
  [6, 51, 34, 6],
  [84, 47, 12, 9],
  [104, 54, 40, 5],
  [190, 49, 26, 8],
  [224, 52, 4, 7],
];
const BUTTES: Butte[] = [
  [20, 35, 30, 22],
  [54, 41, 4, 18],
  [166, 40, 42, 18],
  [156, 46, 5, 14],
  [238, 48, 9, 14],
];
const SMALL_BUTTES: Butte[] = [
  [14, 15, 18, 9],
  [35, 18, 2, 7],
  [128, 17, 26, 7],
  [206, 14, 10, 10],
  [220, 19, 3, 6],
];

const stage: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, night, random) => {
      for (const mesa of FAR_MESAS) butte(tile, random, mesa, 68, HAZY_ROCK);
      bands(tile, random, [67, 76], [0xeccbbd, 0xf2cfae]);
      if (night) moonRim(tile, 66);
    },
    movers: [birds(70, 38, 0x5a4058)],
  },
  {
    speed: 0.25,
    paint: (tile, night, random) => {
      for (const rock of BUTTES) butte(tile, random, rock, 73, RED_ROCK);
      arch(tile, 120, 72, 17, RED_ROCK);
      bands(tile, random, [72, 86], [0xeeab78, 0xf2bc84]);
      scatter(random, 22, [73, 78], (x, y) =>
        tile.rect(x, y, 3, 1, 0xa89a70).dot(x + 1, y - 1, 0xa89a70),
      );
      if (night) moonRim(tile, 70, 0x7a6cae);
    },
  },
  {
    speed: 0.5,
    paint: (tile, night, random) => {
      hills(tile, rolling(random, 80, 4, 3), 94, SAND.light, SAND.shade);
      hills(tile, rolling(random, 86, 3, 4), 94, SAND.light, SAND.base);
      streaks(tile, random, 30, [84, 91], [4, 9], [SAND.shade]);
      for (const [x, foot] of [
        [52, 83],
        [92, 85],
        [140, 82],
        [204, 84],
      ] as const)
        saguaro(tile, x, foot, 12 + (x % 5));
      if (night) moonRim(tile, 90, 0x7a78b0);
    },
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      const palette = desertPalette(night);
      hills(tile, rolling(random, 92, 1.5, 4), 120, SAND.shade, SAND.base);
      fillBelow(tile, rolling(random, 117, 1.5, 7), 120, SAND.shade);
      streaks(tile, random, 30, [94, 99], [3, 8], [SAND.shade, SAND.light]);
      trail(tile, random, [101, 114], TRACK);
      adobe(tile, night, 72, 96);
      stand(tile, 186, 96, CAMPER, palette);
      saguaro(tile, 12, 96, 46);
      saguaro(tile, 160, 96, 40);
      saguaro(tile, 240, 95, 27);
      for (const [x, size] of [
        [40, 5],
        [47, 3],
        [142, 4],
        [252, 3],
      ] as const)
        boulder(tile, x, 96, size, RED_ROCK);
      for (const x of [60, 126]) stand(tile, x, 97, PRICKLY_PEAR, palette);
      for (const [x, foot] of [
        [26, 98],
        [228, 98],
        [100, 120],
        [190, 120],
      ] as const)
        stand(tile, x, foot, AGAVE, palette);
      stand(tile, 48, 119, SKULL, palette);
      scatter(random, 12, [118, 119], (x, y) => tuft(tile, x, y, 3, SAND.deep));
      if (night) {
        moonRim(tile, 90);
        lightPool(tile, 95, 101, 30, 6);
        lightPool(tile, 95, 86, 27, 12);
        lightPool(tile, 85, 68, 12, 9);
        lightPool(tile, 178, 95, 30, 13);
      }
      stringLights(tile, night, 167, 62, 205, 75);
    },
    movers: [campfire(177, 97), tumbleweed(54, 99, 4)],
  },
];

const strip: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, night, random) => {
      for (const x of [56, 96, 170, 232])
        butte(tile, random, [x, 21 + (x % 3), 20, 3], 34, HAZY_ROCK);
      tile.rect(0, 29, tile.width, 7, 0xeccbbd);
      if (night) moonRim(tile, 28);
    },
    movers: [birds(100, 10, 0x5a4058)],
  },
  {
    speed: 0.25,
    paint: (tile, night, random) => {
      for (const rock of SMALL_BUTTES) butte(tile, random, rock, 32, RED_ROCK);
      arch(tile, 84, 31, 9, RED_ROCK);
      hills(tile, rolling(random, 31, 1.5, 5), 39, SAND.light, SAND.shade);
      if (night) moonRim(tile, 33, 0x7a6cae);
    },
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      const palette = desertPalette(night);
      hills(tile, rolling(random, 36, 1, 5), 44, SAND.base, SAND.base);
      trail(tile, random, [39, 43], TRACK);
      stand(tile, 52, 37, SMALL_ADOBE, palette);
      stand(tile, 176, 37, SMALL_CAMPER, palette);
      for (const [x, height] of [
        [6, 14],
        [106, 21],
        [118, 12],
        [234, 19],
      ] as const)
        saguaro(tile, x, 37, height);
      stand(tile, 146, 38, PRICKLY_PEAR, palette);
      for (const x of [30, 76, 210]) boulder(tile, x, 37, 2, RED_ROCK);
      if (night) for (const x of [60, 172]) lightPool(tile, x, 39, 15, 4);
    },
    movers: [campfire(168, 38), tumbleweed(36, 40, 3)],
  },
];

export const desert: Place = { stage, strip, previewX: 0 };
