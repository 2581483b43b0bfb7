import { glow, type Ramp } from '../../../pixels/colour';
import type { Palette } from '../../../pixels/Pixels';
import { BOX, WOOD } from '../../gardens/plants';
import { glass } from '../../terrain/lights';

export const TRIM: Ramp = { light: 0xfffaec, base: 0xe8e0dc, shade: 0xb0acc8, deep: 0x70709c };
export const BUTTER: Ramp = { light: 0xffe494, base: 0xf8cc68, shade: 0xe0a858, deep: 0xa8744c };
/** Moonlight would turn `BUTTER` olive. */
export const BUTTER_BY_NIGHT: Ramp = {
  light: 0xe0c8c8,
  base: 0xccb0b8,
  shade: 0xa88ca4,
  deep: 0x786080,
};
export const BLUE: Ramp = { light: 0x84bce0, base: 0x5c9cd0, shade: 0x4880b8, deep: 0x345488 };
export const ROSE: Ramp = { light: 0xffc8b8, base: 0xf4a098, shade: 0xd88088, deep: 0x985870 };
export const SHINGLES: Ramp = { light: 0x58a0a0, base: 0x387884, shade: 0x2c586c, deep: 0x203850 };
export const TILES: Ramp = { light: 0xf08058, base: 0xd05444, shade: 0xa03840, deep: 0x64283c };

const BACKLIT = 0x482c48;

/** The letters of every drawing in the street. `j` is the face of a carved pumpkin, and `x` and `X` are
 * woodwork that stands dark against a light at night. */
export const streetPaints = (night: boolean): Palette => ({
  w: TRIM.light,
  m: TRIM.base,
  n: TRIM.shade,
  N: TRIM.deep,
  R: TILES.light,
  r: TILES.base,
  q: TILES.shade,
  Q: TILES.deep,
  T: SHINGLES.light,
  t: SHINGLES.base,
  B: BLUE.base,
  b: BLUE.deep,
  O: WOOD.light,
  o: WOOD.base,
  d: WOOD.shade,
  k: 0x2c2840,
  V: BOX.light,
  v: BOX.base,
  u: BOX.shade,
  y: 0xffd448,
  a: 0xf88c30,
  A: 0xc8582c,
  p: 0xff94b4,
  s: 0xf0bc94,
  x: night ? BACKLIT : TRIM.light,
  X: night ? BACKLIT : TRIM.shade,
  f: 0xa8d8f0,
  c: night ? glow(0xf09050) : 0xf8ece0,
  j: night ? glow(0xffe880) : WOOD.deep,
  ...glass(night),
  ...(night ? {} : { g: 0x5088b8, G: 0xa8d8f0 }),
});
