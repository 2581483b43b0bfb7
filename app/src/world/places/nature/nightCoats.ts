// Animals and props by night. Under the land's own night they would sink into the ground.
import { channels, CLEAR, glow, isGlowing, rgb, type Colour } from '../../pixels/colour';
import type { Pixels } from '../../pixels/Pixels';

/** For each of red, green and blue: how much of it is kept, how much grey is added, and its floor. */
type Tint = readonly (readonly [own: number, grey: number, floor: number])[];

const LIGHTS: Record<'lamp' | 'moon', { body: Tint; rim: Tint }> = {
  lamp: {
    body: [
      [0.8, 0, 0],
      [0.7, 0, 0],
      [0.68, 0.04, 16],
    ],
    rim: [
      [1.1, 0.1, 6],
      [0.96, 0, 2],
      [0.66, 0, 6],
    ],
  },
  moon: {
    body: [
      [0.46, 0.14, 0],
      [0.44, 0.2, 4],
      [0.42, 0.42, 26],
    ],
    rim: [
      [0.7, 0.14, 10],
      [0.66, 0.26, 20],
      [0.5, 0.44, 60],
    ],
  },
};

function under(tint: Tint, colour: Colour): Colour {
  if (isGlowing(colour)) return colour;
  const day = channels(colour);
  const brightness = 0.3 * day[0] + 0.55 * day[1] + 0.15 * day[2];
  const [red, green, blue] = tint.map(
    ([own, grey, floor], at) => day[at]! * own + brightness * grey + floor,
  );
  return glow(rgb(red!, green!, blue!));
}

/** Dimmed, but for the edges that face a light on its left (-1) or right (1). */
export function nightCoat(
  picture: Pixels,
  night: boolean,
  source: keyof typeof LIGHTS = 'moon',
  side: -1 | 1 = 1,
): Pixels {
  if (!night) return picture;
  const { body, rim } = LIGHTS[source];
  const coat = picture.recoloured((colour) => under(body, colour));
  const lit = picture.recoloured((colour) => under(rim, colour));
  for (let y = 0; y < coat.height; y++)
    for (let x = 0; x < coat.width; x++)
      if (picture.at(x + side * 2, y - 1) === CLEAR) coat.dot(x, y, lit.at(x, y));
  return coat;
}
