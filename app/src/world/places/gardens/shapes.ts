// Flat shapes, and the shade that falls across them.
import type { Colour } from '../../pixels/colour';
import type { Pixels } from '../../pixels/Pixels';
import { shade } from '../terrain/daylight';

/** Corners as x, y, x, y. No row may cross the shape twice. */
export type Outline = readonly number[];

/** Lets a building be drawn in its own measures. */
export const moved = (x: number, y: number, outline: Outline): Outline =>
  outline.map((measure, index) => measure + (index % 2 ? y : x));

function eachRow(outline: Outline, visit: (left: number, y: number, width: number) => void): void {
  const rows = outline.filter((_, index) => index % 2);
  for (let y = Math.ceil(Math.min(...rows)), last = Math.max(...rows); y <= last; y++) {
    let left = Infinity;
    let right = -Infinity;
    for (let at = 0; at < outline.length; at += 2) {
      const next = (at + 2) % outline.length;
      const share = (y - outline[at + 1]!) / (outline[next + 1]! - outline[at + 1]!);
      if (!(share >= 0 && share <= 1)) continue;
      const x = Math.round(outline[at]! + (outline[next]! - outline[at]!) * share);
      if (x < left) left = x;
      if (x > right) right = x;
    }
    if (right >= left) visit(left, y, right - left + 1);
  }
}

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
