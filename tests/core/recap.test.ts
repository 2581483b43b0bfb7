import fc from 'fast-check';
import { buildMemory } from '@core/memories';
import { recapOf } from '@core/recap/recap';
import { sentencesOf } from '@core/story/sentences';

const memory = (date, body, fields = {}) =>
  buildMemory(
    { id: `${date}-${body.length}`, kind: 'text', date, createdOn: date, body, ...fields },
    new Date(0),
  );
const homes = {
  id: 'homes',
  currentPlace: 'city',
  residences: [
    { id: 'a', place: 'beach', startYear: 2019, endYear: 2021 },
    { id: 'b', place: 'city', startYear: 2022, endYear: null },
  ],
};
const recap = (year, sources = {}) =>
  recapOf({ year, memories: [], elsewhere: [], people: [], homes, ...sources });

test('names a move only in its year', () => {
  expect([2018, 2019, 2020, 2022, 2023].map((year) => recap(year).move)).toEqual([
    null,
    { to: 'beach', from: null },
    null,
    { to: 'city', from: 'beach' },
    null,
  ]);
});

test('names who arrived, by month', () => {
  const people = [
    ['Jo', '2020-06-09'],
    ['Ada', '2020-03-01'],
    ['Biscuit', '2020-06-20'],
    ['Sam', '2019-06-01'],
  ].map(([name, startDate]) => ({ name, startDate }));
  expect(recap(2020, { people }).arrivals).toEqual([
    { month: 3, names: ['Ada'] },
    { month: 6, names: ['Jo', 'Biscuit'] },
  ]);
});

test('names the fullest month only where one stands out', () => {
  const memories = ['2020-01-01', '2020-08-01', '2020-08-02'].map((date) => memory(date, 'x'));
  expect(recap(2020, { memories }).fullest).toEqual({ month: 8, count: 2 });
  expect(recap(2020, { memories: memories.slice(0, 2) }).fullest).toBeNull();
});

test('quotes what marked this year rather than what fills every year', () => {
  const routine = (year) =>
    [1, 2, 3, 4, 5].map((month) =>
      memory(`${year}-0${month}-01`, `Coffee before the office, train home number ${month}.`),
    );
  const pottery = [
    'My first pottery bowl collapsed on the wheel.',
    'The pottery kiln cracked my favourite bowl.',
    'Pottery again, and the wheel behaved.',
  ].map((body, at) => memory(`2020-0${at + 6}-01`, body));
  const { lines } = recap(2020, {
    memories: [...routine(2020), ...pottery],
    elsewhere: [...routine(2018), ...routine(2019), ...routine(2021)],
  });
  expect(lines).toHaveLength(2);
  for (const line of lines) expect(line).toMatch(/pottery/i);
});

test('does not end a sentence at an initial or a title', () => {
  expect(sentencesOf('Met Dr. Lee and J. Smith. Rain! 楽しかった。また行く')).toEqual([
    'Met Dr. Lee and J. Smith.',
    'Rain!',
    '楽しかった。',
    'また行く',
  ]);
});

test('invents nothing, and counts nothing sealed or from another year', () => {
  const text = fc.oneof(
    fc.lorem({ mode: 'sentences', maxCount: 12 }),
    fc.string({ unit: 'grapheme', maxLength: 200 }),
  );
  fc.assert(
    fc.property(fc.array(text), (bodies) => {
      const own = bodies.map((body, at) => memory(`2020-0${(at % 9) + 1}-01`, body));
      const others = [
        memory('2021-01-01', 'Words from another year.'),
        memory('2020-01-01', '', { kind: 'capsule', capsule: {} }),
      ];
      const { lines, count } = recap(2020, { memories: [...own, ...others], elsewhere: others });
      expect(count).toBe(own.length);
      for (const line of lines)
        expect(
          bodies.some((body) => body.replace(/\s+/g, ' ').includes(line.replace(/…$/, ''))),
        ).toBe(true);
    }),
    { seed: 3 },
  );
});
