import { valuesOf } from '@core/entries';
import type { Memory } from '@core/records';
import { removeMediaFile } from '@/platform/storage/mediaFiles';
import { revised, type Journal } from './Journal';
import { mediaPath } from './mediaPaths';

/** Erases the summaries and chat replies that drew on any of these memories. */
export async function eraseDerivedText(
  journal: Journal,
  memoryIds: ReadonlySet<string>,
): Promise<void> {
  for (const file of Object.keys(journal.files.index)) {
    const type = file === 'summaries' ? 'summary' : file.startsWith('chat-') ? 'chat' : null;
    if (!type) continue;
    await journal.files.edit(file, (entries) =>
      valuesOf(entries.values(), type)
        .filter(({ sourceIds }) => sourceIds.some((id) => memoryIds.has(id)))
        .map(({ id }) => revised(type, id, null, entries.get(id))),
    );
  }
}

/** Removes the files of a memory that is gone. */
export async function removeOwnMedia(journal: Journal, memory: Memory): Promise<void> {
  // The two halves of an edit conflict share their files.
  const kept = (await journal.memoriesIn(memory.date)).flatMap((other) => other.mediaRefs);
  for (const ref of memory.mediaRefs) {
    if (!kept.some((other) => other.id === ref.id)) await removeMediaFile(mediaPath(journal, ref));
  }
}

export async function deleteMemory(journal: Journal, id: string): Promise<void> {
  const memory = await journal.memory(id);
  if (!memory) return;
  // In this order, an interruption leaves a memory to delete again and never a stray quotation.
  await eraseDerivedText(journal, new Set([id]));
  await journal.remove('memory', id);
  await removeOwnMedia(journal, memory);
}
