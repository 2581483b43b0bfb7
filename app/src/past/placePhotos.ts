import type { Day } from '@core/days';
import { LIMITS } from '@core/limits';
import type { Scope } from '@/journal/scope';
import { saveAsMemory } from '@/memories/picks';
import { useClock } from '@/platform/clock';
import type { PickedMedia } from '@/platform/library/mediaPicker';
import { queueTranscription } from '@/recording/transcription/queue';

/** Makes a memory on each day, leaving out what the library has already given to that day. */
export function placePhotos(scope: Scope, days: Map<Day, PickedMedia[]>): Promise<void> {
  const { journal } = scope;
  return journal.batch(async () => {
    for (const [day, picks] of days) {
      const placed = (await journal.memoriesIn(day)).flatMap(({ mediaRefs }) => mediaRefs);
      const fresh = picks.filter(
        ({ libraryId }) => !libraryId || !placed.some(({ localId }) => localId === libraryId),
      );
      while (fresh.length > 0) {
        const some = fresh.splice(0, LIMITS.mediaPerMemory);
        const { id, kind } = await saveAsMemory(journal, some, day, useClock.getState().today);
        if (kind === 'video') await queueTranscription(scope, id);
      }
    }
  });
}
