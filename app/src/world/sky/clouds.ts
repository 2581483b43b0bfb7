import { between, type Random } from '@core/random';
import { CLEAR, mix } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';
import { cumulus, stratus, type CloudTones } from './cloudForms';
import type { SkyPalette } from './palettes';

const tonesOf = ({ top, body, belly }: SkyPalette['cloud']): CloudTones => [
  top,
  body,
  mix(body, belly, 0.6),
  belly,
];

/** A heap of puffs on a flat belly, tallest a little off centre. */
export function drawCloud(
  width: number,
  height: number,
  { top, body, belly }: SkyPalette['cloud'],
  random: Random,
): Pixels {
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
}

/** A cloud of any size: one too small for billows is a heap of puffs. */
const drawHeap: typeof drawCloud = (width, height, palette, random) =>
  height < 10
    ? drawCloud(width, height, palette, random)
    : cumulus(width, height, tonesOf(palette), random, 1.45);

const drawWisp: typeof drawCloud = (width, height, palette, random) =>
  height < 10
    ? drawCloud(width, Math.max(5, height - 1), palette, random)
    : stratus(Math.round(width * 1.1), height, tonesOf(palette), random);

/** A small cloud with a smaller one in tow. */
const drawFlock: typeof drawCloud = (width, height, palette, random) => {
  const part = (share: number): Pixels =>
    drawHeap(Math.round(width * share), Math.max(4, Math.round(height * share)), palette, random);
  const [leader, follower] = [part(0.75), part(0.38)];
  return new Pixels(width + 4, height)
    .draw(0, 0, leader)
    .draw(width + 4 - follower.width, height - follower.height, follower);
};

export const CLOUDS = { heap: drawHeap, wisp: drawWisp, flock: drawFlock };
export type CloudKind = keyof typeof CLOUDS;
