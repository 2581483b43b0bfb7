import { checksumOf } from '@core/checksum';
import type { Person } from '@core/records';
import { editSchema, wouldChange } from '@/journal/edits';
import type { Scope } from '@/journal/scope';
import { t } from '@/strings';
import { goTo } from '@/ui/navigation';
import type { Unsaved } from '@/ui/unsaved';
import { formOf, personFormSchema, type PersonForm } from './personForm';

export const personDraftSchema = editSchema(personFormSchema);

/** The subject of the form in Build your past. */
export const IN_PAST = 'past';

/** Each person has a draft, and so has each name that was offered for the walk. */
export const subjectOf = (person: Person | undefined, name: string): string =>
  person?.id ?? (name ? `new-${checksumOf(name, 0)}` : 'new');

export const personDraftName = (subject: string): string => `person-${subject}`;

export async function unsavedPerson(scope: Scope, subject: string): Promise<Unsaved | null> {
  const kept = await scope.drafts.read(personDraftName(subject), personDraftSchema);
  if (!kept) return null;
  const { people } = scope.contents.getState();
  const person = people.find(({ id }) => id === subject);
  const began = { ...kept, id: '', name: '', ...kept.base } as PersonForm;
  const isNew = subject === IN_PAST || subject === subjectOf(undefined, began.name);
  const isLeft = person
    ? wouldChange(kept, formOf(person, began))
    : isNew && !people.some(({ id }) => id === kept.id) && wouldChange(kept, began);
  if (!isLeft) return null;
  return {
    icon: 'account-outline',
    title: t(person ? 'home.unsaved.person' : 'home.unsaved.newPerson'),
    detail: kept.name || (person?.name ?? ''),
    open: () =>
      subject === IN_PAST
        ? goTo('Past', { step: 'people' })
        : goTo('Person', person ? { id: person.id } : { name: began.name }),
  };
}
