// Writes what the server said into the journal's files.
import type { BackupRecord } from '@core/api/backup';
import { groupByFile, type Entry } from '@core/entries';
import type { MediaRef, Memory } from '@core/records';
import { eraseDerivedText, removeOwnMedia } from '../deleteMemory';
import type { Journal } from '../Journal';

export interface Answer {
  record: BackupRecord;
  /** Given the entry as it is at the moment of writing. Undefined leaves it alone. */
  decide: (current: Entry | undefined) => Entry | undefined;
}

/** The entry for a record that is the same here and on the server. */
export function inStep({ type, id, data }: BackupRecord, rev: number, before?: Entry): Entry {
  return {
    ...before,
    type,
    id,
    value: data,
    rev,
    change: null,
    letter: data ? before?.letter : undefined,
  };
}

const droppedMedia = (old: Memory, now: Memory): MediaRef[] =>
  old.mediaRefs.filter((ref) => !now.mediaRefs.some(({ id }) => id === ref.id));

export function storeAnswers(journal: Journal, answers: Answer[]): Promise<void> {
  return journal.batch(async () => {
    const deleted: Memory[] = [];
    const trimmed: Memory[] = [];
    for (const [file, inFile] of groupByFile(answers, ({ record }) => record)) {
      await journal.files.edit(file, (entries) =>
        inFile.flatMap(({ record, decide }) => {
          const before = entries.get(record.id);
          const after = decide(before);
          if (after && before?.type === 'memory' && before.value) {
            const [old, now] = [before.value as Memory, after.value as Memory | null];
            if (!now) deleted.push(old);
            // A version that was waiting may hold the only copy of a file, so that is left alone.
            else if (!before.change) trimmed.push({ ...old, mediaRefs: droppedMedia(old, now) });
          }
          return after ?? [];
        }),
      );
    }
    if (deleted.length > 0) await eraseDerivedText(journal, new Set(deleted.map(({ id }) => id)));
    for (const memory of [...deleted, ...trimmed]) {
      if (memory.mediaRefs.length > 0) await removeOwnMedia(journal, memory);
    }
  });
}
