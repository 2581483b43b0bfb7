// Where the user lived in each year. A home with no end year lasts until today.
import type { PlaceId } from './looks';
import type { Homes, Residence } from './records';

const lastYearOf = (home: Residence): number => home.endYear ?? Infinity;

export function residenceIn(homes: Pick<Homes, 'residences'>, year: number): Residence | undefined {
  return homes.residences.find((home) => home.startYear <= year && year <= lastYearOf(home));
}

export function placeIn(homes: Omit<Homes, 'id'>, year: number): PlaceId {
  return residenceIn(homes, year)?.place ?? homes.currentPlace;
}
