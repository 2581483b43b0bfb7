// Copies of accepted memories. They lie outside the journal's records, so no streak, chapter,
// search, chat, export or backup sees them.
import { create } from 'zustand';
import { snapshotSchema, type Snapshot } from '@core/api/sharing';
import type { Journal } from '@/journal/Journal';
import type { MediaLocation } from '@/journal/localMedia';
import { mediaFileName } from '@/journal/mediaPaths';
import { readValue, writeValue } from '@/journal/sideFiles';
import type { Folder } from '@/platform/storage/folder';
import { mediaFileUri, removeMediaFile } from '@/platform/storage/mediaFiles';
import { failedWith } from '@/platform/server/failure';
import { downloadMedia } from '@/platform/server/mediaTransfer';
import { loadSong } from '@/songs/songs';
import { readCircle, type Circle } from './circle';
import { requireOpen, serverFor, unlessGone } from './calls';

export type ReceivedFile = Snapshot['media'][number] & { id: string; route: string };

/** Counts up when a copy arrives. */
export const useCopiesFetched = create<number>(() => 0);

const copies = (journal: Journal): Folder => journal.folder('received');

export const filesOf = (shareId: string, { media }: Snapshot): ReceivedFile[] =>
  media.map((file, position) => ({
    ...file,
    id: `${shareId}_${position}`,
    route: `/shares/${shareId}/media/${position}`,
  }));

const pathOf = (journal: Journal, file: ReceivedFile): string =>
  `journals/${journal.id}/received-media/${mediaFileName(file)}`;

export const readCopy = (journal: Journal, id: string): Promise<Snapshot | undefined> =>
  readValue(copies(journal), id, snapshotSchema);

export async function fetchCopy(journal: Journal, id: string): Promise<void> {
  const copy = await serverFor(journal)('GET', `/shares/${id}`, { answer: snapshotSchema });
  await writeValue(copies(journal), id, copy);
  useCopiesFetched.setState((count) => count + 1);
}

export async function lacksCopy(journal: Journal, id: string): Promise<boolean> {
  return !(await copies(journal).list()).has(id);
}

export async function discardCopiesNotIn(journal: Journal, { inbox }: Circle): Promise<void> {
  const wanted = new Set(inbox.map(({ id }) => id));
  for (const id of [...(await copies(journal).list()).keys()]) {
    if (wanted.has(id)) continue;
    // The text names the files, so it goes last.
    const copy = await readCopy(journal, id);
    for (const file of copy ? filesOf(id, copy) : []) await removeMediaFile(pathOf(journal, file));
    await copies(journal).remove(id);
  }
}

async function download(journal: Journal, shareId: string, file: ReceivedFile): Promise<void> {
  const path = pathOf(journal, file);
  requireOpen(journal);
  await downloadMedia(file.route, path, file.mimeType);
  // The share may have ended while the file travelled.
  const { inbox } = await readCircle(journal);
  if (!inbox.some(({ id }) => id === shareId)) await removeMediaFile(path);
}

const downloads = new Map<string, Promise<void>>();

/** Downloads the file unless it is here already. */
export async function locateReceived(
  journal: Journal,
  shareId: string,
  file: ReceivedFile,
): Promise<MediaLocation> {
  const path = pathOf(journal, file);
  try {
    if (!(await mediaFileUri(path)) && !downloads.has(path)) {
      downloads.set(
        path,
        download(journal, shareId, file).finally(() => downloads.delete(path)),
      );
    }
    await downloads.get(path);
  } catch (error) {
    return { problem: failedWith(error, 'notFound') ? 'missing' : 'offline' };
  }
  const uri = await mediaFileUri(path);
  return uri ? { uri } : { problem: 'missing' };
}

const complete = new Set<string>();

/** Fetches the files and songs of accepted memories, so that they can be read offline. */
export async function downloadFiles(journal: Journal): Promise<void> {
  for (const { id, state } of (await readCircle(journal)).inbox) {
    const copy = state === 'accepted' && !complete.has(id) && (await readCopy(journal, id));
    if (!copy) continue;
    for (const file of filesOf(id, copy)) {
      if ((await locateReceived(journal, id, file)).problem === 'offline') return;
    }
    if (copy.songId) await loadSong(journal, copy.songId, false).catch(unlessGone);
    complete.add(id);
  }
}
