import { LANES, queue, SPACING, type Mark } from '../chapter/formations';
import { BOX, VAN } from '../props/moving';
import { arc, type Troupe } from './Troupe';

const VAN_X = 29;
const VAN_Y = LANES.front + 2;
const DRIVE_MS = 1400;
const TOSS_MS = 500;
const STACK: Mark[] = [
  [-14, 102],
  [-14, 110],
  [-14, 118],
];

/** A van pulls up, the boxes go in, everyone climbs aboard, and it drives away. */
export function movingDay(troupe: Troupe): number {
  const { people, pets, middle, width } = troupe;
  const start = troupe.time;
  const marks = queue(people.length, [middle - 28, LANES.back], SPACING.close + 2);
  troupe.send(
    people,
    marks.map(([x, y]) => [x - middle, y]),
  );
  // With two rows of people, the only room left is in front of the van.
  troupe.send(
    pets,
    pets.map((_, rank) => [(people.length > 3 ? 24 : -32) - rank * 20, VAN_Y]),
  );
  const parkedAt = Math.max(troupe.time, start + DRIVE_MS);
  const loadedAt = parkedAt + STACK.length * TOSS_MS;
  const hold: Mark = [middle + VAN_X - 14, VAN_Y - 14];

  STACK.forEach(([x, y], index) => {
    const from = parkedAt + index * TOSS_MS;
    const toss = arc([from, from + TOSS_MS], [middle + x, y], hold, 26);
    troupe.move(BOX, [start, from + TOSS_MS + 200], toss, VAN_Y - 2, 200);
  });
  for (const person of people) person.face('right').until(parkedAt, 'wave').until(loadedAt, 'hold');
  for (const performer of troupe.everyone) {
    performer.until(loadedAt).go(hold[0] + 4, LANES.middle, 'run');
  }

  const leaveAt = troupe.time + 200;
  const goneAt = leaveAt + DRIVE_MS;
  const drive = [
    { at: start, x: -40, y: VAN_Y },
    { at: start + DRIVE_MS * 0.7, x: middle + VAN_X - 14 },
    { at: start + DRIVE_MS, x: middle + VAN_X },
    { at: leaveAt, x: middle + VAN_X },
    { at: leaveAt + DRIVE_MS * 0.35, x: middle + VAN_X + 12 },
    { at: goneAt, x: width + 40 },
  ];
  troupe.move(VAN, [start, goneAt], drive, VAN_Y - 1);
  troupe.dismiss(goneAt);
  return parkedAt + TOSS_MS / 2;
}
