// The poses that cover ground.
import { type Leg, type Stance } from './stance';

const shifted = ([kneeX, kneeY, footX, footY, foot]: Leg, by: number): Leg => [
  kneeX + by,
  kneeY,
  footX + by,
  footY,
  foot,
];

/** The far leg repeats the near leg's cycle half a turn later. */
function legsAt(cycle: readonly Leg[], frame: number): Stance['legs'] {
  return [cycle[frame]!, shifted(cycle[(frame + cycle.length / 2) % cycle.length]!, 1)];
}

const WALK_LEG: Leg[] = [
  [16, 34, 18, 37],
  [15, 34, 16, 37],
  [14, 34, 14, 37],
  [13, 34, 12, 37],
  [12, 34, 10, 37],
  [13, 34, 10, 35, 'toeDown'],
  [15, 33, 13, 35],
  [17, 33, 17, 36],
];
const WALK_ARMS: Stance['arms'][] = [
  [
    [8, 27, 7, 29],
    [21, 27, 23, 28],
  ],
  [
    [9, 27, 8, 29],
    [21, 27, 22, 29],
  ],
  [
    [10, 27, 10, 30],
    [20, 27, 21, 30],
  ],
  [
    [10, 27, 12, 29],
    [20, 27, 20, 30],
  ],
  [
    [11, 27, 14, 29],
    [19, 27, 18, 29],
  ],
];
const WALK_DIP = [1, 1, 0, 0];
const WALK = WALK_LEG.map((_, frame): Stance => ({
  arms: WALK_ARMS[Math.min(frame, 8 - frame)]!,
  legs: legsAt(WALK_LEG, frame),
  dip: WALK_DIP[frame % 4],
}));

const RUN_LEG: Leg[] = [
  [18, 34, 19, 37],
  [17, 35, 16, 37],
  [14, 34, 13, 37],
  [11, 33, 6, 33, 'toeDown'],
  [11, 34, 6, 31, 'toeDown'],
  [15, 35, 10, 33, 'toeDown'],
  [19, 32, 16, 34],
  [20, 31, 22, 34, 'toeUp'],
];
const RUN_ARMS: Stance['arms'][] = [
  [
    [10, 25, 8, 28],
    [22, 28, 26, 25],
  ],
  [
    [12, 27, 13, 29],
    [21, 28, 24, 27],
  ],
  [
    [16, 28, 20, 28],
    [13, 27, 12, 29],
  ],
  [
    [19, 28, 23, 26],
    [10, 25, 8, 27],
  ],
];
const RUN = RUN_LEG.map((_, frame): Stance => ({
  arms: RUN_ARMS[[0, 1, 2, 3, 3, 2, 1, 0][frame]!]!,
  legs: legsAt(RUN_LEG, frame),
  headLean: 3,
  dip: [0, 1, 0, -1][frame % 4],
  face: 'glad',
  sideOn: true,
}));

/** Bent forward, with both hands on the shoulders ahead. */
export const CONGA_HOLD: Omit<Stance, 'legs'> = {
  arms: [
    [21, 28, 30, 25, 'open'],
    [21, 28, 26, 26],
  ],
  lean: -2,
  headLean: 1,
  sideOn: true,
};
const CONGA = WALK.map(({ legs, dip }, frame): Stance => ({
  ...CONGA_HOLD,
  legs: [shifted(legs[0], -1), shifted(legs[1], -1)],
  dip,
  face: frame < 4 ? 'squeal' : 'laugh',
}));

export const GAITS = {
  walk: WALK,
  stride: WALK,
  trudge: WALK.map((step): Stance => ({ ...step, dip: 1, headDip: 1, face: 'sad' })),
  run: RUN,
  conga: CONGA,
} satisfies Record<string, Stance[]>;
