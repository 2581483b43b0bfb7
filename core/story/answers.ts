// A few words mean what their question makes them mean. Longer ones often ignore it.
import type { Gist } from './gist';
import { LANGUAGES, lexicons } from './lexicon';
import { lengthOf, numbersIn, type Sentence } from './words';

/** In words. */
const FRAGMENT = 6;

const isFragment = (sentences: readonly Sentence[]): boolean =>
  lengthOf(sentences) <= FRAGMENT &&
  !sentences.some(({ words }) =>
    words.some((word) => LANGUAGES.some(({ past }) => past.test(word))),
  );

/** The kinds of cue in a question, such as `wish` in "What are you looking forward to?". */
export const cuesOfQuestion = (question: string): string[] =>
  lexicons().flatMap(({ book }) =>
    book.findIn(numbersIn(question)).map(({ meaning }) => meaning.kind),
  );

/** "Our wedding" has not happened if it is looked forward to, and whoever is missed gets no balloons. */
export function asAnswerTo(
  question: string | null | undefined,
  sentences: readonly Sentence[],
  gist: Gist,
): Gist {
  if (!question || gist.tone === 'heavy' || !isFragment(sentences)) return gist;
  const cues = cuesOfQuestion(question);
  if (cues.includes('wish') || cues.includes('otherTime'))
    return { ...gist, motif: null, tone: 'plain', isEvent: false };
  return cues.includes('low') || cues.includes('sad') ? { ...gist, tone: 'plain' } : gist;
}
