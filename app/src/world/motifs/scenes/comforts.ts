import { HEARTS } from '../../props/effects';
import type { COMFORT_EMBLEMS } from '../emblems/comforts';
import * as art from '../props/comforts';
import { STEAM } from '../props/kit';
import { PET_BOWL } from '../props/occasions';
import { air, back, floor, front, part, type Script } from '../scene';
import { diner } from './everyday';

export const COMFORT_SCENES: Record<keyof typeof COMFORT_EMBLEMS, Script> = {
  walk: {
    avatar: part('walk', -16),
    named: { ...part('walk', 14), facing: 'right' },
    pets: 'walk',
    props: [floor(art.FOOTPATH)],
  },
  pet: {
    avatar: part('kneel', -20),
    named: part('kneel', 20),
    props: [back(PET_BOWL, 0, -3), front(art.BONE, -6, 6), front(art.YARN, 8, 6)],
    festive: [air(HEARTS, 24, -26)],
  },
  meal: {
    avatar: diner(-22),
    named: diner(22),
    props: [front(art.KITCHEN_TABLE, 0, 1), air(STEAM, 0, -21)],
  },
  sun: {
    avatar: part('sit', -18),
    named: part('sit', 18),
    pets: 'sleep',
    props: [floor(art.TOWEL, 0, 3), back(art.PARASOL), front(art.LEMONADE)],
  },
  hug: {
    avatar: part('hug', -10),
    named: part('hug', 10),
    props: [front(art.TEDDY, 0, -3)],
    festive: [air(HEARTS, 24, -24)],
  },
};
