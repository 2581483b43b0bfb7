import { type Random } from '@core/random';
import type { Season } from '@core/seasons';
import { type Colour, type Ramp } from '../../../pixels/colour';
import { starlit } from '../../../pixels/light';
import { border } from '../../gardens/border';
import { greatTree } from '../../gardens/greatTree';
import { hedge, lawnTones, shrub } from '../../gardens/plants';
import { fill, moved, shadeOval, trace } from '../../terrain/shapes';
import { setDown, setDownDrawing } from '../../gardens/props';
import { carve } from '../../terrain/carving';
import type { Place } from '../../place';
import { canopy, leafyTree, treeLine } from '../../terrain/broadleaves';
import { shade } from '../../terrain/daylight';
import { stand } from '../../terrain/drawing';
import { GRASS, lawn, PACKED_SNOW } from '../../terrain/ground';
import { castLight, spillOfLight } from '../../terrain/lampLight';
import { stringLights, under } from '../../terrain/lights';
import { smoke } from '../../terrain/movers';
import { overhead } from '../../terrain/passersBy';
import { isWinter, leavesOf, litter, SNOW, turf, type Leaves } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';

import { lampPost, paving } from '../street';
import { hillside, rooftops } from './distance';
import { BY_THE_STEPS, CAR, onTheLawn, swing } from './gardenLife';
import { bungalow, treeHouse, victorian } from './houses';
import { smallHouse, smallTreeHouse } from './miniatures';
import { streetPaints, TRIM } from './paints';

const PAVEMENT = 0xe4d4c0;
const BRICKS: Ramp = { light: 0xe8a880, base: 0xd08868, shade: 0xb06c5c, deep: 0x804c50 };
const GARDEN_LEAVES: Leaves = {
  light: 0x88c474,
  base: 0x64ac70,
  shade: 0x4c946c,
  deep: 0x3c7c68,
  haze: 0.28,
};
const BORDER_FLOWERS: Record<Season, Colour[]> = {
  spring: [0xfff080, 0xffffff],
  summer: [0x90a8f8, 0xf8a0d0],
  autumn: [0xc878d8, 0xf8a838],
  winter: [0xd83848],
};

/** The back gardens' trees, which hide the next street's ground floors. */
function paintBackGardens(tile: Tile, _night: boolean, random: Random): void {
  tile.rect(0, 74, tile.width, 10, leavesOf(tile, GARDEN_LEAVES, 0).deep);
  canopy(tile, random, 76, 7, GARDEN_LEAVES);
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
  HOPSCOTCH.forEach(([across, down], square) => {
    const corners = moved(x + across, y + down, [4, 0, 12, 0, 8, 4, 0, 4, 4, 0]);
    fill(tile, corners, [0xf098b0, 0x88b8e8, 0xf0c858][square % 3]!);
    trace(tile, corners, TRIM.light);
  });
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
  lawn(tile, random, [87, 120], lawnTones(tile));
  hedge(tile, 76, 87);
  paving(tile, random, { top: 100, courses: [6, 8], slab: 16, colour: PAVEMENT });
  if (!isWinter(tile))
    tile.rect(0, 99, tile.width, 1, lawnTones(tile).deep).rect(0, 100, tile.width, 1, TRIM.light);
  litter(tile, 24, [90, 98]);
  for (const x of [82, 182]) gardenPath(tile, x, 5, isWinter(tile) ? PACKED_SNOW : BRICKS);
  fill(tile, [207, 91, 230, 91, 252, 99, 205, 99], (_, y) => (y < 94 ? 0xa098b0 : 0xbcb4c0));
  if (tile.season === 'spring' || tile.season === 'summer') hopscotch(tile, 124, 102);
  if (!isWinter(tile) && !night)
    for (const patch of [
      [14, 102, 17, 2],
      [2, 106, 7, 1],
      [26, 106, 5, 1],
    ] as const)
      shadeOval(tile, patch, 3);

  greatTree(tile, { x: 33, foot: 93, fork: 50, radius: 29 });
  treeHouse(tile, night, 32, 60, 93);
  victorian(tile, night, 65, 91);
  stringLights(tile, night, 44, 49, 68, 49);
  bungalow(tile, night, 158, 91);
  for (const x of [101, 114]) shrub(tile, x, 94, 6, 0xf890c0);
  for (const x of [166, 198]) shrub(tile, x, 93, 5, 0x98b0f8);
  picketFence(tile, 234, 252, 89, 9);
  setDown(tile, 211, 100, under(starlit, night, carve(CAR, paints)));
  if (isWinter(tile)) tile.oval(231, 81, 6, 1, SNOW.light).oval(244, 88, 3, 1, SNOW.light);
  setDown(tile, 127, 98, onTheLawn(tile.season, night));
  const doorstep = BY_THE_STEPS[tile.season];
  if (doorstep) setDownDrawing(tile, 89, 99, doorstep, paints);

  border(tile, BORDER_FLOWERS);
  if (!night) return;
  for (const x of [76, 176]) spillOfLight(tile, { x, width: 12, sill: 90, rows: [92, 112] });
  spillOfLight(tile, { x: 101, width: 12, sill: 86, rows: [96, 108], slant: 0.6, barred: true });
  castLight(tile, { x: 130, y: 84, radiusX: 30, radiusY: 18, strength: 0.7 });
}

export const neighborhood: Place = {
  previewX: 0,
  stage: [
    {
      speed: 0.125,
      paint: (tile, _night, random) => hillside(tile, random, 47, 4),
      passersBy: overhead(20, ['airliner', 'geese', 'biplane']),
    },
    { speed: 0.25, paint: rooftops },
    { speed: 0.5, paint: paintBackGardens },
    { speed: 1, paint: paintStreet, movers: [smoke(168, 44, 12), swing(15, 61, 27)] },
  ],
  strip: [
    {
      speed: 0.25,
      paint: (tile, _night, random) => {
        hillside(tile, random, 22, 2);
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
