import { useState } from 'react';
import { yearOf } from '@core/days';
import { checkPerson, type PersonFaults } from '@core/people';
import { earliestPlausibleYear } from '@core/plausible';
import type { Person } from '@core/records';
import { saveEdit, useEdit, type Edit } from '@/journal/edits';
import { useScope } from '@/journal/scope';
import { useJournal } from '@/journal/store';
import { useToday } from '@/platform/clock';
import { newId } from '@/platform/ids';
import { t } from '@/strings';
import { personDraftName, personDraftSchema } from './personDraft';
import { formOf, personOf, plainLooks, speciesOf, type PersonForm } from './personForm';

export interface PersonEditor extends Omit<Edit<PersonForm>, 'save'> {
  look: Person['look'];
  wear: (look: Person['look']) => void;
  /** Nothing until Save has been tried. */
  errorAt: (field: keyof PersonFaults) => string | undefined;
  /** Answers whether the form could be saved. */
  save: () => Promise<boolean>;
}

/** Edits `person`, or adds someone whose form begins with `given`. */
export function usePersonEditor(
  subject: string,
  person: Person | undefined,
  given?: Partial<PersonForm>,
): PersonEditor {
  const { journal } = useScope();
  const today = useToday();
  const people = useJournal((state) => state.people);
  const skin = useJournal((state) => state.avatar?.look.skin);
  const usual = useJournal(({ overview }) => earliestPlausibleYear(overview.months.keys()));
  const [tried, setTried] = useState(false);

  const blank: PersonForm = {
    id: '',
    name: '',
    otherNames: '',
    born: '',
    kind: 'friend',
    start: today,
    ended: false,
    end: today,
    inMemory: false,
    looks: plainLooks(skin, people.length),
    ...given,
  };
  const edit = useEdit(
    personDraftName(subject),
    personDraftSchema,
    person ? formOf(person, blank) : blank,
    (typed) => !person && people.some(({ id }) => id === typed.id),
  );
  const { form } = edit;
  const savedYears = person ? [yearOf(person.startDate), person.birthYear ?? usual] : [];
  const earliest = Math.min(usual, ...savedYears);
  const checked = checkPerson(form, today, earliest);
  const species = speciesOf(form.kind);
  const change: PersonEditor['change'] = (fields) =>
    edit.change({ id: form.id || newId(), ...fields });

  return {
    ...edit,
    change,
    look: form.looks[species],
    wear: (look) => change({ looks: { ...form.looks, [species]: look } }),
    errorAt(field) {
      const fault = tried && 'faults' in checked && checked.faults[field];
      if (!fault) return undefined;
      return t(`people.fault.${fault}`, { earliest, latest: yearOf(today) });
    },
    async save() {
      setTried('faults' in checked);
      if ('faults' in checked) return false;
      // What was deleted stays deleted, so someone who was removed meanwhile comes back anew.
      const isRemoved = form.id && (await journal.entry('person', form.id))?.value === null;
      const id = isRemoved || !form.id ? newId() : form.id;
      const edited = personOf({ ...form, id }, checked, person);
      await edit.save(() => saveEdit(journal, 'person', person ?? null, edited));
      return true;
    },
  };
}
