import type { Memory, Person } from '../records';
import { parse, textOf, withoutPossessive, wordsIn } from './words';

/** The user's people and pets that a memory names, whatever their dates. */
export function namedIn(memory: Memory, people: readonly Person[]): Person[] {
  if (people.length === 0) return [];
  const words = parse(textOf(memory)).flatMap((sentence) => sentence.words.map(withoutPossessive));
  const text = ` ${words.join(' ')} `;
  return people.filter(({ name, otherNames = [] }) =>
    [name, ...otherNames].some((one) => text.includes(` ${wordsIn(one).join(' ')} `)),
  );
}
