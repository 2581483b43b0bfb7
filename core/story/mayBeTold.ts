import { isSealed } from '../memories';
import type { Memory, Person } from '../records';
import { namedIn } from './names';

/** Those for whose sake a memory is left out of chapters. */
export function leftOutFor(memory: Memory, people: readonly Person[]): Person[] {
  return people.some(({ leftOut }) => leftOut)
    ? namedIn(memory, people).filter(({ leftOut }) => leftOut)
    : [];
}

/** The one rule for what a signpost, caption, recap, chat, "on this day" or Play may draw on. */
export const mayBeTold = (memory: Memory, people: readonly Person[]): boolean =>
  !isSealed(memory) && !memory.leftOut && leftOutFor(memory, people).length === 0;
