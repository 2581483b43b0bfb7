import { PERSON_POSES } from '../figures/poses';
import type { Actor, Clip, Facing, Pose, Role } from './plan';

export type Gait = 'walk' | 'stride' | 'trudge' | 'run' | 'chase' | 'flee' | 'conga';

/** Art pixels a millisecond at which the feet do not slide. Pets keep the same paces. */
export const paceOf = (gait: Gait): number =>
  PERSON_POSES[gait].pixelsPerFrame / PERSON_POSES[gait].frameMs;

/** Poses that may begin on any frame, so that a crowd need not move in step. */
const UNTIMED: readonly Pose[] = [
  'walk',
  'stride',
  'trudge',
  'run',
  'chase',
  'flee',
  'idle',
  'sit',
  'sleep',
  'wave',
  'cheer',
  'clap',
  'bow',
];
/** What a pet does at the same pace, where it has no such gait. */
const PET_GAITS: Partial<Record<Gait, Gait>> = {
  trudge: 'walk',
  conga: 'stride',
};
/** Just out of sight, on the left. */
export const WINGS = -18;
const ROUNDING_MS = 1e-6;
const FARTHEST_STROLL = 24;

/** Writes one figure's part, a move at a time. */
export class Performer implements Actor {
  readonly clips: Clip[] = [];
  time = 0;
  x = 0;
  y = 0;
  facing: Facing = 'right';

  constructor(
    readonly role: Role,
    private readonly phaseMs: number,
  ) {}

  get restingPose(): Pose {
    return this.role.species === 'human' ? 'idle' : 'sit';
  }

  able(gait: Gait): Pose {
    return this.role.species === 'human' ? gait : (PET_GAITS[gait] ?? gait);
  }

  appear(time: number, x: number, y: number): this {
    return Object.assign(this, { time, x, y, facing: 'right' });
  }

  face(facing: Facing): this {
    this.facing = facing;
    return this;
  }

  faceTowards(x: number): this {
    return x === this.x ? this : this.face(x < this.x ? 'left' : 'right');
  }

  /** Holds a pose for `ms`, ending at `toX`, `toY`. */
  play(pose: Pose, ms: number, toX = this.x, toY = this.y, startAt = this.time): this {
    if (ms < ROUNDING_MS) return this;
    const { time, x, y, facing } = this;
    this.clips.push({
      from: time,
      to: time + ms,
      pose,
      facing,
      startAt: UNTIMED.includes(pose) ? this.phaseMs : startAt,
      x,
      y,
      toX,
      toY,
      depth: toY,
    });
    this.time = time + ms;
    this.x = toX;
    this.y = toY;
    return this;
  }

  until(time: number, pose = this.restingPose): this {
    return this.play(pose, time - this.time);
  }

  /** Crosses ground that stands still. */
  go(x: number, y = this.y, gait?: Gait): this {
    const distance = Math.abs(x - this.x) || Math.abs(y - this.y);
    const chosen = gait ?? (distance > FARTHEST_STROLL ? 'run' : 'stride');
    return this.faceTowards(x).play(this.able(chosen), distance / paceOf(chosen), x, y);
  }

  /** Holds a pose `height` above the ground, as on a saddle. */
  perch(time: number, pose: Pose, height: number): this {
    const { y } = this;
    if (time <= this.time) return this;
    this.y -= height;
    this.until(time, pose).clips.at(-1)!.depth = y;
    return Object.assign(this, { y });
  }

  /** Leaves the ground by `height` and lands `distance` further on, in one unbroken pose. */
  leap(pose: Pose, ms: number, height: number, distance = 0, startAt = this.time): this {
    const { x, y } = this;
    this.play(pose, ms / 2, x + Math.round(distance / 2), y - height, startAt);
    this.clips.at(-1)!.depth = y;
    return this.play(pose, ms / 2, x + distance, y, startAt);
  }
}

export const lastToFinish = (performers: readonly Performer[]): number =>
  Math.max(...performers.map(({ time }) => time));
