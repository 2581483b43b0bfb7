// The owner's side of a share.
import { contentsOf, type Offer, type OfferReceipt, type SentShare } from '@core/api/sharing';
import type { Context } from '../context';
import type { Db } from '../db/schema';
import { Refusal } from '../http/Refusal';
import { endShares, LIVE, memoryIsDeleted, sweepEndedShares } from './ending';
import { notFound, statusBetween, withPairLocked } from './pair';

const MOST_SHARES = 10_000;
const MOST_UNANSWERED_PER_FRIEND = 200;

export async function awaitedFiles(db: Db, shareId: string): Promise<number[]> {
  const files = await db
    .selectFrom('shareFiles')
    .select('position')
    .where('shareId', '=', shareId)
    .where('bytes', 'is', null)
    .orderBy('position')
    .execute();
  return files.map(({ position }) => position);
}

async function requireRoom(tx: Db, ownerId: string, offer: Offer): Promise<void> {
  const { live, same, unanswered } = await tx
    .selectFrom('shares')
    .select(({ fn }) => {
      const toFriend = fn.countAll<number>().filterWhere('toUserId', '=', offer.toUserId);
      return [
        fn.countAll<number>().as('live'),
        toFriend.filterWhere('memoryId', '=', offer.memoryId).as('same'),
        toFriend.filterWhere('state', '!=', 'accepted').as('unanswered'),
      ];
    })
    .where('ownerId', '=', ownerId)
    .where('state', 'in', LIVE)
    .executeTakeFirstOrThrow();
  if (same > 0) throw new Refusal(409, 'already-shared', 'This friend already has this memory.');
  if (live >= MOST_SHARES || unanswered >= MOST_UNANSWERED_PER_FRIEND) {
    throw new Refusal(409, 'too-many-shares', 'Too many memories are shared or waiting.');
  }
}

async function insertShare(tx: Db, ownerId: string, offer: Offer, now: number): Promise<void> {
  const { id, memoryId, toUserId, memory } = offer;
  const files = memory.media.map((_, position) => ({ shareId: id, position, bytes: null }));
  await tx
    .insertInto('shares')
    .values({
      id,
      ownerId,
      toUserId,
      memoryId,
      state: files.length > 0 ? 'uploading' : 'offered',
      createdAt: now,
      contents: JSON.stringify(contentsOf(memory)),
    })
    .execute();
  await tx
    .insertInto('shareSnapshots')
    .values({ shareId: id, snapshot: JSON.stringify(memory) })
    .execute();
  if (files.length > 0) await tx.insertInto('shareFiles').values(files).execute();
}

/** A repeated offer changes nothing, and reports how the share stands. */
export function offerShare(
  { db, now }: Context,
  ownerId: string,
  offer: Offer,
): Promise<OfferReceipt> {
  return withPairLocked(db, [ownerId, offer.toUserId], async (tx) => {
    if ((await statusBetween(tx, ownerId, offer.toUserId)) !== 'accepted') throw notFound();
    const stored = tx.selectFrom('shares').select(['ownerId', 'state']).where('id', '=', offer.id);
    if (!(await stored.executeTakeFirst())) {
      await requireRoom(tx, ownerId, offer);
      await insertShare(tx, ownerId, offer, now());
    }
    const share = await stored.executeTakeFirstOrThrow();
    if (share.ownerId !== ownerId) throw notFound();
    if (await stored.where(memoryIsDeleted).executeTakeFirst()) {
      throw new Refusal(404, 'memory-deleted', 'This memory has been deleted.');
    }
    const awaited = share.state === 'uploading' ? await awaitedFiles(tx, offer.id) : [];
    return { state: share.state, awaited };
  });
}

/** Newest first. */
export async function listSent(context: Context, ownerId: string): Promise<SentShare[]> {
  await sweepEndedShares(context, ownerId);
  return context.db
    .selectFrom('shares')
    .select(['id', 'memoryId', 'toUserId', 'state'])
    .where('ownerId', '=', ownerId)
    .where('state', '!=', 'revoked')
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .$narrowType<Pick<SentShare, 'state'>>()
    .execute();
}

export async function revokeShare(context: Context, ownerId: string, id: string): Promise<void> {
  const own = await context.db
    .selectFrom('shares')
    .select('id')
    .where('id', '=', id)
    .where('ownerId', '=', ownerId)
    .executeTakeFirst();
  if (!own) throw notFound();
  await endShares(context.db, 'revoked', (share) => share('id', '=', id));
  await sweepEndedShares(context, ownerId);
}
