import { RecentlyUsed } from '@core/RecentlyUsed';
import type { Season } from '@core/seasons';
import type { SkyState } from '@core/sky';
import { Pixels } from '../pixels/Pixels';
import { frameIndex, frameOf, type Cutout, type Film, type Size } from '../render/film';
import type { Disc } from '../sky/discs';
import { planSky, type Cloud, type Viewpoint } from '../sky/planSky';
import { SHOOTING_STAR, SPARKLE } from '../sky/stars';
import { DEPTHS } from './depths';

const SPARKLE_MS = 320;
const SHOOTING = { everyMs: 53_000, from: 17_000, forMs: 700 };

export interface Sky {
  /** What turns with the season. */
  backdrop: Cutout[];
  /** What lies over it all year: stars and drifting clouds. */
  film: Film;
  disc: Disc;
}

function cloudAt(cloud: Cloud, index: number, width: number, time: number): Cutout {
  const { pixels, x, y, pixelsPerSecond } = cloud;
  const drifted = frameIndex(
    time + ((width - x) * 1000) / pixelsPerSecond,
    1000 / pixelsPerSecond,
    width + pixels.width,
  );
  return { id: `cloud ${index}`, pixels, x: width - drifted, y, depth: DEPTHS.clouds + index };
}

function shootingStarAt({ width, height }: Size, time: number): Cutout[] {
  const share = ((time % SHOOTING.everyMs) - SHOOTING.from) / SHOOTING.forMs;
  if (share < 0 || share >= 1) return [];
  const fall = Math.floor(share * Math.min(24, height / 3));
  const [x, y] = [(width >> 1) - 2 * fall, fall - 2];
  return [{ id: 'shooting star', pixels: SHOOTING_STAR, x, y, depth: DEPTHS.stars }];
}

function stageSky(state: SkyState, size: Size, from: Viewpoint): Sky {
  const plan = planSky(state, size.width, size.height, from);
  const wash = new Pixels(1, size.height);
  wash.cells.set(plan.wash);
  const { season } = from;
  const backdrop: Cutout[] = [
    { id: `${season} wash`, pixels: wash, x: 0, y: 0, depth: DEPTHS.wash, repeat: 'across' },
    { id: `${season} luminary`, ...plan.luminary, depth: DEPTHS.luminary },
  ];
  // A phone draws what repeats as an image, which takes fewer views than its paths would.
  for (const part of ['aura', 'sight'] as const) {
    const fixture = plan[part];
    if (fixture)
      backdrop.push({ id: `${season} ${part}`, ...fixture, depth: DEPTHS[part], repeat: 'across' });
  }
  const still: Cutout[] = [];
  if (plan.stars)
    still.push({
      id: 'stars',
      pixels: plan.stars,
      x: 0,
      y: 0,
      depth: DEPTHS.stars,
      repeat: 'across',
    });
  const film: Film = (time) => [
    ...still,
    ...plan.sparkles.map(({ x, y }, index) => {
      const pixels = frameOf(SPARKLE, time + index * SPARKLE_MS, SPARKLE_MS + index * 37);
      return { id: `sparkle ${index}`, pixels, x, y, depth: DEPTHS.stars };
    }),
    ...(state.light === 'night' ? shootingStarAt(size, time) : []),
    ...plan.clouds.map((cloud, index) => cloudAt(cloud, index, size.width, time)),
  ];
  return { backdrop, film, disc: plan.disc };
}

const skies = new RecentlyUsed<Sky>(12);

/** The sky of `state` over a scene of any size. */
export function skyOver(
  size: Size,
  state: SkyState,
  { place, hemisphere }: Omit<Viewpoint, 'season'>,
  season: Season,
): Sky {
  const key = [
    state.light,
    state.progress,
    state.moonPhase,
    size.width,
    size.height,
    place,
    hemisphere,
    season,
  ];
  return skies.obtain(key.join(), () => stageSky(state, size, { place, hemisphere, season }));
}
