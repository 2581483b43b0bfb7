import { channels, glow, isGlowing, rgb, type Colour } from './colour';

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
