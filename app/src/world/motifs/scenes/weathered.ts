import type { WEATHERED_EMBLEMS } from '../emblems/weathered';
import * as art from '../props/hardDays';
import { SUITCASE } from '../props/travel';
import { air, back, floor, front, part, type Script } from '../scene';

export const WEATHERED_SCENES: Record<keyof typeof WEATHERED_EMBLEMS, Script> = {
  rain: {
    avatar: part('raise', -24, back(art.RED_UMBRELLA, 0, -12)),
    named: part('raise', 24, back(art.BLUE_UMBRELLA, 0, -12)),
    props: [floor(art.PUDDLE)],
    weather: 'rain',
  },
  snow: {
    avatar: part('kneel', -22),
    named: part('hold', 23),
    props: [floor(art.SNOWDRIFT), back(art.SNOWMAN, 0, 0)],
    weather: 'snow',
  },
  storm: {
    avatar: part('raise', -22, front(art.BLOWN_UMBRELLA, 19, -13)),
    named: part('shiver', 24),
    props: [floor(art.PUDDLE)],
    weather: 'storm',
  },
  // The words seldom say who was ill, so nobody is put to bed.
  illness: {
    avatar: part('bow', -25),
    named: part('bow', 25),
    props: [back(art.MEDICINE, 0, 0)],
    gentle: true,
  },
  loss: {
    avatar: part('bow', -22),
    named: part('bow', 22),
    props: [back(art.CANDLES, 0, 0), front(art.LILIES, 0, 5)],
    gentle: true,
  },
  parting: {
    avatar: part('farewell', -20),
    named: part('farewell', 22),
    props: [back(SUITCASE, 6, 0)],
    gentle: true,
  },
  quarrel: {
    avatar: { ...part('sulk', -14), facing: 'left' },
    named: { ...part('sulk', 14), facing: 'right' },
    props: [air(art.GRUMBLE, 0, -22)],
    gentle: true,
  },
};
