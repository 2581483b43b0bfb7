// A reply depends only on the excerpts that it drew on, so that deleting another memory leaves it be.
import type { AiAnswer, ChatRequest, Excerpt } from '@core/api/ai';
import { excerptsEchoedBy } from '@core/chat/dependence';
import { compareText } from '@core/memories';
import { Refusal } from '../http/Refusal';

const CITATIONS = /(?:^|\s)[*_[(]*Used:[*_\s]*(none|[\d,&\s]*(?:and \d+)?)[*_\]).\s]*$/i;

/** Excerpts arrive best first, and a model reads them best in date order. */
export function numbered<Request extends { excerpts: Excerpt[] }>(request: Request): Request {
  const excerpts = request.excerpts.map((excerpt, at) => ({ n: at + 1, ...excerpt }));
  return { ...request, excerpts: excerpts.sort((a, b) => compareText(a.date, b.date)) };
}

/** A model may forget an excerpt or the whole line, so shared words count as well. */
export function withSources(reply: string, { message, excerpts }: ChatRequest): AiAnswer {
  const line = CITATIONS.exec(reply);
  const text = reply.slice(0, line?.index).trim();
  if (!text) throw new Refusal(502, 'ai-failed', 'The model gave no usable reply.');
  const cited = (line?.[1]!.match(/\d+/g) ?? [])
    .map((n) => Number(n) - 1)
    .filter((at) => excerpts[at]);
  const used = [...cited, ...excerptsEchoedBy(line ? text : `${text} ${message}`, excerpts, cited)];
  // With nothing to go by, it is taken to rest on the best excerpt.
  return { text, used: used.length > 0 || line ? [...new Set(used)].sort((a, b) => a - b) : [0] };
}
