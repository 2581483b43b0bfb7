// The near side of the street. Scenes are played anywhere along it, so only its lamps stand up.
import type { Random } from '@core/random';
import type { Season } from '@core/seasons';
import { glow, mix, type Ramp } from '../../../pixels/colour';
import { rowsOf } from '../../terrain/drawing';
import { castLight } from '../../terrain/lampLight';
import { GINKGO, isWinter, MAPLE, SNOW, snowbank } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { flagstones, groundShadow, hedgeFringe } from '../grounds';
import { lampPost } from '../street';

import { CREAM } from './facades';
import { NEON_BLUE, NEON_PINK } from './signs';

export const SLABS: Ramp = { light: 0xf4e0c4, base: 0xe4c8ac, shade: 0xc4a49c, deep: 0x8c7088 };
const KERB = 90;

const PUDDLE = rowsOf(`
  ......dddddddddd...........
  ..ddddBBBBBBBBBBddddd......
  ddBBBBBWWWWWBBBBBBBBBdddd..
  .lBBBBBBBBBBBBPPPPBBBBBBBB.
  ...llllBBBBBBBBBBBBWWWBBl..
  .......llllllllBBBBBBlll...
  ...............llllll......`);

const LEAF_DRIFT = rowsOf(`
  .........yy.....rr...........
  ...oo...yyyo..oorrr....yy....
  ..ooor.rrooooyyyoo....yyyo...
  ...rr...rr.oorryy..oo..oo....
  ..................ooor.......`);

const FOOTPRINTS = rowsOf(`
  sss.......sss.......sss.....
  ............................
  .....sss.......sss.......sss`);

/** Puddles, blown leaves, then tracks in the snow. */
const UNDERFOOT: Partial<Record<Season, readonly [drawing: string[], columns: number[]]>> = {
  spring: [PUDDLE, [12, 146]],
  autumn: [LEAF_DRIFT, [10, 142, 222]],
  winter: [FOOTPRINTS, [10, 142, 222]],
};

/** A film star's slab, let into the pavement. */
const STAR_SLAB = rowsOf(`
  ....ddddddddddddddddd
  ....dppppppyppppppp..
  ...dppppppyyypppppp..
  ...dppyyyyyyyyyyyp...
  ..dpppppyyyyyyyppp...
  ..dppppppyyyyyppp....
  .dppppppyyypyyypp....
  .dppppppypppppyp.....
  lllllllllllllllll....`);

const MANHOLE = rowsOf(`
  ....ddddddddd....
  .dddmnmnmnmnmddd.
  dmnmnmnmnmnmnmnmd
  .lddnmnmnmnmnddl.
  ...llldddddlll...`);

function inlay(tile: Tile): void {
  const [p, y] = [0xd09c90, 0xfff0b0];
  const colours = {
    d: mix(SLABS.deep, SLABS.shade, 0.4),
    l: SLABS.light,
    m: 0x8c84a0,
    n: 0xaca0b0,
    p,
    y,
  };
  for (const x of [78, 103]) tile.stamp(x, 98, STAR_SLAB, colours);
  tile.stamp(196, 107, MANHOLE, colours);
}

function markGround(tile: Tile): void {
  const [drawing, columns] = UNDERFOOT[tile.season] ?? [[], []];
  const colours = {
    d: mix(SLABS.deep, SLABS.shade, 0.5),
    l: SLABS.light,
    ...(tile.night
      ? { B: glow(0x8070c8), W: NEON_BLUE, P: NEON_PINK }
      : { B: 0x90b8e8, W: 0xe8f4ff, P: 0xb8d8f8 }),
    y: GINKGO.base,
    o: MAPLE.base,
    r: MAPLE.shade,
    s: SNOW.deep,
  };
  columns.forEach((x, at) => tile.stamp(x, 103 - (at % 2) * 3, drawing, colours));
}

function paintKerb(tile: Tile): void {
  const setts = isWinter(tile) ? 0xa8a4c8 : 0xd0a08c;
  tile.rect(0, KERB, tile.width, 2, CREAM.base).rect(0, KERB, tile.width, 1, CREAM.light);
  tile.rect(0, KERB + 2, tile.width, 3, setts);
  for (let x = 5; x < tile.width; x += 16) tile.rect(x, KERB, 1, 2, SLABS.shade);
  tile.rect(0, KERB + 4, tile.width, 1, mix(setts, SLABS.deep, 0.3));
}

export function paintPavement(tile: Tile, night: boolean, random: Random): void {
  flagstones(tile, random, { top: 95, courses: [3, 4, 5, 6, 7], slab: 16, tones: SLABS });
  paintKerb(tile);
  inlay(tile);
  markGround(tile);
  snowbank(tile, KERB + 1, 4);
  if (night) castLight(tile, { x: 96, y: KERB + 2, radiusX: 62, radiusY: 28, strength: 0.85 });
  hedgeFringe(tile);
  for (const x of [167, 232]) {
    groundShadow(tile, x - 1, 95, 3, 7);
    lampPost(tile, night, x, 95, 42);
  }
}
