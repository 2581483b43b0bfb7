// Figures who sit facing a fire.
import type { Facing, Walk } from '../chapter/plan';
import { SKIN_TONES } from '../figures/tones';
import { channels, CLEAR, rgb, type Colour } from '../pixels/colour';
import type { Pixels } from '../pixels/Pixels';

const RIM = 0xf89848;
const PALE = 140;

export const isFirelit = ({ cues }: Walk, time: number): boolean =>
  cues.some(({ art, from, to }) => art.warmsFigures && from <= time && time < to);

/** Firelight lifts these, so that eyes and a mouth still stand out from them. */
const DARK_SKIN = new Set(
  [SKIN_TONES.chestnut, SKIN_TONES.cocoa, SKIN_TONES.ebony].flatMap(({ light, base }) => [
    light,
    base,
  ]),
);

/** Only pale colours and dark skin, since on a phone each new colour costs a view. */
export function warmed(colour: Colour): Colour {
  const [red, green, blue] = channels(colour);
  if (DARK_SKIN.has(colour)) return rgb(red * 1.14, green * 1.09, blue);
  if (Math.min(red, green, blue) < PALE) return colour;
  return rgb(8 + red * 1.02, 2 + green * 0.95, blue * 0.86);
}

const pictures = new WeakMap<Pixels, Pixels>();

/** Warmed, with a bright edge just inside the outline on the side that it faces. */
export function firelit(figure: Pixels, facing: Facing): Pixels {
  let lit = pictures.get(figure);
  if (lit) return lit;
  lit = figure.recoloured(warmed);
  const [edge, inwards] = facing === 'left' ? [0, 1] : [figure.width - 1, -1];
  for (let y = 0; y < figure.height; y++) {
    let x = edge;
    while (x >= 0 && x < figure.width && figure.at(x, y) === CLEAR) x += inwards;
    const isInside = [-1, 1].every((step) => figure.at(x + inwards, y + step) !== CLEAR);
    if (isInside) lit.dot(x + inwards, y, RIM);
  }
  pictures.set(figure, lit);
  return lit;
}
