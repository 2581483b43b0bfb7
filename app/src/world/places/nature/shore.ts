// The sea and the sand through the year.
import { between, seededRandom, type Random } from '@core/random';
import type { Season } from '@core/seasons';
import type { Colour, Ramp } from '../../pixels/colour';
import { drawCloud } from '../../sky/clouds';
import type { Mover } from '../place';
import { boughs } from '../terrain/broadleaves';
import { paintFrames } from '../terrain/drawing';
import { flowerBeds, tuft } from '../terrain/ground';
import { along, boulder, fillBelow, rolling, scatter, type Span } from '../terrain/land';
import { BLOSSOM, isWinter, MAPLE, tinted } from '../terrain/seasonal';
import { BARK, foliage, LEAVES } from '../terrain/trees';
import type { Tile } from '../Tile';
import { FOAM_AT_NIGHT } from './beachLandmarks';

/** The sea from the horizon in to the shallows, which are the last two. */
export const SEAS: Record<Season, Colour[]> = {
  spring: [0x3888cc, 0x40a0d4, 0x4cb8d4, 0x60ccd0, 0x7cdcd0, 0xacecd8],
  summer: [0x2a78c8, 0x2b8fd6, 0x30a8dc, 0x3cc0dc, 0x4fd2d8, 0x86e6d8],
  autumn: [0x28588c, 0x2c6c9c, 0x3480a4, 0x4094a8, 0x58a8a8, 0x8cc4b0],
  winter: [0x48607c, 0x54708c, 0x64849c, 0x7898ac, 0x90b0bc, 0xb8d0d4],
};
const SAND: Ramp = { light: 0xfff4d2, base: 0xfae3ac, shade: 0xe6c284, deep: 0xc9a06c };
export const SANDS: Record<Season, Ramp> = {
  spring: SAND,
  summer: SAND,
  autumn: tinted(SAND, 0xe09848, 0.3),
  winter: tinted(SAND, 0xb4b8cc, 0.5),
};
const DUNE_GRASS = { spring: 0x74bb4c, summer: 0x9fb85c, autumn: 0xc8702c, winter: 0x8c8478 };
const THRIFT = [0xff8fab, 0xe060c0, 0xffe04a];
const CLIFF: Ramp = { light: 0xd9c8b4, base: 0xa99a9c, shade: 0x7d7690, deep: 0x575676 };
const foam = (night: boolean): number => (night ? FOAM_AT_NIGHT : 0xffffff);

/** A breaker that rises, spills and thins out as it comes in. */
export const breaker = (x: number, y: number, travel: number): Mover => ({
  x,
  y,
  frameMs: 300 + (x % 90),
  frames: (night, season) =>
    paintFrames(6, 42, travel + 4, (frame, step) => {
      const reach = [7, 13, 18, 20, 20, 19][step]!;
      for (let column = -reach; column <= reach; column++) {
        const swell = Math.cos((column / reach) * 1.5);
        const top = Math.round((step * travel) / 5 + swell * 1.4 + Math.sin(column * 0.7) * 0.5);
        const thick = Math.round(swell * [1, 2, 3, 2.4, 1.4, 1][step]!);
        if (step > 3 && (column + 40) % 7 < step - 2) continue;
        frame.rect(21 + column, top, 1, thick, foam(night));
        if (step < 3) frame.dot(21 + column, top + thick, SEAS[season][1]!);
      }
    }),
});

/** Winter's grey weather, lying along the `horizon`. */
export function squalls(tile: Tile, horizon: number): void {
  if (!isWinter(tile)) return;
  const random = seededRandom(horizon);
  const size = Math.round(horizon / 9);
  [
    [0xdce4f0, 0xb4c0d4],
    [0xb4c0d4, 0x8c9cb8],
  ].forEach(([light, grey], tier) => {
    const belly = Math.round(horizon * (0.58 + tier * 0.26));
    along(random, [size * 7, size * 11], (x) => {
      const tones = { top: light!, body: grey!, belly: 0x7484a4 };
      const cloud = drawCloud(
        size * between(random, 6, 9),
        size * 2 + between(random, 0, size),
        tones,
        random,
      );
      for (let streak = size * 2; streak < cloud.width - size; streak += 6)
        tile.line(x + streak, belly, x + streak - size, horizon, 0x9cb0cc);
      tile.draw(x, belly - cloud.height + 1, cloud);
    });
  });
}

export function islet(tile: Tile, random: Random, x: number, foot: number, size: number): void {
  for (let offset = -size * 2; offset <= size * 2; offset += between(random, 4, 6)) {
    boulder(
      tile,
      x + offset,
      foot - 1,
      Math.max(2, Math.round(size * (1 - (offset / size / 2.3) ** 2))),
      CLIFF,
    );
  }
  tile
    .oval(x, foot - size - 1, Math.round(size * 1.3), 1, CLIFF.shade)
    .rect(x - size, foot - size - 2, size * 2, 2, DUNE_GRASS[tile.season]);
  for (let offset = -size * 2 - 2; offset < size * 2 + 4; offset += between(random, 5, 9)) {
    boulder(tile, x + offset, foot, between(random, 1, size >> 1), CLIFF);
    tile.rect(x + offset - 3, foot + 1, 5, 1, 0xffffff);
  }
}

export function shoreline(tile: Tile, random: Random, night: boolean, [top, bottom]: Span): void {
  const swing = (bottom - top) / 8;
  const edge = rolling(random, bottom - Math.round(swing * 3), swing, 5);
  fillBelow(tile, rolling(random, top, swing, 4), bottom, SEAS[tile.season][4]!);
  fillBelow(tile, (x) => edge(x + 6) - Math.round(swing * 2), bottom, SEAS[tile.season][5]!);
  fillBelow(tile, (x) => edge(x) - (x % 16 < 9 && swing > 1 ? 1 : 0), bottom, foam(night));
  fillBelow(tile, (x) => edge(x) + 1, bottom + 3, SANDS[tile.season].shade);
}

/** Grass that takes back the sand once the summer's crowds have gone, and flowers in spring. */
export function dunes(tile: Tile, height: number, rows: Span): void {
  const random = seededRandom(rows[0]);
  scatter(random, tile.season === 'summer' ? 5 : 26, rows, (x, y) =>
    tuft(tile, x, y, between(random, 3, height), DUNE_GRASS[tile.season]),
  );
  if (tile.season === 'spring') flowerBeds(tile, 11, rows, THRIFT);
}

const TAMARISK = { spring: BLOSSOM, summer: LEAVES, autumn: MAPLE };

/** A shrub of the dunes that flowers pink, turns red and then stands bare. */
export function tamarisk(tile: Tile, x: number, foot: number, radius: number): void {
  const [y, rise] = [foot - radius, Math.round(radius * 0.8)];
  tile.rect(x, y, 1, radius + 1, BARK.shade);
  if (tile.season === 'winter') boughs(tile, x, y, radius, radius, false);
  else foliage(tile, seededRandom(x), x, y, radius, rise, TAMARISK[tile.season]);
}
