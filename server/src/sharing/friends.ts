import type { Friend } from '@core/api/sharing';
import type { Context } from '../context';
import type { Db } from '../db/schema';
import { Refusal } from '../http/Refusal';
import { endShares, sweepEndedShares } from './ending';
import { notFound, statusBetween, withPairLocked } from './pair';

/** Friends and open requests together. */
const MOST_FRIENDS = 1000;

export async function listFriends(db: Db, accountId: string): Promise<Friend[]> {
  const friends = await db
    .selectFrom('friends')
    .innerJoin('accounts', 'accounts.id', 'friends.friendId')
    .select(['friendId as userId', 'friendCode as code', 'displayName as name', 'status'])
    .where('accountId', '=', accountId)
    .orderBy('friendCode')
    .execute();
  // Knowing a code is not enough to learn a name.
  return friends.map((friend) =>
    friend.status === 'pending_out' ? { ...friend, name: '' } : friend,
  );
}

async function holderOf(db: Db, code: string): Promise<string | undefined> {
  const account = await db
    .selectFrom('accounts')
    .select('id')
    .where('friendCode', '=', code)
    .executeTakeFirst();
  return account?.id;
}

async function setStatus(
  tx: Db,
  accountId: string,
  friendId: string,
  status: 'pending_out' | 'accepted',
): Promise<void> {
  const theirs = status === 'accepted' ? status : 'pending_in';
  await tx
    .insertInto('friends')
    .values([
      { accountId, friendId, status },
      { accountId: friendId, friendId: accountId, status: theirs },
    ])
    .onConflict((conflict) =>
      conflict
        .columns(['accountId', 'friendId'])
        .doUpdateSet(({ ref }) => ({ status: ref('excluded.status') })),
    )
    .execute();
}

async function requireRoom(tx: Db, accountIds: string[]): Promise<void> {
  const full = await tx
    .selectFrom('friends')
    .select('accountId')
    .where('accountId', 'in', accountIds)
    .groupBy('accountId')
    .having(({ fn }) => fn.countAll(), '>=', MOST_FRIENDS)
    .executeTakeFirst();
  if (full) throw new Refusal(409, 'too-many-friends', 'One of you has too many friends.');
}

/** Two people who ask each other become friends. */
export async function requestFriend(
  db: Db,
  accountId: string,
  code: string,
): Promise<Friend['status']> {
  const friendId = await holderOf(db, code);
  if (!friendId) throw new Refusal(404, 'unknown-code', 'Nobody has this code.');
  if (friendId === accountId) throw new Refusal(400, 'own-code', 'This is your own code.');
  return withPairLocked(db, [accountId, friendId], async (tx) => {
    const before = await statusBetween(tx, accountId, friendId);
    if (!before) await requireRoom(tx, [accountId, friendId]);
    const status = !before || before === 'pending_out' ? 'pending_out' : 'accepted';
    if (status !== before) await setStatus(tx, accountId, friendId, status);
    return status;
  });
}

export async function acceptFriend(db: Db, accountId: string, code: string): Promise<void> {
  const friendId = await holderOf(db, code);
  if (!friendId) throw notFound();
  await withPairLocked(db, [accountId, friendId], async (tx) => {
    const status = await statusBetween(tx, accountId, friendId);
    if (status !== 'pending_in' && status !== 'accepted') throw notFound();
    await setStatus(tx, accountId, friendId, 'accepted');
  });
}

/**
 * Declining ends a request from either side, and leaves a friendship alone. Neither verb says
 * whether there was anything to end, so neither can be used to try out codes.
 */
export async function partFrom(
  context: Context,
  accountId: string,
  code: string,
  verb: 'decline' | 'remove',
): Promise<void> {
  const friendId = await holderOf(context.db, code);
  if (!friendId) return;
  const pair: [string, string] = [accountId, friendId];
  await withPairLocked(context.db, pair, async (tx) => {
    if (verb === 'decline' && (await statusBetween(tx, ...pair)) === 'accepted') return;
    await tx
      .deleteFrom('friends')
      .where('accountId', 'in', pair)
      .where('friendId', 'in', pair)
      .execute();
    await endShares(tx, 'revoked', (share) =>
      share.and([share('ownerId', 'in', pair), share('toUserId', 'in', pair)]),
    );
  });
  await sweepEndedShares(context, accountId);
}
