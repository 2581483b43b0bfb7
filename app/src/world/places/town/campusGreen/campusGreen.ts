import { between, type Random } from '@core/random';
import { glow } from '../../../pixels/colour';
import type { Mover, Place } from '../../place';
import { bush, leafyTree, treeLine } from '../../terrain/broadleaves';
import { flipbook, stand } from '../../terrain/drawing';
import { flowers, GRASS, lawn, verge } from '../../terrain/ground';
import { hills, rolling } from '../../terrain/land';
import { LAMP, under } from '../../terrain/lights';
import { overhead, passing } from '../../terrain/passersBy';
import { GINKGO, isWinter, litter, turf } from '../../terrain/seasonal';
import { seasonProps } from '../../terrain/seasonProps';
import type { Tile } from '../../Tile';
import { flag } from '../flag';
import { streetlit } from '../lighting';
import { bench, IRON, lampPost, paving } from '../street';
import { brickWing, clockTower, GILT, HALL_FOOT, library, MAROON } from './halls';
import { smallClockTower, smallHall, smallLibrary } from './miniatures';

const PATH = 0xd8b49c;
const PROPS = {
  k: IRON,
  m: MAROON,
  y: GILT,
  t: 0x2f9fd0,
  s: 0xd4d3d2,
  w: 0xfffaea,
  d: 0x8a5a3a,
  p: 0xff9db4,
};

const BICYCLE = `
  ...........kk.......
  ....kkk......kdddd..
  .....t.......tdddd..
  .....ttttttttt.dd...
  ..kkktk.....tktkk...
  .k..t.tk...tk.t..k..
  k..t..t.k.tk...t..k.
  k..ttttttt.k...s..k.
  k......kk..k......k.
  .k....k.....k....k..
  ..kkkk.......kkkk...`;

const BANNER = `
  kkkkkkkkk
  .mmmmmmm.
  .mwwmwwm.
  .mwwywwm.
  .mwwywwm.
  .mmmymmm.
  .mmmmmmm.
  .mmmmmmm.
  .yyyyyyy.
  .mmm.mmm.
  .mm...mm.`;

const BELL = `
  ...y...|...y...|...y...|...y...
  .yyyd..|..yyd..|..yyyd.|..yyd..
  yyyyd..|..yyd..|..yyyyd|..yyd..
  .yyd...|.yyyyd.|...yyd.|.yyyyd.
  ...w...|...w...|...w...|...w...`;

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

function paintQuad(tile: Tile, night: boolean, random: Random): void {
  lawn(tile, random, [HALL_FOOT - 1, 98]);
  litter(tile, 70, [HALL_FOOT + 2, 93]);
  brickWing(tile, night, random, 10, 3);
  brickWing(tile, night, random, 66, 3);
  clockTower(tile, night, 56);
  library(tile, night, 178);

  leafyTree(tile, 120, 87, 46);
  leafyTree(tile, 242, 87, 50);
  for (const x of [142, 214]) bush(tile, x, HALL_FOOT + 2, 5, GRASS);
}

function paintWalk(tile: Tile, night: boolean, random: Random): void {
  lawn(tile, random, [93, 120]);
  paving(tile, random, { top: 98, courses: [3, 3, 3, 4, 4], slab: 8, colour: PATH });
  if (!isWinter(tile)) for (const y of [97, 115]) tile.rect(0, y, tile.width, 1, 0xf2e6d0);
  verge(tile, random, 3);
  flowers(tile, 5, [94, 96]);
  seasonProps(tile, 97, [110, 170]);
  bench(tile, 44, 97);

  stand(tile, 84, 96, BICYCLE, PROPS);
  stand(tile, 194, 96, BICYCLE, { ...PROPS, t: MAROON });
  for (const x of [70, 146, 226]) {
    lampPost(tile, night, x, 97, 36);
    stand(
      tile,
      x + 1,
      81,
      BANNER,
      night ? { ...PROPS, m: streetlit(MAROON), y: LAMP, w: LAMP } : PROPS,
    );
  }
}

function paintSmallQuad(tile: Tile, night: boolean, random: Random): void {
  lawn(tile, random, [34, 39]);
  smallHall(tile, night, random, 8, 35, 11);
  smallClockTower(tile, night, 31, 35);
  smallLibrary(tile, night, 104, 35);
  smallHall(tile, night, random, 150, 35, 5);
  smallClockTower(tile, night, 174, 35);
  smallHall(tile, night, random, 204, 35, 7);
  [64, 78, 134, 191, 248].forEach((x, number) => leafyTree(tile, x, 36, 15 + (number % 2) * 3));
}

const bell: Mover = {
  x: 53,
  y: 29,
  frameMs: 420,
  frames: (night) =>
    flipbook(BELL, { ...PROPS, d: GINKGO.shade }).map((frame) => under(streetlit, night, frame)),
};

export const campusGreen: Place = {
  previewX: -52,
  stage: [
    {
      speed: 0.125,
      paint: (tile, night, random) => paintSpires(tile, night, random, 68, 4),
      passersBy: overhead(16, ['geese', 'biplane', 'airliner']),
    },
    { speed: 0.25, paint: (tile, _night, random) => treeLine(tile, random, 70, 7) },
    {
      speed: 0.5,
      paint: paintQuad,
      movers: [bell, flag(178, 17, 10, MAROON)],
      passersBy: passing(92, 'cyclist', 'runner', 'dogWalker'),
    },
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
      paint: (tile, night, random) => {
        paintSmallQuad(tile, night, random);
        tile.rect(104, 11, 1, 6, IRON);
      },
      movers: [flag(104, 11, 6, MAROON)],
    },
    {
      speed: 1,
      paint: (tile, night, random) => {
        paving(tile, random, { top: 39, courses: [2, 3], slab: 8, colour: PATH });
        tile.rect(0, 38, tile.width, 1, turf(tile, GRASS).shade);
        seasonProps(tile, 39, [88, 200]);
        for (const x of [58, 142, 228]) {
          lampPost(tile, night, x, 39, 16);
          tile.stamp(x + 1, 29, ['mmm', 'mym', 'mmm', 'm.m'], PROPS);
        }
      },
    },
  ],
};
