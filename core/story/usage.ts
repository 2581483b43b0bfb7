// Which words each memory uses, for what is rare in a journal and what fills a stretch of it.
import { articles, commonWords, grammarWords, owningWords } from './lexicon';
import { isPlainWord, withoutPossessive, type Sentence } from './words';
import { numberOf, WordTable } from './WordTable';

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

/** A fraction, so that an engine stores the field as one from the start. */
const UNJUDGED = -0.5;
const [NO_SUBJECT, ARTICLE, OWNING] = [0, -1, -2];

/** The number of the word under which a form is counted, or else what kind of small word it is. */
const subjects: WordTable<number> = new WordTable((form, number) => {
  if (owningWords().has(form)) return OWNING;
  if (articles().has(form)) return ARTICLE;
  const word = withoutPossessive(form);
  if (word !== form) return subjects.get(numberOf(word));
  return isAboutSomething(word) ? number : NO_SUBJECT;
});

export class Usage {
  private readonly all: Tally[] = [];
  private readonly tallies = new WordTable((text): Tally => {
    const tally = {
      text,
      asThing: 0,
      asOwned: 0,
      usesElsewhere: 0,
      memories: 0,
      memoriesElsewhere: 0,
      uses: 0,
      rarity: UNJUDGED,
      recurring: null,
    };
    this.all.push(tally);
    return tally;
  });
  /** The distinct words of each of the year's memories, and how often it uses each. */
  readonly byMemory: { used: Tally[]; times: number[] }[] = [];
  /** The memories of other years, and the sum of their distinct words. */
  readonly elsewhere = { memories: 0, size: 0 };

  /** Whether its language is one in which "the" marks things. */
  get marksThings(): boolean {
    return this.all.filter(({ asThing }) => asThing > 0).length > this.all.length / 50;
  }

  private count(parts: readonly Pick<Sentence, 'numbers'>[], marks: number): Tally[] {
    const used: Tally[] = [];
    let before = NO_SUBJECT;
    for (const { numbers } of parts) {
      for (let at = 0; at < numbers.length; at++) {
        const subject = subjects.get(numbers[at]!);
        if (subject > NO_SUBJECT) {
          const tally = this.tallies.get(subject);
          if (tally.uses++ === 0) used.push(tally);
          if (before === ARTICLE) tally.asThing += marks;
          else if (before === OWNING) tally.asOwned += marks;
        }
        before = subject;
      }
    }
    return used;
  }

  /** In date order. */
  add(sentences: readonly Sentence[]): void {
    const used = this.count(sentences, 1);
    const times = used.map((tally) => {
      const { uses } = tally;
      tally.memories++;
      tally.uses = 0;
      return uses;
    });
    this.byMemory.push({ used, times });
  }

  addElsewhere(numbers: Int32Array): void {
    const used = this.count([{ numbers }], 0);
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
    let sum = 0;
    for (const tally of used) sum += tally.rarity === UNJUDGED ? this.judge(tally) : tally.rarity;
    return sum / (used.length + 1);
  }

  private judge(tally: Tally): number {
    const scale = Math.log(this.byMemory.length + this.elsewhere.memories + 1);
    const rarity = 1 - Math.log(tally.memories + tally.memoriesElsewhere) / scale;
    return (tally.rarity = rarity * rarity * (commonWords().has(tally.text) ? 0.5 : 1));
  }
}
