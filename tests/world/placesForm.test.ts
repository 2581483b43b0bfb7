import { readDraft } from '@/places/placesForm';

const read = (start, end) =>
  readDraft({ id: 'home', place: 'beach', name: '', start, end }, { earliest: 1900, latest: 2026 });

test.each([
  ['2019', '2021', 2021],
  [' 2019 ', '２０２１', 2021],
  ['2019', '2019', 2019],
  ['2019', ' ', null],
])('a home from "%s" to "%s" is read', (start, end, endYear) => {
  expect(read(start, end).residence).toMatchObject({ startYear: 2019, endYear });
});

test.each([
  ['', '2021', { start: 'missing' }],
  ['19', '2e03', { start: 'notAYear', end: 'notAYear' }],
  ['1899', '2027', { start: 'tooEarly', end: 'future' }],
  ['2021', '2019', { end: 'beforeStart' }],
])('a home from "%s" to "%s" names its problem', (start, end, problems) => {
  expect(read(start, end)).toEqual({ problems });
});
