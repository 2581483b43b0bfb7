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

const WOODPILE = `
  ...kLLk..
  ...kLbk..
  .kLLkLLk.
  .kLbkLbk.
  kLLkLLkLL
  kLbkLbkLb`;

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
  logWall(tile, [x - 20, foot - 32, 41, 16], TIMBER);
  gabledRoof(tile, { x, top: foot - 45, reach: 26, drop: 14, length: 9, tones: SLATE });
  chimney(tile, x + 13, foot - 47, 8);
  stand(tile, x - 3, foot - 33, ATTIC_WINDOW, palette);
  for (const left of [-15, -3, 9]) stand(tile, x + left, foot - 22, FRENCH_WINDOW, palette);
  balcony(tile, x, foot - 17, 22, palette);
  for (const left of [-17, 7]) stand(tile, x + left, foot - 4, SHUTTERED_WINDOW, palette);
  stand(tile, x - 3, foot - 1, DOOR, palette);
  tile.rect(x - 5, foot, 11, 1, palette.w!).rect(x - 6, foot + 1, 13, 1, palette.T!);
  stand(tile, x + 22, foot, WOODPILE, palette);
  if (tile.night) castLight(tile, { x, y: foot - 20, radiusX: 38, radiusY: 38, strength: 0.85 });
}

/** A dome of snow blocks. At night the lamp inside shines through the joints. */
export function igloo(tile: Tile, x: number, foot: number, radius: number): void {
  const joint = tile.night ? glow(0xf0c080) : SNOW.deep;
  const course = radius > 10 ? 4 : 3;
  for (let row = 0; row <= radius; row++) {
    const reach = Math.round(radius * Math.sqrt(1 - (row / (radius + 0.6)) ** 2));
    const y = foot - row;
    tile.rect(x - reach - 1, y - 1, reach * 2 + 3, 2, 0x6c80c0);
  }
  for (let row = 0; row <= radius; row++) {
    const reach = Math.round(radius * Math.sqrt(1 - (row / (radius + 0.6)) ** 2));
    const stagger = (Math.floor(row / course) % 2) * course;
    for (let column = -reach; column <= reach; column++) {
      const onJoint =
        row % course === course - 1 || (column + radius + stagger) % (course * 2) === 0;
      tile.dot(
        x + column,
        foot - row,
        onJoint ? joint : column > -reach / 3 ? SNOW.light : SNOW.shade,
      );
    }
  }
  const door = radius >> 2;
  for (const [size, colour] of [
    [door + 2, 0x6c80c0],
    [door + 1, SNOW.light],
    [door, tile.night ? glow(0xffd36b) : 0x343c70],
  ] as const) {
    tile
      .oval(x + 2, foot - door - 1, size, size, colour)
      .rect(x + 2 - size, foot - door - 1, size * 2 + 1, door + 2, colour);
  }
  tile.rect(x - radius, foot + 1, radius * 2, 2, SNOW.shade);
}

/** A stone railway from side to side, with arches down to row `foot`. */
export function viaduct(tile: Tile, deck: number, foot: number, bay: number): void {
  const [light, base, shade] = tile.night
    ? [glow(0x98a4d8), glow(0x6874b0), glow(0x404c88)]
    : [0xfff0d4, 0xe4ccb0, 0xa490a0];
  const radius = (bay - 4) / 2;
  tile.rect(0, deck, tile.width, 3, base);
  for (let x = 0; x < tile.width; x += bay) {
    for (let row = 0; row < radius; row++) {
      const haunch = Math.round(radius - Math.sqrt(radius ** 2 - (radius - row - 0.5) ** 2));
      tile
        .rect(x - haunch, deck + 3 + row, haunch * 2 + 4, 1, base)
        .dot(x - haunch, deck + 3 + row, shade);
    }
    const spring = deck + 3 + radius;
    tile
      .rect(x, spring, 4, foot - spring, base)
      .rect(x, spring, 1, foot - spring, shade)
      .rect(x + 3, spring, 1, foot - spring, light)
      .rect(x, spring, 4, 1, light);
  }
  tile.rect(0, deck, tile.width, 1, light).rect(0, deck + 1, tile.width, 1, shade);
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

export const HUT = `
  .....WWWWWW....
  ...mmkkWnnnWW..
  .mmkkbbkkWnnnWW
  mkkbbebbbkkmmmm
  .sbbbbbbbbksss.
  .hfefffeffhheh.
  .hfffkffffhhhh.`;

export const SMALL_CHALET = `
  ..............ST.......
  ........nnWWWWST.......
  ......nnLLLWWnnnn......
  ....nnLLkkkLLWWnnnn....
  ..nnLLkksGskkLLWWnnnn..
  nnLLkksbbgbbskkLLWWnnnn
  LLkksGgbbbbbGgskkLLmmmm
  ..kbbggbbbbbggbbbkssk..
  .pvpyvpvpyvpvpyvpvksk..
  .kLkLkLkLkLkLkLkLkksk..
  ..wwwwwwwwwwwwwwwhhhh..
  ..wtGgtwrrrwtGgtwhhhh..
  ..wtggtwrrrwtggtwhhhh..
  ..SSTSSSrrrSSTSSSTTTT..`;

export const STATION = `
  ......K......
  .rrrrrrrrrrr.
  rrrrrrrrrrrrr
  .KKKfffffffh.
  .KKKfeefeefh.
  .KKKfffffffh.
  KKKKKKKKKKKKK
  ..K...K..K...
  ...K..K.K....`;

export const GONDOLA = `
  ...KKK...
  ....K....
  ....K....
  .fffffff.
  rrrrrrrrr
  rGgrGgrgr
  rggrggrgr
  rrrrrrrrr
  .qqqqqqq.`;

export const SKIS = `
  r.r...B.B
  r.r...B.B
  r.r...B.B
  f.f...o.o
  r.r...B.B
  rsrsssBsB
  K.K.s.K.K
  r.r.s.B.B
  r.r.s.B.B
  r.r.s.B.B
  r.r.s.B.B
  mmmmmmmmm`;
