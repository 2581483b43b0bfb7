import { isHuman } from '../chapter/company';
import { paceOf, type Performer } from '../chapter/Performer';
import { drawRole } from '../figures/drawRole';
import { CLEAR } from '../pixels/colour';
import { DUST, IT_BADGE, SPARK, TAG_SHOUT } from '../props/gameSigns';
import { mirroredProp } from '../props/propArt';
import type { Key } from '../render/timeline';
import { hang } from './leaps';
import { haze } from './sidelines';
import { DEPTH, leftToRight, type Troupe } from './Troupe';

const PLAY_MS = 9500;
const LANE = 112;
/** Between the two at the touch. */
const TOUCH = 24;
const HEAD_START_MS = 180;
const TOUCH_MS = 500;
const SHOUT_RISE = 35;

/** A place at the right side, and how far its holder dares to leave it. The left is its mirror. */
type Refuge = readonly [x: number, y: number, dare: number];

/** For no people at a side, one and two: their places from the outside in, and a pet's. */
const SIDES: { reach: number; people: Refuge[]; pet: Refuge }[] = [
  { reach: 27, people: [], pet: [51, 114, 26] },
  { reach: 27, people: [[50, 106, 27]], pet: [50, 116, 20] },
  {
    reach: 22,
    people: [
      [53, 108, 5],
      [38, 97, 13],
    ],
    pet: [45, 116, 19],
  },
];
/** How far the chase goes towards a side with nobody at it. */
const OPEN_REACH = 46;

interface Side {
  way: number;
  reach: number;
  members: { one: Performer; refuge: Refuge }[];
}

function sideOf(way: number, people: readonly Performer[], pet?: Performer): Side {
  const places = SIDES[people.length]!;
  const members = people.map((one, rank) => ({ one, refuge: places.people[rank]! }));
  if (pet) members.push({ one: pet, refuge: places.pet });
  return { way, reach: members.length > 0 ? places.reach : OPEN_REACH, members };
}

function heightOf({ role }: Performer): number {
  const { height, cells, width } = drawRole(role, 'chase', 0);
  return height - Math.floor(cells.findIndex((colour) => colour !== CLEAR) / width);
}

/** Those at one side run from a chase that comes their way, and go after it when it turns. */
function keepAway({ way: side, members }: Side, way: number, end: number): void {
  const isChased = side === way;
  members.forEach(({ one, refuge: [, , dare] }, rank) => {
    const isPerson = isHuman(one.role);
    if (!isChased) one.play(isPerson ? 'giggle' : 'pounce', HEAD_START_MS);
    const pace = isPerson && dare < TOUCH ? 'scatter' : isChased ? 'flee' : 'run';
    one.go(one.x + way * dare, one.y, pace).faceTowards(one.x - side);
    const pose = isChased ? 'giggle' : rank ? 'hooray' : 'taunt';
    one.until(end, isPerson ? pose : 'beg');
  });
}

/** Two chase each other to and fro, and the rest keep out of reach on either side. */
export function tag(troupe: Troupe): number {
  const { middle } = troupe;
  const setUpAt = troupe.time;
  const people = leftToRight(troupe.people);
  const pets = leftToRight(troupe.pets).reverse();
  const first = Math.min(2, people.length - 2);
  const left = sideOf(-1, people.slice(0, first), pets[1]);
  const right = sideOf(1, people.slice(first + 2).reverse(), pets[0]);
  const run = left.reach + right.reach - TOUCH;
  let [runner, chaser] = people.slice(first) as [Performer, Performer];

  // They open as if a chase to the right had just ended.
  chaser.go(middle + right.reach, LANE);
  runner.go(chaser.x - TOUCH, LANE);
  for (const { way, members } of [left, right]) {
    for (const { one, refuge } of members) {
      const [x, y, dare] = refuge;
      one.go(middle + way * x + (way < 0 ? dare : 0), y).faceTowards(middle);
    }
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
    hang(runner, 'startle', TOUCH_MS, 2);
    chaser.faceTowards(runner.x).play('lunge', HEAD_START_MS);
    chaser.go(fromX + way * run, LANE, 'chase').play('lunge', TOUCH_MS);
    for (const side of [left, right]) keepAway(side, way, chaser.time);
    const end = troupe.ready();

    const follow = (ahead: number, y: number): Key[] => [
      { at: setOutAt, x: fromX + way * ahead, y },
      { at: caughtAt, x: chaser.x + way * ahead },
    ];
    troupe.move(IT_BADGE, [from, caughtAt], follow(2, LANE - heightOf(chaser) - 1));
    const dust = way > 0 ? DUST : mirroredProp(DUST);
    troupe.move(dust, [setOutAt + 100, caughtAt], follow(-18, LANE), DEPTH.backdrop);
    troupe.flash(SPARK, [caughtAt, end], runner.x - way * 6, LANE - 6);
    troupe.flash(TAG_SHOUT, [caughtAt, end], chaser.x + way * 8, LANE - SHOUT_RISE);
    touches.push(caughtAt);
    [chaser, runner] = [runner, chaser];
  }
  haze(troupe, [setUpAt, troupe.time + 300]);
  return touches[0]! + TOUCH_MS / 2;
}
