import { requirePlan } from '../account/plan';
import type { AccountRow } from '../account/tables';
import { Refusal } from '../http/Refusal';

export function requireUploadsAllowed(account: AccountRow, now: number): void {
  if (!account.backupOn) throw new Refusal(409, 'backup-off', 'Backup is turned off.');
  requirePlan(account, now);
}

export const backupFull = (): Refusal => new Refusal(413, 'backup-full', 'The backup is full.');
