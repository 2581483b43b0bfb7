import { buildMemory, kindOf, memoryIdFor } from '@core/memories';
import type { Memory } from '@core/records';
import type { Journal } from '@/journal/Journal';
import { newId } from '@/platform/ids';
import type { CaptureDraft } from './draft';

/** It belongs to the day it began, whenever it is saved. Saving one draft twice makes one memory. */
export async function saveCapture(
  journal: Journal,
  { id, began, missedDay, question, words, recording, photos }: CaptureDraft,
): Promise<Memory> {
  const mediaRefs = recording ? [recording, ...photos] : photos;
  const memory = buildMemory(
    {
      id,
      kind: kindOf(mediaRefs),
      date: missedDay ?? began.day,
      createdOn: began.day,
      mediaRefs,
      ...(question && { question }),
      ...(recording ? { transcript: words?.trim() ?? null } : { body: words?.trim() ?? '' }),
    },
    new Date(),
  );
  let differs = false;
  await journal.update('memory', id, (stored) => {
    differs = stored !== null && stored.body !== memory.body;
    return stored ?? memory;
  });
  if (!differs) return memory;
  // Another browser tab finished the same draft in other words.
  const another = { ...memory, id: memoryIdFor(memory.date, newId()) };
  await journal.put('memory', another);
  return another;
}
