// What a walk has to say at each moment, and how to find a moment again in a new plan of it.
import type { Day } from '@core/days';
import type { Stop, Walk } from './plan';

/** A time during which a signpost is read, or someone is greeted or seen off. */
interface Reading {
  stop: Stop;
  from: number;
  to: number;
  /** Too short to be read unless the walk is paused. */
  inPassing: boolean;
}

/** A signpost is read from this long before the party reaches it. */
export const APPROACH_MS = 1100;
const PARTING_MS = 900;
/** The star is there while the party still looks after the one who has gone. */
const STAR_LEAD_MS = 600;

export const stopAt = ({ stops }: Walk, time: number): Stop =>
  stops.findLast(({ from }) => from <= time) ?? stops[0]!;

export const approachOf = ({ from, arriveAt }: Stop): number =>
  Math.max(from, arriveAt - APPROACH_MS);

export const isPassing = ({ arriveAt, to }: Stop): boolean => to === arriveAt;

export function readingsOf({ stops, endAt }: Walk): Reading[] {
  return stops.flatMap((stop) => {
    const { signpost, arrivals, farewells, to } = stop;
    if (!signpost && !arrivals && !farewells) return [];
    const inPassing = isPassing(stop);
    const leftAt = to + (inPassing || !signpost ? 0 : PARTING_MS);
    return { stop, from: approachOf(stop), to: to === endAt ? Infinity : leftAt, inPassing };
  });
}

/** A moment of a year's walk that outlasts a change to its memories or people. */
export interface Spot {
  day: Day;
  /** Among the stops of that day. */
  rank: number;
  /** Negative on the way there. */
  sinceArrival: number;
}

export function spotAt(walk: Walk, time: number): Spot {
  const stop = stopAt(walk, time);
  const rank = walk.stops.filter(({ day }) => day === stop.day).indexOf(stop);
  return { day: stop.day, rank, sinceArrival: time - stop.arriveAt };
}

export function timeOfSpot({ stops }: Walk, { day, rank, sinceArrival }: Spot): number {
  const ofDay = stops.filter((stop) => stop.day === day);
  const stop = ofDay[rank] ?? ofDay.at(-1);
  if (!stop) return approachOf(stops.find((later) => later.day > day) ?? stops.at(-1)!);
  const end = stop === stops.at(-1) ? Infinity : stop.to;
  return Math.max(stop.from, Math.min(end, stop.arriveAt + sinceArrival));
}

/** When someone in memory gains their star, which is once they have been seen off. */
export function starRisesAt({ stops }: Walk, id: string, lastDay: Day): number {
  const farewell = stops.find(({ farewells }) => farewells?.includes(id));
  if (farewell) return farewell.to - STAR_LEAD_MS;
  const after = stops.findIndex(
    ({ day, company }) => day >= lastDay && !company.some((role) => role.id === id),
  );
  return after === 0 ? -Infinity : (stops[after]?.from ?? Infinity);
}
