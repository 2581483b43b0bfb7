// Games, and an evening on a log by the fire.
import type { Face } from '../faces';
import { ASTRIDE, CROUCHED, NEAR_ON_HIP, SITTING, STANDING, type Arm, type Stance } from './stance';

const BEATS = [0, 1];
const KICKED_BACK: Stance['legs'] = [[11, 34, 7, 33, 'toeDown'], ASTRIDE[1]];
const KNEE_UP: Stance['legs'] = [ASTRIDE[0], [20, 32, 21, 34]];
const ON_THE_KNEE: Arm = [9, 28, 13, 30];

const posed = (
  arms: Stance['arms'],
  legs: Stance['legs'],
  face: Face,
  rest: Partial<Stance> = {},
): Stance => ({ arms, legs, face, farArmInFront: true, ...rest });

const onTheGround = (arm: Arm, face: Face, headDip = 0): Stance =>
  posed([SITTING.arms[0], arm], SITTING.legs, face, { dip: 6, lean: -2, seated: true, headDip });

const onALog = (arms: Stance['arms'], face: Face, rest: Partial<Stance> = {}): Stance =>
  posed(
    arms,
    [
      [17, 33, 17, 37],
      [21, 33, 21, 37],
    ],
    face,
    { dip: 3, seated: true, ...rest },
  );

export const PLAYING = {
  taunt: BEATS.map((beat) =>
    posed(
      [
        [5, 25, 4 + beat, 20, 'open'],
        [25, 25, 25 - beat, 20, 'open'],
      ],
      beat ? KNEE_UP : KICKED_BACK,
      beat ? 'cheeky' : 'whoop',
      { headLean: beat },
    ),
  ),
  lunge: BEATS.map((beat) =>
    posed(
      [
        [11, 25, 7, 24 + beat],
        [25, 27, 29, 26, 'spread'],
      ],
      [
        [9, 34, 4, 33, 'toeDown'],
        [18, 34, 18, 37],
      ],
      'laugh',
      { lean: -3, pitch: 3, headLean: 5, dip: 1, sideOn: true },
    ),
  ),
  startle: BEATS.map((beat) =>
    posed(
      [
        [6, 22, 4 - beat, 16, 'open'],
        [24, 22, 26 + beat, 16, 'open'],
      ],
      [
        [10, 33, 7, 35, 'toeDown'],
        [20, 32, 23, 34, 'toeUp'],
      ],
      'gasp',
    ),
  ),
  windUp: BEATS.map((beat) =>
    posed(
      [
        [7, 27, 5, 28],
        [25, 24, 26, 18 - beat, 'open'],
      ],
      CROUCHED,
      'glad',
      {
        lean: -2,
        headLean: -1,
        dip: 2,
      },
    ),
  ),
  slap: BEATS.map((beat) =>
    posed(
      [
        [7, 26, 4, 24 + beat],
        [24, 21, 26, 14, 'open'],
      ],
      KICKED_BACK,
      'laugh',
      {
        headLean: -4,
      },
    ),
  ),
  hooray: BEATS.map((beat) =>
    posed(
      [
        [6, 22, 4, 16 + beat * 2],
        [23, 28, 24, 25],
      ],
      beat ? ASTRIDE : KNEE_UP,
      'laugh',
      {
        dip: beat,
      },
    ),
  ),
  lowFive: BEATS.map((beat) =>
    posed(
      [NEAR_ON_HIP, [23, 28, 26, 26, 'open']],
      [
        [13, 37, 8, 36, 'toeDown'],
        [19, 34, 19, 37],
      ],
      beat ? 'laugh' : 'glad',
      { dip: 3, headLean: -1 },
    ),
  ),
  pointUp: BEATS.map((beat) =>
    posed([NEAR_ON_HIP, [24, 23, 26, 18 - beat, 'finger']], STANDING, beat ? 'glad' : 'squeal', {
      headLean: -1,
    }),
  ),
  giggle: BEATS.map((beat) =>
    posed(
      [
        [8, 28, 13, 29],
        [22, 28, 18, 29],
      ],
      ASTRIDE,
      'laugh',
      { dip: beat, headLean: -beat },
    ),
  ),
  sitPoint: BEATS.map((beat) => onTheGround([24, 26, 27, 24 - beat, 'finger'], 'glad')),
  sitClap: BEATS.map((beat): Stance => ({
    ...SITTING,
    face: 'whoop',
    farArmInFront: true,
    arms: [
      [12, 29, 16 + 3 * beat, 28, 'open'],
      [23, 28, 24 - 3 * beat, 27, 'open'],
    ],
  })),
  toastMallow: (['glad', 'glad', 'keen', 'calm'] as const).map((face) =>
    onALog([ON_THE_KNEE, [21, 28, 23, 27]], face),
  ),
  munch: [
    onALog([ON_THE_KNEE, [23, 28, 24, 28, 'mallowUp']], 'squeal'),
    onALog([ON_THE_KNEE, [23, 28, 23, 29, 'mallowUp']], 'laugh', { headDip: 1 }),
  ],
  cocoa: [
    onALog([ON_THE_KNEE, [22, 29, 23, 27, 'mug']], 'glad'),
    onALog([ON_THE_KNEE, [22, 29, 23, 27, 'mug']], 'laugh'),
    onALog([ON_THE_KNEE, [22, 27, 21, 25, 'mug']], 'blink'),
  ],
  stretch: BEATS.map((beat) =>
    onALog(
      [
        [6, 22, 5, 15 - beat],
        [24, 22, 25, 15 - beat],
      ],
      beat ? 'asleep' : 'squeal',
    ),
  ),
  nod: BEATS.map((beat) =>
    onALog([ON_THE_KNEE, [21, 28, 19, 30]], 'asleep', { headDip: 1 + beat, headLean: 1 }),
  ),
} satisfies Record<string, Stance[]>;
