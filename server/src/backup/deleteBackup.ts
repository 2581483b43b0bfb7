import type { Context } from '../context';
import { eraseTraces } from '../db/eraseTraces';
import { Refusal } from '../http/Refusal';
import { backupFolder } from '../media/folders';
import { noteForSweep, sweep } from '../media/sweeps';
import { latestMark } from './history';
import { withBackupLocked } from './rows';

/**
 * Removes the cloud copy, and turns backup off so that no device fills it again unasked. With the
 * mark that a device downloaded up to, it refuses if anything has arrived since.
 */
export async function deleteBackup(
  context: Context,
  accountId: string,
  mark?: string,
): Promise<void> {
  const folder = backupFolder(accountId);
  await withBackupLocked(context.db, accountId, async (tx) => {
    if (mark && mark !== (await latestMark(tx, accountId))) {
      throw new Refusal(409, 'backup-changed', 'The backup has changed meanwhile.');
    }
    for (const table of ['records', 'recordLinks', 'backupMedia', 'backupRuns'] as const) {
      await tx.deleteFrom(table).where('accountId', '=', accountId).execute();
    }
    await tx
      .updateTable('accounts')
      .set({ backupOn: 0, backupSize: 0 })
      .where('id', '=', accountId)
      .execute();
    await noteForSweep(tx, folder);
  });
  await sweep(context, folder);
  await eraseTraces(context);
}
