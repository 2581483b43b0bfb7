import { AI_LIMITS, type Excerpt } from '../api/ai';
import { checksumOf } from '../checksum';
import type { Recap } from '../recap/recap';
import { sentencesOf } from '../story/sentences';
import type { ToldMemory } from '../story/story';
import { weightiest } from '../story/weight';
import { textOf } from '../story/words';
import { answerTo, sourceOf } from './answer';
import { intentOf } from './intent';
import { mostRelevant } from './relevance';

export type SourcedExcerpt = Excerpt & { id: string };

/** The rest of the budget goes to the year's weightiest memories. */
const RELEVANT_EXCERPTS = 24;

const wholeOf = ({ memory }: ToldMemory): SourcedExcerpt => ({
  id: memory.id,
  date: memory.date,
  text: textOf(memory),
  ...(memory.question && { question: memory.question }),
});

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

function passageHolding({
  told,
  sentence,
}: {
  told: ToldMemory;
  sentence: string;
}): SourcedExcerpt {
  const passages = passagesOf(wholeOf(told));
  const opening = sentence.slice(0, AI_LIMITS.excerptLength / 10);
  return passages.find(({ text }) => text.includes(opening)) ?? passages[0]!;
}

/**
 * The one place that chooses which of the user's words may leave the device, best first. A recap
 * holds one year alone, and nothing that is sealed, deleted, left out, drafted or a friend's.
 */
export function excerptsFor(recap: Recap, message = ''): SourcedExcerpt[] {
  const worded = recap.memories
    .filter(({ memory }) => textOf(memory))
    .sort((a, b) => b.weight - a.weight);
  const intent = message ? intentOf(message, recap) : null;
  const best = (items: SourcedExcerpt[]): SourcedExcerpt[] =>
    mostRelevant(message, items)
      .slice(0, RELEVANT_EXCERPTS)
      .map(({ item }) => item);
  const chosen = [
    ...(intent ? answerTo(intent, recap) : []).flatMap(sourceOf).map(passageHolding),
    ...best(best(worded.map(wholeOf)).flatMap(passagesOf)),
    ...weightiest(worded, AI_LIMITS.excerpts).map((told) =>
      passageHolding({ told, sentence: told.sentence }),
    ),
  ];
  const distinct = new Map(chosen.map((excerpt) => [excerpt.id + excerpt.text, excerpt]));
  return [...distinct.values()].slice(0, AI_LIMITS.excerpts);
}

/** Changes whenever the words that may be told of a year do. */
export function sourceHashOf(told: readonly ToldMemory[]): string {
  const texts = told.map(wholeOf).filter(({ text }) => text);
  return `${texts.length}-${texts.reduce((hash, { id, date, text }) => checksumOf(text, checksumOf(id + date, hash)), 0).toString(36)}`;
}
