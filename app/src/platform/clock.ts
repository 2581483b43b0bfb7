import { AppState } from 'react-native';
import { create } from 'zustand';
import { eveningBefore, localDay, type Day } from '@core/days';

interface Clock {
  /** Moves on each minute, and on every return to the app. */
  now: Date;
  today: Day;
  foreground: boolean;
}

function readClock(): Clock {
  const now = new Date();
  return { now, today: localDay(now), foreground: AppState.currentState !== 'background' };
}

export const useClock = create<Clock>(readClock);
export const useToday = (): Day => useClock((clock) => clock.today);
export const useEveningBefore = (): Day | null => useClock(({ now }) => eveningBefore(now));

/** Keeps `useClock` current until the returned function is called. */
export function runClock(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const tick = (): void => {
    clearTimeout(timer);
    const clock = readClock();
    useClock.setState(clock);
    if (clock.foreground) timer = setTimeout(tick, 60_000 - (clock.now.getTime() % 60_000));
  };
  tick();
  const subscription = AppState.addEventListener('change', tick);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
