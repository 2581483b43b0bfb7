import {
  articles,
  commonWords,
  dyingWords,
  grammarWords,
  kinWords,
  losingWords,
  owningWords,
  wordsBeforeDeeds,
} from '../story/lexicon';
import { marksAnothers } from '../story/names';
import { spelledIn, wordsIn } from '../story/words';

const LONGEST_NAME = 3;

/** "Grandpa Joe" or "my aunt", where the text says outright who died. Never "Priya's dad". */
export function departedIn(text: string): string | null {
  const spelled = spelledIn(text);
  const words = spelled.map((one) => wordsIn(one)[0] ?? '');

  function isPartOfName(at: number): boolean {
    const word = words[at] ?? '';
    if (kinWords().has(word)) return true;
    if (!/^\p{Lu}/u.test(spelled[at] ?? '') || word.endsWith("'s") || grammarWords().has(word))
      return false;
    const opensSentence = at === 0 || /[.!?]/.test(spelled[at - 1]!);
    return !opensSentence || !(commonWords().has(word) || wordsBeforeDeeds().has(word));
  }

  let end = words.findIndex((word) => dyingWords().has(word));
  let start = end;
  if (end >= 0) {
    while (wordsBeforeDeeds().has(words[end - 1]!)) start = --end;
    while (end - start < LONGEST_NAME && isPartOfName(start - 1)) start--;
  } else if (words.some((word) => losingWords().has(word))) {
    start = words.findIndex((word) => losingWords().has(word)) + 1;
    if (owningWords().has(words[start]!)) start++;
    end = start;
    while (end - start < LONGEST_NAME && isPartOfName(end)) end++;
  }
  if (start === end) return null;

  const name = spelled.slice(start, end).join(' ');
  const before = words[start - 1] ?? '';
  if (owningWords().has(before)) return `${before} ${name}`;
  const isAnothers = marksAnothers(before) || articles().has(before) || before === 'of';
  return isAnothers || name === name.toLowerCase() ? null : name;
}
