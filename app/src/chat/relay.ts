import { aiAnswerSchema } from '@core/api/ai';
import { excerptsFor } from '@core/chat/excerpts';
import type { ChatMessage } from '@core/records';
import { refreshAccount } from '@/journal/account';
import { eraseDerivedText } from '@/journal/deleteMemory';
import type { Journal } from '@/journal/Journal';
import type { Scope } from '@/journal/scope';
import { failedWith } from '@/platform/server/failure';

const PATIENCE_MS = 45_000;

export type Reply = Pick<ChatMessage, 'text' | 'sourceIds'>;

/** Null where the year has no words, in which case nothing is sent. */
export async function callRelay(
  scope: Scope,
  path: '/ai/chat' | '/ai/summary',
  year: number,
  asked: { message?: string; earlierQuestions?: string[] } = {},
): Promise<Reply | null> {
  const sources = excerptsFor(await scope.journal.memoriesIn(String(year)), year, asked.message);
  if (sources.length === 0) return null;
  const body = { year, ...asked, excerpts: sources.map(({ date, text }) => ({ date, text })) };
  try {
    const { text, used } = await scope.server.call('POST', path, {
      body,
      answer: aiAnswerSchema,
      timeoutMs: PATIENCE_MS,
    });
    return { text, sourceIds: [...new Set(used.flatMap((at) => sources[at]?.id ?? []))] };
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
