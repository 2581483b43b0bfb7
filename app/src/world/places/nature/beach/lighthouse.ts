import { glow, mix, type Ramp } from '../../../pixels/colour';
import { Pixels } from '../../../pixels/Pixels';
import type { Mover } from '../../place';
import { sprite } from '../../terrain/drawing';
import { castLight } from '../../terrain/lampLight';
import type { Tile } from '../../Tile';
import { carve, edged, lettered } from '../../terrain/carving';
import { nightCoat } from '../nightCoats';
import { FRONDS } from './palms';
import { beachPalette } from './props';
import { foamOf, SEAS } from './shore';

const CLIFF: Ramp = { light: 0xf4d0a0, base: 0xc49480, shade: 0x8c6c84, deep: 0x584c74 };
const WHITEWASH = [0xa8b0d4, 0xdcdcec, 0xfffaf0, 0xffffff];
const RED_LEAD = [0x8c2c4c, 0xc83c48, 0xf05a4c, 0xff8c68];

const HEADLAND = `
  62,23
  s 0,23 2,16 4,11 9,8 17,6 22,2 47,2 52,5 54,12 58,16 60,23
  b+ 6,10 15,7 14,11 9,12 6,16 5,23 3,23 4,15
  b+ 19,6 26,4 25,12 27,16 26,23 20,23 21,15 18,12
  b+ 31,4 39,4 38,11 40,15 38,23 33,23 34,15 31,12
  b+ 43,4 54,4 62,23 45,23 46,16 43,12
  l+ 23,6 26,5 25,12 23,11
  l+ 36,6 39,5 38,11 36,13
  l+ 48,5 54,4 55,13 51,13 49,10
  l+ 53,15 58,15 61,21 56,20
  l/ 22,15 26,16
  l/ 35,16 39,15
  d/ 27,7 26,12 28,16 27,22
  d/ 40,8 39,11 41,15 40,22
  d/ 17,9 16,12 18,16
  s/ 46,14 52,14 54,19
  d+ 6,23 7,15 10,12 14,13 17,17 18,23
  d+ 0,21 20,20 30,21 44,20 62,21 62,23 0,23
  . 8,23 9,17 11,15 13,15 15,18 15,23
  e 4,11 9,7 17,5 22,1 47,1 53,5 53,7 47,6 43,9 40,6 33,7 29,10 26,6 20,8 15,9 9,10
  v 6,9 9,7 17,5 22,1 47,1 53,5 46,4 42,6 38,4 31,6 27,4 20,6 14,7
  V 22,1 47,1 51,4 44,3 36,3 28,3 20,3
  s 42,23 44,19 48,18 52,23
  l 46,19 48,18 51,21 48,21
  d 27,23 29,20 33,20 35,23
  b 31,20 33,20 34,22`;

const LANTERN_ROOM = `
  ......k......
  .....qrR.....
  ...qqrrrRR...
  ..qqqrrrrRR..
  ..kkkkkkkkk..
  ...khhLhhk...
  ...khLLLhk...
  ...khLLLhk...
  k.kkhhLhhkk.k
  kkkkkkkkkkkkk
  k.k.k.k.k.k.k
  kkkkkkkkkkkkk
  .nnnmmmwwww..`;

const COTTAGE = `
  ...........NN...
  ...........nm...
  ..qqqqqqqqqnmq..
  .qrrrrrrrrrrrRR.
  qqrrqrrqrrqrrrRR
  qqqqqqqqqqqqqqqq
  .SSSSSSSSSSSSSS.
  .SsakGgkatTaaaS.
  .SsakggkatTaaaS.
  .SsaaaaaatTaaaS.`;

const SMALL_LIGHTHOUSE = `
  ..r..
  .qrR.
  .hLh.
  kkkkk
  .nww.
  .qrR.
  .qrR.
  .nww.
  nmwww
  qqrrR
  qqrrR
  nmkww`;

function tower(night: boolean): Pixels {
  const palette = beachPalette(night);
  const picture = new Pixels(28, 41).draw(12, 31, sprite(COTTAGE, palette));
  for (let row = 0; row < 29; row++) {
    const reach = 4 + Math.floor(row / 10);
    for (let column = -reach; column <= reach; column++) {
      const paint = Math.floor((row + column * 0.45 + 10) / 6) % 2 ? WHITEWASH : RED_LEAD;
      const facing = column / reach;
      const tone =
        row < 2 || facing < -0.6 ? 0 : facing < -0.1 ? 1 : facing > 0.4 && facing < 0.85 ? 3 : 2;
      picture.dot(7 + column, 12 + row, paint[tone]!);
    }
  }
  edged(picture, 0x6c5c8c);
  for (const y of [18, 27]) picture.stamp(7, y, ['kk', 'Gg', 'gg'], palette);
  picture.stamp(6, 36, ['.k.', 'kgk', 'kgk', 'kgk', 'kgk'], palette);
  return picture.draw(1, 0, sprite(LANTERN_ROOM, palette));
}

/** A rock with the surf at its `foot`, and its image in the sea below. */
function inTheSea(tile: Tile, x: number, foot: number, size: number): void {
  const turf = FRONDS[tile.season];
  const palette = { ...lettered(CLIFF), e: turf.shade, v: turf.base, V: turf.light };
  const rock = carve(HEADLAND, palette, size);
  const image = mix(SEAS[tile.season][2]!, CLIFF.deep, 0.4);
  for (let row = 1; row < 7 * size; row += row > 2 ? 2 : 1)
    for (let left = row * 2; left < rock.width - row * 2; left += 13)
      tile.rect(x + left - 1, foot + row, 14 - row, 1, image);
  tile.draw(x, foot - rock.height + 1, rock);
  for (let left = -3; left < rock.width + 3; left++) {
    const surge = Math.sin(left * 0.55) + Math.sin(left * 0.23 + 1);
    const spray = Math.round(Math.max(0, surge) * size);
    if (surge > -1.1) tile.rect(x + left, foot + 1 - spray, 1, spray + 1, foamOf(tile.night));
  }
}

/** Its lamp is 30 across and 54 up. */
export function lighthouseRock(tile: Tile, x: number, foot: number): void {
  inTheSea(tile, x, foot, 1);
  tile.draw(x + 23, foot - 60, nightCoat(tower(tile.night), tile.night));
  if (!tile.night) return;
  castLight(tile, { x: x + 38, y: foot - 19, radiusX: 24, radiusY: 13, strength: 0.6 });
}

export function smallLighthouseRock(tile: Tile, x: number, foot: number): void {
  inTheSea(tile, x, foot, 0.4);
  const picture = sprite(SMALL_LIGHTHOUSE, beachPalette(tile.night));
  tile.draw(x + 11, foot - 19, nightCoat(picture, tile.night));
}

const BEAM = [0xfffce8, 0xfff4bc, 0xe4e0bc, 0xb4c4c0, 0x84a4b8, 0x5c84ac, 0x40689c].map(glow);

/** Light that leaves the middle of a picture for the left, and fades with distance and at its sides. */
function wedge(length: number, reach: number, spread: number): Pixels {
  const picture = new Pixels(length * 2 + 1, spread * 2 + 1);
  for (let out = 2; out < reach; out++) {
    const [share, half] = [out / reach, 1.5 + (out / reach) * (spread - 1)];
    const tip = Math.min(1, Math.sqrt((1 - share) * 5));
    for (let tone = BEAM.length - 1; tone >= 0; tone--) {
      const spare = tone + 1 - share * (BEAM.length - 0.6);
      if (spare <= 0) break;
      const width = Math.floor(half * Math.min(tip, 0.25 + spare * 0.62));
      picture.rect(length - out, spread - width, 1, width * 2 + 1, BEAM[tone]!);
    }
  }
  return picture;
}

/** The beam of a lamp at `x`, `y`, which shortens as it swings toward the eye or away. */
export function beam(x: number, y: number, length: number): Mover {
  const spread = Math.round(length / 8);
  return {
    x: x - length,
    y: y - spread,
    frameMs: 380,
    opacity: 0.88,
    frames: (night) => {
      if (!night) return [];
      const [long, short] = [wedge(length, length, spread), wedge(length, length * 0.45, spread)];
      const [longBack, shortBack] = [long.mirrored(), short.mirrored()];
      return [longBack, shortBack, short, long, long, short, shortBack, longBack];
    },
  };
}
