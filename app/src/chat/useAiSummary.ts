import type { Memory } from '@core/records';

export function useAiSummary(
  _year: number,
  _memories: Memory[] | undefined,
  _viewed: boolean,
): string | null {
  return null;
}
