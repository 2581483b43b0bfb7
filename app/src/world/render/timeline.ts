// Values over time, as plain data. Between two points a value moves evenly; two at one time jump.

export interface Point {
  at: number;
  value: number;
}

/** A moment on a track, in milliseconds and art pixels. It says nothing of what it leaves out. */
export interface Key {
  at: number;
  x?: number;
  y?: number;
  opacity?: number;
}

export function pointsOf(keys: readonly Key[], channel: Exclude<keyof Key, 'at'>): Point[] {
  return keys.flatMap(({ at, [channel]: value }) => {
    if (value === undefined) return [];
    return { at, value: channel === 'opacity' ? value : Math.round(value) };
  });
}

/** The value at `time`, having moved in whole multiples of `step`, or smoothly if that is 0. */
export function valueAt(points: readonly Point[], time: number, step: number): number {
  const next = points.findIndex((point) => point.at > time);
  if (next <= 0) return points.at(next)!.value;
  const from = points[next - 1]!;
  const to = points[next]!;
  const moved = ((to.value - from.value) * (time - from.at)) / (to.at - from.at);
  return from.value + (step ? Math.trunc(moved / step) * step : moved);
}
