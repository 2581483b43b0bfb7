// A long entry mentions other people's news in passing, and that is no event of the writer's life.
import type { Clue } from './clues';
import { kinWords, owningWords, selfWords } from './lexicon';
import { LIFE_EVENTS } from './vocabulary';
import { isClauseBreak, withoutPossessive, type Sentence } from './words';

/** In words. */
const SENTENCE = { bare: 10, short: 20 };
const REACH = 4;

/** The clue's words, with the few that lead up to them in their clause. */
function wordsUpTo({ from, to }: Clue, words: string[]): string[] {
  let start = from;
  while (start > 0 && from - start < REACH && !isClauseBreak(words[start - 1]!)) start--;
  return words.slice(start, to);
}

function isOwn(clue: Clue, { words }: Sentence): boolean {
  if (words.length <= SENTENCE.bare) return true;
  const near = wordsUpTo(clue, words);
  const kinAt = near.findIndex((word) => kinWords().has(withoutPossessive(word)));
  if (kinAt >= 0) return kinAt === 0 || near.slice(0, kinAt).some((one) => owningWords().has(one));
  const { motif } = clue.cue;
  const isOfSelf = near.some((word) => selfWords().has(word)) || clue.from === 0;
  if (motif === 'loss' || !isOfSelf) return false;
  return words.length <= SENTENCE.short || (!!motif && LIFE_EVENTS.includes(motif));
}

/** Such an event still says a little of what the entry is about. */
export function withoutAsides(clues: Clue[], sentences: readonly Sentence[]): Clue[] {
  return clues.flatMap((clue): Clue | Clue[] => {
    const { kind, motif } = clue.cue;
    if ((kind !== 'event' && kind !== 'milestone') || isOwn(clue, sentences[clue.sentence]!))
      return clue;
    return motif ? { ...clue, cue: { kind: 'sure', motif } } : [];
  });
}
