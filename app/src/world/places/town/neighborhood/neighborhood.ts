import { type Random } from '@core/random';
import type { Season } from '@core/seasons';
import { type Colour, type Ramp } from '../../../pixels/colour';
import { border } from '../../gardens/border';
import { greatTree } from '../../gardens/greatTree';
import { hedge, lawnTones, shrub } from '../../gardens/plants';
import { fill, moved, trace } from '../../terrain/shapes';
import { setDownDrawing } from '../../gardens/props';
import type { Place } from '../../place';
import { canopy, leafyTree, treeLine } from '../../terrain/broadleaves';
import { shade } from '../../terrain/daylight';
import { stand } from '../../terrain/drawing';
import { GRASS, lawn, PACKED_SNOW } from '../../terrain/ground';
import { castLight, spillOfLight } from '../../terrain/lampLight';
import { smoke } from '../../terrain/movers';
import { overhead } from '../../terrain/passersBy';
import { isWinter, leavesOf, litter, turf, type Leaves } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';

import { lampPost, paving } from '../street';
import { hillside, rooftops } from './distance';
import { onTheLawn, PUMPKIN, swing } from './gardenLife';
import { bungalow, victorian } from './houses';
import { smallHouse, smallTreeHouse } from './miniatures';
import { streetPaints, TRIM } from './paints';
import { swingBough, treeHouse } from './treeHouse';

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
  fill(tile, [x - reach, 88, x + reach, 88, x + reach + 2, 99, x - reach - 3, 99], (column, y) =>
    y % 2 && (column + y) % 6 ? base : (column + y * 2) % 6 ? light : joint,
  );
}

function paintStreet(tile: Tile, night: boolean, random: Random): void {
  const paints = streetPaints(night);
  lawn(tile, random, [85, 120], lawnTones(tile));
  hedge(tile, 75, 85);
  paving(tile, random, { top: 100, courses: [6, 8], slab: 16, colour: PAVEMENT });
  if (!isWinter(tile))
    tile.rect(0, 99, tile.width, 1, lawnTones(tile).deep).rect(0, 100, tile.width, 1, TRIM.light);
  litter(tile, 24, [90, 98]);
  for (const x of [83, 209]) gardenPath(tile, x, 5, isWinter(tile) ? PACKED_SNOW : BRICKS);
  if (tile.season === 'summer' && !night) hopscotch(tile, 126, 103);

  greatTree(tile, { x: 32, foot: 89, fork: 54, radius: 27 });
  swingBough(tile, 29, 68);
  treeHouse(tile, night, 32, 54, 89);
  victorian(tile, night, 66, 90);
  bungalow(tile, night, 185, 88);
  for (const x of [102, 113]) shrub(tile, x, 93, 6, 0xf890c0);
  picketFence(tile, 183, 198, 98, 8);
  picketFence(tile, 219, 237, 98, 8);
  onTheLawn(tile, 133, 97);
  lampPost(tile, night, 173, 100, 32, 'gas');
  if (tile.season === 'autumn') setDownDrawing(tile, 91, 97, PUMPKIN, paints);

  border(tile, BORDER_FLOWERS);
  if (!night) return;
  for (const [x, sill] of [
    [76, 90],
    [202, 88],
  ] as const)
    spillOfLight(tile, { x, width: 14, sill, rows: [sill + 1, 112], slant: 0 });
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
    { speed: 1, paint: paintStreet, movers: [smoke(195, 41, 12), swing(14, 63, 22)] },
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
