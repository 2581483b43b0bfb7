import { isBaby, isHuman } from '../chapter/company';
import { LANES } from '../chapter/formations';
import { lastToFinish, paceOf, WINGS, type Performer } from '../chapter/Performer';
import { GLOOM, TICKER_TAPE } from '../props/carnival';
import { deck, LANTERN_HALOS, LANTERNS } from '../props/lanternDeck';
import { dusk } from './sidelines';
import { DEPTH, leftToRight, type Troupe } from './Troupe';

const SPACING = 22;
const LANE = 103;
const HOP = 2;
const FILE_MS = 130;
/** How near the side of the stage the leader stops. */
const MARGIN = 17;
/** A line that fits crosses the stage once. */
const CROSSING = { bars: 4, steps: 10, kicks: 3, kickMs: 500 };
/** A longer one goes out on the right and comes round again, `gap` behind its own tail. */
const LAP = { runUp: 29, steps: 24, kicks: 1, kickMs: 440, gap: 40, closedUp: 20 };
const FINALE = { jumpMs: 560, jumps: 3, height: 6, cheerMs: 550 };
const [POLES_FOOT, DECK_FOOT] = [95, 119];
/** What the leader, who has the maraca, and the others do. */
const MOVES = {
  step: ['congaLead', 'conga'],
  kick: ['congaLeadKick', 'congaKick'],
  flick: ['congaLeadFlick', 'congaFlick'],
} as const;

/** Each is a little nearer than the one ahead, so that hands lie over shoulders. */
function lineUp(file: readonly Performer[], headX: number): void {
  const xOf = (rank: number): number => headX - rank * SPACING;
  const people = file.filter(({ role }) => isHuman(role));
  file.forEach((dancer, rank) => {
    // The tail sets off first, so that nobody turns round into a neighbour.
    if (xOf(rank) < dancer.x) dancer.play('idle', (people.length - 1 - rank) * FILE_MS);
    dancer.go(Math.max(xOf(rank), WINGS), isHuman(dancer.role) ? LANE + rank : dancer.y, 'run');
    if (xOf(rank) <= WINGS) dancer.appear(dancer.time, xOf(rank), LANE + rank);
  });
  const placedAt = lastToFinish(people);
  file.forEach((dancer, rank) =>
    dancer
      .until(placedAt)
      .go(dancer.x, LANE + rank, 'run')
      .face('right'),
  );
}

function kick(dancer: Performer, rank: number, move: 'kick' | 'flick', ms: number): void {
  if (!isHuman(dancer.role)) dancer.play('rear', ms);
  else {
    const pose = MOVES[move][Math.min(rank, 1)]!;
    dancer.leap(pose, ms, isBaby(dancer.role) ? 0 : HOP);
  }
}

function stepTo(dancer: Performer, rank: number, x: number): void {
  if (!isHuman(dancer.role)) dancer.go(x, dancer.y, 'conga');
  else dancer.play(MOVES.step[Math.min(rank, 1)]!, (x - dancer.x) / paceOf('conga'), x);
}

/** Ends a lap with everyone in view: the people close up, and the pets come round in front. */
function closeUp(
  { people, middle, width }: Troupe,
  file: readonly Performer[],
  headX: number,
): void {
  file.forEach((dancer, rank) => {
    if (isHuman(dancer.role)) {
      const x = headX - rank * LAP.closedUp;
      if (dancer.x > x) {
        stepTo(dancer, rank, width - WINGS);
        const dueAt = file[rank - 1]!.time - (x - WINGS) / paceOf('conga');
        dancer.appear(Math.max(dancer.time, dueAt) + FILE_MS, WINGS, dancer.y);
      }
      return stepTo(dancer, rank, x);
    }
    if (dancer.x < WINGS) dancer.appear(dancer.time, width - WINGS, dancer.y);
    dancer.go(dancer.x, LANES.front + 2, 'run');
    dancer.go(middle + (1 + people.length - rank) * (SPACING + 6), dancer.y, 'run');
  });
}

function jumpForJoy(dancer: Performer, rank: number): void {
  if (!isHuman(dancer.role)) return;
  dancer.play('cheer', ((rank % 2) * FINALE.jumpMs) / 2);
  for (let jump = 0; jump < FINALE.jumps; jump++)
    dancer.leap('surge', FINALE.jumpMs, isBaby(dancer.role) ? 0 : FINALE.height);
}

/** A few steps and a kick, over and over, under paper lanterns, with the pets at the tail. */
export function congaLine(troupe: Troupe): number {
  const { people, pets, width, middle } = troupe;
  const setUpAt = troupe.time;
  const file = [people, pets].flatMap((kind) => leftToRight(kind).reverse());
  const length = (file.length - 1) * SPACING;
  const lastX = Math.min(width - MARGIN, middle + length / 2 + CROSSING.steps * 2);
  const fits = length <= width - 2 * MARGIN + 8;
  const { steps, kicks, kickMs } = fits ? CROSSING : LAP;
  const round = Math.max(length + LAP.gap, width - 2 * WINGS + steps);
  const bars = fits ? CROSSING.bars : Math.floor(round / steps);
  lineUp(file, lastX - (fits ? steps * bars : LAP.runUp));
  const start = troupe.time;
  file.forEach((dancer, rank) => kick(dancer, rank, 'flick', start - dancer.time));

  for (let bar = 0; bar < bars; bar++) {
    file.forEach((dancer, rank) => {
      stepTo(dancer, rank, dancer.x + steps);
      if (dancer.x >= width - WINGS)
        dancer.appear(dancer.time + kicks * kickMs, dancer.x - round, dancer.y);
      else
        for (let beat = 0; beat < kicks; beat++)
          kick(dancer, rank, (bar + beat) % 3 === 2 ? 'flick' : 'kick', kickMs);
    });
  }
  const finaleAt = troupe.time;
  if (fits) file.forEach(jumpForJoy);
  else closeUp(troupe, file, lastX);
  const end = troupe.time + FINALE.cheerMs;
  for (const one of file) one.until(end, isHuman(one.role) ? 'cheer' : 'beg');

  const span = [setUpAt, end + 300] as const;
  dusk(troupe, span);
  troupe.set(
    GLOOM[troupe.ground === 'paving' ? 'built' : 'open'],
    span,
    [0, DECK_FOOT],
    DEPTH.screen,
  );
  troupe.set(deck(width), span, [0, DECK_FOOT], DEPTH.floor);
  for (const art of [LANTERN_HALOS, LANTERNS])
    troupe.set(art, span, [0, POLES_FOOT], DEPTH.backdrop);
  troupe.set(TICKER_TAPE, [finaleAt - 300, span[1]], [0, 88], DEPTH.backdrop);
  // A line that fits is shown at its first kick with all of it in view.
  const shownBar = fits
    ? Math.min(bars, Math.max(2, bars - Math.floor((lastX - length - MARGIN) / steps)))
    : 1;
  const barMs = steps / paceOf('conga') + kicks * kickMs;
  return start + barMs * shownBar - kickMs * (kicks - 0.6);
}
