// What every screen may know of the open journal at once. Memories are read on demand.
import { create } from 'zustand';
import { valuesOf, type Entry } from '@core/entries';
import type { JournalIndex } from '@core/journalIndex';
import { overviewOf, type Overview } from '@core/overview';
import type { Avatar, Homes, Person } from '@core/records';
import { Journal } from './Journal';

interface Profile {
  avatar: Avatar | null;
  homes: Homes | null;
  people: Person[];
}

interface JournalState extends Profile {
  journal: Journal | null;
  index: JournalIndex;
  overview: Overview;
  /** Names of the damaged files that were set aside. */
  damaged: string[];
}

const CLOSED: JournalState = {
  journal: null,
  index: {},
  overview: overviewOf({}),
  avatar: null,
  homes: null,
  people: [],
  damaged: [],
};

export const useJournal = create<JournalState>(() => CLOSED);

/** For code that runs only while signed in. */
export function currentJournal(): Journal {
  const { journal } = useJournal.getState();
  if (!journal) throw new Error('No journal is open');
  return journal;
}

/** Keeps a part's identity while its content is the same, so that its art is not drawn again. */
function unlessSame<T>(before: T, after: T): T {
  return JSON.stringify(before) === JSON.stringify(after) ? before : after;
}

function profileOf(entries: readonly Entry[], before: Profile): Profile {
  return {
    avatar: unlessSame(before.avatar, valuesOf(entries, 'avatar')[0] ?? null),
    homes: unlessSame(before.homes, valuesOf(entries, 'homes')[0] ?? null),
    people: unlessSame(before.people, valuesOf(entries, 'person')),
  };
}

async function publish(journal: Journal, isWanted: () => boolean): Promise<void> {
  const profile = await journal.files.entries('profile');
  if (!isWanted()) return;
  const { index } = journal.files;
  useJournal.setState((state) => ({
    journal,
    index,
    overview: overviewOf(index),
    ...profileOf(profile, state),
  }));
  const damaged = [...(await journal.damaged.list()).keys()];
  if (isWanted()) useJournal.setState((state) => ({ damaged: unlessSame(state.damaged, damaged) }));
}

let wanted: Journal | null = null;

export function closeJournal(): void {
  wanted?.close();
  wanted = null;
  useJournal.setState(CLOSED);
}

export async function openJournal(id: string): Promise<void> {
  const journal = await Journal.open(id);
  closeJournal();
  wanted = journal;
  const update = (): Promise<void> => publish(journal, () => wanted === journal);
  journal.subscribe(() => void update());
  await update();
}
