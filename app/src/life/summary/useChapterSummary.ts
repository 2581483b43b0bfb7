import { bodyOf } from './recapWords';
import { useRecap } from './useRecap';

export interface ChapterSummary {
  facts: string;
  text: string;
  byAi: boolean;
}

export function useChapterSummary(
  year: number,
  _: unknown,
  viewed: boolean,
): ChapterSummary | undefined {
  const recap = useRecap(year, { viewed });
  return (
    recap && {
      facts: recap.title,
      text: bodyOf(recap, recap.aiText).join('\n'),
      byAi: recap.aiText !== null,
    }
  );
}
