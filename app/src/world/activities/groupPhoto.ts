import { LANES, type Mark } from '../chapter/formations';
import { lastToFinish, type Performer } from '../chapter/Performer';
import type { Pose } from '../chapter/plan';
import { BUILDS } from '../figures/builds';
import { STAGE } from '../places/place';
import {
  BULB_FLASH,
  COUNTDOWN,
  FILM_TINT,
  FLASH_RAYS,
  FLASH_WASH,
  RAYS_OFFSET,
  snapshot,
  TRIPOD,
} from '../props/photo';
import type { Key } from '../render/timeline';
import { haze } from './sidelines';
import { DEPTH, row, type Troupe } from './Troupe';

const BEATS = { count: 550, flash: 650, print: 2300, hop: 90, fade: 150 };
const ROWS = { standing: 89, seated: 108, only: 104, mostInOne: 3, spacing: 23 };
const CAMERA = { x: 52, foot: 117, bulb: 30 };
/** The sitters keep to the left of this, to give the camera room. */
const LAST_PLACE = { besideCamera: 26, behindCamera: 30 };
/** How far the print extends past the outermost sitter, and at most from the middle. */
const PRINT = { margin: 21, reach: 58 };
/** From the middle of a back row of three or four, best first. */
const FRONT_PLACES: Record<number, number[]> = { 3: [-12, 12, -34, 29], 4: [-21, 23, 1, -40] };
const JUMP = 7;

interface Shot {
  standing: Pose[];
  seated: Pose[];
  pets: Pose;
  isJump: boolean;
}

/** One for the album, and one with everybody in the air. */
const SHOTS: Shot[] = [
  {
    standing: ['flourish', 'thumbsUp', 'smile', 'flex'],
    seated: ['sitLaugh', 'sitPeace'],
    pets: 'sit',
    isJump: false,
  },
  { standing: ['starJump', 'surge'], seated: ['sitPeace', 'sitLaugh'], pets: 'beg', isJump: true },
];

const statureOf = ({ role }: Performer): number =>
  role.species === 'human' ? BUILDS[role.age ?? 'grown'].legs : 0;

interface Sitting {
  standing: Performer[];
  seated: Performer[];
  /** Of the print. */
  width: number;
}

/** The tall stand, the small sit in front of them, and pets take the ends. */
function arrange(troupe: Troupe): Sitting {
  const { people, pets, middle } = troupe;
  const { mostInOne, spacing } = ROWS;
  troupe.fanOut();
  // Among equals those nearest the middle sit, since they have the least way to go.
  const aside = (person: Performer): number => Math.abs(person.x - middle);
  const byHeight = [...people].sort((a, b) => statureOf(b) - statureOf(a) || aside(b) - aside(a));
  const atBack = people.length > 5 ? 4 : mostInOne;
  const [tall, small] = [byHeight.slice(0, atBack), byHeight.slice(atBack)];
  const hasTwoRows = people.length + pets.length > 4 || small.length > 0;
  const across = hasTwoRows ? tall.length : tall.length + pets.length;
  const centre = Math.min(
    0,
    Math.round(
      LAST_PLACE[hasTwoRows ? 'behindCamera' : 'besideCamera'] - ((across - 1) * spacing) / 2,
    ),
  );
  const places = row(across, spacing, hasTwoRows ? ROWS.standing : ROWS.only, centre);

  if (hasTwoRows) {
    for (const one of people) one.go(one.x, small.includes(one) ? ROWS.seated : ROWS.standing);
    const partedAt = troupe.time;
    for (const one of small) one.until(partedAt);
  }
  // The front row sits between those who stand, and pets take what places are left.
  const front = hasTwoRows
    ? FRONT_PLACES[tall.length]!.map((x): Mark => [centre + x, ROWS.seated])
    : places;
  const standing = troupe.send(
    tall,
    hasTwoRows ? places : front.splice((pets.length + 1) >> 1, tall.length),
  );
  const seated = troupe.send(small, front.splice(0, small.length));
  // They keep to their own lane, in front of everyone, until the last step.
  troupe.send(
    pets,
    front.map(([x]): Mark => [x, LANES.front - 1]),
  );
  const placedAt = lastToFinish(people);
  for (const pet of pets) pet.until(placedAt).go(pet.x, ROWS.seated);
  for (const performer of troupe.everyone) performer.face('right');
  const reach = Math.max(...troupe.everyone.map(({ x }) => Math.abs(x - middle)));
  return { standing, seated, width: 2 * Math.min(reach + PRINT.margin, PRINT.reach) };
}

/** Counts down, flashes and shows the print. Returns when the print appears. */
function shoot(
  troupe: Troupe,
  { standing, seated, width }: Sitting,
  shot: Shot,
  start: number,
): number {
  const { middle, pets } = troupe;
  const flashAt = start + COUNTDOWN.length * BEATS.count;
  const printAt = flashAt + BEATS.flash;
  const end = printAt + BEATS.print;

  standing.forEach((person, rank) => {
    const pose = shot.standing[rank % shot.standing.length]!;
    if (!shot.isJump) {
      person.until(flashAt - BEATS.count, rank % 2 ? 'smile' : 'clap');
      person.until(end, pose);
      return;
    }
    // Behind a seated row they barely leave the ground, or they would seem to stand on it.
    const height = seated.length > 0 ? 4 : JUMP - 2 * (rank % 2);
    person.until(flashAt - 2 * BEATS.count, 'clap').until(flashAt - BEATS.hop, 'squat');
    person.perch(flashAt, pose, height >> 1).perch(end, pose, height);
    person.perch(end + BEATS.hop, pose, height >> 1);
  });
  seated.forEach((person, rank) =>
    person
      .until(flashAt - 2 * BEATS.count, 'sit')
      .until(end, shot.seated[rank % shot.seated.length]),
  );
  for (const pet of pets) pet.until(flashAt - BEATS.count).until(end, shot.pets);

  const [cameraX, bulbY] = [middle + CAMERA.x, CAMERA.foot - CAMERA.bulb];
  const stay = (x: number, y: number): Key[] => [{ at: start, x, y }];
  COUNTDOWN.forEach((digit, index) => {
    const at = start + index * BEATS.count;
    troupe.flash(digit, [at, at + BEATS.count], cameraX + 1, bulbY - 3);
  });
  troupe.flash(BULB_FLASH, [flashAt, printAt], cameraX - 1, bulbY + 11);
  troupe.move(FLASH_WASH, [flashAt, printAt], stay(middle, STAGE.height - 1), DEPTH.screen);
  troupe.move(
    FLASH_RAYS,
    [flashAt, printAt],
    stay(cameraX - RAYS_OFFSET, STAGE.height - 1),
    DEPTH.screen,
  );
  const { above, around, border } = snapshot(width, shot.isJump ? -1 : 1);
  const onPrint = stay(middle, STAGE.height - 1);
  troupe.move(FILM_TINT, [printAt, end], onPrint, DEPTH.veil, BEATS.fade);
  for (const art of [above, around, border])
    troupe.move(art, [printAt, end], onPrint, DEPTH.air, BEATS.fade);
  return printAt;
}

export function groupPhoto(troupe: Troupe): number {
  let liveFrom = troupe.time;
  const sitting = arrange(troupe);
  // Two rows take a while to form, so the timer is already running as the last of them settle.
  const headStart = sitting.seated.length > 0 ? BEATS.count + BEATS.fade : 0;
  const [firstPrintAt] = SHOTS.map((shot, taken) => {
    const printAt = shoot(troupe, sitting, shot, troupe.time - (taken ? 0 : headStart));
    // Neither the camera nor the haze is in the picture.
    const live = [liveFrom, printAt + BEATS.fade] as const;
    const keys = [{ at: liveFrom, x: troupe.middle + CAMERA.x, y: CAMERA.foot }];
    troupe.move(TRIPOD, live, keys, DEPTH.backdrop, BEATS.fade);
    haze(troupe, live);
    liveFrom = troupe.time - BEATS.fade;
    return printAt;
  });
  return firstPrintAt! + 2 * BEATS.fade;
}
