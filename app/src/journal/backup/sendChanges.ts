import { BACKUP_LIMITS, keyOf, type Change, type Receipt } from '@core/api/backup';
import type { Entry } from '@core/entries';
import type { FileDigest } from '@core/journalIndex';
import type { Journal } from '../Journal';
import type { BackupServer } from './backupServer';
import { movePosition, type Position } from './position';
import { inStep, storeAnswers, type Answer } from './storeAnswers';

/** At most three bytes each, so a request stays below the server's limit. */
const REQUEST_CHARACTERS = BACKUP_LIMITS.requestBytes / 4;
const CHANGE_OVERHEAD = 200;

/** Spares a paused backup from reading the same waiting files at every sync. */
const withoutDeletions = new WeakSet<FileDigest>();

async function* waitingBatches(journal: Journal, deletionsOnly: boolean): AsyncGenerator<Entry[]> {
  let batch: Entry[] = [];
  let characters = 0;
  for (const [file, digest] of Object.entries(journal.files.index)) {
    if (digest.pending === 0 || (deletionsOnly && withoutDeletions.has(digest))) continue;
    const waiting = (await journal.files.entries(file)).filter(({ change }) => change !== null);
    const deletions = waiting.filter(({ value }) => value === null);
    if (deletions.length === 0) withoutDeletions.add(digest);

    for (const entry of deletionsOnly ? deletions : waiting) {
      const size = JSON.stringify(entry.value).length + CHANGE_OVERHEAD;
      const full = batch.length === BACKUP_LIMITS.changesPerRequest;
      if (batch.length > 0 && (full || characters + size > REQUEST_CHARACTERS)) {
        yield batch;
        [batch, characters] = [[], 0];
      }
      batch.push(entry);
      characters += size;
    }
  }
  if (batch.length > 0) yield batch;
}

/** Only the record goes. An opened capsule's letter stays on this device. */
function changeOf({ type, id, value, rev, change }: Entry, { unanswered }: Position): Change {
  const follows = (unanswered[keyOf({ type, id })] ?? [])
    .filter((earlier) => earlier !== change)
    .slice(1 - BACKUP_LIMITS.rememberedChanges);
  return { record: { type, id, data: value }, baseRev: rev, changeId: change!, follows };
}

function answerTo({ record, changeId }: Change, { rev, record: differing }: Receipt): Answer {
  return {
    record,
    decide(current) {
      if (current?.change === changeId) return inStep(differing ?? record, rev, current);
      // It was edited again meanwhile. That edit builds on what was sent, but has not seen a merge.
      return current && !differing ? { ...current, rev } : undefined;
    },
  };
}

export async function sendChanges(
  journal: Journal,
  server: BackupServer,
  from: Position,
  deletionsOnly: boolean,
): Promise<Position> {
  let position = from;
  for await (const batch of waitingBatches(journal, deletionsOnly)) {
    const changes = batch.map((entry) => changeOf(entry, position));
    const sent = Object.fromEntries(
      changes.map(({ record, follows, changeId }) => [keyOf(record), [...follows, changeId]]),
    );
    const others = Object.fromEntries(
      Object.entries(position.unanswered).filter(([key]) => !(key in sent)),
    );
    position = await movePosition(journal, position, { unanswered: { ...others, ...sent } });

    const { mark, receipts } = await server.send(changes, position.mark);
    // No file may hold a revision that the stored mark does not vouch for.
    position = await movePosition(journal, position, { mark });
    await storeAnswers(
      journal,
      changes.map((change, at) => answerTo(change, receipts[at]!)),
    );

    // Where no other device wrote in between, our own revisions need not be fetched back.
    const own = new Set(receipts.map(({ rev }) => rev));
    let { after } = position;
    while (own.has(after + 1)) after++;
    position = await movePosition(journal, position, { after, unanswered: others });
  }
  return position;
}
