// The shelf and the database cannot change in one transaction. So a file that may have to go is first
// noted in the database, and the note stays until some server has swept: through a kill, an outage of
// the store, and the deletion of the account.
import { randomUUID } from 'node:crypto';
import type { Context } from '../context';
import type { Db } from '../db/schema';
import { reportFault } from '../http/errors';
import { Refusal } from '../http/Refusal';
import { filesNamedIn, type Folder } from './folders';
import type { Draft } from './Shelf';

const SWEEP_EVERY_MS = 60_000;
const FOLDERS_A_ROUND = 500;
/** Far longer than the largest file takes from a server to its store. */
const LONGEST_PUT_MS = 3_600_000;

/** Without keys, it is the whole folder. Files that are in use by the time of the sweep stay. */
export async function noteForSweep(
  db: Db,
  folder: Folder,
  keys: string[] | null = null,
  dueAt = 0,
): Promise<string> {
  const note = { id: randomUUID(), ...folder, keys: JSON.stringify(keys), dueAt };
  await db.insertInto('mediaSweeps').values(note).execute();
  return note.id;
}

/** Unlike the backup's own lock, it lets through an account that is gone. */
function withFolderLocked<T>(
  db: Db,
  { ownerId }: Folder,
  work: (tx: Db) => Promise<T>,
): Promise<T> {
  return db.transaction().execute(async (tx) => {
    await tx
      .updateTable('accounts')
      .set((row) => ({ lastRev: row.ref('lastRev') }))
      .where('id', '=', ownerId)
      .execute();
    return work(tx);
  });
}

async function removeNoted({ db, media, now }: Context, folder: Folder): Promise<void> {
  const notesIn = (from: Db): Promise<{ id: string; keys: string; dueAt: number }[]> =>
    from.selectFrom('mediaSweeps').selectAll().where('folder', '=', folder.folder).execute();
  const due = (await notesIn(db)).filter(({ dueAt }) => dueAt <= now());
  if (due.length === 0) return;
  // Before the lock, so that a store that does not answer holds nothing else up.
  const present = [...(await media.list(folder.folder)).keys()];
  const keysOf = ({ keys }: { keys: string }): string[] => JSON.parse(keys) ?? present;

  await withFolderLocked(db, folder, async (tx) => {
    const named = await filesNamedIn(tx, folder);
    const uploads = (await notesIn(tx)).filter(({ dueAt }) => dueAt > now());
    const arriving = new Set(uploads.flatMap(keysOf));
    const inUse = (key: string): boolean =>
      named.get(key) === 'stored' || (named.get(key) === 'awaited' && arriving.has(key));
    const unused = [...new Set(due.flatMap(keysOf))].filter((key) => !inUse(key));
    await media.remove(folder.folder, unused);
    for (const { id } of due) await tx.deleteFrom('mediaSweeps').where('id', '=', id).execute();
  });
}

/** Never rejects: what it cannot remove now is left for a later round. */
export const sweep = (context: Context, folder: Folder): Promise<void> =>
  removeNoted(context, folder).catch(reportFault(context, 'Removing media'));

export async function sweepAllDue(context: Context): Promise<void> {
  const folders = await context.db
    .selectFrom('mediaSweeps')
    .select(['ownerId', 'folder'])
    .distinct()
    .where('dueAt', '<=', context.now())
    .limit(FOLDERS_A_ROUND)
    .execute();
  if (folders.length > 0) await context.media.check();
  for (const folder of folders) await sweep(context, folder);
}

/** Sweeps now and every minute. Answers with the way to stop. */
export function keepSweeping(context: Context): () => Promise<void> {
  let round: Promise<void> | undefined;
  function begin(): void {
    round ??= sweepAllDue(context)
      .catch(reportFault(context, 'Removing media'))
      .finally(() => (round = undefined));
  }
  begin();
  const timer = setInterval(begin, SWEEP_EVERY_MS).unref();
  return async () => {
    clearInterval(timer);
    await round;
  };
}

/** Puts a file on the shelf. It stays only if `record` then marks it as stored. */
export async function shelve(
  context: Context,
  folder: Folder,
  key: string,
  draft: Draft,
  record: () => Promise<void>,
): Promise<void> {
  const { db, media, now } = context;
  const id = await withFolderLocked(db, folder, (tx) =>
    noteForSweep(tx, folder, [key], now() + LONGEST_PUT_MS),
  );
  await media.put(folder.folder, key, draft);
  await record().catch(async (error: unknown) => {
    if (error instanceof Refusal) {
      await db.updateTable('mediaSweeps').set({ dueAt: 0 }).where('id', '=', id).execute();
      await sweep(context, folder);
    }
    throw error;
  });
  await db.deleteFrom('mediaSweeps').where('id', '=', id).execute();
}
