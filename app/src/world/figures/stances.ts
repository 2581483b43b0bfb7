// Every frame of every pose, as joints in the frame's own pixels, for a medium body at rest.
// The shoulders are at (10, 25) and (20, 25), the hips at (12, 32) and (17, 32), the ground at 37.
import type { Face } from './faces';
import type { PersonPose } from './poses';

export type Hand = 'fist' | 'open' | 'peace' | 'sandwich' | 'malletUp' | 'malletDown';
/** Moves with the torso. */
export type Arm = readonly [
  elbowX: number,
  elbowY: number,
  handX: number,
  handY: number,
  hand?: Hand,
];
/** Stays with the ground. */
export type Leg = readonly [
  kneeX: number,
  kneeY: number,
  footX: number,
  footY: number,
  foot?: 'toeUp' | 'toeDown',
];

export interface Stance {
  /** The near limb, then the far one. */
  arms: readonly [Arm, Arm];
  legs: readonly [Leg, Leg];
  face?: Face;
  lean?: number;
  dip?: number;
  headLean?: number;
  headDip?: number;
  farArmInFront?: boolean;
  seated?: boolean;
}

const NEAR_DOWN: Arm = [9, 27, 9, 30];
const FAR_DOWN: Arm = [21, 27, 21, 30];
const NEAR_ON_HIP: Arm = [7, 27, 10, 29];
const FAR_ON_HIP: Arm = [23, 27, 21, 29];
const ARMS_DOWN = [NEAR_DOWN, FAR_DOWN] as const;
const STANDING: Stance['legs'] = [
  [12, 34, 12, 37],
  [17, 34, 17, 37],
];
const ASTRIDE: Stance['legs'] = [
  [11, 34, 10, 37],
  [18, 34, 19, 37],
];
const CROUCHED: Stance['legs'] = [
  [13, 35, 12, 37],
  [19, 35, 17, 37],
];
const SEATED: Stance['legs'] = [
  [16, 36, 19, 37, 'toeUp'],
  [20, 35, 24, 37, 'toeUp'],
];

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
  [16, 34, 17, 37],
  [16, 35, 14, 37],
  [13, 34, 11, 37],
  [11, 33, 8, 33, 'toeDown'],
  [12, 34, 8, 32, 'toeDown'],
  [14, 35, 10, 34, 'toeDown'],
  [17, 32, 15, 34],
  [18, 31, 19, 34],
];
const RUN_ARMS: Stance['arms'][] = [
  [
    [6, 26, 6, 29],
    [22, 27, 24, 25],
  ],
  [
    [8, 27, 10, 29],
    [21, 27, 23, 27],
  ],
  [
    [11, 28, 14, 27],
    [19, 27, 20, 29],
  ],
  [
    [13, 28, 16, 26],
    [18, 27, 18, 29],
  ],
];
const RUN = RUN_LEG.map((_, frame): Stance => ({
  arms: RUN_ARMS[[0, 1, 2, 3, 3, 2, 1, 0][frame]!]!,
  legs: legsAt(RUN_LEG, frame),
  lean: 1,
  headLean: 1,
  dip: [0, 1, 0, -1][frame % 4],
  face: 'glad',
}));

const KICKS: Partial<Record<number, Leg>> = {
  5: [15, 34, 16, 35],
  6: [19, 33, 23, 34, 'toeUp'],
  7: [17, 33, 21, 35, 'toeUp'],
};
const CONGA = WALK.map(({ legs, dip }, frame): Stance => ({
  arms: [
    [14, 27, 21, 27],
    [23, 25, 26, 25],
  ],
  legs: [KICKS[frame] ?? legs[0], legs[1]],
  dip,
  headLean: frame > 5 ? -1 : 0,
  face: frame > 4 ? 'laugh' : 'glad',
}));

const STILL: Stance = { arms: ARMS_DOWN, legs: STANDING };
const EXHALED: Stance = { ...STILL, dip: 1 };
const SITTING: Stance = {
  arms: [
    [8, 28, 7, 31],
    [21, 27, 23, 27],
  ],
  legs: SEATED,
  dip: 6,
  lean: -2,
  seated: true,
};

const waving = (handX: number, handY: number): Stance => ({
  arms: [NEAR_DOWN, [25, 23, handX, handY, 'open']],
  legs: STANDING,
  face: 'glad',
  farArmInFront: true,
});
const eating = (arm: Arm, face: Face): Stance => ({
  ...SITTING,
  arms: [SITTING.arms[0], arm],
  face,
  farArmInFront: true,
});
const reaching = (spread: number, handY: number): Stance['arms'] => [
  [6, 22, 5 - spread, handY, 'open'],
  [24, 22, 25 + spread, handY, 'open'],
];
const withFarArm = (arm: Arm, rest: Partial<Stance>): Stance => ({
  arms: [NEAR_DOWN, arm],
  legs: ASTRIDE,
  farArmInFront: true,
  ...rest,
});

export const STANCES: Record<PersonPose, readonly Stance[]> = {
  walk: WALK,
  run: RUN,
  conga: CONGA,
  idle: [STILL, STILL, STILL, EXHALED, EXHALED, EXHALED, { ...EXHALED, face: 'blink' }, STILL],
  wave: [waving(25, 18), waving(27, 18), waving(28, 20), waving(27, 18)],
  sit: [SITTING, SITTING, { ...SITTING, headDip: 1 }, { ...SITTING, headDip: 1, face: 'blink' }],
  eat: [
    eating([22, 28, 24, 26, 'sandwich'], 'calm'),
    eating([23, 27, 21, 24, 'sandwich'], 'bite'),
    eating([23, 27, 20, 24, 'sandwich'], 'blink'),
    eating([22, 28, 24, 26, 'sandwich'], 'laugh'),
  ],
  jump: [
    { arms: [[8, 27, 6, 28], FAR_DOWN], legs: CROUCHED, dip: 2 },
    {
      arms: reaching(0, 17),
      legs: [
        [12, 34, 12, 36, 'toeDown'],
        [17, 34, 17, 36, 'toeDown'],
      ],
      dip: -1,
      face: 'glad',
      farArmInFront: true,
    },
    {
      arms: reaching(2, 18),
      legs: [
        [11, 34, 8, 33, 'toeDown'],
        [20, 32, 19, 34],
      ],
      dip: -1,
      face: 'laugh',
      farArmInFront: true,
    },
    {
      arms: [
        [7, 26, 4, 25],
        [23, 26, 26, 25],
      ],
      legs: ASTRIDE,
      dip: 1,
      face: 'glad',
    },
  ],
  dance: [
    withFarArm([24, 22, 27, 17], { arms: [NEAR_ON_HIP, [24, 22, 27, 17]], lean: 1, face: 'glad' }),
    withFarArm([19, 28, 15, 29], {
      arms: [NEAR_ON_HIP, [20, 28, 16, 29]],
      lean: -1,
      dip: 2,
      face: 'laugh',
    }),
    withFarArm([24, 22, 27, 17], { arms: [NEAR_ON_HIP, [24, 22, 27, 17]], lean: 1, face: 'glad' }),
    {
      arms: [
        [6, 27, 5, 24],
        [24, 27, 25, 24],
      ],
      legs: CROUCHED,
      dip: 2,
      face: 'laugh',
    },
    {
      arms: [[6, 22, 3, 17], FAR_ON_HIP],
      legs: [STANDING[0], [19, 33, 22, 34, 'toeUp']],
      lean: -1,
      face: 'glad',
    },
    {
      arms: [
        [6, 27, 5, 24],
        [24, 27, 25, 24],
      ],
      legs: CROUCHED,
      dip: 2,
      face: 'laugh',
    },
    {
      arms: reaching(1, 17),
      legs: [[11, 34, 8, 33, 'toeDown'], STANDING[1]],
      lean: 1,
      face: 'laugh',
      farArmInFront: true,
    },
    { arms: [NEAR_ON_HIP, FAR_ON_HIP], legs: ASTRIDE, dip: 1, headLean: -1, face: 'glad' },
  ],
  highFive: [
    withFarArm([24, 26, 25, 22, 'open'], { dip: 1 }),
    withFarArm([25, 23, 26, 17, 'open'], { lean: -1, face: 'glad' }),
    withFarArm([25, 22, 27, 17, 'open'], { lean: 1, dip: -1, face: 'laugh' }),
    withFarArm([25, 23, 27, 18, 'open'], { lean: 1, face: 'laugh' }),
  ],
  throw: [
    {
      arms: [
        [6, 25, 5, 21],
        [22, 26, 25, 25],
      ],
      legs: ASTRIDE,
      lean: -1,
    },
    {
      arms: [
        [6, 23, 5, 18],
        [23, 25, 26, 24],
      ],
      legs: [ASTRIDE[0], [19, 32, 20, 35]],
      lean: -2,
    },
    {
      arms: [
        [18, 26, 25, 23, 'open'],
        [19, 27, 18, 29],
      ],
      legs: ASTRIDE,
      lean: 2,
      dip: 1,
      face: 'glad',
    },
    {
      arms: [
        [15, 27, 20, 29],
        [19, 27, 18, 29],
      ],
      legs: [[12, 34, 9, 35, 'toeDown'], ASTRIDE[1]],
      lean: 2,
      dip: 1,
      face: 'glad',
    },
  ],
  cheer: [
    { arms: reaching(0, 14), legs: STANDING, face: 'glad', farArmInFront: true },
    { arms: reaching(0, 13), legs: STANDING, dip: -1, face: 'laugh', farArmInFront: true },
  ],
  smile: [
    {
      arms: [NEAR_ON_HIP, [24, 26, 27, 22, 'peace']],
      legs: STANDING,
      face: 'glad',
      farArmInFront: true,
    },
    {
      arms: [NEAR_ON_HIP, [24, 26, 27, 21, 'peace']],
      legs: STANDING,
      face: 'laugh',
      farArmInFront: true,
    },
  ],
  plant: [
    withFarArm([24, 25, 26, 21, 'malletUp'], {}),
    withFarArm([24, 23, 26, 17, 'malletUp'], { lean: -1, dip: -1 }),
    withFarArm([21, 26, 22, 26, 'malletDown'], { dip: 1, face: 'blink' }),
    withFarArm([21, 26, 22, 25, 'malletDown'], { face: 'glad' }),
  ],
};
