// The running track that the walk follows.
import type { Random } from '@core/random';
import { verge } from '../../terrain/ground';
import { streaks } from '../../terrain/land';
import { litter, snowbank, turf } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { CLUB } from './paints';

const CINDERS = [0xe88464, 0xdc7058, 0xcc6050, 0xb4504c];
const LANE = 0xf8d4bc;
const HEDGE = { light: 0x58a050, base: 0x38804c, shade: 0x286448, deep: 0x1c4840 };

/** `edges` are the rows of the lines between its lanes, from far to near. */
export function paintLanes(tile: Tile, edges: readonly number[]): void {
  edges.slice(0, -1).forEach((y, lane) => {
    tile
      .rect(0, y, tile.width, edges[lane + 1]! - y, CINDERS[lane]!)
      .rect(0, y, tile.width, 1, lane ? LANE : CLUB.W);
  });
}

const EDGES = [96, 100, 105, 110, 116];

export function paintTrack(tile: Tile, random: Random): void {
  paintLanes(tile, EDGES);
  EDGES.slice(0, -1).forEach((y, lane) => {
    streaks(tile, random, 10, [y + 2, y + 3], [3, 9], [CINDERS[lane ? lane - 1 : 1]!]);
  });
  for (let row = 0; row < 20; row += 2)
    for (let square = 0; square < 3; square++)
      tile.rect(24 + square * 3, 96 + row, 3, 2, (row / 2 + square) % 2 ? LANE : CLUB.k);
  const hedge = turf(tile, HEDGE);
  tile.rect(0, 116, tile.width, 4, hedge.shade);
  litter(tile, 40, [108, 115]);
  snowbank(tile, 94, 3);
  snowbank(tile, 114, 4);
  verge(tile, random, 5, hedge);
}
