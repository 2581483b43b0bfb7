// A day of the chapter in which everyone keeps one place and one pose.
import { monthNumberOf, type Day } from '@core/days';
import type { PlaceId } from '@core/looks';
import type { Avatar, Person } from '@core/records';
import type { Hemisphere } from '@core/seasons';
import type { SkyState } from '@core/sky';
import type { YearStory } from '@core/story/story';
import type { Pose, Role, Signpost, Walk } from '@/world/chapter/plan';
import { paintFrame, type Size } from '@/world/render/film';
import type { Pixels } from '@/world/pixels/Pixels';
import { stageFilm } from '@/world/stage/stageFilm';

/** What a keepsake is made from. */
export interface KeptYear {
  story: YearStory;
  avatar: Avatar;
  people: readonly Person[];
  place: PlaceId;
  hemisphere: Hemisphere;
  today: Day;
}

export interface Sitter {
  role: Role;
  pose: Pose;
  x: number;
  y: number;
}

interface Tableau extends Size {
  day: Day;
  sitters: Sitter[];
  /** Each at its ground position. */
  posts?: { signpost: Signpost; x: number }[];
  /** The ground position of the left edge, and the art pixels a millisecond by which it moves. */
  startX: number;
  pace: number;
}

/** Daylight shows the seasons best, and the night sky holds names. */
const DAYLIGHT: SkyState = { light: 'day', progress: 0.75, moonPhase: 0 };
const LONG_MS = 60_000;
const OUT_OF_STEP_MS = 240;

export function tableauOf(kept: KeptYear, tableau: Tableau): (time: number) => Pixels {
  const { day, sitters, posts = [], startX, pace, width, height } = tableau;
  const times = { from: 0, arriveAt: 0, stillAt: 0, to: LONG_MS };
  const stop = { ...times, day, month: monthNumberOf(day), company: [], stayMs: 0, cameraX: 0 };
  const walk: Walk = {
    stops: [stop, ...posts.map(({ signpost, x }) => ({ ...stop, signpost, cameraX: x }))],
    actors: sitters.map(({ role, pose, x, y }, rank) => {
      const place = { x, y, toX: x, toY: y, depth: y };
      const startAt = -rank * OUT_OF_STEP_MS;
      return { role, clips: [{ from: 0, to: LONG_MS, pose, facing: 'right', startAt, ...place }] };
    }),
    cues: [],
    camera: { keys: [0, LONG_MS].map((at) => ({ at, x: startX + at * pace })) },
    signpostX: 0,
    endAt: LONG_MS,
  };
  const { place, hemisphere, story } = kept;
  const year = story.year;
  const film = stageFilm({ walk, place, hemisphere, year, sky: DAYLIGHT, width, height });
  return (time) => paintFrame(film(time), width, height);
}
