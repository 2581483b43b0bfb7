import type { Ramp } from '../../../pixels/colour';
import type { Pixels } from '../../../pixels/Pixels';
import type { Layer, Place } from '../../place';
import { carve, edged, outlined, standUp } from '../../terrain/carving';
import { contactShade, haze, withShadow } from '../../terrain/daylight';
import { sprite } from '../../terrain/drawing';
import { trail } from '../../terrain/ground';
import { castLight, patchOfLight } from '../../terrain/lampLight';
import { bands, fillBelow, rolling } from '../../terrain/land';
import { wallGlow } from '../../terrain/lights';
import { fireflies } from '../../terrain/movers';
import { overhead } from '../../terrain/passersBy';
import { tinted } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { blades } from '../blades';
import { nightCoat } from '../nightCoats';
import { stormLantern } from '../stormLantern';
import { EGRET, farWildlife, FLAMINGO, giraffe, farGiraffes, wildlife } from './animals';
import { campPalette, SMALL_TENT, TENT } from './camp';
import { calf, elephant } from './elephants';
import { grassOf, lake, longGrass, earthOf, swathes, tussocks, volcano } from './plains';
import { ACACIA, BAOBAB, farAcacia, greenery, plant } from './trees';

const GIRAFFES = [
  [156, 79],
  [140, 87],
] as const;
const MIST = 0xd4dcec;
const farPlain = (tile: Tile, share: number): Ramp => tinted(grassOf(tile), MIST, share);
const farLeaves = (tile: Tile): Ramp => tinted(greenery(tile), 0x98b0bc, 0.5);

/** An animal that keeps still. By night it is paler than the land. */
function rest(tile: Tile, x: number, foot: number, animal: Pixels): void {
  tile.draw(x, foot - animal.height + 1, nightCoat(animal, tile.night, 'brightMoon'));
}

/** Stands an animal in the grass, which hides its toes. */
function graze(tile: Tile, x: number, foot: number, animal: Pixels): void {
  contactShade(tile, x + (animal.width >> 1) + 2, foot - 1, animal.width >> 1);
  rest(tile, x, foot, animal);
  blades(tile, x + animal.width - 3, foot + 1, 4, grassOf(tile));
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
      lake(tile, 84, 66, 52, 8);
      if (tile.season === 'spring' && !tile.night)
        for (const [x, foot] of [
          [50, 70],
          [58, 71],
          [72, 69],
        ] as const)
          rest(tile, x, foot, farWildlife(FLAMINGO));
    },
    movers: [farGiraffes(52, 66)],
  },
  {
    speed: 0.5,
    paint: (tile, _night, random) => {
      const grass = grassOf(tile);
      fillBelow(tile, rolling(random, 76, 1, 3), 78, grass.light);
      bands(tile, random, [78, 96], [grass.light, grass.base, grass.base, grass.base, grass.base]);
      swathes(tile, random, 12, [80, 90], grass);
      contactShade(tile, 181, 77, 12);
      plant(tile, BAOBAB, 163, 78, 0.74);
      for (const [x, foot] of GIRAFFES) contactShade(tile, x + 8, foot, 7);
    },
    movers: GIRAFFES.map(([x, foot]) => giraffe(x, foot)),
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      longGrass(tile, 94, 4);
      tile.oval(232, 99, 24, 4, earthOf(tile).base);
      trail(tile, random, [100, 113], earthOf(tile));
      contactShade(tile, 28, 96, 24);
      withShadow(tile, 96, () => plant(tile, ACACIA, 3, 96), 0.14);
      graze(tile, 87, 94, elephant());
      graze(tile, 70, 96, calf());
      if (tile.season === 'autumn' && !night) rest(tile, 110, 66, wildlife(EGRET));
      standUp(tile, 202, 98, outlined(carve(TENT, campPalette(night)), 0x4c2c30));
      for (const x of [170, 196]) blades(tile, x, 96, 9, grassOf(tile));
      tussocks(tile, 11);
      stormLantern(tile, 36, [56, 69, 98]);
      if (!night) return;
      castLight(tile, { x: 232, y: 84, radiusX: 34, radiusY: 24, strength: 0.7 });
      patchOfLight(tile, { x: 232, ground: 101, reach: 18, housing: 'globe' });
    },
    movers: [fireflies(120, 70, 20)],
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
      patchOfLight(tile, { x: 180, ground: 42, reach: 15, housing: 'globe' });
    },
    movers: [giraffe(48, 37), fireflies(70, 26, 11)],
  },
];

export const grassland: Place = { stage, strip, previewX: 4 };
