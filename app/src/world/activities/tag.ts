import { isBaby, isHuman } from '../chapter/company';
import { LANES, type Mark } from '../chapter/formations';
import { paceOf, type Performer } from '../chapter/Performer';
import { DUST, TWINKLE } from '../props/gameSigns';
import { mirroredProp } from '../props/propArt';
import { hang } from './leaps';
import { haze, toBackRow } from './sidelines';
import { leftToRight, row, type Troupe } from './Troupe';

const PLAY_MS = 10_000;
const LANE = 114;
/** Between the two at the touch. */
const TOUCH = 23;
const BEAT = { touchMs: 480, tapMs: 100 };
/** How far the chase goes towards a side with nobody at it, and towards one with somebody. */
const REACH = { open: 44, taken: 22 };
/** It moves `aside` from a corner that is taken, if the other is free. */
const BACK_ROW = { span: 72, spacing: 24, dash: 44, aside: 10 };
/** Where those who are too small to be seen behind the chase keep out of its way. */
const CORNERS: Mark[] = [
  [-53, 100],
  [53, 100],
  [50, 116],
];
/** The small wait until this long before the game to step into corners, which people pass first. */
const CORNER_STEP_MS = 700;
const FINGERTIPS: Mark = [18, -7];
const PET_LANE: Mark = [-48, 115];

/** Where the back row opens, and how far it runs at each turn of the chase. */
function backRowFor(
  people: number,
  corners: number,
  hasPet: boolean,
): { marks: Mark[]; dash: number } {
  const { span, spacing, aside } = BACK_ROW;
  // The chase stops short of a pet's end, so one person there is never behind it.
  if (people === 1 && corners === 0 && hasPet) return { marks: [[-REACH.open, 0]], dash: 0 };
  const dash = Math.min(BACK_ROW.dash, span - spacing * (people - 1));
  return { marks: row(people, spacing, 0, (corners === 1 ? aside : 0) - dash / 2), dash };
}

/** The back row doubles back past the chase, and makes faces from the safe end. */
function dodge(
  others: readonly Performer[],
  way: number,
  dash: number,
  [touchAt, touchX]: [number, number],
): void {
  others.forEach((one, rank) => {
    one.go(one.x - way * dash, one.y, 'flee');
    one.faceTowards(touchX).until(touchAt, rank % 2 ? 'pointUp' : 'taunt');
    one.until(
      touchAt + BEAT.touchMs,
      (['taunt', 'hooray', 'giggle'] as const)[(rank + Number(way > 0)) % 3],
    );
  });
}

/** The runner has a head start, and the chaser is faster. Returns when the hand lands. */
function chase(troupe: Troupe, chaser: Performer, runner: Performer, run: number): number {
  const way = Math.sign(runner.x - chaser.x);
  const { y } = runner;
  const touchAt = runner.go(runner.x + way * run, y, 'flee').time;
  hang(runner, 'tagged', BEAT.touchMs, 2);
  const [fromX, setOutAt] = [chaser.x, touchAt - run / paceOf('chase')];
  chaser.faceTowards(runner.x).until(setOutAt, 'onMarks');
  chaser.go(fromX + way * run, y, 'chase').play('lunge', BEAT.touchMs);

  const keys = [
    { at: setOutAt, x: fromX - way * 21, y },
    { at: touchAt, x: chaser.x - way * 21 },
  ];
  const dust = way > 0 ? DUST : mirroredProp(DUST);
  troupe.move(dust, [setOutAt + 100, touchAt + 200], keys, y - 1);
  const tap = [touchAt + BEAT.tapMs, chaser.time] as const;
  troupe.flash(TWINKLE, tap, chaser.x + way * FINGERTIPS[0], y + FINGERTIPS[1]);
  return touchAt;
}

/** The avatar and a friend chase each other to and fro along the front, with a pet at their heels. */
export function tag(troupe: Troupe): number {
  const { middle, people } = troupe;
  const setUpAt = troupe.time;
  let [chaser, runner] = people as [Performer, Performer];
  const [follower, ...otherPets] = leftToRight(troupe.pets).reverse();
  const rest = people.slice(2);
  const small = [...otherPets, ...rest.filter(({ role }) => isBaby(role))].slice(0, CORNERS.length);
  const others = rest.filter((one) => !small.includes(one));
  const [left, right] = [follower ?? small[0], small[1]].map(
    (one) => REACH[one ? 'taken' : 'open'],
  ) as [number, number];
  const run = left + right - TOUCH;

  const { marks, dash } = backRowFor(others.length, small.length, !!follower);

  // They open as if a chase to the right had just ended.
  troupe.fileOut();
  chaser.go(middle + right, LANE).face('left');
  runner.go(chaser.x - TOUCH, LANE);
  leftToRight(others).forEach((one, rank) =>
    toBackRow(one)
      .go(middle + marks[rank]![0])
      .faceTowards(middle),
  );
  follower?.go(middle + PET_LANE[0] + run, PET_LANE[1]).face('right');
  const start = troupe.time;
  small.forEach((one, rank) => {
    const [x, y] = CORNERS[rank]!;
    one.goByLane(middle + x, LANES.front + 2).until(start - CORNER_STEP_MS);
    one.go(one.x, y).faceTowards(middle);
  });
  for (const one of people) one.until(start, one === chaser ? 'onMarks' : 'taunt');
  follower?.until(start);

  const touches: number[] = [];
  for (let way = -1; troupe.time < start + PLAY_MS; way = -way) {
    const touchAt = chase(troupe, chaser, runner, run);
    dodge(others, way, dash, [touchAt, runner.x]);
    if (way > 0) follower?.until(touchAt - run / paceOf('run') + 350, 'playBow');
    follower?.go(follower.x + way * run, follower.y, 'run').face('right');
    follower?.until(chaser.time, 'playBow');
    for (const one of small) {
      const [watching, glad] = isHuman(one.role)
        ? (['clap', 'hooray'] as const)
        : (['playBow', 'rear'] as const);
      one.until(touchAt, watching).until(chaser.time, glad);
    }
    touches.push(touchAt);
    [chaser, runner] = [runner, chaser];
  }
  haze(troupe, [setUpAt, troupe.time + 300]);
  return touches[0]! - BEAT.tapMs;
}
