// Trees that blossom, turn and fall bare. Each has its own seed, so no season moves its neighbours.
import { between, seededRandom, type Random } from '@core/random';
import type { Tile } from '../Tile';
import { along } from './land';
import { isWinter, leavesOf, SNOW, type Leaves } from './seasonal';
import { BARK, foliage, LEAVES } from './trees';

/** Bare boughs that fill the oval of a crown, with snow along the thicker ones if it lies. */
export function boughs(
  tile: Tile,
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  snowy = true,
): void {
  const random = seededRandom(x * 31 + y);
  const forks = radiusY > 11 ? 4 : radiusY > 5 ? 3 : 2;
  const grow = (fromX: number, fromY: number, turn: number, length: number, left: number): void => {
    const toX = Math.round(fromX + (Math.sin(turn) * length * radiusX) / radiusY);
    const toY = Math.round(fromY - Math.cos(turn) * length);
    if (snowy && left > 0 && Math.abs(turn) > 0.3)
      tile.line(fromX, fromY - 1, toX, toY - 1, SNOW.light);
    if (left > 2) tile.line(fromX + 1, fromY, toX + 1, toY, BARK.deep);
    tile.line(fromX, fromY, toX, toY, left > 0 ? BARK.shade : BARK.base);
    if (left === 0) return;
    for (const side of [-1, 1])
      grow(
        toX,
        toY,
        turn * 0.85 + side * (0.3 + random() * 0.3),
        length * (0.62 + random() * 0.16),
        left - 1,
      );
  };
  for (const turn of [-0.85, 0.05, 0.85])
    grow(
      x,
      y + Math.round(radiusY * 0.6),
      turn,
      radiusY * (0.66 - Math.abs(turn) * 0.18),
      forks - 1,
    );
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

export function leafyTree(
  tile: Tile,
  x: number,
  foot: number,
  height: number,
  summer: Leaves = LEAVES,
): void {
  const radius = Math.round(height * 0.36);
  const girth = Math.max(1, Math.round(height / 10));
  const [left, fork] = [x - (girth >> 1), foot - Math.round(height * 0.24)];
  tile.rect(left, foot - (height >> 1), girth, (height >> 1) + 1, BARK.shade);
  if (girth > 2) {
    tile.rect(left - 1, foot - 1, girth + 2, 2, BARK.shade);
    tile
      .rect(left, fork, girth >> 1, foot - fork, BARK.base)
      .rect(left, fork + 2, 1, foot - fork - 3, BARK.light);
    tile.line(left, fork, x - girth * 2, fork - girth * 2, BARK.shade);
    tile.line(x + 1, fork + 1, x + girth * 2, fork - girth * 2, BARK.deep);
  }
  crown(tile, x, foot - height + radius, Math.round(radius * 1.15), radius, summer);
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
    ? { ...summer, light: SNOW.light, base: SNOW.base, shade: SNOW.deep }
    : leavesOf(tile, summer, x + 2);
  foliage(tile, seededRandom(x), x, foot - rise, radius, rise, tones);
}

export const FAR_LEAVES: Leaves = {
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
