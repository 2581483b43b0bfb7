import type { Mark } from '../chapter/formations';
import type { Performer } from '../chapter/Performer';
import type { Span } from '../chapter/plan';
import { HEART } from '../props/gameSigns';
import { BUTTERFLIES, flowersOn } from '../props/garden';
import type { Key } from '../render/timeline';
import { spring, SPRING_MS } from './leaps';
import { Audience, haze } from './sidelines';
import { DEPTH, type Troupe } from './Troupe';

const LANE = 114;
const CHASE_MS = 6500;
const POUNCE = { from: 18, crouchMs: 400, height: 13 };
const SETTLE = { flightMs: 600, restMs: 2000 };
/** From a seated pet's feet to the tip of its nose. */
const NOSE: Mark = [11, -12];
/** The right side's places for one, two and three, from the outside in. All but the last sit. */
const KNOTS: Mark[][] = [
  [],
  [[47, 106]],
  [
    [48, 113],
    [34, 96],
  ],
  [
    [49, 114],
    [36, 105],
    [28, 95],
  ],
];
/** Flowers stand where a side has room for them, clear of the leaps. */
const FLOWER_BEDS: Mark[][] = [
  [
    [33, 95],
    [51, 100],
  ],
  [[29, 94]],
];
/** The middle and the reach of each loop that a butterfly flies with nobody after it. */
const LOOPS = [
  { x: 0, y: 64, across: 9, down: 4 },
  { x: -48, y: 68, across: 7, down: 4 },
  { x: 48, y: 66, across: 7, down: 3 },
];
const LOOP_STEP_MS = 300;

function gather(troupe: Troupe, [left, right]: Mark[][]): Audience {
  const placed = troupe.send(troupe.people, [...left!, ...right!]);
  const seats = [left!, right!].flatMap((knot) => knot.slice(0, -1));
  const seated = placed.filter(({ x }) => seats.some(([seat]) => troupe.middle + seat === x));
  return new Audience(
    placed.filter((one) => !seated.includes(one)),
    seated,
  );
}

/** One leap at a butterfly, which dips to tease and is gone at the last. Returns its flight. */
function pounce(pet: Performer, middle: number, isAlone: boolean): Key[] {
  const way = Math.sign(middle - pet.x);
  const { x, time } = pet.faceTowards(middle);
  pet.play('pounce', POUNCE.crouchMs);
  const leftAt = pet.time;
  spring(pet, POUNCE.height, isAlone ? 32 : 16);
  const escape = x + way * (isAlone ? 30 : 21);
  const flight = [
    { at: time, x: x + way * 22, y: LANE - 16 },
    { at: leftAt, x: x + way * 21, y: LANE - 12 },
    { at: leftAt + SPRING_MS / 2, x: escape, y: LANE - 29 },
    { at: pet.time, x: middle + way * 6, y: LANE - 32 },
  ];
  pet.go(middle + (isAlone ? way : -way) * POUNCE.from, LANE, 'run');
  return flight;
}

function loop(index: number, middle: number, [from, to]: Span): Key[] {
  const { x, y, across, down } = LOOPS[index]!;
  return Array.from({ length: 2 + (to - from) / LOOP_STEP_MS }, (_, step) => ({
    at: from + step * LOOP_STEP_MS,
    x: middle + x + across * Math.sin(step * 0.4 + index * 2.4),
    y: y + down * Math.sin(step * 0.8 + index) + (step % 2) * 2,
  }));
}

/** The pets leap and miss, until one sits still and the butterfly lands on its nose. */
export function butterflies(troupe: Troupe): number {
  const { people, pets, middle, ground } = troupe;
  const setUpAt = troupe.time;
  troupe.fileOut();
  const onTheLeft = people.length >> 1;
  const knots = [
    KNOTS[onTheLeft]!.map(([x, y]): Mark => [-x, y]),
    KNOTS[people.length - onTheLeft]!,
  ];
  const audience = gather(troupe, knots);
  const hunters = troupe.send(pets, [
    [-POUNCE.from, LANE],
    [POUNCE.from, LANE],
  ]);
  const start = troupe.time;

  const flight: Key[] = [
    { at: setUpAt, x: middle + 20, y: LANE - 64 },
    { at: start - 300, x: middle, y: LANE - 42 },
  ];
  const peaks: number[] = [];
  let freeAt = start;
  for (let turn = 0; freeAt < start + CHASE_MS; turn++) {
    const pet = hunters[turn % hunters.length]!;
    pet.faceTowards(middle).until(freeAt, 'beg');
    const peakAt = pet.time + POUNCE.crouchMs + SPRING_MS / 2;
    flight.push(...pounce(pet, middle, hunters.length === 1));
    freeAt = pet.time;
    audience.react('point', peakAt - 200, middle);
    audience.react(turn % 2 ? 'laugh' : 'cheer', freeAt, middle);
    peaks.push(peakAt);
  }

  const host = hunters.at(-1)!;
  const way = Math.sign(middle - host.x);
  host.until(freeAt, 'beg').go(middle - way * 8, LANE);
  const landedAt = freeAt + SETTLE.flightMs;
  const end = landedAt + SETTLE.restMs;
  const nose = { x: host.x + way * NOSE[0], y: LANE + NOSE[1] };
  flight.push({ at: landedAt, ...nose }, { at: end - 300, ...nose });
  flight.push({ at: end + 300, x: middle, y: LANE - 50 });
  for (const pet of hunters) pet.faceTowards(middle).until(end, pet === host ? 'sit' : 'beg');
  audience.react('point', landedAt, middle);
  audience.react('laugh', end, middle);

  troupe.flash(HEART, [landedAt + 300, end - 300], host.x, LANE - 21);

  const span = [setUpAt, end + 300] as const;
  BUTTERFLIES.forEach((butterfly, index) =>
    troupe.move(butterfly, span, index ? loop(index - 1, middle, span) : flight, DEPTH.air, 300),
  );
  knots.forEach((knot, side) => {
    for (const [x, y] of FLOWER_BEDS[knot.length] ?? [])
      troupe.set(flowersOn(ground), span, [side ? x : -x, y], DEPTH.backdrop);
  });
  haze(troupe, span);
  return peaks[1]!;
}
