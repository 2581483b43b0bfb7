// What the strip's avatar stops for, as parts written on ground that stands still.
import { isHuman } from '../chapter/company';
import { lastToFinish, Performer, WINGS } from '../chapter/Performer';
import type { Actor, Role } from '../chapter/plan';
import { PERSON_POSES, type PersonPose } from '../figures/poses';
import type { SignpostFace } from '../motifs/signpost';
import { STRIP } from '../places/place';

export interface Pause {
  from: number;
  to: number;
  /** The moment that best stands for it as a still. */
  stillAt: number;
  /** How long the avatar had walked when it stopped. */
  walkedMs: number;
  /** The avatar's poses, each from its time on. */
  poses: { from: number; pose: PersonPose }[];
  post?: { memoryId: string; face: SignpostFace };
  /** Their `x` is where they would be in the scene if the avatar never walked on. */
  passers: Actor[];
}

export type Start = Pick<Pause, 'from' | 'walkedMs'>;

/** From the avatar's middle to where its mallet lands. */
export const SIGNPOST_REACH = 22;
const FIRST_PASSER = SIGNPOST_REACH + 24;
const PASSER_SPACING = 18;
const GREETING_MS = { glad: 1300, quiet: 2200 };

const msOf = (pose: PersonPose, repeats: number): number =>
  PERSON_POSES[pose].frames * PERSON_POSES[pose].frameMs * repeats;
export const PLANTING_MS = msOf('plant', 2);

export function waving(start: Start): Pause {
  const { from } = start;
  const poses = [{ from, pose: 'wave' as const }];
  return { ...start, to: from + msOf('wave', 3), stillAt: from, poses, passers: [] };
}

export interface Planting {
  post: NonNullable<Pause['post']>;
  isBright: boolean;
  visitors: Role[];
}

/** Those who were named come up the road, greet the avatar at `x`, and go on their way. */
export function planting(
  start: Start,
  { post, isBright, visitors }: Planting,
  { x, width }: { x: number; width: number },
): Pause {
  const { from } = start;
  const { quiet } = post.face;
  const passers = visitors.map((role, rank) => {
    const mark = x + FIRST_PASSER + rank * PASSER_SPACING;
    const entrance = Math.max(mark, width - WINGS / 2 + rank * PASSER_SPACING);
    return new Performer(role, -rank * 150)
      .appear(from, entrance, STRIP.feet)
      .go(mark, STRIP.feet, quiet ? 'stride' : 'run')
      .face('left');
  });
  const plantedAt = from + PLANTING_MS;
  const metAt = Math.max(plantedAt, lastToFinish(passers));
  const to = metAt + GREETING_MS[quiet ? 'quiet' : 'glad'];
  for (const passer of passers) {
    const greeting = isHuman(passer.role) ? (quiet ? 'bow' : 'wave') : undefined;
    passer
      .until(metAt)
      .until(to, greeting)
      .go(WINGS, STRIP.feet, quiet ? 'trudge' : 'stride');
  }
  const content = isBright ? 'cheer' : 'smile';
  const poses: Pause['poses'] = quiet
    ? [
        { from, pose: 'kneel' },
        { from: plantedAt, pose: 'bow' },
      ]
    : [
        { from, pose: 'plant' },
        { from: plantedAt, pose: content },
        { from: metAt, pose: passers.length > 0 ? 'wave' : content },
      ];
  return { ...start, to, stillAt: to - 1, poses, post, passers };
}

/** How long the avatar has walked by `time`, given its latest pauses in order. */
export function walkedBy(pauses: readonly Pause[], time: number): number {
  const last = pauses.findLast(({ from }) => from <= time);
  if (last) return last.walkedMs + Math.max(0, time - last.to);
  return pauses[0] ? pauses[0].walkedMs - (pauses[0].from - time) : time;
}
