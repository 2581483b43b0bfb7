// For places that are lit all over, by many lamps: the light is drawn first, as a map of its own.
import { channels, glow, isGlowing, rgb, type Colour } from '../../pixels/colour';
import { Pixels } from '../../pixels/Pixels';
import type { Light } from '../terrain/lights';
import type { Tile } from '../Tile';

/** A light under which black is seen as `black`, and white as `white`. */
export function graded(black: Colour, white: Colour, glows = true): Light {
  const [[r0, g0, b0], [r1, g1, b1]] = [channels(black), channels(white)];
  return (colour) => {
    if (isGlowing(colour)) return colour;
    const [red, green, blue] = channels(colour);
    const lit = rgb(
      r0 + ((r1 - r0) * red) / 255,
      g0 + ((g1 - g0) * green) / 255,
      b0 + ((b1 - b0) * blue) / 255,
    );
    return glows ? glow(lit) : lit;
  };
}

/** Each of its cells is the number of a light. Where it is clear, the tile is left alone. */
export const lightMapOf = ({ width, height }: Tile): Pixels => new Pixels(width, height, true);

/** Puts each painted cell under the one of `lights` that the map names. */
export function applyLightMap({ cells }: Tile, map: Pixels, lights: readonly Light[]): void {
  const levels = map.cells;
  const known = lights.map(() => new Map<Colour, Colour>());
  for (let start = 0, end = 0, size = cells.length; start < size; start = end) {
    const colour = cells[start]!;
    const level = levels[start]!;
    if (isGlowing(colour)) {
      while (++end < size && cells[end] === colour);
      continue;
    }
    while (++end < size && cells[end] === colour && levels[end] === level);
    if (level < 0) continue;
    let lit = known[level]!.get(colour);
    if (lit === undefined) known[level]!.set(colour, (lit = lights[level]!(colour)));
    if (end - start > 8) cells.fill(lit, start, end);
    else for (let offset = start; offset < end; offset++) cells[offset] = lit;
  }
}

export type Pool = readonly [x: number, y: number, radiusX: number, radiusY: number];

/** Rings of light, each a level brighter than the last and `sizes` of the whole pool. */
export function poolsOfLight(
  map: Pixels,
  pools: readonly Pool[],
  firstLevel: number,
  sizes: readonly number[],
): void {
  sizes.forEach((size, ring) => {
    for (const [x, y, radiusX, radiusY] of pools)
      map.oval(x, y, Math.round(radiusX * size), Math.round(radiusY * size), firstLevel + ring);
  });
}

/** A four-sided shaft, from one row's span down to another's. */
export function shaft(
  picture: Pixels,
  [top, topLeft, topRight]: readonly [number, number, number],
  [bottom, bottomLeft, bottomRight]: readonly [number, number, number],
  colour: Colour,
): void {
  for (let y = top; y <= bottom; y++) {
    const share = (y - top) / (bottom - top);
    const left = Math.round(topLeft + (bottomLeft - topLeft) * share);
    picture.rect(
      left,
      y,
      Math.round(topRight + (bottomRight - topRight) * share) - left,
      1,
      colour,
    );
  }
}
