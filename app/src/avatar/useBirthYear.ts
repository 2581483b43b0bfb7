import { useState } from 'react';
import { withOptional } from '@core/optionalFields';
import { earliestPlausibleYear } from '@core/plausible';
import { readOptionalYear } from '@core/typedTime';
import { useJournal } from '@/journal/store';
import { t } from '@/strings';
import { useChangeDraft, type Draft } from './draft';

interface BirthYear {
  value: string;
  error: string | null;
  onChangeText: (typed: string) => void;
}

/** The avatar's year of birth as it is typed. The draft gets it whenever it is a year, or empty. */
export function useBirthYear(draft: Draft, thisYear: number): BirthYear {
  const saved = useJournal((state) => state.avatar?.birthYear);
  const usual = useJournal(({ overview }) => earliestPlausibleYear(overview.months.keys()));
  const change = useChangeDraft(draft);
  const [typed, setTyped] = useState<string>();
  const range = { earliest: Math.min(usual, saved ?? usual), latest: thisYear };
  const problem = readOptionalYear(typed ?? '', range);
  return {
    value: typed ?? String(saved ?? ''),
    error: typeof problem === 'string' ? t(`common.yearProblems.${problem}`, range) : null,
    onChangeText(text) {
      setTyped(text);
      const birthYear = readOptionalYear(text, range);
      if (typeof birthYear !== 'string') change((avatar) => withOptional(avatar, { birthYear }));
    },
  };
}
