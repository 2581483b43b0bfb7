import { between, seededRandom, type Random } from '@core/random';
import type { Season } from '@core/seasons';
import { CLEAR, type Ramp } from '../../pixels/colour';
import type { Layer, Place } from '../place';
import { leafyTree } from '../terrain/broadleaves';
import { through } from '../terrain/contours';
import { contactShade, shade } from '../terrain/daylight';
import { stand } from '../terrain/drawing';
import { castLight, ELECTRIC, spillOfLight } from '../terrain/lampLight';
import { along, fillBelow, rolling } from '../terrain/land';
import { foliage } from '../terrain/leaves';
import { fireflies } from '../terrain/movers';
import { overhead } from '../terrain/passersBy';
import { isWinter, turf, turfColour } from '../terrain/seasonal';
import { pineLine } from '../terrain/trees';
import type { Tile } from '../Tile';
import { housePalette, lampPost, lantern } from './carpentry';
import { deepWood, sunShaft } from './deepWood';
import { fir, firs } from './firs';
import {
  birch,
  lanternBough,
  oak,
  OAK_LEAVES,
  ROOT_DOOR,
  SMALL_TREEHOUSE,
  treehouse,
} from './forestLandmarks';
import {
  FALLEN_LOG,
  FAWN,
  forestPalette,
  OWL,
  SLEEPING_FOX,
  SMALL_STAG,
  SMALL_TOADSTOOL,
  STAG,
  STUMP,
  TOADSTOOLS,
} from './forestLife';
import { fern, MOSS, resident, shadedBank, spires, SPRUCE, wildTrack } from './undergrowth';
import { brook, cliff, whiteWater, type Falls } from './waterfall';

const LOAM: Ramp = { light: 0xe4c088, base: 0xc09868, shade: 0x9c7454, deep: 0x6c4c40 };
const BANK: Ramp = { light: 0x62ac48, base: 0x38804a, shade: 0x205848, deep: 0x143838 };
const BLUEBELLS = [0xb0b0ff, 0x6060d8] as const;
const FALLS: Falls = { x: 86, top: 29, foot: 79 };
/** The ground rises to meet the crag. */
const GLADE_BANK = through(
  [0, 91, 44, 90, 56, 86, 60, 78, 132, 77, 140, 86, 156, 90, 256, 91],
  0.8,
);
const SMALL_FALLS: Falls = { x: 86, top: 9, foot: 33 };

/** What each season brings to the glade. */
const GLADE: Partial<Record<Season, (tile: Tile) => void>> = {
  spring: (tile) => {
    for (const x of [79, 127]) spires(tile, x, 101, BLUEBELLS);
    resident(tile, 139, 103, FAWN, forestPalette(tile));
  },
  summer: (tile) => spires(tile, 128, 100, [0xff9cd0, 0xc8509c]),
  autumn: (tile) => stand(tile, 126, 100, SMALL_TOADSTOOL, forestPalette(tile)),
};

/** The shade of a crown on the ground, with flecks of sun in it. */
function dapple(tile: Tile, x: number, reach: number): void {
  const random = seededRandom(x);
  for (let y = 96; y < 112; y += 2) {
    const half = Math.round(reach * Math.sqrt(1 - ((y - 102) / 10) ** 2)) + between(random, -3, 3);
    for (let left = x - half; left < x + half;) {
      const run = Math.min(between(random, 6, 22), x + half - left);
      shade(tile, left, y, run);
      shade(tile, left - 1, y + 1, run);
      left += run + between(random, 3, 6);
    }
  }
}

function forestFloor(tile: Tile, random: Random): void {
  const { night } = tile;
  const palette = forestPalette(tile);
  wildTrack(tile, random, LOAM, MOSS);
  tile.rect(0, 86, tile.width, 9, CLEAR);
  along(random, [2, 6], (x) => tile.rect(x, 94, between(random, 2, 5), 1, turf(tile, MOSS).light));
  if (!isWinter(tile))
    for (const [x, reach] of [
      [16, 36],
      [200, 26],
    ] as const)
      dapple(tile, x, reach);
  contactShade(tile, 24, 97, 20);
  lanternBough(tile, 32, 45, 29);
  oak(tile, 27, 97, 96);
  treehouse(tile, 27, 63, 97);
  stand(tile, 22, 97, ROOT_DOOR, housePalette(tile));
  birch(tile, 146, 96, 52);
  birch(tile, 136, 97, 72);
  contactShade(tile, 218, 97, 15);
  lanternBough(tile, 214, 77, -26, 101);
  oak(tile, 218, 97, 68, 1.25);
  tile.oval(219, 72, 3, 5, palette.O!).oval(219, 72, 2, 4, palette.k!);
  resident(tile, 196, 72, OWL, palette);
  contactShade(tile, 108, 104, 16);
  stand(tile, 93, 104, FALLEN_LOG, palette);
  resident(tile, 96, 98, SLEEPING_FOX, palette);
  contactShade(tile, 173, 100, 11);
  resident(tile, 156, 100, STAG, palette);
  stand(tile, 228, 100, isWinter(tile) ? STUMP : TOADSTOOLS, palette);
  GLADE[tile.season]?.(tile);
  shadedBank(tile, BANK);
  for (const x of isWinter(tile) ? [] : [0, 92, 150, 208]) {
    fern(tile, x, 119);
    if (x < 100) stand(tile, x + 21, 119, SMALL_TOADSTOOL, palette);
  }
  if (!night) return;
  spillOfLight(tile, { x: 24, width: 7, sill: 94, rows: [97, 110] });
  if (!isWinter(tile))
    castLight(tile, { x: 240, y: 96, radiusX: 20, radiusY: 12, strength: 0.6, glare: ELECTRIC });
}

const stage: Layer[] = [
  {
    speed: 0.125,
    passersBy: overhead(14, ['geese', 'biplane', 'eagle']),
    paint: (tile, night, random) => {
      pineLine(
        tile,
        random,
        rolling(random, 42, 4, 2),
        54,
        [4, 9],
        isWinter(tile) ? 0x7c94cc : 0x84b8cc,
      );
      deepWood(tile, random, [50, 96], 7);
      if (!night && !isWinter(tile))
        for (const [x, width] of [
          [62, 5],
          [72, 2],
          [172, 3],
          [182, 6],
          [246, 4],
        ] as const)
          sunShaft(tile, x, [56, 92], width);
    },
  },
  {
    speed: 0.5,
    paint: (tile) => {
      fillBelow(tile, GLADE_BANK, 97, turfColour(tile, 0x58a464));
      // prettier-ignore
      firs(tile, [[91, 31, 3], [83, 32, 2], [73, 35, 3], [124, 44, 4], [112, 27, 2]]);
      cliff(tile, FALLS);
      brook(tile, FALLS);
      for (const x of [130, 142]) {
        if (isWinter(tile)) fir(tile, x + 2, 89, 2);
        else foliage(tile, seededRandom(x), x, 83, 10, 6, SPRUCE);
      }
    },
    movers: [whiteWater(FALLS)],
  },
  {
    speed: 1,
    paint: (tile, _night, random) => forestFloor(tile, random),
    movers: [fireflies(146, 62, 30)],
  },
];

const strip: Layer[] = [
  { speed: 0.125, paint: (tile, _night, random) => deepWood(tile, random, [24, 43], 4) },
  {
    speed: 0.5,
    paint: (tile) => {
      // prettier-ignore
      firs(tile, [[64, 37, 4], [114, 37, 5], [172, 37, 4], [184, 37, 3]]);
      cliff(tile, SMALL_FALLS);
    },
    movers: [whiteWater(SMALL_FALLS)],
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      const palette = forestPalette(tile);
      wildTrack(tile, random, LOAM, MOSS);
      leafyTree(tile, 30, 37, 36, OAK_LEAVES);
      stand(tile, 20, 37, SMALL_TREEHOUSE, housePalette(tile));
      leafyTree(tile, 212, 37, 28, OAK_LEAVES);
      for (const [x, height] of [
        [146, 30],
        [156, 24],
        [244, 28],
      ] as const)
        birch(tile, x, 37, height);
      resident(tile, 124, 38, SMALL_STAG, palette);
      for (const x of isWinter(tile) ? [] : [50, 162, 222])
        stand(tile, x, 38, SMALL_TOADSTOOL, palette);
      lampPost(tile, 194, 38, 7);
      lantern(tile, 39, 35, 41);
      if (night) castLight(tile, { x: 30, y: 25, radiusX: 14, radiusY: 9 });
    },
    movers: [fireflies(150, 22, 15)],
  },
];

export const forest: Place = { stage, strip, previewX: 0 };
