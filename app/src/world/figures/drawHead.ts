import type { Look } from '@core/looks';
import { CLEAR } from '../pixels/colour';
import { Pixels, type Palette } from '../pixels/Pixels';
import {
  BEARD,
  EARRINGS,
  FACES,
  FRECKLES,
  GLASSES_ART,
  SKULL,
  SUNGLASSES,
  type Face,
} from './faces';
import { HAIR_ART } from './hair';
import type { HatArt } from './hats';
import { PERSON_FRAME } from './poses';
import type { Point, Sprite } from './sprite';
import { brightnessOf, SKIN_TONES } from './tones';

const DARK_SKIN = 120;
const SKULL_COLUMNS = { first: 4, last: 17 };

/** Hair is gone above a hat's brim, and swells back to its full width below it. */
function tuckedUnder({ top, rows }: Sprite, brim: number): Sprite {
  return {
    top,
    rows: rows.map((letters, row) => {
      const room = top + row - brim + 1;
      if (room <= 0) return '';
      const first = Math.max(0, SKULL_COLUMNS.first - room);
      return '.'.repeat(first) + letters.slice(first, SKULL_COLUMNS.last + room + 1);
    }),
  };
}

/** The head alone in a person's frame, with the corner of the head's grid at `[x, y]`. */
export function drawHead(
  look: Look,
  hat: HatArt | undefined,
  face: Face,
  [x, y]: Point,
  palette: Palette,
): Pixels {
  const head = new Pixels(PERSON_FRAME.width, PERSON_FRAME.height);
  const add = ({ top, rows }: Sprite, colours: Palette = palette): Pixels =>
    head.stamp(x, y + top, rows, colours);
  const { front, underHat, height } = HAIR_ART[look.hair];
  const brim = typeof hat?.fit === 'number' ? hat.fit : undefined;
  const fitted = (art: Sprite): Sprite => (brim === undefined ? art : tuckedUnder(art, brim));

  add(fitted(SKULL));
  if (look.extras.includes('freckles')) add(FRECKLES);
  if (look.extras.includes('beard')) add(BEARD);
  if (front) add(fitted(front));
  if (underHat && brim !== undefined) add(underHat);
  if (hat)
    add({ ...hat.art, top: hat.art.top - (hat.fit === 'perches' ? height : 0) }, hat.colours);
  shadeBrow(head, look, x, y);
  // Laughing eyes are too wide for a pair of lenses.
  add(FACES[face === 'laugh' && look.glasses !== 'none' ? 'glad' : face]);
  if (look.extras.includes('earrings')) add(EARRINGS);
  if (look.extras.includes('sunglasses')) add(SUNGLASSES.art, SUNGLASSES.colours);
  else if (look.glasses !== 'none') {
    const { art, onLight, onDark } = GLASSES_ART[look.glasses];
    const skin = SKIN_TONES[look.skin];
    add(art, { f: brightnessOf(skin.base) < DARK_SKIN ? onDark : onLight, Z: skin.deep });
  }
  return head;
}

/** Whatever hangs over the forehead casts a shadow on it. */
function shadeBrow(head: Pixels, look: Look, left: number, top: number): void {
  const { light, base, shade } = SKIN_TONES[look.skin];
  for (let y = top + 5; y > top; y--) {
    for (let x = left + SKULL_COLUMNS.first; x <= left + SKULL_COLUMNS.last; x++) {
      const lit = head.at(x, y) === base || head.at(x, y) === light;
      if (lit && ![CLEAR, light, base, shade].includes(head.at(x, y - 1))) head.dot(x, y, shade);
    }
  }
}
