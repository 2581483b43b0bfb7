// Trees that blossom, turn and fall bare. Each has its own seed, so no season moves its neighbours.
import { between, seededRandom, type Random } from '@core/random';
import type { Tile } from '../Tile';
import { contactShade } from './daylight';
import { along } from './land';
import { isWinter, leavesOf, SNOW, type Leaves } from './seasonal';
import { BARK, foliage, LEAVES } from './trees';

const TWIGS = 0x806878;

interface Limb {
  x: number;
  y: number;
  /** Its angle from upright. */
  turn: number;
  length: number;
  girth: number;
}

/**
 * Bare boughs that fill the oval of a crown, tapering from the trunk to the twigs, with snow along
 * them if it lies.
 */
export function boughs(
  tile: Tile,
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  snowy = true,
): void {
  const random = seededRandom(x * 31 + y);
  const forks = radiusY > 20 ? 4 : radiusY > 11 ? 3 : radiusY > 5 ? 2 : 1;
  const grow = ({ x: fromX, y: fromY, turn, length, girth }: Limb, left: number): void => {
    const toX = fromX + (Math.sin(turn) * length * radiusX) / radiusY;
    const toY = fromY - Math.cos(turn) * length;
    // Boughs bend toward the sky, and their twigs are drawn first, so that they lie behind.
    const leader = random() < 0.5 ? -1 : 1;
    for (const side of left > 0 ? [-leader, leader] : []) {
      const leads = side === leader;
      const limb = {
        x: toX,
        y: toY,
        turn: turn * 0.82 + side * ((leads ? 0.22 : 0.56) + random() * 0.2),
        length: length * (leads ? 0.76 : 0.6),
        girth: girth * (leads ? 0.7 : 0.52),
      };
      grow(limb, left - 1);
    }
    const steps = Math.ceil(Math.max(Math.abs(toX - fromX), Math.abs(toY - fromY), 1));
    const eachStep = (visit: (left: number, top: number, width: number) => void): void => {
      for (let step = 0; step <= steps; step++) {
        const share = step / steps;
        const width = Math.max(1, Math.round(girth * (1 - share * 0.3)));
        const [middle, row] = [fromX + (toX - fromX) * share, fromY + (toY - fromY) * share];
        visit(Math.round(middle - (width - 1) / 2), Math.round(row - (width - 1) / 2), width);
      }
    };
    if (snowy && left > (forks > 3 ? 1 : 0) && Math.abs(turn) > 0.42)
      eachStep((from, top, width) =>
        tile.rect(from, top - Math.min(2, width), width, 2, SNOW.light),
      );
    eachStep((from, top, width) => tile.rect(from, top, width, width, left ? BARK.deep : TWIGS));
    if (girth > 1.6)
      eachStep((from, top, width) => {
        tile.rect(from + 1, top, width - 1, width - 1, BARK.shade);
        if (width > 2) tile.rect(from + width - (width >> 1), top, width >> 1, 1, BARK.base);
      });
  };
  const fork = y + Math.round(radiusY * 0.7);
  const girth = Math.max(1, radiusY / 5);
  const limbs =
    forks < 3
      ? [
          [-0.85, 0, 0.55],
          [0.85, 0.1, 0.55],
          [0.05, 0, 0.75],
        ]
      : [
          [-1.15, 0, 0.46],
          [1.1, 0.14, 0.46],
          [-0.5, 0.24, 0.52],
          [0.55, 0.34, 0.48],
          [0.02, 0, 0.62],
        ];
  for (const [turn, rise, length] of limbs as [number, number, number][]) {
    const limb = {
      x,
      y: fork - rise * radiusY,
      turn,
      length: length * radiusY * (forks > 3 ? 0.92 : 1),
    };
    grow({ ...limb, girth: girth * (Math.abs(turn) < 0.1 ? 1.1 : 0.8) }, forks);
  }
}

/** A mass of leaves as the season has it. `tree` is the `x` of the trunk that it belongs to. */
export function crown(
  tile: Tile,
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  summer: Leaves = LEAVES,
  tree = x,
): void {
  if (isWinter(tile) && !summer.haze) boughs(tile, x, y, radiusX, radiusY);
  else
    foliage(tile, seededRandom(x * 31 + y), x, y, radiusX, radiusY, leavesOf(tile, summer, tree));
}

/** A trunk that flares into roots, with the sun on its right. */
function trunk(tile: Tile, x: number, foot: number, height: number, girth: number): void {
  for (let rise = 0; rise <= height; rise++) {
    const flare = girth > 2 ? Math.max(0, 2 - rise) + (rise < 4 && girth > 4 ? 1 : 0) : 0;
    const [left, width, y] = [x - (girth >> 1) - flare, girth + flare * 2, foot - rise];
    tile.rect(left, y, width, 1, BARK.shade);
    if (girth < 2) continue;
    tile.dot(left, y, BARK.deep);
    if (rise > height * 0.6 && !isWinter(tile)) continue;
    tile.rect(left + Math.ceil(width / 2), y, width >> 1, 1, BARK.base);
    if (girth > 2 && rise % 7 !== 5) tile.dot(left + width - 1, y, BARK.light);
    if (girth > 3 && rise % 6 < 3) tile.dot(x - ((rise / 6) & 1), y, BARK.deep);
  }
}

export function leafyTree(
  tile: Tile,
  x: number,
  foot: number,
  height: number,
  summer: Leaves = LEAVES,
): void {
  const radius = Math.round(height * 0.36);
  const girth = Math.max(1, Math.round(height / 11));
  const fork = foot - Math.round(height * 0.24);
  const isBare = isWinter(tile) && !summer.haze;
  if (height > 14 && !summer.haze) contactShade(tile, x - 2, foot, isBare ? girth * 2 : radius);
  if (girth > 2 && !isBare) {
    for (const row of [fork, fork + 1]) {
      tile.line(x, row, x - girth * 2, row - girth * 2, BARK.deep);
      tile.line(x, row + 1, x + girth * 2, row - girth * 2, row > fork ? BARK.shade : BARK.base);
    }
  }
  if (!isBare) trunk(tile, x, foot, Math.round(height * 0.43), girth);
  crown(tile, x, foot - height + radius, Math.round(radius * 1.15), radius, summer);
  if (isBare) trunk(tile, x, foot, Math.round(height * 0.46), girth);
}

/** It keeps its leaves all winter, under a cap of snow. */
export function bush(
  tile: Tile,
  x: number,
  foot: number,
  radius: number,
  summer: Leaves = LEAVES,
): void {
  const rise = Math.max(2, Math.round(radius * 0.6));
  const tones = isWinter(tile)
    ? { ...summer, light: SNOW.light, base: SNOW.shade }
    : leavesOf(tile, summer, x + 2);
  contactShade(tile, x - 1, foot, radius);
  foliage(tile, seededRandom(x), x, foot - rise, radius, rise, tones);
}

const FAR_LEAVES: Leaves = {
  light: 0x9cd098,
  base: 0x72b488,
  shade: 0x589c80,
  deep: 0x488678,
  haze: 0.32,
};

/** An unbroken roof of far leaves along row `y`. */
export function canopy(
  tile: Tile,
  random: Random,
  y: number,
  size: number,
  summer = FAR_LEAVES,
): void {
  along(random, [size + 4, size * 2 + 2], (x) =>
    crown(tile, x, y - between(random, 0, size >> 1), size + 2, size, summer),
  );
}

/** A far belt of trees centred on row `y`, solid below it. */
export function treeLine(tile: Tile, random: Random, y: number, size: number): void {
  tile.rect(0, y, tile.width, size * 3, leavesOf(tile, FAR_LEAVES, 0).deep);
  canopy(tile, random, y, size);
}
