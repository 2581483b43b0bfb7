import { LANES, type Mark } from '../chapter/formations';
import { paceOf, type Performer } from '../chapter/Performer';
import { BURST, DUST, SPARK } from '../props/effects';
import { row, type Troupe } from './Troupe';

/** Two figures this far apart meet palm to palm. */
const REACH = 29;
const FIVE = { ms: 1000, slapMs: 500, height: 13, least: 2, most: 3 };
const SIDELINES: Mark[] = [
  [38, LANES.far],
  [-38, LANES.far],
  [56, LANES.far + 1],
  [-56, LANES.far + 1],
];

/** The avatar meets one friend at a time, and the others applaud from the sides. */
export function highFives(troupe: Troupe): number {
  const { avatar, people, middle } = troupe;
  const [left, y] = [middle - (REACH >> 1), LANES.front - 2];
  const friends = people.slice(1);
  avatar.go(left, y).face('right');
  friends[0]!.go(left + REACH, y).face('left');
  const waiting = troupe.send(friends.slice(1), SIDELINES).filter(({ x }) => x > middle);
  troupe.seatPets([46, -46]);
  const start = troupe.ready();

  const turns = [friends[0]!, ...waiting].slice(0, FIVE.most);
  while (turns.length < FIVE.least) turns.push(friends[0]!);
  turns.forEach((friend, turn) => {
    const before = turns[turn - 1] ?? friend;
    if (before !== friend) {
      before.go(friend.x, friend.y, 'run').face('left');
      friend.until(avatar.time, 'clap').go(left + REACH, y, 'run');
    }
    const from = Math.max(avatar.time, friend.time);
    for (const one of [avatar, friend])
      one.until(from).play('highFive', FIVE.ms).play('smile', 400);
    troupe.flash(BURST, [from + FIVE.slapMs, from + FIVE.slapMs + 400], middle, y - FIVE.height);
  });
  const end = troupe.time;
  for (const person of people) person.until(end, 'clap');
  return start + FIVE.slapMs + 150;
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
    troupe.flash(SPARK, [caughtAt - 60, caughtAt + 300], touchX - direction * 7, chaser.y - 9);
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
