import { between, seededRandom, type Random } from '@core/random';
import type { Season } from '@core/seasons';
import { type Colour, type Ramp } from '../../pixels/colour';
import type { Layer, Place } from '../place';
import { contactShade, withShadow } from '../terrain/daylight';
import { stand } from '../terrain/drawing';
import { flowerBeds } from '../terrain/ground';
import { spillOfLight } from '../terrain/lampLight';
import { rolling } from '../terrain/land';
import { stringLights } from '../terrain/lights';
import { smoke } from '../terrain/movers';
import { overhead } from '../terrain/passersBy';
import { isWinter } from '../terrain/seasonal';
import { pine, pineLine } from '../terrain/trees';

import type { Tile } from '../Tile';
import {
  chalet,
  igloo,
  SKIS,
  smallChalet,
  viaduct,
  villagePalette,
  CHAPEL,
} from './alpineBuildings';
import { CALF, COW, GOAT, HAYSTACK, HEADDRESS, HERD, IBEX } from './alpineLife';
import { highPeaks, lowPeaks } from './alpineRange';
import { EXPRESS, FAR_EXPRESS, train } from './alpineTrain';
import { alp, conifers, DECK, foothills, gorge, needlesOf, village } from './alpineValley';
import { SLEDGE } from './cabins';
import { lampPost } from './carpentry';
import { through } from '../terrain/contours';
import { crag, GRANITE, resident, shadedBank, spires, wildTrack } from './undergrowth';

const BANK: Ramp = { light: 0x74bb4c, base: 0x4f9c48, shade: 0x2f7448, deep: 0x1c4c44 };
const GRAVEL: Ramp = { light: 0xe0c8a0, base: 0xd0b48c, shade: 0xb09478, deep: 0x94786c };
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
    [102, 2],
    [105, 3],
    [109, 3],
  ] as const) {
    for (let x = y; x < y + tile.width - 12;) {
      const width = between(random, 3, 10) + depth * 2;
      const [top, face] = random() < 0.5 ? [0xf4e4c4, 0xe4d0ac] : [0xe4dcc8, 0xd0c8b8];
      if (random() < 0.96)
        tile
          .rect(x, y + 1, width - 1, depth, GRAVEL.shade)
          .rect(x + 2, y, width - 2, 1, top)
          .rect(x + 1, y + 1, width, depth - 1, face);
      x += width + 2;
    }
  }
}

/** What each season brings to the pasture. */
const PASTURE: Record<Season, (tile: Tile) => void> = {
  spring: (tile) => {
    flowerBeds(tile, 5, [97, 99], CROCUSES);
    resident(tile, 9, 99, GOAT, HERD);
    resident(tile, 164, 99, CALF, HERD);
  },
  summer: (tile) => {
    resident(tile, 3, 99, COW, HERD);
    resident(tile, 166, 99, CALF, HERD);
  },
  autumn: (tile) => {
    resident(tile, 3, 99, COW, HERD);
    resident(tile, 26, 81, HEADDRESS, HERD);
    for (const [x, foot] of [
      [156, 96],
      [171, 99],
    ] as const)
      stand(tile, x, foot, HAYSTACK, HERD);
  },
  winter: (tile) => {
    resident(tile, 179, 100, SKIS, villagePalette(tile));
    stand(tile, 152, 102, SLEDGE, villagePalette(tile));
  },
};

function farmyard(tile: Tile, random: Random): void {
  const { night, season } = tile;
  wildTrack(tile, random, GRAVEL);
  if (!isWinter(tile)) flagstones(tile);

  for (const x of isWinter(tile) ? [] : [20, 176]) contactShade(tile, x, 98, 12);
  for (const [x, foot, height] of [
    [137, 97, 46],
    [242, 93, 44],
  ] as const)
    pine(tile, x, foot, height, needlesOf(tile, x));

  withShadow(tile, 96, () => chalet(tile, 90, 96));

  crag(tile, [210, 94, 21, 7], GRANITE);
  crag(tile, [206, 97, 10, 5], GRANITE);
  crag(tile, [226, 96, 11, 6], GRANITE);
  resident(tile, 208, 94, IBEX, HERD);
  PASTURE[season](tile);
  shadedBank(tile, BANK);
  const petals = SPIRES[season];
  if (petals) for (const x of [2, 114, 160, 208]) spires(tile, x, 120, petals);

  for (const x of [119, 199]) lampPost(tile, x, 101, 11);
  if (isWinter(tile))
    for (const [y, half] of [
      [68, 5],
      [77, 8],
      [86, 11],
    ] as const)
      stringLights(tile, night, 137 - half, y, 137 + half, y - 2);
  if (night) spillOfLight(tile, { x: 87, width: 7, sill: 95, rows: [98, 111] });
}

const stage: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, _night, random) => {
      highPeaks(tile);
      foothills(tile, random);
    },
    passersBy: overhead(20, ['eagle', 'paraglider', 'helicopter'], 0x4a5478),
  },
  {
    speed: 0.25,
    paint: (tile, _night, random) => gorge(tile, random),
    movers: [train(EXPRESS, 4, DECK)],
  },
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
      viaduct(tile, 25, 37, 8);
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
    movers: [train(FAR_EXPRESS, 34, 25)],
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
      else resident(tile, 160, 38, CALF, HERD);
      lampPost(tile, 198, 38, 7);
      if (night) spillOfLight(tile, { x: 100, width: 5, sill: 37, rows: [38, 44] });
    },
    movers: [smoke(110, 11, 8)],
  },
];

export const snowyPeaks: Place = { stage, strip, previewX: 0 };
