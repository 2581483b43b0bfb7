// Who and what a walk has on its stage at one moment, in the plan's measures.
import type { Actor, Cue, Signpost, Walk } from '../chapter/plan';
import { groundXAt } from '../render/camera';
import { pointsOf, valueAt, type Point } from '../render/timeline';
import type { Figure } from './figures';

function figureOf({ role, clips }: Actor, index: number, time: number): Figure | undefined {
  let [low, high] = [0, clips.length];
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (clips[middle]!.from <= time) low = middle;
    else high = middle;
  }
  const clip = clips[low];
  if (!clip || time < clip.from || time >= clip.to) return undefined;
  const { pose, facing, depth } = clip;
  const share = (time - clip.from) / (clip.to - clip.from);
  const along = (from: number, to: number): number =>
    Math.round(from) + Math.trunc((Math.round(to) - Math.round(from)) * share);
  const [x, y] = [along(clip.x, clip.toX), along(clip.y, clip.toY)];
  // A change of lane and a leap both end at another row, but a leap keeps its depth.
  const isChangingLane = clip.toY === depth && clips[low - 1]?.depth !== depth;
  const ground = isChangingLane ? y : Math.max(y, Math.round(depth));
  return {
    id: `${index}`,
    role,
    pose,
    facing,
    elapsed: time - clip.startAt,
    x,
    y,
    depth: Math.round(depth),
    ground,
  };
}

export const figuresAt = ({ actors }: Pick<Walk, 'actors'>, time: number): Figure[] =>
  actors.flatMap((actor, index) => figureOf(actor, index, time) ?? []);

export interface PlacedCue {
  cue: Cue;
  index: number;
  x: number;
  y: number;
  opacity: number;
}

const paths = new WeakMap<Cue, Point[][]>();

export function cuesAt({ cues }: Walk, time: number): PlacedCue[] {
  const placed: PlacedCue[] = [];
  cues.forEach((cue, index) => {
    if (time < cue.from || time >= cue.to) return;
    if (!paths.has(cue)) {
      paths.set(
        cue,
        (['x', 'y', 'opacity'] as const).map((channel) => pointsOf(cue.keys, channel)),
      );
    }
    const [xs, ys, opacities] = paths.get(cue)!;
    const opacity = opacities!.length > 0 ? valueAt(opacities!, time, 0) : 1;
    placed.push({ cue, index, x: valueAt(xs!, time, 1), y: valueAt(ys!, time, 1), opacity });
  });
  return placed;
}

export interface Post {
  signpost: Signpost;
  /** Its stop's place in the walk. */
  index: number;
  x: number;
}

/** More than half of a signpost. */
const MARGIN = 16;

export function postsAt(walk: Walk, time: number, width: number): Post[] {
  const left = groundXAt(walk.camera, time);
  const posts: Post[] = [];
  walk.stops.forEach(({ signpost, cameraX }, index) => {
    const x = Math.round(cameraX + walk.signpostX) - left;
    if (signpost && x > -MARGIN && x < width + MARGIN) posts.push({ signpost, index, x });
  });
  return posts;
}
