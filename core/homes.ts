// Where the user lived in each year. A home with no end year lasts until today.
import type { PlaceId } from './looks';
import type { Homes, Residence } from './records';

const lastYearOf = (home: Residence): number => home.endYear ?? Infinity;

export function residenceIn(homes: Pick<Homes, 'residences'>, year: number): Residence | undefined {
  return homes.residences.find((home) => home.startYear <= year && year <= lastYearOf(home));
}

type Dwellings = Omit<Homes, 'id'>;

/** Somewhere to live, with no years to it. */
export type Abode = Pick<Residence, 'place' | 'name' | 'hemisphere'>;

export const currentAbode = (homes: Dwellings): Abode => ({
  place: homes.currentPlace,
  name: homes.currentName,
  hemisphere: homes.currentHemisphere,
});

export const openHomeOf = ({ residences }: Dwellings): Residence | undefined =>
  residences.find((home) => home.endYear === null);

/** Where the user lives today. A home with no end year outranks the current place. */
export const presentAbode = (homes: Dwellings): Abode => openHomeOf(homes) ?? currentAbode(homes);

/** Where a year's chapter is set. With no home that year it is a backdrop, and never a fact. */
export function abodeIn(homes: Dwellings, year: number): Abode {
  const [former] = (homes.formerPlaces ?? [])
    .filter(({ untilYear }) => year <= untilYear)
    .sort((a, b) => a.untilYear - b.untilYear);
  return residenceIn(homes, year) ?? former ?? currentAbode(homes);
}

export const placeIn = (homes: Dwellings, year: number): PlaceId => abodeIn(homes, year).place;

/** No journal is older than the next year, so no home that a move filled in ends before this. */
const EARLIEST_FILLED_END = 2026;

/**
 * In format 1, "I moved" filled each year that had no home with the place being left, and such
 * homes look like typed ones. So any of that place is in doubt until the user confirms it.
 */
export function isInDoubt({ residences }: Pick<Homes, 'residences'>, home: Residence): boolean {
  const couldBeFilled = ({ place, endYear, confirmed, name }: Residence): boolean =>
    place === home.place && endYear !== null && !confirmed && !name;
  return (
    couldBeFilled(home) &&
    residences.some((last) => couldBeFilled(last) && last.endYear! >= EARLIEST_FILLED_END)
  );
}

/** The home that the user said they had in `year`. Only this may be told as a fact. */
export function statedHomeIn(homes: Dwellings, year: number): Residence | undefined {
  const home = residenceIn(homes, year);
  return home && !isInDoubt(homes, home) ? home : undefined;
}

export interface Move {
  year: number;
  from: Abode;
  to: Residence;
}

/** The moves whose year and both ends the user stated, oldest first. */
export function movesOf(homes: Dwellings): Move[] {
  return homes.residences
    .flatMap((to) => {
      const year = to.startYear;
      const from = residenceIn(homes, year - 1)
        ? statedHomeIn(homes, year - 1)
        : homes.formerPlaces?.find(({ movedTo }) => movedTo === to.id);
      const stayed = from?.place === to.place && (from.name ?? '') === (to.name ?? '');
      return !from || stayed || isInDoubt(homes, to) ? [] : { year, from, to };
    })
    .sort((a, b) => a.year - b.year);
}

/** Two homes that share a year, and the smallest change that keeps every year housed. */
export interface Overlap {
  first: Residence;
  second: Residence;
  /** The first year that they share. */
  year: number;
  fix: { action: 'end' | 'split' | 'start' | 'remove'; home: Residence };
}

export function findOverlap(residences: Residence[], thisYear: number): Overlap | undefined {
  const ordered = [...residences].sort(
    (a, b) => a.startYear - b.startYear || Math.sign(lastYearOf(a) - lastYearOf(b)) || 0,
  );
  const index = ordered.findIndex(
    (home, at) => at > 0 && home.startYear <= lastYearOf(ordered[at - 1]!),
  );
  if (index < 0) return undefined;

  const [first, second] = [ordered[index - 1]!, ordered[index]!];
  const lead = (first.endYear ?? thisYear) - (second.endYear ?? thisYear);
  const pair = { first, second, year: second.startYear };
  if (first.startYear < second.startYear) {
    return { ...pair, fix: { action: lead > 0 ? 'split' : 'end', home: first } };
  }
  return {
    ...pair,
    fix: lead < 0 ? { action: 'start', home: second } : { action: 'remove', home: first },
  };
}

/** What takes the place of the home that an overlap's fix names. */
export function fixedHomes({ first, second, fix }: Overlap, newId: () => string): Residence[] {
  const ended = { ...first, endYear: second.startYear - 1 };
  switch (fix.action) {
    case 'end':
      return [ended];
    case 'split':
      return [ended, { ...first, id: newId(), startYear: lastYearOf(second) + 1 }];
    case 'start':
      return [{ ...second, startYear: lastYearOf(first) + 1 }];
    case 'remove':
      return [];
  }
}
