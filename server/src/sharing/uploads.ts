// A share's files. Only the cleaned copy of an upload is kept.
import type { IncomingMessage } from 'node:http';
import { Readable } from 'node:stream';
import { LIMITS } from '@core/limits';
import type { Context } from '../context';
import type { Db } from '../db/schema';
import { Refusal } from '../http/Refusal';
import { tooLarge, withDraft } from '../media/drafts';
import { shareFolder } from '../media/folders';
import { shelve } from '../media/sweeps';
import { withoutLocation } from './clean/withoutLocation';
import { LIVE } from './ending';
import { notFound, withPairLocked } from './pair';
import { awaitedFiles } from './sending';

interface Slot {
  ownerId: string;
  id: string;
  position: number;
}

const sharingFull = (): Refusal =>
  new Refusal(413, 'sharing-full', 'There is no room for more shared files.');

function findSlot(
  db: Db,
  { ownerId, id, position }: Slot,
): Promise<{ toUserId: string; bytes: number | null } | undefined> {
  return db
    .selectFrom('shares')
    .innerJoin('shareFiles', 'shareId', 'shares.id')
    .select(['toUserId', 'bytes'])
    .where('id', '=', id)
    .where('ownerId', '=', ownerId)
    .where('state', 'in', LIVE)
    .where('position', '=', position)
    .executeTakeFirst();
}

async function roomLeft({ settings }: Context, db: Db, ownerId: string): Promise<number> {
  const { used } = await db
    .selectFrom('shares')
    .innerJoin('shareFiles', 'shareId', 'shares.id')
    .select(({ fn }) => fn.sum<number | null>('bytes').as('used'))
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
  return settings.MEDIA_QUOTA_GB * 1024 ** 3 - (used ?? 0);
}

async function markStored(context: Context, tx: Db, slot: Slot, bytes: number): Promise<void> {
  const current = await findSlot(tx, slot);
  if (!current) throw notFound();
  if (current.bytes !== null) return;
  if (bytes > (await roomLeft(context, tx, slot.ownerId))) throw sharingFull();
  await tx
    .updateTable('shareFiles')
    .set({ bytes })
    .where('shareId', '=', slot.id)
    .where('position', '=', slot.position)
    .execute();
  if ((await awaitedFiles(tx, slot.id)).length > 0) return;
  await tx
    .updateTable('shares')
    .set({ state: 'offered' })
    .where('id', '=', slot.id)
    .where('state', '=', 'uploading')
    .execute();
}

export async function receiveFile(
  context: Context,
  slot: Slot,
  upload: IncomingMessage,
): Promise<void> {
  const { db, settings } = context;
  const found = await findSlot(db, slot);
  if (!found) throw notFound();
  if (found.bytes !== null) return void upload.resume();

  const declared = Number(upload.headers['content-length'] ?? 0);
  if (declared > LIMITS.mediaBytes) throw tooLarge();
  const room = await roomLeft(context, db, slot.ownerId);
  if (declared > room) throw sharingFull();

  const record = (bytes: number): Promise<void> =>
    withPairLocked(db, [slot.ownerId, found.toUserId], (tx) =>
      markStored(context, tx, slot, bytes),
    );
  const folder = shareFolder(slot.ownerId, slot.id);
  await withDraft(settings, upload, Math.min(room, LIMITS.mediaBytes), async (original) => {
    const cleaned = Readable.from(withoutLocation(original.path), { objectMode: false });
    await withDraft(settings, cleaned, LIMITS.mediaBytes, (draft) =>
      shelve(context, folder, String(slot.position), draft, () => record(draft.bytes)),
    ).finally(() => cleaned.destroy());
  });
}
