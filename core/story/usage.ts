// Which words each memory uses, for what is rare in a journal and what fills a stretch of it.
import { articles, commonWords, grammarWords, owningWords } from './lexicon';
import { isPlainWord, withoutPossessive, type Sentence } from './words';
import { numberOf, spellingOf, WordTable } from './WordTable';

/** A word that one memory keeps coming back to counts for more, but not for every time. */
const MOST_TIMES = 4;
export const capped = (times: number): number => Math.min(times, MOST_TIMES);

export interface Word {
  text: string;
  /** The places, among the year's memories, of those that use it. */
  at: number[];
  /** How often each of those does. */
  times: number[];
  /** How often it follows "the", which marks a thing and not a person or a deed, or "my". */
  asThing: number;
  asOwned: number;
  /** Its capped uses in other years. */
  usesElsewhere: number;
}

interface Tally extends Omit<Word, 'at' | 'times'> {
  /** How many memories use it, this year and in others. */
  memories: number;
  memoriesElsewhere: number;
  /** Its uses in the memory that is being counted. */
  uses: number;
  rarity: number;
  recurring: Word | null;
}

/** Two letters are too few, but one character is a word in Chinese. Hiragana is mostly grammar. */
export const isAboutSomething = (word: string): boolean =>
  isPlainWord(word) && (word.length > 2 || word >= '\u30a1') && !grammarWords().has(word);

/** Rarity is kept in these parts, since whole numbers need no memory. */
const RARITY_PARTS = 2 ** 16;

const tallyOf = (text: string): Tally => ({
  text,
  asThing: 0,
  asOwned: 0,
  usesElsewhere: 0,
  memories: 0,
  memoriesElsewhere: 0,
  uses: 0,
  rarity: -1,
  recurring: null,
});

/** Stand for the small words, which are not counted. */
const [NO_SUBJECT, ARTICLE, OWNING] = [tallyOf(''), tallyOf(''), tallyOf('')];

export class Usage {
  private readonly all: Tally[] = [];
  private readonly tallies = new WordTable<Tally>();
  /** The distinct words of each of the year's memories, and how often it uses each. */
  readonly byMemory: { used: Tally[]; times: number[] }[] = [];
  /** The memories of other years, and the sum of their distinct words. */
  readonly elsewhere = { memories: 0, size: 0 };

  /** Whether its language is one in which "the" marks things. */
  get marksThings(): boolean {
    return this.all.filter(({ asThing }) => asThing > 0).length > this.all.length / 50;
  }

  /** A possessive is counted under its word. */
  private firstTally(number: number): Tally {
    const form = spellingOf(number);
    if (isAboutSomething(form) && !form.endsWith("'s")) {
      this.all.push(tallyOf(form));
      return this.all.at(-1)!;
    }
    if (owningWords().has(form)) return OWNING;
    if (articles().has(form)) return ARTICLE;
    return form.endsWith("'s") ? this.tallyFor(numberOf(withoutPossessive(form))) : NO_SUBJECT;
  }

  private tallyFor(number: number): Tally {
    return this.tallies.get(number) ?? this.tallies.set(number, this.firstTally(number));
  }

  /** Adds to `used` the words that the memory has not used before. */
  private count(numbers: readonly number[], marks: number, used: Tally[]): void {
    let before = NO_SUBJECT;
    for (let at = 0; at < numbers.length; at++) {
      const tally = this.tallyFor(numbers[at]!);
      if (tally.text !== '') {
        if (tally.uses++ === 0) used.push(tally);
        if (before === ARTICLE) tally.asThing += marks;
        else if (before === OWNING) tally.asOwned += marks;
      }
      before = tally;
    }
  }

  /** In date order. */
  add(sentences: readonly Sentence[]): void {
    const used: Tally[] = [];
    for (const { numbers } of sentences) this.count(numbers, 1, used);
    const times = used.map((tally) => {
      const { uses } = tally;
      tally.memories++;
      tally.uses = 0;
      return uses;
    });
    this.byMemory.push({ used, times });
  }

  addElsewhere(numbers: readonly number[]): void {
    const used: Tally[] = [];
    this.count(numbers, 0, used);
    for (const tally of used) {
      tally.memoriesElsewhere++;
      tally.usesElsewhere += capped(tally.uses);
      tally.uses = 0;
    }
    this.elsewhere.memories++;
    this.elsewhere.size += used.length;
  }

  /** The words that at least this many of the year's memories use. Ask once all are added. */
  wordsIn(fewest: number): Word[] {
    const words: Word[] = [];
    for (const tally of this.all) {
      if (tally.memories < fewest) continue;
      const { text, asThing, asOwned, usesElsewhere } = tally;
      words.push((tally.recurring = { text, asThing, asOwned, usesElsewhere, at: [], times: [] }));
    }
    this.byMemory.forEach(({ used, times }, place) => {
      for (let at = 0; at < used.length; at++) {
        used[at]!.recurring?.at.push(place);
        used[at]!.recurring?.times.push(times[at]!);
      }
    });
    return words;
  }

  /** From 0 for a memory whose words the journal uses daily, to 1 where it uses them nowhere else. */
  rarityOf(place: number): number {
    const { used } = this.byMemory[place]!;
    const sum = used.reduce((all, one) => all + (one.rarity < 0 ? this.judge(one) : one.rarity), 0);
    return sum / RARITY_PARTS / (used.length + 1);
  }

  private judge(tally: Tally): number {
    const scale = Math.log(this.byMemory.length + this.elsewhere.memories + 1);
    const rarity = 1 - Math.log(tally.memories + tally.memoriesElsewhere) / scale;
    const everyday = commonWords().has(tally.text) ? 0.5 : 1;
    return (tally.rarity = Math.round(rarity * rarity * everyday * RARITY_PARTS));
  }
}
