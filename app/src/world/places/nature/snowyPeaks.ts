import type { Random } from '@core/random';
import type { Season } from '@core/seasons';
import { type Colour, type Ramp } from '../../pixels/colour';
import type { Layer, Place } from '../place';
import { contactShade, shade, withShadow } from '../terrain/daylight';
import { rowsOf, stand } from '../terrain/drawing';
import { flowerBeds } from '../terrain/ground';
import { castLight, spillOfLight } from '../terrain/lampLight';
import { rolling } from '../terrain/land';
import { stringLights } from '../terrain/lights';
import { smoke } from '../terrain/movers';
import { overhead } from '../terrain/passersBy';
import { isWinter, SNOW } from '../terrain/seasonal';
import { fill } from '../terrain/shapes';
import { pine, pineLine } from '../terrain/trees';

import type { Tile } from '../Tile';
import { chalet, igloo, SKIS, smallChalet, villagePalette, CHAPEL } from './alpineBuildings';
import { DECK, gorge, spurs, viaduct } from './alpineGorge';
import { COW, GOAT, HAYSTACK, HEADDRESS, HERD } from './alpineLife';
import { highPeaks, lowPeaks } from './alpineRange';
import { train } from './alpineTrain';
import { alp, conifers, needlesOf, village } from './alpineValley';
import { SLEDGE } from './cabins';
import { lampPost, TIMBER } from './carpentry';
import { through } from '../terrain/contours';
import { resident, shadedBank, spires, wildTrack } from './undergrowth';

const BANK: Ramp = { light: 0x74bb4c, base: 0x4f9c48, shade: 0x2f7448, deep: 0x1c4c44 };
const GRAVEL: Ramp = { light: 0xe0c8a0, base: 0xd0b48c, shade: 0xb09478, deep: 0x94786c };
const CROCUSES = [0xb79bf5, 0xfffbea, 0x8f7cf0];
const SPIRES: Partial<Record<Season, readonly [Colour, Colour]>> = {
  spring: [0xd0b8ff, 0x8f7cf0],
  summer: [0xff8cc0, 0xc8488c],
  autumn: [0xf07c34, 0xa83c38],
};

/** One of the herd, on its own shadow. */
function graze(tile: Tile, x: number, foot: number, animal: string): void {
  const half = rowsOf(animal)[0]!.length >> 1;
  contactShade(tile, x + half - 2, foot, half - 1);
  resident(tile, x, foot, animal, HERD);
}

function railFence(tile: Tile, x: number, foot: number, bays: number): void {
  const top = isWinter(tile) ? SNOW.light : TIMBER.light;
  shade(tile, x - 2, foot + 1, bays * 8);
  for (const y of [foot - 7, foot - 3])
    tile.rect(x, y, bays * 8, 1, top).rect(x, y + 1, bays * 8, 1, TIMBER.shade);
  for (let post = x; post <= x + bays * 8; post += 8)
    tile.rect(post, foot - 8, 2, 9, TIMBER.deep).rect(post + 1, foot - 8, 1, 8, TIMBER.base);
}

/** What each season brings to the pasture. */
const PASTURE: Record<Season, (tile: Tile) => void> = {
  spring: (tile) => {
    flowerBeds(tile, 7, [96, 99], CROCUSES);
    graze(tile, 11, 97, GOAT);
    graze(tile, 214, 99, COW);
  },
  summer: (tile) => {
    graze(tile, 5, 96, COW);
    graze(tile, 219, 99, GOAT);
  },
  autumn: (tile) => {
    graze(tile, 5, 96, COW);
    resident(tile, 21, 83, HEADDRESS, HERD);
    for (const [x, foot] of [
      [212, 96],
      [224, 100],
    ] as const) {
      contactShade(tile, x + 9, foot, 11);
      resident(tile, x, foot, HAYSTACK, HERD);
    }
  },
  winter: (tile) => {
    resident(tile, 218, 99, SKIS, villagePalette(tile));
    stand(tile, 156, 101, SLEDGE, villagePalette(tile));
  },
};

function farmyard(tile: Tile, random: Random): void {
  const { night, season } = tile;
  wildTrack(tile, random, GRAVEL);
  // A worn path joins the door to the track.
  if (!isWinter(tile))
    fill(tile, [86, 96, 95, 96, 96, 100, 100, 103, 78, 103, 84, 100], GRAVEL.base);
  contactShade(tile, 141, 97, 11);
  pine(tile, 141, 97, 44, needlesOf(tile, 141));
  withShadow(tile, 96, () => chalet(tile, 90, 96));
  railFence(tile, 204, 94, 5);
  PASTURE[season](tile);
  shadedBank(tile, BANK);
  const petals = SPIRES[season];
  if (petals) for (const x of [6, 98, 108, 196]) spires(tile, x, 120, petals);

  lampPost(tile, 204, 99, 11);
  if (isWinter(tile))
    for (const [y, half] of [
      [69, 5],
      [78, 8],
      [87, 11],
    ] as const)
      stringLights(tile, night, 141 - half, y, 141 + half, y - 2);
  if (!night) return;
  spillOfLight(tile, { x: 87, width: 7, sill: 95, rows: [96, 112] });
  castLight(tile, { x: 90, y: 97, radiusX: 32, radiusY: 10, strength: 0.55 });
}

const stage: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, _night, random) => {
      highPeaks(tile);
      gorge(tile, random);
    },
    movers: [train(13, DECK)],
    passersBy: overhead(11, ['eagle', 'geese', 'helicopter'], 0x4a5478),
  },
  { speed: 0.125, paint: (tile, _night, random) => spurs(tile, random) },
  {
    speed: 0.5,
    paint: (tile, _night, random) => village(tile, random),
  },
  {
    speed: 1,
    paint: (tile, _night, random) => farmyard(tile, random),
    movers: [smoke(106, 49, 18)],
  },
];

const strip: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, _night, random) => {
      lowPeaks(tile);
      pineLine(tile, random, rolling(random, 24, 1, 5), 37, [1, 3], 0x386c94);
    },
  },
  {
    speed: 0.25,
    paint: (tile) => {
      viaduct(tile, [0, tile.width], 25, 37, 8);
      alp(
        tile,
        through([0, 25, 24, 34, 70, 34, 100, 25, 140, 23, 175, 28, 205, 24, 236, 23, 256, 25]),
        39,
        [0xb8dc78, 0x84bc6c],
      );
      // prettier-ignore
      conifers(tile, [[208, 30, 2], [226, 28, 3]]);
      stand(tile, 212, 32, CHAPEL, villagePalette(tile));
    },
    movers: [train(34, 25)],
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      wildTrack(tile, random, GRAVEL);
      if (tile.season === 'spring') flowerBeds(tile, 5, [36, 37], CROCUSES);
      // prettier-ignore
      conifers(tile, [[10, 38, 5], [21, 38, 2], [133, 37, 4], [144, 38, 2], [247, 37, 3]]);
      smallChalet(tile, 102, 37);
      if (isWinter(tile)) igloo(tile, 170, 37, 9);
      else resident(tile, 162, 38, GOAT, HERD);
      lampPost(tile, 198, 38, 7);
      if (night) spillOfLight(tile, { x: 100, width: 5, sill: 37, rows: [38, 44] });
    },
    movers: [smoke(110, 11, 8)],
  },
];

export const snowyPeaks: Place = { stage, strip, previewX: 0 };
