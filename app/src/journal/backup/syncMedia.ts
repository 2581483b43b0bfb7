// Files follow their records: the server says which it lacks, and whichever device has one sends it.
import { cloudKeyOf } from '@core/api/backup';
import { valuesOf } from '@core/entries';
import type { MediaRef } from '@core/records';
import { failedWith, ServerFailure } from '@/platform/server/failure';
import type { Journal } from '../Journal';
import { localMediaFile } from '../localMedia';
import type { BackupServer } from './backupServer';
import type { Progress } from './receiveChanges';

const AT_ONCE = 3;
/** A file that had no room is not sent again, over a metered connection perhaps, for this long. */
const REFUSAL_MS = 6 * 3_600_000;
const refusedAt = new Map<string, number>();

export interface MediaLeft {
  /** Files that the server lacks and this device cannot read. */
  elsewhere: number;
  /** Files that the server has no room for. */
  refused: number;
}

const readableUri = (journal: Journal, ref: MediaRef): Promise<string | undefined> =>
  localMediaFile(journal, ref).then(
    ({ uri }) => uri,
    () => undefined,
  );

/** Stops at the first failure, but only once the work under way has ended. */
async function eachFewAtOnce<T>(items: T[], work: (item: T) => Promise<void>): Promise<void> {
  let next = 0;
  const failures: unknown[] = [];
  async function worker(): Promise<void> {
    while (next < items.length && failures.length === 0) {
      await work(items[next++]!).catch((error: unknown) => failures.push(error));
    }
  }
  await Promise.all(Array.from({ length: AT_ONCE }, worker));
  if (failures.length > 0) throw failures[0];
}

export async function sendMedia(
  journal: Journal,
  server: BackupServer,
  onUpload: (filesLeft: number) => void,
  shouldStop: () => boolean,
): Promise<MediaLeft> {
  const left: MediaLeft = { elsewhere: 0, refused: 0 };
  const awaited = await server.awaitedMedia();
  // In order of memory, so that each month's file is read once.
  awaited.sort((one, other) => (one.memoryId < other.memoryId ? -1 : 1));
  let filesLeft = awaited.length;

  async function send(cloudKey: string, memoryId: string): Promise<keyof MediaLeft | void> {
    if (Date.now() - (refusedAt.get(cloudKey) ?? -Infinity) < REFUSAL_MS) return 'refused';
    const ref = (await journal.memory(memoryId))?.mediaRefs.find(
      (one) => cloudKeyOf(one) === cloudKey,
    );
    const uri = ref && (await readableUri(journal, ref));
    if (!ref || !uri) return 'elsewhere';
    onUpload(filesLeft);
    try {
      await server.sendMedia(ref, uri);
    } catch (error) {
      // Its memory has been deleted meanwhile.
      if (failedWith(error, 'notFound')) return;
      if (!(error instanceof ServerFailure)) return 'elsewhere';
      if (error.kind !== 'tooLarge') throw error;
      refusedAt.set(cloudKey, Date.now());
      return 'refused';
    }
  }

  await eachFewAtOnce(awaited, async ({ cloudKey, memoryId }) => {
    if (shouldStop()) return;
    const reason = await send(cloudKey, memoryId);
    if (reason) left[reason]++;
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
  for (const file of Object.keys(journal.files.index)) {
    for (const { mediaRefs } of valuesOf(await journal.files.entries(file), 'memory')) {
      for (const ref of mediaRefs) refs.set(ref.id, ref);
    }
  }
  let done = 0;
  await eachFewAtOnce([...refs.values()], async (ref) => {
    if (!(await readableUri(journal, ref))) await fetchIfThere(server, ref);
    onProgress(++done, refs.size);
  });
}
