import type { Random } from '@core/random';
import type { Ramp } from '../../../pixels/colour';
import { Pixels } from '../../../pixels/Pixels';
import type { Mover, Place } from '../../place';
import { bush, leafyTree, treeLine } from '../../terrain/broadleaves';
import { flipbook, sprite } from '../../terrain/drawing';
import { DIRT, flowers, GRASS, lawn, PACKED_SNOW } from '../../terrain/ground';
import { spillOfLight } from '../../terrain/lampLight';
import { streaks, type Span } from '../../terrain/land';
import { LAMP, LAMP_CORE, under } from '../../terrain/lights';
import { UNFROZEN } from '../../terrain/movers';
import { overhead, passing } from '../../terrain/passersBy';
import { BLOSSOM, isWinter, litter, turf } from '../../terrain/seasonal';
import { seasonProps } from '../../terrain/seasonProps';
import { glints, ICE } from '../../terrain/water';
import type { Tile } from '../../Tile';
import { streetlit } from '../lighting';
import { hazyTowers, skyscrapers, type Tower } from '../skyline';
import { awning, bench, IRON, lampPost } from '../street';
import { bandstand, bigWheel, footbridge, fountain, fountainSpray, WHITE } from './features';

const GRAVEL: Ramp = { ...DIRT, light: 0xf8eed4, base: 0xecdcb8, shade: DIRT.base };
const PROPS = {
  W: WHITE,
  s: 0xc4cfe4,
  k: IRON,
  r: 0xe8484c,
  y: 0xffcd3c,
  b: 0x4f9ee0,
  p: BLOSSOM.shade,
  o: 0xff9433,

  f: 0xa8e0f5,
};

const SKYLINE: Tower[] = [
  { x: 2, top: 40, width: 11, wall: 0x8f9cd0, crown: 'mast' },
  { x: 55, top: 38, width: 13, wall: 0x8f9cd0, crown: 'spire' },
  { x: 146, top: 40, width: 13, wall: 0xe8d0b0, crown: 'dome' },
  { x: 176, top: 30, width: 9, wall: 0x8f9cd0, crown: 'mast' },
  { x: 204, top: 38, width: 13, wall: 0xe8d0b0, crown: 'spire' },
  { x: 232, top: 40, width: 14, wall: 0x2a7aa8, crown: 'slant' },
];

const SWAN = `
  ......WW..|..........
  ......Wko.|......WW..
  ......W...|......Wko.
  W.WW..W...|W.WW..W...
  WWWsWWWW..|WWWsWWWW..
  .WssWWW...|.WssWWW...
  f.fff..ff.|.ff..fff..`;

const CART = `
  .........k.........
  .........k.........
  .........k....pp...
  .........k....pW...
  ..sss....k....oo...
  .WWWWWWWWWWWWWWWW..
  kbbbbbbbbbbbbbbbbkk
  .WWWWWWppWWWWWWWs..
  .WWWWWWooWWkkkWWs..
  .WWWWWWoWWkWsWkWs..
  .bbbbbbbbbksyskbb..
  ..k.......k.s.k....
  ..k........kkk.....`;

const BALLOONS = `
  ....yyy......|.....yyy.....
  ...yWyyy.....|....yWyyy....
  .rrryyyybbb..|.rrryyyyybbb.
  rWrrryybWbbb.|rWrrryyybWbbb
  rrrrr.sbbbbb.|rrrrr.s.bbbbb
  .rrr..s.bbb..|.rrr..s..bbb.
  ...s..s..s...|...s..s..s...
  ....s.s.s....|....s.s.s....
  ....s.s.s....|....s.s.s....
  .....sss.....|.....sss.....
  ......s......|......s......
  ......s......|......s......
  ......s......|......s......
  ......s......|......s......
  ......s......|......s......
  ......s......|......s......
  ......s......|......s......
  ......s......|......s......`;

function wheelLegs(tile: Tile, x: number, y: number, length: number): void {
  for (const side of [-1, 1]) {
    for (let thick = 0; thick < length / 14; thick++)
      tile.line(
        x + thick,
        y,
        x + thick + side * (length >> 2),
        y + length,
        thick ? 0x4c5890 : 0x8c9cd0,
      );
  }
}

function pond(
  tile: Tile,
  night: boolean,
  random: Random,
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
): void {
  const [shallow, deep] = isWinter(tile) ? [ICE[1]!, ICE[2]!] : [0x7cc8e8, 0x52b0de];
  tile
    .oval(x, y - 1, radiusX + 1, radiusY, turf(tile, GRASS).deep)
    .oval(x, y, radiusX, radiusY, shallow)
    .oval(x, y + 1, radiusX - 4, radiusY - 1, deep);
  const ripples = new Pixels(Math.round(radiusX * 1.4), tile.height);
  glints(ripples, random, night, radiusY * 8, [y - (radiusY >> 1), y + (radiusY >> 1)]);
  tile.draw(x - radiusX * 0.7, 0, ripples);
}

function paintGardens(tile: Tile, night: boolean, random: Random): void {
  lawn(tile, random, [76, 98]);
  litter(tile, 90, [79, 92]);
  pond(tile, night, random, 100, 86, 36, 6);
  footbridge(tile, night, 99, 86, 21);
  if (night) spillOfLight(tile, { x: 12, width: 37, sill: 86, rows: [86, 93] });
  bandstand(tile, night, 30, 86, 5);
  leafyTree(tile, 204, 86, 46);
  leafyTree(tile, 240, 83, 36, GRASS);
  for (const x of [226]) bush(tile, x, 84, 6, GRASS);
}

function gravel(tile: Tile, random: Random, top: number, depth: number): void {
  const { light, base, shade } = isWinter(tile) ? PACKED_SNOW : GRAVEL;
  const rows: Span = [top + 2, top + depth - 2];
  tile.rect(0, top, tile.width, depth, base).rect(0, top, tile.width, 1, shade);
  streaks(tile, random, depth * 4, rows, [1, 4], [shade, light]);
  litter(tile, depth * 7, rows);
}

function paintPath(tile: Tile, night: boolean, random: Random): void {
  lawn(tile, random, [92, 120]);
  gravel(tile, random, 97, 18);
  for (let x = 0; x < tile.width; x += 8)
    tile.stamp(x, 115, ['..kkkk..', '.k....k.', 'k......k', 'k......k', 'k......k'], { k: IRON });
  flowers(tile, 8, [93, 95]);
  seasonProps(tile, 97, [2]);
  for (const x of [70, 138, 244]) lampPost(tile, night, x, 97, 30, 'globe');
  fountain(tile, night, 163, 97, 5);
  bench(tile, 186, 99);
  tile.draw(212, 84, under(streetlit, night, sprite(CART, PROPS)));
  for (let tier = 0; tier < 3; tier++)
    awning(tile, night, 218 - tier * 3, 78 + tier * 2, 7 + tier * 6, 3, PROPS.r);
  if (night) tile.stamp(213, 85, ['a..b.......b..a'], { a: LAMP, b: LAMP_CORE });
}

function bobbing(x: number, y: number, drawing: string): Mover {
  return {
    x,
    y,
    frameMs: 650,
    frames: (night) => flipbook(drawing, PROPS).map((frame) => under(streetlit, night, frame)),
  };
}

export const cityPark: Place = {
  previewX: 0,
  stage: [
    {
      speed: 0.125,
      paint: (tile, night, random) => {
        hazyTowers(tile, night, random, {
          base: 66,
          heights: [10, 20],
          widths: [8, 12],
          colour: 0xaccaec,
          from: 136,
          to: 320,
        });
        skyscrapers(tile, night, random, { towers: SKYLINE, base: 66, haze: 0.6 });
        wheelLegs(tile, 98, 27, 40);
      },
      movers: [bigWheel(98, 27, 23)],
      passersBy: overhead(-2, ['helicopter', 'geese', 'biplane']),
    },
    { speed: 0.25, paint: (tile, _night, random) => treeLine(tile, random, 66, 7) },
    {
      speed: 0.5,
      paint: paintGardens,
      movers: [{ ...bobbing(94, 85, SWAN), seasons: UNFROZEN }],
      passersBy: passing(92, 'runner', 'dogWalker', 'cyclist'),
    },
    { speed: 1, paint: paintPath, movers: [fountainSpray(163, 97, 5), bobbing(224, 72, BALLOONS)] },
  ],
  strip: [
    {
      speed: 0.125,
      paint: (tile, night, random) => {
        hazyTowers(tile, night, random, {
          base: 30,
          heights: [8, 16],
          widths: [6, 9],
          colour: 0x9cbce8,
        });
        wheelLegs(tile, 116, 17, 13);
      },
      movers: [bigWheel(116, 17, 9)],
    },
    { speed: 0.25, paint: (tile, _night, random) => treeLine(tile, random, 31, 4) },
    {
      speed: 0.5,
      paint: (tile, night, random) => {
        lawn(tile, random, [33, 39]);
        pond(tile, night, random, 160, 36, 20, 2);
        footbridge(tile, night, 160, 35, 12);
        for (const x of [24, 214]) bandstand(tile, night, x, 36, 2);
        for (const x of [46, 136, 188, 236]) leafyTree(tile, x, 35, 16 + (x % 3) * 2);
        leafyTree(tile, 2, 35, 18);
      },
    },
    {
      speed: 1,
      paint: (tile, night, random) => {
        tile.rect(0, 38, tile.width, 1, turf(tile, GRASS).shade);
        gravel(tile, random, 39, 5);
        seasonProps(tile, 39, [44, 122, 204]);
        for (const x of [60, 186]) lampPost(tile, night, x, 40, 14, 'globe');
        for (const x of [90, 244]) fountain(tile, night, x, 40, 2);
      },
      movers: [fountainSpray(90, 40, 2), fountainSpray(244, 40, 2)],
    },
  ],
};
