import { between, type Random } from '@core/random';
import { glow } from '../../../pixels/colour';
import type { Place } from '../../place';
import { leafyTree, treeLine } from '../../terrain/broadleaves';
import { withShadow } from '../../terrain/daylight';
import { rowsOf } from '../../terrain/drawing';
import { flowers, GRASS, lawn, verge } from '../../terrain/ground';
import { hills, rolling } from '../../terrain/land';
import { birds } from '../../terrain/movers';
import { passerBy } from '../../terrain/passersBy';
import { litter, snowbank, turf } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { flag } from '../flag';
import { flagstones } from '../grounds';
import { IRON, lampPost } from '../street';
import { fountainSpray } from './fountain';
import { smallFountain, smallHall, smallLibrary } from './miniatures';
import { paintQuad } from './quad';
import { BRICK, GILT, LIMESTONE, MAROON, PATH } from './stonework';
import { tossedCaps } from './students';

const BANNER = rowsOf(`
  kkkkkkkk
  .Mmmmmm.
  .Myyyym.
  .Mmmmmm.
  .Mymmym.
  .Mymmym.
  .Mymmym.
  .Mmyymm.
  .Mmmmmm.
  .Mmm.mm.
  .M....m.`);
const BANNER_COLOURS = { k: IRON, m: MAROON, M: BRICK.deep, y: GILT };

function paintSpires(tile: Tile, night: boolean, random: Random, foot: number, size: number): void {
  for (let x = 20; x < tile.width; x += between(random, 30, 46)) {
    const top = foot - between(random, size * 4, size * 5);
    tile
      .rect(x - size, top, size * 2 + 1, foot - top, 0xa8bce0)
      .rect(x - size, top, size, foot - top, 0xc0d0ec);
    for (let row = 0; row < size * 3; row++) {
      const reach = row >> 2;
      tile.rect(x - reach, top - size * 3 + row, reach * 2 + 1, 1, 0x94a8d4);
    }
    for (const side of [-size, size]) tile.rect(x + side, top - size, 1, size, 0x94a8d4);
    tile.rect(x, top + 2, 1, size, night ? glow(0xdcb46e) : 0x8498c8);
  }
  hills(tile, rolling(random, foot - size * 2, size, 3), foot + size * 2, 0xb4d2d4, 0x9cc0cc);
}

function paintWalk(tile: Tile, night: boolean, random: Random): void {
  lawn(tile, random, [112, 120]);
  flagstones(tile, random, { top: 96, courses: [4, 4, 5, 6], slab: 16, tones: PATH });
  tile.rect(0, 95, tile.width, 1, LIMESTONE.light);
  litter(tile, 24, [97, 113]);
  snowbank(tile, 94, 3);
  verge(tile, random, 6);
  flowers(tile, 3, [116, 117]);
  withShadow(tile, 97, () => {
    for (const x of [22, 190]) {
      lampPost(tile, night, x, 97, 40);
      tile.stamp(x + 1, 71, BANNER, BANNER_COLOURS);
    }
  });
}

function paintSmallQuad(tile: Tile, random: Random): void {
  lawn(tile, random, [34, 39]);
  [72, 85, 138, 248].forEach((x, number) => leafyTree(tile, x, 35, 16 + (number % 2) * 3));
  for (const x of [36, 208]) smallHall(tile, random, x, 35);
  smallLibrary(tile, 110, 35);
  smallFountain(tile, 155, 36);
}

export const campusGreen: Place = {
  previewX: 0,
  stage: [
    {
      speed: 0.125,
      paint: (tile, night, random) => paintSpires(tile, night, random, 60, 4),
      passersBy: [birds(136, 6, 0xffffff), passerBy('geese', 128, 14)],
    },
    { speed: 0.25, paint: (tile, _night, random) => treeLine(tile, random, 62, 7) },
    { speed: 0.5, paint: paintQuad, movers: [fountainSpray, tossedCaps] },
    { speed: 1, paint: paintWalk },
  ],
  strip: [
    {
      speed: 0.25,
      paint: (tile, night, random) => {
        paintSpires(tile, night, random, 30, 2);
        treeLine(tile, random, 31, 4);
      },
    },
    {
      speed: 0.5,
      paint: (tile, _night, random) => {
        paintSmallQuad(tile, random);
        tile.rect(168, 20, 1, 16, IRON);
      },
      movers: [flag(168, 20, 7, MAROON)],
    },
    {
      speed: 1,
      paint: (tile, night, random) => {
        flagstones(tile, random, { top: 39, courses: [2, 3], slab: 8, tones: PATH });
        tile.rect(0, 38, tile.width, 1, turf(tile, GRASS).shade);

        for (const x of [62, 128, 236]) {
          lampPost(tile, night, x, 39, 16);
          tile.stamp(x + 1, 29, ['mmm', 'mym', 'mmm', 'm.m'], BANNER_COLOURS);
        }
      },
    },
  ],
};
