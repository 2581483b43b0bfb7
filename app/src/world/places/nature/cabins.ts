import type { Colour, Ramp } from '../../pixels/colour';
import type { Palette } from '../../pixels/Pixels';
import { stand } from '../terrain/drawing';
import { STONE } from '../terrain/ground';
import { glass } from '../terrain/lights';
import { roofing } from '../terrain/seasonal';
import type { Tile } from '../Tile';

export const TIMBER: Ramp = { light: 0xe3a862, base: 0xbd7c43, shade: 0x8a5236, deep: 0x4d2c2b };
export const RED_ROOF: Ramp = { light: 0xf58a62, base: 0xd9553f, shade: 0xa83a3c, deep: 0x6b2635 };

export const housePalette = (night: boolean, roof: Ramp = RED_ROOF): Palette => ({
  L: TIMBER.light,
  b: TIMBER.base,
  s: TIMBER.shade,
  k: TIMBER.deep,
  R: roof.light,
  r: roof.base,
  q: roof.shade,
  Q: roof.deep,
  S: STONE.base,
  T: STONE.shade,
  w: 0xfff3dc,
  t: 0x2f7f78,
  p: 0xff8fab,
  v: 0x4f9c48,
  ...glass(night),
});

export const SHUTTERED_WINDOW = `
  ..kkkkkkkkk..
  ttkGGgwGggktt
  ttkGggwgggktt
  ttkwwwwwwwktt
  ttkgggwgggktt
  ttkgggwgggktt
  ..pvpwvpvwp..
  ..vkvkkvkkv..
  ...sssssss...`;

const DOOR = `
  .kkkkkkk.
  kkrrrrrkk
  krkkkkkqk
  krkGGgkqk
  krkGggkqk
  krkkkkkqk
  krrqrrqqk
  krrqrrqqk
  krrqrrwqk
  krrqrrqqk
  krrqrrqqk
  krrqrrqqk
  kqqqqqqqk`;

const ATTIC_WINDOW = `
  ..kkk..
  .kGwgk.
  kGGwggk
  kwwwwwk
  kggwggk
  kkkkkkk`;

export const SMALL_CABIN = `
  ...............ST....
  ......QQQQQQQQQSTQ...
  .....QRQRRRRRRRSTRQ..
  ....QRkRQrrrrrrrrrrQ.
  ...QRkbkRQrqrrqrrqrQ.
  ..QRkbgbkRQrrrrrrrrrQ
  .QRkbbbbbkRQqqqqqqqqQ
  QQkLLLLLLLkQQQQQQQQQQ
  ..kbbkkkbbkssssssssk.
  ..kLLkrkLLkbGgbbGgbk.
  ..kbbkrkbbksggssggsk.
  ..kLLkrkLLkbbbbbbbbk.
  ..TSSkkkSSTTTTTTTTTT.`;

export const SMALL_A_FRAME = `
  ......Q......
  .....QRQ.....
  .....RkrQ....
  ....QRbrQ....
  ....RkgkrQ...
  ...QRGggrQ...
  ...RkGggkrQ..
  ..QRLLLLLrQ..
  ..RkbbbbbkrQ.
  .QRGgbkbGgrQ.
  .RkggbkbggkrQ
  QRbbbbkbbbbrQ
  LLLLLLLLLLLLL`;

const logTone = (row: number): Colour => [TIMBER.light, TIMBER.base, TIMBER.shade][row % 3]!;

export function logWall(tile: Tile, x: number, top: number, width: number, height: number): void {
  for (let row = 0; row < height; row++) tile.rect(x, top + row, width, 1, logTone(row));
  for (const end of [x - 1, x + width - 2]) {
    for (let row = 0; row + 2 < height; row += 3) {
      tile.stamp(end, top + row, ['kLL', 'kLb', '.kk'], {
        L: 0xf5d49a,
        b: TIMBER.light,
        k: TIMBER.deep,
      });
    }
  }
}

/** A log gable under a thick roof edge, widening by `pitch` columns a row. */
export function gable(
  tile: Tile,
  x: number,
  top: number,
  rows: number,
  pitch: number,
  roof: Ramp,
): void {
  const edge = Math.ceil(pitch * 2) + 2;
  for (let row = 0; row < rows; row++) {
    const reach = Math.round(row * pitch) + 1;
    const span = (inset: number, left: Colour, right: Colour): void => {
      const half = reach - inset;
      if (half >= 0)
        tile.rect(x - half, top + row, half + 1, 1, left).rect(x + 1, top + row, half, 1, right);
    };
    span(0, roof.deep, roof.deep);
    if (row > 0) span(Math.ceil(pitch), roof.light, roof.base);
    span(edge - 1, roof.base, roof.shade);
    span(edge, TIMBER.deep, TIMBER.deep);
    span(edge + 1, TIMBER.shade, TIMBER.shade);
    span(edge + 3, logTone(row), logTone(row));
  }
}

export function chimney(tile: Tile, x: number, top: number, height: number): void {
  tile.rect(x, top, 6, height, STONE.base).rect(x + 4, top, 2, height, STONE.shade);
  for (let row = 3; row < height; row += 2) {
    tile.rect(x + (row % 4 === 1 ? 0 : 2), top + row, 2, 1, row % 3 ? STONE.shade : STONE.light);
  }
  tile.rect(x - 1, top, 8, 1, STONE.light).rect(x - 1, top + 1, 8, 1, STONE.deep);
}

/** 62 wide and 44 high to the top of its chimney, which is 46 from the left. */
export function logCabin(tile: Tile, night: boolean, x: number, foot: number): void {
  const palette = housePalette(night);
  const eaves = foot - 20;
  const roof = roofing(tile, RED_ROOF);
  logWall(tile, x + 3, eaves, 55, 18);
  tile.rect(x + 2, foot - 2, 57, 3, STONE.shade);
  for (let stone = 2; stone < 56; stone += 5) tile.rect(x + stone, foot - 2, 4, 2, STONE.base);
  for (let row = 0; row < 16; row++) {
    const [y, width] = [eaves - 16 + row, 33 + Math.round(row * 0.7)];
    tile.rect(x + 18, y, width, 1, row % 3 === 1 ? roof.light : roof.base);
    if (row % 3 === 0) tile.rect(x + 18, y, width, 1, row % 15 ? roof.shade : roof.deep);
    else
      for (let gap = row % 6 > 2 ? 2 : 0; gap < width; gap += 5)
        tile.dot(x + 18 + gap, y, roof.shade);
    tile.dot(x + 18 + width, y, roof.deep);
  }
  tile.rect(x + 3, eaves, 55, 1, TIMBER.shade).rect(x + 34, eaves, 24, 2, TIMBER.deep);
  chimney(tile, x + 43, foot - 44, 14);
  gable(tile, x + 18, eaves - 19, 20, 1, roof);
  stand(tile, x + 15, eaves - 3, ATTIC_WINDOW, palette);
  stand(tile, x + 6, foot - 6, SHUTTERED_WINDOW, palette);
  stand(tile, x + 22, foot - 2, DOOR, palette);
  stand(tile, x + 39, foot - 6, SHUTTERED_WINDOW, palette);
  tile.rect(x + 20, foot - 1, 13, 1, TIMBER.light).rect(x + 20, foot, 13, 1, TIMBER.shade);
}

const TEAL_ROOF: Ramp = { light: 0x5fb5a5, base: 0x2f7f78, shade: 0x24606a, deep: 0x1b3a4a };

/** A glass-fronted boathouse on a deck, centred on `x`. */
export function aFrame(tile: Tile, night: boolean, x: number, foot: number): void {
  const { g, G } = glass(night);
  gable(tile, x, foot - 38, 38, 0.5, roofing(tile, TEAL_ROOF));
  for (let row = 0; row < 11; row++) {
    const reach = 1 + (row >> 1);
    tile
      .rect(x - reach, foot - 27 + row, reach * 2 + 1, 1, g)
      .rect(x - reach, foot - 27 + row, 2, 1, G);
  }
  tile.rect(x, foot - 27, 1, 11, TIMBER.deep).rect(x - 7, foot - 16, 15, 1, TIMBER.deep);
  tile.rect(x - 9, foot - 12, 19, 12, TIMBER.deep);
  for (const left of [-8, -2, 4]) {
    tile.rect(x + left, foot - 11, 5, 10, g).line(x + left, foot - 7, x + left + 3, foot - 10, G);
  }
}
