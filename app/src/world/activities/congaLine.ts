import { isBaby } from '../chapter/company';
import { line } from '../chapter/formations';
import { paceOf, type Performer } from '../chapter/Performer';
import { GLOOM, TICKER_TAPE } from '../props/carnival';
import { DECK, LANTERN_HALOS, LANTERNS } from '../props/lanternDeck';
import { dusk } from './sidelines';
import { DEPTH, type Troupe } from './Troupe';

const CONGA = { steps: 6, kickMs: 600, turnMs: 200, bars: 5, hop: 3 };
/** The room for the line's middle to move in is what its dancers leave of this. */
const FLOOR_WIDTH = 96;
const [POLES_FOOT, DECK_FOOT] = [95, 119];
const FINALE = { jumps: 3, apartMs: 280, height: 6 };
const BEND = 9;
const PETS = { row: 115, spacing: 24 };
const STEPS_MS = CONGA.steps / paceOf('conga');
/** What the leader, who has the maraca, and the others do. */
const MOVES = {
  step: ['congaLead', 'conga'],
  kick: ['congaLeadKick', 'congaKick'],
  flick: ['congaLeadFlick', 'congaFlick'],
} as const;

/** A few steps, and then everyone kicks together. `file` begins with the leader. */
function danceBar(file: Performer[], pets: Performer[], way: number, bar: number): void {
  const distance = way * CONGA.steps;
  file.forEach((dancer, rank) => {
    const part = Math.min(rank, 1);
    dancer.play(MOVES.step[part]!, STEPS_MS, dancer.x + distance);
    const hop = isBaby(dancer.role) ? 0 : CONGA.hop;
    dancer.leap(MOVES[bar % 3 === 1 ? 'flick' : 'kick'][part]!, CONGA.kickMs, hop);
  });
  // In front of the line, a pet on its hind legs would hide the dancers.
  for (const pet of pets)
    pet
      .go(pet.x + distance, pet.y, 'conga')
      .play(pet.y < PETS.row ? 'rear' : 'playBow', CONGA.kickMs);
}

/** Across the stage and back, under paper lanterns. */
export function congaLine(troupe: Troupe): number {
  const { people, pets } = troupe;
  const setUpAt = troupe.time;
  const spacing = people.length > 5 ? 18 : people.length > 4 ? 20 : 22;
  const length = (people.length - 1) * spacing;
  const petsLength = pets.length * PETS.spacing;
  // Pets join the end of the line where it leaves room, and otherwise make their own in front.
  const petsJoin = length + petsLength + 2 * CONGA.steps <= FLOOR_WIDTH;
  const whole = length + (petsJoin ? petsLength : 0);
  const barsAcross = Math.min(3, Math.floor((FLOOR_WIDTH - whole) / CONGA.steps));
  const headX = Math.round((whole - barsAcross * CONGA.steps) / 2);
  const lane = petsJoin ? 105 : 96;
  // A long line bends round the pets, which parts its heads and legs.
  const bend = people.length > 4 ? BEND : 0;
  const rowOf = (rank: number): number =>
    lane + rank + Math.round(bend * ((2 * rank) / (people.length - 1) - 1) ** 2);
  troupe.fanOut();
  const dancers = troupe.send(
    people,
    line(people.length, [headX, lane], spacing).map(([x], rank) => [x, rowOf(rank)]),
  );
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
    // On turning round, the line steps so that each pair of hands is over the back ahead.
    file.forEach((dancer, rank) =>
      dancer.play(
        rank ? 'congaFlick' : 'congaLeadFlick',
        from - dancer.time,
        dancer.x,
        rowOf(rank),
      ),
    );
    for (const pet of pets) pet.until(from, 'playBow');
    for (let step = 0; step < barsAcross; step++) danceBar(file, pets, way, bar++);
  }

  const finaleAt = troupe.time;
  dancers.forEach((dancer, rank) => {
    dancer.play('cheer', (rank % 2) * FINALE.apartMs);
    for (let jump = 0; jump < FINALE.jumps; jump++)
      dancer.leap('starJump', 2 * FINALE.apartMs, FINALE.height);
  });
  const end = troupe.time;
  for (const dancer of dancers) dancer.until(end, 'cheer');
  for (const pet of pets) pet.until(end, 'rear');

  const span = [setUpAt, end + 300] as const;
  dusk(troupe, span);
  troupe.set(GLOOM, span, [0, DECK_FOOT], DEPTH.screen);
  troupe.set(DECK, span, [0, DECK_FOOT], DEPTH.floor);
  for (const art of [LANTERN_HALOS, LANTERNS])
    troupe.set(art, span, [0, POLES_FOOT], DEPTH.backdrop);
  troupe.set(TICKER_TAPE, [finaleAt - 300, span[1]], [0, 88], DEPTH.backdrop);
  return start + CONGA.turnMs + STEPS_MS + CONGA.kickMs * 0.6;
}
