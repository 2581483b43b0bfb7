import { between, seededRandom, type Random } from '@core/random';
import type { Season } from '@core/seasons';
import type { Ramp } from '../../pixels/colour';
import type { Palette } from '../../pixels/Pixels';
import { boughs } from '../terrain/broadleaves';
import { glass } from '../terrain/lights';
import { isWinter } from '../terrain/seasonal';
import { BARK } from '../terrain/trees';
import type { Tile } from '../Tile';

const CANOPY: Ramp = { light: 0xaccb58, base: 0x74a344, shade: 0x4a7c42, deep: 0x2f563e };
/** Spring covers the branches in lilac flowers before the leaves come. */
const CANOPIES: Record<Season, Ramp> = {
  spring: { light: 0xe4c8ff, base: 0xb494ec, shade: 0x8468c4, deep: 0x54488c },
  summer: CANOPY,
  autumn: { light: 0xe8b84c, base: 0xb89440, shade: 0x7c703c, deep: 0x504c38 },
  winter: { light: 0xc8b894, base: 0xa09478, shade: 0x787060, deep: 0x544c48 },
};

export const canopyOf = (tile: Tile): Ramp => CANOPIES[tile.season];

export const campPalette = (night: boolean): Palette => ({
  L: 0xfff0cc,
  b: 0xe6cf9f,
  s: 0xb8a07c,
  k: BARK.deep,
  r: 0xc8503c,
  o: BARK.base,
  ...glass(night),
  ...(night ? {} : { g: BARK.shade, G: BARK.deep }),
});

export const TENT = `
  .............krrr..................
  .............krr...................
  .............k.....................
  .............kLLLLLLLLLLLLLLk......
  ............LLbbbbbbbbbbbbbbbs.....
  ...........LLsLbbbbbsbbbbbsbbbs....
  ..........LLsssLbbbbbsbbbbbsbbbs...
  .........LLsbkbsLbbbbbsbbbbbsbbbs..
  .......LLLsbbgbbsLLbbbbsbbbbbsbbbs.
  .....LLLssbbgGgbbssLLbbbsbbbbbsbbbs
  ...LLLssbbbLgGgLbbbssLLbbbbbbbbbbbs
  ..rrLrrbbbLggGggLbbbbrrLrrLrrLrrLrr
  ..k.sbbbbbLgGGGgLbbbbbskssssssssss.
  ..k.sbbbbLggGGGggLbbbbskssggsssggs.
  ..k.sbbbLgggGGGgggLbbbskssggsssggs.
  ..k.sbbrrgggGGGgggrrbbskssssssssss.
  ..k.sbbbLgggggggggLbbbskssssssssss.
  ..k.sbbbLgggggggggLbbbskssssssssss.
  ooooooooooooooooooooooooooooooooooo
  .kk........kkkkk......kk........kk.`;

export const SMALL_TENT = `
  .....kr........
  .....LLLLLLL...
  ....LgLbbbbbs..
  ...LbgbLbbbbbs.
  ..LbgGgbLbbbbbs
  .rrbgGgbrrrrrrr
  ..bgGGGgbsssss.
  ..bgggggbsssss.`;

/** A thin, flat shelf of leaves. */
function shelf(tile: Tile, random: Random, x: number, y: number, reach: number, tones: Ramp): void {
  const depth = Math.max(reach > 8 ? 2 : 1, Math.round(reach / 7));
  tile.oval(x, y + 1, reach, depth - 1, tones.deep).oval(x, y, reach, depth - 1, tones.shade);
  for (let offset = reach - depth * 2; offset >= depth - reach; offset -= between(random, 3, 5)) {
    const top = y - Math.round((1 - (offset / reach) ** 2) * depth) + between(random, 0, 1);
    tile.oval(x + offset, top, depth + 2, depth >> 1, tones.base);
    if (depth > 2)
      tile
        .rect(x + offset - 1, top + depth - 1, 3, 1, tones.base)
        .dot(x + offset, y + depth + 1, tones.deep);
    tile.rect(
      x + offset - depth - 1,
      top - (depth >> 1) - (depth > 1 ? 1 : 0),
      depth * 2,
      depth > 2 ? 2 : 1,
      tones.light,
    );
  }
}

export function acacia(
  tile: Tile,
  random: Random,
  x: number,
  foot: number,
  height: number,
  tones: Ramp,
): void {
  const girth = Math.ceil(height / 14);
  const fork = foot - Math.round(height * 0.42);
  const [shade, lit] = height > 14 ? [BARK.shade, BARK.base] : [tones.deep, tones.deep];
  const scaled = (share: number): number => Math.round(height * share);
  for (let strand = 0; strand < girth; strand++) {
    tile.line(x + strand - 1, foot, x + strand + 1, fork, strand || girth < 2 ? shade : lit);
    for (const [lean, rise] of [
      [-0.36, 0.76],
      [-0.08, 0.92],
      [0.22, 0.9],
      [0.42, 0.7],
    ] as const) {
      if (strand <= girth / 3)
        tile.line(
          x + strand + (lean > 0 ? girth - 1 : 1),
          fork + 1,
          x + strand + scaled(lean),
          foot - scaled(rise),
          shade,
        );
    }
  }
  if (height > 14) {
    shelf(tile, random, x + scaled(0.42), foot - scaled(0.72), scaled(0.24), tones);
    shelf(tile, random, x - scaled(0.38), foot - scaled(0.78), scaled(0.26), tones);
  }
  shelf(tile, random, x + 1, foot - scaled(0.92), scaled(height > 14 ? 0.5 : 0.7), tones);
}

export function baobab(tile: Tile, x: number, foot: number, height: number): void {
  const [trunk, girth] = [Math.round(height * 0.68), height / 7];
  for (const [lean, rise] of [
    [-0.36, 0.8],
    [0.38, 0.82],
    [-0.18, 0.95],
    [0.14, 0.98],
  ] as const) {
    const [tipX, tipY] = [x + Math.round(height * lean), foot - Math.round(height * rise)];
    for (let strand = 0; strand < girth / 2; strand++) {
      tile.line(
        x + Math.round(lean * girth * 1.5) + strand - 1,
        foot - trunk + 2,
        tipX + (strand >> 1),
        tipY,
        strand ? BARK.base : BARK.light,
      );
    }
    const reach = Math.round(height / 5);
    if (isWinter(tile)) boughs(tile, tipX, tipY - (reach >> 2), reach, reach >> 1, false);
    else shelf(tile, seededRandom(tipX), tipX, tipY, reach, canopyOf(tile));
  }
  for (let row = 0; row < trunk; row++) {
    const reach = Math.round(girth * (1.1 - (row / trunk) ** 2 * 0.4)) + Math.max(0, 2 - row);
    tile
      .rect(x - reach, foot - row, reach * 2 + 1, 1, BARK.shade)
      .rect(x - reach, foot - row, Math.round(reach * 1.6), 1, BARK.base);
    tile.rect(x - reach + 1, foot - row, Math.round(reach * 0.6) + ((row >> 2) & 1), 1, BARK.light);
    if (row % 9 < 5) tile.dot(x + (Math.floor(row / 9) % 2 ? -1 : 2), foot - row, BARK.shade);
  }
}
