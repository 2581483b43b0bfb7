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

/** A peak lit from the right. Spurs fall from its spine, each with a face in the other light. */
export function mountain(
  tile: Pixels,
  random: Random,
  [x, top, slope, snow]: Peak,
  foot: number,
  tones: MountainTones,
): void {
  const rows = foot - top;
  const flank = (stretch: number): number =>
    slope * (stretch % 2 ? 1 + random() : 0.4 + random() / 2);
  const [left, right] = [crag(random, rows, flank), crag(random, rows, flank)];
  const spine = crag(random, rows, (stretch) =>
    stretch % 2 ? -0.5 - random() : 0.4 + random() / 2,
  );
  const fringe = Math.min(0.8, snow / 12);
  const snowLine = crag(random, 48, (stretch) => (stretch % 2 ? fringe : -fringe));
  const [highest, lowest] = [Math.min(...snowLine), Math.max(...snowLine)];

  /** Snow lies lower in a gully, by `drift` rows. */
  const face = (row: number, from: number, to: number, tone: number, drift = 0): void => {
    const [first, last] = [
      Math.max(-left[row]!, Math.round(from)),
      Math.min(right[row]!, Math.round(to)),
    ];
    const below = row - snow - drift;
    const colour = (below < highest ? tones.snow : tones.rock)[tone]!;
    tile.rect(x + first, top + row, last - first + 1, 1, colour);
    if (below < highest || below >= lowest) return;
    for (let column = first; column <= last; column++)
      if (below < snowLine[(column + 480) % 48]!)
        tile.dot(x + column, top + row, tones.snow[tone]!);
  };

  for (let row = 0; row < rows; row++) {
    face(row, -left[row]!, spine[row]!, 3);
    face(row, spine[row]!, right[row]!, 0);
  }
  const spurs = Math.round((rows * rows * slope) / 85);
  for (let spur = 0; spur < spurs; spur++) {
    const start = Math.round(3 + (rows - 6) * (spur / spurs) ** 0.7);
    const side = spur % 2 ? 1 : -1;
    const out = ((spur * 0.382) % 1) * 0.85;
    const origin = spine[start]! + out * ((side > 0 ? right : left)[start]! * side - spine[start]!);
    const length = Math.min(rows - start, between(random, 7, 11) + (start >> 2));
    const lean = side * slope * (0.25 + out * 0.7);
    const ridge = crag(random, length, (stretch) => lean + (stretch % 2 ? 0.55 : -0.45) * side);
    for (let step = 0; step < length; step++) {
      const [row, crest] = [start + step, origin + ridge[step]!];
      const width = Math.min(step * 0.6, (length - step) * 0.9);
      const drift = spur % 3 ? snow / 3 : -snow / 3;
      if (side > 0) {
        face(row, crest - width, crest, 1, drift);
        if (width > 2.5) face(row, crest - width * 0.35, crest, 3, drift);
      } else {
        face(row, crest - width, crest, 2);
        if (width > 1.5) face(row, crest + 1, crest + width * 0.5, 1, drift);
      }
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
