import { between, type Random } from '@core/random';
import type { Season } from '@core/seasons';
import type { Ramp } from '../../pixels/colour';
import type { Layer, Place } from '../place';
import { stand } from '../terrain/drawing';
import { flowerBeds, lawn, trail, tuft, verge } from '../terrain/ground';
import { spillOfLight } from '../terrain/lampLight';
import { along, bands, boulder, hills, rolling, scatter, streaks } from '../terrain/land';
import { hangLantern, moonRim, stringLights, wallGlow } from '../terrain/lights';
import { MOONLIT_SNOW, mountain, type MountainTones } from '../terrain/mountains';
import { fireflies } from '../terrain/movers';
import { overhead, passing } from '../terrain/passersBy';
import { tinted } from '../terrain/seasonal';
import type { Tile } from '../Tile';
import { elephants, giraffe, smallGiraffe, zebra } from './savannaAnimals';
import { acacia, baobab, campPalette, canopyOf, SMALL_TENT, TENT } from './savannaLandmarks';

/** The rains bring a flush of green that deepens, ripens to gold, and is straw by winter. */
const PLAINS: Record<Season, Ramp> = {
  spring: { light: 0xd4ec7c, base: 0xa4d45c, shade: 0x78b44c, deep: 0x508c48 },
  summer: { light: 0x94cc5c, base: 0x64ac48, shade: 0x448c44, deep: 0x2c6c44 },
  autumn: { light: 0xf6d468, base: 0xe0b048, shade: 0xb88c3c, deep: 0x84683c },
  winter: { light: 0xf4e8c4, base: 0xe0cca0, shade: 0xbca480, deep: 0x8c7864 },
};
const farPlain = (tile: Tile, haze: number): Ramp => tinted(PLAINS[tile.season], 0xdce4d0, haze);
const WILDFLOWERS = [0xff8fc0, 0xb79bf5, 0xffd94a];
const WATERHOLE = { spring: 22, summer: 27, autumn: 15, winter: 0 };
const RED_EARTH: Ramp = { light: 0xe8a872, base: 0xd48e5c, shade: 0xb9734c, deep: 0x8a5a3a };
const farCanopy = (tile: Tile): Ramp => tinted(canopyOf(tile), 0xa8b8a8, 0.5);
const KOPJE: Ramp = { light: 0xe3cdb4, base: 0xbfa596, shade: 0x95808a, deep: 0x75667a };
const VOLCANO: MountainTones = {
  rock: [0xa9b6de, 0x9ba9d6, 0x93a1d1, 0x8795c8],
  snow: [0xffffff, 0xeef3fc, 0xdbe4f8, 0xcbd8f5],
};

const MOONLIT_VOLCANO: MountainTones = { ...VOLCANO, snow: MOONLIT_SNOW };

function volcano(
  tile: Tile,
  night: boolean,
  random: Random,
  x: number,
  top: number,
  foot: number,
): void {
  const size = foot - top;
  for (const share of [0.2, -0.2, 0])
    mountain(
      tile,
      random,
      [x + Math.round(size * share), top + Math.abs(share * 5), 1.9, size / 4],
      foot,
      night ? MOONLIT_VOLCANO : VOLCANO,
    );
}

const stage: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, night, random) => {
      hills(tile, rolling(random, 60, 4, 3), 68, 0xbccbe6, 0xb0c0e2);
      volcano(tile, night, random, 84, 28, 68);
      volcano(tile, night, random, 214, 46, 68);
      bands(tile, random, [66, 78], [farPlain(tile, 0.7).shade, farPlain(tile, 0.55).base]);
      if (night) moonRim(tile, 66, 0x5468a8);
    },
    passersBy: overhead(20, ['eagle', 'balloon', 'biplane']),
  },
  {
    speed: 0.25,
    paint: (tile, night, random) => {
      hills(
        tile,
        rolling(random, 71, 1.5, 2),
        84,
        farPlain(tile, 0.35).light,
        farPlain(tile, 0.35).base,
      );
      along(random, [22, 46], (x) =>
        acacia(tile, random, x, between(random, 71, 73), between(random, 7, 11), farCanopy(tile)),
      );
      streaks(
        tile,
        random,
        40,
        [72, 78],
        [4, 12],
        [farPlain(tile, 0.35).shade, farPlain(tile, 0.35).light],
      );
    },
    movers: [elephants(91, 76)],
  },
  {
    speed: 0.5,
    paint: (tile, night, random) => {
      const grass = PLAINS[tile.season];
      const pool = WATERHOLE[tile.season];
      hills(tile, rolling(random, 79, 2, 3), 94, grass.light, grass.base);
      streaks(tile, random, 50, [81, 92], [4, 12], [grass.shade, grass.light]);
      if (tile.season === 'spring') flowerBeds(tile, 20, [82, 90], WILDFLOWERS);
      tile.oval(116, 85, 29, 3, RED_EARTH.light);
      for (let x = 94; x < 138; x += 7)
        tile.line(x, 84 + (x % 2), x + 4, 86 - (x % 2), RED_EARTH.shade);
      if (pool)
        tile
          .oval(116, 85, pool, 2, 0x62b8dc)
          .rect(106, 84, 9, 1, 0xc4ecfa)
          .rect(119, 86, 6, 1, 0xc4ecfa);
      for (const [x, foot, size] of [
        [238, 76, 9],
        [228, 82, 8],
        [246, 82, 7],
        [237, 83, 4],
      ] as const)
        boulder(tile, x, foot, size, KOPJE);
      scatter(random, 30, [82, 91], (x, y) => tuft(tile, x, y, 3, grass.shade));
      if (night) moonRim(tile, 82);
    },
    movers: [zebra(142, 86)],
    passersBy: passing(90, 'ostrich', 'hare', 'rider'),
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      const grass = PLAINS[tile.season];
      along(random, [3, 8], (x) => tuft(tile, x, 93, between(random, 3, 7), grass.shade));
      lawn(tile, random, [93, 120], grass);
      trail(tile, random, [101, 114], RED_EARTH);
      acacia(tile, random, 38, 96, 52, canopyOf(tile));
      baobab(tile, 172, 96, 52);
      stand(tile, 192, 96, TENT, campPalette(night));
      along(random, [6, 18], (x) => tuft(tile, x, 98, between(random, 4, 6), grass.light));
      verge(tile, random, 6, grass);
      if (tile.season === 'spring')
        for (const y of [96, 116]) flowerBeds(tile, 10, [y, y + 2], WILDFLOWERS);
      for (const [x, y] of [
        [18, 57],
        [60, 60],
      ] as const)
        hangLantern(tile, night, x, y);

      if (night) moonRim(tile, 80);
      if (night) {
        wallGlow(tile, 205, 88, 18, 8);
        spillOfLight(tile, { x: 201, width: 9, sill: 94, rows: [97, 113] });
      }
      stringLights(tile, night, 178, 64, 205, 76);
    },
    movers: [giraffe(67, 96), fireflies(4, 64, 32)],
  },
];

const strip: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, night, random) => {
      hills(tile, rolling(random, 26, 2, 4), 32, 0xbccbe6, 0xb0c0e2);
      for (const x of [70, 200]) volcano(tile, night, random, x, 14 + (x >> 6), 32);
      if (night) moonRim(tile, 30, 0x7488c8);
    },
  },
  {
    speed: 0.25,
    paint: (tile, night, random) => {
      hills(
        tile,
        rolling(random, 30, 1, 3),
        38,
        farPlain(tile, 0.35).light,
        farPlain(tile, 0.35).base,
      );
      along(random, [26, 50], (x) =>
        acacia(tile, random, x, 31, between(random, 5, 7), farCanopy(tile)),
      );
    },
    movers: [elephants(100, 34)],
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      const grass = PLAINS[tile.season];
      along(random, [5, 12], (x) => tuft(tile, x, 36, between(random, 2, 4), grass.shade));
      lawn(tile, random, [36, 44], grass);
      trail(tile, random, [39, 43], RED_EARTH);
      if (tile.season === 'spring') flowerBeds(tile, 12, [36, 37], WILDFLOWERS);
      acacia(tile, random, 30, 37, 22, canopyOf(tile));
      acacia(tile, random, 226, 37, 17, canopyOf(tile));
      baobab(tile, 156, 37, 21);
      stand(tile, 165, 37, SMALL_TENT, campPalette(night));
      if (!night) return;
      moonRim(tile, 30);
      spillOfLight(tile, { x: 168, width: 5, sill: 37, rows: [38, 44] });
    },
    movers: [smallGiraffe(46, 37), fireflies(70, 26, 11)],
  },
];

export const grassland: Place = { stage, strip, previewX: 2 };
