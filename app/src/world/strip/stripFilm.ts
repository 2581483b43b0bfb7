// The low strip: the avatar on an endless walk through today's season.
import type { Season } from '@core/seasons';
import type { Role } from '../chapter/plan';
import { PERSON_POSES, type PersonPose } from '../figures/poses';
import { STRIP } from '../places/place';
import { drawSignpost, type SignpostKind } from '../props/signpost';
import type { Cutout, Film } from '../render/film';
import { DEPTHS } from '../stage/depths';
import { figureCutouts } from '../stage/figures';
import { fallAt, landOf, type Surroundings } from '../stage/land';
import { lit, standing } from '../stage/lit';
import { skyOver } from '../stage/skyFilm';

/** A stop on the way: to wave, or to plant a signpost for a new memory. */
export interface Pause {
  from: number;
  plants?: SignpostKind;
}

export interface Stroll extends Surroundings {
  season: Season;
  avatar: Role;
  /** Where the avatar's middle is. */
  x: number;
  /** In order, and none during another. */
  pauses?: readonly Pause[];
  /** With the clock stopped, the avatar stands, and a gesture shows as it ends. */
  isStill?: boolean;
}

/** A phone may hold all of the strip's few pictures, and so leave JavaScript asleep for long. */
export const STRIP_TAKE_MS = 10_000;

const { walk, plant } = PERSON_POSES;
/** The pace of the walk cycle's feet, so that they do not slide. */
const MS_PER_PIXEL = walk.frameMs / walk.pixelsPerFrame;
/** From the avatar's middle to where its mallet lands. */
const SIGNPOST_REACH = 20;

const msOf = (pose: PersonPose, repeats: number): number =>
  PERSON_POSES[pose].frames * PERSON_POSES[pose].frameMs * repeats;
const PLANTING_MS = msOf('plant', 2);

export const endOf = ({ from, plants }: Pause): number =>
  from + (plants ? PLANTING_MS + msOf('cheer', 2) : msOf('wave', 3));

/** It drops in, then sinks a little under each of two blows of the mallet. */
function heightOfPost(elapsed: number): number {
  const frame = elapsed / plant.frameMs;
  if (frame < 1.5) return Math.round(STRIP.height - ((STRIP.height - 4) * frame) / 1.5);
  return frame < 2 ? 4 : frame < 2 + plant.frames ? 2 : 0;
}

function poseAt(pause: Pause | undefined, time: number): PersonPose {
  if (!pause) return 'walk';
  if (!pause.plants) return 'wave';
  return time - pause.from < PLANTING_MS ? 'plant' : 'cheer';
}

export function stripFilm(stroll: Stroll): Film {
  const { season, avatar, x, sky, pauses = [], isStill } = stroll;
  const night = sky.light === 'night';
  const skyFilm = skyOver(stroll, sky, stroll).film;
  const land = landOf(stroll, 'strip', season);
  const walkedBy = (time: number): number =>
    pauses.reduce((ms, pause) => ms - Math.max(0, Math.min(time, endOf(pause)) - pause.from), time);
  const groundAt = (time: number): number => Math.floor(walkedBy(time) / MS_PER_PIXEL);

  const planted = ({ from, plants }: Pause, time: number): Cutout[] => {
    if (!plants || time < from) return [];
    const [pixels] = lit(`planted ${plants}`, night, () => [drawSignpost(plants)]);
    const across = x + SIGNPOST_REACH + groundAt(from) - groundAt(time);
    const foot = STRIP.feet - 1 - (isStill ? 0 : heightOfPost(time - from));
    return [standing(`post ${from}`, pixels!, across, foot, DEPTHS.signposts)];
  };

  return (time) => {
    const groundX = groundAt(time);
    const pause = pauses.find((stop) => stop.from <= time && time < endOf(stop));
    const pose = isStill && !pause ? 'idle' : poseAt(pause, time);
    const elapsed = isStill ? 0 : pause ? time - pause.from : walkedBy(time);
    const place = { x, y: STRIP.feet, depth: STRIP.feet };
    return [
      ...skyFilm(time),
      ...land.at(time, groundX),
      ...(land.fall ? [fallAt('fall', land.fall, land.fallDepth, time, groundX)] : []),
      ...pauses.flatMap((stop) => planted(stop, time)),
      ...figureCutouts(
        { id: '', role: avatar, pose, facing: 'right', elapsed, ...place },
        night,
        0,
      ),
    ];
  };
}
