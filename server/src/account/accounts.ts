import { randomInt, randomUUID } from 'node:crypto';
import type { Account } from '@core/api/account';
import type { Db } from '../db/schema';
import { aYearAfter, planOf } from './plan';
import type { AccountRow } from './tables';

/** Leaves out 0, 1, I, L and O, which are easily misread. */
const FRIEND_CODE_LETTERS = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const FRIEND_CODE_LENGTH = 8;

const newFriendCode = (): string =>
  Array.from(
    { length: FRIEND_CODE_LENGTH },
    () => FRIEND_CODE_LETTERS[randomInt(FRIEND_CODE_LETTERS.length)],
  ).join('');

export async function findOrCreateAccount(
  db: Db,
  contact: string,
  now: number,
): Promise<AccountRow> {
  for (;;) {
    const account = await db
      .selectFrom('accounts')
      .selectAll()
      .where('contact', '=', contact)
      .executeTakeFirst();
    if (account) return account;
    // If the friend code is taken, nothing is inserted and the loop draws another.
    await db
      .insertInto('accounts')
      .values({
        id: randomUUID(),
        contact,
        displayName: '',
        friendCode: newFriendCode(),
        createdAt: now,
        trialEndsAt: aYearAfter(now),
        paidUntil: null,
        musicSubscriber: 0,
        backupOn: 1,
        aiConsent: 0,
        backupOnAt: 0,
        aiConsentAt: 0,
        lastRev: 0,
        backupSize: 0,
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/** The account as its owner's app sees it. */
export function describeAccount(account: AccountRow, now: number): Account {
  return {
    id: account.id,
    contact: account.contact,
    displayName: account.displayName,
    createdAt: new Date(account.createdAt).toISOString(),
    trialEndsAt: new Date(account.trialEndsAt).toISOString(),
    plan: planOf(account, now),
    musicSubscriber: account.musicSubscriber === 1,
    backupOn: account.backupOn === 1,
    aiConsent: account.aiConsent === 1,
    turnedOnAt: { backupOn: account.backupOnAt, aiConsent: account.aiConsentAt },
    friendCode: account.friendCode,
  };
}
