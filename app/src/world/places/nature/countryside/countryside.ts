import { between, type Random } from '@core/random';
import type { Season } from '@core/seasons';
import { mix, type Colour, type Ramp } from '../../../pixels/colour';
import { border } from '../../gardens/border';
import { greatTree } from '../../gardens/greatTree';
import { lawnTones, WOOD } from '../../gardens/plants';
import { fill, shadeOval } from '../../terrain/shapes';
import { setDownDrawing } from '../../gardens/props';
import type { Layer, Mover, Place } from '../../place';
import { leafyTree } from '../../terrain/broadleaves';
import { shade } from '../../terrain/daylight';
import { flipbook, stand } from '../../terrain/drawing';
import { GRASS, lawn, meadow, PACKED_SNOW, tuft } from '../../terrain/ground';
import { castLight, spillOfLight } from '../../terrain/lampLight';
import { along, hills, rolling } from '../../terrain/land';
import { hangLantern } from '../../terrain/lights';
import { smoke } from '../../terrain/movers';
import { overhead } from '../../terrain/passersBy';
import { isWinter, litter, roofing, SNOW, turf } from '../../terrain/seasonal';
import { pine } from '../../terrain/trees';
import type { Tile } from '../../Tile';
import { atPasture, hen, sheep } from './animals';
import { barn, silo } from './barn';
import { cottage } from './cottage';
import * as drawings from './drawings';
import { nearField, patchwork } from './fields';
import { farmPaints, THATCH } from './paints';
import { millTower, sails } from './windmill';

const CLAY: Ramp = { light: 0xf0d098, base: 0xdcb078, shade: 0xbc8c60, deep: 0x8c6450 };
const WILDFLOWERS: Record<Season, Colour[]> = {
  spring: [0xfff8e8, 0xc0a0f8],
  summer: [0xf04840, 0x78a0f8, 0xf04840],
  autumn: [0xf89030, 0xd85038],
  winter: [0xd83848],
};

const FAR_NEEDLES: Ramp = { light: 0x88bc78, base: 0x589c70, shade: 0x447c6c, deep: 0x386064 };
/** Where each stands, and its height. */
const FIRS = [
  [6, 14],
  [188, 14],
  [196, 19],
] as const;

function fence(tile: Tile, from: number, to: number, foot: number): void {
  const sunlit = isWinter(tile) ? SNOW.light : WOOD.base;
  shade(tile, from - 3, foot + 1, to - from, 1);
  tile.rect(from, foot - 2, to - from, 1, sunlit);
  for (let x = from; x <= to; x += 6)
    tile.rect(x, foot - 3, 1, 4, WOOD.shade).dot(x, foot - 4, sunlit);
}

/** Two wheel ruts, with a pale ridge between them. */
function lane(tile: Tile, random: Random): void {
  const grass = lawnTones(tile);
  const earth = isWinter(tile) ? PACKED_SNOW : CLAY;
  const [far, crown] = [rolling(random, 101, 1.2, 3), rolling(random, 108, 0.9, 2)];
  for (let x = 0; x < tile.width; x++) {
    const [top, middle] = [far(x), crown(x)];
    tile
      .rect(x, top, 1, 117 - top, earth.base)
      .dot(x, top, earth.shade)
      .dot(x, top - 1, grass.shade);
    const width = Math.round(1.4 + Math.sin((x * Math.PI) / 32 + 2) * 1.6);
    tile.rect(x, middle - 1 - (width >> 1), 1, width + 1, earth.light);
    if (width > 0) tile.dot(x, middle + width - (width >> 1), earth.shade);
  }
  along(random, [18, 40], (x) => tuft(tile, x, far(x), 3, grass.shade));
  along(random, [44, 80], (x) => {
    const y = between(random, 104, 110);
    tile
      .rect(x - 1, y, 5, 1, earth.shade)
      .rect(x, y - 1, 4, 1, earth.deep)
      .rect(x + 1, y - 2, 3, 1, earth.light);
  });
}

/** Posts and two rails, as near as the barn. */
function paddockFence(tile: Tile, from: number, to: number, foot: number): void {
  const sunlit = isWinter(tile) ? SNOW.light : WOOD.light;
  shade(tile, from - 3, foot + 1, to - from + 3, 1);
  for (const y of [foot - 6, foot - 3])
    tile.rect(from, y, to - from, 1, sunlit).rect(from, y + 1, to - from, 1, WOOD.shade);
  for (let x = from; x <= to; x += 11)
    tile
      .rect(x, foot - 7, 2, 8, WOOD.shade)
      .rect(x + 1, foot - 7, 1, 7, WOOD.base)
      .rect(x, foot - 8, 2, 1, sunlit);
}

function appleTree(tile: Tile, x: number, foot: number): void {
  greatTree(tile, { x, foot, fork: foot - 27, radius: 25 });
  if (tile.season !== 'summer') return;
  for (let apple = 1; apple < 11; apple++) {
    const out = Math.sqrt(apple) * 6.2;
    const [left, top] = [
      x + Math.cos(apple * 2.4) * out,
      foot - 46 + Math.sin(apple * 2.4) * out * 0.55,
    ];
    stand(tile, left, top, 'rRw qrR qqr', farmPaints(tile.night));
  }
}

function paintFarmyard(tile: Tile, night: boolean, random: Random): void {
  lawn(tile, random, [83, 120], lawnTones(tile));
  lane(tile, random);
  litter(tile, 14, [95, 100]);
  const earth = isWinter(tile) ? PACKED_SNOW : CLAY;
  for (const [x, sill, half] of [
    [97, 90, 12],
    [220, 91, 4],
  ] as const)
    fill(tile, [x - half, sill, x + half, sill, x + half + 7, 103, x - half - 7, 103], earth.base);

  paddockFence(tile, 114, 191, 90);
  silo(tile, 111, 87, 66, 8);
  barn(tile, night, 97, 90);
  atPasture(tile, night, 8, 92);
  cottage(tile, night, 190, 91);
  appleTree(tile, 178, 96);
  if (!night) setDownDrawing(tile, 157, 100, drawings.PRODUCE[tile.season], farmPaints(night));
  if (!night) shadeOval(tile, [108, 103, 4, 0]);
  border(tile, WILDFLOWERS);
  if (!night) return;
  castLight(tile, { x: 97, y: 68, radiusX: 38, radiusY: 34, strength: 1 });
  spillOfLight(tile, { x: 85, width: 25, sill: 90, rows: [91, 112], slant: 0 });
  castLight(tile, { x: 220, y: 81, radiusX: 34, radiusY: 20, strength: 0.6 });
  spillOfLight(tile, { x: 216, width: 9, sill: 91, rows: [92, 108], slant: 0 });
  tile.rect(164, 62, 1, 7, WOOD.deep);
  hangLantern(tile, night, 164, 69);
  castLight(tile, { x: 173, y: 80, radiusX: 14, radiusY: 20, strength: 0.6 });
}

function paintMillHill(tile: Tile, night: boolean, random: Random): void {
  const { light, base } = turf(tile, GRASS);
  const swell = rolling(random, 73, 1.5, 2);
  const knoll = (x: number): number => {
    const away = ((x + 228 + 128) % 256) - 128;
    return swell(x) - Math.round(8 * Math.exp(-((away / 30) ** 2)));
  };
  hills(tile, knoll, 90, light, base);
  nearField(tile, rolling(random, 73, 1.5, 2), [2, 2, 3, 3, 5]);
  for (const [x, height] of FIRS) pine(tile, x, 72, height, FAR_NEEDLES);
  millTower(tile, night, 28, 34, 34);
  if (!night && !isWinter(tile)) {
    shadeOval(tile, [139, 77, 11, 1]);
    stand(tile, 132, 77, drawings.TRACTOR, farmPaints(night));
  }
  if (night) castLight(tile, { x: 28, y: 58, radiusX: 20, strength: 0.65 });
}

function farHills(tile: Tile, random: Random, y: number, rise: number): void {
  const base = isWinter(tile) ? 0x9cacd8 : tile.season === 'autumn' ? 0xb8a0b8 : 0x88b4d0;
  hills(tile, rolling(random, y, rise, 2), y + rise * 4, mix(base, 0xffffff, 0.3), base);
}

const ploughing: Mover = {
  x: 150,
  y: 27,
  frameMs: 220,
  drift: 4,
  alive: true,
  frames: (night) => flipbook(drawings.SMALL_TRACTOR, farmPaints(night)),
};

const stage: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, night, random) => {
      farHills(tile, random, 49, 5);
      patchwork(tile, { ridge: rolling(random, 56, 3, 3), depth: 16, slant: 3, haze: 0.45 });
    },
    passersBy: overhead(14, ['balloon', 'geese', 'biplane'], 0x4a5478),
  },
  {
    speed: 0.25,
    paint: (tile, _night, random) =>
      patchwork(tile, { ridge: rolling(random, 62, 4, 2), depth: 19, slant: -3, haze: 0.2 }),
  },
  {
    speed: 0.5,
    paint: paintMillHill,
    movers: [sails(28, 34, 24)],
  },
  {
    speed: 1,
    paint: paintFarmyard,
    movers: [smoke(232, 41, 18), hen(104, 103)],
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
    movers: [sails(44, 15, 11), ploughing],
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
      fence(tile, 56, 80, 37);
      fence(tile, 234, 264, 37);
      for (const x of [14, 27, 170]) sheep(tile, night, x, 33);
      if (!night) return;
      for (const x of [100, 195]) spillOfLight(tile, { x, width: 3, sill: 37, rows: [38, 44] });
      for (const x of [101, 196]) castLight(tile, { x, y: 33, radiusX: 16, strength: 0.6 });
    },
    movers: [smoke(200, 26, 10)],
  },
];

export const countryside: Place = { stage, strip, previewX: 0 };
