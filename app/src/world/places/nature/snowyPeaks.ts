import { between, seededRandom, type Random } from '@core/random';
import type { Season } from '@core/seasons';
import { type Colour, type Ramp } from '../../pixels/colour';
import type { Layer, Place } from '../place';
import { contactShade, withShadow } from '../terrain/daylight';
import { stand } from '../terrain/drawing';
import { flowerBeds, flowers, meadow } from '../terrain/ground';
import { spillOfLight } from '../terrain/lampLight';
import { along,  rolling, streaks, type Contour } from '../terrain/land';
import { lanternPost,  stringLights } from '../terrain/lights';
import { smoke, UNFROZEN } from '../terrain/movers';
import { overhead, passerBy, passing } from '../terrain/passersBy';
import { GINKGO, isWinter, SNOW, turfColour } from '../terrain/seasonal';
import { pine, pineLine } from '../terrain/trees';
import type { Tile } from '../Tile';
import {
  chalet,
  CHAPEL,
  FOUNTAIN,
  HUT,
  igloo,
  SKIS,
  SMALL_CHALET,
  viaduct,
  villagePalette,
} from './alpineBuildings';
import {
  ALPHORN_PLAYER,
  CALF,
  COW,
  express,
  farExpress,
  HAYSTACK,
  HEADDRESS,
  HERD,
  IBEX,
  MARMOT,
  skier,
} from './alpineLife';
import { highPeaks, lowPeaks } from './alpineRange';
import { TIMBER } from './carpentry';
import { through } from './outlines';
import { crag, GRANITE, resident, shadedBank, spires, SPRUCE } from './undergrowth';

const BANK: Ramp = { light: 0x74bb4c, base: 0x4f9c48, shade: 0x2f7448, deep: 0x1c4c44 };
const GRAVEL: Ramp = { light: 0xf0e2c4, base: 0xd8c4a4, shade: 0xb8a490, deep: 0x8c7c7c };
const CROCUSES = [0xb79bf5, 0xfffbea, 0x8f7cf0];
const SPIRES: Partial<Record<Season, readonly [Colour, Colour]>> = {
  spring: [0xd0b8ff, 0x8f7cf0],
  summer: [0xff8cc0, 0xc8488c],
  autumn: [0xf07c34, 0xa83c38],
};
const DECK = 65;

/** Larches stand among the spruces, and turn gold in autumn. */
function conifer(tile: Tile, x: number, foot: number, height: number): void {
  pine(tile, x, foot, height, tile.season === 'autumn' && x % 3 !== 1 ? GINKGO : SPRUCE);
}

/** A slope of pasture with a sunlit brow. Its last snow lies in patches until summer. */
function alp(tile: Tile, contour: Contour, bottom: number, [light, base]: readonly [Colour, Colour]): void {
  const [brow, slope] = isWinter(tile) ? [SNOW.light, SNOW.shade] : [turfColour(tile, light), turfColour(tile, base)];
  for (let x = 0; x < tile.width; x++) {
    const top = contour(x);
    const facing = contour((x + 8) % tile.width) - contour((x + 248) % tile.width);
    tile.rect(x, top, 1, bottom - top, slope).rect(x, top, 1, Math.max(1, 4 + facing), brow);
  }
  if (tile.season !== 'spring') return;
  const random = seededRandom(base);
  along(random, [30, 60], (x) => {
    const [y, reach] = [contour(x % tile.width) + 4, between(random, 4, 8)];
    tile.oval(x - 1, y + 1, reach, 1, SNOW.shade).oval(x, y, reach, 1, SNOW.light);
  });
}

function gorge(tile: Tile, random: Random): void {
  const [far, near, nearest] = isWinter(tile) ? [0x6480b8, 0x405c94, 0x30487c] : [0x5490ac, 0x346c88, 0x28586c];
  const slopes = through([0, 55, 24, 60, 56, 61, 100, 54, 140, 62, 180, 64, 220, 58, 256, 55]);
  pineLine(tile, random, (x) => slopes(x % tile.width), 70, [2, 5], far);
  tile.rect(0, DECK + 2, tile.width, 20, near);
  pineLine(tile, random, rolling(random, 79, 2, 5), 86, [3, 6], nearest);
  viaduct(tile, DECK, 86, 16);
  const spur = through([0, 90, 56, 90, 84, 69, 140, 66, 200, 66, 240, 72, 256, 90]);
  pineLine(tile, random, (x) => spur(x % tile.width), 86, [3, 6], near);
}

const KNOLL = through([0, 81, 24, 84, 50, 81, 70, 80, 110, 76, 140, 72, 165, 68, 185, 67, 205, 70, 230, 76, 256, 81]);

function village(tile: Tile, random: Random): void {
  const palette = villagePalette(tile);
  alp(tile, KNOLL, 96, [0xb8dc78, 0x84bc6c]);
  for (const [x, foot, height] of [[192, 71, 10], [224, 75, 12], [122, 77, 12]] as const)
    conifer(tile, x, foot, height);
  stand(tile, 198, 76, CHAPEL, palette);
  for (const [x, foot] of [[162, 76], [180, 79], [222, 81]] as const) stand(tile, x, foot, HUT, palette);
  alp(tile, rolling(random, 85, 2.5, 3), 96, [0xb4e068, 0x8cc858]);
  streaks(tile, random, 20, [88, 92], [5, 14], [turfColour(tile, 0x74b458)]);
  if (tile.season === 'spring') flowerBeds(tile, 14, [87, 91], CROCUSES);
}

function fence(tile: Tile, from: number, to: number, foot: number): void {
  for (const y of [foot - 7, foot - 3])
    tile.rect(from, y, to - from, 1, isWinter(tile) ? SNOW.light : TIMBER.base).rect(from, y + 1, to - from, 1, TIMBER.shade);
  for (let x = from + 1; x < to; x += 12)
    tile.rect(x, foot - 9, 2, 10, TIMBER.deep).rect(x + 1, foot - 9, 1, 9, TIMBER.base);
}

/** What each season brings to the pasture. */
const PASTURE: Record<Season, (tile: Tile) => void> = {
  spring: (tile) => {
    crag(tile, [8, 89, 22, 9], GRANITE);
    resident(tile, 13, 89, IBEX, HERD);
    resident(tile, 200, 97, COW, HERD);
    resident(tile, 184, 98, CALF, HERD);
  },
  summer: (tile) => {
    resident(tile, 8, 97, COW, HERD);
    resident(tile, 200, 98, ALPHORN_PLAYER, HERD);
  },
  autumn: (tile) => {
    resident(tile, 8, 97, COW, HERD);
    resident(tile, 26, 84, HEADDRESS, HERD);
    for (const [x, foot] of [[196, 95], [210, 97]] as const) stand(tile, x, foot, HAYSTACK, HERD);
  },
  winter: (tile) => {
    igloo(tile, 20, 96, 13);
    stand(tile, 204, 97, SKIS, villagePalette(tile));
  },
};

function farmyard(tile: Tile, random: Random): void {
  const { night, season } = tile;
  meadow(tile, random, GRAVEL);
  flowers(tile, 5, [95, 98], [0xffd94a, 0xfffbea]);
  
  for (const x of [20, 210]) contactShade(tile, x, 97, 12);
  for (const [x, foot, height] of [[143, 94, 28], [134, 97, 46], [247, 93, 40]] as const) conifer(tile, x, foot, height);
  fence(tile, 110, 159, 95);
  withShadow(tile, 96, () => chalet(tile, 90, 96));
  stand(tile, 162, 98, FOUNTAIN, villagePalette(tile));
  crag(tile, [230, 94, 11, 6], GRANITE);
  if (!isWinter(tile)) resident(tile, 232, 94, MARMOT, HERD);
  PASTURE[season](tile);
  shadedBank(tile, BANK);
  for (const block of [[14, 113, 14, 8], [104, 115, 10, 6], [190, 114, 16, 7]] as const) crag(tile, block, GRANITE);
  const petals = SPIRES[season];
  if (petals) for (const x of [2, 114, 160, 208]) spires(tile, x, 120, petals);
  
  lanternPost(tile, night, 152, 98, 22);
  if (isWinter(tile)) for (const x of [68, 90]) stringLights(tile, night, x, 79, x + 22, 79);
  if (!night) return;
  spillOfLight(tile, { x: 84, width: 13, sill: 95, rows: [97, 110] });
  if (isWinter(tile)) spillOfLight(tile, { x: 19, width: 7, sill: 96, rows: [97, 105] });
}

const stage: Layer[] = [
  {
    speed: 0.125,
    paint: highPeaks,
    passersBy: overhead(14, ['eagle', 'paraglider', 'helicopter'], 0x4a5478),
  },
  { speed: 0.25, paint: (tile, _night, random) => gorge(tile, random), movers: [express(6, DECK)] },
  {
    speed: 0.5,
    paint: (tile, _night, random) => village(tile, random),
    passersBy: [skier(30, 88), ...passing(89, 'hare', 'dogWalker'), { ...passerBy('cyclist', 226, 89), seasons: UNFROZEN }],
  },
  { speed: 1, paint: (tile, _night, random) => farmyard(tile, random), movers: [smoke(106, 49, 18)] },
];

const strip: Layer[] = [
  { speed: 0.125, paint: lowPeaks },
  {
    speed: 0.25,
    paint: (tile, _night, random) => {
      pineLine(tile, random, rolling(random, 31, 1, 5), 37, [2, 4], 0x4c7c9c);
      viaduct(tile, 27, 37, 8);
      alp(tile, through([0, 29, 20, 35, 70, 35, 100, 28, 130, 29, 160, 35, 200, 35, 236, 28, 256, 29]), 39, [0xb8dc78, 0x84bc6c]);
    },
    movers: [farExpress(40, 27)],
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      const palette = villagePalette(tile);
      meadow(tile, random, GRAVEL);
      if (tile.season === 'spring') flowerBeds(tile, 12, [36, 37], CROCUSES);
      for (const [x, height] of [[10, 18], [18, 12], [120, 20], [128, 13], [232, 19]] as const) conifer(tile, x, 37, height);
      stand(tile, 90, 37, SMALL_CHALET, palette);
      stand(tile, 206, 37, HUT, palette);
      crag(tile, [66, 34, 8, 4], GRANITE);
      if (isWinter(tile)) igloo(tile, 160, 36, 7);
      else resident(tile, 150, 37, CALF, HERD);
      if (!night) return;
      
      spillOfLight(tile, { x: 96, width: 7, sill: 37, rows: [38, 44] });
    },
    movers: [smoke(105, 24, 10)],
  },
];

export const snowyPeaks: Place = { stage, strip, previewX: 0 };
