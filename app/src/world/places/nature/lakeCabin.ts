import type { Random } from '@core/random';
import type { Season } from '@core/seasons';
import type { Colour, Ramp } from '../../pixels/colour';
import { starlit } from '../../pixels/light';
import type { Layer, Place } from '../place';
import { leafyTree } from '../terrain/broadleaves';
import { withShadow } from '../terrain/daylight';
import { sprite, stand } from '../terrain/drawing';
import { lawn } from '../terrain/ground';
import { firelight, spillOfLight } from '../terrain/lampLight';
import { fillBelow, rolling } from '../terrain/land';
import { under } from '../terrain/lights';
import { campfire, smoke } from '../terrain/movers';
import { overhead } from '../terrain/passersBy';
import { isWinter, litter, turf } from '../terrain/seasonal';
import { pine } from '../terrain/trees';
import { lightOnWater } from '../terrain/water';
import type { Tile } from '../Tile';
import { boardwalk } from './boardwalk';
import {
  aFrame,
  CANOE,
  deck,
  fishingHut,
  logCabin,
  SLEDGE,
  SMALL_HUT,
  smallAFrame,
  smallCabin,
} from './cabins';
import { housePalette, lampPost, TIMBER } from './carpentry';
import { firs } from './firs';
import {
  bulrushes,
  DUCK_AND_DUCKLING,
  HERON,
  MOOSE,
  MOOSE_COAT,
  sailboat,
  skater,
  SWAN_AND_CYGNET,
  WATERSIDE,
} from './lakeLife';
import { narrowLake, reflectInLake, shingleShore, wake, wideLake } from './lakeWater';
import { crag, GRANITE, MOSS, resident, shadedBank, spires, SPRUCE } from './undergrowth';

const BANK: Ramp = { light: 0x74bb4c, base: 0x489c54, shade: 0x2c744c, deep: 0x1a4c48 };

const SPIRES: Partial<Record<Season, readonly [Colour, Colour]>> = {
  spring: [0xffd0e0, 0xf080b0],
  summer: [0xa8a0ff, 0x6860d8],
  autumn: [0xffc048, 0xd86830],
};

/** What each season brings to the open water. */
const OFFSHORE: Partial<Record<Season, (tile: Tile) => void>> = {
  spring: (tile) => {
    wake(tile, 5, 92, 28);
    resident(tile, 3, 92, SWAN_AND_CYGNET, WATERSIDE);
  },
  summer: (tile) => {
    wake(tile, 5, 92, 24);
    resident(tile, 3, 92, DUCK_AND_DUCKLING, WATERSIDE);
  },
  autumn: (tile) => {
    wake(tile, 12, 93, 7);
    resident(tile, 4, 93, HERON, WATERSIDE);
  },
};

function island(tile: Tile): void {
  const { night } = tile;
  for (const [x, height] of [
    [82, 44],
    [95, 53],
    [118, 58],
  ] as const)
    pine(tile, x, 72, height, SPRUCE);
  if (isWinter(tile)) firs(tile, [[128, 73, 4]]);
  else leafyTree(tile, 127, 73, 24);
  logCabin(tile, 84, 73);
  for (const block of [
    [116, 70, 20, 8],
    [96, 73, 14, 5],
    [108, 74, 13, 4],
  ] as const)
    crag(tile, block, GRANITE, MOSS);
  tile.rect(67, 75, 30, 3, GRANITE.deep);
  deck(tile, 66, 73, 31, 4);
  reflectInLake(tile, [78, isWinter(tile) ? 85 : 92]);
  if (isWinter(tile)) fishingHut(tile, 156, 84);
  else {
    wake(tile, 157, 86, 21);
    resident(tile, 144, 86, MOOSE, MOOSE_COAT);
  }
  OFFSHORE[tile.season]?.(tile);
  if (!night) return;
  for (const x of [77, 88, 103, 112]) lightOnWater(tile, x, [79, 95], 3);
}

function shore(tile: Tile, random: Random): void {
  const { night, season } = tile;
  const palette = housePalette(tile);
  lawn(tile, random, [92, 120]);
  shingleShore(tile, random);
  boardwalk(tile, random, [102, 112]);
  if (!isWinter(tile)) litter(tile, 40, [99, 113]);
  pine(tile, 238, 94, 62, SPRUCE);
  withShadow(tile, 97, () => aFrame(tile, 212, 96));
  bulrushes(tile, 131, 98);
  if (isWinter(tile)) stand(tile, 84, 104, SLEDGE, palette);
  else {
    wake(tile, 81, 95, 30);
    tile.draw(78, 85, under(starlit, night, sprite(CANOE, palette)));
    tile.line(113, 88, 117, 95, TIMBER.light);
  }
  lampPost(tile, 118, 100, 11);
  for (const x of [173, 177, 181]) crag(tile, [x, 98, 4, 3], GRANITE);
  shadedBank(tile, BANK);
  const petals = SPIRES[season];
  if (petals) for (const x of [14, 104, 150, 236]) spires(tile, x, 120, petals);
  if (!night) return;
  firelight(tile, 179, 98, 18);
  spillOfLight(tile, { x: 204, width: 17, sill: 94, rows: [97, 110], barred: true });
}

const stage: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, _night, random) => wideLake(tile, random),
    water: [59, 92],
    movers: [skater(6, 90)],
    passersBy: overhead(14, ['geese', 'eagle', 'biplane']),
  },
  { speed: 0.5, paint: island, movers: [smoke(108, 36, 18)] },
  { speed: 1, paint: (tile, _night, random) => shore(tile, random), movers: [campfire(179, 97)] },
];

function islet(tile: Tile): void {
  // prettier-ignore
  firs(tile, [[125, 29, 4], [134, 30, 2]]);
  smallCabin(tile, 100, 30);
  crag(tile, [120, 29, 20, 4], GRANITE, MOSS);
  tile.rect(87, 32, 34, 1, GRANITE.deep);
  deck(tile, 86, 30, 36, 2);
  if (isWinter(tile)) stand(tile, 62, 32, SMALL_HUT, housePalette(tile));
  reflectInLake(tile, [33, 37]);
  if (tile.night) for (const x of [96, 103, 115]) lightOnWater(tile, x, [33, 38], 3);
}

function nearShore(tile: Tile, random: Random): void {
  const { light, base } = turf(tile, BANK);
  fillBelow(tile, rolling(random, 37, 1, 6), 44, light);
  tile.rect(0, 38, tile.width, 6, base);
  boardwalk(tile, random, [39, 42]);
  // prettier-ignore
  firs(tile, [[6, 38, 5], [18, 38, 2], [203, 37, 4]]);
  if (isWinter(tile)) firs(tile, [[244, 38, 3]]);
  else leafyTree(tile, 240, 38, 23);
  smallAFrame(tile, 176, 37);
  for (const x of [48, 152]) lampPost(tile, x, 38, 7);
  if (tile.night) spillOfLight(tile, { x: 172, width: 9, sill: 36, rows: [38, 44] });
}

const strip: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, _night, random) => narrowLake(tile, random),
    water: [27, 36],
    movers: [sailboat(66, 34)],
  },
  { speed: 0.5, paint: islet, movers: [smoke(114, 8, 6)] },
  { speed: 1, paint: (tile, _night, random) => nearShore(tile, random) },
];

export const lakeCabin: Place = { stage, strip, previewX: 0 };
