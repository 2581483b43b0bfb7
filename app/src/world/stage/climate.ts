// The land and sky of a walk, as its seasons turn and its weather comes and goes.
import { seasonOf, type Hemisphere, type Season } from '@core/seasons';
import type { Walk } from '../chapter/plan';
import { STAGE } from '../places/place';
import { groundXAt } from '../render/camera';
import type { Cutout, Film } from '../render/film';
import { fallAt, landOf, type Land, type Surroundings } from './land';
import { spellsOf, weatherAt } from './spells';

/** A new season fades in over the old one, which then fades from behind it. */
const TURN_MS = 1000;

export interface Turn {
  from: number;
  season: Season;
}

/** The season in which a walk opens, and each that begins as the party sets out into it. */
export function turnsOf({ stops }: Walk, hemisphere: Hemisphere): Turn[] {
  return stops
    .map(({ from, day }) => ({ from, season: seasonOf(day, hemisphere) }))
    .filter(({ season }, at, all) => season !== all[at - 1]?.season);
}

export const turnAt = (turns: readonly Turn[], time: number): Turn =>
  turns.findLast(({ from }) => from <= time) ?? turns[0]!;

export const faded = (cutouts: Cutout[], share: number, nearer = 0): Cutout[] =>
  cutouts.map((cutout) => ({
    ...cutout,
    depth: cutout.depth + nearer,
    opacity: (cutout.opacity ?? 1) * Math.min(1, share),
  }));

export function climateFilm(
  walk: Walk,
  surroundings: Surroundings,
  turns = turnsOf(walk, surroundings.hemisphere),
): Film {
  const spellAt = spellsOf(walk, surroundings);
  const lands: Partial<Record<Season, Land>> = {};
  const landIn = (season: Season): Land =>
    (lands[season] ??= landOf(surroundings, 'stage', season));

  // One season's stars and clouds serve the whole walk, so that a turn swaps no pictures of them.
  let skyFilm: Film | undefined;

  return (time) => {
    const groundX = groundXAt(walk.camera, time);
    const spell = spellAt(time);
    const inSeason = (season: Season): Cutout[] => {
      const { at, fall, fallDepth } = landIn(season);
      if (!fall) return at(time, groundX);
      const falling = fallAt(`${season} fall`, fall, fallDepth, time, groundX);
      return [...at(time, groundX), { ...falling, opacity: 1 - (spell?.strength ?? 0) }];
    };

    const turn = turnAt(turns, time);
    const before = turns[turns.indexOf(turn) - 1];
    const share = (time - turn.from) / TURN_MS;
    const { fallDepth, beamsAt } = landIn(turn.season);
    skyFilm ??= landIn(turn.season).skyFilm;
    const air = [...beamsAt(groundX), ...(spell ? weatherAt(spell, fallDepth, time, groundX) : [])];
    if (!before || share >= 1) return skyFilm(time).concat(inSeason(turn.season), air);
    // A phone has no room for two textures of a wall that fills the screen.
    const leaving = faded(inSeason(before.season), 3 - 3 * share).map((cutout) => ({
      ...cutout,
      glanced: cutout.pixels.height > STAGE.height,
    }));
    return skyFilm(time).concat(leaving, faded(inSeason(turn.season), 1.5 * share, 1), air);
  };
}
