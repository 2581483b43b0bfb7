import { useMemo } from 'react';
import type { PlaceId } from '@core/looks';
import { hemisphereIn, hemisphereOfZone, type Hemisphere } from '@core/seasons';
import { useJournal } from '@/journal/store';
import type { Size } from '../render/film';
import { deviceZone } from '../sky/deviceZone';
import { useSky } from '../sky/useSky';
import type { Surroundings } from './land';

export const useHemisphere = (year: number): Hemisphere =>
  useJournal(({ homes }) =>
    homes ? hemisphereIn(homes, year, deviceZone()) : hemisphereOfZone(deviceZone()),
  );

/** A place in one year of the user's life, under the present sky. */
export function useSurroundings(
  place: PlaceId,
  year: number,
  { width, height }: Size,
): Surroundings {
  const sky = useSky();
  const hemisphere = useHemisphere(year);
  return useMemo(
    () => ({ place, year, hemisphere, sky, width, height }),
    [place, year, hemisphere, sky, width, height],
  );
}
