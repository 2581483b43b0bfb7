import { HEARTS, SNORES } from '../props/effects';
import { isBaby } from '../chapter/company';
import { LANES, type Mark } from '../chapter/formations';
import {
  BALL,
  BONFIRE,
  BUTTERFLIES,
  FIRE_BOWL,
  FIRELIGHT,
  FLOWERS,
  LANTERN,
  PLANTER,
  TENT,
  TOASTING_STICK,
} from '../props/outdoors';
import { mirroredProp } from '../props/propArt';
import type { Key } from '../render/timeline';
import { Gallery, makeGarden } from './sidelines';
import { arc, DEPTH, facingPairs, type Troupe } from './Troupe';

const THROW = { ms: 1200, letGoMs: 800, flightMs: 1100, bounceMs: 400 };
const THROWS = [50, 42];
const MOUTH = { x: 12, y: -8 };

export function fetchBall(troupe: Troupe): number {
  const { avatar, people, pets, middle } = troupe;
  const fetcher = pets.find(({ role }) => role.species === 'dog') ?? pets[0]!;
  const setUpAt = troupe.time;
  const homeX = middle - 18;
  avatar.go(middle - 50, LANES.front + 2).face('right');
  fetcher.go(homeX, LANES.front).face('left');
  const onlookers = [...people.slice(1), ...pets.filter((pet) => pet !== fetcher)];
  const gallery = new Gallery(troupe, onlookers, 26, 'left');
  const start = troupe.time;
  fetcher.until(start);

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
    avatar
      .until(pickedAt, 'point')
      .until(backAt - 400, 'clap')
      .until(fetcher.time, 'kneel');

    const bounce: Mark = [ballX - 12, groundY];
    const flight: Key[] = [
      ...arc([letGoAt, landAt], [avatar.x + 11, avatar.y - 17], bounce, 58),
      ...arc([landAt, restAt], bounce, [ballX, groundY], 8),
      { at: pickedAt, x: ballX, y: groundY },
      { at: pickedAt, x: ballX - 2 * MOUTH.x, y: groundY + MOUTH.y },
      { at: backAt, x: homeX - MOUTH.x, y: groundY + MOUTH.y },
    ];
    troupe.move(BALL, [letGoAt, backAt + 400], flight);
    troupe.flash(HEARTS, [backAt, backAt + 800], homeX + 22, groundY - 2);
    gallery.cheer([landAt - 600, backAt]);
  }
  gallery.close([setUpAt, troupe.time]);
  makeGarden(troupe, setUpAt, troupe.time + 300);
  return start + THROW.letGoMs + 520;
}

const CHASE = [18, 36, 10, -2, 28];
const POUNCE = { crouchMs: 400, leapMs: 400, height: 8, distance: 10 };

export function butterflies(troupe: Troupe): number {
  const { people, pets, middle, ground } = troupe;
  const setUpAt = troupe.time;
  const gallery = new Gallery(troupe, people, -34, 'right');
  troupe.send(pets, [
    [-8, LANES.front + 2],
    [-34, LANES.front],
  ]);
  const start = troupe.time;

  const leaps: number[] = [];
  const flights = pets.map((pet, index) => {
    const flight: Key[] = [{ at: setUpAt, x: pet.x + 30, y: pet.y - 12 }];
    pet.face('right').until(start + 400 + index * 500);
    for (const spot of CHASE) {
      const x = middle + spot - index * 30;
      const direction = Math.sign(x - pet.x);
      pet.go(x - direction * POUNCE.distance, pet.y, 'run').faceTowards(x);
      const crouchAt = pet.time;
      pet.play('pounce', POUNCE.crouchMs);
      flight.push({ at: pet.time, x: x + direction * 8, y: pet.y - 9 });
      leaps.push(pet.time + POUNCE.leapMs / 2 - 20);
      pet.leap('pounce', POUNCE.leapMs, POUNCE.height, direction * POUNCE.distance, crouchAt);
      flight.push({ at: pet.time, x: x + direction * 17, y: pet.y - 18 });
      pet.play('sit', 300);
    }
    return flight;
  });

  const end = troupe.time + 600;
  for (const leap of leaps.slice(0, CHASE.length).filter((_, turn) => turn % 2 === 0))
    gallery.cheer([leap - 400, leap + 500]);
  gallery.close([setUpAt, end]);
  makeGarden(troupe, setUpAt, end + 300);
  const span = [setUpAt, end] as const;
  // The pets chase the last ones, since the orange one is lost against a golden coat.
  BUTTERFLIES.forEach((butterfly, index) => {
    const wandering = Array.from({ length: 9 }, (_, turn) => ({
      at: setUpAt + ((end - setUpAt) * turn) / 8,
      x: middle + 32 + 22 * Math.sin(turn * 0.9 + index * 2.4),
      y: (people.length > 3 ? 58 : 84) + 6 * Math.cos(turn * 2.3 + index),
    }));
    troupe.move(
      butterfly,
      span,
      flights[BUTTERFLIES.length - 1 - index] ?? wandering,
      DEPTH.air,
      300,
    );
  });
  const bed = ground === 'grass' ? FLOWERS : PLANTER;
  for (const x of [-55, 55]) troupe.set(bed, span, [x, 118], LANES.back);
  return leaps[0]!;
}

const NAP_MS = 7000;
/** The first two toast marshmallows. */
const FIRESIDE: Mark[] = [
  [24, 105],
  [46, 108],
];
const FULL_FIRESIDE: Mark[] = [
  [24, 106],
  [42, 99],
  [54, 118],
];

export function campfireNap(troupe: Troupe): number {
  const { people, pets, middle, ground } = troupe;
  const isWild = ['grass', 'sand', 'snow'].includes(ground);
  const setUpAt = troupe.time;
  troupe.send(people, facingPairs(people.length, people.length > 4 ? FULL_FIRESIDE : FIRESIDE));
  troupe.seatPets(people.length > 3 ? [28, -28] : [50, -30]);
  const start = troupe.time;
  const end = start + NAP_MS;
  for (const person of people) {
    const isByFire = ground !== 'floor' && Math.abs(person.x - middle) < 25;
    person.until(end, isByFire ? 'sitHold' : 'sit');
    if (!isByFire || isBaby(person.role)) continue;
    const side = Math.sign(person.x - middle);
    const stick = side < 0 ? TOASTING_STICK : mirroredProp(TOASTING_STICK);
    troupe.set(stick, [start, end], [side * 10, person.y - 3], LANES.middle + 1);
  }
  pets.forEach((pet, index) => {
    const asleepAt = start + 700 + index * 600;
    pet.until(asleepAt).until(end - 500, 'sleep');
    // Anywhere else, snores would rise over someone's face.
    if (people.length > 3 || pet.x < middle + 40) return;
    const above: Mark = [pet.x - middle + 2, pet.y - 11];
    troupe.set(SNORES, [asleepAt + 300, end - 500], above, DEPTH.air);
  });

  const span = [setUpAt, end + 300] as const;
  makeGarden(troupe, ...span);
  if (ground !== 'floor') troupe.set(FIRELIGHT, span, [0, 116], DEPTH.floor);
  if (isWild || ground === 'floor')
    troupe.set(TENT, span, [people.length > 1 ? 0 : 34, 96], DEPTH.backdrop);
  troupe.set(isWild ? BONFIRE : ground === 'floor' ? LANTERN : FIRE_BOWL, span, [0, 111]);
  return start + 3400;
}
