import type { Mark } from '../chapter/formations';
import { paceOf, type Performer } from '../chapter/Performer';
import { STARTLE } from '../props/effects';
import { DUST, TOUCH_STAR } from '../props/gameSigns';
import { mirroredProp } from '../props/propArt';
import { hang } from './leaps';
import { haze } from './sidelines';
import type { Troupe } from './Troupe';
import { isInWings, openWith, reunite, runOff, standBy, wingOf, type Side } from './wings';

/** The touches in each pair's turn. They get fewer, so that the game quickens. */
const HEATS = [3, 2, 1];
const LANE = 110;
/** From the middle: where the runner is caught, dares the chaser, and where the first chaser starts. */
const MARKS = { caught: 37, dare: 6, firstChaser: 18 };
/** A pet keeps to the chaser's heels, pulls up behind the touch, and backs away from the next chase. */
const PET = { lane: 113, heels: 20, clear: 40 };
/** Between the two at the touch. */
const TOUCH = 27;
const BEAT = { openMs: 1250, dareMs: 200, touchMs: 950, tapMs: 50, cueMs: 200 };
const HOP = 7;
const FINGERTIPS: Mark = [16, -10];
const OVERHEAD: Mark = [10, -36];

type Pair = [Performer, Performer];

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
  return touchAt;
}

/** Brings a pet up behind a chase towards `way`, from the wings unless it is on the stage. */
function tagAlong(troupe: Troupe, pet: Performer, way: Side, touchAt: number): void {
  const x = troupe.middle - way * PET.heels;
  const setOutAt = (fromX: number): number => touchAt - Math.abs(x - fromX) / paceOf('chase');
  if (isInWings(troupe, pet)) standBy(troupe, pet, -way, setOutAt(wingOf(troupe, -way)), PET.lane);
  else pet.until(setOutAt(pet.x), 'playBow');
  pet.go(x, PET.lane, 'chase').until(touchAt + BEAT.touchMs, 'rear');
}

/** Pairs take the stage in turn, and whoever is caught chases the other back across it. */
export function tag(troupe: Troupe): number {
  const { middle, people, pets, avatar } = troupe;
  const setUpAt = troupe.time;
  const opening = new Map<Performer, Mark>([
    [avatar, [MARKS.firstChaser, LANE]],
    [people[1]!, [-MARKS.firstChaser, LANE]],
  ]);
  if (pets[0]) opening.set(pets[0], [PET.clear + 6, PET.lane]);
  openWith(troupe, opening);
  people[1]!.until(setUpAt + BEAT.openMs, 'taunt');

  const touches: number[] = [];
  let way = -1;
  HEATS.forEach((legs, heat) => {
    const turns = heat === 0 ? [1, 0] : [2 * heat, 2 * heat + 1];
    let [runner, chaser] = turns.map((turn) => people[turn % people.length]) as Pair;
    const pet = pets[heat % pets.length];
    if (heat > 0) {
      const cueAt = touches.at(-1)! + BEAT.touchMs - BEAT.cueMs;
      for (const one of [runner, chaser]) standBy(troupe, one, -way, cueAt, LANE);
    }
    for (let leg = 1; leg <= legs; leg++) {
      const touchAt = chase(troupe, chaser, runner, way);
      touches.push(touchAt);
      if (pet && leg % 2) tagAlong(troupe, pet, way, touchAt);
      if (leg === legs) break;
      way = -way;
      [runner, chaser] = [chaser, runner];
      runner.go(middle + way * MARKS.dare, LANE, 'flee').faceTowards(chaser.x);
      runner.play('taunt', BEAT.dareMs);
      if (!pet || isInWings(troupe, pet)) continue;
      pet.go(middle + way * PET.clear, PET.lane, 'chase').faceTowards(middle);
      runOff(troupe, pet.until(runner.time, 'playBow'), way);
    }
    if (heat === HEATS.length - 1) return;
    for (const one of [runner, chaser]) runOff(troupe, one, way);
    if (pet && !isInWings(troupe, pet))
      runOff(troupe, pet.until(touches.at(-1)! + BEAT.touchMs), way);
  });
  reunite(troupe);
  haze(troupe, [setUpAt, troupe.time + 300]);
  return touches[0]! + BEAT.touchMs / 2;
}
