import type { Mark } from '../chapter/formations';
import type { Performer } from '../chapter/Performer';
import { BALL, BALL_SHADOW, STREAK_DROP, streakOf } from '../props/gameSigns';
import { spring, SPRING_MS } from './leaps';
import { haze } from './sidelines';
import { arc, DEPTH, pointOnArc, type Troupe } from './Troupe';
import { openWith, Post, reunite } from './wings';

const LANE = 108;
/** From the middle, on the thrower's side. */
const MARKS = { thrower: 46, home: 21, takeOff: 5 };
const BEAT = { aimMs: 880, hurlMs: 500, fussMs: 380 };
const THROWS = { fewest: 4, height: 33 };
/** The ball is met `catchStep` steps into the leap. */
const LEAP = { height: 15, length: 26, catchStep: 4 };
const HAND: Mark = [15, -20];
/** Where the ball is, from the feet of a pet that leaps and of one that runs. */
const MOUTH: Record<'leaping' | 'running', Mark> = { leaping: [12, -13], running: [11, -5] };
/** It lies low in the middle, and the fetcher leaps over it. */
const SPARE_PET: Mark = [0, 118];

/** Shows the ball from the hand to the catch, with its tail and its shadow. */
function throwBall(troupe: Troupe, [from, to]: [number, number], hand: Mark, mouth: Mark): void {
  const { height } = THROWS;
  const flight = arc([from, to], hand, mouth, height, 16);
  const placeAt = (time: number): Mark => pointOnArc(hand, mouth, height, time / (to - from));
  const tail = flight.map((key) => ({ ...key, y: key.y! + STREAK_DROP }));
  troupe.move(
    streakOf(
      `streak ${Math.sign(mouth[0] - hand[0])} ${Math.round(to - from)}`,
      to - from,
      placeAt,
    ),
    [from, to],
    tail,
    DEPTH.air - 1,
  );
  troupe.move(BALL, [from, to], flight);
  const overGround = flight.map(({ at, x }) => ({ at, x, y: LANE + 1 }));
  troupe.move(BALL_SHADOW, [from, to], overGround, DEPTH.floor);
}

/** One throw, which the pet brings to `receiver`. Returns the moment of the catch. */
function fetchOnce(
  troupe: Troupe,
  fetcher: Performer,
  thrower: Performer,
  receiver: Performer,
): number {
  const { middle } = troupe;
  const way = Math.sign(middle - thrower.x);
  const letGoAt = thrower.until(fetcher.time).play('aim', BEAT.aimMs).time;
  fetcher.until(letGoAt, 'playBow').go(middle - way * MARKS.takeOff, LANE, 'run');
  const steps = spring(fetcher, LEAP.height, LEAP.length).slice(LEAP.catchStep);
  const caughtAt = steps[0]!.at;
  const [landedAt, farX] = [fetcher.time, fetcher.x];
  const back = Math.sign(receiver.x - middle);
  const backAt = fetcher.go(middle + back * MARKS.home, LANE, 'run').time;
  fetcher.play('paw', BEAT.fussMs);

  thrower.play('hurl', BEAT.hurlMs).until(caughtAt, 'pointUp');
  receiver.until(letGoAt, 'clap').until(caughtAt, 'pointUp').until(landedAt, 'hooray');
  receiver.until(fetcher.time, 'lowFive');
  thrower.until(fetcher.time, 'hooray');

  const held = steps.map(({ at, x, y, pose }) => {
    const [ahead, down] = MOUTH[pose === 'leap' ? 'leaping' : 'running'];
    return { at, x: x + way * ahead, y: y + down };
  });
  const [ahead, down] = MOUTH.running;
  const carried = [
    { at: landedAt + 1, x: farX + back * ahead, y: LANE + down },
    { at: backAt + 1, x: fetcher.x + back * ahead, y: LANE + down },
    { at: backAt + 150, x: fetcher.x + back * (ahead + 2), y: LANE + 1 },
  ];
  const hand: Mark = [thrower.x + way * HAND[0], LANE + HAND[1]];
  throwBall(troupe, [letGoAt, caughtAt], hand, [held[0]!.x, held[0]!.y]);
  troupe.move(BALL, [caughtAt, fetcher.time], [...held, ...carried]);
  return caughtAt;
}

/** The pet takes each throw in the air and brings the ball to the far side, where the next thrower is. */
export function fetchBall(troupe: Troupe): number {
  const { avatar, people, pets } = troupe;
  const fetcher = pets.find(({ role }) => role.species === 'dog') ?? pets[0]!;
  const spare = pets.find((pet) => pet !== fetcher);
  const setUpAt = troupe.time;
  const opening = new Map<Performer, Mark>([[fetcher, [MARKS.home, LANE]]]);
  const posts = people.slice(0, 2).map((one, rank) => {
    const mark: Mark = [rank ? -MARKS.thrower : MARKS.thrower, LANE];
    opening.set(one, mark);
    return new Post(troupe, mark, one);
  });
  if (spare) opening.set(spare, SPARE_PET);
  openWith(troupe, opening);
  fetcher.face('right');

  // The avatar evens an odd number, so that nobody has to change sides.
  const rota = people.length % 2 ? [...people.slice(0, -1), avatar, people.at(-1)!] : people;
  const throws = Math.max(THROWS.fewest, rota.length - 1);
  const catches = Array.from({ length: throws }, (_, turn) => {
    const thrower = rota[turn % rota.length]!;
    const next = rota[(turn + 1) % rota.length]!;
    const receiver = posts[(turn + 1) % posts.length]!.handTo(next, fetcher.time);
    const caughtAt = fetchOnce(troupe, fetcher, thrower, receiver);
    spare
      ?.faceTowards(thrower.x)
      .until(caughtAt - SPRING_MS)
      .until(fetcher.time, 'playBow');
    return caughtAt;
  });
  reunite(troupe);
  haze(troupe, [setUpAt, troupe.time + 300]);
  return catches[0]! - 170;
}
