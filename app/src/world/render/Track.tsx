import type { ReactNode } from 'react';
import { Motion } from './Motion';
import { pointsOf, type Key } from './timeline';

interface TrackProps {
  /** In order of time on the scene's clock, from 0 on. */
  keys: readonly Key[];
  /** Repeats after this long. Without it everything stays as the last key leaves it. */
  loopMs?: number;
  /** The time on the scene's clock from which the keys count. */
  startAt?: number;
  children: ReactNode;
}

/** Moves its children along timed keys in whole art pixels, and shows, hides or fades them. */
export function Track({ keys, children, ...timing }: TrackProps): ReactNode {
  // Each channel has a view of its own, because each takes its own number of steps.
  return (['opacity', 'y', 'x'] as const).reduce((inner, channel) => {
    const points = pointsOf(keys, channel);
    if (points.length === 0) return inner;
    return (
      <Motion channel={channel} points={points} step={channel === 'opacity' ? 0 : 1} {...timing}>
        {inner}
      </Motion>
    );
  }, children);
}
