// A frame of a pose, as joints in the frame's own pixels, for a medium body at rest.
// The shoulders are at (10, 25) and (20, 25), the hips at (12, 32) and (17, 32), the ground at 37.
import type { Face } from '../faces';
import type { Hand } from '../handsAndShoes';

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
  /** Turned to the way ahead, and leaning into it. */
  sideOn?: boolean;
  /** How much further the shoulders are thrown ahead of the hips, side on. */
  pitch?: number;
  /** Only the head shows. */
  inBed?: boolean;
}

export const NEAR_DOWN: Arm = [9, 27, 9, 30];
export const FAR_DOWN: Arm = [21, 27, 21, 30];
export const NEAR_ON_HIP: Arm = [7, 27, 10, 29];
export const FAR_ON_HIP: Arm = [23, 27, 21, 29];
const ARMS_DOWN = [NEAR_DOWN, FAR_DOWN] as const;
export const STANDING: Stance['legs'] = [
  [12, 34, 12, 37],
  [17, 34, 17, 37],
];
export const ASTRIDE: Stance['legs'] = [
  [11, 34, 10, 37],
  [18, 34, 19, 37],
];
export const CROUCHED: Stance['legs'] = [
  [13, 35, 12, 37],
  [19, 35, 17, 37],
];
const SEATED: Stance['legs'] = [
  [16, 36, 19, 37, 'toeUp'],
  [20, 35, 24, 37, 'toeUp'],
];

export const STILL: Stance = { arms: ARMS_DOWN, legs: STANDING };
export const EXHALED: Stance = { ...STILL, dip: 1 };
export const SITTING: Stance = {
  arms: [
    [8, 28, 7, 31],
    [21, 27, 23, 27],
  ],
  legs: SEATED,
  dip: 6,
  lean: -2,
  seated: true,
};

export const withFarArm = (arm: Arm, rest: Partial<Stance>): Stance => ({
  arms: [NEAR_DOWN, arm],
  legs: ASTRIDE,
  farArmInFront: true,
  ...rest,
});

/** Both hands out in front, at the waist. */
export const CRADLING: Stance['arms'] = [
  [13, 28, 20, 28],
  [22, 27, 24, 27],
];

export const posed = (
  arms: Stance['arms'],
  legs: Stance['legs'],
  face: Face,
  rest: Partial<Stance> = {},
): Stance => ({ arms, legs, face, farArmInFront: true, ...rest });
