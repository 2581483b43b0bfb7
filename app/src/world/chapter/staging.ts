import type { Troupe } from '../activities/Troupe';
import type { Marks } from './formations';
import type { Halt, Role } from './plan';

export interface Occasion {
  halt: Halt;
  /** The avatar first. */
  party: Role[];
  signpostX: number;
  width: number;
}

/** How one halt is played. */
export interface Staging {
  /** Where the walk there leaves each of the party. */
  marks: Marks;
  /** From here on, the stage must be clear of earlier signposts. */
  left: number;
  /** Returns the moment that best shows it as a still. */
  play?: (troupe: Troupe) => number;
}

/** How far the first of the party stops short of a signpost. */
export const TO_SIGNPOST = 16;

export const leftOf = (marks: Marks): number => Math.min(...[...marks.values()].map(([x]) => x));
