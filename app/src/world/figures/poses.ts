import { CHASING } from './stances/chasing';
import { DOINGS } from './stances/doings';
import { GAITS } from './stances/gaits';
import { GESTURES } from './stances/gestures';
import { PLAYING } from './stances/playing';
import { REVELS } from './stances/revels';
import type { Stance } from './stances/stance';

export const PERSON_FRAME = { width: 32, height: 40 } as const;

export interface PoseTiming {
  frames: number;
  frameMs: number;
  /** How far the ground must move each frame for the feet not to slide. */
  pixelsPerFrame: number;
}

const DRAWN = { ...GAITS, ...GESTURES, ...DOINGS, ...PLAYING, ...CHASING, ...REVELS };
export type PersonPose = keyof typeof DRAWN;
export const STANCES: Record<PersonPose, readonly Stance[]> = DRAWN;

const TEMPOS: Record<PersonPose, [frameMs: number, pixelsPerFrame?: number]> = {
  walk: [125, 2],
  stride: [80, 2],
  trudge: [125, 2],
  run: [70, 3],
  chase: [42, 4],
  onMarks: [150],
  flee: [56, 4],
  conga: [80, 2],
  congaKick: [300],
  congaFlick: [300],
  congaLead: [80, 2],
  congaLeadKick: [300],
  congaLeadFlick: [300],
  disco: [400],
  twist: [200],
  sway: [400],
  twirl: [200],
  splits: [600],
  squat: [275],
  starJump: [2400],
  skip: [2400],
  poised: [600],
  rise: [2400],
  reach: [2400],
  surge: [2400],
  flex: [2400],
  thumbsUp: [2400],
  flourish: [2400],
  sitPeace: [2400],
  sitWhoop: [2400],
  nibble: [375],
  sitToast: [450],
  sitSip: [450],
  sitGasp: [200],
  sitLaugh: [180],
  idle: [250],
  wave: [150],
  sit: [500],
  eat: [375],
  lick: [375],
  jump: [150],
  dance: [200],
  highFive: [250],
  throw: [200],
  clap: [180],
  point: [400],
  cheer: [200],
  smile: [500],
  plant: [150],
  hold: [700],
  raise: [800],
  bow: [1600],
  comfort: [900],
  farewell: [1200],
  hug: [700],
  sulk: [900],
  taunt: [220],
  lunge: [200],
  tagged: [120],
  aim: [250],
  hurl: [250],
  windUp: [150],
  slap: [200],
  hooray: [200],
  lowFive: [300],
  pointUp: [350],
  giggle: [160],
  toastMallow: [600],
  munch: [350],
  cocoa: [700],
  stretch: [450],
  nod: [1000],
  loll: [1000],
  shiver: [120],
  lie: [1000],
  read: [600],
  type: [180],
  toast: [350],
  sip: [500],
  roast: [700],
  stir: [300],
  kneel: [400],
  lift: [550],
  pedal: [130],
  kick: [200],
};

export const PERSON_POSES = Object.fromEntries(
  Object.entries(TEMPOS).map(([pose, [frameMs, pixelsPerFrame = 0]]) => [
    pose,
    { frames: STANCES[pose as PersonPose].length, frameMs, pixelsPerFrame },
  ]),
) as Record<PersonPose, PoseTiming>;
