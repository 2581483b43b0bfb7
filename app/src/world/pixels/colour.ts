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

const byte = (value: number): number => (value >= 255 ? 255 : value > 0 ? (value + 0.5) | 0 : 0);

export function rgb(red: number, green: number, blue: number): Colour {
  return (byte(red) << 16) | (byte(green) << 8) | byte(blue);
}

const blend = (from: number, to: number, share: number): number =>
  (from & 255) + ((to & 255) - (from & 255)) * share;

export function mix(from: Colour, to: Colour, share: number): Colour {
  return rgb(
    blend(from >> 16, to >> 16, share),
    blend(from >> 8, to >> 8, share),
    blend(from, to, share),
  );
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
