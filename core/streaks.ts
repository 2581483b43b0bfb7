import { addDays, dayNumber, dayOfMonth, monthOf, type Day } from './days';
import { daysIn, hasDay, isWritten, writtenDays, type Overview } from './overview';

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

/** The days before it count, and it does not yet. */
export const isStreakAtStake = (overview: Overview, day: Day): boolean =>
  !isCaptured(overview, day) && isCaptured(overview, addDays(day, -1));

/** A streak is alive while yesterday counts, or is an `evening` that can still be captured. */
export function currentStreak(overview: Overview, today: Day, evening: Day | null = null): number {
  const keepable = evening && isStreakAtStake(overview, evening);
  // After a flight west, a day that is already captured can still be tomorrow.
  const last = (keepable ? [-2] : [1, 0, -1])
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

/** The days of the past week that have no memory, latest first, since the user began capturing. */
export function missedDays(overview: Overview, today: Day): Day[] {
  const [month, digest] = [...overview.months].find(([, { captured }]) => captured) ?? [];
  const first = month && digest && daysIn(month, digest.captured)[0];
  return [1, 2, 3, 4, 5, 6]
    .map((back) => addDays(today, -back))
    .filter((day) => first && day > first && !isWritten(overview, day));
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
