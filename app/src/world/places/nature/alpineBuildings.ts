import { glow, type Ramp } from '../../pixels/colour';
import type { Palette } from '../../pixels/Pixels';
import { stand } from '../terrain/drawing';
import { castLight } from '../terrain/lampLight';
import { SNOW } from '../terrain/seasonal';
import type { Tile } from '../Tile';
import {
  ATTIC_WINDOW,
  chimney,
  DOOR,
  gabledRoof,
  gableLights,
  housePalette,
  logWall,
  SHADED_TIMBER,
  SHUTTERED_WINDOW,
  stonework,
  TIMBER,
} from './carpentry';

const SLATE: Ramp = { light: 0xb47c68, base: 0x8c5450, shade: 0x643c48, deep: 0x3c2838 };

/** `f` and `h` are far plaster in sun and shade, and `e` a far window. */
export const villagePalette = (tile: Tile): Palette => ({
  ...housePalette(tile),
  f: tile.night ? glow(0xd8b494) : 0xfff8e8,
  h: tile.night ? glow(0x8c7890) : 0xc4bcd4,
  e: tile.night ? glow(0xffd36b) : 0x40486c,
  c: 0x58b8a0,
  C: 0x2c7878,
  o: glow(0xffcc48),
  K: 0x2e3350,
  B: 0x3a7fd0,
});

const FRENCH_WINDOW = `
  kkkkkkk
  kGGiggk
  kGgiggk
  kiiiiik
  kggiggk
  kggiggk
  kggiggk`;

const QUOINS = 'SSS TT. SS. ... SSS TT. SS. ... SSS TTT';

function balcony(tile: Tile, x: number, floor: number, reach: number, palette: Palette): void {
  tile.rect(x - reach, floor - 4, reach * 2 + 1, 6, TIMBER.deep);
  for (let rail = -reach; rail < reach; rail += 3)
    tile.stamp(x + rail, floor - 3, ['LL', 'b.', 'Lb'], palette);
  tile.rect(x - reach - 1, floor, reach * 2 + 3, 1, TIMBER.base);
  for (let box = -reach; box < reach - 2; box += 7)
    tile.stamp(x + box, floor - 6, ['.pp.y..', 'vppvpyv', '.vv.vv.'], palette);
}

/** Its front is centred on `x`, and its chimney opens 16 right and 47 up. */
export function chalet(tile: Tile, x: number, foot: number): void {
  const palette = villagePalette(tile);

  tile.rect(x + 20, foot - 15, 10, 15, 0xd8bcac).rect(x + 20, foot - 15, 10, 2, 0xa88c98);
  logWall(tile, [x + 20, foot - 32, 10, 17], SHADED_TIMBER);
  tile.rect(x + 20, foot - 32, 11, 3, SHADED_TIMBER.deep);
  tile.stamp(x + 23, foot - 26, ['kkkk', 'kGgk', 'kggk', 'kggk', 'kkkk'], palette);
  tile.rect(x - 20, foot - 15, 41, 15, 0xfff0d4).rect(x - 20, foot - 15, 41, 2, 0xc8a8a4);
  stonework(tile, x - 20, foot - 2, 50, 3);
  for (const corner of [-20, 18]) stand(tile, x + corner, foot - 3, QUOINS, palette);
  logWall(tile, [x - 20, foot - 32, 41, 16], TIMBER);
  const roof = { x, top: foot - 45, reach: 26, drop: 14, length: 9, tones: SLATE };
  gabledRoof(tile, roof);
  if (tile.night) gableLights(tile, roof);
  chimney(tile, x + 13, foot - 47, 8);
  stand(tile, x - 3, foot - 33, ATTIC_WINDOW, palette);
  for (const left of [-15, -3, 9]) stand(tile, x + left, foot - 22, FRENCH_WINDOW, palette);
  balcony(tile, x, foot - 17, 22, palette);
  for (const left of [-17, 7]) stand(tile, x + left, foot - 4, SHUTTERED_WINDOW, palette);
  stand(tile, x - 3, foot - 1, DOOR, palette);
  tile.rect(x - 5, foot, 11, 1, palette.w!).rect(x - 6, foot + 1, 13, 1, palette.T!);
  if (tile.night) castLight(tile, { x, y: foot - 17, radiusX: 34, radiusY: 28, strength: 0.9 });
}

/** The chalet for a strip. Its chimney opens 8 right and 26 up. */
export function smallChalet(tile: Tile, x: number, foot: number): void {
  const palette = villagePalette(tile);
  tile.rect(x - 12, foot - 8, 31, 8, 0xd8bcac).rect(x - 12, foot - 7, 25, 7, 0xfff0d4);
  logWall(tile, [x + 12, foot - 17, 7, 9], SHADED_TIMBER);
  logWall(tile, [x - 12, foot - 17, 25, 9], TIMBER);
  gabledRoof(tile, { x, top: foot - 25, reach: 16, drop: 9, length: 6, tones: SLATE });
  tile.stamp(x + 7, foot - 26, ['SSSS', 'kTS.', 'kST.', 'kTS.'], palette);
  for (const left of [-9, -2, 5])
    tile.stamp(x + left, foot - 16, ['kkkkk', 'kGggk', 'kgggk', 'kgggk'], palette);
  for (const left of [-10, 5])
    tile.stamp(x + left, foot - 6, ['tkkkkt', 'tkGgkt', 'tkggkt', '.pvyv.'], palette);
  for (let rail = -13; rail < 13; rail += 4)
    tile.stamp(x + rail, foot - 12, ['pvyv', 'kLkL', 'kbkb', 'ssss'], palette);
  tile.stamp(x - 2, foot - 6, ['kkkkk', 'krGrk', 'krrrk', 'krrLk', 'kqqqk'], palette);
  tile.rect(x - 12, foot - 1, 31, 2, palette.T!);
  if (tile.night) castLight(tile, { x, y: foot - 7, radiusX: 20, radiusY: 14, strength: 0.95 });
}

const ICE_EDGE = 0x44508c;

/** A dome of snow blocks. At night the lamp inside shines through the joints. */
export function igloo(tile: Tile, x: number, foot: number, radius: number): void {
  const [joint, lit, shaded] = tile.night
    ? [glow(0xe8b070), glow(0xa8b0e0), glow(0x7c80c0)]
    : [0x7890d8, 0xd8ecff, 0xa0b8ec];
  const course = radius > 10 ? 4 : 3;
  for (let row = 0; row <= radius; row++) {
    const reach = Math.round(radius * Math.sqrt(1 - (row / (radius + 0.6)) ** 2));
    const y = foot - row;
    tile.rect(x - reach - 1, y - 1, reach * 2 + 3, 2, ICE_EDGE);
  }
  for (let row = 0; row <= radius; row++) {
    const reach = Math.round(radius * Math.sqrt(1 - (row / (radius + 0.6)) ** 2));
    const stagger = (Math.floor(row / course) % 2) * course;
    for (let column = -reach; column <= reach; column++) {
      const onJoint =
        row % course === course - 1 || (column + radius + stagger) % (course * 2) === 0;
      tile.dot(x + column, foot - row, onJoint ? joint : column > -reach / 3 ? lit : shaded);
    }
  }
  const door = radius >> 2;
  for (const [size, colour] of [
    [door + 2, ICE_EDGE],
    [door + 1, lit],
    [door, tile.night ? glow(0xffd36b) : 0x343c70],
  ] as const) {
    tile
      .oval(x + 2, foot - door - 1, size, size, colour)
      .rect(x + 2 - size, foot - door - 1, size * 2 + 1, door + 2, colour);
  }
  tile.rect(x - radius - 4, foot + 1, radius * 2 + 5, 1, SNOW.deep);
  if (tile.night)
    castLight(tile, { x: x + 2, y: foot, radiusX: radius + 4, radiusY: radius, strength: 0.7 });
}

export const CHAPEL = `
  .....o.................
  ....ooo................
  .....o.................
  .....c.................
  ....Ccc................
  ..CCcccc...............
  .CCCccccc..............
  .CCCCcccc..............
  ..CCCCcc...............
  ...CCCc................
  .hhfffffh..............
  ..hfffff...............
  ..hfeeef...............
  ..hfeoef...............
  ..hfeeef...............
  .hhhhhhhh..............
  ..hfffff...............
  ..hffKff...............
  ..hfKoKfWWWWWWWWWWW....
  ..hffKffmnnnnnnnnnWW...
  ..hfffffmmnnnnnnnnnWW..
  ..hfffffmmnnnnnnnnnnnW.
  ..hffeffmmmmmmmmmmmmmmm
  ..hffeffhhhhhhhhhhhhh..
  ..hfffffhffeffeffefff..
  ..hffkffhffeffeffefff..
  ..hfkkkfhffeffeffefff..
  ..hfkkkfhffffffffffff..
  .TTTkkkTTTTTTTTTTTTTTT.`;

export const FAR_CHALET = `
  ...............kS.......
  ........mWWWWWWkSW......
  ......mmqkqWnnnnnnnW....
  ....mmqkkskkqWnnnnnnnW..
  ..mmqkkssbsskkqWnnnnnnnW
  mmqkkssbbebbsskkqmmmmmmm
  ..ksbbbbbbbbbbbskkkkkkk.
  ..kbbeebbbbbeebbkssssk..
  ..kbbeebbbbbeebbkssssk..
  .kLLLLLLLLLLLLLLLksssk..
  ..Twwwwwwwwwwwwwwhhhhh..
  ..TteetwwsswteetwhheehT.
  ..TteetwwsswteetwhhhhhT.
  ..TTTTTTTssTTTTTTTTTTTT.`;

export const BARN = `
  .....mWWWWWWWWW....
  ...mmqkqWnnnnnnnW..
  .mmqkkskkqWnnnnnnnW
  mqkksbbbskkqmmmmmmm
  .ksbbbebbbskkkkkkk.
  .kLLLLLLLLLkssssk..
  .kbbbkkkbbbksessk..
  .kLLLkkkLLLkssssk..
  .TTTTkkkTTTTTTTTT..`;

export const SKIS = `
  .rR......BB.
  .rr......BB.
  ..rr....BB..
  ..ww....oo..
  ...rr..BB...
  ...rr..BB...
  ....rrBB....
  ....KKKK....
  .....Brr....
  ....BBrr....
  ....BB.rr...
  ...BB..rr...
  ...oo...ww..
  ..BB....rr..
  ..BB.....rr.
  .WWWW...WWWW
  mmmmmmmmmmmm`;
