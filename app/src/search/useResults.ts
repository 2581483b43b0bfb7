import { useMemo } from 'react';
import { versionOf } from '@core/journalIndex';
import type { Memory } from '@core/records';
import { searcherOf } from '@core/search';
import { dateOf, idOf, type Searchable } from '@core/searchLines';
import { perScope, useScope, type Scope } from '@/journal/scope';
import { useJournal } from '@/journal/store';
import { useRead } from '@/journal/useRead';
import { loadSearchables } from './searchFiles';

type Searcher = ReturnType<typeof searcherOf<Searchable>>;

export interface Found {
  /** What these are the results for, which lags behind the field while they are read. */
  terms: readonly string[];
  count: number;
  /** The newest of them. */
  memories: Memory[];
}

const lastSearcherOf = perScope((): { key?: string; searcher?: Promise<Searcher> } => ({}));

/** The same one from key to key, since it remembers what the query found so far. */
function searcherFor(scope: Scope, version: string, year: number | null): Promise<Searcher> {
  const last = lastSearcherOf(scope);
  const key = `${year} ${version}`;
  if (last.key !== key) {
    last.key = key;
    last.searcher = loadSearchables(scope).then(
      (all) => searcherOf(year ? all.filter((item) => dateOf(item).startsWith(`${year}`)) : all),
      (error: unknown) => {
        last.key = undefined;
        throw error;
      },
    );
  }
  return last.searcher!;
}

/** Undefined until there is a first answer. Only the `most` that can be shown are read in full. */
export function useResults(
  terms: readonly string[],
  year: number | null,
  most: number,
): Found | undefined {
  const scope = useScope();
  const index = useJournal((state) => state.index);
  const version = useMemo(() => versionOf(index, ''), [index]);
  return useRead('search', [version, year, most, ...terms].join(' '), async (journal) => {
    // With no query yet too, so that the files are read while the first word is typed.
    const search = await searcherFor(scope, version, year);
    if (terms.length === 0) return undefined;
    const found = search(terms);
    const memories = await Promise.all(
      found.slice(0, most).map((item) => journal.memory(idOf(item))),
    );
    return { terms, count: found.length, memories: memories.filter((memory) => memory !== null) };
  });
}
