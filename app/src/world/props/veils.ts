// Washes over the land, behind the players.
import type { Colour } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';
import { stillProp, type PropArt } from './propArt';

const NIGHT_AIR = 0x161a44;
/** Thin sheets, each inside the last, so that the haze is thickest at head height and has no edge. */
const SHEETS = [
  [10, 98],
  [20, 96],
  [28, 94],
  [36, 92],
  [44, 90],
] as const;

const hazeOf = (air: Colour, opacity: number): { art: PropArt; foot: number }[] =>
  SHEETS.map(([top, foot]) => {
    const height = foot - top + 1;
    const art: PropArt = {
      ...stillProp(`haze ${air} ${top}`, () => new Pixels(1, height).rect(0, 0, 1, height, air)),
      opacity,
      nightLight: () => NIGHT_AIR,
      clearsGround: true,
    };
    return { art, foot };
  });

/** Signs and windows need more quieting than hills do. A blue shade does it, where white would be fog. */
export const HAZE = { open: hazeOf(0xcfe6fc, 0.07), built: hazeOf(0x9cb6f4, 0.125) };

/** Covers the tallest stage. */
const DUSK_HEIGHT = 360;

const duskOf = (density: Partial<PropArt>): PropArt => ({
  ...stillProp('dusk', () => new Pixels(1, DUSK_HEIGHT).rect(0, 0, 1, DUSK_HEIGHT, 0x140e48)),
  clearsGround: true,
  ...density,
});

/** Outdoors it is thin, so that the night's lamps shine through. Indoors the lights go down. */
export const DUSK = {
  outdoors: duskOf({ opacity: 0.3, bringsNight: true }),
  indoors: duskOf({ opacity: 0.68, nightOpacity: 0.5 }),
};
