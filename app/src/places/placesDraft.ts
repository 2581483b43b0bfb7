import { openHomeOf } from '@core/homes';
import { inAgreement } from '@core/moves';
import type { Homes } from '@core/records';
import { editSchema, wouldChange } from '@/journal/edits';
import type { Scope } from '@/journal/scope';
import { t } from '@/strings';
import { goTo } from '@/ui/navigation';
import type { Unsaved } from '@/ui/unsaved';
import { formOf, placesFormSchema } from './placesForm';

export const PLACES_DRAFT = 'places';
export const placesDraftSchema = editSchema(placesFormSchema);

/** An import or a merge may have left a present home that is not the current place. */
export const agreedHomes = (stored: Homes | null): Homes | null =>
  stored && inAgreement(stored, () => `before-${openHomeOf(stored)!.id}`.slice(0, 80));

export async function unsavedHomes({ drafts, contents }: Scope): Promise<Unsaved | null> {
  const kept = await drafts.read(PLACES_DRAFT, placesDraftSchema);
  if (!kept || !wouldChange(kept, formOf(agreedHomes(contents.getState().homes)))) return null;
  const title = t('home.unsaved.homes');
  return { icon: 'home-outline', title, detail: '', open: () => goTo('Places') };
}
