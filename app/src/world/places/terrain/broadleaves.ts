// Trees that blossom, turn and fall bare. Each has its own seed, so no season moves its neighbours.
import { between, seededRandom, type Random } from '@core/random';
import type { Tile } from '../Tile';
import { contactShade } from './daylight';
import { along } from './land';
import { isWinter, leavesOf, SNOW, type Leaves } from './seasonal';
import { BARK, foliage, LEAVES } from './trees';

const TWIGS = 0x806878;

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
  const forks = radiusY > 11 ? 3 : radiusY > 5 ? 2 : 1;
  const grow = (fromX: number, fromY: number, turn: number, length: number, left: number): void => {
    const toX = Math.round(fromX + (Math.sin(turn) * length * radiusX) / radiusY);
    const toY = Math.round(fromY - Math.cos(turn) * length);
    // Boughs bend toward the sky, and their twigs are drawn first, so that they lie behind.
    for (const side of left > 0 ? [-1, 1] : []) {
      const onward = turn * 0.75 + side * (0.3 + random() * 0.25);
      grow(toX, toY, onward, length * (0.64 + random() * 0.14), left - 1);
    }
    if (snowy && left > 0 && Math.abs(turn) > 0.4)
      tile.line(fromX, fromY - 1, toX, toY - 1, SNOW.light);
    if (left > 2) tile.line(fromX - 1, fromY + 1, toX - 1, toY + 1, BARK.deep);
    tile.line(fromX, fromY, toX, toY, left > 1 ? BARK.shade : left > 0 ? BARK.deep : TWIGS);
  };
  const fork = y + Math.round(radiusY * 0.6);
  if (forks < 3) {
    for (const turn of [-0.85, 0.05, 0.85])
      grow(x, fork, turn, radiusY * (0.68 - Math.abs(turn) * 0.2), forks);
    return;
  }
  // A large tree's trunk runs on, and puts out a limb to each side in turn.
  const first = random() < 0.5 ? -1 : 1;
  const stem = Math.round(radiusY * 0.5);
  [-0.2, 0.1, 0.5, 0.8, 1].forEach((share, limb) => {
    const turn = first * (limb % 2 ? -1 : 1) * [1.05, 1, 0.62, 0.5, 0.05][limb]!;
    grow(
      x,
      fork - Math.round(stem * share),
      turn,
      radiusY * (0.5 - limb * 0.025),
      forks - (limb > 1 && radiusY < 20 ? 1 : 0),
    );
  });
  tile.rect(x - 1, fork - (stem >> 1), 3, (stem >> 1) + 2, BARK.shade);
  tile
    .rect(x - 1, fork - stem, 2, stem + 2, BARK.shade)
    .rect(x - 1, fork - stem, 1, stem + 2, BARK.deep);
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
  trunk(tile, x, foot, Math.round(height * 0.43), girth);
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
