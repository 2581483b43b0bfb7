import { useLoaded } from '@/async/useLoaded';
import { erasuresOf, openEarlierJournals } from '@/journal/earlierJournals';
import type { Journal } from '@/journal/Journal';
import { useScope, useScoped } from '@/journal/scope';

/** Undefined while loading. A failed read goes to the screen's error boundary. */
export function useEarlierJournals(): Journal[] | undefined {
  const scope = useScope();
  const version = String(useScoped(erasuresOf));
  const { value, error } = useLoaded('journals', () => openEarlierJournals(scope), { version });
  if (error) throw error;
  return value;
}
