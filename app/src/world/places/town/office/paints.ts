import { glow, type Ramp } from '../../../pixels/colour';
import type { Palette } from '../../../pixels/Pixels';
import { LAMP_CORE } from '../../terrain/lights';

export const OFFICE = {
  k: 0x34304c,
  i: 0x485078,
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
  u: 0x5068a8,
  U: 0x343c68,
  v: 0x7c9cd8,
  e: glow(0x2c4c80),
  E: glow(0x8fe0ff),
  L: LAMP_CORE,
} as const satisfies Palette;

export const STONE: Ramp = { light: 0xfff0d0, base: 0xecd0ac, shade: 0xb89484, deep: 0x8c6c6c };
export const IRON = 0x2c4458;
