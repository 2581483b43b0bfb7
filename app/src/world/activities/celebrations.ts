import { LANES, line, type Mark } from '../chapter/formations';
import { paceOf } from '../chapter/Performer';
import { CONFETTI, NOTES } from '../props/effects';
import { BUNTING, DANCE_FLOOR, LIGHTING_RIG, MARACAS, MIRROR_BALL, SPEAKER } from '../props/party';
import { STAND, STAND_WAVE } from '../props/stand';
import { screenOff } from './sidelines';
import { DEPTH, row, type Troupe } from './Troupe';

const BAR_MS = 1600;
/** Four at the back, and two in front of the gaps between them. */
const CROWDED_FLOOR: Mark[] = [
  [-14, 103],
  [14, 103],
  [-43, 103],
  [43, 103],
  [28, 118],
  [-28, 118],
];

export function danceParty(troupe: Troupe): number {
  const { people, pets, middle } = troupe;
  const setUpAt = troupe.time;
  const isCrowd = people.length > 4;
  troupe.send(people, isCrowd ? CROWDED_FLOOR : row(people.length, 26, LANES.back + 2));
  troupe.seatPets(
    isCrowd ? [0, -52] : people.length > 3 ? [54, -54] : people.length > 1 ? [46, -46] : [26, -26],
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
  troupe.set(LIGHTING_RIG, span, [0, 101], DEPTH.backdrop);
  troupe.set(MIRROR_BALL, span, [0, 64], DEPTH.backdrop + 1);
  for (const side of [-1, 1]) {
    troupe.set(SPEAKER, span, [side * 56, 102]);
    troupe.set(NOTES, [start, end], [side * 42, 72], DEPTH.air);
  }
  return start + 1250;
}

const SEAT_Y = 107;
const WAVE = { passes: 3, risingMs: 200, upMs: 640, height: 8 };

export function theWave(troupe: Troupe): number {
  const { people, middle } = troupe;
  const setUpAt = troupe.time;
  const fans = troupe.send(people, row(people.length, people.length > 4 ? 20 : 24, SEAT_Y));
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
  troupe.set(STAND, [setUpAt, troupe.time + 300], [0, 112], DEPTH.backdrop);
  return start + passMs + crestAt(fans[fans.length >> 1]!.x - middle);
}

const CONGA = { spacing: 17, parade: 32 };

export function congaLine(troupe: Troupe): number {
  const { people, pets } = troupe;
  const setUpAt = troupe.time;
  const headX = Math.round(((people.length - 1) * CONGA.spacing - CONGA.parade) / 2) - 3;
  // With pets in front, the line steps back to keep its kicks in sight.
  const lane = pets.length > 0 ? LANES.back - 5 : LANES.back;
  const dancers = troupe.send(people, line(people.length, [headX, lane], CONGA.spacing));
  troupe.seatPets([headX - 8, headX - 42]);
  for (const performer of troupe.everyone) performer.face('right');
  const start = troupe.ready();
  const legMs = CONGA.parade / paceOf('conga');

  for (const direction of [1, -1, 1]) {
    const inOrder = direction > 0 ? [...dancers].reverse() : dancers;
    // On turning round, the line steps so that the new leader is the furthest back.
    inOrder.forEach((dancer, rank) => dancer.play('clap', 360, dancer.x, lane + rank));
    const from = troupe.ready();
    const [x, y] = [inOrder[0]!.x + direction * 13, inOrder[0]!.y - 12];
    troupe.move(
      MARACAS,
      [from, from + legMs],
      [
        { at: from, x, y },
        { at: from + legMs, x: x + direction * CONGA.parade },
      ],
    );
    for (const dancer of dancers) dancer.go(dancer.x + direction * CONGA.parade, dancer.y, 'conga');
    for (const pet of pets) pet.go(pet.x + direction * CONGA.parade, pet.y, 'walk');
  }

  const end = troupe.time;
  screenOff(troupe, setUpAt, end + 300);
  troupe.set(BUNTING, [setUpAt, end + 300], [0, 98], DEPTH.backdrop);
  troupe.set(CONFETTI, [start, end], [0, 88], DEPTH.backdrop);
  troupe.set(NOTES, [start, end], people.length > 3 ? [-22, 56] : [-48, 94], DEPTH.backdrop);
  return start + 360 + 1300;
}
