// The land and sky as an activity leaves them: cleared of animals underfoot, or turned to night.
import type { Cue, Walk } from '../chapter/plan';
import { STAGE } from '../places/place';
import type { Cutout, Film } from '../render/film';
import { climateFilm, faded, turnsOf, type Turn } from './climate';
import { DEPTHS } from './depths';
import type { Surroundings } from './land';
import { cuesAt } from './onStage';

/** Whatever moves, is no taller than a pet and stands below this row would be among the players. */
const UNDERFOOT = { row: 92, height: 20 };
/** A phone mounts all that shows within this long. */
const LOOK_AHEAD_MS = 2500;

/** Street lamps' beams, what falls, and twinkles. A phone holds both lands at dusk, so these stay out. */
const isTrimming = ({ depth, repeat }: Cutout): boolean =>
  depth >= DEPTHS.beams || (depth === DEPTHS.stars && !repeat);

export function backdropFilm(walk: Walk, surroundings: Surroundings): Film {
  const { sky, height } = surroundings;
  const veiled = {
    ...walk,
    cues: walk.cues.filter(({ art }) => art.clearsGround || art.bringsNight),
  };
  const nights = walk.cues.filter(({ art }) => art.bringsNight && sky.light !== 'night');
  // A season that turns as night lifts does so out of sight, or a phone would hold three lands.
  const turnsMovedTo = (moment: (night: Cue) => number): Turn[] =>
    turnsOf(walk, surroundings.hemisphere).map((turn) => {
      const night = nights.find(
        ({ from, to }) => from < turn.from && turn.from <= to + LOOK_AHEAD_MS,
      );
      return night ? { ...turn, from: moment(night) } : turn;
    });
  const asItIs = climateFilm(
    walk,
    surroundings,
    turnsMovedTo(({ from, to }) => (from + to) / 2),
  );
  const byNight = climateFilm(
    walk,
    { ...surroundings, sky: { ...sky, light: 'night' } },
    turnsMovedTo(({ to }) => to + LOOK_AHEAD_MS),
  );
  const isUnderfoot = ({ y, repeat, pixels }: Cutout): boolean =>
    !repeat &&
    pixels.height <= UNDERFOOT.height &&
    y + pixels.height > height - STAGE.height + UNDERFOOT.row;

  const withNight = (time: number, share: number): Cutout[] => {
    if (share === 0 || sky.light === 'night') return asItIs(time);
    const night = byNight(time)
      .filter((cutout) => !isTrimming(cutout) && !isUnderfoot(cutout))
      .map((cutout) => ({ ...cutout, id: `dusk ${cutout.id}` }));
    const day = share < 1 ? faded(asItIs(time), 3 - 3 * share) : [];
    return [
      ...day.map((cutout) => ({ ...cutout, glanced: true })),
      ...faded(night, 1.5 * share, 1),
    ];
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
