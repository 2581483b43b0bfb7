import { LANES, line, type Mark } from '../chapter/formations';
import { paceOf } from '../chapter/Performer';
import { CONFETTI, NOTES } from '../props/effects';
import { BUNTING, DANCE_FLOOR, LIGHTING_RIG, MARACAS, MIRROR_BALL, SPEAKER } from '../props/party';
import { STAND, STAND_WAVE } from '../props/stand';
import type { Key } from '../render/timeline';
import { screenOff } from './sidelines';
import { DEPTH, row, type Troupe } from './Troupe';

const BAR_MS = 1600;
/** Four at the back, and two in front of the gaps between them. */
const CROWDED_FLOOR: Mark[] = [
  [-16, 98],
  [16, 98],
  [-47, 98],
  [47, 98],
  [31, 119],
  [-31, 119],
];

export function danceParty(troupe: Troupe): number {
  const { people, pets, middle } = troupe;
  const setUpAt = troupe.time;
  const isCrowd = people.length > 4;
  troupe.fanOut();
  troupe.send(people, isCrowd ? CROWDED_FLOOR : row(people.length, 29, LANES.back + 2));
  troupe.seatPets(
    isCrowd ? [0, -55] : people.length > 3 ? [54, -54] : people.length > 1 ? [46, -46] : [26, -26],
  );
  const start = troupe.ready();
  const end = start + 4 * BAR_MS;

  people.forEach((person, index) => {
    // Neighbours are half a bar apart, so that one points up while the other dips.
    const beat = start - (index % 2) * (BAR_MS / 2);
    person.play('dance', 2 * BAR_MS, person.x, person.y, beat);
    person.face(person.facing === 'left' ? 'right' : 'left').play('dance', BAR_MS);
    person.faceTowards(middle).play('dance', BAR_MS);
  });
  for (const pet of pets) {
    for (let hop = 0; hop < 8; hop++) pet.leap('sit', 400, 3).play('sit', 400);
  }

  const span = [setUpAt, end + 300] as const;
  troupe.set(DANCE_FLOOR, span, [0, 119], DEPTH.floor);
  troupe.set(LIGHTING_RIG, span, [0, 96], DEPTH.backdrop);
  troupe.set(MIRROR_BALL, span, [0, 59], DEPTH.backdrop + 1);
  for (const side of [-1, 1]) {
    // A full floor has the speakers hung from the rig.
    troupe.set(SPEAKER, span, [side * 56, people.length > 3 ? 62 : 98], DEPTH.backdrop + 1);
    troupe.set(NOTES, [start, end], [side * 32, 65], DEPTH.backdrop + 1);
  }
  return start + 1250;
}

const SEAT_Y = 111;
const WAVE = { passes: 3, risingMs: 200, upMs: 640, height: 5 };

export function theWave(troupe: Troupe): number {
  const { people, middle } = troupe;
  const setUpAt = troupe.time;
  const fans = troupe.send(people, row(people.length, people.length > 4 ? 20 : 26, SEAT_Y));
  troupe.seatPets(people.length > 4 ? [40, -40] : [52, -52]);
  for (const fan of fans) fan.face('right');
  const { passMs, crestAt } = STAND_WAVE;
  // The crowd behind is one looping picture, so the passes keep its time.
  const start = setUpAt + Math.ceil((troupe.time - setUpAt) / passMs) * passMs;
  const end = start + WAVE.passes * passMs;

  for (let pass = start; pass < end - 1; pass += passMs) {
    for (const fan of fans) {
      fan.until(pass + crestAt(fan.x - middle) - WAVE.upMs / 2 - WAVE.risingMs, 'watch');
      fan
        .play('idle', WAVE.risingMs)
        .leap('cheer', WAVE.upMs, WAVE.height)
        .play('idle', WAVE.risingMs);
    }
  }
  for (const fan of fans) fan.until(end, 'watch');
  troupe.set(STAND, [setUpAt, troupe.time + 300], [0, 116], DEPTH.backdrop);
  return start + passMs + crestAt(fans[fans.length >> 1]!.x - middle);
}

const CONGA = { spacing: 20, steps: 8, kickMs: 600, turnMs: 180 };

/** A few steps and a kick, all together, each with a hand on the shoulder ahead. */
export function congaLine(troupe: Troupe): number {
  const { people, pets } = troupe;
  const setUpAt = troupe.time;
  const isLong = people.length > 5;
  const spacing = CONGA.spacing - Number(isLong);
  const [bars, ways] = people.length > 4 ? [2, [1, -1, 1]] : [4, [1, -1]];
  const headX = Math.round(((people.length - 1) * spacing - bars * CONGA.steps) / 2) - 2;
  // With pets in front, the line steps back to keep its kicks in sight.
  const lane = pets.length > 0 ? LANES.far + (people.length > 4 ? 0 : 3) : LANES.back;
  const dancers = troupe.send(people, line(people.length, [headX, lane], spacing));
  troupe.seatPets([headX - 4, headX - 38]);
  for (const performer of troupe.everyone) performer.face('right');
  const start = troupe.ready();

  for (const way of ways) {
    const inOrder = way > 0 ? [...dancers].reverse() : dancers;
    const leader = inOrder[0]!;
    // On turning round, the line steps so that the new leader is the furthest back.
    inOrder.forEach((dancer, rank) => dancer.play('clap', CONGA.turnMs, dancer.x, lane + rank));
    const from = troupe.ready();
    const inHand = (): Key => ({ at: leader.time, x: leader.x + way * 13, y: leader.y - 13 });
    const shaking = [inHand()];
    for (let bar = 0; bar < bars; bar++) {
      for (const one of troupe.everyone) one.go(one.x + way * CONGA.steps, one.y, 'conga');
      shaking.push(inHand());
      for (const dancer of dancers) dancer.play('congaKick', CONGA.kickMs);
      for (const pet of pets) pet.play('sit', CONGA.kickMs);
      shaking.push(inHand());
    }
    troupe.move(MARACAS, [from, leader.time], shaking);
  }

  const end = troupe.time;
  screenOff(troupe, setUpAt, end + 300);
  troupe.set(BUNTING, [setUpAt, end + 300], [0, 96], DEPTH.backdrop);
  troupe.set(CONFETTI, [start, end], [0, 88], DEPTH.backdrop);
  troupe.set(NOTES, [start, end], people.length > 3 ? [-22, 56] : [-48, 80], DEPTH.backdrop);
  return start + CONGA.turnMs + CONGA.steps / paceOf('conga') + CONGA.kickMs * 0.75;
}
