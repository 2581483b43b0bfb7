import { between, pickOne, seededRandom, type Random } from '@core/random';
import type { Colour, Ramp } from '../../pixels/colour';
import { STRIP } from '../place';
import type { Tile } from '../Tile';
import { along, bands, rolling, scatter, streaks, type Span } from './land';
import { isWinter, litter, SNOW, turf } from './seasonal';

export const GRASS: Ramp = { light: 0xa5d65c, base: 0x74bb4c, shade: 0x4f9c48, deep: 0x337a48 };
export const DIRT: Ramp = { light: 0xf3d9a0, base: 0xe2bf84, shade: 0xcba26c, deep: 0xa67f58 };
export const STONE: Ramp = { light: 0xd4d3d2, base: 0xa5a8b5, shade: 0x7c8099, deep: 0x555876 };
export const PACKED_SNOW: Ramp = {
  light: SNOW.base,
  base: 0xcadaf4,
  shade: 0xb0c4ea,
  deep: SNOW.deep,
};
const BLOSSOMS = [0xfffbea, 0xffd94a, 0xff8fab, 0xb79bf5];

export function tuft(tile: Tile, x: number, foot: number, height: number, colour: Colour): void {
  tile.rect(x, foot - height + 1, 1, height, colour);
  tile.line(x - 1, foot, x - 2, foot - height + 2, colour);
  tile.line(x + 1, foot, x + 2, foot - height + 1, colour);
}

/** Grass between two rows: sunlit at the back, deeper in front, with a ragged top. */
export function lawn(tile: Tile, random: Random, rows: Span, tones = turf(tile, GRASS)): void {
  const [top, bottom] = rows;
  bands(tile, random, rows, [tones.light, tones.base, tones.base, tones.base, tones.shade]);
  along(random, [2, 7], (x) => tile.rect(x, top - 1, between(random, 1, 3), 1, tones.light));
  scatter(random, (bottom - top) * 2, [top + 3, bottom - 1], (x, y) => {
    const colour = random() < 0.6 ? tones.shade : tones.light;
    tile
      .dot(x, y - 1, colour)
      .dot(x + 1, y, colour)
      .dot(x + 2, y - 1, colour);
  });
}

/** A worn track with wandering edges, over ground that is already painted. */
export function trail(tile: Tile, random: Random, [top, bottom]: Span, tones: Ramp): void {
  const wander = bottom - top > 8 ? 1.2 : 0.6;
  const [far, near] = [rolling(random, top, wander, 5), rolling(random, bottom, wander, 6)];
  for (let x = 0; x < tile.width; x++) {
    const y = far(x);
    tile.rect(x, y, 1, near(x) - y, tones.base).dot(x, y, tones.shade);
  }
  const inside: Span = [top + 2, bottom - 2];
  streaks(
    tile,
    random,
    (bottom - top) * 4,
    inside,
    [3, 9],
    [tones.light, tones.light, tones.shade],
  );
  scatter(random, bottom - top, inside, (x, y) => {
    tile.rect(x, y, 2, 1, tones.deep).rect(x, y - 1, 2, 1, tones.light);
  });
}

/** A track through grass in a land with cold winters, strewn with what the season drops. */
export function meadow(tile: Tile, random: Random, earth = DIRT, grass = GRASS): void {
  const [rows, track]: Span[] =
    tile.height > STRIP.height
      ? [
          [92, 120],
          [101, 114],
        ]
      : [
          [36, 44],
          [39, 43],
        ];
  const [top, bottom] = rows!;
  lawn(tile, random, rows!, turf(tile, grass));
  trail(tile, random, track!, isWinter(tile) ? PACKED_SNOW : earth);
  litter(tile, (bottom - top) * 6, [top + 2, bottom - 2]);
}

/** The dark blades that close the bottom of a scene. */
export function verge(tile: Tile, random: Random, height: number, tones = turf(tile, GRASS)): void {
  const foot = tile.height - 1;
  along(random, [7, 16], (x) => tuft(tile, x, foot - 1, between(random, 2, height), tones.shade));
  along(random, [4, 12], (x) => tuft(tile, x, foot, between(random, 2, height), tones.deep));
  tile.rect(0, foot, tile.width, 1, tones.deep);
}

/** Drifts of flowers, one colour to each. */
export function blooms(
  tile: Tile,
  drifts: number,
  rows: Span,
  colours: readonly Colour[] = BLOSSOMS,
): void {
  const random = seededRandom(rows[0] + drifts);
  scatter(random, drifts, rows, (x, y) => {
    const colour = pickOne(random, colours);
    tile
      .rect(x - 1, y, 3, 1, colour)
      .rect(x, y - 1, 1, 3, colour)
      .dot(x, y, 0xf5a623);
    tile.dot(x + between(random, 3, 5), y + 1, colour).dot(x - between(random, 3, 6), y, colour);
  });
}

const IN_FLOWER = { spring: 3, summer: 1, autumn: 0, winter: 0 };

/** As many `drifts` in summer, more in spring, and none for the rest of the year. */
export function flowers(tile: Tile, drifts: number, rows: Span, colours?: readonly Colour[]): void {
  blooms(tile, drifts * IN_FLOWER[tile.season], rows, colours);
}

/** Flowers in clumps of one colour. */
export function flowerBeds(
  tile: Tile,
  count: number,
  rows: Span,
  colours: readonly Colour[],
): void {
  const random = seededRandom(count + rows[0]);
  scatter(random, count, rows, (x, y) => {
    const [colour, reach] = [pickOne(random, colours), between(random, 4, 9)];
    tile.oval(x, y + 1, reach, 1, GRASS.shade);
    for (let left = x - reach + 1; left < x + reach; left += 4) {
      const top = y - between(random, 0, 2);
      tile
        .rect(left - 1, top, 3, 1, colour)
        .rect(left, top - 1, 1, 3, colour)
        .dot(left, top, 0xfffbea);
    }
  });
}
