import { paceOf } from '../chapter/Performer';
import { CONFETTI, NOTES } from '../props/effects';
import {
  bleacher,
  BUNTING,
  CORD,
  CREST,
  DANCE_FLOOR,
  MARACAS,
  MIRROR_BALL,
  SPEAKER,
} from '../props/party';
import type { Key } from '../render/timeline';
import { crowd, DEPTH, LANES, row, SIDELINES, type Troupe } from './Troupe';

const BAR_MS = 1600;
const BALL = { down: 72, dropMs: 900 };

export function danceParty(troupe: Troupe): number {
  const { people, pets, middle } = troupe;
  const setUpAt = troupe.time;
  troupe.send(people, crowd(people.length, people.length > 4 ? 17 : 24));
  troupe.send(pets, row(pets.length, 56, LANES.front + 1, pets.length > 1 ? 0 : 26));
  const start = Math.max(troupe.ready(), setUpAt + BALL.dropMs);
  const end = start + 4.5 * BAR_MS;

  for (const person of people) {
    person.until(start).play('dance', 2 * BAR_MS);
    person.face(person.facing === 'left' ? 'right' : 'left').play('dance', BAR_MS);
    person.faceTowards(middle).play('dance', BAR_MS).until(end, 'cheer');
  }
  for (const pet of pets) {
    pet.until(start);
    for (let hop = 0; hop < 8; hop++) pet.leap('sit', 400, 4).play('sit', 400);
  }

  const span = [setUpAt, end + 300] as const;
  troupe.set(DANCE_FLOOR, span, [0, 118], DEPTH.floor);
  for (const side of [-1, 1]) {
    troupe.set(SPEAKER, span, [side * 54, 103]);
    troupe.set(NOTES, [start, end], [side * 52, 78], DEPTH.air);
  }
  const dropTo = (y: number): Key[] => [
    { at: setUpAt, x: middle, y: y - 60 },
    { at: setUpAt + BALL.dropMs, y },
  ];
  troupe.move(CORD, span, dropTo(BALL.down - 29), DEPTH.air, 300);
  troupe.move(MIRROR_BALL, span, dropTo(BALL.down), DEPTH.air, 300);
  return start + 1250;
}

const SEAT_Y = 107;
const WAVE = { passes: 3, stepMs: 280, upMs: 560, restMs: 400 };

export function theWave(troupe: Troupe): number {
  const { people, pets } = troupe;
  const setUpAt = troupe.time;
  const spacing = people.length > 4 ? 19 : 24;
  const fans = troupe.send(people, row(people.length, spacing, SEAT_Y));
  troupe.send(pets, SIDELINES);
  const start = troupe.time + 700;
  const sweepMs = (fans.length - 1) * WAVE.stepMs;
  const passMs = sweepMs + WAVE.upMs + WAVE.restMs;
  const end = start + WAVE.passes * passMs;

  for (let pass = 0; pass < WAVE.passes; pass++) {
    const from = start + pass * passMs;
    fans.forEach((fan, index) => {
      fan.face('right').until(from + index * WAVE.stepMs, 'sit');
      fan.leap('cheer', WAVE.upMs, 6);
    });
    const to = from + sweepMs + WAVE.upMs;
    const overshoot = (spacing * WAVE.upMs) / 2 / WAVE.stepMs;
    const sweep = [
      { at: from, x: fans[0]!.x - overshoot, y: 64 },
      { at: to, x: fans.at(-1)!.x + overshoot },
    ];
    troupe.move(CREST, [from, to], sweep, DEPTH.air, 200);
  }
  for (const fan of fans) fan.until(end, 'sit');
  troupe.set(bleacher(fans.length * spacing + 8), [setUpAt, end + 300], [0, 114], DEPTH.floor);
  return start + passMs + WAVE.upMs / 2 + Math.floor(fans.length / 2) * WAVE.stepMs;
}

const CONGA_SPACING = 17;
const CONGA_PARADE = 48;

export function congaLine(troupe: Troupe): number {
  const { people, pets } = troupe;
  const setUpAt = troupe.time;
  const line = troupe.send(
    people,
    row(people.length, CONGA_SPACING, LANES.middle, -CONGA_PARADE / 2),
  );
  troupe.send(pets, row(pets.length, 26, LANES.front + 2, -CONGA_PARADE / 2));
  for (const performer of troupe.everyone) performer.face('right');
  const start = troupe.ready();
  const legMs = CONGA_PARADE / paceOf('conga');
  const end = start + 2 * legMs + 800;

  for (const direction of [1, -1]) {
    const leader = line.at(direction > 0 ? -1 : 0)!;
    const [from, x] = [leader.time, leader.x + direction * 14];
    const carried = [
      { at: from, x, y: LANES.middle - 12 },
      { at: from + legMs, x: x + direction * CONGA_PARADE },
    ];
    troupe.move(MARACAS, [from, from + legMs], carried);
    for (const dancer of line) dancer.go(dancer.x + direction * CONGA_PARADE, dancer.y, 'conga');
    for (const pet of pets) pet.go(pet.x + direction * CONGA_PARADE, pet.y, 'walk');
  }
  for (const dancer of line) dancer.until(end, 'cheer');

  troupe.set(BUNTING, [setUpAt, end + 300], [0, 66], DEPTH.backdrop);
  troupe.set(CONFETTI, [start, end], [0, 84], DEPTH.backdrop);
  troupe.set(NOTES, [start, end], [44, 80], DEPTH.air);
  return start + 1800;
}
