import { isBaby } from '../chapter/company';
import { LANES, line } from '../chapter/formations';
import { paceOf, type Performer } from '../chapter/Performer';
import { DRUMS, TICKER_TAPE, tetheredBalloons } from '../props/carnival';
import { NOTES } from '../props/effects';
import type { Key } from '../render/timeline';
import { haze } from './sidelines';
import { DEPTH, type Troupe } from './Troupe';

const CONGA = { steps: 8, kickMs: 600, turnMs: 200, bars: 8, hop: 5 };
/** The room for the line's middle to move in is what its dancers leave of this. */
const FLOOR_WIDTH = 94;
const PETS = { row: 116, spacing: 24 };
const STEPS_MS = CONGA.steps / paceOf('conga');

/** `file` begins with the leader, who has the maraca. */
function shuffle(file: readonly Performer[], pets: readonly Performer[], way: number): void {
  const distance = way * CONGA.steps;
  file.forEach((dancer, rank) =>
    dancer.play(rank ? 'conga' : 'congaLead', STEPS_MS, dancer.x + distance),
  );
  for (const pet of pets) pet.go(pet.x + distance, pet.y, 'conga');
}

/** Neighbours take turns to hop, which makes the line wriggle. */
function kick(file: readonly Performer[], pets: readonly Performer[], bar: number): void {
  file.forEach((dancer, rank) => {
    const hops = (rank + bar) % 2 === 1 && !isBaby(dancer.role);
    dancer.leap(rank ? 'congaKick' : 'congaLeadKick', CONGA.kickMs, hops ? CONGA.hop : 0);
  });
  for (const pet of pets) pet.play('beg', CONGA.kickMs);
}

/** A few steps and a kick, across the stage and back. */
export function congaLine(troupe: Troupe): number {
  const { people, pets } = troupe;
  const setUpAt = troupe.time;
  const isLong = people.length > 4;
  const spacing = people.length > 5 ? 17 : 19;
  const length = (people.length - 1) * spacing;
  const petsLength = pets.length * PETS.spacing;
  // Pets join the end of the line where it leaves room, and otherwise make their own in front.
  const petsJoin = length + petsLength + 2 * CONGA.steps <= FLOOR_WIDTH;
  const whole = length + (petsJoin ? petsLength : 0);
  const barsAcross = Math.min(4, Math.floor((FLOOR_WIDTH - whole) / CONGA.steps));
  const headX = Math.round((whole - barsAcross * CONGA.steps) / 2);
  const hasPetsInFront = pets.length > 0 && !petsJoin;
  const lane = isLong || hasPetsInFront ? LANES.far - Number(isLong) : LANES.back - 1;
  troupe.fanOut();
  const dancers = troupe.send(people, line(people.length, [headX, lane], spacing));
  const firstPetX = petsJoin
    ? headX - length - PETS.spacing
    : (petsLength - PETS.spacing - barsAcross * CONGA.steps) / 2;
  troupe.send(pets, line(pets.length, [firstPetX, PETS.row], PETS.spacing));
  if (petsJoin) for (const pet of pets) pet.go(pet.x, lane + people.length);
  const start = troupe.time;

  for (let bar = 0, way = 1; bar < CONGA.bars; way = -way) {
    const file = way > 0 ? [...dancers].reverse() : dancers;
    const from = troupe.time + CONGA.turnMs;
    for (const one of troupe.everyone) one.face(way > 0 ? 'right' : 'left');
    // On turning round, the line steps so that the new leader is the furthest back.
    file.forEach((dancer, rank) =>
      dancer.play('starJump', from - dancer.time, dancer.x, lane + rank),
    );
    for (const pet of pets) pet.until(from, 'beg');
    const leader = file[0]!;
    const overhead = (): Key => ({ at: leader.time, x: leader.x - way * 12, y: leader.y - 35 });
    const path = [overhead()];
    // A line with room for only one bar kicks twice, or it would do little but turn.
    for (let step = 0; step < Math.max(2, barsAcross); step++) {
      if (step < barsAcross) shuffle(file, pets, way);
      kick(file, pets, bar++);
    }
    troupe.move(NOTES, [from, leader.time], [...path, overhead()], DEPTH.backdrop);
  }

  const span = [setUpAt, troupe.time + 300] as const;
  haze(troupe, span);
  for (const side of [-1, 1]) {
    // A long line needs the back corners, so it has drums in the front ones.
    if (isLong) troupe.set(DRUMS, span, [side * 45, PETS.row + 1]);
    else troupe.set(tetheredBalloons(1 + side), span, [side * 51, 95], DEPTH.backdrop);
  }
  troupe.set(TICKER_TAPE, [start, span[1]], [0, 76], DEPTH.floor);
  return start + CONGA.turnMs + STEPS_MS + CONGA.kickMs * 0.6;
}
