// What shows in the sky only after dark.
import { between } from '@core/random';
import { clears, type SightPainter } from './sightCanvas';

/** The left of the sky is kept for the stars of those in memory, and their names. */
const FREE_FROM = 42;

/** Stars at `points`, which go across and then down, joined by a faint line. */
const constellation =
  (points: number[]): SightPainter =>
  ({ pixels, sheer }) => {
    const stars = points.flatMap((x, at) =>
      at % 2 ? [] : [[x + FREE_FROM, Math.round(points[at + 1]! * 0.85) + 3] as const],
    );
    const line = sheer(0x9cacf8, 0.26);
    stars.slice(1).forEach((star, at) => pixels.line(...stars[at]!, ...star, line));
    for (const [x, y] of stars)
      pixels
        .rect(x - 1, y, 3, 1, 0x8c9ce8)
        .rect(x, y - 1, 1, 3, 0x8c9ce8)
        .dot(x, y, 0xffffff);
  };

export const NIGHT_SIGHTS = {
  plough: constellation([2, 12, 13, 8, 21, 11, 30, 14, 32, 23, 45, 24, 48, 13, 30, 14]),
  cross: constellation([22, 4, 19, 15, 8, 13, 29, 17, 19, 15, 15, 31]),
  orion: constellation([12, 18, 6, 4, 21, 6, 18, 16, 15, 17, 12, 18, 9, 31, 25, 29, 18, 16]),
  cassiopeia: constellation([2, 8, 12, 21, 22, 14, 33, 24, 44, 9]),
  scorpion: constellation([
    44, 3, 47, 10, 45, 17, 47, 10, 35, 12, 28, 20, 25, 29, 15, 33, 6, 29, 9, 21,
  ]),

  meteors: ({ pixels, sheer, disc }) => {
    const tail = [0xffffff, sheer(0xd0f0ff, 0.8), sheer(0xa8d0ff, 0.5), sheer(0x98a8ff, 0.24)];
    for (const [x, y, length] of [
      [48, 30, 30],
      [100, 20, 18],
      [56, 56, 16],
    ] as const) {
      if (!clears(disc, x, y, 2)) continue;
      for (let out = length; out >= 0; out--)
        pixels.dot(x + out, y - (out >> 1), tail[Math.ceil((out / length) * 3)]!);
      pixels.rect(x - 1, y, 2, 2, 0xffffff);
    }
  },

  /** A spiral of stars, seen aslant. */
  galaxy: ({ pixels, sheer, random, ceiling }) => {
    const [x, y, reach] = [50, 58, 34];
    if (y < ceiling) return;
    const veils = [
      sheer(0x8058ff, 0.14),
      sheer(0xa060ff, 0.28),
      sheer(0xe078f8, 0.42),
      sheer(0xffa8e8, 0.62),
      0xffe8f0,
    ];
    for (let down = -18; down <= 18; down++)
      for (let across = -reach; across <= reach; across++) {
        const [long, short] = [
          (across - down * 0.4) / reach,
          ((down + across * 0.4) / reach) * 2.3,
        ];
        const out = Math.hypot(long, short);
        if (out > 1) continue;
        const arm = Math.cos(Math.atan2(short, long) * 2 - Math.sqrt(out) * 13);
        const glow = (1 - out) * (2.8 + arm * Math.min(1.7, out * 6)) + Math.max(0, 2.2 - out * 11);
        const level = Math.floor(glow - 0.3 + ((across + down) & 1) * 0.3);
        if (level >= 0) pixels.dot(x + across, y + down, veils[Math.min(4, level)]!);
      }
    for (let star = 0; star < 18; star++) {
      const along = (random() * 2 - 1) * reach * 0.8;
      pixels.dot(
        x + along,
        y - along * 0.4 + between(random, -8, 8),
        star % 3 ? 0xe0b8f0 : 0xffffff,
      );
    }
  },

  milkyWay: ({ pixels, sheer, random }) => {
    const { height } = pixels;
    const middleAt = (y: number): number =>
      pixels.width * 0.6 - (y * 0.3 + y * y * 0.004) * (pixels.width / height) * 0.9;
    const swellAt = (y: number): number => Math.min(1, 0.16 + (y / height) * 2.2);
    const veils = [
      sheer(0x7888f8, 0.07),
      sheer(0x8890ff, 0.14),
      sheer(0xa098ff, 0.23),
      sheer(0xc8a8ff, 0.33),
      sheer(0xf0c8ff, 0.46),
    ];
    for (let y = 0; y < height; y++) {
      const [middle, swell] = [middleAt(y), swellAt(y)];
      for (let out = -30; out <= 30; out++) {
        const x = Math.round(middle) + out;
        if (x < 0) continue;
        // It gathers in clouds of stars, large and small.
        const clouds =
          Math.sin(x * 0.33 + Math.sin(y * 0.21) * 2) * Math.sin(y * 0.27 + x * 0.11) +
          Math.sin(y * 0.16 + out * 0.1) * 0.7;
        const glow = (1 - Math.abs(out) / (30 * swell)) * Math.min(swell, 0.3 + (height - y) / 50);
        const level = Math.floor(glow * (4.6 + clouds * 1.2) - 0.6 + ((x + y) & 1) * 0.5);
        if (level >= 0) pixels.dot(x, y, veils[Math.min(4, level)]!);
      }
    }
    const dust = sheer(0xf0e8ff, 0.7);
    for (let star = 0; star < 130; star++) {
      const y = between(random, 8, height - 1);
      pixels.dot(
        middleAt(y) + (random() - random()) * 28 * swellAt(y),
        y,
        star % 4 ? dust : 0xffffff,
      );
    }
  },

  searchlights: ({ pixels, sheer }) => {
    for (let y = 24; y < pixels.height; y++) {
      const rise = pixels.height - 1 - y;
      // The beam thins out into the dark, where a flat top would show on a tall sky.
      const share = Math.ceil((y - 23) / 11) * 0.03;
      const [edge, heart] = [sheer(0xc8d4ff, share), sheer(0xe8ecff, share * 1.7)];
      for (const [across, lean] of [
        [0.18, 1 / 3],
        [0.56, -1 / 6],
        [0.8, 1 / 4],
      ] as const) {
        const [middle, half] = [pixels.width * across + rise * lean, 1 + rise / 14];
        pixels.rect(middle - half, y, half * 2, 1, edge).rect(middle - half / 2, y, half, 1, heart);
      }
    }
  },

  comet: ({ pixels, sheer }) => {
    for (const [length, spread, share] of [
      [52, 5.5, 0.08],
      [42, 3.6, 0.18],
      [30, 2.2, 0.36],
      [17, 1.3, 0.66],
    ] as const) {
      const veil = sheer(0x9ce8ff, share);
      for (let out = 0; out < length; out++) {
        const half = spread * Math.sin(((out + 3) / (length + 3)) ** 0.8 * Math.PI);
        const middle = 28 - out * 0.34 - out * out * 0.003;
        pixels.rect(
          FREE_FROM + 8 + out,
          Math.round(middle - half),
          1,
          Math.round(half * 2) + 1,
          veil,
        );
      }
    }
    pixels
      .oval(FREE_FROM + 8, 28, 2, 2, sheer(0x9ce8ff, 0.5))
      .oval(FREE_FROM + 8, 28, 1, 1, 0xf0fcff);
  },
} satisfies Record<string, SightPainter>;
