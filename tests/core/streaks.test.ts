import fc from 'fast-check';
import { achievementsOf, newlyEarned } from '@core/achievements';
import { addDays } from '@core/days';
import { fileOf } from '@core/entries';
import { digestFile } from '@core/journalIndex';
import { buildMemory } from '@core/memories';
import { anniversaries, overviewOf } from '@core/overview';
import { countMemoryDays, currentStreak, missedDays, rankFor } from '@core/streaks';

function overview(memories) {
  const files = {};
  memories.forEach((fields, at) => {
    const id = `${fields.date.slice(0, 7)}-${at}`;
    const value = buildMemory({ id, kind: 'text', createdOn: fields.date, ...fields }, new Date(0));
    (files[fileOf('memory', id)] ??= []).push({ type: 'memory', id, value, rev: 0, change: null });
  });
  return overviewOf(
    Object.fromEntries(
      Object.entries(files).map(([file, entries]) => [file, digestFile(entries, '1')]),
    ),
  );
}
const on = (...dates) => dates.map((date) => ({ date }));
const badge = (journal, id) =>
  achievementsOf(journal).badges.find((earned) => earned.id === id).earnedOn;

test('a streak lives while yesterday counts, across a new year, and a missed day resets it', () => {
  const journal = overview(on('2023-12-30', '2023-12-31', '2024-01-01'));
  expect(
    ['2024-01-01', '2024-01-02', '2024-01-03'].map((today) => currentStreak(journal, today)),
  ).toEqual([3, 3, 0]);
  expect(badge(journal, 'streak3')).toBe('2024-01-01');
});

test('a streak is not lost while its evening can still be captured', () => {
  const days = on('2024-01-01', '2024-01-02');
  const at1am = (memories) => currentStreak(overview(memories), '2024-01-04', '2024-01-03');
  expect(at1am(days)).toBe(2);
  expect(at1am([...days, ...on('2024-01-04')])).toBe(2);
  expect(at1am([...days, ...on('2024-01-03')])).toBe(3);
  expect(at1am([...days, ...on('2024-01-03', '2024-01-04')])).toBe(4);
  expect(at1am(on('2024-01-01'))).toBe(0);
});

test('missed days are those of the past week since the first capture', () => {
  const filled = { date: '2024-01-03', createdOn: '2024-01-05' };
  const past = { date: '2019-05-05', createdOn: '2024-01-01' };
  const journal = overview([...on('2024-01-01'), filled, past]);
  expect(missedDays(journal, '2024-01-05')).toEqual(['2024-01-04', '2024-01-02']);
  expect(missedDays(journal, '2024-03-01')).toHaveLength(6);
  expect(missedDays(overview([past]), '2024-01-05')).toEqual([]);
});

test.each([2025, 2028])('every date of a leap year comes round once in %i', (year) => {
  const daysOf = (first) =>
    Array.from({ length: 366 }, (_, at) => addDays(`${first}-01-01`, at)).filter((day) =>
      day.startsWith(first),
    );
  const journal = overview(on(...daysOf(2024), `${year}-06-01`));
  const shown = daysOf(year).flatMap((today) => anniversaries(journal, today));
  expect(shown.sort()).toEqual(daysOf(2024));
});

test('a backdated memory counts for rank but not for a streak, and a capsule for neither', () => {
  const capsule = { openAt: '2030-01-01', wrappedKey: null };
  const journal = overview([
    { date: '2024-01-01', createdOn: '2024-01-02' },
    { date: '2024-01-02', kind: 'capsule', capsule },
  ]);
  expect(currentStreak(journal, '2024-01-02')).toBe(0);
  expect(countMemoryDays(journal)).toBe(1);
  expect([badge(journal, 'lookBack'), badge(journal, 'capsule'), badge(journal, 'voice')]).toEqual([
    '2024-01-02',
    '2024-01-02',
    undefined,
  ]);
});

test('ranks change at 30, 100, 250 and 500 days', () => {
  expect([0, 29, 30, 99, 100, 249, 250, 499, 500].map((days) => rankFor(days).id)).toEqual([
    'novice',
    'novice',
    'explorer',
    'explorer',
    'storyteller',
    'storyteller',
    'chronicler',
    'chronicler',
    'legend',
  ]);
});

test('streaks and ranks match a plain count over any run of days', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 0, max: 9 }), { minLength: 1, maxLength: 120, size: 'max' }),
      (perDay) => {
        const days = perDay.flatMap((count, at) => (count ? [addDays('2023-12-01', at)] : []));
        const journal = overview(on(...days, ...days.slice(0, 3)));
        const runs = perDay
          .map(Math.sign)
          .join('')
          .split('0')
          .map((run) => run.length);
        const { bestStreak, ranks } = achievementsOf(journal);
        expect(currentStreak(journal, addDays('2023-12-01', perDay.length))).toBe(runs.at(-1));
        expect(bestStreak).toBe(Math.max(...runs));
        expect(countMemoryDays(journal)).toBe(days.length);
        expect(ranks[1].earnedOn).toBe(days[29]);
      },
    ),
    { seed: 2 },
  );
});

test('an award is news on its day and the next, with a rank first', () => {
  const journal = overview(on(...Array.from({ length: 30 }, (_, at) => addDays('2024-01-01', at))));
  expect(newlyEarned(journal, '2024-01-31')).toEqual(['explorer', 'streak30']);
  expect(newlyEarned(journal, '2024-02-01')).toEqual([]);
  expect(newlyEarned(overview(on('2024-01-01')), '2024-01-01')).toEqual(['text']);
});
