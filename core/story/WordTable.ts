// A year holds some 150,000 words, and each is looked up in several lists. Looking it up by a
// number is several times quicker than by its letters.
const CLAUSE_BREAKS = [...',;:()?–—'];
const spellings = ['', ...CLAUSE_BREAKS];
const numbers = new Map(spellings.map((word, number) => [word, number]));

export function numberOf(word: string): number {
  let number = numbers.get(word);
  if (number === undefined) numbers.set(word, (number = spellings.push(word) - 1));
  return number;
}

export const spellingOf = (number: number): string => spellings[number]!;

export const breaksClause = (number: number): boolean => number <= CLAUSE_BREAKS.length;

/** Remembers what `lookUp` says of each word. */
export class WordTable<T extends object | string | number | null> {
  private readonly known: (T | undefined)[] = [];

  constructor(private readonly lookUp: (word: string, number: number) => T) {}

  get(number: number): T {
    const found = number < this.known.length ? this.known[number] : undefined;
    return found === undefined ? this.learn(number) : found;
  }

  private learn(number: number): T {
    while (this.known.length < spellings.length) this.known.push(undefined);
    return (this.known[number] = this.lookUp(spellingOf(number), number));
  }
}
