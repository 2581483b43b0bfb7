import type { Page } from '@core/api/backup';
import type { Journal } from '../Journal';
import type { BackupServer } from './backupServer';
import { oneAhead } from './oneAhead';
import { movePosition, type Position } from './position';
import { storeRevisions } from './storeRevisions';

export type Progress = (done: number, total: number) => void;

export interface Outcome {
  position: Position;
  /** A merge has left something new to send. */
  merged: boolean;
}

async function* pagesAfter(server: BackupServer, from: Position): AsyncGenerator<Page, void> {
  let page = await server.pageAfter(from.after, from.mark);
  yield page;
  while (page.remaining > 0) {
    page = await server.pageAfter(page.revisions.at(-1)!.rev, page.mark);
    yield page;
  }
}

/** The position moves only once a page is stored, so an interrupted restore goes on from there. */
export async function receiveChanges(
  journal: Journal,
  server: BackupServer,
  from: Position,
  onProgress?: Progress,
): Promise<Outcome> {
  let position = from;
  let merged = false;
  let done = 0;
  for await (const { mark, revisions, remaining } of oneAhead(pagesAfter(server, from))) {
    position = await movePosition(journal, position, { mark });
    if (revisions.length > 0) {
      if (await storeRevisions(journal, revisions)) merged = true;
      position = await movePosition(journal, position, { after: revisions.at(-1)!.rev });
      done += revisions.length;
      onProgress?.(done, done + remaining);
    }
  }
  return { position: await movePosition(journal, position, { restored: true }), merged };
}
