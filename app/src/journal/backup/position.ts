// Where a journal stands with its backup. The queue itself is in the records: see `Entry.change`.
import { z } from 'zod';
import type { Journal } from '../Journal';
import { StoredValue } from '../StoredValue';

const positionSchema = z.object({
  /** Every revision up to this one has been received. */
  after: z.int().nonnegative(),
  /** The server's latest mark. There is none while the cloud holds nothing. */
  mark: z.string().optional(),
  /** Format 1 only: by record, the changes that were sent and never answered. */
  unanswered: z.record(z.string(), z.array(z.string())).optional(),
  /** The whole backup has been received at least once. */
  restored: z.boolean(),
  /** How many damaged files the backup has been read again for. */
  repairs: z.int().nonnegative(),
});
export type Position = z.infer<typeof positionSchema>;

const START: Position = { after: 0, restored: false, repairs: 0 };

const storedPosition = (journal: Journal): StoredValue<Position> =>
  new StoredValue(journal, 'backup', 'position', positionSchema);

export const readPosition = async (journal: Journal): Promise<Position | undefined> =>
  (await storedPosition(journal).read()) ?? undefined;

/** Stores the position if `change` alters it, and answers with the result. */
export async function movePosition(
  journal: Journal,
  from: Position | undefined,
  change: Partial<Position>,
): Promise<Position> {
  const to = { ...(from ?? START), ...change };
  if (JSON.stringify(to) !== JSON.stringify(from)) await storedPosition(journal).write(to);
  return to;
}

/** One sync at a time, across browser tabs too. */
export const holdingPosition = <T>(journal: Journal, work: () => Promise<T>): Promise<T> =>
  journal.folder('syncing').exclusively(work);
