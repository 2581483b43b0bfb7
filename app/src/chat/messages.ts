// A year's chat as it is stored, and which of its replies still stand.
import { isStillSaid } from '@core/chat/dependence';
import { yearOf } from '@core/days';
import { fileOf } from '@core/entries';
import { versionOf, type JournalIndex } from '@core/journalIndex';
import { compareText, isSealed } from '@core/memories';
import type { ChatMessage, Memory } from '@core/records';
import { mayBeTold } from '@core/story/mayBeTold';
import { revised, type Journal } from '@/journal/Journal';

export interface Turn {
  message: ChatMessage;
  sources: Memory[];
  /**
   * `outdated` rests on words that were edited out since. `hidden` may stand again, as when a memory
   * is no longer left out, or has yet to arrive from another phone.
   */
  standing: 'shown' | 'hidden' | 'outdated';
}

export const chatVersion = (index: JournalIndex, year: number): string =>
  [index[fileOf('chat', String(year))]?.stamp, versionOf(index, String(year))].join();

/** Oldest first. */
export async function readMessages(journal: Journal, year: number): Promise<ChatMessage[]> {
  return (await journal.all('chat', String(year))).sort((a, b) =>
    compareText(a.createdAt, b.createdAt),
  );
}

export async function readTurns(journal: Journal, year: number): Promise<Turn[]> {
  const people = await journal.all('person');
  async function turnOf(message: ChatMessage): Promise<Turn> {
    const found = await Promise.all(message.sourceIds.map((id) => journal.memory(id)));
    const sources = found.filter((memory) => memory !== null);
    const isWhole = sources.length === found.length && !sources.some(isSealed);
    const isSaid =
      message.role === 'user' ||
      (sources.every(({ date }) => yearOf(date) === year) && isStillSaid(message, sources));
    if (isWhole && isSaid && sources.every((memory) => mayBeTold(memory, people)))
      return { message, sources, standing: 'shown' };
    const isEditedSince = sources.some(({ updatedAt }) => updatedAt >= message.createdAt);
    return {
      message,
      sources,
      standing: isWhole && !isSaid && isEditedSince ? 'outdated' : 'hidden',
    };
  }
  return Promise.all((await readMessages(journal, year)).map(turnOf));
}

export const eraseMessages = (journal: Journal, messages: readonly ChatMessage[]): Promise<void> =>
  journal.editMany(
    messages.map(({ id }) => ({ type: 'chat' as const, id })),
    ({ id }, stored) => revised('chat', id, null, stored.get(id)),
  );
