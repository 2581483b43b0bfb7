// Text as the reader sees it: sentences of folded words, emoji and the marks that end a clause.
import { wordsOf } from '../memories';
import type { Memory } from '../records';
import { fold } from '../search';
import { sentencesOf } from '../recap/sentences';

export interface Sentence {
  /** Exactly as it was written. */
  text: string;
  words: string[];
}

const LETTER = 'a-z0-9\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u0963\\u0966-\\u1fff\\uac00-\\ud7af';
const HAN = '\\u3400-\\u9fff';
const WORD = new RegExp(
  [
    `[${LETTER}]+(?:'[${LETTER}]+)?`,
    '[,;:()?\\u2013\\u2014]',
    `[${HAN}]+|[\\u3041-\\u309f]+|[\\u30a1-\\u30fa\\u30fc]+`,
    '[\\u2600-\\u27bf\\u2b50]|[\\ud83c-\\ud83e][\\udc00-\\udfff]',
  ].join('|'),
  'g',
);
const LONG_HAN_RUN = new RegExp(`[${HAN}]{3,}`, 'g');

/** Scripts in which spaces do not set a name apart from what follows it. */
export const UNSPACED = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u2e80-\ud7af]/;

export const isClauseBreak = (word: string): boolean => ',;:()?–—'.includes(word);

/** Without spaces to go by, pairs of characters stand in for words. */
const inPairs = (run: string): string =>
  Array.from({ length: run.length - 1 }, (_, at) => run.slice(at, at + 2)).join(' ');

export const wordsIn = (text: string): string[] =>
  fold(text).replace(LONG_HAN_RUN, inPairs).match(WORD) ?? [];

export const withoutPossessive = (word: string): string =>
  word.endsWith("'s") ? word.slice(0, -2) : word;

export const parse = (text: string): Sentence[] =>
  sentencesOf(text).map((sentence) => ({ text: sentence, words: wordsIn(sentence) }));

/** The title, then what was written and said. */
export const textOf = (memory: Memory): string => `${memory.title}\n${wordsOf(memory)}`.trim();
