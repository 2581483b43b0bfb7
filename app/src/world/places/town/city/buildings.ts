// The cinema's neighbours: a tenement over a bookshop, a café, the metro and a hotel.
import { glow, type Ramp } from '../../../pixels/colour';
import { leafyTree } from '../../terrain/broadleaves';
import { shade } from '../../terrain/daylight';
import { rowsOf, stand } from '../../terrain/drawing';
import { castLight, NEON } from '../../terrain/lampLight';
import { LAMP, LAMP_CORE } from '../../terrain/lights';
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
  STREET_LEVEL,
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

const DINERS = `
  GGGGGGLGGGGGGGkGGGGGGLGGGGG
  GGGGGLLLGGGGGGkGGGGGLLLGGGG
  gkkgggggggnngGkgggggggggkkg
  gksgggggggsnggkggpggggggskg
  gksgggggggsnggkgpppgyyggssg
  gbbbgwggwrrrggkgwwwgyygtttg
  gbbwwwwwwwrrggknnnnnnnntttg
  gbbbggkggrrrggknnnnnnnnnnng
  gkkkggkggkkkggknnnnnnnnnnng`;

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

function fascia(tile: Tile, x: number, width: number, name: string, paint: Ramp): void {
  tile.rect(x, 55, width, 8, paint.deep).rect(x - 1, 54, width + 2, 1, roofing(tile, paint).light);
  letter(tile, x + (width >> 1) + 1, 56, name, tile.night ? LAMP : BRASS);
}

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
  fascia(tile, x, width, 'BOOKS', TEAL);
  if (tile.night) shopLight(tile, x, width);
}

export function cafe(tile: Tile): void {
  const [x, top, width] = [124, 40, 41];
  const slate = roofing(tile, SLATE);
  for (const stack of [x + 5, x + 29]) {
    tile.rect(stack, top - 15, 5, 6, BRICK.base).rect(stack + 4, top - 15, 1, 6, BRICK.light);
    tile.rect(stack - 1, top - 16, 7, 1, CREAM.base);
  }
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
  shop(tile, x, width, RED, DINERS);
  awning(tile, tile.night, x + 1, 57, width - 1, 6, TEAL.base);
  shade(tile, x, 63, width, 1);
  if (tile.night) shopLight(tile, x, width);
}

/** A gap in the street, where the skyline shows over a tree and the stairs down to the trains. */
export function metro(tile: Tile): void {
  const { night } = tile;
  tile.rect(165, 68, 46, 9, CREAM.shade).rect(165, 67, 46, 1, roofing(tile, CREAM).base);
  leafyTree(tile, 199, STREET_LEVEL, 34);
  tile.rect(173, 63, 19, 14, night ? glow(0xa06848) : TEAL.deep);
  for (let step = 0; step < 4; step++)
    tile.rect(178 - step, 70 + step * 2, 9 + step * 2, 1, night ? LAMP : SLATE.base);
  if (night) castLight(tile, { x: 182, y: 70, radiusX: 28, radiusY: 20, strength: 0.7 });
  for (const x of [171, 192]) {
    tile.rect(x, 55, 2, 22, TEAL.shade).rect(x + 1, 55, 1, 22, TEAL.base);
    tile.stamp(x - 1, 50, rowsOf('.oo. ooOo oooo .oo.'), {
      o: night ? LAMP : 0xffb068,
      O: LAMP_CORE,
    });
  }
  tile.rect(170, 54, 25, 9, TEAL.shade).rect(171, 55, 23, 7, night ? glow(RED.base) : RED.base);
  letter(tile, 182, 56, 'METRO', night ? LAMP_CORE : CREAM.light);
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
    .oval(x + 19, top - 4, 3, 3, CREAM.light)
    .oval(x + 19, top - 4, 2, 2, tile.night ? LAMP : 0x4870a4);
  for (const y of [32, 43])
    for (const bay of [6, 17, 28])
      sash(tile, x + bay, y, {
        room: (bay + y) % 3 ? 'blind' : 'bare',
        isHome: (bay + y) % 4 > 1,
        hasBox: y > 40,
      });
  shop(tile, x, width, SLATE, LOAVES);
  fascia(tile, x, width, 'BAKERY', SLATE);
  for (let row = 0; row < 30; row++)
    shade(tile, x + width - Math.min(9, row + 1), top - 2 + row, Math.min(9, row + 1));
  if (tile.night)
    castLight(tile, { x, y: 39, radiusX: 16, radiusY: 22, strength: 0.6, glare: NEON });
  tile.rect(x - 4, 20, 9, 33, tile.night ? NEON_PINK : CREAM.light).rect(x - 3, 21, 7, 31, IRON);
  [...'HOTEL'].forEach((character, place) =>
    letter(tile, x, 22 + place * 6, character, tile.night ? NEON_BLUE : BRASS),
  );
  if (tile.night) shopLight(tile, x, width);
}
