// The files of a backup. The server takes a file only once a record names it, so none is orphaned.
import type { IncomingMessage } from 'node:http';
import type { AwaitedMedia } from '@core/api/backup';
import { LIMITS } from '@core/limits';
import type { Context } from '../context';
import type { Db } from '../db/schema';
import { Refusal } from '../http/Refusal';
import { tooLarge } from '../media/MediaStore';
import { backupFull } from './guards';
import { cloudKeyIn, mediaTarget } from './links';
import { recordIn, withBackupLocked } from './rows';

export const backupFolder = (accountId: string): string => `backup-${accountId}`;

const notAwaited = (): Refusal => new Refusal(404, 'not-found', 'No memory refers to this file.');

export async function listAwaitedMedia(db: Db, accountId: string): Promise<AwaitedMedia> {
  const awaited = db
    .selectFrom('backupMedia')
    .select('target')
    .where('accountId', '=', accountId)
    .where('state', '=', 'awaited');
  const links = await db
    .selectFrom('recordLinks')
    .select(['key', 'target'])
    .where('accountId', '=', accountId)
    .where('target', 'in', awaited)
    .execute();
  return links.map(({ key, target }) => ({
    cloudKey: cloudKeyIn(target),
    memoryId: recordIn({ key, data: null }).id,
  }));
}

async function roomLeft({ settings }: Context, db: Db, accountId: string): Promise<number> {
  const { used } = await db
    .selectFrom('backupMedia')
    .select(({ fn }) => fn.sum<number | null>('bytes').as('used'))
    .where('accountId', '=', accountId)
    .executeTakeFirstOrThrow();
  return settings.MEDIA_QUOTA_GB * 1024 ** 3 - (used ?? 0);
}

async function stateOfMedia(
  db: Db,
  accountId: string,
  cloudKey: string,
): Promise<string | undefined> {
  const file = await db
    .selectFrom('backupMedia')
    .select('state')
    .where('accountId', '=', accountId)
    .where('target', '=', mediaTarget(cloudKey))
    .executeTakeFirst();
  return file?.state;
}

export async function receiveMedia(
  context: Context,
  accountId: string,
  cloudKey: string,
  upload: IncomingMessage,
): Promise<void> {
  const { db, media } = context;
  const folder = backupFolder(accountId);
  const state = await stateOfMedia(db, accountId, cloudKey);
  if (state !== 'awaited' && state !== 'stored') throw notAwaited();
  // A key names one file for good, so a repeated upload changes nothing.
  if (state === 'stored') return void upload.resume();

  const declared = Number(upload.headers['content-length'] ?? 0);
  if (declared > LIMITS.mediaBytes) throw tooLarge();
  const room = await roomLeft(context, db, accountId);
  if (declared > room) throw backupFull();
  const bytes = await media.save(folder, cloudKey, upload, Math.min(room, LIMITS.mediaBytes));

  // While the file travelled, its memory may have gone, or other files may have taken the room.
  await withBackupLocked(db, accountId, async (tx) => {
    const stateNow = await stateOfMedia(tx, accountId, cloudKey);
    if (stateNow === 'stored') return;
    if (stateNow !== 'awaited') throw notAwaited();
    if (bytes > (await roomLeft(context, tx, accountId))) throw backupFull();
    await tx
      .updateTable('backupMedia')
      .set({ state: 'stored', bytes })
      .where('accountId', '=', accountId)
      .where('target', '=', mediaTarget(cloudKey))
      .execute();
  }).catch(async (error: unknown) => {
    if (error instanceof Refusal) await media.remove(folder, cloudKey);
    throw error;
  });
}

export function removeUnusedMedia({ db, media }: Context, accountId: string): Promise<void> {
  return withBackupLocked(db, accountId, async (tx) => {
    const unused = await tx
      .deleteFrom('backupMedia')
      .where('accountId', '=', accountId)
      .where('state', '=', 'unused')
      .returning('target')
      .execute();
    for (const { target } of unused)
      await media.remove(backupFolder(accountId), cloudKeyIn(target));
  });
}
