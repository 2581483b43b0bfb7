// Curtains of light, which fold back on themselves and fade out at their ends.
import type { Colour } from '../pixels/colour';
import { STAGE } from '../places/place';
import type { SightPainter } from './sightCanvas';

/** Its ends as shares of the sky's width, its hem's rows there, its height and its folds. */
type Curtain = readonly [
  left: number,
  right: number,
  leftHem: number,
  rightHem: number,
  height: number,
  folds: number,
];

/** How much of the sky each veil covers, from the faint crown to the hem. */
const SHARES = [0.1, 0.2, 0.33, 0.48, 0.68, 0.9];
/** How far up the curtain each reaches. */
const REACHES = [1.35, 1.05, 0.78, 0.52, 0.3, 0.12];

const aurora =
  (colours: readonly Colour[], curtains: readonly Curtain[]): SightPainter =>
  ({ pixels, sheer, random, ceiling }) => {
    const rays = Array.from({ length: 64 }, () => 0.75 + random() * 0.4);
    // A short stage shows only the foot of the sky, so the curtains hang lower there.
    const squash = 1 - (ceiling / pixels.height) * 1.15;
    const columns = curtains.flatMap(([left, right, leftHem, rightHem, height, folds]) => {
      const span = (right - left) * pixels.width;
      const count = folds * Math.sqrt(pixels.width / STAGE.width);
      const steps = Math.ceil(span * 2.2);
      return Array.from({ length: steps }, (_, step) => {
        const along = step / steps;
        const turn = along * count * Math.PI * 2;
        const x = Math.round(
          left * pixels.width + span * (along + Math.sin(turn) * (0.13 / count)),
        );
        const hem = leftHem + (rightHem - leftHem) * along + Math.cos(turn + 0.9) * 5.5;
        // A fold is seen edge on, so it is the tallest and brightest part.
        const force = Math.min(1, Math.sin(along * Math.PI) * 1.7) * (0.8 - Math.cos(turn) * 0.2);
        const rows = height * (0.3 + force * 0.7) * rays[(x >> 1) & 63]! * Math.sqrt(squash);
        return { x, hem: Math.round(ceiling + hem * squash), rows, force };
      });
    });
    colours.forEach((colour, level) => {
      const veil = sheer(colour, SHARES[level]!);
      for (const { x, hem, rows, force } of columns) {
        if (force < level * 0.12) continue;
        const rise = Math.ceil(rows * REACHES[level]!);
        pixels.rect(x, hem - rise, 1, rise + Math.max(0, 3 - level), veil);
      }
    });
  };

export const AURORAS = {
  greenAurora: aurora(
    [0x8060f0, 0x7070f0, 0x38b0e0, 0x30e0c0, 0x40f0a8, 0xa0ffd0],
    [
      [-0.15, 0.72, 78, 44, 36, 2.5],
      [0.35, 1.15, 82, 70, 18, 2],
    ],
  ),
  violetAurora: aurora(
    [0x5060f8, 0x7058f8, 0xa058f8, 0xc868f8, 0xe898ff, 0xffd8ff],
    [[-0.1, 0.95, 48, 82, 34, 2.5]],
  ),
  icyAurora: aurora(
    [0x9058f8, 0x6868ff, 0x4090ff, 0x30c8ff, 0x58f0f0, 0xc8fff8],
    [
      [-0.1, 0.6, 44, 60, 26, 1.5],
      [0.1, 1.15, 82, 68, 24, 3],
    ],
  ),
  fieryAurora: aurora(
    [0xc030ff, 0xff28d8, 0xff30b0, 0xff4090, 0xff7090, 0xffc8a0],
    [
      [-0.1, 0.66, 70, 76, 44, 1.5],
      [0.55, 1.15, 84, 72, 18, 1.5],
    ],
  ),
} satisfies Record<string, SightPainter>;
