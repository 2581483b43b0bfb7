// Search is a scan of folded words, so it matches inside them and needs no spaces between them.
import { graphemeSegments } from 'unicode-segmenter/grapheme';
import { runOn } from './text';

export const MAX_QUERY_LENGTH = 200;
const BEFORE_MATCH = 40;
const EXCERPT_LENGTH = 130;

/** Quotes, letters that Unicode does not take apart, and letters that keyboards differ on. */
const TYPED_AS = {
  "'": '‘’‚‛‹›′ʻʼ`׳',
  '"': '“”„‟«»״',
  '-': '‐־',
  ss: 'ß',
  ae: 'æ',
  oe: 'œ',
  o: 'ø',
  l: 'ł',
  d: 'đð',
  h: 'ħ',
  i: 'ı',
  σ: 'ς',
  // Alef, yeh, kaf and heh, as Arabic, Persian and Urdu keyboards have them.
  '\u0627': '\u0671\u0672\u0673',
  '\u064a': '\u0649\u06cc\u06d2\u06d0',
  '\u0643': '\u06a9\u06aa',
  '\u0647': '\u0629\u06be\u06c1\u06c3\u06d5',
  // Hebrew's five final letters, which the start of a longer word is typed with.
  '\u05db': '\u05da',
  '\u05de': '\u05dd',
  '\u05e0': '\u05df',
  '\u05e4': '\u05e3',
  '\u05e6': '\u05e5',
  // Pairs that a Yiddish keyboard has as one letter.
  '\u05d5\u05d5': '\u05f0',
  '\u05d5\u05d9': '\u05f1',
  '\u05d9\u05d9': '\u05f2',
  ...Object.fromEntries(
    Array.from({ length: 10 }, (_, digit) => [
      digit,
      String.fromCharCode(0x660 + digit, 0x6f0 + digit),
    ]),
  ),
};
const PLAIN = new Map(
  Object.entries(TYPED_AS).flatMap(([plain, forms]) => [...forms].map((form) => [form, plain])),
);
/** Other scripts' marks are letters. */
const IGNORED = [
  '\\u0300-\\u036f', // accents
  '\\u0591-\\u05bd\\u05bf\\u05c1\\u05c2\\u05c4\\u05c5\\u05c7', // Hebrew points
  '\\u0640\\u064b-\\u065f\\u0670', // Arabic vowels, hamzas and the stretching line
  '\\u0610-\\u061a\\u06d6-\\u06dc\\u06df-\\u06e8\\u06ea-\\u06ed', // Arabic honorifics and reciting marks
  '\\u00ad\\u061c\\u200b-\\u200f\\u202a-\\u202e\\u2060\\u2066-\\u2069\\ufe0e\\ufe0f', // invisible
].join('');
const REPLACED = new RegExp(`[${IGNORED}${[...PLAIN.keys()].join('')}]`, 'g');
const NEEDS_MORE_THAN_LOWER_CASE = /[`\u0080-\uffff]+/g;
/** Most runs are one curly quote or one accented letter, met again and again. */
const foldedCharacters = new Map<string, string>();

function foldRun(run: string): string {
  const known = foldedCharacters.get(run);
  if (known !== undefined) return known;
  const folded = run
    .replaceAll('´', "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(REPLACED, (character) => PLAIN.get(character) ?? '')
    .normalize('NFC');
  if (run.length === 1) foldedCharacters.set(run, folded);
  return folded;
}

/** The same for any case, accents, style of quotes or keyboard. */
export const fold = (text: string): string =>
  text.replace(NEEDS_MORE_THAN_LOWER_CASE, foldRun).toLowerCase();

/** Longest first, since a long word rules most memories out soonest. */
export function termsOf(query: string): string[] {
  // Persian parts a word with a half space, a space or nothing, and its two halves find all three.
  const typed = fold(query.replaceAll('\u200c', ' '))
    .split(/[\s"]+/)
    .filter(Boolean);
  const bare = typed.map((word) => word.replace(/^\p{P}+|\p{P}+$/gu, '')).filter(Boolean);
  // Punctuation alone, such as ":)", is looked for as it is.
  const words = bare.length > 0 ? bare : typed;
  return [...new Set(words)].sort((a, b) => b.length - a.length);
}

/** Finds the items that hold every term. As a query grows, only its earlier results are scanned. */
export function searcherOf<Item extends { folded: string }>(
  items: readonly Item[],
): (terms: readonly string[]) => readonly Item[] {
  const earlier: { terms: readonly string[]; found: readonly Item[] }[] = [];
  return (terms) => {
    const isImplied = (old: string): boolean => terms.some((term) => term.includes(old));
    while (earlier.at(-1)?.terms.every(isImplied) === false) earlier.pop();
    const last = earlier.at(-1) ?? { terms: [] as readonly string[], found: items };
    const unchecked = terms.filter((term) => !last.terms.includes(term));
    if (unchecked.length === 0) return last.found;
    const found = last.found.filter(({ folded }) =>
      unchecked.every((term) => folded.includes(term)),
    );
    earlier.push({ terms, found });
    return found;
  };
}

export interface Span {
  text: string;
  marked: boolean;
}

/** The whole text in runs, with every match marked. No run ends inside a character. */
export function highlight(text: string, terms: readonly string[]): Span[] {
  const characters = Array.from(graphemeSegments(text), ({ segment }) => segment);
  const folds = characters.map(fold);
  const folded = folds.join('');
  const marks = new Uint8Array(folded.length);
  for (const term of terms) {
    for (let at = folded.indexOf(term); at >= 0; at = folded.indexOf(term, at + 1)) {
      marks.fill(1, at, at + term.length);
    }
  }
  const spans: Span[] = [];
  let at = 0;
  characters.forEach((character, index) => {
    let marked = false;
    for (const end = at + folds[index]!.length; at < end; at++) marked ||= marks[at] === 1;
    const last = spans.at(-1);
    if (last?.marked === marked) last.text += character;
    else spans.push({ text: character, marked });
  });
  return spans;
}

/** Where in `text` a place in its folded form lies. Folding changes lengths, so this bisects. */
function unfoldedOffset(text: string, foldedOffset: number): number {
  const foldedUpTo = (end: number): number => fold(text.slice(0, end)).length;
  // Most text keeps its length, or nearly, and then one correction lands on the place.
  const guess = 2 * foldedOffset - foldedUpTo(foldedOffset);
  if (text.charCodeAt(guess) < 0x80 && foldedUpTo(guess) === foldedOffset) return guess;
  let [low, high] = [0, text.length];
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (foldedUpTo(middle) <= foldedOffset) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** The text around the first of `terms` that it holds, else its start. */
export function excerptAround(text: string, terms: readonly string[]): string {
  const folded = fold(text);
  const term = terms.find((one) => folded.includes(one)) ?? '';
  const start = folded.indexOf(term);
  const from = unfoldedOffset(text, start);
  const to = from + unfoldedOffset(text.slice(from, from + term.length * 4), term.length);
  const first = Math.max(0, from - BEFORE_MATCH);
  const last = Math.max(first + EXCERPT_LENGTH, to);
  // Part of a word is dropped at a cut; in a script without spaces, only part of a character.
  let before = text.slice(first, from);
  let after = text.slice(to, last);
  if (first > 0) before = `…${before.replace(/^\S*\s+|^[\udc00-\udfff]/, '')}`;
  if (last < text.length) after = `${after.replace(/\s+\S*$|[\ud800-\udbff]$/, '')}…`;
  return runOn(before + text.slice(from, to) + after);
}
