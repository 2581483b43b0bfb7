// The files of a backup. The server takes a file only once a record names it, so none is orphaned.
import type { IncomingMessage } from 'node:http';
import type { AwaitedMedia } from '@core/api/backup';
import { LIMITS } from '@core/limits';
import type { Context } from '../context';
import type { Db } from '../db/schema';
import { Refusal } from '../http/Refusal';
import { tooLarge, withDraft } from '../media/drafts';
import { backupFolder } from '../media/folders';
import type { Shelf } from '../media/Shelf';
import { noteForSweep, shelve, sweep } from '../media/sweeps';
import { backupFull } from './guards';
import { cloudKeyIn, mediaTarget } from './links';
import { recountMedia } from './recountMedia';
import { recordIn, withBackupLocked } from './rows';

const notAwaited = (): Refusal => new Refusal(404, 'not-found', 'No memory refers to this file.');

export async function listAwaitedMedia(db: Db, accountId: string): Promise<AwaitedMedia['media']> {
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

export async function roomLeft({ settings }: Context, db: Db, accountId: string): Promise<number> {
  const { used } = await db
    .selectFrom('backupMedia')
    .select(({ fn }) => fn.sum<number | null>('bytes').as('used'))
    .where('accountId', '=', accountId)
    .executeTakeFirstOrThrow();
  return Math.max(0, Math.floor(settings.MEDIA_QUOTA_GB * 1024 ** 3) - (used ?? 0));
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

/** Null also for a deleted file that has not been swept away yet. */
export async function readMedia(
  context: Context,
  accountId: string,
  cloudKey: string,
): ReturnType<Shelf['read']> {
  const state = await stateOfMedia(context.db, accountId, cloudKey);
  if (state !== 'awaited' && state !== 'stored') return null;
  const file = await context.media.read(backupFolder(accountId).folder, cloudKey);
  if (!file && state === 'stored') await recountMedia(context, accountId);
  return file;
}

/** While the file travelled, its memory may have gone, or other files may have taken the room. */
function markStored(
  context: Context,
  accountId: string,
  cloudKey: string,
  bytes: number,
): Promise<void> {
  return withBackupLocked(context.db, accountId, async (tx) => {
    const state = await stateOfMedia(tx, accountId, cloudKey);
    if (state === 'stored') return;
    if (state !== 'awaited') throw notAwaited();
    if (bytes > (await roomLeft(context, tx, accountId))) throw backupFull();
    await tx
      .updateTable('backupMedia')
      .set({ state: 'stored', bytes })
      .where('accountId', '=', accountId)
      .where('target', '=', mediaTarget(cloudKey))
      .execute();
  });
}

export async function receiveMedia(
  context: Context,
  accountId: string,
  cloudKey: string,
  upload: IncomingMessage,
): Promise<void> {
  const { db, settings } = context;
  const state = await stateOfMedia(db, accountId, cloudKey);
  if (state !== 'awaited' && state !== 'stored') throw notAwaited();
  // A key names one file for good, so a repeated upload changes nothing.
  const kept = state === 'stored' && (await readMedia(context, accountId, cloudKey));
  if (kept) {
    kept.stream.destroy();
    return void upload.resume();
  }

  const declared = Number(upload.headers['content-length'] ?? 0);
  if (declared > LIMITS.mediaBytes) throw tooLarge();
  const room = await roomLeft(context, db, accountId);
  if (declared > room) throw backupFull();
  await withDraft(settings, upload, Math.min(room, LIMITS.mediaBytes), (draft) =>
    shelve(context, backupFolder(accountId), cloudKey, draft, () =>
      markStored(context, accountId, cloudKey, draft.bytes),
    ),
  );
}

export async function removeUnusedMedia(context: Context, accountId: string): Promise<void> {
  const folder = backupFolder(accountId);
  await withBackupLocked(context.db, accountId, async (tx) => {
    const unused = await tx
      .deleteFrom('backupMedia')
      .where('accountId', '=', accountId)
      .where('state', '=', 'unused')
      .returning('target')
      .execute();
    const keys = unused.map(({ target }) => cloudKeyIn(target));
    if (keys.length > 0) await noteForSweep(tx, folder, keys);
  });
  await sweep(context, folder);
}
