// What search keeps of a memory: one line with its place in time and each of its folded words once.
// No term has a space in it, so these words match exactly what the whole text would.
import type { Day } from './days';
import { wordsOf } from './memories';
import type { Memory } from './records';
import { fold } from './search';

/** Raise it when `fold` or the line changes, and every stored line is made again. */
export const SEARCH_LINE_VERSION = 1;

export interface Searchable {
  /** Sorts as memories do. */
  order: string;
  folded: string;
}

export const idOf = ({ order }: Searchable): string => order.slice(order.lastIndexOf(' ') + 1);
export const dateOf = ({ order }: Searchable): Day => order.slice(0, order.indexOf(' '));

export function searchLineOf(memory: Memory): string {
  const { date, createdAt, id, question, title } = memory;
  const words = new Set(fold([question, title, wordsOf(memory)].join(' ')).split(/\s+/));
  return `${date} ${createdAt} ${id}\t${[...words].join(' ')}\n`;
}

/** A last line that was cut short is left out. */
export function readSearchLines(text: string): Searchable[] {
  return text
    .split('\n')
    .slice(0, -1)
    .map((line) => {
      const tab = line.indexOf('\t');
      return { order: line.slice(0, tab), folded: line.slice(tab + 1) };
    });
}
