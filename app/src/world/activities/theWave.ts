import { isBaby, isHuman } from '../chapter/company';
import type { Performer } from '../chapter/Performer';
import { PERSON_POSES } from '../figures/poses';
import { TICKER_TAPE } from '../props/carnival';
import {
  BLEACHER_ROWS,
  bleachers,
  crestAt,
  PASS_MS,
  roaringCrowd,
  wavingCrowd,
} from '../props/stand';
import { haze } from './sidelines';
import { DEPTH, row, type Troupe } from './Troupe';

const FADE_MS = 300;
const PASSES = 3;
const ROAR = { jumps: 4, ms: 500, height: 5 };
const SURGE_MS = PERSON_POSES.surge.frames * PERSON_POSES.surge.frameMs;
/** The middle of a surge is spent in the air. */
const LEAP = { ms: 660, height: 6, petHeight: 4 };
const SEATS = { most: 5, height: 5, row: 108, rowBehindPets: 101, petRow: 116 };

const standsToCheer = ({ role }: Performer): boolean => isHuman(role) && !isBaby(role);

/** Rises with every crest from now to `end`. The crowd has been at it since `origin`. */
function ride(fan: Performer, x: number, origin: number, end: number): void {
  const [resting, rising] = isHuman(fan.role)
    ? (['poised', 'surge'] as const)
    : (['sit', 'beg'] as const);
  const groundedMs = (SURGE_MS - LEAP.ms) / 2;
  const height = isHuman(fan.role) ? LEAP.height : LEAP.petHeight;
  for (let at = origin + crestAt(x) - SURGE_MS / 2; at < end; at += PASS_MS) {
    const landedAt = Math.min(end, at + SURGE_MS);
    fan.until(at, resting);
    // Whoever comes too late for a crest, or has no time to land, joins it from the ground.
    if (Math.abs(fan.time - at) < 1 && at + SURGE_MS <= end)
      fan.play(rising, groundedMs).leap(rising, LEAP.ms, height, 0, at);
    fan.play(rising, landedAt - fan.time, fan.x, fan.y, at);
  }
  fan.until(end, resting);
}

export function theWave(troupe: Troupe): number {
  const { people, pets, everyone, middle } = troupe;
  const setUpAt = troupe.time;
  const origin = setUpAt + FADE_MS;
  // Pets have seats of their own while there are enough, and otherwise sit in front of the stand.
  const seatedPets = everyone.length <= SEATS.most ? pets : [];
  const count = people.length + seatedPets.length;
  const y = seatedPets.length < pets.length ? SEATS.rowBehindPets : SEATS.row;
  const spacing = count > 5 ? 19 : count > 4 ? 22 : 25;
  const seats = row(count, spacing, y);
  const width = Math.min(122, count * spacing + 14);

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
    if (!standsToCheer(fan)) fan.until(troupe.time).go(fan.x, y - SEATS.height);
  }

  const firstPass = Math.ceil((troupe.time - origin) / PASS_MS);
  const roarAt = origin + (firstPass + PASSES) * PASS_MS;
  everyone.forEach((fan, rank) => {
    ride(fan.face('right'), fan.x - middle, origin, roarAt);
    const pose = isHuman(fan.role) ? 'roar' : 'beg';
    fan.play(pose, ((rank % 2) * ROAR.ms) / 2);
    for (let jump = rank % 2; jump < ROAR.jumps; jump++) fan.leap(pose, ROAR.ms, ROAR.height);
    fan.until(roarAt + ROAR.jumps * ROAR.ms, pose);
  });

  const [span, foot] = [[setUpAt, troupe.time + FADE_MS] as const, y + BLEACHER_ROWS.deck - 1];
  const behindRail = { x: middle, y: foot - BLEACHER_ROWS.rail + 1 };
  haze(troupe, span);
  // The crowd has no fade, so it is there only while the stand is solid.
  troupe.move(wavingCrowd(width), [origin, roarAt], [{ at: setUpAt, ...behindRail }], DEPTH.screen);
  troupe.move(
    roaringCrowd(width),
    [roarAt, troupe.time],
    [{ at: roarAt, ...behindRail }],
    DEPTH.screen,
  );
  troupe.set(TICKER_TAPE, [roarAt - FADE_MS, span[1]], [0, behindRail.y], DEPTH.backdrop);
  troupe.set(
    bleachers(
      width,
      seats.map(([x]) => x),
      spacing,
    ),
    span,
    [0, foot],
    DEPTH.screen,
  );
  return origin + firstPass * PASS_MS + crestAt(seats[count >> 1]![0]);
}
