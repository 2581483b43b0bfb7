// The lake, the range that it mirrors, and its near shore.
import { between, seededRandom, type Random } from '@core/random';
import type { Season } from '@core/seasons';
import { channels, CLEAR, glow, isGlowing, mix, type Colour, type Ramp } from '../../pixels/colour';
import { along, bands, rolling, scatter, type Span } from '../terrain/land';
import { isWinter, SNOW } from '../terrain/seasonal';
import { pineLine } from '../terrain/trees';

import type { Tile } from '../Tile';
import { massif, MOONLIT_RANGE, type RangeTones } from './massif';
import { through } from '../terrain/contours';
import { GRANITE } from './undergrowth';

const RANGE: RangeTones = {
  rock: [0xb0a8dc, 0x8488cc, 0x5468b8, 0x40509c],
  snow: [0xfffcf4, 0xd4d8f8, 0x94a8e8, 0x8494d0],
  haze: 0x78b0e4,
};
const SNOW_LINE: Record<Season, number> = { spring: 35, summer: 28, autumn: 31, winter: 42 };
/** From the far shore to the near one. */
const LAKE: Record<Season, Colour[]> = {
  spring: [0xc8f0ec, 0x88dce4, 0x50c0dc, 0x38a4d0],
  summer: [0x90ece8, 0x58d4e0, 0x34b8d8, 0x2498cc],
  autumn: [0xf8ccb8, 0xc4c0dc, 0x78a8dc, 0x4c88cc],
  winter: [0xd8f0fc, 0xc0e8fc, 0xa4d8f8, 0x88c4f0],
};
const STARLIT_LAKE = [0x4c98b4, 0x3c80ac, 0x306ca0, 0x285894].map(glow);

const watersOf = ({ season, night }: Tile): Colour[] => (night ? STARLIT_LAKE : LAKE[season]);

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
  { ridge: [92, 25, 108, 16, 114, 15, 124, 9, 128, 9, 138, 17, 158, 25], spine: [10, 126, 15, 123, 26, 127] },
  { ridge: [146, 25, 164, 17, 172, 15, 196, 25], spine: [15, 171, 26, 167] },
  { ridge: [186, 25, 204, 14, 210, 13, 219, 7, 223, 7, 234, 16, 258, 25], spine: [8, 221, 13, 218, 26, 223] },
  { ridge: [40, 25, 58, 12, 63, 10, 72, 17, 96, 25], spine: [10, 62, 17, 60, 26, 65] },
  { ridge: [-4, 25, 12, 15, 18, 11, 23, 12, 33, 3, 36, 4, 44, 13, 66, 25], spine: [3, 34, 10, 32, 16, 35, 26, 31] },
], 26);

/** The far shore's woods, from its sunlit trees to its darkest. */
function woodsOf(tile: Tile): Omit<Ramp, 'deep'> {
  if (isWinter(tile)) return { light: 0x245078, base: 0x5478b8, shade: 0x245078 };
  const light = tile.season === 'autumn' ? 0xb09848 : 0x489c74;
  return { light, base: 0x4c94a8, shade: 0x246c70 };
}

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
    for (let x = 0, above = CLEAR, below = CLEAR; x < width; x++) {
      const colour = cells[source + x]!;
      if (colour === CLEAR) continue;
      if (colour !== above) below = seen((above = colour));
      cells[y * width + x] = below;
    }
  }
}

function stillWater(tile: Tile, random: Random, rows: Span, squash: number): void {
  const [shore, foot] = rows;
  const waters = watersOf(tile);
  stillImage(tile, rows, squash, (colour) => {
    if (isGlowing(colour))
      return glow(mix(colour, 0x204880, channels(colour)[1] > 150 ? 0.3 : 0.55));
    return channels(colour)[1] > 200 ? mix(colour, 0x58a8ff, 0.3) : mix(colour, 0x1880c0, 0.42);
  });
  tile.rect(0, shore, tile.width, 1, isWinter(tile) ? SNOW.shade : waters[1]!);
  for (let y = shore + 6; y < foot - 4; y += 7) {
    const ripple = waters[Math.max(1, Math.floor(((y - shore) * 4) / (foot - shore)))]!;
    along(random, [40, 70], (x) => tile.rect(x + y * 13, y, between(random, 9, 18), 1, ripple));
  }
}

/** The slanting gleams that tell ice from water. */
function gleams(tile: Tile, [top, bottom]: Span): void {
  const random = seededRandom(top);
  const gleam = tile.night ? glow(0x6c9cd8) : 0xf0fcff;
  const length = (bottom - top) >> 2;
  along(random, [34, 60], (x) => {
    const y = between(random, top, bottom - length);
    tile.line(x, y, x - length * 2, y + length, gleam);
    tile.line(x + 3, y + 1, x + 5 - length * 2, y + length, gleam);
  });
}

export function wideLake(tile: Tile, random: Random): void {
  const { light, base, shade } = woodsOf(tile);
  const snowLine = SNOW_LINE[tile.season];
  const slopes = through([
    0, 47, 24, 54, 50, 55, 84, 44, 110, 44, 150, 53, 190, 54, 230, 46, 256, 47,
  ]);
  stageRange(tile, tile.night ? MOONLIT_RANGE : RANGE, snowLine);
  pineLine(tile, random, (x) => slopes(x % tile.width), 58, [3, 5], base);
  pineLine(tile, random, rolling(random, 57, 1.5, 3), 58, [4, 8], shade, light);
  bands(tile, random, [58, 97], watersOf(tile));
  stillWater(tile, random, [58, 97], 2.2);
  if (isWinter(tile)) gleams(tile, [78, 94]);
}

export function narrowLake(tile: Tile, random: Random): void {
  const { light, shade } = woodsOf(tile);
  const snowLine = SNOW_LINE[tile.season] * 0.42;
  stripRange(tile, tile.night ? MOONLIT_RANGE : RANGE, snowLine);
  pineLine(tile, random, rolling(random, 25, 1.5, 4), 26, [2, 5], shade, light);
  bands(tile, random, [26, 38], watersOf(tile));
  stillWater(tile, random, [26, 38], 2.4);
}

/** Mirrors what stands in the lake on a nearer layer, until ripples fray the image. */
export function reflectInLake(tile: Tile, rows: Span): void {
  const frozen = isWinter(tile);
  const [gloom, pale, timber] = frozen
    ? [0x80b0e0, 0xa8d0f4, 0x80a0d8]
    : [0x1c7498, 0x2c88a8, 0x3c6c9c];
  stillImage(tile, rows, 2, (colour) => {
    const [red, green] = channels(colour);
    return red > green + 30 ? timber : green > 150 ? pale : gloom;
  });
  if (frozen) return;
  const [shore, foot] = rows;
  const random = seededRandom(shore);
  for (let y = foot - 1, gap = 16; y > shore + (foot - shore) * 0.55; y -= 2, gap *= 0.55)
    along(random, [14, 24], (x) => tile.rect(x + y * 7, y, gap, 1, CLEAR));
}

/** The rings round something that floats or wades, and is `width` wide. */
export function wake(tile: Tile, x: number, y: number, width: number): void {
  const [, bright] = watersOf(tile);
  const foam = tile.night ? bright! : 0xd8fcfc;
  tile.rect(x, y + 1, width, 1, 0x206898).rect(x + 3, y + 2, width - 6, 1, 0x206898);
  tile.rect(x - 3, y, 4, 1, foam).rect(x + width - 1, y, 5, 1, foam);
  tile.rect(x + 1, y + 1, width * 0.3, 1, foam).rect(x + width * 0.6, y + 1, width * 0.3, 1, foam);
}

/** Cuts coves into the meadow's far edge, and lines them with shingle. */
export function shingleShore(tile: Tile, random: Random): void {
  const edge = through([0, 95, 8, 97, 60, 96, 110, 96, 140, 94, 165, 91, 240, 91, 256, 95]);
  const [foam, wet, dry] = isWinter(tile)
    ? [SNOW.deep, SNOW.light, SNOW.base]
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
