// What a language gives the reader. Lists are folded as search folds: lower case, no accents.
import type { Notation } from '../phrases';
import type { Motif } from '../vocabulary';

export interface MotifCues {
  /** The life event itself, on the day. */
  event?: string;
  /** Enough by itself in a short memory. */
  sure?: string;
  /** It takes two. */
  hint?: string;
}

/** Phrases, in the notation of `phrases.ts`. */
export interface Cues extends Notation {
  motifs: Partial<Record<Motif, MotifCues>>;
  /** Heavy whatever else is said. */
  grave: string;
  /** Heavy unless outweighed. */
  sad: string;
  /** It takes two to be heavy, and one to rule out bright. */
  low: string;
  /** Bright by itself. */
  glad: string;
  /** It takes two. */
  pleasant: string;
  /** Sad, except at a wedding, a birth or a graduation. */
  tears?: string;
  /** Turning points that have no motif of their own. */
  milestone?: string;
  /** No cue counts inside these. */
  idiom?: string;
  /** Undoes the cues just after it. */
  denial?: string;
  /** Undoes the cues just before it. */
  undoing?: string;
  /** What follows in the clause is wished, planned or only talked of. */
  wish?: string;
  /** Puts the whole clause at another time. */
  otherTime?: string;
}

/** Single words. */
export interface Language extends Cues {
  /** Words that are about nothing. */
  grammar: string;
  /** These end the reach of a denial or a wish. */
  turns: string;
  /** Words of every day, by which the language is recognised. */
  common: string;
  /** Those of its words that other languages have too. */
  shared: string;
  /** Spellings that mark a word as this language's. */
  spelling: RegExp;
  /** Words that a thread's name may begin with. */
  articles: string;
  /** "My" and "our", which a thread's name may begin with too. */
  owning: string;
  /** The writer, and those whose news is the writer's own. */
  selves: string;
  kin: string;
  /** May stand between a deed and who did it. */
  beforeDeeds: string;
  /** These follow the name of someone who has died, and those come before it. */
  dying: string;
  losing: string;
  /** Marks a word as telling of what has happened. */
  past: RegExp;
  /** For chat's questions about a year as a whole. */
  questions: {
    /** Words that ask, and name no subject. */
    filler: string;
    /** Words that ask for happy memories, sad ones, how it all felt, who was there, and journeys. */
    bright: string;
    heavy: string;
    mood: string;
    company: string;
    travel: string;
    months: string;
  };
  names: {
    /** Names that are also plain words. */
    plain: string;
    /** Each lists the ways to call one relative. */
    relatives: string[];
    titles: string;
    /** Before a relative, these make it somebody else's. */
    others: string;
    /** Before and after a name such as "May" or "Will", these make it the plain word. */
    plainBefore: string;
    plainAfter: string;
    months: string;
    monthBefore: string;
  };
}
