import type { Revision } from '@core/api/backup';
import type { Journal } from '../Journal';
import type { BackupServer } from './backupServer';
import { movePosition, type Position } from './position';
import { inStep, storeAnswers, type Answer } from './storeAnswers';

export type Progress = (done: number, total: number) => void;

function answerOf({ rev, record }: Revision): Answer {
  return {
    record,
    decide(current) {
      // A waiting change is never overwritten. The server merges the two when it is sent.
      if (current?.change) return undefined;
      const same =
        current?.rev === rev && JSON.stringify(current.value) === JSON.stringify(record.data);
      return same ? undefined : inStep(record, rev, current);
    },
  };
}

/** Each page is stored before the next is asked for, so an interrupted restore goes on from there. */
export async function receiveChanges(
  journal: Journal,
  server: BackupServer,
  from: Position,
  onProgress?: Progress,
): Promise<Position> {
  let position = from;
  for (let done = 0, more = true; more;) {
    const { mark, revisions, remaining } = await server.pageAfter(position.after, position.mark);
    position = await movePosition(journal, position, { mark });
    if (revisions.length > 0) {
      await storeAnswers(journal, revisions.map(answerOf));
      position = await movePosition(journal, position, { after: revisions.at(-1)!.rev });
      done += revisions.length;
      onProgress?.(done, done + remaining);
    }
    more = remaining > 0;
  }
  return movePosition(journal, position, { restored: true });
}
