import { AI_LIMITS } from '@core/api/ai';
import type { Reply } from '@core/chat/dependence';
import { intentOf } from '@core/chat/intent';
import type { Scope } from '@/journal/scope';
import { newId } from '@/platform/ids';
import { t } from '@/strings';
import { readMessages } from './messages';
import { replyFromRecap } from './recapReplies';
import { callRelay, eraseIfSourceIsGone, hasModel, readRecap } from './relay';

async function replyTo(
  scope: Scope,
  year: number,
  message: string,
  earlierQuestions: string[],
): Promise<Reply> {
  const recap = await readRecap(scope, year);
  const intent = recap.memories.some(({ sentence }) => sentence) && intentOf(message, recap);
  // With no model the server can only match words, and the recap knows better.
  if (intent && !(await hasModel(scope))) return replyFromRecap(intent, recap);
  const reply = await callRelay(scope, '/ai/chat', recap, { message, earlierQuestions });
  return reply ?? { text: t('chat.emptyYear'), sourceIds: [] };
}

/** A question joins the thread only together with its answer. Until then it is a draft. */
export async function askPast(scope: Scope, year: number, message: string): Promise<void> {
  const { journal } = scope;
  const thread = await readMessages(journal, year);
  const earlierQuestions = thread
    .filter(({ role }) => role === 'user')
    .slice(-AI_LIMITS.earlierQuestions)
    .map(({ text }) => text);
  const reply = await replyTo(scope, year, message, earlierQuestions);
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
