// Made-up years of short memories: a few events among many ordinary evenings.
import { addDays } from '@core/days';
import { buildMemory } from '@core/memories';
import { pickOne, seededRandom } from '@core/random';
import { recapOf } from '@core/recap/recap';
import { storyOf } from '@core/story/readYear';

export const memory = (date, body, fields = {}) =>
  buildMemory(
    { id: `${date}-${body.length}`, kind: 'text', date, createdOn: date, body, ...fields },
    new Date(0),
  );

export const person = (name, kind, startDate, endDate = null, fields = {}) => ({
  id: name,
  name,
  kind,
  startDate,
  endDate,
  ended: endDate !== null,
  ...fields,
});

export function recapFor(
  { year = 2023, memories, people = [], homes = null, elsewhere = [] },
  without?,
) {
  return recapOf(storyOf({ year, memories, people, elsewhere }), { people, homes }, without);
}

/** Every third evening of 2023, each put together from two of its lists' sentences. */
function evenings(seed, openings, endings) {
  const random = seededRandom(seed);
  return Array.from({ length: 120 }, (_, at) =>
    memory(
      addDays('2023-01-02', at * 3),
      `${pickOne(random, openings)} ${pickOne(random, endings)}`,
      { id: `2023-01-evening-${at}` },
    ),
  );
}

const written = (rows) => rows.map((row) => memory(`2023-${row.slice(0, 5)}`, row.slice(6)));

const ENGLISH_EVENINGS = [
  [
    'Long day at work.',
    'Bus was late again.',
    'Cooked pasta.',
    'Rang Mum after dinner.',
    'Lunch with Priya.',
    'Did the laundry.',
    'Rain on the way home.',
    'Tidied the kitchen.',
    'Went to the gym.',
    'Quick coffee with Priya.',
    'Mum came round.',
  ],
  [
    'Early night.',
    'Watched a film.',
    'Read a bit.',
    'Tired.',
    'Nothing much else.',
    'Soup for supper.',
    'A good day.',
  ],
];

export const ALLOTMENT_YEAR = {
  people: [
    person('Mum', 'family', '1990-01-01'),
    person('Priya', 'friend', '2015-01-01'),
    person('Grandpa Joe', 'family', '1990-01-01', '2023-10-09'),
    person('Biscuit', 'dog', '2023-06-03'),
  ],
  memories: [
    ...evenings(1, ...(ENGLISH_EVENINGS as [string[], string[]])),
    ...written([
      '06-03 Adopted Biscuit! He is scared of the toaster.',
      '06-10 Biscuit slept on my foot.',
      '07-02 Got the key to the allotment. It is all brambles.',
      '07-09 Dug over half the allotment.',
      '07-16 Beans are in at the allotment.',
      '07-30 The slugs have found the allotment.',
      '08-06 Watered the allotment at dusk.',
      '08-13 Built a bench for the allotment.',
      '08-27 Carried nine courgettes home from the allotment.',
      '09-10 Last tomatoes from the allotment.',
      '09-28 Grandpa Joe is in hospital.',
      '10-09 Grandpa Joe died this morning.',
      '10-17 The funeral. Mum gave me his good hat.',
    ]),
  ],
};

/** As an import brings it: nobody has been entered under People. */
export const IMPORTED_YEAR = {
  memories: [
    ...evenings(2, ...(ENGLISH_EVENINGS as [string[], string[]])),
    ...written([
      '02-14 My grandmother passed away in her sleep. I keep picking up the phone to tell her.',
      '04-20 The wedding is next May, so we looked at halls.',
      '05-08 First day at the new job. Everyone was kind and I forgot every name.',
      '06-30 The car died on the ring road.',
      '09-21 Our daughter was born at 4:12 this morning. She has a full head of hair.',
      '12-25 First Christmas since Grandma died.',
    ]),
  ],
};

/** The reader has no Spanish word list, so this year is told by people, threads and rare words. */
export const SPANISH_YEAR = {
  people: [
    person('Marta', 'friend', '2010-01-01'),
    person('Abuela Carmen', 'family', '1990-01-01', '2023-11-02', {
      inMemory: true,
      otherNames: ['abuela'],
    }),
    person('Canela', 'cat', '2023-03-11'),
  ],
  memories: [
    ...evenings(
      3,
      [
        'Día largo en la oficina.',
        'El metro iba lleno.',
        'Hice lentejas.',
        'Café con Marta.',
        'Puse una lavadora.',
        'Llovió toda la tarde.',
        'Fui al mercado.',
        'Paseo por el barrio.',
      ],
      [
        'A dormir pronto.',
        'Vi una serie.',
        'Leí un rato.',
        'Estoy cansada.',
        'Nada más.',
        'Cené tortilla.',
      ],
    ),
    ...written([
      '03-11 Hoy llegó Canela a casa. Se escondió debajo del sofá.',
      '05-03 Empiezo a escribir la tesis.',
      '05-10 La tesis no avanza.',
      '05-17 Otro capítulo de la tesis.',
      '05-24 Sueño con la tesis.',
      '05-31 Corregí las notas de la tesis.',
      '06-07 Imprimí la tesis.',
      '06-14 Entregué la tesis, por fin.',
      '09-04 Firmé el contrato: ¡soy profesora titular en Valencia!',
      '11-02 Murió la abuela esta madrugada.',
    ]),
  ],
};
