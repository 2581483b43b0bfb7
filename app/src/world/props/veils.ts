// Washes over the land, behind the players.
import { mix, type Colour } from '../pixels/colour';
import { Pixels } from '../pixels/Pixels';
import { stillProp, type PropArt } from './propArt';

const AIR = { day: 0xeaf4ff, night: 0x161a44 };

/** Thin sheets, each inside the last, so that the haze is thickest at head height and has no edge. */
export const HAZE = [
  [34, 98],
  [44, 96],
  [52, 94],
  [60, 92],
].map(([top, foot]) => {
  const height = foot! - top! + 1;
  const art: PropArt = {
    ...stillProp(`haze ${top}`, () => new Pixels(1, height).rect(0, 0, 1, height, AIR.day)),
    opacity: 0.08,
    nightLight: () => AIR.night,
  };
  return { art, foot: foot! };
});

/** Covers the tallest stage. */
const DUSK_HEIGHT = 360;
const BAND = 3;
/** Rows above the stage's foot, and the colour there. */
const EVENING: [rise: number, colour: Colour][] = [
  [0, 0x0e0c30],
  [28, 0x1c1444],
  [46, 0x44185c],
  [60, 0x5c1c5c],
  [78, 0x241660],
  [110, 0x0c1050],
  [DUSK_HEIGHT, 0x080c38],
];

function paintDusk(): Pixels {
  const wash = new Pixels(1, DUSK_HEIGHT);
  for (let rise = 0; rise < DUSK_HEIGHT; rise += BAND) {
    const next = EVENING.findIndex(([row]) => row > rise);
    const [[low, below], [high, above]] = [EVENING[next - 1]!, EVENING[next]!];
    const colour = mix(below, above, (rise - low) / (high - low));
    wash.rect(0, DUSK_HEIGHT - rise - BAND, 1, BAND, colour);
  }
  return wash;
}

/** At night the land is dark already, and its lamps should still shine. */
export const DUSK: PropArt = {
  ...stillProp('dusk', paintDusk),
  opacity: 0.66,
  nightOpacity: 0.25,
};
