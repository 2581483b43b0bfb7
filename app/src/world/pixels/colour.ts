/** `0xRRGGBB`, optionally marked by `glow`. */
export type Colour = number;

export const CLEAR: Colour = -1;
const GLOWS = 0x1000000;

/** Marks a colour as giving its own light, so that night leaves it as it is. */
export const glow = (colour: Colour): Colour => colour | GLOWS;
export const isGlowing = (colour: Colour): boolean => (colour & GLOWS) !== 0;

export function channels(colour: Colour): [red: number, green: number, blue: number] {
  return [(colour >> 16) & 255, (colour >> 8) & 255, colour & 255];
}

export function rgb(red: number, green: number, blue: number): Colour {
  const byte = (value: number): number => Math.max(0, Math.min(255, Math.round(value)));
  return (byte(red) << 16) | (byte(green) << 8) | byte(blue);
}

export function mix(from: Colour, to: Colour, share: number): Colour {
  const [r1, g1, b1] = channels(from);
  const [r2, g2, b2] = channels(to);
  return rgb(r1 + (r2 - r1) * share, g1 + (g2 - g1) * share, b1 + (b2 - b1) * share);
}

export function toHex(colour: Colour): string {
  return `#${(colour & 0xffffff).toString(16).padStart(6, '0')}`;
}

export interface Ramp {
  light: Colour;
  base: Colour;
  shade: Colour;
  deep: Colour;
}

/** A material's tones: warm in the light, cool in the shade. */
export function ramp(base: Colour): Ramp {
  return {
    light: mix(base, 0xfff3c4, 0.3),
    base,
    shade: mix(base, 0x2a2a66, 0.26),
    deep: mix(base, 0x1c1840, 0.55),
  };
}
