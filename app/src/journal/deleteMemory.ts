import { valuesOf, type Entry } from '@core/entries';
import type { MediaRef } from '@core/records';
import { removeMediaFile } from '@/platform/storage/mediaFiles';
import { revised, type Journal } from './Journal';
import { mediaPath } from './mediaPaths';

/** The summaries and chat replies that drew on any of these memories. */
async function findDerivedText(journal: Journal, memoryIds: ReadonlySet<string>): Promise<Entry[]> {
  const holdsThem = (_: unknown, file: string): boolean => /^(summaries|chat-)/.test(file);
  const found: Entry[] = [];
  for await (const entries of journal.entriesByFile(holdsThem)) {
    for (const entry of entries as Entry<'summary' | 'chat'>[]) {
      if (entry.value?.sourceIds.some((id) => memoryIds.has(id))) found.push(entry);
    }
  }
  return found;
}

/** What would go with this memory. */
export async function countDerivedText(
  journal: Journal,
  memoryId: string,
): Promise<{ summaries: number; replies: number }> {
  const found = await findDerivedText(journal, new Set([memoryId]));
  const summaries = found.filter(({ type }) => type === 'summary').length;
  return { summaries, replies: found.length - summaries };
}

export async function eraseDerivedText(
  journal: Journal,
  memoryIds: ReadonlySet<string>,
): Promise<void> {
  await journal.editMany(await findDerivedText(journal, memoryIds), ({ type, id }, stored) =>
    revised(type, id, null, stored.get(id)),
  );
}

/** The files that these entries need: a memory's, and those rescued from one that was deleted. */
export function mediaIn(entries: readonly Entry[]): MediaRef[] {
  const rescued = entries.flatMap(({ notice }) =>
    notice?.kind === 'rescued' ? notice.memory : [],
  );
  return [...valuesOf(entries, 'memory'), ...rescued].flatMap(({ mediaRefs }) => mediaRefs);
}

/** Two versions of a memory share their files, and either may have moved to any date since. */
export async function removeUnusedMedia(
  journal: Journal,
  refs: readonly MediaRef[],
): Promise<void> {
  if (refs.length === 0) return;
  const unused = new Map(refs.map((ref) => [ref.id, ref]));
  for await (const entries of journal.entriesByFile()) {
    for (const { id } of mediaIn(entries)) unused.delete(id);
    if (unused.size === 0) return;
  }
  for (const ref of unused.values()) await removeMediaFile(mediaPath(journal, ref));
}

export async function deleteMemory(journal: Journal, id: string): Promise<void> {
  const memory = await journal.memory(id);
  if (!memory) return;
  // In this order, an interruption leaves a memory to delete again and never a stray quotation.
  await eraseDerivedText(journal, new Set([id]));
  await journal.remove('memory', id);
  await removeUnusedMedia(journal, memory.mediaRefs);
}
