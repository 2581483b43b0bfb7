import { between, seededRandom, type Random } from '@core/random';
import { glow, type Ramp } from '../../pixels/colour';
import type { Pixels } from '../../pixels/Pixels';
import type { Layer, Mover, Place } from '../place';
import { flipbook, paintFrames, stand } from '../terrain/drawing';
import { flowers, lawn, trail, verge } from '../terrain/ground';
import { along, bands, boulder, fillBelow, rolling, type Span } from '../terrain/land';
import { hangLantern, lightPool, moonRim } from '../terrain/lights';
import { fireflies } from '../terrain/movers';
import { bush, foliage, pine, pineLine } from '../terrain/trees';
import {
  birch,
  FALLEN_LOG,
  FERN,
  forestPalette,
  oak,
  OAK_LEAVES,
  OWL,
  SMALL_STAG,
  SMALL_TOADSTOOL,
  SMALL_TREEHOUSE,
  STAG,
  TOADSTOOLS,
  TREEHOUSE,
} from './forestLandmarks';

const MISTY: Ramp = { light: 0x7fc09a, base: 0x5ea58c, shade: 0x4a8f84, deep: 0x3f7f7c };
const DEEP_WOOD: Ramp = { light: 0x4f9c6c, base: 0x357f62, shade: 0x28665a, deep: 0x1f5250 };
const CRAG: Ramp = { light: 0xb4c4bc, base: 0x8a9fa6, shade: 0x667c8c, deep: 0x4a5e72 };
const MOSS: Ramp = { light: 0x7fb34c, base: 0x55a548, shade: 0x2f7a48, deep: 0x1c5042 };
const LOAM: Ramp = { light: 0xd9b27a, base: 0xb98f62, shade: 0x9c7352, deep: 0x633f32 };

/** `poses` lists the frames of the drawing in the order that they play. */
const creature = (drawing: string, x: number, y: number, poses: number[]): Mover => ({
  x,
  y,
  frameMs: 700,
  frames: (night) => {
    const frames = flipbook(drawing, {
      ...forestPalette(night),
      e: night ? glow(0xffe066) : 0xfff3dc,
    });
    return poses.map((pose) => frames[pose]!);
  },
});

const waterfall = (x: number, top: number, width: number, height: number): Mover => ({
  x: x - 4,
  y: top,
  frameMs: 130,
  frames: (night) =>
    paintFrames(4, width + 8, height + 2, (frame, step) => {
      const [white, pale, blue] = night
        ? [glow(0xb9d8f5), glow(0x6f9cd8), glow(0x4670b4)]
        : [0xffffff, 0xbdeefa, 0x74cdee];
      const random = seededRandom(x);
      for (let column = 0; column < width; column++) {
        const phase = between(random, 0, 11);
        for (let row = column % (width - 1) ? 0 : 1; row < height; row++) {
          const beat = (row + phase + 12 - step * 3) % 12;
          frame.dot(
            4 + column,
            row,
            row === 0 || beat < 2 ? white : beat < (column < width * 0.6 ? 8 : 4) ? pale : blue,
          );
        }
      }
      for (let puff = 2; puff < width + 6; puff += 3)
        frame.oval(puff, height - ((puff + step) % 2), 2, 1 + ((puff + step) % 3 ? 0 : 1), white);
    }),
});

/** A mossy cliff with a pool at its foot. The water falls from its middle. */
function cliff(tile: Pixels, random: Random, x: number, [top, foot]: Span): void {
  const size = Math.max(3, Math.round((foot - top) / 6));
  foliage(tile, random, x, top - 1, size * 3, size + 1, DEEP_WOOD);
  tile.rect(x - size * 2, top, size * 4, foot - top, CRAG.deep);
  for (let y = top + size - 1; y <= foot; y += size) {
    for (const side of [-1, 1]) {
      for (let out = size * 2 + ((y - top) >> 2); out > size; out -= size + 1) {
        const left = x + side * (out + between(random, 0, 2));
        boulder(tile, left, y + between(random, 0, 1), size + between(random, -1, 1), CRAG);
        if (random() < 0.4) tile.oval(left - 1, y - size + 1, size - 2, 1, DEEP_WOOD.light);
      }
    }
  }
  tile
    .oval(x, foot + 1, size * 4, size >> 1, 0x4fb4dc)
    .oval(x, foot + 1, size * 2 + 2, 1, 0xbdeefa);
}

/** An unbroken roof of leaves along row `y`. */
function canopy(tile: Pixels, random: Random, y: number, radius: number, tones: Ramp): void {
  along(random, [radius + 5, radius * 2 + 2], (x) =>
    foliage(
      tile,
      random,
      x,
      y + between(random, -(radius >> 1), radius >> 2),
      radius + 2,
      radius,
      tones,
    ),
  );
}

const stage: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, night, random) => {
      pineLine(tile, random, rolling(random, 49, 5, 2), 66, [4, 8], 0x84c0d4);
      pineLine(tile, random, rolling(random, 57, 4, 3), 70, [6, 11], 0x66a8b0);
      if (night) moonRim(tile, 56);
    },
  },
  {
    speed: 0.25,
    paint: (tile, _night, random) => {
      bands(tile, random, [62, 90], [MISTY.deep, MISTY.shade, MISTY.base, MISTY.light, 0xb4dc9c]);
      along(random, [7, 14], (x) =>
        tile.rect(x, 64, between(random, 1, 3), between(random, 20, 24), MISTY.deep),
      );
      canopy(tile, random, 61, 7, MISTY);
    },
  },
  {
    speed: 0.5,
    paint: (tile, night, random) => {
      fillBelow(tile, rolling(random, 87, 1.5, 5), 94, DEEP_WOOD.light);
      for (const [x, height] of [
        [4, 40],
        [58, 44],
        [112, 48],
        [130, 36],
        [176, 46],
        [222, 42],
      ] as const)
        pine(tile, x, 89, height, DEEP_WOOD);
      cliff(tile, random, 84, [52, 86]);
      for (const x of [68, 100]) bush(tile, random, x, 58, 7, DEEP_WOOD);
      for (const x of [24, 146, 200, 240]) bush(tile, random, x, 90, 8, DEEP_WOOD);
      if (night) moonRim(tile, 60, 0x3f6890);
    },
    movers: [waterfall(79, 51, 11, 35)],
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      const palette = forestPalette(night);
      lawn(tile, random, [92, 120], MOSS);
      trail(tile, random, [101, 114], LOAM);
      oak(tile, random, 30, 96, 64);
      stand(tile, 15, 96, TREEHOUSE, palette);
      for (const [x, foot, height] of [
        [132, 95, 54],
        [147, 96, 44],
      ] as const)
        birch(tile, random, x, foot, height);
      oak(tile, random, 196, 96, 56);
      tile.oval(196, 72, 3, 5, palette.k!);
      stand(tile, 152, 98, FALLEN_LOG, palette);
      for (const x of [50, 212]) stand(tile, x, 98, TOADSTOOLS, palette);
      for (const x of [2, 124, 178, 234]) stand(tile, x, 98, FERN, palette);
      bush(tile, random, 248, 96, 8, OAK_LEAVES);
      verge(tile, random, 4, MOSS);
      flowers(tile, random, 8, [96, 98], [0xb79bf5, 0xfff3dc]);
      along(random, [40, 70], (x) => {
        stand(tile, x, 120, FERN, palette);
        stand(tile, x + 20, 119, SMALL_TOADSTOOL, palette);
      });
      if (night) moonRim(tile, 60, 0x4a7c94);
      for (const [x, y] of [
        [7, 57],
        [54, 58],
        [180, 64],
        [212, 63],
      ] as const)
        hangLantern(tile, night, x, y);
      if (!night) return;
      lightPool(tile, 30, 73, 17, 12);
      for (const x of [32, 196]) lightPool(tile, x, 102, 26, 7);
    },
    movers: [
      creature(STAG, 100, 76, [0, 0, 0, 1, 1, 1, 1]),
      creature(OWL, 193, 68, [0, 0, 2, 0, 3]),
      fireflies(128, 60, 36),
    ],
  },
];

const strip: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, night, random) => {
      pineLine(tile, random, rolling(random, 22, 2, 3), 30, [3, 6], 0x74b4c4);
      if (night) moonRim(tile, 24);
    },
  },
  {
    speed: 0.5,
    paint: (tile, _night, random) => {
      bands(tile, random, [26, 38], [MISTY.deep, MISTY.base, MISTY.light]);
      along(random, [5, 10], (x) => tile.rect(x, 27, 1, 9, MISTY.deep));
      canopy(tile, random, 25, 4, MISTY);
      along(random, [22, 44], (x) => pine(tile, x, 36, between(random, 15, 20), DEEP_WOOD));
      cliff(tile, random, 84, [20, 34]);
    },
    movers: [waterfall(82, 19, 5, 15)],
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      const palette = forestPalette(night);
      lawn(tile, random, [36, 44], MOSS);
      trail(tile, random, [39, 43], LOAM);
      oak(tile, random, 30, 37, 26);
      stand(tile, 24, 37, SMALL_TREEHOUSE, palette);
      oak(tile, random, 196, 37, 23);
      for (const [x, height] of [
        [136, 22],
        [146, 18],
        [240, 20],
      ] as const)
        birch(tile, random, x, 37, height);
      for (const x of [50, 56, 158, 212])
        stand(tile, x, 38 - (x % 4 ? 0 : 1), SMALL_TOADSTOOL, palette);
      if (!night) return;
      moonRim(tile, 22, 0x4a7c94);
      lightPool(tile, 31, 40, 13, 3);
    },
    movers: [creature(SMALL_STAG, 110, 29, [0, 0, 1, 1, 1]), fireflies(150, 22, 15)],
  },
];

export const forest: Place = { stage, strip, previewX: 0 };
