import type { Ramp } from '../pixels/colour';
import { Pixels, type Palette } from '../pixels/Pixels';
import { PERSON_FRAME } from './poses';
import { sprite, type Point, type Sprite } from './sprite';
import type { Hand, Leg } from './stances';
import { lettered, LEATHER, TRIM } from './tones';

const PROPS: Palette = {
  ...TRIM,
  ...lettered('LlnN', LEATHER),
  g: 0x66bf4a,
  B: 0xf7dc9c,
  i: 0x8f97ad,
};

/** The wrist is in column 2. */
const HANDS: Record<Hand, Sprite> = {
  fist: sprite(
    0,
    `
    ..ss
    ..zs
  `,
  ),
  open: sprite(
    -2,
    `
    ..SSs
    ..sSs
    .sssz
    ..zz
  `,
  ),
  peace: sprite(
    -3,
    `
    .S.S
    .s.s
    .s.s
    .sssz
    ..ss
  `,
  ),
  sandwich: sprite(
    -3,
    `
    .BBBBL
    grgrgg
    .BBBBL
    ..ss
    ..zs
  `,
  ),
  malletUp: sprite(
    -7,
    `
    .vwvvv
    .ivvvi
    .iiiii
    ...L
    ...L
    ...L
    ...l
    ..ss
    ..zs
  `,
  ),
  malletDown: sprite(
    -2,
    `
    .......vwv
    .......vvi
    ..sslLLvvi
    ..zs...vvi
    .......iii
  `,
  ),
};

/** The ankle is in columns 0 to 2. */
const SHOES = {
  flat: sprite(
    0,
    `
    aaA
    naaA
  `,
  ),
  toeUp: sprite(
    -2,
    `
    ..A
    .Aa
    .aa
    .nn
  `,
  ),
  toeDown: sprite(
    0,
    `
    aa
    naA
    na
  `,
  ),
};

function pointsAlong(joints: readonly Point[]): Point[] {
  const points = [joints[0]!];
  for (let joint = 1; joint < joints.length; joint++) {
    const [x1, y1] = joints[joint - 1]!;
    const [x2, y2] = joints[joint]!;
    const steps = Math.max(Math.abs(x2 - x1), Math.abs(y2 - y1));
    for (let step = 1; step <= steps; step++) {
      points.push([
        Math.round(x1 + ((x2 - x1) * step) / steps),
        Math.round(y1 + ((y2 - y1) * step) / steps),
      ]);
    }
  }
  return points;
}

export interface LimbStyle {
  thickness: number;
  /** What covers the limb at a share of its length, in the given row of the frame. */
  materialAt: (share: number, y: number) => Ramp;
}

/** A limb through its joints, shaded along its back and underside. */
export function drawLimb(joints: readonly Point[], { thickness, materialAt }: LimbStyle): Pixels {
  const limb = new Pixels(PERSON_FRAME.width, PERSON_FRAME.height);
  const points = pointsAlong(joints);
  points.forEach(([x, y], step) => {
    const { base, shade } = materialAt(step / (points.length - 1), y);
    limb.rect(x, y, thickness, 2, base).rect(x, y + 1, 1, 1, shade);
    if (points[step + 1]?.[1] === y + 1) limb.dot(x, y, shade);
  });
  return limb;
}

export function addHand(arm: Pixels, [x, y]: Point, hand: Hand, skin: Ramp): Pixels {
  const { top, rows } = HANDS[hand];
  return arm.stamp(x - 2, y + top, rows, { ...PROPS, ...lettered('SszZ', skin) });
}

export function addShoe(leg: Pixels, [, , x, y, foot]: Leg, leather: Ramp): Pixels {
  const { top, rows } = SHOES[foot ?? 'flat'];
  return leg.stamp(x, y + top, rows, lettered('AanN', leather));
}
