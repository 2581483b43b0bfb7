// The cues of a text that still stand once idioms, denials and plans are allowed for.
import { emojiBook, lexicons, turningPointBook, type Cue, type Lexicon } from './lexicon';
import type { Match } from './phrases';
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

/** What a word of a sentence may be, as bits. */
const [TURN, IDIOM] = [1, 2];
/** For each word of the sentence that is being read. */
const roles: number[] = [];

interface Setting {
  words: readonly number[];
  frames: { kind: keyof typeof REACH; from: number; to: number }[];
}

/** Whether a frame's effect carries from one place in a sentence to a later one. */
function reaches(from: number, to: number, reach: number, { words }: Setting): boolean {
  if (from > to || to - from > reach) return false;
  for (let at = from; at < to; at++)
    if (roles[at]! & TURN || breaksClause(words[at]!)) return false;
  return true;
}

const hasReach = (kind: Cue['kind']): kind is keyof typeof REACH =>
  kind === 'denial' || kind === 'undoing' || kind === 'wish' || kind === 'otherTime';

/** Such cues say nothing themselves, and change how their neighbours are taken. */
const isFrame = ({ kind }: Cue): boolean => kind === 'turn' || kind === 'idiom' || hasReach(kind);

function settingOf(matches: Match<Cue>[], words: readonly number[]): Setting {
  for (let at = 0; at < words.length; at++) roles[at] = 0;
  for (const { meaning, from, to } of matches) {
    if (meaning.kind === 'turn') roles[from]! |= TURN;
    if (meaning.kind === 'idiom') for (let at = from; at < to; at++) roles[at]! |= IDIOM;
  }
  const frames: Setting['frames'] = [];
  for (const { meaning, from, to } of matches) {
    const { kind } = meaning;
    if (hasReach(kind) && !(roles[from]! & IDIOM)) frames.push({ kind, from, to });
  }
  return { words, frames };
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

function addClues(
  clues: Clue[],
  matches: Match<Cue>[],
  words: readonly number[],
  sentence: number,
  seen: Set<object>,
): void {
  let setting: Setting | undefined;
  let first = 0;
  for (const match of matches) {
    if (isFrame(match.meaning) || seen.has(match.phrase)) continue;
    setting ??= settingOf(matches, words);
    // The last word decides, so "my baby sister died" outlasts the idiom inside it.
    if (roles[match.to - 1]! & IDIOM) continue;
    while (first < setting.frames.length && setting.frames[first]!.from < match.from - NEAR)
      first++;
    const standing = standingOf(match, setting, first);
    if (standing === 'holds') seen.add(match.phrase);
    clues.push({ cue: match.meaning, standing, sentence, from: match.from, to: match.to });
  }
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
  sentences.forEach(({ text, numbers }, at) => {
    addClues(clues, (lexicon?.book ?? turningPointBook()).findIn(numbers), numbers, at, seen);
    if (HAS_EMOJI.test(text)) addClues(clues, emojiBook().findIn(numbers), numbers, at, seen);
  });
  return clues;
}
