import type { Mark } from '../chapter/formations';
import { paceOf, type Performer } from '../chapter/Performer';
import { HEARTS } from '../props/effects';
import { BALL, BALL_SHADOW, TRAIL_DOT } from '../props/gameSigns';
import { spring, SPRING_MS } from './leaps';
import { Audience, haze } from './sidelines';
import { arc, DEPTH, type Troupe } from './Troupe';

const LANE = 115;
const MARKS = { thrower: 47, home: 23, takeOff: -25 };
const THROW = { ms: 1200, letGoMs: 800 };
/** How high each throw goes, and the leap that meets it. */
const THROWS = [
  { height: 40, leap: 16 },
  { height: 46, leap: 20 },
];
const LEAP_LENGTH = 20;
const FUSS_MS = 900;
const HAND: Mark = [-11, -18];
const MOUTH: Mark = [11, -6];
const TRAIL = { dots: 14, lingerMs: 1300 };
/** From the right, every other one sits, so that no raised arm is at a neighbour's face. */
const BANK = { centre: -3, spacing: 21, width: 64, standing: 98, seated: 102 };
const SPARE_PET: Mark = [-4, 105];

function lineTheBank(troupe: Troupe, friends: readonly Performer[], pets: Performer[]): Audience {
  const spacing = Math.min(BANK.spacing, BANK.width / Math.max(1, friends.length - 1));
  const isSeated = (rank: number): boolean => rank % 2 === 1;
  const marks = friends.map((_, rank): Mark => [
    BANK.centre + Math.round((rank - (friends.length - 1) / 2) * spacing),
    isSeated(rank) ? BANK.seated : BANK.standing,
  ]);
  const placed = troupe.send(friends, marks);
  const besideThem: Mark = [(marks[0]?.[0] ?? 20) - 20, BANK.seated];
  troupe.send(pets, [friends.length > 3 ? SPARE_PET : besideThem]);
  return new Audience(
    placed.filter((_, rank) => !isSeated(rank)),
    [...placed.filter((_, rank) => isSeated(rank)), ...pets],
  );
}

/** The ball goes high over the onlookers' heads, and the pet takes it in the air. */
export function fetchBall(troupe: Troupe): number {
  const { avatar, people, pets, middle } = troupe;
  const fetcher = pets.find(({ role }) => role.species === 'dog') ?? pets[0]!;
  const setUpAt = troupe.time;
  const homeX = middle + MARKS.home;
  const idlePets = pets.filter((pet) => pet !== fetcher);
  const audience = lineTheBank(troupe, people.slice(1), idlePets);
  avatar.go(middle + MARKS.thrower, LANE).face('left');
  fetcher.go(homeX, LANE).face('right');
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
    troupe.flash(HEARTS, [backAt, fetcher.time], avatar.x, LANE - 32);
    return caughtAt;
  });
  haze(troupe, [setUpAt, troupe.time + 300]);
  return catches[0]! - 130;
}
