// The one function from a plan and a time to what is drawn where.
import type { Signpost, Walk } from '../chapter/plan';
import { lamplit } from '../pixels/light';
import type { Pixels } from '../pixels/Pixels';
import { STAGE } from '../places/place';
import { drawSignpost } from '../props/signpost';
import { boundedCache } from '../render/boundedCache';
import { frameOf, paintFrame, type Cutout, type Film } from '../render/film';
import { climateFilm } from './climate';
import { DEPTHS } from './depths';
import { figureCutouts } from './figures';
import type { Surroundings } from './land';
import { cuesAt, figuresAt, postsAt } from './onStage';
import { skyOver } from './skyFilm';

/** The row that signposts stand on. */
export const SIGNPOST_ROW = 100;

export interface Staging extends Surroundings {
  walk: Walk;
}

const painted = boundedCache<Pixels[]>(120);

export function stageFilm({ walk, ...surroundings }: Staging): Film {
  const { width, height, sky } = surroundings;
  const night = sky.light === 'night';
  const top = height - STAGE.height;
  const skyFilm = skyOver(surroundings, sky, surroundings).film;
  const landFilm = climateFilm(walk, surroundings);

  const lit = (name: string, paint: () => Pixels[]): Pixels[] =>
    painted(`${name} ${night}`, () =>
      paint().map((frame) => (night ? frame.recoloured(lamplit) : frame)),
    );
  const standing = (id: string, pixels: Pixels, x: number, y: number, depth: number): Cutout => {
    return { id, pixels, x: x - (pixels.width >> 1), y: top + y - pixels.height + 1, depth };
  };
  const faceOf = ({ kind }: Signpost): Pixels =>
    lit(`post ${kind}`, () => [drawSignpost(kind)])[0]!;

  return (time) => [
    ...skyFilm(time),
    ...landFilm(time),
    ...postsAt(walk, time, width).map(({ signpost, index, x }) =>
      standing(`post ${index}`, faceOf(signpost), x, SIGNPOST_ROW, DEPTHS.signposts),
    ),
    ...cuesAt(walk, time).map(({ cue: { art, from, depth }, index, x, y, opacity }) => {
      const pixels = frameOf(lit(art.name, art.paint), time - from, art.frameMs);
      return { ...standing(`cue ${1000 + index}`, pixels, x, y, Math.round(depth)), opacity };
    }),
    ...figuresAt(walk, time).flatMap((figure) => figureCutouts(figure, night, top)),
  ];
}

/** One moment of a walk as a picture. For many moments, paint the frames of one `stageFilm`. */
export const paintStage = (staging: Staging, time: number): Pixels =>
  paintFrame(stageFilm(staging)(time), staging.width, staging.height);
