// What saving a new current place does to the homes.
import { currentAbode, openHomeOf, presentAbode, type Abode } from './homes';
import { withOptional } from './optionalFields';
import type { Homes, Residence } from './records';

const withCurrent = (homes: Homes, { place, name = null, hemisphere = null }: Abode): Homes =>
  withOptional(
    { ...homes, currentPlace: place },
    { currentName: name, currentHemisphere: hemisphere },
  );

/** Sets the current place, and with it the home that has no end year. */
function livingAt(homes: Homes, abode: Abode): Homes {
  const { place, name = null, hemisphere = null } = abode;
  const residences = homes.residences.map((home) =>
    home.endYear === null
      ? withOptional<Residence>({ ...home, place }, { name, hemisphere })
      : home,
  );
  return withCurrent({ ...homes, residences }, abode);
}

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

/** The current place was not changed, though what it is called and the homes may have been. */
export function stayingAt(homes: Homes, abode: Abode, newId: () => string): Homes {
  const open = openHomeOf(homes);
  return open && open.place !== abode.place
    ? inAgreement(withCurrent(homes, abode), newId)
    : livingAt(homes, abode);
}

/** A move to `to`. It adds that one home, and every earlier year keeps its place. */
export function afterMove(homes: Homes, to: Abode, thisYear: number, newId: () => string): Homes {
  const open = openHomeOf(homes);
  if (open?.place === to.place) {
    return livingAt(keepingThePast(homes, open.startYear, open.id, newId()), to);
  }
  // A year has one home, so a second move within it takes the place of the first.
  const id = open?.startYear === thisYear ? open.id : newId();
  const arrived = { id, place: to.place, startYear: thisYear, endYear: null, confirmed: true };
  const earlier = homes.residences.flatMap((home) => {
    if (home.endYear !== null && home.endYear < thisYear) return home;
    return home.startYear < thisYear ? { ...home, endYear: thisYear - 1, confirmed: true } : [];
  });
  const left = keepingThePast(inAgreement(homes, newId), thisYear, id, newId());
  return livingAt({ ...left, residences: [...earlier, arrived] }, to);
}

/** The present place was wrong all along. Its name and hemisphere stay unless `to` has its own. */
export function afterCorrection(homes: Homes, to: Abode): Homes {
  const { name, hemisphere } = presentAbode(homes);
  return livingAt(homes, { ...to, name: to.name ?? name, hemisphere: to.hemisphere ?? hemisphere });
}
