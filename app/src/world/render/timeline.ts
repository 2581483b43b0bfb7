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

/** Keys that show something from the start to the end of each span, and hide it otherwise. */
export function shownDuring(spans: readonly (readonly [from: number, to: number])[]): Key[] {
  const changes = spans.flatMap(([from, to]) => [
    { at: from, opacity: 0 },
    { at: from, opacity: 1 },
    { at: to, opacity: 1 },
    { at: to, opacity: 0 },
  ]);
  return [{ at: 0, opacity: 0 }, ...changes.filter(({ at }) => at < Infinity)];
}

/** Brings rising or falling values back within 0 to `period`, by a jump at each multiple of it. */
export function wrapped(points: readonly Point[], period: number): Point[] {
  const first = points[0]!;
  let base = Math.floor(first.value / period) * period;
  const result = [{ at: first.at, value: first.value - base }];
  points.slice(1).forEach((to, index) => {
    const from = points[index]!;
    while (to.value > base + period || to.value < base) {
      const nextBase = base + (to.value < base ? -period : period);
      const edge = Math.max(base, nextBase);
      const at = from.at + ((to.at - from.at) * (edge - from.value)) / (to.value - from.value);
      result.push({ at, value: edge - base }, { at, value: edge - nextBase });
      base = nextBase;
    }
    result.push({ at: to.at, value: to.value - base });
  });
  return result;
}

/** A stretch of an animation, from `offset` (0 to 1) until the next, taken in `steps` (0: smooth). */
export interface Stretch {
  offset: number;
  value: number;
  steps: number;
}

/** Keyframes cannot share an offset, so a jump leaves this long before it lands. */
const JUMP_MS = 0.25;

/** A keyframe that is out of order or outside its animation would throw. */
function inOrder(points: readonly Point[], duration: number): Point[] {
  let latest = 0;
  return points.map(({ at, value }) => {
    latest = Math.min(Math.max(at, latest), duration);
    return { at: latest, value };
  });
}

export function stretchesOf(points: readonly Point[], duration: number, step: number): Stretch[] {
  const padded = [
    { at: 0, value: points[0]!.value },
    ...inOrder(points, duration),
    { at: duration, value: points.at(-1)!.value },
  ];
  const stretches: Stretch[] = [];
  let index = 0;
  while (index < padded.length) {
    const arriving = padded[index]!;
    const before = padded[index - 1];
    while (padded[index + 1]?.at === arriving.at) index++;
    const { at, value } = padded[index]!;
    if (before && arriving.value !== value) {
      const leaves = Math.max(at - JUMP_MS, (before.at + at) / 2);
      stretches.push({ offset: leaves / duration, value: arriving.value, steps: 1 });
    }
    const distance = Math.abs((padded[++index]?.value ?? value) - value);
    stretches.push({
      offset: at / duration,
      value,
      steps: step && Math.max(1, Math.round(distance / step)),
    });
  }
  return stretches;
}
