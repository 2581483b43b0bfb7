// A baby crawls where others walk, and sits through everything else.
import { PERSON_POSES, type PersonPose } from './poses';
import { sprite } from './sprite';
import { SITTING, type Arm, type Stance } from './stances/stance';

export const DUMMY = {
  rows: sprite(0, '.bb. bwwb .bb.').rows,
  colours: { b: 0x5cc8ff, w: 0xffffff },
};

/** C c k the outfit's colour, w v the nappy, s z skin. */
const BACK = `
  ...wwvCCCCcc
  ..wwwvcccccccc
  ..wwwvcccccccc
  ..vwwvkccccckk
  ...vvvkkkkkcckk`;
const LIMBS = [
  '...ss.zz...cc.kk s..ss.zz...ss..zz sssss.zz...sss.zz',
  '....ssz.....cck .s..ssz.....ssz .sssssz.....sssz',
  '...zz.ss...kk.cc z..zs.ss...zz..ss zzzssssss..zz..sss',
];

export const crawlingBody = (frame: number): readonly string[] =>
  sprite(0, `${BACK} ${LIMBS[[0, 1, 2, 1][(frame >> 1) % 4]!]}`).rows;

const emptyHanded = ([elbowX, elbowY, handX, handY]: Arm): Arm => [
  Math.round(15 + (elbowX - 15) * 0.85),
  elbowY,
  Math.round(15 + (handX - 15) * 0.85),
  handY,
];

export function babyStance(stance: Stance, pose: PersonPose, frame: number): Stance {
  const { arms, face, inBed } = stance;
  if (inBed) return stance;
  if (PERSON_POSES[pose].pixelsPerFrame > 0) {
    return { ...SITTING, face, lean: 0, headLean: 5, headDip: (frame >> 1) % 2 };
  }
  return {
    ...SITTING,
    face,
    lean: 0,
    arms: [emptyHanded(arms[0]), emptyHanded(arms[1])],
    farArmInFront: true,
  };
}
