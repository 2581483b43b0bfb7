import { NOTES, SNORES } from '../../props/effects';
import { SPEAKER } from '../../props/disco';
import type { EVERYDAY_EMBLEMS } from '../emblems/everyday';
import * as art from '../props/home';
import { STEAM } from '../props/kit';
import { air, back, front, part, type Part, type Script } from '../scene';

export const diner = (x: number): Part => ({ ...part('eat', x, back(art.CHAIR, -3, 0)), lift: 6 });
const gamer = (x: number): Part => part('sit', x, front(art.GAMEPAD, 7, -4));

export const EVERYDAY_SCENES: Record<keyof typeof EVERYDAY_EMBLEMS, Script> = {
  cooking: {
    avatar: part('stir', -18),
    named: part('hold', 22),
    props: [back(art.STOVE, 0, 0), air(STEAM, 0, -24)],
  },
  mealOut: { avatar: diner(-22), named: diner(22), props: [front(art.DINNER_TABLE, 0, 1)] },
  coffee: {
    avatar: part('sip', -22),
    named: part('sip', 22),
    props: [back(art.CAFE_TABLE, 0, 0), air(STEAM, -1, -23)],
  },
  drinks: { avatar: part('toast', -22), named: part('toast', 22), props: [back(art.BARREL, 0, 0)] },
  music: {
    avatar: part('type', -20, front(art.GUITAR, 4, -5)),
    named: part('dance', 23),
    props: [back(SPEAKER, 3), air(NOTES, -24, -30), air(NOTES, 24, -34)],
  },
  film: {
    avatar: part('sit', -6),
    named: part('sit', -25),
    props: [back(art.SCREEN, 17), front(art.POPCORN, 7, 3)],
  },
  book: {
    avatar: part('read', -22),
    named: part('read', 22),
    pets: 'sleep',
    props: [back(art.BOOKCASE)],
  },
  games: { avatar: gamer(-23), named: gamer(23), props: [back(art.CONSOLE)] },
  making: { avatar: part('stir', -19), named: part('idle', 23), props: [back(art.EASEL, 0, 0)] },
  garden: {
    avatar: part('kneel', -24),
    named: part('hold', 26, front(art.WATERING_CAN, 11, -7)),
    props: [back(art.FLOWER_BED, 0, 0)],
  },
  work: { avatar: part('type', -21), named: part('sip', 26), props: [back(art.WORK_DESK, 0, 0)] },
  sleep: {
    avatar: { ...part('lie', -12), lift: 7 },
    named: part('read', 27),
    pets: 'sleep',
    props: [back(art.BED, -12, 0), back(art.BEDSIDE_LAMP, 14), air(SNORES, -22, -26)],
  },
};
