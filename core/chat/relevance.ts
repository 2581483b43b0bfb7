import { Info } from 'luxon';
import { monthNumberOf, type Day } from '../days';
import { keywordsOf } from '../keywords';
import { fold } from '../search';

const ASKING_WORDS = new Set([
  'tell',
  'remember',
  'happen',
  'happened',
  'year',
  'anything',
  'something',
  'ever',
  'doing',
  'write',
  'wrote',
  'didn',
  'don',
  'wasn',
  'yourself',
  'please',
  'hello',
]);
const MONTHS = Info.months('long', { locale: 'en-US' }).map(fold);
const UNSPACED = /[\u0e00-\u0eff\u2e80-\ud7af]/;
const MOST_TERMS = 40;

/** "swimming" and "swims" both become "swim", which then matches the start of either. */
function stemOf(word: string): string {
  const stem = word.replace(/(?:ing|ies|ied|ed|es|s)$/, '');
  return stem.length >= 3 && stem !== word ? stem.replace(/([^slz])\1$/, '$1') : word;
}

function matchersFor(question: string): ((folded: string) => boolean)[] {
  const words = [...keywordsOf(fold(question))].filter((word) => !ASKING_WORDS.has(word));
  // Without spaces to go by, pairs of characters stand in for words.
  const terms = words.flatMap((word) =>
    UNSPACED.test(word)
      ? Array.from({ length: Math.max(1, word.length - 1) }, (_, at) => word.slice(at, at + 2))
      : stemOf(word),
  );
  return [...new Set(terms)].slice(0, MOST_TERMS).map((term) => {
    // A keyword holds no punctuation, so it is safe inside a pattern. A short one must be the word.
    const pattern = new RegExp(
      `${/^[a-z]/.test(term) ? '\\b' : ''}${term}${/^[a-z]{3}$/.test(term) ? '(?:[a-z]?(?:ing|ed)|e|[ei]?e?s|y)?\\b' : ''}`,
    );
    return (folded) => pattern.test(folded);
  });
}

/** The items that share words with the question, best first. A rare word outweighs common ones. */
export function mostRelevant<T extends { date: Day; text: string }>(
  question: string,
  items: readonly T[],
): { item: T; score: number }[] {
  const matchers = matchersFor(question);
  if (matchers.length === 0) return [];
  const texts = items.map(({ date, text }) => `${MONTHS[monthNumberOf(date) - 1]} ${fold(text)}`);
  const scored = items.map((item) => ({ item, score: 0 }));
  for (const matches of matchers) {
    const hits = scored.filter((_, at) => matches(texts[at]!));
    for (const hit of hits) hit.score += Math.log(1 + items.length / hits.length) ** 2;
  }
  return scored.filter(({ score }) => score > 0).sort((a, b) => b.score - a.score);
}
