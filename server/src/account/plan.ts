import { DateTime } from 'luxon';
import type { Account } from '@core/api/account';
import { Refusal } from '../http/Refusal';
import type { AccountRow } from './tables';

export const aYearAfter = (instant: number): number =>
  DateTime.fromMillis(instant, { zone: 'utc' }).plus({ years: 1 }).toMillis();

export function planOf({ paidUntil, trialEndsAt }: AccountRow, now: number): Account['plan'] {
  if (paidUntil !== null && now < paidUntil) return 'active';
  return now < trialEndsAt ? 'trial' : 'lapsed';
}

/** Refuses with 402 unless the account is on trial or paid for. */
export function requirePlan(account: AccountRow, now: number): void {
  if (planOf(account, now) === 'lapsed') {
    throw new Refusal(402, 'plan-lapsed', 'This needs a yearly plan.');
  }
}

/** The change that puts an account on this plan from now. */
export function datesFor(
  plan: Account['plan'],
  account: AccountRow,
  now: number,
): Partial<AccountRow> {
  if (plan === 'active') return { paidUntil: Math.max(account.paidUntil ?? 0, aYearAfter(now)) };
  if (plan === 'trial') return { paidUntil: null, trialEndsAt: aYearAfter(now) };
  return { paidUntil: null, trialEndsAt: Math.min(account.trialEndsAt, now) };
}
