// What the editor holds, and when that makes a memory.
import { z } from 'zod';
import { readTypedDay, type Day } from '@core/days';
import { LIMITS } from '@core/limits';
import { idSchema, mediaRefSchema, type Memory } from '@core/records';
import { t } from '@/strings';

/** As typed, so not always valid. */
export const formSchema = z.object({
  title: z.string(),
  body: z.string(),
  date: z.string(),
  transcript: z.string().nullable(),
  mediaRefs: z.array(mediaRefSchema),
  songId: idSchema.nullable(),
});
export type Form = z.infer<typeof formSchema>;
export type FormErrors = Partial<Record<'title' | 'body' | 'date' | 'transcript', string>>;

export function formOf({ title, body, date, transcript, mediaRefs, songId }: Memory): Form {
  return { title, body, date, transcript, mediaRefs, songId };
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
