import { LANES, type Mark } from '../chapter/formations';
import { paceOf, type Performer } from '../chapter/Performer';
import { BURST, DUST } from '../props/effects';
import { row, type Troupe } from './Troupe';

/** Two figures this far apart meet palm to palm. */
const REACH = 26;
const PAIR_SPACING = 42;
const FIVE = { ms: 1000, slapMs: 500, height: 13, times: 3, restMs: 500, echoMs: 120 };

export function highFives(troupe: Troupe): number {
  const { people } = troupe;
  const centres = row(Math.ceil(people.length / 2), PAIR_SPACING, LANES.back + 2);
  const marks = centres.flatMap(([x, y]): Mark[] => [
    [x - REACH / 2, y],
    [x + REACH / 2, y],
  ]);
  const inRow = troupe.send(people, marks);
  inRow.forEach((person, index) =>
    person.face(index % 2 || index === inRow.length - 1 ? 'left' : 'right'),
  );
  troupe.seatPets(centres.length === 1 ? [38, -38] : centres.length === 2 ? [0, 54] : [21, -21]);
  const start = troupe.ready();
  const end = start + FIVE.times * (FIVE.ms + FIVE.restMs);

  for (let pair = 0; 2 * pair + 1 < inRow.length; pair++) {
    const partners = inRow.slice(2 * pair, 2 * pair + 2);
    for (let time = 0; time < FIVE.times; time++) {
      const from = start + time * (FIVE.ms + FIVE.restMs) + pair * FIVE.echoMs;
      for (const partner of partners) partner.until(from).play('highFive', FIVE.ms);
      const { x, y } = partners[0]!;
      troupe.flash(
        BURST,
        [from + FIVE.slapMs, from + FIVE.slapMs + 400],
        x + REACH / 2,
        y - FIVE.height - 5,
      );
    }
  }
  if (inRow.length % 2) inRow.at(-1)!.until(end, 'clap');
  for (const person of people) person.until(end);
  return start + FIVE.slapMs + 245;
}

const TAG = { rounds: 3, edge: 52, touch: 24, caughtAt: 30 };

/** One runs, the other follows with an arm out and gains on them, and then they change over. */
export function tag(troupe: Troupe): number {
  const { people, pets, middle } = troupe;
  let [chaser, runner] = people as [Performer, Performer];
  const onlookers = people.slice(2);
  const lead = TAG.touch + 12;
  chaser.go(middle - TAG.edge, LANES.front).face('right');
  runner.go(chaser.x + lead, LANES.front).face('left');
  const sideline = row(
    onlookers.length + pets.length,
    20,
    LANES.far - 1,
    onlookers.length > 2 ? 0 : -22,
  );
  troupe.send(pets, sideline.splice(0, pets.length));
  troupe.send(onlookers, sideline);
  const start = troupe.ready();
  const catches: number[] = [];

  for (let round = 0; round < TAG.rounds; round++) {
    const direction = round % 2 ? -1 : 1;
    const from = Math.max(chaser.time, runner.time);
    const touchX = middle + direction * TAG.caughtAt;
    chaser.until(from).go(touchX - direction * TAG.touch, chaser.y, 'chase');
    const caughtAt = chaser.time;
    // The runner is slow off the mark, by just enough to be caught in full stride.
    runner.until(caughtAt - Math.abs(touchX - runner.x) / paceOf('run'));
    runner.go(middle + direction * TAG.edge, runner.y, 'run').faceTowards(middle);
    runner.leap('jump', 600, 4);
    troupe.flash(BURST, [caughtAt, caughtAt + 400], touchX - direction * 5, chaser.y + 3);
    troupe.flash(
      DUST,
      [caughtAt - 300, caughtAt + 200],
      touchX - direction * (TAG.touch + 20),
      chaser.y,
    );
    chaser.go(middle + direction * (TAG.edge - lead), chaser.y, 'run').play('point', 500);
    catches.push(caughtAt);
    for (const onlooker of onlookers) onlooker.until(caughtAt - 300).play('clap', 1100);
    [chaser, runner] = [runner, chaser];
  }
  troupe.ready();
  return Math.max(start, catches[0]! - 10);
}
