// Backup and AI sharing are turned on by the user alone. A server that has gone back in time, or a
// new account, may say "on" all the same, so a device remembers each "off" until it sees a later choice.
import { z } from 'zod';
import type { Account } from './api/account';

export const CHOICES = ['backupOn', 'aiConsent'] as const;
export type Choice = (typeof CHOICES)[number];

export const refusalsSchema = z.partialRecord(
  z.enum(CHOICES),
  z.object({
    /** It outlasts every turning on up to this time, which is by the server's clock. */
    since: z.int(),
    /** Chosen here and not yet heard by the server, so it outlasts any. */
    unsent: z.boolean(),
  }),
);
export type Refusals = z.infer<typeof refusalsSchema>;

export function refusalsAfter(known: Refusals, account: Account): Refusals {
  const refusals = { ...known };
  for (const choice of CHOICES) {
    const turnedOnAt = account.turnedOnAt?.[choice] ?? 0;
    const { since = 0, unsent = false } = known[choice] ?? {};
    if (!account[choice]) refusals[choice] = { since: Math.max(since, turnedOnAt), unsent };
    else if (!unsent && turnedOnAt > since) delete refusals[choice];
  }
  return refusals;
}

export const withRefusals = (account: Account, refusals: Refusals): Account => ({
  ...account,
  backupOn: account.backupOn && !refusals.backupOn,
  aiConsent: account.aiConsent && !refusals.aiConsent,
});
