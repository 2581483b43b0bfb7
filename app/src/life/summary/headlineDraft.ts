import { z } from 'zod';
import { useDraft, type Draft } from '@/journal/drafts';
import type { Scope } from '@/journal/scope';
import { t } from '@/strings';
import { goTo } from '@/ui/navigation';
import type { Unsaved } from '@/ui/unsaved';

const draftSchema = z.string();
const nameOf = (year: number): string => `headline-${year}`;

export const useHeadlineDraft = (year: number): Draft<string> =>
  useDraft(nameOf(year), draftSchema);

export async function unsavedHeadline(scope: Scope, year: number): Promise<Unsaved | null> {
  const detail = (await scope.drafts.read(nameOf(year), draftSchema))?.trim();
  if (!detail || detail === scope.contents.getState().avatar?.headlinesByYear?.[year]) return null;
  const title = t('home.unsaved.headline', { year });
  return {
    icon: 'format-title',
    title,
    detail,
    open: () => goTo('Recap', { year, editing: true }),
  };
}
