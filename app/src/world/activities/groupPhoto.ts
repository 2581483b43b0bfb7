import { LANES, type Mark } from '../chapter/formations';
import { lastToFinish, type Performer } from '../chapter/Performer';
import type { Pose } from '../chapter/plan';
import { BUILDS } from '../figures/builds';
import { STAGE } from '../places/place';
import { BULB_FLASH, COUNTDOWN, FLASH_HALOS, GLARE, snapshot, TRIPOD } from '../props/photo';
import type { Key } from '../render/timeline';
import { DEPTH, row, type Troupe } from './Troupe';

const BEATS = { count: 550, flash: 650, print: 2300, hop: 90, fade: 150 };
const ROWS = { standing: 95, seated: 107, only: 104, mostInOne: 3, spacing: 21 };
const CAMERA = { x: 50, foot: 114, bulb: 30 };
/** For one, two and three side by side, and then for more. */
const PRINT_WIDTHS = [66, 74, 94];
const WIDEST_PRINT = 110;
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
    seated: ['sitPeace', 'sitWhoop'],
    pets: 'sit',
    isJump: false,
  },
  { standing: ['starJump', 'skip'], seated: ['sitWhoop', 'sitPeace'], pets: 'beg', isJump: true },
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
  const atBack = Math.min(4, Math.ceil((people.length + pets.length + 1) / 2), people.length - 1);
  const tall = byHeight.slice(0, people.length > mostInOne ? Math.max(3, atBack) : mostInOne);
  const small = byHeight.slice(tall.length);
  const hasTwoRows = small.length > 0;
  const inFront = small.length + pets.length;
  const across = hasTwoRows ? Math.max(tall.length, inFront) : tall.length + pets.length;
  // Rows of one parity are set off by half a place, so that each head shows between two.
  const stagger = hasTwoRows && (tall.length - inFront) % 2 === 0 ? spacing >> 1 : 0;
  const centre = across > 3 ? (stagger ? -1 : -5) : 0;

  if (hasTwoRows) {
    for (const one of people) one.go(one.x, small.includes(one) ? ROWS.seated : ROWS.standing);
    const partedAt = troupe.time;
    for (const one of small) one.until(partedAt);
  }
  const front = hasTwoRows
    ? row(inFront, spacing, ROWS.seated, centre - stagger)
    : row(across, across > 4 ? 18 : spacing + 1, ROWS.only, centre);
  const firstSeat = (pets.length + 1) >> 1;
  const standing = troupe.send(
    tall,
    hasTwoRows
      ? row(tall.length, spacing, ROWS.standing, centre)
      : front.splice(firstSeat, tall.length),
  );
  const seated = troupe.send(small, front.splice(firstSeat, small.length));
  // They keep to their own lane, in front of everyone, until the last step.
  troupe.send(
    pets,
    front.map(([x]): Mark => [x, LANES.front - 1]),
  );
  const placedAt = lastToFinish(people);
  for (const pet of pets) pet.until(placedAt).go(pet.x, ROWS.seated);
  for (const performer of troupe.everyone) performer.face('right');
  return { standing, seated, width: PRINT_WIDTHS[across - 1] ?? WIDEST_PRINT };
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
      person.until(flashAt - BEATS.count, rank % 2 ? 'smile' : 'wave');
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
  troupe.move(
    TRIPOD,
    [start - BEATS.fade, printAt + BEATS.fade],
    stay(cameraX, CAMERA.foot),
    CAMERA.foot,
    BEATS.fade,
  );
  COUNTDOWN.forEach((digit, index) => {
    const at = start + index * BEATS.count;
    troupe.flash(digit, [at, at + BEATS.count], cameraX + 1, bulbY - 3);
  });
  troupe.flash(BULB_FLASH, [flashAt, printAt], cameraX - 1, bulbY + 11);
  troupe.move(GLARE, [flashAt, printAt], stay(middle, STAGE.height - 1), DEPTH.veil);
  for (const halo of FLASH_HALOS)
    troupe.move(halo, [flashAt, printAt], stay(cameraX - 1, bulbY + 28), DEPTH.screen);
  const { above, around, border } = snapshot(width);
  for (const art of [above, around, border])
    troupe.move(art, [printAt, end], stay(middle, STAGE.height - 1), DEPTH.air, BEATS.fade);
  return printAt;
}

export function groupPhoto(troupe: Troupe): number {
  const sitting = arrange(troupe);
  // Two rows take a while to form, so the timer is already running as the last of them settle.
  const headStart = sitting.seated.length > 0 ? BEATS.count + BEATS.fade : 0;
  const [firstPrintAt] = SHOTS.map((shot, taken) =>
    shoot(troupe, sitting, shot, troupe.time - (taken ? 0 : headStart)),
  );
  return firstPrintAt! + 2 * BEATS.fade;
}
