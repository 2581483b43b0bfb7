// Everything on the head shares one grid: the skull fills columns 4 to 17 and rows 0 to 11.
// S s z Z skin from light to deep, b blush, m lips, n their corners, M open mouth, t tongue,
// T teeth where a dark mouth would be lost, x brows, H h d D hair, and TRIM.
import type { Look } from '@core/looks';
import type { Colour } from '../pixels/colour';
import { sprite, type Sprite } from './sprite';

export const SKULL = sprite(
  0,
  `
  .......sssSSSSs
  .....sssssSSSSSss
  ....zsssssssSSssss
  ....zsssssssssssss
  ....zssssxxsssxxss
  ....zsssssssssssss
  ....zzzsssssssssss
  ....zsZsssssSsssss
  ....zszsssssSSssss
  .....zzsssssssssss
  ......zssssssssss
  .......zzsssssss
`,
);

export const FACES = {
  calm: sprite(
    6,
    `
    .........we...we
    .........we...we
    .
    ...........n..n
    ............mm
  `,
  ),
  blink: sprite(
    7,
    `
    .........ee...ee
    .
    ...........n..n
    ............mm
  `,
  ),
  glad: sprite(
    6,
    `
    .........we...we
    .........we...we
    .
    ...........MTTM
    ............mm
  `,
  ),
  laugh: sprite(
    6,
    `
    .........e.....e
    ........e.e...e.e
    .
    ...........MTTM
    ............mm
  `,
  ),
  squeal: sprite(
    6,
    `
    .........we...we
    .........we...we
    .
    ...........TTTT
    ...........MttM
    ............MM
  `,
  ),
  whoop: sprite(
    6,
    `
    .........e.....e
    ........e.e...e.e
    .
    ..........MTTTTM
    ...........MttM
    ............MM
  `,
  ),
  gasp: sprite(
    5,
    `
    .........ww...ww
    .........we...we
    .........we...we
    ............MM
    ...........MMMM
    ............tt
  `,
  ),
  wink: sprite(
    6,
    `
    .........we
    .........we...ee
    .
    ...........MwwM
    ............MM
  `,
  ),
  cheeky: sprite(
    6,
    `
    ..............we
    .........ee...we
    .
    ...........MMMM
    ............tt
    ............tt
  `,
  ),
  keen: sprite(
    6,
    `
    .........we...we
    .........we...we
    .
    .
    ............mm
  `,
  ),
  downcast: sprite(
    5,
    `
    ..........x...x
    .........ze...ze
    .........we...we
    .
    .
    ............mm
  `,
  ),
  sad: sprite(
    5,
    `
    ..........x...x
    .........zz...zz
    .........ee...ee
    .
    .
    ............mm
  `,
  ),
  cross: sprite(
    5,
    `
    .........e.....e
    ..........e...e
    .........we...we
    .
    ............mm
    ...........n..n
  `,
  ),
  asleep: sprite(
    7,
    `
    .........ee...ee
    .
    .
    ............mm
  `,
  ),
} satisfies Record<string, Sprite>;

export type Face = keyof typeof FACES;

export const BLUSH = sprite(8, '........bb......b');

/** Lifts the middle of a dark face, so that closed eyes have something to show against. */
export const SHEEN = sprite(
  5,
  `
  .........SSSSSSS
  ........SSSSSSSSS
  ........SSSSSSSSS
  .........SSSSSSS
  ..........SSSSSS
  ...........SSSS
`,
);

export const FRECKLES = sprite(
  8,
  `
  ........Z.Z..Z..Z
`,
);

export const BEARD = sprite(
  6,
  `
  .......d
  .......d
  .......dh..hhhh..h
  ......ddhhhsssshhh
  ......ddhhhsssshHh
  .......ddhhhhhHhh
  .........ddhhhhd
  ...........ddd
`,
);

export const EARRINGS = sprite(
  9,
  `
  .....y............y
  .....y............u
  .....u
`,
);

export const SUNGLASSES = {
  colours: { f: 0x15121f, l: 0x2f3560, L: 0x9fd2f5 },
  art: sprite(
    5,
    `
  ........ffffffffff
  ......fffLllffLllf
  ........flll.flllf
  .........ff...fff
`,
  ),
};

/** Behind the eyes, and wider than they are, so that no frame touches one. */
export const LENSES = sprite(6, '........llll.llll ........llll.llll');

/** f the frame. */
export const GLASSES_ART: Record<
  Exclude<Look['glasses'], 'none'>,
  { art: Sprite; colour: Colour }
> = {
  round: {
    colour: 0xa8661c,
    art: sprite(
      5,
      `
    ........ffff.ffff
    ......ff....f....f
    .......f....f....f
    ........fff...fff
  `,
    ),
  },
  square: {
    colour: 0x4068c0,
    art: sprite(
      5,
      `
    .......fffff.fffff
    ......ff....f....f
    .......f....f....f
    ........ffff.ffff
  `,
    ),
  },
  catEye: {
    colour: 0xa82050,
    art: sprite(
      4,
      `
    ......ff.........f
    .......fffff.fffff
    ......ff....f....f
    .......f....f....f
    ........fff...fff
  `,
    ),
  },
  halfRim: {
    colour: 0x38344c,
    art: sprite(
      5,
      `
    .......fffff.fffff
    ......ff....f....f
  `,
    ),
  },
};
