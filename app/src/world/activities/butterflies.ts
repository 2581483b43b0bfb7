import type { Mark } from '../chapter/formations';
import type { Performer } from '../chapter/Performer';
import type { Span } from '../chapter/plan';
import { HEART } from '../props/gameSigns';
import { flowersOn, needsPots, QUARRY, SMALL_BUTTERFLIES } from '../props/garden';
import type { Key } from '../render/timeline';
import { spring, SPRING_MS } from './leaps';
import { haze, seatOnlookers } from './sidelines';
import { DEPTH, type Troupe } from './Troupe';

const LANE = 114;
const SWAT = { from: 9, ms: 1500 };
const POUNCE = { from: 22, crouchMs: 500, height: 8, length: 14 };
/** For the people to get out from behind them. */
const PETS_WAIT_MS = 600;
const SETTLE = { flightMs: 600, restMs: 3400 };
/** From a seated pet's feet to the tip of its nose. */
const NOSE: Mark = [12, -12];
/** An arc that is open in the middle, where the butterfly rises. */
const SEATS = [
  { mark: [48, 112], sits: true },
  { mark: [-48, 112], sits: true },
  { mark: [36, 97] },
  { mark: [-36, 97] },
  { mark: [17, 95] },
  { mark: [-17, 95] },
] as const;
/** Each side's flowers take a seat that is free, or else stand at the front. A butterfly loops there. */
const BEDS = {
  free: { flowers: [32, 100], loop: [36, 77] },
  taken: { flowers: [37, 120], loop: [54, 80] },
} as const;
const FREE_SEATS = [2, 3];
const LOOP_STEP_MS = 300;

/** One leap at a butterfly, which dips to tease and is gone at the last. Returns its flight. */
function pounce(pet: Performer, middle: number): Key[] {
  const way = Math.sign(middle - pet.x);
  const { x, time } = pet.faceTowards(middle);
  pet.play('playBow', POUNCE.crouchMs);
  const leftAt = pet.time;
  spring(pet, POUNCE.height, POUNCE.length);
  const flight = [
    { at: time + 150, x: x + way * 21, y: LANE - 13 },
    { at: leftAt, x: x + way * 23, y: LANE - 9 },
    { at: leftAt + SPRING_MS / 2, x: middle + way * 2, y: LANE - 28 },
    { at: pet.time, x: middle - way * 2, y: LANE - 30 },
  ];
  pet.go(x, LANE, 'run').faceTowards(middle);
  return flight;
}

/** Up on its hind legs under a butterfly, which bobs just out of reach. Returns its flight. */
function swat(pet: Performer, middle: number): Key[] {
  const way = Math.sign(middle - pet.x);
  const { x } = pet;
  const from = pet.go(middle - way * SWAT.from, LANE, 'run').time;
  const to = pet.play('rear', SWAT.ms).time;
  pet.go(x, LANE, 'run').faceTowards(middle);
  return [0, 1, 2, 3, 4].map((bob) => ({
    at: from + ((to - from) * bob) / 4,
    x: middle + way * (bob % 2 ? 1 : 4),
    y: LANE - (bob % 2 ? 22 : 15),
  }));
}

function loop([x, y]: Mark, middle: number, [from, to]: Span): Key[] {
  return Array.from({ length: 2 + (to - from) / LOOP_STEP_MS }, (_, step) => ({
    at: from + step * LOOP_STEP_MS,
    x: middle + x + 5 * Math.sin(step * 0.4 + x),
    y: y + 3 * Math.sin(step * 0.8 + x) + (step % 2) * 2,
  }));
}

/** The pets leap and miss, until one sits still and the butterfly lands on its nose. */
export function butterflies(troupe: Troupe): number {
  const { people, pets, middle, ground } = troupe;
  const setUpAt = troupe.time;
  troupe.fileOut();
  const audience = seatOnlookers(troupe, people, SEATS);
  for (const pet of pets) pet.until(setUpAt + PETS_WAIT_MS);
  const hunters = troupe.send(pets, [
    [-POUNCE.from, LANE],
    [POUNCE.from, LANE],
  ]);
  const start = troupe.time;

  const flight: Key[] = [
    { at: setUpAt, x: middle, y: LANE - 70 },
    { at: start - 300, x: middle, y: LANE - 42 },
  ];
  let freeAt = start;
  [pounce, swat, pounce].forEach((attempt, turn) => {
    const pet = hunters[turn % hunters.length]!;
    pet.faceTowards(middle).until(freeAt, 'playBow');
    flight.push(...attempt(pet, middle));
    freeAt = pet.time;
    audience.react('point', freeAt - 900, middle);
    audience.react(turn % 2 ? 'laugh' : 'cheer', freeAt, middle);
  });

  const host = hunters.at(-1)!;
  const way = Math.sign(middle - host.x);
  host.until(freeAt, 'playBow').go(middle - way * NOSE[0], LANE);
  const landedAt = freeAt + SETTLE.flightMs;
  const end = landedAt + SETTLE.restMs;
  const nose = { x: host.x + way * NOSE[0], y: LANE + NOSE[1] };
  flight.push({ at: landedAt, ...nose }, { at: end - 300, ...nose });
  flight.push({ at: end + 300, x: middle, y: LANE - 50 });
  for (const pet of hunters) pet.faceTowards(middle).until(end, pet === host ? 'marvel' : 'roll');
  audience.react('point', landedAt + 400, middle);
  audience.react('laugh', end, middle);

  troupe.flash(HEART, [landedAt + 300, end - 300], host.x - way * 2, LANE - 19);

  const span = [setUpAt, end + 300] as const;
  troupe.move(QUARRY, span, flight, DEPTH.air, 300);
  FREE_SEATS.forEach((seat, index) => {
    const way = Math.sign(SEATS[seat]!.mark[0]);
    const isTaken = seat < people.length;
    const {
      flowers,
      loop: [x, y],
    } = BEDS[isTaken ? 'taken' : 'free'];
    // A pot at the front would hide whoever sits there.
    if (!isTaken || !needsPots(ground))
      troupe.set(flowersOn(ground), span, [way * flowers[0], flowers[1]]);
    troupe.move(
      SMALL_BUTTERFLIES[index]!,
      span,
      loop([way * x, y], middle, span),
      DEPTH.backdrop,
      300,
    );
  });
  haze(troupe, span);
  return start + POUNCE.crouchMs + SPRING_MS / 2;
}
