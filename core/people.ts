// What makes a person of what was typed.
import { yearOf, type Day } from './days';
import { LIMITS } from './limits';
import type { Person } from './records';
import { readOptionalYear, readRoughDay, type YearProblem } from './typedTime';

interface TypedPerson {
  name: string;
  /** With commas between them. */
  otherNames: string;
  born: string;
  start: string;
  ended: boolean;
  end: string;
}

export interface PersonFaults {
  name?: 'noName' | 'longName';
  otherNames?: 'longName' | 'manyNames';
  born?: YearProblem | 'afterStart';
  start?: 'badDay' | 'future' | 'tooEarly';
  end?: 'badDay' | 'future' | 'beforeStart';
}

export type PersonFacts = Required<
  Pick<Person, 'name' | 'otherNames' | 'birthYear' | 'startDate' | 'endDate'>
>;

const namesIn = (typed: string): string[] => [
  ...new Set(typed.split(/[,;،、，]/).flatMap((name) => name.trim() || [])),
];

/** No year may come before `earliest`. */
export function checkPerson(
  { start, ended, end, ...typed }: TypedPerson,
  today: Day,
  earliest: number,
): { faults: PersonFaults } | PersonFacts {
  const name = typed.name.trim();
  const otherNames = namesIn(typed.otherNames);
  const born = readOptionalYear(typed.born, { earliest, latest: yearOf(today) });
  const birthYear = typeof born === 'string' ? null : born;
  const startDate = readRoughDay(start, 'first', today);
  const endDate = ended ? readRoughDay(end, 'last', today) : null;

  const faults: PersonFaults = {};
  if (!name) faults.name = 'noName';
  else if (name.length > LIMITS.name) faults.name = 'longName';
  if (otherNames.length > LIMITS.otherNames) faults.otherNames = 'manyNames';
  else if (otherNames.some(({ length }) => length > LIMITS.name)) faults.otherNames = 'longName';
  if (!startDate) faults.start = 'badDay';
  else if (startDate > today) faults.start = 'future';
  else if (yearOf(startDate) < earliest) faults.start = 'tooEarly';
  else if (birthYear && birthYear > yearOf(startDate)) faults.born = 'afterStart';
  if (typeof born === 'string') faults.born = born;
  if (ended && !endDate) faults.end = 'badDay';
  else if (endDate && endDate > today) faults.end = 'future';
  else if (endDate && startDate && endDate < startDate) faults.end = 'beforeStart';
  return Object.keys(faults).length > 0
    ? { faults }
    : { name, otherNames, birthYear, startDate: startDate!, endDate };
}
