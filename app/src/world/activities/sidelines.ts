// What lies behind the action, so that the action reads, and those who look on.
import { isBaby, isHuman } from '../chapter/company';
import type { Mark } from '../chapter/formations';
import { lastToFinish, type Performer } from '../chapter/Performer';
import type { Pose, Span } from '../chapter/plan';
import { STAGE } from '../places/place';
import { DUSK, HAZE } from '../props/veils';
import { DEPTH, type Troupe } from './Troupe';

const DUSK_FALL_MS = 700;

/** Pales the land behind the players' heads, so that they stand out against any place. */
export function haze(troupe: Troupe, span: Span): void {
  const isBuilt = troupe.ground === 'paving' || troupe.ground === 'floor';
  for (const { art, foot } of HAZE[isBuilt ? 'built' : 'open'])
    troupe.set(art, span, [0, foot], DEPTH.veil);
}

/** Brings the place's own night down on it, for whatever gives its own light. */
export function dusk(troupe: Troupe, span: Span): void {
  const veil = DUSK[troupe.ground === 'floor' ? 'indoors' : 'outdoors'];
  troupe.move(veil, span, [{ at: span[0], x: 0, y: STAGE.height - 1 }], DEPTH.veil, DUSK_FALL_MS);
}

/** A child stands further back, to be seen over the players. */
const BACK_ROW = { grown: 96, young: 93, stepAhead: 8 };

/** Leaves the line for the row behind the players. */
export function toBackRow(person: Performer): Performer {
  const isYoung = person.role.species === 'human' && (person.role.age ?? 'grown') !== 'grown';
  return person.go(person.x + BACK_ROW.stepAhead, BACK_ROW[isYoung ? 'young' : 'grown']);
}

const MAKE_WAY = { ahead: 18, ms: 800 };

/** Those at the head of the line run ahead into `lane`, and wait for the rest to reach the back. */
export function makeWay(players: readonly Performer[], lane: number): void {
  const clearAt = lastToFinish(players) + MAKE_WAY.ms;
  for (const one of players) one.go(one.x + MAKE_WAY.ahead, lane, 'run').until(clearAt);
}

type Mood = 'watch' | 'point' | 'cheer' | 'laugh';

/** Onlookers take the standing poses in turn, so that neighbours differ. */
const REACTIONS: Record<Mood, { standing: Pose[]; seated: Pose; pet: Pose }> = {
  watch: { standing: ['idle', 'clap'], seated: 'sit', pet: 'sit' },
  point: { standing: ['pointUp', 'clap'], seated: 'sitPoint', pet: 'playBow' },
  cheer: { standing: ['hooray', 'cheer'], seated: 'sitClap', pet: 'rear' },
  laugh: { standing: ['giggle', 'clap'], seated: 'sitClap', pet: 'roll' },
};

/** Onlookers where they are, some of them sitting on the ground. */
export class Audience {
  constructor(
    private readonly standing: readonly Performer[],
    private readonly seated: readonly Performer[],
  ) {}

  /** Keeps everyone in `mood` until `time`, turned to the column `x`. */
  react(mood: Mood, time: number, x: number): void {
    const { standing, seated, pet } = REACTIONS[mood];
    this.standing.forEach((one, rank) =>
      one.faceTowards(x).until(time, standing[rank % standing.length]),
    );
    for (const one of this.seated) one.faceTowards(x).until(time, isHuman(one.role) ? seated : pet);
  }
}

export interface Seat {
  mark: Mark;
  sits?: boolean;
}

/** Fills the first of `seats`. Babies have the very first, which must have nobody in front. */
export function seatOnlookers(
  troupe: Troupe,
  people: readonly Performer[],
  seats: readonly Seat[],
  pets: readonly Performer[] = [],
): Audience {
  const marks = seats.map(({ mark }) => mark);
  const babies = people.filter(({ role }) => isBaby(role));
  const others = people.filter((one) => !babies.includes(one));
  const placed = [
    ...troupe.send(babies, marks),
    ...troupe.send(others, marks.slice(babies.length)),
  ];
  const seated = placed.filter(({ x, y }) =>
    seats.some(({ mark, sits }) => sits && troupe.middle + mark[0] === x && mark[1] === y),
  );
  return new Audience(
    placed.filter((one) => !seated.includes(one)),
    [...seated, ...pets],
  );
}
