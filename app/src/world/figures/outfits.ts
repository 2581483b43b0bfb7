// A torso is ten columns wide and eight rows tall; a hem may hang lower.
// C c k K the chosen colour from light to deep, P p q Q the trousers, s z the neck,
// w v a cloth that contrasts with the chosen one, and TRIM.
import type { Look } from '@core/looks';
import type { Ramp } from '../pixels/colour';
import { sprite, type Sprite } from './sprite';
import { CLOTH_TONES, DENIM, KHAKI, LEATHER } from './tones';

export type Material = Ramp | 'chosen' | 'contrast';

export interface OutfitArt {
  torso: Sprite;
  /** Lies behind the neck. */
  hood?: boolean;
  sleeves: Material;
  /** The share of an arm or leg that is covered. */
  sleeveLength: number;
  sleeveStripes?: boolean;
  trousers: Material;
  trouserLength: number;
  shoes: Ramp;
  boots?: boolean;
}

const { white: WHITE, charcoal: CHARCOAL, red: RED, green: GREEN } = CLOTH_TONES;
const CASUAL = {
  sleeves: 'chosen',
  sleeveLength: 1,
  trousers: DENIM,
  trouserLength: 1,
  shoes: WHITE,
} as const;

export const OUTFIT_ART: Record<Look['outfit'], OutfitArt> = {
  tee: {
    ...CASUAL,
    sleeveLength: 0.4,
    torso: sprite(
      0,
      `
    .kcczssCc.
    kcccCssCCc
    kccccCCccc
    kccccccCCc
    kcccccckkc
    kkcccccccc
    qppppppppp
    qppppqpppq
  `,
    ),
  },
  hoodie: {
    ...CASUAL,
    hood: true,
    torso: sprite(
      0,
      `
    .kCCCKKCC.
    kcckwCCwkc
    kcccwccwcc
    kccccccccc
    kcckCCCCkc
    kckcccccck
    Kkkkkkkkkk
    qppppqpppq
  `,
    ),
  },
  sweater: {
    ...CASUAL,
    trousers: KHAKI,
    shoes: LEATHER,
    torso: sprite(
      0,
      `
    .kcCCCCCc.
    kccckkkkcc
    vcwcwcwcwc
    kwcwcwcwcw
    kccccccccc
    kccCccCccC
    KkKkckckck
    qppppqpppq
  `,
    ),
  },
  stripes: {
    ...CASUAL,
    sleeveStripes: true,
    shoes: RED,
    torso: sprite(
      0,
      `
    .vwwzssww.
    kccccccccc
    vwwwwwwwww
    kccccccccc
    vwwwwwwwww
    kccccccccc
    vwwwwwwwww
    qppppqpppq
  `,
    ),
  },
  jacket: {
    ...CASUAL,
    trousers: CHARCOAL,
    shoes: LEATHER,
    torso: sprite(
      0,
      `
    .kCCCzsCC.
    kccCKwwKCc
    kcccKwwKcc
    kcyckwwkyc
    kccckwwkcc
    kKKckwvkKK
    kkkkKuyKkk
    qppppqpppq
  `,
    ),
  },
  suit: {
    ...CASUAL,
    trousers: 'chosen',
    shoes: CHARCOAL,
    torso: sprite(
      0,
      `
    .kcKwwwwK.
    kccKwrrwKc
    kcccKwrKcw
    kcccKrrKcc
    kccccKKccc
    kccccKyccc
    kkcckKKkcc
    KkkkKqqKkk
  `,
    ),
  },
  dress: {
    ...CASUAL,
    sleeveLength: 0.2,
    trouserLength: 0,
    shoes: RED,
    torso: sprite(
      0,
      `
    ...kcczsssc
    ..kcccCssCcc
    ..kccccCCccc
    ...kccccccc
    ...vwwwwwww
    ..kccccCcccc
    ..kcwccCcwcc
    .kkccckcccccc
    .kccwckccwcCc
    kkcccckccccCcc
    vvwvwwvwwvwwvw
  `,
    ),
  },
  skirt: {
    ...CASUAL,
    sleeves: 'contrast',
    sleeveLength: 0.5,
    trouserLength: 0,
    shoes: LEATHER,
    torso: sprite(
      0,
      `
    ..vwwwzsww
    .vwwwcKKcww
    .vwwwwccwww
    .vwwwwwwwww
    .vvwwwvwwww
    .Kkkkkkkkkk
    .kckCckCckC
    kkckCckCckCc
    kckCcckCcckC
    KkKkkkKkkkKk
  `,
    ),
  },
  overalls: {
    ...CASUAL,
    sleeves: 'contrast',
    sleeveLength: 0.5,
    trousers: 'chosen',
    shoes: LEATHER,
    torso: sprite(
      0,
      `
    .vwcwzswc.
    vwwcwwwwcw
    vwwyCCCCyw
    vwwcckkccw
    vwwcckkccw
    kccccccccc
    kcKcccccKc
    kcccckccck
  `,
    ),
  },
  sporty: {
    ...CASUAL,
    sleeveLength: 0,
    trousers: 'chosen',
    trouserLength: 0.35,
    torso: sprite(
      0,
      `
    .zswssssw.
    zskcwsswcs
    kccccwwccc
    kcccyyyccc
    kcccccyccc
    kccccycccc
    vwwwwwwwww
    kwccckccwk
  `,
    ),
  },
  raincoat: {
    ...CASUAL,
    hood: true,
    trousers: CHARCOAL,
    shoes: GREEN,
    boots: true,
    torso: sprite(
      0,
      `
    ..kCCCKKCC
    .kcccCkCccc
    .kccwckeccc
    .kccCckcccc
    .kcccckeccc
    .kcccckcccc
    .kcKKckecKK
    kkccCckccccc
    kccccckccCcc
    KkkkkkKkkkkk
  `,
    ),
  },
  tunic: {
    ...CASUAL,
    trousers: 'contrast',
    shoes: LEATHER,
    torso: sprite(
      0,
      `
    .kccyzsyc.
    kccccyyCcc
    kccccuyccc
    kccccyuccc
    kcccccCccc
    kcccccCccc
    kcccccCccc
    kccccccccc
    kycycycycy
    uuyuyuyuyu
  `,
    ),
  },
};

/** Lies on the back, as the pack does. */
export const HOOD = sprite(
  -2,
  `
  ..kc
  .kcCcc
  .kccCcc
  ..kkcc
`,
);

/** A a n N the pack's canvas. */
export const BACKPACK = sprite(
  1,
  `
  ..aAAa
  .aAAaaa
  .nnynnn
  naaaaaa
  nNAaaaa
  nNaaaaa
  .nnnnnn
`,
);

export const BACKPACK_STRAP = sprite(
  0,
  `
  .aa.......
  ..a
  ..a
  ..y
  .nn
`,
);

/** A a n N the wool. Centred on the torso. */
export const SCARF = sprite(
  0,
  `
  nnaaaAAAAAAa
  .nnnaaaaannn
  .......Aa
  .......aa
  .......yy
  .......nn
`,
);
