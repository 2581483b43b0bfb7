import { monthNumberOf, type Day } from '../days';
import { fold } from '../search';
import { grammarWords, LANGUAGES, once } from '../story/lexicon';
import { listed } from '../story/phrases';
import { isAboutSomething } from '../story/usage';
import { withoutPossessive, wordsIn } from '../story/words';

const MOST_TERMS = 40;

export const fillerWords = once(
  () => new Set(LANGUAGES.flatMap(({ questions }) => listed(questions.filler))),
);
export const monthNames = once(() => listed(LANGUAGES[0]!.questions.months));

/** The words of a question or a reply that say what it is about. */
export function termsOf(text: string): string[] {
  const words = wordsIn(text).filter(
    (word) => !grammarWords().has(word) && !fillerWords().has(word),
  );
  return [...new Set(words.map(withoutPossessive).filter(isAboutSomething))];
}

/** "swimming" and "swims" both become "swim", which then matches the start of either. */
function stemOf(word: string): string {
  const stem = word.replace(/(?:ing|ies|ied|ed|es|s)$/, '');
  return stem.length >= 3 && stem !== word ? stem.replace(/([^slz])\1$/, '$1') : word;
}

/** Finds a term in folded text. It holds no punctuation, so it is safe inside a pattern. */
export function patternFor(term: string): RegExp {
  const stem = stemOf(term);
  // A short one must be the whole word.
  const ending = /^[a-z]{3}$/.test(stem) ? '(?:[a-z]?(?:ing|ed)|[dey]|[ei]?e?s)?\\b' : '';
  return new RegExp(`${/^[a-z]/.test(stem) ? '\\b' : ''}${stem}${ending}`);
}

/**
 * The items that share words with the question, best first, and otherwise in the order given. A
 * rare word outweighs common ones.
 */
export function mostRelevant<T extends { date: Day; text: string; question?: string }>(
  asked: string,
  items: readonly T[],
): { item: T; score: number }[] {
  const patterns = termsOf(asked).slice(0, MOST_TERMS).map(patternFor);
  if (patterns.length === 0) return [];
  const texts = items.map(
    ({ date, text, question = '' }) =>
      `${monthNames()[monthNumberOf(date) - 1]} ${fold(question)} ${fold(text)}`,
  );
  const scored = items.map((item) => ({ item, score: 0 }));
  for (const pattern of patterns) {
    const hits = scored.filter((_, at) => pattern.test(texts[at]!));
    for (const hit of hits) hit.score += Math.log(1 + items.length / hits.length) ** 2;
  }
  return scored.filter(({ score }) => score > 0).sort((a, b) => b.score - a.score);
}
