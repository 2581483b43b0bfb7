import { between, type Random } from '@core/random';
import { glow, type Ramp } from '../../pixels/colour';
import type { Layer, Mover, Place } from '../place';
import { bush, canopy } from '../terrain/broadleaves';
import { flipbook, stand } from '../terrain/drawing';
import { flowers, meadow, verge } from '../terrain/ground';
import { coneOfLight } from '../terrain/lampLight';
import { along, bands, fillBelow, rolling, type Span } from '../terrain/land';
import { hangLantern, moonRim, wallGlow } from '../terrain/lights';
import { fireflies } from '../terrain/movers';
import { overhead, passing } from '../terrain/passersBy';
import { isWinter, leavesOf, turf, turfColour, type Leaves } from '../terrain/seasonal';
import { seasonProps } from '../terrain/seasonProps';
import { pine, pineLine } from '../terrain/trees';
import type { Tile } from '../Tile';
import {
  birch,
  FALLEN_LOG,
  FERN,
  forestPalette,
  oak,
  OAK_LEAVES,
  OWL,
  SMALL_STAG,
  SMALL_TOADSTOOL,
  SMALL_TREEHOUSE,
  STAG,
  TOADSTOOLS,
  TREEHOUSE,
} from './forestLandmarks';
import { cliff, MOSS, waterfall, type Falls } from './waterfall';

const MISTY: Leaves = {
  light: 0x7fc09a,
  base: 0x5ea58c,
  shade: 0x4a8f84,
  deep: 0x3f7f7c,
  haze: 0.34,
};
const DEEP_WOOD: Ramp = { light: 0x4f9c6c, base: 0x357f62, shade: 0x28665a, deep: 0x1f5250 };
/** Snow in the shade of the wood, which must not vie with the snow in front. */
const SHADED_SNOW = [0x78a4b8, 0x487890] as const;
const LOAM: Ramp = { light: 0xd9b27a, base: 0xb98f62, shade: 0x9c7352, deep: 0x633f32 };

/** `poses` lists the frames of the drawing in the order that they play. */
const creature = (drawing: string, x: number, y: number, poses: number[]): Mover => ({
  x,
  y,
  frameMs: 700,
  alive: true,
  frames: (night, season) => {
    const frames = flipbook(drawing, {
      ...forestPalette(night, season),
      e: night ? glow(0xffe066) : 0xfff3dc,
    });
    return poses.map((pose) => frames[pose]!);
  },
});

const FALLS: Falls = { x: 84, top: 42, foot: 86 };
const SMALL_FALLS: Falls = { x: 84, top: 17, foot: 34 };

/** Trunks in the mist, under an unbroken roof of leaves. */
function farWood(tile: Tile, random: Random, [top, bottom]: Span, size: number): void {
  if (isWinter(tile)) {
    pineLine(tile, random, rolling(random, top + 2, 2, 3), bottom, [size, size * 2], 0x4c6c98);
    pineLine(
      tile,
      random,
      rolling(random, top + size * 2, 2, 4),
      bottom,
      [size, size * 2],
      0x345478,
    );
    return;
  }
  const { deep, shade } = leavesOf(tile, MISTY, 0);
  bands(
    tile,
    random,
    [top, bottom],
    [deep, shade, turfColour(tile, MISTY.light), turfColour(tile, 0xb4dc9c)],
  );
  along(random, [size, size * 2], (x) =>
    tile.rect(x, top, between(random, 1, size >> 1), (bottom - top) * 0.8, deep),
  );
  canopy(tile, random, top, size, MISTY);
}

const stage: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, night, random) => {
      pineLine(tile, random, rolling(random, 49, 5, 2), 66, [4, 8], 0x84c0d4);
      pineLine(tile, random, rolling(random, 57, 4, 3), 70, [6, 11], 0x66a8b0);
      if (night) moonRim(tile, 56);
    },
    passersBy: overhead(18, ['eagle', 'geese', 'paraglider']),
  },
  {
    speed: 0.25,
    paint: (tile, _night, random) => farWood(tile, random, [61, 90], 7),
  },
  {
    speed: 0.5,
    paint: (tile, night, random) => {
      fillBelow(tile, rolling(random, 87, 1.5, 5), 94, turfColour(tile, DEEP_WOOD.light));
      for (const [x, height] of [
        [126, 62],
        [176, 66],
        [222, 42],
      ] as const)
        pine(tile, x, 89, height, DEEP_WOOD, SHADED_SNOW);
      pine(tile, 100, 46, 24, DEEP_WOOD, SHADED_SNOW);
      cliff(tile, FALLS);
      for (const x of [146, 200, 240]) bush(tile, x, 90, 8, DEEP_WOOD);
      if (night) moonRim(tile, 60, 0x3f6890);
    },
    movers: [waterfall(FALLS)],
    passersBy: passing(91, 'fox', 'hare', 'rider'),
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      const palette = forestPalette(night, tile.season);
      meadow(tile, random, LOAM, MOSS);
      oak(tile, 30, 96, 64);
      stand(tile, 15, 96, TREEHOUSE, palette);
      for (const [x, foot, height] of [
        [132, 95, 54],
        [147, 96, 44],
      ] as const)
        birch(tile, x, foot, height);
      oak(tile, 196, 96, 56);
      tile.oval(196, 72, 3, 5, palette.k!);
      stand(tile, 152, 98, FALLEN_LOG, palette);
      if (isWinter(tile)) seasonProps(tile, 98, [216]);
      else {
        for (const x of [0, 212]) stand(tile, x, 98, TOADSTOOLS, palette);
        for (const x of [124, 178, 234]) stand(tile, x, 98, FERN, palette);
      }
      bush(tile, 248, 96, 8, OAK_LEAVES);
      verge(tile, random, 4, turf(tile, MOSS));
      flowers(tile, 8, [96, 98], [0xb79bf5, 0xfff3dc]);
      along(random, [40, 70], (x) => {
        if (isWinter(tile)) return;
        stand(tile, x, 120, FERN, palette);
        stand(tile, x + 20, 119, SMALL_TOADSTOOL, palette);
      });
      if (night) moonRim(tile, 60, 0x4a7c94);
      for (const [x, y] of [
        [8, 57],
        [54, 58],
        [178, 64],
        [216, 63],
      ] as const)
        hangLantern(tile, night, x, y, 'red');
      if (night) wallGlow(tile, 30, 73, 17, 12);
    },
    movers: [
      creature(STAG, 100, 76, [0, 0, 0, 1, 1, 1, 1]),
      creature(OWL, 193, 68, [0, 0, 2, 0, 3]),
      fireflies(128, 60, 36),
    ],
  },
];

const strip: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, night, random) => {
      pineLine(tile, random, rolling(random, 22, 2, 3), 30, [3, 6], 0x74b4c4);
      if (night) moonRim(tile, 24);
    },
  },
  {
    speed: 0.5,
    paint: (tile, _night, random) => {
      farWood(tile, random, [25, 38], 4);
      along(random, [22, 44], (x) => pine(tile, x, 36, between(random, 15, 20), DEEP_WOOD));
      cliff(tile, SMALL_FALLS);
    },
    movers: [waterfall(SMALL_FALLS)],
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      const palette = forestPalette(night, tile.season);
      meadow(tile, random, LOAM, MOSS);
      oak(tile, 30, 37, 26);
      stand(tile, 24, 37, SMALL_TREEHOUSE, palette);
      oak(tile, 196, 37, 23);
      for (const [x, height] of [
        [136, 22],
        [146, 18],
        [240, 20],
      ] as const)
        birch(tile, x, 37, height);
      if (isWinter(tile)) seasonProps(tile, 38, [52, 212]);
      else
        for (const x of [50, 56, 158, 212])
          stand(tile, x, 38 - (x % 4 ? 0 : 1), SMALL_TOADSTOOL, palette);
      if (!night) return;
      moonRim(tile, 22, 0x4a7c94);
      coneOfLight(tile, { x: 30, y: 32, ground: 41, reach: 11 });
    },
    movers: [creature(SMALL_STAG, 110, 29, [0, 0, 1, 1, 1]), fireflies(150, 22, 15)],
  },
];

export const forest: Place = { stage, strip, previewX: 0 };
