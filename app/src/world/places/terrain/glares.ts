// The colours of lamplight.
import type { Colour } from '../../pixels/colour';

export interface Glare {
  /** What white becomes in the full light, halfway out, and in the faint ring beyond. */
  white: readonly [Colour, Colour, Colour];
  /** How far each of those replaces the moon's light. */
  shares: readonly [number, number, number];
  /** The heart of the beam, and its edge. */
  air: readonly [Colour, Colour];
  /** How far the light's own colour covers the ground's, or blue on wood would be grey. */
  stain?: number;
}

// Yellow over the blue of night mixes to grey, so warm light fades out through orange and rose.
// Its air has little blue in it, so it warms a face and does not pale it.
export const WARM: Glare = {
  white: [0xffe488, 0xffac60, 0xe88080],
  shares: [0.96, 0.68, 0.3],
  air: [0xffc838, 0xff7c20],
  stain: 0.22,
};
export const FIRELIGHT: Glare = {
  white: [0xffcc70, 0xff8c50, 0xe86870],
  shares: [0.98, 0.7, 0.32],
  air: [0xffb030, 0xff6028],
  stain: 0.3,
};
export const GASLIGHT: Glare = {
  white: [0xfff0a0, 0xffc070, 0xe09488],
  shares: [0.94, 0.64, 0.28],
  air: [0xffd850, 0xff9028],
  stain: 0.2,
};
export const ELECTRIC: Glare = {
  white: [0xd8fcff, 0x88d8f8, 0x7898f0],
  shares: [0.88, 0.6, 0.3],
  air: [0xc8f8ff, 0x60b8f8],
  stain: 0.22,
};
export const NEON: Glare = {
  white: [0xffc0e0, 0xff78b8, 0xb860d0],
  shares: [0.9, 0.62, 0.3],
  air: [0xffa0d8, 0xf050b0],
  stain: 0.3,
};
export const COLD: Glare = {
  white: [0xfffff0, 0xe0f0f0, 0xa8c8f0],
  shares: [1, 0.76, 0.36],
  air: [0xf8fcff, 0xa8d0ff],
  stain: 0.14,
};
