import { glow } from '../../../pixels/colour';
import type { Palette } from '../../../pixels/Pixels';

export const CLUB = {
  k: 0x283050,
  N: 0x2c4488,
  b: 0x3c78d8,
  c: 0x90d0f8,
  i: 0x586490,
  s: 0xb4c0dc,
  W: 0xfffcf2,
  y: 0xffd23c,
  Y: 0xe09c30,
  o: 0xff8c34,
  r: 0xe8503c,
  R: 0xa83440,
  w: 0xd8a060,
  L: glow(0xecdc90),
} as const satisfies Palette;

export const SKINS = [0xf8d0a8, 0xe4ac7c, 0xc48858] as const;
export const HAIR = [0x30243c, 0x6c3828, 0xb85828] as const;
