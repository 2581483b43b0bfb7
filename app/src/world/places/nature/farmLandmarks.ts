import type { Palette } from '../../pixels/Pixels';
import type { Mover } from '../place';
import { paintFrames, stand } from '../terrain/drawing';
import { GRASS } from '../terrain/ground';
import { glass } from '../terrain/lights';
import { isWinter, SNOW } from '../terrain/seasonal';
import { BARK } from '../terrain/trees';
import type { Tile } from '../Tile';

const PAINT = { light: 0xe8604c, base: 0xcc4440, shade: 0x9c2f3c };
const WHITEWASH = { light: 0xfffaf0, base: 0xe3dcd6, shade: 0xb0aec0 };
const SLATE = { light: 0x8a90ac, base: 0x5c6184 };
const STRAW = { light: 0xffe27a, base: 0xeabc4c, shade: 0xbf8a3c };

export const farmPalette = (night: boolean): Palette => ({
  R: PAINT.light,
  r: PAINT.base,
  q: PAINT.shade,
  w: WHITEWASH.light,
  m: WHITEWASH.base,
  n: WHITEWASH.shade,
  S: SLATE.light,
  s: SLATE.base,
  Y: STRAW.light,
  y: STRAW.base,
  h: STRAW.shade,
  o: BARK.base,
  k: BARK.deep,
  v: GRASS.shade,
  u: GRASS.deep,
  p: 0xff8fab,
  B: 0x3a7fd0,
  ...glass(night),
});

const BARN_DOORS = `
  sssssssssssssssssssssss
  .wwwwwwwwwwwwwwwwwwwww.
  .wwqqqqwkgggggkwqqqqww.
  .wqwrrwwkgggggkwwrrwqw.
  .wrwrrwwkgggggkwwrrwrw.
  .wrrwwrwkgggggkwrwwrrw.
  .wrrwwrwkgggggkwrwwrrw.
  .wrwrrwwkgggggkwwrrwrw.
  .wwrrrrwkgggggkwrrrrww.
  .wwwwwwwkgggggkwwwwwww.
  .wqqqqqwkgggYYkwqqqqqw.
  .wrqrqrwkggYyykwrqrqrw.
  .wrqrqrwkYYyyhkwrqrqrw.
  .wrqrqrwYyyhyyhwrqrqrw.
  .wwwwwwwyyhyyhhwwwwwww.`;

const HAYLOFT = `
  wwwwwwwww
  wkkkkkkkw
  wkgggggkw
  wkgggggkw
  wkgYYggkw
  wYYyyYyhw
  wwyhwwyww`;

const BARN_WINDOW = `
  wwwwwww
  wGgwggw
  wggwggw
  wwwwwww
  wggwggw
  wwwwwww`;

const WEATHERCOCK = `
  .k...k.
  kk..kkk
  .kkkkk.
  ..kkk..
  ...k...
  kkkkkkk
  ...k...`;

/** A gambrel-roofed barn, 47 wide and 40 high, centred on `x`. */
export function barn(tile: Tile, night: boolean, x: number, foot: number): void {
  const palette = farmPalette(night);
  const inside = night ? palette : { ...palette, g: BARK.deep };
  const top = foot - 40;
  const roofAt = (column: number): number => {
    const out = Math.abs(column);
    return top + (out <= 15 ? out >> 1 : 7 + Math.round((out - 15) * 1.5));
  };
  for (let column = -24; column <= 24; column++) {
    const y = roofAt(column);
    const thick = Math.abs(column) > 15 ? 3 : 2;
    if (Math.abs(column) <= 22) {
      const plank = (column + 24) % 4;
      tile.rect(
        x + column,
        y,
        1,
        foot - y + 1,
        Math.abs(column) === 22
          ? WHITEWASH.light
          : plank === 0
            ? PAINT.shade
            : plank === 1
              ? PAINT.light
              : PAINT.base,
      );
      tile.rect(x + column, y + thick + 1, 1, 3, PAINT.shade);
    }
    if (isWinter(tile))
      tile.rect(x + column, y - thick, 1, thick, column < 0 ? SNOW.light : SNOW.base);
    tile
      .rect(x + column, y, 1, thick, column < 0 ? SLATE.light : SLATE.base)
      .rect(x + column, y + thick, 1, thick - 1, WHITEWASH.light);
  }
  tile.rect(x - 21, foot - 18, 43, 1, WHITEWASH.light).rect(x - 22, foot, 45, 1, WHITEWASH.shade);
  stand(tile, x - 11, foot, BARN_DOORS, inside);
  stand(tile, x - 4, foot - 23, HAYLOFT, inside);
  for (const left of [-20, 14]) stand(tile, x + left, foot - 8, BARN_WINDOW, palette);
  stand(tile, x - 3, top - 1, WEATHERCOCK, palette);
}

export function silo(tile: Tile, x: number, foot: number, height: number): void {
  const radius = Math.round(height / 6);
  const top = foot - height + radius;
  tile
    .oval(x, top, radius, radius, SLATE.base)
    .oval(x - 1, top, radius - 1, radius - 1, SLATE.light);
  tile.rect(x - radius, top, radius * 2 + 1, foot - top + 1, WHITEWASH.shade);
  tile
    .rect(x - radius, top + 1, Math.round(radius * 1.5), foot - top, WHITEWASH.base)
    .rect(x - radius + 1, top + 1, radius >> 1, foot - top, WHITEWASH.light);
  for (let y = top + 5; y < foot; y += 5)
    tile
      .rect(x - radius, y, radius * 2 + 1, 1, WHITEWASH.shade)
      .rect(x + (radius >> 1), y, (radius >> 1) + 2, 1, SLATE.light);
}

export const COTTAGE = `
  .........................qqqq.......
  ..........................Rr........
  .......hhhhhhhhhhhhhhhhhhhRrh.......
  ......hYhYYhYYhYYhYYhYYhYYRrhh......
  .....hYYYhhYhhYhhYhhYhhYhhyhyhh.....
  .....YYYYYYYYYYYYYYYYYYyyyyyyyh.....
  ....YYYyYYYYYYYYhhhhYYYYyYyyyyhh....
  ....YYyYYYyYYYYhYYYYhYYyyyyyhyyh....
  ...YYYyYYyYYYYhYkkkkYhYyyhyyyhyhh...
  ...YYyYYYyYYYhYkGgwgkyhyyyhyyhyyh...
  ..YYYYYyYYYyYhYkggwgkyhyyyhyyyyyhh..
  ..YyYYyYYyYyyyykkkkkkyyyyyyyhyyhyh..
  .YyyYyyyyyyyyyyyyyyyyyyyhyyyhyyyhhh.
  .yyyyyhyyyhyyyhyyyhyyyhyyyhyyyhyyhh.
  .hhhhhhhhhhhhhhhhhhhhhhhhhhhhhhhhhh.
  ...onnnnnnnnnonnnnnnnnonnnnnnnnno...
  ...owwwwwwwwwowvpvuvwwowwwwwwwmmo...
  ...owkkkkkkkwopvkkkkpvowkkkkkkkmo...
  ...owkGgwggkwovkBBBBkuowkGgwggkmo...
  ...owkggwggkwoukBGgBkpowkggwggkmo...
  ...owkwwwwwkwopkBggBkvowkwwwwwkmo...
  ...owkggwggkwovkBBBBkwowkggwggkmo...
  ...owpvpvvpvwoukBBBYkwowvpvvpvpmo...
  ...owwooooowwovkBBBBkwowwooooommo...
  ..vuwwwwwwwwwowkBBBBkwowwwwwwwmuvv..
  .vvuunnnnnnnnnnkBBBBknnnnnnnnnuuvvu.`;

export const HAY_BALE = `
  ..YYYYYYy..
  .YyhhyYYyy.
  YyhYYhyyyyh
  YhYhYhyyyhh
  YhYyhyyyyhh
  .yhhhyhhhh.
  ..hhhhhhh..`;

export const SCARECROW = `
  .....ooo.....
  ...ooooooo...
  ....YkYky....
  ....YYYyy....
  .....rrr.....
  YyBBBBrBBBByY
  .YBBBBBBBBBY.
  ....BYBBB....
  ....BBBrB....
  ....yhyhy....
  ......o......
  ......o......
  ......o......
  ......o......`;

export const VILLAGE = `
  .........s.............
  .........s.............
  ........Sss............
  ........wgn............
  ..RRr...wwnRRRr...SSs..
  .RRrrq..wwRRrrrq.SSsss.
  .wgwgn..wgnwgwgn.wgwgn.
  .wwwwn..wwnwwwwn.wwwwn.`;

export const SHEEP = `
  .wwww..
  wwwwwkk
  mwwmmk.
  .k..k..`;

export const COW = `
  .m..m.............|..................
  kwwwwk............|..................
  .kwkwwwwkkkwwwww..|.....wwwkkkwwwww..
  .wwwwwwwkkkwwkkwwn|.m.mwwwwkkkwwkkwwn
  ppppmwwwwkwwwkkkwn|kwwwwkwwwkwwwkkkw.
  pkpkmkkwwwwwwwkww.|.kwkwkkwwwwwwwkww.
  ....ykkkwwwwwwwwmk|.wwwwkkkwwwwwwwwm.
  .....wmmmmmmppmwm.|ppppywmmmmmmppmwm.
  .....wn.n....pnwn.|pkpk.wn.n....pnwn.
  .....kk.k.....kkk.|.....kk.k.....kkk.`;

export const TRACTOR = `
  .BBBBB...n..|.BBBBB..n...
  .s.p.s......|.s.p.s...n..
  .s.r.s...k..|.s.r.s...k..
  .BBBBBBBBBBg|.BBBBBBBBBBg
  .kkkBBBBsBsB|.kkkBBBBsBsB
  kkYkkBBBBBB.|kkkykBBBBBB.
  kYyYk...kyk.|kyYkk...kYk.
  .kkk....kkk.|.kkk....kkk.`;

export const SMALL_BARN = `
  ......SSSss......
  ...SSSwwwwwsss...
  ..SwwwrrrrrwwwS..
  .SwrrrrwwwrrrrwS.
  .SwrRrrwgwrrqrws.
  SwrrRrrwwwrrqrrws
  .wrrRrrrrrrrqrrw.
  .wwwwwwwwwwwwwww.
  .wrrrwwwwwwwrrrw.
  .wGgrwqwgwqwrGgw.
  .wggrwqwgwqwrggw.
  .wrrrwqwgwqwrrrw.
  .wrrrwwwywwwrrrw.`;

export const SMALL_COTTAGE = `
  ...........r...
  ...YYYYYYYyry..
  ..YYYyYYyyyyyh.
  .YYyYYyyyyhyyhh
  .hhhhhhhhhhhhhh
  ..wwwwwwwwwwmn.
  ..wGgwwBBwGgmn.
  ..wggwwBBwggmn.
  ..vpvwwBBwvpvn.`;

const SANDSTONE = { light: 0xf0d0a0, base: 0xd8ac80, shade: 0xa8806c };

/** The tower alone, with the hub of its sails at `x`, `hub`. */
export function millTower(
  tile: Tile,
  night: boolean,
  x: number,
  hub: number,
  height: number,
): void {
  const { g } = glass(night);
  const cap = Math.round(height / 7);
  tile.oval(x, hub + 1, cap + 1, cap + 1, PAINT.shade).oval(x - 1, hub, cap, cap - 1, PAINT.base);
  for (let row = cap; row <= height; row++) {
    const reach = cap + Math.round((row - cap) / 7);
    tile.rect(x - reach, hub + row, reach * 2 + 1, 1, SANDSTONE.shade);
    if (row === cap) continue;
    tile
      .rect(x - reach, hub + row, Math.round(reach * 1.6), 1, SANDSTONE.base)
      .rect(x - reach + 1, hub + row, reach - 1, 1, SANDSTONE.light);
    if (row % 3 === 0) tile.rect(x - reach + (row % 5), hub + row, 2, 1, SANDSTONE.shade);
  }
  const size = Math.ceil(cap * 0.7);
  tile
    .rect(x - 1, hub + Math.round(height * 0.42), size, size, g)
    .rect(x - 1, hub + height - cap - 1, size, cap + 2, night ? g : BARK.shade);
  if (height > 20)
    tile.rect(x - cap - 5, hub + Math.round(height * 0.64), cap * 2 + 11, 1, BARK.shade);
}

/** Four sails look the same after a quarter turn, so that is all the loop draws. */
export const sails = (x: number, hub: number, length: number): Mover => ({
  x: x - length - 1,
  y: hub - length - 1,
  frameMs: 240,
  frames: () =>
    paintFrames(6, length * 2 + 3, length * 2 + 3, (frame, step) => {
      const middle = length + 1;
      for (let sail = 0; sail < 4; sail++) {
        const turn = (sail + (step + 3) / 6) * (Math.PI / 2);
        const [cos, sin] = [Math.cos(turn), Math.sin(turn)];
        for (let y = -middle; y <= middle; y++) {
          for (let x = -middle; x <= middle; x++) {
            const [out, aside] = [x * cos + y * sin, y * cos - x * sin];
            if (out < length * 0.26 || out > length || aside < 0 || aside > length / 4) continue;
            const slat = length > 12 && Math.floor(out / 2.5) % 2 === 0;
            frame.dot(middle + x, middle + y, slat ? 0xc08c60 : WHITEWASH.light);
          }
        }
        frame.line(
          middle,
          middle,
          middle + Math.round(cos * length),
          middle + Math.round(sin * length),
          BARK.shade,
        );
      }
      frame.oval(middle, middle, length >> 4, length >> 4, BARK.deep);
    }),
});
