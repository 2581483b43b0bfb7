import { hemisphereIn, hemisphereOfZone, seasonOf } from '@core/seasons';

test.each([
  ['2024-02-29', 'winter', 'summer'],
  ['2024-03-01', 'spring', 'autumn'],
  ['2024-06', 'summer', 'winter'],
  ['2024-11-30', 'autumn', 'spring'],
  ['2024-12-01', 'winter', 'summer'],
])('%s is %s in the north and %s in the south', (day, north, south) => {
  expect([seasonOf(day, 'north'), seasonOf(day, 'south')]).toEqual([north, south]);
});

test.each([
  ['Australia/Perth', 'south'],
  ['America/Argentina/Salta', 'south'],
  ['America/Buenos_Aires', 'south'],
  ['Africa/Johannesburg', 'south'],
  ['Pacific/Auckland', 'south'],
  ['America/Bahia_Banderas', 'north'],
  ['Pacific/Honolulu', 'north'],
  ['Europe/London', 'north'],
  ['UTC', 'north'],
])('%s is in the %s', (zone, hemisphere) => {
  expect(hemisphereOfZone(zone)).toBe(hemisphere);
});

test("a home's own hemisphere holds for its years alone", () => {
  const homes = {
    currentPlace: 'city',
    currentHemisphere: 'south',
    residences: [
      { id: 'a', place: 'beach', startYear: 2010, endYear: 2011, hemisphere: 'south' },
      { id: 'b', place: 'forest', startYear: 2012, endYear: 2013 },
    ],
  };
  const years = [2011, 2012, 2020].map((year) => hemisphereIn(homes, year, 'Europe/Paris'));
  expect(years).toEqual(['south', 'north', 'south']);
});
