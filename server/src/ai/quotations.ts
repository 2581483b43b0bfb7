import { DateTime } from 'luxon';
import type { AiAnswer, ChatRequest } from '@core/api/ai';
import { mostRelevant } from '@core/chat/relevance';
import { sentencesOf } from '@core/story/sentences';

const MOST_QUOTATIONS = 3;
/** A sentence far less relevant than the best one is a coincidence, not an answer. */
const SHARE_OF_BEST = 0.5;

/** With no model, the past self answers only in its own dated words. */
export function answerByQuoting({ message, excerpts }: ChatRequest): AiAnswer {
  const sentences = excerpts.flatMap(({ date, text, question }, from) =>
    sentencesOf(text).map((sentence, at) => ({
      date,
      text: sentence,
      from,
      ...(at === 0 && { question }),
    })),
  );
  const ranked = mostRelevant(message, sentences).slice(0, MOST_QUOTATIONS);
  const chosen = ranked
    .filter(({ score }) => score >= ranked[0]!.score * SHARE_OF_BEST)
    .map(({ item }) => item);
  const quotations = chosen.map(
    ({ date, text }) =>
      `On ${DateTime.fromISO(date, { zone: 'utc', locale: 'en-US' }).toFormat('LLLL d')} I wrote: “${text}”`,
  );
  return {
    text: quotations.join('\n\n') || "I didn't write about that.",
    used: [...new Set(chosen.map(({ from }) => from))],
  };
}
