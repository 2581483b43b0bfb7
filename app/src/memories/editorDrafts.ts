// Each memory being written or edited has a draft of its own, so that none replaces another.
import { dequal } from 'dequal';
import { z } from 'zod';
import { localDay, type Day } from '@core/days';
import { daySchema, readTypedDay } from '@core/dayInput';
import { memoryIdFor } from '@core/memories';
import { mergeFields } from '@core/merge/fields';
import {
  idSchema,
  mediaRefSchema,
  memoryIdSchema,
  type MediaRef,
  type Memory,
} from '@core/records';
import { removeUnusedMedia } from '@/journal/deleteMemory';
import type { Scope } from '@/journal/scope';
import { newId } from '@/platform/ids';
import { formOf, formSchema, tidied, type Form } from './form';

const NEW = 'write-';
const EDIT = 'edit-';

const draftSchema = z.object({
  /** The memory being edited, or null for a new one. */
  memoryId: memoryIdSchema.nullable(),
  /** Goes into a new memory's id, so that saving a draft twice makes one memory. */
  unique: idSchema,
  began: z.object({ day: daySchema, at: z.number() }),
  /** What the form held at first. It tells the user's changes from those made elsewhere. */
  base: formSchema,
  form: formSchema,
  /** Every file copied for this draft, so that those left unused can be removed. */
  files: z.array(mediaRefSchema),
  /** Save was pressed, and nothing was typed since. */
  saving: z.boolean().optional(),
});
export type EditorDraft = z.infer<typeof draftSchema>;
type Began = EditorDraft['began'];

export const nameOf = ({ memoryId, unique }: EditorDraft): string =>
  memoryId ? EDIT + memoryId : NEW + unique;
/** The id of the new memory that it makes. */
export const ownIdOf = ({ base, form, unique }: EditorDraft): string =>
  memoryIdFor(readTypedDay(form.date) ?? base.date, unique);
const blankForm = (date: Day): Form => ({
  title: '',
  body: '',
  date,
  transcript: null,
  mediaRefs: [],
  songId: null,
});

function startDraft(base: Form, memoryId: string | null, began: Began): EditorDraft {
  return { memoryId, unique: newId(), began, base, form: base, files: [] };
}

export const isChanged = ({ base, form }: EditorDraft): boolean => !dequal(base, form);

export const storeDraft = ({ drafts }: Scope, draft: EditorDraft): Promise<void> =>
  drafts.store(nameOf(draft), draftSchema, draft);

/** For each keystroke. */
export const keepTyping = ({ drafts }: Scope, draft: EditorDraft): Promise<void> =>
  drafts.keep(nameOf(draft), draftSchema, draft);

/** Erases a draft, with those of its files that no memory uses. */
export async function closeDraft(scope: Scope, draft: EditorDraft): Promise<void> {
  const { journal, drafts } = scope;
  await drafts.store(nameOf(draft), draftSchema, null);
  const refs = [...draft.base.mediaRefs, ...draft.files];
  if (refs.length === 0) return;
  // Most are in its own memory, which spares a search of the journal.
  const own = await journal.memory(draft.memoryId ?? ownIdOf(draft));
  const isOwn = ({ id }: MediaRef): boolean => !!own?.mediaRefs.some((ref) => ref.id === id);
  await removeUnusedMedia(
    journal,
    refs.filter((ref) => !isOwn(ref)),
  );
}

export async function discardEditOf(scope: Scope, memoryId: string): Promise<void> {
  const draft = await scope.drafts.read(EDIT + memoryId, draftSchema);
  if (draft) await closeDraft(scope, draft);
}

/** Stores `fields` as a new memory's draft, and answers with its name for the editor's route. */
export async function handToEditor(
  scope: Scope,
  fields: Partial<Form>,
  began = beginning(),
): Promise<string> {
  const draft = startDraft(blankForm(began.day), null, began);
  const form = { ...draft.form, ...fields };
  await storeDraft(scope, { ...draft, form, files: form.mediaRefs });
  return draft.unique;
}

export const draftFromMemory = (scope: Scope, memory: Memory): Promise<string> =>
  handToEditor(scope, { ...formOf(memory), question: memory.question });

interface Unfinished {
  draft: EditorDraft;
  /** The memory that it edits is still there. */
  isEdit: boolean;
}

/** What a stored draft still adds to the journal as it is now. It may have outlived its Save. */
async function stillUnsaved({ journal }: Scope, draft: EditorDraft): Promise<Unfinished | null> {
  if (draft.saving && (await journal.entry('memory', ownIdOf(draft)))) return null;
  const memory = draft.memoryId && (await journal.memory(draft.memoryId));
  if (!memory) return isChanged(draft) ? { draft, isEdit: false } : null;
  const base = formOf(memory);
  const typed = draft.saving ? tidied(draft.form) : draft.form;
  const form = mergeFields(draft.base, base, typed).merged;
  return dequal(base, form) ? null : { draft: { ...draft, base, form }, isEdit: true };
}

/** Latest first. `onSpent` gets those that add nothing. */
async function unfinishedDrafts(
  scope: Scope,
  isWanted: (name: string) => boolean,
  onSpent?: typeof closeDraft,
): Promise<Unfinished[]> {
  const found: Unfinished[] = [];
  for (const name of (await scope.drafts.names()).filter(isWanted)) {
    const draft = await scope.drafts.read(name, draftSchema);
    const unfinished = draft && (await stillUnsaved(scope, draft));
    if (unfinished) found.push(unfinished);
    else if (draft) await onSpent?.(scope, draft);
  }
  return found.sort((a, b) => b.draft.began.at - a.draft.began.at);
}

const isEditors = (name: string): boolean => name.startsWith(NEW) || name.startsWith(EDIT);

export interface UnsavedDraft {
  key: string;
  /** Empty where it holds only media. */
  words: string;
  isKept: boolean;
  /** Opens it in the editor. */
  params: { id: string } | { draft: string };
}

export async function unsavedDrafts(scope: Scope): Promise<UnsavedDraft[]> {
  return (await unfinishedDrafts(scope, isEditors)).map(({ draft, isEdit }) => ({
    key: nameOf(draft),
    words: draft.form.title || draft.form.body || draft.form.transcript || '',
    isKept: scope.drafts.isKept(nameOf(draft)),
    params: isEdit ? { id: draft.memoryId! } : { draft: draft.unique },
  }));
}

export interface Opened {
  draft: EditorDraft;
  /** Whether it was left unsaved earlier. */
  restored: boolean;
}

function beginning(): Began {
  const now = new Date();
  return { day: localDay(now), at: now.getTime() };
}

/** Null for a memory that is gone, or a capsule. */
export async function openEdit(scope: Scope, id: string): Promise<Opened | null> {
  const [left] = await unfinishedDrafts(scope, (name) => name === EDIT + id, closeDraft);
  if (left) return { draft: left.draft, restored: true };
  const memory = await scope.journal.memory(id);
  if (!memory || memory.capsule) return null;
  return { draft: startDraft(formOf(memory), id, beginning()), restored: false };
}

/** The `wanted` draft, else the latest unsaved memory, of `date` if one is given, else a blank one. */
export async function openNew(scope: Scope, date: Day | null, wanted?: string): Promise<Opened> {
  // An edit of a memory that another device deleted comes back as a new one.
  const drafts = (await unfinishedDrafts(scope, isEditors, closeDraft)).flatMap(
    ({ draft, isEdit }) => (isEdit ? [] : draft),
  );
  const named = drafts.find(({ unique }) => unique === wanted);
  const left = named ?? drafts.find(({ form }) => !date || readTypedDay(form.date) === date);
  if (left) return { draft: left, restored: !named };
  const began = beginning();
  const form = blankForm(date && date <= began.day ? date : began.day);
  return { draft: startDraft(form, null, began), restored: false };
}
