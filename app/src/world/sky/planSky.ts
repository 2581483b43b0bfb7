// The sky as data: a still backdrop, and the things that move over it.
import { between, seededRandom } from '@core/random';
import { PLACES, type PlaceId } from '@core/looks';
import { SEASONS, type Hemisphere, type Season } from '@core/seasons';
import type { Light, SkyState } from '@core/sky';
import { CLEAR, type Colour } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';
import { STRIP } from '../places/place';
import { SKY_CHARACTERS, type SkyCharacter } from './characters';
import { CLOUDS } from './clouds';
import { auraOf, drawMoon, drawSun, halo, moonGlow, MOONLIGHT, SUN_GLOW, type Disc } from './discs';
import { MOODS, type Mood } from './moods';
import { SKY_PALETTES, type SkyPalette } from './palettes';
import type { Fixture } from './sheer';
import { SIGHT_ROWS } from './sightCanvas';
import { paintSights } from './sights';
import { cloudTones, skyColour } from './skyColour';
import { scatterStars } from './stars';

export interface Cloud {
  pixels: Pixels;
  x: number;
  y: number;
  pixelsPerSecond: number;
}

export interface Viewpoint {
  place: PlaceId;
  hemisphere: Hemisphere;
  season: Season;
}

export interface SkyPlan {
  /** A colour for each row of the scene. */
  wash: Colour[];
  /** Both are as wide as the scene, and only a stage has them. */
  aura?: Fixture;
  sight?: Fixture;
  /** The sun or the moon. */
  luminary: Fixture;
  disc: Disc;
  /** These and the stars are the same in every season. */
  clouds: Cloud[];
  /** One still sheet, by night. The sparkles twinkle over it. */
  stars?: Pixels;
  sparkles: { x: number; y: number }[];
}

/**
 * A cloud's share of the width in a still sky, which leaves the noon sun clear, its rows below the
 * ceiling, and its size. A smaller cloud is farther away, and slower.
 */
type Lane = readonly [across: number, down: number, scale: number];

/** `land` is about how much of the scene's foot a place covers. */
const LOW = {
  land: 19,
  radius: 4,
  cloudWidth: 23,
  cloudHeight: 7,
  bands: 7,
  lanes: [
    [0.38, 1, 1],
    [0.06, 6, 0.82],
    [1, 11, 0.7],
  ] as Lane[],
};
const TALL: typeof LOW = {
  land: 54,
  radius: 8,
  cloudWidth: 46,
  cloudHeight: 17,
  bands: 26,
  lanes: [
    [0.2, -4, 1],
    [0.02, -22, 0.66],
  ],
};
/** Words are written on a tall stage's sky, so nothing climbs higher over the horizon than this. */
const CEILING = 90;

/** The sun climbs from the land at dawn. The moon keeps high, so that it is never hidden. */
function placeDisc(
  state: SkyState,
  mood: Mood,
  width: number,
  horizon: number,
  size: typeof LOW,
): Disc {
  const night = state.light === 'night';
  const top = Math.max(size.radius + 3, horizon - CEILING);
  const lowest = top + (night ? size.radius : (horizon - top) * 0.68);
  const highest = night ? top : top + (horizon - top) * mood.sunDrop;
  const x = Math.round(width * (0.56 + 0.32 * state.progress));
  const y = Math.round(lowest - (lowest - highest) * Math.sin(Math.PI * state.progress));
  return { x, y, radius: size.radius + (night || size === LOW ? 0 : mood.sunSwell) };
}

const sunOf = ({ light }: SkyState, mood: Mood): SkyPalette['disc'] =>
  (light === 'day' && mood.sun) || SKY_PALETTES[light].disc;

const glowOf = (state: SkyState, mood: Mood): [light: Colour, strength: number] =>
  state.light === 'night'
    ? [MOONLIGHT, moonGlow(state.moonPhase)]
    : [sunOf(state, mood).core, SUN_GLOW];

/** Seen from the south, the moon is upside down. */
function paintDisc(
  state: SkyState,
  mood: Mood,
  disc: Disc,
  behind: Colour,
  hemisphere: Hemisphere,
  hasAura: boolean,
): Fixture {
  const reach = disc.radius * 2 + 1;
  const pixels = new Pixels(reach * 2 + 1, reach * 2 + 1).dot(reach, reach, behind);
  const centred = { ...disc, x: reach, y: reach };
  // With an aura only the middle is tinted, which gives the moon's dark side its colour.
  halo(pixels, hasAura ? { ...centred, radius: 0 } : centred, ...glowOf(state, mood));
  if (state.light === 'night') {
    drawMoon(pixels, centred, mood.moon ?? SKY_PALETTES.night.disc, state.moonPhase);
    if (hemisphere === 'south') pixels.cells.reverse();
  } else drawSun(pixels, centred, sunOf(state, mood));
  return { pixels, x: disc.x - reach, y: disc.y - reach };
}

const NIGHT_CLOUD = [0x545ca0, 0x3c4480, 0x343c78, 0x2c346c];

function planClouds(
  light: Light,
  place: PlaceId,
  width: number,
  horizon: number,
  size: typeof LOW,
): Cloud[] {
  const { clouds, crowded } = SKY_CHARACTERS[place];
  const random = seededRandom(PLACES.indexOf(place));
  const night = light === 'night';
  // A stage has the season's far clouds and its fliers, so these drift only in a sky above both.
  if (size === TALL && (night || crowded || horizon < CEILING + 8)) return [];
  const tones = night ? NIGHT_CLOUD : cloudTones(light, place, 'summer').slice(0, 4);
  return clouds.slice(0, night ? 1 : size.lanes.length).map((kind, index) => {
    const [across, down, scale] = size.lanes[night ? 1 : index]!;
    const [wide, high] = [size.cloudWidth, size.cloudHeight].map((full) =>
      Math.round(full * scale),
    );
    const pixels = CLOUDS[kind](wide!, high!, tones, random);
    return {
      pixels,
      x: Math.round(across * (width - pixels.width)),
      y: Math.max(0, horizon - CEILING) + down,
      pixelsPerSecond: 1.8 * scale * scale,
    };
  });
}

function planStars(
  disc: Disc,
  width: number,
  horizon: number,
  { stars }: SkyCharacter,
): Pick<SkyPlan, 'stars' | 'sparkles'> {
  const random = seededRandom(11);
  const area = width * horizon * stars;
  const clearing = disc.radius + 8;
  const sheet = scatterStars(new Pixels(width, horizon), area / 95, random);
  sheet.oval(disc.x, disc.y, clearing, clearing, CLEAR);
  const count = Math.min(5, Math.round(3 + area / 5000));
  const sparkles = Array.from({ length: count }, (_, index) => ({
    x: Math.round(((index + random() * 0.7) / count) * width),
    y: between(random, 1, Math.round(horizon * 0.7)),
  })).filter(({ x, y }) => Math.hypot(x + 2 - disc.x, y + 2 - disc.y) > clearing + 3);
  return { stars: sheet, sparkles };
}

export function planSky(
  state: SkyState,
  width: number,
  height: number,
  { place, hemisphere, season }: Viewpoint,
): SkyPlan {
  const size = height <= STRIP.height ? LOW : TALL;
  const horizon = Math.max(height - size.land, LOW.land);
  const character = SKY_CHARACTERS[place];
  const mood = MOODS[season];
  const night = state.light === 'night';
  const bands = Array.from({ length: size.bands }, (_, band) =>
    skyColour(state.light, place, season, band / (size.bands - 1)),
  );
  // A tall sky stays deep for longer, so the part that shows under the words is not all pale.
  const curve = Math.max(1, horizon / SIGHT_ROWS);
  const wash = Array.from(
    { length: height },
    (_, y) => bands[Math.floor((y / horizon) ** curve * size.bands)] ?? bands.at(-1)!,
  );
  const disc = placeDisc(state, mood, width, horizon, size);
  const backdrop = { width, horizon, wash };
  const aura = size === TALL ? auraOf(backdrop, disc, ...glowOf(state, mood)) : undefined;
  const seed = SEASONS.indexOf(season);
  const sights = night ? character.byNight[seed]! : [character.byDay[seed]!];
  const tones = cloudTones(state.light, place, season);
  return {
    wash,
    aura,
    sight: aura && paintSights({ ...backdrop, aura }, sights, { disc, night, tones, seed }),
    luminary: paintDisc(state, mood, disc, wash[disc.y]!, hemisphere, !!aura),
    disc,
    clouds: planClouds(state.light, place, width, horizon, size),
    ...(night ? planStars(disc, width, horizon, character) : { sparkles: [] }),
  };
}
