import type { Season } from '@core/seasons';
import { glow, type Ramp } from '../../pixels/colour';
import type { Palette } from '../../pixels/Pixels';
import { stand } from '../terrain/drawing';
import { glass } from '../terrain/lights';
import { isWinter, SNOW } from '../terrain/seasonal';
import type { Tile } from '../Tile';
import { chimney, gable, housePalette, logWall, SHUTTERED_WINDOW, TIMBER } from './cabins';

const SHINGLES: Ramp = { light: 0xa0909c, base: 0x807088, shade: 0x5c5070, deep: 0x403854 };

/** `W`, `n` and `m` are roofs, and `p` and `v` window boxes: all white in winter. */
export function alpinePalette(night: boolean, season: Season): Palette {
  const roof = season === 'winter' ? SNOW : SHINGLES;
  return {
    ...housePalette(night),
    W: roof.light,
    n: roof.base,
    m: roof.shade,
    t: 0xd9553f,
    o: 0xff9433,
    K: 0x2e3350,
    B: 0x3a7fd0,
    e: night ? glow(0xffd36b) : 0x2e3350,
    ...(season === 'winter' && { p: SNOW.light, v: SNOW.shade }),
  };
}

const ARCHED_DOOR = `
  ..kkkkk..
  .kssssbk.
  ksskkksbk
  kskGggkbk
  kskgggkbk
  ksskkksbk
  ksbsbsbbk
  ksbsbsLbk
  ksbsbsbbk
  ksbsbsbbk
  ksbsbsbbk`;

/** A broad gable, centred on `x`. Its chimney opens 16 right and 46 up. */
export function chalet(tile: Tile, night: boolean, x: number, foot: number): void {
  const palette = alpinePalette(night, tile.season);
  const roof = isWinter(tile) ? SNOW : SHINGLES;
  const { g, G } = glass(night);
  chimney(tile, x + 13, foot - 45, 14);

  tile.rect(x - 23, foot - 14, 47, 15, 0xf8dcac).rect(x + 20, foot - 14, 4, 15, 0xd0ac94);
  tile.rect(x - 23, foot - 2, 47, 3, 0x9c94a8);
  logWall(tile, x - 23, foot - 26, 47, 12);
  gable(tile, x, foot - 41, 16, 2, TIMBER);
  for (let column = -32; column <= 32; column++) {
    const top = foot - 44 + (Math.max(2, Math.abs(column)) >> 1);
    const depth = 4 + (Math.abs(column) % 9 < 3 ? 1 : 0);
    tile
      .rect(x + column, top, 1, depth, column > 0 ? roof.base : roof.light)
      .dot(x + column, top + depth - 1, roof.shade);
    if (isWinter(tile)) tile.dot(x + column, top - 1, SNOW.deep);
    if (isWinter(tile) && Math.abs(column) > 23 && column % 3 === 0)
      tile.rect(x + column, top + depth, 1, 3 + (column & 1) * 2, SNOW.shade);
  }
  for (const left of [-15, -3, 9]) {
    const top = foot - (left === -3 ? 31 : 27);
    tile
      .rect(x + left, top, 7, foot - 19 - top, TIMBER.deep)
      .rect(x + left + 1, top + 1, 5, foot - 21 - top, g);
    tile
      .rect(x + left + 1, top + 1, 2, 2, G)
      .rect(x + left + 3, top, 1, foot - 19 - top, TIMBER.deep);
  }
  tile
    .rect(x - 25, foot - 19, 51, 5, TIMBER.deep)
    .rect(x - 25, foot - 20, 51, 1, isWinter(tile) ? SNOW.light : TIMBER.base);
  for (let rail = -24; rail < 25; rail += 3) tile.rect(x + rail, foot - 18, 2, 3, TIMBER.light);
  tile.rect(x - 23, foot - 14, 47, 1, SNOW.deep);
  stand(tile, x - 20, foot - 4, SHUTTERED_WINDOW, palette);
  stand(tile, x + 7, foot - 4, SHUTTERED_WINDOW, palette);
  stand(tile, x - 4, foot - 1, ARCHED_DOOR, palette);
  if (isWinter(tile))
    for (const side of [-17, 17]) tile.oval(x + side, foot + 1, 11, 2, SNOW.light);
  else
    for (let box = -24; box < 22; box += 6)
      tile.stamp(x + box, foot - 21, ['.t.pt', 'tvtvv', '.v..v'], palette);
}

/** A dome of snow blocks. At night the lamp inside shines through the joints. */
export function igloo(tile: Tile, night: boolean, x: number, foot: number, radius: number): void {
  const joint = night ? glow(0xdcb47c) : SNOW.deep;
  const course = radius > 10 ? 4 : 3;
  for (let row = 0; row <= radius; row++) {
    const reach = Math.round(radius * Math.sqrt(1 - (row / (radius + 0.6)) ** 2));
    const stagger = (Math.floor(row / course) % 2) * course;
    for (let column = -reach; column <= reach; column++) {
      const onJoint =
        row % course === course - 1 || (column + radius + stagger) % (course * 2) === 0;
      const block = column < reach / 3 ? SNOW.light : SNOW.shade;
      const onEdge = Math.abs(column) === reach || row === radius;
      tile.dot(x + column, foot - row, onEdge ? SNOW.deep : onJoint ? joint : block);
    }
  }
  const door = radius >> 2;
  for (const [size, colour] of [
    [door + 1, SNOW.base],
    [door, night ? glow(0xffd36b) : 0x4a5478],
  ] as const) {
    tile
      .oval(x - 2, foot - door - 1, size, size, colour)
      .rect(x - 2 - size, foot - door - 1, size * 2 + 1, door + 2, colour);
  }
}

export const CHAPEL = `
  .......o..................
  ......ooo.................
  .......o..................
  .......W..................
  ......Wrq.................
  ......Wrq.................
  ......Rrq.................
  .....WRrqq................
  .....WRrqq................
  ....WWRrqqq...............
  ....WRrrqqq...............
  ...WWRrrqqqq..............
  ..WWRrrrqqqqm.............
  ..QQQQQQQQQQQ.............
  ...SwwwwwwSS..............
  ...SwwkkkwSS..............
  ...SwkgGgkSS..............
  ...SwkgkgkSS..............
  ...SwkkkkkSS..............
  ...SwwwwwwSS..............
  ...STTTTTTTTWWWWWWWWWW....
  ...SwwwwwwSSWWWWWWWWWWn...
  ...SwwwkwwSSWWWWWWWWWWnn..
  ...SwwkgkwSSnnWWWnnWWWnnn.
  ...SwwkgkwSSmmnnmmmmnnmmmm
  ...SwwkkkwSSQQmmQQQQmmQQQm
  ...SwwwwwwSSSSSSSSSSSSSS.m
  ...SwwwwwwSSwwkwwwwwkwwS..
  ...SwwkkkwSSwkGkwwwkGkwS..
  ...SwkbbskSSwkgkwwwkgkwS..
  ...SwkbbskSSwkgkwwwkgkwS..
  ...SwkbbskSSwkkkwwwkkkwS..
  ...TSkbbskTTSSSSSSSSSSST..
  .WWWWkbbskWWWWnWWWWWWWWWW.`;

export const SKIS = `
  r.r...B.B
  r.r...B.B
  r.r...B.B
  w.w...o.o
  r.r...B.B
  rsrsssBsB
  K.K.s.K.K
  r.r.s.B.B
  r.r.s.B.B
  r.r.s.B.B
  r.r.s.B.B
  mmmmmmmmm`;

export const SLED = `
  .k...........
  k..rrrrrrrrr.
  k...q.....q..
  .kkkkkkkkkkkk`;

export const HAMLET = `
  ...WW......WWW..
  .WWWWnn..WWWWnn.
  WWssssnnWWsssssn
  .seses...sesses.
  .sssss...ssssss.`;

export const SMALL_CHALET = `
  ..............ST.....
  ........WWWnn.ST.....
  .....WWWWWknnnnn.....
  ..WWWWWkkkbkkknnnnn..
  WWWWkkkbbbgbbbkkknnnn
  mm.kbbGgbbgbbGgbbk.mm
  ...kbbggbbbbbggbbk...
  ..kkLkLkLkLkLkLkLkk..
  ...wwwwwwwwwwwwwwS...
  ...wtGgtwkskwtGgtS...
  ...wtggtwkskwtggtS...
  ...wwwwwwkskwwwwwS...`;

export const GONDOLA = `
  ...KKKKK...|...KKKKK...
  .....K.....|.....K.....
  .....K.....|.....K.....
  ..WWWWWWW..|..WWWWWWW..
  .rrrrrrrrq.|.rrrrrrrrq.
  rGGgrGGgrgq|rgGGrgGGrgq
  rGggrGggrgq|rgGgrgGgrgq
  rgggrgggrgq|rgggrgggrgq
  rrrrrrrrrqq|rrrrrrrrrqq
  rwwwwwwwwSq|rwwwwwwwwSq
  .qqqqqqqqq.|.qqqqqqqqq.`;

export const SMALL_GONDOLA = `
  ..KKK..|..KKK..
  ...K...|...K...
  .rrrrq.|.rrrrq.
  rGgrGgq|rgGrgGq
  rrrrrrq|rrrrrrq
  .qqqqq.|.qqqqq.`;

export const SKIER = `
  ......oo..|..........
  ......Lk..|.......oo.
  ....BBB...|....BBBLk.
  ..K.BBBB..|KKK.BBBB..
  WK..KK....|.W..KK....
  .W...K...r|W.W..KK..r
  Wmrrrrrrr.|mWrrrrrrr.`;
