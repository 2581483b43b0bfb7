import { captureDay, readTypedDay } from '@core/days';
import { buildMemory, memoryIdFor } from '@core/memories';
import { mergeRecords } from '@core/merge';
import type { MediaRef, Memory } from '@core/records';
import type { Journal } from '@/journal/Journal';
import { newId } from '@/platform/ids';
import type { EditorDraft } from './editorDrafts';
import type { Form } from './form';

const holds = (refs: readonly MediaRef[], { id }: MediaRef): boolean =>
  refs.some((ref) => ref.id === id);

/** A memory stays the kind that it was for as long as it has that kind of recording. */
export function kindOf(refs: readonly MediaRef[], before?: Memory['kind']): Memory['kind'] {
  const [video, audio] = ['video', 'audio'].map((wanted) =>
    refs.some(({ type }) => type === wanted),
  );
  return audio && (before === 'voice' || !video) ? 'voice' : video ? 'video' : 'text';
}

function tidied({ title, body, date, transcript, ...rest }: Form): Form {
  return {
    ...rest,
    title: title.trim(),
    body: body.trim(),
    transcript: transcript?.trim() ?? null,
    date: readTypedDay(date)!,
  };
}

/**
 * Applies what the user changed to the memory as it is now. Where a text changed on both sides it
 * keeps both, and answers null if they do not fit in one memory.
 */
function applyChanges(stored: Memory, { base, form }: EditorDraft, now: Date): Memory | null {
  const clean = tidied(form);
  const mine = { ...stored, updatedAt: now.toISOString() };
  const theirs = { ...stored };
  function apply<Field extends Exclude<keyof Form, 'mediaRefs'>>(field: Field): void {
    if (form[field] === base[field]) return;
    mine[field] = clean[field] as Memory[Field];
    if (stored[field] === base[field]) theirs[field] = mine[field];
  }
  (['title', 'body', 'date', 'transcript', 'songId'] as const).forEach(apply);
  mine.mediaRefs = theirs.mediaRefs = [
    ...stored.mediaRefs.filter((ref) => holds(form.mediaRefs, ref) || !holds(base.mediaRefs, ref)),
    ...form.mediaRefs.filter((ref) => !holds(base.mediaRefs, ref) && !holds(stored.mediaRefs, ref)),
  ];
  mine.kind = kindOf(mine.mediaRefs, stored.kind);
  return mergeRecords('memory', theirs, mine, false) as Memory | null;
}

/** Stores a valid draft, and answers with the id of the memory that holds it. */
export async function saveDraft(journal: Journal, draft: EditorDraft): Promise<string> {
  const now = new Date();
  const content = tidied(draft.form);
  const anew = (id: string): Memory =>
    buildMemory(
      { ...content, id, kind: kindOf(content.mediaRefs), createdOn: captureDay(draft.began, now) },
      now,
    );
  const ownId = memoryIdFor(content.date, draft.unique);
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
