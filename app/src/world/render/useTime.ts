import { useEffect, useReducer } from 'react';
import { timeOn, type Clock } from './clock';

/** The clock's time. The component renders again at the moment that `next` gives for it. */
export function useTime(clock: Clock, next: (time: number) => number): number {
  'use no memo'; // It reads the time, which the React Compiler would remember.
  const [wakes, wake] = useReducer((count: number) => count + 1, 0);
  const time = timeOn(clock);
  const due = next(time);
  useEffect(() => {
    if (!clock.running || due === Infinity) return;
    // Timers are cut to whole milliseconds, and this one must not ring early.
    const timer = setTimeout(wake, due - timeOn(clock) + 2);
    return () => clearTimeout(timer);
  }, [clock, due, wakes]);
  return time;
}
