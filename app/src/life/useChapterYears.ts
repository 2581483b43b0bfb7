import { useMemo } from 'react';
import { chapterYears } from '@core/chapters';
import { yearOf } from '@core/days';
import { useJournal } from '@/journal/store';
import { useToday } from '@/platform/clock';

/** Oldest first. */
export function useChapterYears(): number[] {
  const thisYear = yearOf(useToday());
  const joined = useJournal(({ overview, homes, people }) =>
    chapterYears(
      { months: overview.months.keys(), homes: homes ?? { residences: [] }, people },
      thisYear,
    ).join(),
  );
  return useMemo(() => joined.split(',').map(Number), [joined]);
}
