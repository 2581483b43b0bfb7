// What makes a corner to play in: something calm behind the players, and a seat for onlookers.
import { between, seededRandom } from '@core/random';
import { outlined } from '../figures/ink';
import { CLEAR, mix, type Colour } from '../pixels/colour';
import { lamplit } from '../pixels/light';
import { Pixels } from '../pixels/Pixels';
import { nightfall } from '../places/terrain/nightfall';
import { stillProp, type PropArt } from './propArt';

const BOX = { light: 0xb4e084, base: 0x80c46c, shade: 0x5ca864, deep: 0x448c60 };
const PETALS = [0xfff4f0, 0xffb4cc];
const TURF = { light: 0xb0e080, base: 0x9cd474, shade: 0x7cbc68, verge: 0x74b464 };

/** Between the land and the figures, so that it recedes and dark hair still shows against it. */
const inShadow = (colour: Colour): Colour => mix(nightfall(colour), lamplit(colour), 0.22);

function paintHedge(): Pixels {
  const [width, height] = [128, 33];
  const hedge = new Pixels(width, height);
  const random = seededRandom(6);
  hedge.rect(2, 9, width - 4, 20, BOX.deep);
  // Clumps of leaves in courses from the foot up, each lighter than the one that it overhangs.
  for (const [y, lit, body, under] of [
    [23, BOX.shade, BOX.shade, BOX.deep],
    [18, BOX.base, BOX.shade, BOX.deep],
    [13, BOX.base, BOX.base, BOX.shade],
    [7, BOX.light, BOX.base, BOX.shade],
  ] as const) {
    for (let x = 8 + (y % 2) * between(random, 0, 3); x < width - 7; x += between(random, 7, 10)) {
      const top = y + between(random, -1, 1);
      hedge.oval(x, top + 1, 6, 4, under).oval(x, top, 6, 4, body);
      hedge.stamp(x - 4, top - 4, ['..llll..', 'lllll.ll', 'll.l.l..', '.l......'], { l: lit });
      hedge.stamp(x - 1 + between(random, -2, 2), top + 3, ['l.l.l', '.l.l.'], { l: under });
    }
  }
  for (let x = 7; x < width - 6; x += between(random, 7, 13))
    hedge.stamp(x, between(random, 4, 9), ['.p.', 'pyp', '.p.'], {
      p: PETALS[x % 2]!,
      y: 0xffd23f,
    });
  hedge.rect(1, 28, width - 2, 4, 0xc8bcb4).rect(1, 28, width - 2, 1, 0xf0e8dc);
  for (let x = 8; x < width - 2; x += 14) hedge.rect(x, 29, 1, 3, 0xa0949c);
  return outlined(hedge);
}

/** Paler than any figure's outline, and tall enough to hide the traffic. */
export const HEDGE: PropArt = { ...stillProp('hedge', paintHedge), nightLight: inShadow };

function paintLawn(): Pixels {
  const [width, height] = [128, 23];
  const lawn = new Pixels(width, height).rect(0, 0, width, height, TURF.base);
  const random = seededRandom(8);
  for (const y of [5, 14]) lawn.rect(0, y, width, y > 5 ? 5 : 4, TURF.light);
  for (let x = 3; x < width - 6; x += 5)
    lawn.stamp(x, between(random, 2, height - 4), ['g.g', '.g.'], { g: TURF.shade });
  lawn.rect(0, 0, width, 2, TURF.verge);
  for (const x of [0, width - 1]) lawn.rect(x, 0, 1, height, 0xf0e8dc);
  return lawn;
}

/** Lies at the foot of the hedge. At night only its verge does, so that lamplight on the paving shows. */
export const LAWN: PropArt = {
  ...stillProp('lawn', paintLawn),
  nightLight: (colour) => (colour === TURF.verge ? inShadow(colour) : CLEAR),
};

const SLATS = { light: 0xe4f0fc, base: 0xd0e0f4, shade: 0xb0c4e4, iron: 0x4c5c84 };

export function parkBench(width: number): PropArt {
  return stillProp(`park bench ${width}`, () => {
    const bench = new Pixels(width, 23);
    for (const x of [3, width - 5]) bench.rect(x, 2, 2, 20, SLATS.iron);
    if (width > 70) bench.rect((width >> 1) - 1, 16, 2, 6, SLATS.iron);
    for (const y of [1, 5, 9])
      bench.rect(2, y, width - 4, 3, SLATS.light).rect(2, y + 2, width - 4, 1, SLATS.base);
    bench.rect(5, 4, width - 10, 1, SLATS.shade).rect(5, 8, width - 10, 1, SLATS.shade);
    bench.rect(1, 13, width - 2, 2, SLATS.light).rect(1, 15, width - 2, 2, SLATS.shade);
    return outlined(bench);
  });
}
