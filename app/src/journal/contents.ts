// What every screen may know of the open journal at once. Memories are read on demand.
import { dequal } from 'dequal';
import { createStore, type StoreApi } from 'zustand';
import { valuesOf } from '@core/entries';
import type { JournalIndex } from '@core/journalIndex';
import { overviewOf, type Overview } from '@core/overview';
import type { Avatar, Homes, Person } from '@core/records';
import { logged } from '@/platform/log';
import type { Journal } from './Journal';

export interface Contents {
  index: JournalIndex;
  overview: Overview;
  avatar: Avatar | null;
  homes: Homes | null;
  people: Person[];
  /** Names of the damaged files that were set aside. */
  damaged: string[];
}

export const emptyContents = (): StoreApi<Contents> =>
  createStore<Contents>(() => ({
    index: {},
    overview: overviewOf({}),
    avatar: null,
    homes: null,
    people: [],
    damaged: [],
  }));

/** Keeps a part's identity while its content is the same, so that its art is not drawn again. */
const unlessSame = <T>(before: T, after: T): T => (dequal(before, after) ? before : after);

/** A store that follows the journal until it is closed. */
export async function followContents(journal: Journal): Promise<StoreApi<Contents>> {
  const contents = emptyContents();
  async function publish(): Promise<void> {
    const profile = await journal.entriesIn('profile');
    const { index } = journal;
    contents.setState((before) => ({
      index,
      overview: overviewOf(index),
      avatar: unlessSame(before.avatar, valuesOf(profile, 'avatar')[0] ?? null),
      homes: unlessSame(before.homes, valuesOf(profile, 'homes')[0] ?? null),
      people: unlessSame(before.people, valuesOf(profile, 'person')),
    }));
    const damaged = [...(await journal.damaged.list()).keys()];
    if (!dequal(damaged, contents.getState().damaged)) contents.setState({ damaged });
  }
  journal.subscribe(() => void publish().catch(logged('read the journal')));
  await publish();
  return contents;
}
