// Three-way merging of prose: by paragraph, then by sentence, then by word.
import { diff3Merge } from 'node-diff3';
import { applyBoth } from './edits';

export interface MergedText {
  text: string;
  /** Both changed the same words, so both versions of their sentences are in the text. */
  clashed: boolean;
}

/** Comparing is quadratic at worst. Past this many pieces, both versions are simply kept. */
const MOST_PIECES = 4000;

// Each piece carries the space before it, so that adding one at the end changes no other.
const paragraphsOf = (text: string): string[] => text.match(/\n*[^\n]+|\n+/g) ?? [];
const sentencesOf = (text: string): string[] =>
  text.match(/\s*\S[^\n]*?(?:[.!?…]["'”’)]*(?=\s)|[。！？]|(?=\n)|$)|\s+/g) ?? [];
/** In a script without spaces, each character is a word. */
const wordsOf = (text: string): string[] =>
  text.match(/\s+|[\u0e00-\u0eff\u3000-\u9fff]|[.,;:!?]|[^\s.,;:!?\u0e00-\u0eff\u3000-\u9fff]+/g) ??
  [];

type Three<T> = [base: T, theirs: T, mine: T];

function inPieces(texts: Three<string>, split: typeof wordsOf): Three<string[]> | null {
  const pieces = texts.map(split) as Three<string[]>;
  return pieces.some(({ length }) => length > MOST_PIECES) ? null : pieces;
}

const sentenceSet = (...texts: string[]): Set<string> =>
  new Set(texts.flatMap(sentencesOf).map((sentence) => sentence.trim()));

/** The sentences of `text` that none of the others has. */
export function sentencesAdded(text: string, ...others: string[]): string {
  const known = sentenceSet(...others);
  return sentencesOf(text)
    .filter((sentence) => !known.has(sentence.trim()))
    .join('');
}

/** Stands in for a base that is unknown: the sentences that both have. */
export function sentencesShared(text: string, other: string): string {
  const known = sentenceSet(other);
  return sentencesOf(text)
    .filter((sentence) => known.has(sentence.trim()))
    .join('');
}

/** A sentence that one side left alone and the other changed or removed is not kept. */
function keepBoth(texts: Three<string>, between: string): string {
  // Versions that an earlier clash left side by side in a title count as sentences.
  if (between.trim() && texts.some((text) => text.includes(between))) {
    const lines = texts.map((text) => text.replaceAll(between, '\n')) as Three<string>;
    return keepBoth(lines, '\n').replace(/^\n/, '').replaceAll('\n', between);
  }
  const [base, theirs, mine] = texts;
  const [old, stillMine] = [sentenceSet(base), sentenceSet(mine)];
  const first = sentencesOf(theirs)
    .filter((sentence) => stillMine.has(sentence.trim()) || !old.has(sentence.trim()))
    .join('');
  const second = sentencesAdded(mine, base, theirs);
  return first && /^\S/.test(second) ? first + between + second : first + second;
}

/** `between` separates two versions of a text's first sentence. */
export function mergeTexts(versions: Three<string>, between: string): MergedText {
  let clashed = false;

  function byWords(texts: Three<string>): string {
    const words = inPieces(texts, wordsOf);
    const merged = words && applyBoth(...words);
    clashed ||= merged === null;
    return merged ?? keepBoth(texts, between);
  }

  const by =
    (split: typeof wordsOf, finer: typeof byWords): typeof byWords =>
    (texts) => {
      const pieces = inPieces(texts, split);
      if (!pieces) return finer(texts);
      const [base, theirs, mine] = pieces;
      return diff3Merge(theirs, base, mine)
        .map(({ ok, conflict }) => {
          if (!conflict) return ok!.join('');
          const { o, a, b } = conflict;
          return applyBoth(o, a, b) ?? finer([o.join(''), a.join(''), b.join('')]);
        })
        .join('');
    };

  const text = by(paragraphsOf, by(sentencesOf, byWords))(versions);
  return { text, clashed };
}
