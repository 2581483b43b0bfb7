// Dancing, cheering from a bench, posing for a photo, and merriment on a picnic blanket.
import type { Face } from '../faces';
import type { Hand } from '../handsAndShoes';
import { CONGA_HOLD, GAITS } from './gaits';
import {
  ASTRIDE,
  CROUCHED,
  FAR_ON_HIP,
  NEAR_ON_HIP,
  posed,
  STANDING,
  type Arm,
  type Stance,
} from './stance';

type Arms = Stance['arms'];
type Legs = Stance['legs'];

/** The near arm, and its mirror image. */
const both = ([elbowX, elbowY, handX, handY]: Arm, hand?: Hand): Arms => [
  [elbowX, elbowY, handX, handY, hand],
  [30 - elbowX, elbowY, 30 - handX, handY, hand],
];

const CROSSED: Legs = [
  [7, 35, 11, 37],
  [21, 35, 17, 37],
];
const seated = (arms: Arms, face: Face, rest: Partial<Stance> = {}): Stance =>
  posed(arms, CROSSED, face, { dip: 4, seated: true, ...rest });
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
const ON_KNEE: Arm = [8, 27, 8, 30];

/** Held out, brought to an open mouth, bitten and enjoyed. `x` and `y` are the wrist at the bite. */
const meal = (food: Hand, x: number, y: number): Stance[] => [
  seated([ON_KNEE, [22, 29, 22, y + 1, food]], 'glad'),
  seated([ON_KNEE, [22, 29, x + 1, y, food]], 'squeal'),
  seated([ON_KNEE, [22, 29, x, y, food]], 'blink', { headDip: 1 }),
  seated([ON_KNEE, [22, 29, 22, y + 2, food]], 'laugh'),
];

const ON_WAIST: Arm = [11, 27, 15, 29];
const SHAKES: Arms[] = [
  [ON_WAIST, [24, 27, 27, 23, 'maracaTipped']],
  [ON_WAIST, [25, 24, 28, 18, 'maraca']],
];
const KICKS = [0, 1].map((beat): Stance => ({
  ...CONGA_HOLD,
  legs: [
    [18, 34, 22, 35 - beat, 'toeUp'],
    [12, 34, 11, 37],
  ],
  headLean: 0,
  face: 'whoop',
}));
const FLICKS = [0, 1].map((beat): Stance => ({
  ...CONGA_HOLD,
  legs: [
    [9, 34, 5, 32 - beat, 'toeDown'],
    [15, 34, 14, 37],
  ],
  headLean: 2,
  face: 'squeal',
}));
const leading = (step: Stance, beat: number): Stance => ({
  ...step,
  arms: SHAKES[beat % 2]!,
  farArmInFront: true,
});

const SURGE = [
  posed(both([8, 28, 7, 29], 'open'), CROUCHED, 'glad', { dip: 3 }),
  posed(both([6, 26, 5, 21], 'palm'), CROUCHED, 'squeal', { dip: 1 }),
  posed(both([6, 21, 4, 14], 'palm'), TIPTOE, 'squeal'),
  posed(both([6, 19, 4, 10], 'palm'), [HEEL_UP[0], TIPTOE[1]], 'whoop', { dip: -1 }),
];

export const REVELS = {
  disco: [
    posed([NEAR_ON_HIP, [24, 20, 27, 12, 'fingerUp']], WIDE, 'whoop', { lean: 1, headLean: -2 }),
    posed(both([5, 24, 3, 18], 'open'), KNEE_UP, 'squeal'),
    posed([[6, 20, 3, 12, 'fingerUp'], FAR_ON_HIP], WIDE, 'whoop', { lean: -1, headLean: 2 }),
    posed(both([6, 27, 3, 23]), HEEL_UP, 'laugh', { lean: 1, dip: 1 }),
  ],
  twist: [
    posed(
      [
        [5, 26, 4, 21],
        [23, 28, 26, 29],
      ],
      [
        [14, 35, 10, 37],
        [22, 35, 19, 37],
      ],
      'wink',
      { lean: -1, dip: 2, headLean: 2 },
    ),
    posed(
      [
        [7, 28, 4, 29],
        [25, 26, 26, 21],
      ],
      [
        [8, 35, 10, 37],
        [16, 35, 19, 37],
      ],
      'laugh',
      { lean: 1, dip: 2, headLean: -2 },
    ),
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

  congaKick: KICKS,
  congaFlick: FLICKS,
  congaLead: GAITS.conga.map((step, frame) => leading(step, frame >> 1)),
  congaLeadKick: KICKS.map((kick, beat) => leading(kick, 1 - beat)),
  congaLeadFlick: FLICKS.map((flick, beat) => leading(flick, 1 - beat)),

  poised: [0, 1].map((headDip) =>
    posed(both([8, 27, 8, 30]), ON_A_SEAT, 'glad', { dip: 2, headDip, seated: true }),
  ),
  surge: [0, 1, 2, 2, 3, 3, 2, 2, 1, 0].map((step) => SURGE[step]!),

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
  sitPeace: held(seated([ON_KNEE, [24, 27, 26, 23, 'peace']], 'wink')),
  sitWhoop: held(seated(both([6, 22, 4, 16], 'open'), 'whoop')),

  nibble: meal('sandwich', 20, 27),
  lick: meal('cone', 22, 28),
  sitToast: [
    seated([ON_KNEE, [23, 24, 24, 18, 'lemonade']], 'squeal', { headLean: -2 }),
    seated([ON_KNEE, [24, 22, 24, 15, 'lemonade']], 'whoop', { headLean: -2 }),
  ],
  sitSip: [29, 28].map((y) => seated([ON_KNEE, [22, 29, 24, y, 'lemonade']], 'whoop')),
  sitGasp: [0, 1].map((beat) => seated(both([7, 27, 6, 23 - beat], 'open'), 'gasp')),
  sitLaugh: [0, 1].map((headDip) =>
    seated(
      [
        [8, 28, 13, 29],
        [24, 27, 27, 28, 'finger'],
      ],
      'whoop',
      { lean: -1, headLean: -1, headDip },
    ),
  ),
} satisfies Record<string, Stance[]>;
