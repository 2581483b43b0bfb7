// The form keeps a look for each species, so that trying another kind loses nothing.
import { z } from 'zod';
import { CAT_SHAPES, COATS, DOG_SHAPES, STARTING_LOOK, type Look } from '@core/looks';
import { catLookSchema, dogLookSchema, lookSchema } from '@core/lookSchemas';
import { withOptional } from '@core/optionalFields';
import type { PersonFacts } from '@core/people';
import { pickOne } from '@core/random';
import { HUMAN_KINDS, personSchema, type Person } from '@core/records';
import { randomLook } from '@/world/figures/randomLook';

export const KINDS = [...HUMAN_KINDS, 'dog', 'cat'] as const;

export const personFormSchema = z.object({
  /** Empty for someone new, until the first change. */
  id: z.string(),
  name: z.string(),
  otherNames: z.string(),
  born: z.string(),
  kind: z.enum(KINDS),
  start: z.string(),
  ended: z.boolean(),
  end: z.string(),
  inMemory: z.boolean(),
  looks: z.object({ human: lookSchema, dog: dogLookSchema, cat: catLookSchema }),
});
export type PersonForm = z.infer<typeof personFormSchema>;
type Looks = PersonForm['looks'];

export const speciesOf = (kind: Person['kind']): keyof Looks =>
  kind === 'dog' || kind === 'cat' ? kind : 'human';

export function randomLooks(): Looks {
  const coat = pickOne(Math.random, COATS);
  return {
    human: randomLook(Math.random),
    dog: { shape: pickOne(Math.random, DOG_SHAPES), coat },
    cat: { shape: pickOne(Math.random, CAT_SHAPES), coat },
  };
}

const SHIRTS: Look['outfitColour'][] = [
  'blue',
  'red',
  'yellow',
  'green',
  'purple',
  'orange',
  'pink',
];

/** It guesses nothing but the user's own `skin`. Each of the first `nth` gets another shirt. */
export function plainLooks(skin = STARTING_LOOK.skin, nth = 0): Looks {
  return {
    human: { ...STARTING_LOOK, skin, outfit: 'tee', outfitColour: SHIRTS[nth % SHIRTS.length]! },
    dog: { shape: 'retriever', coat: 'golden' },
    cat: { shape: 'shorthair', coat: 'grey' },
  };
}

export function formOf(person: Person, blank: PersonForm): PersonForm {
  return {
    id: person.id,
    name: person.name,
    otherNames: person.otherNames?.join(', ') ?? '',
    born: String(person.birthYear ?? ''),
    kind: person.kind,
    start: person.startDate,
    ended: person.ended,
    end: person.endDate ?? blank.end,
    inMemory: person.inMemory ?? false,
    looks: { ...blank.looks, [speciesOf(person.kind)]: person.look },
  };
}

export function personOf(
  { id, kind, ended, inMemory, looks }: PersonForm,
  { otherNames, birthYear, ...facts }: PersonFacts,
  saved: Person | undefined,
): Person {
  return withOptional(
    personSchema.parse({ ...saved, ...facts, id, kind, ended, look: looks[speciesOf(kind)] }),
    { otherNames, birthYear, inMemory: ended && inMemory },
  );
}
