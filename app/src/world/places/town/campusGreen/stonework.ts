// The campus's materials, and the windows and creeper that its halls share.
import type { Season } from '@core/seasons';
import { glow, mix, type Ramp } from '../../../pixels/colour';
import type { Palette } from '../../../pixels/Pixels';
import { rowsOf, stand } from '../../terrain/drawing';
import { LAMP_CORE } from '../../terrain/lights';
import { isWinter, SNOW } from '../../terrain/seasonal';
import type { Tile } from '../../Tile';
import { AMBER } from '../lighting';

export const BRICK: Ramp = { light: 0xe89060, base: 0xc46048, shade: 0x944448, deep: 0x5c2c44 };
export const LIMESTONE: Ramp = { light: 0xfff2d0, base: 0xecd0a0, shade: 0xbc9c8c, deep: 0x806c80 };
export const SLATE: Ramp = { light: 0x8898c0, base: 0x5c6c9c, shade: 0x485484, deep: 0x303460 };
export const COPPER: Ramp = { light: 0xa8e8c0, base: 0x58b89c, shade: 0x38888c, deep: 0x285c70 };
export const PATH: Ramp = { light: 0xf4d8b4, base: 0xe4bc9c, shade: 0xc49c8c, deep: 0x84586c };
export const MAROON = 0xa02848;
export const GILT = 0xffc83c;
/** Too soft to bloom, so the stone between the panes stays dark. */
const CANDLELIGHT = glow(0xeec060);
/** The row below the halls' lowest. */
export const HALL_FOOT = 73;

/** `l`, `s`, `S` and `D` are stone from light to deep; `d`, `G` and `g` are glass. */
export const joinery = (isLit: boolean): Palette => ({
  l: LIMESTONE.light,
  s: LIMESTONE.base,
  S: LIMESTONE.shade,
  D: LIMESTONE.deep,
  L: COPPER.light,
  c: COPPER.base,
  C: COPPER.shade,
  y: GILT,
  k: 0x302848,
  ...(isLit
    ? { d: AMBER, G: LAMP_CORE, g: CANDLELIGHT, p: glow(0x703838) }
    : { d: 0x28345c, G: 0x90c0e4, g: 0x446498, p: 0x446498 }),
});

const WINDOWS = {
  lancet: '.sll. Sdddl SGggl Sgggl Ssssl Sgggl Sgggl sllll',
  study: '.sll. Sdddl SGggl Sgpgl Sgpgl Spppl Spppl sllll',
  bay: `
    .llllllllllll.
    SSssssssssslll
    DDSSSSSSSSSSss
    SSddsddddsddll
    SSGgsGGggsGgll
    SSggsGgggsggll
    SSggsggggsggll
    SSggsggggsggll
    SSggsggggsggll
    SSssssssssssll
    DSSSSSSSSSSSss
    SSssssssssssll
    SSddsddddsddll
    SSGgsGGggsGgll
    SSggsGgggsggll
    SSggsggggsggll
    SSggsggggsggll
    SSggsggggsggll
    SSllllllllllll
    DDSSSSSSSSSSss`,
} as const;

export function casement(
  tile: Tile,
  x: number,
  y: number,
  kind: keyof typeof WINDOWS,
  isHome = true,
): void {
  const rows = rowsOf(WINDOWS[kind]);
  const isLit = tile.night && isHome;
  const bars = { s: glow(0x704450), S: glow(0x503450), D: glow(0x382848), l: glow(0x8c5c5c) };
  tile.stamp(x, y, rows, { ...joinery(isLit), ...(isLit ? bars : undefined) });
}

export function brickwork(tile: Tile, x: number, top: number, width: number, foot: number): void {
  const [pale, dark] = [mix(BRICK.base, BRICK.light, 0.3), mix(BRICK.base, BRICK.shade, 0.3)];
  tile.rect(x, top, width, foot - top, BRICK.base);
  for (let y = top + 1; y < foot; y += 3)
    for (let column = (y * 4) % 11; column < width - 3; column += 11)
      tile.rect(x + column, y, 3, 1, (y + column) % 3 ? dark : pale);
  tile.rect(x, foot - 2, width, 2, LIMESTONE.shade).rect(x, foot - 3, width, 1, LIMESTONE.base);
}

/** The stone piers at both corners of a wall. */
export function corners(tile: Tile, x: number, top: number, width: number, foot: number): void {
  const height = foot - top - 3;
  tile.rect(x, top, 2, height, LIMESTONE.base).rect(x, top, 1, height, LIMESTONE.shade);
  tile.rect(x + width - 2, top, 2, height, LIMESTONE.light);
  tile.rect(x + width - 3, top, 1, height, BRICK.shade);
}

export function stringCourse(tile: Tile, x: number, y: number, width: number): void {
  tile.rect(x, y, width, 1, isWinter(tile) ? SNOW.light : LIMESTONE.light);
  tile.rect(x, y + 1, width, 1, LIMESTONE.shade);
}

const CREEPER: Record<Season, Palette> = {
  spring: { l: 0xe0c8ff, b: 0xb090e8, s: 0x5c9858 },
  summer: { l: 0x9cd060, b: 0x54a04c, s: 0x2c6c48 },
  autumn: { l: 0xffc048, b: 0xe88030, s: 0x8c3038 },
  winter: { l: SNOW.light, b: 0x3c7058, s: 0x244c48 },
};

const VINE = `
  .......llb.lb..
  ...lb.lbbbsbbs.
  ..lbbsbbsbbbbss
  lb.bss.sbbllbs.
  bs..s...sbbbbss
  .s......s.sbss.
  ..........lbs..
  .........lbbbs.
  ..........bbs..
  ...........ss..
  ..........ls...
  .........lbbs..
  ........lbbbss.
  .........bsbs..
  ...........slb.
  ..........lbbbs
  ...........bbss
  ..........lbss.
  .........lbbs..
  ........lbbbsb.
  .........bbsbbs
  ........lbsbbss
  .......lbbbbss.
  .......bbbsssss`;

/** Wisteria in spring, then ivy: it climbs a corner, and spreads along the eaves. */
export function creeper(tile: Tile, x: number): void {
  stand(tile, x - 11, HALL_FOOT - 4, VINE, CREEPER[tile.season]);
}
