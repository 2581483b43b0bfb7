// Text as the reader sees it: sentences of folded words, emoji and the marks that end a clause.
import { wordsOf } from '../memories';
import type { Memory } from '../records';
import { numbersBetween } from './scan';
import { sentenceEndsIn } from './sentences';
import { spellingOf } from './WordTable';

export class Sentence {
  private spelled: string[] | undefined;

  constructor(
    /** Exactly as it was written. */
    readonly text: string,
    /** Each word's number, for a `WordTable`. */
    readonly numbers: readonly number[],
  ) {}

  /** Empty beyond its ends. */
  wordAt(at: number): string {
    return at >= 0 && at < this.numbers.length ? spellingOf(this.numbers[at]!) : '';
  }

  /** Most sentences are read by their numbers alone. */
  get words(): string[] {
    return (this.spelled ??= this.numbers.map(spellingOf));
  }
}

/** Scripts in which spaces do not set a name apart from what follows it. */
export const UNSPACED = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u2e80-\ud7af]/;

export const numbersIn = (text: string): number[] => numbersBetween(text, 0, text.length);

export const wordsIn = (text: string): string[] => numbersIn(text).map(spellingOf);

export const withoutPossessive = (word: string): string =>
  word.endsWith("'s") ? word.slice(0, -2) : word;

export function parse(whole: string): Sentence[] {
  const sentences: Sentence[] = [];
  let start = 0;
  for (const end of sentenceEndsIn(whole)) {
    const text = whole.slice(start, end).trim();
    if (text) sentences.push(new Sentence(text, numbersBetween(whole, start, end)));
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
  sentences.reduce((sum, { numbers }) => sum + numbers.length, 0);

/** A sentence's words and marks with their capitals and accents. */
export const spelledIn = (text: string): string[] =>
  text.match(/[\p{L}\p{M}\d]+(?:['’]\p{L}+)?|\S/gu) ?? [];
