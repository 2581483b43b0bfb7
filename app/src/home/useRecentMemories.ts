import { useMemo, useState } from 'react';
import type { Month } from '@core/days';
import { versionOf } from '@core/journalIndex';
import type { Memory } from '@core/records';
import { useLatest } from '@/async/useLatest';
import { useJournal } from '@/journal/store';
import { useRead } from '@/journal/useRead';

const PAGE = 12;

interface RecentMemories {
  /** Newest first. Undefined until the first page has been read. */
  memories: Memory[] | undefined;
  showMore: () => void;
}

/** Reads back from the end of `year`, or from today, only as many months as have been scrolled to. */
export function useRecentMemories(year: number | null): RecentMemories {
  const index = useJournal((state) => state.index);
  const allMonths = useJournal((state) => state.overview.months);
  const [paging, setPaging] = useState({ year, wanted: PAGE });
  const wanted = paging.year === year ? paging.wanted : PAGE;
  const months = useMemo(() => {
    const chosen: Month[] = [];
    let count = 0;
    for (const [month, digest] of [...allMonths].reverse()) {
      if (count >= wanted) break;
      if (year !== null && month > `${year}-12`) continue;
      chosen.push(month);
      count += digest.count;
    }
    return chosen;
  }, [allMonths, wanted, year]);
  const versions = useMemo(
    () => months.map((month) => `${month}:${versionOf(index, month)}`),
    [index, months],
  );
  // Months that are already on the list are not read again as it grows.
  const [held] = useState(() => new Map<string, Memory[]>());
  const memories = useRead(String(year), versions.join(), async (journal) => {
    const pages = await Promise.all(
      months.map(
        async (month, at) => held.get(versions[at]!) ?? (await journal.memoriesIn(month)).reverse(),
      ),
    );
    held.clear();
    pages.forEach((page, at) => held.set(versions[at]!, page));
    return pages.flat();
  });
  const showMore = useLatest(() => setPaging({ year, wanted: (memories?.length ?? 0) + PAGE }));
  return { memories, showMore };
}
