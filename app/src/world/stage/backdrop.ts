// The land and sky as an activity leaves them: cleared of animals underfoot, or turned to night.
import type { Walk } from '../chapter/plan';
import { STAGE } from '../places/place';
import type { Cutout, Film } from '../render/film';
import { climateFilm, faded } from './climate';
import { DEPTHS } from './depths';
import type { Surroundings } from './land';
import { cuesAt } from './onStage';

/** Whatever moves, is no taller than a pet and stands below this row would be among the players. */
const UNDERFOOT = { row: 92, height: 20 };

export function backdropFilm(walk: Walk, surroundings: Surroundings): Film {
  const { sky, height } = surroundings;
  const veiled = {
    ...walk,
    cues: walk.cues.filter(({ art }) => art.clearsGround || art.bringsNight),
  };
  const asItIs = climateFilm(walk, surroundings);
  const byNight = climateFilm(walk, { ...surroundings, sky: { ...sky, light: 'night' } });
  const isUnderfoot = ({ y, repeat, pixels }: Cutout): boolean =>
    !repeat &&
    pixels.height <= UNDERFOOT.height &&
    y + pixels.height > height - STAGE.height + UNDERFOOT.row;

  const withNight = (time: number, share: number): Cutout[] => {
    if (share === 0 || sky.light === 'night') return asItIs(time);
    // The party keeps the light of the activity, so street lamps do not fall on it.
    const night = byNight(time)
      .filter(({ depth }) => depth !== DEPTHS.beams)
      .map((cutout) => ({ ...cutout, id: `dusk ${cutout.id}` }));
    const day = share < 1 ? faded(asItIs(time), 3 - 3 * share) : [];
    return day.concat(faded(night, 1.5 * share, 1));
  };

  return (time) => {
    const veils = cuesAt(veiled, time);
    const strengthOf = (effect: 'bringsNight' | 'clearsGround'): number =>
      Math.max(0, ...veils.map(({ cue, opacity }) => (cue.art[effect] ? opacity : 0)));
    const cutouts = withNight(time, strengthOf('bringsNight'));
    const cleared = strengthOf('clearsGround');
    if (cleared === 0) return cutouts;
    return cutouts.flatMap((cutout) =>
      isUnderfoot(cutout) ? faded([cutout], 1 - cleared) : cutout,
    );
  };
}
