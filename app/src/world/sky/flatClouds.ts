// Clouds that the wind draws out. They are lit from the upper right.
import { between, type Random } from '@core/random';
import type { Colour } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';
import type { CloudTones } from './cloudForms';

/** A shape that tapers to a point at each end, rising `above` its middle row and sagging `below`. */
export function spindle(
  sky: Pixels,
  [x, y]: readonly [number, number],
  half: number,
  [above, below]: readonly [number, number],
  colour: Colour,
): void {
  for (let row = -Math.floor(above); row <= below; row++) {
    const out = Math.abs(row) / ((row < 0 ? above : below) + 0.7);
    const reach = Math.round(half * (1 - out) ** 0.62);
    sky.rect(Math.round(x) - reach, Math.round(y) + row, reach * 2, 1, colour);
  }
}

/** A spindle with a shaded belly and a lit back. */
export function sliver(
  sky: Pixels,
  [x, y]: readonly [number, number],
  half: number,
  rise: number,
  tones: CloudTones,
): void {
  spindle(sky, [x, y], half, [rise, Math.max(1, rise * 0.45)], tones[3]!);
  spindle(sky, [x + half * 0.06, y - 1], half * 0.88, [rise - 1, rise > 3 ? 1 : 0], tones[1]!);
  if (rise >= 2)
    spindle(
      sky,
      [x + half * 0.16, y - rise * 0.55 - 0.4],
      half * 0.56,
      [rise * 0.45, 0],
      tones[0]!,
    );
}

/** Saucers in a stack, as stand over mountains. */
export function lens(width: number, height: number, tones: CloudTones, random: Random): Pixels {
  const cloud = new Pixels(width, height);
  const plates = height > 13 ? 3 : height > 8 ? 2 : 1;
  const rise = Math.min(4, height - 3);
  for (let plate = 0; plate < plates; plate++) {
    const x = width / 2 + (plate - 1) * between(random, 2, 4);
    sliver(cloud, [x, height - 2 - plate * 4], (width / 2) * [0.8, 1, 0.56][plate]!, rise, tones);
  }
  return cloud;
}

/** Long slivers that overlap in a slanting sheaf. */
export function streak(width: number, height: number, tones: CloudTones, random: Random): Pixels {
  const cloud = new Pixels(width, height);
  const rise = Math.max(2, Math.round(height * 0.3));
  const lean = random() < 0.5 ? -1 : 1;
  const at = (across: number): number => width * (0.5 + lean * across);
  spindle(cloud, [at(-0.2), height - 1], width * 0.18, [0, 0], tones[3]!);
  sliver(cloud, [at(0.2), rise], width * (0.22 + random() * 0.07), rise - 1, tones);
  sliver(cloud, [at(-0.3), height - 4], width * 0.2, rise - 1, tones);
  sliver(cloud, [at(random() * 0.06), height * 0.6 - 0.5], width * 0.38, rise, tones);
  return cloud;
}
