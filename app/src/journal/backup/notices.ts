// What merges have yet to tell the user. A notice stays with its record until it is answered.
import type { Entry, Notice } from '@core/entries';
import type { JournalIndex } from '@core/journalIndex';
import { mediaIn, removeUnusedMedia } from '../deleteMemory';
import { revised, type Journal } from '../Journal';

export type Noticed = Entry & { notice: Notice };

/** Changes whenever a notice may have. Empty while there is none. */
export const versionOfNotices = (index: JournalIndex): string =>
  Object.values(index)
    .flatMap(({ notices, stamp }) => (notices > 0 ? stamp : []))
    .join();

export async function readNotices(journal: Journal): Promise<Noticed[]> {
  const found: Noticed[] = [];
  for await (const entries of journal.entriesByFile(({ notices }) => notices > 0)) {
    found.push(...entries.filter((entry): entry is Noticed => entry.notice !== undefined));
  }
  return found;
}

export function dismissNotice(journal: Journal, { type, id }: Noticed): Promise<void> {
  return journal.editEntry(type, id, (entry) => entry?.notice && { ...entry, notice: undefined });
}

export async function discardRescued(journal: Journal, noticed: Noticed): Promise<void> {
  await dismissNotice(journal, noticed);
  await removeUnusedMedia(journal, mediaIn([noticed]));
}

export function chooseRival(
  journal: Journal,
  { type, id }: Noticed,
  value: Entry['value'],
): Promise<void> {
  return journal.editEntry(type, id, (entry) => ({
    ...revised(type, id, value, entry),
    notice: undefined,
  }));
}
