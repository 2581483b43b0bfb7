import type { PlaceId } from '@core/looks';
import type { SkyState } from '@core/sky';
import type { Pixels } from '@/world/pixels/Pixels';
import { PLACE_ART } from '@/world/places/catalogue';
import { drawLayers } from '@/world/places/paintLayer';
import { STAGE } from '@/world/places/place';
import { drawSky } from '@/world/sky/planSky';

/** The middle of the stage: landmarks, with a little sky and a little ground. */
export const PREVIEW = { width: STAGE.width, height: 98, top: 10 } as const;

const AFTERNOON: SkyState = { light: 'day', progress: 0.72, moonPhase: 0 };
const painted = new Map<PlaceId, Pixels>();

export function previewOf(place: PlaceId): Pixels {
  if (!painted.has(place)) {
    const { stage, previewX } = PLACE_ART[place];
    const scene = drawLayers(drawSky(AFTERNOON, STAGE.width, STAGE.height), stage, false, previewX);
    painted.set(place, scene.crop(0, PREVIEW.top, PREVIEW.width, PREVIEW.height));
  }
  return painted.get(place)!;
}
