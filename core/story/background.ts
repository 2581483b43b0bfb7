// "Rare in this journal" is judged against a fixed amount of it, however many years it holds.
import { yearOf, type Month } from '../days';
import type { Memory } from '../records';
import { textOf } from './words';

const MONTHS = 6;
const CHARACTERS = 120_000;

export function spreadOver<T>(items: readonly T[], most: number): T[] {
  const count = Math.min(most, items.length);
  return Array.from(
    { length: count },
    (_, at) => items[Math.floor(((at + 0.5) * items.length) / count)]!,
  );
}

/** The months to read, out of all that hold memories. */
export const backgroundMonths = (months: Iterable<Month>, year: number): Month[] =>
  spreadOver([...new Set(months)].filter((month) => yearOf(month) !== year).sort(), MONTHS);

/** As many of those months' memories as fit the budget, evenly spread. */
export function backgroundOf(memories: readonly Memory[]): Memory[] {
  const size = memories.reduce((sum, memory) => sum + textOf(memory).length, 1);
  return spreadOver(memories, Math.ceil((memories.length * CHARACTERS) / size));
}
