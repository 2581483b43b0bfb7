// A file for each year holds its memories' folded words, so that a search reads ten small files and
// not the journal.
import { checksumOf } from '@core/checksum';
import { readableMemories } from '@core/entries';
import { filesHolding } from '@core/journalIndex';
import { compareText, isSealed } from '@core/memories';
import {
  readSearchLines,
  SEARCH_LINE_VERSION,
  searchLineOf,
  type Searchable,
} from '@core/searchLines';
import { keepDerivedFiles } from '@/journal/derivedFiles';
import type { Journal } from '@/journal/Journal';
import { perScope, type Scope } from '@/journal/scope';
import { logged } from '@/platform/log';
import { takeTurns } from '@/platform/turns';

const FOLDER = 'search';

interface SearchFile {
  name: string;
  records: string[];
  memoryCount: number;
}

const yearOfFile = (file: string): string => file.slice(0, 'month-YYYY'.length);

function searchFilesOf({ index }: Journal): SearchFile[] {
  const all = filesHolding(index, '').sort();
  return [...new Set(all.map(yearOfFile))].reverse().map((year) => {
    const records = all.filter((file) => yearOfFile(file) === year);
    const stamps = records.map((file) => `${file}@${index[file]!.stamp}`).join();
    const months = records.flatMap((file) => Object.values(index[file]!.months));
    return {
      name: `${year.slice(-4)}_${checksumOf(stamps, SEARCH_LINE_VERSION).toString(36)}`,
      records,
      memoryCount: months.reduce((sum, { count }) => sum + count, 0),
    };
  });
}

async function makeText(
  journal: Journal,
  { records }: SearchFile,
  turn: () => Promise<void>,
): Promise<string> {
  const lines: string[] = [];
  for (const file of records) {
    for (const memory of readableMemories(await journal.entriesIn(file))) {
      if (!isSealed(memory)) lines.push(searchLineOf(memory));
      await turn();
    }
  }
  return lines.sort().reverse().join('');
}

export function keepSearchFiles(scope: Scope): void {
  const { journal } = scope;
  keepDerivedFiles(scope, FOLDER, () =>
    searchFilesOf(journal).map((file) => ({
      name: file.name,
      make: () => makeText(journal, file, takeTurns()),
    })),
  );
}

/** From the records themselves, where the file is yet to be made or is damaged. */
async function readSearchFile(
  journal: Journal,
  file: SearchFile,
  turn: () => Promise<void>,
): Promise<Searchable[]> {
  const stored = await journal.folder(FOLDER).read(file.name).catch(logged('read a search file'));
  const items = readSearchLines(stored?.text ?? '');
  return items.length === file.memoryCount
    ? items
    : readSearchLines(await makeText(journal, file, turn));
}

const readFilesOf = perScope(() => new Map<string, Searchable[]>());

/** Every memory that can be read, newest first. */
export async function loadSearchables(scope: Scope): Promise<Searchable[]> {
  const [files, known, turn] = [searchFilesOf(scope.journal), readFilesOf(scope), takeTurns()];
  const years = await Promise.all(
    files.map(async (file) => known.get(file.name) ?? readSearchFile(scope.journal, file, turn)),
  );
  known.clear();
  files.forEach(({ name }, at) => known.set(name, years[at]!));
  return years.flat().sort((a, b) => compareText(b.order, a.order));
}
