// React sleeps while a scene plays, and wakes only at the moments that a component names.
import { useEffect } from 'react';
import { useLatest } from '@/async/useLatest';
import { timeOn, type Clock } from '@/world/render/clock';
import { useTime } from '@/world/render/useTime';

/** Calls back once when the running clock reaches `time`. */
export function useAlarm(clock: Clock, time: number, ring: () => void): void {
  const ringLatest = useLatest(ring);
  useEffect(() => {
    if (!clock.running || time === Infinity) return;
    // Timers are cut to whole milliseconds, and this one must not ring early.
    const timer = setTimeout(ringLatest, time - timeOn(clock) + 2);
    return () => clearTimeout(timer);
  }, [clock, time, ringLatest]);
}

/** The clock's time, kept current at each of `moments`. */
export function useMoment(clock: Clock, moments: readonly number[]): number {
  return useTime(clock, (time) => Math.min(...moments.filter((moment) => moment > time)));
}
