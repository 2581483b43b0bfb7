// The emblems that are offered in one tap, should the reader's choice be wrong or missing.
import type { Memory } from '../records';
import { cluesIn, lexiconFor } from './clues';
import { gistOfMemory } from './reading';
import type { Motif } from './vocabulary';
import { parse, textOf } from './words';

const EVERYDAY: Motif[] = ['hug', 'meal', 'walk', 'work', 'sun'];
const HARD_DAYS: Motif[] = ['loss', 'illness', 'parting', 'quarrel', 'hug'];

/** The reader's own choice, then whatever else the words touch on. A chosen emblem changes none. */
export function likelyMotifs(memory: Memory): Motif[] {
  const sentences = parse(textOf(memory));
  const { motif, tone } = gistOfMemory({ ...memory, motif: null }, sentences);
  const touched = cluesIn(sentences, lexiconFor(sentences)).map(({ cue }) => cue.motif);
  const all = [motif, ...(tone === 'heavy' ? HARD_DAYS : [...touched, ...EVERYDAY])];
  return [...new Set(all.flatMap((one) => one ?? []))].slice(0, EVERYDAY.length);
}
