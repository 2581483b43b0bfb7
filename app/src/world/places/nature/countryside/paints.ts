import type { Ramp } from '../../../pixels/colour';
import type { Palette } from '../../../pixels/Pixels';
import { BOX, WOOD } from '../../gardens/plants';
import { glass } from '../../terrain/lights';

export const RED: Ramp = { light: 0xec6850, base: 0xd0443c, shade: 0xa03040, deep: 0x68243c };
export const LIME: Ramp = { light: 0xfff8e8, base: 0xecdcc8, shade: 0xb8a8b0, deep: 0x807898 };
export const SLATE: Ramp = { light: 0x8898b8, base: 0x5c6890, shade: 0x444c74, deep: 0x2c3050 };
export const STRAW: Ramp = { light: 0xffe484, base: 0xeabc50, shade: 0xc08840, deep: 0x845438 };

export const THATCH: Ramp = { light: 0xe8b468, base: 0xcc9450, shade: 0x9c6844, deep: 0x68443c };

/** The letters of every drawing on the farm. `x` is a glazing bar, dark against a lit pane. */
export const farmPaints = (night: boolean): Palette => ({
  R: RED.light,
  r: RED.base,
  q: RED.shade,
  w: LIME.light,
  m: LIME.base,
  n: LIME.shade,
  N: LIME.deep,
  S: SLATE.light,
  s: SLATE.base,
  K: SLATE.shade,
  Y: STRAW.light,
  y: STRAW.base,
  h: STRAW.shade,
  O: WOOD.light,
  o: WOOD.base,
  d: WOOD.shade,
  k: WOOD.deep,
  V: BOX.light,
  v: BOX.base,
  u: BOX.shade,
  p: 0xffa0ac,
  a: 0xf89030,
  A: 0xc85c2c,
  B: 0x3c88d0,
  b: 0x2c589c,
  f: 0x84c0ec,
  x: night ? WOOD.deep : LIME.light,
  ...glass(night),
});
