// Which signed-in devices have sent or fetched each file, so that deleting the cloud copy can say
// what the others would be left without.
import type { OtherDevices } from '@core/api/backup';
import type { Db } from '../db/schema';
import { mediaTarget } from './links';

export async function noteHolder(
  db: Db,
  accountId: string,
  tokenHash: string,
  cloudKey: string,
): Promise<void> {
  // Selected, so that nothing is noted for a file or a session that has just gone.
  const held = db
    .selectFrom('backupMedia')
    .innerJoin('sessions', 'sessions.accountId', 'backupMedia.accountId')
    .select(['backupMedia.accountId', 'target', 'tokenHash'])
    .where('backupMedia.accountId', '=', accountId)
    .where('target', '=', mediaTarget(cloudKey))
    .where('tokenHash', '=', tokenHash);
  await db
    .insertInto('mediaHolders')
    .columns(['accountId', 'target', 'tokenHash'])
    .expression(held)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function describeOtherDevices(
  db: Db,
  accountId: string,
  tokenHash: string,
): Promise<OtherDevices> {
  const { filesLacking } = await db
    .selectFrom('backupMedia')
    .innerJoin('sessions', 'sessions.accountId', 'backupMedia.accountId')
    .leftJoin('mediaHolders', (join) =>
      join
        .onRef('mediaHolders.accountId', '=', 'backupMedia.accountId')
        .onRef('mediaHolders.target', '=', 'backupMedia.target')
        .onRef('mediaHolders.tokenHash', '=', 'sessions.tokenHash'),
    )
    .select(({ fn }) => fn.count<number>('backupMedia.target').distinct().as('filesLacking'))
    .where('backupMedia.accountId', '=', accountId)
    .where('state', '=', 'stored')
    .where('sessions.tokenHash', '!=', tokenHash)
    .where('mediaHolders.tokenHash', 'is', null)
    .executeTakeFirstOrThrow();
  return { filesLacking };
}
