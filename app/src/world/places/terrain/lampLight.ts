// For night only: light in the shape of its source, on what it reaches and in the air between.
// Lights add up, and are laid on when the tile is finished, so they can be cast in any order.
import { STRIP } from '../place';
import type { Tile } from '../Tile';
import { FIRELIGHT, WARM, type Glare } from './glares';
import type { Span } from './land';
import { fadingOut, POOLS, type Housing } from './pools';

export * from './glares';
export type { Housing };

export interface Glow {
  x: number;
  y: number;
  radiusX: number;
  radiusY?: number;
  /** 1 is the full light of a lamp. */
  strength?: number;
  glare?: Glare;
  /** How strongly the air shines too, over walkers and farther layers. */
  air?: number;
}

/** A ball of light, which fades from its middle. */
export function castLight(tile: Tile, ball: Glow): void {
  const { x, y, radiusX, radiusY = radiusX, strength = 1, glare = WARM, air = 0 } = ball;
  tile.light.addOval(x, y, radiusX, radiusY, strength, glare);
  if (air > 0) tile.air.addOval(x, y, radiusX, radiusY, air, glare);
}

export interface Cone {
  /** The source. */
  x: number;
  y: number;
  /** The middle row of the pool that it lights, and about half of that pool's width. */
  ground: number;
  reach: number;
  glare?: Glare;
  housing?: Housing;
}

const isStrip = (tile: Tile): boolean => tile.height <= STRIP.height;

/** The pool that a lamp lays on the ground, and on the legs of whoever stands there. */
export function patchOfLight(
  tile: Tile,
  { x, ground, reach, glare = WARM, housing = 'hood' }: Omit<Cone, 'y'>,
): void {
  const { wide, deep, ragged } = POOLS[housing];
  const half = reach * wide;
  const depth = Math.min(10, reach / (isStrip(tile) ? 3.2 : 2.3)) * deep;
  for (let row = -Math.floor(depth); row <= depth; row++)
    tile.light.addRow(x, ground + row, half, 1, glare, (out) =>
      fadingOut(out / half, row / (depth + 1), row, ragged),
    );
  tile.air.addOval(x, ground - depth * 0.7, reach * 0.9, depth * 1.3 + 2, 0.27, glare);
}

/** The ball of light round a lamp's head. */
export function halo(tile: Tile, x: number, y: number, radius: number, glare = WARM): void {
  castLight(tile, { x, y, radiusX: radius * 1.4, strength: 0.75, glare });
  tile.air.addOval(x, y, radius, radius, 1.25, glare);
}

/** Joins a lamp to its pool. It is brightest at the head, so it washes out nobody's face. */
function beam(tile: Tile, { x, y, ground, reach, glare = WARM }: Cone): void {
  for (let row = y + 1; row < ground; row++) {
    const share = (row - y) / (ground - y);
    const half = 4 + (reach - 4) * share;
    tile.air.addRow(x, row, half, 0.6 - share * 0.46, glare);
    tile.light.addRow(x, row, half * 1.3, 0.5 * Math.min(1, 3.4 - share * 3.2), glare);
  }
}

/** A lamp that shines down. */
export function coneOfLight(tile: Tile, cone: Cone): void {
  patchOfLight(tile, cone);
  beam(tile, cone);
  halo(tile, cone.x, cone.y - 1, isStrip(tile) ? 6 : 12, cone.glare);
}

export interface Opening {
  /** Its left edge, its width and its sill. */
  x: number;
  width: number;
  sill: number;
  /** The rows of ground that it lights. */
  rows: Span;
  /** How far the fan slants to the right on each row. */
  slant?: number;
  /** A window's bars cast faint lines of shadow. */
  barred?: boolean;
  glare?: Glare;
}

const PANE = 7;

/** A lit door or window. Its light is strongest at the threshold, and fades away to every side. */
export function spillOfLight(tile: Tile, opening: Opening): void {
  const { x, width, sill, rows, slant = -0.45, barred, glare = WARM } = opening;
  const [top, bottom] = rows;
  const depth = bottom - top + 1;
  for (let out = 0; out < depth; out++) {
    const middle = x + (width - 1) / 2 + out * slant * 0.5;
    const half = width * 0.62 + 6 + Math.sqrt(out) * 3.6;
    tile.light.addRow(middle, top + out, half, 1, glare, (right) => {
      const isBar = barred && Math.round(Math.abs(right) * (1 - out / 40)) % PANE === 3;
      return fadingOut(right / half, out / (depth + 1), out, 0.6) * (isBar ? 0.78 : 1);
    });
  }
  const [middle, rise] = [x + (width - 1) / 2, Math.max(0, top - sill)];
  tile.light.addOval(middle, sill - 3, width / 2 + 8, rise + 4, 0.3, glare);
  tile.air.addOval(middle + slant * 3, top - 2, width / 2 + 6, Math.max(9, rise + 6), 0.3, glare);
}

/** An open fire, which throws streaks of light along the ground under a dome of air. */
export function firelight(tile: Tile, x: number, foot: number, reach: number): void {
  patchOfLight(tile, { x, ground: foot, reach, housing: 'fire', glare: FIRELIGHT });
  const dome = { x, y: foot - reach * 0.35, radiusX: reach * 1.1, radiusY: reach * 0.8 };
  castLight(tile, { ...dome, strength: 0.36, air: 0.42, glare: FIRELIGHT });
}

/** A hanging lantern: a ball of light on all that is near it, and its pool on the `ground`. */
export function lanternGlow(tile: Tile, cone: Cone): void {
  const { x, y, glare = WARM } = cone;
  coneOfLight(tile, cone);
  castLight(tile, { x, y, radiusX: isStrip(tile) ? 12 : 24, strength: 0.3, glare });
}
