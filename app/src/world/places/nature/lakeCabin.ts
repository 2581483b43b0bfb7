import type { Random } from '@core/random';
import type { Season } from '@core/seasons';
import type { Colour, Ramp } from '../../pixels/colour';
import type { Layer, Mover, Place } from '../place';
import { leafyTree } from '../terrain/broadleaves';
import { contactShade, withShadow } from '../terrain/daylight';
import { stand } from '../terrain/drawing';
import { flowers, lawn } from '../terrain/ground';
import { castLight, firelight, lanternGlow, spillOfLight } from '../terrain/lampLight';

import { campfire, shimmer, smoke } from '../terrain/movers';
import { overhead, passerBy } from '../terrain/passersBy';

import { isWinter, litter } from '../terrain/seasonal';
import { pine } from '../terrain/trees';
import type { Tile } from '../Tile';
import { boardwalk } from './boardwalk';
import {
  aFrame,
  CANOE,
  deck,
  DECK_CHAIR,
  FISHING_HUT,
  logCabin,
  SMALL_A_FRAME,
  SMALL_CABIN,
  MOORING_LAMP,
} from './cabins';
import { housePalette } from './carpentry';
import {
  angler,
  bulrushes,
  dinghy,
  HERON,
  LILIES,
  sailboat,
  SWAN_AND_CYGNETS,
  WATERSIDE,
} from './lakeLife';
import { lampStreak, narrowLake, reflectInLake, shingleShore, wideLake } from './lakeWater';
import { crag, GRANITE, MOSS, resident, shadedBank, spires, SPRUCE } from './undergrowth';

const BANK: Ramp = { light: 0x74bb4c, base: 0x489c54, shade: 0x2c744c, deep: 0x1a4c48 };

const LUPINS: Partial<Record<Season, readonly [Colour, Colour]>> = {
  spring: [0xffd0e0, 0xf080b0],
  summer: [0xa8a0ff, 0x6860d8],
};

const skater = (x: number, foot: number): Mover => ({
  ...passerBy('skater', x, foot),
  seasons: ['winter'],
});

/** What each season brings to the open water. */
const OFFSHORE: Record<Season, (tile: Tile) => void> = {
  spring: (tile) => resident(tile, 80, 93, SWAN_AND_CYGNETS, WATERSIDE),
  summer: (tile) => {
    for (const [x, foot] of [
      [66, 93],
      [164, 86],
    ] as const)
      stand(tile, x, foot, LILIES, WATERSIDE);
  },
  autumn: (tile) => resident(tile, 110, 96, HERON, WATERSIDE),
  winter: (tile) => stand(tile, 14, 86, FISHING_HUT, housePalette(tile)),
};

function island(tile: Tile): void {
  for (const [x, height] of [
    [82, 48],
    [95, 58],
    [121, 52],
  ] as const)
    pine(tile, x, 74, height, SPRUCE);
  leafyTree(tile, 130, 76, 26);
  deck(tile, 128, 76, 26, 2);
  logCabin(tile, 84, 75);
  for (const block of [
    [96, 75, 14, 4],
    [118, 72, 16, 7],
    [108, 76, 12, 3],
  ] as const)
    crag(tile, block, GRANITE, MOSS);
  deck(tile, 66, 75, 31, 3);
  reflectInLake(tile, [79, 97]);
  angler(tile, 149, 76);
  // Birds roost and lilies close at night.
  if (!tile.night || isWinter(tile)) OFFSHORE[tile.season](tile);
  if (tile.night) for (const x of [77, 89, 103, 113]) lampStreak(tile, x, [80, 95]);
}

function shore(tile: Tile, random: Random): void {
  const { night, season } = tile;
  const palette = housePalette(tile);
  lawn(tile, random, [92, 120]);
  shingleShore(tile, random);
  boardwalk(tile, random, [102, 112]);
  litter(tile, 60, [99, 113]);
  flowers(tile, 4, [99, 100], [0xfff3dc, 0xff8fab]);
  pine(tile, 238, 94, 62, SPRUCE);
  withShadow(tile, 97, () => aFrame(tile, 212, 96));
  for (const x of [134, 246]) bulrushes(tile, x, 96);
  contactShade(tile, 26, 100, 13);
  stand(tile, 12, 100, CANOE, palette);
  stand(tile, 4, 100, MOORING_LAMP, palette);
  stand(tile, 150, 99, DECK_CHAIR, palette);
  for (const x of [167, 171, 175]) crag(tile, [x, 98, 4, 3], GRANITE);
  shadedBank(tile, BANK);
  for (const block of [
    [84, 114, 15, 7],
    [97, 117, 8, 4],
    [226, 114, 13, 7],
  ] as const)
    crag(tile, block, GRANITE);
  const petals = LUPINS[season];
  if (petals) for (const x of [4, 16, 108, 150, 240]) spires(tile, x, 120, petals);
  if (!night) return;
  lanternGlow(tile, { x: 6, y: 87, ground: 103, reach: 20 });

  firelight(tile, 173, 98, 20);
  spillOfLight(tile, { x: 204, width: 17, sill: 94, rows: [97, 110] });
}

const stage: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, _night, random) => wideLake(tile, random),
    water: [59, 92],
    movers: [shimmer(136, 64, 20), sailboat(10, 76), skater(14, 70)],
    passersBy: overhead(13, ['geese', 'eagle', 'biplane']),
  },

  { speed: 0.5, paint: island, movers: [smoke(108, 38, 18)] },
  { speed: 1, paint: (tile, _night, random) => shore(tile, random), movers: [campfire(173, 97)] },
];

const strip: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, _night, random) => narrowLake(tile, random),
    water: [28, 36],
    movers: [dinghy(120, 33), skater(120, 33)],
  },
  {
    speed: 0.5,
    paint: (tile) => {
      for (const [x, height] of [
        [84, 19],
        [92, 23],
        [99, 15],
      ] as const)
        pine(tile, x, 30, height, SPRUCE);
      crag(tile, [90, 28, 14, 3], GRANITE, MOSS);
      stand(tile, 70, 30, SMALL_CABIN, housePalette(tile));
      reflectInLake(tile, [31, 37]);
      if (tile.night) castLight(tile, { x: 80, y: 26, radiusX: 14, radiusY: 10, strength: 0.9 });
    },
    movers: [smoke(86, 18, 8)],
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      lawn(tile, random, [36, 44]);
      boardwalk(tile, random, [39, 43]);
      for (const [x, height] of [
        [196, 22],
        [204, 14],
      ] as const)
        pine(tile, x, 37, height, SPRUCE);
      stand(tile, 174, 37, SMALL_A_FRAME, housePalette(tile));
      for (const x of [8, 160]) leafyTree(tile, x, 37, 17);
      for (const x of [44, 132, 232]) crag(tile, [x, 34, 8, 4], GRANITE);
      if (night) spillOfLight(tile, { x: 177, width: 7, sill: 36, rows: [38, 44] });
    },
  },
];

export const lakeCabin: Place = { stage, strip, previewX: 0 };
