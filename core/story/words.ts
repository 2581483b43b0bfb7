// Text as the reader sees it: sentences of folded words, emoji and the marks that end a clause.
import { wordsOf } from '../memories';
import type { Memory } from '../records';
import { fold } from '../search';
import { sentenceEndsIn } from './sentences';
import { numberedWords, numberOf } from './WordTable';

export interface Words {
  words: string[];
  /** Each word's number, for a `WordTable`. */
  numbers: number[];
}

export interface Sentence extends Words {
  /** Exactly as it was written. */
  text: string;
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

function wordsOfPiece(piece: string): Words {
  const words = /^[A-Za-z]+$/.test(piece)
    ? [piece.toLowerCase()]
    : (fold(piece).replace(LONG_HAN_RUN, inPairs).match(WORD) ?? []);
  return { words, numbers: words.map(numberOf) };
}

// A journal says the same few thousand words again and again. Finding them here by two hashes of
// their letters spares cutting out, folding and hashing a new string for each, which was most of the cost.
const SLOTS = 1 << 15;
/** For each slot: the two hashes, and the word's number if the piece is one numbered word. */
const slots = new Int32Array(3 * SLOTS);
const pieces = new Array<Words | undefined>(SLOTS).fill(undefined);

const [SPACE, COMMA, FULL_STOP] = [32, 44, 46];
const COMMA_NUMBER = numberOf(',');

/** Of the whole text, or of a part of it, which is quicker than cutting that out. */
export function numberedWordsIn(text: string, from = 0, to = text.length): Words {
  const words: string[] = [];
  const numbers: number[] = [];
  let start = from;
  let first = 0;
  let second = 0;
  for (let at = from; at <= to; at++) {
    const code = at < to ? text.charCodeAt(at) : SPACE;
    if (code > SPACE && code !== COMMA && code !== FULL_STOP) {
      first = Math.imul(first ^ code, 0x01000193);
      second = (Math.imul(second, 0x2c1b3c6d) + code) | 0;
      continue;
    }
    if (at > start) {
      const slot = (first ^ (first >>> 15)) & (SLOTS - 1);
      if (slots[3 * slot] !== first || slots[3 * slot + 1] !== second || !pieces[slot]) {
        const piece = (pieces[slot] = wordsOfPiece(text.slice(start, at)));
        slots.set([first, second, piece.words.length === 1 ? piece.numbers[0]! : 0], 3 * slot);
      }
      const number = slots[3 * slot + 2]!;
      if (number > 0) {
        words.push(numberedWords[number]!);
        numbers.push(number);
      } else {
        for (const word of pieces[slot]!.words) words.push(word);
        for (const other of pieces[slot]!.numbers) numbers.push(other);
      }
    }
    if (code === COMMA) {
      words.push(',');
      numbers.push(COMMA_NUMBER);
    }
    start = at + 1;
    first = second = 0;
  }
  return { words, numbers };
}

export const wordsIn = (text: string): string[] => numberedWordsIn(text).words;

export const withoutPossessive = (word: string): string =>
  word.endsWith("'s") ? word.slice(0, -2) : word;

export function parse(whole: string): Sentence[] {
  const sentences: Sentence[] = [];
  let start = 0;
  for (const end of sentenceEndsIn(whole)) {
    const text = whole.slice(start, end).trim();
    const { words, numbers } = numberedWordsIn(whole, start, end);
    if (text) sentences.push({ text, words, numbers });
    start = end;
  }
  return sentences;
}

/** The title, then what was written and said. */
export const textOf = (memory: Memory): string =>
  (memory.title ? `${memory.title}\n${wordsOf(memory)}` : wordsOf(memory)).trim();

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
