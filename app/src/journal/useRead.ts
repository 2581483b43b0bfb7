import { useMemo } from 'react';
import { fileOf } from '@core/entries';
import { versionOf, type Period } from '@core/journalIndex';
import type { Memory } from '@core/records';
import { useLoaded } from '@/async/useLoaded';
import type { Journal } from './Journal';
import { useScope } from './scope';
import { useJournal } from './store';

/**
 * Reads from the journal, and again whenever `version` changes. The result is undefined until the
 * first read of `subject` is done. A failed read goes to the screen's error boundary.
 */
export function useRead<T>(
  subject: string,
  version: string | undefined,
  read: (journal: Journal) => Promise<T>,
): T | undefined {
  const { journal } = useScope();
  const { value, error } = useLoaded(subject, () => read(journal), { version });
  if (error) throw error;
  return value;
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
