// People and pets as cutouts, each frame drawn when it is first seen.
import { RecentlyUsed } from '@core/RecentlyUsed';
import type { Facing, Pose, Role } from '../chapter/plan';
import { drawRole, timingOf } from '../figures/drawRole';
import { lamplit } from '../pixels/light';
import { Pixels } from '../pixels/Pixels';
import { frameIndex, type Cutout } from '../render/film';
import { DEPTHS } from './depths';
import { standing } from './lit';

/** A figure at one moment. `x` is its middle and `y` the row of its feet. */
export interface Figure {
  id: string;
  role: Role;
  pose: Pose;
  facing: Facing;
  /** Since the pose's first frame. */
  elapsed: number;
  x: number;
  y: number;
  depth: number;
  /** The row under it, while it is in the air. */
  ground?: number;
}

const SHADOW = { colour: 0x1b1838, opacity: 0.28 };
const shadowOf = (radius: number): Pixels =>
  new Pixels(2 * radius + 1, 3).oval(radius, 1, radius, 1, SHADOW.colour);
const SHADOWS = { human: shadowOf(7), dog: shadowOf(9), cat: shadowOf(7) };

const appearances = new WeakMap<Role, Map<string, Pixels[]>>();
/** By appearance, and then by pose, so that the same person is drawn once for all their years. */
const wardrobes = new RecentlyUsed<Map<string, Pixels[]>>(24);

function framesOf(role: Role, pose: string): Pixels[] {
  let poses = appearances.get(role);
  if (!poses) {
    poses = wardrobes.obtain(JSON.stringify({ ...role, id: 0, name: 0 }), () => new Map());
    appearances.set(role, poses);
  }
  if (!poses.has(pose)) poses.set(pose, []);
  return poses.get(pose)!;
}

function pictureOf({ role, pose, facing, elapsed }: Figure, night: boolean): Pixels {
  const drawn = framesOf(role, `${pose} ${facing} ${night}`);
  const { frames, frameMs } = timingOf(role, pose);
  const frame = frameIndex(elapsed, frameMs, frames);
  if (drawn[frame]) return drawn[frame];

  const right = drawRole(role, pose, frame);
  const turned = facing === 'left' ? right.mirrored() : right;
  const shown = night ? turned.recoloured(lamplit) : turned;
  // Many poses hold a frame for a while, and a phone keeps a bitmap of each different one.
  const twin = drawn.find((other) =>
    other?.cells.every((colour, at) => colour === shown.cells[at]),
  );
  return (drawn[frame] = twin ?? shown);
}

/** The figure and its shadow, on boards whose first row is the scene's row `top`. */
export function figureCutouts(figure: Figure, night: boolean, top: number): Cutout[] {
  const { id, role, x, y, depth } = figure;
  const shadow = SHADOWS[role.species];
  const under = standing(`shadow ${id}`, shadow, x, top + (figure.ground ?? y) + 1, DEPTHS.shadows);
  return [
    standing(`walker ${id}`, pictureOf(figure, night), x, top + y, depth),
    { ...under, opacity: SHADOW.opacity },
  ];
}
