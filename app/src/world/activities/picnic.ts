import { isBaby } from '../chapter/company';
import type { Mark } from '../chapter/formations';
import type { Performer } from '../chapter/Performer';
import type { Span } from '../chapter/plan';
import { TWINKLE } from '../props/carnival';
import { HEARTS, STARTLE } from '../props/effects';
import { ANTS, BASKET, blanket, CAKE, LONG_SANDWICH, PARASOL } from '../props/picnic';
import type { Key } from '../render/timeline';
import { haze } from './sidelines';
import { DEPTH, type Troupe } from './Troupe';

const BEATS = { course: 1700, toast: 1900, gasp: 1700, laugh: 1900 };
const MENU = ['eatMelon', 'eat', 'lick'] as const;
const FRONT = 114;
const POUNCE = { ms: 400, height: 5 };

interface Layout {
  seats: Mark[];
  width: number;
  basket: Mark;
  cake?: Mark;
  /** Along the front: the sandwich, the pet that is after it, and the other pet. */
  front: [prize: number, thief: number, other: number];
}

/** By the number of people. They sit in an arc that opens to the front. */
// prettier-ignore
const LAYOUTS: Layout[] = [
  { seats: [[-10, 102]], width: 88, basket: [16, 102], cake: [-11, 114], front: [6, 30, -29] },
  { seats: [[-22, 102], [22, 102]], width: 100, basket: [0, 102], cake: [-12, 114], front: [7, 33, -35] },
  { seats: [[-34, 103], [-10, 99], [30, 99]], width: 114, basket: [10, 103], cake: [-13, 114], front: [8, 41, -38] },
  { seats: [[-37, 102], [-13, 98], [13, 98], [37, 102]], width: 120, basket: [-9, 114], front: [12, 37, -33] },
  { seats: [[-45, 114], [-33, 99], [-11, 98], [11, 98], [35, 100]], width: 122, basket: [-2, 114], front: [19, 42, -23] },
  { seats: [[-46, 114], [-35, 98], [-12, 97], [12, 97], [35, 98], [46, 114]], width: 124, basket: [-1, 106], front: [1, 23, -23] },
];

/** A pet snatches the sandwich at `x`, trots back with it, and shows it off. */
function snatch(troupe: Troupe, thief: Performer, x: number, [at, end]: Span): void {
  const [lair, way] = [thief.x, Math.sign(x - thief.x)];
  thief.until(at - POUNCE.ms).leap('pounce', POUNCE.ms, POUNCE.height, x - 12 * way - lair);
  const inJaws = (side: number): Key => ({ at: thief.time, x: thief.x + 10 * side, y: FRONT - 4 });
  const path = [inJaws(way)];
  thief.play('sit', POUNCE.ms);
  path.push(inJaws(way), inJaws(-way));
  thief.go(lair, thief.y, 'walk');
  path.push(inJaws(-way), inJaws(way));
  thief.faceTowards(x);
  troupe.move(LONG_SANDWICH, [at, end], path, FRONT + 2);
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
  const diners = troupe.send(people, layout.seats);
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
    course(0, toastAt + seat * 50).until(secondsAt, diner.y < FRONT ? 'sitToast' : 'sitSip');
    course(1, theftAt + seat * 40).until(laughAt + seat * 60, 'sitGasp');
    diner.until(end, seat % 3 === 1 ? 'sitWhoop' : 'sitLaugh');
  });
  for (const pet of pets) pet.until(toastAt).until(secondsAt, 'beg');
  const thief = [...pets].sort((a, b) => b.x - a.x).at(0);
  if (thief) snatch(troupe, thief, middle + prize, [theftAt, end]);
  else marchOff(troupe, middle + prize, [theftAt, end]);
  troupe.ready();

  const span = [laidAt, end + 300] as const;
  haze(troupe, span);
  troupe.set(blanket(layout.width), span, [0, 118], DEPTH.floor);
  if (people.length < 5 && ground !== 'floor' && ground !== 'snow')
    troupe.set(
      PARASOL,
      span,
      [layout.seats[0]![0] + (people.length > 1 ? 15 : -9), 96],
      DEPTH.backdrop,
    );
  const meal = [seatedAt - 300, span[1]] as const;
  troupe.set(BASKET, meal, layout.basket);
  if (layout.cake) troupe.set(CAKE, meal, layout.cake);
  troupe.flash(LONG_SANDWICH, [seatedAt, theftAt], middle + prize, FRONT);
  const atBack = diners.filter(({ y }) => y < FRONT);
  for (const { x, y, facing } of atBack.filter(({ role }) => !isBaby(role))) {
    const way = facing === 'left' ? -1 : 1;
    troupe.flash(TWINKLE, [toastAt + 450, secondsAt], x + 11 * way, y - 27);
  }
  const witness = atBack.at(-1)!;
  troupe.flash(STARTLE, [theftAt, laughAt], witness.x + 4, witness.y - 27);
  troupe.flash(HEARTS, [laughAt, end], witness.x, witness.y - 29);
  return toastAt + 700;
}
