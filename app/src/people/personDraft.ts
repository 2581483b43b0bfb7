// The form keeps a look for each species, so that trying another kind loses nothing.
import { z } from 'zod';
import type { Day } from '@core/days';
import {
  CAT_SHAPES,
  catLookSchema,
  COATS,
  DOG_SHAPES,
  dogLookSchema,
  lookSchema,
} from '@core/looks';
import { pickOne } from '@core/random';
import { HUMAN_KINDS, type Person } from '@core/records';
import { newId } from '@/platform/ids';
import { randomLook } from '@/world/figures/randomLook';

export const KINDS = [...HUMAN_KINDS, 'dog', 'cat'] as const;

export const personDraftSchema = z.object({
  id: z.string(),
  name: z.string(),
  kind: z.enum(KINDS),
  start: z.string(),
  ended: z.boolean(),
  end: z.string(),
  looks: z.object({ human: lookSchema, dog: dogLookSchema, cat: catLookSchema }),
});
export type PersonDraft = z.infer<typeof personDraftSchema>;

export const speciesOf = (kind: Person['kind']): keyof PersonDraft['looks'] =>
  kind === 'dog' || kind === 'cat' ? kind : 'human';

export function randomLooks(): PersonDraft['looks'] {
  const coat = pickOne(Math.random, COATS);
  return {
    human: randomLook(Math.random),
    dog: { shape: pickOne(Math.random, DOG_SHAPES), coat },
    cat: { shape: pickOne(Math.random, CAT_SHAPES), coat },
  };
}

export function draftOf(person: Person | undefined, today: Day): PersonDraft {
  return {
    id: person?.id ?? newId(),
    name: person?.name ?? '',
    kind: person?.kind ?? 'friend',
    start: person?.startDate ?? today,
    ended: person?.ended ?? false,
    end: person?.endDate ?? today,
    looks: { ...randomLooks(), ...(person && { [speciesOf(person.kind)]: person.look }) },
  };
}
