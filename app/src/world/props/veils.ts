// Washes over the land, behind the players.
import { Pixels } from '../pixels/Pixels';
import { stillProp, type PropArt } from './propArt';

const NIGHT_AIR = 0x161a44;
/** Thin sheets, each inside the last, so that the haze is thickest at head height and has no edge. */
const SHEETS = [
  [52, 96],
  [60, 94],
  [68, 92],
] as const;
/** Warm as sunlight, since a cool haze turns brick and paint grey. */
const DAY_AIR = 0xfff2d0;

export const HAZE = SHEETS.map(([top, foot]) => {
  const height = foot - top + 1;
  const art: PropArt = {
    ...stillProp(`haze ${top}`, () => new Pixels(1, height).rect(0, 0, 1, height, DAY_AIR)),
    opacity: 0.06,
    nightLight: () => NIGHT_AIR,
    clearsGround: true,
  };
  return { art, foot };
});

/** Covers the tallest stage. */
const DUSK_HEIGHT = 360;

const duskOf = (density: Partial<PropArt>): PropArt => ({
  ...stillProp('dusk', () => new Pixels(1, DUSK_HEIGHT).rect(0, 0, 1, DUSK_HEIGHT, 0x140e48)),
  clearsGround: true,
  ...density,
});

/** Outdoors it is thin, so that lamps shine through, but it dims a street's signs and a room's lights. */
export const DUSK = {
  outdoors: duskOf({ opacity: 0.3, bringsNight: true }),
  street: duskOf({ opacity: 0.5, bringsNight: true }),
  indoors: duskOf({ opacity: 0.68, nightOpacity: 0.5 }),
};
