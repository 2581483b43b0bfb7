// The depths of the forest: trunks that fade into a bright mist, under a roof of leaves.
import { between, type Random } from '@core/random';
import type { Season } from '@core/seasons';
import { glow, mix, type Colour } from '../../pixels/colour';

import { along, bands, rolling, type Span } from '../terrain/land';
import { isWinter, leavesOf, tinted, type Leaves } from '../terrain/seasonal';
import { pineLine } from '../terrain/trees';
import type { Tile } from '../Tile';
import { leafCloud } from './leafClouds';

const MISTY: Leaves = {
  light: 0x88c890,
  base: 0x5ca888,
  shade: 0x448c7c,
  deep: 0x347070,
  haze: 0.3,
};

type Mist = readonly [gloom: Colour, bright: Colour];
const MISTS: Record<Season, Mist> = {
  spring: [0x4c8c84, 0xe4f8c0],
  summer: [0x2c6c68, 0xd0f0a0],
  autumn: [0x8c5c60, 0xffe0a0],
  winter: [0x385890, 0xf0dce8],
};
const NIGHT_MIST: Mist = [0x16285c, 0x4c94c0];

/** `size` is that of a far crown. */
export function deepWood(tile: Tile, random: Random, [top, bottom]: Span, size: number): void {
  const [gloom, bright] = tile.night ? NIGHT_MIST : MISTS[tile.season];
  const mist = (share: number): Colour =>
    tile.night ? glow(mix(gloom, bright, share)) : mix(gloom, bright, share);
  const floor = bottom - size * 2;
  bands(tile, random, [top, floor], [0.1, 0.3, 0.5, 0.7, 0.88, 1].map(mist));
  tile.rect(0, floor, tile.width, bottom - floor, mist(0.75));
  for (const [share, girth, foot] of [
    [0.62, 0.25, floor],
    [0.36, 0.4, floor + (size >> 1)],
    [0.1, 0.6, floor + size],
  ] as const) {
    along(
      random,
      [Math.round((size + 7) * girth * 2.4), Math.round((size + 7) * girth * 4.6)],
      (x) => {
        const width = Math.round(size * girth);
        const [fork, side] = [top + size + between(random, 2, size * 2), random() < 0.5 ? -1 : 1];
        tile
          .rect(x, top, width, foot - top, mist(share))
          .rect(x - 1, foot - 2, width + 2, 2, mist(share));
        if (width > 2) tile.rect(x + width - 1, top, 1, foot - top - 2, mist(share + 0.16));
        for (const down of [0, 1])
          tile.line(x + 1, fork + down, x + 1 + side * size, fork - size + down, mist(share));
        tile.oval(x + side * size, foot, size, size >> 2, mist(share + 0.1));
      },
    );
  }
  if (isWinter(tile))
    return pineLine(tile, random, rolling(random, top, 2, 4), top + 3, [size, size * 2], mist(0.1));
  const leaves = tinted(leavesOf(tile, MISTY, 0), MISTS[tile.season][0], 0.42);
  tile.rect(0, top - size, tile.width, size + 1, leaves.deep);
  let crowns = 0;
  along(random, [size + 3, size * 2 + 2], (x) =>
    leafCloud(tile, x, top - (crowns++ % 2) * size - between(random, 0, 2), size * 2, size, leaves),
  );
}

/** Sunlight that slants down through the leaves, over what is painted between two rows. */
export function sunShaft(tile: Tile, x: number, [top, bottom]: Span, width: number): void {
  const known = new Map<Colour, Colour>();
  for (let y = top; y < bottom; y++) {
    const left = x - ((y - top) >> 1);
    for (let column = left; column < left + width + ((y - top) >> 4); column++) {
      const colour = tile.at(column, y);
      if (!known.has(colour)) known.set(colour, mix(colour, 0xfffcd0, 0.36));
      tile.dot(column, y, known.get(colour)!);
    }
  }
}
