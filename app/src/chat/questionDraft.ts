import { z } from 'zod';
import { useDraft, type Draft } from '@/journal/drafts';
import type { Scope } from '@/journal/scope';
import { t } from '@/strings';
import { goToLife } from '@/ui/navigation';
import type { Unsaved } from '@/ui/unsaved';
import { readMessages } from './messages';

const draftSchema = z.string();
const nameOf = (year: number): string => `chat-${year}`;

export const useQuestionDraft = (year: number): Draft<string> =>
  useDraft(nameOf(year), draftSchema);

export async function unsentQuestion(scope: Scope, year: number): Promise<Unsaved | null> {
  const detail = (await scope.drafts.read(nameOf(year), draftSchema))?.trim();
  const asked = (await readMessages(scope.journal, year)).findLast(({ role }) => role === 'user');
  if (!detail || detail === asked?.text) return null;
  const title = t('home.unsaved.question', { year });
  return { icon: 'chat-outline', title, detail, open: () => goToLife('chat', year) };
}
