import { between, type Random } from '@core/random';
import type { Colour, Ramp } from '../../pixels/colour';
import type { Pixels } from '../../pixels/Pixels';
import type { Layer, Mover, Place } from '../place';
import { flipbook, stand } from '../terrain/drawing';
import { flowers, GRASS, lawn, trail, verge } from '../terrain/ground';
import { along, hills, rolling, scatter, type Contour } from '../terrain/land';
import { lightPool, moonRim, stringLights } from '../terrain/lights';
import { smoke } from '../terrain/movers';
import { leafyTree } from '../terrain/trees';
import {
  barn,
  COTTAGE,
  COW,
  farmPalette,
  HAY_BALE,
  millTower,
  sails,
  SCARECROW,
  SHEEP,
  silo,
  SMALL_BARN,
  SMALL_COTTAGE,
  SUNFLOWER,
  TRACTOR,
  VILLAGE,
} from './farmLandmarks';

/** A crop's colour, then that of its rows. */
type Crop = readonly [Colour, Colour];
const FAR_CROPS: Crop[] = [
  [0xaed69a, 0xaed69a],
  [0xe6e2a0, 0xe6e2a0],
  [0x8fc496, 0x8fc496],
  [0xc9e0a0, 0xc9e0a0],
];
const CROPS: Crop[] = [
  [0x9cd068, 0x9cd068],
  [0xf7dc6c, 0xe6c258],
  [0x74b860, 0x5fa55c],
  [0xb79be0, 0x9480c8],
  [0xb8dc74, 0xb8dc74],
  [0xcfa070, 0xb5865e],
  [0x74b860, 0x74b860],
  [0xf7dc6c, 0xf7dc6c],
];
const HEDGE: Ramp = { light: 0x74b860, base: 0x4f9660, shade: 0x3c7c5c, deep: 0x3c7c5c };
const FAR_HEDGE = 0x74a894;
const FIELD_WIDTH = 32;

/** A band of slanting fields below a hedged contour. */
function patchwork(
  tile: Pixels,
  contour: Contour,
  bottom: number,
  crops: Crop[],
  hedge: Colour,
  slant: number,
): void {
  for (let x = 0; x < tile.width; x++) {
    const top = contour(x);
    for (let y = top; y < bottom; y++) {
      const across = x + (y - top) * slant + tile.width;
      const crop = crops[Math.floor(across / FIELD_WIDTH) % crops.length]!;
      tile.dot(x, y, across % FIELD_WIDTH < 3 ? hedge : crop[(y - top) % 2]!);
    }
    tile.dot(x, top, hedge);
    if (x % 16 < 3 || x % 32 > 24) tile.dot(x, top - 1, hedge);
  }
}

function fence(tile: Pixels, from: number, to: number, foot: number, height: number): void {
  for (const rail of height > 5 ? [height - 2, height - 5] : [height - 2]) {
    tile.rect(from, foot - rail, to - from, 1, 0xe3dcd6);
  }
  for (let x = from; x <= to; x += height + 1) {
    tile.rect(x, foot - height + 1, 1, height, 0xfffaf0);
    if (height > 5) tile.rect(x + 1, foot - height + 1, 1, height, 0xb0aec0);
  }
}

function appleTree(tile: Pixels, random: Random, x: number, foot: number, height: number): void {
  leafyTree(tile, random, x, foot, height);
  const size = height > 24 ? 2 : 1;
  for (let apple = 0; apple < height / 4; apple++) {
    const out = Math.sqrt(apple * height) * 0.6;
    tile.rect(
      x + Math.cos(apple * 2.4) * out,
      foot - height * 0.64 + Math.sin(apple * 2.4) * out * 0.8,
      size,
      size,
      0xcc4440,
    );
  }
}

const tractor = (x: number, y: number): Mover => ({
  x,
  y,
  frameMs: 220,
  drift: 4,
  frames: (night) => flipbook(TRACTOR, farmPalette(night)),
});

const stage: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, night, random) => {
      hills(tile, rolling(random, 53, 5, 2), 66, 0xb4d8dc, 0xa2cad6);
      const ridge = rolling(random, 59, 3, 3);
      patchwork(tile, ridge, 72, FAR_CROPS, FAR_HEDGE, 3);
      if (night) moonRim(tile, 62);
      for (const x of [2, 140]) stand(tile, x, ridge(x + 11) + 2, VILLAGE, farmPalette(night));
    },
  },
  {
    speed: 0.25,
    paint: (tile, night, random) => {
      const ridge = rolling(random, 67, 3, 2);
      patchwork(tile, ridge, 80, CROPS, HEDGE.base, -3);
      along(random, [24, 50], (x) =>
        leafyTree(tile, random, x, ridge(x) + 2, between(random, 8, 10), HEDGE),
      );
      patchwork(tile, rolling(random, 74, 2, 3), 88, CROPS, HEDGE.base, 2);
      if (night) moonRim(tile, 72, 0x4a6c9c);
    },
  },
  {
    speed: 0.5,
    paint: (tile, night, random) => {
      hills(tile, rolling(random, 82, 2, 2), 94, GRASS.light, GRASS.base);
      tile.oval(44, 86, 32, 8, GRASS.light).oval(46, 88, 32, 8, GRASS.base);
      millTower(tile, night, 44, 51, 29);
      scatter(random, 9, [85, 88], (x, y) => stand(tile, x, y, SHEEP, farmPalette(night)));
      if (night) moonRim(tile, 86, 0x4a6c9c);
    },
    movers: [sails(44, 51, 19), tractor(150, 80)],
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      const palette = farmPalette(night);
      lawn(tile, random, [92, 120]);
      trail(tile, random, [101, 114]);
      silo(tile, 124, 95, 46);
      barn(tile, night, 96, 96);
      appleTree(tile, random, 234, 95, 40);
      stand(tile, 186, 96, COTTAGE, palette);
      stand(tile, 54, 93, SCARECROW, palette);
      for (const [x, foot] of [
        [132, 97],
        [142, 97],
        [137, 91],
      ] as const)
        stand(tile, x, foot, HAY_BALE, palette);
      for (let x = 156; x < 186; x += 7) stand(tile, x, 95 + (x % 2) * 3, SUNFLOWER, palette);
      fence(tile, -16, 65, 97, 8);
      verge(tile, random, 4);
      flowers(tile, random, 12, [116, 118], [0xcc4440, 0xfffaf0]);

      if (night) moonRim(tile, 78);
      stringLights(tile, night, 131, 64, 194, 72);
      if (!night) return;
      lightPool(tile, 96, 101, 28, 7);
      lightPool(tile, 96, 86, 25, 13);
      lightPool(tile, 96, 70, 10, 8);
      lightPool(tile, 204, 101, 24, 6);
      lightPool(tile, 204, 89, 19, 8);
    },
    movers: [
      smoke(213, 70, 18),
      { x: 8, y: 89, frameMs: 1700, frames: (night) => flipbook(COW, farmPalette(night)) },
    ],
  },
];

const strip: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, night, random) => {
      hills(tile, rolling(random, 22, 2.5, 3), 30, 0xb4d8dc, 0xa2cad6);
      patchwork(tile, rolling(random, 26, 2, 4), 34, FAR_CROPS, FAR_HEDGE, 3);
      if (night) moonRim(tile, 28);
    },
  },
  {
    speed: 0.5,
    paint: (tile, night, random) => {
      const ridge = rolling(random, 30, 1.5, 3);
      patchwork(tile, ridge, 38, CROPS, HEDGE.base, -3);
      along(random, [34, 60], (x) => leafyTree(tile, random, x, ridge(x) + 1, 7, HEDGE));
      millTower(tile, night, 44, 18, 14);
    },
    movers: [sails(44, 18, 9), tractor(130, 28)],
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      const palette = farmPalette(night);
      lawn(tile, random, [36, 44]);
      trail(tile, random, [39, 43]);
      silo(tile, 107, 37, 17);
      stand(tile, 88, 37, SMALL_BARN, palette);
      stand(tile, 196, 37, SMALL_COTTAGE, palette);
      appleTree(tile, random, 220, 37, 16);
      fence(tile, 52, 82, 37, 4);
      fence(tile, 232, 262, 37, 4);
      for (const x of [18, 160, 171]) stand(tile, x, 37, SHEEP, palette);
      if (night) for (const x of [96, 203]) lightPool(tile, x, 40, 13, 3);
    },
    movers: [smoke(207, 29, 10)],
  },
];

export const countryside: Place = { stage, strip, previewX: 6 };
