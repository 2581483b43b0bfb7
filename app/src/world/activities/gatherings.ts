import { HEARTS, FLASH } from '../props/effects';
import { ANTS, BASKET, blanket, SPREAD } from '../props/picnic';
import { COUNTDOWN, snapshotFrame, TRIPOD } from '../props/photo';
import { crowd, DEPTH, LANES, row, type Mark, type Troupe } from './Troupe';

const PICNIC_SEATS: Mark[] = [
  [-24, 111],
  [24, 111],
  [-39, 107],
  [39, 107],
  [-53, 113],
  [53, 113],
];
const PICNIC_PETS: Mark[] = [
  [36, 118],
  [-36, 118],
];
const PICNIC_MS = 7000;
const BITE_MS = 3000;

export function picnic(troupe: Troupe): number {
  const { people, pets, middle } = troupe;
  const laidAt = troupe.time;
  troupe.send(people, PICNIC_SEATS);
  troupe.send(pets, people.length === 1 ? [[24, 112], ...PICNIC_PETS] : PICNIC_PETS);
  const start = troupe.time;
  const end = start + PICNIC_MS;
  people.forEach((person, index) => {
    person.until(start + (index % 3) * 500, 'sit').play('eat', BITE_MS);
    person.play('sit', 750).until(end - 400, 'eat');
  });

  const span = [laidAt, end + 300] as const;
  troupe.set(blanket(people.length > 2 ? 120 : 84), span, [0, 117], DEPTH.floor);
  troupe.set(BASKET, span, [0, 106]);
  troupe.set(SPREAD, [start, end], [0, 116]);
  troupe.set(HEARTS, [start + 3000, start + 5400], [0, 84], DEPTH.air);
  const march = [
    { at: start + 1000, x: middle + 40, y: 119 },
    { at: end, x: middle + 14 },
  ];
  troupe.move(ANTS, [start + 1000, end], march, DEPTH.backdrop, 300);
  troupe.avatar.until(end);
  return start + 3600;
}

const COUNT_MS = 700;
const PRINT_MS = 2800;
const SITTERS_X = -12;

export function groupPhoto(troupe: Troupe): number {
  const { people, pets, middle } = troupe;
  const setUpAt = troupe.time;
  const spacing = people.length > 4 ? 13 : 18;
  troupe.send(people, crowd(people.length, spacing, SITTERS_X));
  troupe.send(
    pets,
    row(pets.length, 26, LANES.middle + 2, SITTERS_X + (people.length > 1 ? 0 : 12)),
  );
  for (const performer of troupe.everyone) performer.face('right');
  const start = troupe.ready();
  const shotAt = start + COUNTDOWN.length * COUNT_MS;
  const end = shotAt + PRINT_MS;

  COUNTDOWN.forEach((digit, index) => {
    const from = start + index * COUNT_MS;
    troupe.flash(digit, [from, from + COUNT_MS - 100], middle + 50, 80);
  });
  people.forEach((person, index) => {
    person.until(shotAt - COUNT_MS).until(end, index % 3 === 1 ? 'cheer' : 'smile');
  });

  const frame = snapshotFrame(Math.max(56, people.length * spacing + 20));
  troupe.set(TRIPOD, [setUpAt, end + 300], [50, LANES.front]);
  troupe.move(frame, [shotAt, end], [{ at: shotAt, x: middle + SITTERS_X, y: 119 }]);
  troupe.move(
    FLASH,
    [shotAt - 150, shotAt + 250],
    [{ at: 0, x: middle, y: 120 }],
    DEPTH.air + 1,
    150,
  );
  return shotAt + 900;
}
