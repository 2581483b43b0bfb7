// Journals that the signed-in contact kept under an account that is gone. No backup ever sees them.
import { eraseFolder } from '@/platform/storage/files';
import { keyValues } from '@/platform/storage/keyValues';
import { Journal } from './Journal';
import { earlierJournalIds, removeOwner } from './journalOwners';
import { storePerScope, type Scope } from './scope';

/** Counts up when one is erased. */
export const erasuresOf = storePerScope(0);

/** Latest first. Nothing writes to them, so they need no closing. */
export async function openEarlierJournals({ account }: Scope): Promise<Journal[]> {
  const ids = await earlierJournalIds(account.getState());
  const journals = await Promise.all(ids.map((id) => Journal.open(id)));
  for (const journal of journals) journal.close();
  return journals;
}

/** Its owner is forgotten last, so that what an interruption leaves can be erased again. */
export async function eraseJournal(scope: Scope, { id }: Journal): Promise<void> {
  await eraseFolder(`journals/${id}`);
  for (const key of await keyValues.keys()) {
    if (key.split('.').includes(id)) await keyValues.remove(key);
  }
  await removeOwner(id);
  erasuresOf(scope).setState((count) => count + 1);
}
