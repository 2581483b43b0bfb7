import { useState } from 'react';
import { versionOf } from '@core/journalIndex';
import type { Memory, Person } from '@core/records';
import { namedIn } from '@core/story/names';
import { useJournal } from '@/journal/store';
import { useRead } from '@/journal/useRead';
import { inSlices } from '@/platform/inSlices';

const PAGE = 12;

interface Mentions {
  /** Newest first. Undefined until the first page has been found. */
  memories: Memory[] | undefined;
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

/** The memories that name someone. It reads back only as far as has been scrolled to. */
export function useMentions(id: string): Mentions {
  const { index, overview, people } = useJournal();
  const [wanted, setWanted] = useState(PAGE);
  const [searched] = useState(() => new Map<string, { version: string; found: Memory[] }>());
  const names = JSON.stringify(
    people.map(({ name, otherNames, startDate, endDate }) => [
      name,
      otherNames,
      startDate,
      endDate,
    ]),
  );
  const memories = useRead(id, wanted + names + versionOf(index, ''), async (journal) => {
    const found: Memory[] = [];
    for (const month of [...overview.months.keys()].reverse()) {
      if (found.length >= wanted) break;
      const version = names + versionOf(index, month);
      if (searched.get(month)?.version !== version) {
        const inMonth = await inSlices(naming(id, people, await journal.memoriesIn(month)));
        searched.set(month, { version, found: inMonth });
      }
      found.push(...searched.get(month)!.found);
    }
    return found;
  });
  return { memories, showMore: () => setWanted((memories?.length ?? 0) + PAGE) };
}
