import type { Mark } from '../chapter/formations';
import { paceOf, type Performer } from '../chapter/Performer';
import { BALL, BALL_SHADOW, STREAK_DROP, streakOf } from '../props/gameSigns';
import { spring, SPRING_MS } from './leaps';
import { Audience, haze, makeWay, seatOnlookers, toBackRow } from './sidelines';
import { arc, DEPTH, pointOnArc, type Troupe } from './Troupe';

const LANE = 114;
const MARKS = { thrower: 24, home: -4, takeOff: -36 };
const BEAT = { hurlMs: 800, fussMs: 600 };
/** How long each throw is held back, how high it goes, and the leap that meets it. */
const THROWS = [
  { aimMs: 1500, height: 36, leap: 10 },
  { aimMs: 1300, height: 42, leap: 14 },
];
const LEAP_LENGTH = 12;
const HAND: Mark = [-15, -20];
/** Where the ball is, from the feet of a pet that leaps and of one that runs. */
const MOUTH: Record<'leaping' | 'running', Mark> = { leaping: [12, -13], running: [11, -5] };
/** One group is under the top of the throw, and the other behind the thrower. */
const SEATS = [
  { mark: [-10, 98], sits: true },
  { mark: [50, 99] },
  { mark: [-28, 96], sits: true },
  { mark: [17, 95] },
  { mark: [34, 96] },
] as const;
/** For the fetcher to get out of the other pet's way. */
const CLEAR_MS = 200;
const SPARE_PET: Mark = [48, 116];

/** Shows the ball from the hand to the catch, with its tail and its shadow. */
function throwBall(
  troupe: Troupe,
  [from, to]: [number, number],
  hand: Mark,
  mouth: Mark,
  height: number,
): void {
  const flight = arc([from, to], hand, mouth, height, 16);
  const placeAt = (time: number): Mark => pointOnArc(hand, mouth, height, time / (to - from));
  const tail = flight.map((key) => ({ ...key, y: key.y! + STREAK_DROP }));
  troupe.move(streakOf(`streak ${height}`, to - from, placeAt), [from, to], tail, DEPTH.air - 1);
  troupe.move(BALL, [from, to], flight);
  const overGround = flight.map(({ at, x }) => ({ at, x, y: LANE + 1 }));
  troupe.move(BALL_SHADOW, [from, to], overGround, DEPTH.floor);
}

/** One throw and its return. Returns the moment of the catch. */
function fetchOnce(
  troupe: Troupe,
  fetcher: Performer,
  audience: Audience,
  { aimMs, height, leap }: (typeof THROWS)[number],
): number {
  const { avatar, middle } = troupe;
  const homeX = fetcher.x;
  const letGoAt = avatar.play('aim', aimMs).time;
  fetcher.until(letGoAt, 'playBow').go(middle + MARKS.takeOff, LANE, 'run');
  const caughtAt = fetcher.time + SPRING_MS / 2;
  const steps = spring(fetcher, leap, LEAP_LENGTH).filter(({ at }) => at > caughtAt - 1);
  const [landedAt, farX] = [fetcher.time, fetcher.x];
  const backAt = landedAt + (homeX - farX) / paceOf('run');
  fetcher.go(homeX, LANE, 'run').play('paw', BEAT.fussMs);

  avatar.play('hurl', BEAT.hurlMs).until(caughtAt, 'pointUp');
  avatar.until(backAt - 500, 'hooray').until(fetcher.time, 'lowFive');
  audience.react('watch', letGoAt + 200, avatar.x);
  audience.react('point', letGoAt + 550, middle);
  audience.react('point', caughtAt, farX);
  audience.react('cheer', landedAt + 600, farX);
  audience.react('laugh', fetcher.time, avatar.x);

  const held = steps.map(({ at, x, y, pose }) => {
    const [ahead, down] = MOUTH[pose === 'leap' ? 'leaping' : 'running'];
    return { at, x: x - ahead, y: y + down };
  });
  const [ahead, down] = MOUTH.running;
  const carried = [
    { at: landedAt, x: farX + ahead, y: LANE + down },
    { at: backAt, x: homeX + ahead, y: LANE + down },
    { at: backAt + 150, x: homeX + ahead + 2, y: LANE + 1 },
  ];
  const hand: Mark = [avatar.x + HAND[0], LANE + HAND[1]];
  throwBall(troupe, [letGoAt, caughtAt], hand, [held[0]!.x, held[0]!.y], height);
  troupe.move(BALL, [caughtAt, fetcher.time], [...held, ...carried]);
  return caughtAt;
}

/** The ball goes high over the onlookers' heads, and the pet takes it in the air. */
export function fetchBall(troupe: Troupe): number {
  const { avatar, people, pets, middle } = troupe;
  const fetcher = pets.find(({ role }) => role.species === 'dog') ?? pets[0]!;
  const setUpAt = troupe.time;
  troupe.fileOut();
  people.slice(1).forEach(toBackRow);
  const idlePets = pets.filter((pet) => pet !== fetcher);
  const audience = seatOnlookers(troupe, people.slice(1), SEATS, idlePets);
  for (const pet of idlePets)
    pet
      .until(setUpAt + CLEAR_MS)
      .go(middle + SPARE_PET[0])
      .go(pet.x, SPARE_PET[1]);
  if (people.length > 2) makeWay([avatar], LANE);
  avatar.go(middle + MARKS.thrower, LANE).face('left');
  // It waits a step back, so that another pet can pass in front.
  fetcher.go(middle + MARKS.home, LANE - 3).face('right');
  avatar.until(fetcher.time);

  const catches = THROWS.map((toss) => fetchOnce(troupe, fetcher, audience, toss));
  haze(troupe, [setUpAt, troupe.time + 300]);
  return catches[0]! - 110;
}
