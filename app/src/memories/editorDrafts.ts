// Each memory being written or edited has a draft of its own, so that none replaces another.
import { z } from 'zod';
import { daySchema, localDay, readTypedDay, type Day } from '@core/days';
import { memoryIdFor } from '@core/memories';
import { idSchema, mediaRefSchema, memoryIdSchema } from '@core/records';
import { keepDraft, readDraft } from '@/journal/drafts';
import { mediaPath } from '@/journal/mediaPaths';
import { currentJournal } from '@/journal/store';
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

export const storeDraft = (draft: EditorDraft): Promise<void> => keepDraft(nameOf(draft), draft);

/** Erases a draft, with those of its files that no memory uses. */
export async function closeDraft(draft: EditorDraft): Promise<void> {
  const journal = currentJournal();
  const { base, form, files, memoryId, unique } = draft;
  await keepDraft(nameOf(draft), null);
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

export async function discardEditOf(memoryId: string): Promise<void> {
  const draft = await readDraft(EDIT + memoryId, draftSchema);
  if (draft) await closeDraft(draft);
}

let handedOver: string | null = null;

/** Stores text from Daily 20 as the draft that the editor opens next. */
export async function handToEditor(body: string, began: Began): Promise<void> {
  const draft = startDraft(blankForm(began.day), null, began);
  await storeDraft({ ...draft, form: { ...draft.form, body } });
  handedOver = draft.unique;
}

/** Latest first. Those that hold no change are closed on the way. */
async function unfinishedDrafts(isWanted: (name: string) => boolean): Promise<EditorDraft[]> {
  const names = [...(await currentJournal().folder('drafts').list()).keys()];
  const drafts: EditorDraft[] = [];
  for (const name of names.filter(isWanted)) {
    const draft = await readDraft(name, draftSchema);
    if (draft && isChanged(draft)) drafts.push(draft);
    else if (draft) await closeDraft(draft);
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
export async function openEdit(id: string): Promise<Opened | null> {
  const [left] = await unfinishedDrafts((name) => name === EDIT + id);
  if (left) return { draft: left, restored: true };
  const memory = await currentJournal().memory(id);
  if (!memory || memory.capsule) return null;
  return { draft: startDraft(formOf(memory), id, beginning()), restored: false };
}

/** The latest unsaved memory, of `date` if one is given, else a blank one. */
export async function openNew(date: Day | null): Promise<Opened> {
  const drafts: EditorDraft[] = [];
  for (const draft of await unfinishedDrafts(
    (name) => name.startsWith(NEW) || name.startsWith(EDIT),
  )) {
    // An edit of a memory that another device deleted has no other way back to the user.
    if (!draft.memoryId || !(await currentJournal().memory(draft.memoryId))) drafts.push(draft);
  }
  const handed = drafts.find(({ unique }) => unique === handedOver);
  handedOver = null;
  const left = handed ?? drafts.find(({ form }) => !date || readTypedDay(form.date) === date);
  if (left) return { draft: left, restored: !handed };
  const began = beginning();
  const form = blankForm(date && date <= began.day ? date : began.day);
  return { draft: startDraft(form, null, began), restored: false };
}
