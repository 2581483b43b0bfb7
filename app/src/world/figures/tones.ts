import type { Look } from '@core/looks';
import { channels, mix, ramp, type Colour, type Ramp } from '../pixels/colour';
import type { Palette } from '../pixels/Pixels';

export const tones = (light: Colour, base: Colour, shade: Colour, deep: Colour): Ramp => ({
  light,
  base,
  shade,
  deep,
});

export const SKIN_TONES: Record<Look['skin'], Ramp & { blush: Colour; lips: Colour }> = {
  porcelain: { ...tones(0xfff5ea, 0xffe6d5, 0xecc0b2, 0xc9928c), blush: 0xffbdb5, lips: 0xc25a62 },
  rose: { ...tones(0xffe4d6, 0xfbcfbd, 0xe3a69b, 0xbd7b79), blush: 0xf7a09c, lips: 0xb84c58 },
  peach: { ...tones(0xffdcb8, 0xf8c49c, 0xdf9d7e, 0xb57360), blush: 0xf59a86, lips: 0xb04a4a },
  sand: { ...tones(0xf9dbaa, 0xecc28c, 0xcf9c6e, 0xa57354), blush: 0xee9f7c, lips: 0xa84a44 },
  honey: { ...tones(0xf3c48a, 0xe2a96e, 0xc28556, 0x985f42), blush: 0xe58866, lips: 0x9c3e3a },
  olive: { ...tones(0xdcb57e, 0xc79a64, 0xa6784e, 0x7e563c), blush: 0xce7f5c, lips: 0x8a3a34 },
  bronze: { ...tones(0xce9560, 0xb67a4a, 0x955c3a, 0x70412e), blush: 0xc16648, lips: 0x742a2a },
  chestnut: { ...tones(0xb67a50, 0x9b613c, 0x7d4830, 0x5c3226), blush: 0xad5440, lips: 0x5a1e22 },
  cocoa: { ...tones(0xa66e4c, 0x885438, 0x6c3f2d, 0x4e2a22), blush: 0x96483a, lips: 0x42141c },
  ebony: { ...tones(0x8e6048, 0x704633, 0x583428, 0x3e231e), blush: 0x84483a, lips: 0x2e1016 },
};

export const HAIR_TONES: Record<Look['hairColour'], Ramp> = {
  black: tones(0x575070, 0x302b40, 0x231f32, 0x171424),
  darkBrown: tones(0x7d5540, 0x55362a, 0x3e2624, 0x2a191c),
  brown: tones(0xb47f4e, 0x8a5632, 0x693e2a, 0x482822),
  auburn: tones(0xc65f3c, 0x9a3a28, 0x742828, 0x501a22),
  ginger: tones(0xffa850, 0xe57a2c, 0xba5626, 0x853822),
  blond: tones(0xfff0a8, 0xf3cd62, 0xd19f44, 0x9c6c34),
  grey: tones(0xcfd0d6, 0x9fa1ae, 0x7a7c90, 0x55566c),
  white: tones(0xffffff, 0xeceaf0, 0xc3c2d6, 0x9291ae),
  pink: tones(0xffbcd6, 0xf582b4, 0xcf5a9c, 0x963c7c),
  blue: tones(0x86c8fa, 0x4690e2, 0x3468bc, 0x264488),
};

export const CLOTH_TONES: Record<Look['outfitColour'], Ramp> = {
  red: ramp(0xdf4046),
  orange: tones(0xffb05a, 0xf58630, 0xcc622c, 0x92402a),
  yellow: tones(0xffe985, 0xf9cb38, 0xdb9f2c, 0x9e6a28),
  green: ramp(0x54ad4c),
  teal: ramp(0x1fa8a0),
  blue: ramp(0x3c84e2),
  purple: ramp(0x9160d2),
  pink: ramp(0xf57eae),
  white: tones(0xffffff, 0xf1f0ee, 0xc6c9da, 0x9196b4),
  charcoal: tones(0x6c7084, 0x4a4d60, 0x383a4e, 0x262738),
};

/** A headscarf in a hair colour would pass for hair, so each choice stands for a dye. */
export const HEADSCARF_TONES: Record<Look['hairColour'], Ramp> = {
  black: tones(0x5c5a78, 0x3a384e, 0x2a283c, 0x1c1a2a),
  darkBrown: ramp(0x34488c),
  brown: ramp(0x4f8a56),
  auburn: ramp(0x9e2c54),
  ginger: ramp(0x8f68cc),
  blond: ramp(0x2aa6a0),
  grey: ramp(0x9aa8c8),
  white: CLOTH_TONES.white,
  pink: HAIR_TONES.pink,
  blue: HAIR_TONES.blue,
};

export const DENIM = tones(0x6584c0, 0x4560a0, 0x354a84, 0x263362);
export const KHAKI = tones(0xe2c694, 0xc4a370, 0x9e7f5c, 0x6e5644);
export const LEATHER = tones(0xb07a48, 0x84522f, 0x633a28, 0x44261e);

export function brightnessOf(colour: Colour): number {
  const [red, green, blue] = channels(colour);
  return 0.3 * red + 0.55 * green + 0.15 * blue;
}

const DARK_SKIN = 120;

export const hasDarkSkin = ({ skin }: Look): boolean =>
  brightnessOf(SKIN_TONES[skin].base) < DARK_SKIN;

/** Hair about as bright as the skin goes a tone darker, or the two would run together. */
export function hairTonesOf({ hairColour, skin }: Look): Ramp {
  const hair = HAIR_TONES[hairColour];
  const gap = brightnessOf(SKIN_TONES[skin].base) - brightnessOf(hair.base);
  if (gap < -8 || gap > 28 || ['pink', 'blue', 'grey', 'white', 'blond'].includes(hairColour))
    return hair;
  return tones(hair.base, hair.shade, hair.deep, mix(hair.deep, 0x171424, 0.5));
}

/** Four letters for a material's light, base, shade and deep tones. */
export function lettered(letters: string, { light, base, shade, deep }: Ramp): Palette {
  return { [letters[0]!]: light, [letters[1]!]: base, [letters[2]!]: shade, [letters[3]!]: deep };
}

/** Colours that never change: white, its shade, gold, its shade, red and near-black. */
export const TRIM: Palette = {
  w: 0xffffff,
  v: 0xcfd3e4,
  y: 0xffd447,
  u: 0xd99a2b,
  r: 0xdf4046,
  e: 0x211628,
};
