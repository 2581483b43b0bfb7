import type { Season } from '@core/seasons';
import { mix } from '../../../pixels/colour';
import { Pixels, type Palette } from '../../../pixels/Pixels';
import type { Layer, Place } from '../../place';
import { carve, edged, outlined, standUp } from '../../terrain/carving';
import { withShadow } from '../../terrain/daylight';
import { sprite, stand } from '../../terrain/drawing';
import { castLight, halo, patchOfLight, spillOfLight } from '../../terrain/lampLight';
import { streaks } from '../../terrain/land';
import { stringLights, wallGlow } from '../../terrain/lights';
import { birds } from '../../terrain/movers';
import { passerBy } from '../../terrain/passersBy';
import { isWinter } from '../../terrain/seasonal';
import { glints, water } from '../../terrain/water';
import type { Tile } from '../../Tile';
import { nightCoat } from '../nightCoats';
import { warmShadows } from '../warmShadows';
import { crab, dolphin, gull, HATCHLING, MACAW, PELICAN, SEAL, SEAL_PUP, TURTLE } from './animals';
import { beam, lighthouseRock, smallLighthouseRock } from './lighthouse';
import { palm, palmShadow, type Palm } from './palms';
import {
  BAR,
  beachPalette,
  BUCKET,
  FISHING_BOAT,
  HUT,
  LANTERN_POST,
  PENNANT,
  SAILBOAT,
  SANDCASTLE,
  SCALLOP,
  SMALL_BAR,
  SMALL_BOAT,
  SMALL_CASTLE,
  STARFISH,
  SURFBOARDS,
} from './props';
import { breaker, foredune, sandOf, SEAS, shoreline, strand } from './shore';

const HUT_PAINTS = [
  { c: 0xf05a4c, d: 0xb0344c },
  { c: 0x4c98e8, d: 0x3460b0 },
];
const PALMS: Palm[] = [
  [6, 90, 63, 19],
  [226, 86, 56, -7],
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
function visitors(season: Season, palette: Palette): Visitor[] {
  const animal = (drawing: string): Pixels => outlined(sprite(drawing, palette));
  switch (season) {
    case 'spring':
      return [
        [80, 88, animal(TURTLE)],
        [70, 94, animal(HATCHLING)],
        [96, 96, animal(HATCHLING)],
      ];
    case 'summer':
      return [
        [
          80,
          93,
          outlined(carve(SANDCASTLE, palette), palette.j, 0.8).draw(
            15,
            0,
            sprite(PENNANT, palette),
          ),
        ],
        [68, 95, outlined(sprite(BUCKET, palette))],
      ];
    case 'autumn': {
      const boat = edged(carve(FISHING_BOAT, palette), palette.K!);
      return [[70, 93, new Pixels(42, 26).draw(0, 9, boat).draw(0, 1, animal(PELICAN).mirrored())]];
    }
    case 'winter':
      return [
        [84, 92, animal(SEAL)],
        [66, 93, animal(SEAL_PUP)],
      ];
  }
}

/** The lantern, the thatched bar and the huts, with a string of bulbs between them. */
function resort(tile: Tile, palette: Palette): void {
  const { night } = tile;
  const build = (): void => {
    HUT_PAINTS.forEach((paint, hut) =>
      tile.draw(204 + hut * 27, 61, edged(carve(HUT, { ...palette, ...paint }), paint.d)),
    );
    const boards = edged(carve(SURFBOARDS, palette), palette.K!);
    tile
      .draw(112, 63, carve(LANTERN_POST, palette))
      .draw(131, 46, edged(carve(BAR, palette), palette.j!))
      .draw(153, 68, nightCoat(outlined(sprite(MACAW, palette)), night, 'nearLamp'))
      .draw(185, 67, nightCoat(boards, night, 'nearLamp', -1));
  };
  if (night) build();
  else withShadow(tile, 89, build);
  stringLights(tile, night, 177, 57, 222, 50);
  if (!night) return;
  spillOfLight(tile, { x: 141, width: 34, sill: 88, rows: [90, 108] });
  castLight(tile, { x: 158, y: 74, radiusX: 40, radiusY: 28, strength: 0.75 });
  for (const x of [213, 240]) {
    wallGlow(tile, x + 1, 76, 14, 16);
    spillOfLight(tile, { x: x - 1, width: 5, sill: 86, rows: [90, 101] });
  }
}

const stage: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, night, random) => {
      farSea(tile, 47, 1);
      water(tile, random, [47, 69], SEAS[tile.season].slice(0, 4));
      glints(tile, random, night, 16, [48, 62]);
      if (isWinter(tile)) streaks(tile, random, 20, [49, 64], [3, 6], [0xb8c4dc]);
      else tile.draw(126, 39, nightCoat(sprite(SAILBOAT, beachPalette(night)), night));
    },
    water: [47, 68],
    passersBy: [
      gull(63, 16),
      passerBy('biplane', 120, 16),
      passerBy('paraglider', 130, 24),
      passerBy('geese', 140, 18),
    ],
  },
  {
    speed: 0.25,
    paint: (tile) => lighthouseRock(tile, 64, 63),
    movers: [beam(94, 9, 94), dolphin(31, 64)],
  },
  {
    speed: 0.5,
    paint: (tile, _night, random) => shoreline(tile, random, [67, 77]),
    water: [66, 82],
    movers: [breaker(52, 64, 3), breaker(170, 64, 3)],
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      const palette = beachPalette(night);
      strand(tile, random, 82);
      const sand = sandOf(tile);
      if (!night) palmShadow(tile, PALMS[0]!, mix(sand.shade, sand.deep, 0.35));
      for (const tree of PALMS) palm(tile, tree);
      resort(tile, palette);
      for (const [x, foot, picture] of visitors(tile.season, palette))
        standUp(tile, x, foot, nightCoat(picture, night, 'nearLamp'));
      foredune(tile, 9);
      for (const [x, drawing] of [
        [34, STARFISH],
        [128, SCALLOP],
        [146, STARFISH],
        [218, SCALLOP],
      ] as const)
        stand(tile, x, 118, drawing, palette);
      warmShadows(tile, sand);
      if (!night) return;
      halo(tile, 115, 73, 10);
      castLight(tile, { x: 108, y: 84, radiusX: 56, radiusY: 26, strength: 0.55, air: 0.2 });
      patchOfLight(tile, { x: 108, ground: 97, reach: 24, housing: 'globe' });
    },
    movers: [crab(20, 95)],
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
    movers: [beam(84, 10, 44), birds(140, 10, 0xffffff)],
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
        spring: () => outlined(sprite(HATCHLING, palette)),
        summer: () => sprite(SMALL_CASTLE, palette),
        autumn: () => sprite(SMALL_BOAT, palette),
        winter: () => outlined(sprite(SEAL_PUP, palette)),
      }[tile.season]();
      standUp(tile, 44, 38, nightCoat(visitor, night));
      standUp(tile, 106, 38, sprite(SMALL_BAR, palette));
      for (const hut of [0, 1, 2])
        standUp(tile, 168 + hut * 11, 38, carve(HUT, { ...palette, ...HUT_PAINTS[hut % 2] }, 0.45));
      foredune(tile, 2);
      warmShadows(tile, sandOf(tile));
      if (night) {
        spillOfLight(tile, { x: 109, width: 16, sill: 38, rows: [39, 44] });
        wallGlow(tile, 117, 31, 14, 9);
        castLight(tile, { x: 184, y: 34, radiusX: 26, radiusY: 10, strength: 0.8 });
      }
      stringLights(tile, night, 126, 27, 145, 24);
    },
  },
];

export const beach: Place = { stage, strip, previewX: 0 };
