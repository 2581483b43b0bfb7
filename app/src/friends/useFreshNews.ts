import { useEffect } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useJournal } from '@/journal/store';
import { useClock } from '@/platform/clock';
import { syncQuietly } from './sync/syncFriends';

const EVERY_MS = 10_000;

/** Syncs at once, and more often than usual, while the user is looking at friends. */
export function useFreshNews(): void {
  const journal = useJournal((state) => state.journal);
  const foreground = useClock((clock) => clock.foreground);
  const watched = useIsFocused() && foreground;
  useEffect(() => {
    if (!journal || !watched) return;
    syncQuietly(journal);
    const timer = setInterval(() => syncQuietly(journal), EVERY_MS);
    return () => clearInterval(timer);
  }, [journal, watched]);
}
