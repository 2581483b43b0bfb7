// What a screen knows of the journal without reading it.
import { use, useMemo } from 'react';
import { useStore } from 'zustand';
import { chapterYears } from '@core/chapters';
import { yearOf } from '@core/days';
import { useToday } from '@/platform/clock';
import { emptyContents, type Contents } from './contents';
import { ScopeContext } from './scope';

const SIGNED_OUT = emptyContents();

/** Before sign-in it sees an empty journal, since the avatar walks there too. */
export function useJournal(): Contents;
export function useJournal<T>(select: (contents: Contents) => T): T;
export function useJournal(select = (contents: Contents): unknown => contents): unknown {
  return useStore(use(ScopeContext)?.contents ?? SIGNED_OUT, select);
}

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
