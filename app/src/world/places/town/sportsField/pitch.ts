// One football pitch in perspective, seen from beside its halfway line.
import { seededRandom } from '@core/random';
import type { Season } from '@core/seasons';
import { mix, type Colour } from '../../../pixels/colour';
import { shade } from '../../terrain/daylight';
import { scatter } from '../../terrain/land';
import { isWinter, SNOW, snowbank } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { CLUB } from './paints';

export interface Pitch {
  /** The first row of grass, the two touchlines, and the last row of grass. */
  rows: readonly [top: number, far: number, near: number, bottom: number];
  goalHeight: number;
}

const NET = 0xe0f0ec;
const MESH = 3;
const MIDDLE = 128;
const [FAR_HALF, NEAR_HALF] = [82, 116];

/** The groundsman keeps it green all year. */
const MOWN: Record<Season, readonly [Colour, Colour]> = {
  spring: [0x94dc60, 0x78c858],
  summer: [0x74cc48, 0x54b444],
  autumn: [0x88c448, 0x68ac44],
  winter: [0x84cc98, 0x64b48c],
};

/** `along` runs from -1 to 1 between the goal lines, and `across` from 0 to 1 toward the viewer. */
function spot({ rows: [, far, near] }: Pitch, along: number, across: number): [number, number] {
  const depth = across * (0.72 + across * 0.28);
  return [
    Math.round(MIDDLE + along * (FAR_HALF + (NEAR_HALF - FAR_HALF) * depth)),
    Math.round(far + (near - far) * depth),
  ];
}

function mow(tile: Tile, pitch: Pitch): void {
  const [top, far, near, bottom] = pitch.rows;
  const [pale, dark] = MOWN[tile.season];
  tile.rect(0, top, tile.width, bottom - top, mix(dark, 0x286858, 0.25));
  for (let y = far - 1; y <= near + 1; y++) {
    const depth = (y - far) / (near - far);
    const half = FAR_HALF + (NEAR_HALF - FAR_HALF) * depth;
    const distance = depth < 0.18 ? 0.22 : depth < 0.45 ? 0.1 : 0;
    const tones = [mix(pale, 0xe4f4b0, distance), mix(dark, 0xe4f4b0, distance)];
    for (let stripe = -7; stripe < 7; stripe++) {
      const left = Math.round(MIDDLE + (half * stripe) / 7);
      tile.rect(left, y, Math.ceil(half / 7) + 1, 1, tones[stripe & 1]!);
    }
  }
}

function markOut(tile: Tile, pitch: Pitch): void {
  const path = (points: readonly (readonly [number, number])[]): void =>
    points
      .slice(1)
      .forEach((to, at) =>
        tile.line(...spot(pitch, ...points[at]!), ...spot(pitch, ...to), 0xf0fce4),
      );
  path([
    [-1, 0],
    [1, 0],
    [1, 1],
    [-1, 1],
    [-1, 0],
  ]);
  path([
    [0, 0],
    [0, 1],
  ]);
  for (const end of [-1, 1])
    path([
      [end, 0.16],
      [end * 0.66, 0.16],
      [end * 0.66, 0.9],
      [end, 0.9],
    ]);
  path(
    Array.from({ length: 25 }, (_, step) => [
      Math.cos((step * Math.PI) / 12) * 0.2,
      0.54 + Math.sin((step * Math.PI) / 12) * 0.22,
    ]),
  );
}

/** Side on, with its mouth toward the halfway line. */
function goal(tile: Tile, pitch: Pitch, end: -1 | 1): void {
  const [[farX, farY], [nearX, nearY]] = [spot(pitch, end, 0.3), spot(pitch, end, 0.82)];
  const height = pitch.goalHeight;
  const [farTop, nearTop] = [farY - Math.round(height * 0.85), nearY - height];
  const [roof, base] = [end * Math.round(height * 0.4), end * Math.round(height * 0.65)];
  const edgeAt = (y: number, from: [number, number], to: [number, number]): number =>
    Math.round(
      from[0] + (to[0] - from[0]) * Math.min(1, Math.max(0, (y - from[1]) / (to[1] - from[1]))),
    );
  for (let y = farTop + 1; y <= nearY; y++) {
    const back =
      y < nearTop
        ? edgeAt(y, [farX + roof, farTop], [nearX + roof, nearTop])
        : edgeAt(y, [nearX + roof, nearTop], [nearX + base, nearY]);
    const front = edgeAt(y, [farX, farY], [nearX, nearY]);
    const crossbar = edgeAt(y, [farX, farTop], [nearX, nearTop]);
    shade(tile, Math.min(back, front), y, Math.abs(front - back));
    // The near side and the roof are seen from outside, and the rest through the goal's mouth.
    for (let x = back; x !== front; x -= end) {
      const [isWarp, isWeft] = [(x - back) % MESH === 0, (nearY - y) % MESH === 0];
      if ((crossbar - x) * end < 0) {
        if (isWarp || isWeft) tile.dot(x, y, NET);
      } else if (isWarp && isWeft) tile.dot(x, y, CLUB.s);
    }
  }
  for (const [shift, colour] of [
    [height > 12 ? -1 : 0, CLUB.i],
    [height > 12 ? 1 : 0, CLUB.W],
    [0, CLUB.W],
  ] as const) {
    tile
      .rect(farX + shift, farTop, 1, farY - farTop + 1, colour)
      .line(farX + shift, farTop, nearX + shift, nearTop, colour);
    tile.rect(nearX + shift, nearTop, 1, height + 1, colour);
  }
}

export function paintPitch(tile: Tile, pitch: Pitch): void {
  const [top, far, near] = pitch.rows;
  mow(tile, pitch);
  if (tile.season === 'autumn')
    for (const end of [-0.9, 0.9])
      tile.oval(...spot(pitch, end, 0.58), 8, (near - far) >> 4, 0xa08850);
  if (tile.season === 'spring')
    scatter(seededRandom(near), near - far, [far + 3, near], (x, y) =>
      tile.dot(x, y, CLUB.W).dot(x + 2, y + 1, CLUB.y),
    );
  markOut(tile, pitch);
  shade(tile, 0, top, tile.width, 1);
  snowbank(tile, top + 1, 2);
  if (isWinter(tile)) {
    // The snow has been swept into a heap beyond the goals.
    const rise = (near - far) >> 2;
    tile
      .oval(0, far + rise, 12, rise, SNOW.shade)
      .oval(1, far + rise - 1, 10, rise - 1, SNOW.light);
  }
  for (const end of [-1, 1] as const) goal(tile, pitch, end);
}
