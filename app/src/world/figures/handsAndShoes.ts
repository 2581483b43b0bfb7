import type { Palette } from '../pixels/Pixels';
import { PARTY_HANDS } from './partyHands';
import { PLAY_HANDS } from './playHands';
import { sprite } from './sprite';
import { lettered, LEATHER, TRIM } from './tones';

/** L l wood, B bread, g lettuce, i iron, b a book's cover, T a tennis ball, P ice cream, and TRIM. */
export const PROPS: Palette = {
  ...TRIM,
  ...lettered('LlnN', LEATHER),
  g: 0x66bf4a,
  B: 0xf7dc9c,
  i: 0x8f97ad,
  b: 0x3c6fd0,
  T: 0xd8f03c,
  P: 0xff8fb8,
};

/** The wrist is in column 2. */
export const HANDS = {
  ...PARTY_HANDS,
  ...PLAY_HANDS,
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
  spread: sprite(
    -3,
    `
    ..S
    ..s.SSS
    ..sSs
    ..sssSS
    ..zss
    ...zsSS
  `,
  ),
  sandwich: sprite(
    -4,
    `
    .BBBBBB
    BBBBBBBL
    gggggggg
    .rryyrr
    BBBBBBBL
    .LssLLL
    ..zs
  `,
  ),
  cone: sprite(
    -7,
    `
    ..PPP
    .PwPPP
    .PPPPP
    .wwwwv
    .wwwvv
    .BLBLB
    ..BLB
    ..ssB
    ..zs
  `,
  ),
  finger: sprite(
    0,
    `
    ..ssS
    ..zs
  `,
  ),
  ball: sprite(
    -4,
    `
    .TTT
    TwTTT
    TTwTg
    .TTg
    ..ss
    ..zs
  `,
  ),
  glass: sprite(
    -5,
    `
    ..www
    ..yyw
    ..yyu
    ..yyu
    ...v
    ..ss
    ..zs
  `,
  ),
  mug: sprite(
    -2,
    `
    ..wNNw
    ..wwww
    .swrrw
    .zwwwv
  `,
  ),
  book: sprite(
    -4,
    `
    ww...ww
    bwwvwwb
    bbbebbb
    bybebbb
    sbbebbs
    ..beb
  `,
  ),
  spoon: sprite(
    -2,
    `
    ..L
    ..L
    ..ss
    ..zs
    ...L
    ...L
  `,
  ),
  weight: sprite(
    -2,
    `
    i....i
    i....i
    iissii
    i.zs.i
  `,
  ),
  skewer: sprite(
    -4,
    `
    ......ww
    ......wB
    .....L
    ....L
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

export type Hand = keyof typeof HANDS;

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
