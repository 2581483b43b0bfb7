// Which words each memory uses, for what is rare in a journal and what fills a stretch of it.
import { articles, commonWords, grammarWords, owningWords } from './lexicon';
import { isPlainWord, withoutPossessive, type Sentence, type Words } from './words';
import { WordTable } from './WordTable';

/** A word that one memory keeps coming back to counts for more, but not for every time. */
const MOST_TIMES = 4;
export const capped = (times: number): number => Math.min(times, MOST_TIMES);

type Opener = 'article' | 'owning';

export interface Word {
  text: string;
  /** The places, among the year's memories, of those that use it. */
  at: number[];
  /** How often each of those does. */
  times: number[];
  /** How often it follows "the", which marks a thing and not a person or a deed, or "my". */
  asThing: number;
  asOwned: number;
  /** In other years: the memories that use it, and its capped uses. */
  memoriesElsewhere: number;
  usesElsewhere: number;
}

/** Two letters are too few, but one character is a word in Chinese. Hiragana is mostly grammar. */
export const isAboutSomething = (word: string): boolean =>
  isPlainWord(word) && (word.length > 2 || word >= '\u30a1') && !grammarWords().has(word);

export class Usage {
  /** A possessive shares its word's record. */
  private readonly known = new Map<string, Word | Opener | null>([
    ...[...articles()].map((word) => [word, 'article'] as const),
    ...[...owningWords()].map((word) => [word, 'owning'] as const),
  ]);
  private readonly table = new WordTable((form) => this.lookUp(form));
  readonly words: Word[] = [];
  /** The distinct words of each of the year's memories. */
  readonly byMemory: Word[][] = [];
  /** The memories of other years, and the sum of their distinct words. */
  readonly elsewhere = { memories: 0, size: 0 };

  /** Whether its language is one in which "the" marks things. */
  get marksThings(): boolean {
    return this.words.filter(({ asThing }) => asThing > 0).length > this.words.length / 50;
  }

  private lookUp(form: string): Word | Opener | null {
    let word = this.known.get(form);
    if (word !== undefined) return word;
    const text = withoutPossessive(form);
    if (text !== form) word = this.lookUp(text);
    else if (!isAboutSomething(text)) word = null;
    else {
      word = {
        text,
        at: [],
        times: [],
        asThing: 0,
        asOwned: 0,
        memoriesElsewhere: 0,
        usesElsewhere: 0,
      };
      this.words.push(word);
    }
    this.known.set(form, word);
    return word;
  }

  /** In date order. */
  add(sentences: readonly Sentence[]): void {
    const place = this.byMemory.length;
    const used: Word[] = [];
    let before: Word | Opener | null = null;
    for (const { words, numbers } of sentences) {
      for (let step = 0; step < words.length; step++) {
        const word = this.table.get(numbers[step]!, words[step]!);
        if (word && typeof word === 'object') {
          const last = word.at.length - 1;
          if (before === 'article') word.asThing++;
          else if (before === 'owning') word.asOwned++;
          if (last >= 0 && word.at[last] === place) word.times[last]!++;
          else {
            word.at.push(place);
            word.times.push(1);
            used.push(word);
          }
        }
        before = word;
      }
    }
    this.byMemory.push(used);
  }

  addElsewhere({ words, numbers }: Words): void {
    const times = new Map<Word, number>();
    for (let step = 0; step < words.length; step++) {
      const word = this.table.get(numbers[step]!, words[step]!);
      if (word && typeof word === 'object') times.set(word, (times.get(word) ?? 0) + 1);
    }
    times.forEach((count, word) => {
      word.memoriesElsewhere++;
      word.usesElsewhere += capped(count);
    });
    this.elsewhere.memories++;
    this.elsewhere.size += times.size;
  }

  /** From 0 for a memory whose words the journal uses daily, to 1 where it uses them nowhere else. */
  rarityOf(place: number): number {
    const words = this.byMemory[place]!;
    const scale = Math.log(this.byMemory.length + this.elsewhere.memories + 1);
    const common = commonWords();
    let sum = 0;
    for (const { text, at, memoriesElsewhere } of words) {
      const rarity = 1 - Math.log(at.length + memoriesElsewhere) / scale;
      sum += rarity * rarity * (common.has(text) ? 0.5 : 1);
    }
    return sum / (words.length + 1);
  }
}
