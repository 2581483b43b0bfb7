import type { PlaceId } from '@core/looks';
import type { SkyState } from '@core/sky';
import type { Pixels } from '@/world/pixels/Pixels';
import { STAGE } from '@/world/places/place';
import { drawPostcard } from '@/world/places/postcard';

/** The middle of the stage: landmarks, with a little sky and a little ground. */
export const PREVIEW = { width: STAGE.width, height: 98, top: 10 } as const;

const AFTERNOON: SkyState = { light: 'day', progress: 0.72, moonPhase: 0 };
const VIEW = { hemisphere: 'north', year: 2000, sky: AFTERNOON } as const;
const painted = new Map<PlaceId, Pixels>();

export function previewOf(place: PlaceId): Pixels {
  if (!painted.has(place)) {
    const scene = drawPostcard(
      { ...VIEW, place, width: STAGE.width, height: STAGE.height },
      'summer',
    );
    painted.set(place, scene.crop(0, PREVIEW.top, PREVIEW.width, PREVIEW.height));
  }
  return painted.get(place)!;
}
