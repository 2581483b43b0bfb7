import { addDays } from '@core/days';
import { storyOf } from '@core/story/readYear';
import { bodyOf, recapWords } from '@/life/summary/recapWords';
import { ALLOTMENT_YEAR, IMPORTED_YEAR, memory, person, recapFor, SPANISH_YEAR } from './lives';

function told(life, without?) {
  const words = recapWords(recapFor(life, without));
  return [words.title, ...bodyOf(words)];
}

describe('among 120 ordinary evenings', () => {
  test('a dog, an allotment and a death', () => {
    expect(told(ALLOTMENT_YEAR)).toEqual([
      '2023: Biscuit, and goodbye to Grandpa Joe',
      'Jun 3 · “Adopted Biscuit! He is scared of the toaster.”',
      'Jul to Sep · You wrote most about the allotment (8 days).',
      expect.stringContaining('Grandpa Joe is in hospital'),
      'Oct 9 · “Grandpa Joe died this morning.”',
      'Oct 17 · “The funeral. Mum gave me his good hat.”',
      'Most often with Priya and Mum.',
    ]);
  });

  test('a death, a new job and a birth, with nobody entered', () => {
    const [title, ...lines] = told(IMPORTED_YEAR);
    expect(title).toBe('2023: A new job, a baby, and goodbye to my grandmother');
    expect(lines.join('\n')).toMatch(/^Feb 14 .*passed away.*May 8 .*new job.*Sep 21 .*was born/s);
  });

  test('a cat, a thesis, a post and a death, in Spanish', () => {
    expect(told(SPANISH_YEAR)).toEqual([
      '2023: Canela, and goodbye to Abuela Carmen',
      'Mar 11 · “Hoy llegó Canela a casa. Se escondió debajo del sofá.”',
      'May to Jun · You wrote most about la tesis (7 days).',
      'Sep 4 · “Firmé el contrato: ¡soy profesora titular en Valencia!”',
      'Nov 2 · “Murió la abuela esta madrugada.”',
      'Most often with Marta.',
    ]);
  });

  test('in a language of which it knows no word, what is rare stands out', () => {
    const routine = ['Töissä koko päivän.', 'Kävin kaupassa.', 'Saunailta kotona.'];
    const events = [
      'Isoisä kuoli aamulla.',
      'Tyttäremme syntyi yöllä!',
      'Aloitin uudessa työpaikassa.',
    ];
    const memories = Array.from({ length: 120 }, (_, at) =>
      memory(
        addDays('2023-01-01', at * 3),
        at % 40 === 20 ? events[(at - 20) / 40] : routine[at % 3],
      ),
    );
    expect(recapFor({ memories }).lines.map(({ told: { sentence } }) => sentence)).toEqual(events);
  });
});

test.each([
  ['Moved into the new flat.', 'A new home'],
  ['Quit my job. No plan.', '“Quit my job”'],
  ['Sam moved in today.', '1 memory'],
  ['Sadly Aunt Bea passed away.', 'Goodbye to Aunt Bea'],
  ['We lost Dad today.', 'Goodbye to Dad'],
  ["Priya's dad died.", 'A loss'],
  ['First Christmas since Dad died.', '1 memory'],
  ["We're having a baby!", '1 memory'],
  ['The wedding was called off. I am devastated.', '1 memory'],
])('"%s" is headed "%s"', (body, headline) => {
  expect(recapWords(recapFor({ memories: [memory('2023-05-01', body)] })).headline).toBe(headline);
});

test("the user's own headline stands, and an emptied one does not", () => {
  const recap = recapFor(ALLOTMENT_YEAR);
  expect(recapWords(recap, 'The year of beans').title).toBe('2023: The year of beans');
  expect(recapWords(recap, '').title).toMatch(/Biscuit/);
});

test('a home or a move is told only as it was entered', () => {
  const residences = [
    { id: 'a', place: 'beach', startYear: 2019, endYear: 2021 },
    { id: 'b', place: 'city', name: 'Leeds', startYear: 2022, endYear: null },
  ];
  const life = {
    memories: [],
    people: [person('Mum', 'family', '2018-01-01')],
    homes: { currentPlace: 'city', residences },
  };
  expect([2018, 2019, 2022].map((year) => told({ ...life, year }))).toEqual([
    ['2018', 'With Mum.'],
    ['2019', 'You lived by the beach.', 'With Mum.'],
    ['2022: A move to Leeds', 'You moved from the beach to Leeds.', 'With Mum.'],
  ]);
});

test('days on which someone is only remembered are not days with them', () => {
  const people = [
    person('Joe', 'friend', '2000-01-01', '2023-02-01'),
    person('Ada', 'friend', '2000-01-01'),
  ];
  const memories = ['Tea with Ada.', 'I miss Joe.', 'Thought of Joe.'].map((body, at) =>
    memory(`2023-0${at + 3}-01`, body),
  );
  expect(told({ memories, people }).at(-1)).toBe('Most often with Ada.');
});

test('an unticked memory is in no line and no headline', () => {
  const death = ALLOTMENT_YEAR.memories.find(({ body }) => body.includes('Joe died'));
  expect(told(ALLOTMENT_YEAR, [death.id]).join()).not.toMatch(/Joe died|goodbye/i);
});

test("a long entry is quoted at its event, and other people's news in it is none", () => {
  const filler = 'Then I went over the accounts once more and found them much as before. '.repeat(
    12,
  );
  const { memories } = storyOf({
    year: 2023,
    people: [],
    memories: [
      memory(
        '2023-01-01',
        `${filler}My father died at six o'clock, with all of us around him. ${filler}`,
      ),
      memory(
        '2023-02-01',
        `${filler}The clerk told me at some length that the old harbour master died in the spring. ${filler}`,
      ),
    ],
  });
  expect(memories).toMatchObject([
    {
      isEvent: true,
      tone: 'heavy',
      sentence: "My father died at six o'clock, with all of us around him.",
    },
    { isEvent: false, motif: null },
  ]);
});

test('Play gets every star, then more for a fuller year, up to eight', () => {
  const picks = (memories) =>
    storyOf({ year: 2023, memories, people: ALLOTMENT_YEAR.people }).picks;
  const { memories } = ALLOTMENT_YEAR;
  const starring = (count) => memories.map((one, at) => ({ ...one, starred: at < count }));
  expect([2, 5, 30].map((count) => picks(memories.slice(0, count)).length)).toEqual([2, 3, 5]);
  expect(picks(memories)).toHaveLength(8);
  expect(picks(starring(2)).map(({ sentence }) => sentence)).toEqual(
    expect.arrayContaining([memories[0].body, memories[1].body, 'Grandpa Joe died this morning.']),
  );
  expect(picks(starring(11))).toHaveLength(11);
});

test('words that look like a template stay words', () => {
  const body = '{{when}} {{text}} $t(common.ok) $& <b>';
  expect(told({ memories: [memory('2023-05-01', body)] })[1]).toBe(`May 1 · “${body}”`);
});
