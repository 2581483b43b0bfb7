import { useEffect } from 'react';

export function RestoreScreen({ onDone }: { onDone: () => void }): null {
  useEffect(onDone, [onDone]);
  return null;
}
