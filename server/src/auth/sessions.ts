import { createHash, randomBytes } from 'node:crypto';
import type { AccountRow } from '../account/tables';
import type { Context } from '../context';
import { reportFault } from '../http/errors';
import { Refusal } from '../http/Refusal';

const DAY = 86_400_000;
/** A session ends when it has gone unused for this long. */
const IDLE_LIMIT = 180 * DAY;

const hashToken = (token: string): string => createHash('sha256').update(token).digest('hex');
export const hashFromHeader = (authorization = ''): string =>
  hashToken(authorization.replace(/^Bearer +/i, ''));

export async function startSession({ db, now }: Context, accountId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .deleteFrom('sessions')
    .where('accountId', '=', accountId)
    .where('usedAt', '<=', now() - IDLE_LIMIT)
    .execute();
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), accountId, usedAt: now() })
    .execute();
  return token;
}

export async function endSession({ db }: Context, authorization?: string): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', hashFromHeader(authorization)).execute();
}

/** The account behind an Authorization header. Refuses with 401 if there is none. */
export async function authenticate(
  { db, now, print }: Context,
  authorization?: string,
): Promise<AccountRow> {
  const tokenHash = hashFromHeader(authorization);
  const session = await db
    .selectFrom('sessions')
    .innerJoin('accounts', 'accounts.id', 'sessions.accountId')
    .selectAll('accounts')
    .select('usedAt')
    .where('tokenHash', '=', tokenHash)
    .where('usedAt', '>', now() - IDLE_LIMIT)
    .executeTakeFirst();
  if (!session) throw new Refusal(401, 'signed-out', 'Sign in again.');
  const { usedAt, ...account } = session;
  if (now() - usedAt > DAY) {
    // A full disk must not stop a restore.
    await db
      .updateTable('sessions')
      .set({ usedAt: now() })
      .where('tokenHash', '=', tokenHash)
      .execute()
      .catch(reportFault({ print }, 'Renewing a session'));
  }
  return account;
}
