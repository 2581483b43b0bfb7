// Everything on the head shares one grid: the skull fills columns 4 to 17 and rows 0 to 11.
// S s z Z skin from light to deep, b blush, m lips, M open mouth, t tongue, H h d D hair, and TRIM.
import type { Look } from '@core/looks';
import type { Palette } from '../pixels/Pixels';
import { sprite, type Sprite } from './sprite';

export const SKULL = sprite(
  0,
  `
  .......sssSSSSs
  .....sssssSSSSSss
  ....zsssssssSSssss
  ....zsssssssssssss
  ....zsssssssssssss
  ....zsssssssssssss
  ....zzzsssssssssss
  ....zszsssssssssss
  ....zszsbbsssSssbs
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
    ...........m..m
    ............mm
  `,
  ),
  blink: sprite(
    7,
    `
    .........ee...ee
    .
    ...........m..m
    ............mm
  `,
  ),
  glad: sprite(
    6,
    `
    .........we...we
    .........we...we
    .
    ...........MwwM
    ............tt
  `,
  ),
  laugh: sprite(
    6,
    `
    .........e.....e
    ........e.e...e.e
    .
    ...........MwwM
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
} satisfies Record<string, Sprite>;

export type Face = keyof typeof FACES;

export const FRECKLES = sprite(
  8,
  `
  ........Z.Z...Z.Z
  .......Z.Z......sZ
`,
);

export const BEARD = sprite(
  6,
  `
  .......d
  .......d
  .......dh..hhhh..h
  ......ddhhh....hhh
  ......ddhhhh..hhHh
  .......ddhhhhhHhh
  .........ddhhhhd
  ...........ddd
`,
);

export const EARRINGS = sprite(
  9,
  `
  .....y............y
  ....y.y...........u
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

export const GLASSES_ART: Record<
  Exclude<Look['glasses'], 'none'>,
  { art: Sprite; colours: Palette }
> = {
  round: {
    colours: { f: 0xc98a1e },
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
    colours: { f: 0x2b3a6e },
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
    colours: { f: 0xd42a5c },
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
    colours: { f: 0x4a2418, l: 0xd5e6f2 },
    art: sprite(
      5,
      `
    .......fffff.fffff
    ......f.f..lfl..f
    ........l..l.l..l
    .........ll...ll
  `,
    ),
  },
};
