// A game needs room, so a large party plays in turns and waits out of view in between.
import { LANES, type Mark } from '../chapter/formations';
import { paceOf, WINGS, type Performer } from '../chapter/Performer';
import { leftToRight, row, type Troupe } from './Troupe';

/** -1 for the left, and 1 for the right. */
export type Side = number;

/** The least time out of view, in which one may go round to the other wing. */
const BACKSTAGE_MS = 60;
const FILE_MS = 130;
const REUNION = { lane: 105, spacing: 20, petsAt: 42, cheerMs: 200 };

export const wingOf = ({ width }: Troupe, side: Side): number => (side < 0 ? WINGS : width - WINGS);
export const isInWings = ({ width }: Troupe, { x }: Performer): boolean =>
  x <= WINGS || x >= width - WINGS;

export function runOff(troupe: Troupe, one: Performer, side: Side): Performer {
  return one.go(wingOf(troupe, side), one.y, 'chase');
}

/** Has someone ready in a wing at `time`, or as soon after it as they can be. */
export function standBy(
  troupe: Troupe,
  one: Performer,
  side: Side,
  time: number,
  lane: number,
): Performer {
  return one.appear(Math.max(time, one.time + BACKSTAGE_MS), wingOf(troupe, side), lane);
}

/** Sends the first players to their marks and the rest off to the left, the hindmost first. */
export function openWith(troupe: Troupe, players: ReadonlyMap<Performer, Mark>): void {
  const from = troupe.time;
  const goesLeft = (one: Performer): boolean =>
    troupe.middle + (players.get(one)?.[0] ?? -Infinity) < one.x;
  const file = leftToRight(troupe.people.filter(goesLeft));
  for (const one of troupe.everyone) {
    const mark = players.get(one);
    one.until(from + file.indexOf(one) * FILE_MS);
    if (!mark) runOff(troupe, one, -1);
    else one.go(troupe.middle + mark[0], mark[1], 'chase').faceTowards(troupe.middle);
  }
}

/** A place near one wing, which people hold in turn. */
export class Post {
  constructor(
    private readonly troupe: Troupe,
    private readonly mark: Mark,
    public holder: Performer | undefined,
  ) {}

  /** The holder runs off at `time`, and then `next` runs on. */
  handTo(next: Performer, time: number): Performer {
    if (next === this.holder) return next;
    const { troupe } = this;
    const [x, y] = this.mark;
    const freeAt = this.holder ? runOff(troupe, this.holder.until(time), Math.sign(x)).time : time;
    this.holder = standBy(troupe, next, Math.sign(x), freeAt, y);
    return next.go(troupe.middle + x, y, 'chase');
  }
}

/** Brings back whoever is in the wings, so that the walk goes on with everyone. */
export function reunite(troupe: Troupe): void {
  const { middle, people, pets } = troupe;
  const { lane, spacing, petsAt, cheerMs } = REUNION;
  const from = troupe.time;
  const away = people.filter((one) => isInWings(troupe, one));
  const present = leftToRight(people.filter((one) => !away.includes(one)));
  const onTheRight = away.splice(0, (away.length + 1) >> 1).reverse();
  const line = [...away.toReversed(), ...present, ...onTheRight];
  const marks = row(line.length, spacing, lane, middle);
  const comeBack = (one: Performer, side: Side, rank: number, y: number): Performer =>
    standBy(troupe, one, side, from + (rank * spacing) / paceOf('run'), y);

  for (const one of present) one.until(from);
  away.forEach((one, rank) => comeBack(one, -1, rank, lane));
  onTheRight.forEach((one, rank) => comeBack(one, 1, rank, lane));
  const isAnyoneAway = line.length > present.length;
  if (isAnyoneAway) line.forEach((one, rank) => one.go(...marks[rank]!, 'run').faceTowards(middle));
  pets.forEach((pet, rank) => {
    const side = rank ? -1 : 1;
    if (isInWings(troupe, pet))
      comeBack(pet, side, 0, LANES.front + 2).go(middle + side * petsAt, pet.y, 'run');
    else if (isAnyoneAway) pet.go(pet.x, LANES.front + 1, 'run');
  });
  const end = troupe.time + cheerMs;
  for (const one of people) one.until(end, 'hooray');
}
