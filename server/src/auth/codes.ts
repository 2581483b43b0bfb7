import { createHmac, randomInt } from 'node:crypto';
import type { Context } from '../context';
import { Refusal } from '../http/Refusal';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
export const CODE_MINUTES = 10;
const MOST_TRIES = 5;
/** Counted since the contact last signed in. They allow 100 guesses a day at a million codes. */
const MOST_CODES = [
  { count: 5, within: CODE_MINUTES * MINUTE },
  { count: 20, within: DAY },
];

// Keyed, because a plain hash of six digits is undone in an instant.
const hashCode = (key: Buffer, contact: string, code: string): string =>
  createHmac('sha256', key).update(`${contact} ${code}`).digest('hex');

const tooManyCodes = (): Refusal =>
  new Refusal(429, 'too-many-requests', 'Too many codes were asked for. Try again later.');

/** Makes a code, which replaces the contact's earlier ones, and hands it to `send`. */
export async function issueCode(
  { db, keys, now }: Context,
  contact: string,
  send: (code: string) => Promise<void>,
): Promise<void> {
  const sentAt = now();
  await db
    .deleteFrom('signInCodes')
    .where('sentAt', '<', sentAt - DAY)
    .execute();
  const earlier = await db
    .selectFrom('signInCodes')
    .select(['serial', 'sentAt'])
    .where('contact', '=', contact)
    .execute();
  for (const { count, within } of MOST_CODES) {
    if (earlier.filter((code) => code.sentAt > sentAt - within).length >= count) {
      throw tooManyCodes();
    }
  }

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const serial = Math.max(0, ...earlier.map((row) => row.serial)) + 1;
  // Requests that race take the same serial, so only one of them gets past the limit.
  const inserted = await db
    .insertInto('signInCodes')
    .values({
      contact,
      serial,
      sentAt,
      tries: 0,
      codeHash: hashCode(keys.signInCodes, contact, code),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('serial')
    .executeTakeFirst();
  if (!inserted) throw tooManyCodes();
  await send(code);
}

/** True at most once for each code. */
export async function redeemCode(
  { db, keys, now }: Context,
  contact: string,
  code: string,
): Promise<boolean> {
  const newest = db
    .selectFrom('signInCodes')
    .select((row) => row.fn.max('serial').as('serial'))
    .where('contact', '=', contact);
  // The try is counted before the code is compared, so guesses made at once cannot add tries.
  const tried = await db
    .updateTable('signInCodes')
    .set((row) => ({ tries: row('tries', '+', 1) }))
    .where('contact', '=', contact)
    .where('serial', '=', newest)
    .where('tries', '<', MOST_TRIES)
    .where('sentAt', '>', now() - CODE_MINUTES * MINUTE)
    .returning('codeHash')
    .executeTakeFirst();
  if (tried?.codeHash !== hashCode(keys.signInCodes, contact, code)) return false;

  const used = await db
    .deleteFrom('signInCodes')
    .where('contact', '=', contact)
    .returning('codeHash')
    .execute();
  return used.some(({ codeHash }) => codeHash === tried.codeHash);
}
