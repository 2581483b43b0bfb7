// The broad masses of leaves that very large or very far trees are made of.
import { seededRandom } from '@core/random';
import type { Ramp } from '../../pixels/colour';
import type { Tile } from '../Tile';

/** Each tone from the darkest: its size, and how far it lies toward the sun, as shares of the mass. */
const COATS = [
  ['deep', 1, 0],
  ['shade', 0.88, 0.22],
  ['base', 0.68, 0.46],
  ['light', 0.42, 0.74],
] as const;

/** Coats of colour that shrink toward the sun, each edged with hanging leaves. */
export function leafCloud(
  tile: Tile,
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  tones: Ramp,
): void {
  const random = seededRandom(x * 31 + y);
  for (const [tone, size, sunward] of COATS) {
    const [middle, row] = [
      Math.round(x + radiusX * sunward * 0.45),
      Math.round(y - radiusY * sunward),
    ];
    const [wide, tall, colour] = [radiusX * size - 1, radiusY * size - 1, tones[tone]];
    const core = tone === 'light' ? 0.7 : 0.92;
    tile.oval(middle, row, Math.round(wide * core), Math.max(0, Math.round(tall * core)), colour);
    const leaves = Math.round((wide + tall) * 0.8);
    for (let leaf = 0; leaf < leaves; leaf++) {
      const turn = ((leaf + random() * 0.4) / leaves) * Math.PI * 2;
      const stray = (leaf % 2 ? 0.85 : Math.sin(turn) > 0 ? 1.25 : 1.02) + random() * 0.12;
      const [left, top] = [
        Math.round(middle + Math.cos(turn) * wide * stray),
        row + Math.sin(turn) * tall * stray,
      ];
      const lean = left < middle ? -1 : 1;
      tile.rect(left - 1 - lean, top - 1, 3, 1, colour).rect(left - 1, top, 3, 1, colour);
      if (radiusY > 3)
        tile
          .rect(left + Math.min(0, lean), top + 1, 2, 1, colour)
          .dot(left + lean, top + 2, colour);
    }
  }
}
