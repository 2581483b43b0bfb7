// A year as ten seconds of walking that end where they began.
import { lastDayOf } from '@core/chapters';
import { avatarRole, Turns } from '@/world/chapter/company';
import { walkingOrder } from '@/world/chapter/formations';
import type { Role } from '@/world/chapter/plan';
import { signpostOf } from '@/world/chapter/signposts';
import { PERSON_POSES } from '@/world/figures/poses';
import type { Pixels } from '@/world/pixels/Pixels';
import { STAGE } from '@/world/places/place';
import { openingX } from '@/world/places/scenery';
import { MOMENTS, momentsOf, type Moment } from './moments';
import { tableauOf, type KeptYear, type Sitter } from './tableau';
import { drawYearOnSky } from './yearLabel';

const { frameMs, pixelsPerFrame } = PERSON_POSES.stride;
/** Between signposts. */
const SPACING = 40;
const FRAMES_EACH = SPACING / pixelsPerFrame;

export const LOOP = { width: 132, height: STAGE.height, frameMs, frames: MOMENTS * FRAMES_EACH };

/** One day gives way to the next in these steps of a two by two dither. */
const DISSOLVE = [
  [0, 2],
  [3, 1],
];
const DISSOLVE_FRAMES = 3;

function companyAt({ people }: KeptYear, { day, told }: Moment, turns: Turns): Role[] {
  // Nobody walks past the memory of their own loss.
  const staying = people.filter((person) => told?.tone !== 'heavy' || lastDayOf(person) !== day);
  return turns.on(staying, day);
}

function procession(party: Role[]): Sitter[] {
  const marks = walkingOrder(party, LOOP.width / 2 + 4 * party.length, LOOP.width);
  return party.map((role) => {
    const [x, y] = marks.get(role.id)!;
    return { role, pose: 'stride', x, y };
  });
}

function dissolve(from: Pixels, to: Pixels, step: number): void {
  for (let y = 0; y < from.height; y++) {
    for (let x = 0, at = y * from.width; x < from.width; x++, at++) {
      if (DISSOLVE[y & 1]![x & 1]! <= step) from.cells[at] = to.cells[at]!;
    }
  }
}

export function* yearLoop(kept: KeptYear, withHardDays: boolean): Generator<Pixels> {
  const { year } = kept.story;
  const moments = momentsOf(kept, withHardDays);
  const turns = new Turns();
  // The end dissolves into the frames before the first, so every walk starts early.
  const lead = FRAMES_EACH;
  const startX = openingX(year);
  const posts = moments.flatMap(({ told }, index) => {
    if (!told) return [];
    return { signpost: signpostOf([told]), x: startX + LOOP.width / 2 + (index + 2) * SPACING };
  });
  const days = moments.map((moment) => {
    const sitters = procession([avatarRole(kept.avatar, year), ...companyAt(kept, moment, turns)]);
    const pace = pixelsPerFrame / frameMs;
    const film = tableauOf(kept, { ...LOOP, day: moment.day, sitters, posts, startX, pace });
    return (frame: number): Pixels => film((lead + frame + 0.25) * frameMs);
  });

  const label = drawYearOnSky(year);
  for (let frame = 0; frame < LOOP.frames; frame++) {
    const index = Math.floor(frame / FRAMES_EACH);
    const picture = days[index]!(frame);
    const step = (frame % FRAMES_EACH) - FRAMES_EACH + DISSOLVE_FRAMES;
    if (step >= 0) {
      dissolve(picture, days[index + 1]?.(frame) ?? days[0]!(frame - LOOP.frames), step);
    }
    yield picture.draw(5, 5, label);
  }
}
