// What can truthfully be said about a year from the journal alone.
import { castIn, lastDayOf } from '../chapters';
import type { Day } from '../days';
import { movesOf, statedHomeIn, type Move } from '../homes';
import { compareText } from '../memories';
import type { Homes, Person, Residence } from '../records';
import { fold } from '../search';
import type { Thread, ToldMemory, YearStory } from '../story/story';
import { weightiest } from '../story/weight';
import { topicsOf, type Topic } from './topics';

const LINES = { fewest: 3, most: 5 };
/** Lighter memories are routine, and only make up the fewest lines. */
const WORTH_A_LINE = { weight: 2.5, timesUsual: 2.5 };

/** A memory, or the thread of which it is the peak. */
export interface RecapLine {
  told: ToldMemory;
  thread: Thread | null;
}

export interface Companion {
  person: Person;
  /** The days, between their dates, whose memories name them. */
  days: number;
}

export interface Recap {
  year: number;
  /** The memories that it tells of, oldest first. */
  memories: readonly ToldMemory[];
  threads: readonly Thread[];
  topics: Topic[];
  /** In date order. */
  lines: RecapLine[];
  /** Everyone of that year, those named on most days first. */
  company: Companion[];
  /** Only as the user stated them. A chapter's backdrop is neither. */
  home: Residence | null;
  move: Move | null;
}

export interface Life {
  people: readonly Person[];
  homes: Homes | null;
}

export const dayOfLine = ({ told, thread }: RecapLine): Day => thread?.from ?? told.memory.date;

function repeats(
  { memory, sentence }: ToldMemory,
  { told, thread }: RecapLine,
  speaksForItself: boolean,
): boolean {
  if (!thread) return sentence !== '' && sentence === told.sentence;
  const isDuring = thread.from <= memory.date && memory.date <= thread.to;
  return !speaksForItself && isDuring && fold(sentence).includes(fold(thread.word));
}

function linesOf(
  memories: ToldMemory[],
  picks: ToldMemory[],
  threads: readonly Thread[],
): RecapLine[] {
  const usual =
    memories.map(({ weight }) => weight).sort((a, b) => a - b)[memories.length >> 1] ?? 0;
  const lines: RecapLine[] = [];
  for (const told of weightiest(picks, picks.length)) {
    const isRoutine = told.weight < Math.min(WORTH_A_LINE.weight, usual * WORTH_A_LINE.timesUsual);
    const speaksForItself = told.isEvent || !!told.memory.starred;
    const isRepeat = lines.some((line) => repeats(told, line, speaksForItself));
    if (lines.length >= (isRoutine ? LINES.fewest : LINES.most) || isRepeat) continue;
    const thread = speaksForItself ? null : threads.find(({ peak }) => peak === told);
    lines.push({ told, thread: thread ?? null });
  }
  return lines.sort((a, b) => compareText(dayOfLine(a), dayOfLine(b)));
}

function daysWith(person: Person, memories: readonly ToldMemory[]): number {
  const lastDay = lastDayOf(person);
  const days = memories
    .filter(({ who }) => who.includes(person.id))
    .map(({ memory }) => memory.date)
    .filter((day) => person.startDate <= day && day <= (lastDay ?? day));
  return new Set(days).size;
}

/** `without` holds the ids of memories that this telling keeps quiet about. */
export function recapOf(
  story: YearStory,
  { people, homes }: Life,
  without: readonly string[] = [],
): Recap {
  const { year } = story;
  const isKept = ({ memory }: ToldMemory): boolean => !without.includes(memory.id);
  const memories = story.memories.filter(isKept);
  const picks = story.picks.filter(isKept);
  const threads = story.threads.filter(({ peak }) => isKept(peak));
  const cast = castIn(people, year).filter(({ leftOut }) => !leftOut);
  const move = (homes && movesOf(homes).find((one) => one.year === year)) ?? null;
  const lines = linesOf(memories, picks, threads);
  return {
    year,
    memories,
    threads,
    // The headline promises nothing that the lines do not tell.
    topics: topicsOf({
      year,
      told: lines.map(({ told }) => told),
      threads: lines.flatMap(({ thread }) => thread ?? []),
      cast,
      move,
    }),
    lines,
    company: cast
      .map((person) => ({ person, days: daysWith(person, memories) }))
      .sort((a, b) => b.days - a.days),
    home: (homes && statedHomeIn(homes, year)) ?? null,
    move,
  };
}

const MOST_OFTEN = { people: 3, shareOfFirst: 1 / 3 };

/** Who was there most, if the memories name anyone. */
export const mostOftenWith = ({ company }: Recap): Person[] =>
  company
    .filter(({ days }) => days > 0 && days >= company[0]!.days * MOST_OFTEN.shareOfFirst)
    .slice(0, MOST_OFTEN.people)
    .map(({ person }) => person);

/** In characters. */
const SHORT_ANSWER = 40;

/** An answer this short may make no sense without its question. */
export const needsItsQuestion = ({ memory, sentence, isEvent }: ToldMemory): boolean =>
  !!memory.question && !isEvent && sentence.length <= SHORT_ANSWER;
