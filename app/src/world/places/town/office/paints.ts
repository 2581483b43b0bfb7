import { glow } from '../../../pixels/colour';
import type { Palette } from '../../../pixels/Pixels';
import { LAMP_CORE } from '../../terrain/lights';

export const OFFICE = {
  k: 0x2c2238,
  i: 0x525678,
  m: 0x8f98b4,
  s: 0xd0d2dc,
  W: 0xfff8e8,
  l: 0xf4cc90,
  w: 0xd0965a,
  d: 0x94583c,
  D: 0x5a3434,
  r: 0xe8604c,
  R: 0xa43848,
  y: 0xffd25a,
  Y: 0xe09a38,
  o: 0xf48434,
  p: 0xff9db4,
  b: 0x58a4e4,
  B: 0x3864a8,
  c: 0xb0e4f8,
  t: 0x48b0a0,
  T: 0x2c7474,
  G: 0x9cd860,
  g: 0x50a850,
  h: 0x286848,
  e: glow(0x24406e),
  E: glow(0x8fe0ff),
  L: LAMP_CORE,
} as const satisfies Palette;
