// A few seconds of a film, sorted by thing: what a phone needs to play them without JavaScript.
import type { Pixels } from '../pixels/Pixels';
import { byId, serialOf, TICK_MS, visibleIn, type Cutout, type Film, type Size } from './film';

export interface Part extends Pick<Cutout, 'id' | 'repeat' | 'photo'> {
  /** In an order that stays the same from take to take. */
  pictures: Pixels[];
  /** One for each tick. While it is out of sight, it waits where it was or will be. */
  cutouts: Cutout[];
}

/** The parts of `ticks` ticks from the time `from`, in the order that settles equal depths. */
export function takeOf(film: Film, size: Size, from: number, ticks: number): Part[] {
  const sightings = new Map<string, (Cutout | undefined)[]>();
  for (let tick = 0; tick < ticks; tick++) {
    for (const cutout of visibleIn(size, film(from + tick * TICK_MS))) {
      const { repeat, photo, pixels } = cutout;
      // These cannot be swapped behind a window, so each picture is a part of its own.
      const id = repeat || photo ? `${cutout.id} ${serialOf(pixels)}` : cutout.id;
      if (!sightings.has(id)) sightings.set(id, Array<undefined>(ticks).fill(undefined));
      sightings.get(id)![tick] = cutout;
    }
  }
  return [...sightings]
    .map(([id, seen]): Part => {
      let last = seen.find((cutout) => cutout)!;
      const cutouts = seen.map(
        (cutout) => (last = cutout ?? (last.opacity === 0 ? last : { ...last, opacity: 0 })),
      );
      const pictures = [...new Set(cutouts.map(({ pixels }) => pixels))];
      pictures.sort((a, b) => serialOf(a) - serialOf(b));
      return { id, repeat: last.repeat, photo: last.photo, pictures, cutouts };
    })
    .sort(byId);
}

export interface Placing {
  x: number;
  y: number;
  opacity: number;
}

/** From `tick` on, a view goes to the next keyframe's placing in `steps` equal jumps. */
export interface Keyframe extends Placing {
  tick: number;
  steps: number;
}

const isSame = (a: Placing, b: Placing): boolean =>
  a.x === b.x && a.y === b.y && a.opacity === b.opacity;

/** The fewest keyframes that give one placing for each tick. A steady walk takes two. */
export function keyframesOf(placings: readonly Placing[]): Keyframe[] {
  const changes = placings.flatMap((placing, tick) =>
    tick > 0 && isSame(placing, placings[tick - 1]!) ? [] : { ...placing, tick, steps: 1 },
  );
  const stride = (at: number): string => {
    const [from, to] = [changes[at]!, changes[at + 1]];
    if (!to || to.opacity !== from.opacity) return `${at}`;
    return `${to.tick - from.tick} ${to.x - from.x} ${to.y - from.y}`;
  };
  const keyframes: Keyframe[] = [];
  changes.forEach((change, at) => {
    if (at > 0 && stride(at) === stride(at - 1)) keyframes.at(-1)!.steps++;
    else keyframes.push(change);
  });
  return keyframes;
}
