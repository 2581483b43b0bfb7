import { between, type Random } from '@core/random';
import { CLEAR, glow, isGlowing, mix, type Colour } from '../../pixels/colour';
import type { Pixels } from '../../pixels/Pixels';
import { bands, scatter, streaks, type Span } from './land';
import { nightfall } from './nightfall';

/** Open water, with `depths` running from the far edge to the near one. */
export function water(tile: Pixels, random: Random, rows: Span, depths: readonly Colour[]): void {
  bands(tile, random, rows, depths);
  streaks(tile, random, (rows[1] - rows[0]) * 2, [rows[0] + 1, rows[1] - 1], [3, 9], depths);
}

export interface Mirror {
  /** The first row of water, and how many rows the image reaches down. */
  shore: number;
  depth: number;
  /** Rows of height for each row of the image. */
  squash?: number;
  /** How far the image covers the water's own colour at the shore. */
  strength?: number;
  columns?: Span;
}

/** Rows sway together, a pixel at most, so that the image stays one clear shape. */
const SWAY = [0, 0, 0, 1, 1, 0, 0, 0, -1, -1, 0];
const RIPPLE = { everyRows: 4, everyColumns: 37 };

/** Mirrors what stands above the shore in water that is already painted. Lamps stay bright in it. */
export function mirror(tile: Pixels, options: Mirror): void {
  const { shore, depth, squash = 1, strength = 0.62, columns = [0, tile.width] } = options;
  const { cells, width, height } = tile;
  const clear = CLEAR;
  for (let row = 0; row < Math.min(depth, height - shore); row++) {
    const source = (shore - 1 - Math.floor(row * squash)) * width;
    if (source < 0) return;
    const nearness = row / depth;
    const share = strength * (1 - Math.floor(nearness * 3) * 0.16);
    const sway = SWAY[row % SWAY.length]! + width;
    // A few thin ripples cut the image, longer as they come nearer.
    const gap = row % RIPPLE.everyRows === RIPPLE.everyRows - 1 ? 7 + nearness * 18 : 0;
    let [image, under, blended] = [clear, clear, clear];
    for (let x = columns[0] + width; x < columns[1] + width; x++) {
      const offset = (shore + row) * width + (x % width);
      const above = cells[source + ((x + sway) % width)]!;
      const below = cells[offset]!;
      if (above === clear || below === clear) continue;
      if ((x + row * 13) % RIPPLE.everyColumns < gap) continue;
      if (above !== image || below !== under) {
        image = above;
        under = below;
        if (isGlowing(above)) blended = glow(mix(nightfall(below), above, share + 0.1));
        else blended = mix(below, above, share);
      }
      cells[offset] = blended;
    }
  }
}

const STREAK = [1, 0.7, 1.15, 0.55, 0.9, 0.4];

/** For night only: a lamp's or a window's image, as a streak that wavers and tapers over `rows`. */
export function lightOnWater(
  tile: Pixels,
  x: number,
  [top, bottom]: Span,
  width: number,
  colour: Colour = 0xffc860,
): void {
  for (let y = top; y < bottom; y++) {
    const [row, nearness] = [y - top, (y - top) / (bottom - top)];
    if (nearness > 0.45 && row % (nearness > 0.7 ? 2 : 3) === 0) continue;
    const length = Math.max(1, Math.round(width * (1 - nearness * 0.7) * STREAK[row % 6]!));
    const left = x - (length >> 1) + SWAY[(row * 2) % SWAY.length]!;
    // The fringe is rosy, since thin yellow over blue is grey.
    tile.rect(left - 1, y, length + 2, 1, glow(mix(colour, 0x502c78, 0.66)));
    tile.rect(
      left,
      y,
      length,
      1,
      glow(mix(colour, 0xa04868, 0.14 + Math.floor(nearness * 3) * 0.2)),
    );
  }
}

/** Sunlight or moonlight caught on ripples. */
export function glints(
  tile: Pixels,
  random: Random,
  night: boolean,
  count: number,
  rows: Span,
): void {
  const [bright, soft] = night ? [glow(0xb9cdf5), glow(0x4f6fb8)] : [0xf0fcff, 0xa8e0f5];
  scatter(random, count, rows, (x, y) => {
    const length = between(random, 3, 8);
    tile.rect(x, y, length, 1, soft);
    if (random() < 0.45) tile.rect(x + 1, y, length >> 1, 1, bright);
  });
}

export const ICE = [0xe0f2fc, 0xc8e6f8, 0xb0d8f4, 0xa0ccf0];
