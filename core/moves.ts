// What saving a new current place does to the homes.
import { currentAbode, presentAbode, type Abode } from './homes';
import type { Homes, Residence } from './records';

const livingAt = (homes: Homes, { place, name, hemisphere }: Abode): Homes => ({
  ...homes,
  currentPlace: place,
  currentName: name ?? null,
  currentHemisphere: hemisphere ?? null,
});

const openHomeOf = ({ residences }: Homes): Residence | undefined =>
  residences.find((home) => home.endYear === null);

/** Leaves the current place to stand in for the years before `year` that have no home. */
function keepingThePast(homes: Homes, year: number, movedTo: string | null, id: string): Homes {
  const kept = homes.formerPlaces ?? [];
  if (kept.some(({ untilYear }) => untilYear >= year - 1)) return homes;
  const former = { ...currentAbode(homes), id, untilYear: year - 1, movedTo };
  return { ...homes, formerPlaces: [...kept, former] };
}

/** The year in which living at `place` began: as it was entered, or else this one. */
export function yearOfMove(homes: Homes, { place }: Abode, thisYear: number): number {
  const open = openHomeOf(homes);
  return open?.place === place ? open.startYear : thisYear;
}

/** Makes a home with no end year the current place too, and repaints no earlier year. */
export function inAgreement(homes: Homes, newId: () => string): Homes {
  const open = openHomeOf(homes);
  if (!open) return homes;
  const stays = open.place === homes.currentPlace;
  return livingAt(stays ? homes : keepingThePast(homes, open.startYear, null, newId()), open);
}

/** A move to `to`. It adds that one home, and every earlier year keeps its place. */
export function afterMove(homes: Homes, to: Abode, thisYear: number, newId: () => string): Homes {
  const open = openHomeOf(homes);
  if (open?.place === to.place) {
    return livingAt(keepingThePast(homes, open.startYear, open.id, newId()), open);
  }
  const arrived = { ...to, id: newId(), startYear: thisYear, endYear: null, confirmed: true };
  const earlier = homes.residences.flatMap((home) => {
    if (home.endYear !== null && home.endYear < thisYear) return home;
    return home.startYear < thisYear ? { ...home, endYear: thisYear - 1, confirmed: true } : [];
  });
  const left = keepingThePast(inAgreement(homes, newId), thisYear, arrived.id, newId());
  return livingAt({ ...left, residences: [...earlier, arrived] }, to);
}

/** The present place was wrong all along. Its name and hemisphere stay unless `to` has its own. */
export function afterCorrection(homes: Homes, to: Abode): Homes {
  const { name, hemisphere } = presentAbode(homes);
  const right = { place: to.place, name: to.name ?? name, hemisphere: to.hemisphere ?? hemisphere };
  const residences = homes.residences.map((home) =>
    home.endYear === null ? { ...home, ...right } : home,
  );
  return livingAt({ ...homes, residences }, right);
}
