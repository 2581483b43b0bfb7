import { weekToShow } from '@core/week';

const on = (...days: number[]) =>
  days.map((day) => ({ date: `2027-03-${String(day).padStart(2, '0')}` }));
/** March 1, 2027 is a Monday. */
function shown(days: number[], today: number) {
  const week = weekToShow(on(...days), on(today)[0].date, on(days[0])[0].date);
  return week && [week.first, week.last].map((day) => Number(day.slice(8)));
}

test('a week with three memories is shown from its Sunday until the next', () => {
  expect(shown([1, 2, 2], 6)).toBeNull();
  expect(shown([2, 3, 7], 7)).toEqual([1, 7]);
  for (const today of [8, 11, 14]) expect(shown([2, 3, 4], today)).toEqual([1, 7]);
  expect(shown([2, 3, 4], 15)).toBeNull();
  expect(shown([2, 3], 8)).toBeNull();
});

test('a first week counts from the day that it began on', () => {
  expect(shown([6, 7, 8, 9], 11)).toBeNull();
  expect(shown([6, 7, 8, 9], 12)).toEqual([6, 12]);
});
