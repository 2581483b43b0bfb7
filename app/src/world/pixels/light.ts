import { channels, isGlowing, rgb, type Colour } from './colour';

/** Scenery under the moon: blue, with the contrast between tones kept. */
export function moonlit(colour: Colour): Colour {
  if (isGlowing(colour)) return colour;
  const [red, green, blue] = channels(colour);
  const brightness = 0.3 * red + 0.55 * green + 0.15 * blue;
  return rgb(
    8 + red * 0.22 + brightness * 0.1,
    12 + green * 0.26 + brightness * 0.12,
    34 + blue * 0.28 + brightness * 0.24,
  );
}

/** People, pets and props at night: only cooled, so that every skin tone stays readable. */
export function lamplit(colour: Colour): Colour {
  if (isGlowing(colour)) return colour;
  const [red, green, blue] = channels(colour);
  return rgb(8 + red * 0.84, 8 + green * 0.82, 22 + blue * 0.84);
}
