import type { Mark } from '../chapter/formations';
import { paceOf, type Performer } from '../chapter/Performer';
import { STARTLE } from '../props/effects';
import { DUST, TOUCH_STAR } from '../props/gameSigns';
import { mirroredProp } from '../props/propArt';
import { hang } from './leaps';
import { haze } from './sidelines';
import { leftToRight, type Troupe } from './Troupe';
import { openWith, reunite, runOff, standBy, type Side } from './wings';

const HEATS = 3;
const LANE = 107;
/** From the middle: where the runner is caught, dares the chaser, and where the first chaser starts. */
const MARKS = { caught: 36, dare: 10, firstChaser: 34 };
/** The pets dodge along the front, to the end that the chase has left. */
const PETS = { lane: 116, marks: [19, 44] };
/** Between the two at the touch. */
const TOUCH = 25;
const BEAT = { openMs: 1300, dareMs: 260, touchMs: 950, tapMs: 50, cueMs: 250 };
const HOP = 7;
const FINGERTIPS: Mark = [15, -10];
const OVERHEAD: Mark = [12, -36];

/** The runner has a head start towards `way`, and the chaser is faster. Returns when the hand lands. */
function chase(troupe: Troupe, chaser: Performer, runner: Performer, way: Side): number {
  const caughtX = troupe.middle + way * MARKS.caught;
  const [fromX, toX] = [chaser.x, caughtX - way * TOUCH];
  const [chaseMs, fleeMs] = [
    Math.abs(toX - fromX) / paceOf('chase'),
    Math.abs(caughtX - runner.x) / paceOf('flee'),
  ];
  const touchAt = Math.max(chaser.time + chaseMs, runner.time + fleeMs);
  runner.until(touchAt - fleeMs, 'taunt').go(caughtX, LANE, 'flee');
  hang(runner, 'tagged', BEAT.touchMs, HOP);
  chaser.faceTowards(caughtX).until(touchAt - chaseMs, 'onMarks');
  chaser.go(toX, LANE, 'chase').play('lunge', BEAT.touchMs);

  const keys = [
    { at: touchAt - chaseMs, x: fromX - way * 21, y: LANE },
    { at: touchAt, x: toX - way * 21 },
  ];
  const dust = way > 0 ? DUST : mirroredProp(DUST);
  troupe.move(dust, [touchAt - chaseMs + 100, touchAt + 200], keys, LANE - 1);
  const tap = [touchAt + BEAT.tapMs, chaser.time - BEAT.tapMs] as const;
  troupe.flash(TOUCH_STAR, tap, toX + way * FINGERTIPS[0], LANE + FINGERTIPS[1]);
  troupe.flash(STARTLE, tap, caughtX + way * OVERHEAD[0], LANE + OVERHEAD[1]);
  leftToRight(troupe.pets).forEach((pet, rank, pets) => {
    const x = troupe.middle - way * PETS.marks[way < 0 ? rank : pets.length - 1 - rank]!;
    pet.until(touchAt - Math.abs(x - pet.x) / paceOf('run'), 'playBow').go(x, PETS.lane, 'run');
    pet.faceTowards(caughtX).until(chaser.time - 300, rank ? 'playBow' : 'rear');
  });
  return touchAt;
}

/** Pairs take the stage in turn: a chase across it, and a chase back for revenge. */
export function tag(troupe: Troupe): number {
  const { middle, people, pets, avatar } = troupe;
  const setUpAt = troupe.time;
  const opening = new Map<Performer, Mark>([
    [avatar, [MARKS.firstChaser, LANE]],
    [people[1]!, [-MARKS.dare, LANE]],
  ]);
  leftToRight(pets).forEach((pet, rank) => opening.set(pet, [PETS.marks[rank]!, PETS.lane]));
  openWith(troupe, opening);
  people[1]!.until(setUpAt + BEAT.openMs, 'taunt');

  const touches: number[] = [];
  let freeAt = setUpAt;
  for (let heat = 0; heat < HEATS; heat++) {
    const side = heat % 2 ? -1 : 1;
    const turns = heat === 0 ? [1, 0] : [2 * heat, 2 * heat + 1];
    const [runner, chaser] = turns.map((turn) => people[turn % people.length]) as [
      Performer,
      Performer,
    ];
    if (heat > 0) for (const one of [runner, chaser]) standBy(troupe, one, side, freeAt, LANE);
    touches.push(chase(troupe, chaser, runner, -side));
    chaser.go(middle + side * MARKS.dare, LANE, 'flee').faceTowards(runner.x);
    chaser.play('taunt', BEAT.dareMs);
    chase(troupe, runner, chaser, side);
    freeAt = chaser.time - BEAT.cueMs;
    if (heat < HEATS - 1) for (const one of [runner, chaser]) runOff(troupe, one, side);
  }
  reunite(troupe);
  haze(troupe, [setUpAt, troupe.time + 300]);
  return touches[0]! + BEAT.touchMs / 2;
}
