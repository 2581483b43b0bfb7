// The journal's folded text, kept in memory only. A file is folded again when its stamp changes.
import { readableMemories } from '@core/entries';
import { filesHolding } from '@core/journalIndex';
import { compareMemories, isSealed } from '@core/memories';
import { searchable, type Searchable } from '@core/search';
import type { Journal } from '@/journal/Journal';

type FoldedFiles = Map<string, { stamp: string; items: Searchable[] }>;

const foldedFiles = new WeakMap<Journal, FoldedFiles>();

/** Every memory that can be read, newest first. */
export async function loadSearchables(journal: Journal): Promise<Searchable[]> {
  const { index } = journal.files;
  const files = filesHolding(index, '').sort().reverse();
  const known = foldedFiles.get(journal);
  const folded = await Promise.all(
    files.map(async (file) => {
      const { stamp } = index[file]!;
      const held = known?.get(file);
      if (held?.stamp === stamp) return [file, held] as const;
      const memories = readableMemories(await journal.files.entries(file));
      const items = memories
        .filter((memory) => !isSealed(memory))
        .reverse()
        .map(searchable);
      return [file, { stamp, items }] as const;
    }),
  );
  foldedFiles.set(journal, new Map(folded));
  return folded
    .flatMap(([, { items }]) => items)
    .sort((a, b) => compareMemories(b.memory, a.memory));
}
