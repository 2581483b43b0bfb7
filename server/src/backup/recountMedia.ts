// Brings the database's list of an account's files in line with the shelf, after either has lost
// something. A lost file is awaited again, so a device sends it. One that has turned up is stored.
import type { Context } from '../context';
import type { Db } from '../db/schema';
import { backupFolder, filesNamedIn } from '../media/folders';
import { mediaTarget } from './links';
import { withBackupLocked } from './rows';

/** Keys with their size on the shelf, or with none if they are lost. */
async function findMisfiled(
  { media }: Context,
  db: Db,
  accountId: string,
): Promise<[key: string, bytes: number | undefined][]> {
  const folder = backupFolder(accountId);
  const named = await filesNamedIn(db, folder);
  if (named.size === 0) return [];
  const present = await media.list(folder.folder);
  return [...named]
    .filter(([key, state]) => state === (present.has(key) ? 'awaited' : 'stored'))
    .map(([key]) => [key, present.get(key)]);
}

export async function recountMedia(context: Context, accountId: string): Promise<void> {
  // Nearly always all is well, and the lock is not needed.
  if ((await findMisfiled(context, context.db, accountId)).length === 0) return;
  await withBackupLocked(context.db, accountId, async (tx) => {
    for (const [key, bytes] of await findMisfiled(context, tx, accountId)) {
      await tx
        .updateTable('backupMedia')
        .set({ state: bytes === undefined ? 'awaited' : 'stored', bytes: bytes ?? 0 })
        .where('accountId', '=', accountId)
        .where('target', '=', mediaTarget(key))
        .execute();
    }
  });
}
