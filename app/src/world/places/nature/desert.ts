import type { Ramp } from '../../pixels/colour';
import type { Layer, Place } from '../place';
import { stand } from '../terrain/drawing';
import { trail, tuft } from '../terrain/ground';
import { firelight, spillOfLight } from '../terrain/lampLight';
import { bands, boulder, fillBelow, hills, rolling, scatter, streaks } from '../terrain/land';
import { moonRim, stringLights, wallGlow } from '../terrain/lights';
import { birds, campfire, smoke } from '../terrain/movers';
import { overhead, passing } from '../terrain/passersBy';
import { seasonProps } from '../terrain/seasonProps';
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
import { desertWillow, inSeason, luminarias, SAND, scrub, superbloom } from './desertSeasons';

const HAZY_ROCK: Ramp = { light: 0xe6c3cf, base: 0xd2b0cc, shade: 0xb9a2cc, deep: 0xb9a2cc };

const RED_ROCK: Ramp = { light: 0xf7a873, base: 0xde7b55, shade: 0xb05a58, deep: 0x84475c };
const TRACK: Ramp = { light: 0xfff0cc, base: 0xfbdcae, shade: 0xf3c583, deep: 0xc4845c };
const FAR_MESAS: Butte[] = [
  [6, 51, 34, 6],
  [84, 47, 12, 9],
  [104, 54, 40, 5],
  [190, 49, 26, 8],
  [224, 52, 4, 7],
];
const BUTTES: Butte[] = [
  [-14, 24, 30, 36],
  [166, 30, 42, 27],
  [154, 44, 14, 14],
];
const SMALL_BUTTES: Butte[] = [
  [14, 15, 18, 9],
  [31, 19, 7, 5],
  [128, 17, 26, 7],
  [206, 14, 10, 10],
  [215, 19, 7, 5],
];

const stage: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, night, random) => {
      for (const mesa of FAR_MESAS) butte(tile, random, mesa, 68, inSeason(tile, HAZY_ROCK));
      bands(tile, random, [67, 76], [0xeccbbd, 0xf2cfae]);
      if (night) moonRim(tile, 66);
    },
    passersBy: overhead(22, ['eagle', 'biplane', 'balloon'], 0x5a4058),
  },
  {
    speed: 0.25,
    paint: (tile, night, random) => {
      for (const rock of BUTTES) butte(tile, random, rock, 73, inSeason(tile, RED_ROCK));
      arch(tile, 49, 72, 18, inSeason(tile, RED_ROCK));
      bands(tile, random, [72, 86], [inSeason(tile, RED_ROCK).light, inSeason(tile, SAND).base]);
      superbloom(tile, 30, [73, 80]);
      scatter(random, 22, [73, 78], (x, y) =>
        tile.rect(x, y, 3, 1, 0xa89a70).dot(x + 1, y - 1, 0xa89a70),
      );
      if (night) moonRim(tile, 70, 0x7a6cae);
    },
  },
  {
    speed: 0.5,
    paint: (tile, night, random) => {
      const sand = inSeason(tile, SAND);
      hills(tile, rolling(random, 80, 4, 3), 94, sand.light, sand.shade);
      hills(tile, rolling(random, 86, 3, 4), 94, sand.light, sand.base);
      streaks(tile, random, 30, [84, 91], [4, 9], [sand.shade]);
      for (const [x, foot] of [
        [92, 85],
        [140, 82],
        [204, 84],
      ] as const)
        saguaro(tile, x, foot, 12 + (x % 5));
      superbloom(tile, 44, [84, 91]);
      for (const x of [20, 72, 118, 176, 230]) scrub(tile, x, 88, 4);
      if (night) moonRim(tile, 90, 0x7a78b0);
    },
    passersBy: passing(90, 'rider', 'fox', 'hare'),
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      const sand = inSeason(tile, SAND);
      const palette = desertPalette(night);
      hills(tile, rolling(random, 92, 1.5, 4), 120, sand.shade, sand.base);
      fillBelow(tile, rolling(random, 117, 1.5, 7), 120, sand.shade);
      streaks(tile, random, 30, [94, 99], [3, 8], [sand.shade, sand.light]);
      trail(tile, random, [101, 114], inSeason(tile, TRACK));
      superbloom(tile, 36, [94, 99]);
      superbloom(tile, 22, [116, 118]);
      for (const x of [144, 234]) desertWillow(tile, x, 94, 40);
      adobe(tile, night, 72, 96);
      luminarias(tile, night, 73, 122, 73);
      luminarias(tile, night, 77, 104, 57);
      luminarias(tile, night, 62, 134, 100);
      for (const x of [2, 132, 146]) scrub(tile, x, 97, 7);
      if (tile.season === 'autumn') seasonProps(tile, 99, [104]);
      stand(tile, 186, 96, CAMPER, palette);
      saguaro(tile, 13, 96, 38);
      saguaro(tile, 160, 96, 40);
      saguaro(tile, 240, 95, 27);
      for (const [x, size] of [
        [40, 5],
        [47, 3],
        [142, 4],
        [252, 3],
      ] as const)
        boulder(tile, x, 96, size, inSeason(tile, RED_ROCK));
      for (const x of [60, 126]) stand(tile, x, 97, PRICKLY_PEAR, palette);
      for (const [x, foot] of [
        [26, 98],
        [228, 98],
        [100, 120],
        [190, 120],
      ] as const)
        stand(tile, x, foot, AGAVE, palette);
      stand(tile, 48, 119, SKULL, palette);
      scatter(random, 12, [118, 119], (x, y) => tuft(tile, x, y, 3, sand.deep));
      if (night) {
        moonRim(tile, 90);
        for (const [x, slant] of [
          [78, -0.7],
          [108, 0.7],
        ] as const)
          spillOfLight(tile, { x, width: 6, sill: 90, rows: [98, 110], slant, barred: true });
        wallGlow(tile, 95, 86, 27, 12);
        wallGlow(tile, 85, 68, 12, 9);
        wallGlow(tile, 186, 86, 22, 9);
        firelight(tile, 177, 98, 30);
      }
      stringLights(tile, night, 167, 62, 205, 75);
    },
    movers: [
      { ...smoke(98, 58, 18), seasons: ['winter'] },
      campfire(177, 97),
      tumbleweed(54, 99, 4),
    ],
  },
];

const strip: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, night, random) => {
      for (const x of [56, 96, 170, 232])
        butte(tile, random, [x, 21 + (x % 3), 20, 3], 34, inSeason(tile, HAZY_ROCK));
      tile.rect(0, 29, tile.width, 7, 0xeccbbd);
      if (night) moonRim(tile, 28);
    },
    movers: [birds(100, 10, 0x5a4058)],
  },
  {
    speed: 0.25,
    paint: (tile, night, random) => {
      for (const rock of SMALL_BUTTES) butte(tile, random, rock, 32, inSeason(tile, RED_ROCK));
      const sand = inSeason(tile, SAND);
      arch(tile, 84, 31, 9, inSeason(tile, RED_ROCK));
      hills(tile, rolling(random, 31, 1.5, 5), 39, sand.light, sand.shade);
      if (night) moonRim(tile, 33, 0x7a6cae);
    },
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      const sand = inSeason(tile, SAND);
      const palette = desertPalette(night);
      hills(tile, rolling(random, 36, 1, 5), 44, sand.base, sand.base);
      trail(tile, random, [39, 43], inSeason(tile, TRACK));
      superbloom(tile, 26, [36, 38]);
      for (const x of [74, 198]) desertWillow(tile, x, 37, 19);
      for (const x of [20, 92, 134, 220]) scrub(tile, x, 38, 4);
      stand(tile, 52, 37, SMALL_ADOBE, palette);
      luminarias(tile, night, 44, 80, 39);
      stand(tile, 176, 37, SMALL_CAMPER, palette);
      for (const [x, height] of [
        [6, 14],
        [106, 21],
        [118, 12],
        [234, 19],
      ] as const)
        saguaro(tile, x, 37, height);
      stand(tile, 146, 38, PRICKLY_PEAR, palette);
      for (const x of [30, 76, 210]) boulder(tile, x, 37, 2, inSeason(tile, RED_ROCK));
      if (!night) return;
      spillOfLight(tile, { x: 54, width: 3, sill: 36, rows: [38, 44] });
      firelight(tile, 168, 39, 14);
    },
    movers: [campfire(168, 38), tumbleweed(36, 40, 3)],
  },
];

export const desert: Place = { stage, strip, previewX: 0 };
