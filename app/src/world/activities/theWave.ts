import { isBaby, isHuman } from '../chapter/company';
import type { Performer } from '../chapter/Performer';
import { PERSON_POSES } from '../figures/poses';
import {
  bench,
  benchShadow,
  crestAt,
  PASS_MS,
  pennants,
  SEAT_HEIGHT,
  STRING,
} from '../props/bench';
import { haze } from './sidelines';
import { DEPTH, row, type Troupe } from './Troupe';

const FADE_MS = 300;
const PASSES = 4.5;
/** How far off the ground each frame of a surge ends. */
const RISE = [0, 5, 10, 13, 15, 13, 10, 5, 0, 0];
const STEEPEST = 5;
const STEP_MS = PERSON_POSES.surge.frameMs;
const SURGE_MS = RISE.length * STEP_MS;
const SEATS = { most: 5, row: 108, rowBehindPets: 101, petRow: 116 };

const standsToCheer = ({ role }: Performer): boolean => isHuman(role) && !isBaby(role);

/** Rises with every crest until `end`, the first of which passes at `crest`. */
function ride(fan: Performer, crest: number, end: number): void {
  const [resting, rising] = isHuman(fan.role)
    ? (['poised', 'surge'] as const)
    : (['sit', fan.y === SEATS.petRow ? 'beg' : 'rear'] as const);
  const { x, y } = fan;
  const spring = isBaby(fan.role) ? 0 : y === SEATS.petRow ? 0.15 : isHuman(fan.role) ? 1 : 0.5;
  for (let at = crest - SURGE_MS / 2; at < end; at += PASS_MS) {
    RISE.forEach((rise, step) => {
      const from = at + step * STEP_MS;
      const stepsLeft = Math.floor((end - from) / STEP_MS) - 1;
      if (from + 1 < fan.time || stepsLeft < 0) return;
      // Whoever joins a crest late, or must land early, does so no faster than the others.
      const height = Math.min(
        Math.round(rise * spring),
        y - fan.y + STEEPEST,
        stepsLeft * STEEPEST,
      );
      fan
        .until(from, resting)
        .play(rising, STEP_MS, x, y - height, at)
        .clips.at(-1)!.depth = y;
    });
  }
  fan.until(end, resting);
}

/** One crest at a time runs along a bench, so that the row of heads takes the shape of a wave. */
export function theWave(troupe: Troupe): number {
  const { people, pets, everyone, middle } = troupe;
  const origin = troupe.time;
  // Pets have seats of their own while there are enough, and otherwise sit in front of the bench.
  const seatedPets = everyone.length <= SEATS.most ? pets : [];
  const count = people.length + seatedPets.length;
  const y = seatedPets.length < pets.length ? SEATS.rowBehindPets : SEATS.row;
  const spacing = count > 5 ? 19 : count > 4 ? 22 : 26;
  const seats = row(count, spacing, y);
  const width = count * spacing + 8;

  const ends = [...seats];
  troupe.fanOut();
  troupe.send(people, ends.splice(seatedPets.length >> 1, people.length));
  troupe.send(
    pets,
    (seatedPets.length > 0 ? ends : row(pets.length, 2 * spacing, 0)).map(([x]) => [
      x,
      SEATS.petRow,
    ]),
  );
  for (const fan of [...people, ...seatedPets]) {
    if (!standsToCheer(fan)) fan.until(troupe.time).go(fan.x, y - SEAT_HEIGHT - 2);
  }

  const start = troupe.time;
  const end = start + PASSES * PASS_MS;
  const nextPass = origin + Math.ceil((start + SURGE_MS / 2 - origin) / PASS_MS) * PASS_MS;
  for (const fan of everyone) ride(fan.face('right'), origin + crestAt(fan.x - middle, width), end);

  const [span, foot] = [[origin, end + FADE_MS] as const, y];
  haze(troupe, span);
  troupe.set(benchShadow(width), span, [-1, foot + 1], DEPTH.floor);
  troupe.set(pennants(width), span, [0, foot - STRING.foot], DEPTH.backdrop);
  troupe.set(bench(width), span, [0, foot], DEPTH.backdrop);
  return nextPass + crestAt(seats[count >> 1]![0], width);
}
