// What a place is like to be in, for the things that are brought to it.
import type { PlaceId } from '@core/looks';
import type { Season } from '@core/seasons';

export type GroundKind = 'grass' | 'sand' | 'snow' | 'paving' | 'boards' | 'floor';
/** A `mild` place has no snow, and a `savanna` has rains in spring and summer. */
export type Climate = 'temperate' | 'alpine' | 'mild' | 'savanna' | 'desert';

const SURROUNDINGS: Record<PlaceId, { ground: GroundKind; climate: Climate }> = {
  desert: { ground: 'sand', climate: 'desert' },
  grassland: { ground: 'grass', climate: 'savanna' },
  city: { ground: 'paving', climate: 'temperate' },
  bridge: { ground: 'boards', climate: 'temperate' },
  beach: { ground: 'sand', climate: 'mild' },
  snowyPeaks: { ground: 'grass', climate: 'alpine' },
  forest: { ground: 'grass', climate: 'temperate' },
  countryside: { ground: 'grass', climate: 'temperate' },
  office: { ground: 'floor', climate: 'temperate' },
  sportsField: { ground: 'paving', climate: 'temperate' },
  campusGreen: { ground: 'grass', climate: 'temperate' },
  neighborhood: { ground: 'grass', climate: 'temperate' },
  cityPark: { ground: 'grass', climate: 'temperate' },
  lakeCabin: { ground: 'grass', climate: 'temperate' },
};

export const climateOf = (place: PlaceId): Climate => SURROUNDINGS[place].climate;

const isIndoors = (place: PlaceId): boolean => SURROUNDINGS[place].ground === 'floor';

export const isSnowy = (place: PlaceId, season: Season): boolean =>
  season === 'winter' && ['temperate', 'alpine'].includes(climateOf(place));

export const groundOf = (place: PlaceId, season: Season): GroundKind =>
  isSnowy(place, season) && !isIndoors(place) ? 'snow' : SURROUNDINGS[place].ground;
