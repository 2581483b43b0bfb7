// Text as the reader sees it: sentences of folded words, emoji and the marks that end a clause.
import { wordsOf } from '../memories';
import type { Memory } from '../records';
import { fold } from '../search';
import { sentencesOf } from './sentences';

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

export const isClauseBreak = (word: string): boolean =>
  word.length === 1 && ',;:()?–—'.includes(word);

/** Without spaces to go by, pairs of characters stand in for words. */
const inPairs = (run: string): string =>
  Array.from({ length: run.length - 1 }, (_, at) => run.slice(at, at + 2)).join(' ');

const wordsOfPiece = (piece: string): string[] =>
  fold(piece).replace(LONG_HAN_RUN, inPairs).match(WORD) ?? [];

// A journal says the same few thousand words again and again. Finding them here by a hash of their
// letters spares cutting out, folding and hashing a new string for each, which was most of the cost.
const SLOTS = 1 << 15;
const LONGEST_KEPT = 24;
const metBefore = new Array<{ piece: string; words: string[] } | undefined>(SLOTS);

function wordsBetween(text: string, start: number, end: number, hash: number): string[] {
  const slot = (hash ^ (hash >>> 15)) & (SLOTS - 1);
  const met = metBefore[slot];
  if (met?.piece.length === end - start) {
    let same = 0;
    while (start + same < end && met.piece.charCodeAt(same) === text.charCodeAt(start + same))
      same++;
    if (start + same === end) return met.words;
  }
  const piece = text.slice(start, end);
  const words = wordsOfPiece(piece);
  if (piece.length <= LONGEST_KEPT) metBefore[slot] = { piece, words };
  return words;
}

const [SPACE, COMMA, FULL_STOP] = [32, 44, 46];

export function wordsIn(text: string): string[] {
  const words: string[] = [];
  let [start, hash] = [0, 0];
  for (let at = 0; at <= text.length; at++) {
    const code = at < text.length ? text.charCodeAt(at) : SPACE;
    if (code > SPACE && code !== COMMA && code !== FULL_STOP) {
      hash = Math.imul(hash ^ code, 0x01000193);
      continue;
    }
    if (at > start) {
      const found = wordsBetween(text, start, at, hash);
      for (let step = 0; step < found.length; step++) words.push(found[step]!);
    }
    if (code === COMMA) words.push(',');
    start = at + 1;
    hash = 0;
  }
  return words;
}

export const withoutPossessive = (word: string): string =>
  word.endsWith("'s") ? word.slice(0, -2) : word;

export const parse = (text: string): Sentence[] =>
  sentencesOf(text).map((sentence) => ({ text: sentence, words: wordsIn(sentence) }));

/** The title, then what was written and said. */
export const textOf = (memory: Memory): string => `${memory.title}\n${wordsOf(memory)}`.trim();

/** Not a number, a mark or an emoji. */
export const isPlainWord = (word: string): boolean =>
  word >= 'a' && !(word >= '\u2000' && word < '\u3040') && word < '\ud800';

export const HAS_EMOJI = /[\u2600-\u27bf\u2b50\ud83c-\ud83e]/;

/** In characters. A longer sentence is quoted only where no shorter one will do. */
export const EASY_LENGTH = 220;

/** In words. Beyond this, what a memory mentions is less and less what it is about. */
export const ONE_SUBJECT = 100;

export const lengthOf = (sentences: readonly Sentence[]): number =>
  sentences.reduce((sum, { words }) => sum + words.length, 0);

/** A sentence's words and marks with their capitals and accents. */
export const spelledIn = (text: string): string[] =>
  text.match(/[\p{L}\p{M}\d]+(?:['’]\p{L}+)?|[^\s\p{L}]/gu) ?? [];
