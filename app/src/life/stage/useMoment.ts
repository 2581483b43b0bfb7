// React sleeps while a scene plays, and wakes only at the moments that a component names.
import { useEffect, useEffectEvent, useReducer } from 'react';
import type { Span } from '@/world/chapter/plan';
import { timeOn, type Clock } from '@/world/render/clock';

/** Calls back once when the running clock reaches `time`. */
export function useAlarm(clock: Clock, time: number, ring: () => void): void {
  const onTime = useEffectEvent(ring);
  useEffect(() => {
    if (!clock.running || time === Infinity) return;
    // Timers are cut to whole milliseconds, and this one must not ring early.
    const timer = setTimeout(onTime, time - timeOn(clock) + 2);
    return () => clearTimeout(timer);
  }, [clock, time]);
}

/** The clock's time. The component renders again at the moment that `next` gives for it. */
function useTime(clock: Clock, next: (time: number) => number): number {
  'use no memo'; // It reads the time, which the React Compiler would remember.
  const [wakes, wake] = useReducer((count: number) => count + 1, 0);
  const time = timeOn(clock);
  const due = next(time);
  useEffect(() => {
    if (!clock.running || due === Infinity) return;
    const timer = setTimeout(wake, due - timeOn(clock) + 2);
    return () => clearTimeout(timer);
  }, [clock, due, wakes]);
  return time;
}

/** The clock's time, kept current at each of `moments`. */
export function useMoment(clock: Clock, moments: readonly number[]): number {
  return useTime(clock, (time) => Math.min(...moments.filter((moment) => moment > time)));
}

const STRETCH_MS = 20_000;
const OVERLAP_MS = 1500;
const TURN_MS = 400;

/**
 * The stretch of the walk to have ready. Parts of a scene give different turns, so that no two
 * prepare their next stretch in the same frame.
 */
export function useStretch(clock: Clock, turn: number): Span {
  const offset = turn * TURN_MS;
  const startOf = (time: number): number =>
    Math.floor((time + offset) / STRETCH_MS) * STRETCH_MS - offset;
  const time = useTime(clock, (now) => startOf(now) + STRETCH_MS);
  return clock.running ? [startOf(time), startOf(time) + STRETCH_MS + OVERLAP_MS] : [time, time];
}
