import { mix, type Ramp } from '../../../pixels/colour';
import type { Layer, Place } from '../../place';
import { contactShade, haze, withShadow } from '../../terrain/daylight';
import { sprite } from '../../terrain/drawing';
import { castLight, firelight, spillOfLight } from '../../terrain/lampLight';
import { bands } from '../../terrain/land';
import { birds, campfire } from '../../terrain/movers';
import { overhead } from '../../terrain/passersBy';
import { tinted } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { blades } from '../blades';
import { bonfire, hearth } from './bonfire';
import { carve, lettered, outlined, standUp } from '../../terrain/carving';
import { warmShadows } from '../warmShadows';
import { coyote, roadrunner, tortoise, tumbleweed } from './animals';
import { fiesta } from './balloons';
import { AGAVE, pricklyPear, saguaro } from './cacti';
import { CAMPER, desertPalette, luminarias, pueblo, SMALL_CAMPER, SMALL_PUEBLO } from './homes';
import {
  ARCH,
  BOULDERS,
  BUTTE,
  FAR_MESA,
  SPIRES,
  MOONLIT_ROCK,
  RED_ROCK,
  sandstone,
} from './rocks';
import { desertFloor, dune, ledge, sandOf, poppies, scrub, superbloom, type Dune } from './sands';

const DUST = 0xf4d0c4;
const DUNES: Dune[] = [
  [140, 72, 34],
  [226, 73, 30],
  [186, 76, 30],
  [96, 74, 30],
  [4, 77, 30],
];
const FAR_SAGUAROS = [
  [158, 85, 19],
  [171, 80, 12],
] as const;
const SMALL_DUNES: Dune[] = [
  [44, 31, 22],
  [112, 30, 26],
  [176, 31, 22],
  [240, 30, 24],
];

const distant = (tile: Tile, share: number): Ramp => tinted(RED_ROCK[tile.season], 0xc4b4e4, share);

function farMesas(tile: Tile, horizon: number, size: number): void {
  const mesa = carve(FAR_MESA, lettered(distant(tile, 0.72)), size);
  const top = horizon - mesa.height + 1;
  for (const x of [6, 180]) tile.draw(x, top, mesa);
  tile.draw(122, top + 2, mesa.mirrored());
}

/** Stands a rock on row `foot`. */
function rock(
  tile: Tile,
  drawing: string,
  x: number,
  foot: number,
  haziness: number,
  size = 1,
): void {
  const picture = sandstone(
    drawing,
    tile.night && !haziness ? MOONLIT_ROCK : distant(tile, haziness),
    tile.season,
    size,
  );
  tile.draw(x, foot - picture.height + 1, picture);
}

const stage: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, _night, random) => {
      farMesas(tile, 64, 1);
      fiesta(tile);
      bands(tile, random, [64, 74], [mix(DUST, 0xc4b4e4, 0.3), DUST]);
    },
    passersBy: overhead(24, ['balloon', 'biplane', 'eagle'], 0x5a4058).map((flier) => ({
      ...flier,
      x: flier.x + 24,
    })),
  },
  {
    speed: 0.25,
    paint: (tile, _night, random) => {
      const sand = sandOf(tile);
      bands(
        tile,
        random,
        [69, 94],
        [mix(sand.shade, DUST, 0.5), mix(sand.shade, sand.base, 0.4), sand.shade],
      );
      rock(tile, BUTTE, 140, 70, 0.3, 1);
      rock(tile, SPIRES, 88, 67, 0.6, 0.9);
      haze(tile, [56, 72], DUST, 0.35);
      tile.oval(28, 75, 34, 2, mix(sand.shade, sand.deep, 0.5));
      rock(tile, ARCH, 1, 75, 0);
    },
    movers: [coyote(38, 15)],
  },
  {
    speed: 0.5,
    paint: (tile) => {
      for (const drift of DUNES) dune(tile, drift, 94);
      superbloom(tile, [77, 92]);
      for (const [x, foot, height] of FAR_SAGUAROS) {
        contactShade(tile, x, foot, 4);
        saguaro(tile, x, foot, height);
      }
    },
    movers: [roadrunner(212, 90)],
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      const palette = desertPalette(night);
      desertFloor(tile, random, 92, [100, 112]);
      withShadow(tile, 98, () => {
        saguaro(tile, 18, 98, 36);
        pricklyPear(tile, 135, 97);
      });
      if (tile.season === 'summer' && !night) {
        contactShade(tile, 163, 99, 8);
        tile.draw(155, 93, tortoise());
      }
      pueblo(tile, 68, 94);
      standUp(tile, 202, 99, outlined(carve(CAMPER, palette), 0x34304c));
      hearth(tile, 186, 98);
      warmShadows(tile, sandOf(tile));
      ledge(tile, 7);
      for (const x of [0, 96, 180])
        tile.draw(x, 110, carve(BOULDERS, lettered(RED_ROCK[tile.season])));
      for (const x of [27, 122, 214]) blades(tile, x, 120, 13, AGAVE, 4);
      for (const x of [72, 90, 152, 174, 244]) scrub(tile, x, 119, 8);
      poppies(tile, [6, 62, 100, 140, 190, 228]);
      if (night) castLight(tile, { x: 212, y: 80, radiusX: 32, radiusY: 20, strength: 0.65 });
    },
    movers: [bonfire(186, 98)],
  },
];

const strip: Layer[] = [
  {
    speed: 0.125,
    paint: (tile) => {
      farMesas(tile, 29, 0.5);
      tile.rect(0, 29, tile.width, 7, DUST);
    },
    movers: [birds(146, 8, 0x5a4058)],
  },
  {
    speed: 0.25,
    paint: (tile) => {
      tile.rect(0, 32, tile.width, 7, sandOf(tile).base);
      rock(tile, ARCH, 14, 32, 0, 0.42);
      rock(tile, BUTTE, 116, 32, 0.15, 0.5);
      rock(tile, SPIRES, 204, 32, 0.15, 0.5);
      for (const drift of SMALL_DUNES) dune(tile, drift, 37);
      superbloom(tile, [33, 38]);
    },
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      const palette = desertPalette(night);
      desertFloor(tile, random, 36, [39, 43]);
      for (const x of [22, 134, 220]) scrub(tile, x, 38, 4);
      standUp(tile, 60, 38, outlined(sprite(SMALL_PUEBLO, palette), 0x603040));
      standUp(tile, 177, 38, outlined(sprite(SMALL_CAMPER, palette), 0x34304c));
      luminarias(tile, [56, 92], 38);
      withShadow(tile, 37, () => {
        for (const x of [4, 104, 236]) saguaro(tile, x, 37, 18 + (x % 5));
      });
      for (const x of [46, 152]) blades(tile, x, 38, 6, AGAVE);
      warmShadows(tile, sandOf(tile));
      ledge(tile, 2);
      if (!night) return;
      castLight(tile, { x: 74, y: 34, radiusX: 22, radiusY: 12, strength: 0.85 });
      spillOfLight(tile, { x: 72, width: 5, sill: 37, rows: [38, 44] });
      firelight(tile, 168, 39, 14);
    },
    movers: [campfire(168, 38), tumbleweed(120, 40, 3)],
  },
];

export const desert: Place = { stage, strip, previewX: 4 };
