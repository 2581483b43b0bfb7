// The notation of the word lists. Commas part phrases, and spaces part a phrase's places:
//   a|b  either word    hike+  any form of the word    @kin  any word of that class
//   a?   may be absent  ~      up to three words       ^ $   the start and the end of a clause
import { breaksClause, numberOf, WordTable } from './WordTable';

const LONGEST_GAP = 3;
/** In phrases on one shelf. */
const CROWDED = 3;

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

const bitOf = (word: number): number => 1 << (word % 30);

/** Where the places end if they match from `at`, else -1. */
function endOf(places: Place[], step: number, words: readonly number[], at: number): number {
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
  const fits = !isOver && place.bits & bitOf(words[at]!) && place.words.has(words[at]!);
  const end = fits ? endOf(places, step + 1, words, at + 1) : -1;
  return end < 0 && place.mark === '?' ? endOf(places, step + 1, words, at) : end;
}

interface Sorted<T> {
  bySecond: Map<number, Phrase<T>[]>;
  /** Those that any word may follow. */
  open: Phrase<T>[];
}

/** The phrases that begin with one word. */
interface Shelf<T> {
  all: Phrase<T>[];
  /** Made when first needed. */
  sorted: Sorted<T> | undefined;
}

/** The words that may come next, or undefined if any may. */
function wordsThatOpen([place, ...rest]: Place[]): ReadonlySet<number> | undefined {
  if (!place || place.mark === '~' || place.mark === '$') return undefined;
  if (!place.mark) return place.words;
  const later = wordsThatOpen(rest);
  return later && new Set([...place.words, ...later]);
}

/** "The" and "my" begin dozens of phrases, of which the next word rules out nearly all. */
function sortedOf<T>(all: Phrase<T>[]): Sorted<T> {
  const seconds = all.map(({ rest }) => wordsThatOpen(rest));
  const open = all.filter((_, at) => !seconds[at]);
  const bySecond = new Map<number, Phrase<T>[]>();
  all.forEach((phrase, at) =>
    seconds[at]?.forEach((word) => {
      if (!bySecond.has(word)) bySecond.set(word, open.slice());
      bySecond.get(word)!.push(phrase);
    }),
  );
  return { bySecond, open };
}

function phrasesBefore<T>(shelf: Shelf<T>, second: number): Phrase<T>[] {
  const { bySecond, open } = (shelf.sorted ??= sortedOf(shelf.all));
  return (bySecond.size > 0 && bySecond.get(second)) || open;
}

/** Finds any number of phrases with one look-up a word. */
export class PhraseBook<T> {
  private readonly shelves = new WordTable<Shelf<T>>();
  private readonly crowded: Shelf<T>[] = [];
  private readonly places = new Map<string, Place>();
  /** Every word of every phrase. */
  readonly words = new Set<number>();

  constructor(private readonly notation: Notation) {}

  private wordsFor(choice: string): number[] {
    if (choice.startsWith('@'))
      return [...this.placeFor(listed(this.notation.classes[choice.slice(1)]!).join('|')).words];
    const forms = choice.endsWith('+') ? this.notation.formsOf(choice.slice(0, -1)) : [choice];
    return forms.map(numberOf);
  }

  private placeFor(text: string): Place {
    let place = this.places.get(text);
    if (place) return place;
    const last = text.at(-1);
    const mark = last === '?' || last === '~' || last === '$' ? last : '';
    const choices = mark ? text.slice(0, -1) : text;
    const words = choices ? choices.split('|').flatMap((one) => this.wordsFor(one)) : [];
    place = { mark, words: new Set(words), bits: 0 };
    for (let at = 0; at < words.length; at++) {
      this.words.add(words[at]!);
      place.bits |= bitOf(words[at]!);
    }
    this.places.set(text, place);
    return place;
  }

  add(list: string | undefined, meaning: T): void {
    for (const text of list?.split(',') ?? []) {
      const rest = (text.match(/[^\s^]+/g) ?? []).map((one) => this.placeFor(one));
      const phrase = { meaning, opensClause: text.includes('^'), rest };
      rest.shift()?.words.forEach((word) => {
        const shelf = this.shelves.get(word);
        if (!shelf) this.shelves.set(word, { all: [phrase], sorted: undefined });
        else if (shelf.all.push(phrase) === CROWDED) this.crowded.push(shelf);
      });
    }
  }

  /** Does in small steps the slow part of what the first searches would. */
  *sortShelves(): Generator<void> {
    while (this.crowded.length > 0) {
      const shelf = this.crowded.pop()!;
      shelf.sorted ??= sortedOf(shelf.all);
      yield;
    }
  }

  findIn(words: readonly number[]): Match<T>[] {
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
