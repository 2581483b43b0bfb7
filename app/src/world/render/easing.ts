import type { Stretch } from './timeline';

export interface Eased {
  from: number;
  to: number;
  /** A CSS easing function. */
  easing: string;
}

/**
 * A whole motion as the easing between two values. A browser restyles an element whenever its
 * animation's progress changes, and this way that is only when it has really moved.
 */
export function asOneEasing(stretches: readonly Stretch[]): Eased {
  const [first, second] = stretches as [Stretch, Stretch];
  if (stretches.length === 2 && first.steps > 0) {
    return { from: first.value, to: second.value, easing: `steps(${first.steps})` };
  }
  const values = stretches.map(({ value }) => value);
  const [from, to] = [Math.min(...values), Math.max(...values)];
  const stop = (value: number, ...offsets: number[]): string =>
    `${(value - from) / (to - from || 1)} ${offsets.map((offset) => `${offset * 100}%`).join(' ')}`;
  const stops = stretches.flatMap(({ offset, value, steps }, at) => {
    const next = stretches[at + 1];
    if (!next || steps === 0) return stop(value, offset);
    const offsetOf = (step: number): number => offset + ((next.offset - offset) * step) / steps;
    return Array.from({ length: steps }, (_, step) =>
      stop(value + ((next.value - value) * step) / steps, offsetOf(step), offsetOf(step + 1)),
    );
  });
  return { from, to, easing: `linear(${stops.join()})` };
}
