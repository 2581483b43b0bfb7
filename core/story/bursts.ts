// Words that are far more frequent in a stretch of memories than in the rest of the journal.
import { capped, type Usage, type Word } from './usage';

export const FEWEST_DAYS = 4;
/** The log-likelihood ratio that chance seldom reaches among so many words. */
const leastScoreAmong = (words: number): number => Math.min(9, 3.5 + 1.6 * Math.log(words));
/** How many times its usual rate a word may run at in a stretch. Each is tried. */
const RISES = [2.5, 6, 20];
const WORDS_A_STEP = 100;

export interface Burst {
  word: Word;
  /** The stretch, as positions in `word.at`, both included. */
  first: number;
  last: number;
  score: number;
}

/** How unlikely `count` is where `expected` was due. */
const surprise = (count: number, expected: number): number =>
  count * Math.log(count / expected) - count + expected;

/** The stretch that `rise` times the usual rate explains best: a largest-sum run, in one pass. */
function bestStretch(
  { at, times }: Word,
  sizeBefore: number[],
  rate: number,
  rise: number,
): { first: number; last: number } {
  const [perUse, perWord] = [Math.log(rise), (rise - 1) * rate];
  const best = { first: 0, last: 0 };
  let [most, sum, first] = [-Infinity, 0, 0];
  for (let last = 0; last < at.length; last++) {
    const place = at[last]!;
    if (last > 0) sum -= perWord * (sizeBefore[place]! - sizeBefore[at[last - 1]! + 1]!);
    if (sum <= 0) [sum, first] = [0, last];
    sum += perUse * capped(times[last]!) - perWord * (sizeBefore[place + 1]! - sizeBefore[place]!);
    if (sum > most) [most, best.first, best.last] = [sum, first, last];
  }
  return best;
}

function usesIn({ times }: Word, first: number, last: number): number {
  let uses = 0;
  for (let at = first; at <= last; at++) uses += capped(times[at]!);
  return uses;
}

/** Strongest first, one for each word at most. */
export function* burstsIn(usage: Usage): Generator<void, Burst[]> {
  const { byMemory, elsewhere } = usage;
  // Long memories hold more of every word, so a stretch is measured in words.
  const sizeBefore = [0];
  for (const { used } of byMemory) sizeBefore.push(sizeBefore.at(-1)! + used.length);
  const wholeSize = sizeBefore.at(-1)! + elsewhere.size;

  const bursts: Burst[] = [];
  const recurring = usage.wordsIn(FEWEST_DAYS);
  const leastScore = leastScoreAmong(recurring.length);
  for (const [at, word] of recurring.entries()) {
    if (at % WORDS_A_STEP === 0) yield;
    const allUses = usesIn(word, 0, word.at.length - 1) + word.usesElsewhere;
    let best: Burst | undefined;
    for (const rise of RISES) {
      // The whole journal's rate includes the stretch, so half of it stands for the usual one.
      const { first, last } = bestStretch(word, sizeBefore, allUses / wholeSize / 2, rise * 2);
      const uses = usesIn(word, first, last);
      const size = sizeBefore[word.at[last]! + 1]! - sizeBefore[word.at[first]!]!;
      const expected = (allUses * size) / wholeSize;
      if (last - first + 1 < FEWEST_DAYS || uses <= expected) continue;
      const outside = allUses - uses;
      const score =
        surprise(uses, expected) +
        (outside > 0 ? surprise(outside, allUses - expected) : allUses - expected);
      if (score > (best?.score ?? leastScore)) best = { word, first, last, score };
    }
    if (best) bursts.push(best);
  }
  return bursts.sort((a, b) => b.score - a.score);
}
