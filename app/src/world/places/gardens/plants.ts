// Great trees, shrubs and the border along the foot of a scene. Each has a seed of its own.
import { between, pickOne, seededRandom } from '@core/random';
import type { Season } from '@core/seasons';
import { mix, type Colour, type Ramp } from '../../pixels/colour';

import { along } from '../terrain/land';
import { BLOSSOM, isWinter, MAPLE, SNOW, tinted } from '../terrain/seasonal';
import { foliage } from '../terrain/trees';
import type { Tile } from '../Tile';
import { fill, shadeOval } from '../terrain/shapes';

const OAK: Ramp = { light: 0xbce060, base: 0x68b448, shade: 0x388850, deep: 0x205850 };
export const BOX: Ramp = { light: 0x7cc058, base: 0x44944c, shade: 0x286c4c, deep: 0x1a4848 };
export const WOOD: Ramp = { light: 0xc89058, base: 0x94603c, shade: 0x643e38, deep: 0x3c2834 };
const SNOWED_BOX: Ramp = { light: SNOW.light, base: SNOW.shade, shade: 0x386878, deep: 0x24445c };

/** A cherry's, in each season that has any. */
export const CHERRY_LEAVES: Partial<Record<Season, Ramp>> = {
  spring: BLOSSOM,
  summer: OAK,
  autumn: MAPLE,
};

const boxIn = ({ season }: Tile): Ramp =>
  season === 'winter' ? SNOWED_BOX : season === 'autumn' ? tinted(BOX, 0x786828, 0.4) : BOX;

export function shrub(tile: Tile, x: number, foot: number, radius: number, blossom?: Colour): void {
  const rise = Math.round(radius * 0.7);
  shadeOval(tile, [x - 2, foot + 1, radius + 1, 1]);
  foliage(tile, seededRandom(x), x, foot - rise, radius, rise, boxIn(tile));
  if (!blossom || tile.season === 'autumn' || isWinter(tile)) return;
  for (let head = 0; head < radius; head++) {
    const out = Math.sqrt((head + 0.5) / radius) * 0.85;
    const left = x + Math.cos(head * 2.4) * out * radius;
    const top = foot - rise - 1 + Math.sin(head * 2.4) * out * rise;
    tile.rect(left, top, 2, 2, blossom).dot(left + 1, top, mix(blossom, 0xffffff, 0.6));
  }
}

/** The masses of a crown, as shares of its radius: x, y and size. */
const MASSES = [
  [0.02, -0.4, 0.7],
  [-0.56, -0.02, 0.46],
  [0.58, 0.04, 0.44],
] as const;

function bareCrown(tile: Tile, x: number, fork: number, radius: number, girth: number): void {
  const random = seededRandom(x);
  const grow = (fromX: number, fromY: number, turn: number, length: number, left: number): void => {
    const toX = Math.round(fromX + Math.sin(turn) * length);
    const toY = Math.round(fromY - Math.cos(turn) * length);
    const thick = Math.max(1, Math.round((girth * left) / 8));
    if (left > 0 && Math.abs(turn) > 0.35)
      for (let lift = 1; lift <= (left > 1 ? 2 : 1); lift++)
        tile.line(fromX, fromY - lift, toX, toY - lift, SNOW.light);
    for (let strand = 0; strand < thick; strand++) {
      const colour = left === 0 ? 0x7c6478 : strand ? WOOD.base : WOOD.shade;
      tile.line(fromX + strand, fromY, toX + (strand >> 1), toY, colour);
    }
    if (left === 0) return;
    for (const side of [-1, 1])
      grow(
        toX,
        toY,
        turn + side * (0.24 + random() * 0.3),
        length * (0.6 + random() * 0.2),
        left - 1,
      );
  };
  for (const turn of [-0.8, -0.25, 0.25, 0.8])
    grow(
      x - 1 + Math.round(turn * girth * 0.4),
      fork + 2,
      turn,
      radius * (0.68 - Math.abs(turn) * 0.3),
      3,
    );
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
  const leaves = (tile.season === 'autumn' && autumn) || CHERRY_LEAVES[tile.season];
  const half = Math.round(radius / 7);
  shadeOval(tile, [x - 6, foot + 2, leaves ? radius - 2 : half * 3, leaves ? 4 : 1], 3);
  for (let y = fork - 1; y <= foot; y++) {
    const flare = Math.round((half * 2.4) / (foot - y + 2) + half / (y - fork + 3));
    const middle = x + Math.round(Math.sin((y - fork) / 7));
    const [left, width] = [middle - half - flare, (half + flare) * 2 + 1];
    const isSunlit = !leaves || y > fork + 7;
    tile.rect(left, y, width, 1, WOOD.deep).rect(left + 1, y, width - 2, 1, WOOD.shade);
    if (isSunlit) tile.rect(middle, y, half + flare + 1, 1, WOOD.base);
    if (isSunlit && y % 7) tile.dot(middle + half + flare - 1, y, WOOD.light);
    if (y % 9 < 5) tile.dot(middle + 1, y, WOOD.shade);
    else tile.dot(middle - 2, y, WOOD.deep);
  }
  if (!leaves) return bareCrown(tile, x, fork, radius, half * 2);
  const middle = fork - Math.round(radius * 0.62);
  const random = seededRandom(x);
  const gloom = { ...leaves, light: leaves.shade, base: leaves.deep, shade: leaves.deep };
  foliage(
    tile,
    random,
    x,
    middle + (radius >> 2),
    Math.round(radius * 0.7),
    Math.round(radius * 0.38),
    gloom,
  );
  for (const side of [-1, 1]) {
    const tip = x + side * radius * 0.5;
    fill(
      tile,
      [x - side, fork, x + side * (half + 1), fork + 2, tip, middle, tip - side * 2, middle],
      side < 0 ? WOOD.deep : WOOD.shade,
    );
  }
  for (const [across, down, size] of MASSES) {
    const [left, top] = [Math.round(x + across * radius), Math.round(middle + down * radius)];
    foliage(
      tile,
      random,
      left,
      top,
      Math.round(size * radius),
      Math.round(size * radius * 0.76),
      leaves,
    );
  }
}

/** A clipped evergreen hedge all along the tile. */
export function hedge(tile: Tile, top: number, foot: number): void {
  const random = seededRandom(top);
  const {
    light: cap,
    base: body,
    shade: under,
  } = isWinter(tile) ? { ...SNOWED_BOX, base: 0x487488 } : boxIn(tile);
  tile.rect(0, top + 1, tile.width, foot - top, body).rect(0, foot - 3, tile.width, 4, under);
  along(random, [4, 7], (x) => {
    tile.oval(x, top + between(random, 1, 2), 3, 1, cap);
    tile.oval(x, foot - between(random, 2, 4), 2, 1, under);
    const y = top + between(random, 5, 7);
    tile.dot(x - 1, y - 1, under).rect(x, y, 2, 1, under);
  });
}

const BORDERS: Record<Season, readonly [Colour, Colour, Colour]> = {
  spring: [0x4c9c54, 0x2c7450, 0x1a4c48],
  summer: [0x3c8c4c, 0x24644c, 0x164040],
  autumn: [0xa07c38, 0x6c5038, 0x403038],
  winter: [SNOW.base, 0x487090, 0x2c4468],
};

/** Dark plants along the bottom rows, with the season's `flowers` among them. */
export function border(tile: Tile, flowers: Record<Season, readonly Colour[]>): void {
  const random = seededRandom(tile.height);
  const [light, base, deep] = BORDERS[tile.season];
  const foot = tile.height;
  along(random, [7, 15], (x) => {
    const [reach, rise] = [between(random, 6, 10), between(random, 3, 5)];
    tile
      .oval(x + 1, foot - 2, reach, rise, light)
      .oval(x, foot - (isWinter(tile) ? 0 : 1), reach, rise, base);
  });
  along(random, [5, 12], (x) => {
    const height = between(random, 4, 8);
    tile.oval(x, foot, 5, 2, deep);
    if (isWinter(tile)) return;
    for (const lean of [-3, 0, 3])
      tile.line(x + lean / 3, foot, x + lean, foot - height + Math.abs(lean) / 3, deep);
  });
  along(random, [24, 46], (x) => {
    const colour = pickOne(random, flowers[tile.season]);
    for (let head = 0; head < 3; head++) {
      const [left, top] = [x + head * 4, foot - between(random, 3, 7)];
      if (isWinter(tile)) tile.dot(left - head * 2, foot - 2 - (head % 2), colour);
      else
        tile
          .rect(left, top, 1, 7, deep)
          .rect(left - 1, top, 3, 1, colour)
          .rect(left, top - 1, 1, 3, colour)
          .dot(left, top, 0xffd860);
    }
  });
}
