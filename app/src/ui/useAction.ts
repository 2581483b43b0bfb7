import { useRef, useState } from 'react';
import { logFailure } from '@/platform/log';
import { describeError } from './describeError';

interface Action<Args extends unknown[]> {
  /** Does nothing while an earlier run is under way, so a double tap acts once. */
  run: (...args: Args) => Promise<void>;
  busy: boolean;
  /** Why the last run failed, in words for the user. */
  error: string | null;
}

export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  describe: (error: unknown) => string = describeError,
): Action<Args> {
  const running = useRef(false);
  const [state, setState] = useState({ busy: false, error: null as string | null });
  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, error: null });
    try {
      await work(...args);
      setState({ busy: false, error: null });
    } catch (error) {
      logFailure('an action', error);
      setState({ busy: false, error: describe(error) });
    } finally {
      running.current = false;
    }
  }
  return { run, ...state };
}
