import { seededRandom } from '@core/random';
import { glow, isGlowing, type Colour } from '../../pixels/colour';
import type { Pixels } from '../../pixels/Pixels';
import type { Tile } from '../Tile';
import { scatter, type Span } from './land';
import { castLight, lanternGlow } from './lampLight';

export const LAMP = glow(0xffd36b);
export const LAMP_CORE = glow(0xfff4c2);

/** The colours of window glass: `g` for the pane and `G` for its gleam. */
export const glass = (night: boolean): { g: Colour; G: Colour } =>
  night ? { g: LAMP, G: LAMP_CORE } : { g: 0x7fc4e8, G: 0xd9f3ff };

/** For night only: warms a wall around its lit windows, keeping its texture. */
export function wallGlow(tile: Tile, x: number, y: number, radiusX: number, radiusY: number): void {
  castLight(tile, { x, y, radiusX: radiusX * 1.25, radiusY: radiusY * 1.25, strength: 0.5 });
}

const GLOW_WORM = { heart: glow(0xf4ffa8), aura: glow(0x78b060) };

/** For summer nights: sparks over the grass. */
export function glowWorms(tile: Tile, rows: Span): void {
  scatter(seededRandom(rows[0]), 26, rows, (x, y) => {
    if (x % 3 === 0) tile.rect(x - 1, y, 3, 1, GLOW_WORM.aura).rect(x, y - 1, 1, 3, GLOW_WORM.aura);
    tile.dot(x, y, GLOW_WORM.heart);
  });
}

const BULBS = [0xffd36b, 0xff7d6b, 0x8ff0d0];

/** A sagging string of coloured bulbs, from left to right. */
export function stringLights(
  tile: Tile,
  night: boolean,
  x1: number,
  y1: number,
  x2: number,
  y2: number,
): void {
  const length = x2 - x1;
  for (let step = 0; step <= length; step++) {
    const share = step / length;
    const y = Math.round(y1 + (y2 - y1) * share + (Math.sin(share * Math.PI) * length) / 8);
    tile.dot(x1 + step, y, 0x3f2a2c);
    if (step % 4 !== 2) continue;
    const bulb = BULBS[(step >> 2) % BULBS.length]!;
    tile.rect(x1 + step, y + 1, 1, 2, night ? glow(bulb) : bulb);
  }
}

/** A paper lantern on a cord tied at `x`, `y`, over the stage's path. */
export function hangLantern(tile: Tile, night: boolean, x: number, y: number): void {
  const palette = { k: 0x3f2a2c, ...(night ? glass(true) : { g: 0xffb04a, G: 0xffd98a }) };
  if (night) lanternGlow(tile, { x, y: y + 7, ground: 103, reach: 18, housing: 'cage' });
  tile.rect(x, y, 1, 4, palette.k);
  tile.stamp(x - 2, y + 4, ['.kkk.', 'gGGgg', 'gGGgg', 'ggggg', '.ggg.', '.kkk.'], palette);
}

export type Light = (colour: Colour) => Colour;

/** By night, `picture` is seen under `light` and not under the moon. */
export const under = (light: Light, night: boolean, picture: Pixels): Pixels =>
  night ? picture.recoloured(light) : picture;

/** Puts all that is painted so far under `light`. */
export function relight(picture: Pixels, light: Light): void {
  const { cells } = picture;
  const known = new Map<Colour, Colour>();
  // In place and a run at a time, since most of a tile is clear or flat.
  for (
    let start = picture.firstPainted(), end = start, size = cells.length;
    start < size;
    start = end
  ) {
    const colour = cells[start]!;
    while (++end < size && cells[end] === colour);
    if (isGlowing(colour)) continue;
    let lit = known.get(colour);
    if (lit === undefined) known.set(colour, (lit = light(colour)));
    for (let offset = start; offset < end; offset++) cells[offset] = lit;
  }
}
