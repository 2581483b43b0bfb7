// The cues of a text that still stand once idioms, denials and plans are allowed for.
import { emojiBook, lexicons, turningPointBook, type Cue, type Lexicon } from './lexicon';
import type { Match, PhraseBook } from './phrases';
import { HAS_EMOJI, isPlainWord, type Sentence } from './words';
import { breaksClause } from './WordTable';

/** In words. */
const REACH = { denial: 3, undoing: 3, wish: 7, otherTime: 12 };
const UNDERSTOOD = 0.5;
const FOREIGN = 0.25;
/** Only frames this near are looked at, so a sentence that runs for pages costs no more a word. */
const NEAR = 16;

export interface Clue {
  cue: Cue;
  /** `denied` did not happen, and `elsewhen` did not happen that day. */
  standing: 'holds' | 'denied' | 'elsewhen';
  sentence: number;
  /** Its words in that sentence, the last not included. */
  from: number;
  to: number;
}

interface Setting {
  words: readonly number[];
  turns: ReadonlySet<number> | undefined;
  /** The places of the words that are part of an idiom, if any is. */
  idioms: Set<number> | undefined;
  frames: { kind: keyof typeof REACH; from: number; to: number }[];
}

/** Whether a frame's effect carries from one place in a sentence to a later one. */
function reaches(from: number, to: number, reach: number, { words, turns }: Setting): boolean {
  if (from > to || to - from > reach) return false;
  for (let at = from; at < to; at++)
    if (turns?.has(words[at]!) || breaksClause(words[at]!)) return false;
  return true;
}

const hasReach = (kind: Cue['kind']): kind is keyof typeof REACH =>
  kind === 'denial' || kind === 'undoing' || kind === 'wish' || kind === 'otherTime';

/** Such cues say nothing themselves, and change how their neighbours are taken. */
const isFrame = ({ kind }: Cue): boolean => kind === 'idiom' || hasReach(kind);

function settingOf(
  matches: Match<Cue>[],
  words: readonly number[],
  turns: Setting['turns'],
): Setting {
  let idioms: Setting['idioms'];
  for (const { meaning, from, to } of matches)
    if (meaning.kind === 'idiom') for (let at = from; at < to; at++) (idioms ??= new Set()).add(at);
  const frames: Setting['frames'] = [];
  for (const { meaning, from, to } of matches) {
    const { kind } = meaning;
    if (hasReach(kind) && !idioms?.has(from)) frames.push({ kind, from, to });
  }
  return { words, turns, idioms, frames };
}

function standingOf(match: Match<Cue>, setting: Setting, first: number): Clue['standing'] {
  let standing: Clue['standing'] = 'holds';
  for (let at = first; at < setting.frames.length; at++) {
    const { kind, from, to } = setting.frames[at]!;
    if (from > match.to + NEAR) break;
    const isBefore = reaches(to, match.from, REACH[kind], setting);
    const isAfter = reaches(match.to, from, REACH[kind], setting);
    if (kind === 'denial' ? isBefore : kind === 'undoing' && isAfter) return 'denied';
    const isWished = from < match.from && (to > match.from || isBefore);
    if (kind === 'wish' ? isWished : kind === 'otherTime' && (isBefore || isAfter))
      standing = 'elsewhen';
  }
  return standing;
}

export function lexiconFor(sentences: readonly Sentence[]): Lexicon | undefined {
  return lexicons()
    .map((lexicon) => ({ lexicon, share: lexicon.shareOf(sentences) }))
    .filter(({ share }) => share > UNDERSTOOD)
    .sort((a, b) => b.share - a.share)[0]?.lexicon;
}

/** Whether some sentence is in another language, and so might say the opposite of the rest. */
export const hasForeignSentence = (sentences: readonly Sentence[], lexicon: Lexicon): boolean =>
  sentences.some(
    (sentence) =>
      sentence.words.filter(isPlainWord).length > 2 && lexicon.shareOf([sentence]) < FOREIGN,
  );

/** Each phrase counts once, however often it is said. */
export function cluesIn(sentences: readonly Sentence[], lexicon: Lexicon | undefined): Clue[] {
  const seen = new Set<object>();
  const clues: Clue[] = [];

  function addClues(book: PhraseBook<Cue>, words: readonly number[], sentence: number): void {
    const matches = book.findIn(words);
    let setting: Setting | undefined;
    let first = 0;
    for (const match of matches) {
      if (isFrame(match.meaning) || seen.has(match.phrase)) continue;
      setting ??= settingOf(matches, words, lexicon?.turns);
      // The last word decides, so "my baby sister died" outlasts the idiom inside it.
      if (setting.idioms?.has(match.to - 1)) continue;
      while (first < setting.frames.length && setting.frames[first]!.from < match.from - NEAR)
        first++;
      const standing = standingOf(match, setting, first);
      if (standing === 'holds') seen.add(match.phrase);
      clues.push({ cue: match.meaning, standing, sentence, from: match.from, to: match.to });
    }
  }

  sentences.forEach(({ text, numbers }, at) => {
    addClues(lexicon?.book ?? turningPointBook(), numbers, at);
    if (HAS_EMOJI.test(text)) addClues(emojiBook(), numbers, at);
  });
  return clues;
}
