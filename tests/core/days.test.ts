import fc from 'fast-check';
import { addDays, dayNumber, eveningBefore, localDay, localInstant } from '@core/days';
import { readTypedDay } from '@core/dayInput';

test.each([
  ['2024-03-09', '2024-03-09'],
  [' 2024/3/9 ', '2024-03-09'],
  ['20240309', '2024-03-09'],
  ['2024-02-29', '2024-02-29'],
  ['2023-02-29', null],
  ['2024-13-01', null],
  ['01/02/2024', null],
  ['0999-01-01', null],
  ['', null],
])('reads the typed date %j as %j', (text, day) => expect(readTypedDay(text)).toBe(day));

test('day arithmetic and the local calendar agree on every day', () => {
  fc.assert(
    fc.property(fc.integer({ min: -20_000, max: 40_000 }), (offset) => {
      const day = addDays('2000-01-01', offset);
      expect(dayNumber(day) - dayNumber('2000-01-01')).toBe(offset);
      expect(localDay(localInstant(day, 12))).toBe(day);
    }),
    { seed: 1 },
  );
});

test('an evening lasts until 04:00', () => {
  const at = (hour, minute) => eveningBefore(localInstant('2025-01-01', hour, minute));
  expect([at(0, 0), at(3, 59), at(4, 0), at(23, 59)]).toEqual([
    '2024-12-31',
    '2024-12-31',
    null,
    null,
  ]);
});
