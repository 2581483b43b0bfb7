// Which seven days "Your week" walks through.
import { addDays, dayNumber, type Day } from './days';
import type { Memory } from './records';

const FEWEST_MEMORIES = 3;
/** Day 0 was a Thursday. */
const FIRST_SUNDAY = 3;

export interface Week {
  first: Day;
  last: Day;
  memories: Memory[];
}

/** No week that is shown began more than this many days ago. */
export const WEEK_REACH = 13;

const sundayUpTo = (day: Day): Day => addDays(day, -((dayNumber(day) - FIRST_SUNDAY) % 7));

/**
 * The latest Monday to Sunday if it has enough memories, or else the last seven days once the
 * journal is that old, so a first week counts whichever day it began on. `memories` are those that
 * may be told, and `begunOn` is the day of the journal's first.
 */
export function weekToShow(memories: readonly Memory[], today: Day, begunOn: Day): Week | null {
  const ending = (last: Day): Week => {
    const first = addDays(last, -6);
    return { first, last, memories: memories.filter(({ date }) => first <= date && date <= last) };
  };
  const isOldEnough = begunOn <= addDays(today, -6);
  // A Sunday ends its week once it has been written about.
  const sunday = sundayUpTo(
    memories.some(({ date }) => date === today) ? today : addDays(today, -1),
  );
  const weeks = [sunday, ...(isOldEnough ? [today] : [])].map(ending);
  return weeks.find((week) => week.memories.length >= FEWEST_MEMORIES) ?? null;
}
