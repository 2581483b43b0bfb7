import { isBaby } from '../chapter/company';
import { LANES, line } from '../chapter/formations';
import { paceOf, type Performer } from '../chapter/Performer';
import { DRUMS, TICKER_TAPE, tetheredBalloons } from '../props/carnival';
import { NOTES } from '../props/effects';
import { haze } from './sidelines';
import { DEPTH, type Troupe } from './Troupe';

const CONGA = { steps: 8, kickMs: 600, turnMs: 200, bars: 8, hop: 5 };
/** The room for the line's middle to move in is what its dancers leave of this. */
const FLOOR_WIDTH = 94;
const PETS = { row: 116, spacing: 24 };
const STEPS_MS = CONGA.steps / paceOf('conga');

/** A few steps and a kick, behind a leader with maracas. */
function danceBar(
  inOrder: readonly Performer[],
  pets: readonly Performer[],
  way: number,
  bar: number,
): void {
  inOrder.forEach((dancer, rank) => {
    dancer.play(rank ? 'conga' : 'congaLead', STEPS_MS, dancer.x + way * CONGA.steps);
    // Neighbours take turns to hop, which makes the line wriggle.
    dancer.leap(
      rank ? 'congaKick' : 'congaLeadKick',
      CONGA.kickMs,
      (rank + bar) % 2 && !isBaby(dancer.role) ? CONGA.hop : 0,
    );
  });
  for (const pet of pets)
    pet.go(pet.x + way * CONGA.steps, pet.y, 'conga').play('beg', CONGA.kickMs);
}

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
  const lane = isLong
    ? LANES.far - 1
    : petsJoin || pets.length === 0
      ? LANES.back - 1
      : LANES.far + 1;
  troupe.fanOut();
  const dancers = troupe.send(people, line(people.length, [headX, lane], spacing));
  const firstPetX = petsJoin
    ? headX - length - PETS.spacing
    : (petsLength - PETS.spacing - barsAcross * CONGA.steps) / 2;
  troupe.send(pets, line(pets.length, [firstPetX, PETS.row], PETS.spacing));
  if (petsJoin) for (const pet of pets) pet.go(pet.x, lane + people.length);
  const start = troupe.time;

  for (let bar = 0, way = 1; bar < CONGA.bars; way = -way) {
    const inOrder = way > 0 ? [...dancers].reverse() : dancers;
    const from = troupe.time + CONGA.turnMs;
    for (const one of troupe.everyone) one.face(way > 0 ? 'right' : 'left');
    // On turning round, the line steps so that the new leader is the furthest back.
    inOrder.forEach((dancer, rank) =>
      dancer.play('starJump', from - dancer.time, dancer.x, lane + rank),
    );
    troupe.ready();
    const leader = inOrder[0]!;
    const overhead = () => ({ at: leader.time, x: leader.x - way * 12, y: leader.y - 35 });
    const path = [overhead()];
    for (let step = 0; step < barsAcross; step++, bar++) danceBar(inOrder, pets, way, bar);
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
