import type { PlaceId } from '@core/looks';
import type { Season } from '@core/seasons';
import type { Light } from '@core/sky';
import { mix, type Colour } from '../pixels/colour';
import { SKY_CHARACTERS, type SkyCharacter } from './characters';
import { MOODS, type Mood } from './moods';
import { SKY_PALETTES } from './palettes';

/** The colour at `share` of the way through `stops`. */
function colourAlong(stops: readonly Colour[], share: number): Colour {
  const at = share * (stops.length - 1);
  return mix(stops[Math.floor(at)]!, stops[Math.ceil(at)]!, at % 1);
}

/** `share` runs from 0, overhead, to 1 at the horizon. */
export function skyColour(
  light: Light,
  character: SkyCharacter,
  mood: Mood,
  share: number,
): Colour {
  const common = colourAlong(SKY_PALETTES[light].bands, share);
  if (light === 'night') {
    const own = mix(common, character.afterglow, share ** 3);
    return mix(own, colourAlong(mood.night, share), 0.65);
  }
  const day = mix(colourAlong(character.day, share), colourAlong(mood.day, share), mood.strength);
  return mix(common, day, light === 'day' ? 1 : 0.2);
}

/** What far land fades into after dark. */
export const horizonAtNight = (place: PlaceId, season: Season): Colour =>
  skyColour('night', SKY_CHARACTERS[place], MOODS[season], 0.9);
