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
