// Large, still things in a stage's sky. They share one picture.
import { seededRandom } from '@core/random';
import { AIRBORNE } from './airborne';
import { AURORAS } from './auroras';
import type { CloudTones } from './cloudForms';
import type { Disc } from './discs';
import { HIGH_CLOUDS } from './highClouds';
import { NIGHT_SIGHTS } from './nightSights';
import { sheerBand, type Backdrop, type Fixture } from './sheer';
import { SIGHT_ROWS, type SightPainter } from './sightCanvas';

const SIGHTS = { ...HIGH_CLOUDS, ...AIRBORNE, ...NIGHT_SIGHTS, ...AURORAS } satisfies Record<
  string,
  SightPainter
>;

export type Sight = keyof typeof SIGHTS;

export interface Conditions {
  disc: Disc;
  night: boolean;
  tones: CloudTones;
  seed: number;
}

/** How much of the sky each tone of a high cloud covers. */
const DENSITY = { day: [1, 0.98, 0.94, 0.88, 0.72], night: [0.68, 0.38, 0.25, 0.16, 0.09] };

export function paintSights(
  sky: Backdrop,
  sights: readonly Sight[],
  { disc, night, tones, seed }: Conditions,
): Fixture {
  const top = sky.horizon - SIGHT_ROWS;
  const density = DENSITY[night ? 'night' : 'day'];
  return sheerBand(sky, top, SIGHT_ROWS, (pixels, sheer) => {
    const canvas = {
      pixels,
      sheer,
      ceiling: Math.max(0, -top),
      disc: { ...disc, y: disc.y - top },
      tones: tones.map((tone, at) => sheer(tone, density[at]!)),
      glimmer: (share: number) => sheer(tones[0]!, night ? share * 0.6 : share),
    };
    for (const sight of sights) SIGHTS[sight]({ ...canvas, random: seededRandom(seed) });
  });
}
