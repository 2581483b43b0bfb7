import type { Season } from '@core/seasons';
import type { Pixels } from '../pixels/Pixels';
import { paintFrame } from '../render/film';
import { fallAt, landOf, type Surroundings } from '../stage/land';
import { PLACE_ART } from './catalogue';
import type { SceneSize } from './scenery';

/** A place with nobody in it, by default at the stretch that best names it. */
export function drawPostcard(
  view: Surroundings,
  season: Season,
  size: SceneSize = 'stage',
  groundX = PLACE_ART[view.place].previewX,
): Pixels {
  const { at, beamsAt, skyFilm, fall, fallDepth } = landOf(view, size, season);
  const cutouts = [...skyFilm(0), ...at(0, groundX), ...beamsAt(groundX)];
  if (fall) cutouts.push(fallAt('fall', fall, fallDepth, 0, groundX));
  return paintFrame(cutouts, view.width, view.height);
}
