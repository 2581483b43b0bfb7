import { isBaby } from '../chapter/company';
import { clearOf, LANES, type Mark } from '../chapter/formations';
import { lastToFinish, type Performer } from '../chapter/Performer';
import type { Cue, Span } from '../chapter/plan';
import type { GroundKind } from '../places/surroundings';
import type { PropArt } from '../props/propArt';
import type { Key } from '../render/timeline';

export const DEPTH = { veil: -3, screen: 0, floor: 1, backdrop: 2, air: 200 } as const;

interface Venue {
  width: number;
  ground: GroundKind;
  cues: Cue[];
}

const FADE_MS = 300;
const FILE_MS = 150;
const FAN = { from: 4, spacing: 20, edge: 10 };

/** The party and the stage, as a script directs them. Its marks count `x` from the middle. */
export class Troupe {
  readonly middle: number;
  readonly avatar: Performer;
  /** The avatar first. */
  readonly people: Performer[];
  readonly pets: Performer[];
  readonly width: number;
  readonly ground: GroundKind;
  private readonly cues: Cue[];

  constructor(
    public everyone: Performer[],
    { width, ground, cues }: Venue,
    /** The stage is held until then, whoever is on it. */
    private heldUntil: number,
  ) {
    this.width = width;
    this.ground = ground;
    this.cues = cues;
    this.middle = Math.round(width / 2);
    this.avatar = everyone[0]!;
    this.people = everyone.filter(({ role }) => role.species === 'human');
    this.pets = everyone.filter(({ role }) => role.species !== 'human');
  }

  get time(): number {
    return Math.max(this.heldUntil, lastToFinish(this.everyone));
  }

  /** Sends performers to marks without crossing, facing the middle. Returns them left to right. */
  send(performers: readonly Performer[], marks: readonly Mark[]): Performer[] {
    const taken = marks.slice(0, performers.length).sort((a, b) => a[0] - b[0]);
    return leftToRight(performers).map((performer, index) => {
      const [x, y] = taken[index]!;
      return performer.go(this.middle + x, y).faceTowards(this.middle);
    });
  }

  /** Opens up a long line, so that people can leave it for other lanes without hiding a face. */
  fanOut(): void {
    if (this.people.length <= FAN.from) return;
    const ranked = [...this.people].sort((a, b) => a.x - b.x);
    const left = ranked[0]!.x;
    ranked.forEach((person, rank) => {
      const x = Math.min(left + rank * FAN.spacing, this.width - FAN.edge);
      person.go(Math.max(person.x, x), person.y, 'run');
    });
    const openAt = lastToFinish(ranked);
    for (const person of ranked) person.until(openAt);
  }

  /** Holds each person back a little after the one ahead, so that a line opens as it sets out. */
  fileOut(): void {
    const from = this.time;
    leftToRight(this.people)
      .reverse()
      .forEach((person, rank) => person.until(from + rank * FILE_MS));
  }

  /** Sends the pets to the front lane, once the people have their places. */
  seatPets(xs: readonly number[]): void {
    const taken = this.people.filter(({ role }) => isBaby(role)).map(({ x }) => x);
    const marks = this.pets.map((_, rank): Mark => {
      taken.push(clearOf(taken, this.middle + (xs[rank] ?? 0), this.width));
      return [taken.at(-1)! - this.middle, LANES.front + 2];
    });
    this.send(this.pets, marks);
  }

  /** Waits for the last to be ready, and returns that moment. */
  ready(): number {
    const { time } = this;
    for (const performer of this.everyone) performer.until(time);
    return time;
  }

  /** Takes everyone out of sight after their last move, and holds the empty stage until `time`. */
  dismiss(time: number): void {
    this.everyone = [];
    this.heldUntil = time;
  }

  /** Shows a prop that follows `keys`, in stage measures. */
  move(art: PropArt, [from, to]: Span, keys: Key[], depth: number = DEPTH.air, fadeMs = 0): void {
    const fading = [
      { at: from, opacity: 0 },
      { at: from + fadeMs, opacity: 1 },
      { at: to - fadeMs, opacity: 1 },
      { at: to, opacity: 0 },
    ];
    this.cues.push({ art, from, to, depth, keys: [...keys, ...fading] });
  }

  /** Shows a prop for an instant, in stage measures. */
  flash(art: PropArt, span: Span, x: number, y: number): void {
    this.move(art, span, [{ at: span[0], x, y }]);
  }

  /** Fades a piece of the set in at a mark, and out again. */
  set(art: PropArt, span: Span, [x, y]: Mark, depth = y): void {
    this.move(art, span, [{ at: span[0], x: this.middle + x, y }], depth, FADE_MS);
  }
}

export const leftToRight = (performers: readonly Performer[]): Performer[] =>
  [...performers].sort((a, b) => a.x - b.x);

/** Marks side by side around `centre`. */
export function row(count: number, spacing: number, y: number, centre = 0): Mark[] {
  return Array.from({ length: count }, (_, index) => [
    centre + Math.round((index - (count - 1) / 2) * spacing),
    y,
  ]);
}

export function pointOnArc(start: Mark, end: Mark, height: number, share: number): Mark {
  return [
    start[0] + (end[0] - start[0]) * share,
    start[1] + (end[1] - start[1]) * share - 4 * height * share * (1 - share),
  ];
}

/** The path of something thrown from one point to another. */
export function arc([from, to]: Span, start: Mark, end: Mark, height: number, parts = 8): Key[] {
  return Array.from({ length: parts + 1 }, (_, part) => {
    const share = part / parts;
    const [x, y] = pointOnArc(start, end, height, share);
    return { at: from + (to - from) * share, x, y };
  });
}

/** Directs a troupe, and returns the moment that best shows the activity as a still. */
export type Script = (troupe: Troupe) => number;
