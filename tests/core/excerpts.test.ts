import fc from 'fast-check';
import { chatRequestSchema } from '@core/api/ai';
import { excerptsFor, sourceHashOf } from '@core/chat/excerpts';
import { addDays } from '@core/days';
import { buildMemory } from '@core/memories';

const memory = (date, body, fields = {}) =>
  buildMemory(
    { id: `${date}-${body.length}`, kind: 'text', date, createdOn: date, body, ...fields },
    new Date(0),
  );

test('a year of a million characters still yields the one passage that answers', () => {
  const routine =
    'Up early and to the office, where I sat all morning and then went home to dinner. '.repeat(34);
  const memories = Array.from({ length: 365 }, (_, day) =>
    memory(addDays('2021-01-01', day), routine),
  );
  memories[246].body += 'In the evening we buried the parmesan in the garden.';
  const excerpts = excerptsFor(
    memories,
    2021,
    'Where did I bury the Parmesan after dinner at home?',
  );
  expect(excerpts.filter(({ text }) => text.includes('buried the parmesan'))).toMatchObject([
    { date: '2021-09-04' },
  ]);
});

test('finds an answer in a script without spaces', () => {
  const memories = Array.from({ length: 200 }, (_, day) =>
    memory(addDays('2021-01-01', day), day === 77 ? '京都で紅葉を見た。' : '今日も仕事だった。'),
  );
  expect(excerptsFor(memories, 2021, '京都はどうだった？').map(({ text }) => text)).toContain(
    '京都で紅葉を見た。',
  );
});

test('whatever is written or asked, only that year leaves, within the limits of a request', () => {
  const text = fc.oneof(
    fc.lorem({ mode: 'sentences', maxCount: 40 }),
    fc.string({ unit: 'binary', maxLength: 1500, size: 'max' }),
  );
  const memories = fc.array(fc.record({ day: fc.nat(700), body: text, sealed: fc.boolean() }), {
    maxLength: 40,
    size: 'max',
  });
  fc.assert(
    fc.property(memories, text, (planned, question) => {
      const all = planned.map(({ day, body, sealed }, at) =>
        memory(addDays('2020-07-01', day), sealed ? '' : body, {
          id: `m${at}`,
          ...(sealed && { kind: 'capsule' }),
        }),
      );
      const excerpts = excerptsFor(all, 2021, question);
      expect(
        chatRequestSchema.safeParse({ year: 2021, message: 'x', excerpts }).error,
      ).toBeUndefined();
      for (const { id } of excerpts)
        expect(all.find((source) => source.id === id).kind).toBe('text');
    }),
    { seed: 6, numRuns: 40 },
  );
});

test("the source hash follows that year's words alone", () => {
  const year = [memory('2021-01-01', 'One.'), memory('2021-02-01', 'Two.')];
  const hashes = [
    year,
    [year[0]],
    [year[0], { ...year[1], body: 'Too.' }],
    [year[0], { ...year[1], transcript: 'Said.' }],
  ].map((memories) => sourceHashOf(memories, 2021));
  expect(new Set(hashes).size).toBe(4);
  expect(sourceHashOf([...year, memory('2022-01-01', 'Later.')], 2021)).toBe(hashes[0]);
});
