import { isBaby, isHuman } from '../chapter/company';
import type { Performer } from '../chapter/Performer';
import { PERSON_POSES } from '../figures/poses';
import { BLEACHER_ROWS, bleachers, crestAt, PASS_MS, wavingCrowd } from '../props/stand';
import { haze } from './sidelines';
import { DEPTH, row, type Troupe } from './Troupe';

const PASSES = 4;
const SURGE_MS = PERSON_POSES.surge.frames * PERSON_POSES.surge.frameMs;
/** The middle of a surge is spent in the air. */
const LEAP = { ms: 660, height: 6, petHeight: 4 };
const SEATS = { most: 5, height: 5, row: 109, rowBehindPets: 101, petRow: 116 };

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

  const firstPass = Math.ceil((troupe.time - setUpAt) / PASS_MS);
  const end = setUpAt + (firstPass + PASSES) * PASS_MS + SURGE_MS / 2;
  for (const fan of everyone) ride(fan.face('right'), fan.x - middle, setUpAt, end);

  const [span, foot] = [[setUpAt, end + 300] as const, y + BLEACHER_ROWS.deck - 1];
  haze(troupe, span);
  troupe.set(wavingCrowd(width), span, [0, foot - BLEACHER_ROWS.rail + 1], DEPTH.screen);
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
  return setUpAt + firstPass * PASS_MS + crestAt(seats[count >> 1]![0]);
}
