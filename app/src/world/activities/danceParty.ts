import { isBaby } from '../chapter/company';
import type { Mark } from '../chapter/formations';
import type { Performer } from '../chapter/Performer';
import type { Span } from '../chapter/plan';
import { TICKER_TAPE } from '../props/carnival';
import * as art from '../props/disco';
import { dusk } from './sidelines';
import { DEPTH, type Troupe } from './Troupe';

const { BEAT_MS } = art;
const BAR_MS = 4 * BEAT_MS;
const SOLO = { turns: 6, turnMs: 150, ms: 6 * BEAT_MS };
const ARCH_FOOT = 94;
const PODIUM_HEIGHT = 11;
const PET_ROW = 114;
/** By the number of dancers. With more than these, the pets get up on the speakers. */
const PET_XS = [[], [28, -28], [42, -42], [47, -47]];
const PET_MOVES = { floor: ['rear', 'playBow', 'rear', 'roll'], speaker: ['beg', 'paw'] } as const;
const SPEAKERS = { x: 47, below: 56, outside: 63, foot: ARCH_FOOT + 2, top: ARCH_FOOT - 21 };

/** By the number of dancers. Those at the back show between those in front. */
// prettier-ignore
const FLOOR_MARKS: Mark[][] = [
  [],
  [[0, 108]],
  [[-15, 106], [15, 106]],
  [[-26, 101], [0, 110], [26, 101]],
  [[-39, 113], [-14, 103], [14, 103], [39, 113]],
  [[-40, 114], [-20, 97], [0, 113], [20, 97], [40, 114]],
  [[-45, 115], [-22, 86], [-15, 115], [15, 115], [22, 86], [45, 115]],
];

/** A leap to a mark, in front of the dancers. */
function vault(pet: Performer, x: number, y: number): void {
  pet.play('pounce', BEAT_MS / 2, x, y).clips.at(-1)!.depth = PET_ROW + 2;
}

/** Pets go up and down outside the speakers, where they pass no face. */
const sideOf = (pet: Performer, middle: number, aside: number): number =>
  middle + Math.sign(pet.x - middle) * aside;

/** Those right at the front keep low, or they would hide the row behind them. */
const jumpOf = ({ y }: Performer): number => (y < PET_ROW - 1 ? 8 : 3);

const turnRound = (dancer: Performer): Performer =>
  dancer.face(dancer.facing === 'left' ? 'right' : 'left');

/** Whoever is nearest the middle and the front, and old enough to stand. */
function starOf(dancers: readonly Performer[], middle: number): Performer {
  const aside = ({ x, y, role }: Performer): number =>
    Math.abs(x - middle - 1) - y + (isBaby(role) ? 2 * middle : 0);
  return [...dancers].sort((a, b) => aside(a) - aside(b))[0]!;
}

/** A spin and a drop into the splits, in both spotlights, while the others clap. */
function solo(troupe: Troupe, star: Performer): Span {
  const from = troupe.time;
  const to = from + SOLO.ms;
  for (let turn = 0; turn < SOLO.turns; turn++) turnRound(star).play('twirl', SOLO.turnMs);
  star.leap('starJump', BEAT_MS, jumpOf(star)).until(to, 'splits');
  troupe.people.forEach((fan, rank) => {
    if (fan !== star) fan.faceTowards(star.x).until(to, rank % 2 ? 'cheer' : 'clap');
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
  const dancers = troupe.send(people, FLOOR_MARKS[people.length]!);
  const petXs = PET_XS[people.length];
  troupe.seatPets(petXs ?? [SPEAKERS.x, -SPEAKERS.x]);
  const placedAt = troupe.time;
  for (const pet of pets) {
    if (petXs) pet.go(pet.x, PET_ROW);
    else {
      pet.go(sideOf(pet, middle, SPEAKERS.below)).faceTowards(middle);
      vault(pet.until(placedAt), sideOf(pet, middle, SPEAKERS.outside), SPEAKERS.top - 3);
      vault(pet, sideOf(pet, middle, SPEAKERS.x), SPEAKERS.top);
    }
  }
  const start = troupe.time;

  dancers.forEach((dancer, rank) => {
    // Neighbours are a beat apart, so that one points while the other throws up both hands.
    const beat = start - (rank % 2) * BEAT_MS;
    dancer
      .faceTowards(middle)
      .play('disco', start + 0.75 * BAR_MS - dancer.time, dancer.x, dancer.y, beat);
    turnRound(dancer).play('twist', BAR_MS, dancer.x, dancer.y, beat);
  });
  const [soloFrom, soloTo] = solo(troupe, starOf(dancers, middle));
  for (const dancer of dancers) dancer.face('right').play('sway', BAR_MS);
  const finaleAt = troupe.time;
  dancers.forEach((dancer, rank) => {
    dancer.faceTowards(middle).play('dance', (rank % 2) * BEAT_MS);
    for (let jump = 0; jump < 2; jump++)
      dancer
        .leap(rank % 2 ? 'skip' : 'starJump', 1.5 * BEAT_MS, jumpOf(dancer))
        .play('dance', BEAT_MS / 2);
  });
  const end = troupe.time;
  for (const dancer of dancers) dancer.until(end, 'dance');
  for (const pet of pets) {
    const moves = petXs ? PET_MOVES.floor : PET_MOVES.speaker;
    for (let move = 0; pet.time + BAR_MS + BEAT_MS <= end; move++)
      pet.play(moves[move % moves.length]!, BAR_MS);
    if (!petXs) {
      vault(
        pet.until(end - BEAT_MS, 'beg'),
        sideOf(pet, middle, SPEAKERS.outside),
        SPEAKERS.top - 3,
      );
      vault(pet, sideOf(pet, middle, SPEAKERS.below), PET_ROW);
    }
    pet.until(end, 'beg');
  }

  const span = [setUpAt, end + 300] as const;
  dusk(troupe, span);
  troupe.set(art.CURTAIN, span, [0, ARCH_FOOT], DEPTH.screen);
  troupe.set(art.DANCE_FLOOR, span, [0, 119], DEPTH.floor);
  for (const sweep of [[setUpAt, soloFrom + 300] as const, [soloTo - 300, span[1]] as const])
    troupe.set(art.SWEEPING_BEAMS, sweep, [0, ARCH_FOOT + art.BEAMS_REACH], DEPTH.floor);
  troupe.set(art.BULB_ARCH, span, [0, ARCH_FOOT], DEPTH.backdrop);
  troupe.set(art.MIRROR_BALL, span, [0, 62], DEPTH.backdrop + 1);
  for (const side of [-1, 1])
    troupe.set(art.SPEAKER, span, [side * SPEAKERS.x, SPEAKERS.foot], DEPTH.backdrop + 1);
  for (const [x, y] of FLOOR_MARKS[people.length]!)
    if (y < ARCH_FOOT) troupe.set(art.PODIUM, span, [x, y + PODIUM_HEIGHT], DEPTH.backdrop + 1);
  troupe.set(TICKER_TAPE, [finaleAt - BEAT_MS, end], [0, 84], DEPTH.floor);
  return start + BEAT_MS / 2;
}
