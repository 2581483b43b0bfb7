import { mix } from '../../../pixels/colour';
import type { Palette } from '../../../pixels/Pixels';
import type { Layer, Place } from '../../place';
import { carve, edged, outlined, standUp } from '../../terrain/carving';
import { contactShade, withShadow } from '../../terrain/daylight';
import { sprite, stand } from '../../terrain/drawing';
import { castLight, patchOfLight } from '../../terrain/lampLight';
import { streaks } from '../../terrain/land';
import { stringLights, wallGlow } from '../../terrain/lights';
import { birds } from '../../terrain/movers';
import { passerBy } from '../../terrain/passersBy';
import { isWinter } from '../../terrain/seasonal';
import { glints, water } from '../../terrain/water';
import type { Tile } from '../../Tile';
import { nightCoat } from '../nightCoats';
import { stormLantern } from '../stormLantern';
import { warmShadows } from '../warmShadows';
import { gulls, MACAW, HATCHLING, SEAL_PUP } from './animals';
import { beam, lighthouseRock, smallLighthouseRock } from './lighthouse';
import { palm, palmShadow, type Palm } from './palms';
import {
  BAR,
  beachPalette,
  HUT,
  SCALLOP,
  SMALL_BAR,
  SMALL_BOAT,
  SMALL_CASTLE,
  STARFISH,
  SURFBOARDS,
} from './props';
import { breaker, foredune, sandOf, SEAS, shoreline, strand } from './shore';
import { ashore, offshore } from './visitors';

const HUT_PAINTS = [
  { c: 0xf05a4c, d: 0xb0344c },
  { c: 0x4c98e8, d: 0x3460b0 },
];
const PALMS: Palm[] = [
  [114, 91, 61, -8],
  [226, 85, 50, 6],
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

/** The huts by the water and the thatched bar in front, with a string of bulbs between them. */
function resort(tile: Tile, palette: Palette): void {
  const { night } = tile;
  HUT_PAINTS.forEach((paint, hut) => {
    const picture = edged(carve(HUT, { ...palette, ...paint }), paint.d);
    standUp(tile, 208 + hut * 23, 86 + hut * 2, picture);
  });
  const boards = edged(carve(SURFBOARDS, palette), palette.K!);
  const build = (): void =>
    void tile
      .draw(136, 50, edged(carve(BAR, palette), palette.j!))
      .draw(158, 71, nightCoat(outlined(sprite(MACAW, palette)), night, 'nearLamp'))
      .draw(180, 72, nightCoat(boards, night, 'nearLamp', -1));
  if (night) build();
  else withShadow(tile, 93, build, 0.14);
  stringLights(tile, night, 174, 55, 230, 48);
  if (!night) return;
  patchOfLight(tile, { x: 163, ground: 96, reach: 25, housing: 'globe' });
  castLight(tile, { x: 163, y: 78, radiusX: 40, radiusY: 28, strength: 0.75 });
  for (const x of [218, 241])
    castLight(tile, { x, y: 86, radiusX: 17, radiusY: 12, strength: 0.75 });
}

const stage: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, night, random) => {
      farSea(tile, 47, 1);
      water(tile, random, [47, 69], SEAS[tile.season].slice(0, 4));
      glints(tile, random, night, 16, [48, 62]);
      if (isWinter(tile)) streaks(tile, random, 20, [49, 64], [3, 6], [0xb8c4dc]);
    },
    water: [47, 68],
    passersBy: [gulls(62, 14), passerBy('biplane', 120, 16), passerBy('geese', 140, 18)],
  },
  {
    speed: 0.25,
    paint: (tile) => {
      lighthouseRock(tile, 3, 63);
      offshore(tile, 71, 62);
    },
    movers: [beam(33, 9, 92)],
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
      for (const [x, foot] of PALMS) contactShade(tile, x + 2, foot, 6);
      for (const tree of PALMS) palm(tile, tree);
      resort(tile, palette);
      ashore(tile, 8, 92);
      contactShade(tile, 104, 94, 5);
      stormLantern(tile, 104, [86, 86, 96]);
      foredune(tile, 9);
      for (const [x, drawing] of [
        [34, STARFISH],
        [146, SCALLOP],
      ] as const)
        stand(tile, x, 118, drawing, palette);
      warmShadows(tile, sand);
    },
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
        patchOfLight(tile, { x: 117, ground: 42, reach: 16, housing: 'globe' });
        wallGlow(tile, 117, 31, 14, 9);
        castLight(tile, { x: 184, y: 34, radiusX: 26, radiusY: 10, strength: 0.8 });
      }
      stringLights(tile, night, 126, 27, 145, 24);
    },
  },
];

export const beach: Place = { stage, strip, previewX: 0 };
