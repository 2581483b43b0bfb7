import type { Memory } from '@core/records';

export interface ChapterSummary {
  facts: string;
  text: string;
  byAi: boolean;
}

export function useChapterSummary(
  _year: number,
  _memories: Memory[] | undefined,
  _viewed: boolean,
): ChapterSummary | undefined {
  return undefined;
}
