// How far "Build your past" has come on this device.
import { z } from 'zod';
import { memoryIdSchema } from '@core/records';
import { followedValue } from '@/journal/followedValue';

export const STEPS = ['people', 'homes', 'photos'] as const;
export type Step = (typeof STEPS)[number];

const progressSchema = z.object({
  /** Null until it is begun, and once it is finished. */
  step: z.enum(STEPS).nullable(),
  /** Finished or declined, so that it is not offered again. */
  answered: z.boolean(),
  /** The memories made of photos, each of which has room for a line. */
  memoryIds: z.array(memoryIdSchema),
});

export const { useValue: useProgress, change: changeProgress } = followedValue(
  'offers',
  'past',
  progressSchema,
  { step: null, answered: false, memoryIds: [] },
);
