import { useMemo } from 'react';
import { recapOf, type Recap } from '@core/recap/recap';
import { useAiSummary } from '@/chat/useAiSummary';
import { useJournal } from '@/journal/store';
import { useYearStory } from '@/journal/yearStory';
import { bodyOf, recapWords, type RecapWords } from './recapWords';

export interface YearRecap extends RecapWords {
  facts: Recap;
  /** A current AI summary, if there is one. */
  aiText: string | null;
  /** The title and all that stands under it, a line each. */
  text: string;
}

interface Options {
  /** The user is looking at this year, so an AI summary may be asked for. */
  viewed?: boolean;
  /** Ids of memories to keep quiet about. */
  without?: readonly string[];
}

/** Undefined until the year has been read. */
export function useRecap(
  year: number,
  { viewed = false, without }: Options = {},
): YearRecap | undefined {
  const story = useYearStory(year);
  const people = useJournal((state) => state.people);
  const homes = useJournal((state) => state.homes);
  const ownHeadline = useJournal((state) => state.avatar?.headlinesByYear?.[year]);
  const summary = useAiSummary(year, story, viewed);
  const hushed = without?.join() ?? '';
  return useMemo(() => {
    if (!story) return undefined;
    const facts = recapOf(story, { people, homes }, hushed.split(','));
    const words = recapWords(facts, ownHeadline);
    // An AI summary drew on the whole year.
    const aiText = facts.memories.length === story.memories.length ? summary : null;
    return { ...words, facts, aiText, text: [words.title, ...bodyOf(words, aiText)].join('\n') };
  }, [story, people, homes, ownHeadline, summary, hushed]);
}
