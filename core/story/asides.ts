// A long entry mentions other people's news in passing, and that is no event of the writer's life.
import type { Clue } from './clues';
import { kinWords, owningWords, selfWords } from './lexicon';
import { LIFE_EVENTS } from './vocabulary';
import { withoutPossessive, type Sentence } from './words';
import { breaksClause, spellingOf } from './WordTable';

/** In words. */
const SENTENCE = { bare: 10, short: 20 };
const REACH = 4;

/** The clue's words, with the few that lead up to them in their clause. */
function wordsUpTo({ from, to }: Clue, { numbers }: Sentence): string[] {
  let start = from;
  while (start > 0 && from - start < REACH && !breaksClause(numbers[start - 1]!)) start--;
  return numbers.slice(start, to).map(spellingOf);
}

function isOwn(clue: Clue, sentence: Sentence): boolean {
  const { length } = sentence.numbers;
  if (length <= SENTENCE.bare) return true;
  const near = wordsUpTo(clue, sentence);
  const kinAt = near.findIndex((word) => kinWords().has(withoutPossessive(word)));
  if (kinAt >= 0) return kinAt === 0 || near.slice(0, kinAt).some((one) => owningWords().has(one));
  const { motif } = clue.cue;
  const isOfSelf = near.some((word) => selfWords().has(word)) || clue.from === 0;
  if (motif === 'loss' || !isOfSelf) return false;
  return length <= SENTENCE.short || (!!motif && LIFE_EVENTS.includes(motif));
}

/** Such an event still says a little of what the entry is about. */
export function withoutAsides(clues: Clue[], sentences: readonly Sentence[]): Clue[] {
  const kept: Clue[] = [];
  for (const clue of clues) {
    const { kind, motif } = clue.cue;
    if ((kind !== 'event' && kind !== 'milestone') || isOwn(clue, sentences[clue.sentence]!))
      kept.push(clue);
    else if (motif) kept.push({ ...clue, cue: { kind: 'sure', motif } });
  }
  return kept;
}
