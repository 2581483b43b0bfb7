// Large things are drawn as flat shapes, which is shorter than rows of letters and suits any size.
import { CLEAR, isGlowing, mix, type Colour, type Ramp } from '../../pixels/colour';
import { Pixels, type Palette } from '../../pixels/Pixels';
import type { Tile } from '../Tile';
import { withShadow } from './daylight';
import { crossingsOf } from './shapes';

type Point = [x: number, y: number];

/** A material's four tones as the letters `l`, `b`, `s` and `d`. */
export const lettered = ({ light, base, shade, deep }: Ramp): Palette => ({
  l: light,
  b: base,
  s: shade,
  d: deep,
});

function polygon(picture: Pixels, corners: Point[], colour: Colour, inlaid: boolean): void {
  const { cells, width, height } = picture;
  crossingsOf(corners.flat(), 0.5).forEach((row, y) => {
    if (y < 0 || y >= height) return;
    for (let pair = 0; pair < row.length; pair += 2) {
      const end = y * width + Math.min(width, row[pair + 1]!);
      for (let at = y * width + Math.max(0, row[pair]!); at < end; at++)
        if (!inlaid || cells[at] !== CLEAR) cells[at] = colour;
    }
  });
}

/**
 * The first line is the size. Each other line is a shape: a palette letter (a dot clears), a mark,
 * and `x,y` pairs. With no mark the pairs are a polygon's corners, and `+` keeps that polygon inside
 * what is already drawn. `/` joins them with a line, `#` takes the corners and sizes of boxes, and
 * `@` the centres and radii of ovals.
 */
export function carve(drawing: string, palette: Palette, size = 1): Pixels {
  const [extent, ...shapes] = drawing
    .trim()
    .split('\n')
    .map((line) => line.trim().split(' '));
  const pointOf = (pair: string): Point => {
    const comma = pair.indexOf(',');
    return [Math.round(+pair.slice(0, comma) * size), Math.round(+pair.slice(comma + 1) * size)];
  };
  const picture = new Pixels(...pointOf(extent![0]!));
  for (const [brush, ...pairs] of shapes) {
    const [colour, mark, points] = [palette[brush![0]!] ?? CLEAR, brush![1], pairs.map(pointOf)];
    if (!mark || mark === '+') polygon(picture, points, colour, mark === '+');
    else
      for (let at = 1; at < points.length; at += mark === '/' ? 1 : 2) {
        const paint = mark === '/' ? 'line' : mark === '#' ? 'rect' : 'oval';
        picture[paint](...points[at - 1]!, ...points[at]!, colour);
      }
  }
  return picture;
}

/** Darkens a picture's rim, most on the side away from the sun, so that it stands clear of the land. */
export function edged(picture: Pixels, ink: Colour): Pixels {
  const { cells, width } = picture;
  const isOpen = (at: number): boolean => (cells[at] ?? CLEAR) === CLEAR;
  const inked = new Map<number, Colour>();
  for (let at = 0; at < cells.length; at++) {
    const colour = cells[at]!;
    if (colour === CLEAR || isGlowing(colour)) continue;
    const isShaded = at % width === 0 || isOpen(at - 1) || isOpen(at + width);
    if (!isShaded && (at + 1) % width && !isOpen(at + 1) && !isOpen(at - width)) continue;
    const key = isShaded ? colour : -colour;
    if (!inked.has(key)) inked.set(key, mix(colour, ink, isShaded ? 0.6 : 0.42));
    cells[at] = inked.get(key)!;
  }
  return picture;
}

/** A copy with a line round it, and so two pixels wider and taller. The line takes the hue beside it. */
export function outlined(picture: Pixels, ink: Colour = 0x241830, share = 0.72): Pixels {
  const line = picture.recoloured((colour) => mix(colour, ink, share));
  const framed = new Pixels(picture.width + 2, picture.height + 2);
  return framed
    .draw(1, 0, line)
    .draw(0, 1, line)
    .draw(2, 1, line)
    .draw(1, 2, line)
    .draw(1, 1, picture);
}

/** Stands a picture on row `foot`, with its shadow by day. */
export function standUp(tile: Tile, x: number, foot: number, picture: Pixels): void {
  const paint = (): void => void tile.draw(x, foot - picture.height + 1, picture);
  if (tile.night) paint();
  else withShadow(tile, foot, paint);
}
