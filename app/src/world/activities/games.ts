import { LANES, type Mark } from '../chapter/formations';
import { paceOf, type Performer } from '../chapter/Performer';
import { BURST, DUST, STARTLE } from '../props/effects';
import { mirroredProp } from '../props/propArt';
import { Gallery, makeGarden, screenOff } from './sidelines';
import type { Troupe } from './Troupe';

/** Two figures this far apart meet palm to palm. */
const REACH = 30;
const FIVE = { ms: 1000, slapMs: 250, height: 22, hop: 3, rounds: 4, echoMs: 250 };
/** The middle of each pair, for one pair, two and three. */
const PAIRS: Mark[][] = [
  [[0, LANES.middle + 2]],
  [
    [-30, LANES.middle],
    [30, LANES.middle],
  ],
  [
    [0, LANES.front + 1],
    [-39, LANES.far + 1],
    [39, LANES.far + 1],
  ],
];

/** A child jumps to reach a grown hand. */
const hopOf = ({ role }: Performer): number =>
  role.species === 'human' && role.age === 'child' ? 3 * FIVE.hop : FIVE.hop;

/** Everyone pairs off, and one who is left over cheers them on. */
export function highFives(troupe: Troupe): number {
  const { people, middle } = troupe;
  const setUpAt = troupe.time;
  const spots = PAIRS[(people.length >> 1) - 1]!;
  const pairs = spots.map(([x, y], rank) => {
    const pair = troupe.send(people.slice(rank * 2, rank * 2 + 2), [
      [x - REACH / 2, y],
      [x + REACH / 2, y],
    ]);
    return pair.map((one) => one.faceTowards(middle + x));
  });
  const odd = troupe.send(people.slice(spots.length * 2), [
    spots.length > 1 ? [0, LANES.far - 2] : [44, LANES.back],
  ]);
  troupe.seatPets(spots.length > 1 ? [54, -54] : [-44, 54]);
  const start = troupe.ready();

  pairs.forEach((pair, rank) => {
    const [x, y] = spots[rank]!;
    for (let round = 0; round < FIVE.rounds; round++) {
      const from = start + rank * FIVE.echoMs + round * (FIVE.ms + 250);
      for (const one of pair) {
        one.until(from).play('highFive', FIVE.slapMs);
        one.leap('highFive', FIVE.ms - FIVE.slapMs, hopOf(one), 0, from).play('smile', 250);
      }
      const span = [from + FIVE.slapMs, from + FIVE.ms] as const;
      troupe.move(BURST, span, [{ at: from, x: middle + x, y: y - FIVE.height }], y - 1);
    }
  });
  const end = troupe.time;
  for (const one of odd) one.until(end, 'cheer');
  screenOff(troupe, setUpAt, end + 300);
  return start + 800;
}

const TAG = { rounds: 3, edge: 52, touch: 24, caughtAt: 30, lane: LANES.front + 2 };

/** One runs, the other follows with an arm out and gains on them, and then they change over. */
export function tag(troupe: Troupe): number {
  const { people, pets, middle } = troupe;
  let [chaser, runner] = people as [Performer, Performer];
  const setUpAt = troupe.time;
  const lead = TAG.touch + 12;
  chaser.go(middle - TAG.edge, TAG.lane).face('right');
  runner.go(chaser.x + lead, TAG.lane).face('left');
  const gallery = new Gallery(troupe, [...people.slice(2), ...pets], -34);
  const start = troupe.time;
  for (const player of [chaser, runner]) player.until(start);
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
    // It is left where the runner was heading, clear of both faces.
    const startle = direction > 0 ? STARTLE : mirroredProp(STARTLE);
    const ahead = { at: caughtAt, x: touchX + direction * 22, y: runner.y - 12 };
    troupe.move(startle, [caughtAt - 200, caughtAt + 60], [ahead], runner.y - 1);
    troupe.flash(
      direction > 0 ? DUST : mirroredProp(DUST),
      [caughtAt - 300, caughtAt + 200],
      touchX - direction * (TAG.touch + 19),
      chaser.y,
    );
    chaser.go(middle + direction * (TAG.edge - lead), chaser.y, 'run').play('point', 500);
    catches.push(caughtAt);
    gallery.cheer([caughtAt - 500, caughtAt + 800]);
    [chaser, runner] = [runner, chaser];
  }
  gallery.close([setUpAt, troupe.time]);
  makeGarden(troupe, setUpAt, troupe.ready() + 300);
  return Math.max(start, catches[0]! - 10);
}
