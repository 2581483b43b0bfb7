// A spreading garden tree: one frame of limbs, under leaves or under snow.
import { seededRandom, type Random } from '@core/random';
import type { Season } from '@core/seasons';
import { glow, mix, type Colour, type Ramp } from '../../pixels/colour';
import { isWinter, SNOW } from '../terrain/seasonal';
import { shadeOval } from '../terrain/shapes';
import type { Tile } from '../Tile';
import { CHERRY_LEAVES, WOOD } from './plants';

/** The moon alone would turn blossom and autumn leaves to mud. */
const MOONLIT_LEAVES: Partial<Record<Season, Ramp>> = {
  spring: { light: 0xe0acdc, base: 0xb078bc, shade: 0x7c509c, deep: 0x48306c },
  summer: { light: 0x58a898, base: 0x2c747c, shade: 0x1c4c64, deep: 0x122c48 },
  autumn: { light: 0xd88458, base: 0xa44c4c, shade: 0x6c2c4c, deep: 0x381c3c },
};

/** From the fork, in shares of the radius: where each limb bends, and where it ends. */
const LIMBS = [
  [-0.2, -0.34, -0.8, -0.42],
  [0.3, -0.3, 0.82, -0.44],
  [-0.06, -0.5, -0.42, -0.88],
  [0.08, -0.55, 0.36, -0.95],
] as const;

/** Masses of leaves, in the same measures: x, y and half their width. */
type Clump = readonly [across: number, down: number, size: number];
const FAR_CLUMPS: Clump[] = [
  [-0.55, -0.5, 0.3],
  [0.55, -0.55, 0.3],
  [0, -0.8, 0.5],
];
const NEAR_CLUMPS: Clump[] = [
  [0.14, -1.1, 0.56],
  [-0.52, -0.88, 0.4],
  [0.66, -0.72, 0.4],
  [-0.76, -0.44, 0.32],
  [-0.04, -0.68, 0.34],
  [0.84, -0.36, 0.2],
];

const LEAVES = [
  ['..xx.', '.xxxx', 'xxxx.', 'xx...'],
  ['.xx..', 'xxxx.', '.xxxx', '...xx'],
  ['.xxx.', 'xxxxx', '.xxx.', '..x..'],
];
const LOOSE_LEAF = ['.xx', 'xx.'];

/** How far a clump's lobes reach in each tone, from its shadow to its light. */
const REACHES = [1, 0.92, 0.68, 0.34];

/** Uneven lobes, in `tones` that each lie nearer the sun than the last and break into leaves. */
function clump(tile: Tile, random: Random, x: number, y: number, size: number, tones: Colour[]): void {
  const lobes = [-0.5, 0, 0.5].map((side) => ({
    left: x + side * size,
    top: y + (side ? 0.02 + random() * 0.28 : -0.2) * size,
    radius: size * (side ? 0.36 + random() * 0.18 : 0.58),
    isShaded: side < 0 && random() < 0.7,
  }));
  tones.forEach((colour, level) => {
    for (const { left, top, radius, isShaded } of lobes) {
      if (level === 3 && isShaded) continue;
      const wide = radius * REACHES[level]!;
      const [middle, row] = [left + (radius - wide) * 0.5, top - (radius - wide) * 0.7 + (level ? 0 : 1.5)];
      tile.oval(middle, Math.round(row), Math.round(wide), Math.round(wide * 0.7), colour);
      for (let turn = random(); turn < Math.PI * 2; turn += (3.6 + random() * 2) / (wide + 1)) {
        const [across, down] = [Math.cos(turn), Math.sin(turn)];
        const [tipX, tipY] = [Math.round(middle + across * wide), Math.round(row + down * wide * 0.7)];
        tile.stamp(tipX - 2, tipY - 1, LEAVES[across < -0.3 ? 0 : across > 0.3 ? 1 : 2]!, { x: colour });
        if (level > 1 && down > 0.3 && random() < 0.35) tile.stamp(tipX - 3, tipY + 3, LOOSE_LEAF, { x: colour });
      }
    }
  });
}

/** A curve through three corners, which tapers from `girth`. In winter, snow lies along it. */
function limb(tile: Tile, curve: readonly number[], girth: number): void {
  const [x, y, bendX, bendY, tipX, tipY] = curve as [number, number, number, number, number, number];
  const steps = Math.ceil(Math.hypot(tipX - x, tipY - y) * 1.3);
  const holdsSnow = isWinter(tile) && Math.abs(tipX - x) > Math.abs(tipY - y) * 0.42;
  for (let step = steps; step >= 0; step--) {
    const share = step / steps;
    const on = (from: number, bend: number, to: number): number =>
      (1 - share) ** 2 * from + 2 * share * (1 - share) * bend + share ** 2 * to;
    const thick = Math.max(1, Math.round(girth * (1 - share ** 0.7 * 0.7)));
    const [left, top] = [Math.round(on(x, bendX, tipX) - thick / 2), Math.round(on(y, bendY, tipY) - thick / 2)];
    tile.rect(left, top, thick, thick, WOOD.shade);
    if (thick > 1) tile.dot(left, top + thick - 1, WOOD.deep);
    if (thick > 2) tile.dot(left + thick - 1, top, WOOD.base);
    if (holdsSnow && share > 0.25) {
      const load = girth > 2 && share > 0.4 && share < 0.9 ? 3 : girth > 1.5 ? 2 : 1;
      tile.rect(left, top - load, thick, load, SNOW.light);
      if (load > 1) tile.rect(left, top - 1, thick, 1, SNOW.shade);
    }
  }
}

function twigs(tile: Tile, random: Random, x: number, y: number, turn: number, length: number): void {
  for (const side of [-1, 1]) {
    const onward = turn + side * (0.35 + random() * 0.25);
    const [across, up] = [Math.sin(onward) * length, Math.cos(onward) * length];
    const [tipX, tipY] = [x + across * 0.9, y - up - 1];
    if (length > 5) twigs(tile, random, tipX, tipY, onward * 0.7, length * 0.55);
    limb(tile, [x, y, x + across * 0.6, y - up * 0.4, tipX, tipY], length > 5 ? 2 : 1);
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
    if (y > foot - 3) tile.dot(middle - 1 - flare / 2, y, WOOD.deep).dot(middle + flare, y, WOOD.shade);
  }
}

export interface GreatTree {
  x: number;
  foot: number;
  /** The row where the trunk parts, just under the crown. */
  fork: number;
  radius: number;
  /** Its autumn colours, if not red. */
  autumn?: Ramp;
}

/** It shades the ground, so paint that first. */
export function greatTree(tile: Tile, { x, foot, fork, radius, autumn }: GreatTree): void {
  const { night, season } = tile;
  const leaves = night ? MOONLIT_LEAVES[season] : (season === 'autumn' && autumn) || CHERRY_LEAVES[season];
  const random = seededRandom(x);
  const half = Math.round(radius / 7);
  const paintClumps = (clumps: Clump[], tones: Colour[]): void => {
    for (const [across, down, size] of clumps)
      clump(tile, random, x + across * radius, fork + down * radius, size * radius, night ? tones.map(glow) : tones);
  };
  shadeOval(tile, [x - 6, foot + 1, leaves ? radius - 4 : half * 3, leaves ? 3 : 1], 3);
  if (leaves) paintClumps(FAR_CLUMPS, [leaves.deep, mix(leaves.deep, leaves.shade, 0.5)]);
  for (const shares of LIMBS) {
    const curve = shares.map((share, at) => share * radius + (at % 2 ? fork : x));
    const lean = shares[2];
    if (!leaves) twigs(tile, random, curve[2]!, curve[3]!, lean * 0.95, radius * 0.25);
    limb(tile, [x + 0.5 + lean * half * 0.6, fork + 2, ...curve], half * 1.3);
  }
  trunk(tile, x, fork + 1, foot, half);
  if (leaves) paintClumps(NEAR_CLUMPS, [leaves.deep, leaves.shade, leaves.base, leaves.light]);
}
