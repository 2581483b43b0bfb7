// Things that fall through a scene. Each kind is one tile that slides.
import type { PlaceId } from '@core/looks';
import { pickOne, seededRandom } from '@core/random';
import { RecentlyUsed } from '@core/RecentlyUsed';
import type { Season } from '@core/seasons';
import { glow, mix, type Colour } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';
import { climateOf, type Climate } from '../places/surroundings';

export interface Fall {
  /** Repeats both across and down. */
  tile: Pixels;
  /** Pixels a second. */
  velocity: { x: number; y: number };
}

interface Falling {
  /** Drawings whose `a` and `b` take one pair of the colours. */
  shapes: string[][];
  colours: [a: Colour, b: Colour][];
  /** How many there are in a square of 100 pixels a side. */
  density: number;
  /** Pixels to the left for each pixel down. */
  slant: number;
  pixelsPerSecond: number;
}

const FLAKES = [['a'], ['a'], ['b'], ['aa', 'ab']];
const SNOW: Falling['colours'] = [[0xffffff, 0xcfdcf5]];
const RAIN: Falling['colours'] = [[0xe2f0ff, 0x9dbfe8]];

const FALLING = {
  petals: {
    shapes: [['ab'], ['a.', 'ba'], ['ab', '.b']],
    colours: [[0xffe3ee, 0xff9fc4]],
    density: 12,
    slant: 0.75,
    pixelsPerSecond: 9,
  },
  leaves: {
    shapes: [
      ['.aa', 'aab', 'bb.'],
      ['aa.', '.bb'],
      ['.aa', 'ab.'],
    ],
    colours: [
      [0xffc247, 0xe07b2c],
      [0xe07b2c, 0xb8412e],
    ],
    density: 9,
    slant: 0.5,
    pixelsPerSecond: 11,
  },
  flurries: { shapes: FLAKES, colours: SNOW, density: 26, slant: 0.25, pixelsPerSecond: 10 },
  snow: {
    shapes: [...FLAKES, ['aa', 'aa'], ['.a.', 'aaa', '.a.']],
    colours: SNOW,
    density: 120,
    slant: 0.25,
    pixelsPerSecond: 20,
  },
  rain: {
    shapes: [
      ['.b', '.b', 'a.', 'a.', 'a.'],
      ['b', 'b', 'b'],
    ],
    colours: RAIN,
    density: 85,
    slant: 0.25,
    pixelsPerSecond: 130,
  },
  storm: {
    shapes: [
      ['...b', '..b.', '..b.', '.a..', '.a..', 'a...', 'a...'],
      ['.b', '.b', 'b.', 'b.'],
    ],
    colours: RAIN,
    density: 120,
    slant: 0.5,
    pixelsPerSecond: 180,
  },
} satisfies Record<string, Falling>;

type FallKind = keyof typeof FALLING;

const SIDE = 96;

function paintFall(kind: FallKind, night: boolean): Fall {
  const { shapes, colours, density, slant, pixelsPerSecond }: Falling = FALLING[kind];
  const tile = new Pixels(SIDE, SIDE, true);
  const random = seededRandom(density);
  const lit = (colour: Colour): Colour => glow(night ? mix(colour, 0x3a4690, 0.45) : colour);
  const count = (SIDE * SIDE * density) / 10_000;
  for (let index = 0; index < count; index++) {
    const [shape, [a, b]] = [pickOne(random, shapes), pickOne(random, colours)];
    // Golden steps across and even steps down leave neither clumps nor holes.
    const x = Math.round((index * 0.618 + random() * 0.2) * SIDE);
    const y = Math.floor((index / count) * (SIDE - shape.length));
    tile.stamp(x, y, shape, { a: lit(a), b: lit(b) });
  }
  return { tile, velocity: { x: -pixelsPerSecond * slant, y: pixelsPerSecond } };
}

const painted = new RecentlyUsed<Fall>(12);

export const fallOf = (kind: FallKind, night: boolean): Fall =>
  painted.obtain([kind, night].join(), () => paintFall(kind, night));

const IN_SEASON: Partial<Record<Climate, Partial<Record<Season, FallKind>>>> = {
  temperate: { spring: 'petals', autumn: 'leaves', winter: 'flurries' },
  alpine: { autumn: 'leaves', winter: 'flurries' },
};

/** What drifts down all season long, if anything does. */
export function seasonalFall(
  place: PlaceId,
  { season, night }: { season: Season; night: boolean },
): Fall | undefined {
  const kind = IN_SEASON[climateOf(place)]?.[season];
  return kind && fallOf(kind, night);
}
