// Everything on the head shares one grid: the skull fills columns 4 to 17 and rows 0 to 11.
// S s z Z skin from light to deep, b blush, m lips, n their corners, M open mouth, t tongue,
// x brows, H h d D hair, and TRIM.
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
  ....zszsbbssSSssbs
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
    ...........MMMM
    ............mm
  `,
  ),
  laugh: sprite(
    6,
    `
    .........e.....e
    ........e.e...e.e
    .
    ...........MMMM
    ............mm
  `,
  ),
  squeal: sprite(
    6,
    `
    .........we...we
    .........we...we
    .
    ...........MMMM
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
    ..........MMMMMM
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
    ............MM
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
  bite: sprite(
    6,
    `
    .........we...we
    .........we...we
    .
    ............MM
    ............Mt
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
    6,
    `
    .........ze...ze
    .........we...we
    .
    .
    ............mm
  `,
  ),
  sad: sprite(
    6,
    `
    .........zz...zz
    .........ee...ee
    .
    ............mm
    ...........n..n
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

export const FRECKLES = sprite(
  8,
  `
  ........Z.Z..Z..Z
  .........Z.......Z
`,
);

export const BEARD = sprite(
  6,
  `
  .......d
  .......d
  .......dh..hhhh..h
  ......ddhhhsssshhh
  ......ddhhhhsshhHh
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

/** f the frame, in whichever colour stands out from the skin. */
export const GLASSES_ART: Record<
  Exclude<Look['glasses'], 'none'>,
  { art: Sprite; onLight: Colour; onDark: Colour }
> = {
  round: {
    onLight: 0x8f4e1c,
    onDark: 0xf0c050,
    art: sprite(
      5,
      `
    .........ff...ff
    ......fff..fff..f
    ........f..f.f..f
    .........ff...ff
  `,
    ),
  },
  square: {
    onLight: 0x3a56a0,
    onDark: 0x7fb0f0,
    art: sprite(
      5,
      `
    ........ffff.ffff
    ......fff..fff..f
    ........f..f.f..f
    ........ffff.ffff
  `,
    ),
  },
  catEye: {
    onLight: 0xb81e50,
    onDark: 0xff7a9c,
    art: sprite(
      4,
      `
    .......f.........f
    .......ffff...ffff
    ......f.f..fff..f
    ........f..f.f..f
    .........ff...ff
  `,
    ),
  },
  halfRim: {
    onLight: 0x3c3448,
    onDark: 0xc4cad8,
    art: sprite(
      5,
      `
    ........ffff.fffff
    ......fff..fff..f
    ...........Z.Z
    .........ZZ...ZZ
  `,
    ),
  },
};
