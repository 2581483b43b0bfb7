// The saved index only speeds up a launch. Whatever is wrong with it, the files put right.
import type { JournalIndex } from '@core/journalIndex';
import { decodeLines, encodeLines } from '@core/lineFile';
import { logFailure, logged } from '@/platform/log';
import { keyValues } from '@/platform/storage/keyValues';

/** Change the number whenever a digest changes shape, and every index is rebuilt. */
const keyOf = (journalId: string): string => `index-2.${journalId}`;

export async function loadIndex(journalId: string): Promise<JournalIndex> {
  try {
    const { values, intact } = decodeLines((await keyValues.get(keyOf(journalId))) ?? '');
    return intact ? (values[0] as JournalIndex) : {};
  } catch (error) {
    logFailure('read the index', error);
    return {};
  }
}

export function saveIndex(journalId: string, index: JournalIndex): Promise<void> {
  return keyValues.set(keyOf(journalId), encodeLines([index])).catch(logged('store the index'));
}
