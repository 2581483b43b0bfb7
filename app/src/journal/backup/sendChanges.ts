import { BACKUP_LIMITS, partsOfMark, type Change, type Revision } from '@core/api/backup';
import type { Entry } from '@core/entries';
import type { FileDigest } from '@core/journalIndex';
import { markedSent } from '@core/versions';
import type { Journal } from '../Journal';
import type { BackupServer } from './backupServer';
import { oneAhead } from './oneAhead';
import { movePosition, type Position } from './position';
import type { Outcome } from './receiveChanges';
import { storeRevisions } from './storeRevisions';

/** A paused backup still sends deletions. */
export type Sending = 'everything' | 'deletions';

interface Sent extends Outcome {
  /** The server's last answer showed that it holds nothing new to this device. */
  isLevel: boolean;
}

interface Answer extends Revision {
  /** The server took the record as it was sent. */
  isOwn: boolean;
}

/** At most three bytes each, so a request stays below the server's limit. */
const REQUEST_CHARACTERS = BACKUP_LIMITS.requestBytes / 4;

const isDeletion = ({ value }: Entry): boolean => value === null;

/** Whole files, until they fill a request. So a file is written twice, however many requests it takes. */
async function* waitingRounds(journal: Journal, sending: Sending): AsyncGenerator<Entry[]> {
  const holdsAny = ({ pending, pendingDeletions }: FileDigest): boolean =>
    (sending === 'everything' ? pending : pendingDeletions) > 0;
  let round: Entry[] = [];
  for await (const entries of journal.entriesByFile(holdsAny)) {
    const waiting = entries.filter(
      (entry) => entry.change !== null && (sending === 'everything' || isDeletion(entry)),
    );
    if (round.length > 0 && round.length + waiting.length > BACKUP_LIMITS.changesPerRequest) {
      yield round;
      round = [];
    }
    round = round.concat(waiting);
  }
  if (round.length > 0) yield round;
}

/** Notes that they may have arrived, and answers with the versions that this was noted of. */
async function markSent(journal: Journal, round: Entry[], sending: Sending): Promise<Entry[]> {
  const leaving: Entry[] = [];
  await journal.batch(() =>
    journal.editMany(round, ({ id }, stored) => {
      const entry = stored.get(id);
      if (!entry?.change || (sending === 'deletions' && !isDeletion(entry))) return [];
      leaving.push(entry.sent ? entry : markedSent(entry));
      return entry.sent ? [] : leaving.at(-1)!;
    }),
  );
  return leaving;
}

async function* markedRounds(journal: Journal, sending: Sending): AsyncGenerator<Entry[], void> {
  for await (const round of waitingRounds(journal, sending))
    yield markSent(journal, round, sending);
}

/** Only the record goes. An opened capsule's letter, and earlier versions, stay on this device. */
function changeOf({ type, id, value, rev, change, lineage }: Entry): Change {
  return { record: { type, id, data: value }, baseRev: rev, changeId: change!, lineage };
}

function* requestsFor(entries: Entry[]): Generator<Change[]> {
  let changes: Change[] = [];
  let characters = 0;
  for (const change of entries.map(changeOf)) {
    const size = JSON.stringify(change).length;
    const full = changes.length === BACKUP_LIMITS.changesPerRequest;
    if (changes.length > 0 && (full || characters + size > REQUEST_CHARACTERS)) {
      yield changes;
      [changes, characters] = [[], 0];
    }
    changes.push(change);
    characters += size;
  }
  if (changes.length > 0) yield changes;
}

/** `allowed` is asked before each request, so that turning backup off stops a long upload. */
export async function sendChanges(
  journal: Journal,
  server: BackupServer,
  from: Position,
  allowed: () => Sending,
): Promise<Sent> {
  const sending = allowed();
  const outcome = { position: from, merged: false, isLevel: false };

  async function storeAnswers(answers: Answer[], mark: string | undefined): Promise<void> {
    // Our own revisions need not be fetched back. Until they are stored, their changes stay queued.
    const own = new Set(answers.flatMap(({ rev, isOwn }) => (isOwn ? rev : [])));
    let { after } = outcome.position;
    while (own.has(after + 1)) after++;
    // No file may hold a revision that the stored mark does not vouch for.
    outcome.position = await movePosition(journal, outcome.position, { mark, after });
    if (await storeRevisions(journal, answers)) outcome.merged = true;
    outcome.isLevel = mark !== undefined && after === partsOfMark(mark)[1];
  }

  for await (const round of oneAhead(markedRounds(journal, sending))) {
    const answers: Answer[] = [];
    let { mark } = outcome.position;
    try {
      for (const changes of requestsFor(round)) {
        if (allowed() !== sending) return outcome;
        const answer = await server.send(changes, mark);
        mark = answer.mark;
        answer.receipts.forEach(({ rev, record, lineage = [] }, at) =>
          answers.push({ rev, record: record ?? changes[at]!.record, lineage, isOwn: !record }),
        );
      }
    } finally {
      if (answers.length > 0) await storeAnswers(answers, mark);
    }
  }
  return outcome;
}
