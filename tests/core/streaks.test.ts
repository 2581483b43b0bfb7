import fc from 'fast-check';
import { achievementsOf } from '@core/achievements';
import { addDays } from '@core/days';
import { fileOf } from '@core/entries';
import { digestFile } from '@core/journalIndex';
import { buildMemory } from '@core/memories';
import { overviewOf } from '@core/overview';
import { countMemoryDays, currentStreak, rankFor } from '@core/streaks';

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
