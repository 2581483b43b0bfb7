import { isBaby, isHuman } from '../chapter/company';
import type { Mark } from '../chapter/formations';
import type { Performer } from '../chapter/Performer';
import { SLAPS, TWINKLE } from '../props/gameSigns';
import { hang } from './leaps';
import { haze, makeWay, toBackRow } from './sidelines';
import { DEPTH, leftToRight, type Troupe } from './Troupe';

/** Two figures this far apart meet palm to palm, with a line of light between their hands. */
const REACH = { high: 29, low: 27 };
const TURNS = 7;
const BEAT = { windUpMs: 400, slapMs: 960, joyMs: 200 };
const HOP = { grown: 5, child: 12 };
/** The rows above the ground at which palms meet. */
const PALMS = { high: 29 + HOP.grown, low: 15 };
/** The front lane is nearer if there is a row behind it. */
const LANES = { alone: 110, nearer: 114 };
/** From the middle. The inner one of a back pair stands aside while the avatar jumps. */
const MARKS = { centre: 14, outer: 50, aside: 32, alone: 44 };
const SPARK_FLIGHT = { across: 15, up: 8 };

type Pair = readonly [Performer, Performer];

const isLow = (pair: Pair): boolean => pair.some(({ role }) => !isHuman(role) || isBaby(role));
const reachOf = (pair: Pair): number => REACH[isLow(pair) ? 'low' : 'high'];
const isChild = ({ role }: Performer): boolean => role.species === 'human' && role.age === 'child';

/** Whoever meets a pet or a baby kneels to it. The others crouch and jump. */
function five(troupe: Troupe, pair: Pair, slapAt: number): void {
  const x = (pair[0].x + pair[1].x) >> 1;
  const ground = Math.max(pair[0].y, pair[1].y);
  const height = isLow(pair) ? 'low' : 'high';
  for (const one of pair) {
    one.faceTowards(x);
    if (!isHuman(one.role)) one.until(slapAt, 'playBow').play('rear', BEAT.slapMs);
    else if (height === 'low') one.until(slapAt + BEAT.slapMs, 'lowFive');
    else
      hang(
        one.until(slapAt, 'windUp'),
        'slap',
        BEAT.slapMs,
        HOP[isChild(one) ? 'child' : 'grown'] - (ground - one.y),
      );
  }
  const [from, to] = [slapAt + 70, slapAt + BEAT.slapMs - 40];
  const { art, radius } = SLAPS[height];
  const y = ground - PALMS[height];
  troupe.move(
    art,
    [from, to],
    [{ at: from, x, y: y + radius }],
    Math.min(pair[0].y, pair[1].y) - 1,
  );
  if (height === 'low' || ground < LANES.alone) return;
  const { across, up } = SPARK_FLIGHT;
  for (const way of [-1, 1]) {
    const keys = [
      { at: from, x, y },
      { at: from + 200, x: x + way * across, y: y - up },
      { at: to, x: x + way * (across + 3), y: y - up - 3 },
    ];
    troupe.move(TWINKLE, [from, to], keys, DEPTH.backdrop);
  }
}

interface Side {
  way: number;
  /** One of the middle two, and whoever stands beyond them. */
  front?: Pair;
  /** The inner one first. */
  back?: Pair;
}

function takeSide(
  [middle, lane]: Mark,
  way: number,
  centre: Performer,
  people: Performer[],
  pet?: Performer,
): Side {
  const wing = pet ?? (people.length === 1 ? people.pop() : undefined);
  const front = wing && ([centre, wing] as const);
  const toBack = (one: Performer, x: number): Performer => toBackRow(one).go(middle + way * x);
  centre.go(middle + (way < 0 ? MARKS.centre - REACH.high : MARKS.centre), lane);
  if (front) {
    const x = centre.x + way * reachOf(front);
    if (pet) pet.go(x).go(x, lane);
    else if (way > 0) toBackRow(wing).go(x).go(x, lane);
    else wing.go(x, lane);
  }
  const [inner, outer] = people;
  if (inner && outer)
    return { way, front, back: [toBack(inner, MARKS.aside), toBack(outer, MARKS.outer)] };
  if (inner) toBack(inner, MARKS.alone);
  return { way, front };
}

/** The avatar and a friend jump in the middle. Between their jumps, everyone turns to a neighbour. */
export function highFives(troupe: Troupe): number {
  const { middle, people, avatar } = troupe;
  const setUpAt = troupe.time;
  const centre: Pair = [people[1]!, avatar];
  const rest = leftToRight(people.slice(2));
  const pets = leftToRight(troupe.pets).reverse();
  const onTheLeft = rest.length === 2 && pets.length === 0 ? 1 : 2;
  const lane = rest.length > 1 || pets.length > 1 ? LANES.nearer : LANES.alone;
  troupe.fileOut();
  if (rest.length > 1) makeWay(centre, lane);
  const sides = [
    takeSide([middle, lane], -1, centre[0], rest.slice(0, onTheLeft).reverse(), pets[1]),
    takeSide([middle, lane], 1, centre[1], rest.slice(onTheLeft), pets[0]),
  ];
  const neighbours = sides.flatMap(({ front, back }) => [front, back].filter((pair) => !!pair));
  const start = troupe.time;
  for (const one of people) one.faceTowards(middle).until(start, 'clap');
  for (const pet of pets) pet.faceTowards(middle).until(start);

  for (let turn = 0; turn < TURNS; turn++) {
    const isMiddles = turn % 2 === 0 || neighbours.length === 0;
    const slapAt = troupe.time + BEAT.windUpMs;
    const end = slapAt + BEAT.slapMs + BEAT.joyMs;
    for (const { way, back } of sides)
      back?.[0].go(
        isMiddles ? middle + way * MARKS.aside : back[1].x - way * reachOf(back),
        back[0].y,
        'run',
      );
    for (const pair of isMiddles ? [centre] : neighbours) five(troupe, pair, slapAt);
    people.forEach((one, rank) => {
      if (one.time <= slapAt)
        one
          .faceTowards(middle)
          .until(slapAt, 'pointUp')
          .play(rank % 2 ? 'clap' : 'cheer', BEAT.slapMs);
      one.until(end, 'hooray');
    });
    pets.forEach((pet, rank) => pet.until(end, (rank + (turn >> 1)) % 2 ? 'roll' : 'playBow'));
  }
  haze(troupe, [setUpAt, troupe.time + 300]);
  return start + BEAT.windUpMs + BEAT.slapMs / 2;
}
