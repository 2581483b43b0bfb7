import { valueAt, type Point } from './timeline';

/** Where the scene's left edge is on the ground, over time. Two keys with one `x` are a hold. */
export interface Camera {
  keys: readonly { at: number; x: number }[];
}

const paths = new WeakMap<Camera, Point[]>();

export function groundXAt(camera: Camera, time: number): number {
  if (!paths.has(camera)) {
    paths.set(
      camera,
      camera.keys.map(({ at, x }) => ({ at, value: Math.round(x) })),
    );
  }
  return valueAt(paths.get(camera)!, time, 1);
}
