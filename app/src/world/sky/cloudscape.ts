// The season's far clouds. They lie behind a place's farthest land, so they turn with it.
import { PLACES, type PlaceId } from '@core/looks';
import { between, seededRandom } from '@core/random';
import { SEASONS, type Season } from '@core/seasons';
import { mix, type Colour } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';
import { STAGE } from '../places/place';
import { isSnowy } from '../places/surroundings';
import { SKY_CHARACTERS } from './characters';
import { cumulus, rainbow, stratus } from './cloudForms';
import { MOODS } from './moods';
import { skyColour } from './skyColour';

/** The middle of its foot, and its size. */
type CloudBox = readonly [x: number, foot: number, width: number, height: number];
type Tones = readonly [light: Colour, body: Colour, half: Colour, shade: Colour, deep: Colour];

interface Cloudscape {
  heaps: CloudBox[];
  layers: CloudBox[];
  day: Tones;
  /** The moonlit edge of a cloud. The rest is the sky's own colour, a little paler. */
  night: Colour;
}

export type Twilight = 'dawn' | 'dusk';

const LOW_SUN: Record<Twilight, Tones> = {
  dawn: [0xfff4dc, 0xffd8c4, 0xf4bcc8, 0xd8a8d0, 0xc0a0d8],
  dusk: [0xffdca0, 0xffac90, 0xe0849c, 0xb06ca8, 0x9060a8],
};

/** Rows above the stage that the highest cloud needs. */
const HEADROOM = 16;
const HORIZON = 70;
/** How much of the sky's colour each tone takes, so that a white landmark shows against its foot. */
const HAZE = [0, 0.06, 0.14, 0.28, 0.5];
const MOONLIGHT = [0.56, 0.3, 0.17, 0.09, 0.05];

// The sun and moon keep to the right of a scene, so nothing is tall at the right of either half.
// prettier-ignore
const CLOUDSCAPES: Record<Season | 'snowy', Cloudscape> = {
  spring: {
    heaps: [[122, HORIZON, 110, 48], [200, HORIZON, 100, 32], [18, HORIZON, 120, 68]],
    layers: [],
    day: [0xffffff, 0xffe8f0, 0xf4c8e8, 0xd0b4ec, 0xb4a8ec],
    night: 0xe0c0ff,
  },
  summer: {
    heaps: [[126, HORIZON, 100, 54], [204, HORIZON, 100, 34], [18, HORIZON, 128, 80]],
    layers: [],
    day: [0xffffff, 0xe4eefc, 0xbcd4f8, 0x98b8f0, 0x84a8e8],
    night: 0xb0dcff,
  },
  autumn: {
    heaps: [[76, HORIZON, 120, 36], [190, HORIZON, 110, 32]],
    layers: [[16, 16, 96, 28], [126, 30, 76, 21], [232, 44, 70, 17]],
    day: [0xfffce8, 0xffe4b4, 0xfcbc94, 0xe0989c, 0xbc84a8],
    night: 0xffb898,
  },
  winter: {
    heaps: [],
    layers: [[14, 18, 88, 23], [122, 34, 90, 19], [222, 48, 84, 16]],
    day: [0xffffff, 0xfcece8, 0xdcd8f0, 0xc0c4e8, 0xb0b8e4],
    night: 0xc0d8ff,
  },
  snowy: {
    heaps: [[122, HORIZON, 130, 50], [204, HORIZON, 120, 34], [18, HORIZON, 140, 72]],
    layers: [],
    day: [0xfff0e4, 0xe4d0e4, 0xb4b0e0, 0x9498d4, 0x8088cc],
    night: 0xc0d8ff,
  },
};

/** In the dark a heap would pass for a hill, so every season has these low bands. */
const NIGHT_LAYERS: CloudBox[] = [
  [0, 32, 84, 19],
  [120, 38, 80, 16],
  [222, 42, 70, 14],
];

/** Over heaps that are too low to show behind the land. */
const LONE_LAYER: CloudBox = [134, 20, 62, 19];

/** `land` is the farthest tile of a stage, already in the light of the hour. */
export function withCloudscape(
  land: Pixels,
  place: PlaceId,
  season: Season,
  night: boolean,
  twilight?: Twilight,
): Pixels {
  const scape = CLOUDSCAPES[isSnowy(place, season) ? 'snowy' : season];
  const character = SKY_CHARACTERS[place];
  const sky = new Pixels(land.width, Math.max(land.height, STAGE.height + HEADROOM), true);
  const top = sky.height - STAGE.height;
  const random = seededRandom(PLACES.indexOf(place) * 4 + SEASONS.indexOf(season) + 1);
  const behind = skyColour(twilight ?? (night ? 'night' : 'day'), character, MOODS[season], 0.66);
  const tones = night
    ? MOONLIGHT.map((share) => mix(behind, scape.night, share))
    : (twilight ? LOW_SUN[twilight] : scape.day).map((tone, at) => mix(tone, behind, HAZE[at]!));
  const hang = (cloud: Pixels, x: number, foot: number): Pixels =>
    sky.draw(x + between(random, -8, 8) - cloud.width / 2, top + foot - cloud.height, cloud);

  const hasRainbow = character.rainbows && season === 'spring' && !night && !twilight;
  if (hasRainbow) rainbow(sky, 62, top + HORIZON - 4, 66);
  const growth = character.towers ?? 0.88 + random() * 0.14;
  const byDay = scape.layers.length === 0 && growth < 0.65 ? [LONE_LAYER] : scape.layers;
  for (const [x, foot, width, height] of night ? NIGHT_LAYERS : byDay)
    hang(stratus(width, height, tones.slice(0, 4), random), x, foot);
  for (const [x, foot, width, height] of night ? [] : scape.heaps)
    hang(cumulus(width, Math.round(height * growth), tones, random), x, foot);
  return sky.draw(0, sky.height - land.height, land);
}
