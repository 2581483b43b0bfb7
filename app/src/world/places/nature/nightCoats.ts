import { channels, CLEAR, glow, isGlowing, mix } from '../../pixels/colour';
import { starlit } from '../../pixels/light';
import type { Pixels } from '../../pixels/Pixels';

/** The colour of a lit edge, and how much of its day colour the rest keeps. */
const SOURCES = {
  moon: { rim: 0xd0e0ff, kept: 0 },
  brightMoon: { rim: 0xf0f4ff, kept: 0.5 },
  nearLamp: { rim: 0xffe0a0, kept: 0.55 },
};

/** An animal or a prop by night, with a lit edge toward a light on its left (-1) or right (1). */
export function nightCoat(
  picture: Pixels,
  night: boolean,
  source: keyof typeof SOURCES = 'moon',
  side: -1 | 1 = 1,
): Pixels {
  if (!night) return picture;
  const { rim, kept } = SOURCES[source];
  const coat = picture.recoloured((colour) => glow(mix(starlit(colour), colour, kept)));
  const lit = picture.recoloured((colour) => {
    // Outlines are too dark to catch the light.
    const share = Math.max(0, channels(colour)[1] - 70) / 220;
    return isGlowing(colour) ? colour : glow(mix(mix(starlit(colour), colour, kept), rim, share));
  });
  for (let y = 0; y < coat.height; y++)
    for (let x = 0; x < coat.width; x++)
      if (picture.at(x + side * 2, y - 1) === CLEAR) coat.dot(x, y, lit.at(x, y));
  return coat;
}
