// Greetings, games and celebrations.
import {
  ASTRIDE,
  CROUCHED,
  EXHALED,
  FAR_DOWN,
  FAR_ON_HIP,
  NEAR_DOWN,
  NEAR_ON_HIP,
  SITTING,
  STANDING,
  STILL,
  withFarArm,
  type Arm,
  type Leg,
  type Stance,
} from './stance';
import type { Face } from '../faces';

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

const windingUp = (arm: Arm, leg: Leg): Stance => ({
  arms: [arm, [23, 26, 27, 24, 'finger']],
  legs: [ASTRIDE[0], leg],
  lean: -1,
  headLean: 1,
  face: 'keen',
});
const followingThrough = (arm: Arm): Stance => ({
  arms: [arm, [11, 26, 8, 27]],
  legs: [
    [11, 33, 7, 33, 'toeDown'],
    [19, 34, 19, 37],
  ],
  headLean: 3,
  dip: 1,
  face: 'glad',
  sideOn: true,
});

const slapping = (arm: Arm, face: Face): Stance =>
  withFarArm(arm, {
    legs: [[11, 34, 8, 34, 'toeDown'], ASTRIDE[1]],
    lean: 1,
    headLean: -3,
    face,
  });

export const GESTURES = {
  idle: [STILL, STILL, STILL, EXHALED, EXHALED, EXHALED, { ...EXHALED, face: 'blink' }, STILL],
  wave: [waving(25, 18), waving(27, 18), waving(28, 20), waving(27, 18)],
  sit: [SITTING, SITTING, { ...SITTING, headDip: 1 }, { ...SITTING, headDip: 1, face: 'blink' }],
  eat: [
    eating([23, 28, 25, 26, 'sandwich'], 'glad'),
    eating([23, 28, 22, 26, 'sandwich'], 'squeal'),
    { ...eating([23, 28, 20, 26, 'sandwich'], 'blink'), headDip: 1 },
    eating([23, 28, 25, 27, 'sandwich'], 'laugh'),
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
    withFarArm([25, 23, 26, 16, 'open'], { lean: -1, dip: 1, face: 'glad' }),
    slapping([25, 21, 27, 13, 'open'], 'glad'),
    slapping([25, 21, 27, 12, 'open'], 'laugh'),
    slapping([25, 21, 27, 13, 'open'], 'laugh'),
  ],
  throw: [
    { arms: [NEAR_DOWN, [22, 27, 24, 24, 'ball']], legs: STANDING, farArmInFront: true },
    windingUp([7, 25, 5, 22, 'ball'], ASTRIDE[1]),
    windingUp([6, 23, 5, 17, 'ball'], [20, 31, 20, 34]),
    windingUp([6, 23, 5, 16, 'ball'], [21, 32, 23, 35, 'toeUp']),
    followingThrough([21, 26, 27, 23, 'open']),
    followingThrough([19, 27, 23, 29]),
  ],
  clap: [
    {
      farArmInFront: true,
      arms: [
        [12, 29, 17, 27, 'open'],
        [23, 28, 25, 26, 'open'],
      ],
      legs: STANDING,
      face: 'glad',
    },
    {
      farArmInFront: true,
      arms: [
        [14, 29, 21, 27, 'open'],
        [23, 28, 22, 26, 'open'],
      ],
      legs: STANDING,
      face: 'laugh',
    },
  ],
  point: [0, 1].map((reach) =>
    withFarArm([24, 25, 26 + reach, 23, 'finger'], { legs: STANDING, face: 'glad' }),
  ),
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
} satisfies Record<string, Stance[]>;
