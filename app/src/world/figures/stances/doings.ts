// What people do and feel in the scenes of their memories.
import type { Face } from '../faces';
import {
  ASTRIDE,
  CRADLING,
  CROUCHED,
  NEAR_DOWN,
  SITTING,
  STANDING,
  STILL,
  withFarArm,
  type Arm,
  type Leg,
  type Stance,
} from './stance';

const standing = (arm: Arm, face: Face, rest: Partial<Stance> = {}): Stance =>
  withFarArm(arm, { legs: STANDING, face, ...rest });
const sitting = (arm: Arm, face: Face): Stance => ({
  ...SITTING,
  arms: [SITTING.arms[0], arm],
  face,
  farArmInFront: true,
});

const BOWED: Stance = {
  arms: [
    [10, 28, 14, 30],
    [20, 28, 16, 30],
  ],
  legs: STANDING,
  headDip: 1,
  headLean: 1,
  face: 'sad',
  farArmInFront: true,
};
const FOLDED: Stance['arms'] = [
  [10, 28, 18, 27],
  [20, 28, 13, 28],
];
const KNEELING: Stance['legs'] = [
  [13, 37, 8, 36, 'toeDown'],
  [20, 34, 20, 37],
];
const PEDALS: Leg[] = [
  [19, 32, 18, 34],
  [19, 33, 19, 36],
  [17, 34, 16, 37],
  [17, 33, 14, 35],
];

export const DOINGS = {
  hold: [0, 1].map((dip): Stance => ({ arms: CRADLING, legs: STANDING, headDip: dip })),
  raise: [standing([24, 26, 25, 23], 'calm'), standing([24, 26, 25, 23], 'calm', { dip: 1 })],
  bow: [BOWED, { ...BOWED, face: 'downcast' }],
  comfort: [25, 26].map((y) => standing([24, 26, 27, y], 'downcast', { lean: 1, headDip: 1 })),
  farewell: [
    standing([24, 26, 26, 22, 'open'], 'calm'),
    standing([24, 26, 26, 22, 'open'], 'blink'),
  ],
  hug: [1, 2].map((lean): Stance => ({
    arms: [
      [16, 28, 24, 27],
      [23, 26, 26, 25],
    ],
    legs: STANDING,
    lean,
    face: 'blink',
  })),
  sulk: [0, 1].map((headDip): Stance => ({
    arms: FOLDED,
    legs: ASTRIDE,
    headDip,
    face: 'cross',
    farArmInFront: true,
  })),
  shiver: [0, 1].map((lean): Stance => ({
    arms: FOLDED,
    legs: STANDING,
    lean,
    dip: 1,
    face: 'keen',
    farArmInFront: true,
  })),
  lie: [0, 1].map((dip): Stance => ({ ...STILL, dip, face: 'asleep', inBed: true })),
  read: (['keen', 'keen', 'calm', 'blink'] as const).map((face) =>
    sitting([22, 29, 23, 28, 'book'], face),
  ),
  type: [0, 1].map((beat): Stance => ({
    arms: [
      [14, 28, 22, 27 + beat],
      [23, 27, 26, 27 - beat],
    ],
    legs: STANDING,
    face: 'keen',
  })),
  toast: [
    standing([24, 28, 25, 26, 'glass'], 'calm'),
    standing([24, 25, 27, 22, 'glass'], 'glad'),
    standing([25, 24, 27, 20, 'glass'], 'laugh'),
    standing([24, 25, 27, 22, 'glass'], 'glad'),
  ],
  sip: [
    standing([23, 28, 24, 27, 'mug'], 'calm'),
    standing([23, 28, 24, 27, 'mug'], 'glad'),
    standing([23, 27, 22, 25, 'mug'], 'blink'),
    standing([23, 28, 24, 27, 'mug'], 'calm'),
  ],
  roast: [sitting([22, 28, 23, 27, 'skewer'], 'calm'), sitting([22, 28, 23, 26, 'skewer'], 'glad')],
  stir: [25, 27].map((x) => standing([23, 26, x, 25, 'spoon'], 'calm')),
  kneel: [28, 30].map((y) => withFarArm([23, 27, 26, y], { legs: KNEELING, dip: 3, headDip: 1 })),
  lift: [
    {
      arms: [
        [6, 28, 5, 26, 'weight'],
        [24, 28, 25, 26, 'weight'],
      ],
      legs: CROUCHED,
      dip: 2,
      face: 'keen',
      farArmInFront: true,
    },
    {
      arms: [
        [5, 22, 4, 16, 'weight'],
        [25, 22, 26, 16, 'weight'],
      ],
      legs: ASTRIDE,
      face: 'glad',
      farArmInFront: true,
    },
  ],
  pedal: PEDALS.map((leg, frame): Stance => ({
    arms: CRADLING,
    legs: [leg, PEDALS[(frame + 2) % 4]!],
    face: 'glad',
  })),
  kick: (
    [
      [12, 34, 8, 33, 'toeDown'],
      [15, 34, 15, 36],
      [19, 33, 24, 33, 'toeUp'],
      STANDING[0],
    ] satisfies Leg[]
  ).map((leg, frame): Stance => ({
    arms: [frame === 2 ? [7, 26, 4, 25] : NEAR_DOWN, [23, 26, 26, 25]],
    legs: [leg, STANDING[1]],
    face: frame < 2 ? 'keen' : 'glad',
  })),
} satisfies Record<string, Stance[]>;
