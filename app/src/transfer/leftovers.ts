// An import's scratch files and an export's own copy hold the journal's words, so neither may linger.
import type { Journal } from '@/journal/Journal';
import type { Scope } from '@/journal/scope';
import { discardSavedDocuments } from '@/platform/documents/documents';
import { logged } from '@/platform/log';
import type { Folder } from '@/platform/storage/folder';

/** Lends the journal's scratch folder to one import at a time, and empties it afterwards. */
export function withScratch(
  journal: Journal,
  use: (scratch: Folder) => Promise<void>,
): Promise<void> {
  const scratch = journal.folder('importing');
  async function empty(): Promise<void> {
    for (const name of [...(await scratch.list()).keys()]) await scratch.remove(name);
  }
  return scratch.exclusively(() =>
    use(scratch).finally(() => empty().catch(logged('remove scratch files'))),
  );
}

/** Removes what a transfer left behind when the app was closed. */
export function clearLeftovers({ journal }: Scope): void {
  Promise.all([withScratch(journal, async () => undefined), discardSavedDocuments()]).catch(
    logged('remove what a transfer left'),
  );
}
