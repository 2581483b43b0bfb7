// Large, still things in a sky. Each takes its colours from the wash behind it, so it looks sheer.
import { between, seededRandom } from '@core/random';
import { mix, type Colour } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';
import type { SkyPalette } from './palettes';

export interface Fixture {
  pixels: Pixels;
  x: number;
  y: number;
}

export interface Backdrop {
  width: number;
  horizon: number;
  wash: readonly Colour[];
  cloud: SkyPalette['cloud'];
}

type Sheer = (colour: Colour, share: number, row: number) => Colour;

/** A picture as wide as the sky, whose foot is `above` rows over the horizon. */
function band(
  sky: Backdrop,
  height: number,
  above: number,
  paint: (pixels: Pixels, sheer: Sheer) => void,
): Fixture {
  const y = sky.horizon - above - height;
  const pixels = new Pixels(sky.width, height);
  // Looking at the wash only every 16 rows keeps the colours few.
  paint(pixels, (colour, share, row) =>
    mix(sky.wash[Math.max(0, y + (row & ~15) + 8)]!, colour, share),
  );
  return { pixels, x: 0, y };
}

/** Stars at `points`, which go across and then down, joined by a faint line. */
const constellation =
  (points: number[]) =>
  (sky: Backdrop): Fixture =>
    band(sky, 36, Math.round(sky.horizon * 0.36), (pixels, sheer) => {
      const stars = points.flatMap((x, at) => (at % 2 ? [] : [[x + 10, points[at + 1]!] as const]));
      stars
        .slice(1)
        .forEach((star, at) => pixels.line(...stars[at]!, ...star, sheer(0x9cacf8, 0.16, 16)));
      for (const [x, y] of stars)
        pixels
          .rect(x - 1, y, 3, 1, 0x8c9ce8)
          .rect(x, y - 1, 1, 3, 0x8c9ce8)
          .dot(x, y, 0xffffff);
    });

export const SIGHTS = {
  plough: constellation([2, 12, 13, 8, 21, 11, 30, 14, 32, 23, 45, 24, 48, 13, 30, 14]),
  cross: constellation([22, 4, 19, 15, 8, 13, 29, 17, 19, 15, 15, 31]),
  orion: constellation([12, 18, 6, 4, 21, 6, 18, 16, 15, 17, 12, 18, 9, 31, 25, 29, 18, 16]),
  cassiopeia: constellation([2, 8, 12, 21, 22, 14, 33, 24, 44, 9]),
  scorpion: constellation([
    44, 3, 47, 10, 45, 17, 47, 10, 35, 12, 28, 20, 25, 29, 15, 33, 6, 29, 9, 21,
  ]),

  fog: (sky: Backdrop) =>
    band(sky, 34, 4, (pixels, sheer) => {
      const random = seededRandom(2);
      for (let y = 2; y < 34; y += 4) {
        const [x, reach] = [random() * sky.width, between(random, 20, 30) + y];
        pixels.oval(Math.round(x), y, reach, 1, sheer(sky.cloud.top, 0.25 + (y >> 4) * 0.25, y));
      }
    }),

  contrail: (sky: Backdrop) =>
    band(sky, 24, Math.round(sky.horizon * 0.32), (pixels, sheer) => {
      for (const y of [20, 22]) pixels.line(0, y, 30, 12 + (y >> 1) - 10, sheer(0xffffff, 0.3, 8));
      pixels
        .line(30, 13, 62, 4, sheer(0xffffff, 0.6, 8))
        .stamp(64, 1, ['..w..', 'w.www', 'wwww.', '...w.'], { w: 0xffffff });
    }),

  milkyWay: (sky: Backdrop) =>
    band(sky, Math.min(100, sky.horizon), 0, (pixels, sheer) => {
      const random = seededRandom(11);
      const { height } = pixels;
      for (let y = 0; y < height; y++) {
        const middle = sky.width * (0.62 - (0.6 * y) / height) + Math.sin(y / 9) * 3;
        const fullness = Math.min(1, y / 30);
        for (const [reach, share] of [
          [20, 0.13],
          [9, 0.3],
        ] as const) {
          const half = Math.round(reach * fullness * (0.6 + random() * 0.5));
          pixels.rect(middle - half, y, half * 2, 1, sheer(0xb8b0ff, share, y & ~31));
        }
        pixels.dot(middle + (random() - random()) * 18, y, y % 3 ? 0x8c90d8 : 0xe0dcff);
      }
    }),

  aurora: (sky: Backdrop) =>
    band(sky, 64, Math.round(sky.horizon * 0.26), (pixels, sheer) => {
      const random = seededRandom(4);
      for (let x = 0; x < sky.width; x++) {
        const hem = Math.round(48 - x * 0.06 + Math.sin(x / 15 + 2) * 7 + Math.sin(x / 6) * 1.5);
        // Folds of the curtain are brighter and taller, and single rays stand out of them.
        const fold = 0.75 + Math.sin(x / 7) * 0.2 + Math.sin(x / 19 + 1) * 0.2;
        const tall = (20 + random() * 5 + (x % 3 ? 0 : 4)) * fold;
        for (const [length, below, colour, share] of [
          [1.4, 0, 0x9060e0, 0.14],
          [1, 3, 0x40b0d0, 0.18],
          [0.65, 1, 0x30e0b0, 0.3],
          [0.35, 0, 0x40f0a8, 0.48],
          [0.12, 0, 0xa0ffd0, fold > 0.7 ? 0.75 : 0.48],
        ] as const) {
          const rows = Math.ceil(tall * length);
          pixels.rect(x, hem - rows, 1, rows + below, sheer(colour, share, 32));
        }
      }
    }),

  searchlights: (sky: Backdrop) =>
    band(sky, Math.min(96, sky.horizon), 0, (pixels, sheer) => {
      for (const [across, lean] of [
        [0.3, -0.3],
        [0.36, 0.2],
      ] as const) {
        for (let rise = 0; rise < pixels.height; rise++) {
          const y = pixels.height - 1 - rise;
          const left = Math.floor(sky.width * across + rise * lean);
          const colour = sheer(0xc8d4ff, y < 32 ? 0.1 : 0.16, y);
          // The beam thins out into the dark, where a flat top would show on a tall sky.
          for (let x = left; x < left + 2 + rise / 8; x++) {
            const isSparse = x % 2 === 0 && y % 2 === 0;
            if (y >= 26 || (y >= 12 ? (x + y) % 2 === 0 : isSparse)) pixels.dot(x, y, colour);
          }
        }
      }
    }),

  comet: (sky: Backdrop) =>
    band(sky, 22, Math.round(sky.horizon * 0.48), (pixels, sheer) => {
      for (let x = 22; x < 58; x++) {
        const [out, fading] = [x - 22, Math.max(0, x - 44)];
        const [middle, half] = [18 - out * 0.42, 1.5 + out * 0.09 - fading * 0.3];
        pixels.rect(
          x,
          Math.round(middle - half) + 1,
          1,
          Math.round(half * 2),
          sheer(0x9ce0ff, 0.2, 0),
        );
      }
      pixels
        .line(22, 18, 40, 10, sheer(0x9ce0ff, 0.55, 0))
        .line(22, 17, 34, 11, sheer(0x9ce0ff, 0.55, 0))
        .oval(22, 18, 2, 2, sheer(0x9ce0ff, 0.55, 0))
        .rect(21, 18, 3, 1, 0xf0fcff)
        .rect(22, 17, 1, 3, 0xf0fcff);
    }),
} satisfies Record<string, (sky: Backdrop) => Fixture>;

export type Sight = keyof typeof SIGHTS;
