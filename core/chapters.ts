// Which years have a chapter, and who is in each.
import { toDay, yearOf, type Day, type Month } from './days';
import { compareText } from './memories';
import type { Homes, Person } from './records';

const LONGEST_EMPTY_RUN = 10;
const CLOSENESS: Person['kind'][] = ['partner', 'family', 'friend', 'coworker', 'dog', 'cat'];

export const isPet = ({ kind }: Pick<Person, 'kind'>): boolean => kind === 'dog' || kind === 'cat';

/** Someone who has gone, with no date given, stays to the end of the year in which they came. */
export function lastDayOf({ startDate, endDate, ended }: Person): Day | null {
  return endDate ?? (ended ? toDay(yearOf(startDate), 12, 31) : null);
}

/** Those whose dates overlap these days, closest first. */
export function castBetween(people: readonly Person[], first: Day, last: Day): Person[] {
  return people
    .filter((person) => person.startDate <= last && (lastDayOf(person) ?? last) >= first)
    .sort(
      (a, b) =>
        CLOSENESS.indexOf(a.kind) - CLOSENESS.indexOf(b.kind) ||
        compareText(a.startDate, b.startDate) ||
        compareText(a.id, b.id),
    );
}

/** The same for months of a year. January is 1. */
export const castIn = (people: readonly Person[], year: number, from = 1, to = 12): Person[] =>
  castBetween(people, toDay(year, from, 1), toDay(year, to, 31));

export interface Life {
  /** Every month that holds a memory. */
  months: Iterable<Month>;
  homes: Pick<Homes, 'residences'>;
  people: readonly Person[];
}

/** Oldest first: from the earliest memory, home or person to this year, less long empty runs. */
export function chapterYears({ months, homes, people }: Life, thisYear: number): number[] {
  const lived = new Set([thisYear, ...Array.from(months, yearOf)]);
  const live = (from: number, to: number): void => {
    for (let year = from; year <= Math.min(to, thisYear); year++) lived.add(year);
  };
  for (const home of homes.residences) live(home.startYear, home.endYear ?? thisYear);
  for (const person of people) {
    const lastDay = lastDayOf(person);
    live(yearOf(person.startDate), lastDay ? yearOf(lastDay) : thisYear);
  }
  return [...lived]
    .sort((a, b) => a - b)
    .flatMap((year, index, all) => {
      const emptyRun = (all[index + 1] ?? year + 1) - year - 1;
      const length = emptyRun > LONGEST_EMPTY_RUN ? 1 : emptyRun + 1;
      return Array.from({ length }, (_, step) => year + step);
    });
}
