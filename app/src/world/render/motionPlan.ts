// What a moving view shows, worked out once for the phone's and the browser's Motion.
import type { ReactNode } from 'react';
import { timeOn, type Clock } from './clock';
import { stretchesOf, valueAt, type Point } from './timeline';

export type Channel = 'x' | 'y' | 'opacity';

export interface MotionProps {
  channel: Channel;
  /** In order of time, from 0 on. */
  points: readonly Point[];
  /** Art pixels a step; 0 fades smoothly. */
  step: number;
  /** Repeats after this long. Without it the last value stays. */
  loopMs?: number;
  /** The time on the scene's clock from which the points count. */
  startAt?: number;
  children: ReactNode;
}

interface MotionPlan {
  /** At this instant. */
  value: number;
  duration: number;
  /** The stretches as JSON, so that equal points leave a running animation alone. Null if still. */
  script: string | null;
}

export function elapsedOn(clock: Clock, startAt: number, loopMs?: number): number {
  const time = timeOn(clock) - startAt;
  return loopMs ? ((time % loopMs) + loopMs) % loopMs : time;
}

export function planMotion(
  { points, step, loopMs, startAt = 0 }: MotionProps,
  clock: Clock,
): MotionPlan {
  const duration = loopMs ?? points.at(-1)!.at;
  const moves = clock.running && duration > 0 && points.some((p) => p.value !== points[0]!.value);
  return {
    value: valueAt(points, elapsedOn(clock, startAt, loopMs), step),
    duration,
    script: moves ? JSON.stringify(stretchesOf(points, duration, step)) : null,
  };
}
