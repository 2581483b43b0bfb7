// A year holds some 150,000 words, and each is looked up in several lists. Looking it up by a
// number is several times quicker than by its letters.
export const CLAUSE_BREAKS = [...',;:()?–—'];
const spellings = ['', ...CLAUSE_BREAKS];
const numbers = new Map(spellings.map((word, number) => [word, number]));

export function numberOf(word: string): number {
  let number = numbers.get(word);
  if (number === undefined) numbers.set(word, (number = spellings.push(word) - 1));
  return number;
}

export const spellingOf = (number: number): string => spellings[number]!;

export const breaksClause = (number: number): boolean => number <= CLAUSE_BREAKS.length;

/** A map from words by their numbers, which is quicker to read than a `Map`. */
export class WordTable<T> {
  private readonly values: (T | undefined)[] = [undefined];

  get(number: number): T | undefined {
    return number < this.values.length ? this.values[number] : undefined;
  }

  /** The first place from `at` on whose word it has, or else the end. */
  nextIn(numbers: readonly number[], at: number): number {
    while (at < numbers.length && this.get(numbers[at]!) === undefined) at++;
    return at;
  }

  set(number: number, value: T): T {
    while (this.values.length < number) this.values.push(undefined);
    return (this.values[number] = value);
  }
}
