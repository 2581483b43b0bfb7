import type { MediaRef } from '@core/records';
import { mediaFileUri } from '@/platform/storage/mediaFiles';
import { mediaPath } from '../mediaPaths';
import type { Scope } from '../scope';
import { backupServerFor } from './backupServer';
import { fetchIfThere } from './syncMedia';

/**
 * Downloads a file from the backup, keeps it on the device, and answers with its URI. Null if the
 * backup has no such file. Rejects with a `ServerFailure` if it could not be asked.
 */
export async function fetchCloudMedia(scope: Scope, ref: MediaRef): Promise<string | null> {
  const path = mediaPath(scope.journal, ref);
  const kept = await mediaFileUri(path);
  if (kept) return kept;
  return (await fetchIfThere(backupServerFor(scope), ref)) ? mediaFileUri(path) : null;
}
