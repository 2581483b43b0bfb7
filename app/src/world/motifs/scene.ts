// A motif's short scene, as data. `x` counts from the signpost, and `y` from the players' feet.
import type { PetPose } from '../figures/petPoses';
import type { PersonPose } from '../figures/poses';
import type { PropArt } from '../props/propArt';

/** A prop, placed by the middle of its bottom row. */
export interface Piece {
  art: PropArt;
  x: number;
  y: number;
  /** `back` is just behind the players, and `front` just before them. */
  layer: 'floor' | 'back' | 'front' | 'air';
  /** Where it travels to, evenly, over the scene. */
  toX?: number;
  toY?: number;
}

export interface Part {
  pose: PersonPose;
  x: number;
  facing: 'left' | 'right';
  /** Rows off the ground, on a saddle or a stool. */
  lift?: number;
  /** What goes with the player: measured from the ground under them, as if they faced right. */
  props?: Piece[];
}

export interface MotifScene {
  avatar: Part;
  /** Whoever the memory names. A scene must also make sense without them. */
  named: Part;
  onlookers: PersonPose;
  pets: PetPose;
  props: Piece[];
  weather?: 'rain' | 'snow' | 'storm';
}

/** A scene as it is written, before a memory's tone is applied. */
export interface Script extends Omit<MotifScene, 'onlookers' | 'pets'> {
  pets?: PetPose;
  /** Added for a bright memory, at which the onlookers clap. */
  festive?: Piece[];
  /** Whether it is gentle enough to play for a heavy memory. */
  gentle?: boolean;
}

const placing =
  (layer: Piece['layer'], usualY: number) =>
  (art: PropArt, x = 0, y = usualY): Piece => ({ art, x, y, layer });

export const floor = placing('floor', 4);
export const back = placing('back', -2);
export const front = placing('front', 2);
export const air = placing('air', -36);

/** Someone who faces the middle of the scene. */
export function part(pose: PersonPose, x: number, ...props: Piece[]): Part {
  return { pose, x, facing: x > 0 ? 'left' : 'right', props };
}
