// Dancing, cheering from a stand, posing for a photo, and merriment on a picnic blanket.
import type { Face } from '../faces';
import type { Hand } from '../handsAndShoes';
import { CONGA_HOLD, GAITS } from './gaits';
import {
  ASTRIDE,
  CROUCHED,
  FAR_ON_HIP,
  NEAR_ON_HIP,
  posed,
  SITTING,
  STANDING,
  type Arm,
  type Leg,
  type Stance,
} from './stance';

type Arms = Stance['arms'];
type Legs = Stance['legs'];

/** The near arm, and its mirror image. */
const both = ([elbowX, elbowY, handX, handY]: Arm, hand?: Hand): Arms => [
  [elbowX, elbowY, handX, handY, hand],
  [30 - elbowX, elbowY, 30 - handX, handY, hand],
];

const seated = (arms: Arms, face: Face, rest: Partial<Stance> = {}): Stance =>
  posed(arms, SITTING.legs, face, { dip: 6, lean: -1, seated: true, ...rest });
/** Held for the camera, with only a nod to show life. */
const held = (stance: Stance): Stance[] => [stance, { ...stance, headDip: 1 }];

const WIDE: Legs = [
  [10, 34, 8, 37],
  [20, 34, 21, 37],
];
const TIPTOE: Legs = [
  [12, 34, 12, 36, 'toeDown'],
  [17, 34, 17, 36, 'toeDown'],
];
const FLUNG_WIDE: Legs = [
  [9, 33, 5, 34, 'toeDown'],
  [21, 33, 24, 35, 'toeUp'],
];
const ON_A_SEAT: Legs = [
  [15, 34, 14, 37],
  [20, 34, 19, 37],
];
const HEEL_UP: Legs = [[10, 34, 6, 32, 'toeDown'], STANDING[1]];
const KNEE_UP: Legs = [STANDING[0], [22, 31, 21, 34]];
const VICTORY = both([6, 21, 3, 14], 'open');
const PROPPED = SITTING.arms[0];

const SHAKES: Arms[] = [
  [NEAR_ON_HIP, [24, 27, 26, 24, 'maracaTipped']],
  [NEAR_ON_HIP, [25, 24, 28, 19, 'maraca']],
];
const kicking = (arms: Arms, leg: Leg): Stance => ({
  arms,
  legs: [leg, [13, 34, 12, 37]],
  face: 'whoop',
  lean: -1,
  headLean: -1,
  sideOn: true,
});

const SURGE = [
  posed(both([9, 28, 8, 30], 'pompom'), CROUCHED, 'keen', { dip: 3, headDip: 1 }),
  posed(both([7, 27, 6, 24], 'pompom'), CROUCHED, 'glad', { dip: 2 }),
  posed(both([6, 22, 5, 16], 'pompom'), STANDING, 'squeal'),
  posed(both([6, 19, 6, 10], 'pompom'), TIPTOE, 'whoop', { dip: -1 }),
];

export const REVELS = {
  disco: [
    posed([NEAR_ON_HIP, [24, 20, 27, 12, 'fingerUp']], WIDE, 'whoop', { lean: 1, headLean: -2 }),
    posed(both([5, 24, 3, 18], 'open'), KNEE_UP, 'squeal'),
    posed([[6, 20, 3, 12, 'fingerUp'], FAR_ON_HIP], WIDE, 'whoop', { lean: -1, headLean: 2 }),
    posed(both([6, 27, 3, 23]), HEEL_UP, 'laugh', { lean: 1, dip: 1 }),
  ],
  sway: [-1, 1].map((way) =>
    posed(
      [
        [6 + way, 20, 6 + 2 * way, 13, 'open'],
        [24 + way, 20, 24 + 2 * way, 13, 'open'],
      ],
      way < 0 ? [STANDING[0], FLUNG_WIDE[1]] : HEEL_UP,
      way < 0 ? 'whoop' : 'squeal',
      { lean: 2 * way },
    ),
  ),
  twirl: [HEEL_UP, KNEE_UP].map((legs) =>
    posed(
      [
        [6, 25, 2, 24, 'open'],
        [25, 20, 24, 12, 'open'],
      ],
      legs,
      'laugh',
    ),
  ),
  splits: (['whoop', 'wink'] as const).map((face) =>
    posed(
      VICTORY,
      [
        [8, 37, 3, 37, 'toeUp'],
        [21, 37, 26, 37, 'toeUp'],
      ],
      face,
      { dip: 5 },
    ),
  ),
  squat: [2, 3].map((dip) => posed(both([7, 27, 5, 29]), CROUCHED, 'glad', { dip })),
  starJump: held(posed(VICTORY, FLUNG_WIDE, 'whoop')),
  skip: held(
    posed(
      [
        [6, 27, 3, 29],
        [24, 20, 27, 13],
      ],
      [HEEL_UP[0], KNEE_UP[1]],
      'cheeky',
    ),
  ),

  congaKick: [36, 35].map((y) => kicking(CONGA_HOLD, [18, 33, 22, y, 'toeUp'])),
  congaLead: GAITS.conga.map((step, frame): Stance => ({
    ...step,
    arms: SHAKES[(frame >> 1) % 2]!,
    farArmInFront: true,
  })),
  congaLeadKick: [0, 1].map((beat) =>
    kicking(
      [
        [11, 27, 13, 29],
        [25, 24, 28, 18 - beat, 'maraca'],
      ],
      [20, 32, 25, 33 - beat, 'toeUp'],
    ),
  ),

  poised: [0, 1].map((beat) =>
    posed(both([9, 28, 8, 30 - beat], 'pompom'), ON_A_SEAT, beat ? 'laugh' : 'glad', {
      dip: 3,
      seated: true,
    }),
  ),
  roar: [SURGE[3]!, posed(both([6, 21, 5, 13], 'pompom'), HEEL_UP, 'squeal')],
  surge: [0, 1, 2, 3, 3, 3, 3, 2, 1, 0].map((step) => SURGE[step]!),

  flex: held(posed(both([5, 26, 4, 21]), WIDE, 'wink')),
  thumbsUp: held(posed([NEAR_ON_HIP, [23, 28, 26, 26, 'thumbUp']], ASTRIDE, 'wink')),
  flourish: held(
    posed(
      [
        [6, 21, 4, 14, 'open'],
        [23, 27, 27, 28, 'open'],
      ],
      HEEL_UP,
      'laugh',
    ),
  ),
  sitPeace: held(seated([PROPPED, [24, 27, 26, 23, 'peace']], 'wink')),
  sitWhoop: held(seated(both([6, 22, 4, 16], 'open'), 'whoop', { lean: 0 })),

  sitToast: [
    seated([PROPPED, [24, 23, 26, 16, 'lemonade']], 'squeal', { lean: 0, headLean: -1 }),
    seated([PROPPED, [24, 22, 26, 14, 'lemonade']], 'whoop', { lean: 0, headLean: -1 }),
  ],
  sitSip: [27, 26].map((y) => seated([PROPPED, [23, 29, 26, y, 'lemonade']], 'whoop')),
  sitGasp: [0, 1].map((beat) => seated(both([7, 27, 5, 22 - beat], 'open'), 'gasp')),
  sitLaugh: [0, 1].map((beat) =>
    posed(
      [PROPPED, [24, 26, 27, 25, 'finger']],
      [SITTING.legs[0], [20, 34, 24, 34 + 2 * beat, 'toeUp']],
      'whoop',
      { dip: 6, lean: -2, headLean: -1, headDip: beat, seated: true },
    ),
  ),
} satisfies Record<string, Stance[]>;
