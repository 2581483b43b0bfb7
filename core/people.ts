import { readTypedDay, type Day } from './days';
import { LIMITS } from './limits';

interface TypedPerson {
  name: string;
  start: string;
  ended: boolean;
  end: string;
}

export interface PersonFaults {
  name?: 'noName' | 'longName';
  start?: 'badDay' | 'future';
  end?: 'badDay' | 'future' | 'beforeStart';
}

/** People seldom know the day they met, so a year or a month will do: its first day, or its last. */
function readRoughDay(text: string, edge: 'first' | 'last', today: Day): Day | null {
  const [, year, month] = /^(\d{4})(?:[-/. ]+(\d\d?))?$/.exec(text.trim()) ?? [];
  if (!year) return readTypedDay(text);
  const first = readTypedDay(`${year}-${month ?? 1}-1`);
  if (!first || edge === 'first' || first > today) return first;
  const last = [31, 30, 29, 28]
    .map((day) => readTypedDay(`${year}-${month ?? 12}-${day}`))
    .find(Boolean)!;
  return last > today ? today : last;
}

export function checkPerson(
  { name, start, ended, end }: TypedPerson,
  today: Day,
): { faults: PersonFaults } | { name: string; startDate: Day; endDate: Day | null } {
  const startDate = readRoughDay(start, 'first', today);
  const endDate = ended ? readRoughDay(end, 'last', today) : null;
  const faults: PersonFaults = {};
  if (!name.trim()) faults.name = 'noName';
  else if (name.trim().length > LIMITS.name) faults.name = 'longName';
  if (!startDate) faults.start = 'badDay';
  else if (startDate > today) faults.start = 'future';
  if (ended && !endDate) faults.end = 'badDay';
  else if (endDate && endDate > today) faults.end = 'future';
  else if (endDate && startDate && endDate < startDate) faults.end = 'beforeStart';
  return Object.keys(faults).length > 0
    ? { faults }
    : { name: name.trim(), startDate: startDate!, endDate };
}
