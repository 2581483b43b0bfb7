/** A scene's time in milliseconds: running since `origin`, or stopped `at` a moment. */
export type Clock = { running: true; origin: number } | { running: false; at: number };

export const STILL: Clock = { running: false, at: 0 };

let instant: number | null = null;

/** Stands still for the length of one render, so that everything in it starts in step. */
export function renderInstant(): number {
  if (instant === null) {
    instant = performance.now();
    queueMicrotask(() => (instant = null));
  }
  return instant;
}

export function clockAt(time: number, running: boolean): Clock {
  return running ? { running, origin: renderInstant() - time } : { running, at: time };
}

export function timeOn(clock: Clock): number {
  return clock.running ? renderInstant() - clock.origin : clock.at;
}
