// A spreading garden tree.
import { seededRandom } from '@core/random';
import type { Ramp } from '../../pixels/colour';
import { boughs } from '../terrain/broadleaves';
import { BLOSSOM, isWinter, tinted } from '../terrain/seasonal';
import { shadeOval } from '../terrain/shapes';
import { foliage } from '../terrain/trees';
import type { Tile } from '../Tile';
import { CHERRY_LEAVES, WOOD } from './plants';

/** A deeper pink, or the moon would leave it as violet as the sky. */
const NIGHT_BLOSSOM = tinted(BLOSSOM, 0xff90a0, 0.7);

/** From the fork, in shares of the radius: where each limb bends, and where it ends. */
const LIMBS = [
  [-0.2, -0.3, -0.66, -0.44],
  [0.3, -0.26, 0.66, -0.48],
  [-0.06, -0.5, -0.42, -0.88],
  [0.08, -0.55, 0.36, -0.95],
] as const;

/** Masses of leaves from back to front, in the same measures: x, y, half their width and depth. */
const CLUMPS = [
  [0.1, -1.14, 0.58, 0.36],
  [-0.52, -0.9, 0.44, 0.3],
  [0.62, -0.8, 0.42, 0.3],
  [-0.02, -0.66, 0.4, 0.27],
  [-0.7, -0.46, 0.38, 0.27],
  [0.72, -0.42, 0.34, 0.27],
] as const;

/** A curve through three corners, which tapers from `girth`. */
export function limb(tile: Tile, curve: readonly number[], girth: number): void {
  const [x, y, bendX, bendY, tipX, tipY] = curve as [
    number,
    number,
    number,
    number,
    number,
    number,
  ];
  const steps = Math.ceil(Math.hypot(tipX - x, tipY - y) * 1.3);
  for (let step = steps; step >= 0; step--) {
    const share = step / steps;
    const on = (from: number, bend: number, to: number): number =>
      (1 - share) ** 2 * from + 2 * share * (1 - share) * bend + share ** 2 * to;
    const thick = Math.max(1, Math.round(girth * (1 - share ** 0.7 * 0.7)));
    const [left, top] = [
      Math.round(on(x, bendX, tipX) - thick / 2),
      Math.round(on(y, bendY, tipY) - thick / 2),
    ];
    tile.rect(left, top, thick, thick, WOOD.shade);
    if (thick > 1) tile.dot(left, top + thick - 1, WOOD.deep);
    if (thick > 2) tile.dot(left + thick - 1, top, WOOD.base);
  }
}

function trunk(tile: Tile, x: number, fork: number, foot: number, half: number): void {
  for (let y = fork; y <= foot; y++) {
    const flare = Math.round((half * 2.6) / (foot - y + 2));
    const middle = x + Math.round(Math.sin((y - fork) / 7));
    const [left, width] = [middle - half - flare, (half + flare) * 2 + 1];
    const shaded = isWinter(tile) ? 0 : Math.max(0, (fork + 9 - y) >> 1);
    tile.rect(left, y, width, 1, WOOD.deep).rect(left + 2, y, width - 3, 1, WOOD.shade);
    tile.rect(middle + shaded, y, half + flare - shaded, 1, WOOD.base);
    if (!shaded && y % 7) tile.dot(middle + half + flare - 1, y, WOOD.light);
    if (y % 9 < 5) tile.dot(middle + 1, y, WOOD.shade);
    if (y > foot - 3)
      tile.dot(middle - 1 - flare / 2, y, WOOD.deep).dot(middle + flare, y, WOOD.shade);
  }
}

/** Its leaves, if the season has any. */
export const crownOf = (tile: Tile): Ramp | undefined =>
  tile.night && tile.season === 'spring' ? NIGHT_BLOSSOM : CHERRY_LEAVES[tile.season];

export interface GreatTree {
  x: number;
  foot: number;
  /** The row where the trunk parts, just under the crown. */
  fork: number;
  radius: number;
}

/** It shades the ground, so paint that first. */
export function greatTree(tile: Tile, { x, foot, fork, radius }: GreatTree): void {
  const leaves = crownOf(tile);
  const half = Math.round(radius / 7);
  const random = seededRandom(x);
  const inPixels = (share: number): number => Math.round(share * radius);
  shadeOval(tile, [x - 6, foot + 1, leaves ? radius - 4 : half * 3, leaves ? 3 : 1], 3);
  if (leaves) {
    const gloom = { ...leaves, light: leaves.shade, base: leaves.deep, shade: leaves.deep };
    foliage(tile, random, x, fork - inPixels(0.7), inPixels(0.82), inPixels(0.42), gloom);
    for (const shares of LIMBS) {
      const curve = shares.map((share, at) => share * radius + (at % 2 ? fork : x));
      limb(tile, [x + 0.5 + shares[2] * half * 0.6, fork + 2, ...curve], half * 1.3);
    }
  } else boughs(tile, x, fork + 3 - inPixels(0.62), inPixels(1.02), inPixels(0.9));
  trunk(tile, x, fork + 1, foot, half);
  if (!leaves) return;
  for (const [across, down, wide, deep] of CLUMPS)
    foliage(
      tile,
      random,
      x + inPixels(across),
      fork + inPixels(down),
      inPixels(wide),
      inPixels(deep),
      leaves,
    );
}
