// The land under a walk, as its seasons turn.
import { seasonOf, type Hemisphere, type Season } from '@core/seasons';
import { toDay } from '@core/days';
import type { Walk } from '../chapter/plan';
import { groundXAt } from '../render/camera';
import type { Cutout, Film } from '../render/film';
import { fallAt, landOf, type Land, type Surroundings } from './land';

/** A new season fades in over the old one, which then fades from behind it. */
const TURN_MS = 1000;

export interface Turn {
  from: number;
  season: Season;
}

/** The season in which a walk opens, and each that begins as the party sets out into it. */
export function turnsOf({ stops }: Walk, hemisphere: Hemisphere): Turn[] {
  return stops
    .map(({ from, month }) => ({ from, season: seasonOf(toDay(2000, month, 1), hemisphere) }))
    .filter(({ season }, at, all) => season !== all[at - 1]?.season);
}

export const turnAt = (turns: readonly Turn[], time: number): Turn =>
  turns.findLast(({ from }) => from <= time) ?? turns[0]!;

const faded = (cutouts: Cutout[], share: number, nearer = 0): Cutout[] =>
  cutouts.map((cutout) => ({
    ...cutout,
    depth: cutout.depth + nearer,
    opacity: (cutout.opacity ?? 1) * Math.min(1, share),
  }));

export function climateFilm(walk: Walk, surroundings: Surroundings): Film {
  const turns = turnsOf(walk, surroundings.hemisphere);
  const lands: Partial<Record<Season, Land>> = {};

  const seasonAt = (season: Season, time: number): Cutout[] => {
    const { at, fall, fallDepth } = (lands[season] ??= landOf(surroundings, 'stage', season));
    const groundX = groundXAt(walk.camera, time);
    const cutouts = at(time, groundX);
    if (fall) cutouts.push(fallAt(`${season} fall`, fall, fallDepth, time, groundX));
    return cutouts;
  };

  return (time) => {
    const turn = turnAt(turns, time);
    const before = turns[turns.indexOf(turn) - 1];
    const share = (time - turn.from) / TURN_MS;
    const cutouts = seasonAt(turn.season, time);
    if (!before || share >= 1) return cutouts;
    return [
      ...faded(seasonAt(before.season, time), 3 - 3 * share),
      ...faded(cutouts, 1.5 * share, 1),
    ];
  };
}
