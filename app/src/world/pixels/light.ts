import { channels, glow, isGlowing, rgb, type Colour } from './colour';

/** Animals and vehicles at night: darker lines and brighter lights than the land, so they look solid. */
export function starlit(colour: Colour): Colour {
  if (isGlowing(colour)) return colour;
  const [red, green, blue] = channels(colour);
  const value = (0.3 * red + 0.55 * green + 0.15 * blue) / 255;
  const gain = 0.63 + value * 0.28;
  // Only pale and grey coats take the moon's blue, since brown under it would be mauve.
  const cool = Math.max(0, 1 - Math.max(0, red - blue) / 70) * value;
  return glow(
    rgb(
      4 + red * (gain + 0.02) - cool * 24,
      4 + green * gain - cool * 8,
      14 + blue * gain + cool * 18,
    ),
  );
}

/** People, pets and props at night: only cooled, so that every skin tone stays readable. */
export function lamplit(colour: Colour): Colour {
  if (isGlowing(colour)) return colour;
  const [red, green, blue] = channels(colour);
  return rgb(6 + red * 0.91, 6 + green * 0.88, 18 + blue * 0.88);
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
