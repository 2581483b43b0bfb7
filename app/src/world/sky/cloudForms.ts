// The shapes of clouds. They are lit from the upper right.
import { between, type Random } from '@core/random';
import { CLEAR, type Colour } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';

/** From the sunlit edge to the deepest shade. */
export type CloudTones = readonly Colour[];

/** A rounded mass whose upper edge boils up in smaller curls. */
function billow(
  cloud: Pixels,
  random: Random,
  [x, y, radiusX, radiusY]: readonly [number, number, number, number],
  colour: Colour,
): void {
  const { round } = Math;
  cloud.oval(round(x), round(y), round(radiusX * 0.9), round(radiusY * 0.85), colour);
  if (radiusY < 3.5) return;
  for (let turn = -0.5 + random() * 0.4; turn < 3.6;) {
    const curl = Math.min(4.4, radiusY * (0.26 + random() * 0.22));
    const left = x + Math.cos(turn) * (radiusX - curl * 0.8);
    const top = y - Math.sin(turn) * (radiusY - curl * 0.7);
    cloud.oval(round(left), round(top), round(curl * 1.25), round(curl), colour);
    turn += (curl * 4.6) / (radiusX + radiusY);
  }
}

/** Rounds off a cloud's flat foot, and draws its ends out into streaks. */
function trimFoot(cloud: Pixels, random: Random, tones: CloudTones): void {
  const { width, height } = cloud;
  const belly = tones.at(-1)!;
  const rows = height > 14 ? 3 : 2;
  for (let row = 0; row < rows; row++) {
    const y = height - rows + row;
    const [left, right] = [random(), random()].map((roll) =>
      Math.round(width * (row * 0.11 + (row ? roll * 0.1 : 0))),
    );
    cloud.rect(0, y, width, 1, CLEAR).rect(left!, y, width - left! - right!, 1, belly);
  }
  cloud.rect(width * 0.72, height - rows, width * 0.28, 1, tones.at(-2)!);
}

/**
 * A cloud on a flat foot, built from the top down. Each billow's lit edge stands against the shade
 * of those behind it. `stretch` is how much wider a billow is than tall.
 */
export function cumulus(
  width: number,
  height: number,
  tones: CloudTones,
  random: Random,
  stretch = 1.2,
): Pixels {
  const cloud = new Pixels(width, height);
  const size = Math.max(2, Math.min(13, height * 0.36, width / 5 / stretch));
  const peak = width * (0.34 + random() * 0.32);
  const last = tones.length - 1;
  const tiers = Math.max(2, Math.round((height - size * 0.6) / (size * 0.9)));
  // One flank is steep and the other has a shoulder, or the cloud would be a cone.
  const [leftCurve, rightCurve] = peak < width / 2 ? [0.6, 1.7] : [1.7, 0.6];
  for (let tier = 0; tier < tiers; tier++) {
    const share = tier / (tiers - 1);
    const y = size + 1 + share * (height - size * 1.3 - 3);
    const margin = size * stretch * 0.7 + 2;
    const from = peak - (peak - margin) * share ** leftCurve;
    const to = peak + (width - margin - peak) * share ** rightCurve;
    const count = 1 + Math.ceil((to - from) / (size * stretch * 1.3));
    // The ends of a tier lie behind its middle.
    const places = Array.from({ length: count }, (_, at) => (count > 1 ? at / (count - 1) : 0.5));
    for (const place of places.sort((a, b) => Math.abs(b - 0.5) - Math.abs(a - 0.5))) {
      const out = Math.abs(place - 0.5) * 2;
      const radius = size * (share ? 0.8 + random() * 0.35 : 0.95) * (1 - out * share * 0.4);
      const x = from + (to - from) * place + (1 - out) * between(random, -2, 2);
      const top = y + (share ? (random() - 0.5) * size * 0.5 * (1 - out * share) : 0);
      const dimness = share * (last - 1.7) + (0.5 - place) * 1.1 + 0.2;
      const first = Math.max(0, Math.min(last - 1, Math.floor(dimness)));
      for (let tone = first; tone <= Math.min(last, first + 2); tone++) {
        const sunk = [0, dimness < 0.5 ? 0.44 : 0.3, 0.85][tone - first]!;
        const inner = radius * (1 - sunk * 0.3);
        const left = x - radius * stretch * sunk * 0.38;
        billow(
          cloud,
          random,
          [left, top + radius * sunk * 0.85, inner * stretch, inner],
          tones[tone]!,
        );
      }
    }
  }
  trimFoot(cloud, random, tones);
  return cloud;
}

/** A long, low cloud, with a shred of itself drifting below. */
export function stratus(width: number, height: number, tones: CloudTones, random: Random): Pixels {
  const body = cumulus(width, height - 3, tones, random, 1.9);
  const [shred, length] = [Math.round(width * random() * 0.6), Math.round(width * 0.36)];
  return new Pixels(width, height)
    .draw(0, 0, body)
    .rect(shred + length * 0.4, height - 2, length * 0.45, 1, tones.at(-2)!)
    .rect(shred, height - 1, length, 1, tones.at(-1)!);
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
