// The one function from a plan and a time to what is drawn where.
import type { Walk } from '../chapter/plan';
import type { Pixels } from '../pixels/Pixels';
import { STAGE } from '../places/place';
import { frameOf, paintFrame, type Film } from '../render/film';
import { backdropFilm } from './backdrop';
import { figureCutouts } from './figures';
import { firelit, isFirelit } from './firelight';
import type { Surroundings } from './land';
import { lit, standing } from './lit';
import { cuesAt, figuresAt, postsAt } from './onStage';
import { signpostCutouts, type Photos } from './signposts';

export interface Staging extends Surroundings {
  walk: Walk;
  photos?: Photos;
}

export function stageFilm({ walk, photos, ...surroundings }: Staging): Film {
  const { width, height, sky } = surroundings;
  const night = sky.light === 'night';
  const top = height - STAGE.height;
  const sceneryFilm = backdropFilm(walk, surroundings);
  const figureFilm: Film = (time) =>
    figuresAt(walk, time).flatMap((figure) => {
      const [body, ...shadow] = figureCutouts(figure, night, top);
      const pixels = isFirelit(walk, time) ? firelit(body!.pixels, figure.facing) : body!.pixels;
      return [{ ...body!, pixels }, ...shadow];
    });
  return (time) => [
    ...sceneryFilm(time),
    ...postsAt(walk, time, width).flatMap((post) => signpostCutouts(post, top, night, photos)),
    ...cuesAt(walk, time).map(({ cue: { art, from, depth }, index, x, y, opacity }) => {
      const pixels = frameOf(
        lit(art.name, night, art.paint, art.nightLight),
        time - from,
        art.frameMs,
      );
      // At one depth, ids are compared as text, and a later cue lies over an earlier one.
      const id = `cue ${String(index).padStart(4, '0')}`;
      const cutout = standing(id, pixels, x, top + y, Math.round(depth));
      const spread = pixels.width === 1 && ({ x: 0, repeat: 'across' } as const);
      const density = (night ? art.nightOpacity : undefined) ?? art.opacity ?? 1;
      return { ...cutout, ...spread, opacity: opacity * density };
    }),
    ...figureFilm(time),
  ];
}

/** One moment of a walk as a picture. For many moments, paint the frames of one `stageFilm`. */
export const paintStage = (staging: Staging, time: number): Pixels =>
  paintFrame(stageFilm(staging)(time), staging.width, staging.height);
