// A gap in the street, where the skyline shows over a garden and the stairs down to the trains.
import { glow } from '../../../pixels/colour';
import { bush, leafyTree } from '../../terrain/broadleaves';
import { sprite } from '../../terrain/drawing';
import { spillOfLight } from '../../terrain/lampLight';
import { LAMP, LAMP_CORE } from '../../terrain/lights';
import { roofing } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { AMBER } from '../lighting';

import { CREAM, RED, SLATE, STREET_LEVEL, TEAL } from './facades';
import { letter } from './signs';

const MIDDLE = 183;

/** The left half of the entrance: a fan of glass on an iron stalk, over the stairwell. */
const HALF = `
  ...............t
  ..............tt
  ..........ttttGt
  .......tttGGtGGt
  .....ttGtGGGtGgt
  ...ttGGGtggggtgt
  .ttGtGgggtgggtgt
  tGggggtgggtggtgt
  tttttttttttttttt
  .dDDDDDDDDDDDDDD
  ..dDrrrrrrrrrrrr
  ..dDDDDDDDDDDDDD
  ..dtDDDwwwwwwwww
  ..dtDDwwwwwwwwww
  ..dtDwwwwwwwkkkk
  ..dtWwwwwwwkkkoo
  ..dtWWwwwwkkkkkk
  ..dtWWWwwwkkkkkk
  ..dtWWWWwwkkkkkk
  ..dtWWWWwwuuuuuu
  ..dtWWWWwkkkkkkk
  .SssSWWWuuuuuuuu
  .SssSWWkkkkkkkkk
  .SssSWvvvvvvvvvv
  .SssSuuuuuuuuuuu
  SSsssvvvvvvvvvvv`;

export function metro(tile: Tile): void {
  const { night } = tile;
  tile.rect(165, 70, 46, 7, CREAM.shade).rect(165, 70, 46, 1, roofing(tile, CREAM).base);
  leafyTree(tile, 202, STREET_LEVEL - 2, 38);
  for (const x of [167, 207]) bush(tile, x, STREET_LEVEL - 1, 6);
  const half = sprite(HALF, {
    t: TEAL.base,
    d: TEAL.shade,
    D: TEAL.deep,
    s: CREAM.base,
    S: CREAM.shade,
    o: LAMP_CORE,
    ...(night
      ? { G: AMBER, g: LAMP, r: glow(RED.shade), w: glow(0xa86048), W: glow(0x704048) }
      : { G: 0xe0f8f0, g: 0xa8dcd8, r: RED.base, w: SLATE.shade, W: SLATE.base }),
    ...(night
      ? { k: AMBER, u: glow(0xc87848), v: LAMP }
      : { k: SLATE.deep, u: SLATE.light, v: CREAM.base }),
  });
  const top = STREET_LEVEL - half.height;
  tile.draw(MIDDLE - 15, top, half).draw(MIDDLE, top, half.mirrored());
  tile
    .oval(MIDDLE, top - 5, 5, 5, TEAL.deep)
    .oval(MIDDLE, top - 5, 4, 4, night ? glow(RED.base) : RED.base);
  letter(tile, MIDDLE, top - 7, 'M', night ? LAMP_CORE : CREAM.light);
  if (night)
    spillOfLight(tile, { x: MIDDLE - 8, width: 17, sill: STREET_LEVEL, rows: [STREET_LEVEL, 85] });
}
