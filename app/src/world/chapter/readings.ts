import type { Signpost, Stop, Walk } from './plan';

/** A time during which the party reads a signpost. */
interface Reading {
  signpost: Signpost;
  from: number;
  to: number;
  /** Too short to be read unless the walk is paused. */
  inPassing: boolean;
}

/** A signpost is read from this long before the party reaches it. */
export const APPROACH_MS = 1100;
const PARTING_MS = 900;

export const stopAt = ({ stops }: Walk, time: number): Stop =>
  stops.findLast(({ from }) => from <= time) ?? stops[0]!;

export function readingsOf({ stops, endAt }: Walk): Reading[] {
  return stops.flatMap(({ signpost, from, arriveAt, to, stayMs }, index) => {
    if (!signpost) return [];
    const inPassing = stayMs === 0;
    const leftAt = to + (inPassing ? 0 : PARTING_MS);
    return {
      signpost,
      from: index === 0 ? 0 : Math.max(from, arriveAt - APPROACH_MS),
      to: to === endAt ? Infinity : leftAt,
      inPassing,
    };
  });
}
