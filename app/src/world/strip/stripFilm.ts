// The low strip: the avatar on an endless walk through today's season.
import type { Season } from '@core/seasons';
import { paceOf } from '../chapter/Performer';
import type { Role } from '../chapter/plan';
import { PERSON_POSES } from '../figures/poses';
import { drawMemorySignpost, signpostKey } from '../motifs/signpost';
import { STRIP } from '../places/place';
import type { Cutout, Film } from '../render/film';
import { DEPTHS } from '../stage/depths';
import { figureCutouts, type Figure } from '../stage/figures';
import { fallAt, landOf, type Surroundings } from '../stage/land';
import { lit, standing } from '../stage/lit';
import { figuresAt } from '../stage/onStage';
import { PLANTING_MS, SIGNPOST_REACH, walkedBy, type Pause } from './pauses';

export interface Stroll extends Surroundings {
  season: Season;
  avatar: Role;
  /** Where the avatar's middle is. */
  x: number;
  /** In order, and none during another. */
  pauses?: readonly Pause[];
  /** With the clock stopped, the avatar stands, and nobody is caught in mid-stride. */
  isStill?: boolean;
}

const POST_HEIGHT = 37;
const { plant } = PERSON_POSES;

export const groundAfter = (walkedMs: number): number => Math.floor(walkedMs * paceOf('walk'));

/** It drops in, then sinks a little under each of two blows of the mallet. */
function heightOfPost(elapsed: number): number {
  const frame = elapsed / plant.frameMs;
  if (frame < 1.5) return Math.round(STRIP.height - ((STRIP.height - 4) * frame) / 1.5);
  return frame < 2 ? 4 : frame < 2 + plant.frames ? 2 : 0;
}

/** A quiet signpost is not hammered in: it comes slowly into sight. */
function postOf({ from, post }: Pause, x: number, time: number, night: boolean): Cutout[] {
  if (!post) return [];
  const { face } = post;
  const [pixels] = lit(`planted ${signpostKey(face)}`, night, () => [
    drawMemorySignpost(face, POST_HEIGHT),
  ]);
  const foot = STRIP.feet - 1 - (face.quiet ? 0 : heightOfPost(time - from));
  const opacity = face.quiet ? Math.min(1, (time - from) / PLANTING_MS) : 1;
  return [{ ...standing(`post ${from}`, pixels!, x, foot, DEPTHS.signposts), opacity }];
}

export function stripFilm(stroll: Stroll): Film {
  const { season, avatar, x, sky, pauses = [], isStill } = stroll;
  const night = sky.light === 'night';
  const land = landOf(stroll, 'strip', season);

  const avatarAt = (time: number): Figure => {
    const pause = pauses.find(({ from, to }) => from <= time && time < to);
    const gesture = pause?.poses.findLast(({ from }) => from <= time);
    const pose = gesture?.pose ?? (isStill ? 'idle' : 'walk');
    const elapsed = isStill ? 0 : gesture ? time - gesture.from : walkedBy(pauses, time);
    const place = { x, y: STRIP.feet, depth: STRIP.feet + 1, ground: STRIP.feet };
    return { id: 'avatar', role: avatar, pose, facing: 'right', elapsed, ...place };
  };

  const leftOf = (pause: Pause, time: number, groundX: number): Cutout[] => {
    if (time < pause.from) return [];
    const shift = groundAfter(pause.walkedMs) - groundX;
    const passers = isStill && time >= pause.to ? [] : figuresAt({ actors: pause.passers }, time);
    return [
      ...postOf(pause, x + SIGNPOST_REACH + shift, time, night),
      ...passers.flatMap((passer) =>
        figureCutouts(
          { ...passer, id: `${pause.from} ${passer.id}`, x: passer.x + shift },
          night,
          0,
        ),
      ),
    ];
  };

  return (time) => {
    const groundX = groundAfter(walkedBy(pauses, time));
    return [
      ...land.skyFilm(time),
      ...land.at(time, groundX),
      ...land.beamsAt(groundX),
      ...(land.fall ? [fallAt('fall', land.fall, land.fallDepth, time, groundX)] : []),
      ...pauses.flatMap((pause) => leftOf(pause, time, groundX)),
      ...figureCutouts(avatarAt(time), night, 0),
    ];
  };
}
