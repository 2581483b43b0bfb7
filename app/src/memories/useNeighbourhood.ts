import { useMemo } from 'react';
import { versionOf } from '@core/journalIndex';
import { useJournal } from '@/journal/store';
import { useRead } from '@/journal/useRead';
import { readNeighbourhood, turnedTo, type Neighbourhood } from './neighbours';

/** Undefined while loading, and null where there is no such memory. */
export function useNeighbourhood(id: string): Neighbourhood | null | undefined {
  const index = useJournal((state) => state.index);
  const months = useJournal((state) => state.overview.months);
  const version = useMemo(() => versionOf(index, ''), [index]);
  // One subject for every id keeps the last answer at hand while the next is read.
  const read = useRead('neighbourhood', id + version, async (journal) => ({
    id,
    found: await readNeighbourhood(journal, [...months.keys()], id),
  }));
  if (read?.id === id) return read.found;
  return read?.found ? turnedTo(read.found, id) : undefined;
}
