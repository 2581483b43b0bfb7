// Each memory being written or edited has a draft of its own, so that none replaces another.
import { z } from 'zod';
import { daySchema, type Day } from '@core/days';
import { idSchema, mediaRefSchema } from '@core/records';
import { keepDraft } from '@/journal/drafts';
import { newId } from '@/platform/ids';

const NEW = 'write-';

/** The form as typed, which may not be valid yet. */
const formSchema = z.object({
  title: z.string(),
  body: z.string(),
  date: z.string(),
  transcript: z.string().nullable(),
  mediaRefs: z.array(mediaRefSchema),
  songId: idSchema.nullable(),
});
export type Form = z.infer<typeof formSchema>;

export const draftSchema = z.object({
  /** Becomes a new memory's id, so that saving a draft twice makes one memory. */
  unique: idSchema,
  began: z.object({ day: daySchema, at: z.number() }),
  /** What the form held at first. It tells the user's changes from those made elsewhere. */
  base: formSchema,
  form: formSchema,
});
export type EditorDraft = z.infer<typeof draftSchema>;

export function blankDraft(date: Day, began: EditorDraft['began']): EditorDraft {
  const base = { title: '', body: '', date, transcript: null, mediaRefs: [], songId: null };
  return { unique: newId(), began, base, form: base };
}

/** Stores text from Daily 20 as the draft that the editor opens next. */
export async function handToEditor(body: string, began: EditorDraft['began']): Promise<void> {
  const draft = blankDraft(began.day, began);
  await keepDraft(NEW + draft.unique, { ...draft, form: { ...draft.form, body } });
}
