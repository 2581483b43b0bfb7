import { between, type Random } from '@core/random';
import { glow, type Ramp } from '../../pixels/colour';
import type { Pixels } from '../../pixels/Pixels';
import type { Layer, Mover, Place } from '../place';
import { flipbook, paintFrames, stand } from '../terrain/drawing';
import { GRASS, tuft } from '../terrain/ground';
import { boulder, fillBelow, rolling, scatter, streaks, type Span } from '../terrain/land';
import { LAMP, LAMP_CORE, lightPool, moonRim, stringLights } from '../terrain/lights';
import { birds } from '../terrain/movers';
import { glints, moonRoad, water } from '../terrain/water';
import {
  beachPalette,
  FOAM_AT_NIGHT,
  HUT,
  LIFEGUARD_TOWER,
  LIGHTHOUSE,
  palm,
  PARASOL,
  SANDCASTLE,
  SMALL_HUT,
  SMALL_LIGHTHOUSE,
  SMALL_PARASOL,
  SMALL_TOWER,
  SURFBOARDS,
} from './beachLandmarks';

const SEA = [0x2a78c8, 0x2b8fd6, 0x30a8dc, 0x3cc0dc];
const SHALLOWS = [0x4fd2d8, 0x86e6d8];
const SAND: Ramp = { light: 0xfff4d2, base: 0xfae3ac, shade: 0xe6c284, deep: 0xc9a06c };
const CLIFF: Ramp = { light: 0xd9c8b4, base: 0xa99a9c, shade: 0x7d7690, deep: 0x575676 };
const HUT_PAINTS = [
  { c: 0xee5548, d: 0xb23a48 },
  { c: 0xffd24d, d: 0xc9a06c },
  { c: 0x4fc9c4, d: 0x2a8f98 },
];

const foam = (night: boolean): number => (night ? FOAM_AT_NIGHT : 0xffffff);

/** A breaker that rises, spills and thins out as it comes in. */
const breaker = (x: number, y: number, travel: number): Mover => ({
  x,
  y,
  frameMs: 300 + (x % 90),
  frames: (night) =>
    paintFrames(6, 42, travel + 4, (frame, step) => {
      const reach = [7, 13, 18, 20, 20, 19][step]!;
      for (let column = -reach; column <= reach; column++) {
        const swell = Math.cos((column / reach) * 1.5);
        const top = Math.round((step * travel) / 5 + swell * 1.4 + Math.sin(column * 0.7) * 0.5);
        const thick = Math.round(swell * [1, 2, 3, 2.4, 1.4, 1][step]!);
        if (step > 3 && (column + 40) % 7 < step - 2) continue;
        frame.rect(21 + column, top, 1, thick, foam(night));
        if (step < 3) frame.dot(21 + column, top + thick, SEA[1]!);
      }
    }),
});

/** Sweeps from one side to the other of a lamp at `x`, `y`. */
const beam = (x: number, y: number, length: number): Mover => ({
  x: x - length,
  y: y - 4,
  frameMs: 420,
  frames: (night) =>
    paintFrames(night ? 4 : 0, length * 2 + 1, 9, (frame, step) => {
      if (step % 2) {
        const flare = step === 1 ? 4 : 1;
        frame
          .rect(length - flare * 2, 4, flare * 4 + 1, 1, LAMP)
          .rect(length, 4 - flare, 1, flare * 2 + 1, LAMP);
        frame.oval(length, 4, flare >> 1, flare >> 1, LAMP_CORE);
        return;
      }
      for (let out = 2; out <= length; out++) {
        const [column, half, share] = [
          length + (step ? out : -out),
          Math.round(out / 8),
          out / length,
        ];
        const colour = share < 0.3 ? LAMP_CORE : share < 0.55 ? glow(0xd9c98f) : glow(0x8a86a0);
        for (let row = -half; row <= half; row++) {
          if (share < 0.78 || (row + out) % 2) frame.dot(column, 4 + row, colour);
        }
      }
    }),
});

const CRAB = `
  rr.....rr|.r.....r.
  r..k.k..r|rr.k.k.rr
  .rrrrrrr.|.rrrrrrr.
  ..qrrrq..|.qqrrrqq.
  .q.q.q.q.|..q...q..`;

const crab = (x: number, y: number): Mover => ({
  x,
  y,
  frameMs: 240,
  drift: -3,
  frames: (night) => flipbook(CRAB, beachPalette(night)),
});

function islet(tile: Pixels, random: Random, x: number, foot: number, size: number): void {
  for (let offset = -size * 2; offset <= size * 2; offset += between(random, 4, 6)) {
    boulder(
      tile,
      x + offset,
      foot - 1,
      Math.max(2, Math.round(size * (1 - (offset / size / 2.3) ** 2))),
      CLIFF,
    );
  }
  tile
    .oval(x, foot - size - 1, Math.round(size * 1.3), 1, GRASS.shade)
    .rect(x - size, foot - size - 2, size * 2, 2, GRASS.base);
  for (let offset = -size * 2 - 2; offset < size * 2 + 4; offset += between(random, 5, 9)) {
    boulder(tile, x + offset, foot, between(random, 1, size >> 1), CLIFF);
    tile.rect(x + offset - 3, foot + 1, 5, 1, 0xffffff);
  }
}

function shoreline(tile: Pixels, random: Random, night: boolean, [top, bottom]: Span): void {
  const swing = (bottom - top) / 8;
  const edge = rolling(random, bottom - Math.round(swing * 3), swing, 5);
  fillBelow(tile, rolling(random, top, swing, 4), bottom, SHALLOWS[0]!);
  fillBelow(tile, (x) => edge(x + 6) - Math.round(swing * 2), bottom, SHALLOWS[1]!);
  fillBelow(tile, (x) => edge(x) - (x % 16 < 9 && swing > 1 ? 1 : 0), bottom, foam(night));
  fillBelow(tile, (x) => edge(x) + 1, bottom + 3, SAND.shade);
}

const stage: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, night, random) => {
      tile
        .oval(20, 60, 22, 4, 0x8fb8dc)
        .oval(12, 59, 9, 6, 0x8fb8dc)
        .oval(176, 60, 26, 3, 0x9fc6e4);
      water(tile, random, [60, 84], SEA);
      glints(tile, random, night, 44, [61, 78]);
      if (night) for (const x of [50, 178]) moonRoad(tile, random, x, [60, 80]);
    },
    movers: [birds(48, 42, 0xffffff)],
  },
  {
    speed: 0.25,
    paint: (tile, night, random) => {
      islet(tile, random, 84, 69, 8);
      stand(tile, 77, 59, LIGHTHOUSE, beachPalette(night));
      islet(tile, random, 214, 67, 4);
      palm(tile, 212, 61, 11, 3);
    },
    movers: [beam(82, 38, 31)],
  },
  {
    speed: 0.5,
    paint: (tile, night, random) => shoreline(tile, random, night, [78, 92]),
    movers: [breaker(48, 75, 7), breaker(170, 75, 7)],
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      const palette = beachPalette(night);
      fillBelow(tile, rolling(random, 92, 1, 4), 120, SAND.base);
      streaks(tile, random, 70, [94, 116], [4, 11], [SAND.light, SAND.light, SAND.shade]);
      fillBelow(tile, rolling(random, 118, 2, 5), 120, SAND.shade);
      for (const x of [26, 150, 240]) tile.oval(x, 98, 12, 1, SAND.shade);
      palm(tile, 18, 97, 46, 11);
      palm(tile, 12, 96, 31, -9);
      palm(tile, 148, 97, 48, -8);
      palm(tile, 230, 96, 40, -5);
      stand(tile, 40, 98, PARASOL, palette);
      stand(tile, 74, 98, SANDCASTLE, palette);
      stand(tile, 100, 97, LIFEGUARD_TOWER, palette);
      stand(tile, 133, 97, SURFBOARDS, palette);
      HUT_PAINTS.forEach((paint, hut) =>
        stand(tile, 163 + hut * 20, 96, HUT, { ...palette, ...paint }),
      );
      scatter(random, 10, [118, 119], (x, y) => tuft(tile, x, y, 5, 0x9fb85c));
      scatter(random, 3, [114, 116], (x, y) =>
        tile.stamp(x, y, ['..r..', 'rrrrr', '.rrr.', '.r.r.'], palette),
      );
      scatter(random, 9, [99, 117], (x, y) => tile.stamp(x, y, ['ww', 'SS'], palette));
      if (night) {
        moonRim(tile, 74, 0x3f7890);
        lightPool(tile, 191, 99, 40, 8);
        lightPool(tile, 191, 82, 34, 12);
        lightPool(tile, 113, 100, 22, 6);
        lightPool(tile, 111, 76, 13, 9);
      }
      stringLights(tile, night, 147, 64, 228, 66);
    },
    movers: [crab(66, 114)],
  },
];

const strip: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, night, random) => {
      water(tile, random, [24, 36], SEA);
      glints(tile, random, night, 22, [25, 31]);
      islet(tile, random, 84, 28, 3);
      stand(tile, 82, 23, SMALL_LIGHTHOUSE, beachPalette(night));
    },
    movers: [beam(84, 14, 18), birds(140, 10, 0xffffff)],
  },
  {
    speed: 0.5,
    paint: (tile, night, random) => shoreline(tile, random, night, [32, 37]),
    movers: [breaker(40, 28, 3), breaker(170, 28, 3)],
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      const palette = beachPalette(night);
      fillBelow(tile, rolling(random, 37, 0.8, 5), 44, SAND.base);
      streaks(tile, random, 36, [39, 43], [3, 8], [SAND.light, SAND.shade]);
      for (const [x, height, lean] of [
        [22, 21, 5],
        [150, 20, -4],
        [157, 14, 5],
        [226, 18, 3],
      ] as const)
        palm(tile, x, 38, height, lean);
      for (const x of [38, 60, 208]) stand(tile, x, 38, SMALL_PARASOL, palette);
      stand(tile, 116, 38, SMALL_TOWER, palette);
      HUT_PAINTS.forEach((paint, hut) =>
        stand(tile, 172 + hut * 9, 38, SMALL_HUT, { ...palette, ...paint }),
      );
      if (night) {
        moonRim(tile, 28, 0x3f7890);
        for (const x of [121, 184]) lightPool(tile, x, 40, 16, 3);
      }
      stringLights(tile, night, 229, 25, 280, 24);
    },
  },
];

export const beach: Place = { stage, strip, previewX: 2 };
