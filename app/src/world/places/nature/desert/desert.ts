import { mix, type Ramp } from '../../../pixels/colour';
import type { Layer, Place } from '../../place';
import { haze, withShadow } from '../../terrain/daylight';
import { sprite } from '../../terrain/drawing';
import { castLight, firelight, spillOfLight } from '../../terrain/lampLight';
import { bands } from '../../terrain/land';
import { stringLights, wallGlow } from '../../terrain/lights';
import { birds, campfire, smoke } from '../../terrain/movers';
import { overhead, passerBy } from '../../terrain/passersBy';
import { tinted } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { blades } from '../blades';
import { bonfire, hearth } from '../bonfire';
import { carve, edged, lettered, standUp } from '../../terrain/carving';
import { warmShadows } from '../warmShadows';
import { burro, coyote, roadrunner, tortoise, tumbleweed } from './animals';
import { AGAVE, CACTUS, pricklyPear, saguaro } from './cacti';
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
import { desertFloor, dune, ledge, sandOf, scrub, superbloom, type Dune } from './sands';

const DUST = 0xf4d0c4;
const DUNES: Dune[] = [
  [140, 72, 34],
  [226, 73, 30],
  [186, 76, 30],
  [96, 74, 30],
  [4, 77, 30],
];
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
  for (const x of [-6, 166]) tile.draw(x, top, mesa);
  tile.draw(76, top + 2, mesa.mirrored());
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
      bands(tile, random, [64, 74], [mix(DUST, 0xc4b4e4, 0.3), DUST]);
    },
    passersBy: overhead(29, ['balloon', 'biplane', 'eagle'], 0x5a4058).map((flier) => ({
      ...flier,
      x: flier.x + 36,
    })),
  },
  {
    speed: 0.25,
    paint: (tile, _night, random) => {
      const sand = sandOf(tile);
      bands(
        tile,
        random,
        [69, 88],
        [mix(sand.shade, DUST, 0.5), mix(sand.shade, sand.base, 0.4), sand.shade],
      );
      rock(tile, BUTTE, 122, 71, 0.22);
      rock(tile, SPIRES, 208, 71, 0.22);
      haze(tile, [56, 72], DUST, 0.35);
      tile.oval(34, 73, 38, 2, sand.deep);
      rock(tile, ARCH, 5, 73, 0);
      superbloom(tile, 9, [76, 78], 1);
    },
    movers: [coyote(41, 14)],
  },
  {
    speed: 0.5,
    paint: (tile) => {
      for (const drift of DUNES) dune(tile, drift, 90);
      saguaro(tile, 250, 80, 13, tinted(CACTUS, DUST, 0.25));
    },
    passersBy: [passerBy('rider', 130, 87), roadrunner(24, 85), passerBy('hare', 160, 87)],
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      const palette = desertPalette(night);
      desertFloor(tile, random, 89, [100, 112]);
      superbloom(tile, 11, [92, 97], 2);
      withShadow(tile, 96, () => {
        saguaro(tile, 10, 96, 41);
        saguaro(tile, 166, 96, 38);
        pricklyPear(tile, 22, 96);
      });
      pueblo(tile, 67, 95);
      standUp(tile, 198, 95, edged(carve(CAMPER, palette), 0x444868));
      hearth(tile, 187, 97);
      warmShadows(tile, sandOf(tile));
      ledge(tile, 7);
      for (const x of [0, 96, 180])
        tile.draw(x, 110, carve(BOULDERS, lettered(RED_ROCK[tile.season])));
      for (const x of [27, 122, 214]) blades(tile, x, 120, 13, AGAVE, 4);
      for (const x of [72, 90, 152, 174, 244]) scrub(tile, x, 119, 8);
      superbloom(tile, 7, [115, 117], 2);
      stringLights(tile, night, 180, 64, 206, 69);
      if (night) castLight(tile, { x: 218, y: 82, radiusX: 28, radiusY: 18, strength: 0.65 });
    },
    movers: [
      { ...smoke(85, 46, 16), seasons: ['winter'] },
      bonfire(187, 97),
      burro(129, 96),
      tortoise(92, 109),
      { ...tumbleweed(146, 109, 4), seasons: ['autumn'] },
    ],
  },
];

const strip: Layer[] = [
  {
    speed: 0.125,
    paint: (tile) => {
      farMesas(tile, 29, 0.5);
      tile.rect(0, 29, tile.width, 7, DUST);
    },
    movers: [birds(100, 10, 0x5a4058)],
  },
  {
    speed: 0.25,
    paint: (tile) => {
      tile.rect(0, 32, tile.width, 7, sandOf(tile).base);
      rock(tile, ARCH, 14, 32, 0, 0.42);
      rock(tile, BUTTE, 116, 32, 0.15, 0.5);
      rock(tile, SPIRES, 204, 32, 0.15, 0.5);
      for (const drift of SMALL_DUNES) dune(tile, drift, 37);
    },
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      const palette = desertPalette(night);
      desertFloor(tile, random, 36, [39, 43]);
      superbloom(tile, 10, [36, 37], 1);
      for (const x of [22, 92, 134, 220]) scrub(tile, x, 38, 4);
      standUp(tile, 62, 37, edged(sprite(SMALL_PUEBLO, palette), 0x80403c));
      standUp(tile, 176, 37, sprite(SMALL_CAMPER, palette));
      luminarias(tile, [56, 86], 38);
      withShadow(tile, 37, () => {
        for (const x of [4, 104, 236]) saguaro(tile, x, 37, 18 + (x % 5));
      });
      for (const x of [46, 152]) blades(tile, x, 38, 6, AGAVE);
      warmShadows(tile, sandOf(tile));
      ledge(tile, 2);
      if (!night) return;
      wallGlow(tile, 72, 33, 12, 8);
      spillOfLight(tile, { x: 69, width: 5, sill: 37, rows: [38, 44] });
      firelight(tile, 168, 39, 14);
    },
    movers: [campfire(168, 38), tumbleweed(120, 40, 3)],
  },
];

export const desert: Place = { stage, strip, previewX: 0 };
