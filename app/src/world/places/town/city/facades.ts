// What the high street's buildings have in common: walls, cornices, windows and shopfronts.
import type { Season } from '@core/seasons';
import { glow, mix, type Colour, type Ramp } from '../../../pixels/colour';
import type { Palette } from '../../../pixels/Pixels';
import { shade } from '../../terrain/daylight';
import { rowsOf } from '../../terrain/drawing';
import { spillOfLight } from '../../terrain/lampLight';
import { LAMP, LAMP_CORE } from '../../terrain/lights';
import { isWinter, SNOW } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { AMBER } from '../lighting';
import { IRON } from '../street';

/** The row below the buildings' lowest. */
export const STREET_LEVEL = 77;

export const CREAM: Ramp = { light: 0xfff6e0, base: 0xf0dcbc, shade: 0xc8ac9c, deep: 0x8c7484 };
export const BRICK: Ramp = { light: 0xe08860, base: 0xbc5c48, shade: 0x964444, deep: 0x602c40 };
export const OCHRE: Ramp = { light: 0xffd890, base: 0xeeb468, shade: 0xcc8c58, deep: 0x8c5850 };
export const TEAL: Ramp = { light: 0x78c4b0, base: 0x3c9490, shade: 0x2a6c78, deep: 0x1e4458 };
export const RED: Ramp = { light: 0xf87860, base: 0xd8404c, shade: 0xa42c48, deep: 0x641c40 };
export const SLATE: Ramp = { light: 0x8c9cc4, base: 0x5c6c9c, shade: 0x465080, deep: 0x303460 };
export const LILAC: Ramp = { light: 0xd8b8d8, base: 0xac88b8, shade: 0x846498, deep: 0x584070 };
export const BRASS = 0xffc850;

export function frontage(tile: Tile, x: number, top: number, width: number, tones: Ramp): void {
  const height = STREET_LEVEL - top;
  const [pale, dark] = [mix(tones.base, tones.light, 0.45), mix(tones.base, tones.shade, 0.55)];
  tile.rect(x, top, width, height, tones.base);
  for (let row = 5; row < height - 16; row += 2)
    for (let column = (row * 7) % 13; column < width - 3; column += 13)
      tile.rect(x + column, top + row, 3, 1, (row + column) % 3 ? dark : pale);
  tile.rect(x, top, 1, height, tones.shade).rect(x + width - 1, top, 1, height, tones.light);
}

export function cornice(tile: Tile, x: number, y: number, width: number, tones = CREAM): void {
  shade(tile, x, y + 2, width, 3);
  tile.rect(x - 2, y, width + 4, 1, isWinter(tile) ? SNOW.light : tones.light);
  tile.rect(x - 1, y + 1, width + 2, 1, tones.base).rect(x, y + 2, width, 1, tones.deep);
  for (let column = 1; column < width; column += 4) tile.rect(x + column, y + 2, 2, 1, tones.shade);
}

/** `G` is the top of a pane, `c` a curtain, and `p` whoever or whatever is at the window. */
const ROOMS = {
  bare: 'dddd GGgg Gggg ffff gggG ggGg gggg',
  curtained: 'dddd cGgc cGgc ffff cggc cggc gggg',
  blind: 'dddd cccc cccc ffff Gggg gggg gggg',
  cat: 'dddd GGgg pgpg pppg pppg gppp gppp',
} as const;
export type Room = keyof typeof ROOMS;

const WINDOW_BOXES: Record<Season, readonly [leaf: Colour, bloom: Colour]> = {
  spring: [0x78c058, 0xffb4d4],
  summer: [0x48a04c, 0xff5050],
  autumn: [0xb87c34, 0xffb030],
  winter: [SNOW.base, SNOW.light],
};

function roomColours(isLit: boolean): Palette {
  return isLit
    ? { d: AMBER, G: LAMP_CORE, g: LAMP, c: glow(0xe87848), f: glow(0x804038), p: glow(0x502838) }
    : { d: 0x28345c, G: 0x98c8e8, g: 0x4870a4, c: 0xf8e8d8, f: CREAM.base, p: 0xf09838 };
}

interface Sash {
  room: Room;
  /** Whether its lamp is on by night. */
  isHome: boolean;
  hasBox?: boolean;
  shutters?: Ramp;
}

/** A window 6 wide and 9 high. */
export function sash(tile: Tile, x: number, y: number, spec: Sash): void {
  const isLit = tile.night && spec.isHome;
  shade(tile, x - 2, y + 9, 7);
  tile.rect(x, y, 6, 8, CREAM.base).rect(x - 1, y, 8, 1, CREAM.light);

  tile
    .stamp(x + 1, y + 1, rowsOf(ROOMS[spec.room]), roomColours(isLit))
    .rect(x - 1, y + 8, 8, 1, CREAM.light);
  if (spec.shutters)
    for (const left of [x - 2, x + 6])
      tile.rect(left, y + 1, 2, 7, spec.shutters.base).rect(left, y + 4, 2, 1, spec.shutters.shade);
  const [g, r] = WINDOW_BOXES[tile.season];
  if (spec.hasBox)
    tile.stamp(x - 1, y + 6, ['.r...r..', 'grgrggrg', 'ggggrggg', '.kgkkkg.'], { g, r, k: IRON });
  else if (isWinter(tile)) tile.rect(x - 1, y + 7, 8, 2, SNOW.light);
}

/** The colours of shop windows and their goods. `g` is the room behind them. */
export function shopColours(night: boolean): Palette {
  const lit = (colour: Colour): Colour => (night ? glow(colour) : colour);
  return {
    g: night ? glow(0xe89850) : 0x584058,
    G: night ? LAMP : 0x7c5c68,
    L: night ? glow(0xffffff) : 0xffe090,
    n: night ? glow(0x804030) : 0xa86840,
    k: lit(0x402838),
    r: lit(0xe4503c),
    b: lit(0x4890d0),
    t: lit(0x48b090),
    y: night ? glow(0xffd070) : 0xf0a848,
    w: lit(0xfff4e0),
    p: lit(0xf898b0),
    s: lit(0xf0b890),
  };
}

/** A painted front 19 high, with `display` in its window and a door on the right. */
export function shop(tile: Tile, x: number, width: number, paint: Ramp, display: string): void {
  const top = STREET_LEVEL - 19;
  const [colours, door] = [shopColours(tile.night), x + width - 9];
  tile.rect(x, top, width, 19, paint.shade).rect(x, top, width, 1, paint.light);
  tile.rect(x + width - 1, top, 1, 19, paint.base).rect(x, top + 18, width, 1, paint.deep);
  tile.stamp(x + 2, top + 6, rowsOf(display), colours);
  tile.rect(x + 2, top + 15, width - 13, 1, paint.light);
  tile.rect(door, top + 5, 7, 13, paint.deep).rect(door + 1, top + 6, 5, 12, paint.base);
  tile.rect(door + 2, top + 7, 3, 6, colours.G!).dot(door + 1, top + 13, BRASS);
}

/** For night only: what a shop's window throws on its own wall and on the street. */
export function shopLight(tile: Tile, x: number, width: number): void {
  spillOfLight(tile, {
    x: x + 4,
    width: width - 17,
    sill: STREET_LEVEL,
    rows: [STREET_LEVEL, STREET_LEVEL + 7],
    barred: true,
  });
}
