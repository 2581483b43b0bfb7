import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { fileOf } from '@core/entries';
import { versionOf, type Period } from '@core/journalIndex';
import type { Memory } from '@core/records';
import type { Journal } from './Journal';
import { useJournal } from './store';

type Result<T> = { subject: string; value: T } | { error: unknown } | undefined;

/**
 * Reads from the journal, and again whenever `version` changes. The result is undefined until the
 * first read of `subject` is done. A failed read goes to the screen's error boundary.
 */
export function useRead<T>(
  subject: string,
  version: string | undefined,
  read: (journal: Journal) => Promise<T>,
): T | undefined {
  const journal = useJournal((state) => state.journal);
  // A store's update is drawn before the next frame, whereas state would show a frame without it.
  const [results] = useState(() => createStore<Result<T>>(() => undefined));
  const result = useStore(results);
  const readLatest = useEffectEvent(read);
  useEffect(() => {
    if (!journal) return;
    let wanted = true;
    readLatest(journal).then(
      (value) => wanted && results.setState({ subject, value }, true),
      (error: unknown) => wanted && results.setState({ error }, true),
    );
    return () => {
      wanted = false;
    };
  }, [journal, results, subject, version]);
  if (result && 'error' in result) throw result.error;
  return result?.subject === subject ? result.value : undefined;
}

/** Oldest first, sealed capsules included. */
export function useMemoriesIn(period: Period): Memory[] | undefined {
  const index = useJournal((state) => state.index);
  const version = useMemo(() => versionOf(index, period), [index, period]);
  return useRead(period, version, (journal) => journal.memoriesIn(period));
}

/** Null where there is no such memory. */
export function useMemory(id: string): Memory | null | undefined {
  const version = useJournal((state) => state.index[fileOf('memory', id)]?.stamp);
  return useRead(id, version, (journal) => journal.memory(id));
}
