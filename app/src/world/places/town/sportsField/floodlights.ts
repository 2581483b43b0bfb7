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
  graded(0x080c30, 0x6c6cbc),
  graded(0x040c30, 0x7c88c4),
  graded(0x041028, 0xa4b4d8),
  graded(0x041420, 0xd4e4e8),
  inTheGlare,
];
const UNDER_THE_ROOF = graded(0x180814, 0xeee8d0);

type Box = readonly [x: number, y: number, width: number, height: number];

/** Lights the ground below row `grass` in `pools`, and warms each of the `stands`. */
export function lightGround(
  tile: Tile,
  grass: number,
  pools: readonly Pool[],
  stands: readonly Box[] = [],
): void {
  const map = lightMapOf(tile).rect(0, 0, tile.width, tile.height, 0);
  poolsOfLight(map, pools, 1, [1.6, 1.3, 1.05, 0.8]);
  map.rect(0, 0, tile.width, grass, 1);
  for (const box of stands) map.rect(...box, LEVELS.length);
  applyLightMap(tile, map, [...LEVELS, UNDER_THE_ROOF]);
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

const GLARE = [0x405ca0, 0x5884cc, 0x80b0ec, 0xb0d8fc].map(glow);

/** The lit lamps and their dazzle. As a mover it lies over the beams, and no snow settles on it. */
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

/** Each mast's light in the night air, down to the ground between two columns of row `bottom`. */
export const beams = (
  top: number,
  bottom: number,
  all: readonly (readonly [x: number, left: number, right: number])[],
): Mover => ({
  x: 0,
  y: 0,
  frameMs: 1000,
  opacity: 0.17,
  frames: (night) => {
    if (!night) return [];
    const air = new Pixels(TILE_WIDTH, bottom + 1, true);
    const half = Math.ceil(bottom / 11);
    for (const [x, left, right] of all)
      shaft(air, [top, x - half, x + half], [bottom, left, right], glow(0xd8f4ff));
    return [air];
  },
});
