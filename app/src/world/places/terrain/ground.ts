import { between, pickOne, seededRandom, type Random } from '@core/random';
import { CLEAR, mix, type Colour, type Ramp } from '../../pixels/colour';
import { STRIP } from '../place';
import type { Tile } from '../Tile';
import { inShade } from './daylight';
import { along, bands, fillBelow, rolling, scatter, streaks, type Span } from './land';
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

/** Grass between two rows: sunlit at the back and deeper in front, in drifts that end in blades. */
export function lawn(tile: Tile, random: Random, rows: Span, tones = turf(tile, GRASS)): void {
  const [top, bottom] = rows;
  const sunlit = mix(tones.light, tones.base, 0.5);
  bands(tile, random, rows, [tones.light, sunlit, tones.base, tones.base, tones.shade]);
  along(random, [2, 7], (x) => tile.rect(x, top - 1, between(random, 1, 3), 1, tones.light));
  const isSnow = tones === SNOW;
  scatter(random, bottom - top, [top + 3, bottom - 1], (x, y) => {
    const nearness = (y - top) / (bottom - top);
    const colour = nearness < 0.3 ? tones.base : random() < 0.55 ? tones.shade : sunlit;
    const length = between(random, 5, 9 + Math.round(nearness * 6));
    tile.rect(x, y, length, 1, colour).rect(x + 2, y + 1, length - 5, 1, colour);
    for (let blade = 1; blade < length && !isSnow; blade += between(random, 2, 3))
      tile.rect(x + blade, y - 1 - (blade % 3 ? 0 : 1), 1, 2, colour);
  });
}

/** A worn track with wandering edges and a pale crown, sunk into ground that is already painted. */
export function trail(tile: Tile, random: Random, [top, bottom]: Span, tones: Ramp): void {
  const isWide = bottom - top > 8;
  const wander = isWide ? 1.4 : 0.6;
  const [far, near] = [rolling(random, top, wander, 5), rolling(random, bottom, wander, 6)];
  const middle = (top + bottom) / 2;
  const [crown, foot] = [
    rolling(random, middle - 1.5, 1.8, 7),
    rolling(random, middle + 2, 1.8, 4),
  ];
  const worn = mix(tones.base, tones.light, 0.55);
  for (let x = 0; x < tile.width; x++) {
    const [y, end] = [far(x), near(x)];
    const [behind, before] = [tile.at(x, y - 1), tile.at(x, end)];
    tile.rect(x, y, 1, end - y, tones.base).dot(x, y, tones.shade);
    if (!isWide) continue;
    tile.rect(x, crown(x), 1, foot(x) - crown(x), worn);
    // The banks hang over the track in tufts.
    const clump = ((x >> 1) * 5 + (x >> 5) * 3) % 16;
    if (clump < 4 && behind !== CLEAR) tile.dot(x, y, behind).dot(x, y + 1, tones.shade);
    if (clump % 5 === 0 && before !== CLEAR) tile.dot(x, end - 1, before);
  }
  const inside: Span = [top + 2, bottom - 3];
  streaks(tile, random, (bottom - top) * 2, inside, [4, 11], [tones.light, worn, tones.shade]);
  scatter(random, bottom - top, inside, (x, y) => {
    const size = isWide ? between(random, 2, 3) : 2;
    tile.rect(x - 1, y + 1, size + 1, 1, tones.shade).rect(x, y, size, 1, tones.deep);
    if (isWide) tile.rect(x + 1, y - 1, size - 1, 1, tones.light).dot(x + size - 1, y, tones.shade);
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

/** The dark growth that closes the bottom of a scene, or in snow a shaded bank. */
export function verge(tile: Tile, random: Random, height: number, tones = turf(tile, GRASS)): void {
  const foot = tile.height - 1;
  const darkest = mix(tones.deep, 0x14203c, 0.42);
  if (tones === SNOW) {
    const crest = rolling(random, foot - height * 0.6, height * 0.4, 7);
    fillBelow(tile, (x) => crest(x) - 1, tile.height, SNOW.light);
    fillBelow(tile, (x) => Math.max(crest(x), crest(x - 4)), tile.height, SNOW.shade);
    fillBelow(tile, (x) => crest(x - 6) + 1, tile.height, SNOW.deep);
    fillBelow(tile, (x) => crest(x - 12) + 3, tile.height, inShade(SNOW.shade));
    return;
  }
  for (const [colour, tip, rise] of [
    [tones.deep, tones.base, height],
    [darkest, tones.shade, height - 2],
  ] as const) {
    const mounds = rolling(random, foot - rise * 0.5, rise * 0.5, 9);
    fillBelow(tile, (x) => Math.min(foot, mounds(x)), tile.height, colour);
    along(random, [2, 5], (x) => {
      const [base, tall] = [mounds(x), between(random, 1, Math.max(1, rise - 1))];
      const lean = tall > 2 ? between(random, -1, 1) : 0;
      tile.line(x, base, x + lean, base - tall, colour).dot(x + 1, base - 1, colour);
      if (tall > 1) tile.dot(x + lean, base - tall, lean > 0 ? tip : colour);
    });
  }
}

/** Drifts of flowers, one colour to each. */
function blooms(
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
