import { channels, glow, isGlowing, rgb, type Colour } from './colour';

/** Scenery under the moon: blue, with the contrast between tones kept. */
export function moonlit(colour: Colour): Colour {
  if (isGlowing(colour)) return colour;
  const [red, green, blue] = channels(colour);
  const brightness = 0.3 * red + 0.55 * green + 0.15 * blue;
  // Blossom and autumn leaves keep some of their warmth, or night would hide the season.
  const warmth = Math.max(0, red - Math.min(green, blue) - 60);
  return rgb(
    8 + red * 0.22 + brightness * 0.1 + warmth * 0.3 + Math.max(0, red - green - 40) * 0.2,
    12 + green * 0.26 + brightness * 0.12 + warmth * 0.06,
    34 + blue * 0.28 + brightness * 0.24 - warmth * 0.12,
  );
}

/** Animals and passers-by at night: bright enough to stand out from the land. */
export function starlit(colour: Colour): Colour {
  if (isGlowing(colour)) return colour;
  const [red, green, blue] = channels(colour);
  return glow(rgb(14 + red * 0.66, 18 + green * 0.66, 42 + blue * 0.7));
}

/** People, pets and props at night: only cooled, so that every skin tone stays readable. */
export function lamplit(colour: Colour): Colour {
  if (isGlowing(colour)) return colour;
  const [red, green, blue] = channels(colour);
  return rgb(8 + red * 0.84, 8 + green * 0.82, 22 + blue * 0.84);
}
