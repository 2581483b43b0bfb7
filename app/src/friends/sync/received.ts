// Copies of accepted memories. They lie outside the journal's records, so no streak, chapter,
// search, chat, export or backup sees them.
import { snapshotSchema, type Snapshot } from '@core/api/sharing';
import type { MediaLocation } from '@/journal/localMedia';
import { mediaFileName } from '@/journal/mediaPaths';
import { perScope, storePerScope, type Scope } from '@/journal/scope';
import { StoredValue } from '@/journal/StoredValue';
import { logFailure } from '@/platform/log';
import type { Folder } from '@/platform/storage/folder';
import { mediaFileUri, removeMediaFile } from '@/platform/storage/mediaFiles';
import { failedWith, unlessGone } from '@/platform/server/failure';
import { loadSong } from '@/songs/songs';
import { readSharing, type SharingState } from './sharingState';

const FOLDER = 'received';

export type ReceivedFile = Snapshot['media'][number] & { id: string; route: string };

/** Counts up when a copy arrives. */
export const copiesFetchedOf = storePerScope(0);

const copies = (scope: Scope): Folder => scope.journal.folder(FOLDER);
const storedCopy = ({ journal }: Scope, id: string): StoredValue<Snapshot> =>
  new StoredValue(journal, FOLDER, id, snapshotSchema);

export const filesOf = (shareId: string, { media }: Snapshot): ReceivedFile[] =>
  media.map((file, position) => ({
    ...file,
    id: `${shareId}_${position}`,
    route: `/shares/${shareId}/media/${position}`,
  }));

const pathOf = (scope: Scope, file: ReceivedFile): string =>
  `journals/${scope.journal.id}/received-media/${mediaFileName(file)}`;

export const readCopy = (scope: Scope, id: string): Promise<Snapshot | null> =>
  storedCopy(scope, id).read();

export async function fetchCopy(scope: Scope, id: string): Promise<void> {
  const copy = await scope.server.call('GET', `/shares/${id}`, { answer: snapshotSchema });
  await storedCopy(scope, id).write(copy);
  copiesFetchedOf(scope).setState((count) => count + 1);
}

export async function lacksCopy(scope: Scope, id: string): Promise<boolean> {
  return !(await copies(scope).list()).has(id);
}

export async function discardCopiesNotIn(scope: Scope, { inbox }: SharingState): Promise<void> {
  const wanted = new Set(inbox.map(({ id }) => id));
  for (const id of [...(await copies(scope).list()).keys()]) {
    if (wanted.has(id)) continue;
    // The text names the files, so it goes last.
    const copy = await readCopy(scope, id);
    for (const file of copy ? filesOf(id, copy) : []) await removeMediaFile(pathOf(scope, file));
    await copies(scope).remove(id);
  }
}

async function download(scope: Scope, shareId: string, file: ReceivedFile): Promise<void> {
  const path = pathOf(scope, file);
  await scope.server.download(file.route, path, file.mimeType);
  // The share may have ended while the file travelled.
  const { inbox } = await readSharing(scope);
  if (!inbox.some(({ id }) => id === shareId)) await removeMediaFile(path);
}

/** Downloads the file unless it is here already. */
export async function locateReceived(
  scope: Scope,
  shareId: string,
  file: ReceivedFile,
): Promise<MediaLocation> {
  const path = pathOf(scope, file);
  try {
    if (!(await mediaFileUri(path))) await download(scope, shareId, file);
  } catch (error) {
    logFailure('fetch a shared file', error);
    return { problem: failedWith(error, 'notFound') ? 'missing' : 'offline' };
  }
  const uri = await mediaFileUri(path);
  return uri ? { uri } : { problem: 'missing' };
}

const completeCopiesOf = perScope(() => new Set<string>());

/** Fetches the files and songs of accepted memories, so that they can be read offline. */
export async function downloadFiles(scope: Scope): Promise<void> {
  const complete = completeCopiesOf(scope);
  for (const { id, state } of (await readSharing(scope)).inbox) {
    const copy = state === 'accepted' && !complete.has(id) && (await readCopy(scope, id));
    if (!copy) continue;
    for (const file of filesOf(id, copy)) {
      if ((await locateReceived(scope, id, file)).problem === 'offline') return;
    }
    if (copy.songId) await loadSong(scope, copy.songId, false).catch(unlessGone);
    complete.add(id);
  }
}
