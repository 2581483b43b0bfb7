// The masts, and the light that they throw.
import { channels, glow, isGlowing, rgb, type Colour } from '../../../pixels/colour';
import { Pixels } from '../../../pixels/Pixels';
import { TILE_WIDTH, type Mover } from '../../place';
import type { Tile } from '../../Tile';
import { applyLightMap, graded, lightMapOf, poolsOfLight, shaft, type Pool } from '../lightMap';
import { CLUB } from './paints';

// Any brighter, and whatever is white would bloom like a lamp.
export const FLOODLIT = graded(0x080c20, 0xeeeeff);
function inTheGlare(colour: Colour): Colour {
  const [red, green, blue] = channels(colour);
  return isGlowing(colour)
    ? colour
    : glow(rgb(Math.min(238, red * 1.1), Math.min(238, green * 1.08), blue));
}

const LEVELS = [
  graded(0x040c34, 0x4060a8),
  graded(0x04142c, 0x7ca0c4),
  graded(0x041420, 0xb8d4dc),
  inTheGlare,
];
const ON_THE_STANDS = graded(0x080418, 0xeee4d4);

/** Lights the ground below row `grass` in `pools`. The stands above it have lamps of their own. */
export function lightGround(tile: Tile, grass: number, pools: readonly Pool[]): void {
  const map = lightMapOf(tile).rect(0, 0, tile.width, tile.height, 0);
  poolsOfLight(map, pools, 1, [1.28, 1.12, 0.98]);
  map.rect(0, 0, tile.width, grass, LEVELS.length);
  applyLightMap(tile, map, [...LEVELS, ON_THE_STANDS]);
}

function housing(picture: Pixels, x: number, y: number, bulb: number, colour: Colour): void {
  const pitch = bulb + 1;
  picture.rect(x - pitch * 2, y - pitch * 1.5, pitch * 4 + 1, pitch * 3 + 1, colour);
}

/** Four lamps by three, centred on `x`, `y`. */
function lamps(
  picture: Pixels,
  x: number,
  y: number,
  bulb: number,
  colour: Colour,
  size = bulb,
): void {
  const pitch = bulb + 1;
  for (let lamp = 0; lamp < 12; lamp++)
    picture.rect(
      x + 1 + ((lamp % 4) - 2) * pitch,
      y + 1 + ((lamp >> 2) - 1.5) * pitch,
      size,
      size,
      colour,
    );
}

/** A tapering mast. Its bank of lamps is centred on `x`, `y`, and each lamp is `bulb` wide. */
export function mast(tile: Tile, x: number, y: number, foot: number, bulb: 1 | 3): void {
  if (bulb === 1) tile.rect(x, y, 1, foot - y, CLUB.i);
  else {
    shaft(tile, [y, x - 1, x + 2], [foot, x - 3, x + 4], CLUB.k);
    shaft(tile, [y, x, x + 1], [foot, x - 2, x + 3], CLUB.s);
    shaft(tile, [y, x + 1, x + 1], [foot, x + 1, x + 3], CLUB.W);
    for (const side of [-1, 1]) tile.line(x + side * 6, y + 7, x + side, y + 12, CLUB.k);
    for (const band of [22, 34]) tile.rect(x - 2, y + band, 5, 1, CLUB.i);
  }
  housing(tile, x, y, bulb, CLUB.k);
  lamps(tile, x, y, bulb, CLUB.s);
  lamps(tile, x + (bulb >> 1), y, bulb, CLUB.W, bulb - (bulb >> 1));
}

const GLARE = [0x405ca0, 0x5884cc, 0x80b0ec, 0x98ccfc].map(glow);

/** The lit lamps and their dazzle. As a mover it takes no snow. */
export const dazzle = (masts: readonly number[], y: number, bulb: 1 | 3): Mover => ({
  x: 0,
  y: 0,
  frameMs: 1000,
  frames: (night) => {
    if (!night) return [];
    const air = new Pixels(TILE_WIDTH, y * 2 + 1);
    const radius = bulb * 3 + 4;
    for (const x of masts) {
      air
        .oval(x, y, radius - 1, radius - 3, GLARE[0]!)
        .oval(x, y, radius - 2, radius - 4, GLARE[1]!);
      for (const side of [-1, 1])
        air.line(
          x - radius + 2,
          y + side * (radius - 3),
          x + radius - 2,
          y - side * (radius - 3),
          GLARE[2]!,
        );
      air.oval(x, y, radius, 0, GLARE[2]!).oval(x, y, 0, radius - 2, GLARE[2]!);
      housing(air, x, y, bulb, GLARE[3]!);
      lamps(air, x, y, bulb, glow(0xffffff));
    }
    return [air];
  },
});

const BEAM = glow(0xd8fce8);

/** From a mast's lamps to the pool of light that they throw. */
export interface Beam {
  from: readonly [x: number, y: number];
  pool: Pool;
}

/** The light in the night air. It is narrower than its pool, so that the crowd stays crisp. */
export const cones = (beams: readonly Beam[]): Mover => ({
  x: 0,
  y: 0,
  frameMs: 1000,
  opacity: 0.22,
  frames: (night) => {
    if (!night) return [];
    const [, row, reach, depth] = beams[0]!.pool;
    const [lamps, half] = [depth * 0.4, Math.round(reach * 0.36)];
    const air = new Pixels(TILE_WIDTH, row + depth, true);
    for (const { from, pool } of beams) {
      const [[x, y], [middle]] = [from, pool];
      shaft(air, [y, x - lamps, x + lamps + 1], [row, middle - half, middle + half + 1], BEAM);
      air.oval(middle, row, half, Math.round(depth * 0.2), BEAM);
    }
    return [air];
  },
});
