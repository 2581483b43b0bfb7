import { useEffect, useRef } from 'react';
import { useSession } from '@/journal/session';
import { useJournal } from '@/journal/store';
import { useClock } from '@/platform/clock';
import { useConnection } from '@/platform/server/connection';
import { retryShares } from './sync/actions';
import { circleFolder, NOBODY, readCircle, useCircle } from './sync/circle';
import { syncQuietly } from './sync/syncFriends';

/** Lets the first screen draw, and a burst of changes settle. */
const SYNC_DELAY_MS = 600;

/** Syncs each minute, on a return to the app or the network, and when a memory may have gone. */
export function FriendsRunner(): null {
  const journal = useJournal((state) => state.journal);
  const hasFriends = useCircle(({ friends }) => friends.length > 0);
  const index = useJournal((state) => (hasFriends ? state.index : null));
  const minute = useClock((clock) => clock.foreground && clock.now);
  const online = useConnection((connection) => connection.online);
  const token = useConnection((connection) => connection.token);
  const hasPlan = useSession((session) => session.account?.plan !== 'lapsed');
  const due = useRef<ReturnType<typeof setTimeout> | null>(null);

  useEffect(() => {
    if (!journal) return;
    const load = (): void => void readCircle(journal).catch(() => undefined);
    load();
    const stopWatching = circleFolder(journal).watch(load);
    return () => {
      stopWatching();
      useCircle.setState(NOBODY);
    };
  }, [journal]);

  useEffect(() => {
    // A sync that is due is never put off, or a flickering connection would starve it.
    due.current ??= setTimeout(() => {
      due.current = null;
      const open = useJournal.getState().journal;
      if (open) syncQuietly(open);
    }, SYNC_DELAY_MS);
  }, [journal, index, minute, online, token]);

  useEffect(() => {
    if (!journal || !hasPlan || !hasFriends) return;
    retryShares(journal, ({ problem }) => problem === 'lapsed').catch(() => undefined);
  }, [journal, hasPlan, hasFriends]);

  return null;
}
