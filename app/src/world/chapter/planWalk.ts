// Turns a list of halts into every step that the party takes.
import { dayNumber, monthNumberOf, toDay } from '@core/days';
import { perform } from '../activities/catalogue';
import { LANES, Troupe } from '../activities/Troupe';
import { lastToFinish, paceOf, Performer, WINGS } from './Performer';
import type { Cue, Halt, Role, Stop, Walk } from './plan';

interface Route {
  avatar: Role;
  halts: readonly Halt[];
  /** Of the stage. */
  width: number;
  /** The ground position at which the walk opens. */
  startX: number;
  /** Whether the party stays at the last halt for good, or walks on. */
  ending: 'stay' | 'walkOn';
}

const WALK = paceOf('walk');
const RUN = paceOf('run');
const WALK_IN = 40;
const WALK_ON_MS = 2500;
const TO_SIGNPOST = 21;
const LEGS = { shortest: 28, longest: 56, passing: 40 };
const PET_PLACES = [17, -24];
const PHASE_MS = 375;

const isHuman = ({ species }: Role): boolean => species === 'human';
const spacingOf = (followers: number): number => (followers > 3 ? 14 : 18);

/** Leaves room behind the avatar for the largest company of the walk. */
function leadXFor(halts: readonly Halt[]): number {
  const followers = Math.max(...halts.map(({ company }) => company.filter(isHuman).length));
  return Math.max(44, 12 + followers * spacingOf(followers));
}

function placeOf(role: Role, party: Role[], leadX: number): [x: number, y: number] {
  const alike = party.filter((other) => isHuman(other) === isHuman(role));
  const rank = alike.indexOf(role);
  if (!isHuman(role)) return [leadX + PET_PLACES[rank]!, LANES.front + 1];
  return [leadX - rank * spacingOf(alike.length - 1), rank % 2 ? LANES.back : LANES.middle];
}

/** Keeps up with ground that moves for `ms`, running or waiting to change place in the party. */
function travel(performer: Performer, ms: number, [x, y]: [number, number]): void {
  const end = performer.time + ms;
  const ahead = x - performer.x;
  const gain = ahead > 0 ? RUN - WALK : -WALK;
  const gained = Math.trunc(Math.min(ms, ahead / gain) * gain + Math.sign(gain) / 100);
  performer.face('right');
  performer.play(ahead > 0 ? 'run' : performer.restingPose, gained / gain, performer.x + gained);
  performer
    .play('walk', end - performer.time, performer.x, y)
    .go(x, y)
    .face('right');
}

function leave(performer: Performer, groundMs: number): void {
  const ms = Math.min(groundMs, (performer.x - WINGS) / (2 * WALK));
  performer.face('left').play('walk', ms, performer.x - 2 * WALK * ms);
  performer.go(WINGS, performer.y, 'walk');
}

/** Memories close in time stand close together, and no gap is long. */
function legBetween(before: Halt, halt: Halt): number {
  const [from, to] = [before.signpost?.memories[0], halt.signpost?.memories[0]];
  if (!from || !to) return LEGS.passing;
  const days = dayNumber(to.date) - dayNumber(from.date);
  return Math.min(LEGS.longest, LEGS.shortest + 4 * Math.floor(days / 7));
}

/** The ground covered on the way to each halt. */
function legsOf({ halts, width }: Route, signpostX: number): number[] {
  const first = halts.findIndex(({ signpost }) => signpost);
  const last = halts.findLastIndex(({ signpost }) => signpost);
  return halts.map((halt, index) => {
    if (halt.leg !== undefined) return halt.leg;
    const before = halts[index - 1];
    // The first signpost is in view from the start, and so is the last one at the end.
    if (!before || index <= first || (halt.activity && index > last)) return 0;
    // Any other activity has a clearing to itself.
    if (halt.activity) return before.signpost ? signpostX + 9 : LEGS.passing;
    if (before.activity && halt.signpost) return width - signpostX + 9;
    return legBetween(before, halt);
  });
}

export function planWalk(route: Route): Walk {
  const { avatar, halts, width, startX, ending } = route;
  const leadX = leadXFor(halts);
  const signpostX = leadX + TO_SIGNPOST;
  const legs = legsOf(route, signpostX);
  const performers = new Map<string, Performer>();
  const cues: Cue[] = [];
  const keys = [{ at: 0, x: startX }];
  let onStage: Performer[] = [];
  let [time, cameraX] = [0, startX];

  const moveCamera = (distance: number): void => {
    cameraX += distance;
    keys.push({ at: time, x: cameraX - distance }, { at: time + distance / WALK, x: cameraX });
  };

  const stops = halts.map((halt, index): Stop => {
    const from = time;
    const leg = legs[index]!;
    const party = [avatar, ...halt.company];
    const before = onStage;
    if (leg > 0) moveCamera(leg);

    onStage = party.map((role) => {
      const performer = performers.get(role.id) ?? new Performer(role, -performers.size * PHASE_MS);
      performers.set(role.id, performer);
      const [x, y] = placeOf(role, party, leadX);
      if (index === 0) {
        const distance = halt.activity ? 0 : Math.min(WALK_IN, leadX - 12);
        return performer.appear(0, x - distance, y).go(x, y, 'walk');
      }
      if (!before.includes(performer)) performer.appear(from, WINGS, y);
      if (leg > 0 || !halt.activity) travel(performer, leg / WALK, [x, y]);
      return performer;
    });
    const leavers = before.filter((performer) => !onStage.includes(performer));
    for (const leaver of leavers) leave(leaver, leg / WALK);

    const arriveAt = Math.max(onStage[0]!.time, from + leg / WALK);
    let stillAt = lastToFinish([...onStage, ...leavers]) + 1;
    if (halt.activity) {
      const troupe = new Troupe(onStage, width, cues);
      stillAt = perform(halt.activity, troupe);
      onStage = troupe.everyone;
      time = troupe.time;
    }
    time = Math.max(time, arriveAt + halt.stayMs, stillAt + 1);
    for (const performer of onStage) performer.until(time);
    const day = halt.day ?? toDay(2000, halt.month ?? 1, 1);
    return { ...halt, day, month: monthNumberOf(day), from, arriveAt, stillAt, to: time, cameraX };
  });

  if (ending === 'walkOn' && onStage.length > 0) {
    moveCamera(WALK_ON_MS * WALK);
    time += WALK_ON_MS;
    for (const performer of onStage) performer.face('right').until(time, 'walk');
  }
  for (const performer of onStage) {
    performer.face('right');
    if (ending === 'stay' && isHuman(performer.role)) performer.play('wave', 1800);
    performer.until(Infinity);
  }
  const actors = [...performers.values()];
  return { stops, actors, cues, camera: { keys }, signpostX, endAt: time };
}
