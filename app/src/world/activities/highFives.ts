import { isBaby, isHuman } from '../chapter/company';
import type { Performer } from '../chapter/Performer';
import { SLAP, SPARK } from '../props/gameSigns';
import { hang } from './leaps';
import { haze } from './sidelines';
import type { Troupe } from './Troupe';

/** Two figures this far apart meet palm to palm. */
const REACH = 24;
const WIDEST = 96;
/** As many as can stand a whole reach apart. */
const ROOMY = 1 + WIDEST / REACH;
const TURNS = 7;
const BEAT = { windUpMs: 300, slapMs: 850, joyMs: 200 };
const HOP = { grown: 4, child: 11 };
/** The rows above the ground at which palms meet. */
const PALMS = { high: 26 + HOP.grown, low: 10 };
const LANES = { roomy: 111, crowded: 102, pets: 116 };

const isSmall = ({ role }: Performer): boolean => !isHuman(role) || isBaby(role);
const isChild = ({ role }: Performer): boolean => role.species === 'human' && role.age === 'child';

/** Whoever meets a pet or a baby kneels to it. */
function five(troupe: Troupe, pair: readonly [Performer, Performer], slapAt: number): void {
  const x = (pair[0].x + pair[1].x) >> 1;
  const isLow = pair.some(isSmall);
  for (const one of pair) {
    one.faceTowards(x);
    if (!isHuman(one.role)) one.until(slapAt, 'sit').play('paw', BEAT.slapMs);
    else if (isLow) one.until(slapAt + BEAT.slapMs, 'lowFive');
    else hang(one.until(slapAt, 'windUp'), 'slap', BEAT.slapMs, HOP[isChild(one) ? 'child' : 'grown']);
  }
  const art = isLow ? SPARK : SLAP;
  const { y } = pair[0];
  const centre = y - (isLow ? PALMS.low - 6 : PALMS.high - 11);
  troupe.move(art, [slapAt + 90, slapAt + BEAT.slapMs - 60], [{ at: slapAt, x, y: centre }], y - 1);
}

/** The gaps of a line across which hands meet in one turn. In a crowd, one five runs along it. */
function gapsAt(turn: number, length: number): number[] {
  const gaps = Array.from({ length: length - 1 }, (_, gap) => length - 2 - gap);
  if (length > ROOMY) return [gaps[(2 + 2 * turn) % gaps.length]!];
  return gaps.filter((_, fromRight) => gaps.length === 1 || fromRight % 2 === turn % 2);
}

/** Columns from the middle, with a whole reach across each of `gaps`. */
function columnsFor(gaps: readonly number[], length: number): number[] {
  const close = length > ROOMY ? (WIDEST - REACH) / (length - 2) : REACH;
  const widthTo = (rank: number): number =>
    rank * close + gaps.filter((gap) => gap < rank).length * (REACH - close);
  return Array.from({ length }, (_, rank) => Math.round(widthTo(rank) - widthTo(length - 1) / 2));
}

/** Everyone stands in a line, and turns to each neighbour. Pets take its ends, if there is room. */
export function highFives(troupe: Troupe): number {
  const { middle, everyone } = troupe;
  const setUpAt = troupe.time;
  const leftToRight = (all: readonly Performer[]): Performer[] => [...all].sort((a, b) => a.x - b.x);
  const [people, pets] = [leftToRight(troupe.people), leftToRight(troupe.pets)];
  const hasRoom = everyone.length <= ROOMY;
  const line = hasRoom ? [...pets.slice(0, 1), ...people, ...pets.slice(1)] : people;
  const inFront = hasRoom ? [] : pets;
  const lane = hasRoom ? LANES.roomy : LANES.crowded;

  columnsFor(gapsAt(0, line.length), line.length).forEach((x, rank) =>
    line[rank]!.go(middle + x, lane).faceTowards(middle),
  );
  troupe.send(inFront, [
    [-REACH / 2, LANES.pets],
    [REACH / 2, LANES.pets],
  ]);
  const start = troupe.time;
  for (const one of people) one.until(start, 'clap');
  troupe.ready();

  for (let turn = 0; turn < TURNS; turn++) {
    const slapAt = troupe.time + BEAT.windUpMs;
    const end = slapAt + BEAT.slapMs + BEAT.joyMs;
    const gaps = gapsAt(turn, line.length);
    columnsFor(gaps, line.length).forEach((x, rank) => line[rank]!.go(middle + x));
    for (const gap of gaps) five(troupe, [line[gap]!, line[gap + 1]!], slapAt);
    if (inFront.length === 2 && turn % 2 === 0) five(troupe, [inFront[0]!, inFront[1]!], slapAt);
    line.forEach((one, rank) => {
      if (!isHuman(one.role)) return;
      const fromGap = Math.abs(rank - gaps[0]! - 0.5);
      if (one.time > slapAt) return void one.until(end, hasRoom ? 'hooray' : 'giggle');
      one.faceTowards(line[gaps[0]!]!.x);
      one.until(end, hasRoom ? 'cheer' : fromGap === 2.5 ? 'giggle' : 'clap');
    });
    for (const pet of pets) pet.until(end, 'beg');
  }
  haze(troupe, [setUpAt, troupe.time + 300]);
  return start + BEAT.windUpMs + BEAT.slapMs / 2;
}
