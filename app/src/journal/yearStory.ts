// A year's story is read once, and kept until its memories or people change: a few in memory, and
// all in files, since reading a long one takes far longer than opening it.
import { useMemo } from 'react';
import { checksumOf } from '@core/checksum';
import { yearOf, type Month } from '@core/days';
import { versionOf, type JournalIndex } from '@core/journalIndex';
import { decodeLines, encodeLines } from '@core/lineFile';
import { overviewOf, type Overview } from '@core/overview';
import { RecentlyUsed } from '@core/RecentlyUsed';
import type { Person } from '@core/records';
import { backgroundMonths, backgroundOf } from '@core/story/background';
import { prepareLexicons } from '@core/story/lexicon';
import { packStory, READER_VERSION, unpackStory, type PackedStory } from '@core/story/packedStory';
import { readYear } from '@core/story/readYear';
import type { YearStory } from '@core/story/story';
import { inSlices } from '@/platform/turns';
import { logged } from '@/platform/log';
import { keepDerivedFiles } from './derivedFiles';
import type { Journal } from './Journal';
import { useScope, type Scope } from './scope';
import { useJournal } from './store';
import { startTask, type Task } from './task';
import { useRead } from './useRead';

const FOLDER = 'stories';
/** A chapter, its neighbours and what Play is showing, so memory stays flat in any journal. */
const STORIES_KEPT = 6;
/** The chapter is drawn first. */
const STORE_AFTER_MS = 1000;
/** Home is drawn first. */
const PREPARE_AFTER_MS = 1500;

interface Kept {
  version: string;
  reading: Promise<YearStory>;
  story?: YearStory;
}

const recentStories = new WeakMap<Journal, RecentlyUsed<Kept>>();
const keepers = new WeakMap<Journal, Task>();
/** Each year's version is asked for often, and the overview costs as much as the whole index. */
const overviews = new WeakMap<JournalIndex, Overview>();

function monthsCompared(index: JournalIndex, year: number): Month[] {
  if (!overviews.has(index)) overviews.set(index, overviewOf(index));
  return backgroundMonths(overviews.get(index)!.months, year);
}

/** How someone looks is no part of the story. */
const versionFor = (index: JournalIndex, year: number, people: readonly Person[]): string =>
  JSON.stringify([
    versionOf(index, String(year)),
    monthsCompared(index, year),
    people.map((person) => ({ ...person, look: null })),
  ]);

const fileNameOf = (year: number, version: string): string =>
  `${year}_${checksumOf(version, READER_VERSION).toString(36)}`;

async function readPacked(journal: Journal, name: string): Promise<PackedStory | undefined> {
  const stored = await journal.folder(FOLDER).read(name);
  const lines = stored && decodeLines(stored.text);
  return lines?.intact ? (lines.values[0] as PackedStory) : undefined;
}

async function read(journal: Journal, year: number, people: readonly Person[]): Promise<YearStory> {
  const { index } = journal;
  const name = fileNameOf(year, versionFor(index, year, people));
  const [memories, packed] = await Promise.all([
    journal.memoriesIn(String(year)),
    readPacked(journal, name).catch(logged('open a stored story')),
  ]);
  if (packed && journal.index === index) return unpackStory(packed, memories);
  const others = await Promise.all(
    monthsCompared(index, year).map((month) => journal.memoriesIn(month)),
  );
  return inSlices(readYear({ year, memories, people, elsewhere: backgroundOf(others.flat()) }));
}

function keptStory(journal: Journal, year: number, version: string): Kept | undefined {
  const kept = recentStories.get(journal)?.get(String(year));
  return kept?.version === version ? kept : undefined;
}

/** The same object for as long as nothing that it tells has changed. */
export function readStory(
  journal: Journal,
  year: number,
  people: readonly Person[],
): Promise<YearStory> {
  const version = versionFor(journal.index, year, people);
  const kept = keptStory(journal, year, version);
  if (kept) return kept.reading;
  const isUnwritten = versionOf(journal.index, String(year)) === '';
  const reading = isUnwritten
    ? Promise.resolve({ year, memories: [], threads: [], picks: [] })
    : read(journal, year, people);
  const fresh: Kept = { version, reading };
  // Whoever asked is told of a failure, and the next to ask starts again.
  reading.then(
    (story) => {
      fresh.story = story;
      keepers.get(journal)?.wake(STORE_AFTER_MS);
    },
    () => (fresh.version = ''),
  );
  if (!recentStories.has(journal)) recentStories.set(journal, new RecentlyUsed(STORIES_KEPT));
  return recentStories.get(journal)!.set(String(year), fresh).reading;
}

/** Otherwise the first Save or chapter would stop to do it. */
export function prepareReading(scope: Scope): void {
  const work = (): Promise<void> => inSlices(prepareLexicons());
  startTask(scope, { name: 'prepare the word lists', work }).wake(PREPARE_AFTER_MS);
}

/** Stores a year once it has been looked at, or changed by a Save or an import. A launch reads none. */
export function keepStoryFiles(scope: Scope): void {
  const { journal } = scope;
  const atLaunch = scope.contents.getState();
  const task = keepDerivedFiles(scope, FOLDER, () => {
    const { index, overview, people } = scope.contents.getState();
    const years = new Set([...overview.months.keys()].reverse().map(yearOf));
    return [...years].map((year) => {
      const version = versionFor(index, year, people);
      const kept = keptStory(journal, year, version);
      const hasChanged = version !== versionFor(atLaunch.index, year, atLaunch.people);
      const make = async (): Promise<string> =>
        encodeLines([packStory(await (kept?.reading ?? read(journal, year, people)))]);
      return { name: fileNameOf(year, version), make: kept || hasChanged ? make : undefined };
    });
  });
  keepers.set(journal, task);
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
  return (wanted && keptStory(journal, year, version)?.story) || latest;
}
