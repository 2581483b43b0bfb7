import type { Random } from '@core/random';
import type { Season } from '@core/seasons';
import type { Colour, Ramp } from '../../pixels/colour';
import { starlit } from '../../pixels/light';
import type { Palette } from '../../pixels/Pixels';
import type { Layer, Place } from '../place';
import { leafyTree } from '../terrain/broadleaves';
import { withShadow } from '../terrain/daylight';
import { rowsOf, sprite, stand } from '../terrain/drawing';
import { lawn } from '../terrain/ground';
import { firelight, spillOfLight } from '../terrain/lampLight';
import { fillBelow, rolling } from '../terrain/land';
import { under } from '../terrain/lights';
import { campfire, smoke } from '../terrain/movers';
import { overhead } from '../terrain/passersBy';
import { isWinter, litter, SNOW, turf } from '../terrain/seasonal';
import { fill } from '../terrain/shapes';
import { pine } from '../terrain/trees';
import { lightOnWater } from '../terrain/water';
import type { Tile } from '../Tile';
import { boardwalk } from './boardwalk';
import {
  aFrame,
  CANOE,
  deck,
  fishingHut,
  jetty,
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
  SWAN_AND_CYGNET,
  WATERSIDE,
} from './lakeLife';
import { narrowLake, reflectInLake, shingleShore, wake, wideLake } from './lakeWater';
import {
  crag,
  GRANITE,
  MOSS,
  resident,
  shadedBank,
  spires,
  SPRUCE,
  type Block,
} from './undergrowth';

const BANK: Ramp = { light: 0x74bb4c, base: 0x489c54, shade: 0x2c744c, deep: 0x1a4c48 };

const SPIRES: Partial<Record<Season, readonly [Colour, Colour]>> = {
  spring: [0xffd0e0, 0xf080b0],
  summer: [0xa8a0ff, 0x6860d8],
  autumn: [0xffc048, 0xd86830],
};

/** Something afloat or wading, with rings round it. */
function afloat(tile: Tile, x: number, waterline: number, drawing: string, coat: Palette): void {
  resident(tile, x, waterline, drawing, coat);
  wake(tile, x + 1, waterline, rowsOf(drawing)[0]!.length - 1);
}

/** What each season brings to the open water. */
const OFFSHORE: Record<Season, (tile: Tile) => void> = {
  spring: (tile) => afloat(tile, 6, 89, SWAN_AND_CYGNET, WATERSIDE),
  summer: (tile) => afloat(tile, 6, 89, DUCK_AND_DUCKLING, WATERSIDE),
  autumn: (tile) => afloat(tile, 11, 92, HERON, WATERSIDE),
  winter: (tile) => fishingHut(tile, 15, 88),
};

/** A turfed rock, whose foot is on row 77. */
function islandGround(tile: Tile): void {
  const { light, base, shade } = isWinter(tile) ? SNOW : turf(tile, BANK);
  fill(tile, [63, 76, 68, 70, 78, 66, 132, 64, 144, 69, 152, 76], shade);
  fill(tile, [66, 73, 70, 69, 79, 66, 132, 64, 143, 69, 147, 73], base);
  fill(tile, [120, 66, 132, 64, 142, 69, 130, 71], light);
  tile.rect(63, 75, 90, 2, GRANITE.deep);
}

const ISLAND_ROCKS: readonly Block[] = [
  [62, 71, 12, 6],
  [86, 72, 15, 5],
  [99, 73, 13, 4],
  [110, 70, 17, 7],
  [134, 70, 16, 7],
  [125, 73, 12, 4],
  [147, 74, 8, 3],
];

function island(tile: Tile): void {
  islandGround(tile);
  for (const [x, height] of [
    [88, 42],
    [97, 52],
    [122, 56],
    [133, 38],
  ] as const)
    pine(tile, x, 68, height, SPRUCE);
  if (!isWinter(tile)) leafyTree(tile, 140, 71, 20);
  logCabin(tile, 84, 70);
  tile.rect(72, 70, 47, 1, GRANITE.shade);
  for (const block of ISLAND_ROCKS) crag(tile, block, GRANITE);
  reflectInLake(tile, [77, 94]);
  if (tile.night) for (const x of [77, 116]) lightOnWater(tile, x, [x < 100 ? 83 : 78, 94], 5);
  jetty(tile, 74, 71);
  OFFSHORE[tile.season](tile);
  if (isWinter(tile)) return;
  afloat(tile, 162, 80, MOOSE, MOOSE_COAT);
  wake(tile, 91, 84, 17);
  tile.draw(88, 80, under(starlit, tile.night, sprite(CANOE, housePalette(tile))));
  tile.line(86, 78, 88, 80, TIMBER.light);
}

function shore(tile: Tile, random: Random): void {
  const { night, season } = tile;
  lawn(tile, random, [92, 120]);
  shingleShore(tile, random);
  boardwalk(tile, random, [102, 112]);
  if (!isWinter(tile)) litter(tile, 40, [99, 113]);
  pine(tile, 238, 94, 62, SPRUCE);
  withShadow(tile, 97, () => aFrame(tile, 212, 96));
  for (const x of [131, 138]) bulrushes(tile, x, 97 + (x % 2));
  if (isWinter(tile)) stand(tile, 90, 101, SLEDGE, housePalette(tile));
  for (const x of [173, 177, 181]) crag(tile, [x, 98, 4, 3], GRANITE);
  shadedBank(tile, BANK);
  const petals = SPIRES[season];
  if (petals) for (const x of [14, 104, 150, 236]) spires(tile, x, 120, petals);
  if (!night) return;
  firelight(tile, 179, 98, 18);
  spillOfLight(tile, { x: 204, width: 17, sill: 94, rows: [95, 110], barred: true });
}

const stage: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, _night, random) => wideLake(tile, random),
    water: [59, 92],
    passersBy: overhead(18, ['balloon', 'geese', 'biplane']),
  },
  { speed: 0.5, paint: island, movers: [smoke(108, 33, 18)] },
  { speed: 1, paint: (tile, _night, random) => shore(tile, random), movers: [campfire(179, 97)] },
];

function islet(tile: Tile): void {
  // prettier-ignore
  firs(tile, [[125, 29, 4], [134, 30, 2]]);
  smallCabin(tile, 100, 30);
  for (const x of [90, 105, 120]) crag(tile, [x, 29 + (x % 2), 19, 4 - (x % 2)], GRANITE, MOSS);
  deck(tile, 82, 30, 18, 3);
  if (isWinter(tile)) stand(tile, 62, 32, SMALL_HUT, housePalette(tile));
  reflectInLake(tile, [33, 37]);
  if (tile.night) for (const x of [103, 115]) lightOnWater(tile, x, [33, 38], 3);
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
