import { aiAnswerSchema, aiStatusSchema } from '@core/api/ai';
import { replyRestingOn, sentencesBehind, type Reply } from '@core/chat/dependence';
import { excerptsFor } from '@core/chat/excerpts';
import { recapOf, type Recap } from '@core/recap/recap';
import { refreshAccount } from '@/journal/account';
import { eraseDerivedText } from '@/journal/deleteMemory';
import type { Journal } from '@/journal/Journal';
import type { Scope } from '@/journal/scope';
import { readStory } from '@/journal/yearStory';
import { failedWith } from '@/platform/server/failure';
import { t } from '@/strings';

const PATIENCE_MS = 45_000;

export async function readRecap({ journal, contents }: Scope, year: number): Promise<Recap> {
  // Read from the journal itself, since someone may have been left out this very moment.
  const people = await journal.all('person');
  return recapOf(await readStory(journal, year, people), {
    people,
    homes: contents.getState().homes,
  });
}

export const hasModel = async ({ server }: Scope): Promise<boolean> =>
  (await server.call('GET', '/ai', { answer: aiStatusSchema })).model;

/** Null where the year has no words, in which case nothing is sent. */
export async function callRelay(
  scope: Scope,
  path: '/ai/chat' | '/ai/summary',
  recap: Recap,
  asked: { message?: string; earlierQuestions?: string[] } = {},
): Promise<Reply | null> {
  const sources = excerptsFor(recap, asked.message);
  if (sources.length === 0) return null;
  if (!scope.account.getState().aiConsent) throw new Error(t('chat.sharingOff'));
  const excerpts = sources.map(({ date, text, question }) => ({ date, text, question }));
  const body = { year: recap.year, ...asked, excerpts };
  try {
    const { text, used } = await scope.server.call('POST', path, {
      body,
      answer: aiAnswerSchema,
      timeoutMs: PATIENCE_MS,
    });
    const memories = new Map(recap.memories.map(({ memory }) => [memory.id, memory]));
    const drawnOn = used
      .flatMap((at) => sources[at] ?? [])
      .flatMap((source) =>
        sentencesBehind(text, source.text).map((sentence) => ({
          memory: memories.get(source.id)!,
          sentence,
        })),
      );
    return replyRestingOn(text, drawnOn);
  } catch (error) {
    // The plan or the consent has changed elsewhere, and the screen should follow.
    if (failedWith(error, 'lapsed') || failedWith(error, 'forbidden')) await refreshAccount(scope);
    throw error;
  }
}

/** For a memory that was deleted while the reply was on its way. */
export async function eraseIfSourceIsGone(journal: Journal, sourceIds: string[]): Promise<void> {
  const gone = new Set<string>();
  for (const id of sourceIds) if (!(await journal.memory(id))) gone.add(id);
  if (gone.size > 0) await eraseDerivedText(journal, gone);
}
