import { unsavedLetter } from '@/capsules/unsavedLetter';
import { unsentQuestion } from '@/chat/questionDraft';
import type { Scope } from '@/journal/scope';
import { unsavedHeadline } from '@/life/summary/headlineDraft';
import { unsavedLines } from '@/past/useLines';
import { unsavedPerson } from '@/people/personDraft';
import { unsavedHomes } from '@/places/placesDraft';
import type { Unsaved } from '@/ui/unsaved';

/** A draft's name is its form, and then what it is about. Null where it changes nothing. */
export async function unsavedForm(scope: Scope, name: string): Promise<Unsaved | null> {
  const [form, subject = ''] = name.split(/-(.*)/);
  switch (form) {
    case 'capsule':
      return unsavedLetter(scope);
    case 'person':
      return unsavedPerson(scope, subject);
    case 'places':
      return unsavedHomes(scope);
    case 'past':
      return unsavedLines(scope);
    case 'headline':
      return unsavedHeadline(scope, Number(subject));
    case 'chat':
      return unsentQuestion(scope, Number(subject));
    default:
      return null;
  }
}
