import { checkPerson } from '@core/people';
import { doubtAbout, earliestPlausibleYear } from '@core/plausible';

const TODAY = '2027-01-10';
const TYPED = { name: ' Joe ', otherNames: '', born: '', start: '2019', ended: false, end: '' };
const check = (fields) => checkPerson({ ...TYPED, ...fields }, TODAY, 1900);

test('rough dates, other names and a year of birth are read', () => {
  expect(
    check({ otherNames: 'Pops, 爷爷、Pops,', born: '１９４０', ended: true, end: '2024-02' }),
  ).toEqual({
    name: 'Joe',
    otherNames: ['Pops', '爷爷'],
    birthYear: 1940,
    startDate: '2019-01-01',
    endDate: '2024-02-29',
  });
  expect(check({ ended: true, end: '2020' })).toMatchObject({ endDate: '2020-12-31' });
  expect(check({ ended: true, end: '2027' })).toMatchObject({ endDate: TODAY });
});

test.each([
  [{ start: '1019' }, { start: 'tooEarly' }],
  [{ start: '2020-02-30' }, { start: 'badDay' }],
  [{ ended: true }, { end: 'badDay' }],
  [{ start: '2028' }, { start: 'future' }],
  [{ born: '2020' }, { born: 'afterStart' }],
  [{ born: '40' }, { born: 'notAYear' }],
  [{ otherNames: 'x'.repeat(81) }, { otherNames: 'longName' }],
  [{ ended: true, end: '2018' }, { end: 'beforeStart' }],
])('%j is refused', (fields, faults) => {
  expect(check(fields)).toEqual({ faults });
});

test('an ancestor’s diary allows people of its own time', () => {
  expect(earliestPlausibleYear(['1660-01', '2026-05'])).toBe(1560);
  expect(earliestPlausibleYear([])).toBe(1900);
});

test.each([
  ['1024-03-09', TODAY, [], 'year'],
  ['1024-03-10', TODAY, ['1024-03'], null],
  ['1985-06-01', TODAY, [], null],
  ['1970-01-01', '1970-01-01', ['2026-12'], 'clock'],
  ['2099-01-01', '2099-01-01', ['2026-12'], 'clock'],
  ['2036-01-01', '2036-01-01', ['2035-12'], null],
])('a memory of %s, saved on %s in a journal of %j, raises %s', (day, today, months, doubt) => {
  expect(doubtAbout(day, today, { months, joined: '2026-11-01' })).toBe(doubt);
});
