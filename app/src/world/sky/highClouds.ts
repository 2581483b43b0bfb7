// The high, sheer clouds and the plays of light that tell one place's sky from another's.
import { between } from '@core/random';
import { fill } from '../places/terrain/shapes';
import { CLOUDS, type CloudKind } from './clouds';
import { sliver, spindle } from './flatClouds';
import { clears, SIGHT_ROWS, type SightCanvas, type SightPainter } from './sightCanvas';

/** Wedges from the sun or moon, each a turn from straight down and a width, fading along `reach`. */
function rays(
  { pixels, disc, glimmer }: SightCanvas,
  wedges: readonly (readonly [turn: number, spread: number, reach: number])[],
): void {
  for (const [length, share] of [
    [1, 0.07],
    [0.78, 0.14],
    [0.54, 0.22],
  ] as const) {
    const veil = glimmer(share);
    for (const [turn, spread, reach] of wedges) {
      const at = (side: number, out: number): number[] => [
        disc.x - Math.sin(turn + side * spread) * reach * length * out,
        disc.y + Math.cos(turn + side * spread) * reach * length * out,
      ];
      fill(pixels, [disc.x, disc.y, ...at(-1, 0.7), ...at(0, 1.15), ...at(1, 0.7)], veil);
    }
  }
}

/** Wide enough for a phone. A wider sky repeats what is laid out. */
const SPAN = 160;

/** Clouds by the middle of each one's foot, and its size. */
function hang(
  { pixels, tones, random, ceiling }: SightCanvas,
  kind: CloudKind,
  boxes: readonly (readonly [x: number, foot: number, width: number, height: number])[],
): void {
  for (let left = 0; left < pixels.width; left += SPAN)
    for (const [x, foot, width, height] of boxes) {
      // A short stage has room only for its far clouds.
      if (ceiling > SIGHT_ROWS / 3 || foot - height < ceiling) continue;
      const cloud = CLOUDS[kind](width, height, tones, random);
      pixels.draw(left + x - width / 2 + between(random, -4, 4), foot - height, cloud);
    }
}

export const HIGH_CLOUDS = {
  /** Plumes of ice, which the wind combs out from a bright root. */
  maresTails: ({ pixels, glimmer, random, disc, ceiling }) => {
    const plumes = [
      [-10, 40, 104],
      [58, 27, 78],
      [-16, 66, 70],
      [84, 76, 56],
    ] as const;
    [0.13, 0.3, 0.58].forEach((density, layer) => {
      const veil = glimmer(density);
      for (let shift = 0; shift < pixels.width; shift += SPAN)
        for (const [left, foot, length] of plumes.filter(([, row]) => row > ceiling + 16))
          for (let strand = 0; strand < 3; strand++) {
            const run = length * [1, 0.78, 0.56][strand]! * (1 - layer * 0.1 - random() * 0.08);
            for (let step = layer * 6; step < run; step++) {
              const [x, out] = [shift + left + step + strand * 3, step / length];
              const y = foot - step * 0.1 - length * (0.14 + strand * 0.17) * out ** 2.2 - strand;
              const swell = Math.sin((step / run) ** 0.8 * Math.PI) * (length / 100 + 0.3);
              const rows = Math.ceil(swell * [5, 2.8, 1.1][layer]!);
              if (clears(disc, x, y, 0)) pixels.rect(x, y - rows / 4, 1, rows, veil);
            }
          }
    });
  },

  /** Shafts of light stand up from behind a long bank, as in an old painting. */
  glory: (canvas) => {
    rays(canvas, [
      [1.9, 0.07, 110],
      [2.25, 0.08, 80],
      [2.7, 0.08, 56],
      [3.3, 0.09, 50],
      [3.9, 0.08, 56],
    ]);
    hang(canvas, 'bank', [
      [124, 74, 62, 17],
      [22, 62, 104, 32],
    ]);
  },

  /** Flat-bottomed clouds in ranks, which shrink toward the horizon of a plain. */
  cloudStreets: (canvas) =>
    hang(canvas, 'flat', [
      [34, 93, 20, 5],
      [118, 91, 18, 5],
      [14, 80, 26, 7],
      [70, 78, 28, 7],
      [124, 70, 30, 8],
      [44, 63, 42, 12],
      [24, 38, 68, 21],
      [112, 23, 56, 17],
    ]),

  /** Great fair-weather heaps. */
  woolpack: (canvas) =>
    hang(canvas, 'heap', [
      [26, 48, 78, 34],
      [116, 26, 50, 19],
    ]),

  /** Sea fog that rolls in overhead, in ribs. */
  billows: (canvas) =>
    hang(canvas, 'band', [
      [26, 70, 44, 12],
      [42, 52, 62, 16],
      [22, 30, 92, 22],
      [116, 22, 54, 14],
    ]),

  /** Still air over water lays the clouds out level and long. */
  longClouds: ({ pixels, tones, glimmer, random, ceiling }) => {
    const veil = glimmer(0.16);
    for (let left = 0; left < pixels.width; left += SPAN)
      for (const [x, y, half, rise] of [
        [112, 20, 34, 3],
        [14, 33, 40, 3],
        [26, 41, 50, 6],
        [52, 45, 26, 2],
        [16, 64, 34, 3],
        [108, 70, 36, 3],
      ] as const) {
        if (y - rise <= ceiling + 3) continue;
        const middle = left + x + between(random, -6, 6);
        spindle(pixels, [middle - 8, y + 3], half * 1.2, [2, 1], veil);
        sliver(pixels, [middle, y], half, rise, tones);
      }
  },

  /** The ring that ice in the air draws round the sun or moon, with a mock sun at each side. */
  halo: ({ pixels, disc, glimmer, sheer, ceiling }) => {
    const radius = 29;
    if (disc.y - radius < ceiling) return;
    [glimmer(0.16), glimmer(0.42), sheer(0x70d0ff, 0.2), glimmer(0.07)].forEach((veil, ring) => {
      const [inner, outer] = [radius + ring - 1, radius + ring + (ring > 2 ? 2 : 0)];
      for (let down = -outer; down <= outer; down++) {
        const [from, to] = [inner, outer].map((edge) =>
          Math.round(Math.sqrt(Math.max(0, edge * edge - down * down))),
        ) as [number, number];
        for (const left of [disc.x - to, disc.x + from])
          pixels.rect(left, disc.y + down, to - from, 1, veil);
      }
    });
    for (const x of [disc.x - radius - 1, disc.x + radius + 1]) {
      spindle(pixels, [x, disc.y], 9, [1, 1], glimmer(0.36));
      pixels.oval(x, disc.y, 2, 4, glimmer(0.5)).oval(x, disc.y, 1, 2, glimmer(0.9));
    }
  },

  /** Long shafts that slant down into a wood. */
  beams: (canvas) =>
    rays(canvas, [
      [-0.3, 0.06, 90],
      [0.06, 0.08, 110],
      [0.42, 0.06, 130],
      [0.74, 0.09, 150],
      [1.06, 0.05, 140],
      [1.3, 0.03, 110],
    ]),

  sunburst: (canvas) =>
    rays(
      canvas,
      Array.from({ length: 14 }, (_, ray) => [(ray * Math.PI) / 7 + 0.1, 0.11, ray % 2 ? 30 : 42]),
    ),
} satisfies Record<string, SightPainter>;
