// Ground and hills. Every shape repeats with the tile, so no seam shows.
import { between, pickOne, type Random } from '@core/random';
import { CLEAR, type Colour } from '../../pixels/colour';
import type { Pixels } from '../../pixels/Pixels';
import { TILE_WIDTH } from '../place';

/** The row of a skyline or an edge at each column. */
export type Contour = (x: number) => number;
export type Span = readonly [from: number, to: number];

/** A smooth line around row `y` with `humps` rises to the tile. */
export function rolling(random: Random, y: number, rise: number, humps: number): Contour {
  const turn = (2 * Math.PI) / TILE_WIDTH;
  const [first, second] = [random() * 7, random() * 7];
  return (x) =>
    Math.round(
      y +
        rise * 0.75 * Math.sin(x * turn * humps + first) +
        rise * 0.3 * Math.sin(x * turn * (humps * 2 + 1) + second),
    );
}

export function fillBelow(tile: Pixels, contour: Contour, bottom: number, colour: Colour): void {
  for (let x = 0; x < tile.width; x++) {
    const top = contour(x);
    tile.rect(x, top, 1, bottom - top, colour);
  }
}

/** Hills whose slopes catch the light where they face right. */
export function hills(
  tile: Pixels,
  contour: Contour,
  bottom: number,
  light: Colour,
  base: Colour,
): void {
  fillBelow(tile, contour, bottom, base);
  for (let x = 0; x < tile.width; x++) {
    const facing = contour(x + 9) + contour(x + 5) - contour(x - 1) - contour(x - 5);
    tile.rect(x, contour(x), 1, Math.max(1, Math.min(5, 2 + Math.round(facing / 2))), light);
  }
}

/** Calls `place` all along the tile, a random `gap` apart. */
export function along(random: Random, gap: Span, place: (x: number) => void): void {
  // Rows of different things start at different columns, or they would line up into a seam.
  for (let x = 0; x < TILE_WIDTH; x += between(random, ...gap)) place(x + gap[1]);
}

/** Calls `place` at `count` random spots between two rows. */
export function scatter(
  random: Random,
  count: number,
  rows: Span,
  place: (x: number, y: number) => void,
): void {
  for (let done = 0; done < count; done++) {
    place(between(random, 0, TILE_WIDTH - 1), between(random, ...rows));
  }
}

/** Short level strokes over what is already painted: ripples, ruts, wind marks. */
export function streaks(
  tile: Pixels,
  random: Random,
  count: number,
  rows: Span,
  length: Span,
  colours: readonly Colour[],
): void {
  scatter(random, count, rows, (x, y) => {
    const colour = pickOne(random, colours);
    for (let column = x + between(random, ...length); column > x; column--) {
      if (tile.at(column, y) !== CLEAR) tile.dot(column, y, colour);
    }
  });
}

/** Even level bands between two rows, each broken into the one above by loose strokes. */
export function bands(
  tile: Pixels,
  random: Random,
  [top, bottom]: Span,
  colours: readonly Colour[],
): void {
  colours.forEach((colour, index) => {
    const y = top + Math.round(((bottom - top) * index) / colours.length);
    tile.rect(0, y, tile.width, bottom - y, colour);
    if (index === 0) return;
    along(random, [9, 20], (x) => tile.rect(x, y - 1, between(random, 3, 10), 1, colour));
    along(random, [14, 30], (x) => tile.rect(x, y, between(random, 2, 6), 1, colours[index - 1]!));
  });
}
