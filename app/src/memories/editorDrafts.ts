// Each memory being written or edited has a draft of its own, so that none replaces another.
import { z } from 'zod';
import { daySchema, localDay, readTypedDay, type Day } from '@core/days';
import { memoryIdFor } from '@core/memories';
import { idSchema, mediaRefSchema, memoryIdSchema } from '@core/records';
import { mediaPath } from '@/journal/mediaPaths';
import type { Scope } from '@/journal/scope';
import { newId } from '@/platform/ids';
import { removeMediaFile } from '@/platform/storage/mediaFiles';
import { formOf, formSchema, type Form } from './form';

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
});
export type EditorDraft = z.infer<typeof draftSchema>;
type Began = EditorDraft['began'];

const nameOf = ({ memoryId, unique }: EditorDraft): string =>
  memoryId ? EDIT + memoryId : NEW + unique;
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

export function isChanged({ base, form }: EditorDraft): boolean {
  return (Object.keys(base) as (keyof Form)[]).some(
    (field) =>
      base[field] !== form[field] && JSON.stringify(base[field]) !== JSON.stringify(form[field]),
  );
}

export const storeDraft = ({ drafts }: Scope, draft: EditorDraft): Promise<void> =>
  drafts.store(nameOf(draft), draftSchema, draft);

/** For each keystroke. */
export const keepTyping = ({ drafts }: Scope, draft: EditorDraft): Promise<void> =>
  drafts.keep(nameOf(draft), draftSchema, draft);

/** Erases a draft, with those of its files that no memory uses. */
export async function closeDraft(scope: Scope, draft: EditorDraft): Promise<void> {
  const { journal, drafts } = scope;
  const { base, form, files, memoryId, unique } = draft;
  await drafts.store(nameOf(draft), draftSchema, null);
  const refs = [...base.mediaRefs, ...files];
  if (refs.length === 0) return;
  const date = readTypedDay(form.date) ?? base.date;
  const ids = [memoryIdFor(date, unique), ...(memoryId ? [memoryId] : [])];
  const users = await Promise.all([
    ...ids.map((id) => journal.memory(id)),
    // The two halves of an edit conflict share their files.
    ...[base.date, date].map((day) => journal.memoriesIn(day)),
  ]);
  const used = new Set(
    users.flat().flatMap((memory) => memory?.mediaRefs.map(({ id }) => id) ?? []),
  );
  for (const ref of refs) if (!used.has(ref.id)) await removeMediaFile(mediaPath(journal, ref));
}

export async function discardEditOf(scope: Scope, memoryId: string): Promise<void> {
  const draft = await scope.drafts.read(EDIT + memoryId, draftSchema);
  if (draft) await closeDraft(scope, draft);
}

/** Stores text from Daily 20 as a draft, and answers with its name for the editor's route. */
export async function handToEditor(scope: Scope, body: string, began: Began): Promise<string> {
  const draft = startDraft(blankForm(began.day), null, began);
  await storeDraft(scope, { ...draft, form: { ...draft.form, body } });
  return draft.unique;
}

/** Latest first. Those that hold no change are closed on the way. */
async function unfinishedDrafts(
  scope: Scope,
  isWanted: (name: string) => boolean,
): Promise<EditorDraft[]> {
  const names = await scope.drafts.names();
  const drafts: EditorDraft[] = [];
  for (const name of names.filter(isWanted)) {
    const draft = await scope.drafts.read(name, draftSchema);
    if (draft && isChanged(draft)) drafts.push(draft);
    else if (draft) await closeDraft(scope, draft);
  }
  return drafts.sort((a, b) => b.began.at - a.began.at);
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
  const [left] = await unfinishedDrafts(scope, (name) => name === EDIT + id);
  if (left) return { draft: left, restored: true };
  const memory = await scope.journal.memory(id);
  if (!memory || memory.capsule) return null;
  return { draft: startDraft(formOf(memory), id, beginning()), restored: false };
}

/** The `wanted` draft, else the latest unsaved memory, of `date` if one is given, else a blank one. */
export async function openNew(scope: Scope, date: Day | null, wanted?: string): Promise<Opened> {
  const drafts: EditorDraft[] = [];
  for (const draft of await unfinishedDrafts(
    scope,
    (name) => name.startsWith(NEW) || name.startsWith(EDIT),
  )) {
    // An edit of a memory that another device deleted has no other way back to the user.
    if (!draft.memoryId || !(await scope.journal.memory(draft.memoryId))) drafts.push(draft);
  }
  const named = drafts.find(({ unique }) => unique === wanted);
  const left = named ?? drafts.find(({ form }) => !date || readTypedDay(form.date) === date);
  if (left) return { draft: left, restored: !named };
  const began = beginning();
  const form = blankForm(date && date <= began.day ? date : began.day);
  return { draft: startDraft(form, null, began), restored: false };
}
