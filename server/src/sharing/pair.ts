import type { Friend } from '@core/api/sharing';
import type { Db } from '../db/schema';
import { Refusal } from '../http/Refusal';

/** The same answer for what does not exist and for what the caller may not know of. */
export const notFound = (): Refusal => new Refusal(404, 'not-found', 'That is not there.');

/** A transaction in which nothing else changes what lies between two accounts. */
export function withPairLocked<T>(
  db: Db,
  accountIds: [string, string],
  work: (tx: Db) => Promise<T>,
): Promise<T> {
  return db.transaction().execute(async (tx) => {
    // Always in the same order, so that two requests never wait for each other.
    for (const id of [...accountIds].sort()) {
      const { numUpdatedRows } = await tx
        .updateTable('accounts')
        .set((row) => ({ lastRev: row.ref('lastRev') }))
        .where('id', '=', id)
        .executeTakeFirstOrThrow();
      if (Number(numUpdatedRows) === 0) throw notFound();
    }
    return work(tx);
  });
}

export async function statusBetween(
  db: Db,
  accountId: string,
  friendId: string,
): Promise<Friend['status'] | undefined> {
  const row = await db
    .selectFrom('friends')
    .select('status')
    .where('accountId', '=', accountId)
    .where('friendId', '=', friendId)
    .executeTakeFirst();
  return row?.status;
}
