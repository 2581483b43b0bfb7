// Shadow and haze, laid over what is already painted. The sun is at the upper right.
import { channels, CLEAR, isGlowing, mix, rgb, type Colour } from '../../pixels/colour';
import type { Pixels } from '../../pixels/Pixels';
import { STRIP } from '../place';
import type { Span } from './land';

/** Only the sky lights a shadow, so it is bluer as well as darker. */
export function inShade(colour: Colour): Colour {
  const [red, green, blue] = channels(colour);
  // Warm ground keeps its red, or it would turn grey.
  const warmth = Math.max(0, Math.min(30, red - green));
  return rgb(red * 0.7 + warmth * 0.6, green * 0.75, blue * 0.76 + 24 - warmth * 0.2);
}

const shadesOn = new WeakMap<Pixels, Map<Colour, Colour>>();

/** Puts a box in shadow. Where shadows cross, they grow no darker. */
export function shade(tile: Pixels, x: number, y: number, width: number, height = 1): void {
  if (!shadesOn.has(tile)) shadesOn.set(tile, new Map());
  const known = shadesOn.get(tile)!;
  for (let row = y; row < y + height; row++) {
    for (let column = x; column < x + width; column++) {
      const colour = tile.at(column, row);
      if (isGlowing(colour)) continue;
      if (!known.has(colour)) {
        const shaded = inShade(colour);
        known.set(colour, shaded).set(shaded, shaded);
      }
      tile.dot(column, row, known.get(colour)!);
    }
  }
}

/** The shadow under something that stands on row `foot`. Paint the thing afterwards. */
export function contactShade(tile: Pixels, x: number, foot: number, radius: number): void {
  const depth = Math.min(4, Math.ceil(radius / 5));
  for (let row = 0; row <= depth; row++) {
    const half = Math.round(radius * Math.sqrt(1 - ((row - depth * 0.35) / (depth * 0.8)) ** 2));
    shade(tile, x - half - row * 2, foot + row, half * 2);
  }
}

/**
 * Runs `paint`, whose things stand on row `foot`, and lays their outline on the ground toward the
 * lower left. `length` is the rows of shadow for each row of height.
 */
export function withShadow(tile: Pixels, foot: number, paint: () => void, length = 0.2): void {
  const before = tile.cells.slice();
  paint();
  const { cells, width, height } = tile;
  const slant = height > STRIP.height ? 2 : 3;
  for (let row = foot + 1; row < height; row++) {
    const source = foot - Math.round((row - foot - 0.7) / length);
    if (source < 0) break;
    for (let x = 0; x < width; x++) {
      if (cells[source * width + x] === before[source * width + x]) continue;
      const column = x - (row - foot) * slant + 1;
      // A step or a root that reaches past the foot stays lit.
      const offset = row * width + ((column + width) % width);
      if (cells[offset] === before[offset]) shade(tile, column, row, 1);
    }
  }
}

const HAZE_STEPS = 4;

/** Mist that thickens in steps from the first of `rows`, to `share` of `colour` at the last. */
export function haze(tile: Pixels, [top, bottom]: Span, colour: Colour, share = 0.55): void {
  const { cells, width } = tile;
  const steps = Array.from({ length: HAZE_STEPS }, () => new Map<Colour, Colour>());
  for (let y = Math.max(0, top); y < Math.min(bottom, tile.height); y++) {
    const step = Math.floor(((y - top) * HAZE_STEPS) / (bottom - top));
    const known = steps[step]!;
    let [previous, hazed] = [CLEAR, CLEAR];
    for (let offset = y * width, end = offset + width; offset < end; offset++) {
      if (cells[offset] !== previous) {
        previous = cells[offset]!;
        hazed = isGlowing(previous)
          ? previous
          : (known.get(previous) ?? mix(previous, colour, (share * (step + 1)) / HAZE_STEPS));
        known.set(previous, hazed);
      }
      cells[offset] = hazed;
    }
  }
}
