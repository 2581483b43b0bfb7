// The near side of the street, where the walkers are.
import { between, seededRandom, type Random } from '@core/random';
import type { Season } from '@core/seasons';
import { mix, type Colour, type Ramp } from '../../../pixels/colour';
import { rowsOf, stand } from '../../terrain/drawing';
import { castLight, patchOfLight } from '../../terrain/lampLight';
import { LAMP_CORE } from '../../terrain/lights';
import { isWinter, litter, SNOW, snowbank } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { flagstones, groundShadow, hedgeFringe } from '../grounds';
import { awning, IRON, IRON_LIGHT, lampPost } from '../street';

import { BRASS, CREAM, RED, shopColours, TEAL } from './facades';

export const SLABS: Ramp = { light: 0xf4e0c4, base: 0xe4c8ac, shade: 0xc4a49c, deep: 0x8c7088 };

const HYDRANT = '...l... ..rll.. .drrll. ddddddd .drrl.. sdrrlss sdrrl.s .drrl.. .drrl.. ddrrrl.';

/** The barrow sells flowers, ices, apples, then firs. */
const WARES: Record<Season, readonly [cloth: Colour, goods: string]> = {
  spring: [
    0xf080a8,
    `.p.p..y.y...r.r..w.w..
     ppppp.yyyy.rrrrr.wwww.
     .ptp.yytyy..rtr.wwtww.
     .ttt..ttt...ttt..ttt..
     .bbb..bbb...bbb..bbb..`,
  ],
  summer: [
    0x3f94d8,
    `...pp.....ww.....tt...
     ..pppp...wwww...tttt..
     ..yyyy...yyyy...yyyy..
     ...yn.....yn.....yn...
     ...yn.....yn.....yn...`,
  ],
  autumn: [
    0xe87830,
    `..........t...........
     ..rr....yyyyy....tt...
     .rwrr..yynynyy..twtt..
     rrrrrr.yynynyy.tttttt.
     nnnnnn..yyyyy..nnnnnn.`,
  ],
  winter: [
    RED.base,
    `...w.......y......w...
     ..ttt....rryrr...ttt..
     ..wtw....rryrr...wtw..
     .ttttt.bbwyyyy..ttttt.
     ...n...bbwryrr....n...`,
  ],
};

const WHEEL = '..kkk.. .k.y.k. k..y..k kyyyyyk k..y..k .k.y.k. ..kkk..';

function barrow(tile: Tile, x: number, foot: number): void {
  const [cloth, goods] = WARES[tile.season];
  groundShadow(tile, x, foot, 24, 3);
  for (const post of [x, x + 23]) tile.rect(post, foot - 22, 1, 12, CREAM.light);
  tile.stamp(x + 1, foot - 15, rowsOf(goods), shopColours(tile.night));
  tile.rect(x, foot - 10, 24, 7, TEAL.shade).rect(x - 1, foot - 10, 26, 1, CREAM.light);
  tile.rect(x + 2, foot - 8, 20, 3, TEAL.base).rect(x + 24, foot - 8, 4, 1, IRON);
  for (const wheel of [x + 1, x + 16]) stand(tile, wheel, foot, WHEEL, { k: IRON, y: BRASS });
  awning(tile, tile.night, x - 2, foot - 25, 27, 5, cloth);
  if (!tile.night) return;
  castLight(tile, { x: x + 12, y: foot - 12, radiusX: 22, radiusY: 18, strength: 0.8 });
  patchOfLight(tile, { x: x + 12, ground: foot + 4, reach: 16 });
  for (let bulb = 1; bulb < 24; bulb += 3) tile.dot(x + bulb, foot - 20, LAMP_CORE);
}

const PIGEONS = [
  '....kk. ....kty kggggg. .gGGgg. ..ggg.. ...y...',
  'k...... .ggg... .gGGgt. ..gggkk ...y..y',
];

function puddles(tile: Tile): void {
  const random = seededRandom(3);
  for (const x of [20, 106, 184]) {
    const y = between(random, 100, 104);
    tile
      .oval(x, y - 1, 9, 1, SLABS.deep)
      .oval(x, y, 10, 1, 0x98bce8)
      .oval(x + 6, y + 2, 6, 1, 0x98bce8);
    tile.rect(x - 4, y, 6, 1, 0xe0ecff).rect(x + 5, y + 2, 3, 1, 0xe0ecff);
  }
}

const MANHOLE = `
  ....ddddddddd....
  .dddslslslslsddd.
  ddslslslslslslsdd
  .dddslslslslsddd.
  ..llddddddddlll..`;

export function paintPavement(tile: Tile, night: boolean, random: Random): void {
  flagstones(tile, random, { top: 92, courses: [3, 4, 4, 5, 6, 6], slab: 16, tones: SLABS });
  tile.rect(0, 90, tile.width, 2, CREAM.light).rect(0, 92, tile.width, 1, SLABS.shade);
  for (let x = 5; x < tile.width; x += 16) tile.rect(x, 90, 1, 2, SLABS.shade);

  stand(tile, 232, 106, MANHOLE, {
    d: SLABS.deep,
    s: mix(SLABS.deep, SLABS.shade, 0.4),
    l: SLABS.shade,
  });

  if (tile.season === 'spring') puddles(tile);
  litter(tile, 50, [94, 113]);
  snowbank(tile, 91, 4);
  groundShadow(tile, 112, 97, 5, 2);
  if (night) castLight(tile, { x: 100, y: 90, radiusX: 40, radiusY: 13, strength: 0.5 });
  stand(tile, 112, 97, HYDRANT, {
    l: isWinter(tile) ? SNOW.light : RED.light,
    r: RED.base,
    d: RED.shade,
    s: BRASS,
  });
  const feathers = {
    k: IRON_LIGHT,
    t: TEAL.base,
    y: 0xf08434,
    g: mix(IRON_LIGHT, 0xffffff, 0.4),
    G: IRON_LIGHT,
  };
  if (!night) PIGEONS.forEach((pigeon, at) => stand(tile, 88 + at * 10, 96 + at, pigeon, feathers));
  barrow(tile, 198, 98);
  hedgeFringe(tile);
  for (const x of [68, 165]) {
    groundShadow(tile, x - 1, 96, 3, 7);
    lampPost(tile, night, x, 96, 46);
  }
}
