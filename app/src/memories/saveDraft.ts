import { buildMemory, kindOf, memoryIdFor } from '@core/memories';
import { mergeMemories } from '@core/merge/records';
import type { Memory } from '@core/records';
import type { Journal } from '@/journal/Journal';
import { newId } from '@/platform/ids';
import { ownIdOf, type EditorDraft } from './editorDrafts';
import { clipsIn, tidied } from './form';

/** Applies what the user changed to the memory as it is now. Null if both do not fit in one. */
function applyChanges(stored: Memory, { base, form }: EditorDraft, now: Date): Memory | null {
  const { merged } = mergeMemories({ ...stored, ...tidied(base) }, stored, {
    ...stored,
    ...tidied(form),
    updatedAt: now.toISOString(),
  });
  if (!merged) return null;
  // A transcript may have arrived while its recording was being removed.
  const isOrphaned =
    clipsIn(stored).length > 0 && clipsIn(merged).length === 0 && form.transcript === null;
  return {
    ...merged,
    kind: kindOf(merged.mediaRefs, stored.kind),
    transcript: isOrphaned ? null : merged.transcript,
  };
}

/** Stores a valid draft, and answers with the id of the memory that holds it. */
export async function saveDraft(journal: Journal, draft: EditorDraft): Promise<string> {
  const now = new Date();
  const content = tidied(draft.form);
  const anew = (id: string): Memory =>
    buildMemory(
      { ...content, id, kind: kindOf(content.mediaRefs), createdOn: draft.began.day },
      now,
    );
  const ownId = ownIdOf(draft);
  // An edit of a memory that was deleted or filled up meanwhile becomes a memory of its own.
  for (const id of draft.memoryId ? [draft.memoryId, ownId] : [ownId]) {
    const isUnused = id === ownId && !(await journal.entry('memory', id));
    let saved = false;
    await journal.update('memory', id, (stored) => {
      const next = stored ? applyChanges(stored, draft, now) : isUnused ? anew(id) : null;
      saved = next !== null;
      return next ?? stored;
    });
    if (saved) return id;
  }
  const memory = anew(memoryIdFor(content.date, newId()));
  await journal.put('memory', memory);
  return memory.id;
}
