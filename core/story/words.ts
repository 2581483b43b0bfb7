// Text as the reader sees it: sentences of folded words, emoji and the marks that end a clause.
import { wordsOf } from '../memories';
import type { Memory } from '../records';
import { fold } from '../search';
import { sentenceEndsIn } from './sentences';
import { numberOf, spellingOf } from './WordTable';

export class Sentence {
  private spelled: string[] | undefined;

  constructor(
    /** Exactly as it was written. */
    readonly text: string,
    /** Each word's number, for a `WordTable`. */
    readonly numbers: Int32Array,
  ) {}

  /** Most sentences are read by their numbers alone. */
  get words(): string[] {
    return (this.spelled ??= spellingsOf(this.numbers));
  }
}

function spellingsOf(numbers: Int32Array): string[] {
  const words: string[] = [];
  for (let at = 0; at < numbers.length; at++) words.push(spellingOf(numbers[at]!));
  return words;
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

/** Without spaces to go by, pairs of characters stand in for words. */
const inPairs = (run: string): string =>
  Array.from({ length: run.length - 1 }, (_, at) => run.slice(at, at + 2)).join(' ');

const numbersOfPiece = (piece: string): number[] =>
  /^[A-Za-z]+$/.test(piece)
    ? [numberOf(piece.toLowerCase())]
    : (fold(piece).replace(LONG_HAN_RUN, inPairs).match(WORD) ?? []).map(numberOf);

// A journal says the same few thousand words again and again. Finding them here by two hashes of
// their letters spares cutting out, folding and hashing a new string for each, which was most of the cost.
const SLOTS = 1 << 16;
/** For each slot: the two hashes, and the word's number if the piece is one word. */
const slots = new Int32Array(3 * (SLOTS + 1));
/** The words of a piece that is not. */
const compounds = new Map<number, number[]>();

function fillSlot(slot: number, first: number, second: number, piece: string): void {
  const numbers = numbersOfPiece(piece);
  slots[slot] = first;
  slots[slot + 1] = second;
  slots[slot + 2] = numbers.length === 1 ? numbers[0]! : 0;
  if (numbers.length !== 1) compounds.set(slot, numbers);
}

const [SPACE, COMMA, FULL_STOP] = [32, 44, 46];
const COMMA_NUMBER = numberOf(',');
/** Where words are gathered. Folding can make several words of one character, so it may have to grow. */
let gathered = new Int32Array(1 << 12);

function makeRoom(length: number): void {
  if (length <= gathered.length) return;
  const before = gathered;
  gathered = new Int32Array(2 * length);
  gathered.set(before);
}

/** Adds the words of a part of the text after the first `count`, and returns the new count. */
function gather(text: string, from: number, to: number, count: number): number {
  makeRoom(count + to - from);
  for (let at = from; at < to; at++) {
    const start = at;
    let first = 0;
    let second = 1;
    let code = 0;
    for (; at < to; at++) {
      code = text.charCodeAt(at);
      if (code <= FULL_STOP && (code <= SPACE || code === COMMA || code === FULL_STOP)) break;
      first = Math.imul(first ^ code, 0x01000193);
      second = (Math.imul(second, 0x2c1b3c6d) + code) | 0;
    }
    if (at > start) {
      let slot = 3 * ((first ^ (first >>> 15)) & (SLOTS - 1));
      // A piece may lie in the next slot instead, so that two common ones need not take turns.
      if (slots[slot + 1] !== second && slots[slot + 1] !== 0) slot += 3;
      if (slots[slot] !== first || slots[slot + 1] !== second)
        fillSlot(slot, first, second, text.slice(start, at));
      const number = slots[slot + 2]!;
      if (number > 0) gathered[count++] = number;
      else count = gatherAll(compounds.get(slot)!, count, to - at);
    }
    if (code === COMMA) gathered[count++] = COMMA_NUMBER;
  }
  return count;
}

function gatherAll(numbers: number[], count: number, toCome: number): number {
  makeRoom(count + numbers.length + toCome);
  for (const number of numbers) gathered[count++] = number;
  return count;
}

export function numbersIn(text: string): Int32Array {
  const count = gather(text, 0, text.length, 0);
  return gathered.slice(0, count);
}

export const wordsIn = (text: string): string[] => spellingsOf(numbersIn(text));

export const withoutPossessive = (word: string): string =>
  word.endsWith("'s") ? word.slice(0, -2) : word;

export function parse(whole: string): Sentence[] {
  const ends = sentenceEndsIn(whole);
  let count = 0;
  const counts = ends.map((end, at) => (count = gather(whole, at && ends[at - 1]!, end, count)));
  const numbers = gathered.slice(0, count);
  const sentences: Sentence[] = [];
  ends.forEach((end, at) => {
    const text = whole.slice(at && ends[at - 1]!, end).trim();
    if (text)
      sentences.push(new Sentence(text, numbers.subarray(at && counts[at - 1]!, counts[at])));
  });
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
  sentences.reduce((sum, { numbers }) => sum + numbers.length, 0);

/** A sentence's words and marks with their capitals and accents. */
export const spelledIn = (text: string): string[] =>
  text.match(/[\p{L}\p{M}\d]+(?:['’]\p{L}+)?|[^\s\p{L}]/gu) ?? [];
