import type { Mark } from '../chapter/formations';
import { paceOf, type Performer } from '../chapter/Performer';
import { BALL, BALL_SHADOW, HEART, TRAIL_DOT } from '../props/gameSigns';
import { spring, SPRING_MS } from './leaps';
import { Audience, haze } from './sidelines';
import { arc, DEPTH, type Troupe } from './Troupe';

const LANE = 114;
const MARKS = { thrower: 39, home: 14, takeOff: -34 };
const THROW = { ms: 1200, letGoMs: 800 };
/** How high each throw goes, and the leap that meets it. */
const THROWS = [
  { height: 40, leap: 13 },
  { height: 46, leap: 16 },
];
const LEAP_LENGTH = 15;
const FUSS_MS = 900;
const HAND: Mark = [-11, -18];
const MOUTH: Mark = [11, -6];
const TRAIL = { dots: 14, lingerMs: 1700 };
/** Onlookers' places, taken in this order. They leave the air over the catch clear. */
const BANK: Mark[] = [
  [-7, 95],
  [12, 96],
  [-25, 96],
  [30, 95],
  [48, 95],
];
/** Those on this row sit, where the ball comes low. */
const SEATED_ROW = 96;
const SPARE_PET: Mark = [54, 116];

function lineTheBank(troupe: Troupe, friends: readonly Performer[], pets: Performer[]): Audience {
  const placed = troupe.send(friends, BANK);
  for (const pet of pets) pet.go(troupe.middle + SPARE_PET[0]).go(pet.x, SPARE_PET[1]);
  return new Audience(
    placed.filter(({ y }) => y !== SEATED_ROW),
    [...placed.filter(({ y }) => y === SEATED_ROW), ...pets],
  );
}

/** The ball goes high over the onlookers' heads, and the pet takes it in the air. */
export function fetchBall(troupe: Troupe): number {
  const { avatar, people, pets, middle } = troupe;
  const fetcher = pets.find(({ role }) => role.species === 'dog') ?? pets[0]!;
  const setUpAt = troupe.time;
  troupe.fileOut();
  const homeX = middle + MARKS.home;
  const idlePets = pets.filter((pet) => pet !== fetcher);
  const audience = lineTheBank(troupe, people.slice(1), idlePets);
  avatar.go(middle + MARKS.thrower, LANE).face('left');
  // It waits a step back, so that another pet can pass in front.
  fetcher
    .go(homeX)
    .go(homeX, LANE - 4)
    .face('right');
  const start = Math.max(avatar.time, fetcher.time);

  const catches = THROWS.map(({ height, leap }) => {
    const from = Math.max(start, fetcher.time);
    const letGoAt = from + THROW.letGoMs;
    fetcher.until(letGoAt, 'beg').go(middle + MARKS.takeOff, LANE, 'run');
    const caughtAt = fetcher.time + SPRING_MS / 2;
    const held = spring(fetcher, leap, LEAP_LENGTH)
      .filter(({ at }) => at > caughtAt - 1)
      .map(({ at, x, y }) => ({ at, x: x - MOUTH[0], y: y + MOUTH[1] - 1 }));
    const [landedAt, farX] = [fetcher.time, fetcher.x];
    const backAt = landedAt + (homeX - farX) / paceOf('run');
    fetcher.go(homeX, LANE, 'run').play('paw', FUSS_MS);

    avatar.until(from).play('throw', THROW.ms).until(caughtAt, 'pointUp');
    avatar.until(backAt - 500, 'hooray').until(fetcher.time, 'lowFive');
    audience.react('watch', letGoAt, avatar.x);
    audience.react('point', letGoAt + 500, avatar.x);
    audience.react('point', caughtAt - 100, farX);
    audience.react('cheer', landedAt + 700, farX);
    audience.react('laugh', fetcher.time, avatar.x);

    const hand: Mark = [avatar.x + HAND[0], LANE + HAND[1]];
    const mouth: Mark = [held[0]!.x, held[0]!.y];
    const flight = arc([letGoAt, caughtAt], hand, mouth, height, TRAIL.dots + 2);
    const carried = [
      { at: landedAt, x: farX + MOUTH[0], y: LANE + MOUTH[1] },
      { at: backAt, x: homeX + MOUTH[0], y: LANE + MOUTH[1] },
    ];
    troupe.move(BALL, [letGoAt, backAt], [...flight, ...held, ...carried]);
    const overGround = flight.map(({ at, x }) => ({ at, x, y: LANE + 1 }));
    troupe.move(BALL_SHADOW, [letGoAt, caughtAt], overGround, DEPTH.floor);
    for (const { at, x, y } of flight.slice(1, -1)) {
      const dot = { at, x, y: y! - 2 };
      troupe.move(TRAIL_DOT, [at, at + TRAIL.lingerMs], [dot], DEPTH.backdrop);
    }
    troupe.flash(HEART, [backAt, fetcher.time], homeX + 10, LANE - 15);
    return caughtAt;
  });
  haze(troupe, [setUpAt, troupe.time + 300]);
  return catches[0]! - 130;
}
