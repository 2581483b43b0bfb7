import type { Mark } from '../chapter/formations';
import { paceOf, type Performer } from '../chapter/Performer';
import { DUST, IT_BADGE, SPARK, TAG_SHOUT } from '../props/gameSigns';
import { mirroredProp } from '../props/propArt';
import type { Key } from '../render/timeline';
import { hang } from './leaps';
import { haze } from './sidelines';
import { DEPTH, type Troupe } from './Troupe';

const PLAY_MS = 9500;
const LANE = 114;
/** Between the two at the touch. */
const TOUCH = 22;
const HEAD_START_MS = 220;
const TOUCH_MS = 520;
const BADGE_RISE = 36;
/** Where the others take refuge on the right, for one and for two. The left is its mirror. */
const REFUGES: Mark[][] = [
  [],
  [[51, 108]],
  [
    [36, 98],
    [52, 104],
  ],
];
const PET_REFUGE: Mark = [50, 116];
/** How far the chase goes towards a side with nobody at it, and towards one with someone. */
const REACH = { open: 46, taken: 27 };
/** How far those in a crowded refuge dare to come out. */
const DARE = 9;

interface Side {
  way: number;
  people: Performer[];
  pets: Performer[];
}

const reachOf = ({ people, pets }: Side): number =>
  people.length + pets.length > 0 ? REACH.taken : REACH.open;

/** How far those at a side move with a chase of `run`. */
const swayOf = ({ people }: Side, run: number): number => (people.length > 1 ? DARE : run);

function takeRefuge(troupe: Troupe, { way, people, pets }: Side, outBy: number): void {
  const onThisSide = ([x, y]: Mark): Mark => [way * (x - outBy), y];
  troupe.send(people, REFUGES[people.length]!.map(onThisSide));
  troupe.send(pets, [onThisSide(PET_REFUGE)]);
}

/** Those at one side run from a chase that comes their way, and go after it when it turns. */
function keepAway(side: Side, way: number, run: number, caughtAt: number): void {
  const isChased = side.way === way;
  const isCrowded = side.people.length > 1;
  const distance = way * swayOf(side, run);
  side.people.forEach((one, rank) => {
    if (isChased) {
      if (isCrowded) one.play('taunt', 200 + 150 * rank);
      one.go(one.x + distance, one.y, isCrowded ? 'scatter' : 'flee');
      one.faceTowards(one.x - way).until(caughtAt + TOUCH_MS, rank ? 'pointUp' : 'giggle');
    } else {
      one.until(one.time + HEAD_START_MS, 'giggle');
      one.go(one.x + distance, one.y, isCrowded ? 'stride' : 'run');
      one.until(caughtAt + TOUCH_MS, rank ? 'hooray' : 'taunt');
    }
  });
  for (const pet of side.pets) {
    if (!isChased) pet.play('pounce', HEAD_START_MS);
    pet.go(pet.x + distance, pet.y, 'run');
    if (isChased) pet.faceTowards(pet.x - way);
    pet.until(caughtAt + TOUCH_MS, 'beg');
  }
}

/** Two chase each other to and fro, and the rest keep out of reach on either side. */
export function tag(troupe: Troupe): number {
  const { middle } = troupe;
  const setUpAt = troupe.time;
  const people = [...troupe.people].sort((a, b) => a.x - b.x);
  const pets = [...troupe.pets].sort((a, b) => b.x - a.x);
  const first = Math.min(2, people.length - 2);
  const left: Side = { way: -1, people: people.slice(0, first), pets: pets.slice(1) };
  const right: Side = { way: 1, people: people.slice(first + 2), pets: pets.slice(0, 1) };
  const run = reachOf(left) + reachOf(right) - TOUCH;
  let [runner, chaser] = people.slice(first) as [Performer, Performer];

  // They open as if a chase to the right had just ended.
  chaser.go(middle + reachOf(right), LANE);
  runner.go(chaser.x - TOUCH, LANE);
  takeRefuge(troupe, right, 0);
  takeRefuge(troupe, left, swayOf(left, run));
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
    for (const side of [left, right]) keepAway(side, way, run, caughtAt);
    const end = troupe.ready();

    const follow = (ahead: number, y: number): Key[] => [
      { at: setOutAt, x: fromX + way * ahead, y },
      { at: caughtAt, x: chaser.x + way * ahead },
    ];
    troupe.move(IT_BADGE, [from, caughtAt], follow(1, LANE - BADGE_RISE));
    const dust = way > 0 ? DUST : mirroredProp(DUST);
    troupe.move(dust, [setOutAt + 100, caughtAt], follow(-18, LANE), DEPTH.backdrop);
    troupe.flash(SPARK, [caughtAt, end], runner.x - way * 5, LANE - 6);
    troupe.flash(TAG_SHOUT, [caughtAt, end], chaser.x + way * 8, LANE - BADGE_RISE + 1);
    touches.push(caughtAt);
    [chaser, runner] = [runner, chaser];
  }
  haze(troupe, [setUpAt, troupe.time + 300]);
  return touches[0]! + TOUCH_MS / 2;
}
