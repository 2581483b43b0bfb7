import { between, pickOne, type Random } from '@core/random';
import type { Season } from '@core/seasons';
import { mix, type Colour, type Ramp } from '../../../pixels/colour';
import { border, greatTree, hedge, shrub } from '../../gardens/plants';
import { fill, shadeOval } from '../../terrain/shapes';
import type { Place } from '../../place';
import { leafyTree, treeLine } from '../../terrain/broadleaves';
import { haze, shade } from '../../terrain/daylight';
import { stand } from '../../terrain/drawing';
import { GRASS, lawn, PACKED_SNOW } from '../../terrain/ground';
import { castLight, spillOfLight } from '../../terrain/lampLight';
import { along, hills, rolling } from '../../terrain/land';
import { LAMP, stringLights } from '../../terrain/lights';
import { smoke } from '../../terrain/movers';
import { overhead, passing } from '../../terrain/passersBy';
import { isWinter, litter, turf, turfColour } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';

import { lampPost, paving } from '../street';
import {
  BY_THE_STEPS,
  CAR,
  LEMONADE_SELLER,
  MAILBOX,
  ON_THE_LAWN,
  SLEDGE,
  swing,
} from './gardenLife';
import { bungalow, treeHouse, victorian } from './houses';
import { smallHouse, smallTreeHouse } from './miniatures';
import { streetPaints, TRIM } from './paints';

const PAVEMENT = 0xe4d4c0;
const BRICKS: Ramp = { light: 0xe8a880, base: 0xd08868, shade: 0xb06c5c, deep: 0x804c50 };
const BORDER_FLOWERS: Record<Season, Colour[]> = {
  spring: [0xfff080, 0xffffff],
  summer: [0x90a8f8, 0xf8a0d0],
  autumn: [0xc878d8, 0xf8a838],
  winter: [0xd83848],
};

const WATER_TOWER = `
  ......s......
  ...sslllll...
  .sssslllllll.
  sssssllllllll
  rrrrrrrrrrrrr
  sssssllllllll
  .sssslllllll.
  ..sssslllss..
  ..s...s...s..
  ..s...s...s..
  ..sssssssss..
  ..ss..s..ss..
  .s..s.s.s..s.
  .s...sss...s.
  .sssssssssss.
  .s....s....s.
  s.....s.....s
  s.....s.....s
  s.....s.....s`;

function paintHillside(tile: Tile, night: boolean, random: Random, y: number, size: number): void {
  const ridge = rolling(random, y, size * 1.5, 2);
  if (size > 2)
    stand(tile, 234, ridge(240) + 1, WATER_TOWER, {
      l: 0xc8dcf0,
      s: 0x7088bc,
      r: 0xe07888,
    });
  if (size > 2 && night)
    castLight(tile, { x: 240, y: ridge(240) - 12, radiusX: 18, strength: 0.4 });
  const [sunny, shaded] = isWinter(tile)
    ? [0xd0dcf4, 0xa8b8e0]
    : [turfColour(tile, 0xb0d8bc), turfColour(tile, 0x90c0b4)];
  hills(tile, ridge, y + size * 7, sunny, shaded);
  along(random, [size * 3, size * 6], (x) => {
    const top = ridge(x) + between(random, 1, size * 2);
    tile.oval(x + size * 2 + 1, top + 1, size >> 1, size >> 1, mix(shaded, 0x386880, 0.35));
    tile.rect(x, top, size + 2, size - 1, 0xe8e4dc);
    fill(
      tile,
      [x - 1, top - 1, x + 1, top - size + 1, x + size, top - size + 1, x + size + 2, top - 1],
      pickOne(random, [0xc89498, 0x8498bc]),
    );
    tile.rect(x + 2, top + (size >> 2), size >> 1, 1, night ? LAMP : 0x8c9cc0);
  });
}

function paintNextStreet(tile: Tile, night: boolean, random: Random): void {
  const grass = turf(tile, GRASS);
  tile.rect(0, 69, tile.width, 12, grass.light).rect(0, 73, tile.width, 3, 0xc4bcc8);
  [34, 86, 126, 178, 226].forEach((x, number) => {
    leafyTree(tile, x - 8, 70, between(random, 15, 20));
    smallHouse(tile, night, x, 71, number + 2);
  });
  if (!night) haze(tile, [10, 76], 0xc0dcec, 0.36);
}

function picketFence(tile: Tile, from: number, to: number, foot: number, height: number): void {
  const girth = height > 5 ? 2 : 1;
  shade(tile, from - 2, foot, to - from + 1, girth);
  for (const y of girth > 1 ? [foot - 2, foot - height + 3] : [foot - 2])
    tile.rect(from, y, to - from, 1, TRIM.deep);
  for (let x = from; x <= to; x += girth + 1) {
    tile.rect(x, foot - height + 1, girth, height - 1, isWinter(tile) ? TRIM.deep : TRIM.shade);
    tile.rect(x + girth - 1, foot - height, 1, height, TRIM.light);
  }
}

/** Each square's place in the game. */
const HOPSCOTCH = [
  [0, 2],
  [8, 2],
  [18, 0],
  [14, 4],
  [24, 2],
  [34, 0],
  [30, 4],
] as const;

function hopscotch(tile: Tile, x: number, y: number): void {
  HOPSCOTCH.forEach(([across, down], square) =>
    fill(
      tile,
      [3, 0, 9, 0, 6, 3, 0, 3].map((measure, at) => measure + (at % 2 ? y + down : x + across)),
      [0xf4a8b8, 0xa0c4e8, 0xf4d478][square % 3]!,
    ),
  );
}

function gardenPath(
  tile: Tile,
  x: number,
  reach: number,
  { light, base, shade: joint }: Ramp,
): void {
  fill(tile, [x - reach, 90, x + reach, 90, x + reach + 2, 99, x - reach - 3, 99], (column, y) =>
    y % 2 && (column + y) % 6 ? base : (column + y * 2) % 6 ? light : joint,
  );
}

function paintStreet(tile: Tile, night: boolean, random: Random): void {
  const paints = streetPaints(night);
  lawn(tile, random, [87, 120]);
  hedge(tile, 76, 87);
  paving(tile, random, { top: 100, courses: [6, 8], slab: 16, colour: PAVEMENT });
  litter(tile, 40, [90, 98]);
  for (const x of [82, 182]) gardenPath(tile, x, 5, isWinter(tile) ? PACKED_SNOW : BRICKS);
  tile.rect(207, 90, 24, 10, 0xa8a8bc).rect(206, 95, 26, 5, 0xb8b4c4);
  if (tile.season === 'spring' || tile.season === 'summer') hopscotch(tile, 126, 103);
  if (!isWinter(tile) && !night)
    for (const patch of [
      [14, 102, 17, 2],
      [2, 106, 7, 1],
      [26, 106, 5, 1],
    ] as const)
      shadeOval(tile, patch, 3);

  greatTree(tile, { x: 30, foot: 93, fork: 52, radius: 27 });
  treeHouse(tile, night, 29, 62, 93);
  if (isWinter(tile)) stand(tile, 3, 99, SLEDGE, paints);
  victorian(tile, night, 65, 91);
  stringLights(tile, night, 42, 50, 68, 49);
  bungalow(tile, night, 158, 91);
  for (const x of [101, 114]) shrub(tile, x, 94, 6, 0xf890c0);
  for (const x of [166, 198]) shrub(tile, x, 93, 5, 0x98b0f8);
  shadeOval(tile, [216, 97, 12, 1]);
  stand(tile, 209, 97, CAR, streetPaints(false));
  shadeOval(tile, [136, 96, 12, 1]);
  stand(tile, 127, 95, ON_THE_LAWN[tile.season], paints);
  if (tile.season === 'summer' && !night) stand(tile, 134, 88, LEMONADE_SELLER, paints);
  stand(tile, 66, 96, BY_THE_STEPS[tile.season], paints);
  picketFence(tile, 242, 254, 98, 8);
  stand(tile, 154, 99, MAILBOX, { ...paints, B: paints.R!, b: paints.q!, r: paints.y! });
  lampPost(tile, night, 237, 100, 30, 'gas');

  border(tile, BORDER_FLOWERS);
  if (!night) return;
  for (const x of [76, 176]) spillOfLight(tile, { x, width: 12, sill: 90, rows: [92, 112] });
  castLight(tile, { x: 138, y: 88, radiusX: 26, strength: 0.55 });
  castLight(tile, { x: 219, y: 84, radiusX: 24, strength: 0.35 });
  castLight(tile, { x: 44, y: 98, radiusX: 40, radiusY: 15, strength: 0.5 });
  castLight(tile, { x: 96, y: 100, radiusX: 36, radiusY: 13, strength: 0.55 });
}

export const neighborhood: Place = {
  previewX: 0,
  stage: [
    {
      speed: 0.125,
      paint: (tile, night, random) => paintHillside(tile, night, random, 49, 4),
      passersBy: overhead(20, ['airliner', 'geese', 'biplane']),
    },
    { speed: 0.25, paint: (tile, _night, random) => treeLine(tile, random, 63, 5) },
    {
      speed: 0.5,
      paint: paintNextStreet,
      passersBy: passing(75, 'cyclist', 'runner', 'dogWalker'),
    },
    { speed: 1, paint: paintStreet, movers: [smoke(168, 44, 12), swing(14, 63, 26)] },
  ],
  strip: [
    {
      speed: 0.25,
      paint: (tile, night, random) => {
        paintHillside(tile, night, random, 22, 2);
        treeLine(tile, random, 32, 3);
      },
    },
    {
      speed: 0.5,
      paint: (tile, night) => {
        tile.rect(0, 35, tile.width, 4, turf(tile, GRASS).base);
        [4, 46, 88, 132, 172, 216].forEach((x, number) => {
          leafyTree(tile, x + 34, 35, [16, 24, 19][number % 3]!);
          smallHouse(tile, night, x, 36, number);
          if (number % 3 === 1) smallTreeHouse(tile, night, x + 34, 31);
          if (night) castLight(tile, { x: x + 14, y: 32, radiusX: 17, radiusY: 11, strength: 0.6 });
        });
      },
      movers: [smoke(62, 25, 9), smoke(232, 25, 9)],
    },
    {
      speed: 1,
      paint: (tile, night, random) => {
        paving(tile, random, { top: 40, courses: [4], slab: 16, colour: PAVEMENT });
        tile.rect(0, 38, tile.width, 2, turf(tile, GRASS).shade);
        for (const x of [28, 110, 198]) {
          picketFence(tile, x, x + 18, 39, 4);
          stand(tile, x + 24, 39, '..r BBB bbb .w. .w. .w.', streetPaints(night));

          lampPost(tile, night, x + 53, 40, 14, 'gas');
        }
      },
    },
  ],
};
