import type { Performer } from '../chapter/Performer';
import type { Key } from '../render/timeline';
import { BURST, CHASER_MARK } from '../props/effects';
import { LANES, row, SIDELINES, type Mark, type Troupe } from './Troupe';

/** Two figures this far apart meet palm to palm. */
const REACH = 30;
const FIVE = { ms: 1000, slapMs: 500, height: 25 };
const FIVES = 3;

function queueMark(place: number): Mark {
  return place === 0 ? [REACH / 2, LANES.middle] : [22 + place * 16, LANES.back - 3];
}

export function highFives(troupe: Troupe): number {
  const { avatar, pets, middle } = troupe;
  const people = troupe.keep(FIVES + 1);
  avatar.go(middle - REACH / 2, LANES.middle).face('right');
  const others = people.slice(1);
  const queue = troupe.send(
    others,
    others.map((_, place) => queueMark(place)),
  );
  troupe.send(pets, SIDELINES);
  troupe.ready();

  const slaps: number[] = [];
  queue.forEach((friend, place) => {
    friend.until(avatar.time - 600).go(middle + REACH / 2, LANES.middle, 'run');
    const isLast = place === queue.length - 1;
    const times = isLast ? FIVES - place : 1;
    for (let time = 0; time < times; time++) {
      const from = Math.max(avatar.time, friend.time);
      for (const one of [avatar, friend.face('left')]) one.until(from).play('highFive', FIVE.ms);
      slaps.push(from + FIVE.slapMs);
    }
    if (isLast) return;
    avatar.play('cheer', 600);
    const behindX = middle - 38 - (queue.length - 2 - place) * 16;
    friend.go(behindX, LANES.back - 3, 'run').face('right');
  });
  for (const at of slaps) {
    troupe.flash(BURST, [at, at + 400], middle, LANES.middle - FIVE.height + 9);
  }
  const end = troupe.time + 1200;
  for (const person of people) person.until(end, 'cheer');
  return slaps[0]! + 150;
}

const TAG = { players: 4, rounds: 3, touch: 16, lunge: 4, markHeight: 36, edge: 50 };

/** The keys that keep a prop over a performer's head from a moment on. */
function overhead({ clips }: Performer, from: number): Key[] {
  return clips
    .filter((clip) => clip.to > from)
    .flatMap((clip) => [
      { at: clip.from, x: clip.x, y: clip.y - TAG.markHeight },
      { at: clip.to, x: clip.toX, y: clip.toY - TAG.markHeight },
    ]);
}

export function tag(troupe: Troupe): number {
  const { pets, middle } = troupe;
  const people = troupe.keep(TAG.players);
  let [chaser, runner] = people as [Performer, Performer];
  const others = people.slice(2);
  chaser.go(middle - TAG.edge, LANES.middle + 2).face('right');
  runner.go(middle - 20, LANES.middle + 2).face('left');
  troupe.send(others, row(others.length, 26, LANES.back - 5, -8));
  troupe.send(pets, row(pets.length, 104, LANES.back - 6, pets.length > 1 ? 0 : -34));
  const start = troupe.ready();

  for (let round = 0; round < TAG.rounds; round++) {
    const direction = round % 2 ? -1 : 1;
    const from = chaser.time;
    const cornerX = middle + direction * TAG.edge;
    runner.go(cornerX, runner.y, 'run').faceTowards(middle);
    chaser.until(from + (round === 0 ? 100 : 900), round === 0 ? 'idle' : 'cheer');
    chaser.go(cornerX - direction * (TAG.touch + TAG.lunge), chaser.y, 'run');
    // The conga's arms reach forward, which makes the touch.
    const caughtAt = chaser.go(cornerX - direction * TAG.touch, chaser.y, 'conga').time;
    runner.until(caughtAt).leap('cheer', 250, 4);
    troupe.move(CHASER_MARK, [from, caughtAt], overhead(chaser, from));
    troupe.flash(BURST, [caughtAt, caughtAt + 400], cornerX - direction * 7, chaser.y - 8);

    others.forEach((other, index) => {
      other.until(from + 300 + index * 120).go(other.x + direction * 20, other.y, 'run');
      other.faceTowards(cornerX).until(caughtAt, 'cheer');
    });
    [chaser, runner] = [runner, chaser];
  }
  const end = troupe.time + 900;
  for (const person of people) person.until(end, 'cheer');
  return start + 700;
}
