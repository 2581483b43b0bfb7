// What the editor holds, and when that makes a memory.
import { z } from 'zod';
import { type Day } from '@core/days';
import { readTypedDay } from '@core/dayInput';
import { LIMITS } from '@core/limits';
import { idSchema, mediaRefSchema, type MediaRef, type Memory } from '@core/records';
import { t } from '@/strings';

/** As typed, so not always valid. */
export const formSchema = z.object({
  title: z.string(),
  body: z.string(),
  date: z.string(),
  transcript: z.string().nullable(),
  mediaRefs: z.array(mediaRefSchema),
  songId: idSchema.nullable(),
  /** Only in a new memory that was begun in Daily 20. */
  question: z.string().nullish(),
});
export type Form = z.infer<typeof formSchema>;
export type FormErrors = Partial<Record<'title' | 'body' | 'date' | 'transcript', string>>;

export function formOf({ title, body, date, transcript, mediaRefs, songId }: Memory): Form {
  return { title, body, date, transcript, mediaRefs, songId };
}

/** As it is stored. */
export function tidied({ title, body, date, transcript, ...rest }: Form): Form {
  return {
    ...rest,
    title: title.trim(),
    body: body.trim(),
    transcript: transcript?.trim() ?? null,
    date: readTypedDay(date) ?? date,
  };
}

export const clipsIn = ({ mediaRefs }: Pick<Form, 'mediaRefs'>): MediaRef[] =>
  mediaRefs.filter(({ type }) => type !== 'photo');

/**
 * Removing a recording removes its words, which are `unsaid`. Each has a paragraph of the
 * transcript. Where they cannot be told apart, the recordings that are left are transcribed afresh.
 */
export function withoutMedia(form: Form, base: Form, id: string): { form: Form; unsaid: string } {
  const mediaRefs = form.mediaRefs.filter((ref) => ref.id !== id);
  const heard = clipsIn(form).filter((clip) => base.mediaRefs.some((old) => old.id === clip.id));
  const at = heard.findIndex((clip) => clip.id === id);
  if (at < 0 || !form.transcript) return { form: { ...form, mediaRefs }, unsaid: '' };
  const paragraphs = form.transcript.split('\n\n');
  if (heard.length === 1 || paragraphs.length !== heard.length)
    return { form: { ...form, mediaRefs, transcript: null }, unsaid: form.transcript };
  const [unsaid = ''] = paragraphs.splice(at, 1);
  return { form: { ...form, mediaRefs, transcript: paragraphs.join('\n\n') }, unsaid };
}

function isEmpty({ title, body, transcript, mediaRefs, songId }: Form): boolean {
  return !title.trim() && !body.trim() && !transcript?.trim() && !mediaRefs.length && !songId;
}

/** A memory may keep a `base` date that is still ahead, as after flying west over the date line. */
export function errorsIn(form: Form, base: Form, today: Day): FormErrors {
  const errors: FormErrors = {};
  const date = readTypedDay(form.date);
  if (!date) errors.date = t('common.badDay');
  else if (date > today && date !== base.date) errors.date = t('memories.errors.future');
  if (isEmpty(form)) errors.body = t('memories.errors.empty');
  for (const field of ['title', 'body', 'transcript'] as const) {
    const limit = field === 'title' ? LIMITS.title : LIMITS.body;
    const over = (form[field]?.trim().length ?? 0) - limit;
    if (over > 0)
      errors[field] = t('memories.errors.tooLong', {
        count: over,
        limit: limit.toLocaleString('en-US'),
      });
  }
  return errors;
}
