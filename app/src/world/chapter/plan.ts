// A chapter as data: who is where, in which pose, and when. Measures are art pixels from the
// stage's top left corner, and milliseconds from the start of the walk.
import type { Age } from '@core/ages';
import type { Day } from '@core/days';
import type { Hat, Look, PetLook } from '@core/looks';
import type { Memory } from '@core/records';
import type { ToldMemory } from '@core/story/story';
import type { Motif, Tone } from '@core/story/vocabulary';
import type { PetPose } from '../figures/petPoses';
import type { PersonPose } from '../figures/poses';
import type { SignpostKind } from '../motifs/emblems/kinds';
import type { PropArt } from '../props/propArt';
import type { Camera } from '../render/camera';
import type { Key } from '../render/timeline';

export type Span = readonly [from: number, to: number];
export type Facing = 'left' | 'right';
export type Pose = PersonPose | PetPose;

/** The avatar has no name. Someone with no `age` is grown. */
export type Role = { id: string; name: string | null } & (
  { species: 'human'; look: Look; hat: Hat; age?: Age } | { species: 'dog' | 'cat'; look: PetLook }
);

/** One pose, held or moved evenly. `x` is the figure's middle and `y` the row that it stands on. */
export interface Clip {
  from: number;
  to: number;
  pose: Pose;
  facing: Facing;
  /** When the pose's first frame shows. */
  startAt: number;
  x: number;
  y: number;
  toX: number;
  toY: number;
  /** Greater is nearer. */
  depth: number;
}

/** Out of sight wherever there is no clip. */
export interface Actor {
  role: Role;
  clips: Clip[];
}

/** A prop's time on stage. Its keys place the middle of its bottom row. */
export interface Cue {
  art: PropArt;
  from: number;
  to: number;
  depth: number;
  keys: Key[];
}

/** Stands for one memory, or for a run of them in a full year. */
export interface Signpost {
  kind: SignpostKind;
  memories: Memory[];
  /** The one of them whose photo or emblem it shows. */
  told?: ToldMemory;
}

export const ACTIVITY_NAMES = [
  'picnic',
  'danceParty',
  'groupPhoto',
  'highFives',
  'theWave',
  'congaLine',
  'tag',
  'fetch',
  'butterflies',
  'campfireNap',
] as const;
export type ActivityName = (typeof ACTIVITY_NAMES)[number];

export type Weather = 'rain' | 'snow' | 'storm';

/** A point of the walk. With nothing to do there and no stay, the party passes without stopping. */
export interface Halt {
  day: Day;
  /** The avatar from here on, where its hat or age changes on the way. */
  avatar?: Role;
  /** Everyone but the avatar. */
  company: Role[];
  signpost?: Signpost;
  tone?: Tone;
  /** Whether something heavy is near, so that nothing here may be festive. */
  hushed?: boolean;
  /** Played as a short scene. */
  motif?: Motif | null;
  weather?: Weather;
  /** Ids of those in the company who step forward, who join here, and who leave here for good. */
  named?: string[];
  arrivals?: string[];
  farewells?: string[];
  activity?: ActivityName | 'movingDay';
  /** The ground covered on the way there, where the planner is not to choose. */
  leg?: number;
  /** The least time for which the party stands there. */
  stayMs: number;
}

export interface Stop extends Halt {
  /** 1 for January. */
  month: number;
  /** When the party sets out for it. */
  from: number;
  arriveAt: number;
  /** The moment that best stands for it as a still. */
  stillAt: number;
  to: number;
  /** The ground position of the stage's left edge. */
  cameraX: number;
}

export interface Walk {
  stops: Stop[];
  actors: Actor[];
  cues: Cue[];
  camera: Camera;
  /** Where on the stage a signpost stands while the party reads it. */
  signpostX: number;
  endAt: number;
}
