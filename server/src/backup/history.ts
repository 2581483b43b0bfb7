// Lets a device find out that the server has lost records: the cloud copy was deleted, or the
// database was put back to an earlier day. Revision numbers alone would not show it, since they get
// used again. So a mark names a revision together with the run of the server that gave it out.
import { randomBytes } from 'node:crypto';
import { partsOfMark } from '@core/api/backup';
import type { Db } from '../db/schema';
import { Refusal } from '../http/Refusal';

export const newRun = (): string => randomBytes(8).toString('hex');

export async function requireKnownMark(db: Db, accountId: string, mark?: string): Promise<void> {
  if (!mark) return;
  const [run, rev] = partsOfMark(mark);
  const known = await db
    .selectFrom('backupRuns')
    .select('run')
    .where('accountId', '=', accountId)
    .where('run', '=', run)
    .where('firstRev', '<=', rev)
    .where('lastRev', '>=', rev)
    .executeTakeFirst();
  if (!known) throw new Refusal(409, 'backup-reset', 'The backup has to be filled again.');
}

/** Undefined while the backup is empty. */
export async function latestMark(db: Db, accountId: string): Promise<string | undefined> {
  const latest = await db
    .selectFrom('backupRuns')
    .select(['run', 'lastRev'])
    .where('accountId', '=', accountId)
    .orderBy('lastRev', 'desc')
    .limit(1)
    .executeTakeFirst();
  return latest && `${latest.run}.${latest.lastRev}`;
}

/** Notes that this run gave out revisions up to `rev`, and answers with the mark of that. */
export async function extendRun(
  db: Db,
  accountId: string,
  run: string,
  rev: number,
): Promise<string> {
  await db
    .insertInto('backupRuns')
    .values({ accountId, run, firstRev: rev, lastRev: rev })
    .onConflict((conflict) => conflict.columns(['accountId', 'run']).doUpdateSet({ lastRev: rev }))
    .execute();
  return `${run}.${rev}`;
}
