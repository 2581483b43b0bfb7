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
  // Each word of the stretch costs 1, so the sums are whole numbers, which need no memory.
  const perUse = Math.round(Math.log(rise) / ((rise - 1) * rate));
  const best = { first: 0, last: 0 };
  let most = 0;
  let sum = 0;
  let first = 0;
  for (let last = 0; last < at.length; last++) {
    const place = at[last]!;
    if (last > 0) sum -= sizeBefore[place]! - sizeBefore[at[last - 1]! + 1]!;
    if (sum <= 0) {
      sum = 0;
      first = last;
    }
    sum += perUse * capped(times[last]!) - (sizeBefore[place + 1]! - sizeBefore[place]!);
    if (last > 0 && sum <= most) continue;
    most = sum;
    best.first = first;
    best.last = last;
  }
  return best;
}

function usesIn({ times }: Word, first: number, last: number): number {
  let uses = 0;
  for (let at = first; at <= last; at++) uses += capped(times[at]!);
  return uses;
}

function burstOf(word: Word, sizeBefore: number[], wholeSize: number): Burst | undefined {
  const allUses = usesIn(word, 0, word.at.length - 1) + word.usesElsewhere;
  let best: Burst | undefined;
  for (const rise of RISES) {
    // The whole journal's rate includes the stretch, so half of it stands for the usual one.
    const { first, last } = bestStretch(word, sizeBefore, allUses / wholeSize / 2, rise * 2);
    if (last - first + 1 < FEWEST_DAYS) continue;
    const uses = usesIn(word, first, last);
    const size = sizeBefore[word.at[last]! + 1]! - sizeBefore[word.at[first]!]!;
    const expected = (allUses * size) / wholeSize;
    if (uses <= expected) continue;
    const outside = allUses - uses;
    const score =
      surprise(uses, expected) +
      (outside > 0 ? surprise(outside, allUses - expected) : allUses - expected);
    if (!best || score > best.score) best = { word, first, last, score };
  }
  return best;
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
  for (let at = 0; at < recurring.length; at++) {
    if (at % WORDS_A_STEP === 0) yield;
    const burst = burstOf(recurring[at]!, sizeBefore, wholeSize);
    if (burst && burst.score > leastScore) bursts.push(burst);
  }
  return bursts.sort((a, b) => b.score - a.score);
}
