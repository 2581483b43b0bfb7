import { keyOf } from '@core/api/backup';
import type { Entry } from '@core/entries';
import { markedSent, queuedAgain } from '@core/versions';
import { newId } from '@/platform/ids';
import { ServerFailure } from '@/platform/server/failure';
import type { Journal } from '../Journal';
import type { BackupServer } from './backupServer';
import { holdingPosition, movePosition, readPosition, type Position } from './position';
import { receiveChanges, type Progress } from './receiveChanges';
import { sendChanges, type Sending } from './sendChanges';

/** Another device may overtake each merge. What is left after these waits for the next sync. */
const MOST_EXCHANGES = 3;

function editEach(journal: Journal, change: (entry: Entry) => Entry | undefined): Promise<void> {
  return journal.batch(async () => {
    for await (const entries of journal.entriesByFile()) {
      await journal.editMany(entries, ({ id }, stored) => change(stored.get(id)!) ?? []);
    }
  });
}

/** Queues all that the server once had. Nothing on the device is ever deleted for being absent there. */
async function startOver(journal: Journal, from?: Position): Promise<Position> {
  await editEach(journal, (entry) => (entry.rev > 0 ? queuedAgain(entry, newId) : undefined));
  return movePosition(journal, from, { after: 0, mark: undefined });
}

/** Format 1 kept no lineages. The backup has them, but for those of changes that got no answer. */
async function learnLineages(journal: Journal, from: Position): Promise<Position> {
  await editEach(journal, (entry) => {
    const lineage = from.unanswered?.[keyOf(entry)];
    if (!lineage || !entry.change) return undefined;
    const known = { ...entry, lineage };
    return lineage.includes(entry.change) ? markedSent(known) : known;
  });
  return movePosition(journal, from, { after: 0, unanswered: undefined });
}

/**
 * Sends what is waiting and takes in what is new. Answers with the mark that this device is now
 * level with, which is undefined while the cloud holds no copy.
 */
export function syncRecords(
  journal: Journal,
  server: BackupServer,
  allowed: () => Sending,
  onProgress?: Progress,
): Promise<string | undefined> {
  async function exchange(from: Position, left = MOST_EXCHANGES): Promise<string | undefined> {
    // A deletion alone must not bring a deleted cloud copy back into being.
    const maySend = allowed() === 'everything' || from.mark !== undefined;
    const sent = maySend ? await sendChanges(journal, server, from, allowed) : undefined;
    if (sent?.isLevel && !sent.merged && from.restored) return sent.position.mark;
    const received = await receiveChanges(journal, server, sent?.position ?? from, onProgress);
    const { position } = received;
    const hasMore = sent ? sent.merged || received.merged : position.mark !== undefined;
    return hasMore && left > 1 ? exchange(position, left - 1) : position.mark;
  }

  return holdingPosition(journal, async () => {
    // Another tab may have written since this one last heard.
    await journal.refresh();
    let position = (await readPosition(journal)) ?? (await startOver(journal));
    if (position.unanswered) position = await learnLineages(journal, position);
    // Reading the backup from its start brings back what a damaged file lost.
    const repairs = (await journal.damaged.list()).size;
    if (repairs !== position.repairs)
      position = await movePosition(journal, position, { after: 0, repairs });
    try {
      return await exchange(position);
    } catch (error) {
      if (!(error instanceof ServerFailure && error.code === 'backup-reset')) throw error;
      return exchange(await startOver(journal, await readPosition(journal)));
    }
  });
}
