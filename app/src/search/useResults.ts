import { useMemo } from 'react';
import { fileOf, readableMemories } from '@core/entries';
import { versionOf } from '@core/journalIndex';
import type { Memory } from '@core/records';
import { searcherOf } from '@core/search';
import { dateOf, idOf, type Searchable } from '@core/searchLines';
import type { Journal } from '@/journal/Journal';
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

/** Neighbouring results often share a file, which is read once. */
async function readMemories(journal: Journal, ids: string[]): Promise<Memory[]> {
  const files = [...new Set(ids.map((id) => fileOf('memory', id)))];
  const entries = (await Promise.all(files.map((file) => journal.entriesIn(file)))).flat();
  const byId = new Map(entries.map((entry) => [entry.id, entry]));
  return readableMemories(ids.flatMap((id) => byId.get(id) ?? []));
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
    const memories = await readMemories(journal, found.slice(0, most).map(idOf));
    return { terms, count: found.length, memories };
  });
}
