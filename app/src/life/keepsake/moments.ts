// The few days that stand for a year in its picture.
import { addDays, dayNumber, lastDayIn, toDay, type Day } from '@core/days';
import { compareText } from '@core/memories';
import { seasonOf } from '@core/seasons';
import type { ToldMemory } from '@core/story/story';
import type { KeptYear } from './tableau';

export const MOMENTS = 6;

export interface Moment {
  day: Day;
  told?: ToldMemory;
}

/** Weightiest first. A picture has no words, so a new emblem says more than a repeated one. */
function emblematic(memories: readonly ToldMemory[]): ToldMemory[] {
  const ranked = [...memories].sort((a, b) => b.weight - a.weight);
  const firsts = new Map([...ranked].reverse().map((told) => [told.motif, told]));
  const rank = (told: ToldMemory): number =>
    !told.motif ? 2 : firsts.get(told.motif) === told ? 0 : 1;
  return ranked.sort((a, b) => rank(a) - rank(b));
}

/** Oldest first, with one in every season that has begun. */
export function momentsOf(kept: KeptYear, withHardDays: boolean): Moment[] {
  const { story, people, hemisphere } = kept;
  const [first, last] = [toDay(story.year, 1, 1), lastDayIn(story.year, kept.today)];
  const seasonStarts = [1, 3, 6, 9].map((month) => toDay(story.year, month, 1));
  const unseen = (moments: Moment[]): Day[] => {
    const seen = new Set(moments.map(({ day }) => seasonOf(day, hemisphere)));
    return seasonStarts.filter((day) => day <= last && !seen.has(seasonOf(day, hemisphere)));
  };

  const moments: Moment[] = [];
  const shown = story.memories.filter(
    ({ memory, tone }) => memory.date <= last && (withHardDays || tone !== 'heavy'),
  );
  for (const told of emblematic(shown)) {
    if (moments.length === MOMENTS) break;
    moments.push({ day: told.memory.date, told });
    if (moments.length + unseen(moments).length > MOMENTS) moments.pop();
  }

  const arrivals = people.map(({ startDate }) => startDate);
  const farewells = people.flatMap(({ endDate }) => (endDate ? addDays(endDate, -1) : []));
  const spacing = (dayNumber(last) - dayNumber(first)) / (MOMENTS - 1);
  const evenly = [5, 2, 3, 1, 4, 0].map((step) => addDays(first, Math.floor(step * spacing)));
  const spare = [...unseen(moments), ...arrivals, ...farewells, ...evenly]
    .filter((day) => first <= day && day <= last)
    .map((day) => ({ day }));
  return [...moments, ...spare].slice(0, MOMENTS).sort((a, b) => compareText(a.day, b.day));
}
