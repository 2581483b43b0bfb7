import type { Signpost, Stop, Walk } from './plan';

/** A time during which the party reads a signpost. */
interface Reading {
  signpost: Signpost;
  from: number;
  to: number;
}

/** A signpost is read from this long before the party reaches it. */
export const APPROACH_MS = 1100;
/** Long enough to last until the next approach, where signposts stand close. */
const PARTING_MS = 900;

export const stopAt = ({ stops }: Walk, time: number): Stop =>
  stops.findLast(({ from }) => from <= time) ?? stops[0]!;

export function readingsOf({ stops, endAt }: Walk): Reading[] {
  return stops.flatMap((stop, index) => {
    const signpost = stops.find(
      (other) => other.signpost && other.cameraX === stop.cameraX,
    )?.signpost;
    const staysForGood = stop.to === endAt;
    if (!signpost || (stop.activity && !staysForGood)) return [];
    const hasMoved = stop.cameraX !== (stops[index - 1] ?? stop).cameraX;
    const approach = hasMoved ? Math.max(stop.from, stop.arriveAt - APPROACH_MS) : stop.from;
    return {
      signpost,
      from: stop.activity ? stop.to : approach,
      to: staysForGood ? Infinity : stop.to + PARTING_MS,
    };
  });
}
