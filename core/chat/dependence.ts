// Which of the user's words a reply rests on, and whether they are still there.
import type { Excerpt } from '../api/ai';
import { LIMITS } from '../limits';
import type { ChatMessage, Memory } from '../records';
import { fold } from '../search';
import { sentencesOf } from '../story/sentences';
import { textOf } from '../story/words';
import { patternFor, termsOf } from './relevance';

/** A word that more of the excerpts than this use points to none of them. */
const TELLING = { share: 0.1, fewest: 3 };

/** Positions of the excerpts that share a telling word with `text`, which no `known` one has. */
export function excerptsEchoedBy(
  text: string,
  excerpts: readonly Excerpt[],
  known: readonly number[] = [],
): number[] {
  const folded = excerpts.map((excerpt) => fold(excerpt.text));
  const most = Math.max(TELLING.fewest, excerpts.length * TELLING.share);
  return termsOf(text).flatMap((term) => {
    const pattern = patternFor(term);
    const holders = folded.flatMap((words, at) => (pattern.test(words) ? at : []));
    return holders.length > most || holders.some((at) => known.includes(at)) ? [] : holders;
  });
}

/** The sentences that a reply quotes from an excerpt, or else all of them. */
export function sentencesBehind(reply: string, excerpt: string): string[] {
  const sentences = sentencesOf(excerpt);
  const quoted = sentences.filter((sentence) => reply.includes(`“${sentence}”`));
  return quoted.length > 0 ? quoted : sentences;
}

export type Reply = Pick<ChatMessage, 'text' | 'sourceIds' | 'sourceSentences'>;

export function replyRestingOn(
  text: string,
  sources: readonly { memory: Memory; sentence: string }[],
): Reply {
  // A capsule's letter cannot be edited, and is no more copied into backups than it must be.
  const editable = sources.filter(({ memory }) => memory.kind !== 'capsule');
  return {
    text,
    sourceIds: [...new Set(sources.map(({ memory }) => memory.id))],
    sourceSentences: editable.map(({ sentence }) => sentence).slice(0, LIMITS.chatMessage),
  };
}

/** An excerpt's sentences are joined anew, so spaces are not compared. */
const squeezed = (text: string): string => text.replace(/\s+/g, '');

/** Whether the memories still say all that the reply rests on. One that does not list that is judged by its quotations. */
export function isStillSaid(
  { text, sourceSentences }: ChatMessage,
  sources: readonly Memory[],
): boolean {
  const sentences =
    sourceSentences ?? Array.from(text.matchAll(/I wrote: “(.*)”$/gm), (match) => match[1]!);
  const texts = sources.map((memory) => squeezed(textOf(memory)));
  return sentences
    .map(squeezed)
    .every((sentence) => texts.some((words) => words.includes(sentence)));
}
