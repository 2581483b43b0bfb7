import { isBaby } from '../chapter/company';
import type { Mark } from '../chapter/formations';
import type { Performer } from '../chapter/Performer';
import type { Span } from '../chapter/plan';
import { TICKER_TAPE } from '../props/carnival';
import * as art from '../props/disco';
import { NOTES } from '../props/effects';
import { dusk } from './sidelines';
import { DEPTH, row, type Troupe } from './Troupe';

const { BEAT_MS } = art;
const BAR_MS = 4 * BEAT_MS;
const SOLO = { turns: 6, turnMs: 150, hop: 9, ms: 6 * BEAT_MS };
const ARCH_FOOT = 94;
const PET_ROW = 114;
/** By the number of dancers. */
const PET_XS = [[], [28, -28], [42, -42], [47, -47], [47, -47], [14, -14], [13, -13]];

/** A few make a wedge and many an open arc, so that nobody dances behind anybody. */
function floorMarks(count: number): Mark[] {
  const spacing = [0, 0, 32, 32, 23, 22, 19][count]!;
  const [middleY, curve] = count > 4 ? [99, 13] : [108, count > 3 ? -9 : -5];
  const reach = Math.max(1, (spacing * (count - 1)) / 2);
  return row(count, spacing, 0).map(([x]) => [x, middleY + Math.round(curve * (x / reach) ** 2)]);
}

const turnRound = (dancer: Performer): Performer =>
  dancer.face(dancer.facing === 'left' ? 'right' : 'left');

/** Whoever is nearest the middle, and old enough to stand. */
function starOf(dancers: readonly Performer[], middle: number): Performer {
  const aside = ({ x, role }: Performer): number =>
    Math.abs(x - middle - 1) + (isBaby(role) ? middle : 0);
  return [...dancers].sort((a, b) => aside(a) - aside(b))[0]!;
}

/** A spin and a drop into the splits, in both spotlights, while the others clap. */
function solo(troupe: Troupe, star: Performer): Span {
  const from = troupe.time;
  const to = from + SOLO.ms;
  for (let turn = 0; turn < SOLO.turns; turn++) turnRound(star).play('twirl', SOLO.turnMs);
  star.leap('starJump', BEAT_MS, SOLO.hop).until(to, 'splits');
  troupe.people.forEach((fan, rank) => {
    if (fan !== star) fan.faceTowards(star.x).until(to, rank % 2 ? 'lowFive' : 'clap');
  });
  const beams = art.spotlights(star.x - troupe.middle, star.y - ARCH_FOOT);
  const keys = [{ at: from, x: troupe.middle, y: ARCH_FOOT + art.BEAMS_REACH + 8 }];
  troupe.move(beams, [from, to], keys, DEPTH.backdrop);
  return [from, to];
}

export function danceParty(troupe: Troupe): number {
  const { people, pets, middle } = troupe;
  const setUpAt = troupe.time;
  troupe.fanOut();
  const dancers = troupe.send(people, floorMarks(people.length));
  troupe.seatPets(PET_XS[people.length]!);
  for (const pet of pets) pet.go(pet.x, PET_ROW);
  const start = troupe.time;

  dancers.forEach((dancer, rank) => {
    // Neighbours are a beat apart, so that one points while the other throws up both hands.
    const beat = start - (rank % 2) * BEAT_MS;
    dancer.face('right').play('disco', start + BAR_MS - dancer.time, dancer.x, dancer.y, beat);
    dancer.face('left').play('disco', BAR_MS / 2, dancer.x, dancer.y, beat);
  });
  const [soloFrom, soloTo] = solo(troupe, starOf(dancers, middle));
  for (const dancer of dancers) dancer.face('right').play('sway', BAR_MS);
  const finaleAt = troupe.time;
  dancers.forEach((dancer, rank) => {
    dancer.faceTowards(middle).play('dance', (rank % 2) * BEAT_MS);
    for (let jump = 0; jump < 2; jump++)
      dancer.leap(rank % 2 ? 'skip' : 'starJump', 1.5 * BEAT_MS, 7).play('dance', BEAT_MS / 2);
  });
  const end = troupe.time;
  for (const dancer of dancers) dancer.until(end, 'dance');
  for (const pet of pets) {
    while (pet.time + 2 * BEAT_MS <= end)
      turnRound(pet.leap('beg', BEAT_MS, 3).play('beg', BEAT_MS));
    pet.until(end, 'beg');
  }

  const span = [setUpAt, end + 300] as const;
  dusk(troupe, span);
  troupe.set(art.DANCE_FLOOR, span, [0, 119], DEPTH.floor);
  for (const sweep of [[setUpAt, soloFrom + 300] as const, [soloTo - 300, span[1]] as const])
    troupe.set(art.SWEEPING_BEAMS, sweep, [0, ARCH_FOOT + art.BEAMS_REACH], DEPTH.floor);
  troupe.set(art.BULB_ARCH, span, [0, ARCH_FOOT], DEPTH.backdrop);
  troupe.set(art.MIRROR_BALL, span, [0, 62], DEPTH.backdrop + 1);
  for (const side of [-1, 1]) {
    troupe.set(art.SPEAKER, span, [side * 52, ARCH_FOOT + 2], DEPTH.backdrop + 1);
    for (const tune of [[setUpAt, soloFrom] as const, [soloTo, finaleAt] as const])
      troupe.set(NOTES, tune, [side * 22, 68], DEPTH.backdrop + 1);
  }
  troupe.set(TICKER_TAPE, [finaleAt - BEAT_MS, end], [0, 84], DEPTH.floor);
  return start + BEAT_MS / 2;
}
