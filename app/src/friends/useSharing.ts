// Friends and shares as screens see them.
import { useEffect } from 'react';
import { useIsFocused } from '@react-navigation/native';
import type { Snapshot } from '@core/api/sharing';
import { useScope, useScoped } from '@/journal/scope';
import { useRead } from '@/journal/useRead';
import { useClock } from '@/platform/clock';
import { copiesFetchedOf, readCopy } from './sync/received';
import { sharingOf, type SharingState } from './sync/sharingState';
import { syncQuietly } from './sync/syncFriends';

const WATCHED_SYNC_MS = 10_000;

export const useSharing = (): SharingState => useScoped(sharingOf);

/** The text of an accepted memory. Undefined while it is read, and null until it has arrived. */
export function useCopy(id: string): Snapshot | null | undefined {
  const scope = useScope();
  return useRead(id, String(useScoped(copiesFetchedOf)), () => readCopy(scope, id));
}

/** Syncs at once, and more often than usual, while the user is looking at friends. */
export function useFreshNews(): void {
  const scope = useScope();
  const foreground = useClock((clock) => clock.foreground);
  const watched = useIsFocused() && foreground;
  useEffect(() => {
    if (!watched) return;
    syncQuietly(scope);
    const timer = setInterval(() => syncQuietly(scope), WATCHED_SYNC_MS);
    return () => clearInterval(timer);
  }, [scope, watched]);
}
