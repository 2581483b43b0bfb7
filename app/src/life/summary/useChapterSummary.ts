import { useDeferredValue, useMemo } from 'react';
import { castIn } from '@core/chapters';
import { yearOf } from '@core/days';
import { placeIn } from '@core/homes';
import { spreadOver } from '@core/recap/quotes';
import { recapOf } from '@core/recap/recap';
import type { Memory } from '@core/records';
import { useAiSummary } from '@/chat/useAiSummary';
import { useJournal } from '@/journal/store';
import { useRead } from '@/journal/useRead';
import { factsLine, recapText } from './recapWords';

const MONTHS_COMPARED = 3;

export interface ChapterSummary {
  facts: string;
  text: string;
  byAi: boolean;
}

/** A few months of other years, enough to tell this year's words from everyday ones. */
function useOtherYears(year: number): Memory[] | undefined {
  const months = useJournal((state) => state.overview.months);
  const sample = spreadOver(
    [...months.keys()].filter((month) => yearOf(month) !== year),
    MONTHS_COMPARED,
  );
  return useRead(String(year), sample.join(), async (journal) =>
    (await Promise.all(sample.map((month) => journal.memoriesIn(month)))).flat(),
  );
}

/** A current AI summary if there is one, else the recap made on the device. Undefined while loading. */
export function useChapterSummary(
  year: number,
  latest: Memory[] | undefined,
  viewed: boolean,
): ChapterSummary | undefined {
  const homes = useJournal((state) => state.homes);
  const people = useJournal((state) => state.people);
  // The stage comes first, and the recap is worked out once that has been drawn.
  const elsewhere = useDeferredValue(useOtherYears(year), undefined);
  const memories = useDeferredValue(latest, undefined);
  const aiText = useAiSummary(year, memories, viewed);
  return useMemo(() => {
    if (!homes || !memories || !elsewhere) return undefined;
    const recap = recapOf({ year, memories, elsewhere, homes, people });
    const place = placeIn(homes, year);
    const cast = castIn(people, year).map(({ name }) => name);
    return {
      facts: factsLine(place, recap.count, cast),
      text: aiText ?? recapText(recap, place, cast),
      byAi: aiText !== null,
    };
  }, [year, memories, elsewhere, homes, people, aiText]);
}
