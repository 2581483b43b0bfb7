// A game of tag, seen from the side.
import { posed, type Arm, type Leg, type Stance } from './stance';

/** Never both under the body, so that any one frame is a run. */
const STRIDES: Stance['legs'][] = [
  [
    [17, 32, 20, 34, 'toeUp'],
    [9, 35, 3, 33, 'toeDown'],
  ],
  [
    [16, 33, 17, 37],
    [9, 34, 3, 31, 'toeDown'],
  ],
  [
    [16, 33, 14, 37],
    [10, 35, 4, 32, 'toeDown'],
  ],
];
const swapped = ([near, far]: Stance['legs']): readonly [Leg, Leg] => [far, near];
const SPRINT = [...STRIDES, ...STRIDES.map(swapped)];
const LEANING = { lean: -3, pitch: 3, headLean: 4, sideOn: true, farArmInFront: false };
const dipAt = (frame: number): number => [0, 1, 1][frame % 3]!;

const REACHING: Arm = [24, 26, 29, 26, 'spread'];
const SWUNG_BACK: Arm = [11, 24, 8, 26];
const SWUNG_AHEAD: Arm = [23, 28, 28, 25];

export const CHASING = {
  chase: SPRINT.map((legs, frame) =>
    posed([REACHING, SWUNG_BACK], legs, 'glad', { ...LEANING, dip: dipAt(frame) }),
  ),
  flee: SPRINT.map((legs, frame) =>
    posed(frame < 3 ? [SWUNG_BACK, SWUNG_AHEAD] : [SWUNG_AHEAD, SWUNG_BACK], legs, 'squeal', {
      ...LEANING,
      dip: dipAt(frame),
    }),
  ),
  onMarks: [0, 1].map((beat) =>
    posed(
      [[23, 27, 27, 25 + beat, 'finger'], SWUNG_BACK],
      [
        [19, 34, 17, 37],
        [10, 36, 5, 37],
      ],
      'glad',
      { ...LEANING, dip: 2 + beat },
    ),
  ),
  lunge: [0, 1].map((beat) =>
    posed(
      [
        [24, 25, 29, 24, 'spread'],
        [11, 23, 7, 21 + beat],
      ],
      [
        [17, 34, 16, 37],
        [8, 35, 2, 34 - beat, 'toeDown'],
      ],
      'whoop',
      { ...LEANING, headLean: 3, headDip: -1, dip: 2 },
    ),
  ),
  tagged: [0, 1].map((beat) =>
    posed(
      [
        [21, 28, 27, 28 - beat, 'open'],
        [27, 24, 30, 17 + beat, 'open'],
      ],
      [
        [19, 32, 22, 34, 'toeUp'],
        [12, 35, 7, 35, 'toeDown'],
      ],
      'gasp',
      { ...LEANING, pitch: 1 },
    ),
  ),
} satisfies Record<string, Stance[]>;
