import { CAMPFIRE, TENT } from '../../props/outdoors';
import { BASKET, blanket, SPREAD } from '../../props/picnic';
import type { OUTING_EMBLEMS } from '../emblems/outings';
import * as art from '../props/travel';
import { back, floor, front, part, type Part, type Script } from '../scene';

const heading = (player: Part, lift = 0): Part => ({ ...player, facing: 'right', lift });
const cyclist = (x: number): Part => heading(part('pedal', x, back(art.BICYCLE, 1, 0)), 6);

export const OUTING_SCENES: Record<keyof typeof OUTING_EMBLEMS, Script> = {
  flight: {
    avatar: part('wave', -26, front(art.SUITCASE, 13, 3)),
    named: part('point', 28),
    props: [{ ...back(art.AIRLINER, -2, -8), toX: 4, toY: -18 }],
  },
  train: {
    avatar: part('wave', -26, front(art.SUITCASE, 12, 3)),
    named: part('wave', 28),
    props: [floor(art.RAILS, 0, -3), back(art.TRAIN, 0, -5)],
  },
  roadTrip: {
    avatar: heading(part('sit', 5), 9),
    named: heading(part('sit', -12), 9),
    props: [front(art.CAR)],
  },
  sea: {
    avatar: part('kneel', -24),
    named: heading(part('wave', 18, front(art.SWIM_RING, 0, -1))),
    props: [floor(art.SURF, 0, 6), front(art.SANDCASTLE, -7)],
  },
  hike: {
    avatar: part('raise', -24, front(art.STAFF, 10, 0), back(art.RUCKSACK, -9, -6)),
    named: part('point', 25, back(art.RUCKSACK, -9, -6)),
    props: [back(art.SUMMIT)],
  },
  camping: {
    avatar: part('roast', -21),
    named: part('roast', 22),
    pets: 'sleep',
    props: [back(TENT, 0, -6), front(CAMPFIRE, 0, 4)],
  },
  run: {
    avatar: heading(part('run', -6)),
    named: heading(part('run', -26)),
    props: [floor(art.TRACK), back(art.FINISH_LINE, 19, 1)],
  },
  bike: { avatar: cyclist(-19), named: cyclist(16), props: [] },
  ballGame: {
    avatar: part('kick', -24),
    named: part('idle', 22),
    props: [back(art.GOAL, 22), front(art.KICKED_BALL, 4, 1)],
  },
  gym: {
    avatar: part('lift', -22),
    named: part('lift', 22),
    props: [back(art.BARBELL_RACK, 0, -5)],
  },
  picnic: {
    avatar: part('eat', -21),
    named: part('eat', 21),
    props: [floor(blanket(68), 0, 6), back(BASKET, 0, -3), front(SPREAD, 0, 6)],
  },
  shopping: {
    avatar: part('hold', -25, front(art.BAGS, 8, -2)),
    named: part('point', 26),
    props: [back(art.STALL)],
  },
};
