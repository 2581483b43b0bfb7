import { newId } from '@/platform/ids';
import { ServerFailure } from '@/platform/server/failure';
import type { Journal } from '../Journal';
import type { BackupServer } from './backupServer';
import { holdingPosition, movePosition, readPosition, type Position } from './position';
import { receiveChanges, type Progress } from './receiveChanges';
import { sendChanges } from './sendChanges';

/** Matches no revision, but tells the server that the edit is not a new phone's. */
const FORGOTTEN_REV = Number.MAX_SAFE_INTEGER;

/** A paused backup still sends deletions. */
export type Sending = 'everything' | 'deletions';

/** Queues all that the server once had. Nothing on the device is ever deleted for being absent there. */
async function startOver(journal: Journal, from?: Position): Promise<Position> {
  await journal.batch(async () => {
    for (const file of Object.keys(journal.files.index)) {
      await journal.files.edit(file, (entries) =>
        [...entries.values()]
          .filter(({ rev }) => rev > 0)
          .map((entry) => ({ ...entry, rev: entry.change ? FORGOTTEN_REV : 0, change: newId() })),
      );
    }
  });
  return movePosition(journal, from, { after: 0, mark: undefined, unanswered: {} });
}

/** Sends what is waiting and takes in what is new. Answers whether the cloud holds a copy. */
export function syncRecords(
  journal: Journal,
  server: BackupServer,
  sending: Sending,
  onProgress?: Progress,
): Promise<boolean> {
  async function exchange(from: Position): Promise<boolean> {
    let position = from;
    if (sending === 'everything') position = await sendChanges(journal, server, position, false);
    position = await receiveChanges(journal, server, position, onProgress);
    const hasCloudCopy = position.mark !== undefined;
    if (sending === 'deletions' && hasCloudCopy) await sendChanges(journal, server, position, true);
    return hasCloudCopy;
  }

  return holdingPosition(journal, async () => {
    // Another tab may have written since this one last heard.
    await journal.files.refresh();
    let position = (await readPosition(journal)) ?? (await startOver(journal));
    // Reading the backup from its start brings back what a damaged file lost.
    const repairs = (await journal.damaged.list()).size;
    if (repairs !== position.repairs)
      position = await movePosition(journal, position, { after: 0, repairs });
    try {
      return await exchange(position);
    } catch (error) {
      if (!(error instanceof ServerFailure && error.code === 'backup-reset')) throw error;
      return exchange(await startOver(journal, position));
    }
  });
}
