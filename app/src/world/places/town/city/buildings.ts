// The cinema's neighbours: a tenement over a bookshop, a café and a hotel.
import { shade } from '../../terrain/daylight';
import { stand } from '../../terrain/drawing';
import { castLight, NEON } from '../../terrain/lampLight';
import { LAMP } from '../../terrain/lights';
import { isWinter, roofing, SNOW } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { awning, IRON } from '../street';

import {
  BRASS,
  BRICK,
  cornice,
  CREAM,
  frontage,
  LILAC,
  OCHRE,
  RED,
  sash,
  shop,
  shopLight,
  SLATE,
  TEAL,
} from './facades';
import { letter, NEON_BLUE, NEON_PINK } from './signs';

const WATER_TANK = `
  ......k......
  ....kkbbb....
  ..kkkbbbbbb..
  kkkkbbbbbbbbb
  .ddddddddddd.
  .dsswswwlwll.
  .dsswswwlwll.
  .kkkkkkkkkkk.
  .dsswswwlwll.
  .dsswswwlwll.
  .kkkkkkkkkkk.
  ..kk.....kk..
  ..k.kk.kk.k..
  ..k...k...k..
  ..k.kk.kk.k..`;

const BOOKS = `
  GGGGLGGGGGGGGGGGGGGGLGGGG
  grbgtygwbrgggtwrgbbygrtgg
  grbwtygwbrtggtwrybbygrtwg
  nnnnnnnnnnnnnnnnnnnnnnnnn
  ggggggggggggggggggggggggg
  gbbbgggwwgwwgggrrrgggtttg
  gbwbgggwwnwwgggrwrggyyyyg
  gbbbgggwwnwwgggrrrggbbbbg
  nnnnnnnnnnnnnnnnnnnnnnnnn`;

const CAKES = `
  GGGGGGLGGGGGGkGGGGGGLGGGGGG
  GGGGGLLLGGGGGkGGGGGLLLGGGGG
  gggggggggggggkggggggggggggg
  ggggwwgggggggkggggggrgggggg
  gwgwwwwgwggggkggggpppppgggg
  ggwwwwwwwgbbgkggggwwwwwgggg
  gggwwwwgggbbgkgggpppppppggg
  nnnnnnnnnnnnnkgggyyyyyyyggg
  ggggggnggggggkggwwwwwwwwwgg`;

const LOAVES = `
  GGGGGLGGGGGGGGGGGGGGLGGGGG
  gggggggggggggggggggggggggg
  gyyygyyyggyggyggggrgggyyyg
  gnnngnnnggyggygggpppggnnng
  wwwwwwwwwwwwwwwwwwwwwwwwww
  ggggrgggggggggggggggggyygg
  gggwwwgggyygyygggpgpgyyyyg
  ggpppppggnngnngggngngnnnng
  wwwwwwwwwwwwwwwwwwwwwwwwww`;

const COFFEE_SIGN = `
  ....w..w.....
  ...w..w......
  ....w..w.....
  .............
  .ccccccccc...
  .cnnnnnnnccc.
  .ccccccccc..c
  .sccrcrccc..c
  .sccrrrccccc.
  ..sccrccc....
  ...sscccc....
  sssssccccccc.
  ..k......k...`;

function fireEscape(tile: Tile, x: number, floors: readonly number[]): void {
  floors.forEach((y, floor) => {
    shade(tile, x - 2, y + 1, 20, 2);
    tile.rect(x, y, 21, 1, IRON).rect(x, y - 3, 21, 1, isWinter(tile) ? SNOW.light : IRON);
    for (let bar = 0; bar < 21; bar += 4) tile.rect(x + bar, y - 2, 1, 2, IRON);
    if (floor === floors.length - 1) return;
    for (let step = 0; step < 12; step++)
      tile.rect(x + 4 + step, y + step, 1 + (step % 2) * 2, 1, IRON);
  });
}

export function tenement(tile: Tile): void {
  const [x, top, width] = [-5, 24, 38];
  const { light: l, shade: w, deep: s } = OCHRE;
  stand(tile, 8, top - 1, WATER_TANK, {
    k: IRON,
    b: roofing(tile, SLATE).light,
    d: BRICK.deep,
    l,
    w,
    s,
  });
  frontage(tile, x, top, width, BRICK);
  cornice(tile, x, top, width, TEAL);
  sash(tile, 0, 30, { room: 'blind', isHome: true });
  sash(tile, 11, 30, { room: 'bare', isHome: false });
  sash(tile, 22, 30, { room: 'curtained', isHome: true, hasBox: true });
  sash(tile, 0, 42, { room: 'bare', isHome: false });
  sash(tile, 11, 42, { room: 'curtained', isHome: true });
  sash(tile, 22, 42, { room: 'cat', isHome: true });
  fireEscape(tile, -2, [39, 51]);
  shop(tile, x, width, TEAL, BOOKS);
  awning(tile, tile.night, x + 1, 57, width - 1, 6, TEAL.shade);
  shade(tile, x, 63, width, 1);
  if (tile.night) shopLight(tile, x, width);
}

export function cafe(tile: Tile): void {
  const [x, top, width] = [124, 40, 41];
  const slate = roofing(tile, SLATE);
  stand(tile, x + 10, top - 11, COFFEE_SIGN, {
    k: IRON,
    ...(tile.night
      ? { w: NEON_PINK, c: NEON_BLUE, s: NEON_BLUE, n: IRON, r: NEON_PINK }
      : { w: CREAM.light, c: CREAM.light, s: CREAM.shade, n: BRICK.deep, r: RED.base }),
  });
  tile.rect(x + 30, top - 15, 5, 6, BRICK.base).rect(x + 34, top - 15, 1, 6, BRICK.light);
  tile.rect(x + 29, top - 16, 7, 1, CREAM.base);
  for (let row = 0; row < 10; row++) {
    const [y, inset] = [top - 1 - row, row >> 1];
    const tones = row > 3 ? slate : SLATE;
    tile.rect(x + inset, y, width - inset * 2, 1, row % 3 === 2 ? tones.shade : tones.base);
    tile.rect(x + width - inset - 3, y, 3, 1, tones.light);
  }
  for (const bay of [8, 18, 28]) {
    const g = tile.night && bay !== 18 ? LAMP : 0x4870a4;
    stand(tile, x + bay - 2, top - 1, '..sss.. .sssss. dssggs. dssggs. dssggs. dssggs.', {
      s: CREAM.light,
      g,
      d: SLATE.deep,
    });
  }
  frontage(tile, x, top, width, OCHRE);
  cornice(tile, x, top, width);
  for (const bay of [4, 17, 30])
    sash(tile, x + bay, 45, {
      room: 'curtained',
      isHome: bay !== 30,
      hasBox: true,
      shutters: TEAL,
    });
  shop(tile, x, width, RED, CAKES);
  awning(tile, tile.night, x + 1, 57, width - 1, 6, 0xe89048);
  shade(tile, x, 63, width, 1);
  if (!tile.night) return;
  shopLight(tile, x, width);
  castLight(tile, { x: x + 16, y: 56, radiusX: 40, radiusY: 26, strength: 0.55 });
}

export function hotel(tile: Tile): void {
  const [x, top, width] = [211, 30, 40];
  for (let step = 3; step > 0; step--) {
    const [left, y] = [x + step * 5, top - step * 4];
    tile.rect(left, y, width - step * 10, 4 * step, LILAC.base);
    tile.rect(left - 1, y, width - step * 10 + 2, 1, CREAM.light);
  }
  frontage(tile, x, top, width, LILAC);
  for (const left of [x - 1, x + width - 5]) tile.rect(left, top, 6, 1, CREAM.light);
  tile
    .oval(x + 19, top - 4, 4, 4, LILAC.deep)
    .oval(x + 19, top - 4, 3, 3, tile.night ? LAMP : CREAM.light);
  tile.rect(x + 19, top - 6, 1, 3, IRON).rect(x + 19, top - 4, 2, 1, IRON);
  for (const y of [32, 43])
    for (const bay of [6, 17, 28])
      sash(tile, x + bay, y, {
        room: (bay + y) % 3 ? 'blind' : 'bare',
        isHome: (bay + y) % 4 > 0,
        hasBox: y > 40,
      });
  shop(tile, x, width, SLATE, LOAVES);
  awning(tile, tile.night, x, 57, width, 6, 0xf078a0);
  for (let row = 0; row < 30; row++)
    shade(tile, x + width - Math.min(9, row + 1), top - 2 + row, Math.min(9, row + 1));
  if (tile.night)
    castLight(tile, { x, y: 39, radiusX: 16, radiusY: 22, strength: 0.6, glare: NEON });
  tile.rect(x - 4, 16, 9, 33, tile.night ? NEON_PINK : CREAM.light).rect(x - 3, 17, 7, 31, IRON);
  [...'HOTEL'].forEach((character, place) =>
    letter(tile, x, 18 + place * 6, character, tile.night ? NEON_BLUE : BRASS),
  );
  if (tile.night) shopLight(tile, x, width);
}
