import { between, type Random } from '@core/random';
import type { Season } from '@core/seasons';
import { mix, type Colour, type Ramp } from '../../../pixels/colour';
import { starlit } from '../../../pixels/light';
import { border, greatTree, WOOD } from '../../gardens/plants';
import { shadeOval } from '../../terrain/shapes';
import type { Layer, Mover, Place } from '../../place';
import { leafyTree } from '../../terrain/broadleaves';
import { shade } from '../../terrain/daylight';
import { flipbook, sprite, stand } from '../../terrain/drawing';
import { flowers, GRASS, lawn, meadow, PACKED_SNOW, tuft } from '../../terrain/ground';
import { castLight, spillOfLight } from '../../terrain/lampLight';
import { along, hills, rolling, scatter, streaks } from '../../terrain/land';
import { hangLantern, under } from '../../terrain/lights';
import { smoke } from '../../terrain/movers';
import { overhead, passing } from '../../terrain/passersBy';
import { isWinter, litter, roofing, SNOW, turf } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { barn, silo } from './barn';
import { cottage } from './cottage';
import * as drawings from './drawings';
import { nearField, patchwork } from './fields';
import { farmPaints, LIME, RED, SLATE, THATCH } from './paints';
import { millTower, sails } from './windmill';

const CLAY: Ramp = { light: 0xf0d098, base: 0xdcb078, shade: 0xbc8c60, deep: 0x8c6450 };
const WILDFLOWERS: Record<Season, Colour[]> = {
  spring: [0xfff8e8, 0xc0a0f8],
  summer: [0xf04840, 0x78a0f8, 0xf04840],
  autumn: [0xf89030, 0xd85038],
  winter: [0xd83848],
};

function fence(tile: Tile, from: number, to: number, foot: number, height: number): void {
  const girth = height > 5 ? 2 : 1;
  const sunlit = isWinter(tile) ? SNOW.light : WOOD.base;
  shade(tile, from - 3, foot + 1, to - from, 1);
  for (let y = foot - height + 1 + girth; y < foot - 1; y += 4)
    tile.rect(from, y, to - from, girth, WOOD.shade).rect(from, y, to - from, 1, sunlit);
  for (let x = from; x <= to; x += height + 2) {
    tile
      .rect(x, foot - height + 1, girth, height, WOOD.shade)
      .rect(x, foot - height, girth, 1, sunlit);
    if (girth > 1) tile.rect(x + 1, foot - height + 1, 1, height, WOOD.base);
  }
}

/** Two wheel ruts, with grass between them. */
function lane(tile: Tile, random: Random): void {
  const grass = turf(tile, GRASS);
  const earth = isWinter(tile) ? PACKED_SNOW : CLAY;
  const [far, near] = [rolling(random, 100, 1.2, 4), rolling(random, 113, 1, 5)];
  const crown = rolling(random, 106, 0.8, 3);
  for (let x = 0; x < tile.width; x++) {
    const [top, middle] = [far(x), crown(x)];
    tile
      .rect(x, top, 1, near(x) - top, earth.base)
      .dot(x, top, earth.deep)
      .dot(x, top + 1, earth.shade);
    tile.rect(x, middle - 1, 1, 2, earth.light);
    if ((x + 14) % 64 < 54) tile.rect(x, middle + 3, 1, x % 4 < 2 ? 2 : 1, earth.shade);
  }
  streaks(tile, random, 10, [103, 111], [3, 7], [earth.light, earth.base]);
  along(random, [30, 60], (x) => {
    const reach = between(random, 2, 7);
    tile
      .rect(x - reach, crown(x), reach * 2, 1, grass.shade)
      .rect(x - reach + 2, crown(x) - 1, reach, 1, grass.base);
  });
  along(random, [5, 14], (x) => tile.rect(x, far(x), between(random, 2, 5), 1, grass.shade));
  scatter(random, 7, [103, 111], (x, y) =>
    tile.rect(x - 1, y, 3, 1, earth.deep).rect(x, y - 1, 2, 1, earth.light),
  );
  along(random, [12, 30], (x) => tuft(tile, x, near(x), 3, grass.shade));
}

/** It mirrors the sky, or is frozen over. */
function puddle(tile: Tile, x: number, y: number): void {
  const bank = isWinter(tile) ? SNOW.deep : CLAY.deep;
  tile.oval(x, y - 1, 10, 1, bank).oval(x - 4, y + 1, 8, 1, bank);
  tile
    .oval(x, y, 9, 1, 0x78b8e8)
    .rect(x - 10, y + 1, 14, 2, 0x78b8e8)
    .rect(x - 7, y - 1, 15, 1, 0x5890d0);
  tile.rect(x + 1, y, 5, 1, 0xe0f4ff).rect(x - 7, y + 1, 3, 1, 0xe0f4ff);
}

/** Apples hang on it in summer, when a ladder leans there too. */
function appleTree(tile: Tile, x: number, foot: number): void {
  greatTree(tile, { x, foot, fork: foot - 19, radius: 22 });
  if (tile.season !== 'summer') return;
  for (let apple = 1; apple < 14; apple++) {
    const out = Math.sqrt(apple) * 5;
    const [left, top] = [
      x + Math.cos(apple * 2.4) * out,
      foot - 34 + Math.sin(apple * 2.4) * out * 0.7,
    ];
    tile.rect(left, top, 2, 2, RED.base).dot(left + 1, top, 0xff9878);
  }
  for (const rail of [11, 15]) tile.line(x + rail, foot + 1, x + rail - 6, foot - 22, WOOD.base);
  for (let rung = 1; rung < 6; rung++)
    tile.rect(x + 12 - rung, foot + 2 - rung * 4, 3, 1, WOOD.shade);
}

function kitchenGarden(tile: Tile, night: boolean, x: number, foot: number): void {
  const paints = farmPaints(night);
  const seedling = drawings.SEEDLINGS[tile.season];
  if (seedling) tile.oval(x + 10, foot, 12, 2, WOOD.shade);
  stand(tile, x, foot - 1, drawings.SCARECROW, paints);
  if (seedling) for (const step of [0, 7, 14]) stand(tile, x + step, foot + 1, seedling, paints);
}

function paintFarmyard(tile: Tile, night: boolean, random: Random): void {
  lawn(tile, random, [91, 120]);
  lane(tile, random);
  litter(tile, 24, [95, 112]);
  flowers(tile, 5, [95, 98], [0xfff8e8, 0xffd94a]);
  const earth = isWinter(tile) ? PACKED_SNOW : CLAY;
  tile.oval(96, 98, 13, 3, earth.base).oval(205, 98, 5, 3, earth.base);
  puddle(tile, 24, 107);

  fence(tile, 2, 62, 92, 10);
  stand(tile, 36, 81, drawings.LANTERN, farmPaints(night));
  silo(tile, 112, 92, 68, 8);
  barn(tile, night, 96, 95);
  appleTree(tile, 150, 95);
  cottage(tile, night, 175, 95);
  kitchenGarden(tile, night, 233, 96);
  stand(tile, 66, 98, drawings.PRODUCE[tile.season], farmPaints(night));
  shadeOval(tile, [19, 98, 12, 1]);
  border(tile, WILDFLOWERS);
  if (!night) return;
  castLight(tile, { x: 96, y: 72, radiusX: 44, strength: 1 });
  castLight(tile, { x: 94, y: 102, radiusX: 44, radiusY: 13, strength: 0.6 });
  castLight(tile, { x: 38, y: 88, radiusX: 28, radiusY: 20, strength: 0.7 });
  castLight(tile, { x: 234, y: 85, radiusX: 22, strength: 0.45 });
  spillOfLight(tile, { x: 87, width: 19, sill: 95, rows: [96, 113] });
  castLight(tile, { x: 205, y: 82, radiusX: 38, radiusY: 28, strength: 0.8 });
  castLight(tile, { x: 212, y: 100, radiusX: 44, radiusY: 13, strength: 0.4 });
  spillOfLight(tile, { x: 195, width: 20, sill: 95, rows: [96, 110] });
  hangLantern(tile, night, 161, 71);
}

function sheep(tile: Tile, night: boolean, x: number, y: number): void {
  const fleece = isWinter(tile) && { w: 0xe0ccb0, m: 0xb89c8c, n: LIME.deep };
  const one = under(starlit, night, sprite(drawings.SHEEP, { ...farmPaints(night), ...fleece }));
  tile.draw(x, y, x % 2 ? one.mirrored() : one);
}

function paintMillHill(tile: Tile, night: boolean, random: Random): void {
  const { light, base } = turf(tile, GRASS);
  const swell = rolling(random, 77, 1.5, 2);
  const knoll = (x: number): number => {
    const away = ((x + 228 + 128) % 256) - 128;
    return swell(x) - Math.round(10 * Math.exp(-((away / 30) ** 2)));
  };
  hills(tile, knoll, 94, light, base);
  const edge = rolling(random, 79, 2, 2);
  nearField(tile, edge, [2, 3, 3, 4, 5]);
  millTower(tile, night, 28, 36, 34);
  for (const [x, y] of [
    [5, 70],
    [45, 69],
  ] as const)
    sheep(tile, night, x, y);
  if (tile.season === 'autumn')
    for (const x of [62, 200]) stand(tile, x, 85, drawings.HAY_BALE, farmPaints(night));
  if (night) castLight(tile, { x: 28, y: 60, radiusX: 22, strength: 0.75 });
}

function farHills(tile: Tile, random: Random, y: number, rise: number): void {
  const base = isWinter(tile) ? 0x9cacd8 : tile.season === 'autumn' ? 0xb8a0b8 : 0x88b4d0;
  hills(tile, rolling(random, y, rise, 2), y + rise * 4, mix(base, 0xffffff, 0.3), base);
}

const animated = (drawing: string, x: number, y: number, frameMs: number): Mover => ({
  x,
  y,
  frameMs,
  alive: true,
  frames: (night) => flipbook(drawing, farmPaints(night)),
});
const tractor = (x: number, y: number): Mover => ({
  ...animated(drawings.TRACTOR, x, y, 220),
  drift: 4,
});

/** Her edge is darker, or she would be lost in the snow. */
const cow: Mover = {
  ...animated(drawings.COW, 8, 84, 900),
  frames: (night) => flipbook(drawings.COW, { ...farmPaints(night), n: LIME.deep, N: SLATE.shade }),
};

const stage: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, night, random) => {
      farHills(tile, random, 49, 5);
      patchwork(tile, { ridge: rolling(random, 56, 3, 3), depth: 16, slant: 3, haze: 0.45 });
    },
    passersBy: overhead(21, ['balloon', 'geese', 'biplane'], 0x4a5478),
  },
  {
    speed: 0.25,
    paint: (tile, night, random) => {
      const ridge = rolling(random, 65, 4, 2);
      patchwork(tile, { ridge, depth: 19, slant: -3, haze: 0.15 });
      stand(tile, 230, ridge(241) + 1, drawings.VILLAGE, farmPaints(night));
    },
  },
  {
    speed: 0.5,
    paint: paintMillHill,
    movers: [sails(28, 36, 24)],
    passersBy: [tractor(126, 78), ...passing(86, 'rider', 'cyclist')],
  },
  {
    speed: 1,
    paint: paintFarmyard,
    movers: [smoke(217, 45, 18), cow, animated(drawings.HENS, 92, 94, 520)],
  },
];

const strip: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, night, random) => {
      farHills(tile, random, 21, 3);
      patchwork(tile, { ridge: rolling(random, 25, 2, 4), depth: 10, slant: 3, haze: 0.4 });
    },
  },
  {
    speed: 0.5,
    paint: (tile, night, random) => {
      patchwork(tile, { ridge: rolling(random, 29, 1.5, 3), depth: 8, slant: -3, haze: 0.1 });
      nearField(tile, rolling(random, 32, 1, 2), [2, 2, 3]);
      millTower(tile, night, 44, 15, 16);
      if (night) castLight(tile, { x: 44, y: 27, radiusX: 11, strength: 0.7 });
    },
    movers: [sails(44, 15, 11), tractor(150, 26)],
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      const paints = farmPaints(night);
      const thatch = roofing(tile, THATCH);
      meadow(tile, random, CLAY);
      silo(tile, 110, 37, 21, 3);
      stand(tile, 88, 37, drawings.SMALL_BARN, paints);
      stand(tile, 186, 37, drawings.SMALL_COTTAGE, { ...paints, Y: thatch.light, y: thatch.base });
      for (const x of [134, 222]) leafyTree(tile, x, 37, 19);
      fence(tile, 56, 80, 37, 4);
      fence(tile, 234, 264, 37, 4);
      for (const x of [18, 27, 170]) sheep(tile, night, x, 34);
      if (!night) return;
      for (const x of [100, 195]) spillOfLight(tile, { x, width: 3, sill: 37, rows: [38, 44] });
      for (const x of [101, 196]) castLight(tile, { x, y: 33, radiusX: 16, strength: 0.6 });
    },
    movers: [smoke(200, 26, 10)],
  },
];

export const countryside: Place = { stage, strip, previewX: 0 };
