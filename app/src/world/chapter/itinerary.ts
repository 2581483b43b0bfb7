// The halts of a chapter: what the party stops for, what it passes, and what it does on the way.
import { castIn, lastDayOf } from '@core/chapters';
import { monthNumberOf, toDay, yearOf } from '@core/days';
import type { Person } from '@core/records';
import type { ToldMemory, YearStory } from '@core/story/story';
import { withActivities } from '../activities/programme';
import { inCompanies, roleOf, Turns } from './company';
import type { Halt } from './plan';
import { captionOf } from './signposts';
import { tellingOf, type Telling } from './telling';

/** These keep the walk through the fullest year to a few minutes. */
export const STOPS = { usual: 16, heavy: 6, most: 40 };
const MONTH_LEG = 20;
/** Keeps the first signpost out of the opening picture. */
const OPENING_LEG = 24;
const PAUSE_MS = 2000;
const READING = { msPerLetter: 45, mostMs: 10_000 };

function weightyOf({ memories, picks }: YearStory): Set<ToldMemory> {
  const byWeight = [...memories].sort((a, b) => b.weight - a.weight);
  const picked = new Set(picks);
  const chosen = new Set([
    // A walk opens on a memory, and this year's ends at the newest.
    ...memories.slice(0, 1),
    ...memories.slice(-1),
    ...byWeight.filter(({ tone }) => tone === 'heavy').slice(0, STOPS.heavy),
    ...byWeight.filter((told) => picked.has(told)).slice(0, STOPS.most - STOPS.heavy - 2),
  ]);
  const monthOf = ({ memory }: ToldMemory): number => monthNumberOf(memory.date);
  const months = new Set([...chosen].map(monthOf));
  // Each month has its turn first, or a year of even days would stop only in January.
  for (const told of byWeight) {
    if (chosen.size >= STOPS.most || months.has(monthOf(told))) continue;
    months.add(monthOf(told));
    chosen.add(told);
  }
  for (const told of byWeight) if (chosen.size < STOPS.usual) chosen.add(told);
  return chosen;
}

/** Walks through the months in which nothing happened, so that the seasons turn. */
function withEmptyMonths(halts: readonly Halt[], year: number, lastMonth: number): Halt[] {
  return halts.flatMap((halt, index) => {
    const next = halts[index + 1];
    const first = monthNumberOf(halt.day) + 1;
    const last = next ? monthNumberOf(next.day) - 1 : lastMonth;
    const company = halt.company.filter(({ id }) => !halt.farewells?.includes(id));
    const months = Array.from({ length: last - first + 1 }, (_, step): Halt => {
      return { day: toDay(year, first + step, 1), company, leg: MONTH_LEG, stayMs: 0 };
    });
    return [halt, ...months];
  });
}

/** The party on the road as a month begins, before anyone who arrives in it. */
export function settingOut(year: number, month: number, people: readonly Person[]): Halt {
  const day = toDay(year, month, 1);
  const there = people.filter(({ startDate }) => startDate < day);
  return { day, company: new Turns().on(there, day), leg: OPENING_LEG, stayMs: 0 };
}

/** The first month with a memory, an arrival or a farewell. An unwritten year opens in January. */
export function openingMonth(
  year: number,
  people: readonly Person[],
  firstWritten: number | undefined,
): number {
  if (firstWritten === undefined) return 1;
  const days = people.flatMap((person) => [person.startDate, lastDayOf(person) ?? []].flat());
  return Math.min(firstWritten, ...days.filter((day) => yearOf(day) === year).map(monthNumberOf));
}

function withTimeToRead(halt: Halt): Halt {
  const told = halt.signpost?.told;
  if (!told || halt.stayMs === 0) return halt;
  const readingMs = Math.min(READING.mostMs, captionOf(told).length * READING.msPerLetter);
  return { ...halt, stayMs: Math.max(halt.stayMs, readingMs) };
}

export function itineraryOf(telling: Telling): Halt[] {
  const { story, people, today } = telling;
  const { year } = story;
  const isThisYear = year === yearOf(today);
  const turns = new Turns();
  const told = tellingOf(telling, [...weightyOf(story)], turns, story.memories);

  // Those with no arrival, farewell or turn in the year were there for all of it.
  const unseen = castIn(people, year).filter(
    (person) => person.startDate <= today && !turns.hasWalked(person),
  );
  const isUnwritten = story.memories.length === 0;
  const opens = isThisYear || isUnwritten;
  const firstWritten = story.memories[0] && monthNumberOf(story.memories[0].memory.date);
  const opening = settingOut(year, openingMonth(year, people, firstWritten), people);
  const day = opens ? opening.day : toDay(year, 12, 31);
  const companies = told.length === 0 && unseen.length === 0 ? [[]] : inCompanies(unseen);
  const walkOns = companies.map((company): Halt => ({
    day,
    company: company.map((person) => roleOf(person, year)),
    hushed: told.at(opens ? 0 : -1)?.hushed,
    stayMs: PAUSE_MS,
  }));

  const halts = opens ? [...walkOns, ...told] : [...told, ...walkOns];
  const lastMonth = !isThisYear ? 12 : isUnwritten ? monthNumberOf(today) : 0;
  const lively = withActivities(halts.map(withTimeToRead), year);
  // This year's walk stays at its newest signpost.
  if (isThisYear && !isUnwritten && lively.at(-1)!.activity) lively.pop();
  return withEmptyMonths([opening, ...lively], year, lastMonth);
}
