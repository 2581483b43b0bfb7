import { HEARTS, SNORES } from '../props/effects';
import { BALL, BUTTERFLIES, CAMPFIRE, FIRELIGHT, FLOWERS, TENT } from '../props/outdoors';
import type { Key } from '../render/timeline';
import { arc, DEPTH, LANES, type Mark, type Troupe } from './Troupe';

const THROW = { ms: 1200, letGoMs: 800, flightMs: 1100, bounceMs: 400 };
const THROWS = [50, 42];
const MOUTH = { x: 12, y: -8 };

export function fetchBall(troupe: Troupe): number {
  const { avatar, pets, middle } = troupe;
  const fetcher = pets.find(({ role }) => role.species === 'dog') ?? pets[0]!;
  const homeX = middle - 18;
  avatar.go(middle - 48, LANES.middle + 2).face('right');
  fetcher.go(homeX, LANES.front).face('left');
  troupe.send(troupe.keep(2).slice(1), [[-32, LANES.back - 5]]);
  troupe.send(
    pets.filter((pet) => pet !== fetcher),
    [[52, LANES.back - 2]],
  );
  const start = troupe.ready();

  for (const distance of THROWS) {
    const from = fetcher.time;
    const letGoAt = from + THROW.letGoMs;
    const landAt = letGoAt + THROW.flightMs;
    const restAt = landAt + THROW.bounceMs;
    const [ballX, groundY] = [middle + distance, LANES.front];
    avatar.until(from).play('throw', THROW.ms);
    fetcher.until(letGoAt + 150).go(ballX - MOUTH.x, groundY, 'run');
    fetcher.until(restAt).play('pounce', 200);
    const pickedAt = fetcher.time;
    fetcher.go(homeX, groundY, 'run');
    const backAt = fetcher.time;
    fetcher.play('sit', 800);
    avatar.until(backAt - 600).until(fetcher.time, 'cheer');

    const bounce: Mark = [ballX - 12, groundY];
    const flight: Key[] = [
      { at: from, x: avatar.x - 12, y: avatar.y - 20 },
      { at: letGoAt, x: avatar.x - 12, y: avatar.y - 20 },
      ...arc([letGoAt, landAt], [avatar.x + 11, avatar.y - 17], bounce, 44),
      ...arc([landAt, restAt], bounce, [ballX, groundY], 8),
      { at: pickedAt, x: ballX, y: groundY },
      { at: pickedAt, x: ballX - 2 * MOUTH.x, y: groundY + MOUTH.y },
      { at: backAt, x: homeX - MOUTH.x, y: groundY + MOUTH.y },
    ];
    troupe.move(BALL, [from, backAt + 400], flight);
    troupe.flash(HEARTS, [backAt, backAt + 800], homeX - 4, groundY - 20);
  }
  return start + THROW.letGoMs + 650;
}

const CHASE = [24, 46, 14, 2, 36];
const POUNCE = { crouchMs: 400, leapMs: 400, height: 12, distance: 10 };

export function butterflies(troupe: Troupe): number {
  const { pets, middle } = troupe;
  const setUpAt = troupe.time;
  troupe.send(troupe.keep(2), [
    [-50, LANES.back],
    [-33, LANES.back - 4],
  ]);
  troupe.send(pets, [
    [-8, LANES.front + 1],
    [-30, LANES.middle + 1],
  ]);
  const start = troupe.ready();

  const leaps: number[] = [];
  const flights = pets.map((pet, index) => {
    const flight: Key[] = [{ at: setUpAt, x: pet.x + 30, y: pet.y - 34 }];
    pet.face('right').until(start + 400 + index * 500);
    for (const spot of CHASE) {
      const x = middle + spot - index * 22;
      const direction = Math.sign(x - pet.x);
      pet.go(x - direction * POUNCE.distance, pet.y, 'run').faceTowards(x);
      const crouchAt = pet.time;
      pet.play('pounce', POUNCE.crouchMs);
      flight.push({ at: pet.time, x: x + direction * 8, y: pet.y - 18 });
      leaps.push(pet.time + POUNCE.leapMs / 2 - 20);
      pet.leap('pounce', POUNCE.leapMs, POUNCE.height, direction * POUNCE.distance, crouchAt);
      flight.push({ at: pet.time, x: x + direction * 14, y: pet.y - 40 });
      pet.play('sit', 300);
    }
    return flight;
  });

  const end = troupe.ready() + 600;
  troupe.avatar.until(end);
  const span = [setUpAt, end] as const;
  BUTTERFLIES.forEach((butterfly, index) => {
    const wandering = Array.from({ length: 9 }, (_, turn) => ({
      at: setUpAt + ((end - setUpAt) * turn) / 8,
      x: middle + 22 + 30 * Math.sin(turn * 0.9 + index * 2.4),
      y: 70 + 9 * Math.cos(turn * 2.3 + index),
    }));
    troupe.move(butterfly, span, flights[index] ?? wandering, DEPTH.air, 300);
  });
  troupe.set(FLOWERS, span, [42, 108], DEPTH.backdrop);
  troupe.set(FLOWERS, span, [-34, 119], LANES.front + 3);
  return leaps[0]!;
}

const FIRESIDE: Mark[] = [
  [-24, 105],
  [24, 105],
  [-40, 108],
  [40, 108],
  [-54, 112],
  [54, 112],
];
const BEDS: Mark[] = [
  [20, 118],
  [-20, 118],
];
const NAP_MS = 7000;

export function campfireNap(troupe: Troupe): number {
  const { people, pets } = troupe;
  const setUpAt = troupe.time;
  troupe.send(people, FIRESIDE);
  troupe.send(pets, BEDS);
  const start = troupe.time;
  const end = start + NAP_MS;
  for (const person of people) person.until(end, 'sit');
  pets.forEach((pet, index) => {
    const asleepAt = start + 700 + index * 600;
    pet.until(asleepAt).until(end - 500, 'sleep');
    const above: Mark = [pet.x - troupe.middle + (pet.facing === 'left' ? -4 : 10), pet.y - 11];
    troupe.set(SNORES, [asleepAt + 300, end - 500], above, DEPTH.air);
  });

  const span = [setUpAt, end + 300] as const;
  troupe.set(FIRELIGHT, span, [0, 118], DEPTH.floor);
  troupe.set(TENT, span, [people.length > 1 ? 0 : 34, 99], DEPTH.backdrop);
  troupe.set(CAMPFIRE, span, [0, 112]);
  return start + 3400;
}
