import type { Ramp } from '../../../pixels/colour';
import type { Palette } from '../../../pixels/Pixels';
import { WOOD } from '../../gardens/plants';
import { LAMP_CORE } from '../../terrain/lights';
import { IRON } from '../street';

export const CREAM: Ramp = { light: 0xfffcf0, base: 0xfcecd0, shade: 0xd8bcbc, deep: 0xa088a4 };
export const SCARLET: Ramp = { light: 0xff7868, base: 0xe84850, shade: 0xb03050, deep: 0x70244c };
export const TEAL: Ramp = { light: 0x60d0c0, base: 0x30a0a4, shade: 0x247088, deep: 0x204868 };
export const GOLD: Ramp = { light: 0xfff098, base: 0xffcc48, shade: 0xd89038, deep: 0x985838 };
export const SANDSTONE: Ramp = { light: 0xfff0d0, base: 0xe4c8a4, shade: 0xb4988c, deep: 0x6c6080 };

/** The letters of every drawing in the park. `L` is a bulb. */
export const parkPaints = (night: boolean): Palette => ({
  w: CREAM.light,
  n: CREAM.shade,
  N: CREAM.deep,
  R: SCARLET.light,
  r: SCARLET.base,
  q: SCARLET.shade,
  T: TEAL.light,
  t: TEAL.base,
  b: TEAL.shade,
  y: GOLD.base,
  h: GOLD.shade,
  O: WOOD.light,
  o: WOOD.base,
  d: WOOD.shade,
  k: IRON,
  p: 0xff9cbc,
  s: 0xf0bc94,
  f: 0xb8e4f8,
  L: night ? LAMP_CORE : GOLD.light,
});
