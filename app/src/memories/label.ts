import type { Memory } from '@core/records';
import type { Journal } from '@/journal/Journal';

/** The user's last word on how a memory is told. */
export type Labels = Partial<Pick<Memory, 'starred' | 'leftOut' | 'motif' | 'tone' | 'question'>>;

export function label(journal: Journal, id: string, labels: Labels): Promise<void> {
  return journal.update(
    'memory',
    id,
    (stored) => stored && { ...stored, ...labels, updatedAt: new Date().toISOString() },
  );
}
