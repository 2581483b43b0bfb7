// A year holds some 150,000 words, and each is looked up in several lists. Looking it up by a
// number is several times quicker than by its letters.
const MOST_NUMBERED = 1 << 15;
const numbers = new Map<string, number>();
export const numberedWords = [''];

/** Zero once the numbers have run out. */
export function numberOf(word: string): number {
  if (!numbers.has(word) && numberedWords.length < MOST_NUMBERED)
    numbers.set(word, numberedWords.push(word) - 1);
  return numbers.get(word) ?? 0;
}

/** A table that is asked less often than this is not worth its room. */
const WORTH_KEEPING = 2000;

/** Remembers what `lookUp` says of each word. */
export class WordTable<T extends object | string | null> {
  private known: (T | undefined)[] | undefined;
  private asked = 0;

  constructor(private readonly lookUp: (word: string) => T) {}

  get(number: number, word: string): T {
    if (!this.known) {
      if (++this.asked < WORTH_KEEPING) return this.lookUp(word);
      this.known = new Array<T | undefined>(MOST_NUMBERED).fill(undefined);
    }
    let found = this.known[number];
    if (found === undefined) {
      found = this.lookUp(word);
      if (number > 0) this.known[number] = found;
    }
    return found;
  }
}
