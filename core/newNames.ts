// Finds a name that keeps coming up and is nobody's yet. No name is better than a town's.
import type { Day } from './days';
import type { Memory, Person } from './records';
import { isPartOfName } from './story/names';
import { sentencesOf } from './story/sentences';
import { spelledIn, textOf, wordsIn } from './story/words';

const FEWEST_DAYS = 3;

const setOf = (words: string): Set<string> => new Set(words.split(/\s+/));
const BEFORE_PERSON = setOf(`with met meet told asked called rang phoned texted hugged miss missed
  thanked helped mit avec con com`);
const AFTER_PERSON = setOf(`said says came called rang told asked laughed made brought gave cooked
  wants thinks loves visited`);
const BEFORE_THING = setOf('in at on the a an into through near');
const NEVER_A_NAME = setOf(`i god christmas easter monday tuesday wednesday thursday friday saturday
  sunday january february march july september october november december he she we they it you this
  that who what someone somebody everyone everybody nobody then and but mr mrs ms dr sir lord
  lady captain doctor professor king queen`);

interface Tally {
  name: string;
  days: Set<Day>;
  /** Signs that it is a person's, and that it is not. */
  likely: number;
  unlikely: number;
}

const isCapitalised = (word = ''): boolean => /^\p{Lu}\p{Ll}[\p{L}\p{M}]*$/u.test(word);

function tallyIn(memory: Memory, tallies: Map<string, Tally>): void {
  for (const sentence of sentencesOf(textOf(memory))) {
    const words = spelledIn(sentence).map((word) => word.replace(/['’]s$/, ''));
    words.forEach((word, at) => {
      const key = word.toLowerCase();
      const tally = tallies.get(key) ?? { name: word, days: new Set(), likely: 0, unlikely: 0 };
      tallies.set(key, tally);
      const [before = '', after = ''] = [words[at - 1]?.toLowerCase(), words[at + 1]];
      const isSurname = at > 1 && isCapitalised(words[at - 1]);
      if (!isCapitalised(word) || BEFORE_THING.has(before) || isSurname) {
        tally.unlikely++;
        return;
      }
      tally.name = word;
      tally.days.add(memory.date);
      const withMe = after === 'and' && /^(I|me)$/.test(words[at + 2] ?? '');
      if (BEFORE_PERSON.has(before) || AFTER_PERSON.has(after) || withMe) tally.likely++;
    });
  }
}

/** The name written on most days, leaving out `people` and those that were `offered` before. */
export function* newNameIn(
  memories: readonly Memory[],
  people: readonly Person[],
  offered: readonly string[],
): Generator<void, { name: string; days: number } | null> {
  const tallies = new Map<string, Tally>();
  for (const memory of memories) yield tallyIn(memory, tallies);
  const [best] = [...tallies]
    .filter(
      ([key, { name, days, likely, unlikely }]) =>
        days.size >= FEWEST_DAYS &&
        likely > unlikely &&
        !NEVER_A_NAME.has(key) &&
        !offered.includes(name) &&
        !isPartOfName(wordsIn(name)[0] ?? key, people),
    )
    .map(([, { name, days }]) => ({ name, days: days.size }))
    .sort((a, b) => b.days - a.days);
  return best ?? null;
}
