// What a year's headline names. Each topic is something that the user wrote or entered.
import { isPet } from '../chapters';
import { dayNumber, toDay, yearOf, type Day } from '../days';
import type { Move } from '../homes';
import { compareText } from '../memories';
import type { Person } from '../records';
import { gistOf } from '../story/gist';
import { kinWords, owningWords } from '../story/lexicon';
import { sentencesOf } from '../story/sentences';
import type { Thread, ToldMemory } from '../story/story';
import type { Motif } from '../story/vocabulary';
import { threadWeightOf } from '../story/weight';
import { EASY_LENGTH, parse, wordsIn } from '../story/words';
import { departedIn } from './departed';
import { statesOutright } from './outright';

/** Named only on the day itself, since "the baby" or "the wedding" may be anyone's, at any time. */
const EVENTS = ['wedding', 'baby', 'graduation', 'newJob', 'moving', 'newPet', 'loss'] as const;
/** Enough for a year in which nothing greater happened. */
const OUTINGS = [
  'birthday',
  'flight',
  'roadTrip',
  'hike',
  'camping',
  'picnic',
  'snow',
  'storm',
] as const;
export type NamedMotif = (typeof EVENTS)[number] | (typeof OUTINGS)[number];

export type Topic =
  | { kind: 'arrival' | 'farewell' | 'thread' | 'words'; name: string }
  | { kind: 'motif'; motif: NamedMotif }
  | { kind: 'move'; move: Move };

interface Candidate {
  topic: Topic;
  day: Day;
  weight: number;
  /** Candidates that share one of these tell the same thing, and the weightier one speaks. */
  about: string[];
}

export interface TopicSources {
  year: number;
  told: readonly ToldMemory[];
  threads: readonly Thread[];
  cast: readonly Person[];
  move: Move | null;
}

const MOST_TOPICS = 3;
/** A topic this much lighter than the first would only dilute it. */
const SHARE_OF_FIRST = 0.55;
/** In characters. */
const FEW_WORDS = 30;
const SAME_OCCASION_DAYS = 14;
const WEIGHT = {
  farewell: 12,
  family: 8,
  partner: 8,
  pet: 8,
  friend: 4,
  move: 7,
  words: 6.8,
  outing: 2,
};

const isAmong = <T extends Motif>(list: readonly T[], motif: Motif | null): motif is T =>
  list.includes(motif as T);
const isNear = (one: Day, other: Day | null): boolean =>
  other !== null && Math.abs(dayNumber(one) - dayNumber(other)) <= SAME_OCCASION_DAYS;

const isClose = (word: string): boolean => kinWords().has(word) || owningWords().has(word);

function ofMemory(one: ToldMemory, cast: readonly Person[]): Candidate | Candidate[] {
  const { motif, tone, isEvent, who, sentence, weight, memory } = one;
  const day = memory.date;
  if (isAmong(OUTINGS, motif) && tone !== 'heavy')
    return {
      topic: { kind: 'motif', motif },
      day,
      weight: Math.min(weight, WEIGHT.outing),
      about: [motif],
    };
  if (!isEvent || !isAmong(EVENTS, motif) || sentence.length > EASY_LENGTH) return [];
  if (!memory.motif && !statesOutright(sentence, motif)) return [];
  const named = cast.filter(({ id }) => who.includes(id));
  // A star lifts a topic, but must not drown the others.
  const told = { day, weight: Math.min(weight, WEIGHT.farewell) };
  if (motif === 'loss') {
    const name = departedIn(sentence) ?? named.find(({ endDate }) => isNear(day, endDate))?.name;
    const gone = named.filter(({ endDate }) => endDate !== null).map(({ id }) => id);
    if (name)
      return {
        ...told,
        topic: { kind: 'farewell', name },
        about: [name, ...gone, day.slice(0, 7)],
      };
    if (named.length === 0 && !wordsIn(sentence).some(isClose) && !memory.motif) return [];
    return {
      ...told,
      weight: told.weight - 3,
      topic: { kind: 'motif', motif },
      about: [motif, day.slice(0, 7)],
    };
  }
  // A wedding that was called off is no wedding.
  if (tone === 'heavy' && motif !== 'moving') return [];
  const fits = (person: Person): boolean =>
    motif === 'newPet' ? isPet(person) : motif === 'baby' && person.kind === 'family';
  const newcomer = named.find((person) => fits(person) && isNear(day, person.startDate));
  return newcomer
    ? { ...told, topic: { kind: 'arrival', name: newcomer.name }, about: [motif, newcomer.id] }
    : { ...told, topic: { kind: 'motif', motif }, about: [motif] };
}

/** A turning point with no name of its own goes by the user's few words for it. */
function ofWords({ memory, tone, isEvent, sentence, weight }: ToldMemory): Candidate[] {
  const [opening = ''] = sentencesOf(sentence);
  const tellsIt = opening === sentence || gistOf(parse(opening)).isEvent;
  if (!isEvent || tone === 'heavy' || !tellsIt || opening.length > FEW_WORDS) return [];
  const topic = { kind: 'words', name: opening.replace(/[.。]$/, '') } as const;
  return [{ topic, day: memory.date, weight: Math.min(weight, WEIGHT.words), about: ['words'] }];
}

function ofPerson(person: Person, year: number): Candidate[] {
  const { id, name, kind, startDate, endDate, inMemory } = person;
  if (inMemory && endDate && yearOf(endDate) === year) {
    const about = [id, name, 'loss', endDate.slice(0, 7)];
    return [{ topic: { kind: 'farewell', name }, day: endDate, weight: WEIGHT.farewell, about }];
  }
  // A relative's first year is usually just the first that the user cared to enter.
  const isRelative = kind === 'family' && person.birthYear !== year;
  if (yearOf(startDate) !== year || isRelative) return [];
  const weight = isPet(person)
    ? WEIGHT.pet
    : WEIGHT[kind === 'partner' || kind === 'family' ? kind : 'friend'];
  const about = [id, ...(isPet(person) ? ['newPet'] : kind === 'family' ? ['baby'] : [])];
  return [{ topic: { kind: 'arrival', name }, day: startDate, weight, about }];
}

const ofThread = ({ word, from, strength, peak }: Thread): Candidate => ({
  topic: { kind: 'thread', name: word },
  day: from,
  weight: threadWeightOf(strength),
  about: peak.motif && isAmong(EVENTS, peak.motif) ? [peak.motif] : [],
});

/** In date order, but a farewell comes last. */
export function topicsOf({ year, told, threads, cast, move }: TopicSources): Topic[] {
  const moved = told.find(({ motif, isEvent }) => isEvent && motif === 'moving');
  const strongest = Math.max(...threads.map(({ strength }) => strength));
  const candidates: Candidate[] = [
    ...cast.flatMap((person) => ofPerson(person, year)),
    ...told.flatMap((one) => (one === moved && move ? [] : ofMemory(one, cast))),
    ...told.filter(({ motif }) => !isAmong(EVENTS, motif)).flatMap(ofWords),
    ...threads.filter(({ strength }) => strength >= SHARE_OF_FIRST * strongest).map(ofThread),
  ];
  if (move) {
    const day = moved?.memory.date ?? toDay(year, 1, 1);
    const weight = Math.max(WEIGHT.move, Math.min(moved?.weight ?? 0, WEIGHT.farewell));
    candidates.push({ topic: { kind: 'move', move }, day, weight, about: ['moving'] });
  }
  const chosen: Candidate[] = [];
  for (const one of candidates.sort((a, b) => b.weight - a.weight)) {
    if (chosen.length === MOST_TOPICS || one.weight < SHARE_OF_FIRST * (chosen[0]?.weight ?? 0))
      break;
    if (!chosen.some(({ about }) => about.some((what) => one.about.includes(what))))
      chosen.push(one);
  }
  const isFarewell = ({ topic }: Candidate): number => Number(topic.kind === 'farewell');
  return chosen
    .sort((a, b) => isFarewell(a) - isFarewell(b) || compareText(a.day, b.day))
    .map(({ topic }) => topic);
}
