// Games, and an evening on a log by the fire.
import type { Face } from '../faces';
import { ASTRIDE, NEAR_ON_HIP, posed, STANDING, type Arm, type Stance } from './stance';

const BEATS = [0, 1];
const KICKED_BACK: Stance['legs'] = [[11, 34, 7, 33, 'toeDown'], ASTRIDE[1]];
const KNEE_UP: Stance['legs'] = [ASTRIDE[0], [20, 32, 21, 34]];
const ON_THE_KNEE: Arm = [9, 28, 13, 30];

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
  aim: BEATS.map((beat) =>
    posed(
      [
        [7, 23, 5, 16 - beat, 'ball'],
        [25, 24, 28, 19, 'finger'],
      ],
      [
        [11, 35, 11, 37],
        [20, 31, 22, 34 - beat, 'toeUp'],
      ],
      'glad',
      { lean: -1, headLean: 1, dip: 1 },
    ),
  ),
  hurl: BEATS.map((beat) =>
    posed(
      [
        [25, 26, 30, 23 + beat * 2, 'open'],
        [13, 24, 9, 25],
      ],
      [
        [17, 34, 18, 37],
        [9, 34, 4, 31 - beat, 'toeDown'],
      ],
      'squeal',
      { lean: -3, pitch: 4, headLean: 4, dip: 1, sideOn: true, farArmInFront: false },
    ),
  ),
  windUp: BEATS.map((beat) =>
    posed(
      [
        [6, 26, 4, 27],
        [25, 25, 26, 21 - beat, 'palm'],
      ],
      [
        [10, 35, 9, 37],
        [20, 35, 18, 37],
      ],
      'glad',
      { lean: -2, headLean: -2, dip: 3 },
    ),
  ),
  slap: BEATS.map((beat) =>
    posed(
      [
        [7, 26, 4, 24 + beat],
        [24, 20, 25, 13, 'palm'],
      ],
      [
        [11, 34, 6, 32, 'toeDown'],
        [18, 34, 15, 36, 'toeDown'],
      ],
      'whoop',
      { headLean: -3 },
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
      [NEAR_ON_HIP, [23, 28, 25, 25, 'palm']],
      [
        [13, 37, 8, 36, 'toeDown'],
        [19, 34, 19, 37],
      ],
      beat ? 'laugh' : 'glad',
      { dip: 3, headLean: -3 },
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
    onALog(
      [
        [12, 29, 16, 31],
        [21, 29, 22, 31],
      ],
      'asleep',
      { dip: 4, headDip: 2 + beat, headLean: 2 },
    ),
  ),
  loll: BEATS.map((beat) =>
    posed(
      [
        [8, 28, 7, 31],
        [22, 28, 19, 29],
      ],
      [
        [19, 34, 22, 37, 'toeUp'],
        [22, 33, 26, 37, 'toeUp'],
      ],
      beat ? 'asleep' : 'blink',
      { seated: true, lean: -1, dip: 3, headLean: -1, headDip: beat },
    ),
  ),
} satisfies Record<string, Stance[]>;
