import { PLACES, type PlaceId } from '@core/looks';
import { NATURE_PLACES } from './nature';
import type { Place } from './place';
import { TOWN_PLACES } from './town';

const drawn: Partial<Record<PlaceId, Place>> = { ...NATURE_PLACES, ...TOWN_PLACES };

export const PLACE_ART = Object.fromEntries(
  PLACES.map((place) => [place, drawn[place] ?? NATURE_PLACES.lakeCabin]),
) as Record<PlaceId, Place>;
