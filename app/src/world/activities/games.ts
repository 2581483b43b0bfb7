import { LANES, type Mark } from '../chapter/formations';
import { paceOf, type Performer } from '../chapter/Performer';
import { BURST, DUST, STARTLE } from '../props/effects';
import { mirroredProp, type PropArt } from '../props/propArt';
import { makeGarden, screenOff } from './sidelines';
import { row, type Troupe } from './Troupe';

/** Two figures this far apart meet palm to palm. */
const REACH = 30;
const FIVE = { ms: 1000, slapMs: 250, height: 22, hop: 3, rounds: 4, echoMs: 80 };
/** The middle of each pair, for one pair, two and three. */
const PAIRS: Mark[][] = [
  [[0, LANES.middle + 2]],
  [
    [-36, LANES.back],
    [36, LANES.back],
  ],
  [
    [-40, LANES.far - 2],
    [0, LANES.front + 2],
    [40, LANES.far - 2],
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
  const marks = spots.flatMap(([x, y]): Mark[] => [
    [x - REACH / 2, y],
    [x + REACH / 2, y],
  ]);
  const spare: Mark = spots.length > 1 ? [0, LANES.front + 2] : [44, LANES.back];
  troupe.fanOut();
  const placed = troupe.send(people, [...marks, spare]);
  const odd = people.length % 2 ? placed.splice(2, 1) : [];
  const pairs = spots.map(([x], rank) =>
    placed.slice(rank * 2, rank * 2 + 2).map((one) => one.faceTowards(middle + x)),
  );
  troupe.seatPets(spots.length > 2 ? [48, -48] : spots.length > 1 ? [36, -36] : [-44, 54]);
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

const TAG = {
  rounds: 6,
  edge: 53,
  /** Between the two while they run, and at the touch. */
  lead: 33,
  touch: 27,
  petGap: 25,
  spacing: 25,
  lanes: { near: LANES.front + 2, far: LANES.far - 2 },
};

const MID_JUMP_MS = 300;
/** By then the people have run past the place where a second pet crosses their lane. */
const PATH_CLEAR_MS = 2000;

/** Two chase each other to and fro in front, and everyone else scatters along the back. */
export function tag(troupe: Troupe): number {
  const { people, pets, middle } = troupe;
  const { edge, lead, touch, petGap, lanes } = TAG;
  const setUpAt = troupe.time;
  troupe.fanOut();
  const byPlace = [...people].sort((a, b) => b.x - a.x);
  let [chaser, runner] = byPlace as [Performer, Performer];
  const [escort, ...otherPets] = [...pets].sort((a, b) => b.x - a.x);
  const others = [...byPlace.slice(2), ...otherPets];
  const spacing = Math.min(TAG.spacing, Math.floor(84 / Math.max(1, others.length - 1)));
  const room = 2 * (edge + 2) - (others.length - 1) * spacing;
  const marks = row(others.length, -spacing, lanes.far, middle + (Math.min(room, 48) >> 1));
  chaser.goByLane(middle + edge, lanes.near);
  runner.goByLane(chaser.x - lead, lanes.near);
  escort?.go(runner.x - petGap, lanes.near);
  others.forEach((one, rank) => {
    const [x, y] = marks[rank]!;
    if (one.role.species === 'human') one.goByLane(x, y);
    else
      one
        .go(x)
        .until(setUpAt + PATH_CLEAR_MS)
        .go(x, y, 'run');
  });
  for (const one of troupe.everyone) one.face('left');
  const start = troupe.ready();
  const petRoom = escort ? petGap : 0;
  const run = 2 * edge - lead - petRoom;
  const lungeMs = (lead - touch) / paceOf('chase');
  const runMs = run / paceOf('flee');
  const scatter = Math.min(room, 48, Math.floor(runMs * paceOf('scatter')));

  for (let round = 0; round < TAG.rounds; round++) {
    const way = round % 2 ? 1 : -1;
    const from = troupe.time;
    const [chaserX, toX] = [chaser.x, middle + (way > 0 ? edge : petRoom - edge)];
    runner.go(toX, runner.y, 'flee');
    const caughtAt = runner.time + lungeMs;
    runner.play('jump', lungeMs, toX, runner.y, runner.time - MID_JUMP_MS);
    // Whoever was caught is still in the air as the other makes off.
    const setOutAt = caughtAt - Math.abs(toX - way * touch - chaserX) / paceOf('chase');
    chaser.play('jump', setOutAt - from, chaserX, chaser.y, from - MID_JUMP_MS);
    chaser.go(toX - way * touch, chaser.y, 'chase');
    escort?.until(way > 0 ? setOutAt : from).go(escort.x + way * run, escort.y, 'run');
    for (const one of others) one.go(one.x + way * scatter, one.y, 'scatter');
    for (const one of others) one.until(caughtAt, one.role.species === 'human' ? 'jump' : 'sit');
    troupe.ready();

    const towards = (art: PropArt): PropArt => (way > 0 ? art : mirroredProp(art));
    const trail = [
      { at: setOutAt, x: chaserX - way * 21, y: chaser.y },
      { at: caughtAt, x: chaser.x - way * 21 },
    ];
    troupe.move(towards(DUST), [setOutAt + 150, caughtAt], trail, lanes.near - 1);
    const ahead = { at: caughtAt, x: runner.x + way * 16, y: runner.y - 13 };
    troupe.move(towards(STARTLE), [caughtAt - 250, caughtAt], [ahead], lanes.far - 1);
    [chaser, runner] = [runner, chaser];
  }
  makeGarden(troupe, setUpAt, troupe.time + 300);
  return start + runMs * 0.6;
}
