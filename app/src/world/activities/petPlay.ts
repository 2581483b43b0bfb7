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
import { paceOf } from '../chapter/Performer';
import { mirroredProp } from '../props/propArt';
import type { Key } from '../render/timeline';
import { Gallery, makeGarden } from './sidelines';
import { arc, DEPTH, facingPairs, row, type Troupe } from './Troupe';

/** The ball flies over the pet, and under the faces on the bench. */
const THROW = { ms: 1200, letGoMs: 800, flightMs: 800, bounceMs: 400, height: 16 };
const THROWS = [50, 42];
/** As many as fit on a bench that leaves the thrower a third of the stage. */
const BENCH_ROOM = 4;
const MOUTH = { x: 12, y: -8 };

export function fetchBall(troupe: Troupe): number {
  const { avatar, people, pets, middle } = troupe;
  const fetcher = pets.find(({ role }) => role.species === 'dog') ?? pets[0]!;
  const setUpAt = troupe.time;
  const homeX = middle - 12;
  const friends = people.slice(1);
  const [seated, onTheGrass] = [friends.slice(-BENCH_ROOM), friends.slice(0, -BENCH_ROOM)];
  troupe.fanOut();
  const gallery = new Gallery(troupe, seated, 26, 'left');
  for (const friend of onTheGrass)
    friend
      .go(friend.x, LANES.far - 3)
      .go(middle + 34, LANES.far - 3, 'run')
      .go(middle + 54, LANES.front + 2, 'run')
      .face('left');
  avatar
    .go(avatar.x, LANES.front + 2)
    .go(middle - 42)
    .face('right');
  fetcher.go(homeX, LANES.front + 2).face('left');
  for (const pet of pets) if (pet !== fetcher) pet.go(middle - 58, LANES.front + 2).face('right');
  const start = troupe.time;
  fetcher.until(start);

  for (const distance of THROWS) {
    const from = fetcher.time;
    const letGoAt = from + THROW.letGoMs;
    const landAt = letGoAt + THROW.flightMs;
    const restAt = landAt + THROW.bounceMs;
    const [ballX, groundY] = [middle + distance - onTheGrass.length * 14, LANES.front + 2];
    avatar.until(from).play('throw', THROW.ms);
    const runMs = (ballX - MOUTH.x - homeX) / paceOf('run');
    fetcher
      .until(letGoAt + 200)
      .face('right')
      .until(restAt - runMs, 'pounce')
      .go(ballX - MOUTH.x, groundY, 'run');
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
      ...arc([letGoAt, landAt], [avatar.x + 11, avatar.y - 17], bounce, THROW.height),
      ...arc([landAt, restAt], bounce, [ballX, groundY], 8),
      { at: pickedAt, x: ballX, y: groundY },
      { at: pickedAt, x: ballX - 2 * MOUTH.x, y: groundY + MOUTH.y },
      { at: backAt, x: homeX - MOUTH.x, y: groundY + MOUTH.y },
    ];
    troupe.move(BALL, [letGoAt, backAt + 400], flight);
    troupe.flash(HEARTS, [backAt, backAt + 800], homeX + 22, groundY - 2);
    gallery.cheer([backAt - 300, backAt + 500]);
  }
  for (const friend of onTheGrass) friend.until(troupe.time, 'sit');
  gallery.close([setUpAt, troupe.time]);
  makeGarden(troupe, setUpAt, troupe.time + 300);
  return start + THROW.letGoMs + 170;
}

const POUNCE = { turns: 4, crouchMs: 400, leapMs: 400, restMs: 500, height: 8, distance: 10 };
/** From the middle of the pet that is after it: beyond the nose, and over the ears. */
const FLUTTER = { ahead: 21, low: 10, high: 19 };

export function butterflies(troupe: Troupe): number {
  const { people, pets, middle, ground } = troupe;
  const setUpAt = troupe.time;
  const gallery = new Gallery(troupe, people, -34, 'right');
  // Each pet has a stretch of its own, and they turn together, so that they never meet.
  const stretch = pets.length > 1 ? 24 : 48;
  const hunters = troupe.send(pets, row(pets.length, 52, LANES.front + 2, -stretch / 2));
  const start = troupe.time;

  const leaps: number[] = [];
  const flights = hunters.map((pet, index) => {
    const near = (ahead: number, height: number): Key => ({
      at: pet.time,
      x: pet.x + ahead,
      y: pet.y - height,
    });
    const flight = [{ ...near(FLUTTER.ahead, FLUTTER.high), at: setUpAt }];
    pet.face('right').until(start + 200 + index * 250);
    for (let turn = 0; turn < POUNCE.turns; turn++) {
      const way = turn % 2 ? -1 : 1;
      flight.push(near(way * FLUTTER.ahead, FLUTTER.high - 4));
      pet.go(pet.x + way * (stretch - POUNCE.distance), pet.y, 'run');
      const crouchAt = pet.time;
      flight.push(near(way * FLUTTER.ahead, FLUTTER.low));
      pet.play('pounce', POUNCE.crouchMs);
      flight.push(near(way * FLUTTER.ahead, FLUTTER.low + 2));
      leaps.push(pet.time + POUNCE.leapMs / 2 - 20);
      pet.leap('pounce', POUNCE.leapMs, POUNCE.height, way * POUNCE.distance, crouchAt);
      flight.push(near(way * FLUTTER.ahead, FLUTTER.high));
      pet.play('sit', POUNCE.restMs);
      flight.push(near(-way * 10, FLUTTER.high));
      pet.face(way > 0 ? 'left' : 'right').play('sit', 200);
    }
    return flight;
  });

  const end = troupe.time + 600;
  for (const leap of leaps.slice(0, POUNCE.turns).filter((_, turn) => turn % 2 === 0))
    gallery.cheer([leap - 400, leap + 500]);
  gallery.close([setUpAt, end]);
  makeGarden(troupe, setUpAt, end + 300);
  const span = [setUpAt, end] as const;
  // The pets chase the last ones, since the orange one is lost against a golden coat.
  BUTTERFLIES.forEach((butterfly, index) => {
    const wandering = Array.from({ length: 9 }, (_, turn) => ({
      at: setUpAt + ((end - setUpAt) * turn) / 8,
      x: middle + 36 + index * 4 + 14 * Math.sin(turn * 0.9 + index * 2.4),
      y: (people.length > 3 ? 56 : 84) - index * 11 + 3 * Math.cos(turn * 2.3 + index),
    }));
    troupe.move(
      butterfly,
      span,
      flights[BUTTERFLIES.length - 1 - index] ?? wandering,
      LANES.front,
      300,
    );
  });
  const bed = ground === 'grass' ? FLOWERS : PLANTER;
  for (const x of [-56, 56]) troupe.set(bed, span, [x, 119], LANES.back);
  return leaps[0]!;
}

const NAP_MS = 7000;
/** The first two have long sticks, and the next two reach the flames from behind. */
const FIRESIDE: Mark[] = [
  [26, 107],
  [52, 112],
];
const FULL_FIRESIDE: Mark[] = [
  [32, 114],
  [16, 98],
  [53, 99],
];
const SUPPER = { roastMs: 2200, staggerMs: 450, nibbleMs: 1500, yawnMs: 1000 };

export function campfireNap(troupe: Troupe): number {
  const { people, pets, middle, ground } = troupe;
  const isWild = ['grass', 'sand', 'snow'].includes(ground);
  const setUpAt = troupe.time;
  troupe.fanOut();
  const litAt = troupe.time;
  troupe.send(people, facingPairs(people.length, people.length > 3 ? FULL_FIRESIDE : FIRESIDE));
  troupe.seatPets(people.length > 3 ? [53, -53] : [50, -30]);
  const start = troupe.time;
  const end = start + NAP_MS;
  people.forEach((person, index) => {
    const away = person.x - middle;
    const isBesideFire = Math.abs(away) > 20 && Math.abs(away) < 40;
    const hasLongStick = ground !== 'floor' && isBesideFire && !isBaby(person.role);
    const brownedAt = start + SUPPER.roastMs + index * SUPPER.staggerMs;
    person.until(start, 'sit').until(brownedAt, hasLongStick ? 'sitHold' : 'brown');
    person.play('nibble', SUPPER.nibbleMs);
    person.until(Math.min(end, person.time + SUPPER.yawnMs), 'yawn').until(end, 'doze');
    if (!hasLongStick) return;
    const stick = away < 0 ? TOASTING_STICK : mirroredProp(TOASTING_STICK);
    troupe.set(
      stick,
      [start, brownedAt],
      [away - Math.sign(away) * 16, person.y - 4],
      person.y + 1,
    );
  });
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
  if (ground !== 'floor') troupe.set(FIRELIGHT, [litAt, span[1]], [0, 116], DEPTH.floor);
  if (isWild || ground === 'floor')
    troupe.set(TENT, span, [people.length > 1 ? 0 : 34, 96], DEPTH.backdrop);
  troupe.set(
    isWild ? BONFIRE : ground === 'floor' ? LANTERN : FIRE_BOWL,
    [litAt, span[1]],
    [0, 111],
  );
  return start + 1850;
}
