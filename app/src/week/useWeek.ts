import { useMemo } from 'react';
import { addDays, monthOf, type Day } from '@core/days';
import { daysIn, writtenDays, type Overview } from '@core/overview';
import { mayBeTold } from '@core/story/mayBeTold';
import { WEEK_REACH, weekToShow, type Week } from '@core/week';
import { useJournal } from '@/journal/store';
import { useMemoriesIn } from '@/journal/useRead';
import { useToday } from '@/platform/clock';
import { t } from '@/strings';
import { formatShortDay } from '@/ui/dates';

function firstDayOf({ months }: Overview): Day | undefined {
  for (const [month, digest] of months) {
    const [day] = daysIn(month, writtenDays(digest));
    if (day) return day;
  }
}

/** Undefined while its months are read, and null if there is no week to show. */
export function useWeek(): Week | null | undefined {
  const today = useToday();
  const people = useJournal((state) => state.people);
  const begunOn = useJournal(({ overview }) => firstDayOf(overview)) ?? today;
  const earlier = useMemoriesIn(monthOf(addDays(today, -WEEK_REACH)));
  const later = useMemoriesIn(monthOf(today));
  return useMemo(() => {
    if (!earlier || !later) return undefined;
    const recent = new Map([...earlier, ...later].map((memory) => [memory.id, memory]));
    const told = [...recent.values()].filter((memory) => mayBeTold(memory, people));
    return weekToShow(told, today, begunOn);
  }, [earlier, later, people, today, begunOn]);
}

export const daysOf = ({ first, last }: Week): string =>
  t('play.week.days', { from: formatShortDay(first), to: formatShortDay(last) });
