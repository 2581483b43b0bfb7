// A place's far clouds. They lie behind its farthest land, so they turn with it.
import { PLACES, type PlaceId } from '@core/looks';
import { between, seededRandom } from '@core/random';
import { SEASONS, type Season } from '@core/seasons';
import type { Light } from '@core/sky';
import { mix } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';
import { STAGE } from '../places/place';
import { SKY_CHARACTERS } from './characters';
import { rainbow } from './cloudForms';
import { CLOUDS } from './clouds';
import { MOODS } from './moods';
import { cloudTones, skyColour } from './skyColour';

/** Rows above the stage that the highest cloud needs. */
const HEADROOM = 16;
const RAINBOW = { x: 62, foot: 66, radius: 66 };
/** How much of the sky's colour each tone takes, so that a white landmark shows against its foot. */
const HAZE = [0, 0.06, 0.14, 0.28, 0.5];

/** `land` is the farthest tile of a stage, already in the light of the hour. */
export function withCloudscape(
  land: Pixels,
  place: PlaceId,
  season: Season,
  light: Exclude<Light, 'night'>,
): Pixels {
  const { far, rainbows } = SKY_CHARACTERS[place];
  const sky = new Pixels(land.width, Math.max(land.height, STAGE.height + HEADROOM), true);
  const top = sky.height - STAGE.height;
  const random = seededRandom(PLACES.indexOf(place) * 4 + SEASONS.indexOf(season) + 1);
  const hasRainbow = rainbows && season === 'spring' && light === 'day';
  if (hasRainbow) rainbow(sky, RAINBOW.x, top + RAINBOW.foot, RAINBOW.radius);
  const lit = cloudTones(light, place, season);
  for (const [kind, x, foot, width, height] of far) {
    const growth = height > 24 ? MOODS[season].growth : 1;
    const behind = skyColour(light, place, season, Math.min(0.8, 0.56 + (foot - height / 2) / 170));
    const tones = lit.map((tone, at) => mix(tone, behind, HAZE[at]!));
    const cloud = CLOUDS[kind](width, Math.round(height * growth), tones, random);
    sky.draw(x + between(random, -6, 6) - cloud.width / 2, top + foot - cloud.height, cloud);
  }
  return sky.draw(0, sky.height - land.height, land);
}
