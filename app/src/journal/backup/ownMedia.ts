import type { MediaRef, Memory } from '@core/records';
import { mediaFileUri, removeMediaFile } from '@/platform/mediaFiles';
import type { Journal } from '../Journal';
import { mediaPath } from '../mediaPaths';

export const localMediaUri = (journal: Journal, ref: MediaRef): Promise<string | null> =>
  mediaFileUri(mediaPath(journal, ref));

export async function removeOwnMedia(journal: Journal, memory: Memory): Promise<void> {
  const kept = (await journal.memoriesIn(memory.date)).flatMap((other) => other.mediaRefs);
  for (const ref of memory.mediaRefs) {
    if (!kept.some(({ id }) => id === ref.id)) await removeMediaFile(mediaPath(journal, ref));
  }
}
