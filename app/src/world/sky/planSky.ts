// The sky as data: a still backdrop, and the things that move over it.
import { between, seededRandom, type Random } from '@core/random';
import type { PlaceId } from '@core/looks';
import type { Hemisphere } from '@core/seasons';
import type { SkyState } from '@core/sky';
import { CLEAR, mix, type Colour } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';
import { STRIP } from '../places/place';
import { drawCloud } from './clouds';
import { drawMoon, drawSun, type Disc } from './discs';
import { SKY_PALETTES } from './palettes';
import { dustSky, scatterStars, SPARKLE } from './stars';

export interface Cloud {
  pixels: Pixels;
  x: number;
  y: number;
  pixelsPerSecond: number;
}

export interface Viewpoint {
  place: PlaceId;
  hemisphere: Hemisphere;
}

export interface SkyPlan {
  /** A colour for each row of the scene. */
  wash: Colour[];
  /** What keeps still over the wash, from back to front. The last is the sun or the moon. */
  fixtures: { pixels: Pixels; x: number; y: number }[];
  backdrop: Pixels;
  disc: Disc;
  clouds: Cloud[];
  /** Sheets of stars that dim by turns. */
  twinkles: Pixels[];
  sparkles: { x: number; y: number }[];
}

/** `land` is about how much of the scene's foot a place covers. */
const LOW = { land: 19, radius: 4, cloudWidth: 23, cloudHeight: 7 };
const TALL = { land: 54, radius: 8, cloudWidth: 36, cloudHeight: 12 };
/** Shares of the width, from the highest cloud down. A still sky leaves the noon sun clear. */
const CLOUD_STARTS = [0.36, 0.02, 0.5, 1, 0.2, 0.7, 0.05, 0.9];

export function paintBands(sky: Pixels, bands: Colour[], horizon: number): void {
  const bandHeight = horizon / bands.length;
  // The share of the next colour in the rows just above each edge: one pixel in four, or in two.
  const dither = bandHeight > 7 ? [4, 2, 2] : [2];
  bands.forEach((colour, band) => {
    const top = Math.round(band * bandHeight);
    sky.rect(0, top, sky.width, sky.height - top, colour);
    if (band === 0) return;
    dither.forEach((every, row) => {
      const y = top - dither.length + row;
      for (let x = y % 2; x < sky.width; x += every) sky.dot(x, y, colour);
    });
  });
}

/** The sun climbs from the land at dawn. The moon keeps high, so that it is never hidden. */
function placeDisc(state: SkyState, width: number, horizon: number, radius: number): Disc {
  const highest = Math.max(radius + 3, horizon * 0.22);
  const lowest = state.light === 'night' ? highest + horizon * 0.12 : horizon * 0.74;
  const x = Math.round(width * (0.56 + 0.32 * state.progress));
  const y = Math.round(lowest + (highest - lowest) * Math.sin(Math.PI * state.progress));
  return { x, y, radius };
}

function planClouds(state: SkyState, width: number, horizon: number, size: typeof LOW): Cloud[] {
  const random = seededRandom(7);
  const { cloud: tones, bands } = SKY_PALETTES[state.light];
  const night = state.light === 'night';
  const hazy = { ...tones, top: tones.body, body: mix(tones.body, bands[4]!, 0.4) };
  const count = night ? 2 : Math.min(CLOUD_STARTS.length, Math.round(3 + (width * horizon) / 6000));
  return Array.from({ length: count }, (_, index) => {
    // Lower clouds are farther away: smaller, hazier and slower.
    const far = night ? 0.6 + index * 0.3 : 1 - index / (count - 1);
    const shrink = 1 - far * 0.45;
    const height = Math.max(4, Math.round(size.cloudHeight * (night ? 0.45 : shrink)));
    const cloudWidth = Math.round(size.cloudWidth * (night ? 1 : shrink));
    return {
      pixels: drawCloud(cloudWidth, height, far > 0.8 ? hazy : tones, random),
      x: Math.round(CLOUD_STARTS[count - 1 - index]! * (width - cloudWidth)),
      y: Math.round(horizon * (0.06 + far * 0.5)),
      pixelsPerSecond: 1.8 - far * 1.1,
    };
  });
}

function planStars(
  { backdrop, disc }: Pick<SkyPlan, 'backdrop' | 'disc'>,
  horizon: number,
  random: Random,
): Pick<SkyPlan, 'twinkles' | 'sparkles'> {
  const { width } = backdrop;
  const area = width * horizon;
  const clearing = disc.radius + 2;
  const twinkles = [0, 1].map(() =>
    scatterStars(new Pixels(width, horizon), area / 330, random).oval(
      disc.x,
      disc.y,
      clearing,
      clearing,
      CLEAR,
    ),
  );
  const count = Math.min(8, Math.round(3 + area / 3000));
  const sparkles = Array.from({ length: count }, (_, index) => ({
    x: Math.round(((index + random() * 0.7) / count) * width),
    y: between(random, 1, Math.round(horizon * 0.55)),
  })).filter(({ x, y }) => Math.hypot(x + 2 - disc.x, y + 2 - disc.y) > clearing + 3);
  return { twinkles, sparkles };
}

export function planSky(state: SkyState, width: number, height: number, from?: Viewpoint): SkyPlan {
  const size = height <= STRIP.height ? LOW : TALL;
  const horizon = Math.max(height - size.land, LOW.land);
  const palette = SKY_PALETTES[state.light];
  const backdrop = new Pixels(width, height);
  const disc = placeDisc(state, width, horizon, size.radius);
  paintBands(backdrop, palette.bands, horizon);
  const wash = Array.from(
    { length: height },
    (_, y) => palette.bands[Math.min(6, Math.floor((y * 7) / horizon))]!,
  );
  const reach = disc.radius * 2 + 1;
  const pixels = new Pixels(reach * 2 + 1, reach * 2 + 1).dot(reach, reach, wash[disc.y]!);
  const centred = { ...disc, x: reach, y: reach };
  const fixtures = [{ pixels, x: disc.x - reach, y: disc.y - reach }];
  const plan = { wash, fixtures, backdrop, disc, clouds: planClouds(state, width, horizon, size) };
  const night = state.light === 'night';
  const phase = from?.hemisphere === 'south' ? 1 - state.moonPhase : state.moonPhase;
  const random = seededRandom(11);
  if (night) {
    dustSky(backdrop, horizon, random);
    drawMoon(pixels, centred, palette.disc, phase);
  } else drawSun(pixels, centred, palette.disc);
  backdrop.draw(disc.x - reach, disc.y - reach, pixels);
  return {
    ...plan,
    ...(night ? planStars(plan, horizon, random) : { twinkles: [], sparkles: [] }),
  };
}

/** The sky at its first instant, as one picture. */
export function drawSky(state: SkyState, width: number, height: number): Pixels {
  const { backdrop, twinkles, sparkles, clouds } = planSky(state, width, height);
  for (const sheet of twinkles) backdrop.draw(0, 0, sheet);
  sparkles.forEach(({ x, y }, index) => backdrop.draw(x, y, SPARKLE[index % SPARKLE.length]!));
  for (const { x, y, pixels } of clouds) backdrop.draw(x, y, pixels);
  return backdrop;
}
