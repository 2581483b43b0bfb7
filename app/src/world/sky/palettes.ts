import type { Light } from '@core/sky';
import type { Colour } from '../pixels/colour';

export interface SkyPalette {
  /** From the top of the sky down to the horizon. */
  bands: Colour[];
  /** The sun, or the lit side of the moon. */
  disc: { core: Colour; body: Colour; rim: Colour };
}

export const SKY_PALETTES: Record<Light, SkyPalette> = {
  dawn: {
    bands: [0x5f86d4, 0x7f9ce0, 0xa9abe4, 0xd8b4d8, 0xf8bfbb, 0xffd3a6, 0xffe9b4],
    disc: { core: 0xfffbe0, body: 0xffe98f, rim: 0xffc266 },
  },
  day: {
    bands: [0x3c9cec, 0x4fadf2, 0x66bdf6, 0x81ccf9, 0x9fdafb, 0xbde7fc, 0xd9f2fb],
    disc: { core: 0xffffec, body: 0xfff6b0, rim: 0xffe478 },
  },
  dusk: {
    bands: [0x41479c, 0x6555ad, 0x9660b0, 0xcc6fa3, 0xf2868a, 0xffa974, 0xffcf7d],
    disc: { core: 0xfff0b8, body: 0xffcf66, rim: 0xff944d },
  },
  night: {
    bands: [0x090d2c, 0x0e1338, 0x141a47, 0x1b2257, 0x242a67, 0x303374, 0x413d80],
    disc: { core: 0xfffbe6, body: 0xfbf0c4, rim: 0xdccf9f },
  },
};
