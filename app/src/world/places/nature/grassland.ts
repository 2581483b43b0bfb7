import { between, type Random } from '@core/random';
import { mix, type Ramp } from '../../pixels/colour';
import type { Pixels } from '../../pixels/Pixels';
import type { Layer, Place } from '../place';
import { stand } from '../terrain/drawing';
import { lawn, trail, tuft, verge } from '../terrain/ground';
import { along, bands, boulder, hills, rolling, scatter, streaks } from '../terrain/land';
import { hangLantern, lanternPost, lightPool, moonRim, stringLights } from '../terrain/lights';
import { MOONLIT_SNOW, mountain, type MountainTones } from '../terrain/mountains';
import { fireflies } from '../terrain/movers';
import { elephants, giraffe, smallGiraffe, zebra } from './savannaAnimals';
import { acacia, baobab, campPalette, CANOPY, SMALL_TENT, TENT } from './savannaLandmarks';

const DRY_GRASS: Ramp = { light: 0xf2dc78, base: 0xd9c056, shade: 0xb0a044, deep: 0x7c7e3c };
const NIGHT_GRASS: Ramp = { light: 0xb4dca0, base: 0x8fbc84, shade: 0x649470, deep: 0x40685c };
const RED_EARTH: Ramp = { light: 0xe8a872, base: 0xd48e5c, shade: 0xb9734c, deep: 0x8a5a3a };
const FAR_CANOPY: Ramp = { light: 0xa4bd84, base: 0x87a67c, shade: 0x739478, deep: 0x739478 };
const KOPJE: Ramp = { light: 0xe3cdb4, base: 0xbfa596, shade: 0x95808a, deep: 0x75667a };
const VOLCANO: MountainTones = {
  rock: [0xa9b6de, 0x9ba9d6, 0x93a1d1, 0x8795c8],
  snow: [0xffffff, 0xeef3fc, 0xdbe4f8, 0xcbd8f5],
};

const MOONLIT_VOLCANO: MountainTones = { ...VOLCANO, snow: MOONLIT_SNOW };

/** Straw turns a dull grey under the moon, so night starts from a bluer green. */
function silver(tile: Pixels): void {
  tile.cells.set(tile.recoloured((colour) => mix(colour, 0x3fb0c8, 0.4)).cells);
}

function volcano(
  tile: Pixels,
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
      volcano(tile, night, random, 84, 36, 68);
      volcano(tile, night, random, 214, 46, 68);
      bands(tile, random, [66, 78], night ? [0x8fc4c8, 0x9cc8b4] : [0xc5cfa8, 0xdbd99a]);
      if (night) moonRim(tile, 66, 0x5468a8);
    },
  },
  {
    speed: 0.25,
    paint: (tile, night, random) => {
      hills(tile, rolling(random, 71, 1.5, 2), 84, 0xefe39a, 0xe3d484);
      along(random, [22, 46], (x) =>
        acacia(tile, random, x, between(random, 71, 73), between(random, 7, 11), FAR_CANOPY),
      );
      streaks(tile, random, 40, [72, 78], [4, 12], [0xcfc678, 0xefe39a]);
      if (night) silver(tile);
    },
    movers: [elephants(96, 75)],
  },
  {
    speed: 0.5,
    paint: (tile, night, random) => {
      hills(tile, rolling(random, 79, 2, 3), 94, DRY_GRASS.light, 0xc9c460);
      streaks(tile, random, 50, [81, 92], [4, 12], [DRY_GRASS.base, DRY_GRASS.light]);
      tile
        .oval(128, 85, 27, 3, RED_EARTH.light)
        .oval(128, 85, 24, 2, 0x62b8dc)
        .rect(114, 84, 12, 1, 0xc4ecfa)
        .rect(131, 86, 8, 1, 0xc4ecfa);
      for (const [x, foot, size] of [
        [238, 76, 9],
        [228, 82, 8],
        [246, 82, 7],
        [237, 83, 4],
      ] as const)
        boulder(tile, x, foot, size, KOPJE);
      scatter(random, 30, [82, 91], (x, y) => tuft(tile, x, y, 3, DRY_GRASS.shade));
      if (!night) return;
      silver(tile);
      moonRim(tile, 82);
      tile.rect(116, 84, 12, 1, MOONLIT_SNOW[0]).rect(126, 86, 9, 1, MOONLIT_SNOW[1]);
    },
    movers: [zebra(142, 86)],
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      const grass = night ? NIGHT_GRASS : DRY_GRASS;
      along(random, [3, 8], (x) => tuft(tile, x, 93, between(random, 3, 7), grass.shade));
      lawn(tile, random, [93, 120], grass);
      trail(tile, random, [101, 114], RED_EARTH);
      acacia(tile, random, 38, 96, 52, CANOPY);
      baobab(tile, random, 172, 96, 52);
      stand(tile, 192, 96, TENT, campPalette(night));
      along(random, [6, 18], (x) => tuft(tile, x, 98, between(random, 4, 6), grass.light));
      verge(tile, random, 6, grass);
      for (const [x, y] of [
        [16, 57],
        [56, 60],
        [152, 56],
      ] as const)
        hangLantern(tile, night, x, y);
      if (night) lightPool(tile, 38, 101, 30, 7);
      if (night) moonRim(tile, 80);
      lanternPost(tile, night, 104, 97, 30);
      if (night) lightPool(tile, 196, 96, 32, 12);
      stringLights(tile, night, 178, 64, 205, 76);
    },
    movers: [giraffe(70, 96), fireflies(4, 64, 32)],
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
      hills(tile, rolling(random, 30, 1, 3), 38, 0xefe39a, 0xe3d484);
      along(random, [26, 50], (x) =>
        acacia(tile, random, x, 31, between(random, 5, 7), FAR_CANOPY),
      );
      if (night) silver(tile);
    },
    movers: [elephants(100, 34)],
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      const grass = night ? NIGHT_GRASS : DRY_GRASS;
      along(random, [5, 12], (x) => tuft(tile, x, 36, between(random, 2, 4), grass.shade));
      lawn(tile, random, [36, 44], grass);
      trail(tile, random, [39, 43], RED_EARTH);
      acacia(tile, random, 30, 37, 22, CANOPY);
      acacia(tile, random, 226, 37, 17, CANOPY);
      baobab(tile, random, 156, 37, 21);
      stand(tile, 165, 37, SMALL_TENT, campPalette(night));
      if (!night) return;
      moonRim(tile, 30);
      lightPool(tile, 170, 38, 15, 5);
    },
    movers: [smallGiraffe(46, 37), fireflies(70, 26, 11)],
  },
];

export const grassland: Place = { stage, strip, previewX: 2 };
