import { between, seededRandom, type Random } from '@core/random';
import type { Season } from '@core/seasons';
import { CLEAR, type Ramp } from '../../pixels/colour';
import type { Layer, Place } from '../place';
import { bush } from '../terrain/broadleaves';
import { contactShade } from '../terrain/daylight';
import { stand } from '../terrain/drawing';
import { flowerBeds, meadow } from '../terrain/ground';
import { castLight, coneOfLight, ELECTRIC, spillOfLight } from '../terrain/lampLight';
import { along, fillBelow, rolling } from '../terrain/land';
import { hangLantern } from '../terrain/lights';
import { fireflies } from '../terrain/movers';
import { overhead, passing } from '../terrain/passersBy';
import { isWinter, turf, turfColour } from '../terrain/seasonal';
import { pine, pineLine } from '../terrain/trees';
import type { Tile } from '../Tile';
import { housePalette } from './carpentry';
import { deepWood, sunShaft } from './deepWood';
import { birch, oak, ROOT_DOOR, SMALL_TREEHOUSE, treehouse } from './forestLandmarks';
import { FALLEN_LOG, FAWN, forestPalette, OWL, SLEEPING_FOX, SMALL_STAG, SMALL_TOADSTOOL, SQUIRREL, STAG, TOADSTOOLS } from './forestLife';
import { fern, MOSS, resident, shadedBank, spires, SPRUCE } from './undergrowth';
import { cliff, whiteWater, type Falls } from './waterfall';

const LOAM: Ramp = { light: 0xe4c088, base: 0xc09868, shade: 0x9c7454, deep: 0x6c4c40 };
const BANK: Ramp = { light: 0x62ac48, base: 0x38804a, shade: 0x205848, deep: 0x143838 };
const BLUEBELLS = [0x8088f0, 0xa8a0ff];
const FALLS: Falls = { x: 92, top: 32, foot: 82 };
const SMALL_FALLS: Falls = { x: 84, top: 16, foot: 33 };

/** What each season brings to the glade. */
const GLADE: Record<Season, (tile: Tile) => void> = {
  spring: (tile) => {
    flowerBeds(tile, 12, [97, 99], BLUEBELLS);
    resident(tile, 84, 100, FAWN, forestPalette(tile));
  },
  summer: (tile) => {
    for (const x of [128, 232]) spires(tile, x, 97, [0xff9cd0, 0xc8509c]);
  },
  autumn: (tile) => {
    resident(tile, 72, 99, SQUIRREL, forestPalette(tile));
    for (const x of [84, 130, 152]) stand(tile, x, 99, SMALL_TOADSTOOL, forestPalette(tile));
  },
  winter: (tile) => resident(tile, 72, 99, SQUIRREL, forestPalette(tile)),
};

/** The shade of a crown on the path, with flecks of sun in it. */
function dapple(tile: Tile, x: number, reach: number): void {
  const random = seededRandom(x);
  for (let patch = 0; patch < reach / 3; patch++)
    contactShade(tile, x + between(random, -reach, reach), between(random, 98, 108), between(random, 6, 12));
}

function forestFloor(tile: Tile, random: Random): void {
  const { night } = tile;
  const palette = forestPalette(tile);
  meadow(tile, random, LOAM, MOSS);
  tile.rect(0, 86, tile.width, 9, CLEAR);
  along(random, [2, 6], (x) => tile.rect(x, 94, between(random, 2, 5), 1, turf(tile, MOSS).light));
  if (!isWinter(tile)) for (const [x, reach] of [[14, 30], [200, 22]] as const) dapple(tile, x, reach);
  contactShade(tile, 24, 97, 20);
  oak(tile, 27, 97, 96);
  treehouse(tile, 27, 63, 97);
  stand(tile, 22, 97, ROOT_DOOR, housePalette(tile));
  birch(tile, 154, 96, 50); birch(tile, 143, 97, 70);
  oak(tile, 210, 97, 66);
  tile.oval(210, 73, 4, 7, palette.k!);
  resident(tile, 206, 78, OWL, palette);
  contactShade(tile, 176, 98, 16);
  stand(tile, 162, 98, FALLEN_LOG, palette);
  resident(tile, 168, 91, SLEEPING_FOX, palette);
  contactShade(tile, 116, 99, 9);
  resident(tile, 101, 100, STAG, palette);
  stand(tile, 228, 99, TOADSTOOLS, palette);
  GLADE[tile.season](tile);
  shadedBank(tile, BANK);
  for (const x of isWinter(tile) ? [] : [10, 84, 116, 176, 226]) {
    fern(tile, x, 121, 12, turf(tile, MOSS));
    stand(tile, x + 16, 118, SMALL_TOADSTOOL, palette);
  }
  for (const [x, y] of [[58, 39], [191, 57]] as const) hangLantern(tile, night, x, y);
  if (!night) return;
  spillOfLight(tile, { x: 24, width: 7, sill: 94, rows: [98, 108] });
  castLight(tile, { x: 27, y: 92, radiusX: 18, strength: 0.5 });
  castLight(tile, { x: 236, y: 96, radiusX: 20, radiusY: 12, strength: 0.6, glare: ELECTRIC });
}

const stage: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, _night, random) => pineLine(tile, random, rolling(random, 42, 4, 2), 54, [4, 9], 0x84b8cc),
    passersBy: overhead(16, ['eagle', 'geese', 'paraglider']),
  },
  {
    speed: 0.25,
    paint: (tile, night, random) => {
      deepWood(tile, random, [50, 96], 7);
      if (!night) for (const [x, width] of [[62, 5], [72, 2], [172, 3], [182, 6], [246, 4]] as const) sunShaft(tile, x, [56, 92], width);
    },
  },
  {
    speed: 0.5,
    paint: (tile, _night, random) => {
      fillBelow(tile, rolling(random, 91, 1.5, 5), 97, turfColour(tile, 0x58a464));
      for (const [x, foot, height] of [[90, 36, 20], [99, 36, 26], [111, 28, 22], [121, 41, 24], [72, 47, 22]] as const) pine(tile, x, foot, height, SPRUCE);
      cliff(tile, FALLS);
      for (const x of [134, 160]) bush(tile, x, 93, 7, SPRUCE);
    },
    movers: [whiteWater(FALLS)],
    passersBy: passing(95, 'hare', 'fox', 'rider'),
  },
  { speed: 1, paint: (tile, _night, random) => forestFloor(tile, random), movers: [fireflies(146, 62, 30)] },
];

const strip: Layer[] = [
  { speed: 0.25, paint: (tile, _night, random) => deepWood(tile, random, [21, 40], 3) },
  {
    speed: 0.5,
    paint: (tile) => {
      for (const [x, height] of [[62, 22], [104, 26], [170, 24], [178, 17]] as const) pine(tile, x, 36, height, SPRUCE);
      cliff(tile, SMALL_FALLS);
    },
    movers: [whiteWater(SMALL_FALLS)],
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      const palette = forestPalette(tile);
      meadow(tile, random, LOAM, MOSS);
      oak(tile, 30, 36, 31);
      stand(tile, 24, 36, SMALL_TREEHOUSE, housePalette(tile));
      oak(tile, 206, 36, 27);
      for (const [x, height] of [[136, 22], [146, 18], [240, 20]] as const) birch(tile, x, 37, height);
      resident(tile, 114, 37, SMALL_STAG, palette);
      for (const x of [48, 158, 220]) stand(tile, x, 38, SMALL_TOADSTOOL, palette);
      if (night) coneOfLight(tile, { x: 30, y: 30, ground: 41, reach: 11 });
    },
    movers: [fireflies(150, 22, 15)],
  },
];

export const forest: Place = { stage, strip, previewX: 0 };
