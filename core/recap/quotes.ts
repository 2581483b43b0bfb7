// Finds the user's own lines that are most characteristic of a year: those whose words came up
// again and again in that year, and seldom in the others.
import { monthOf } from '../days';
import { keywordsOf } from '../keywords';
import { wordsOf } from '../memories';
import type { Memory } from '../records';
import { excerpt } from '../text';
import { sentencesOf } from '../story/sentences';

/** A sample of this size costs the same in a year of 3,000 memories as in a year of 100. */
const MEMORIES_SAMPLED = 100;
const CHARACTERS_SAMPLED = 500;
const SHORTEST_GOOD_LINE = 24;
const LONGEST_LINE = 110;

export function spreadOver<T>(items: readonly T[], most: number): T[] {
  const count = Math.min(most, items.length);
  return Array.from(
    { length: count },
    (_, at) => items[Math.floor(((at + 0.5) * items.length) / count)]!,
  );
}

const textOf = (memory: Memory): string => wordsOf(memory) || memory.title;

function countMemoriesByWord(memories: Memory[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const memory of memories) {
    for (const word of keywordsOf(textOf(memory).slice(0, CHARACTERS_SAMPLED)))
      counts.set(word, (counts.get(word) ?? 0) + 1);
  }
  return counts;
}

interface Line {
  text: string;
  memory: Memory;
  keywords: Set<string>;
  /** A memory's first sentence makes sense by itself more often than its later ones. */
  opens: boolean;
}

function linesOf(memory: Memory): Line[] {
  const whole = textOf(memory).trim();
  const sentences =
    whole.length <= LONGEST_LINE ? [whole] : sentencesOf(whole.slice(0, CHARACTERS_SAMPLED));
  if (whole.length > CHARACTERS_SAMPLED && sentences.length > 1) sentences.pop();
  return sentences.filter(Boolean).map((text, at) => ({
    text,
    memory,
    keywords: keywordsOf(text.slice(0, LONGEST_LINE)),
    opens: at === 0,
  }));
}

/** At most two lines, in date order. `elsewhere` is a sample of memories from other years. */
export function characteristicLines(memories: Memory[], elsewhere: Memory[]): string[] {
  const sample = spreadOver(memories, MEMORIES_SAMPLED);
  const background = spreadOver(elsewhere, MEMORIES_SAMPLED);
  const [here, there] = [countMemoriesByWord(sample), countMemoriesByWord(background)];

  const weightOf = (word: string): number => {
    const count = here.get(word) ?? 1;
    const shareElsewhere = ((there.get(word) ?? 0) + 0.5) / (background.length + 10);
    const surprise = Math.max(0.05, Math.log(count / sample.length / shareElsewhere));
    return Math.log(1 + count) * surprise;
  };
  const scoreOf = ({ text, keywords, opens }: Line, used: Set<string>): number => {
    const weight = [...keywords].reduce(
      (sum, word) => sum + (used.has(word) ? 0 : weightOf(word)),
      0.01,
    );
    const fit = text.length > LONGEST_LINE ? 0.3 : Math.min(1, text.length / SHORTEST_GOOD_LINE);
    return (weight / Math.sqrt(keywords.size + 2)) * fit * (opens ? 1.25 : 1);
  };
  const bestOf = (lines: Line[], used = new Set<string>()): Line | undefined =>
    lines.map((line) => ({ line, score: scoreOf(line, used) })).sort((a, b) => b.score - a.score)[0]
      ?.line;

  const lines = sample.flatMap(linesOf);
  const first = bestOf(lines);
  if (!first) return [];
  const others = lines.filter(({ memory, text }) => memory !== first.memory && text !== first.text);
  const otherMonths = others.filter(
    ({ memory }) => monthOf(memory.date) !== monthOf(first.memory.date),
  );
  const second = bestOf(otherMonths.length > 0 ? otherMonths : others, first.keywords);
  return lines
    .filter((line) => line === first || line === second)
    .map(({ text }) => excerpt(text, LONGEST_LINE));
}
