import { captureDay } from '@core/days';
import { buildMemory, memoryIdFor } from '@core/memories';
import type { Journal } from '@/journal/Journal';
import { newId } from '@/platform/ids';
import type { CaptureMode } from '@/ui/navigation';
import type { CaptureDraft } from './captureDrafts';
import { MODE_KINDS } from './modes';

/** Saving one draft twice makes one memory. */
export async function saveCapture(
  journal: Journal,
  mode: CaptureMode,
  { id, began, words, recording }: CaptureDraft,
): Promise<void> {
  const now = new Date();
  const day = captureDay(began, now);
  const content = recording
    ? { transcript: words?.trim() ?? null, mediaRefs: [recording] }
    : { body: words?.trim() ?? '' };
  const memory = buildMemory(
    { id, kind: MODE_KINDS[mode], date: day, createdOn: day, ...content },
    now,
  );
  let differs = false;
  await journal.update('memory', id, (stored) => {
    differs = stored !== null && stored.body !== memory.body;
    return stored ?? memory;
  });
  // Another browser tab finished the same draft in other words.
  if (differs) await journal.put('memory', { ...memory, id: memoryIdFor(day, newId()) });
}
