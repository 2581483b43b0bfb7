import { isBaby, isHuman } from '../chapter/company';
import type { Performer } from '../chapter/Performer';
import type { Span } from '../chapter/plan';
import { SLAP, TWINKLE } from '../props/gameSigns';
import { hang } from './leaps';
import { haze } from './sidelines';
import { DEPTH, leftToRight, type Troupe } from './Troupe';

/** Two figures this far apart meet palm to palm. */
const REACH = 26;
/** As many as can stand a whole reach apart, clear of the stage's sides. */
const ROOMY = 4;
const TURNS = 7;
const BEAT = { windUpMs: 260, slapMs: 1000, joyMs: 140 };
const HOP = { grown: 4, child: 11 };
/** The rows above the ground at which palms meet. */
const PALMS = { high: 27 + HOP.grown, low: 10 };
const LANES = { roomy: 110, crowded: 99, corner: 115 };
/** How far the line may reach to a side, with that corner empty and with someone in it. */
const BOUNDS = { open: 50, taken: 35 };
const CORNER = 49;

const SPARKS = [
  [-11, 6],
  [11, 6],
] as const;
const LINGER_MS = 350;

type Pair = readonly [Performer, Performer];

const isSmall = ({ role }: Performer): boolean => !isHuman(role) || isBaby(role);
const isChild = ({ role }: Performer): boolean => role.species === 'human' && role.age === 'child';

/** A star behind the palms, and small ones that fly up from it and outlast it. */
function burst(troupe: Troupe, [from, to]: Span, x: number, ground: number): void {
  const y = ground - PALMS.high;
  troupe.move(SLAP, [from, to], [{ at: from, x, y: y + 10 }], ground - 1);
  for (const [across, up] of SPARKS) {
    const keys = [
      { at: from, x, y },
      { at: from + 200, x: x + across, y: y - up },
      { at: to + LINGER_MS, x: x + across * 1.4, y: y - up - 3 },
    ];
    troupe.move(TWINKLE, [from, to + LINGER_MS], keys, DEPTH.backdrop);
  }
}

/** Whoever meets a pet or a baby kneels to it. */
function five(troupe: Troupe, pair: Pair, slapAt: number): void {
  const x = (pair[0].x + pair[1].x) >> 1;
  const isLow = pair.some(isSmall);
  for (const one of pair) {
    one.faceTowards(x);
    if (!isHuman(one.role)) one.until(slapAt, 'sit').play('paw', BEAT.slapMs);
    else if (isLow) one.until(slapAt + BEAT.slapMs, 'lowFive');
    else
      hang(one.until(slapAt, 'windUp'), 'slap', BEAT.slapMs, HOP[isChild(one) ? 'child' : 'grown']);
  }
  const span = [slapAt + 90, slapAt + BEAT.slapMs - 60] as const;
  const { y } = pair[0];
  if (isLow) troupe.move(TWINKLE, span, [{ at: slapAt, x, y: y - PALMS.low - 2 }], y + 1);
  else burst(troupe, span, x, y);
}

/** The gaps of a line across which hands meet in one turn: every other one, if there is room. */
function gapsAt(turn: number, length: number, width: number): number[] {
  const gaps = Array.from({ length: length - 1 }, (_, gap) => length - 2 - gap);
  if (gaps.length * REACH > width) return [gaps[(1 + turn) % gaps.length]!];
  return gaps.filter((_, fromRight) => gaps.length === 1 || fromRight % 2 === turn % 2);
}

/** Columns from the middle of a line, with a whole reach across each of `gaps`. */
function columnsFor(gaps: readonly number[], length: number, width: number): number[] {
  const close = Math.min(REACH, (width - REACH) / Math.max(1, length - 2));
  const widthTo = (rank: number): number =>
    rank * close + gaps.filter((gap) => gap < rank).length * (REACH - close);
  return Array.from({ length }, (_, rank) => Math.round(widthTo(rank) - widthTo(length - 1) / 2));
}

/**
 * Everyone stands in a line, and turns to each neighbour. Pets take its ends, or in a crowd each
 * has a front corner and someone to itself.
 */
export function highFives(troupe: Troupe): number {
  const { middle, everyone } = troupe;
  const setUpAt = troupe.time;
  const [people, pets] = [leftToRight(troupe.people), leftToRight(troupe.pets)];
  const hasRoom = everyone.length <= ROOMY;
  const line = hasRoom ? [...pets.slice(0, 1), ...people, ...pets.slice(1)] : [...people];
  const corners = (hasRoom ? [] : pets).map((pet, rank): Pair => {
    const [person, side] = rank ? [line.pop()!, 1] : [line.shift()!, -1];
    return [
      person.go(middle + side * CORNER, LANES.corner).faceTowards(middle),
      pet.go(person.x - side * (REACH - 1), LANES.corner).faceTowards(person.x),
    ];
  });
  const [left, right] = [0, 1].map((side) => (corners[side] ? BOUNDS.taken : BOUNDS.open));
  const [width, centre] = [left! + right!, middle + ((right! - left!) >> 1)];
  const lineUp = (turn: number): number[] => {
    const gaps = gapsAt(turn, line.length, width);
    columnsFor(gaps, line.length, width).forEach((x, rank) =>
      line[rank]!.go(centre + x, hasRoom ? LANES.roomy : LANES.crowded),
    );
    return gaps;
  };

  lineUp(0);
  const start = troupe.time;
  for (const one of people) one.faceTowards(middle).until(start, 'clap');
  troupe.ready();

  for (let turn = 0; turn < TURNS; turn++) {
    const from = troupe.time;
    const gaps = lineUp(turn);
    const slapAt = Math.max(from + BEAT.windUpMs, troupe.time);
    const end = slapAt + BEAT.slapMs + BEAT.joyMs;
    for (const gap of gaps) five(troupe, [line[gap]!, line[gap + 1]!], slapAt);
    corners.forEach((pair, side) => {
      if (turn % 3 !== 1 + side) five(troupe, pair, slapAt);
    });
    for (const one of people) {
      const hasSlapped = one.time > slapAt;
      if (!hasSlapped) one.faceTowards(line[gaps[0] ?? 0]!.x + REACH / 2);
      const isHemmedIn = !hasRoom && line.includes(one);
      one.until(end, isHemmedIn ? (hasSlapped ? 'giggle' : 'clap') : 'hooray');
    }
    for (const pet of pets) pet.until(end, 'beg');
  }
  haze(troupe, [setUpAt, troupe.time + 300]);
  return start + BEAT.windUpMs + BEAT.slapMs / 2;
}
