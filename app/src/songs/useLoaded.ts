import { useEffect, useEffectEvent, useState } from 'react';
import { describeError } from '@/ui/describeError';

interface Loaded<T> {
  value?: T;
  error?: string;
  retry: () => void;
}

/** Loads again when `subject` changes, and keeps the last value meanwhile. */
export function useLoaded<T>(subject: string, load: () => Promise<T>, delayMs = 0): Loaded<T> {
  const [result, setResult] = useState<{ value?: T; error?: string }>({});
  const [tries, setTries] = useState(0);
  const loadLatest = useEffectEvent(load);
  useEffect(() => {
    let wanted = true;
    const timer = setTimeout(() => {
      loadLatest().then(
        (value) => wanted && setResult({ value }),
        (error: unknown) => wanted && setResult({ error: describeError(error) }),
      );
    }, delayMs);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [subject, tries, delayMs]);
  return {
    ...result,
    retry() {
      setResult({});
      setTries(tries + 1);
    },
  };
}
