import { useCallback, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { clockAt, timeOn, type Clock } from './clock';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Runs while `playing`, except in the background and with reduced motion. */
export function useSceneClock(
  playing: boolean,
  startAt = 0,
): { clock: Clock; seek: (time: number) => void } {
  const visible = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');
  const reducedMotion = useReducedMotion();
  const running = playing && visible && !reducedMotion;
  const [clock, setClock] = useState(() => clockAt(startAt, running));
  if (clock.running !== running) setClock(clockAt(timeOn(clock), running));
  const seek = useCallback((time: number) => setClock((last) => clockAt(time, last.running)), []);
  return { clock, seek };
}
