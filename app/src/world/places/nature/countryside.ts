import { between } from '@core/random';
import type { Colour } from '../../pixels/colour';
import { starlit } from '../../pixels/light';
import type { Palette, Pixels } from '../../pixels/Pixels';
import type { Layer, Mover, Place } from '../place';
import { leafyTree } from '../terrain/broadleaves';
import { flipbook, sprite, stand } from '../terrain/drawing';
import { flowers, GRASS, meadow, verge } from '../terrain/ground';
import { spillOfLight } from '../terrain/lampLight';
import { along, hills, rolling } from '../terrain/land';
import { lanternPost, moonRim, under, wallGlow } from '../terrain/lights';
import { smoke } from '../terrain/movers';
import { overhead, passing } from '../terrain/passersBy';
import { isWinter, SNOW, turf } from '../terrain/seasonal';
import { seasonProps } from '../terrain/seasonProps';
import type { Tile } from '../Tile';
import {
  barn,
  COTTAGE,
  COW,
  farmPalette,
  HAY_BALE,
  millTower,
  sails,
  SCARECROW,
  SHEEP,
  silo,
  SMALL_BARN,
  SMALL_COTTAGE,
  TRACTOR,
  VILLAGE,
} from './farmLandmarks';
import { CROPS, FAR_CROPS, FAR_HEDGE, HEDGE, patchwork } from './fields';

function fence(tile: Tile, from: number, to: number, foot: number, height: number): void {
  for (const rail of height > 5 ? [height - 2, height - 5] : [height - 2]) {
    tile.rect(from, foot - rail, to - from, 1, 0xb88450);
  }
  for (let x = from; x <= to; x += height + 1) {
    tile.rect(x, foot - height + 1, 1, height, 0xd8a868);
    if (height > 5) tile.rect(x + 1, foot - height + 1, 1, height, 0x7c5438);
  }
}

function appleTree(tile: Tile, x: number, foot: number, height: number): void {
  leafyTree(tile, x, foot, height);
  if (tile.season !== 'summer') return;
  const size = height > 24 ? 2 : 1;
  for (let apple = 0; apple < height / 4; apple++) {
    const out = Math.sqrt(apple * height) * 0.6;
    tile.rect(
      x + Math.cos(apple * 2.4) * out,
      foot - height * 0.64 + Math.sin(apple * 2.4) * out * 0.8,
      size,
      size,
      0xcc4440,
    );
  }
}

const tractor = (x: number, y: number): Mover => ({
  x,
  y,
  frameMs: 220,
  drift: 4,
  alive: true,
  frames: (night) => flipbook(TRACTOR, farmPalette(night)),
});

const farHills = (tile: Tile): [Colour, Colour] =>
  isWinter(tile) ? [SNOW.base, SNOW.shade] : [0xb4d8dc, 0xa2cad6];

const thatched = (tile: Tile, palette: Palette): Palette =>
  isWinter(tile) ? { ...palette, Y: SNOW.light, y: SNOW.base, h: SNOW.deep } : palette;

const sheep = (night: boolean): Pixels => under(starlit, night, sprite(SHEEP, farmPalette(night)));

const stage: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, night, random) => {
      hills(tile, rolling(random, 53, 5, 2), 66, ...farHills(tile));
      const ridge = rolling(random, 59, 3, 3);
      patchwork(tile, ridge, 72, FAR_CROPS, FAR_HEDGE, 3);
      if (night) moonRim(tile, 62);
      for (const x of [2, 140]) stand(tile, x, ridge(x + 11) + 2, VILLAGE, farmPalette(night));
    },
    passersBy: overhead(22, ['balloon', 'geese', 'biplane'], 0x4a5478),
  },
  {
    speed: 0.25,
    paint: (tile, night, random) => {
      const ridge = rolling(random, 67, 3, 2);
      patchwork(tile, ridge, 80, CROPS, HEDGE.base, -3);
      along(random, [24, 50], (x) =>
        leafyTree(tile, x, ridge(x) + 2, between(random, 8, 10), HEDGE),
      );
      patchwork(tile, rolling(random, 74, 2, 3), 88, CROPS, HEDGE.base, 2);
      if (night) moonRim(tile, 72, 0x4a6c9c);
    },
  },
  {
    speed: 0.5,
    paint: (tile, night, random) => {
      const { light, base } = turf(tile, GRASS);
      hills(tile, rolling(random, 82, 2, 2), 94, light, base);
      tile.oval(27, 84, 32, 8, light).oval(29, 86, 32, 8, base);
      for (const x of [144, 186]) leafyTree(tile, x, 85, 34);
      millTower(tile, night, 27, 48, 29);
      for (const x of [112, 124, 160, 204, 216]) tile.draw(x, 82 + (x % 3), sheep(night));
      if (night) wallGlow(tile, 27, 66, 12, 17);
      if (night) moonRim(tile, 86, 0x4a6c9c);
    },
    movers: [{ ...sails(27, 48, 19), alive: true }],
    passersBy: [tractor(150, 80), ...passing(89, 'rider', 'cyclist')],
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      const palette = farmPalette(night);
      meadow(tile, random);
      silo(tile, 124, 95, 46);
      barn(tile, night, 96, 96);
      appleTree(tile, 236, 95, 46);
      stand(tile, 186, 96, COTTAGE, thatched(tile, palette));
      stand(tile, 172, 93, SCARECROW, palette);
      for (const [x, foot] of [
        [132, 97],
        [142, 97],
        [137, 91],
      ] as const)
        stand(tile, x, foot, HAY_BALE, palette);
      seasonProps(tile, 98, [153]);
      fence(tile, -34, 2, 97, 8);
      verge(tile, random, 4);
      flowers(tile, 12, [116, 118], [0xcc4440, 0xfffaf0]);

      if (night) moonRim(tile, 78);
      lanternPost(tile, night, 248, 98, 28);
      if (!night) return;
      spillOfLight(tile, { x: 93, width: 7, sill: 96, rows: [97, 116] });
      wallGlow(tile, 96, 86, 25, 13);
      wallGlow(tile, 96, 70, 10, 8);
      for (const [x, slant] of [
        [192, -0.6],
        [211, 0.6],
      ] as const)
        spillOfLight(tile, { x, width: 6, sill: 92, rows: [98, 109], slant, barred: true });
      wallGlow(tile, 204, 89, 19, 8);
    },
    movers: [
      smoke(213, 70, 18),
      {
        x: 20,
        y: 88,
        frameMs: 1700,
        alive: true,
        frames: (night) => flipbook(COW, farmPalette(night)),
      },
    ],
  },
];

const strip: Layer[] = [
  {
    speed: 0.125,
    paint: (tile, night, random) => {
      hills(tile, rolling(random, 22, 2.5, 3), 30, ...farHills(tile));
      patchwork(tile, rolling(random, 26, 2, 4), 34, FAR_CROPS, FAR_HEDGE, 3);
      if (night) moonRim(tile, 28);
    },
  },
  {
    speed: 0.5,
    paint: (tile, night, random) => {
      const ridge = rolling(random, 30, 1.5, 3);
      patchwork(tile, ridge, 38, CROPS, HEDGE.base, -3);
      along(random, [34, 60], (x) => leafyTree(tile, x, ridge(x) + 1, 7, HEDGE));
      millTower(tile, night, 44, 18, 14);
    },
    movers: [sails(44, 18, 9), tractor(130, 28)],
  },
  {
    speed: 1,
    paint: (tile, night, random) => {
      const palette = farmPalette(night);
      meadow(tile, random);
      silo(tile, 107, 37, 17);
      stand(tile, 88, 37, SMALL_BARN, palette);
      stand(tile, 196, 37, SMALL_COTTAGE, thatched(tile, palette));
      for (const x of [138, 222]) appleTree(tile, x, 37, 18);
      fence(tile, 52, 82, 37, 4);
      fence(tile, 232, 262, 37, 4);
      for (const x of [18, 160, 171]) tile.draw(x, 34, sheep(night));
      seasonProps(tile, 38, [120, 184]);
      if (night)
        for (const x of [95, 199]) spillOfLight(tile, { x, width: 3, sill: 37, rows: [38, 44] });
    },
    movers: [smoke(207, 29, 10)],
  },
];

export const countryside: Place = { stage, strip, previewX: 6 };
