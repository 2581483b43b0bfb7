// Pets are drawn in the frame's own pixels, with the paws on row 18.
// F f g fur from light to shade, G ears, b B the pale fur, n nose, p pink, t tongue, r y the collar.
// An eye is o above e (a dog's) or i (a cat's); l is fur that becomes a lid in sleep.
import { sprite, type Point, type Sprite } from './sprite';

export interface PetPart extends Sprite {
  left: number;
}

export const petPart = (left: number, top: number, letters: string): PetPart => ({
  left,
  ...sprite(top, letters),
});

export interface PetShape {
  head: PetPart;
  trunk: PetPart;
  /** The two ends of a wag. */
  tails: readonly [PetPart, PetPart];
  legs: { hind: number; fore: number; top: number; thickness: number };
  /** The whole body when seated, and how far the head and tail move to meet it. */
  seated: { body: PetPart; head: Point; tail: Point };
  /** The whole body when asleep, tail included, and how far the head moves. */
  asleep: { body: PetPart; head: Point };
}
