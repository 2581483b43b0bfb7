import type { Scope } from '@/journal/scope';
import { t } from '@/strings';
import { goTo } from '@/ui/navigation';
import type { Unsaved } from '@/ui/unsaved';
import { CAPSULE_DRAFT, capsuleDraftSchema } from './seal';

export async function unsavedLetter({ drafts }: Scope): Promise<Unsaved | null> {
  const draft = await drafts.read(CAPSULE_DRAFT, capsuleDraftSchema);
  if (!draft || !(draft.title + draft.body).trim()) return null;
  const title = t('home.unsaved.letter');
  // A letter's words are a secret from the start.
  return { icon: 'email-outline', title, detail: '', open: () => goTo('Capsule') };
}
