import fc from 'fast-check';
import { hatIn } from '@core/hats';
import {
  findOverlap,
  fixedHomes,
  isInDoubt,
  movesOf,
  placeIn,
  presentAbode,
  residenceIn,
  statedHomeIn,
} from '@core/homes';
import { PLACES } from '@core/looks';
import { afterCorrection, afterMove, stayingAt, yearOfMove } from '@core/moves';

const THIS_YEAR = 2027;
const YEARS = Array.from({ length: 18 }, (_, index) => THIS_YEAR - index);
let ids = 0;
const newId = () => `home-${ids++}`;
const home = (place, startYear, endYear) => ({ id: newId(), place, startYear, endYear });
const homesOf = (currentPlace, residences) => ({ id: 'homes' as const, currentPlace, residences });
const check = (property) => fc.assert(property, { seed: 3, numRuns: 400 });

const anyPlace = fc.constantFrom(...PLACES);
const anyYear = fc.constantFrom(...YEARS);
const anyResidences = fc.array(
  fc
    .tuple(anyPlace, anyYear, fc.option(anyYear))
    .map(([place, a, b]) => home(place, Math.min(a, b ?? a), b && Math.max(a, b))),
  { maxLength: 6 },
);
const homesSharing = (residences, year) =>
  residences.filter((one) => residenceIn({ residences: [one] }, year));

function withAllFixes(residences) {
  const overlap = findOverlap(residences, THIS_YEAR);
  if (!overlap) return residences;
  return withAllFixes(
    residences.flatMap((one) => (one === overlap.fix.home ? fixedHomes(overlap, newId) : one)),
  );
}

test('a year shows the home that holds it, otherwise the current place', () => {
  const homes = homesOf('forest', [home('beach', 2019, 2021), home('city', 2022, null)]);
  expect([2018, 2019, 2021, 2022, 2040].map((year) => placeIn(homes, year))).toEqual([
    'forest',
    'beach',
    'beach',
    'city',
    'city',
  ]);
});

test('homes overlap exactly when some year is in two of them, and both are named', () => {
  check(
    fc.property(anyResidences, (residences) => {
      const overlap = findOverlap(residences, THIS_YEAR);
      expect(!!overlap).toBe(YEARS.some((year) => homesSharing(residences, year).length > 1));
      if (overlap)
        expect(homesSharing([overlap.first, overlap.second], overlap.year)).toHaveLength(2);
    }),
  );
});

test('taking every offered fix leaves each housed year in one of its own homes', () => {
  check(
    fc.property(anyResidences, (residences) => {
      const fixed = withAllFixes(residences);
      for (const { startYear, endYear } of fixed) {
        expect(startYear).toBeLessThanOrEqual(endYear ?? THIS_YEAR);
      }
      for (const year of YEARS) {
        const before = homesSharing(residences, year).map(({ place }) => place);
        const after = homesSharing(fixed, year).map(({ place }) => place);
        expect(after).toHaveLength(Math.min(1, before.length));
        expect(before).toEqual(expect.arrayContaining(after));
      }
    }),
  );
});

test('a stay in the middle of a longer home splits that home', () => {
  const fixed = withAllFixes([home('city', 2010, null), home('beach', 2013, 2015)]);
  expect(fixed.map(({ place, startYear, endYear }) => [place, startYear, endYear])).toEqual([
    ['city', 2010, 2012],
    ['city', 2016, null],
    ['beach', 2013, 2015],
  ]);
});

test('a move or a new present home repaints no year without a home, and invents no home', () => {
  check(
    fc.property(anyResidences, anyPlace, anyPlace, fc.boolean(), (residences, from, to, moved) => {
      const before = homesOf(from, withAllFixes(residences));
      const after = moved
        ? afterMove(before, { place: to }, THIS_YEAR, newId)
        : stayingAt(before, { place: from }, newId);
      expect(findOverlap(after.residences, THIS_YEAR)).toBeUndefined();
      expect(presentAbode(after).place).toBe(after.currentPlace);
      if (moved) expect(placeIn(after, THIS_YEAR)).toBe(to);
      for (let year = 1990; year < THIS_YEAR; year++) {
        expect(placeIn(after, year)).toBe(placeIn(before, year));
        expect(residenceIn(after, year)?.id).toBe(residenceIn(before, year)?.id);
      }
    }),
  );
});

const moves = (homes) => movesOf(homes).map(({ year, from, to }) => [year, from.place, to.place]);

test('"I moved" states one move, also after a second in the same year', () => {
  const once = afterMove(
    homesOf('forest', []),
    { place: 'city', name: 'Chicago' },
    THIS_YEAR,
    newId,
  );
  expect(moves(once)).toEqual([[THIS_YEAR, 'forest', 'city']]);
  expect(statedHomeIn(once, THIS_YEAR - 1)).toBeUndefined();
  expect(statedHomeIn(once, THIS_YEAR).name).toBe('Chicago');
  const twice = afterMove(once, { place: 'beach' }, THIS_YEAR, newId);
  expect(moves(twice)).toEqual([[THIS_YEAR, 'forest', 'beach']]);
  expect(presentAbode(twice).name).toBeFalsy();
});

test('a move to a home that was entered begins in its own year', () => {
  const homes = homesOf('forest', [home('city', 2022, null)]);
  expect(yearOfMove(homes, { place: 'city' }, THIS_YEAR)).toBe(2022);
  expect(moves(afterMove(homes, { place: 'city' }, THIS_YEAR, newId))).toEqual([
    [2022, 'forest', 'city'],
  ]);
});

test('nobody moves out of a backdrop', () => {
  const homes = homesOf('lakeCabin', [home('beach', 2019, 2021), home('city', 2022, null)]);
  expect(moves(stayingAt(homes, { place: 'lakeCabin' }, newId))).toEqual([[2022, 'beach', 'city']]);
});

test('years that an earlier version filled in are no fact until they are confirmed', () => {
  const filled = home('forest', 2015, THIS_YEAR - 1);
  const homes = homesOf('city', [home('beach', 2010, 2014), filled]);
  expect(isInDoubt(homes, filled)).toBe(true);
  expect(moves(homes)).toEqual([]);
  filled['confirmed'] = true;
  expect(moves(homes)).toEqual([[2015, 'beach', 'forest']]);
});

test('a correction repaints the present home and leaves ended ones', () => {
  const homes = homesOf('city', [home('city', 2010, 2012), home('city', 2022, null)]);
  const corrected = afterCorrection(homes, { place: 'bridge' });
  expect([2011, 2015, 2023].map((year) => placeIn(corrected, year))).toEqual([
    'city',
    'bridge',
    'bridge',
  ]);
});

test('a hat carries on until another, or none, is chosen', () => {
  const avatar = { hatsByYear: { 2019: 'cap', 2022: 'none', 2024: 'crown' } } as const;
  expect([2018, 2019, 2021, 2022, 2023, 2030].map((year) => hatIn(avatar, year))).toEqual([
    'none',
    'cap',
    'cap',
    'none',
    'none',
    'crown',
  ]);
});
