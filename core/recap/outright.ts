import { cluesIn, lexiconFor } from '../story/clues';
import { selfWords, wordsBeforeDeeds } from '../story/lexicon';
import type { Motif } from '../story/vocabulary';
import { parse } from '../story/words';
import { breaksClause, numberOf } from '../story/WordTable';

/** Tells "Moved into the flat" and "We have moved" from "Sam moved in". */
function isWritersDeed(words: string[], at: number): boolean {
  if (selfWords().has(words[at]!)) return true;
  const doer = words
    .slice(0, at)
    .filter((word) => !wordsBeforeDeeds().has(word))
    .at(-1);
  return doer === undefined || selfWords().has(doer) || breaksClause(numberOf(doer));
}

/** Whether a text says that this event took place. A move must be the writer's own. */
export function statesOutright(text: string, motif: Motif): boolean {
  const sentences = parse(text);
  return cluesIn(sentences, lexiconFor(sentences)).some(
    ({ cue, standing, sentence, from }) =>
      cue.kind === 'event' &&
      cue.motif === motif &&
      standing === 'holds' &&
      (motif !== 'moving' || isWritersDeed(sentences[sentence]!.words, from)),
  );
}
