import { addDays, dayNumber, dayOfMonth, monthOf, type Day } from './days';
import { hasDay, writtenDays, type Overview } from './overview';

export const RANKS = [
  { id: 'novice', days: 0 },
  { id: 'explorer', days: 30 },
  { id: 'storyteller', days: 100 },
  { id: 'chronicler', days: 250 },
  { id: 'legend', days: 500 },
] as const;
export type Rank = (typeof RANKS)[number];

export function isCaptured({ months }: Overview, day: Day): boolean {
  return hasDay(months.get(monthOf(day))?.captured ?? 0, dayOfMonth(day));
}

/** A streak is alive while yesterday counts. */
export function currentStreak(overview: Overview, today: Day): number {
  // After a flight west, a day that is already captured can still be tomorrow.
  const last = [1, 0, -1]
    .map((offset) => addDays(today, offset))
    .find((day) => isCaptured(overview, day));
  if (!last) return 0;
  let first = last;
  for (let before = addDays(first, -1); isCaptured(overview, before); before = addDays(first, -1)) {
    const month = monthOf(before);
    const { captured } = overview.months.get(month)!;
    let day = dayOfMonth(before);
    while (day > 1 && hasDay(captured, day - 1)) day--;
    first = `${month}-${String(day).padStart(2, '0')}`;
  }
  return dayNumber(last) - dayNumber(first) + 1;
}

/** Backdated memories count here, though not toward a streak. */
export function countMemoryDays({ months }: Overview): number {
  let count = 0;
  for (const month of months.values()) {
    for (let bits = writtenDays(month); bits; bits &= bits - 1) count++;
  }
  return count;
}

export function rankFor(memoryDays: number): Rank {
  return RANKS.filter((rank) => memoryDays >= rank.days).at(-1)!;
}
