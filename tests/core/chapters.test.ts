import { castIn, chapterYears } from '@core/chapters';

const person = (name, startDate, endDate = null, rest = {}) => ({
  id: name,
  name,
  kind: 'friend',
  startDate,
  endDate,
  ended: endDate !== null,
  ...rest,
});
const names = (people) => people.map(({ name }) => name);
const life = (parts) => ({ months: [], homes: { residences: [] }, people: [], ...parts });

describe('castIn', () => {
  it('keeps someone who has gone in the years they shared, to the day', () => {
    const people = [person('Jo', '2018-12-31', '2020-01-01')];
    const years = [2017, 2018, 2019, 2020, 2021].filter((year) => castIn(people, year).length > 0);
    expect(years).toEqual([2018, 2019, 2020]);
  });

  it('narrows to months, closest first', () => {
    const people = [
      person('Biscuit', '2020-01-01', null, { kind: 'dog' }),
      person('Jo', '2019-01-01', '2020-03-01'),
      person('Ada', '2020-06-30', null, { kind: 'partner' }),
    ];
    expect(names(castIn(people, 2020))).toEqual(['Ada', 'Jo', 'Biscuit']);
    expect(names(castIn(people, 2020, 4, 5))).toEqual(['Biscuit']);
  });

  it('keeps someone who has gone, with no end date, to their first year', () => {
    const people = [person('Jo', '2018-05-01', null, { ended: true })];
    expect(names(castIn(people, 2018, 12, 12))).toEqual(['Jo']);
    expect(castIn(people, 2019)).toEqual([]);
  });
});

describe('chapterYears', () => {
  it('is this year alone for a new journal', () => {
    expect(chapterYears(life({}), 2027)).toEqual([2027]);
  });

  it.each([
    ['memory', { months: ['2024-03'] }],
    ['home', { homes: { residences: [{ startYear: 2024, endYear: 2024 }] } }],
    ['person', { people: [person('Jo', '2024-02-02', '2024-03-03')] }],
  ])('runs from the earliest %s', (_, parts) => {
    expect(chapterYears(life(parts), 2027)).toEqual([2024, 2025, 2026, 2027]);
  });

  it('keeps ten empty years and leaves out eleven', () => {
    expect(chapterYears(life({ months: ['2016-01'] }), 2027)).toHaveLength(12);
    expect(chapterYears(life({ months: ['2015-01'] }), 2027)).toEqual([2015, 2027]);
  });

  it('does not count years in a home as empty', () => {
    const homes = { residences: [{ startYear: 1990, endYear: null }] };
    expect(chapterYears(life({ homes }), 2027)).toHaveLength(38);
  });
});
