// Where a journal stands with its backup. The queue itself is in the records: see `Entry.change`.
import { z } from 'zod';
import type { Journal } from '../Journal';
import { readValue, writeValue } from '../sideFiles';

const FOLDER = 'backup';
const FILE = 'position';

const positionSchema = z.object({
  /** Every revision up to this one has been received. */
  after: z.int().nonnegative(),
  /** The server's latest mark. There is none while the cloud holds nothing. */
  mark: z.string().optional(),
  /** By record, the changes that were sent and never answered. */
  unanswered: z.record(z.string(), z.array(z.string())),
  /** The whole backup has been received at least once. */
  restored: z.boolean(),
  /** How many damaged files the backup has been read again for. */
  repairs: z.int().nonnegative(),
});
export type Position = z.infer<typeof positionSchema>;

const START: Position = { after: 0, unanswered: {}, restored: false, repairs: 0 };

export const readPosition = (journal: Journal): Promise<Position | undefined> =>
  readValue(journal.folder(FOLDER), FILE, positionSchema);

/** Stores the position if `change` alters it, and answers with the result. */
export async function movePosition(
  journal: Journal,
  from: Position | undefined,
  change: Partial<Position>,
): Promise<Position> {
  const to = { ...(from ?? START), ...change };
  if (JSON.stringify(to) !== JSON.stringify(from))
    await writeValue(journal.folder(FOLDER), FILE, to);
  return to;
}

/** One sync at a time, across browser tabs too. */
export const holdingPosition = <T>(journal: Journal, work: () => Promise<T>): Promise<T> =>
  journal.folder(FOLDER).exclusively(work);
