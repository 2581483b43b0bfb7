import { currentStreak } from '@core/streaks';
import { useEveningBefore, useToday } from '@/platform/clock';
import { useJournal } from './store';

/** It does not show as lost while it can still be kept. */
export function useStreak(): number {
  const today = useToday();
  const evening = useEveningBefore();
  return useJournal(({ overview }) => currentStreak(overview, today, evening));
}
