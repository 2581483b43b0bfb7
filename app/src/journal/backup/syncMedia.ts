// Files follow their records: the server says which it lacks, and whichever device has one sends it.
import { cloudKeyOf } from '@core/api/backup';
import { eachFewAtOnce } from '@core/fewAtOnce';
import { LIMITS } from '@core/limits';
import type { MediaRef } from '@core/records';
import { logFailure, logged } from '@/platform/log';
import { failedWith, ServerFailure } from '@/platform/server/failure';
import { fileSize } from '@/platform/storage/mediaFiles';
import { mediaIn } from '../deleteMemory';
import type { Journal } from '../Journal';
import { localMediaFile } from '../localMedia';
import type { BackupServer } from './backupServer';
import type { Progress } from './receiveChanges';

const AT_ONCE = 3;

export interface MediaLeft {
  /** Files that the server lacks and this device cannot read. */
  elsewhere: number;
  /** A memory that names one of them. */
  lackingIn?: string;
  /** Files that the server has no room for. */
  refused: number;
}

const readableUri = (journal: Journal, ref: MediaRef): Promise<string | undefined> =>
  localMediaFile(journal, ref).then(({ uri }) => uri, logged('find a file'));

export async function sendMedia(
  journal: Journal,
  server: BackupServer,
  onUpload: (filesLeft: number) => void,
  shouldStop: () => boolean,
): Promise<MediaLeft> {
  const left: MediaLeft = { elsewhere: 0, refused: 0 };
  const { media: awaited, room } = await server.awaitedMedia();
  // In order of memory, so that each month's file is read once.
  awaited.sort((one, other) => (one.memoryId < other.memoryId ? -1 : 1));
  let filesLeft = awaited.length;
  let roomLeft = room;

  async function send(cloudKey: string, memoryId: string): Promise<'elsewhere' | 'refused' | void> {
    const memory = await journal.memory(memoryId);
    const ref = memory?.mediaRefs.find((one) => cloudKeyOf(one) === cloudKey);
    // It was removed here since the records were sent.
    if (!ref) return;
    const uri = await readableUri(journal, ref);
    if (!uri) return 'elsewhere';
    try {
      // The connection may be metered, so nothing is sent that the server would refuse.
      const bytes = await fileSize(uri);
      if (bytes > Math.min(roomLeft, LIMITS.mediaBytes)) return 'refused';
      roomLeft -= bytes;
      onUpload(filesLeft);
      await server.sendMedia(ref, uri);
    } catch (error) {
      // Its memory has been deleted meanwhile.
      if (failedWith(error, 'notFound')) return;
      if (failedWith(error, 'tooLarge')) return 'refused';
      if (error instanceof ServerFailure) throw error;
      logFailure('read a file for the backup', error);
      return 'elsewhere';
    }
  }

  await eachFewAtOnce(awaited, AT_ONCE, async ({ cloudKey, memoryId }) => {
    if (shouldStop()) return;
    const reason = await send(cloudKey, memoryId);
    if (reason) left[reason]++;
    if (reason === 'elsewhere') left.lackingIn = memoryId;
    filesLeft--;
  });
  return left;
}

/** Answers false if the cloud has no such file. */
export function fetchIfThere(server: BackupServer, ref: MediaRef): Promise<boolean> {
  return server.fetchMedia(ref).then(
    () => true,
    (error: unknown) => (failedWith(error, 'notFound') ? false : Promise.reject(error)),
  );
}

/** Downloads every file that the cloud has and this device has not. */
export async function fetchCloudOnlyMedia(
  journal: Journal,
  server: BackupServer,
  onProgress: Progress,
): Promise<void> {
  const refs = new Map<string, MediaRef>();
  for await (const entries of journal.entriesByFile()) {
    for (const ref of mediaIn(entries)) refs.set(ref.id, ref);
  }
  let done = 0;
  await eachFewAtOnce([...refs.values()], AT_ONCE, async (ref) => {
    if (!(await readableUri(journal, ref))) await fetchIfThere(server, ref);
    onProgress(++done, refs.size);
  });
}
