import type { MediaRef } from '@core/records';
import { logFailure } from '@/platform/log';
import { fetchCloudMedia } from './backup/cloudMedia';
import { locateOnDevice, type MediaLocation } from './localMedia';
import type { Scope } from './scope';

/** Where to show this media from: the device, else the backup. */
export async function locateMedia(scope: Scope, ref: MediaRef): Promise<MediaLocation> {
  const found = await locateOnDevice(scope.journal, ref);
  if (found.uri) return found;
  try {
    const uri = await fetchCloudMedia(scope, ref);
    return uri ? { uri } : found;
  } catch (error) {
    logFailure('fetch a file from the backup', error);
    // Only the backup can say that it is missing for good.
    return found.problem === 'no-access' ? found : { problem: 'offline' };
  }
}
