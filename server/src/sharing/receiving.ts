// The friend's side of a share. Every read goes through `visibleTo`.
import type { IncomingShare, Snapshot } from '@core/api/sharing';
import type { Context } from '../context';
import type { Db } from '../db/schema';
import { endShares, memoryIsDeleted, sweepEndedShares, type ShareFilter } from './ending';
import { notFound } from './pair';

const visibleTo =
  (accountId: string): ShareFilter =>
  (share) =>
    share.and([
      share('toUserId', '=', accountId),
      share('state', 'in', ['offered', 'accepted']),
      share.not(memoryIsDeleted(share)),
      share.exists(
        share
          .selectFrom('friends')
          .select('status')
          .where('accountId', '=', accountId)
          .whereRef('friendId', '=', 'shares.ownerId')
          .where('status', '=', 'accepted'),
      ),
    ]);

/** Newest first, with nothing of a memory but its sender and what it comes with. */
export async function listInbox(context: Context, accountId: string): Promise<IncomingShare[]> {
  await sweepEndedShares(context, accountId);
  const shares = await context.db
    .selectFrom('shares')
    .select(['id', 'ownerId as fromUserId', 'state', 'contents'])
    .where(visibleTo(accountId))
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .$narrowType<Pick<IncomingShare, 'state'> & { contents: string }>()
    .execute();
  return shares.map((share) => ({ ...share, contents: JSON.parse(share.contents) }));
}

export async function acceptShare(db: Db, accountId: string, id: string): Promise<void> {
  const accepted = await db
    .updateTable('shares')
    .set({ state: 'accepted' })
    .where('id', '=', id)
    .where(visibleTo(accountId))
    .returning('id')
    .executeTakeFirst();
  if (!accepted) throw notFound();
}

/** Also lets go of a memory that was accepted earlier. */
export async function skipShare(context: Context, accountId: string, id: string): Promise<void> {
  const received = await context.db
    .selectFrom('shares')
    .select('id')
    .where('id', '=', id)
    .where('toUserId', '=', accountId)
    .where('state', 'in', ['offered', 'accepted', 'skipped'])
    .executeTakeFirst();
  if (!received) throw notFound();
  await endShares(context.db, 'skipped', (share) => share('id', '=', id));
  await sweepEndedShares(context, accountId);
}

/** Answers with the id of the share's owner. */
export async function requireAccepted(db: Db, accountId: string, id: string): Promise<string> {
  const share = await db
    .selectFrom('shares')
    .select(['state', 'ownerId'])
    .where('id', '=', id)
    .where(visibleTo(accountId))
    .executeTakeFirst();
  if (share?.state !== 'accepted') throw notFound();
  return share.ownerId;
}

export async function readSnapshot(db: Db, accountId: string, id: string): Promise<Snapshot> {
  await requireAccepted(db, accountId, id);
  const { snapshot } = await db
    .selectFrom('shareSnapshots')
    .select('snapshot')
    .where('shareId', '=', id)
    .executeTakeFirstOrThrow(notFound);
  return JSON.parse(snapshot);
}
