import type { Random } from '@core/random';
import type { Ramp } from '../../../pixels/colour';
import { Pixels } from '../../../pixels/Pixels';
import type { Mover, Place } from '../../place';
import { flipbook, sprite } from '../../terrain/drawing';
import { DIRT, GRASS, lawn } from '../../terrain/ground';
import { scatter, streaks } from '../../terrain/land';
import { LAMP, LAMP_CORE, lightPool } from '../../terrain/lights';
import { bush, leafyTree } from '../../terrain/trees';
import { glints } from '../../terrain/water';
import { treeLine } from '../greenery';
import { streetlit, tonesUnder, under } from '../lighting';
import { hazyTowers, skyscrapers, type Tower } from '../skyline';
import { awning, bench, IRON, lampPost } from '../street';
import { bandstand, bigWheel, footbridge, fountain, fountainSpray, WHITE } from './features';

const CHERRY: Ramp = { light: 0xffe6ee, base: 0xffb4cc, shade: 0xe686ae, deep: 0xac5c90 };
const GRAVEL = 0xecdcb8;
const PROPS = {
  W: WHITE,
  s: 0xc4cfe4,
  k: IRON,
  r: 0xe8484c,
  y: 0xffcd3c,
  b: 0x4f9ee0,
  p: CHERRY.shade,
  o: 0xff9433,
  g: GRASS.deep,
  f: 0xa8e0f5,
};

const SKYLINE: Tower[] = [
  { x: 3, top: 38, width: 13, wall: 0x8f9cd0, crown: 'mast' },
  { x: 45, top: 35, width: 13, wall: 0xe8d0b0, crown: 'spire' },
  { x: 66, top: 34, width: 12, wall: 0x2a7aa8, crown: 'slant' },
  { x: 122, top: 36, width: 14, wall: 0x8f9cd0, crown: 'flat' },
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

const cherryTones = (night: boolean): Ramp => tonesUnder(streetlit, night, CHERRY);

function cherryTree(
  tile: Pixels,
  night: boolean,
  random: Random,
  x: number,
  foot: number,
  height: number,
): void {
  leafyTree(tile, random, x, foot, height, cherryTones(night));
}

function wheelLegs(tile: Pixels, x: number, y: number, length: number): void {
  for (const side of [-1, 1]) {
    for (let thick = 0; thick < length / 20; thick++)
      tile.line(x + thick, y, x + thick + side * (length >> 2), y + length, 0x7c8cb8);
  }
}

function pond(
  tile: Pixels,
  night: boolean,
  random: Random,
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
): void {
  tile
    .oval(x, y - 1, radiusX + 1, radiusY, GRASS.deep)
    .oval(x, y, radiusX, radiusY, 0x7cc8e8)
    .oval(x, y + 1, radiusX - 4, radiusY - 1, 0x52b0de);
  const ripples = new Pixels(radiusX * 1.4, tile.height);
  glints(ripples, random, night, radiusY * 8, [y - (radiusY >> 1), y + (radiusY >> 1)]);
  tile.draw(x - radiusX * 0.7, 0, ripples);
}

function paintGardens(tile: Pixels, night: boolean, random: Random): void {
  lawn(tile, random, [76, 98]);
  pond(tile, night, random, 152, 83, 40, 7);
  footbridge(tile, night, 152, 80, 25);
  if (night) lightPool(tile, 30, 88, 32, 7);
  bandstand(tile, night, 30, 86, 5);
  cherryTree(tile, night, random, 120, 82, 30);
  cherryTree(tile, night, random, 200, 86, 42);
  leafyTree(tile, random, 240, 83, 36, GRASS);
  for (const x of [4, 57, 127, 180])
    bush(tile, random, x, x < 100 ? 87 : 82, 6, x % 2 ? GRASS : cherryTones(night));
  scatter(random, 40, [86, 92], (x, y) => {
    if (!night && tile.at(x, y) === GRASS.base) tile.rect(x, y, 2, 1, CHERRY.light);
  });
}

function tulips(tile: Pixels, from: number, to: number, foot: number): void {
  for (let x = from; x < to; x += 4) {
    const petal = [PROPS.r, PROPS.y, PROPS.p][Math.floor(x / 24) % 3]!;
    tile.stamp(x, foot - 4 - ((x >> 2) % 2), ['t.t', 'ttt', '.g.', 'gg.', '.gg'], {
      t: petal,
      g: PROPS.g,
    });
  }
}

function paintPath(tile: Pixels, night: boolean, random: Random): void {
  lawn(tile, random, [92, 120]);
  tile
    .rect(0, 97, tile.width, 18, GRAVEL)
    .rect(0, 97, tile.width, 1, DIRT.shade)
    .oval(80, 97, 28, 4, GRAVEL);
  streaks(tile, random, 60, [99, 113], [1, 4], [DIRT.base, 0xf8eed4, CHERRY.base]);
  for (let x = 0; x < tile.width; x += 8)
    tile.stamp(x, 115, ['..kkkk..', '.k....k.', 'k......k', 'k......k', 'k......k'], { k: IRON });
  tulips(tile, 0, 48, 96);
  tulips(tile, 112, 140, 96);
  tulips(tile, 178, 206, 96);
  for (const x of [124, 244]) lampPost(tile, night, x, 97, 32);
  fountain(tile, night, 80, 97, 5);
  bench(tile, 150, 97);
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
          heights: [12, 24],
          widths: [8, 12],
          colour: 0xaccaec,
        });
        skyscrapers(tile, night, random, { towers: SKYLINE, base: 66, haze: 0.45 });
        wheelLegs(tile, 100, 42, 26);
      },
      movers: [bigWheel(100, 42, 18)],
    },
    { speed: 0.25, paint: (tile, _night, random) => treeLine(tile, random, 69, 7) },
    { speed: 0.5, paint: paintGardens, movers: [bobbing(138, 81, SWAN)] },
    { speed: 1, paint: paintPath, movers: [fountainSpray(80, 97, 5), bobbing(224, 72, BALLOONS)] },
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
        tile.rect(0, 33, tile.width, 6, GRASS.base).rect(0, 33, tile.width, 1, GRASS.light);
        pond(tile, night, random, 160, 36, 20, 2);
        footbridge(tile, night, 160, 35, 12);
        for (const x of [24, 214]) bandstand(tile, night, x, 36, 2);
        for (const x of [46, 136, 188, 236])
          cherryTree(tile, night, random, x, 35, 16 + (x % 3) * 2);
        leafyTree(tile, random, 2, 35, 18);
      },
    },
    {
      speed: 1,
      paint: (tile, night, random) => {
        tile
          .rect(0, 38, tile.width, 1, GRASS.shade)
          .rect(0, 39, tile.width, 5, GRAVEL)
          .rect(0, 39, tile.width, 1, DIRT.base);
        streaks(tile, random, 30, [41, 43], [1, 3], [DIRT.base, CHERRY.base]);
        for (let x = 0; x < tile.width; x += 2)
          if (x % 64 > 40) tile.dot(x, 37 - ((x >> 1) % 2), x % 128 > 64 ? PROPS.y : PROPS.r);
        for (const x of [60, 186]) lampPost(tile, night, x, 40, 14);
        for (const x of [90, 244]) fountain(tile, night, x, 40, 2);
      },
      movers: [fountainSpray(90, 40, 2), fountainSpray(244, 40, 2)],
    },
  ],
};
