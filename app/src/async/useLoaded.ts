import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { logFailure } from '@/platform/log';
import { useLatest } from './useLatest';

interface Outcome<T> {
  subject: string;
  value?: T;
  error?: unknown;
}

export interface Loaded<T> {
  /** Undefined until the first load of this subject is done, and after a failure. */
  value: T | undefined;
  error: unknown;
  retry: () => void;
}

interface Options {
  /** When it changes the subject is loaded again, and keeps its last value meanwhile. */
  version?: string;
  /** Lets typing pause first. */
  delayMs?: number;
}

/** Loads something for a screen. `subject` says what, so that one's value never shows for another. */
export function useLoaded<T>(
  subject: string,
  load: (last: T | undefined) => Promise<T>,
  { version, delayMs = 0 }: Options = {},
): Loaded<T> {
  // A store's update is drawn before the next frame, whereas state would show a frame without it.
  const [outcomes] = useState(() => createStore<Outcome<T> | null>(() => null));
  const outcome = useStore(outcomes, (latest) => (latest?.subject === subject ? latest : null));
  const [tries, setTries] = useState(0);
  const loadLatest = useLatest(() => load(outcome?.value));
  useEffect(() => {
    let wanted = true;
    function begin(): void {
      loadLatest().then(
        (value) => wanted && outcomes.setState({ subject, value }, true),
        (error: unknown) => {
          logFailure('load for a screen', error);
          if (wanted) outcomes.setState({ subject, error }, true);
        },
      );
    }
    const timer = delayMs > 0 ? setTimeout(begin, delayMs) : void begin();
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [subject, version, tries, delayMs, loadLatest, outcomes]);
  return {
    value: outcome?.value,
    error: outcome?.error,
    retry() {
      outcomes.setState(null, true);
      setTries(tries + 1);
    },
  };
}
