import type { Ramp } from '../../../pixels/colour';
import type { Pixels } from '../../../pixels/Pixels';
import type { Layer, Place } from '../../place';
import { contactShade, haze, withShadow } from '../../terrain/daylight';
import { sprite } from '../../terrain/drawing';
import { trail } from '../../terrain/ground';
import { castLight, spillOfLight } from '../../terrain/lampLight';
import { bands, fillBelow, rolling } from '../../terrain/land';
import { hangLantern, wallGlow } from '../../terrain/lights';
import { fireflies } from '../../terrain/movers';
import { overhead, passerBy } from '../../terrain/passersBy';
import { isWinter, tinted } from '../../terrain/seasonal';
import { mirror } from '../../terrain/water';
import type { Tile } from '../../Tile';
import { bonfire, hearth } from '../bonfire';
import { carve, edged, lettered, standUp } from '../../terrain/carving';
import {
  EGRET,
  elephant,
  FLAMINGO,
  giraffe,
  inCampLight,
  LEOPARD,
  LION,
  MEERKATS,
  shower,
  smallElephant,
  smallGiraffe,
  wildlife,
  zebra,
} from './animals';
import { campPalette, SMALL_TENT, TENT } from './camp';
import {
  GRANITE,
  KOPJE,
  MOONLIT_POOL,
  grassOf,
  longGrass,
  POOL,
  RED_EARTH,
  swathes,
  tussocks,
  volcano,
  waterhole,
} from './plains';
import { ACACIA, BAOBAB, farAcacia, greenery, plant, shelf } from './trees';

const MIST = 0xd4dcec;
const farPlain = (tile: Tile, share: number): Ramp => tinted(grassOf(tile), MIST, share);
const farLeaves = (tile: Tile): Ramp => tinted(greenery(tile), 0x98b0bc, 0.5);

/** An animal that keeps still, so that water can mirror it. */
function rest(tile: Tile, x: number, foot: number, animal: Pixels): void {
  tile.draw(x, foot - animal.height + 1, inCampLight(tile.night, animal));
}

const stage: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, _night, random) => {
      fillBelow(tile, rolling(random, 57, 3, 3), 64, 0xa8b4e0);
      volcano(tile, 10, 62, 1);
      haze(tile, [40, 63], MIST, 0.65);
      bands(tile, random, [62, 70], [farPlain(tile, 0.65).shade, farPlain(tile, 0.5).base]);
    },
    passersBy: overhead(21, ['eagle', 'balloon', 'biplane']).map((flier) => ({
      ...flier,
      x: flier.x + 76,
    })),
  },
  {
    speed: 0.25,
    paint: (tile, _night, random) => {
      bands(tile, random, [66, 76], [farPlain(tile, 0.35).light, farPlain(tile, 0.25).base]);
      for (const [x, foot, height] of [
        [120, 65, 6],
        [186, 66, 8],
        [198, 64, 5],
        [254, 67, 7],
      ] as const)
        farAcacia(tile, x, foot, height, farLeaves(tile));
    },
  },
  {
    speed: 0.5,
    paint: (tile, night, random) => {
      const grass = grassOf(tile);
      bands(tile, random, [71, 96], [grass.light, grass.base, grass.base, grass.base]);
      swathes(tile, random, 22, [74, 91], grass);
      tile.draw(132, 50, edged(carve(KOPJE, lettered(GRANITE)), GRANITE.deep));
      contactShade(tile, 158, 78, 24);
      shelf(tile, [164, 76, 8], greenery(tile));
      rest(tile, 137, 50, wildlife(LION));
      waterhole(tile, 88, 77, 29, 13);
      rest(tile, 60, 76, elephant());
      if (tile.season === 'spring')
        for (const [x, foot] of [
          [69, 87],
          [81, 88],
        ] as const)
          rest(tile, x, foot, wildlife(FLAMINGO));
      else
        mirror(tile, {
          shore: 77,
          depth: 12,
          squash: 1.6,
          strength: 0.7,
          columns: [56, 124],
          only: night ? MOONLIT_POOL : POOL,
        });
      if (tile.season === 'autumn') rest(tile, 80, 58, wildlife(EGRET));
    },
    movers: [{ ...shower(66, 52), seasons: ['spring', 'summer', 'winter'] }],
    passersBy: [zebra(131, 91), passerBy('ostrich', 6, 91), passerBy('rider', 140, 91)],
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      longGrass(tile, 95, 5);
      trail(tile, random, [100, 113], RED_EARTH);
      contactShade(tile, 28, 96, 24);
      withShadow(
        tile,
        96,
        () => {
          plant(tile, ACACIA, 1, 96);
          plant(tile, BAOBAB, 203, 96);
        },
        0.14,
      );
      rest(tile, 29, 64, wildlife(LEOPARD));
      contactShade(tile, 110, 97, 13);
      standUp(tile, 174, 98, edged(carve(TENT, campPalette(night)), 0x5c3838));
      if (isWinter(tile)) rest(tile, 28, 97, wildlife(MEERKATS));
      hearth(tile, 161, 98);
      tussocks(tile, 11);
      hangLantern(tile, night, 10, 53);
      hangLantern(tile, night, 41, 38);
      if (!night) return;
      castLight(tile, { x: 28, y: 54, radiusX: 48, radiusY: 42, strength: 0.6 });
      castLight(tile, { x: 22, y: 76, radiusX: 20, radiusY: 30, strength: 0.6 });
      castLight(tile, { x: 212, y: 80, radiusX: 34, radiusY: 30, strength: 0.55 });
      wallGlow(tile, 203, 87, 20, 12);
      spillOfLight(tile, { x: 197, width: 13, sill: 96, rows: [99, 112] });
    },
    movers: [giraffe(89, 97), bonfire(161, 98), fireflies(0, 68, 24)],
  },
];

const strip: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, _night, random) => {
      fillBelow(tile, rolling(random, 26, 2, 4), 32, 0xa8b4e0);
      volcano(tile, 56, 30, 0.45);
      haze(tile, [22, 30], MIST, 0.5);
    },
  },
  {
    speed: 0.25,
    paint: (tile, _night, random) => {
      bands(tile, random, [29, 38], [farPlain(tile, 0.4).light, farPlain(tile, 0.15).base]);
      for (const x of [4, 66, 134, 200]) farAcacia(tile, x, 30, 6, farLeaves(tile));
      waterhole(tile, 118, 31, 14, 4);
      rest(tile, 88, 33, smallElephant());
    },
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      longGrass(tile, 37, 2);
      trail(tile, random, [39, 43], RED_EARTH);
      plant(tile, ACACIA, 14, 37, 0.4);
      plant(tile, ACACIA, 214, 37, 0.32);
      plant(tile, BAOBAB, 144, 37, 0.4);
      standUp(tile, 166, 37, edged(sprite(SMALL_TENT, campPalette(night)), 0x5c3838));
      tussocks(tile, 3);
      if (!night) return;
      wallGlow(tile, 168, 32, 18, 10);
      spillOfLight(tile, { x: 173, width: 5, sill: 37, rows: [38, 44] });
    },
    movers: [smallGiraffe(46, 37), fireflies(70, 26, 11)],
  },
];

export const grassland: Place = { stage, strip, previewX: 0 };
