// Play my life: the years in order, each cut down to a few slides.
import { castIn } from '@core/chapters';
import { monthNumberOf, yearOf } from '@core/days';
import { placeIn } from '@core/homes';
import type { PlaceId } from '@core/looks';
import { isSealed, wordsOf } from '@core/memories';
import type { Homes, Memory, Person } from '@core/records';
import { chooseActivity } from '../activities/catalogue';
import { Turns } from './company';
import type { Halt } from './plan';
import { signpostFor } from './signposts';

/** One year, or a run of empty years in one place. */
export interface Episode {
  firstYear: number;
  year: number;
  place: PlaceId;
  /** Where the next episode is, if that is somewhere else. */
  movesTo?: PlaceId;
}

export interface Slide extends Halt {
  card: 'title' | 'memory' | 'activity' | 'summary' | 'moving' | 'today';
}

const HIGHLIGHTS = 3;
const STAY_MS = { title: 1200, summary: 5500, leastMemory: 1500, mostMemory: 6000, perLetter: 25 };
const LEGS = { shortest: 16, short: 36, long: 52, clearing: 72 };
/** About as much as a card shows. */
export const CARD_LETTERS = 220;

export function episodesOf(
  years: readonly number[],
  writtenYears: ReadonlySet<number>,
  homes: Omit<Homes, 'id'>,
  thisYear: number,
): Episode[] {
  const episodes: Episode[] = [];
  for (const year of years.filter((candidate) => candidate <= thisYear)) {
    const place = placeIn(homes, year);
    const last = episodes.at(-1);
    const isEmpty = year < thisYear && !writtenYears.has(year);
    if (
      last?.place === place &&
      last.year === year - 1 &&
      isEmpty &&
      !writtenYears.has(last.year)
    ) {
      last.year = year;
      continue;
    }
    if (last && last.place !== place) last.movesTo = place;
    episodes.push({ firstYear: year, year, place });
  }
  return episodes;
}

/** Favours a picture, a title, and words that fill a card without being cut. */
function appealOf(memory: Memory): number {
  const { length } = wordsOf(memory);
  const hasPhoto = memory.mediaRefs.some(({ type }) => type === 'photo');
  const fit = length > CARD_LETTERS ? 0.5 : Math.min(1, length / 100);
  return (hasPhoto ? 2 : 0) + (memory.title ? 0.4 : 0) + fit;
}

/** The best of the year's beginning, middle and end. */
function highlightsOf(memories: readonly Memory[]): Memory[] {
  const count = Math.min(HIGHLIGHTS, memories.length);
  const edge = (part: number): number => Math.floor((part * memories.length) / count);
  return Array.from({ length: count }, (_, part) =>
    memories
      .slice(edge(part), edge(part + 1))
      .reduce((best, memory) => (appealOf(memory) > appealOf(best) ? memory : best)),
  );
}

export function slidesOf(
  {
    year,
    today,
    people,
    memories,
  }: { year: number; today: string; people: readonly Person[]; memories: readonly Memory[] },
  moves: boolean,
): Slide[] {
  const isThisYear = year === yearOf(today);
  const lastMonth = isThisYear ? monthNumberOf(today) : 12;
  const highlights = highlightsOf(
    memories.filter((memory) => !isSealed(memory) && memory.date <= today),
  );
  const monthOf = ({ date }: Memory): number => monthNumberOf(date);
  const turns = new Turns();
  const slides: Slide[] = [];
  const add = (card: Slide['card'], month: number, rest: Partial<Halt>): void => {
    // The title brings on everyone who was there before the first memory.
    const present = castIn(people, year, card === 'title' ? 1 : month, month);
    const company = turns.next(present, slides.length % 2 === 0);
    const activity = card === 'activity' ? chooseActivity(company, year, []) : undefined;
    slides.push({ card, month, company, activity, stayMs: 0, ...rest });
  };
  const addMemory = (memory: Memory): void => {
    const readingMs = STAY_MS.leastMemory + wordsOf(memory).length * STAY_MS.perLetter;
    add('memory', monthOf(memory), {
      signpost: signpostFor([memory]),
      stayMs: Math.min(STAY_MS.mostMemory, readingMs),
      leg: slides.at(-1)!.card === 'memory' ? LEGS.short : LEGS.long,
    });
  };

  const [first] = highlights;
  add('title', first ? monthOf(first) : lastMonth, { stayMs: STAY_MS.title });
  if (first) {
    const crowdIn = (month: number): number => castIn(people, year, month, month).length;
    let liveliest = lastMonth;
    for (let month = lastMonth; month >= monthOf(first); month--) {
      if (crowdIn(month) > crowdIn(liveliest)) liveliest = month;
    }
    highlights.filter((memory) => monthOf(memory) <= liveliest).forEach(addMemory);
    add('activity', liveliest, { leg: LEGS.clearing });
    highlights.filter((memory) => monthOf(memory) > liveliest).forEach(addMemory);
    add('summary', lastMonth, { stayMs: STAY_MS.summary, leg: LEGS.short });
  }
  if (moves) add('moving', 12, { activity: 'movingDay', leg: LEGS.shortest });
  if (isThisYear) add('today', lastMonth, { leg: LEGS.short });
  return slides;
}
