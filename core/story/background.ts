// "Rare in this journal" is judged against a fixed amount of it, however many years it holds.
import { yearOf, type Month } from '../days';
import type { Memory } from '../records';
import { textOf } from './words';

const MONTHS = { fewest: 6, most: 24 };
const MEMORIES = 120;
const CHARACTERS = 120_000;

export function spreadOver<T>(items: readonly T[], most: number): T[] {
  const count = Math.min(most, items.length);
  return Array.from(
    { length: count },
    (_, at) => items[Math.floor(((at + 0.5) * items.length) / count)]!,
  );
}

/** The months to read, given how many memories each holds. A sparser journal needs more of them. */
export function backgroundMonths(
  counts: ReadonlyMap<Month, { count: number }>,
  year: number,
): Month[] {
  const all = [...counts].filter(([month]) => yearOf(month) !== year);
  // Each new month would change the choice, and so have every year of a long journal read again.
  const latest = Math.max(...[...counts.keys()].map(yearOf));
  const settled = all.filter(([month]) => yearOf(month) < latest);
  const others = settled.length >= MONTHS.most ? settled : all;
  const perMonth = others.reduce((sum, [, { count }]) => sum + count, 1) / (others.length + 1);
  // In whole steps, so that one more memory seldom changes the choice.
  const wanted = MONTHS.fewest * Math.ceil(MEMORIES / perMonth / MONTHS.fewest);
  return spreadOver(others.map(([month]) => month).sort(), Math.min(MONTHS.most, wanted));
}

/** As many of those months' memories as fit the budget, evenly spread. */
export function backgroundOf(memories: readonly Memory[]): Memory[] {
  const size = memories.reduce((sum, memory) => sum + textOf(memory).length, 1);
  return spreadOver(memories, Math.ceil((memories.length * CHARACTERS) / size));
}
