import { between, seededRandom, type Random } from '@core/random';
import type { Season } from '@core/seasons';
import { CLEAR, type Ramp } from '../../pixels/colour';
import type { Layer, Place } from '../place';
import { bush, leafyTree } from '../terrain/broadleaves';
import { contactShade, shade } from '../terrain/daylight';
import { stand } from '../terrain/drawing';
import { flowerBeds, meadow } from '../terrain/ground';
import { castLight, coneOfLight, ELECTRIC, spillOfLight } from '../terrain/lampLight';
import { along, fillBelow, rolling } from '../terrain/land';
import { hangLantern } from '../terrain/lights';
import { fireflies } from '../terrain/movers';
import { overhead, passerBy } from '../terrain/passersBy';
import { isWinter, turf, turfColour } from '../terrain/seasonal';
import { pine, pineLine } from '../terrain/trees';
import type { Tile } from '../Tile';
import { housePalette } from './carpentry';
import { deepWood, sunShaft } from './deepWood';
import { birch, oak, OAK_LEAVES, ROOT_DOOR, SMALL_TREEHOUSE, treehouse } from './forestLandmarks';
import {
  FALLEN_LOG,
  FAWN,
  forestPalette,
  OWL,
  SLEEPING_FOX,
  SMALL_STAG,
  SMALL_TOADSTOOL,
  SQUIRREL,
  STAG,
  STUMP,
  TOADSTOOLS,
} from './forestLife';
import { fern, MOSS, resident, shadedBank, spires, SPRUCE } from './undergrowth';
import { cliff, whiteWater, type Falls } from './waterfall';

const LOAM: Ramp = { light: 0xe4c088, base: 0xc09868, shade: 0x9c7454, deep: 0x6c4c40 };
const BANK: Ramp = { light: 0x62ac48, base: 0x38804a, shade: 0x205848, deep: 0x143838 };
const BLUEBELLS = [0x8088f0, 0xa8a0ff];
const FALLS: Falls = { x: 90, top: 32, foot: 82 };
const SMALL_FALLS: Falls = { x: 84, top: 13, foot: 33 };

/** What each season brings to the glade. */
const GLADE: Record<Season, (tile: Tile) => void> = {
  spring: (tile) => {
    flowerBeds(tile, 12, [97, 99], BLUEBELLS);
    resident(tile, 84, 100, FAWN, forestPalette(tile));
  },
  summer: (tile) => {
    spires(tile, 130, 97, [0xff9cd0, 0xc8509c]);
  },
  autumn: (tile) => {
    resident(tile, 72, 99, SQUIRREL, forestPalette(tile));
    for (const x of [84, 130, 152]) stand(tile, x, 99, SMALL_TOADSTOOL, forestPalette(tile));
  },
  winter: (tile) => resident(tile, 72, 99, SQUIRREL, forestPalette(tile)),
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
  meadow(tile, random, LOAM, MOSS);
  tile.rect(0, 86, tile.width, 9, CLEAR);
  along(random, [2, 6], (x) => tile.rect(x, 94, between(random, 2, 5), 1, turf(tile, MOSS).light));
  if (!isWinter(tile))
    for (const [x, reach] of [
      [16, 36],
      [200, 26],
    ] as const)
      dapple(tile, x, reach);
  contactShade(tile, 24, 97, 20);
  oak(tile, 27, 97, 96);
  treehouse(tile, 27, 63, 97);
  stand(tile, 22, 97, ROOT_DOOR, housePalette(tile));
  birch(tile, 157, 96, 52);
  birch(tile, 146, 97, 72);
  oak(tile, 210, 97, 66);
  tile
    .oval(210, 77, 3, 5, palette.O!)
    .oval(210, 77, 2, 4, palette.k!)
    .rect(216, 79, 13, 2, palette.s!)
    .line(228, 79, 232, 76, palette.s!);
  resident(tile, 219, 78, OWL, palette);
  contactShade(tile, 176, 98, 16);
  stand(tile, 162, 98, FALLEN_LOG, palette);
  resident(tile, 168, 91, SLEEPING_FOX, palette);
  contactShade(tile, 116, 99, 9);
  resident(tile, 103, 100, STAG, palette);
  stand(tile, 232, 99, isWinter(tile) ? STUMP : TOADSTOOLS, palette);
  GLADE[tile.season](tile);
  shadedBank(tile, BANK);
  for (const x of isWinter(tile) ? [] : [0, 92, 150, 208]) {
    fern(tile, x, 119);
    stand(tile, x + 23, 118, SMALL_TOADSTOOL, palette);
  }
  for (const [x, y] of [
    [58, 39],
    [191, 57],
  ] as const)
    hangLantern(tile, night, x, y);
  if (!night) return;
  spillOfLight(tile, { x: 24, width: 7, sill: 94, rows: [98, 108] });
  castLight(tile, { x: 27, y: 92, radiusX: 18, strength: 0.5 });
  if (!isWinter(tile))
    castLight(tile, { x: 240, y: 96, radiusX: 20, radiusY: 12, strength: 0.6, glare: ELECTRIC });
}

const stage: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, _night, random) =>
      pineLine(tile, random, rolling(random, 42, 4, 2), 54, [4, 9], 0x84b8cc),
    passersBy: overhead(7, ['geese', 'biplane', 'eagle']),
  },
  {
    speed: 0.25,
    paint: (tile, night, random) => {
      deepWood(tile, random, [50, 96], 7);
      if (!night)
        for (const [x, width] of [
          [62, 5],
          [72, 2],
          [172, 3],
          [182, 6],
          [246, 4],
        ] as const)
          sunShaft(tile, x, [56, 92], width);
    },
    passersBy: [passerBy('rider', 40, 90), passerBy('hare', 130, 90), passerBy('fox', 100, 90)],
  },
  {
    speed: 0.5,
    paint: (tile, _night, random) => {
      fillBelow(tile, rolling(random, 91, 1.5, 5), 97, turfColour(tile, 0x58a464));
      for (const [x, foot, height] of [
        [87, 37, 22],
        [97, 37, 28],
        [109, 30, 18],
        [120, 43, 26],
      ] as const)
        pine(tile, x, foot, height, SPRUCE);
      cliff(tile, FALLS);
      // These are too small to notice until they shine.
      if (tile.night && !isWinter(tile))
        for (const [x, foot] of [
          [71, 45],
          [66, 62],
          [118, 57],
        ] as const)
          stand(tile, x, foot, SMALL_TOADSTOOL, forestPalette(tile));
      bush(tile, 134, 93, 7, SPRUCE);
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
  { speed: 0.25, paint: (tile, _night, random) => deepWood(tile, random, [24, 43], 4) },
  {
    speed: 0.5,
    paint: (tile) => {
      for (const [x, height] of [
        [62, 22],
        [108, 24],
        [170, 24],
        [178, 17],
      ] as const)
        pine(tile, x, 36, height, SPRUCE);
      cliff(tile, SMALL_FALLS);
    },
    movers: [whiteWater(SMALL_FALLS)],
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      const palette = forestPalette(tile);
      meadow(tile, random, LOAM, MOSS);
      leafyTree(tile, 30, 37, 29, OAK_LEAVES);
      stand(tile, 24, 36, SMALL_TREEHOUSE, housePalette(tile));
      leafyTree(tile, 210, 37, 24, OAK_LEAVES);
      for (const [x, height] of [
        [136, 22],
        [146, 18],
        [240, 20],
      ] as const)
        birch(tile, x, 37, height);
      resident(tile, 120, 37, SMALL_STAG, palette);
      for (const x of [48, 158, 220]) stand(tile, x, 38, SMALL_TOADSTOOL, palette);
      if (night) coneOfLight(tile, { x: 30, y: 30, ground: 41, reach: 11 });
    },
    movers: [fireflies(150, 22, 15)],
  },
];

export const forest: Place = { stage, strip, previewX: 0 };
