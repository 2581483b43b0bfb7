import type { MediaRef } from '@core/records';
import { fetchCloudMedia } from './backup/cloudMedia';
import type { Journal } from './Journal';
import { locateOnDevice, type MediaLocation } from './localMedia';

/** Where to show this media from: the device, else the backup. */
export async function locateMedia(journal: Journal, ref: MediaRef): Promise<MediaLocation> {
  const found = await locateOnDevice(journal, ref);
  if (found.uri) return found;
  try {
    const uri = await fetchCloudMedia(ref);
    return uri ? { uri } : found;
  } catch {
    // Only the backup can say that it is missing for good.
    return found.problem === 'no-access' ? found : { problem: 'offline' };
  }
}
