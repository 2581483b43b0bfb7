// Jumps that slow at the top, where the picture is.
import type { Performer } from '../chapter/Performer';
import type { Pose } from '../chapter/plan';
import { PET_POSES } from '../figures/petPoses';

const HOP_MS = 110;

/** Up by `height`, a pause in the air, and down on the same spot. */
export function hang(performer: Performer, pose: Pose, ms: number, height: number): void {
  const { x, y, time } = performer;
  performer.play(pose, HOP_MS, x, y - height).clips.at(-1)!.depth = y;
  performer.play(pose, ms - 2 * HOP_MS, x, y - height, time).clips.at(-1)!.depth = y;
  performer.play(pose, HOP_MS, x, y, time);
}

export const SPRING_MS = 800;
/** Shares of the height, at even steps of time and distance. */
const SPRING = [0.5, 0.8, 0.93, 1, 0.93, 0.8, 0.5, 0];
/** The frame of a pounce in which the forepaws come down first. */
const LANDING = 3;

export interface Step {
  at: number;
  x: number;
  y: number;
  pose: Pose;
}

/** A pet's long leap, the way that it faces. Returns where it is after each step. */
export function spring(pet: Performer, height: number, distance: number): Step[] {
  const { x, y, time } = pet;
  const way = pet.facing === 'left' ? -1 : 1;
  return SPRING.map((share, step) => {
    const toX = x + way * Math.round((distance * (step + 1)) / SPRING.length);
    const pose = step < SPRING.length - 2 ? 'leap' : 'pounce';
    const startAt = pose === 'leap' ? time : pet.time - LANDING * PET_POSES.pounce.frameMs;
    pet.play(pose, SPRING_MS / SPRING.length, toX, y - Math.round(height * share), startAt);
    pet.clips.at(-1)!.depth = y;
    return { at: pet.time, x: pet.x, y: pet.y, pose };
  });
}
