// The broad masses of leaves that very large or very far trees are made of.
import { seededRandom } from '@core/random';
import type { Ramp } from '../../pixels/colour';
import type { Tile } from '../Tile';

/** Each tone from the darkest: its size, and how far it lies toward the sun, as shares of the mass. */
const COATS = [
  ['deep', 1, 0],
  ['shade', 0.9, 0.2],
  ['base', 0.72, 0.4],
  ['light', 0.42, 0.66],
] as const;

/** Coats of colour that shrink toward the sun, each edged with hanging leaves. */
export function leafCloud(tile: Tile, x: number, y: number, radiusX: number, radiusY: number, tones: Ramp): void {
  const random = seededRandom(x * 31 + y);
  for (const [tone, size, sunward] of COATS) {
    const [middle, row] = [Math.round(x + radiusX * sunward * 0.45), Math.round(y - radiusY * sunward)];
    const [wide, tall, colour] = [radiusX * size - 1, radiusY * size - 1, tones[tone]];
    tile.oval(middle, row, Math.round(wide), Math.max(0, Math.round(tall)), colour);
    const leaves = Math.round((wide + tall) * 0.72);
    for (let leaf = 0; leaf < leaves; leaf++) {
      const turn = ((leaf + random() * 0.5) / leaves) * Math.PI * 2;
      const stray = Math.sin(turn) > 0 ? 0.9 + random() * 0.42 : 0.85 + random() * 0.15;
      const [left, top] = [middle + Math.cos(turn) * wide * stray, row + Math.sin(turn) * tall * stray];
      const lean = left < middle ? -1 : 1;
      tile.rect(left - 1, top - 1, 3, 2, colour).rect(left - 0.5 + lean, top + 1, 2, 1, colour);
    }
  }
}
