import { AI_LIMITS, type Excerpt } from '../api/ai';
import { checksumOf } from '../checksum';
import { yearOf } from '../days';
import { compareText, isSealed, wordsOf } from '../memories';
import { spreadOver } from '../story/background';
import { sentencesOf } from '../story/sentences';
import type { Memory } from '../records';
import { mostRelevant } from './relevance';

export type SourcedExcerpt = Excerpt & { id: string };

/** The rest of the budget goes to days spread over the year, which give a reply its voice. */
const RELEVANT_EXCERPTS = 28;

function textsOf(memories: readonly Memory[], year: number): SourcedExcerpt[] {
  return memories
    .filter((memory) => yearOf(memory.date) === year && !isSealed(memory))
    .map((memory) => ({
      id: memory.id,
      date: memory.date,
      text: `${memory.title}\n${wordsOf(memory)}`.trim(),
    }))
    .filter(({ text }) => text);
}

/** Whole sentences where they fit, and otherwise whole words. */
function passagesOf(source: SourcedExcerpt): SourcedExcerpt[] {
  const { excerptLength } = AI_LIMITS;
  if (source.text.length <= excerptLength) return [source];
  const half = excerptLength / 2 - 1;
  const cut = new RegExp(`.{1,${half}}(?:\\s|$)|.{1,${half}}`, 'gsu');
  const passages: string[] = [];
  for (const part of sentencesOf(source.text).flatMap((sentence) =>
    sentence.length > excerptLength ? sentence.match(cut)! : sentence,
  )) {
    const joined = `${passages.at(-1)} ${part.trim()}`;
    if (passages.length > 0 && joined.length <= excerptLength)
      passages[passages.length - 1] = joined;
    else passages.push(part.trim());
  }
  return passages.map((text) => ({ ...source, text }));
}

/**
 * The one place that chooses which of the user's words may leave the device: that year only and
 * nothing sealed. Deleted memories, drafts and friends' memories are never among `memories`.
 */
export function excerptsFor(
  memories: readonly Memory[],
  year: number,
  question = '',
): SourcedExcerpt[] {
  const texts = textsOf(memories, year);
  const best = (items: SourcedExcerpt[]): SourcedExcerpt[] =>
    mostRelevant(question, items)
      .slice(0, RELEVANT_EXCERPTS)
      .map(({ item }) => item);
  const relevant = best(best(texts).flatMap(passagesOf));
  const others = texts.filter(({ id }) => !relevant.some((chosen) => chosen.id === id));
  const voice = spreadOver(others, AI_LIMITS.excerpts - relevant.length).map(
    (text) => passagesOf(text)[0]!,
  );
  return [...relevant, ...voice].sort((a, b) => compareText(a.date, b.date));
}

/** Changes whenever the words of that year do. */
export function sourceHashOf(memories: readonly Memory[], year: number): string {
  const texts = textsOf(memories, year);
  return `${texts.length}-${texts.reduce((hash, { id, date, text }) => checksumOf(text, checksumOf(id + date, hash)), 0).toString(36)}`;
}
