import { between, type Random } from '@core/random';
import { glow, type Colour } from '../../pixels/colour';
import type { Pixels } from '../../pixels/Pixels';
import type { Tile } from '../Tile';

/** Each runs from the sunlit face to the deepest shade. */
export interface MountainTones {
  rock: readonly [Colour, Colour, Colour, Colour];
  snow: readonly [Colour, Colour, Colour, Colour];
}

/** Snow gives back far more moonlight than anything else does. */
export const MOONLIT_SNOW = [
  glow(0xa9bdee),
  glow(0x7489c6),
  glow(0x44558f),
  glow(0x5a6dab),
] as const;

/** `snow` is how many rows below the summit are white in spring. */
export type Peak = readonly [x: number, top: number, slope: number, snow: number];

/** How far a line that leaves a summit has strayed at each row, in straight stretches. */
function crag(random: Random, rows: number, pace: (stretch: number) => number): number[] {
  const offsets = [0];
  for (let stretch = 0; offsets.length < rows; stretch++) {
    const step = pace(stretch);
    for (let left = between(random, 2, 5); left > 0; left--) offsets.push(offsets.at(-1)! + step);
  }
  return offsets.map(Math.round);
}

/** A peak lit from the left, with a zigzag spine, gullies on both faces and a ragged snow line. */
export function mountain(
  tile: Pixels,
  random: Random,
  [x, top, slope, snow]: Peak,
  foot: number,
  tones: MountainTones,
): void {
  const rows = foot - top;
  const flank = (stretch: number): number =>
    slope * (stretch % 2 ? 1 + random() : 0.5 + random() / 2);
  const [left, right] = [crag(random, rows, flank), crag(random, rows, flank)];
  const spine = crag(random, rows, (stretch) =>
    stretch % 2 ? 0.6 + random() : -0.4 - random() / 2,
  );
  const snowLine = crag(random, 48, (stretch) => (stretch % 2 ? 1.1 : -1.1));
  const gullies = crag(random, rows, (stretch) => (stretch % 2 ? 0.8 : -0.6));
  for (let row = 0; row < rows; row++) {
    for (let column = -left[row]!; column <= right[row]!; column++) {
      const fromSpine = column - spine[row]!;
      // Gullies fan out from the summit and widen as they fall, each ending in a wedge.
      const fan = (Math.abs(column - gullies[row]!) / ((row + 3) * slope)) * 2.7 + 0.3;
      const fall = (row + Math.floor(fan) * 7 + (fromSpine > 0 ? 5 : 0)) % 17;
      const inGully = row > 3 && fan % 1 < Math.min(0.5, fall / 26, (17 - fall) / 8);
      const tone = fromSpine <= 0 ? (inGully ? 1 : 0) : inGully ? 2 : 3;
      const edge = snow + snowLine[(column + 480) % 48]! * Math.min(0.7, snow / 14);
      const white = row < edge + (inGully ? snow / 4 : 0);
      tile.dot(x + column, top + row, (white ? tones.snow : tones.rock)[tone]);
    }
  }
}

const SNOW_LINE = { spring: 1, summer: 0.6, autumn: 0.85, winter: 2.4 };

/** Peaks whose snow comes down and draws back with the seasons. */
export function mountainRange(
  tile: Tile,
  random: Random,
  peaks: readonly Peak[],
  foot: number,
  tones: MountainTones,
): void {
  for (const [x, top, slope, snow] of peaks)
    mountain(tile, random, [x, top, slope, snow * SNOW_LINE[tile.season]], foot, tones);
}
