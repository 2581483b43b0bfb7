import { useEffect, useState, type ReactNode } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { lastSaveOf } from '@/capture/lastSave';
import { useScoped } from '@/journal/scope';

interface Props {
  afterMs: number;
  children: ReactNode;
}

/** Leaves its children out of a launch and of a Save, until Home has been in front for a moment. */
export function OnceSettled({ afterMs, children }: Props): ReactNode {
  const attempts = useScoped(lastSaveOf, (lastSave) => lastSave.attempts);
  const focused = useIsFocused();
  const [settledAt, setSettledAt] = useState<number>();
  useEffect(() => {
    if (!focused) return;
    const timer = setTimeout(() => setSettledAt(attempts), afterMs);
    return () => clearTimeout(timer);
  }, [attempts, focused, afterMs]);
  return settledAt === attempts ? children : null;
}
