import { useEffect, useState, type ReactNode } from 'react';

/** Keeps its children out of the first frames of a launch or a Save. */
export function After({ ms, children }: { ms: number; children: ReactNode }): ReactNode {
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDue(true), ms);
    return () => clearTimeout(timer);
  }, [ms]);
  return isDue ? children : null;
}
