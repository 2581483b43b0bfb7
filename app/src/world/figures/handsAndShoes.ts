import type { Palette } from '../pixels/Pixels';
import { sprite, type Sprite } from './sprite';
import type { Hand } from './stances';
import { lettered, LEATHER, TRIM } from './tones';

/** L l wood, B bread, g lettuce, i iron, and TRIM. */
export const PROPS: Palette = {
  ...TRIM,
  ...lettered('LlnN', LEATHER),
  g: 0x66bf4a,
  B: 0xf7dc9c,
  i: 0x8f97ad,
};

/** The wrist is in column 2. */
export const HANDS: Record<Hand, Sprite> = {
  fist: sprite(
    0,
    `
    ..ss
    ..zs
  `,
  ),
  open: sprite(
    -2,
    `
    ..SSs
    ..sSs
    .sssz
    ..zz
  `,
  ),
  peace: sprite(
    -3,
    `
    .S.S
    .s.s
    .s.s
    .sssz
    ..ss
  `,
  ),
  sandwich: sprite(
    -3,
    `
    .BBBBL
    grgrgg
    .BBBBL
    ..ss
    ..zs
  `,
  ),
  malletUp: sprite(
    -7,
    `
    .vwvvv
    .ivvvi
    .iiiii
    ...L
    ...L
    ...L
    ...l
    ..ss
    ..zs
  `,
  ),
  malletDown: sprite(
    -2,
    `
    .......vwv
    .......vvi
    ..sslLLvvi
    ..zs...vvi
    .......iii
  `,
  ),
};

/** The ankle is in columns 0 to 2. */
export const SHOES = {
  flat: sprite(
    0,
    `
    aaA
    naaA
  `,
  ),
  toeUp: sprite(
    -2,
    `
    ..A
    .Aa
    .aa
    .nn
  `,
  ),
  toeDown: sprite(
    0,
    `
    aa
    naA
    na
  `,
  ),
};
