// The notation of the word lists. Commas part phrases, and spaces part a phrase's places:
//   a|b  either word    hike+  any form of the word    @kin  any word of that class
//   a?   may be absent  ~      up to three words       ^ $   the start and the end of a clause
import { breaksClause, numberOf, WordTable } from './WordTable';

const LONGEST_GAP = 3;
const NO_WORDS = new Set<number>();

export interface Notation {
  classes: Record<string, string>;
  formsOf: (word: string) => string[];
}

interface Place {
  /** Which of the notation's marks it has, if any. */
  mark: '' | '?' | '~' | '$';
  words: ReadonlySet<number>;
  /** A bit for each of its words, which rules out most others without a look-up. */
  bits: number;
}

interface Phrase<T> {
  meaning: T;
  opensClause: boolean;
  /** What must follow the word under which it is filed. */
  rest: Place[];
}

export interface Match<T> {
  meaning: T;
  /** The same object wherever the same phrase matches. */
  phrase: object;
  from: number;
  to: number;
}

export const listed = (list: string): string[] => list.split(/[\s,]+/).filter(Boolean);

/** Where the places end if they match from `at`, else -1. */
function endOf(places: Place[], step: number, words: Int32Array, at: number): number {
  if (step === places.length) return at;
  const place = places[step]!;
  const isOver = at >= words.length;
  if (place.mark === '$') return isOver || breaksClause(words[at]!) ? at : -1;
  if (place.mark === '~') {
    for (let next = at; next <= at + LONGEST_GAP && next < words.length; next++) {
      const end = endOf(places, step + 1, words, next);
      if (end >= 0 || breaksClause(words[next]!)) return end;
    }
    return -1;
  }
  const fits = !isOver && place.bits & (1 << words[at]!) && place.words.has(words[at]!);
  const end = fits ? endOf(places, step + 1, words, at + 1) : -1;
  return end < 0 && place.mark === '?' ? endOf(places, step + 1, words, at) : end;
}

/** The phrases that begin with one word. */
interface Shelf<T> {
  all: Phrase<T>[];
  /** Made when first needed: by second word, and those that any word may follow. */
  sorted: { bySecond: Map<number, Phrase<T>[]>; open: Phrase<T>[] } | undefined;
}

/** The words that may come next, or undefined if any may. */
function wordsThatOpen([place, ...rest]: Place[]): ReadonlySet<number> | undefined {
  if (!place || place.mark === '~' || place.mark === '$') return undefined;
  if (!place.mark) return place.words;
  const later = wordsThatOpen(rest);
  return later && new Set([...place.words, ...later]);
}

/** "The" and "my" begin dozens of phrases, of which the next word rules out nearly all. */
function phrasesBefore<T>(shelf: Shelf<T>, second: number): Phrase<T>[] {
  if (!shelf.sorted) {
    const seconds = shelf.all.map(({ rest }) => wordsThatOpen(rest));
    const open = shelf.all.filter((_, at) => !seconds[at]);
    const bySecond = new Map<number, Phrase<T>[]>();
    shelf.all.forEach((phrase, at) =>
      seconds[at]?.forEach((word) => {
        if (!bySecond.has(word)) bySecond.set(word, open.slice());
        bySecond.get(word)!.push(phrase);
      }),
    );
    shelf.sorted = { bySecond, open };
  }
  const { bySecond, open } = shelf.sorted;
  return (bySecond.size > 0 && bySecond.get(second)) || open;
}

/** Finds any number of phrases with one look-up a word. */
export class PhraseBook<T> {
  private readonly byFirstWord = new Map<number, Shelf<T>>();
  private readonly shelves = new WordTable((_, number) => this.byFirstWord.get(number) ?? null);
  private readonly choices = new Map<string, ReadonlySet<number>>();
  /** Every word of every phrase. */
  readonly words = new Set<number>();

  constructor(private readonly notation: Notation) {}

  private wordsFor(choice: string): ReadonlySet<number> {
    const known = this.choices.get(choice);
    if (known) return known;
    const words = new Set<number>();
    for (const one of choice.split('|')) {
      const forms = one.startsWith('@')
        ? this.wordsFor(listed(this.notation.classes[one.slice(1)]!).join('|'))
        : (one.endsWith('+') ? this.notation.formsOf(one.slice(0, -1)) : [one]).map(numberOf);
      for (const form of forms) words.add(form);
    }
    for (const word of words) this.words.add(word);
    this.choices.set(choice, words);
    return words;
  }

  private placeFor(text: string): Place {
    if (text === '~' || text === '$') return { mark: text, words: NO_WORDS, bits: 0 };
    const mark = text.endsWith('?') ? '?' : '';
    const words = this.wordsFor(mark ? text.slice(0, -1) : text);
    let bits = 0;
    for (const word of words) bits |= 1 << word;
    return { mark, words, bits };
  }

  add(list: string | undefined, meaning: T): void {
    for (const text of list?.split(',') ?? []) {
      const opensClause = text.includes('^');
      const [first, ...others] = listed(text.replace('^', ''));
      if (!first) continue;
      const phrase = { meaning, opensClause, rest: others.map((other) => this.placeFor(other)) };
      for (const word of this.wordsFor(first)) {
        const filed = this.byFirstWord.get(word);
        if (filed) filed.all.push(phrase);
        else this.byFirstWord.set(word, { all: [phrase], sorted: undefined });
      }
    }
  }

  findIn(words: Int32Array): Match<T>[] {
    const matches: Match<T>[] = [];
    for (let from = 0; from < words.length; from++) {
      const shelf = this.shelves.get(words[from]!);
      if (!shelf) continue;
      const phrases = phrasesBefore(shelf, from + 1 < words.length ? words[from + 1]! : 0);
      for (let at = 0; at < phrases.length; at++) {
        const phrase = phrases[at]!;
        if (phrase.opensClause && from > 0 && !breaksClause(words[from - 1]!)) continue;
        const to = endOf(phrase.rest, 0, words, from + 1);
        if (to >= 0) matches.push({ meaning: phrase.meaning, phrase, from, to });
      }
    }
    return matches;
  }
}
