// Someone's first day or last: they and the party face each other across the road.
import type { Troupe } from '../activities/Troupe';
import { isHuman } from './company';
import { LANES, line, paired, queue, SPACING, withPets, type Marks } from './formations';
import { WINGS, type Performer } from './Performer';
import type { Role } from './plan';
import { leftOf, type Occasion, type Staging } from './staging';

const GAP = 30;
const GREETING_MS = { wave: 1500, quiet: 2600 };

function marksOf(party: readonly Role[], guests: readonly Role[], width: number): Marks {
  const [hosts, visitors] = [
    party.filter((role) => !guests.includes(role)),
    guests.filter(isHuman),
  ];
  const people = hosts.filter(isHuman);
  const spacing = SPACING.easy + 1;
  const headX = Math.round(
    (width - GAP + (people.length - Math.max(1, visitors.length)) * spacing) / 2,
  );
  const marks = new Map([
    ...paired(people, queue(people.length, [headX, LANES.back], spacing)),
    ...paired(visitors, line(visitors.length, [headX + GAP, LANES.back + 2], spacing, 'left')),
  ]);
  const pets = party.filter((role) => !isHuman(role));
  const petXs = pets.map((pet) =>
    guests.includes(pet) ? headX + GAP + visitors.length * 10 : headX - 16,
  );
  return withPets(marks, party, petXs, width);
}

export function greeting({ halt, party, width }: Occasion): Staging {
  const { arrivals = [], farewells = [], tone, hushed } = halt;
  const isGuest = ({ id }: Role): boolean => arrivals.includes(id) || farewells.includes(id);
  const marks = marksOf(party, party.filter(isGuest), width);
  const isQuiet = tone === 'heavy';

  const gesture = (performer: Performer, from: number, to: number): void => {
    performer.until(from);
    if (isHuman(performer.role)) performer.until(to, hushed || isQuiet ? 'farewell' : 'wave');
    else if (!hushed && !isQuiet && isGuest(performer.role))
      performer.leap('sit', 400, 4).leap('sit', 400, 4);
    performer.until(to);
  };

  const play = (troupe: Troupe): number => {
    const guests = troupe.everyone.filter(({ role }) => isGuest(role));
    for (const guest of guests) guest.go(...marks.get(guest.role.id)!, 'stride').face('left');
    const from = troupe.time;
    const to = from + GREETING_MS[isQuiet ? 'quiet' : 'wave'];
    for (const performer of troupe.everyone) gesture(performer, from, to);

    const leaving = guests.filter(({ role }) => farewells.includes(role.id));
    for (const guest of leaving) guest.go(width - WINGS, guest.y, isQuiet ? 'walk' : 'stride');
    const goneAt = troupe.time;
    troupe.everyone = troupe.everyone.filter((performer) => !leaving.includes(performer));
    for (const performer of troupe.everyone) {
      if (!isHuman(performer.role)) performer.until(goneAt, isQuiet ? 'sleep' : 'sit');
      else performer.until(goneAt, isQuiet ? 'bow' : hushed ? 'farewell' : 'wave');
    }
    return from + GREETING_MS.wave - 300;
  };
  return { marks, left: leftOf(marks), play };
}
