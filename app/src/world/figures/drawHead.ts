import type { Hat, Look } from '@core/looks';
import { CLEAR, mix } from '../pixels/colour';
import { Pixels, type Palette } from '../pixels/Pixels';
import {
  BEARD,
  BLUSH,
  EARRINGS,
  FACES,
  FRECKLES,
  GLASSES_ART,
  LENSES,
  SHEEN,
  SKULL,
  SUNGLASSES,
  type Face,
} from './faces';
import { HAIR_ART } from './hair';
import { HAT_ART, type HatArt } from './hats';
import type { Sprite } from './sprite';
import { hasDarkSkin, SKIN_TONES } from './tones';
import { wardrobeOf } from './wardrobe';

/** The head's grid, with room for the tallest hat and the longest hair. */
export const HEAD = { width: 22, height: 29, skullTop: 10 };
const SKULL_COLUMNS = { first: 4, last: 17 };
/** Laughing eyes would run into the frames. */
const BEHIND_GLASSES: Partial<Record<Face, Face>> = { laugh: 'glad', whoop: 'squeal' };
/** Rosy cheeks would lift these towards a smile. */
const SOLEMN: readonly Face[] = ['sad', 'downcast'];
const GLASS = 0xf0f4ff;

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

function paintHead(look: Look, hat: HatArt | undefined, face: Face): Pixels {
  const { palette } = wardrobeOf(look);
  const head = new Pixels(HEAD.width, HEAD.height);
  const add = ({ top, rows }: Sprite, colours: Palette = palette): Pixels =>
    head.stamp(0, HEAD.skullTop + top, rows, colours);
  const { front, underHat, height } = HAIR_ART[look.hair];
  const brim = typeof hat?.fit === 'number' ? hat.fit : undefined;
  const fitted = (art: Sprite): Sprite => (brim === undefined ? art : tuckedUnder(art, brim));

  add(fitted(SKULL));
  if (hasDarkSkin(look)) add(SHEEN);
  if (!SOLEMN.includes(face)) add(BLUSH);
  if (look.extras.includes('freckles')) add(FRECKLES);
  if (look.extras.includes('beard')) add(BEARD);
  if (front) add(fitted(front));
  if (underHat && brim !== undefined) add(underHat);
  if (hat)
    add({ ...hat.art, top: hat.art.top - (hat.fit === 'perches' ? height : 0) }, hat.colours);
  shadeBrow(head, look);
  if (look.glasses !== 'none') add(LENSES, { l: mix(SKIN_TONES[look.skin].light, GLASS, 0.4) });
  add(FACES[look.glasses === 'none' ? face : (BEHIND_GLASSES[face] ?? face)]);
  if (look.extras.includes('earrings')) add(EARRINGS);
  if (look.extras.includes('sunglasses')) add(SUNGLASSES.art, SUNGLASSES.colours);
  else if (look.glasses !== 'none') {
    const { art, colour } = GLASSES_ART[look.glasses];
    add(art, { f: colour });
  }
  return head;
}

/** Whatever hangs over the forehead casts a shadow on it. */
function shadeBrow(head: Pixels, look: Look): void {
  const { light, base, shade } = SKIN_TONES[look.skin];
  for (let y = HEAD.skullTop + 5; y > HEAD.skullTop; y--) {
    for (let x = SKULL_COLUMNS.first; x <= SKULL_COLUMNS.last; x++) {
      const lit = head.at(x, y) === base || head.at(x, y) === light;
      if (lit && ![CLEAR, light, base, shade].includes(head.at(x, y - 1))) head.dot(x, y, shade);
    }
  }
}

const heads = new WeakMap<Look, Map<string, Pixels>>();

/** Shared by every frame that shows this face, so it must not be drawn on. */
export function drawHead(look: Look, hat: Hat, face: Face): Pixels {
  const known = heads.get(look) ?? new Map<string, Pixels>();
  const key = `${hat} ${face}`;
  const head = known.get(key) ?? paintHead(look, hat === 'none' ? undefined : HAT_ART[hat], face);
  heads.set(look, known.set(key, head));
  return head;
}
