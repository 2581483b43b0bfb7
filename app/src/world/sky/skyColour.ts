import type { PlaceId } from '@core/looks';
import type { Season } from '@core/seasons';
import type { Light } from '@core/sky';
import { channels, mix, rgb, type Colour } from '../pixels/colour';
import { SKY_CHARACTERS } from './characters';
import type { CloudTones } from './cloudForms';
import { GRADIENTS } from './gradients';
import { MOODS } from './moods';
import { SKY_PALETTES } from './palettes';

/** The colour at `share` of the way through `stops`. */
function colourAlong(stops: readonly Colour[], share: number): Colour {
  const at = share * (stops.length - 1);
  return mix(stops[Math.floor(at)]!, stops[Math.ceil(at)]!, at % 1);
}

/** `share` runs from 0, overhead, to 1 at the horizon. */
export function skyColour(light: Light, place: PlaceId, season: Season, share: number): Colour {
  const own = colourAlong(GRADIENTS[place][light === 'night' ? light : season], share);
  if (light === 'day') return own;
  return light === 'night'
    ? mix(own, colourAlong(MOODS[season].night, share), 0.28)
    : mix(own, colourAlong(SKY_PALETTES[light].bands, share), 0.75);
}

/** What far land fades into after dark. */
export const horizonAtNight = (place: PlaceId, season: Season): Colour =>
  skyColour('night', place, season, 0.8);

const LOW_SUN = {
  dawn: [0xfff4dc, 0xffd8c4, 0xf4bcc8, 0xd8a8d0, 0xc0a0d8],
  dusk: [0xffdca0, 0xffac90, 0xe0849c, 0xb06ca8, 0x9060a8],
};

/** Five tones. By night they are all the moon's, and a cloud takes its form from how sheer each is. */
export function cloudTones(light: Light, place: PlaceId, season: Season): CloudTones {
  const { clouds } = MOODS[season];
  if (light === 'night') {
    // The sky's own hue, brightened, since white laid thinly over it would be grey.
    const [red, green, blue] = channels(skyColour(light, place, season, 0.55));
    return clouds.map(() => rgb(90 + red * 1.2, 110 + green * 1.2, 190 + blue));
  }
  if (light !== 'day') return LOW_SUN[light];
  // A cool blush would turn autumn's gold to grey.
  const share = season === 'autumn' ? 0.03 : 0.13;
  return clouds.map((tone, at) => mix(tone, SKY_CHARACTERS[place].blush, at * share));
}
