import type { BackupRecord } from '@core/api/backup';
import type { RecordType } from '@core/records';
import type { AccountRow } from '../account/tables';
import type { Db } from '../db/schema';
import { Refusal } from '../http/Refusal';
import type { RecordRow } from './tables';

/** Keeps a statement well below either database's limit on parameters. */
const ROWS_PER_STATEMENT = 1000;

export function* inGroups<T>(items: T[]): Generator<T[]> {
  for (let start = 0; start < items.length; start += ROWS_PER_STATEMENT) {
    yield items.slice(start, start + ROWS_PER_STATEMENT);
  }
}

export function recordIn({ key, data }: Pick<RecordRow, 'key' | 'data'>): BackupRecord {
  const [type, id] = key.split('/') as [RecordType, string];
  return { type, id, data: data === null ? null : JSON.parse(data) };
}

export const lineageIn = ({ includes }: Pick<RecordRow, 'includes'>): string[] =>
  includes ? includes.split(' ') : [];

/** A transaction that has the account's backup to itself, so revisions commit in their order. */
export function withBackupLocked<T>(
  db: Db,
  accountId: string,
  work: (tx: Db, account: AccountRow) => Promise<T>,
): Promise<T> {
  return db.transaction().execute(async (tx) => {
    const account = await tx
      .updateTable('accounts')
      .set((row) => ({ lastRev: row.ref('lastRev') }))
      .where('id', '=', accountId)
      .returningAll()
      .executeTakeFirst();
    if (!account) throw new Refusal(401, 'signed-out', 'Sign in again.');
    return work(tx, account);
  });
}
