export const PERSON_FRAME = { width: 32, height: 40 } as const;

export interface PoseTiming {
  frames: number;
  frameMs: number;
  /** How far the ground must move each frame for the feet not to slide. */
  pixelsPerFrame: number;
}

export type PersonPose =
  | 'walk'
  | 'idle'
  | 'wave'
  | 'sit'
  | 'eat'
  | 'jump'
  | 'dance'
  | 'run'
  | 'highFive'
  | 'throw'
  | 'cheer'
  | 'conga'
  | 'smile'
  | 'plant';

export const PERSON_POSES: Record<PersonPose, PoseTiming> = {
  walk: { frames: 8, frameMs: 125, pixelsPerFrame: 2 },
  idle: { frames: 8, frameMs: 250, pixelsPerFrame: 0 },
  wave: { frames: 4, frameMs: 150, pixelsPerFrame: 0 },
  sit: { frames: 4, frameMs: 500, pixelsPerFrame: 0 },
  eat: { frames: 4, frameMs: 375, pixelsPerFrame: 0 },
  jump: { frames: 4, frameMs: 150, pixelsPerFrame: 0 },
  dance: { frames: 8, frameMs: 200, pixelsPerFrame: 0 },
  run: { frames: 8, frameMs: 75, pixelsPerFrame: 3 },
  highFive: { frames: 4, frameMs: 250, pixelsPerFrame: 0 },
  throw: { frames: 4, frameMs: 175, pixelsPerFrame: 0 },
  cheer: { frames: 2, frameMs: 200, pixelsPerFrame: 0 },
  conga: { frames: 8, frameMs: 125, pixelsPerFrame: 2 },
  smile: { frames: 2, frameMs: 500, pixelsPerFrame: 0 },
  plant: { frames: 4, frameMs: 150, pixelsPerFrame: 0 },
};
