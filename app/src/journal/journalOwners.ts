// Which journal on this device belongs to which account.
import { z } from 'zod';
import type { Account } from '@core/api/account';
import { openFolder } from '@/platform/storage/files';
import { StoredValue } from './StoredValue';

const ownersSchema = z.array(
  z.object({ journalId: z.string(), accountId: z.string(), contact: z.string() }),
);

function storedOwners(): StoredValue<z.infer<typeof ownersSchema>> {
  const device = { folder: openFolder, damaged: openFolder('device/damaged') };
  return new StoredValue(device, 'device', 'shelf', ownersSchema);
}

/** `earlier` is a journal kept by the same contact under an account that no longer exists. */
export async function findJournal(account: Account): Promise<{ own?: string; earlier?: string }> {
  const owners = (await storedOwners().read()) ?? [];
  return {
    own: owners.find(({ accountId }) => accountId === account.id)?.journalId,
    earlier: owners.filter(({ contact }) => contact === account.contact).at(-1)?.journalId,
  };
}

export async function setOwner(journalId: string, { id, contact }: Account): Promise<void> {
  await storedOwners().change((owners) => [
    ...(owners ?? []).filter((other) => other.journalId !== journalId && other.accountId !== id),
    { journalId, accountId: id, contact },
  ]);
}

/** The journals that this contact kept on this device under other accounts, latest first. */
export async function earlierJournalIds(account: Account): Promise<string[]> {
  return ((await storedOwners().read()) ?? [])
    .filter(({ contact, accountId }) => contact === account.contact && accountId !== account.id)
    .map(({ journalId }) => journalId)
    .reverse();
}

export async function removeOwner(journalId: string): Promise<void> {
  await storedOwners().change((owners) =>
    (owners ?? []).filter((one) => one.journalId !== journalId),
  );
}
