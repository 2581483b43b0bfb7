// The season's far clouds. They lie behind a place's farthest land, so they turn with it.
import { PLACES, type PlaceId } from '@core/looks';
import { between, seededRandom } from '@core/random';
import type { Season } from '@core/seasons';
import { glow, mix } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';
import { STAGE } from '../places/place';
import { isSnowy } from '../places/surroundings';
import { SKY_CHARACTERS } from './characters';
import { cumulus, rainbow, stratus, type CloudBox, type CloudTones } from './cloudForms';

interface Cloudscape {
  heaps: CloudBox[];
  layers: CloudBox[];
  day: CloudTones;
  night: CloudTones;
}

export type Twilight = 'dawn' | 'dusk';

const LOW_SUN: Record<Twilight, CloudTones> = {
  dawn: [0xfff0d8, 0xfcc8c0, 0xd0a4d0],
  dusk: [0xffd098, 0xe88c9c, 0x9c64a8],
};

/** Rows above the stage that the highest cloud needs. */
const HEADROOM = 14;
const HORIZON = 70;
/** By night, clouds keep below the moon of the lowest stage. */
const BELOW_MOON = 24;

// Nothing tall stands between columns 70 and 135, where a preview has its sun.
// prettier-ignore
const CLOUDSCAPES: Record<Season | 'snowy', Cloudscape> = {
  spring: {
    heaps: [[6, HORIZON, 84, 46], [116, HORIZON, 84, 42], [196, HORIZON, 70, 36]],
    layers: [[176, 18, 52, 10], [16, 12, 52, 10]],
    day: [0xfffafc, 0xfde0ec, 0xe0c4e8],
    night: [0x8c74b8, 0x64549c, 0x4c4488],
  },
  summer: {
    heaps: [[22, HORIZON, 92, 74], [124, HORIZON, 66, 34], [196, HORIZON, 84, 58]],
    layers: [],
    day: [0xffffff, 0xe8eefc, 0xb8ccf0],
    night: [0x5878b8, 0x3c5498, 0x304080],
  },
  autumn: {
    heaps: [],
    layers: [[22, 16, 72, 15], [112, 30, 76, 14], [10, 42, 80, 12], [196, 12, 64, 13], [206, 38, 80, 12], [84, 56, 120, 14]],
    day: [0xfffae8, 0xffd8ac, 0xe8a090],
    night: [0xb87478, 0x7c486c, 0x583460],
  },
  winter: {
    heaps: [],
    layers: [[20, 16, 76, 8], [112, 32, 88, 8], [30, 42, 100, 7], [200, 24, 80, 8]],
    day: [0xf8f8ff, 0xdce0f4, 0xbcc0e4],
    night: [0x6878b4, 0x485490, 0x384078],
  },
  snowy: {
    heaps: [[20, HORIZON, 150, 56], [124, HORIZON, 130, 46], [200, HORIZON, 120, 52]],
    layers: [[22, 8, 72, 14], [122, 22, 68, 13], [204, 10, 76, 14]],
    day: [0xd8d8f0, 0xacb0dc, 0x9094c8],
    night: [0x6884b8, 0x40588c, 0x2c4070],
  },
};

/** `land` is the farthest tile of a stage, already in the light of the hour. */
export function withCloudscape(
  land: Pixels,
  place: PlaceId,
  season: Season,
  night: boolean,
  twilight?: Twilight,
): Pixels {
  const isGrey = isSnowy(place, season) || (season === 'winter' && place === 'beach');
  const { heaps, layers, ...palettes } = CLOUDSCAPES[isGrey ? 'snowy' : season];
  const { day, afterglow, rainbows } = SKY_CHARACTERS[place];
  const sky = new Pixels(land.width, Math.max(land.height, STAGE.height + HEADROOM), true);
  const top = sky.height - STAGE.height;
  const random = seededRandom(PLACES.indexOf(place) + 1);
  const hazed = (share: number): CloudTones => {
    const [light, body, shade] = palettes[night ? 'night' : 'day'].map((tone, at) =>
      glow(
        twilight
          ? mix(tone, LOW_SUN[twilight][at]!, 0.85)
          : mix(tone, night ? afterglow : day[1], share),
      ),
    );
    return [light!, body!, shade!];
  };

  const hasRainbow = rainbows && season === 'spring' && !night && !twilight;
  if (hasRainbow) rainbow(sky, 52, top + HORIZON - 4, 64);
  for (const [x, foot, width, height] of hasRainbow ? [] : layers) {
    if (night && foot - height < BELOW_MOON - 8) continue;
    stratus(sky, random, [x + between(random, -8, 8), top + foot, width, height], hazed(0.05));
  }
  for (const [x, foot, width, height] of heaps) {
    const middle = x + between(random, -10, 10);
    // In the dark a heap would pass for a hill, so it settles into a low band.
    if (night) stratus(sky, random, [middle, top + 46 - (height >> 2), width * 0.6, 9], hazed(0.1));
    else cumulus(sky, random, [middle, top + foot, width, height], hazed(0.03));
  }
  return sky.draw(0, sky.height - land.height, land);
}
