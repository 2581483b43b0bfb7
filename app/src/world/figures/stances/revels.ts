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
  [19, 33, 19, 36],
  [23, 32, 24, 35],
];
const HEEL_UP: Legs = [[10, 34, 6, 32, 'toeDown'], STANDING[1]];
const KNEE_UP: Legs = [STANDING[0], [22, 31, 21, 34]];
const VICTORY = both([6, 21, 3, 14], 'open');
const ON_KNEE: Arm = [8, 27, 8, 30];

/** Held out, brought to an open mouth, bitten and enjoyed. `x` and `y` are the wrist at the bite. */
const meal = (food: Hand, x: number, y: number): Stance[] => [
  seated([ON_KNEE, [24, 27, 25, 23, food]], 'glad', { headLean: -1 }),
  seated([ON_KNEE, [24, 27, 25, 22, food]], 'squeal', { headLean: -1 }),
  seated([ON_KNEE, [23, 28, x, y, food]], 'blink', { headDip: 1 }),
  seated([ON_KNEE, [24, 27, 25, 24, food]], 'laugh', { headLean: -1 }),
];

const ON_WAIST: Arm = [11, 27, 15, 29];
const SHAKES: Arms[] = [
  [ON_WAIST, [24, 27, 27, 23, 'maracaTipped']],
  [ON_WAIST, [25, 24, 28, 18, 'maraca']],
];
const KICKS = [0, 1].map((beat): Stance => ({
  ...CONGA_HOLD,
  legs: [
    [17, 34, 21, 36 - beat, 'toeUp'],
    [11, 34, 10, 37],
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

  poised: [1, 0].map((headDip) =>
    posed(
      [
        [9, 28, 13, 28],
        [21, 27, 24, 27],
      ],
      ON_A_SEAT,
      'glad',
      { dip: 2, headDip, lean: -2, seated: true, farArmInFront: false },
    ),
  ),
  rise: held(
    posed(both([6, 26, 5, 22], 'open'), ON_A_SEAT, 'squeal', { dip: 1, lean: -1, seated: true }),
  ),
  reach: held(posed(both([6, 20, 4, 12], 'open'), ASTRIDE, 'squeal')),
  surge: held(posed(both([6, 19, 5, 10], 'open'), [HEEL_UP[0], TIPTOE[1]], 'whoop', { dip: -1 })),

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

  nibble: meal('sandwich', 22, 26),
  lick: meal('cone', 23, 27),
  sitToast: [
    seated([ON_KNEE, [25, 24, 26, 18, 'lemonade']], 'squeal', { headLean: -2 }),
    seated([ON_KNEE, [25, 22, 27, 15, 'lemonade']], 'whoop', { headLean: -2 }),
  ],
  sitSip: [23, 21].map((y) =>
    seated([ON_KNEE, [25, 26, 26, y, 'lemonade']], 'whoop', { headLean: -1 }),
  ),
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
