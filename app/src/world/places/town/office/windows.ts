// The loft's arched windows.
import type { Season } from '@core/seasons';
import { CLEAR, glow, type Colour, type Ramp } from '../../../pixels/colour';
import { BLOSSOM, MAPLE, SNOW } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { shaft } from '../lightMap';
import { IRON, STONE } from './paints';

const FALLEN: Partial<Record<Season, Ramp>> = { spring: BLOSSOM, autumn: MAPLE, winter: SNOW };

export interface Arch {
  x: number;
  /** The row where its curve begins. */
  spring: number;
  sill: number;
  reach: number;
}

function opening(tile: Tile, { x, spring, sill }: Arch, radius: number, colour: Colour): void {
  tile.rect(x - radius, spring, radius * 2 + 1, sill - spring, colour);
  for (let rise = 1; rise <= radius; rise++) {
    const half = Math.floor(Math.sqrt((radius + 0.5) ** 2 - rise ** 2));
    tile.rect(x - half, spring - rise, half * 2 + 1, 1, colour);
  }
}

/** `turn` runs from 0 on the left of the curve to 1 on its right. */
export const onCurve = ({ x, spring }: Arch, turn: number, radius: number): [number, number] => [
  Math.round(x - Math.cos(turn * Math.PI) * radius),
  Math.round(spring - Math.sin(turn * Math.PI) * radius),
];

/** By night the bars catch the lamplight, or they would vanish against the sky. */
const barsOf = ({ night }: Tile): Colour => (night ? glow(0xa08490) : IRON);

function fanlight(tile: Tile, arch: Arch, hub: number): void {
  const { x, spring, reach } = arch;
  const bars = barsOf(tile);
  opening(tile, { ...arch, sill: spring }, hub, bars);
  opening(tile, { ...arch, sill: spring }, hub - 1, CLEAR);
  for (const turn of [1 / 3, 2 / 3])
    tile.line(...onCurve(arch, turn, hub), ...onCurve(arch, turn, reach), bars);
  for (const side of [-1, 1]) tile.rect(x + side * hub, spring, 1, arch.sill - spring, bars);
  tile.rect(x - reach, spring, reach * 2 + 1, 1, bars);
}

/** What the season has blown into the corners of a ledge outside. */
function drift(tile: Tile, { x, reach }: Arch, ledge: number): void {
  const tones = FALLEN[tile.season];
  if (!tones) return;
  for (let along = -reach; along < reach; along++) {
    const depth = Math.round((reach / 9) * (along / reach) ** 4) + (tones === SNOW ? 1 : 0);
    if (depth > 0)
      tile
        .rect(x + along, ledge - depth, 2, depth, tones.base)
        .dot(x + along, ledge - depth, tones.light);
  }
}

function surround(tile: Tile, arch: Arch, depth: number, joints = 0): void {
  const { x, sill, reach } = arch;
  opening(tile, arch, reach + depth + 1, STONE.deep);
  opening(tile, arch, reach + depth, STONE.base);
  for (let joint = 0; joint <= joints && joints > 0; joint++)
    tile.line(
      ...onCurve(arch, joint / joints, reach),
      ...onCurve(arch, joint / joints, reach + depth),
      STONE.shade,
    );
  for (let y = arch.spring + 10; y < sill && joints > 0; y += 11)
    tile.rect(x - reach - depth, y, (reach + depth) * 2 + 1, 1, STONE.shade);
  opening(tile, arch, reach + 2, STONE.shade);
  opening(tile, arch, reach + 1, IRON);
  opening(tile, arch, reach, CLEAR);
  const half = reach + depth + 1;
  tile
    .rect(x - half, sill, half * 2 + 1, 2, STONE.light)
    .rect(x - half + 1, sill + 2, half * 2 - 1, 1, STONE.deep);
}

export function archedWindow(tile: Tile, arch: Arch): void {
  const { x, spring, sill, reach } = arch;
  surround(tile, arch, 3);
  drift(tile, arch, sill);
  tile.rect(x, spring - reach, 1, sill - spring + reach, barsOf(tile));
  tile.rect(x - reach, spring - 4, reach * 2 + 1, 1, barsOf(tile));
}

/** A slatted blind, let down by `drop` rows. */
function blind(tile: Tile, x: number, top: number, width: number, drop: number): void {
  for (let y = top; y < top + drop; y += 2)
    tile.rect(x, y, width, 1, STONE.light).rect(x, y + 1, width, 1, STONE.shade);
  for (const tape of [5, width - 6]) tile.rect(x + tape, top, 1, drop, STONE.base);
  tile.rect(x, top + drop, width, 1, STONE.deep);
}

export function greatWindow(tile: Tile, arch: Arch): void {
  const { x, spring, sill, reach } = arch;
  const hub = 18;
  surround(tile, arch, 5, 13);
  drift(tile, arch, sill);
  fanlight(tile, arch, hub);
  blind(tile, x - reach, spring + 1, reach - hub, 14);
  blind(tile, x + hub + 1, spring + 1, reach - hub, 4);
  const crown = spring - reach;
  shaft(tile, [crown - 8, x - 5, x + 6], [crown, x - 3, x + 4], STONE.deep);
  shaft(tile, [crown - 7, x - 4, x + 5], [crown - 1, x - 2, x + 3], STONE.light);
}
