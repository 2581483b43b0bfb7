import type { MediaRef } from '@core/records';
import type { Journal } from './Journal';
import { locateOnDevice, type MediaLocation } from './localMedia';

/** Where to show this media from: the device, else the backup. */
export function locateMedia(journal: Journal, ref: MediaRef): Promise<MediaLocation> {
  return locateOnDevice(journal, ref);
}
