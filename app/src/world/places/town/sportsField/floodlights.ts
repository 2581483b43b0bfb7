// The masts, and the light that they throw.
import { channels, CLEAR, glow, isGlowing, rgb, type Colour } from '../../../pixels/colour';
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
    : glow(rgb(Math.min(238, red * 1.1), Math.min(238, green * 1.13), blue));
}

const LEVELS = [
  graded(0x080c30, 0x6c6cbc),
  graded(0x040c30, 0x7c88c4),
  graded(0x041028, 0xa4b4d8),
  graded(0x041420, 0xd4e4e8),
  inTheGlare,
];
const UNDER_THE_ROOF = graded(0x08041c, 0xeee8dc);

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
  map.rect(0, 0, tile.width, grass, 0);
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

/** A lattice mast. Its bank of lamps is centred on `x`, `y`, and each lamp is `bulb` wide. */
export function mast(tile: Tile, x: number, y: number, foot: number, bulb: 1 | 3): void {
  const spreadAt = (row: number): number =>
    Math.round((bulb / 3) * (1 + (3 * (row - y)) / (foot - y)));
  for (let row = y, side = 1; row < foot - 4 && bulb > 1; row += 5, side = -side)
    tile.line(x + side * spreadAt(row), row, x - side * spreadAt(row + 5), row + 5, CLUB.i);
  for (const [side, colour] of [
    [-1, CLUB.k],
    [1, CLUB.i],
  ] as const)
    tile.line(x + side * spreadAt(y), y, x + side * spreadAt(foot), foot, colour);
  if (bulb > 1)
    tile
      .line(x + spreadAt(y) + 1, y, x + spreadAt(foot) + 1, foot, CLUB.s)
      .rect(x - 5, y + 8, 11, 2, CLUB.i);
  housing(tile, x, y, bulb, CLUB.k);
  lamps(tile, x, y, bulb, CLUB.s);
  lamps(tile, x + (bulb >> 1), y, bulb, CLUB.W, bulb - (bulb >> 1));
}

const GLARE = [0x5074bc, 0x5c88d0, 0x80b0ec, 0xb0d8fc].map(glow);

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
      GLARE.slice(0, 3).forEach((colour, ring) => {
        const size = radius - Math.round(ring * bulb * 0.5);
        air.oval(x, y, size + 1, size - 1, colour);
        if (ring > 0) return;
        // The outermost ring is chequered, so that it fades into any sky.
        for (let row = 0; row < air.height; row++)
          for (let column = x - size - 2 + (row % 2); column <= x + size + 1; column += 2)
            air.dot(column, row, CLEAR);
      });
      air.oval(x, y, radius + 4, 0, GLARE[2]!).oval(x, y, radius + 1, 0, GLARE[3]!);
      housing(air, x, y, bulb, GLARE[3]!);
      lamps(air, x, y, bulb, glow(0xffffff));
    }
    return [air];
  },
});

export interface Beam {
  x: number;
  y: number;
  /** The row that it lands on, and its two edges there. */
  lands: readonly [y: number, left: number, right: number];
}

const AIR = glow(0xa8e0ff);
/** Where each ray lies across its beam, and how far it reaches. */
const RAYS = [
  [0, 0.2, 0.8],
  [0.24, 0.48, 1],
  [0.53, 0.75, 0.9],
  [0.8, 1, 0.6],
] as const;

/** Light in the night air. */
export const beams = (all: readonly Beam[]): Mover => ({
  x: 0,
  y: 0,
  frameMs: 1000,
  opacity: 0.3,
  frames: (night) => {
    if (!night) return [];
    const air = new Pixels(TILE_WIDTH, all[0]!.lands[0] + 1);
    for (const {
      x,
      y,
      lands: [row, left, right],
    } of all) {
      const half = y > 8 ? 8 : 4;
      const edge = (share: number, reach: number): number => {
        const start = x + (share * 2 - 1) * half;
        return start + (left + (right - left) * share - start) * reach;
      };
      // Each ray swells and then thins to nothing, so that the crowd behind it stays crisp.
      for (const [from, to, reach] of RAYS) {
        const knee = [
          Math.round(y + (row - y) * reach * 0.5),
          edge(from, reach * 0.5),
          edge(to, reach * 0.5),
        ] as const;
        const tip = edge((from + to) / 2, reach);
        shaft(air, [y, edge(from, 0), edge(to, 0)], knee, AIR);
        shaft(air, knee, [Math.round(y + (row - y) * reach), tip, tip], AIR);
      }
    }
    return [air];
  },
});
