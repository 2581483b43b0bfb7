import type { Journal } from '../Journal';
import type { BackupServer } from './backupServer';
import { movePosition, type Position } from './position';
import { storeRevisions } from './storeRevisions';

export type Progress = (done: number, total: number) => void;

export interface Outcome {
  position: Position;
  /** A merge has left something new to send. */
  merged: boolean;
}

/** Each page is stored before the next is asked for, so an interrupted restore goes on from there. */
export async function receiveChanges(
  journal: Journal,
  server: BackupServer,
  from: Position,
  onProgress?: Progress,
): Promise<Outcome> {
  let position = from;
  let merged = false;
  for (let done = 0, more = true; more;) {
    const { mark, revisions, remaining } = await server.pageAfter(position.after, position.mark);
    position = await movePosition(journal, position, { mark });
    if (revisions.length > 0) {
      if (await storeRevisions(journal, revisions)) merged = true;
      position = await movePosition(journal, position, { after: revisions.at(-1)!.rev });
      done += revisions.length;
      onProgress?.(done, done + remaining);
    }
    more = remaining > 0;
  }
  return { position: await movePosition(journal, position, { restored: true }), merged };
}
