import { pickOne, type Random } from '@core/random';
import { mix } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';

const STAR_COLOURS = [0xffffff, 0xfff0c2, 0xbfd0ff];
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

/** Bright stars on a clear sheet, thinning out toward its foot. */
export function scatterStars(sheet: Pixels, count: number, random: Random): Pixels {
  for (let star = 0; star < count; star++) {
    sheet.dot(
      random() * sheet.width,
      1 + random() ** 1.15 * (sheet.height - 1),
      pickOne(random, STAR_COLOURS),
    );
  }
  return sheet;
}

/** Faint stars, crowding along a slanting Milky Way. */
export function dustSky(sky: Pixels, horizon: number, random: Random): void {
  const plain = sky.crop(0, 0, 1, horizon);
  for (let y = 0; y < horizon; y++) {
    for (let x = 0; x < sky.width; x++) {
      const fromBand = Math.abs(y / horizon - 0.85 + (1.25 * x) / sky.width) / 0.24;
      const crowd = Math.max(0, 1 - fromBand) ** 2;
      const chance = random();
      if (chance < 0.007 + crowd * 0.03) sky.dot(x, y, mix(plain.at(0, y), 0xaab6ff, 0.5));
      else if (chance < crowd * 0.3) sky.dot(x, y, mix(plain.at(0, y), 0x9a8cf0, 0.16));
    }
  }
}
