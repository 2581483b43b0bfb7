// The shapes of large, far clouds. They are lit from the upper left.
import { between, type Random } from '@core/random';
import type { Colour } from '../pixels/colour';
import type { Pixels } from '../pixels/Pixels';

export type CloudTones = readonly [light: Colour, body: Colour, shade: Colour];
/** The middle of its foot, and its size. */
export type CloudBox = readonly [x: number, foot: number, width: number, height: number];

const TIER = 11;

/** Billows in tiers, each wider than the one above and lying over it. */
export function cumulus(
  sky: Pixels,
  random: Random,
  [x, foot, width, height]: CloudBox,
  [light, body, shade]: CloudTones,
): void {
  for (let rise = height - 8; rise > 0; rise -= TIER) {
    const reach = 5 + (width / 2 - 5) * (1 - rise / height) ** 0.9;
    const middle = x + between(random, -4, 4);
    const billows: [x: number, y: number, radius: number][] = [];
    for (let out = -reach; out <= reach; out += between(random, 8, 13)) {
      const sag = Math.round((4 * Math.abs(out)) / reach) + between(random, -2, 2);
      billows.push([Math.round(middle + out), foot - rise + sag, between(random, 6, 9)]);
    }
    sky.rect(middle - reach, foot - rise, reach * 1.8, rise, shade);
    for (const [left, y, radius] of billows) sky.oval(left, y, radius + 1, radius, shade);
    for (const [left, y, radius] of billows) sky.oval(left - 1, y - 1, radius, radius - 1, body);
    for (const [left, y, radius] of billows) {
      if (left < middle + reach * 0.5) sky.oval(left - 2, y - 3, radius - 2, radius - 3, light);
    }
  }
}

/** A long, level cloud with a billowing back and ends that trail away. */
export function stratus(
  sky: Pixels,
  random: Random,
  [x, foot, width, height]: CloudBox,
  [light, body, shade]: CloudTones,
): void {
  const half = width >> 1;
  const peak = between(random, -half >> 2, half >> 2);
  const billows: [x: number, radius: number][] = [];
  for (let out = 8 - half; out < half - 8;) {
    const fullness = (1 - Math.abs(out - peak) / (half + 6)) * (0.7 + random() * 0.4);
    const radius = Math.max(1, Math.round((height / 2) * fullness));
    billows.push([x + out, radius]);
    out += radius + between(random, 3, 6);
  }
  // The tallest lie behind, so that each smaller billow shows its lit edge against them.
  billows.sort((a, b) => b[1] - a[1]);
  for (const [left, radius] of billows) {
    sky.oval(left, foot - radius - 1, radius + 3, radius, light);
    sky.oval(left + 1, foot - radius + (radius >> 2), radius + 2, radius - 1, body);
  }
  sky.rect(x - half + 2, foot - 2, width - 10, 2, body).rect(x - half - 3, foot - 1, 8, 1, light);
  for (const [left, radius] of billows) sky.oval(left + 3, foot - 1, radius + 3, 1, shade);
  sky.rect(x - half + 6, foot, width - 4, 1, shade);
  const trail = x + between(random, -half, 0);
  sky.rect(trail + 4, foot + 3, half >> 1, 1, body).rect(trail, foot + 4, half - 6, 1, shade);
}

const SPECTRUM = [0xf8a8b8, 0xfcd0a0, 0xfcf0b0, 0xb0ecc0, 0x9cd0f8, 0xb8b0f4];

export function rainbow(sky: Pixels, x: number, foot: number, radius: number): void {
  SPECTRUM.forEach((colour, ring) => {
    const outside = radius - ring * 1.5;
    for (let rise = 0; rise <= outside; rise++) {
      const [outer, inner] = [outside, outside - 1.5].map((edge) =>
        Math.round(Math.sqrt(Math.max(0, edge ** 2 - rise ** 2))),
      ) as [number, number];
      for (const left of [x - outer, x + inner])
        sky.rect(left, foot - rise, outer - inner, 1, colour);
    }
  });
}
