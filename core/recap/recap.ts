// What can truthfully be said about a year from the journal alone.
import { monthNumberOf, yearOf } from '../days';
import { residenceIn } from '../homes';
import type { PlaceId } from '../looks';
import { compareText, isSealed } from '../memories';
import type { Homes, Memory, Person } from '../records';
import { characteristicLines } from './quotes';

export interface Recap {
  count: number;
  /** Set where a home began this year; `from` where the one before it is known. */
  move: { to: PlaceId; from: PlaceId | null } | null;
  /** Who arrived, by month. */
  arrivals: { month: number; names: string[] }[];
  /** Only where one month stands out. */
  fullest: { month: number; count: number } | null;
  lines: string[];
}

interface Sources {
  year: number;
  memories: Memory[];
  /** A sample of memories from other years, to tell what was particular to this one. */
  elsewhere: Memory[];
  homes: Homes;
  people: Person[];
}

function moveIn(homes: Homes, year: number): Recap['move'] {
  const [before, home] = [residenceIn(homes, year - 1), residenceIn(homes, year)];
  if (home) return home.startYear === year ? { to: home.place, from: before?.place ?? null } : null;
  return before &&
    before.place !== homes.currentPlace &&
    homes.residences.every(({ startYear }) => startYear < year)
    ? { to: homes.currentPlace, from: before.place }
    : null;
}

function arrivalsIn(people: Person[], year: number): Recap['arrivals'] {
  const arrivals: Recap['arrivals'] = [];
  const arrived = people.filter(({ startDate }) => yearOf(startDate) === year);
  for (const { name, startDate } of arrived.sort((a, b) => compareText(a.startDate, b.startDate))) {
    const month = monthNumberOf(startDate);
    if (arrivals.at(-1)?.month === month) arrivals.at(-1)!.names.push(name);
    else arrivals.push({ month, names: [name] });
  }
  return arrivals;
}

function fullestMonth(memories: Memory[]): Recap['fullest'] {
  const counts = new Map<number, number>();
  for (const { date } of memories)
    counts.set(monthNumberOf(date), (counts.get(monthNumberOf(date)) ?? 0) + 1);
  const [first, second] = [...counts].sort((a, b) => b[1] - a[1]);
  return first && second && first[1] > second[1] ? { month: first[0], count: first[1] } : null;
}

export function recapOf({ year, memories, elsewhere, homes, people }: Sources): Recap {
  const readable = memories.filter((memory) => !isSealed(memory) && yearOf(memory.date) === year);
  return {
    count: readable.length,
    move: moveIn(homes, year),
    arrivals: arrivalsIn(people, year),
    fullest: fullestMonth(readable),
    lines: characteristicLines(readable, elsewhere),
  };
}
