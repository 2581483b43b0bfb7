import { isBaby } from '../chapter/company';
import type { Mark } from '../chapter/formations';
import type { Performer } from '../chapter/Performer';
import type { Span } from '../chapter/plan';
import { BIG_TENT, logSeats, toastingStick } from '../props/camp';
import { SNORES } from '../props/effects';
import { BONFIRE, EMBERS, FIRE_BOWL, FIRE_GLOW, LANTERN } from '../props/fires';
import { mirroredProp } from '../props/propArt';
import { dusk } from './sidelines';
import { DEPTH, type Troupe } from './Troupe';

const HEARTH = 110;
const FRONT_ROW = 116;
const EVENING = {
  toastMs: 3200,
  staggerMs: 200,
  munchMs: 1500,
  stretchMs: 900,
  lowMs: 6000,
  ms: 10_000,
};
/** The right side's seats for one, two and three. The left is its mirror. */
const SEATS: Mark[][] = [
  [],
  [[30, 108]],
  [
    [24, 99],
    [47, 109],
  ],
  [
    [17, 95],
    [39, 97],
    [50, 116],
  ],
];
/** Anyone farther from the fire has a mug instead of a stick, so that no sticks cross. */
const STICK_REACH = 32;
const HAND = { ahead: 8, grown: 9, child: 7 };
/** A baby sits on the ground, ahead of the logs, where no neighbour hides it. */
const BABY_AHEAD = 4;
const PET_BEDS: Mark[] = [
  [24, 116],
  [-24, 116],
];

/** Toasts a marshmallow over the flames, or keeps warm with a mug, and then nods off. */
function spendEvening(troupe: Troupe, person: Performer, [from, to]: Span, rank: number): void {
  const { role, x, y } = person;
  const away = Math.abs(x - troupe.middle);
  const side = Math.sign(x - troupe.middle);
  const hasStick = troupe.ground !== 'floor' && away < STICK_REACH && !isBaby(role);
  const brownedAt = from + EVENING.toastMs + rank * EVENING.staggerMs;
  if (hasStick) {
    const hand = y - HAND[role.species === 'human' && role.age === 'child' ? 'child' : 'grown'];
    // Those behind the fire hold theirs over it, and those beside it hold theirs to its flank.
    const [tipX, tipY] = y < HEARTH - 7 ? [5, HEARTH - 25] : [10, HEARTH - 15];
    const length = away - HAND.ahead - tipX;
    const stick = toastingStick(length, hand - tipY, brownedAt - person.time);
    const centre = troupe.middle + side * (tipX + (length >> 1) - 1);
    const keys = [{ at: from, x: centre, y: hand + 1 }];
    troupe.move(side < 0 ? stick : mirroredProp(stick), [person.time, brownedAt], keys, y + 1);
  }
  person.until(brownedAt, hasStick ? 'toastMallow' : 'cocoa');
  person.play(hasStick ? 'munch' : 'cocoa', EVENING.munchMs);
  if (rank % 2 === 0) person.play('stretch', EVENING.stretchMs);
  // The one nearest the fire on each side lolls back, and the rest nod.
  const neighbours = troupe.people.filter((one) => Math.sign(one.x - troupe.middle) === side);
  const isInnermost = neighbours.every((one) => Math.abs(one.x - troupe.middle) >= away);
  person.until(to, isInnermost ? 'loll' : 'nod');
}

export function campfireNap(troupe: Troupe): number {
  const { people, pets, ground } = troupe;
  const isWild = ['grass', 'sand', 'snow'].includes(ground);
  const isIndoors = ground === 'floor';
  const setUpAt = troupe.time;
  troupe.fileOut();
  const onTheLeft = people.length >> 1;
  const seats = [
    ...SEATS[onTheLeft]!.map(([x, y]): Mark => [-x, y]),
    ...SEATS[people.length - onTheLeft]!,
  ];
  const sitters = troupe.send(people, seats);
  for (const baby of sitters.filter(({ role }) => isBaby(role)))
    baby.go(baby.x + Math.sign(troupe.middle - baby.x) * BABY_AHEAD);
  troupe.send(pets, PET_BEDS);
  const start = troupe.time;
  const end = start + EVENING.ms;
  const span = [setUpAt, end + 300] as const;
  const lit = [start - 300, span[1]] as const;

  const logs = sitters
    .filter(({ role }) => !isBaby(role))
    .map(({ x, y }): Mark => [x - troupe.middle + Math.sign(x - troupe.middle), y - 1 - FRONT_ROW]);
  if (logs.length > 0) troupe.set(logSeats(logs), lit, [0, FRONT_ROW], DEPTH.backdrop + 1);
  sitters.forEach((person, rank) => spendEvening(troupe, person, [start, end], rank));
  pets.forEach((pet, rank) => {
    pet
      .until(start + 2600 + rank * 900, rank ? 'sit' : 'beg')
      .play('playBow', 1100)
      .until(end, 'sleep');
  });
  // Only over the farthest sleeper, who has nobody behind.
  const { x, y, clips } = sitters.reduce((far, one) => (one.y <= far.y ? one : far));
  troupe.flash(
    SNORES,
    [clips.at(-1)!.from + 200, end],
    x + Math.sign(troupe.middle - x) * 8,
    y - 29,
  );

  dusk(troupe, span);
  if (isWild || isIndoors) troupe.set(BIG_TENT, span, [-39, 94], DEPTH.floor);
  const lowAt = start + EVENING.lowMs;
  const blazing = [lit[0], lowAt + 300] as const;
  for (const { art, foot, isAir } of FIRE_GLOW)
    troupe.set(art, isAir ? blazing : lit, [0, HEARTH + foot], DEPTH.screen);
  const hearth: Mark = [0, HEARTH + 2];
  if (isIndoors) troupe.set(LANTERN, lit, hearth, HEARTH - 12);
  else {
    const fire = isWild ? BONFIRE : FIRE_BOWL;
    troupe.set(fire.blazing, blazing, hearth, HEARTH - 12);
    troupe.set(fire.low, [lowAt - 300, lit[1]], hearth, HEARTH - 13);
    troupe.set(EMBERS, blazing, [0, HEARTH - 22], DEPTH.backdrop);
  }
  return start + 2000;
}
