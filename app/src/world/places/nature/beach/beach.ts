import type { Season } from '@core/seasons';
import { mix } from '../../../pixels/colour';
import { starlit } from '../../../pixels/light';
import type { Pixels } from '../../../pixels/Pixels';
import type { Layer, Place } from '../../place';
import { sprite, stand } from '../../terrain/drawing';
import { castLight, spillOfLight } from '../../terrain/lampLight';
import { streaks } from '../../terrain/land';
import { stringLights, under, wallGlow } from '../../terrain/lights';
import { birds } from '../../terrain/movers';
import { passerBy } from '../../terrain/passersBy';
import { isWinter } from '../../terrain/seasonal';
import { glints, water } from '../../terrain/water';
import type { Tile } from '../../Tile';
import { bonfire, hearth } from '../bonfire';
import { carve, edged, standUp } from '../../terrain/carving';
import { warmShadows } from '../warmShadows';
import { crab, dolphin, gulls } from './animals';
import { beam, lighthouseRock, smallLighthouseRock } from './lighthouse';
import { palm, palmShadow, type Palm } from './palms';
import {
  BAR,
  beachPalette,
  DRIFTWOOD,
  FISHING_BOAT,
  HATCHLING,
  HUT,
  PARASOL,
  PELICAN,
  SAILBOAT,
  SANDCASTLE,
  SANDMAN,
  SEALS,
  SMALL_BAR,
  SURFBOARDS,
  TURTLE,
} from './props';
import { breaker, foredune, sandOf, SEAS, shoreline, strand } from './shore';

const HUT_PAINTS = [
  { c: 0xf05a4c, d: 0xb0344c },
  { c: 0x4c98e8, d: 0x3460b0 },
];
const PALMS: Palm[] = [
  [7, 91, 62, 21],
  [197, 91, 54, 19],
];
const SMALL_PALMS: Palm[] = [
  [18, 38, 24, 7],
  [14, 38, 15, -4],
  [148, 38, 22, -5],
  [214, 38, 20, 5],
];

const FAR_ISLAND = `
  70,14
  s 0,14 10,10 17,4 21,0 25,2 30,7 36,5 42,8 54,11 70,14
  l+ 21,0 26,2 31,8 27,7 29,12 23,6
  l+ 36,5 44,8 56,12 44,11`;

function farSea(tile: Tile, horizon: number, size: number): void {
  const sea = SEAS[tile.season][1]!;
  const haze = { s: mix(sea, 0xc4d4ec, 0.55), l: mix(sea, 0xd4ecec, 0.68) };
  const island = carve(FAR_ISLAND, haze, size);
  tile
    .draw(176, horizon - island.height, island)
    .draw(236, horizon - island.height + 5 * size, island.mirrored());
}

type Visitor = readonly [x: number, foot: number, picture: Pixels];

/** Turtles hatch in spring, bathers come in summer, then the fishing boat, and seals in winter. */
function visitors(season: Season, night: boolean): Visitor[] {
  const palette = beachPalette(night);
  switch (season) {
    case 'spring': {
      const hatchling = sprite(HATCHLING, palette);
      return [
        [99, 93, sprite(TURTLE, palette)],
        [90, 92, hatchling],
        [97, 98, hatchling],
        [110, 99, hatchling],
      ];
    }
    case 'summer':
      return [
        [88, 96, carve(PARASOL, palette)],
        [19, 95, sprite(SANDCASTLE, palette)],
      ];
    case 'autumn': {
      const boat = carve(FISHING_BOAT, palette).draw(3, 2, sprite(PELICAN, palette));
      return [
        [86, 93, boat],
        [16, 95, sprite(DRIFTWOOD, palette)],
      ];
    }
    case 'winter':
      return [
        [89, 93, sprite(SEALS, palette)],
        [21, 95, sprite(SANDMAN, palette)],
      ];
  }
}

const stage: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, night, random) => {
      farSea(tile, 52, 1);
      water(tile, random, [52, 76], SEAS[tile.season].slice(0, 4));
      glints(tile, random, night, 26, [53, 70]);
      if (isWinter(tile)) streaks(tile, random, 30, [54, 70], [2, 5], [0xdcdcec]);
      else stand(tile, 49, 56, SAILBOAT, beachPalette(night));
    },
    water: [52, 72],
    passersBy: [
      gulls(58, 17),
      passerBy('biplane', 120, 16),
      passerBy('paraglider', 130, 24),
      passerBy('geese', 140, 18),
    ],
  },
  {
    speed: 0.25,
    paint: (tile) => lighthouseRock(tile, 64, 63),
    movers: [beam(94, 9, 64)],
    passersBy: [dolphin(29, 69), passerBy('canoe', 110, 69)],
  },
  {
    speed: 0.5,
    paint: (tile, _night, random) => shoreline(tile, random, [71, 85]),
    movers: [breaker(58, 68, 4), breaker(170, 68, 4)],
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      const palette = beachPalette(night);
      strand(tile, random, 86);
      const sand = sandOf(tile);
      for (const tree of PALMS) {
        if (!night) palmShadow(tile, tree, mix(sand.shade, sand.deep, 0.7));
        palm(tile, tree);
      }
      HUT_PAINTS.forEach((paint, hut) =>
        standUp(tile, 209 + hut * 22, 91, edged(carve(HUT, { ...palette, ...paint }), paint.d)),
      );
      standUp(tile, 130, 91, edged(carve(BAR, palette), palette.j!));
      standUp(tile, 177, 94, edged(carve(SURFBOARDS, palette), palette.t!));
      for (const [x, foot, picture] of visitors(tile.season, night))
        standUp(tile, x, foot, under(starlit, night, picture));
      hearth(tile, 75, 94);
      for (const [x, y] of [
        [112, 106],
        [168, 104],
        [232, 107],
      ] as const)
        tile.stamp(x, y, ['..R..', 'rrRRR', '.qrr.', '.q.r.'], palette);
      for (const [x, y] of [
        [94, 108],
        [124, 108],
        [146, 106],
        [206, 103],
        [30, 110],
      ] as const)
        tile.stamp(x, y, ['.ww.', 'mwRw', 'SSS.'], palette);
      foredune(tile, 9);
      warmShadows(tile, sandOf(tile));
      if (!night) return;
      spillOfLight(tile, { x: 140, width: 34, sill: 90, rows: [92, 108] });
      castLight(tile, { x: 157, y: 76, radiusX: 40, radiusY: 26, strength: 0.7 });
      for (const x of [218, 240]) {
        wallGlow(tile, x + 1, 80, 11, 13);
        spillOfLight(tile, { x, width: 3, sill: 88, rows: [93, 101] });
      }
    },
    movers: [crab(68, 104), bonfire(75, 94)],
  },
];

const strip: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, night, random) => {
      farSea(tile, 22, 0.4);
      water(tile, random, [22, 34], SEAS[tile.season].slice(0, 4));
      glints(tile, random, night, 14, [23, 29]);
      smallLighthouseRock(tile, 71, 27);
    },
    water: [22, 30],
    movers: [beam(84, 10, 32), birds(140, 10, 0xffffff)],
  },
  {
    speed: 0.5,
    paint: (tile, _night, random) => shoreline(tile, random, [30, 36]),
    movers: [breaker(30, 27, 2), breaker(170, 27, 2)],
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      const palette = beachPalette(night);
      strand(tile, random, 36);
      for (const tree of SMALL_PALMS) palm(tile, tree);
      const visitor = {
        spring: () => sprite(HATCHLING, palette),
        summer: () => carve(PARASOL, palette, 0.5),
        autumn: () => carve(FISHING_BOAT, palette, 0.5),
        winter: () => sprite(DRIFTWOOD, palette),
      }[tile.season]();
      for (const x of [44, 230]) standUp(tile, x, 38, under(starlit, night, visitor));
      standUp(tile, 112, 38, sprite(SMALL_BAR, palette));
      for (const hut of [0, 1, 2])
        standUp(tile, 168 + hut * 11, 38, carve(HUT, { ...palette, ...HUT_PAINTS[hut % 2] }, 0.45));
      foredune(tile, 2);
      warmShadows(tile, sandOf(tile));
      if (night) {
        spillOfLight(tile, { x: 115, width: 11, sill: 38, rows: [39, 44] });
        wallGlow(tile, 120, 33, 11, 7);
        wallGlow(tile, 180, 35, 16, 6);
      }
      stringLights(tile, night, 127, 29, 145, 25);
    },
  },
];

export const beach: Place = { stage, strip, previewX: 0 };
