// What a question asks of a year as a whole, where no word of it need be in any memory.
import type { Recap } from '../recap/recap';
import type { Person } from '../records';
import { LANGUAGES, lexicons } from '../story/lexicon';
import { isPartOfName } from '../story/names';
import { listed } from '../story/phrases';
import type { Thread } from '../story/story';
import { LIFE_EVENTS, type Motif } from '../story/vocabulary';
import { numbersIn, withoutPossessive, wordsIn } from '../story/words';
import { fillerWords, monthNames, patternFor, termsOf } from './relevance';

export interface Intent {
  asks: 'events' | 'mood' | 'company' | 'bright' | 'heavy' | 'travel';
  /** The words that it was asked in, such as "proud". */
  said: string[];
  /** Each of these narrows it. */
  month?: number;
  person?: Person;
  thread?: Thread;
  event?: Motif;
}

/** Where a question has words of several, the first of these is meant. */
const KINDS = ['heavy', 'bright', 'company', 'travel', 'mood'] as const;

const wordsFor = (kind: (typeof KINDS)[number]): string[] =>
  LANGUAGES.flatMap(({ questions }) => listed(questions[kind]));

function eventIn(message: string): { motif: Motif; said: string[] } | undefined {
  for (const { book } of lexicons()) {
    for (const { meaning, from, to } of book.findIn(numbersIn(message))) {
      if (meaning.motif && meaning.kind !== 'hint' && LIFE_EVENTS.includes(meaning.motif))
        return { motif: meaning.motif, said: wordsIn(message).slice(from, to) };
    }
  }
  return undefined;
}

/** Null where it asks about something more particular, which only its own words can find. */
export function intentOf(message: string, { company, threads, memories }: Recap): Intent | null {
  const words = wordsIn(message).map(withoutPossessive);
  // "May" is a month only after "in".
  const month = monthNames().findIndex(
    (name) => words.includes(name) && (name !== 'may' || words[words.indexOf(name) - 1] === 'in'),
  );
  const person = company.find((one) =>
    words.some((word) => isPartOfName(word, [one.person])),
  )?.person;
  const asking = KINDS.flatMap(wordsFor);
  let rest = termsOf(message).filter(
    (term) =>
      !asking.includes(term) &&
      term !== monthNames()[month] &&
      !(person && isPartOfName(term, [person])),
  );

  const isIn = (thread: Thread, term: string): boolean =>
    patternFor(term).test(wordsIn(thread.word).join(' '));
  const thread =
    rest.length > 0 ? threads.find((one) => rest.every((term) => isIn(one, term))) : undefined;
  if (thread) rest = [];
  const named = rest.length > 0 ? eventIn(message) : undefined;
  const event =
    named && memories.some(({ motif, isEvent }) => isEvent && motif === named.motif)
      ? named
      : undefined;
  if (rest.some((term) => !event?.said.includes(term))) return null;

  const kind = KINDS.find((one) => wordsFor(one).some((word) => words.includes(word)));
  const isNarrowed = !!(thread ?? event ?? person) || month >= 0;
  if (!kind && !isNarrowed && !words.some((word) => fillerWords().has(word))) return null;
  // "Was the wedding good?" and "How is Mum?" are answered by what was written of them.
  const isAboutOneThing =
    !!(thread ?? event) || (!!person && (kind === 'mood' || kind === 'company'));
  return {
    asks: (!isAboutOneThing && kind) || 'events',
    said: termsOf(message).filter((term) => asking.includes(term)),
    month: month < 0 ? undefined : month + 1,
    person,
    thread,
    event: event?.motif,
  };
}
