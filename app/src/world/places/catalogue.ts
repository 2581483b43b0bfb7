import type { PlaceId } from '@core/looks';
import { NATURE_PLACES } from './nature';
import type { Place } from './place';
import { TOWN_PLACES } from './town';

export const PLACE_ART: Record<PlaceId, Place> = { ...NATURE_PLACES, ...TOWN_PLACES };
