import type { Ramp } from '../../../pixels/colour';
import type { Pixels } from '../../../pixels/Pixels';
import type { Layer, Place } from '../../place';
import { carve, edged, lettered, outlined, standUp } from '../../terrain/carving';
import { contactShade, haze, withShadow } from '../../terrain/daylight';
import { sprite } from '../../terrain/drawing';
import { trail } from '../../terrain/ground';
import { castLight, spillOfLight } from '../../terrain/lampLight';
import { bands, fillBelow, rolling } from '../../terrain/land';
import { hangLantern, wallGlow } from '../../terrain/lights';
import { fireflies } from '../../terrain/movers';
import { overhead } from '../../terrain/passersBy';
import { isWinter, tinted } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { blades } from '../blades';
import { nightCoat } from '../nightCoats';
import {
  EGRET,
  farWildlife,
  FLAMINGO,
  giraffe,
  farGiraffes,
  LEOPARD,
  LION,
  MEERKAT,
  smallGiraffe,
  wildlife,
} from './animals';
import { campPalette, SMALL_TENT, TENT } from './camp';
import { calf, elephant } from './elephants';
import {
  GRANITE,
  grassOf,
  KOPJE,
  lake,
  longGrass,
  earthOf,
  swathes,
  tussocks,
  volcano,
} from './plains';
import { ACACIA, BAOBAB, farAcacia, greenery, plant } from './trees';

const MIST = 0xd4dcec;
const farPlain = (tile: Tile, share: number): Ramp => tinted(grassOf(tile), MIST, share);
const farLeaves = (tile: Tile): Ramp => tinted(greenery(tile), 0x98b0bc, 0.5);

/** An animal that keeps still. By night its edge is lit from the `lamp` side, or else by the moon. */
function rest(tile: Tile, x: number, foot: number, animal: Pixels, lamp?: -1 | 1): void {
  const coat = nightCoat(animal, tile.night, lamp ? 'lamp' : 'moon', lamp);
  tile.draw(x, foot - animal.height + 1, coat);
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
      bands(tile, random, [65, 80], [farPlain(tile, 0.35).light, farPlain(tile, 0.25).base]);
      for (const [x, foot, height] of [
        [132, 64, 6],
        [6, 66, 7],
      ] as const)
        farAcacia(tile, x, foot, height, farLeaves(tile));
      lake(tile, 96, 66, 58, 7);
      if (tile.season === 'spring')
        for (const [x, foot] of [
          [62, 73],
          [75, 72],
        ] as const)
          rest(tile, x, foot, farWildlife(FLAMINGO));
    },
    movers: [farGiraffes(68, 66)],
  },
  {
    speed: 0.5,
    paint: (tile, _night, random) => {
      const grass = grassOf(tile);
      fillBelow(tile, rolling(random, 76, 1, 3), 78, grass.light);
      bands(tile, random, [78, 96], [grass.light, grass.base, grass.base, grass.base, grass.base]);
      swathes(tile, random, 12, [80, 90], grass);
      plant(tile, BAOBAB, 200, 80, 0.85);
    },
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      tile.draw(167, 66, edged(carve(KOPJE, lettered(GRANITE)), GRANITE.deep));
      rest(tile, 168, 67, wildlife(LION));
      longGrass(tile, 94, 4);
      tile.oval(232, 99, 24, 4, earthOf(tile).base);
      trail(tile, random, [100, 113], earthOf(tile));
      contactShade(tile, 28, 96, 24);
      withShadow(tile, 96, () => plant(tile, ACACIA, 3, 96), 0.14);
      rest(tile, 31, 68, wildlife(LEOPARD), 1);
      for (const [x, radius] of [
        [79, 9],
        [111, 15],
        [156, 12],
      ] as const)
        contactShade(tile, x, 94, radius);
      rest(tile, 86, 94, elephant(), -1);
      rest(tile, 65, 96, calf().mirrored(), -1);
      if (tile.season === 'autumn') rest(tile, 111, 63, wildlife(EGRET));
      if (isWinter(tile)) {
        rest(tile, 6, 97, wildlife(MEERKAT).mirrored(), 1);
        rest(tile, 111, 64, wildlife(MEERKAT));
      }
      standUp(tile, 207, 98, outlined(carve(TENT, campPalette(night)), 0x4c2c30));
      for (const x of [134, 176, 198]) blades(tile, x, 96, 9, grassOf(tile));
      tussocks(tile, 11);
      hangLantern(tile, night, 9, 45);
      hangLantern(tile, night, 73, 42);
      if (!night) return;
      castLight(tile, { x: 74, y: 66, radiusX: 44, radiusY: 46, strength: 0.62 });
      castLight(tile, { x: 16, y: 62, radiusX: 30, radiusY: 48, strength: 0.8 });
      castLight(tile, { x: 232, y: 84, radiusX: 34, radiusY: 24, strength: 0.7 });
      spillOfLight(tile, { x: 230, width: 15, sill: 95, rows: [99, 112] });
    },
    movers: [giraffe(132, 95), fireflies(20, 70, 20)],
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
      lake(tile, 110, 30, 30, 3);
    },
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      longGrass(tile, 37, 2);
      trail(tile, random, [39, 43], earthOf(tile));
      plant(tile, ACACIA, 14, 37, 0.4);
      plant(tile, ACACIA, 214, 37, 0.32);
      plant(tile, BAOBAB, 146, 37, 0.4);
      standUp(tile, 166, 37, edged(sprite(SMALL_TENT, campPalette(night)), 0x5c3838));
      rest(tile, 112, 38, calf());
      tussocks(tile, 3);
      if (!night) return;
      wallGlow(tile, 178, 32, 18, 10);
      spillOfLight(tile, { x: 178, width: 5, sill: 37, rows: [38, 44] });
    },
    movers: [smallGiraffe(48, 37), fireflies(70, 26, 11)],
  },
];

export const grassland: Place = { stage, strip, previewX: 4 };
