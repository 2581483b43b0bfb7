// Where people stand so that every face shows. A face is on the side that its figure looks to, so
// in a line each one stands a little nearer than the one ahead, and covers only the back of a head.
import { isBaby, isHuman } from './company';
import type { Facing, Role } from './plan';

/** The rows on which feet stand. A head in the `front` lane is below a face in the `far` one. */
export const LANES = { far: 98, back: 106, middle: 111, front: 117 } as const;

export type Mark = readonly [x: number, y: number];
export type Marks = Map<string, Mark>;

export const SPACING = { close: 13, easy: 17 };
/** The least distance from the stage's side at which a face is whole. */
const EDGE = 6;

export function line(
  count: number,
  [x, y]: Mark,
  spacing: number,
  facing: Facing = 'right',
): Mark[] {
  const step = facing === 'right' ? -spacing : spacing;
  return Array.from({ length: count }, (_, rank) => [x + rank * step, y + rank]);
}

export const roomInQueue = (headX: number): number =>
  1 + Math.floor((headX - EDGE) / SPACING.close);

/** A line that faces right, and closes up or makes two rows to stay on the stage. */
export function queue(count: number, [headX, y]: Mark, spacing: number): Mark[] {
  const rowOf = (length: number, rowY: number): Mark[] =>
    line(
      length,
      [headX, rowY],
      Math.min(spacing, Math.floor((headX - EDGE) / Math.max(1, length - 1))),
    );
  if (count <= roomInQueue(headX)) return rowOf(count, y);
  const inFront = count >> 1;
  return [...rowOf(count - inFront, LANES.far - 1), ...rowOf(inFront, LANES.front - 1)];
}

const BABY_ROOM = 20;

/** A baby is no taller than a pet, so pets sit in the nearest place that is not in front of one. */
export function clearOf(taken: readonly number[], x: number, width: number): number {
  for (let step = 0; step < width; step++) {
    const tried = x + (step % 2 ? 1 : -1) * step * 2;
    const isFree = taken.every((other) => Math.abs(other - tried) >= BABY_ROOM);
    if (isFree && tried > EDGE && tried < width - 2 * EDGE) return tried;
  }
  return x;
}

/** Adds the party's pets to its people's marks, at `petXs` if they can be. */
export function withPets(
  marks: Marks,
  party: readonly Role[],
  petXs: readonly number[],
  width: number,
): Marks {
  const taken = party.filter(isBaby).map(({ id }) => marks.get(id)![0]);
  party
    .filter((role) => !isHuman(role))
    .forEach(({ id }, rank) => {
      const x = clearOf(taken, petXs[rank] ?? petXs.at(-1)!, width);
      taken.push(x);
      marks.set(id, [x, LANES.front + 2]);
    });
  return marks;
}

export const paired = (roles: readonly Role[], marks: readonly Mark[]): [string, Mark][] =>
  roles.map(({ id }, rank) => [id, marks[rank]!]);

/** The party on the road, with the first of it at `leadX`. */
export function walkingOrder(party: readonly Role[], leadX: number, width: number): Marks {
  const people = party.filter(isHuman);
  const marks = new Map(
    paired(people, queue(people.length, [leadX, LANES.back + 1], SPACING.easy)),
  );
  return withPets(marks, party, [leadX - 6, leadX - 34], width);
}
