import { pickOne, type Random } from '@core/random';

import { Pixels } from '../pixels/Pixels';

/** Most are faint, so that the few bright ones stand before them. */
const STAR_COLOURS = [
  0xffffff, 0xffe8b8, 0xa8b8f8, 0x8890d8, 0x6870b8, 0x6870b8, 0x585ca4, 0x585ca4,
];
const STARLIGHT = { w: 0xffffff, b: 0xb4c2ff, d: 0x6470bd };

const DOT = ['.....', '.....', '..b..', '.....', '.....'];
const CROSS = ['.....', '..d..', '.dwd.', '..d..', '.....'];
const FLARE = ['..d..', '..b..', 'dbwbd', '..b..', '..d..'];

export const SPARKLE = [CROSS, FLARE, FLARE, CROSS, CROSS, DOT, DOT, CROSS].map((rows) =>
  Pixels.fromRows(rows, STARLIGHT),
);

export const SHOOTING_STAR = Pixels.fromRows(
  ['..........dd', '........dd..', '......bb....', '....bb......', '..ww........', 'ww..........'],
  STARLIGHT,
);

/** Stars on a clear sheet, thinning out toward its foot. */
export function scatterStars(sheet: Pixels, count: number, random: Random): Pixels {
  for (let star = 0; star < count; star++) {
    sheet.dot(
      random() * sheet.width,
      1 + random() ** 1.15 * sheet.height * 0.78,
      pickOne(random, STAR_COLOURS),
    );
  }
  return sheet;
}
