import { channels, glow, isGlowing, rgb, type Colour } from './colour';

/** Scenery under the moon: blue, with the contrast between tones kept. */
export function moonlit(colour: Colour): Colour {
  if (isGlowing(colour)) return colour;
  const [red, green, blue] = channels(colour);
  const brightness = 0.3 * red + 0.55 * green + 0.15 * blue;
  // Snow, blossom and autumn leaves keep more of themselves, or night would hide the season.
  const snow = Math.max(0, Math.min(red, green, blue) - 205) * (blue >= red ? 1.1 : 0.4);
  const blossom = blue > green ? Math.max(0, Math.min(red - 200, red - green, 50)) : 0;
  const warmth = Math.max(0, red - blue - 70) + Math.max(0, red - green - 40) * 0.6;
  return rgb(
    8 + red * 0.22 + brightness * 0.1 + snow + blossom * 1.2 + warmth * 0.34,
    12 + green * 0.26 + brightness * 0.12 + snow + blossom * 0.5 + warmth * 0.1,
    34 + blue * 0.28 + brightness * 0.24 + snow * 0.9 + blossom * 0.5 - warmth * 0.12,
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
