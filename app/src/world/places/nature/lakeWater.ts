// The lake, the range that it mirrors, and its near shore.
import { between, seededRandom, type Random } from '@core/random';
import type { Season } from '@core/seasons';
import { channels, CLEAR, glow, isGlowing, mix, type Colour } from '../../pixels/colour';
import { along, bands, rolling, scatter, streaks, type Span } from '../terrain/land';
import { nightfall } from '../terrain/nightfall';
import { isWinter, SNOW } from '../terrain/seasonal';
import { pineLine } from '../terrain/trees';

import type { Tile } from '../Tile';
import { massif, MOONLIT_RANGE, type RangeTones } from './massif';
import { through } from '../terrain/contours';
import { GRANITE } from './undergrowth';

const RANGE: RangeTones = {
  rock: [0xc4b4d8, 0x9894cc, 0x6478bc, 0x4c60a8],
  snow: [0xfffcf4, 0xdcdcf4, 0x90a4e0, 0x8494d0],
  haze: 0x88b8e8,
};
const SNOW_LINE: Record<Season, number> = { spring: 33, summer: 26, autumn: 29, winter: 36 };
const LAKE: Record<Season, Colour[]> = {
  spring: [0x8ce0e4, 0x60ccdc, 0x44b4d4, 0x3498c4],
  summer: [0x70dce0, 0x40c4d8, 0x28a4cc, 0x2084bc],
  autumn: [0x9cccd0, 0x64acc4, 0x448cb4, 0x346ca0],
  winter: [0xb8dcf4, 0x98c8f0, 0x7cb4e8, 0x68a0dc],
};

// prettier-ignore
const stageRange = massif([
  { ridge: [96, 54, 118, 41, 126, 39, 136, 33, 142, 34, 156, 43, 176, 54], spine: [33, 138, 42, 135, 58, 140] },
  { ridge: [160, 54, 178, 43, 188, 38, 196, 39, 220, 54], spine: [38, 190, 46, 187, 58, 192] },
  { ridge: [196, 54, 214, 38, 222, 28, 240, 25, 246, 31, 270, 50], spine: [25, 238, 34, 228, 44, 231, 58, 224] },
  { ridge: [40, 50, 58, 30, 66, 22, 70, 23, 78, 33, 86, 36, 112, 54], spine: [22, 67, 32, 65, 42, 70, 58, 66] },
  { ridge: [-14, 52, 2, 38, 10, 27, 15, 24, 20, 26, 28, 16, 35, 9, 38, 10, 44, 19, 49, 21, 58, 35, 82, 54], spine: [9, 35, 18, 33, 27, 37, 40, 29, 58, 35] },
], 58);

// prettier-ignore
const stripRange = massif([
  { ridge: [96, 26, 120, 16, 128, 14, 156, 26], spine: [14, 127, 27, 124] },
  { ridge: [186, 26, 208, 15, 220, 13, 248, 26], spine: [13, 219, 27, 212] },
  { ridge: [40, 26, 62, 14, 66, 14, 92, 26], spine: [14, 64, 27, 66] },
  { ridge: [0, 26, 18, 16, 24, 15, 34, 8, 42, 14, 66, 26], spine: [8, 34, 15, 32, 27, 36] },
], 27);

/** The lake is still, so its image only shivers: by a pixel, every few rows. */
const SHIVER = [0, 0, 0, 1, 1, 0, 0, -1];

/** Lays the image of all above `shore` below it, in the colours that `seen` gives. */
function stillImage(
  { cells, width }: Tile,
  [shore, foot]: Span,
  squash: number,
  seen: (colour: Colour) => Colour,
): void {
  for (let y = shore; y < foot; y++) {
    const source = (shore - 1 - Math.floor((y - shore) * squash)) * width;
    if (source < 0) return;
    const shiver = SHIVER[(y - shore) % SHIVER.length]! + width;
    for (let x = 0, above = CLEAR, below = CLEAR; x < width; x++) {
      const colour = cells[source + ((x + shiver) % width)]!;
      if (colour === CLEAR) continue;
      if (colour !== above) below = seen((above = colour));
      cells[y * width + x] = below;
    }
  }
}

/** `colour` as water of a `tint` gives it back. What is lit already keeps its own light. */
const inWater = (colour: Colour, tint: Colour, share: number): Colour =>
  isGlowing(colour) ? glow(mix(colour, nightfall(tint), share)) : mix(colour, tint, share);

function openWater(tile: Tile, random: Random, rows: Span, squash: number): void {
  const [shore, foot] = rows;
  const tones = LAKE[tile.season];
  bands(tile, random, rows, tones);
  stillImage(tile, rows, squash, (colour) =>
    inWater(colour, tones[3]!, isWinter(tile) ? 0.42 : 0.32),
  );
  const gleam = isWinter(tile) ? SNOW.base : 0xb8ecf0;
  along(random, [10, 24], (x) => tile.rect(x, shore, between(random, 8, 18), 1, gleam));
  streaks(tile, random, (foot - shore) * 0.6, [shore + 6, foot - 3], [5, 14], tones.slice(0, 2));
}

function farWoods(tile: Tile): readonly [far: Colour, near: Colour, lit: Colour] {
  if (isWinter(tile)) return [0x7890c0, 0x48649c, 0x48649c];
  return [0x5c9cb0, 0x307880, tile.season === 'autumn' ? 0xe0a048 : 0x54a080];
}

export function wideLake(tile: Tile, random: Random): void {
  const [far, near, lit] = farWoods(tile);
  const slopes = through([
    0, 49, 24, 55, 50, 55, 84, 44, 110, 44, 150, 54, 190, 55, 230, 48, 256, 49,
  ]);
  stageRange(tile, tile.night ? MOONLIT_RANGE : RANGE, SNOW_LINE[tile.season]);
  pineLine(tile, random, (x) => slopes(x % tile.width), 58, [2, 4], far);
  pineLine(tile, random, rolling(random, 56, 1.5, 3), 58, [2, 5], near, lit);
  openWater(tile, random, [58, 97], 1.7);
}

export function narrowLake(tile: Tile, random: Random): void {
  const [, near, lit] = farWoods(tile);
  stripRange(tile, tile.night ? MOONLIT_RANGE : RANGE, SNOW_LINE[tile.season] * 0.55);
  pineLine(tile, random, rolling(random, 26, 1, 4), 27, [1, 3], near, lit);
  openWater(tile, random, [27, 38], 1.8);
}

/** Mirrors what stands in the lake on a nearer layer, as a dark shape that keeps a hint of its colours. */
export function reflectInLake(tile: Tile, rows: Span): void {
  const water = LAKE[tile.season][3]!;
  const gloom = mix(water, 0x10305c, isWinter(tile) ? 0.4 : 0.75);
  // Timber mixed straight into blue would be grey, so most of the image is only its light and dark.
  stillImage(tile, rows, 2, (colour) =>
    mix(mix(gloom, water, channels(colour)[1] / 255), colour, 0.2),
  );
}

/** For night only: the long, broken streak that a lamp at `x` lays on the water. */
export function lampStreak(tile: Tile, x: number, [top, bottom]: Span): void {
  const random = seededRandom(x);
  for (let y = top; y < bottom; y += 2) {
    const fading = (y - top) / (bottom - top);
    const half = between(random, 1, 2) + (fading > 0.2 && fading < 0.7 ? 1 : 0);
    const left = x + between(random, -1, 1) - half;
    tile.rect(left - 1, y, half * 2 + 2, 1, glow(0x9c6858));
    if (fading < 0.8) tile.rect(left, y, half * 2, 1, glow(fading < 0.5 ? 0xeec060 : 0xd89050));
  }
}

/** Cuts coves into the meadow's far edge, and lines them with shingle. */
export function shingleShore(tile: Tile, random: Random): void {
  const edge = through([0, 94, 14, 95, 60, 96, 110, 96, 140, 94, 165, 91, 240, 91, 256, 94]);
  const [foam, wet, dry] = isWinter(tile)
    ? [SNOW.light, SNOW.light, SNOW.base]
    : [0xe0fcf8, 0xb09c88, 0xe8d4ac];
  for (let x = 0; x < tile.width; x++) {
    const y = edge(x);
    tile
      .rect(x, 86, 1, y - 86, CLEAR)
      .dot(x, y, wet)
      .rect(x, y + 1, 1, 2, dry);
    if (x % 29 < 20) tile.dot(x, y - 1, foam);
  }
  scatter(random, 12, [1, 2], (x, down) =>
    tile
      .rect(x, edge(x) + down, 3, 1, GRANITE.shade)
      .rect(x + 1, edge(x) + down - 1, 2, 1, GRANITE.light),
  );
}
