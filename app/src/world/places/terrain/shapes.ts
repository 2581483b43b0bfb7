// Flat shapes, and the shade that falls across them.
import type { Colour } from '../../pixels/colour';
import type { Pixels } from '../../pixels/Pixels';
import { shade } from './daylight';

/** Corners as x, y, x, y. `fill` and `shadeShape` bridge any gap within a row. */
export type Outline = readonly number[];

/** Lets a building be drawn in its own measures. */
export const moved = (x: number, y: number, outline: Outline): Outline =>
  outline.map((measure, index) => measure + (index % 2 ? y : x));

/** Where the outline crosses each row, from left to right, measured `drop` below the row's top. */
export function crossingsOf(outline: Outline, drop: number): Map<number, number[]> {
  const rows = new Map<number, number[]>();
  for (let at = 0; at < outline.length; at += 2) {
    const next = (at + 2) % outline.length;
    const [x1, y1, x2, y2] = [outline[at]!, outline[at + 1]!, outline[next]!, outline[next + 1]!];
    if (y1 === y2) continue;
    for (let y = Math.ceil(Math.min(y1, y2) - drop); y + drop <= Math.max(y1, y2); y++) {
      if (!rows.has(y)) rows.set(y, []);
      rows.get(y)!.push(Math.round(x1 + ((x2 - x1) * (y + drop - y1)) / (y2 - y1)));
    }
  }
  rows.forEach((row) => row.sort((a, b) => a - b));
  return rows;
}

const eachRow = (outline: Outline, visit: (left: number, y: number, width: number) => void): void =>
  crossingsOf(outline, 0).forEach((row, y) => visit(row[0]!, y, row.at(-1)! - row[0]! + 1));

/** One colour, or one for each pixel. */
export type Surface = Colour | ((x: number, y: number) => Colour);

export function fill(tile: Pixels, outline: Outline, surface: Surface): void {
  eachRow(outline, (left, y, width) => {
    if (typeof surface === 'number') tile.rect(left, y, width, 1, surface);
    else for (let x = left; x < left + width; x++) tile.dot(x, y, surface(x, y));
  });
}

/** A line through the corners, left open. */
export function trace(tile: Pixels, path: Outline, colour: Colour): void {
  for (let at = 2; at < path.length; at += 2)
    tile.line(path[at - 2]!, path[at - 1]!, path[at]!, path[at + 1]!, colour);
}

export const shadeShape = (tile: Pixels, outline: Outline): void =>
  eachRow(outline, (left, y, width) => shade(tile, left, y, width));

export type Oval = readonly [x: number, y: number, radiusX: number, radiusY: number];

/** With `fray`, every other row slips sideways, as the shade of leaves does. */
export function shadeOval(tile: Pixels, [x, y, radiusX, radiusY]: Oval, fray = 0): void {
  for (let row = -radiusY; row <= radiusY; row++) {
    const reach = Math.round(radiusX * Math.sqrt(1 - (row / (radiusY + 0.5)) ** 2));
    shade(tile, x - reach + (row & 1) * fray, y + row, reach * 2 + 1);
  }
}
