// Turns a list of halts into every step that the party takes.
import { monthNumberOf } from '@core/days';
import type { PlaceId } from '@core/looks';
import { seasonOf, type Hemisphere } from '@core/seasons';
import { perform } from '../activities/catalogue';
import { Troupe } from '../activities/Troupe';
import { groundOf } from '../places/surroundings';
import { isHuman } from './company';
import { walkingOrder, type Mark, type Marks } from './formations';
import { greeting } from './greetings';
import { memoryScene } from './memoryScene';
import { WINGS } from './Performer';
import type { Cue, Halt, Role, Stop, Walk } from './plan';
import { Procession } from './Procession';
import { leftOf, TO_SIGNPOST, type Occasion, type Staging } from './staging';

interface Route {
  avatar: Role;
  halts: readonly Halt[];
  /** Of the stage. */
  width: number;
  /** The ground position at which the walk opens. */
  startX: number;
  /** Whether the party stays at the last halt for good, or walks on. */
  ending: 'stay' | 'walkOn';
  /** These choose props that suit the ground. */
  place?: PlaceId;
  hemisphere?: Hemisphere;
}

const WALK_IN = 24;
const WALK_ON = 60;
const PASSING_LEG = 30;
/** Half a signpost's board, and a little more. */
const POST_ROOM = 15;
const LAST_WAVE_MS = 1800;

const isPassed = ({ stayMs, activity, arrivals, farewells }: Halt): boolean =>
  stayMs === 0 && !activity && !arrivals?.length && !farewells?.length;

function stagingOf(occasion: Occasion): Staging {
  const { halt, party, signpostX, width } = occasion;
  if (halt.arrivals?.length || halt.farewells?.length) return greeting(occasion);
  if (halt.signpost && !isPassed(halt)) return memoryScene(occasion);
  const marks = walkingOrder(party, signpostX - TO_SIGNPOST, width);
  const { activity } = halt;
  if (!activity) return { marks, left: leftOf(marks) };
  return { marks, left: 0, play: (troupe) => perform(activity, troupe) };
}

export function planWalk(route: Route): Walk {
  const { halts, width, startX, ending, place, hemisphere = 'north' } = route;
  const signpostX = Math.round(width / 2) + 27;
  const procession = new Procession(startX);
  const cues: Cue[] = [];
  let { avatar } = route;
  /** Where the camera was at the last signpost, and at the last stop. */
  let [lastPostX, lastStopX] = [-Infinity, -Infinity];

  /** Long enough that no stop has another's signpost among its players. */
  const legTo = (halt: Halt, { left }: Staging): number => {
    const clearsLastPost = isPassed(halt)
      ? lastPostX + (halt.signpost ? PASSING_LEG : 0)
      : lastPostX + signpostX - left + POST_ROOM;
    const clearsLastStop = halt.signpost ? lastStopX + width - signpostX + POST_ROOM : 0;
    const { cameraX } = procession;
    return Math.ceil(
      Math.max(halt.leg ?? PASSING_LEG, clearsLastPost - cameraX, clearsLastStop - cameraX),
    );
  };

  const stops = halts.map((halt, index): Stop => {
    avatar = halt.avatar ?? avatar;
    const { day } = halt;
    const from = procession.time;
    const party = [avatar, ...halt.company];
    const staging = stagingOf({ halt, party, signpostX, width });
    const { marks, play } = staging;
    const leg = index > 0 ? legTo(halt, staging) : isPassed(halt) ? (halt.leg ?? 0) : 0;
    const isHeavy = halt.tone === 'heavy' && !isPassed(halt);

    const isEmptied = index > 0 && procession.members.length === 0;
    procession.gather(party, ({ id }): Mark => {
      const [x, y] = marks.get(id)!;
      // Someone new waits by the road ahead.
      if (halt.arrivals?.includes(id)) return [Math.max(x + leg, width - WINGS), y];
      // After a van has taken everyone, they come back in file.
      if (isEmptied) return [x - signpostX + TO_SIGNPOST + WINGS, y];
      return [index > 0 ? WINGS : x - (halt.activity || isPassed(halt) ? 0 : WALK_IN), y];
    });
    procession.advance(leg, marks, isHeavy);
    const arriveAt = procession.time;
    if (halt.signpost) lastPostX = procession.cameraX;

    let stillAt = Math.max(from, arriveAt - 1);
    if (!isPassed(halt)) {
      lastStopX = procession.cameraX;
      const settledAt = procession.settle(
        halt.activity ? undefined : marks,
        isHeavy || index === 0 ? 'stride' : undefined,
      );
      const ground = place ? groundOf(place, seasonOf(day, hemisphere)) : 'grass';
      const troupe = new Troupe(procession.members, { width, ground, cues }, settledAt);
      stillAt = play?.(troupe) ?? settledAt + 1;
      procession.members = troupe.everyone;
      procession.waitUntil(Math.max(troupe.time, arriveAt + halt.stayMs, stillAt + 1));
    }
    const { time: to, cameraX } = procession;
    return { ...halt, month: monthNumberOf(day), from, arriveAt, stillAt, to, cameraX };
  });

  const { members } = procession;
  if (ending === 'walkOn' && members.length > 0) {
    const marks: Marks = walkingOrder(
      members.map(({ role }) => role),
      signpostX - TO_SIGNPOST,
      width,
    );
    procession.advance(WALK_ON, marks);
  }
  const last = halts.at(-1);
  if (members.length > 0) procession.settle(undefined);
  for (const member of members) {
    const waves = ending === 'stay' && !last?.hushed && last?.tone !== 'heavy';
    if (!isHuman(member.role)) member.until(Infinity);
    else
      member
        .play('wave', waves ? LAST_WAVE_MS : 0)
        .until(Infinity, last?.tone === 'heavy' ? 'bow' : 'idle');
  }
  const { actors, camera, time: endAt } = procession;
  return { stops, actors, cues, camera, signpostX, endAt };
}
