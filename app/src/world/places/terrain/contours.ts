// Shapes given by a few corners, for crags and buildings that are drawn and not scattered.
import { seededRandom } from '@core/random';
import type { Contour } from './land';

/** Pairs of a position and the line's value there, one after another, with rising positions. */
export type Corners = readonly number[];

/** A line through `corners` that strays by up to `roughness`. It is level beyond its ends. */
export function through(corners: Corners, roughness = 0): Contour {
  const random = seededRandom(corners[0]! * 31 + corners[1]!);
  const values: number[] = [];
  let [stray, lean] = [0, 0];
  for (let at = 0; at + 2 < corners.length; at += 2) {
    const [length, rise] = [corners[at + 2]! - corners[at]!, corners[at + 3]! - corners[at + 1]!];
    for (let step = 0; step < length; step++) {
      if (step % 3 === 0) lean = ((random() * 2 - 1) * roughness - stray) / 3;
      stray += lean;
      values.push(Math.round(corners[at + 1]! + (rise * step) / length + stray));
    }
  }
  values.push(corners.at(-1)!);
  const [first, last] = [corners[0]!, values.length - 1];
  return (position) => values[position < first ? 0 : Math.min(last, position - first)]!;
}
