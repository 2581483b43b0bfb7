// What happens to fly by. Each place lists a few, and a year has one from each list.
import type { Colour } from '../../pixels/colour';
import type { Mover } from '../place';
import { flipbook, rowsOf } from './drawing';
import { FLIERS } from './fliers';
import { LAMP } from './lights';
import { birds } from './movers';

const PALETTE = {
  k: 0x30344e,
  w: 0xfffaf0,
  m: 0xb8c0d8,
  r: 0xe4503c,
  q: 0xa83440,
  y: 0xffcd3c,
  b: 0x3f84d8,
  t: 0x38b0a0,
  o: 0xf08434,
  s: 0xe8b48c,
  S: 0x9a6440,
  D: 0x543430,
  c: 0xd8a468,
  H: 0x5c74a8,
  L: LAMP,
};

type Flier = keyof typeof FLIERS;

const PACES: Record<Flier, [drift: number, frameMs: number]> = {
  balloon: [2, 1000],
  biplane: [9, 260],
  geese: [6, 380],
  airliner: [8, 1000],
  helicopter: [7, 160],
  paraglider: [3, 1000],
  eagle: [5, 700],
};

/** These have no lamps to fly by. */
const DAY_FLIERS: readonly string[] = ['balloon', 'biplane', 'geese', 'paraglider', 'eagle'];

export function passerBy(who: Flier, x: number, foot: number): Mover {
  const [drift, frameMs] = PACES[who];
  const top = foot - rowsOf(FLIERS[who]).length + 1;
  return {
    x,
    // A flier is either whole on a short stage, or above it.
    y: foot < 0 ? top : Math.max(2, top),
    drift,
    frameMs,
    alive: true,
    frames: (night) => (night && DAY_FLIERS.includes(who) ? [] : flipbook(FLIERS[who], PALETTE)),
  };
}

/** Three fliers and a pair of birds, which take turns. */
export const overhead = (
  foot: number,
  fliers: readonly [Flier, Flier, Flier],
  birdColour: Colour = 0xffffff,
): Mover[] => [
  ...fliers.map((flier, index) => passerBy(flier, [56, 68, 82][index]!, foot)),
  birds(70, foot < 0 ? foot - 6 : Math.max(2, foot - 8), birdColour),
];
