import type { MediaRef } from '@core/records';
import type { MediaLocation } from '@/journal/localMedia';
import { locateMedia } from '@/journal/locateMedia';
import { currentJournal } from '@/journal/store';

export const locateOwnMedia = (ref: MediaRef): Promise<MediaLocation> =>
  locateMedia(currentJournal(), ref);
