import type { JournalIndex } from '@core/journalIndex';
import type { Scope } from '@/journal/scope';
import { startTask } from '@/journal/task';
import { chatVersion, eraseMessages, readTurns } from './messages';

const AFTER_MS = 300;

const versionsIn = (index: JournalIndex): [year: number, version: string][] =>
  Object.keys(index)
    .filter((file) => file.startsWith('chat-'))
    .map((file) => Number(file.slice(-4)))
    .map((year) => [year, chatVersion(index, year)]);

/** A sentence that is edited out, here or on another phone, takes the replies that rest on it along. */
export function eraseOutdatedReplies(scope: Scope): void {
  const { journal, contents } = scope;
  // Only what changes from now on is looked at, so that a launch reads nothing.
  const checked = new Map(versionsIn(journal.index));
  async function work(): Promise<void> {
    for (const [year, version] of versionsIn(journal.index)) {
      if (checked.get(year) === version) continue;
      const outdated = (await readTurns(journal, year)).filter(
        ({ standing }) => standing === 'outdated',
      );
      await eraseMessages(
        journal,
        outdated.map(({ message }) => message),
      );
      checked.set(year, version);
    }
  }
  startTask(scope, { name: 'erase outdated replies', work }).wakeOn(
    contents,
    ({ index }) => index,
    AFTER_MS,
  );
}
