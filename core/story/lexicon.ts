// The word lists, made ready to search ahead of time, or else when the first memory is read.
import { allAtOnce } from '../allAtOnce';
import { EMOJI } from './languages/emoji';
import { ENGLISH } from './languages/english';
import type { Cues, Language, MotifCues } from './languages/language';
import { TURNING_POINTS } from './languages/turningPoints';
import { listed, PhraseBook } from './phrases';
import { MOTIFS, type Motif } from './vocabulary';
import { isPlainWord, type Sentence } from './words';
import { numberOf, spellingOf, WordTable } from './WordTable';

export const LANGUAGES: Language[] = [ENGLISH];

const KINDS = [
  ...['grave', 'sad', 'low', 'glad', 'pleasant', 'tears', 'milestone'],
  ...['idiom', 'denial', 'undoing', 'wish', 'otherTime'],
] as const;
const STRENGTHS = ['event', 'sure', 'hint'] as const;
const WORDS_SAMPLED = 24;

export type Cue =
  { kind: (typeof KINDS)[number]; motif?: undefined } | { kind: keyof MotifCues; motif: Motif };

export interface Lexicon {
  book: PhraseBook<Cue>;
  turns: ReadonlySet<number>;
  /** How much of the text is in this language. Over 0.5 is enough to go by. */
  shareOf: (sentences: readonly Sentence[]) => number;
}

const books = new Map<Cues, { book: PhraseBook<Cue>; unfiled: [string | undefined, Cue][] }>();

/** Files a language's lists one at a time, from wherever an earlier caller left off. */
function* filing(cues: Cues): Generator<void, PhraseBook<Cue>> {
  if (!books.has(cues)) {
    const lists: [string | undefined, Cue][] = KINDS.map((kind) => [
      cues[kind],
      { kind, motif: undefined },
    ]);
    for (const motif of MOTIFS)
      for (const kind of STRENGTHS) lists.push([cues.motifs[motif]?.[kind], { kind, motif }]);
    books.set(cues, { book: new PhraseBook<Cue>(cues), unfiled: lists });
  }
  const { book, unfiled } = books.get(cues)!;
  while (unfiled.length > 0) {
    book.add(...unfiled.shift()!);
    yield;
  }
  return book;
}

const bookOf = (cues: Cues): PhraseBook<Cue> => allAtOnce(filing(cues));

/** For a caller that cannot spare the time for all of the lists at once. */
export function* prepareLexicons(): Generator<void> {
  for (const language of LANGUAGES) yield* filing(language);
  for (const words of [lexicons, commonWords, grammarWords, kinWords]) {
    words();
    yield;
  }
  for (const { book } of lexicons()) yield* book.sortShelves();
}

const commonWordsOf = ({ common, formsOf }: Language): string[] => listed(common).flatMap(formsOf);

function lexiconOf(language: Language): Lexicon {
  const book = bookOf(language);
  const common = new Set(commonWordsOf(language));
  const [grammar, shared] = [new Set(listed(language.grammar)), new Set(listed(language.shared))];
  const evidence = new WordTable<number | null>();

  /** Null for a number or a mark. */
  function evidenceOf(word: string, number: number): number | null {
    if (!isPlainWord(word)) return null;
    if (shared.has(word)) return 0.6;
    if (grammar.has(word)) return 1.5;
    if (common.has(word) || book.words.has(number)) return 1;
    return language.spelling.test(word) ? 0.8 : 0;
  }

  function shareOf(sentences: readonly Sentence[]): number {
    let sum = 0;
    let count = 0;
    for (const { text, numbers } of sentences) {
      for (let at = 0; at < numbers.length; at++) {
        const number = numbers[at]!;
        const word = spellingOf(number);
        const known = evidence.get(number) ?? evidence.set(number, evidenceOf(word, number));
        if (known === null) continue;
        // A name belongs to no language, and a sentence may open with one.
        const isName = !known && at > 0 && /^[a-z]/.test(word) && !text.includes(word);
        sum += known;
        count += isName ? 0.3 : !known && at === 0 ? 0.7 : 1;
        if (count >= WORDS_SAMPLED) return sum / count;
      }
    }
    return count && sum / count;
  }
  return { book, turns: new Set(listed(language.turns).map(numberOf)), shareOf };
}

export function once<T>(make: () => T): () => T {
  let made: T | undefined;
  return () => (made ??= make());
}

export const lexicons = once(() => LANGUAGES.map(lexiconOf));
export const emojiBook = once(() => bookOf(EMOJI));
export const turningPointBook = once(() => bookOf(TURNING_POINTS));
export const commonWords = once(() => new Set(LANGUAGES.flatMap(commonWordsOf)));

type ListName = {
  [Key in keyof Language]-?: Language[Key] extends string ? Key : never;
}[keyof Language];

const wordsListedAs = (name: ListName): (() => Set<string>) =>
  once(() => new Set(LANGUAGES.flatMap((language) => listed(language[name]))));

export const grammarWords = wordsListedAs('grammar');
export const articles = wordsListedAs('articles');
export const owningWords = wordsListedAs('owning');
export const selfWords = wordsListedAs('selves');
export const kinWords = wordsListedAs('kin');
export const losingWords = wordsListedAs('losing');
export const dyingWords = wordsListedAs('dying');
export const wordsBeforeDeeds = wordsListedAs('beforeDeeds');
