import { between, seededRandom, type Random } from '@core/random';
import type { Season } from '@core/seasons';
import { type Colour, type Ramp } from '../../pixels/colour';
import type { Layer, Place } from '../place';
import { contactShade, withShadow } from '../terrain/daylight';
import { stand } from '../terrain/drawing';
import { flowerBeds, flowers, meadow } from '../terrain/ground';
import { castLight, spillOfLight } from '../terrain/lampLight';
import { rolling } from '../terrain/land';
import { lanternPost, stringLights } from '../terrain/lights';
import { smoke, UNFROZEN } from '../terrain/movers';
import { overhead, passerBy } from '../terrain/passersBy';
import { isWinter } from '../terrain/seasonal';
import { pineLine } from '../terrain/trees';

import type { Tile } from '../Tile';
import { chalet, HUT, igloo, SKIS, SMALL_CHALET, viaduct, villagePalette } from './alpineBuildings';
import {
  ALPHORN_PLAYER,
  CALF,
  COW,
  express,
  farExpress,
  HAYSTACK,
  HEADDRESS,
  HERD,
  GOAT,
  KID,
  MARMOT,
  skier,
} from './alpineLife';
import { highPeaks, lowPeaks } from './alpineRange';

import { alp, conifer, DECK, gorge, village } from './alpineValley';
import { through } from '../terrain/contours';
import { crag, GRANITE, resident, shadedBank, spires } from './undergrowth';

const BANK: Ramp = { light: 0x74bb4c, base: 0x4f9c48, shade: 0x2f7448, deep: 0x1c4c44 };
const GRAVEL: Ramp = { light: 0xe8d8b8, base: 0xc8b08c, shade: 0xa48c7c, deep: 0x806c6c };
const CROCUSES = [0xb79bf5, 0xfffbea, 0x8f7cf0];
const SPIRES: Partial<Record<Season, readonly [Colour, Colour]>> = {
  spring: [0xd0b8ff, 0x8f7cf0],
  summer: [0xff8cc0, 0xc8488c],
  autumn: [0xf07c34, 0xa83c38],
};

/** Slabs sunk in the track, larger as they come nearer. */
function flagstones(tile: Tile): void {
  const random = seededRandom(65);
  for (const [y, depth] of [
    [103, 2],
    [106, 2],
    [109, 3],
  ] as const) {
    for (let x = y; x < y + tile.width - 12;) {
      const width = between(random, 6, 9) + depth * 2;
      const tone = random() < 0.5 ? GRAVEL.light : 0xd0c8bc;
      if (random() < 0.78)
        tile
          .rect(x, y + 1, width - 2, depth, GRAVEL.shade)
          .rect(x + 2, y, width - 3, 1, tone)
          .rect(x + 1, y + 1, width - 1, depth - 1, tone);
      x += width + 2;
    }
  }
}

/** What each season brings to the pasture. */
const PASTURE: Record<Season, (tile: Tile) => void> = {
  spring: (tile) => {
    crag(tile, [24, 94, 13, 5], GRANITE);
    resident(tile, 5, 98, GOAT, HERD);
    resident(tile, 25, 93, KID, HERD);
    resident(tile, 200, 99, COW, HERD);
    resident(tile, 184, 99, CALF, HERD);
  },
  summer: (tile) => {
    resident(tile, 8, 97, COW, HERD);
    resident(tile, 206, 99, ALPHORN_PLAYER, HERD);
  },
  autumn: (tile) => {
    resident(tile, 8, 97, COW, HERD);
    resident(tile, 26, 83, HEADDRESS, HERD);
    for (const [x, foot] of [
      [200, 97],
      [213, 99],
    ] as const)
      stand(tile, x, foot, HAYSTACK, HERD);
  },
  winter: (tile) => {
    igloo(tile, 20, 96, 13);
    stand(tile, 212, 99, SKIS, villagePalette(tile));
  },
};

function farmyard(tile: Tile, random: Random): void {
  const { night, season } = tile;
  meadow(tile, random, GRAVEL);
  if (!isWinter(tile)) flagstones(tile);
  flowers(tile, 4, [96, 99], season === 'spring' ? CROCUSES : [0xffd94a, 0xfffbea]);

  for (const x of [20, 210]) contactShade(tile, x, 97, 12);
  for (const [x, foot, height] of [
    [143, 94, 28],
    [134, 97, 46],
    [247, 93, 40],
  ] as const)
    conifer(tile, x, foot, height);

  withShadow(tile, 96, () => chalet(tile, 90, 96));

  crag(tile, [230, 94, 11, 6], GRANITE);
  if (!isWinter(tile)) resident(tile, 232, 94, MARMOT, HERD);
  PASTURE[season](tile);
  shadedBank(tile, BANK);
  for (const block of [
    [14, 113, 14, 8],
    [104, 115, 10, 6],
    [190, 114, 16, 7],
  ] as const)
    crag(tile, block, GRANITE);
  const petals = SPIRES[season];
  if (petals) for (const x of [2, 114, 160, 208]) spires(tile, x, 120, petals);

  lanternPost(tile, night, 152, 98, 22);
  if (isWinter(tile))
    for (const [y, half] of [
      [68, 5],
      [77, 8],
      [86, 11],
    ] as const)
      stringLights(tile, night, 134 - half, y, 134 + half, y - 2);
  if (!night) return;
  spillOfLight(tile, { x: 84, width: 13, sill: 95, rows: [97, 110] });
  if (isWinter(tile)) spillOfLight(tile, { x: 19, width: 7, sill: 96, rows: [97, 105] });
}

const stage: Layer[] = [
  {
    speed: 0.125,
    paint: highPeaks,
    passersBy: overhead(22, ['eagle', 'paraglider', 'helicopter'], 0x4a5478),
  },
  { speed: 0.25, paint: (tile, _night, random) => gorge(tile, random), movers: [express(6, DECK)] },
  {
    speed: 0.5,
    paint: (tile, _night, random) => village(tile, random),
    movers: [skier(160, 88)],
    passersBy: [
      passerBy('hare', 72, 92),
      passerBy('dogWalker', 92, 92),
      { ...passerBy('cyclist', 84, 92), seasons: UNFROZEN },
    ],
  },
  {
    speed: 1,
    paint: (tile, _night, random) => farmyard(tile, random),
    movers: [smoke(106, 49, 18)],
  },
];

const strip: Layer[] = [
  { speed: 0.125, paint: lowPeaks },
  {
    speed: 0.25,
    paint: (tile, _night, random) => {
      pineLine(tile, random, rolling(random, 26, 1, 5), 37, [1, 3], 0x44789c);
      viaduct(tile, 27, 37, 8);
      alp(
        tile,
        through([0, 29, 20, 35, 70, 35, 100, 28, 130, 29, 160, 35, 200, 35, 236, 28, 256, 29]),
        39,
        [0xb8dc78, 0x84bc6c],
      );
    },
    movers: [farExpress(40, 27)],
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      const palette = villagePalette(tile);
      meadow(tile, random, GRAVEL);
      if (tile.season === 'spring') flowerBeds(tile, 12, [36, 37], CROCUSES);
      for (const [x, height] of [
        [10, 18],
        [18, 12],
        [120, 20],
        [128, 13],
        [232, 19],
      ] as const)
        conifer(tile, x, 37, height);
      stand(tile, 90, 37, SMALL_CHALET, palette);
      stand(tile, 206, 37, HUT, palette);
      crag(tile, [66, 34, 8, 4], GRANITE);
      if (isWinter(tile)) igloo(tile, 160, 36, 7);
      else resident(tile, 150, 37, CALF, HERD);
      if (!night) return;

      castLight(tile, { x: 100, y: 31, radiusX: 16, radiusY: 12, strength: 0.8 });
      spillOfLight(tile, { x: 96, width: 7, sill: 37, rows: [38, 44] });
    },
    movers: [smoke(105, 24, 10)],
  },
];

export const snowyPeaks: Place = { stage, strip, previewX: 0 };
