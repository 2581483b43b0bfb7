import { channels, glow, isGlowing, rgb, type Colour } from './colour';

/** Animals and vehicles at night: darker lines and brighter lights than the land, so they look solid. */
export function starlit(colour: Colour): Colour {
  if (isGlowing(colour)) return colour;
  const [red, green, blue] = channels(colour);
  const value = (0.3 * red + 0.55 * green + 0.15 * blue) / 255;
  // Warm coats turn toward rose, since tan under blue light is grey.
  const warmth = Math.max(0, red - blue - 30);
  return glow(
    rgb(
      4 + red * (0.45 + value * 0.26) + warmth * 0.14,
      5 + green * (0.44 + value * 0.34) - warmth * 0.09,
      22 + blue * (0.5 + value * 0.14) + value * 60,
    ),
  );
}

/** People, pets and props at night: only cooled, so that every skin tone stays readable. */
export function lamplit(colour: Colour): Colour {
  if (isGlowing(colour)) return colour;
  const [red, green, blue] = channels(colour);
  return rgb(8 + red * 0.84, 8 + green * 0.82, 22 + blue * 0.84);
}

export type Twilight = 'dawn' | 'dusk';

/** The land under a low sun: warm in its lights and violet in its shadows. */
export const LOW_SUN: Record<Twilight, (colour: Colour) => Colour> = {
  dawn: (colour) => {
    const [red, green, blue] = channels(colour);
    return isGlowing(colour) ? colour : rgb(16 + red * 0.95, 6 + green * 0.88, 22 + blue * 0.8);
  },
  dusk: (colour) => {
    const [red, green, blue] = channels(colour);
    return isGlowing(colour) ? colour : rgb(10 + red * 0.99, 2 + green * 0.82, 26 + blue * 0.68);
  },
};
