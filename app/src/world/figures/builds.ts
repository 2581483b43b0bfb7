// A child and a baby are cut down from the grown figure, so every hair, hat and outfit fits them.
import type { Age } from '@core/ages';
import type { Look } from '@core/looks';
import { Pixels } from '../pixels/Pixels';
import type { Stance } from './stances/stance';

export interface Build {
  /** Rows of the torso, and rows and columns of the head's grid, that are left out. */
  torsoCuts: readonly number[];
  headRowCuts: readonly number[];
  headColumnCuts: readonly number[];
  /** As shares of a grown limb. */
  arms: number;
  legs: number;
}

export const BUILDS: Record<Age, Build> = {
  grown: { torsoCuts: [], headRowCuts: [], headColumnCuts: [], arms: 1, legs: 1 },
  child: { torsoCuts: [3, 5], headRowCuts: [12], headColumnCuts: [7], arms: 0.75, legs: 0.6 },
  baby: {
    torsoCuts: [3, 4, 5],
    headRowCuts: [12, 14],
    headColumnCuts: [7, 13],
    arms: 0.5,
    legs: 0.4,
  },
};

const GROWN_LEG = 6;

/** How far the shoulders are below those of a grown figure at rest. */
export function shoulderDrop({ dip = 0 }: Pick<Stance, 'dip'>, { torsoCuts, legs }: Build): number {
  return torsoCuts.length + Math.round(GROWN_LEG * (1 - legs)) + Math.round(dip * legs);
}

// The wardrobe and the heads are kept for each look, so a young look is made only once.
const youngLooks = { baby: new WeakMap<Look, Look>(), child: new WeakMap<Look, Look>() };

export function lookAt(look: Look, age: Age): Look {
  if (age === 'grown') return look;
  const young = youngLooks[age].get(look) ?? {
    ...look,
    body: 'slim',
    glasses: age === 'baby' ? 'none' : look.glasses,
    extras: look.extras.filter((extra) =>
      age === 'baby' ? extra === 'freckles' : extra !== 'beard',
    ),
  };
  youngLooks[age].set(look, young);
  return young;
}

/** Closes up the head's cuts towards the chin and the middle of the face. */
export function headOf(head: Pixels, { headRowCuts, headColumnCuts }: Build): Pixels {
  if (headRowCuts.length === 0) return head;
  const small = new Pixels(head.width, head.height);
  for (let y = 0; y < head.height; y++) {
    if (headRowCuts.includes(y)) continue;
    const down = headRowCuts.filter((row) => row > y).length;
    for (let x = 0; x < head.width; x++) {
      if (headColumnCuts.includes(x)) continue;
      const across = 1 - headColumnCuts.filter((column) => column < x).length;
      small.dot(x + across, y + down, head.at(x, y));
    }
  }
  return small;
}
