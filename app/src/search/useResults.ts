import { useMemo } from 'react';
import { versionOf } from '@core/journalIndex';
import { searcherOf, type Searchable } from '@core/search';
import { useJournal } from '@/journal/store';
import { useRead } from '@/journal/useRead';
import { loadSearchables } from './searchables';

/** Newest first. Undefined until the journal has been read. */
export function useResults(
  terms: readonly string[],
  year: number | null,
): readonly Searchable[] | undefined {
  const index = useJournal((state) => state.index);
  const version = useMemo(() => versionOf(index, ''), [index]);
  const all = useRead('search', version, loadSearchables);
  const search = useMemo(() => {
    const prefix = String(year);
    return (
      all && searcherOf(year ? all.filter(({ memory }) => memory.date.startsWith(prefix)) : all)
    );
  }, [all, year]);
  return useMemo(() => search?.(terms), [search, terms]);
}
