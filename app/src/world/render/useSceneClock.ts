import { useCallback, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useClock } from '@/platform/clock';
import { clockAt, timeOn, type Clock } from './clock';

/** Runs while `playing`, except in the background and with reduced motion. */
export function useSceneClock(
  playing: boolean,
  startAt = 0,
): { clock: Clock; seek: (time: number) => void } {
  'use no memo'; // It reads the time, which the React Compiler would remember.
  const foreground = useClock((device) => device.foreground);
  const reducedMotion = useReducedMotion();
  const running = playing && foreground && !reducedMotion;
  const [clock, setClock] = useState(() => clockAt(startAt, running));
  if (clock.running !== running) setClock(clockAt(timeOn(clock), running));
  const seek = useCallback((time: number) => setClock((last) => clockAt(time, last.running)), []);
  return { clock, seek };
}
