// The square before the shops. It lies behind the walkers' heads, so it is closed to traffic.
import { glow, mix, type Colour } from '../../../pixels/colour';
import type { Mover } from '../../place';
import { contactShade } from '../../terrain/daylight';
import { flipbook, stand } from '../../terrain/drawing';
import { isWinter, SNOW } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { IRON } from '../street';

import { BRASS, CREAM, OCHRE, RED, SLATE, STREET_LEVEL, TEAL } from './facades';

export const settColour = (tile: Tile): Colour => (isWinter(tile) ? 0xb4b8dc : 0xb8a8b8);

export function paintSetts(tile: Tile): void {
  const [kerb, stone] = [STREET_LEVEL + 2, settColour(tile)];
  const [pale, dark] = [mix(stone, CREAM.light, 0.2), mix(stone, SLATE.shade, 0.14)];
  tile.rect(0, STREET_LEVEL, tile.width, 2, isWinter(tile) ? SNOW.base : CREAM.base);
  tile.rect(0, kerb, tile.width, 13, stone).rect(0, kerb, tile.width, 1, CREAM.deep);
  for (let course = 1; course < 6; course++)
    for (let x = course * 3; x < tile.width + course * 3; x += 8) {
      const wear = (x * x + course * 5) % 7;
      if (wear < 5) tile.rect(x, kerb + course * 2, 3 + (course >> 1), 1, wear % 2 ? pale : dark);
    }
}

export function redCarpet(tile: Tile, middle: number): void {
  for (let row = 0; row < 7; row++) {
    const [half, y] = [8 + row, STREET_LEVEL + row];
    const pile = row === 2 ? RED.deep : RED.shade;
    tile.rect(middle - half - 1, y, half * 2 + 3, 1, row === 2 ? RED.deep : OCHRE.base);
    if (row < 6) tile.rect(middle - half, y, half * 2 + 1, 1, tile.night ? glow(pile) : pile);
  }
}

const CAFE_TABLE = `
  k.......w.r.......k
  k....cccccccccc...k
  k.....ssssssss....k
  kttt.....kk....tttk
  kkkk.....kk....kkkk
  k..k.....kk....k..k
  k..k....kkkk...k..k`;

export function cafeTable(tile: Tile, x: number): void {
  contactShade(tile, x + 9, STREET_LEVEL + 9, 10);
  const colours = {
    k: IRON,
    c: CREAM.light,
    s: CREAM.shade,
    t: TEAL.light,
    w: CREAM.light,
    r: BRASS,
  };
  stand(tile, x, STREET_LEVEL + 9, CAFE_TABLE, colours);
}

const PIGEONS = `
  ......ss..............|......................
  ......sky.............|..............ss......
  ......tt..............|kk...........yks......
  kk.wwwst..........kkk.|.kswww........tt......
  .kkswwss......wwwskk..|..sskwst......tswww.kk
  ...ssss.....tsswkss...|...sssstss....sswwskk.
  ....y......kstssss....|....y...sk.....ssss...
  ..ddddd...y....y......|..ddddd...y...ddyddd..`;

/** They roost at night. */
export const pigeons: Mover = {
  x: 14,
  y: 82,
  frameMs: 900,
  frames: (night) =>
    night
      ? []
      : flipbook(PIGEONS, {
          k: SLATE.deep,
          s: SLATE.base,
          w: 0xf0f0fc,
          t: TEAL.base,
          y: 0xf08858,
          d: 0x988ca8,
        }),
};
