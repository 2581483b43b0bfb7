import { isHuman } from '../chapter/company';
import { paceOf, type Performer } from '../chapter/Performer';
import { DUST, IT_BADGE, SPARK, TAG_SHOUT } from '../props/gameSigns';
import { mirroredProp } from '../props/propArt';
import type { Key } from '../render/timeline';
import { hang } from './leaps';
import { haze } from './sidelines';
import { DEPTH, leftToRight, type Troupe } from './Troupe';

const PLAY_MS = 9500;
const LANE = 114;
/** Between the two at the touch. */
const TOUCH = 25;
const HEAD_START_MS = 180;
const TOUCH_MS = 500;
const BADGE_RISE = 36;
/** At the right side. The left is its mirror. */
const REFUGE = { x: 51, person: 104, pet: 114 };
/** How far the chase goes towards a side with nobody at it, and towards one with someone. */
const REACH = { open: 46, taken: 29 };
/** How far those at a side dare to come out in a crowd. */
const DARE = 5;
/** Dodgers cross behind the chase, to wait between these columns on the side that it has left. */
const DODGE = { y: 97, inner: 13, outer: 32 };

interface Side {
  way: number;
  members: Performer[];
}

const reachOf = ({ members }: Side): number => (members.length > 0 ? REACH.taken : REACH.open);

/** Those at one side run from a chase that comes their way, and go after it when it turns. */
function keepAway({ way: side, members }: Side, distance: number, end: number): void {
  const isChased = side === Math.sign(distance);
  for (const one of members) {
    const isPerson = isHuman(one.role);
    if (!isChased) one.play(isPerson ? 'giggle' : 'pounce', HEAD_START_MS);
    one.go(one.x + distance, one.y, isChased ? 'flee' : 'run').faceTowards(one.x - side);
    one.until(end, isPerson ? (isChased ? 'giggle' : 'taunt') : 'beg');
  }
}

/** Where dodgers wait, from left to right, on the side `way`. */
const dodgeColumns = (count: number, way: number): number[] =>
  (count > 1 ? [DODGE.inner, DODGE.outer] : [DODGE.inner + 9])
    .map((x) => way * x)
    .sort((a, b) => a - b);

/** Two chase each other to and fro, and the rest keep out of reach. */
export function tag(troupe: Troupe): number {
  const { middle } = troupe;
  const setUpAt = troupe.time;
  const people = leftToRight(troupe.people);
  const pets = leftToRight(troupe.pets).reverse();
  const first = Math.min(3, people.length - 2);
  const dodgers = people.slice(1, Math.max(1, first));
  const left: Side = { way: -1, members: [...people.slice(0, first && 1), ...pets.slice(1)] };
  const right: Side = { way: 1, members: [...people.slice(first + 2), ...pets.slice(0, 1)] };
  const run = reachOf(left) + reachOf(right) - TOUCH;
  const sway = dodgers.length > 0 ? DARE : run;
  let [runner, chaser] = people.slice(first) as [Performer, Performer];

  // They open as if a chase to the right had just ended.
  chaser.go(middle + reachOf(right), LANE);
  runner.go(chaser.x - TOUCH, LANE);
  dodgers.forEach((one, rank) => one.go(middle + dodgeColumns(dodgers.length, -1)[rank]!, DODGE.y));
  for (const { way, members } of [left, right]) {
    const x = middle + way * REFUGE.x + (way < 0 ? sway : 0);
    for (const one of members)
      one.go(x, isHuman(one.role) ? REFUGE.person : REFUGE.pet).faceTowards(middle);
  }
  const start = troupe.time;
  chaser.face('left').until(start, 'pointUp');
  for (const one of people) one.until(start, 'taunt');
  troupe.ready();

  const touches: number[] = [];
  for (let way = -1; troupe.time < start + PLAY_MS; way = -way) {
    const from = troupe.time;
    const [fromX, setOutAt] = [chaser.x, from + HEAD_START_MS];
    const caughtAt = setOutAt + run / paceOf('chase');
    runner.go(runner.x + way * run, LANE, 'flee').until(caughtAt, 'startle');
    hang(runner, 'startle', TOUCH_MS, 3);
    chaser.faceTowards(runner.x).play('windUp', HEAD_START_MS);
    chaser.go(fromX + way * run, LANE, 'chase').play('lunge', TOUCH_MS);
    for (const side of [left, right]) keepAway(side, way * sway, chaser.time);
    dodgers.forEach((one, rank) => {
      one.go(middle + dodgeColumns(dodgers.length, -way)[rank]!, DODGE.y, 'flee');
      one.faceTowards(runner.x).until(chaser.time, rank ? 'hooray' : 'taunt');
    });
    const end = troupe.ready();

    const follow = (ahead: number, y: number): Key[] => [
      { at: setOutAt, x: fromX + way * ahead, y },
      { at: caughtAt, x: chaser.x + way * ahead },
    ];
    troupe.move(IT_BADGE, [from, caughtAt], follow(1, LANE - BADGE_RISE));
    const dust = way > 0 ? DUST : mirroredProp(DUST);
    troupe.move(dust, [setOutAt + 100, caughtAt], follow(-18, LANE), DEPTH.backdrop);
    troupe.flash(SPARK, [caughtAt, end], runner.x - way * 7, LANE - 7);
    troupe.flash(TAG_SHOUT, [caughtAt, end], chaser.x + way * 8, LANE - BADGE_RISE + 1);
    touches.push(caughtAt);
    [chaser, runner] = [runner, chaser];
  }
  haze(troupe, [setUpAt, troupe.time + 300]);
  return touches[0]! + TOUCH_MS / 2;
}
