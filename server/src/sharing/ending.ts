// A share ends in two steps: its state changes, which stops every read, and then its content is
// swept away. A sweep that a kill cuts short is finished by the next one.
import { sql, type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';
import { keyOf } from '@core/api/backup';
import type { Context } from '../context';
import type { Db, Tables } from '../db/schema';
import { shareFolder } from '../media/folders';
import { noteForSweep, sweep } from '../media/sweeps';

export type ShareFilter = (share: ExpressionBuilder<Tables, 'shares'>) => Expression<SqlBool>;

export const LIVE = ['uploading', 'offered', 'accepted'] as const;

const involving =
  (accountId: string): ShareFilter =>
  (share) =>
    share.or([share('ownerId', '=', accountId), share('toUserId', '=', accountId)]);

const MEMORY_KEY_PREFIX = keyOf({ type: 'memory', id: '' });

/** The owner's backup holds a deletion marker for the memory. */
export const memoryIsDeleted: ShareFilter = (share) =>
  share.exists(
    share
      .selectFrom('records')
      .select('key')
      .whereRef('records.accountId', '=', 'shares.ownerId')
      .where('key', '=', sql<string>`${sql.lit(MEMORY_KEY_PREFIX)} || ${share.ref('memoryId')}`)
      .where('data', 'is', null),
  );

export async function endShares(
  db: Db,
  state: 'skipped' | 'revoked',
  which: ShareFilter,
): Promise<void> {
  await db
    .updateTable('shares')
    .set({ state })
    .where('state', '!=', 'revoked')
    .where(which)
    .execute();
}

/** Deletes the text and files of the ended shares that an account sent or received. */
export async function sweepEndedShares(context: Context, accountId: string): Promise<void> {
  const { db } = context;
  const ended = await db
    .selectFrom('shares')
    .select(['id', 'ownerId', 'state'])
    .where(involving(accountId))
    .where('contents', 'is not', null)
    .where((share) => share.or([share('state', 'not in', LIVE), memoryIsDeleted(share)]))
    .execute();
  for (const { id, ownerId, state } of ended) {
    if (state !== 'skipped' && state !== 'revoked')
      await endShares(db, 'revoked', (share) => share('id', '=', id));
    const folder = shareFolder(ownerId, id);
    const hadFiles = await db.transaction().execute(async (tx) => {
      await tx.updateTable('shares').set({ contents: null }).where('id', '=', id).execute();
      await tx.deleteFrom('shareSnapshots').where('shareId', '=', id).execute();
      const files = await tx.deleteFrom('shareFiles').where('shareId', '=', id).executeTakeFirst();
      if (files.numDeletedRows > 0) await noteForSweep(tx, folder);
      return files.numDeletedRows > 0;
    });
    if (hadFiles) await sweep(context, folder);
  }
}

export async function forgetAccount(context: Context, accountId: string): Promise<void> {
  // With no friends left, no new share can begin while the old ones are swept.
  await context.db
    .deleteFrom('friends')
    .where((row) => row.or([row('accountId', '=', accountId), row('friendId', '=', accountId)]))
    .execute();
  await endShares(context.db, 'revoked', involving(accountId));
  await sweepEndedShares(context, accountId);
}
