import type { Mark } from '../chapter/formations';
import type { Performer } from '../chapter/Performer';
import type { Pose, Span } from '../chapter/plan';
import { HEART } from '../props/gameSigns';
import { BYSTANDERS, flowersOn, QUARRY } from '../props/garden';
import type { Key } from '../render/timeline';
import { spring, SPRING_MS } from './leaps';
import { haze } from './sidelines';
import { DEPTH, leftToRight, type Troupe } from './Troupe';
import { openWith, Post, reunite } from './wings';

const LANE = 114;
const SWAT = { from: 9, ms: 1700 };
const POUNCE = { from: 21, crouchMs: 920, height: 14, length: 14 };
const SETTLE = { flightMs: 600, restMs: 2900 };
/** From a seated pet's feet to the tip of its nose. */
const NOSE: Mark = [12, -12];
/** The right watcher. The left one is its mirror. */
const WATCHER: Mark = [47, 108];
/** On the side away from the leaps. */
const FLOWERS: Mark = [23, 97];
const LOOPS: Mark[] = [
  [-28, 66],
  [28, 68],
];
/** What the right and the left watcher do during each attempt, and as it fails. */
const REACTIONS: (readonly [Pose, Pose])[][] = [
  [
    ['pointUp', 'hooray'],
    ['cheer', 'giggle'],
  ],
  [
    ['giggle', 'clap'],
    ['pointUp', 'hooray'],
  ],
];
const LOOP_STEP_MS = 300;

/** One leap at a butterfly, which dips to tease and is gone at the last. Returns its flight. */
function pounce(pet: Performer, middle: number): Key[] {
  const way = Math.sign(middle - pet.x);
  const { x, time } = pet.faceTowards(middle);
  pet.play('playBow', POUNCE.crouchMs);
  const leftAt = pet.time;
  spring(pet, POUNCE.height, POUNCE.length);
  const flight = [
    { at: time + 150, x: x + way * 21, y: LANE - 20 },
    { at: leftAt, x: x + way * 23, y: LANE - 16 },
    { at: leftAt + SPRING_MS / 2, x: middle + way * 2, y: LANE - 36 },
    { at: pet.time, x: middle - way * 2, y: LANE - 42 },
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
    y: LANE - (bob % 2 ? 28 : 20),
  }));
}

const ATTEMPTS = [pounce, swat, pounce];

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
  const hunters = leftToRight(pets);
  const opening = new Map(
    hunters.map((pet, rank): [Performer, Mark] => [pet, [rank ? POUNCE.from : -POUNCE.from, LANE]]),
  );
  const posts = people.slice(0, 2).map((one, rank) => {
    const mark: Mark = [rank ? -WATCHER[0] : WATCHER[0], WATCHER[1]];
    opening.set(one, mark);
    return new Post(troupe, mark, one);
  });
  openWith(troupe, opening);
  const start = troupe.time;
  const waiting = people.slice(posts.length);

  const flight: Key[] = [
    { at: setUpAt, x: middle, y: LANE - 70 },
    { at: start - 300, x: middle, y: LANE - 42 },
  ];
  let freeAt = start;
  ATTEMPTS.forEach((attempt, turn) => {
    const pet = hunters[turn % hunters.length]!;
    pet.faceTowards(middle).until(freeAt, 'playBow');
    flight.push(...attempt(pet, middle));
    freeAt = pet.time;
    posts.forEach((post, rank) => {
      const [during, after] = REACTIONS[turn % 2]![rank]!;
      post.holder?.until(freeAt - 900, during).until(freeAt, after);
      // The avatar gives way only at the last, and only if someone would miss a turn.
      const next =
        rank > 0 ? waiting.shift() : turn === ATTEMPTS.length - 1 && waiting.splice(1)[0];
      if (next) post.handTo(next, freeAt);
    });
  });

  const host = hunters[0]!;
  const way = Math.sign(middle - host.x);
  host.until(freeAt, 'playBow').go(middle - way * NOSE[0], LANE);
  const landedAt = freeAt + SETTLE.flightMs;
  const end = landedAt + SETTLE.restMs;
  const nose = { x: host.x + way * NOSE[0], y: LANE + NOSE[1] };
  flight.push({ at: landedAt, ...nose }, { at: end - 300, ...nose });
  flight.push({ at: end + 300, x: middle, y: LANE - 50 });
  for (const pet of hunters)
    pet.faceTowards(middle).until(end, pet === host ? 'marvel' : 'playBow');
  posts.forEach(({ holder }, rank) =>
    holder?.until(landedAt + 900, 'pointUp').until(end, rank ? 'hooray' : 'giggle'),
  );

  troupe.flash(HEART, [landedAt + 300, end - 300], host.x - way * 2, LANE - 19);

  const span = [setUpAt, end + 300] as const;
  troupe.move(QUARRY, span, flight, DEPTH.air, 300);
  troupe.set(flowersOn(ground), span, FLOWERS);
  BYSTANDERS.forEach((butterfly, index) =>
    troupe.move(butterfly, span, loop(LOOPS[index]!, middle, span), DEPTH.backdrop, 300),
  );
  reunite(troupe);
  haze(troupe, span);
  return start + POUNCE.crouchMs + SPRING_MS / 2;
}
