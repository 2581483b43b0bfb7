import type { PoseTiming } from './poses';

export const PET_FRAME = { width: 28, height: 20 } as const;

export type PetPose =
  | 'walk'
  | 'stride'
  | 'run'
  | 'chase'
  | 'sit'
  | 'paw'
  | 'beg'
  | 'pounce'
  | 'sleep'
  | 'playBow'
  | 'leap'
  | 'rear'
  | 'roll'
  | 'marvel';

export const PET_POSES: Record<PetPose, PoseTiming> = {
  walk: { frames: 4, frameMs: 125, pixelsPerFrame: 2 },
  stride: { frames: 4, frameMs: 80, pixelsPerFrame: 2 },
  run: { frames: 4, frameMs: 70, pixelsPerFrame: 3 },
  chase: { frames: 4, frameMs: 42, pixelsPerFrame: 4 },
  sit: { frames: 4, frameMs: 250, pixelsPerFrame: 0 },
  paw: { frames: 2, frameMs: 200, pixelsPerFrame: 0 },
  beg: { frames: 2, frameMs: 220, pixelsPerFrame: 0 },
  pounce: { frames: 4, frameMs: 200, pixelsPerFrame: 0 },
  playBow: { frames: 2, frameMs: 150, pixelsPerFrame: 0 },
  leap: { frames: 2, frameMs: 200, pixelsPerFrame: 0 },
  rear: { frames: 2, frameMs: 220, pixelsPerFrame: 0 },
  roll: { frames: 2, frameMs: 200, pixelsPerFrame: 0 },
  marvel: { frames: 2, frameMs: 400, pixelsPerFrame: 0 },
  sleep: { frames: 2, frameMs: 1000, pixelsPerFrame: 0 },
};
