import type { Look } from '@core/looks';
import { mix, type Ramp } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';
import { shoulderDrop, type Build } from './builds';
import { HANDS, PROPS, SHOES } from './handsAndShoes';
import { OUTFIT_ART } from './outfits';
import { PERSON_FRAME } from './poses';
import type { Point } from './sprite';
import type { Stance } from './stances/stance';
import { lettered, SKIN_TONES } from './tones';
import { clothOf, GIRTH } from './wardrobe';

const SHOULDER_ROW = 25;
const HIP_ROW = 31;
const ANKLE_ROW = 37;
const SHOULDERS = { square: { near: 10, far: 20 }, sideOn: { near: 15, far: 18 } };

type Side = 'near' | 'far';

const seenFrom = (side: Side, material: Ramp): Ramp =>
  side === 'near'
    ? material
    : { ...material, light: material.base, base: mix(material.base, material.shade, 0.8) };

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

interface LimbStyle {
  thickness: number;
  /** What covers the limb at a share of its length, in the given row of the frame. */
  materialAt: (share: number, y: number) => Ramp;
}

/** A limb through its joints, shaded along its back and underside. */
function drawLimb(joints: readonly Point[], { thickness, materialAt }: LimbStyle): Pixels {
  const limb = new Pixels(PERSON_FRAME.width, PERSON_FRAME.height);
  const points = pointsAlong(joints);
  points.forEach(([x, y], step) => {
    const { base, shade } = materialAt(step / (points.length - 1), y);
    limb.rect(x, y, thickness, 2, base).rect(x, y + 1, 1, 1, shade);
    if (points[step + 1]?.[1] === y + 1) limb.dot(x, y, shade);
  });
  return limb;
}

export function drawArm(look: Look, stance: Stance, side: Side, build: Build): Pixels {
  const { arms, lean = 0, sideOn, pitch = 0 } = stance;
  const dip = shoulderDrop(stance, build);
  const { sleeves, sleeveLength, sleeveStripes } = OUTFIT_ART[look.outfit];
  const [elbowX, elbowY, handX, handY, hand = 'fist'] = arms[side === 'near' ? 0 : 1];
  const girth = (sideOn ? 0 : GIRTH[look.body]) * (side === 'near' ? -1 : 1);
  // A raised arm must clear the head, which is the same size on every body.
  const reach = lean + (handY <= SHOULDER_ROW || hand !== 'fist' ? 0 : girth);
  const rowOf = (y: number): number =>
    SHOULDER_ROW + dip + Math.round((y - SHOULDER_ROW) * build.arms);
  const wrist: Point = [handX + reach, rowOf(handY)];
  const shoulder: Point = [
    SHOULDERS[sideOn ? 'sideOn' : 'square'][side] + girth + lean + pitch,
    SHOULDER_ROW + dip,
  ];
  const skin = SKIN_TONES[look.skin];
  const arm = drawLimb([shoulder, [elbowX + reach, rowOf(elbowY)], wrist], {
    thickness: 2,
    materialAt: (share, y) => {
      if (share >= sleeveLength) return skin;
      return sleeveStripes && (y - dip) % 2 === 0
        ? clothOf(look, 'contrast')
        : clothOf(look, sleeves);
    },
  });
  const { top, rows } = HANDS[hand];
  const x = wrist[0] - 2;
  const y = wrist[1] + top;
  return arm.stamp(x, y, rows, PROPS).stamp(x, y, rows, lettered('SszZ', skin));
}

export function drawLeg(look: Look, stance: Stance, side: Side, build: Build): Pixels {
  const { legs, lean = 0, seated, sideOn } = stance;
  const { trousers, trouserLength, shoes, boots } = OUTFIT_ART[look.outfit];
  const joints = legs[side === 'near' ? 0 : 1];
  const fitted = (x: number, y: number): Point => [
    Math.round(15 + ((x - 15) * (1 + build.legs)) / 2),
    Math.round(ANKLE_ROW + (y - ANKLE_ROW) * build.legs),
  ];
  const [knee, [footX, footY], foot] = [
    fitted(joints[0], joints[1]),
    fitted(joints[2], joints[3]),
    joints[4],
  ];
  const girth = sideOn ? -1 : GIRTH[look.body];
  const hip: Point = [
    (side === 'near' ? 13 - Math.max(girth, 0) : 17 + Math.min(girth, 0)) + lean,
    HIP_ROW + shoulderDrop(stance, build) - build.torsoCuts.length,
  ];
  const ankle: Point = [footX, foot ? footY : footY - 1];
  const limb = drawLimb([hip, knee, ankle], {
    thickness: trouserLength === 0 ? 2 : 3,
    materialAt: (share) => {
      if (boots && share > 0.7) return seenFrom(side, shoes);
      if (seated && trouserLength === 0 && share < 0.6)
        return seenFrom(side, clothOf(look, 'chosen'));
      const covered = trouserLength === 1 || share < trouserLength;
      return seenFrom(side, covered ? clothOf(look, trousers) : SKIN_TONES[look.skin]);
    },
  });
  const { top, rows } = SHOES[foot ?? 'flat'];
  return limb.stamp(footX, footY + top, rows, lettered('AanN', seenFrom(side, shoes)));
}
