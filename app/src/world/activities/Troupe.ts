import { lastToFinish, WINGS, type Performer } from '../chapter/Performer';
import type { Cue, Span } from '../chapter/plan';
import type { PropArt } from '../props/propArt';
import type { Key } from '../render/timeline';

/** The rows on which feet stand. */
export const LANES = { back: 106, middle: 111, front: 116 } as const;
export const DEPTH = { floor: 1, backdrop: 2, air: 200 } as const;

/** A place on the stage, with `x` counted from its middle. */
export type Mark = readonly [x: number, y: number];

const FADE_MS = 300;

/** The party and the stage, as an activity's script directs them. */
export class Troupe {
  readonly middle: number;
  readonly avatar: Performer;
  /** The avatar first. */
  readonly people: Performer[];
  readonly pets: Performer[];
  private dismissedUntil = 0;

  constructor(
    public everyone: Performer[],
    readonly width: number,
    private readonly cues: Cue[],
  ) {
    this.middle = Math.round(width / 2);
    this.avatar = everyone[0]!;
    this.people = everyone.filter(({ role }) => role.species === 'human');
    this.pets = everyone.filter(({ role }) => role.species !== 'human');
  }

  get time(): number {
    return Math.max(this.dismissedUntil, lastToFinish(this.everyone));
  }

  /** Sends performers to marks without crossing, facing the middle. Returns them left to right. */
  send(performers: readonly Performer[], marks: readonly Mark[]): Performer[] {
    const taken = marks.slice(0, performers.length).sort((a, b) => a[0] - b[0]);
    return [...performers]
      .sort((a, b) => a.x - b.x)
      .map((performer, index) => {
        const [x, y] = taken[index]!;
        return performer.go(this.middle + x, y).faceTowards(this.middle);
      });
  }

  /** Clears the stage of all but `count` people, who are returned with the avatar first. */
  keep(count: number): Performer[] {
    for (const person of this.people.slice(count)) person.go(WINGS, person.y, 'run');
    return this.people.slice(0, count);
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
    this.dismissedUntil = time;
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

/** Marks side by side around `centre`. */
export function row(count: number, spacing: number, y: number, centre = 0): Mark[] {
  return Array.from({ length: count }, (_, index) => [
    centre + Math.round((index - (count - 1) / 2) * spacing),
    y,
  ]);
}

/** Marks at `centre` and around it, with every other one a step further back. */
export function crowd(count: number, spacing: number, centre = 0): Mark[] {
  return row(count, spacing, 0, centre).map(([x], index) => [
    x,
    (count - index) % 2 ? LANES.middle : LANES.back,
  ]);
}

/** The path of something thrown from one point to another. */
export function arc([from, to]: Span, start: Mark, end: Mark, height: number): Key[] {
  const parts = 8;
  return Array.from({ length: parts + 1 }, (_, part) => {
    const share = part / parts;
    return {
      at: from + (to - from) * share,
      x: start[0] + (end[0] - start[0]) * share,
      y: start[1] + (end[1] - start[1]) * share - 4 * height * share * (1 - share),
    };
  });
}

/** Where pets sit and watch. */
export const SIDELINES: Mark[] = [
  [50, LANES.front + 2],
  [-50, LANES.front + 2],
];

/** Directs a troupe, and returns the moment that best shows the activity as a still. */
export type Script = (troupe: Troupe) => number;
