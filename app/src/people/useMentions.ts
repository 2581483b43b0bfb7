import { useEffect, useState } from 'react';
import { monthOf, type Month } from '@core/days';
import { versionOf } from '@core/journalIndex';
import type { Memory, Person } from '@core/records';
import { dateOf } from '@core/searchLines';
import { namedIn, tracesOf } from '@core/story/names';
import { useLatest } from '@/async/useLatest';
import { useScope, type Scope } from '@/journal/scope';
import { useJournal } from '@/journal/store';
import { inSlices } from '@/platform/turns';
import { loadSearchables } from '@/search/searchFiles';
import { notifyError } from '@/ui/messages';

const PAGE = 12;

interface Mentions {
  /** Newest first. */
  memories: Memory[];
  isSearching: boolean;
  showMore: () => void;
}

function* naming(id: string, people: Person[], memories: Memory[]): Generator<void, Memory[]> {
  const found: Memory[] = [];
  for (const memory of memories) {
    if (namedIn(memory, people).some((person) => person.id === id)) found.unshift(memory);
    yield;
  }
  return found;
}

/** Search's small files rule out most of a long journal without reading it. */
async function monthsThatMayName(scope: Scope, id: string, people: Person[]): Promise<Set<Month>> {
  const traces = tracesOf(id, people);
  const likely = (await loadSearchables(scope)).filter(({ folded }) =>
    traces.some((trace) => folded.includes(trace)),
  );
  return new Set(likely.map((memory) => monthOf(dateOf(memory))));
}

/** The memories that name someone, as they are found. It reads back only as far as is scrolled to. */
export function useMentions(id: string): Mentions {
  const scope = useScope();
  const { index, overview, people } = useJournal();
  const [wanted, setWanted] = useState(PAGE);
  const [shown, setShown] = useState({ memories: [] as Memory[], isSearching: true });
  const [searched] = useState(() => new Map<string, { version: string; found: Memory[] }>());
  const names = JSON.stringify(
    people.map(({ name, otherNames, startDate, endDate }) => [
      name,
      otherNames,
      startDate,
      endDate,
    ]),
  );

  const search = useLatest(async (signal: AbortSignal) => {
    let memories: Memory[] = [];
    let likely: Set<Month> | undefined;
    for (const month of [...overview.months.keys()].reverse()) {
      if (memories.length >= wanted) break;
      if (likely?.has(month) === false) continue;
      const version = names + versionOf(index, month);
      if (searched.get(month)?.version !== version) {
        const found = await inSlices(naming(id, people, await scope.journal.memoriesIn(month)));
        searched.set(month, { version, found });
      }
      if (searched.get(month)!.found.length === 0)
        likely ??= await monthsThatMayName(scope, id, people);
      if (signal.aborted) return;
      const soFar = (memories = [...memories, ...searched.get(month)!.found]);
      // The list never shrinks under the reader while a later search catches up.
      setShown((now) =>
        soFar.length > now.memories.length ? { memories: soFar, isSearching: true } : now,
      );
    }
    setShown({ memories, isSearching: false });
  });
  const version = versionOf(index, '');
  useEffect(() => {
    const stop = new AbortController();
    search(stop.signal).catch(notifyError);
    return () => stop.abort();
  }, [search, wanted, names, version]);

  return { ...shown, showMore: () => setWanted(Math.max(wanted, shown.memories.length + PAGE)) };
}
