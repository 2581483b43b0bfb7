import {
  commonWords,
  dyingWords,
  grammarWords,
  kinWords,
  owningWords,
  wordsBeforeDying,
} from '../story/lexicon';
import { spelledIn, wordsIn } from '../story/words';

const LONGEST_NAME = 3;

/** "Grandpa Joe" or "my aunt", where the text says outright who died. Never "Priya's dad". */
export function departedIn(text: string): string | null {
  const spelled = spelledIn(text);
  const words = spelled.map((one) => wordsIn(one)[0] ?? '');
  let end = words.findIndex((word) => dyingWords().has(word));
  while (wordsBeforeDying().has(words[end - 1]!)) end--;

  const opensSentence = (at: number): boolean => at === 0 || /[.!?]/.test(spelled[at - 1]!);
  function isPartOfName(at: number): boolean {
    const word = words[at]!;
    if (kinWords().has(word)) return true;
    if (!/^\p{Lu}/u.test(spelled[at]!) || word.endsWith("'s") || grammarWords().has(word))
      return false;
    return !opensSentence(at) || !(commonWords().has(word) || word.endsWith('ly'));
  }
  let start = end;
  while (start > 0 && end - start < LONGEST_NAME && isPartOfName(start - 1)) start--;
  if (start >= end) return null;

  const name = spelled.slice(start, end).join(' ');
  const before = words[start - 1] ?? '';
  if (owningWords().has(before)) return `${before} ${name}`;
  const standsAlone = opensSentence(start) || /^[,;:]$/.test(before);
  return standsAlone ? name : null;
}
