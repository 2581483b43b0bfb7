// How far "Build your past" has come on this device.
import { z } from 'zod';
import { useNoted } from '@/journal/useNoted';

export const STEPS = ['people', 'homes', 'photos'] as const;
export type Step = (typeof STEPS)[number];

const progressSchema = z.object({
  /** Null until it is begun, and once it is finished. */
  step: z.enum(STEPS).nullable(),
  /** Finished or declined, so that it is not offered again. */
  answered: z.boolean(),
  /** Photos that were placed since then have room for a line. */
  beganAt: z.string(),
});

type Progress = z.infer<typeof progressSchema>;

const NOT_BEGUN: Progress = { step: null, answered: false, beganAt: '' };

/** Undefined until it has been read. */
export function useProgress(): [Progress | undefined, (change: Partial<Progress>) => void] {
  const [noted, note] = useNoted('past', progressSchema);
  return [
    noted === null ? NOT_BEGUN : noted,
    (change) => note({ ...NOT_BEGUN, ...noted, ...change }),
  ];
}
