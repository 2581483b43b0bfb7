import type { MediaRef } from '@core/records';
import { mediaFileUri } from '@/platform/storage/mediaFiles';
import { mediaPath } from '../mediaPaths';
import { currentJournal } from '../store';
import { backupServerFor } from './backupServer';
import { fetchIfThere } from './syncMedia';

const downloads = new Map<string, Promise<boolean>>();

/**
 * Downloads a file from the backup, keeps it on the device, and answers with its URI. Null if the
 * backup has no such file. Rejects with a `ServerFailure` if it could not be asked.
 */
export async function fetchCloudMedia(ref: MediaRef): Promise<string | null> {
  const journal = currentJournal();
  const path = mediaPath(journal, ref);
  const kept = await mediaFileUri(path);
  if (kept) return kept;
  if (!downloads.has(path)) {
    downloads.set(
      path,
      fetchIfThere(backupServerFor(journal), ref).finally(() => downloads.delete(path)),
    );
  }
  return (await downloads.get(path)) ? mediaFileUri(path) : null;
}
