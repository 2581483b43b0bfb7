// A year's story is read when it is first asked for, and kept until its memories or people change.
import { useMemo } from 'react';
import type { Month } from '@core/days';
import { versionOf, type JournalIndex } from '@core/journalIndex';
import { overviewOf } from '@core/overview';
import { RecentlyUsed } from '@core/RecentlyUsed';
import type { Person } from '@core/records';
import { backgroundMonths, backgroundOf } from '@core/story/background';
import { readYear } from '@core/story/readYear';
import type { YearStory } from '@core/story/story';
import { inSlices } from '@/platform/inSlices';
import type { Journal } from './Journal';
import { useScope } from './scope';
import { useJournal } from './store';
import { useRead } from './useRead';

/** A chapter, its neighbours and what Play is showing, so memory stays flat in any journal. */
const STORIES_KEPT = 6;

interface Kept {
  version: string;
  reading: Promise<YearStory>;
  story?: YearStory;
}

const shelves = new WeakMap<Journal, RecentlyUsed<Kept>>();

const monthsCompared = (index: JournalIndex, year: number): Month[] =>
  backgroundMonths(overviewOf(index).months, year);

/** How someone looks is no part of the story. */
const versionFor = (index: JournalIndex, year: number, people: readonly Person[]): string =>
  JSON.stringify([
    versionOf(index, String(year)),
    monthsCompared(index, year),
    people.map((person) => ({ ...person, look: null })),
  ]);

async function read(journal: Journal, year: number, people: readonly Person[]): Promise<YearStory> {
  const periods = [String(year), ...monthsCompared(journal.index, year)];
  const [memories = [], ...others] = await Promise.all(
    periods.map((period) => journal.memoriesIn(period)),
  );
  return inSlices(readYear({ year, memories, people, elsewhere: backgroundOf(others.flat()) }));
}

/** The same object for as long as nothing that it tells has changed. */
export function readStory(
  journal: Journal,
  year: number,
  people: readonly Person[],
): Promise<YearStory> {
  const { index } = journal;
  const shelf = shelves.get(journal) ?? new RecentlyUsed<Kept>(STORIES_KEPT);
  shelves.set(journal, shelf);
  const version = versionFor(index, year, people);
  let kept = shelf.get(String(year));
  if (kept?.version !== version) {
    const isUnwritten = versionOf(index, String(year)) === '';
    const reading = isUnwritten
      ? Promise.resolve({ year, memories: [], threads: [], picks: [] })
      : read(journal, year, people);
    const fresh: Kept = (kept = { version, reading });
    // Whoever asked is told of a failure, and the next to ask starts again.
    reading.then(
      (story) => (fresh.story = story),
      () => (fresh.version = ''),
    );
  }
  return shelf.set(String(year), kept).reading;
}

/** Undefined until the year has been read. After a change, the last story stays until the next. */
export function useYearStory(year: number, wanted = true): YearStory | undefined {
  const { journal } = useScope();
  const index = useJournal((state) => state.index);
  const people = useJournal((state) => state.people);
  const version = useMemo(() => versionFor(index, year, people), [index, year, people]);
  const latest = useRead(`${year} ${wanted}`, version, async (from) =>
    wanted ? readStory(from, year, people) : undefined,
  );
  const kept = wanted ? shelves.get(journal)?.get(String(year)) : undefined;
  return (kept?.version === version && kept.story) || latest;
}
