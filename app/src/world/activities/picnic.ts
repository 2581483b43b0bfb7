import type { Mark } from '../chapter/formations';
import { lastToFinish, type Performer } from '../chapter/Performer';
import type { Span } from '../chapter/plan';
import { BUILDS, shoulderDrop } from '../figures/builds';
import { STARTLE } from '../props/effects';
import { ANTS, BASKET, blanket, garden, LONG_SANDWICH, PARASOL, SPREAD } from '../props/picnic';
import type { Key } from '../render/timeline';
import { haze } from './sidelines';
import { DEPTH, leftToRight, type Troupe } from './Troupe';

const BEATS = { course: 1700, toast: 1900, gasp: 1700, laugh: 1900 };
const MENU = ['nibble', 'lick'] as const;
const FRONT = 114;
const POUNCE = { ms: 400, height: 5 };
const JAWS = { ahead: 14, up: 8 };
/** Further from the middle than this, a raised glass would hide a neighbour. */
const TOAST_REACH = 25;
/** Its pole goes down between two diners. */
const PARASOL_AT: Mark = [-22, 94];
const SEATED_HEIGHT = 22;
const LAP_MS = 600;

interface Layout {
  seats: Mark[];
  width: number;
  basket: Mark;
  /** The sandwich, the pet that is after it, and the other pet, along the front. */
  front: [prize: number, thief: number, other: number];
}

/** By the number of people. They sit in an arc, and leave the front to the food and the thief. */
// prettier-ignore
const LAYOUTS: Layout[] = [
  { seats: [[-10, 102]], width: 88, basket: [18, 100], front: [4, 30, -30] },
  { seats: [[-16, 100], [16, 100]], width: 104, basket: [-37, 102], front: [6, 33, -30] },
  { seats: [[-42, 101], [-16, 97], [16, 97]], width: 114, basket: [38, 99], front: [6, 33, -30] },
  { seats: [[-42, 101], [-16, 96], [16, 96], [42, 101]], width: 118, basket: [0, 99], front: [4, 32, -28] },
  { seats: [[-49, 114], [-43, 95], [-16, 94], [16, 94], [43, 100]], width: 122, basket: [0, 98], front: [4, 30, -24] },
  { seats: [[-49, 116], [-43, 95], [-16, 94], [16, 94], [43, 95], [49, 116]], width: 124, basket: [0, 98], front: [2, 27, -25] },
];

const crownOf = ({ role }: Performer): number =>
  SEATED_HEIGHT - (role.species === 'human' ? shoulderDrop({}, BUILDS[role.age ?? 'grown']) : 0);

/** A pet pounces on the sandwich at `x`, makes off with it, and parades it. */
function snatch(troupe: Troupe, thief: Performer, x: number, [at, end]: Span): void {
  const [lair, way] = [thief.x, Math.sign(x - thief.x)];
  thief.until(at - POUNCE.ms).leap('pounce', POUNCE.ms, POUNCE.height, x - JAWS.ahead * way - lair);
  const path: Key[] = [];
  const carry = (): void => {
    const side = thief.facing === 'left' ? -1 : 1;
    path.push({ at: thief.time, x: thief.x + JAWS.ahead * side, y: FRONT - JAWS.up });
  };
  const laps = [x + 4 * way, x - 14 * way];
  for (let lap = 0; thief.time + LAP_MS < end - BEATS.laugh; lap++) {
    thief.faceTowards(laps[lap % 2]!);
    carry();
    thief.go(laps[lap % 2]!, FRONT, 'run');
    carry();
  }
  thief.faceTowards(x);
  carry();
  troupe.move(LONG_SANDWICH, [at, end], path, FRONT - 1);
}

/** With no pet about, ants carry it off. */
function marchOff(troupe: Troupe, x: number, [at, end]: Span): void {
  const path = (y: number): Key[] => [
    { at, x, y },
    { at: end, x: x + 22 },
  ];
  troupe.move(ANTS, [at, end], path(FRONT + 1), FRONT + 2);
  troupe.move(LONG_SANDWICH, [at, end], path(FRONT - 2), FRONT + 2);
}

/** A course, a toast, a second course, and a theft at which everyone gasps and then laughs. */
export function picnic(troupe: Troupe): number {
  const { people, pets, middle, ground } = troupe;
  const laidAt = troupe.time;
  const layout = LAYOUTS[people.length - 1]!;
  troupe.fanOut();
  // The corners share their columns with the back row, so the two part before they go along.
  const diners = leftToRight(people);
  if (people.length > 4)
    diners.forEach((one, seat) => one.go(one.x, layout.seats[seat]![1], 'run'));
  const partedAt = lastToFinish(diners);
  diners.forEach((one, seat) => {
    const [x, y] = layout.seats[seat]!;
    one
      .until(partedAt)
      .go(middle + x, y, 'run')
      .faceTowards(middle);
  });
  const [prize, ...lairs] = layout.front;
  troupe.seatPets(lairs);
  for (const pet of pets) pet.go(pet.x, FRONT);

  const seatedAt = troupe.time;
  const toastAt = seatedAt + BEATS.course;
  const secondsAt = toastAt + BEATS.toast;
  const theftAt = secondsAt + BEATS.course;
  const laughAt = theftAt + BEATS.gasp;
  const end = laughAt + BEATS.laugh;
  diners.forEach((diner, seat) => {
    const course = (served: number, until: number): Performer =>
      diner.play(
        MENU[(seat + served) % MENU.length]!,
        until - diner.time,
        diner.x,
        diner.y,
        seat * 375,
      );
    course(0, toastAt + seat * 50).until(
      secondsAt,
      Math.abs(diner.x - middle) < TOAST_REACH ? 'sitToast' : 'sitSip',
    );
    course(1, theftAt - POUNCE.ms / 2).until(laughAt + seat * 60, 'sitGasp');
    diner.until(end, seat % 3 === 1 ? 'sitWhoop' : 'sitLaugh');
  });
  for (const pet of pets) pet.until(toastAt).until(secondsAt, 'beg');
  const thief = [...pets].sort((a, b) => b.x - a.x).at(0);
  if (thief) snatch(troupe, thief, middle + prize, [theftAt, end]);
  else marchOff(troupe, middle + prize, [theftAt, end]);
  for (const pet of pets)
    if (pet !== thief) pet.until(theftAt).until(laughAt, 'playBow').until(end, 'beg');
  troupe.ready();

  const span = [laidAt, end + 300] as const;
  haze(troupe, span);
  if (ground === 'paving') troupe.set(garden(troupe.width), span, [0, 119], DEPTH.screen);
  troupe.set(blanket(layout.width), span, [0, 117], DEPTH.floor);
  if (ground !== 'floor' && ground !== 'snow')
    troupe.set(PARASOL, span, PARASOL_AT, DEPTH.backdrop);
  const meal = [seatedAt - 300, span[1]] as const;
  troupe.set(BASKET, meal, layout.basket);
  if (pets.length < 2) troupe.set(SPREAD, meal, [lairs[1]! + 2, FRONT - 1]);
  troupe.flash(LONG_SANDWICH, [seatedAt, theftAt], middle + prize, FRONT - 1);
  const witness = diners[Math.min(people.length - 1, (people.length + 1) >> 1)]!;
  troupe.flash(STARTLE, [theftAt, laughAt], witness.x + 9, witness.y - crownOf(witness));
  return toastAt + 700;
}
