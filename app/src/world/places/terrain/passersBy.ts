// What happens to fly by. Each place lists a few, and a year has one from each list.
import { glow, type Colour } from '../../pixels/colour';
import type { Mover } from '../place';
import { flipbook, rowsOf } from './drawing';
import { FLIERS } from './fliers';
import { LAMP } from './lights';
import { birds } from './movers';

/** Paled by the air between. */
const PALETTE = {
  w: 0xfffaf0,
  m: 0xc4d0e8,
  r: 0xe87868,
  q: 0xb86478,
  y: 0xf8d878,
  D: 0x54486c,
  H: 0x586c9c,
  L: LAMP,
};

type Flier = keyof typeof FLIERS;

const PACES: Record<Flier, [drift: number, frameMs: number]> = {
  balloon: [1, 1000],
  biplane: [6, 260],
  geese: [4, 380],
  airliner: [4, 1000],
  helicopter: [5, 160],
  eagle: [3, 700],
};

/** After dark only these fly, and only their lamps show. */
const LIT_FLIERS: readonly Flier[] = ['airliner', 'helicopter'];
const LAMPS = flipbook('r...L|....L|....L', { r: glow(0xff5a5a), L: LAMP });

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
    frames: (night) => {
      if (!night) return flipbook(FLIERS[who], PALETTE);
      return LIT_FLIERS.includes(who) ? LAMPS : [];
    },
  };
}

/** Three fliers and a pair of birds, which take turns. All keep well above row `foot`. */
export const overhead = (
  foot: number,
  fliers: readonly [Flier, Flier, Flier],
  birdColour: Colour = 0xffffff,
): Mover[] => [
  ...fliers.map((flier, index) => passerBy(flier, [56, 68, 82][index]!, foot - 6)),
  birds(70, foot < 0 ? foot - 6 : Math.max(2, foot - 8), birdColour),
];
