import { useEffect, useState } from 'react';
import { versionOf } from '@core/journalIndex';
import type { Memory, Person } from '@core/records';
import { namedIn } from '@core/story/names';
import { useLatest } from '@/async/useLatest';
import { useScope } from '@/journal/scope';
import { useJournal } from '@/journal/store';
import { inSlices } from '@/platform/turns';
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

/** The memories that name someone, as they are found. It reads back only as far as is scrolled to. */
export function useMentions(id: string): Mentions {
  const { journal } = useScope();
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
    for (const month of [...overview.months.keys()].reverse()) {
      if (memories.length >= wanted) break;
      const version = names + versionOf(index, month);
      if (searched.get(month)?.version !== version) {
        const found = await inSlices(naming(id, people, await journal.memoriesIn(month)));
        searched.set(month, { version, found });
      }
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
