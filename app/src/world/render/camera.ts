import { TILE_WIDTH } from '../places/place';
import { valueAt, wrapped, type Point } from './timeline';

/** Where the scene's left edge is on the ground, over time. Two keys with one `x` are a hold. */
export interface Camera {
  keys: readonly { at: number; x: number }[];
  loopMs?: number;
}

/** The ground that passes before the slowest layer, at an eighth of its speed, repeats. */
const FULL_TURN = TILE_WIDTH * 8;

export const FIXED_CAMERA: Camera = { keys: [{ at: 0, x: 0 }] };

export function endlessWalk(pixelsPerSecond: number): Camera {
  const loopMs = (FULL_TURN / pixelsPerSecond) * 1000;
  return {
    keys: [
      { at: 0, x: 0 },
      { at: loopMs, x: FULL_TURN },
    ],
    loopMs,
  };
}

function travelled(camera: Camera, speed: number): Point[] {
  return camera.keys.map(({ at, x }) => ({ at, value: Math.floor(Math.round(x) * speed) }));
}

const leftwards = (points: Point[]): Point[] =>
  points.map(({ at, value }) => ({ at, value: 0 - value }));

const paths = new WeakMap<Camera, Point[]>();

export function groundXAt(camera: Camera, time: number): number {
  if (!paths.has(camera)) paths.set(camera, travelled(camera, 1));
  return valueAt(paths.get(camera)!, time, 1);
}

export const groundShift = (camera: Camera): Point[] => leftwards(travelled(camera, 1));

/** A layer's shift, which jumps back by one tile whenever it has slid that far. */
export const layerShift = (camera: Camera, speed: number): Point[] =>
  leftwards(wrapped(travelled(camera, speed), TILE_WIDTH));
