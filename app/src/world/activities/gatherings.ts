import { HEARTS, FLASH } from '../props/effects';
import { ANTS, BASKET, blanket, SPREAD } from '../props/picnic';
import { COUNTDOWN, snapshotFrame, TRIPOD } from '../props/photo';
import { LANES, type Mark } from '../chapter/formations';
import { BUILDS } from '../figures/builds';
import type { Performer } from '../chapter/Performer';
import type { Pose } from '../chapter/plan';
import { makeGarden, screenOff } from './sidelines';
import { DEPTH, facingPairs, row, type Troupe } from './Troupe';

const PICNIC_MS = 7000;
const COURSE_MS = 3000;
const MENU = ['eatMelon', 'eat', 'lick'] as const;
/** Around the basket. More than four sit along the back of the blanket and at its front corners. */
const FEW: Mark[] = [
  [24, 105],
  [49, 108],
];
const MANY: Mark[] = [
  [15, 98],
  [40, 98],
  [54, 119],
];

export function picnic(troupe: Troupe): number {
  const { people, middle, ground } = troupe;
  const laidAt = troupe.time;
  const isCrowd = people.length > 4;
  troupe.send(people, facingPairs(people.length, isCrowd ? MANY : FEW));
  troupe.seatPets(people.length > 3 ? [27, -27] : people.length > 1 ? [46, -27] : [26, -44]);
  const start = troupe.time;
  const end = start + PICNIC_MS;
  people.forEach((person, index) => {
    const course = (served: number): Pose => MENU[(index + served) % MENU.length]!;
    person.until(start + (index % 4) * 190, 'sit').play(course(0), COURSE_MS);
    person.until(end - 200, course(1));
  });

  const span = [laidAt, end + 300] as const;
  troupe.set(blanket(people.length > 2 ? 128 : 84), span, [0, 119], DEPTH.floor);
  makeGarden(troupe, ...span);
  troupe.set(BASKET, span, [0, isCrowd ? 111 : 107]);
  troupe.set(SPREAD, [start, end], [0, isCrowd ? 118 : 116]);
  troupe.set(HEARTS, [start + 3000, start + 5400], [0, isCrowd ? 74 : 84], DEPTH.air);
  const march = [
    { at: start + 1000, x: middle + 40, y: 119 },
    { at: end, x: middle + 14 },
  ];
  if (ground === 'grass' || ground === 'sand')
    troupe.move(ANTS, [start + 1000, end], march, DEPTH.backdrop, 300);
  troupe.avatar.until(end);
  return start + 2100;
}

const COUNT_MS = 700;
const PRINT_MS = 2800;
const SITTERS = { x: -10, spacing: 24, standingY: 95, seatedY: 112, inOneRow: 3 };

const statureOf = ({ role }: Performer): number =>
  role.species === 'human' ? BUILDS[role.age ?? 'grown'].legs : 0;

export function groupPhoto(troupe: Troupe): number {
  const { people, pets, middle } = troupe;
  const setUpAt = troupe.time;
  const { x, spacing, standingY, seatedY, inOneRow } = SITTERS;
  troupe.fanOut();
  // Among equals those nearest the middle sit, since they have the least way to go.
  const aside = (person: Performer): number => Math.abs(person.x - middle - x);
  const byHeight = [...people].sort((a, b) => statureOf(b) - statureOf(a) || aside(b) - aside(a));
  const standing = byHeight.slice(
    0,
    people.length > inOneRow
      ? Math.min(4, Math.ceil((people.length + pets.length) / 2), people.length - 1)
      : inOneRow,
  );
  const seated = byHeight.slice(standing.length);
  const inFront = seated.length + pets.length;
  // Pets take the ends of the front row.
  const front = row(inFront, spacing, seatedY, x);
  const firstSeat = pets.length >> 1;
  if (seated.length > 0) {
    for (const person of people) person.go(person.x, seated.includes(person) ? seatedY : standingY);
  }
  troupe.send(
    standing,
    row(standing.length, spacing, seated.length > 0 ? standingY : LANES.back, x),
  );
  troupe.send(seated, front.splice(firstSeat, seated.length));
  const flank = (standing.length * spacing) / 2 + 2;
  const beside = pets.map((_, rank): Mark => [x + (rank ? flank : -flank), seatedY]);
  const petMarks = seated.length > 0 ? front : beside;
  // They keep to their own lane, in front of everyone, until the last step.
  troupe.send(
    pets,
    petMarks.map(([petX]): Mark => [petX, LANES.front + 2]),
  );
  for (const pet of pets) pet.go(pet.x, seatedY);
  for (const performer of troupe.everyone) performer.face('right');
  const start = troupe.ready();
  const shotAt = start + COUNTDOWN.length * COUNT_MS;
  const end = shotAt + PRINT_MS;

  COUNTDOWN.forEach((digit, index) => {
    const from = start + index * COUNT_MS;
    troupe.flash(digit, [from, from + COUNT_MS - 100], middle + 55, 80);
  });
  for (const person of standing) person.until(shotAt - COUNT_MS).until(end, 'smile');
  for (const person of seated) person.until(end, 'sit');

  const frame = snapshotFrame(
    2 * Math.min(55, Math.max(standing.length, inFront) * 12 + (pets.length > 0 ? 28 : 18)),
  );
  screenOff(troupe, setUpAt, end + 300);
  troupe.set(TRIPOD, [setUpAt, end + 300], [55, LANES.front]);
  troupe.move(frame, [shotAt, end], [{ at: shotAt, x: middle + x, y: 119 }]);
  troupe.move(
    FLASH,
    [shotAt - 150, shotAt + 250],
    [{ at: 0, x: middle, y: 120 }],
    DEPTH.air + 1,
    150,
  );
  return shotAt + 900;
}
