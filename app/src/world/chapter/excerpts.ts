// The part of a walk between two moments, as keys for the renderer.
import { PET_POSES, type PetPose } from '../figures/petPoses';
import { PERSON_POSES, type PersonPose, type PoseTiming } from '../figures/poses';
import type { Camera } from '../render/camera';
import type { Key } from '../render/timeline';
import type { Actor, Clip, Pose, Role, Span } from './plan';

export function timingOf(role: Role, pose: Pose): PoseTiming {
  return role.species === 'human' ? PERSON_POSES[pose as PersonPose] : PET_POSES[pose as PetPose];
}

export const clipsDuring = ({ clips }: Actor, [from, to]: Span): Clip[] =>
  clips.filter((clip) => clip.from <= to && clip.to > from);

export function pathOf(clips: readonly Clip[]): Key[] {
  const moves = clips.filter(
    (clip, index) =>
      clip.x !== clip.toX ||
      clip.y !== clip.toY ||
      clip.x !== clips[index - 1]?.toX ||
      clip.y !== clips[index - 1]?.toY,
  );
  return moves.flatMap(({ from, to, x, y, toX, toY }, index) => {
    const before = moves[index - 1];
    return [
      ...(before ? [{ at: from, x: before.toX, y: before.toY }] : []),
      { at: from, x, y },
      ...(to < Infinity ? [{ at: to, x: toX, y: toY }] : []),
    ];
  });
}

export interface Showing extends Pick<Clip, 'pose' | 'facing' | 'startAt'> {
  key: string;
  spans: Span[];
}

/** One entry for each sprite that the clips need, however often they return to it. */
export function showingsOf(role: Role, clips: readonly Clip[]): Showing[] {
  const showings = new Map<string, Showing>();
  for (const { from, to, pose, facing, startAt } of clips) {
    const { frames, frameMs } = timingOf(role, pose);
    const key = [pose, facing, Math.round(startAt) % (frames * frameMs)].join();
    const showing = showings.get(key) ?? { key, pose, facing, startAt, spans: [] };
    showings.set(key, showing);
    const continued = showing.spans.at(-1)?.[1] === from ? showing.spans.pop() : undefined;
    showing.spans.push([continued?.[0] ?? from, to]);
  }
  return [...showings.values()];
}

export function cameraDuring({ keys }: Camera, [from, to]: Span): Camera {
  const first = Math.max(
    0,
    keys.findLastIndex(({ at }) => at <= from),
  );
  const last = keys.findIndex(({ at }) => at > to);
  return { keys: keys.slice(first, last < 0 ? undefined : last + 1) };
}
