import { useCallback, useInsertionEffect, useRef } from 'react';

/**
 * One function for the component's whole life, which runs the latest render's `callback`. It stands
 * in for `useEffectEvent`, which React 19.2 never updates inside `memo()` (facebook/react 35187).
 */
export function useLatest<Args extends unknown[], Result>(
  callback: (...args: Args) => Result,
): (...args: Args) => Result {
  const latest = useRef(callback);
  useInsertionEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args: Args) => latest.current(...args), []);
}
