import { between, type Random } from '@core/random';
import { CLEAR } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';
import { cumulus, stratus, type CloudTones } from './cloudForms';
import { lens, streak } from './flatClouds';

type CloudPainter = (width: number, height: number, tones: CloudTones, random: Random) => Pixels;

/** A heap of puffs on a flat belly, tallest a little off centre. */
export const smallCloud: CloudPainter = (width, height, tones, random) => {
  const [top, body, belly] = [tones[0]!, tones[1]!, tones[3]!];
  const cloud = new Pixels(width, height);
  const peak = 0.36 + random() * 0.24;
  const puff = (share: number, rise: number): void => {
    const radiusY = Math.max(1, Math.round((height - 2) * rise * 0.55));
    const radiusX = Math.max(2, Math.round(width * (0.09 + rise * 0.08)));
    const x = Math.min(Math.max(Math.round(width * share), radiusX), width - 1 - radiusX);
    const y = Math.round((height - 2) * (1 - rise)) + radiusY;
    cloud.oval(x, y, radiusX, radiusY, body);
    cloud.oval(x + 1, y - 1, radiusX - 1, radiusY - 1, top);
  };
  puff(peak, 1);
  puff(peak + 0.22, 0.66 + random() * 0.12);
  puff(peak - 0.2, 0.56 + random() * 0.12);
  puff(0.88, 0.36);
  puff(0.1, 0.3);

  cloud.rect(1, height - 2, width - 2, 1, body).rect(0, height - 1, width, 1, CLEAR);
  cloud.rect(3, height - 1, width - 6, 1, belly);
  for (let x = 2; x < width - 6; x += between(random, 7, 11)) {
    cloud.rect(x, height - 2, between(random, 3, 5), 1, belly);
  }
  return cloud;
};

/** One too small for billows is a heap of puffs. */
const whenLarge =
  (paint: CloudPainter): CloudPainter =>
  (width, height, ...rest) =>
    (height < 10 ? smallCloud : paint)(width, height, ...rest);

/** Each ball of a cotton cloud, from the back: its place and its size, as shares of the whole. */
// prettier-ignore
const COTTON = [[0.44, 0.4, 0.38], [0.66, 0.48, 0.29], [0.24, 0.58, 0.27], [0.85, 0.68, 0.19], [0.11, 0.74, 0.15], [0.38, 0.74, 0.22], [0.62, 0.73, 0.24]] as const;

/** Round all over, like cotton wool. */
const puff: CloudPainter = (width, height, tones, random) => {
  const cloud = new Pixels(width, height);
  const isFlipped = random() < 0.5;
  const balls = COTTON.map(([across, down, size]) => [
    Math.round(width * (isFlipped ? 0.97 - across : across)),
    Math.round(height * down),
    Math.round(Math.min(width * 0.52, height * 1.4) * size),
    Math.round(height * size),
  ]) as [number, number, number, number][];
  for (const [x, y, wide, tall] of balls) cloud.oval(x, y, wide, tall, tones[3]!);
  for (const [x, y, wide, tall] of balls) cloud.oval(x + 1, y - 1, wide - 1, tall - 1, tones[2]!);
  balls.forEach(([x, y, wide, tall], at) => {
    cloud.oval(x + 1, y - 2, wide - 1, tall - 2 + Number(at > 2), tones[1]!);
    if (at < 4)
      cloud.oval(x + 2, y - 3 + (at >> 1), wide - 3 + (at >> 1), tall - 3 + (at >> 1), tones[0]!);
  });
  return cloud;
};

export const CLOUDS = {
  heap: whenLarge((width, height, tones, random) =>
    cumulus(width, height, tones, random, height > 24 ? 1.2 : 1.45),
  ),
  flat: whenLarge((...measures) => cumulus(...measures, 1.8)),
  bank: (...measures) => cumulus(...measures, 1.7),
  band: whenLarge(stratus),
  puff: whenLarge(puff),
  lens,
  streak,
} satisfies Record<string, CloudPainter>;

export type CloudKind = keyof typeof CLOUDS;
