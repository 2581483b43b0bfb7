// Which journal on this device belongs to which account.
import { z } from 'zod';
import type { Account } from '@core/api/account';
import { openFolder } from '@/platform/storage/files';
import { readValue, writeValue } from './sideFiles';

const FILE = 'shelf';
const shelfSchema = z.array(
  z.object({ journalId: z.string(), accountId: z.string(), contact: z.string() }),
);

async function readShelf(): Promise<z.infer<typeof shelfSchema>> {
  return (await readValue(openFolder('device'), FILE, shelfSchema)) ?? [];
}

/** `earlier` is a journal kept by the same contact under an account that no longer exists. */
export async function findJournal(account: Account): Promise<{ own?: string; earlier?: string }> {
  const shelf = await readShelf();
  return {
    own: shelf.find(({ accountId }) => accountId === account.id)?.journalId,
    earlier: shelf.filter(({ contact }) => contact === account.contact).at(-1)?.journalId,
  };
}

export function shelveJournal(journalId: string, { id, contact }: Account): Promise<void> {
  const device = openFolder('device');
  return device.exclusively(async () => {
    const others = (await readShelf()).filter(
      (other) => other.journalId !== journalId && other.accountId !== id,
    );
    await writeValue(device, FILE, [...others, { journalId, accountId: id, contact }]);
  });
}
