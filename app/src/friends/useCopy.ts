import type { Snapshot } from '@core/api/sharing';
import { useRead } from '@/journal/useRead';
import { readCopy, useCopiesFetched } from './sync/received';

/** The text of an accepted memory. Undefined while it is read, and null until it has arrived. */
export function useCopy(id: string): Snapshot | null | undefined {
  const fetched = useCopiesFetched();
  return useRead(id, String(fetched), async (journal) => (await readCopy(journal, id)) ?? null);
}
