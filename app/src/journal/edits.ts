// A form's draft keeps the version that it began from, and is merged with the saved one as that
// changes. So neither an open form nor a draft that outlives its Save undoes anything newer.
import { useRef, useState } from 'react';
import { dequal } from 'dequal';
import type { z, ZodObject, ZodType } from 'zod';
import { yearOf } from '@core/days';
import { mergeFields } from '@core/merge/fields';
import { mergeRecords } from '@core/merge/records';
import type { RecordOf } from '@core/records';
import { useClock } from '@/platform/clock';
import { logged } from '@/platform/log';
import { useDraft } from './drafts';
import type { Journal } from './Journal';

type Kept<Form> = Partial<Form> & { base?: Partial<Form> };

/** A field that a kept draft lacks is taken from what is saved. */
export function editSchema<Schema extends ZodObject>(form: Schema): ZodType<Kept<z.infer<Schema>>> {
  const partial = form.partial();
  const kept: ZodType = partial.extend({ base: partial.optional() });
  return kept as ZodType<Kept<z.infer<Schema>>>;
}

function merged<Form extends object>({ base, ...typed }: Kept<Form>, saved: Form): Form {
  const began = { ...saved, ...base };
  return mergeFields(began, saved, { ...began, ...typed }).merged;
}

/** Whether a form would open on this draft with anything to save. */
export const wouldChange = <Form extends object>(kept: Kept<Form>, saved: Form): boolean =>
  !dequal(merged(kept, saved), saved);

export interface Edit<Form> {
  /** Until then, a change would replace the draft. */
  isReady: boolean;
  form: Form;
  isChanged: boolean;
  /** It opened with changes that were left unsaved, and has had none since. */
  isRestored: boolean;
  isKept: boolean;
  change: (fields: Partial<Form>) => void;
  /** Runs `write`, then erases the draft unless more was typed meanwhile. */
  save: (write: () => Promise<void>) => Promise<void>;
  discard: () => Promise<void>;
}

/** `isSpent` tells the draft of a new record which has been stored since. */
export function useEdit<Form extends object>(
  name: string,
  schema: ZodType<Kept<Form>>,
  saved: Form,
  isSpent?: (typed: Partial<Form>) => boolean,
): Edit<Form> {
  const draft = useDraft(name, schema);
  const [isTouched, setIsTouched] = useState(false);
  const changes = useRef(0);
  const kept = draft.value && !isSpent?.(draft.value) ? draft.value : null;
  const form = kept ? merged(kept, saved) : saved;
  const isChanged = !dequal(form, saved);
  return {
    isReady: draft.value !== undefined,
    form,
    isChanged,
    isRestored: isChanged && !isTouched,
    isKept: draft.isKept,
    change(fields) {
      changes.current++;
      setIsTouched(true);
      draft.set({ ...form, ...fields, base: saved });
    },
    async save(write) {
      const before = changes.current;
      setIsTouched(true);
      // A draft that lagged behind its Save would look like a later edit.
      await draft.flush();
      await write();
      if (changes.current === before) await draft.erase().catch(logged('erase a draft'));
    },
    discard: draft.erase,
  };
}

/** Stores `edited`, which was made from `base`, with whatever has changed since. */
export function saveEdit<Type extends 'avatar' | 'homes' | 'person' | 'memory'>(
  journal: Journal,
  type: Type,
  base: RecordOf<Type> | null,
  edited: RecordOf<Type>,
): Promise<void> {
  const thisYear = yearOf(useClock.getState().today);
  return journal.update(type, edited.id, (stored) => {
    if (!base || !stored) return edited;
    const next = mergeRecords(type, [base, stored, edited], thisYear).merged ?? edited;
    return dequal(next, stored) ? stored : (next as RecordOf<Type>);
  });
}
