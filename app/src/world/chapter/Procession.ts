// The party between halts: the ground moves, and everyone keeps up, joins or drops back.
import type { Camera } from '../render/camera';
import type { Mark, Marks } from './formations';
import { paceOf, Performer, WINGS, type Gait } from './Performer';
import type { Role } from './plan';

const PHASE_MS = 375;
/** The last steps to a heavy memory are slow. */
const SLOW_APPROACH = 36;
const GAITS = {
  usual: { steady: 'stride', hurried: 'run' },
  slow: { steady: 'trudge', hurried: 'stride' },
} satisfies Record<string, Pace>;

interface Pace {
  steady: Gait;
  hurried: Gait;
}

/** Keeps up with ground that moves for `ms`, hurrying or waiting to change place in the party. */
function travel(performer: Performer, ms: number, [x, y]: Mark, { steady, hurried }: Pace): void {
  const end = performer.time + ms;
  const ahead = x - performer.x;
  const gain = (ahead > 0 ? paceOf(hurried) : 0) - paceOf(steady);
  const shiftMs = Math.min(ms, ahead / gain);
  const waiting = performer.restingPose;
  performer
    .face('right')
    .play(ahead > 0 ? hurried : waiting, shiftMs, performer.x + shiftMs * gain);
  if (x > WINGS) performer.play(performer.able(steady), end - performer.time, x, y);
}

const looksAlike = (a: Role, b: Role): boolean =>
  a.species !== 'human' || b.species !== 'human' || (a.hat === b.hat && a.age === b.age);

export class Procession {
  readonly actors: Performer[] = [];
  readonly camera: Camera & { keys: { at: number; x: number }[] };
  /** In the party's order. */
  members: Performer[] = [];
  time = 0;
  /** Out of the party, but not yet out of sight. */
  private stragglers: Performer[] = [];

  constructor(public cameraX: number) {
    this.camera = { keys: [{ at: 0, x: cameraX }] };
  }

  /** Makes these the party. `entrance` says where one who was not on stage begins. */
  gather(party: readonly Role[], entrance: (role: Role) => Mark): void {
    const inSight = [...this.members, ...this.stragglers];
    this.members = party.map((role) => {
      const before = inSight.find((performer) => performer.role.id === role.id);
      if (before && looksAlike(before.role, role)) return before;
      const [x, y] = before ? [before.x, before.y] : entrance(role);
      return this.cast(role).appear(this.time, x, y);
    });
    this.stragglers = inSight.filter(({ role }) => !party.some(({ id }) => id === role.id));
  }

  private cast(role: Role): Performer {
    const known = this.actors.find(
      (actor) => actor.role.id === role.id && looksAlike(actor.role, role),
    );
    if (known) return known;
    this.actors.push(new Performer(role, -this.actors.length * PHASE_MS));
    return this.actors.at(-1)!;
  }

  advance(distance: number, marks: Marks, endsSlowly = false): void {
    const slow = endsSlowly ? Math.min(SLOW_APPROACH, distance) : 0;
    this.cover(distance - slow, marks, GAITS.usual);
    this.cover(slow, marks, GAITS.slow);
  }

  private cover(distance: number, marks: Marks, pace: Pace): void {
    if (distance === 0) return;
    const ms = distance / paceOf(pace.steady);
    for (const member of this.members) travel(member, ms, marks.get(member.role.id)!, pace);
    for (const straggler of this.stragglers) travel(straggler, ms, [WINGS, straggler.y], pace);
    this.stragglers = this.stragglers.filter(({ x }) => Math.round(x) > WINGS);
    this.camera.keys.push({ at: this.time, x: this.cameraX });
    this.time += ms;
    this.cameraX += distance;
    this.camera.keys.push({ at: this.time, x: this.cameraX });
  }

  /** With the ground at rest, everyone walks the rest of their way. Returns when all have. */
  settle(marks: Marks | undefined, gait?: Gait): number {
    for (const member of this.members) {
      member
        .go(...(marks?.get(member.role.id) ?? [Math.round(member.x), member.y]), gait)
        .face('right');
    }
    for (const straggler of this.stragglers) straggler.go(WINGS, straggler.y, 'stride');
    const settledAt = Math.max(...[...this.members, ...this.stragglers].map(({ time }) => time));
    this.stragglers = [];
    return settledAt;
  }

  waitUntil(time: number): void {
    this.time = time;
    for (const member of this.members) member.until(time);
  }
}
