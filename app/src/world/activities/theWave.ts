import { isBaby, isHuman } from '../chapter/company';
import type { Mark } from '../chapter/formations';
import { lastToFinish, type Performer } from '../chapter/Performer';
import type { Pose } from '../chapter/plan';
import { STAGE } from '../places/place';
import {
  GLARE,
  grandstand,
  SEAT_HEIGHT,
  STAND_FOOT,
  TEAM_FLAG,
  TIERS,
  topOf,
} from '../props/grandstand';
import { mirroredProp } from '../props/propArt';
import { haze } from './sidelines';
import { DEPTH, leftToRight, row, type Troupe } from './Troupe';

const FADE_MS = 300;
const STEP_MS = 130;
const PASS = { steps: 16, count: 4 };
/** A pose and its height off the floor, by the number of steps to or from the crest. */
const SWELL: [Pose, number][] = [
  ['surge', SEAT_HEIGHT + 6],
  ['surge', SEAT_HEIGHT + 5],
  ['surge', SEAT_HEIGHT + 3],
  ['reach', SEAT_HEIGHT],
  ['rise', 3],
];
/** Sitters' feet dangle. */
const AT_REST: [Pose, number] = ['poised', 2];
const SEATS = { mostInRow: 5, spacing: 26, close: 22, stagger: 6, margin: 15 };
const FLAGS = [
  [mirroredProp(TEAM_FLAG), -1],
  [TEAM_FLAG, 1],
] as const;

/** Pets and babies are too short to reach the floor, so they stay up on their seats. */
function postureOf({ role }: Performer, stepsFromCrest: number, mayLeap: boolean): [Pose, number] {
  const swell = SWELL[stepsFromCrest];
  if (!isHuman(role)) return [swell ? 'rear' : 'sit', SEAT_HEIGHT];
  if (isBaby(role)) return [swell?.[0] ?? 'poised', SEAT_HEIGHT];
  if (!swell) return AT_REST;
  return mayLeap || swell[1] <= SEAT_HEIGHT ? swell : ['reach', SEAT_HEIGHT];
}

/** Rises with every crest, the first of which comes `crest` steps after `start`. */
function ride(fan: Performer, start: number, crest: number, mayLeap: boolean): void {
  const postures = Array.from({ length: PASS.count * PASS.steps }, (_, step) => {
    const apart = Math.abs(step - crest) % PASS.steps;
    return postureOf(fan, Math.min(apart, PASS.steps - apart), mayLeap);
  });
  fan.perch(start, ...postureOf(fan, PASS.steps, mayLeap));
  postures.forEach((posture, step) => {
    if (`${posture}` !== `${postures[step + 1]}`)
      fan.perch(start + (step + 1) * STEP_MS, ...posture);
  });
}

/** A large party takes two tiers, whose seats alternate. Pets have the ends of the front one. */
function takeSeats(troupe: Troupe): Mark[] {
  const { people, pets, everyone, middle } = troupe;
  const above = everyone.length > SEATS.mostInRow ? (everyone.length + 1) >> 1 : 0;
  const below = everyone.length - above;
  const stagger = above === below ? SEATS.stagger : 0;
  const back = row(above, SEATS.spacing, TIERS[1], stagger);
  const front = row(below, below > 4 ? SEATS.close : SEATS.spacing, TIERS[0], -stagger);

  troupe.fanOut();
  const ranked = leftToRight(people);
  const climbers = back.map(
    (_, seat) => ranked[Math.round((seat * (people.length - 1)) / (above - 1))]!,
  );
  const others = ranked.filter((one) => !climbers.includes(one));
  for (const one of climbers) one.go(one.x, TIERS[1], 'chase');
  const climbedAt = lastToFinish(people);
  const ends = [...front];
  const taken = [...back, ...ends.splice(pets.length >> 1, others.length)];
  [...climbers, ...others].forEach((one, seat) => {
    const [x, y] = taken[seat]!;
    one
      .until(climbedAt)
      .go(middle + x, y, 'run')
      .face('right');
  });
  const seatedAt = lastToFinish(others);
  leftToRight(pets).forEach((pet, seat) => {
    pet.go(middle + ends[seat]![0], pet.y, 'run').until(seatedAt);
    pet.go(pet.x, TIERS[0], 'run').faceTowards(middle);
  });
  return [...back, ...front];
}

/** One crest at a time runs along the seats, so that each row of heads takes the shape of a wave. */
export function theWave(troupe: Troupe): number {
  const setUpAt = troupe.time;
  const seats = takeSeats(troupe);
  const reach = Math.max(...seats.map(([x]) => Math.abs(x))) + SEATS.margin;
  const crestAt = (x: number): number => Math.round(PASS.steps * (0.5 + x / (2.2 * reach)));
  const start = troupe.time;
  for (const fan of troupe.everyone) {
    // A leap in the front tier would hide the one behind.
    const mayLeap = seats.every(([, y]) => y >= fan.y);
    ride(fan, start, crestAt(fan.x - troupe.middle), mayLeap);
  }

  const span = [setUpAt, troupe.time + FADE_MS] as const;
  haze(troupe, span);
  for (const sheet of GLARE) troupe.set(sheet, span, [0, STAGE.height - 1], DEPTH.veil);
  for (const [art, side] of FLAGS)
    troupe.set(art, span, [side * (reach - 4), topOf(seats)], DEPTH.floor);
  troupe.set(grandstand(2 * reach, seats), span, [0, STAND_FOOT], DEPTH.backdrop);
  return start + (crestAt(SEATS.spacing / 2) + 0.5) * STEP_MS;
}
