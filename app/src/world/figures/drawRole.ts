import type { Pose, Role } from '../chapter/plan';
import type { Pixels } from '../pixels/Pixels';
import { drawPerson } from './drawPerson';
import { drawPet } from './drawPet';
import { PET_POSES, type PetPose } from './petPoses';
import { PERSON_POSES, type PersonPose, type PoseTiming } from './poses';

export function timingOf(role: Role, pose: Pose): PoseTiming {
  return role.species === 'human' ? PERSON_POSES[pose as PersonPose] : PET_POSES[pose as PetPose];
}

/** One frame of anyone, facing right, with their feet on the bottom row. */
export function drawRole(role: Role, pose: Pose, frame: number): Pixels {
  return role.species === 'human'
    ? drawPerson(role.look, role.hat, pose as PersonPose, frame, role.age)
    : drawPet(role.look, pose as PetPose, frame);
}
