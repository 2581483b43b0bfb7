import { AI_LIMITS } from '@core/api/ai';
import { compareText } from '@core/memories';
import type { ChatMessage } from '@core/records';
import type { Journal } from '@/journal/Journal';
import type { Scope } from '@/journal/scope';
import { newId } from '@/platform/ids';
import { t } from '@/strings';
import { callRelay, eraseIfSourceIsGone, type Reply } from './relay';

export async function readThread(journal: Journal, year: number): Promise<ChatMessage[]> {
  return (await journal.all('chat', String(year))).sort((a, b) =>
    compareText(a.createdAt, b.createdAt),
  );
}

/** A question joins the thread only together with its answer. Until then it is a draft. */
export async function askPast(scope: Scope, year: number, message: string): Promise<void> {
  const { journal } = scope;
  const thread = await readThread(journal, year);
  const earlierQuestions = thread
    .filter(({ role }) => role === 'user')
    .slice(-AI_LIMITS.earlierQuestions)
    .map(({ text }) => text);
  const reply = (await callRelay(scope, '/ai/chat', year, { message, earlierQuestions })) ?? {
    text: t('chat.emptyYear'),
    sourceIds: [],
  };
  // A clock that was set back must not shuffle the thread.
  const askedAt = Math.max(Date.now(), Date.parse(thread.at(-1)?.createdAt ?? '1970-01-01') + 1);
  const turns: Reply[] = [{ text: message, sourceIds: [] }, reply];
  await journal.batch(async () => {
    for (const [at, turn] of turns.entries()) {
      await journal.put('chat', {
        ...turn,
        id: `${year}-${newId()}`,
        year,
        role: at === 0 ? 'user' : 'past',
        createdAt: new Date(askedAt + at).toISOString(),
      });
    }
    await eraseIfSourceIsGone(journal, reply.sourceIds);
  });
}
