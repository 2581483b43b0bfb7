// Requests and tries are counted by the network that they come from, so a stranger uses up only
// their own. What bounds guessing from many networks is that a contact's codes grow longer.
import { createHmac, randomInt } from 'node:crypto';
import { SIGN_IN_CODE } from '@core/api/account';
import type { Context } from '../context';
import { TooMany } from '../http/Refusal';
import { networkOf } from '../limits/network';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
/** For one contact from one network, since the contact last signed in. */
const MOST_CODES = [
  { count: 5, within: SIGN_IN_CODE.minutes * MINUTE },
  { count: 20, within: DAY },
];
/** Six-digit codes for a contact in a day: 400 tries at a million. Later ones have twelve digits. */
const MOST_SHORT_CODES = 40;
/** By then the contact is being flooded with messages. */
const MOST_CODES_IN_A_FLOOD = [{ count: 2, within: DAY }];

interface Caller {
  contact: string;
  ip: string;
}

// Keyed, because a plain hash of six digits or of an address is undone in an instant.
const hash = ({ keys }: Context, contact: string, value: string): string =>
  createHmac('sha256', keys.signInCodes).update(`${contact} ${value}`).digest('hex');

/** Takes one of the caller's requests, or refuses with the wait until there is one. */
async function reserveCode(
  context: Context,
  { contact, ip }: Caller,
): Promise<{ serial: number; digits: number }> {
  const { db, now } = context;
  const askedFrom = hash(context, contact, networkOf(ip));
  for (;;) {
    const sentAt = now();
    const earlier = await db
      .selectFrom('signInCodes')
      .select(['serial', 'sentAt', 'askedFrom'])
      .where('contact', '=', contact)
      .orderBy('serial', 'desc')
      .execute();
    const flooded = earlier.length >= MOST_SHORT_CODES;
    const own = earlier.filter((code) => code.askedFrom === askedFrom);
    const waits = [...MOST_CODES, ...(flooded ? MOST_CODES_IN_A_FLOOD : [])].map(
      ({ count, within }) => (own[count - 1]?.sentAt ?? -Infinity) + within - sentAt,
    );
    if (Math.max(...waits) > 0) throw new TooMany(Math.max(...waits));

    // Requests that race take the same serial, so all but one look at the limits again.
    const serial = (earlier[0]?.serial ?? 0) + 1;
    const reserved = await db
      .insertInto('signInCodes')
      .values({ contact, serial, sentAt, askedFrom, codeHash: '', tries: 0, strayTries: 0 })
      .onConflict((conflict) => conflict.doNothing())
      .returning('serial')
      .executeTakeFirst();
    if (reserved) return { serial, digits: flooded ? 12 : 6 };
  }
}

/** Makes a code and hands it to `send`. Earlier codes, which may still be in the post, live on. */
export async function issueCode(
  context: Context,
  caller: Caller,
  send: (code: string) => Promise<void>,
): Promise<void> {
  const { db, now } = context;
  const { contact } = caller;
  await db
    .deleteFrom('signInCodes')
    .where('sentAt', '<=', now() - DAY)
    .execute();
  const { serial, digits } = await reserveCode(context, caller);
  const code = String(randomInt(10 ** digits)).padStart(digits, '0');
  // It can be tried only once it is sent, so a send that fails can go uncounted.
  await send(code).catch(async (error: unknown) => {
    await db
      .deleteFrom('signInCodes')
      .where((row) => row.and({ contact, serial, codeHash: '' }))
      .execute();
    throw error;
  });
  await db
    .updateTable('signInCodes')
    .set({ codeHash: hash(context, contact, code) })
    .where((row) => row.and({ contact, serial, codeHash: '' }))
    .execute();
}

/**
 * True at most once for each code, and signing in ends all of the contact's. A code has its tries
 * from the network that asked for it, and as many from all others.
 */
export async function redeemCode(
  context: Context,
  { contact, ip }: Caller,
  code: string,
): Promise<boolean> {
  const { db, now } = context;
  const codeHash = hash(context, contact, code);
  // A try is counted before the codes are compared, so guesses made at once cannot add tries.
  const tryCodes = (counter: 'tries' | 'strayTries'): Promise<{ codeHash: string }[]> =>
    db
      .updateTable('signInCodes')
      .set(counter, (row) => row(counter, '+', 1))
      .where('contact', '=', contact)
      .where('askedFrom', counter === 'tries' ? '=' : '!=', hash(context, contact, networkOf(ip)))
      .where(counter, '<', SIGN_IN_CODE.tries)
      .where('codeHash', '!=', '')
      .where('sentAt', '>', now() - SIGN_IN_CODE.minutes * MINUTE)
      .returning('codeHash')
      .execute();
  const isAmong = (codes: { codeHash: string }[]): boolean =>
    codes.some((one) => one.codeHash === codeHash);
  if (!isAmong([...(await tryCodes('tries')), ...(await tryCodes('strayTries'))])) return false;

  return isAmong(
    await db
      .deleteFrom('signInCodes')
      .where('contact', '=', contact)
      .returning('codeHash')
      .execute(),
  );
}
